import simplify from 'simplify-js';

import { getBounds, getRingBounds } from '../geometry/bounds.js';
import { getLongitudeScale } from '../geometry/distance.js';
import { doBoundsIntersect, getBaseSize } from './bounds.js';
import { getWorldSize } from './projection.js';

const CHUNK_EDGE_COUNT = 128;
const MIN_SPACING_DP = 1.5;
const TOLERANCE_DP = 0.7;

let pathCount = 0;

/** Consecutive chunks share their end position. */
const createChunks = (positions) => {
  const chunks = [];
  for (let start = 0; start < positions.length - 1; start += CHUNK_EDGE_COUNT) {
    const chunkPositions = positions.slice(start, start + CHUNK_EDGE_COUNT + 1);
    const bounds = getBounds(chunkPositions);
    chunks.push({ positions: chunkPositions, bounds, baseSize: getBaseSize(bounds), positionsByLevel: [] });
  }
  return chunks;
};

/**
 * Prepares a ring or line for drawing. When it is first drawn, it is split into chunks with their own
 * bounds, so that a frame simplifies only the chunks in view.
 * @param {number[][]} positions `[lng, lat]` pairs.
 */
export const createPath = (positions) => {
  const bounds = getRingBounds(positions);
  pathCount += 1;
  return { id: pathCount, positions, bounds, baseSize: getBaseSize(bounds), chunks: null, lastResult: null };
};

const getEndPositions = ({ positions }) => [positions[0], positions[positions.length - 1]];

/** Drops each position within `tolerance` of the previous one. It allocates only for those that stay. */
const getSpacedPoints = (positions, tolerance, longitudeScale) => {
  const latitudeTolerance = tolerance * longitudeScale;
  const lastIndex = positions.length - 1;
  const points = [];
  let west = Infinity;
  let south, east, north;
  for (let index = 0; index <= lastIndex; index += 1) {
    const position = positions[index];
    const lng = position[0];
    const lat = position[1];
    if (lng > west && lng < east && lat > south && lat < north && index < lastIndex) continue;
    points.push({ x: lng, y: lat / longitudeScale, position });
    west = lng - tolerance;
    east = lng + tolerance;
    south = lat - latitudeTolerance;
    north = lat + latitudeTolerance;
  }
  return points;
};

const simplifyChunk = (chunk, level) => {
  if (chunk.baseSize * 2 ** level < 2 * MIN_SPACING_DP) return getEndPositions(chunk);
  const degreesPerDp = 360 / getWorldSize(level);
  const points = getSpacedPoints(
    chunk.positions,
    MIN_SPACING_DP * degreesPerDp,
    getLongitudeScale(chunk.bounds[1]),
  );
  return simplify(points, TOLERANCE_DP * degreesPerDp, true).map((point) => point.position);
};

/**
 * The path's positions, simplified for zoom `level`. A chunk outside `viewBounds` becomes its chord.
 * The chord stays within the chunk's bounds, so the visible stroke and fill do not change.
 * @returns {{ version: string, positions: number[][] }} `version` identifies this list of positions.
 */
export const simplifyPath = (path, level, viewBounds) => {
  path.chunks ??= createChunks(path.positions);
  const visibilities = path.chunks.map((chunk) => Number(doBoundsIntersect(chunk.bounds, viewBounds)));
  const version = `${path.id}-${level}-${visibilities.join('')}`;
  if (path.lastResult?.version === version) return path.lastResult;

  const positions = [path.chunks[0].positions[0]];
  path.chunks.forEach((chunk, chunkIndex) => {
    const chunkPositions = visibilities[chunkIndex]
      ? (chunk.positionsByLevel[level] ??= simplifyChunk(chunk, level))
      : getEndPositions(chunk);
    for (let index = 1; index < chunkPositions.length; index += 1) positions.push(chunkPositions[index]);
  });
  path.lastResult = { version, positions };
  return path.lastResult;
};
