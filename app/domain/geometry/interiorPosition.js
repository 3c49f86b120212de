import { getRingBounds } from './bounds.js';

/** Returns the longitudes, ascending, at which `rings` cross `latitude`. */
const getCrossings = (rings, latitude) => {
  const longitudes = [];
  for (const ring of rings) {
    let isNorth = ring[0][1] > latitude;
    for (let index = 1; index < ring.length; index++) {
      if (ring[index][1] > latitude === isNorth) continue;
      isNorth = !isNorth;
      const start = ring[index - 1];
      const end = ring[index];
      longitudes.push(start[0] + ((latitude - start[1]) / (end[1] - start[1])) * (end[0] - start[0]));
    }
  }
  return longitudes.sort((first, second) => first - second);
};

/**
 * Returns a `[lng, lat]` inside a MultiPolygon: the middle of the widest span at a polygon's middle
 * latitude. A centroid can lie outside a ring-shaped or highway zone.
 */
export const getInteriorPosition = (geometry) => {
  let widestSpan = { width: -1, position: geometry.coordinates[0][0][0] };
  for (const rings of geometry.coordinates) {
    const [, south, , north] = getRingBounds(rings[0]);
    const latitude = (south + north) / 2;
    const longitudes = getCrossings(rings, latitude);
    for (let index = 1; index < longitudes.length; index += 2) {
      const width = longitudes[index] - longitudes[index - 1];
      if (width > widestSpan.width)
        widestSpan = { width, position: [longitudes[index] - width / 2, latitude] };
    }
  }
  return widestSpan.position;
};
