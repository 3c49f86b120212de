import { getBaseSize, mergeBounds } from './bounds.js';
import { createPath } from './path.js';

const shapesByGeometry = new WeakMap();

const findCrossingLongitudes = (rings, lat) => {
  const longitudes = [];
  for (const { positions, bounds } of rings.flatMap((ring) => ring.chunks)) {
    if (lat < bounds[1] || lat > bounds[3]) continue;
    for (let index = 1; index < positions.length; index += 1) {
      const from = positions[index - 1];
      const to = positions[index];
      if (from[1] > lat === to[1] > lat) continue;
      longitudes.push(from[0] + ((lat - from[1]) / (to[1] - from[1])) * (to[0] - from[0]));
    }
  }
  return longitudes.sort((first, second) => first - second);
};

/** The middle of the widest interior span at mid-latitude. A motorway's centroid can be far off the road. */
const findInteriorPoint = (rings) => {
  const [west, south, , north] = rings[0].bounds;
  const lat = (south + north) / 2;
  const longitudes = findCrossingLongitudes(rings, lat);
  let widestSpan = [west, west];
  for (let index = 0; index + 1 < longitudes.length; index += 2) {
    if (longitudes[index + 1] - longitudes[index] > widestSpan[1] - widestSpan[0]) {
      widestSpan = longitudes.slice(index, index + 2);
    }
  }
  return { lat, lng: (widestSpan[0] + widestSpan[1]) / 2 };
};

const createZoneShape = (geometry) => {
  const parts = geometry.coordinates
    .map((rings) => rings.map(createPath))
    .sort(([first], [second]) => second.baseSize - first.baseSize);
  const bounds = mergeBounds(parts.map(([outerRing]) => outerRing.bounds));
  return { parts, bounds, baseSize: getBaseSize(bounds), anchor: findInteriorPoint(parts[0]) };
};

/**
 * The zone's outline prepared for drawing, cached for as long as its geometry object lives.
 * `parts` holds the rings of each polygon, largest polygon first. `anchor` is a point inside the zone.
 */
export const getZoneShape = ({ geometry }) => {
  if (!shapesByGeometry.has(geometry)) shapesByGeometry.set(geometry, createZoneShape(geometry));
  return shapesByGeometry.get(geometry);
};
