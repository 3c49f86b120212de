import { MIN_ZOOM } from './camera.js';
import { getWorldSize, projectPoint } from './projection.js';

// A label is stored once, in a cell of the first zoom level that shows it. A cell is one string with a
// line per label, so the list needs no parsing at start-up.
const CELL_SIZE_DP = 2 * getWorldSize(0);

const getCellAddress = (point, level) => {
  const { x, y } = projectPoint(point, level);
  return { column: Math.floor(x / CELL_SIZE_DP), row: Math.floor(y / CELL_SIZE_DP) };
};

/**
 * Encodes labels for `createLabelSource`.
 * @param {{ kind: string, text: string, point: object, level: number }[]} labels In order of priority.
 * @returns {Record<string, string>}
 */
export const encodeLabelCells = (labels) => {
  const cells = {};
  for (const { kind, text, point, level } of labels) {
    const { column, row } = getCellAddress(point, level);
    const key = `${level}/${column}/${row}`;
    const line = [kind, text, Number(point.lat.toFixed(3)), Number(point.lng.toFixed(3))].join('|');
    cells[key] = cells[key] ? `${cells[key]}\n${line}` : line;
  }
  return cells;
};

const decodeCell = (cell) =>
  cell.split('\n').map((line) => {
    const [kind, text, lat, lng] = line.split('|');
    return { key: line, kind, text, point: { lat: Number(lat), lng: Number(lng) } };
  });

/** Returns `findLabels(level, viewBounds)`, which lists the labels of lower zoom levels first. */
export const createLabelSource = (cells) => {
  const labelsByCellKey = new Map();
  const getCellLabels = (key) => {
    if (!labelsByCellKey.has(key)) labelsByCellKey.set(key, cells[key] ? decodeCell(cells[key]) : []);
    return labelsByCellKey.get(key);
  };

  const findLabels = (maxLevel, [west, south, east, north]) => {
    const isInView = ({ point }) =>
      point.lng >= west && point.lng <= east && point.lat >= south && point.lat <= north;
    const labels = [];
    for (let level = MIN_ZOOM; level <= maxLevel; level += 1) {
      const first = getCellAddress({ lat: north, lng: west }, level);
      const last = getCellAddress({ lat: south, lng: east }, level);
      for (let column = first.column; column <= last.column; column += 1) {
        for (let row = first.row; row <= last.row; row += 1) {
          labels.push(...getCellLabels(`${level}/${column}/${row}`).filter(isInView));
        }
      }
    }
    return labels;
  };

  return { findLabels };
};
