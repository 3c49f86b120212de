import simplify from 'simplify-js';

import { getBounds } from '../geometry/bounds.js';
import { getLongitudeScale } from '../geometry/distance.js';
import { doBoundsIntersect, getBaseSize, mergeBounds } from './bounds.js';
import { getWorldSize } from './projection.js';

const CHUNK_EDGE_COUNT = 128;
const TOLERANCE_DP = 0.6;

let pathCount = 0;

/**
 * Splits a ring or line into chunks with their own bounds, so that a frame simplifies only the chunks
 * in view. Consecutive chunks share their end position.
 * @param {number[][]} positions `[lng, lat]` pairs.
 */
export const createPath = (positions) => {
  const chunks = [];
  for (let start = 0; start < positions.length - 1; start += CHUNK_EDGE_COUNT) {
    const chunkPositions = positions.slice(start, start + CHUNK_EDGE_COUNT + 1);
    const bounds = getBounds(chunkPositions);
    chunks.push({ positions: chunkPositions, bounds, baseSize: getBaseSize(bounds), positionsByLevel: [] });
  }
  const bounds = mergeBounds(chunks.map((chunk) => chunk.bounds));
  pathCount += 1;
  return { id: pathCount, chunks, bounds, baseSize: getBaseSize(bounds), lastResult: null };
};

const getEndPositions = ({ positions }) => [positions[0], positions[positions.length - 1]];

const simplifyChunk = (chunk, level) => {
  if (chunk.baseSize * 2 ** level < 2 * TOLERANCE_DP) return getEndPositions(chunk);
  const longitudeScale = getLongitudeScale(chunk.bounds[1]);
  const points = chunk.positions.map((position) => ({
    x: position[0],
    y: position[1] / longitudeScale,
    position,
  }));
  return simplify(points, (TOLERANCE_DP * 360) / getWorldSize(level)).map((point) => point.position);
};

/**
 * The path's positions, simplified for zoom `level`. A chunk outside `viewBounds` becomes its chord.
 * The chord stays within the chunk's bounds, so the visible stroke and fill do not change.
 * @returns {{ version: string, positions: number[][] }} `version` identifies this list of positions.
 */
export const simplifyPath = (path, level, viewBounds) => {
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
