import { getZoomLevel } from './camera.js';
import { getLabelSize, isLabelKindShown } from './labelMetrics.js';
import { projectPoint } from './projection.js';
import { createBox, findCollision, getBoxesAround, getMarkerBox } from './screenBoxes.js';

// Each label is a native view, so their number is capped.
const MAX_LABEL_COUNT = 60;
const PLACE_SIZE = { width: 8, height: 8 };

const getCandidateBoxes = (kind, { x, y }, size, { markerBoxes, namedMarkerBoxes }) => {
  const centredBox = createBox(x, y, size);
  // Moved aside, these would lie beside the road or in the neighbouring country.
  if (kind === 'road' || kind === 'country') return [centredBox];
  const placeBox = createBox(x, y, PLACE_SIZE);
  const coveringBox = findCollision(placeBox, markerBoxes);
  if (!coveringBox) return [centredBox, ...getBoxesAround(placeBox, size)];
  // A label beside a marker reads as its name, so only the most important place under it gets one.
  if (namedMarkerBoxes.has(coveringBox)) return [];
  namedMarkerBoxes.add(coveringBox);
  return getBoxesAround(coveringBox, size);
};

/**
 * Chooses the labels that overlap neither each other nor a marker. A place under a marker is labelled
 * beside it.
 * @param {object} options
 * @param {{ kind: string, text: string, point: object }[]} options.labels In order of priority.
 * @param {{ point: object, size: object }[]} options.markers
 * @param {number} options.zoom
 * @returns The placed labels, each with its `size` and the `offset` of its centre from `point`, in dp.
 */
export const placeLabels = ({ labels, markers, zoom }) => {
  const level = getZoomLevel(zoom);
  const markerBoxes = markers.map((marker) => getMarkerBox(marker, zoom));
  const namedMarkerBoxes = new Set();
  const occupiedBoxes = [...markerBoxes];
  const placedLabels = [];
  for (const label of labels) {
    if (placedLabels.length === MAX_LABEL_COUNT) break;
    if (!isLabelKindShown(label.kind, level)) continue;
    const size = getLabelSize(label.kind, label.text);
    const pixel = projectPoint(label.point, zoom);
    const box = getCandidateBoxes(label.kind, pixel, size, { markerBoxes, namedMarkerBoxes }).find(
      (candidate) => !findCollision(candidate, occupiedBoxes),
    );
    if (!box) continue;
    occupiedBoxes.push(box);
    const offset = { x: Math.round(box.x - pixel.x), y: Math.round(box.y - pixel.y) };
    placedLabels.push({ ...label, size, offset });
  }
  return placedLabels;
};
