import { bboxClip } from '@turf/turf';
import { getBounds } from '../../../app/domain/geometry/bounds.js';
import { doBoundsIntersect } from '../../../app/domain/map/bounds.js';
import { projectPoint } from '../../../app/domain/map/projection.js';

// A shape is one ring or line in dp at zoom 0: `{ layer, isRing, positions, bounds }`. A layer's rings
// are filled together with the even-odd rule, so a hole is a shape like any other.

const SMOOTHING_PASS_COUNT = 3;
const MAX_CORNER_CUT = 0.008;

export const projectPosition = ([lng, lat]) => {
  const { x, y } = projectPoint({ lat, lng }, 0);
  return [x, y];
};

/** Chaikin's corner cutting. The cut is capped at about 800 m, so that a road stays in its place. */
const cutCorners = (positions, isRing) => {
  const cutPositions = positions.slice(1).flatMap((end, index) => {
    const start = positions[index];
    const fraction = Math.min(0.25, MAX_CORNER_CUT / Math.hypot(end[0] - start[0], end[1] - start[1]));
    return [fraction, 1 - fraction].map((t) => [
      start[0] + (end[0] - start[0]) * t,
      start[1] + (end[1] - start[1]) * t,
    ]);
  });
  return isRing ? [...cutPositions, cutPositions[0]] : [positions[0], ...cutPositions, positions.at(-1)];
};

const createShape = (layer, isRing, positions) => ({
  layer,
  isRing,
  positions,
  bounds: getBounds(positions),
});

/** Projects `[lng, lat]` rings or lines into shapes of `layer`. */
export const createShapes = (layer, paths, { isRing = false, isSmoothed = true } = {}) =>
  paths.map((path) => {
    let positions = path.map(projectPosition);
    for (let pass = 0; isSmoothed && pass < SMOOTHING_PASS_COUNT; pass += 1) {
      positions = cutCorners(positions, isRing);
    }
    return createShape(layer, isRing, positions);
  });

const isWithin = (inner, outer) =>
  inner[0] >= outer[0] && inner[1] >= outer[1] && inner[2] <= outer[2] && inner[3] <= outer[3];

const clipShape = (shape, bounds) => {
  if (!doBoundsIntersect(shape.bounds, bounds)) return [];
  if (isWithin(shape.bounds, bounds)) return [shape];
  const type = shape.isRing ? 'Polygon' : 'MultiLineString';
  const { geometry } = bboxClip({ type, coordinates: [shape.positions] }, bounds);
  const paths = geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates;
  return paths.map((positions) => createShape(shape.layer, shape.isRing, positions));
};

/** The parts of `shapes` within `bounds`. */
export const clipShapes = (shapes, bounds) => shapes.flatMap((shape) => clipShape(shape, bounds));
