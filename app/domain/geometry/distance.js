// Positions are [lng, lat], as in GeoJSON. Short distances use an equirectangular projection centred on
// the query position, whose error is below 1% up to 100 km at European latitudes.

import { orient2d } from 'robust-predicates';

const EARTH_RADIUS_METERS = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

/** Converts `{ lat, lng }` to `[lng, lat]`. */
export const toPosition = (point) => [point.lng, point.lat];

/** Converts `[lng, lat]` to `{ lat, lng }`. */
export const toPoint = (position) => ({ lat: position[1], lng: position[0] });

/** Returns the length of a degree of longitude at `latitude`, relative to a degree of latitude. */
export const getLongitudeScale = (latitude) => Math.cos(latitude * RADIANS_PER_DEGREE);

/** Returns the great-circle distance between two positions, in metres. */
export const getDistance = (start, end) => {
  const haversine =
    Math.sin(((end[1] - start[1]) * RADIANS_PER_DEGREE) / 2) ** 2 +
    getLongitudeScale(start[1]) *
      getLongitudeScale(end[1]) *
      Math.sin(((end[0] - start[0]) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
};

/** Returns the fraction (0 to 1) of the segment from `start` to `end` that is nearest to `position`. */
export const getNearestFraction = (position, start, end, scale = getLongitudeScale(position[1])) => {
  const deltaX = (end[0] - start[0]) * scale;
  const deltaY = end[1] - start[1];
  const dotProduct = (position[0] - start[0]) * scale * deltaX + (position[1] - start[1]) * deltaY;
  return dotProduct <= 0 ? 0 : Math.min(dotProduct / (deltaX * deltaX + deltaY * deltaY), 1);
};

/** Returns the distance in metres from `position` to the segment from `start` to `end`. */
export const getDistanceToSegment = (position, start, end) => {
  const scale = getLongitudeScale(position[1]);
  const fraction = getNearestFraction(position, start, end, scale);
  const deltaX = (start[0] + fraction * (end[0] - start[0]) - position[0]) * scale;
  const deltaY = start[1] + fraction * (end[1] - start[1]) - position[1];
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY) * METERS_PER_DEGREE;
};

/** Returns an exactly signed value: negative when `position` is left of the line, zero when on it. */
export const getOrientation = (start, end, position) =>
  orient2d(start[0], start[1], end[0], end[1], position[0], position[1]);

/**
 * Returns the fraction of the segment from `start` to `end` at which it first touches the edge, or null.
 * The bounding boxes of the two must intersect; this decides the collinear case.
 */
export const getIntersectionFraction = (start, end, edgeStart, edgeEnd) => {
  const startSide = getOrientation(edgeStart, edgeEnd, start);
  const endSide = getOrientation(edgeStart, edgeEnd, end);
  if (startSide * endSide > 0) return null;
  if (getOrientation(start, end, edgeStart) * getOrientation(start, end, edgeEnd) > 0) return null;
  if (startSide !== endSide) return startSide / (startSide - endSide);
  return Math.min(getNearestFraction(edgeStart, start, end), getNearestFraction(edgeEnd, start, end));
};
