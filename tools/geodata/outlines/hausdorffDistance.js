import * as turf from '@turf/turf';

const METERS_PER_DEGREE = 111_320;
const SAMPLE_INTERVAL_M = 20;

/** Returns the edges of every ring, holes included, in meters on a plane that is true to scale at `latitude`. */
const getProjectedEdges = (feature, latitude) => {
  const longitudeScale = Math.cos(turf.degreesToRadians(latitude));
  const project = ([lng, lat]) => [lng * longitudeScale * METERS_PER_DEGREE, lat * METERS_PER_DEGREE];
  return turf.segmentReduce(
    feature,
    (edges, { geometry }) => {
      edges.push(geometry.coordinates.map(project));
      return edges;
    },
    [],
  );
};

const getDistanceToEdge = (x, y, [[startX, startY], [endX, endY]]) => {
  const deltaX = endX - startX;
  const deltaY = endY - startY;
  const projection = ((x - startX) * deltaX + (y - startY) * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
  const fraction = Math.min(1, Math.max(0, projection));
  return Math.sqrt((startX + fraction * deltaX - x) ** 2 + (startY + fraction * deltaY - y) ** 2);
};

const getDirectedDistance = (sourceEdges, targetEdges) => {
  let maxDistance = 0;
  for (const [[startX, startY], [endX, endY]] of sourceEdges) {
    const sampleCount = Math.ceil(Math.hypot(endX - startX, endY - startY) / SAMPLE_INTERVAL_M);
    for (let index = 0; index < sampleCount; index += 1) {
      const x = startX + ((endX - startX) * index) / sampleCount;
      const y = startY + ((endY - startY) * index) / sampleCount;
      if (targetEdges.some((edge) => getDistanceToEdge(x, y, edge) <= maxDistance)) continue;
      maxDistance = targetEdges.reduce(
        (minimum, edge) => Math.min(minimum, getDistanceToEdge(x, y, edge)),
        Infinity,
      );
    }
  }
  return maxDistance;
};

/** Returns the largest distance, in meters, from a point on either polygon feature's edge to the other's edge. */
export const getHausdorffDistance = (first, second) => {
  const [, latitude] = turf.getCoord(turf.center(first));
  const [firstEdges, secondEdges] = [first, second].map((feature) => getProjectedEdges(feature, latitude));
  return Math.max(getDirectedDistance(firstEdges, secondEdges), getDirectedDistance(secondEdges, firstEdges));
};
