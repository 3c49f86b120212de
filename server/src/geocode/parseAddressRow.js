import { isInCoverageBounds } from './coverage.js';
import {
  createHouseNumberKey,
  createLocalityKey,
  createPostcodeKey,
  createStreetKey,
  splitWords,
} from './searchKeys.js';

const MAX_VALUE_LENGTH = 200;
const COORDINATE_PATTERN = /^[+-]?\d{1,3}([.,]\d+)?(e[+-]?\d+)?$/i;
// The BAN's placeholder for a hamlet or street without numbered addresses.
const BAN_NO_NUMBER = '99999';

const cleanText = (text) =>
  text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** Undoes a spreadsheet's number format in a code: "56.860", "56,860", "56860.0". */
const removeNumberFormat = (text) =>
  text.replace(/^(\d+)[.,]0$/, '$1').replace(/^(\d{1,2})[.,](\d{3})$/, '$1$2');

function parseCoordinate(text) {
  const plainText = text.replace('−', '-');
  return COORDINATE_PATTERN.test(plainText) ? Number(plainText.replace(',', '.')) : NaN;
}

function findProblem(row, address) {
  if (row.hasOpenQuote) return 'an unclosed quote or a line break inside a value';
  if (row.hasExtraCells) return 'more cells than the header has columns';
  if (Number.isNaN(address.lat + address.lng)) return 'missing or invalid coordinates';
  if (!isInCoverageBounds(address)) return 'coordinates outside Europe (longitude and latitude swapped?)';
  if (!address.search_key) return 'no street';
  if (!/\d/.test(address.number_key) || row.number === BAN_NO_NUMBER) return 'no house number';
  if (!address.town_key && !address.postcode_key) return 'neither town nor postcode';
  const texts = [address.name, address.town, address.postcode, address.house_number];
  if (texts.some((text) => text.length > MAX_VALUE_LENGTH))
    return `a value of over ${MAX_VALUE_LENGTH} characters`;
  return null;
}

function readPostcode({ postcode, frenchPostcode }) {
  // Spreadsheets drop the leading zero of 06000.
  const text = frenchPostcode
    ? removeNumberFormat(frenchPostcode).padStart(5, '0')
    : removeNumberFormat(postcode);
  // A list of a town's postcodes does not say which one this address has.
  return /[;,|]/.test(text) ? '' : cleanText(text);
}

/**
 * Converts a row of an address file to column values and search keys.
 * @returns {{ address?: object, problem?: string }} `problem` says why the row cannot be imported.
 */
export function parseAddressRow(row) {
  const name = cleanText(row.street);
  const town = cleanText(row.town);
  const postcode = readPostcode(row);
  const houseNumber = cleanText(`${removeNumberFormat(row.number)} ${row.suffix}`);
  const address = {
    search_key: createStreetKey(splitWords(name)),
    postcode_key: createPostcodeKey(postcode),
    town_key: createLocalityKey(splitWords(town)),
    number_key: createHouseNumberKey(houseNumber),
    name,
    postcode,
    town,
    house_number: houseNumber,
    lat: parseCoordinate(row.lat),
    lng: parseCoordinate(row.lng),
  };
  const problem = findProblem(row, address);
  return problem ? { problem } : { address };
}
