import { getZoomLevel } from './camera.js';
import { getLabelSize, isLabelKindShown } from './labelMetrics.js';
import { projectPoint } from './projection.js';
import { createBox, findCollision, getBoxesAround } from './screenBoxes.js';

// Each label is a native view, so their number is capped.
const MAX_LABEL_COUNT = 60;
const MARKER_CLEARANCE_DP = 16;

const getCandidateBoxes = (kind, { x, y }, size, markerBoxes) => {
  const centredBox = createBox(x, y, size);
  if (kind === 'road') return [centredBox];
  const clearance = { width: MARKER_CLEARANCE_DP, height: MARKER_CLEARANCE_DP };
  const coveringMarker = kind !== 'country' && findCollision(createBox(x, y, clearance), markerBoxes);
  if (coveringMarker) return getBoxesAround(coveringMarker, size);
  return [centredBox, createBox(x, y + size.height / 2, size), createBox(x, y - size.height / 2, size)];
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
  const markerBoxes = markers.map(({ point, size }) => {
    const { x, y } = projectPoint(point, zoom);
    return createBox(x, y, size);
  });
  const occupiedBoxes = [...markerBoxes];
  const placedLabels = [];
  for (const label of labels) {
    if (placedLabels.length === MAX_LABEL_COUNT) break;
    if (!isLabelKindShown(label.kind, level)) continue;
    const size = getLabelSize(label.kind, label.text);
    const pixel = projectPoint(label.point, zoom);
    const box = getCandidateBoxes(label.kind, pixel, size, markerBoxes).find(
      (candidate) => !findCollision(candidate, occupiedBoxes),
    );
    if (!box) continue;
    occupiedBoxes.push(box);
    const offset = { x: Math.round(box.x - pixel.x), y: Math.round(box.y - pixel.y) };
    placedLabels.push({ ...label, size, offset });
  }
  return placedLabels;
};
