import { findCountryByCode } from './countries.js';
import { createPostcodeKey, splitWords } from './searchKeys.js';

/**
 * @typedef {object} Token
 * @property {string} text As typed.
 * @property {string[]} words Folded; one entry for a word.
 * @property {boolean} isWord False for house numbers and postcodes.
 * @property {{ key: string, countries?: string[], isAmbiguous?: boolean }} [postcode] Set when the token
 *   may be a postcode. An ambiguous one ("A12") counts only beside a matching town.
 */

const END = String.raw`(?![\p{L}\d])`;
const TOKEN_PATTERN = new RegExp(
  [
    String.raw`(?<british>[a-z]{1,2}\d[a-z\d]?\s?\d[a-z]{2})${END}`,
    String.raw`(?<irish>[a-z]\d[\dw]\s?[a-z][a-z\d]{3})(?<=\d.{0,2})${END}`,
    String.raw`(?:(?<prefix>[a-z]{1,3})-?)?(?:(?<polish>\d{2}-\d{3})|(?<spaced>\d{3} \d{2})|(?<portuguese>\d{4}-\d{3})|(?<plain>\d{4,6}))(?!\d)`,
    String.raw`(?<outward>[a-z]{1,2}\d[a-z\d]?)${END}`,
    String.raw`(?<number>\d+(?:[-/]\d{1,3}(?!\d))*(?:(?:bis|ter|er|[eè]me|st|nd|rd|th|\p{L})${END})?)`,
    String.raw`(?<word>[\p{L}\p{M}]+)`,
  ].join('|'),
  'giu',
);

const FORMAT_COUNTRIES = {
  british: ['GB'],
  irish: ['IE'],
  polish: ['PL'],
  spaced: ['CZ', 'SK', 'SE', 'GR'],
  portuguese: ['PT'],
  outward: ['GB', 'IE'],
  plain: undefined,
};

function parsePostcode(groups) {
  const format = Object.keys(FORMAT_COUNTRIES).find((name) => groups[name]);
  if (!format) return undefined;
  const prefixCountry = groups.prefix && findCountryByCode(groups.prefix);
  return {
    key: createPostcodeKey(groups[format]),
    countries: prefixCountry ? [prefixCountry] : FORMAT_COUNTRIES[format],
    // Roads are numbered like this: A12, K2340.
    isAmbiguous: /^[a-z]\d+$/i.test(groups.outward ?? '') || Boolean(groups.prefix && !prefixCountry),
  };
}

/** The folded words of `tokens`. */
export const getWords = (tokens) => tokens.flatMap(({ words }) => words);

/**
 * Splits one line or comma-separated part of an address into words, numbers and postcodes.
 * @returns {Token[]}
 */
export function tokenize(text) {
  return [...text.matchAll(TOKEN_PATTERN)]
    .map(({ 0: tokenText, groups }) => ({
      text: tokenText,
      words: splitWords(tokenText),
      isWord: Boolean(groups.word),
      postcode: parsePostcode(groups),
    }))
    .filter(({ words }) => words.length > 0);
}
