import { getLongitudeScale, METERS_PER_DEGREE } from './distance.js';

/** @typedef {[west: number, south: number, east: number, north: number]} Bounds */

/**
 * Returns the bounding box of `[lng, lat]` positions.
 * @returns {Bounds}
 */
export const getBounds = (positions) => {
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  for (let index = 0; index < positions.length; index++) {
    const lng = positions[index][0];
    const lat = positions[index][1];
    if (lng < west) west = lng;
    if (lng > east) east = lng;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
  }
  return [west, south, east, north];
};

const boundsByRing = new WeakMap();

/** `getBounds`, memoised for the rings of outlines, which the zone index and the map both need at launch. */
export const getRingBounds = (ring) => {
  if (!boundsByRing.has(ring)) boundsByRing.set(ring, getBounds(ring));
  return boundsByRing.get(ring);
};

/** Returns bounds that contain every position within `radiusMeters` of `bounds`. */
export const expandBounds = (bounds, radiusMeters) => {
  const latitudeMargin = radiusMeters / METERS_PER_DEGREE;
  const south = bounds[1] - latitudeMargin;
  const north = bounds[3] + latitudeMargin;
  // A degree of longitude is shortest at the latitude farthest from the equator.
  const longitudeMargin = latitudeMargin / getLongitudeScale(Math.min(Math.max(north, -south), 89));
  return [bounds[0] - longitudeMargin, south, bounds[2] + longitudeMargin, north];
};
