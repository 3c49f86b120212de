import { projectPoint } from './projection.js';

/** A rectangle of the given size in dp, centred on `x` and `y`. */
export const createBox = (x, y, { width, height }) => ({
  x,
  y,
  left: x - width / 2,
  right: x + width / 2,
  top: y - height / 2,
  bottom: y + height / 2,
});

/** The first of `boxes` that overlaps the given box, or null. */
export const findCollision = ({ left, right, top, bottom }, boxes) => {
  // The inner loop of every frame: an indexed loop avoids a function call per box.
  for (let index = 0; index < boxes.length; index += 1) {
    const box = boxes[index];
    if (box.top < bottom && box.bottom > top && box.left < right && box.right > left) return box;
  }
  return null;
};

/** Boxes of `size` below, right of, left of and above `marker`. */
export const getBoxesAround = (marker, size) => {
  const distanceX = marker.right - marker.x + size.width / 2 + 1;
  const distanceY = marker.bottom - marker.y + size.height / 2 + 1;
  return [
    createBox(marker.x, marker.y + distanceY, size),
    createBox(marker.x + distanceX, marker.y, size),
    createBox(marker.x - distanceX, marker.y, size),
    createBox(marker.x, marker.y - distanceY, size),
  ];
};

export const getMarkerBox = ({ point, size }, zoom) => {
  const { x, y } = projectPoint(point, zoom);
  return createBox(x, y, size);
};
