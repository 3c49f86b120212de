import { getLongitudeScale } from '../geometry/distance.js';

const TILE_SIZE = 256;
const EQUATOR_LENGTH_M = 40075017;
const MAX_LATITUDE = 85.05;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Width of the Web Mercator world in dp at `zoom`. */
export const getWorldSize = (zoom) => TILE_SIZE * 2 ** zoom;

/** Web Mercator position of `point` in dp, measured from the north-west corner of the world. */
export const projectPoint = ({ lat, lng }, zoom) => {
  const worldSize = getWorldSize(zoom);
  const sine = Math.sin(Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * RADIANS_PER_DEGREE);
  return {
    x: (lng / 360 + 0.5) * worldSize,
    y: (0.5 - Math.atanh(sine) / (2 * Math.PI)) * worldSize,
  };
};

/** Inverse of `projectPoint`. */
export const unprojectPixel = ({ x, y }, zoom) => {
  const worldSize = getWorldSize(zoom);
  return {
    lat: Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / worldSize))) / RADIANS_PER_DEGREE,
    lng: (x / worldSize - 0.5) * 360,
  };
};

/** Ground distance that one dp covers at the centre of `camera`. */
export const getMetersPerPixel = ({ center, zoom }) =>
  (EQUATOR_LENGTH_M * getLongitudeScale(center.lat)) / getWorldSize(zoom);
