import { toPoint } from '../geometry/distance.js';
import { getInteriorPosition } from '../geometry/interiorPosition.js';
import { getBaseSize, mergeBounds } from './bounds.js';
import { createPath } from './path.js';

const shapesByGeometry = new WeakMap();

const createZoneShape = (geometry) => {
  const parts = geometry.coordinates.map((rings) => rings.map(createPath));
  const bounds = mergeBounds(parts.map(([outerRing]) => outerRing.bounds));
  return { parts, bounds, baseSize: getBaseSize(bounds), anchor: toPoint(getInteriorPosition(geometry)) };
};

/**
 * The zone's outline prepared for drawing, cached for as long as its geometry object lives.
 * `parts` holds the rings of each polygon. `anchor` is a point inside the zone.
 */
export const getZoneShape = ({ geometry }) => {
  if (!shapesByGeometry.has(geometry)) shapesByGeometry.set(geometry, createZoneShape(geometry));
  return shapesByGeometry.get(geometry);
};
