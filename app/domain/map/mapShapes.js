import { doBoundsIntersect } from './bounds.js';
import { simplifyPath } from './path.js';

export const MAX_VERTEX_COUNT = 10000;
/** A smaller zone is all but hidden by its marker. */
const MIN_ZONE_SIZE_DP = 24;
const MIN_RING_SIZE_DP = 4;
const MIN_RING_POSITION_COUNT = 4;

const isRingVisible = (ring, level, viewBounds) =>
  ring.baseSize * 2 ** level >= MIN_RING_SIZE_DP && doBoundsIntersect(ring.bounds, viewBounds);

const createPolygon = (entry, [outerRing, ...holes], level, viewBounds) => {
  const paths = [outerRing, ...holes.filter((hole) => isRingVisible(hole, level, viewBounds))]
    .map((ring) => simplifyPath(ring, level, viewBounds))
    .filter(({ positions }, index) => index === 0 || positions.length >= MIN_RING_POSITION_COUNT);
  return {
    key: [entry.zone.id, ...paths.map((path) => path.version)].join(':'),
    rings: paths.map((path) => path.positions),
    zone: entry.zone,
    status: entry.status,
  };
};

const getPolygons = (scene, level, viewBounds) => {
  const minBaseSize = MIN_ZONE_SIZE_DP / 2 ** level;
  const polygons = [];
  for (const entry of scene.entries) {
    if (entry.shape.baseSize < minBaseSize) break;
    if (!doBoundsIntersect(entry.shape.bounds, viewBounds)) continue;
    for (const rings of entry.shape.parts) {
      if (isRingVisible(rings[0], level, viewBounds))
        polygons.push(createPolygon(entry, rings, level, viewBounds));
    }
  }
  return polygons;
};

/** The number of vertices that a map view receives. A dashed outline is a line on top of its polygon. */
export const countVertices = ({ polygons, line }) =>
  polygons.reduce((vertexCount, { rings, zone }) => {
    const ringVertexCount = rings.reduce((sum, ring) => sum + ring.length, 0);
    return vertexCount + ringVertexCount * (zone.is_outline_approximate ? 2 : 1);
  }, line?.positions.length ?? 0);

/**
 * The zone polygons and the line within `viewBounds`, simplified for zoom `level`, or for the next
 * coarser level that stays within MAX_VERTEX_COUNT.
 */
export const getMapShapes = ({ scene, linePath, level, viewBounds }) => {
  const shapes = {
    polygons: getPolygons(scene, level, viewBounds),
    line: linePath ? simplifyPath(linePath, level, viewBounds) : null,
  };
  if (level === 0 || countVertices(shapes) <= MAX_VERTEX_COUNT) return shapes;
  return getMapShapes({ scene, linePath, level: level - 1, viewBounds });
};
