import { toPoint } from '../geometry/distance.js';
import { getInteriorPosition } from '../geometry/interiorPosition.js';
import { getBaseSize, getZoneBounds } from './bounds.js';
import { createPath } from './path.js';

const shapesByGeometry = new WeakMap();

const createZoneShape = (zone) => {
  const { geometry } = zone;
  const bounds = getZoneBounds(zone);
  let parts;
  return {
    bounds,
    baseSize: getBaseSize(bounds),
    anchor: toPoint(getInteriorPosition(geometry)),
    // Built on first use: at launch, nearly every zone is too small to be drawn.
    getParts: () => (parts ??= geometry.coordinates.map((rings) => rings.map(createPath))),
  };
};

/**
 * The zone's outline prepared for drawing, cached for as long as its geometry object lives.
 * `getParts` returns the rings of each polygon. `anchor` is a point inside the zone.
 */
export const getZoneShape = (zone) => {
  if (!shapesByGeometry.has(zone.geometry)) shapesByGeometry.set(zone.geometry, createZoneShape(zone));
  return shapesByGeometry.get(zone.geometry);
};
