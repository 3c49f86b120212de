import { findCandidateColumns } from './columns.js';

/**
 * @typedef {{ titles: string[], rows: { number: number, cells: string[] }[] }} Table
 */

const LABEL_PATTERN = /^\D*\p{L}\D*$/u;

/** Returns a predicate for the rows that repeat the plate's title, or the titles of two other fields. */
const createHeaderMatcher = (titles) => {
  const columns = findCandidateColumns(titles);
  // A one-letter field code is also a value: A is Austria, and B is petrol.
  const getTitles = (indexes) => indexes.map((index) => titles[index]).filter((title) => title.length > 1);
  const plateTitles = getTitles(columns.plate);
  const fieldTitles = new Set(getTitles(Object.values(columns).flat()));
  return (cells) => {
    const repeatedTitles = cells.filter((cell) => fieldTitles.has(cell));
    return repeatedTitles.length > 1 || plateTitles.includes(repeatedTitles[0]);
  };
};

/**
 * Drops the headers that a report repeats on each page or above each group of vehicles. Where one has
 * another column order, the rows below it are rearranged to the order of `titles`.
 * @param {Table} table
 * @returns {Table}
 */
export const alignSections = ({ titles, rows }) => {
  const isHeader = createHeaderMatcher(titles);
  const createCellAligner = (sectionTitles) => {
    const sourceIndexes = titles.map((title, index) =>
      (sectionTitles[index] ?? '') === title ? index : sectionTitles.indexOf(title),
    );
    return (cells) => [
      ...sourceIndexes.map((index) => cells[index] ?? ''),
      ...cells.slice(sectionTitles.length),
    ];
  };

  let alignCells = null;
  const alignedRows = [];
  for (const row of rows) {
    const cells = row.cells.map((cell) => cell.trim());
    if (isHeader(cells)) alignCells = createCellAligner(cells);
    else alignedRows.push(alignCells ? { ...row, cells: alignCells(row.cells) } : row);
  }
  return { titles, rows: alignedRows };
};

/**
 * Joins a second header row to the titles. It changes what the weight column means: "Weight" above
 * "empty" and "gross", or above "lbs".
 * @param {Table} table
 * @returns {Table}
 */
export const mergeSubtitles = (table) => {
  const [firstRow, ...otherRows] = table.rows;
  if (!firstRow) return table;
  const subtitles = table.titles.map((_title, index) => firstRow.cells[index]?.trim() ?? '');
  const columns = findCandidateColumns(table.titles);
  const isSubtitleRow =
    columns.gross_weight_t.some((index) => LABEL_PATTERN.test(subtitles[index])) &&
    [...columns.plate, ...columns.class, ...columns.fuel].every((index) => subtitles[index] === '');
  if (!isSubtitleRow) return table;

  const titles = table.titles.map((title, index) =>
    title && subtitles[index] ? `${title} (${subtitles[index]})` : title || subtitles[index],
  );
  return { titles, rows: otherRows };
};
