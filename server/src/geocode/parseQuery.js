import { CITY_STATES, findCountryByCode, findCountryByName } from './countries.js';
import { CONNECTORS } from './searchKeys.js';
import { isSiteWord, isUnitName } from './siteVocabulary.js';
import { getWords, tokenize } from './tokenize.js';
import {
  describeStreetWord,
  GERMAN_STREET_OPENERS,
  LEGAL_FORM_PATTERN,
  REGION_PREFIXES,
} from './vocabulary.js';

/**
 * A run of words between separators and numbers: a street name, a town, a company.
 * @typedef {object} Field
 * @property {import('./tokenize.js').Token[]} tokens
 * @property {import('./tokenize.js').Token} [before] The number or postcode in front, in the same segment.
 * @property {import('./tokenize.js').Token} [after] The number or postcode behind, in the same segment.
 * @property {Array<object | null>} streetWords `describeStreetWord` of each token.
 * @property {boolean} hasStreetWord
 * @property {boolean} isStreet Has a street word or stands beside a house number.
 */

const SEGMENT_SEPARATOR = /[,;|·•\r\n\t]+|\s[-–—]\s/;
const CONTACT_PATTERN =
  /\S+@\S+|(?:https?:\/\/|www\.)\S+|(?:\b(?:tel|fax|phone|telefon)\b\.?:?\s*\+?|\+)\d[\d ()/.-]{6,}/gi;
const POST_BOX_PATTERN =
  /\b(?:postfach|postbus|p\.? ?o\.? box|bp|cs|tsa)\s?\d[\d ]{0,6}?(?=\s*(?:[,;\r\n]|$|\s\d{4,5}\s\p{L}))/giu;
const SITE_NOUNS = new Set(['park', 'estate']);
const MAX_TOKEN_COUNT = 32;
const MAX_COUNTRY_WORD_COUNT = 4;

const isHouseNumber = (token) => Boolean(token && !token.postcode);

/** Drops a company name, which may contain a town: "Hamburg Süd GmbH". */
function removeCompany(text) {
  const match = text.match(LEGAL_FORM_PATTERN);
  const hasAddressInFront = match && /\d{4}/.test(text.slice(0, match.index));
  return match && !hasAddressInFront ? removeCompany(text.slice(match.index + match[0].length)) : text;
}

function splitSegments(text) {
  const segments = text
    .replace(CONTACT_PATTERN, ',')
    .replace(POST_BOX_PATTERN, ',')
    .split(SEGMENT_SEPARATOR)
    .map((segment) => tokenize(removeCompany(segment)))
    .filter((tokens) => tokens.length > 0);
  // The town is at the end of an address, so an overlong text loses its start.
  while (segments.length > 1 && segments.flat().length > MAX_TOKEN_COUNT) segments.shift();
  return segments.map((tokens) => tokens.slice(-MAX_TOKEN_COUNT));
}

/** Finds a country name at the end of a segment, but not in "Rue de France" or "Zuid-Holland". */
function findTrailingCountry(tokens) {
  for (let start = Math.max(0, tokens.length - MAX_COUNTRY_WORD_COUNT); start < tokens.length; start += 1) {
    const country = findCountryByName(getWords(tokens.slice(start)));
    const previousWord = tokens[start - 1]?.words[0];
    const isPartOfName =
      CONNECTORS.has(previousWord) ||
      REGION_PREFIXES.has(previousWord) ||
      describeStreetWord(previousWord ?? '')?.isLeading;
    if (country && !isPartOfName) return { country, start };
  }
  return null;
}

/** Removes the country's name from the last or first segment and returns its code. */
function extractCountry(segments) {
  for (const tokens of [segments.at(-1), segments[0]]) {
    const match = findTrailingCountry(tokens);
    if (!match || (tokens !== segments.at(-1) && match.start > 0)) continue;
    if (CITY_STATES.has(match.country)) return { hint: match.country };
    tokens.splice(match.start);
    return { country: match.country };
  }
  // A final "FR" may be France, the province of Frosinone or the canton of Fribourg.
  return { hint: segments.flat().length > 1 ? findCountryByCode(segments.at(-1).at(-1).text) : undefined };
}

