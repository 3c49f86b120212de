import path from 'node:path';
import { CommandError } from '../admin/CommandError.js';
import { getUtcDate } from '../contracts/access.js';
import { withSyncTransaction } from '../database/transactions.js';
import { matchFeatures } from './matchFeatures.js';
import { mergePolygons, normalizePolygons } from './mergePolygons.js';
import { loadOutlineTargets } from './outlineTargets.js';
import { readOutlineFile } from './readOutlineFile.js';
import { matchExplicitly, selectFeatures } from './selectFeatures.js';
import { createShape, getOverlap } from './shape.js';

/** Published outlines are generalised, and follow either the centre or the kerb of a boundary road. */
export const DEFAULT_ACCURACY_M = 50;

const OUTLINE_COLUMNS = 'geometry, outline_source, outline_accuracy_m, is_outline_approximate';
const NEW_VALUES = '$2::jsonb, $3::text, $4::integer, false';
const CHANGED_ZONE_CONDITION = `slug = ANY ($1) AND (${OUTLINE_COLUMNS}) IS DISTINCT FROM (${NEW_VALUES})`;
const UPDATE_SQL = `UPDATE zones SET (${OUTLINE_COLUMNS}) = (${NEW_VALUES}) WHERE ${CHANGED_ZONE_CONDITION}`;
const DRY_RUN_SQL = `SELECT FROM zones WHERE ${CHANGED_ZONE_CONDITION}`;

function addShape(feature) {
  const polygons = normalizePolygons(feature.polygons);
  return { ...feature, polygons, shape: polygons.length > 0 ? createShape(polygons) : undefined };
}

function buildOutline({ target, features }) {
  const geometry = mergePolygons(features.flatMap(({ polygons }) => polygons));
  if (geometry.coordinates.length === 0)
    throw new CommandError(`Feature ${features[0].number} encloses no area.`);
  const overlap = getOverlap(createShape(geometry.coordinates), target.shape);
  return { slugs: target.slugs, features, geometry, overlap };
}

async function storeOutlines(client, outlines, { source, accuracyMeters, isDryRun }) {
  const results = [];
  for (const outline of outlines) {
    const parameters = [outline.slugs, outline.geometry, source, accuracyMeters];
    const { rowCount } = await client.query(isDryRun ? DRY_RUN_SQL : UPDATE_SQL, parameters);
    results.push({ ...outline, isChanged: rowCount > 0 });
  }
  return results;
}

/**
 * Replaces zones' outlines with those in a GeoJSON file, in one transaction. Without `zoneSlug`, features that
 * are in force on `date` are matched automatically.
 * @returns {Promise<{ outlines: object[], unmatched: { feature: object, reason: string }[] }>}
 */
export async function importOutlines({
  pool,
  filePath,
  zoneSlug,
  featureNumbers,
  where,
  source = `Imported from ${path.basename(filePath)}`,
  accuracyMeters = DEFAULT_ACCURACY_M,
  isDryRun = false,
  date = getUtcDate(),
}) {
  const features = selectFeatures(await readOutlineFile(filePath), { featureNumbers, where }).map(addShape);
  const areaFeatures = features.filter(({ shape }) => shape);
  if (zoneSlug && areaFeatures.length > 1 && !featureNumbers && !where) {
    throw new CommandError(
      `The file has ${features.length} features. Choose those of ${zoneSlug} with --features or --where.`,
    );
  }
  const targets = await loadOutlineTargets(pool);
  if (targets.length === 0) throw new CommandError('The database has no zones. Run load-content first.');

  const { matches, unmatched } = zoneSlug
    ? matchExplicitly(areaFeatures, targets, zoneSlug)
    : matchFeatures(areaFeatures, targets, date);
  const withoutArea = features
    .filter(({ shape }) => !shape)
    .map((feature) => ({ feature, reason: 'has no polygon' }));
  const outlines = matches.map(buildOutline);
  const store = (client) => storeOutlines(client, outlines, { source, accuracyMeters, isDryRun });
  return {
    outlines: await (isDryRun ? store(pool) : withSyncTransaction(pool, store)),
    unmatched: [...unmatched, ...withoutArea].sort((a, b) => a.feature.number - b.feature.number),
  };
}
