import { projectPoint, unprojectPixel } from './projection.js';
import { createBox, findCollision, getBoxesAround } from './screenBoxes.js';

const findNearestFreeBox = (box, size, obstacle, occupiedBoxes) => {
  const getDistance = ({ x, y }) => Math.hypot(x - box.x, y - box.y);
  // Each candidate moves along one axis only, which is the shortest way out of the obstacle.
  return getBoxesAround(obstacle, size)
    .map(({ x, y }) => (x === obstacle.x ? createBox(box.x, y, size) : createBox(x, box.y, size)))
    .sort((first, second) => getDistance(first) - getDistance(second))
    .find((candidate) => !findCollision(candidate, occupiedBoxes));
};

/** Moves each marker that would overlap an earlier one to the nearest free position beside it, if any. */
export const separateMarkers = (markers, zoom) => {
  const occupiedBoxes = [];
  return markers.map((marker) => {
    const { x, y } = projectPoint(marker.point, zoom);
    const box = createBox(x, y, marker.size);
    const obstacle = findCollision(box, occupiedBoxes);
    const freeBox = obstacle && findNearestFreeBox(box, marker.size, obstacle, occupiedBoxes);
    occupiedBoxes.push(freeBox ?? box);
    return freeBox ? { ...marker, point: unprojectPixel(freeBox, zoom) } : marker;
  });
};