/** Cuts "Halle 9" or "Gate 4" out of a segment and returns the parts around it. "Hallesches Tor 3" is a street. */
function splitAtUnits(tokens) {
  const isSite = getWords(tokens).some(isSiteWord);
  const unitIndex = tokens.findIndex(
    (token, index) =>
      isUnitName(token, tokens[index + 1]) &&
      (isSite || !tokens[index - 1]?.isWord || !describeStreetWord(token.words[0])),
  );
  if (unitIndex < 0) return [tokens];
  return [tokens.slice(0, unitIndex), ...splitAtUnits(tokens.slice(unitIndex + 2))];
}

/** In "Birmingham Business Park", the last word belongs to a site and not to a street. */
function describeStreetWords(tokens) {
  const words = tokens.map((token) => token.words[0]);
  return words.map((word, index) => {
    const endsSiteName = SITE_NOUNS.has(word) && index > 0 && isSiteWord(words[index - 1]);
    return endsSiteName ? null : describeStreetWord(word);
  });
}

function splitFields(segment) {
  const fields = [];
  segment.forEach((token, index) => {
    if (!token.isWord) return;
    if (!segment[index - 1]?.isWord) fields.push({ tokens: [], before: segment[index - 1] });
    fields.at(-1).tokens.push(token);
    fields.at(-1).after = segment[index + 1];
  });
  return fields.map((field, index) => {
    const streetWords = describeStreetWords(field.tokens);
    const hasStreetWord = streetWords.some(Boolean);
    const hasOwnNumber = index === 0 && isHouseNumber(field.before);
    const isBesideNumber = hasOwnNumber || (isHouseNumber(field.after) && !field.before?.postcode);
    return { ...field, streetWords, hasStreetWord, isStreet: hasStreetWord || isBesideNumber };
  });
}

function listStreetCountries({ tokens, streetWords, isStreet }) {
  if (isStreet && GERMAN_STREET_OPENERS.has(tokens[0].words[0])) return ['DE', 'AT', 'CH'];
  return streetWords.flatMap((word) => word?.countries ?? []);
}

/** A long number that is the only number beside a street name is a house number: "1600 Main Street". */
function listPostcodes(segments, fields) {
  const isOnlyNumber = (token, { before, after }) => (before ?? after) === token && !(before && after);
  const isStreetNumber = (token) =>
    /^\d+$/.test(token.text) &&
    fields.some((field) => field.hasStreetWord && isOnlyNumber(token, field)) &&
    !fields.some(({ hasStreetWord, before }) => !hasStreetWord && before === token);
  return segments
    .flat()
    .filter(({ postcode }) => postcode)
    .map((token) => ({
      ...token.postcode,
      text: token.text,
      isAmbiguous: token.postcode.isAmbiguous || isStreetNumber(token),
    }));
}

/**
 * Splits typed or pasted text into the parts of an address, without consulting the gazetteer.
 * `country` restricts the results; `countryHints` only rank them.
 */
export function parseQuery(text) {
  const allSegments = splitSegments(text.normalize('NFKC'));
  const { country, hint } = allSegments.length > 0 ? extractCountry(allSegments) : {};
  const segments = allSegments.filter((tokens) => tokens.length > 0);
  const addressParts = segments.flatMap(splitAtUnits);
  const fields = addressParts.flatMap(splitFields);
  const postcodes = listPostcodes(addressParts, fields);
  const streetCountries = fields.flatMap(listStreetCountries);
  const postcodeCountries = postcodes.flatMap(
    ({ countries, isAmbiguous }) => (!isAmbiguous && countries) || [],
  );
  const countryHints = new Set([hint, ...streetCountries, ...postcodeCountries].filter(Boolean));
  return { segments, fields, postcodes, country, countryHints };
}
