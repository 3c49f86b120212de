import * as turf from '@turf/turf';
import { findAdministrativeAreas } from './administrativeAreas.js';
import { buildCommuneCells } from './communeCells.js';

const METERS_PER_DEGREE = 111_320;
const SIMPLIFICATION_TOLERANCE_M = 80;
/** Datasets leave out rivers and harbours, and merged cells leave seams. Gaps up to twice this wide are filled. */
const GAP_RADIUS_M = 500;
const MIN_RING_AREA_M2 = 10_000;

/** Parses `lat lng, lat lng, ...` into GeoJSON positions. */
const parsePositions = (text) =>
  text.split(',').map((pair) => {
    const values = pair.trim().split(/\s+/).map(Number);
    if (values.length !== 2 || values.some(Number.isNaN))
      throw new Error(`Expected "lat lng", got "${pair.trim()}"`);
    return values.reverse();
  });

const parseRing = (text) => {
  const positions = parsePositions(text);
  const polygon = turf.polygon([[...positions, positions[0]]]);
  const [kink] = turf.kinks(polygon).features;
  if (kink) throw new Error(`Ring intersects itself at [lng, lat] ${kink.geometry.coordinates}`);
  return polygon;
};

const bufferRoad = ({ line, half_width_m }) =>
  turf.buffer(turf.lineString(parsePositions(line)), half_width_m, { units: 'meters', steps: 3 });

const mergeFeatures = (features) =>
  features.length > 1 ? turf.union(turf.featureCollection(features)) : features[0];

const fillGaps = (feature) => {
  const options = { units: 'meters', steps: 2 };
  return turf.buffer(turf.buffer(feature, GAP_RADIUS_M, options), -GAP_RADIUS_M, options);
};

const removeSlivers = (feature) => {
  const isLargeEnough = (ring) => turf.area(turf.polygon([ring])) >= MIN_RING_AREA_M2;
  const polygons = turf.flatten(feature).features.map(({ geometry }) => geometry.coordinates);
  return turf.multiPolygon(
    polygons.filter(([outerRing]) => isLargeEnough(outerRing)).map((rings) => rings.filter(isLargeEnough)),
  );
};

/**
 * Builds the GeoJSON Feature of one definition: the union of its `areas`, `communes`, `rings` and `roads`,
 * restricted to the ring `within`, without the `excluded_roads`.
 */
export const buildOutline = (definition) => {
  const { basis, accuracy_m, areas, communes, rings = [], roads = [], within, excluded_roads } = definition;
  if (!basis || !(accuracy_m > 0)) throw new Error('A definition requires basis and a positive accuracy_m');

  const packageParts = [
    areas && findAdministrativeAreas(areas),
    communes && buildCommuneCells(communes),
  ].filter(Boolean);
  let outline = mergeFeatures([
    ...packageParts.flatMap(({ features }) => features),
    ...rings.map(parseRing),
    ...roads.map(bufferRoad),
  ]);
  if (within) outline = turf.intersect(turf.featureCollection([outline, parseRing(within)]));
  if (packageParts.length > 0) {
    const tolerance = SIMPLIFICATION_TOLERANCE_M / METERS_PER_DEGREE;
    outline = turf.simplify(fillGaps(outline), { tolerance });
  }
  if (excluded_roads) {
    outline = turf.difference(turf.featureCollection([outline, ...excluded_roads.map(bufferRoad)]));
  }
  const credits = packageParts.map(({ credit }) => credit).join('; ') || 'model-compiled';
  return turf.feature(turf.rewind(turf.truncate(removeSlivers(outline), { precision: 4 })).geometry, {
    outline_source: `${basis} (${credits})`,
    outline_accuracy_m: accuracy_m,
  });
};
