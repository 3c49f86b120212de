import { compareText } from './compareText.js';
import { removeAccents } from './textSearch.js';

// Upper-case Greek and Cyrillic letters, and at the same index the Latin letter of the same shape.
const HOMOGLYPHS = 'ΑΒΕΖΗΙΚΜΝΟΡΤΥΧ' + 'АВЕКМНОРСТУХІЈЅ';
const LATIN_LETTERS = 'ABEZHIKMNOPTYX' + 'ABEKMHOPCTYXIJS';
const HOMOGLYPH_PATTERN = new RegExp(`[${HOMOGLYPHS}]`, 'g');

// Whitespace, full stop, middle dot, bullets, hyphens, dashes and the minus sign.
const SEPARATOR_PATTERN = /[\s.\u00B7\u2022\u2219\u22C5\u30FB\u2010-\u2015\u2212-]+/g;
// Soft hyphens, zero-width characters and direction marks come along with pasted text.
const INVISIBLE_PATTERN = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060\uFEFF]/g;

const VALID_PLATE_PATTERN = /^[\p{L}0-9-]{2,12}$/u;

/**
 * Returns the stored form of a typed plate. Inner separators are kept as hyphens, because
 * `B NO 1234` and `BN O 1234` are different vehicles.
 */
export const normalizePlate = (text) =>
  text
    .replace(INVISIBLE_PATTERN, '')
    .normalize('NFKC')
    .toUpperCase()
    .replace(HOMOGLYPH_PATTERN, (letter) => LATIN_LETTERS[HOMOGLYPHS.indexOf(letter)])
    .replace(SEPARATOR_PATTERN, '-')
    .replace(/^-|-$/g, '');

/** Whether a normalised plate has 2 to 12 letters, digits and hyphens. */
export const isValidPlate = (plate) => VALID_PLATE_PATTERN.test(plate);

const toSearchKey = (text) => removeAccents(normalizePlate(text)).replace(/-/g, '');

/** Returns the vehicles whose plate contains `query`, ignoring case, accents and separators. */
export const filterVehiclesByPlate = (vehicles, query) => {
  const queryKey = toSearchKey(query);
  return queryKey ? vehicles.filter(({ plate }) => toSearchKey(plate).includes(queryKey)) : vehicles;
};

// Padding makes TR-9 sort before TR-10.
const toSortKey = (plate) => plate.normalize('NFD').replace(/\d+/g, (digits) => digits.padStart(12, '0'));

/** Returns a copy of `vehicles` in the natural order of their plates. */
export const sortVehiclesByPlate = (vehicles) =>
  vehicles
    .map((vehicle) => ({ vehicle, sortKey: toSortKey(vehicle.plate) }))
    .sort((first, second) => compareText(first.sortKey, second.sortKey))
    .map(({ vehicle }) => vehicle);
