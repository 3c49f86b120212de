import { CommandError } from '../admin/CommandError.js';
import { areBoundsNear } from './shape.js';

/** An explicit choice may change a zone's extent, but a feature this far away belongs to another place. */
const MAX_DISTANCE_M = 25_000;

/** Returns the features with the given numbers (from 1) and the given property value. Both are optional. */
export function selectFeatures(features, { featureNumbers, where }) {
  const unknownNumber = featureNumbers?.find((number) => number > features.length);
  if (unknownNumber) {
    throw new CommandError(`There is no feature ${unknownNumber}: the last one is ${features.length}.`);
  }
  const selected = features
    .filter(({ number }) => featureNumbers?.includes(number) ?? true)
    .filter(({ properties }) => !where || String(properties[where.key]).trim() === where.value);
  if (selected.length === 0) throw new CommandError(`No selected feature has ${where.key}=${where.value}.`);
  return selected;
}

/** Matches all `features` to the zone `zoneSlug`, whatever their names and dates. */
export function matchExplicitly(features, targets, zoneSlug) {
  const target = targets.find(({ slugs }) => slugs.includes(zoneSlug));
  if (!target) throw new CommandError(`There is no zone with the slug "${zoneSlug}".`);
  const distantFeature = features.find(({ shape }) => !areBoundsNear(shape, target.shape, MAX_DISTANCE_M));
  if (distantFeature) {
    throw new CommandError(
      `Feature ${distantFeature.number} is more than ${MAX_DISTANCE_M / 1000} km from ${zoneSlug}.`,
    );
  }
  return { matches: features.length > 0 ? [{ target, features }] : [], unmatched: [] };
}
