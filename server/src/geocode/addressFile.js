import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import Papa from 'papaparse';
import { CommandError } from '../admin/CommandError.js';
import { DELIMITERS, toSnakeCase } from '../admin/csvColumns.js';

const MAX_HEADER_LINE_NUMBER = 20;
const MAX_LINE_LENGTH = 100_000;
const REQUIRED_FIELDS = ['lng', 'lat', 'number', 'street'];
// Header names in OpenAddresses, in the BAN and in its municipal exchange format (BAL).
const COLUMN_NAMES = {
  lng: ['lon', 'long', 'longitude'],
  lat: ['lat', 'latitude'],
  number: ['number', 'numero'],
  suffix: ['rep', 'suffixe'],
  street: ['street', 'nom_voie', 'voie_nom'],
  town: ['city', 'nom_commune', 'commune_nom'],
  postcode: ['postcode'],
  frenchPostcode: ['code_postal'],
};

function splitCells(line, delimiter) {
  const cells = line.includes('"')
    ? Papa.parse(line, { delimiter, newline: '\n' }).data[0]
    : line.split(delimiter);
  return cells.map((cell) => cell.trim());
}

/** Returns the delimiter and the column of each field, or undefined when `line` is not a header. */
function parseHeader(line) {
  return DELIMITERS.map((delimiter) => {
    const names = splitCells(line, delimiter).map(toSnakeCase);
    const columns = Object.entries(COLUMN_NAMES).map(([field, aliases]) => [
      field,
      names.findIndex((name) => aliases.includes(name)),
    ]);
    return { delimiter, columns, columnCount: names.length };
  }).find(({ columns }) => columns.every(([field, index]) => index >= 0 || !REQUIRED_FIELDS.includes(field)));
}

function openFile(path) {
  const stream = createReadStream(path);
  // pipeline() destroys the last stream with any error, which rejects its iterator.
  return /\.gz$/i.test(path) ? pipeline(stream, createGunzip(), () => {}) : stream;
}

/** Yields the file's lines in batches. An address is one line, so a stray quote spoils only its own row. */
async function* readLineBatches(path) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let remainder = '';
  try {
    for await (const chunk of openFile(path)) {
      // A final CR may be the first half of a CRLF.
      const lines = (remainder + decoder.decode(chunk, { stream: true })).split(/\r\n|\n|\r(?!$)/);
      remainder = lines.pop();
      if (remainder.length > MAX_LINE_LENGTH)
        throw new CommandError(
          `${path} has a line of over ${MAX_LINE_LENGTH} characters. Expected a CSV file.`,
        );
      yield lines;
    }
    yield [remainder + decoder.decode()];
  } catch (error) {
    if (error.code === 'ERR_ENCODING_INVALID_ENCODED_DATA')
      throw new CommandError(`${path} is not UTF-8 text. Save it as "CSV UTF-8".`);
    if (error.code?.startsWith('Z_'))
      throw new CommandError(`${path} is not a complete gzip file: ${error.message}.`);
    if (error.code === 'EISDIR') throw new CommandError(`${path} is a directory. Expected a CSV file.`);
    throw error;
  }
}

function createRow(line, lineNumber, { delimiter, columns, columnCount }) {
  const cells = splitCells(line, delimiter);
  if (cells.every((cell) => cell === '')) return null;
  // An unquoted delimiter inside a value shifts every later column.
  const hasExtraCells = cells.slice(columnCount).some(Boolean);
  const hasOpenQuote = cells.length < columnCount && line.split('"').length % 2 === 0;
  const row = { lineNumber, hasExtraCells, hasOpenQuote };
  for (const [field, index] of columns) row[field] = cells[index] ?? '';
  return row;
}

/**
 * Streams an OpenAddresses or BAN CSV file, plain or gzipped, as batches of rows of trimmed strings.
 * Empty rows and a title above the header are skipped.
 * @throws {CommandError} when the file has no recognisable header or is not UTF-8
 */
export async function* readAddressRows(path) {
  let header;
  let lineNumber = 0;
  for await (const lines of readLineBatches(path)) {
    const rows = [];
    for (const line of lines) {
      lineNumber += 1;
      if (header) rows.push(createRow(line, lineNumber, header));
      else if (lineNumber <= MAX_HEADER_LINE_NUMBER) header = parseHeader(line);
    }
    if (!header && lineNumber > MAX_HEADER_LINE_NUMBER) break;
    yield rows.filter(Boolean);
  }
  if (!header) {
    throw new CommandError(
      `${path} has no address header. Expected the columns LON, LAT, NUMBER and STREET (OpenAddresses) ` +
        'or lon, lat, numero and nom_voie (BAN).',
    );
  }
}
