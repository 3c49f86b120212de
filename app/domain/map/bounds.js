import { getRingBounds } from '../geometry/bounds.js';
import { getLongitudeScale } from '../geometry/distance.js';
import { getWorldSize } from './projection.js';

/** The smallest bounds that contain every entry of `boundsList`. */
export const mergeBounds = (boundsList) =>
  boundsList.reduce(
    (merged, bounds) => [
      Math.min(merged[0], bounds[0]),
      Math.min(merged[1], bounds[1]),
      Math.max(merged[2], bounds[2]),
      Math.max(merged[3], bounds[3]),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );

/** Bounds of all parts of the zone's outline. */
export const getZoneBounds = (zone) =>
  mergeBounds(zone.geometry.coordinates.map(([outerRing]) => getRingBounds(outerRing)));

export const doBoundsIntersect = (first, second) =>
  first[0] <= second[2] && second[0] <= first[2] && first[1] <= second[3] && second[1] <= first[3];

/** Length in dp of the longer side of `bounds` at zoom 0. It doubles with each zoom level. */
export const getBaseSize = (bounds) => {
  const height = (bounds[3] - bounds[1]) / getLongitudeScale(bounds[1]);
  return (Math.max(bounds[2] - bounds[0], height) / 360) * getWorldSize(0);
};
