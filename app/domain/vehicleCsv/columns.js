import { LANGUAGES } from '../languages.js';
import { splitIntoWords } from '../textSearch.js';
import { VEHICLE_FIELDS } from '../vehicleFields.js';
import { getWeightUnit } from '../weight.js';
import { createTermIndex, toTermKey } from './terms.js';

const MAX_TITLE_LENGTH = 120;
const specificHeaders = createTermIndex((vocabulary) => vocabulary.headers);
const fallbackHeaders = createTermIndex((vocabulary) => vocabulary.fallbackHeaders);

// Words that say how a column is filled in, not what it holds: "in kg", "DD.MM.YYYY", "optional".
const HINT_WORD_PATTERN = /^(in|en|w|optional|required|dd|tt|jj|zz|mm|ll|yy|yyyy|jjjj|aaaa|rrrr)$/;
// A title may be in several parts: "F.2 Gesamtmasse", "Plate (A)", "Kraftstoff / Fuel".
const TITLE_SEPARATOR_PATTERN = /[()[\]/:\n]| - /;
const FIELD_CODE_PATTERN = /^([A-Z](?:\.\d)?) (?=\S{3})/;

const splitTitle = (title) => splitIntoWords(title.replace(/([a-z])([A-Z])/g, '$1 $2'));
const toTitleKey = (title) =>
  splitTitle(title)
    .filter((word) => !HINT_WORD_PATTERN.test(word) && !getWeightUnit(word))
    .join('');

const matchKey = (key) => {
  const specificField = specificHeaders.findValue(key);
  const field = specificField ?? fallbackHeaders.findValue(key);
  return field && { field, key, isSpecific: Boolean(specificField) };
};

/** Every part of a title must name the same field, so that "Weight (empty)" is not the gross weight. */
const matchTitle = (title) => {
  if (!title || title.length > MAX_TITLE_LENGTH) return undefined;
  const wholeMatch = matchKey(toTermKey(title)) ?? matchKey(toTitleKey(title));
  if (wholeMatch) return wholeMatch;

  const matches = title
    .replace(FIELD_CODE_PATTERN, '$1:')
    .split(TITLE_SEPARATOR_PATTERN)
    .map(toTitleKey)
    .filter(Boolean)
    .map(matchKey);
  if (!matches.every((match) => match && match.field === matches[0].field)) return undefined;
  return matches.find((match) => match.isSpecific) ?? matches[0];
};

/** The score from which a row is a header: one specific title, or three vague ones. */
export const MIN_HEADER_SCORE = 3;

/** Rates how much `cells` look like a header row. A repeated title counts once. */
export const scoreHeaderRow = (cells) =>
  [...new Set(cells)]
    .map(matchTitle)
    .filter(Boolean)
    .reduce((score, { isSpecific }) => score + (isSpecific ? MIN_HEADER_SCORE : 1), 0);

/** Returns the unit that a column's title names, if any. */
export const getTitleUnit = (title) => splitTitle(title).map(getWeightUnit).find(Boolean);

/** Returns the language that has most of `titles`; English at a tie. */
export const detectLanguage = (titles) => {
  const keys = titles.flatMap((title) => matchTitle(title)?.key ?? []);
  const matchCounts = LANGUAGES.map(
    (language) => keys.filter((key) => specificHeaders.hasTerm(key, language)).length,
  );
  return LANGUAGES[matchCounts.indexOf(Math.max(...matchCounts))];
};

/**
 * Returns the indexes of the columns that may hold each field. More than one means that the user must
 * choose, as between a vehicle's own gross weight and that of the combination.
 * @returns {Record<string, number[]>}
 */
export const findCandidateColumns = (titles) => {
  const matches = titles.map((title, index) => ({ ...matchTitle(title), index }));
  return Object.fromEntries(
    VEHICLE_FIELDS.map((field) => {
      const fieldMatches = matches.filter((match) => match.field === field);
      const specificMatches = fieldMatches.filter((match) => match.isSpecific);
      return [field, (specificMatches.length > 0 ? specificMatches : fieldMatches).map(({ index }) => index)];
    }),
  );
};
