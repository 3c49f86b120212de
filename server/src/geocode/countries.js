import { COVERED_COUNTRIES } from './coverage.js';
import { splitWords } from './searchKeys.js';

const NAME_LANGUAGES = 'en de fr es it nl pl ro cs pt da sv nb fi hu sk sl hr bg el lt lv et tr'.split(' ');
// Countries outside the gazetteer whose towns often share a name with a European one.
const UNCOVERED_COUNTRIES = 'US CA AU NZ ZA BR AR MX CO CL VE RU CN JP IN MA TN DZ'.split(' ');
const INFORMAL_NAMES = {
  GB: ['UK', 'Great Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland', 'Großbritannien'],
  NL: ['The Netherlands', 'Holland'],
  CZ: ['Czech Republic', 'Česká republika', 'Tschechische Republik'],
  DE: ['BRD'],
  TR: ['Turkey'],
  US: ['USA', 'United States of America'],
};
const VEHICLE_CODES = {
  A: 'AT',
  B: 'BE',
  D: 'DE',
  E: 'ES',
  F: 'FR',
  H: 'HU',
  I: 'IT',
  L: 'LU',
  N: 'NO',
  P: 'PT',
  S: 'SE',
  FL: 'LI',
  SLO: 'SI',
  FIN: 'FI',
};

/** Countries whose name is also the name of their main town. */
export const CITY_STATES = new Set(['LU', 'MC', 'SM', 'GI', 'AD', 'VA']);

function createCountryIndex() {
  const displayNames = NAME_LANGUAGES.map((language) => new Intl.DisplayNames(language, { type: 'region' }));
  const entries = [...UNCOVERED_COUNTRIES, ...COVERED_COUNTRIES].flatMap((country) => {
    const names = [...displayNames.map((names) => names.of(country)), ...(INFORMAL_NAMES[country] ?? [])];
    return names.map((name) => [splitWords(name).join(' '), country]);
  });
  return new Map(entries);
}

const countriesByName = createCountryIndex();

/** The ISO code of the country that the folded words name in any European language, or undefined. */
export const findCountryByName = (words) => countriesByName.get(words.join(' '));

/** The ISO code for an ISO or international vehicle code ("DE", "D"), or undefined. */
export function findCountryByCode(text) {
  const code = text.toUpperCase();
  return COVERED_COUNTRIES.has(code) ? code : VEHICLE_CODES[code];
}
