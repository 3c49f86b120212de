import { assignFeatures } from './assignFeatures.js';
import {
  createShape,
  formatOverlap,
  getCoveredShare,
  getOverlap,
  getRelativeArea,
  isWithinDistance,
} from './shape.js';

const MIN_OVERLAP = 0.15;
/** From this overlap, a feature replaces an approximate outline even if it omits an outlying area of it. */
const CONCLUSIVE_OVERLAP = 0.85;
/** A feature that larger ones cover to this degree is a repeated phase, a nested area or another version. */
const MAX_COVERED_SHARE = 0.9;
/** A redundant feature is still merged if it reaches this far beyond the others, so that no area is lost. */
const MAX_DROPPED_EXTENT_M = 100;

const combineShapes = (features) => createShape(features.flatMap(({ polygons }) => polygons));

function selectParts(features) {
  const parts = [];
  for (const feature of features.toSorted((a, b) => getRelativeArea(b.shape) - getRelativeArea(a.shape))) {
    const partShapes = parts.map(({ shape }) => shape);
    const isRedundant =
      getCoveredShare(feature.shape, partShapes) >= MAX_COVERED_SHARE &&
      isWithinDistance(feature.shape, combineShapes(parts), MAX_DROPPED_EXTENT_M);
    if (!isRedundant) parts.push(feature);
  }
  return parts;
}

/** A former or inner outline must not replace the whole zone: checks would answer "No zones" in the rest. */
function describeMismatch(shape, target) {
  const overlap = getOverlap(shape, target.shape);
  if (target.isApproximate && overlap >= CONCLUSIVE_OVERLAP) return undefined;
  if (!isWithinDistance(target.shape, shape, target.toleranceMeters))
    return `covers only part of ${target.slugs[0]}`;
  if (overlap < MIN_OVERLAP) return `overlaps ${target.slugs[0]} by only ${formatOverlap(overlap)}`;
  return undefined;
}

function matchTarget(target, features) {
  const parts = selectParts(features);
  const mismatch = describeMismatch(combineShapes(parts), target);
  if (mismatch) return { matches: [], unmatched: features.map((feature) => ({ feature, reason: mismatch })) };
  const reason = `lies inside another feature of ${target.slugs[0]}`;
  return {
    matches: [{ target, features: parts }],
    unmatched: features.filter((feature) => !parts.includes(feature)).map((feature) => ({ feature, reason })),
  };
}

/**
 * Matches features to outline targets by country, name and overlap. In doubt, a feature stays unmatched.
 * @returns {{ matches: { target: object, features: object[] }[], unmatched: { feature: object, reason: string }[] }}
 */
export function matchFeatures(features, targets, date) {
  const assignments = assignFeatures(features, targets, date);
  const results = targets.flatMap((target) => {
    const assigned = assignments
      .filter((assignment) => assignment.target === target)
      .map(({ feature }) => feature);
    return assigned.length > 0 ? matchTarget(target, assigned) : [];
  });
  return {
    matches: results.flatMap(({ matches }) => matches),
    unmatched: [
      ...assignments.filter(({ reason }) => reason),
      ...results.flatMap(({ unmatched }) => unmatched),
    ],
  };
}
