import { unprojectPixel } from './projection.js';
import { createBox, findCollision, getBoxesAround, getMarkerBox } from './screenBoxes.js';

const findNearestFreeBox = (box, size, obstacle, occupiedBoxes) => {
  const getDistance = ({ x, y }) => Math.hypot(x - box.x, y - box.y);
  // Each candidate moves along one axis only, which is the shortest way out of the obstacle.
  return getBoxesAround(obstacle, size)
    .map(({ x, y }) => (x === obstacle.x ? createBox(box.x, y, size) : createBox(x, box.y, size)))
    .sort((first, second) => getDistance(first) - getDistance(second))
    .find((candidate) => !findCollision(candidate, occupiedBoxes));
};

/**
 * Moves each marker that would overlap an earlier one to a free position beside it. A ban or notice also
 * moves out from under `pointMarkers`. A green count stays there: beside a stop it would read as a stop's number.
 */
export const separateMarkers = (markers, pointMarkers, zoom) => {
  const pointBoxes = pointMarkers.map((marker) => getMarkerBox(marker, zoom));
  const occupiedBoxes = [...pointBoxes];
  return markers.map((marker) => {
    const box = getMarkerBox(marker, zoom);
    const obstacle = findCollision(box, occupiedBoxes);
    const shouldMove = obstacle && (marker.status !== 'normal' || !pointBoxes.includes(obstacle));
    const freeBox = shouldMove ? findNearestFreeBox(box, marker.size, obstacle, occupiedBoxes) : undefined;
    occupiedBoxes.push(freeBox ?? box);
    return freeBox ? { ...marker, point: unprojectPixel(freeBox, zoom) } : marker;
  });
};
