import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

// Shapes are compared by sampling, which works on invalid rings and is much faster than clipping.

const GRID_SIZE = 40;
const METERS_PER_DEGREE = 111_320;

const containsPosition = (shape, position) => booleanPointInPolygon(position, shape.geometry);

/** Prepares closed MultiPolygon coordinates for comparison. */
export function createShape(polygons) {
  const geometry = { type: 'MultiPolygon', coordinates: polygons };
  geometry.bbox = bbox(geometry);
  return { geometry, longitudeScale: Math.cos((geometry.bbox[1] * Math.PI) / 180) };
}

/** Returns the grid points inside `shape` and the area that they stand for, in square degrees. */
function sampleShape(shape) {
  const [west, south, east, north] = shape.geometry.bbox;
  const [cellWidth, cellHeight] = [(east - west) / GRID_SIZE, (north - south) / GRID_SIZE];
  const positions = Array.from({ length: GRID_SIZE ** 2 }, (_, index) => [
    west + ((index % GRID_SIZE) + 0.5) * cellWidth,
    south + (Math.floor(index / GRID_SIZE) + 0.5) * cellHeight,
  ]).filter((position) => containsPosition(shape, position));
  return { positions, area: positions.length * cellWidth * cellHeight };
}

const getSamples = (shape) => (shape.samples ??= sampleShape(shape));

/** Returns an area that is only comparable with that of a nearby shape. */
export const getRelativeArea = (shape) => getSamples(shape).area;

/** Returns the share of `shape`, from 0 to 1, that lies inside any of `otherShapes`. */
export function getCoveredShare(shape, otherShapes) {
  const { positions } = getSamples(shape);
  const isCovered = (position) => otherShapes.some((other) => containsPosition(other, position));
  return positions.filter(isCovered).length / (positions.length || 1);
}

/** Returns the area of the intersection divided by that of the union, from 0 to 1. */
export function getOverlap(first, second) {
  const [smaller, larger] = [first, second].sort((a, b) => getRelativeArea(a) - getRelativeArea(b));
  const intersectionArea = getRelativeArea(smaller) * getCoveredShare(smaller, [larger]);
  return intersectionArea / (getRelativeArea(smaller) + getRelativeArea(larger) - intersectionArea || 1);
}

export const formatOverlap = (overlap) => `${Math.round(overlap * 100)}%`;

function getDistanceToEdge([lng, lat], start, end, longitudeScale) {
  const [x, y] = [(lng - start[0]) * longitudeScale, lat - start[1]];
  const [edgeX, edgeY] = [(end[0] - start[0]) * longitudeScale, end[1] - start[1]];
  const fraction = Math.min(1, Math.max(0, (x * edgeX + y * edgeY) / (edgeX ** 2 + edgeY ** 2 || 1)));
  return Math.sqrt((x - fraction * edgeX) ** 2 + (y - fraction * edgeY) ** 2) * METERS_PER_DEGREE;
}

/** Whether `position` is inside `shape` or at most `distanceMeters` from it. */
function isPositionNear(position, shape, distanceMeters) {
  const { geometry, longitudeScale } = shape;
  const isRingNear = (ring) =>
    ring.some(
      (end, index) =>
        index > 0 && getDistanceToEdge(position, ring[index - 1], end, longitudeScale) <= distanceMeters,
    );
  return geometry.coordinates.some((rings) => rings.some(isRingNear)) || containsPosition(shape, position);
}

/** Whether the bounding boxes of the shapes are at most `distanceMeters` apart. */
export function areBoundsNear(first, second, distanceMeters) {
  const [a, b] = [first.geometry.bbox, second.geometry.bbox];
  const longitudeGap = Math.max(a[0] - b[2], b[0] - a[2]) * first.longitudeScale;
  return Math.max(longitudeGap, a[1] - b[3], b[1] - a[3]) * METERS_PER_DEGREE <= distanceMeters;
}

/** Returns the positions of `ring` that are more than `spacingMeters` from the one kept before. */
function thinRing(ring, spacingMeters, longitudeScale) {
  const positions = [ring[0]];
  for (const position of ring) {
    const previous = positions.at(-1);
    if (getDistanceToEdge(position, previous, previous, longitudeScale) > spacingMeters)
      positions.push(position);
  }
  return positions;
}

/** Whether no vertex of `shape` is more than `distanceMeters`, give or take a fifth, outside `otherShape`. */
export function isWithinDistance(shape, otherShape, distanceMeters) {
  const isRingNear = ([outerRing]) =>
    thinRing(outerRing, distanceMeters / 5, shape.longitudeScale).every((position) =>
      isPositionNear(position, otherShape, distanceMeters),
    );
  return areBoundsNear(shape, otherShape, distanceMeters) && shape.geometry.coordinates.every(isRingNear);
}
