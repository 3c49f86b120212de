import Papa from 'papaparse';
import { DELIMITERS, toSnakeCase } from '../admin/csvColumns.js';
import { ContentError, throwIfProblems } from '../content/ContentError.js';

const REQUIRED_COLUMNS = ['zone', 'effective_date'];

const isHeader = (cells) => REQUIRED_COLUMNS.every((column) => cells.map(toSnakeCase).includes(column));

/** The delimiter is the one that yields a header row; a title above the header defeats auto-detection. */
function findTable(text, file) {
  for (const delimiter of DELIMITERS) {
    const { data, errors } = Papa.parse(text.replace(/\r\n?/g, '\n'), { delimiter, newline: '\n' });
    const headerIndex = data.findIndex(isHeader);
    if (headerIndex >= 0) return { data, errors, headerIndex };
  }
  throw new ContentError([{ file, message: `has no header row with ${REQUIRED_COLUMNS.join(' and ')}` }]);
}

/**
 * Parses CSV text into `{ record, fields }` entries. `record` is the row number that a spreadsheet shows.
 * @throws {ContentError}
 */
export function parseNoticeCsv(text, file) {
  const { data, errors, headerIndex } = findTable(text, file);
  const problems = errors.map(({ row, message }) => ({ file, record: `row ${row + 1}`, message }));
  const columns = data[headerIndex].map(toSnakeCase);
  const repeatedColumn = columns.find((column, index) => column && columns.indexOf(column) < index);
  if (repeatedColumn) problems.push({ file, field: repeatedColumn, message: 'is in the header twice' });

  const entries = [];
  for (const [index, cells] of data.entries()) {
    if (index <= headerIndex || isHeader(cells) || cells.every((cell) => !cell.trim())) continue;
    const record = `row ${index + 1}`;
    const strayCell = cells.find((cell, columnIndex) => cell.trim() && !columns[columnIndex]);
    if (strayCell) problems.push({ file, record, message: `"${strayCell}" is in a column without a header` });
    entries.push({
      record,
      fields: Object.fromEntries(cells.map((cell, column) => [columns[column], cell])),
    });
  }
  throwIfProblems(problems);
  return entries;
}
