import countries from 'i18n-iso-countries';
import { LANGUAGES } from '../languages.js';
import { toTermKey } from './terms.js';

/** The distinguishing signs on plates, where they differ from both ISO 3166 codes. */
const COUNTRY_BY_PLATE_SIGN = {
  A: 'AT',
  B: 'BE',
  D: 'DE',
  E: 'ES',
  F: 'FR',
  FL: 'LI',
  H: 'HU',
  I: 'IT',
  L: 'LU',
  M: 'MT',
  N: 'NO',
  NMK: 'MK',
  P: 'PT',
  RKS: 'XK',
  RSM: 'SM',
  S: 'SE',
  SLO: 'SI',
  UK: 'GB',
  V: 'VA',
};

let countryIndex;

const buildCountryIndex = () => {
  const names = LANGUAGES.flatMap((language) =>
    Object.entries(countries.getNames(language, { select: 'all' })).flatMap(([code, countryNames]) =>
      countryNames.map((name) => [name, code]),
    ),
  );
  const isoCodes = Object.entries(countries.getAlpha2Codes()).flatMap(([code, alpha3Code]) => [
    [code, code],
    [alpha3Code, code],
  ]);
  return {
    byName: new Map(names.map(([name, code]) => [toTermKey(name), code])),
    byCode: new Map([...isoCodes, ...Object.entries(COUNTRY_BY_PLATE_SIGN)]),
  };
};

/**
 * Parses an ISO code, a plate's distinguishing sign or a country name in one of the app's languages.
 * @returns {import('../vehicleFields.js').ParseResult} ISO 3166 alpha-2, or `value_unknown`
 */
export const parseCountry = (text) => {
  countryIndex ??= buildCountryIndex();
  const value = countryIndex.byCode.get(text.toUpperCase()) ?? countryIndex.byName.get(toTermKey(text));
  return value ? { value } : { error: 'value_unknown' };
};
