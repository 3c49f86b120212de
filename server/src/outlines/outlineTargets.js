import { createShape } from './shape.js';
import { getPlaceWords, getZoneKind } from './zoneNames.js';

/** An accuracy is an estimate, so a feature may exceed it somewhat. */
const ACCURACY_FACTOR = 1.25;
const ACCURACY_MARGIN_M = 250;
/** Two publishers' versions of one outline differ by up to this much. */
const IMPORTED_TOLERANCE_M = 1000;

const getKind = (zone) => getZoneKind(zone.name) ?? 'low_emission';

function createTarget(zones) {
  const [zone] = zones;
  return {
    slugs: zones.map(({ slug }) => slug),
    country: zone.country,
    kind: getKind(zone),
    isApproximate: zone.is_outline_approximate,
    placeWords: zones.flatMap(({ name, authority }) => getPlaceWords(`${name} ${authority}`)),
    shape: createShape(zone.geometry.coordinates),
    toleranceMeters: zone.is_outline_approximate
      ? Math.round(zone.outline_accuracy_m * ACCURACY_FACTOR + ACCURACY_MARGIN_M)
      : IMPORTED_TOLERANCE_M,
  };
}

/** Returns one target per stored outline. Zones of one kind with the same geometry share it, as London's do. */
export async function loadOutlineTargets(pool) {
  const { rows } = await pool.query(
    `SELECT slug, name, authority, country, geometry, is_outline_approximate, outline_accuracy_m,
            md5(geometry::text) AS geometry_hash
     FROM zones WHERE deleted_at IS NULL ORDER BY slug`,
  );
  const zonesByOutline = new Map();
  for (const zone of rows) {
    const key = `${getKind(zone)} ${zone.geometry_hash}`;
    zonesByOutline.set(key, [...(zonesByOutline.get(key) ?? []), zone]);
  }
  return [...zonesByOutline.values()].map(createTarget);
}
