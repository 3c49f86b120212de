import Papa from 'papaparse';
import { MIN_HEADER_SCORE, scoreHeaderRow } from './columns.js';
import { alignSections, mergeSubtitles } from './headerRows.js';

export const MAX_IMPORT_BYTES = 2 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 5000;
const MAX_COLUMN_COUNT = 200;

const DELIMITERS = ['\t', ';', ',', '|'];
const HEADER_SEARCH_ROWS = 30;
const HEADER_SEARCH_LENGTH = 20_000;
const MAX_BYTES_PER_CODE_UNIT = 3;

const isTooLarge = (text) =>
  text.length > MAX_IMPORT_BYTES ||
  (text.length * MAX_BYTES_PER_CODE_UNIT > MAX_IMPORT_BYTES &&
    new TextEncoder().encode(text).length > MAX_IMPORT_BYTES);

const findTextError = (text) => {
  if (isTooLarge(text)) return 'file_too_large';
  // The ZIP signature of .xlsx and .ods files.
  if (text.startsWith('PK\u0003\u0004')) return 'file_is_workbook';
  // A UTF-8 decoder turns Windows-1252 accents into U+FFFD, and UTF-16 into NUL characters.
  return text.includes('\uFFFD') || text.includes('\u0000') ? 'file_not_utf8' : null;
};

// Removes what marks a cell as text in a spreadsheet ('0123, ="0123"), and quotes after a padded delimiter.
const cleanCell = (cell = '') =>
  cell
    .trim()
    .replace(/^(?:=?"(.*)"|'(.*?)'?)$/, '$1$2')
    .trim();

const isBlankRow = (cells) => cells.join('').trim() === '';

/** Papa's own guess fails on a title above the header, so each delimiter is rated by the header it yields. */
const findLayout = (text) => {
  const layouts = DELIMITERS.flatMap((delimiter) =>
    Papa.parse(text.slice(0, HEADER_SEARCH_LENGTH), { delimiter, newline: '\n' })
      .data.map((cells, rowIndex) => ({ cells: cells.slice(0, MAX_COLUMN_COUNT), rowIndex }))
      .filter(({ cells }) => !isBlankRow(cells))
      .slice(0, HEADER_SEARCH_ROWS)
      .map(({ cells, rowIndex }) => ({
        delimiter,
        rowIndex,
        cellCount: cells.length,
        score: scoreHeaderRow(cells.map(cleanCell)),
      })),
  );
  const best = layouts.sort(
    (first, second) => second.score - first.score || second.cellCount - first.cellCount,
  )[0];
  return {
    delimiter: best?.delimiter ?? ',',
    headerIndex: best?.score >= MIN_HEADER_SCORE ? best.rowIndex : -1,
  };
};

/** Returns the non-blank rows after `headerIndex`, and stops at the first error or past the row limit. */
const readRows = (text, { delimiter, headerIndex }) => {
  const result = { headerCells: null, rows: [], error: null };
  let rowIndex = -1;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    step: ({ data: cells, errors }, parser) => {
      rowIndex += 1;
      // A stray quote joins the following rows into one cell, so nothing after it can be trusted.
      if (errors.length > 0) result.error = { code: 'quote_invalid', row: rowIndex + 1 };
      else if (rowIndex === headerIndex) result.headerCells = cells;
      else if (rowIndex > headerIndex && !isBlankRow(cells))
        result.rows.push({ number: rowIndex + 1, cells });
      if (result.rows.length > MAX_IMPORT_ROWS) result.error = { code: 'too_many_rows' };
      if (result.error) parser.abort();
    },
  });
  return result;
};

/** Returns the trimmed text of a row's cell; empty when the row is shorter or `columnIndex` is null. */
export const getCell = (row, columnIndex) => cleanCell(row.cells[columnIndex]);

/**
 * Splits CSV text or pasted cells into column titles and rows, numbered as a spreadsheet shows them.
 * Without a recognised header row, the titles are empty and every row is data.
 * @returns {{ error: { code: string, row?: number } } |
 *   { delimiter: string, titles: string[], rows: { number: number, cells: string[] }[] }}
 */
export const readTable = (text) => {
  const textError = findTextError(text);
  if (textError) return { error: { code: textError } };

  const unixText = text.replace(/\r\n?/g, '\n');
  const layout = findLayout(unixText);
  const { headerCells, rows, error } = readRows(unixText, layout);
  if (error) return { error };

  const columnCount = headerCells?.length ?? Math.max(0, ...rows.map(({ cells }) => cells.length));
  if (columnCount > MAX_COLUMN_COUNT) return { error: { code: 'too_many_columns' } };
  const titles = headerCells?.map(cleanCell) ?? Array(columnCount).fill('');
  const table = mergeSubtitles(alignSections({ titles, rows }));
  return table.rows.length > 0 ? { delimiter: layout.delimiter, ...table } : { error: { code: 'no_rows' } };
};
