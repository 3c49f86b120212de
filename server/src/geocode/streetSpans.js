import { createHouseNumberKey, createLocalityKey, createStreetKey } from './searchKeys.js';
import { getWords } from './tokenize.js';

const MAX_STREET_TOKEN_COUNT = 8;
const NUMBER_SUFFIX_PATTERN = /^(bis|ter|quater|\p{L})$/iu;
const NUMBER_MARKER_PATTERN = /^(nr|no|n)$/i;

const isNumber = (token) => Boolean(token) && /^\d/.test(token.text);
const isSuffix = (token) => Boolean(token) && NUMBER_SUFFIX_PATTERN.test(token.text);

/** Keys to try for the house number at `index`, best first: "12 a" gives 12a; "12-14" gives 12-14, then 12. */
function listNumberKeys(tokens, index, hasSuffix) {
  if (!isNumber(tokens[index])) return [];
  const key = createHouseNumberKey(tokens[index].text + (hasSuffix ? tokens[index + 1].text : ''));
  return [...new Set([key, key.split(/[-/]/)[0]])];
}

function findNumberKeys(segments, segmentIndex, start, end) {
  const tokens = segments[segmentIndex];
  const afterIndex = NUMBER_MARKER_PATTERN.test(tokens[end]?.text ?? '') ? end + 1 : end;
  const hasLeadingSuffix = isSuffix(tokens[start - 1]);
  // "13, rue de Limur" and "Via Roma, 5" put the number in a segment of its own.
  const listLoneNumberKeys = (segment = []) => {
    const isLoneNumber = segment.length === 1 || (segment.length === 2 && isSuffix(segment[1]));
    return isLoneNumber ? listNumberKeys(segment, 0, segment.length === 2) : [];
  };
  return [
    ...listNumberKeys(tokens, start - (hasLeadingSuffix ? 2 : 1), hasLeadingSuffix),
    ...listNumberKeys(tokens, afterIndex, isSuffix(tokens[afterIndex + 1])),
    ...listLoneNumberKeys(segments[segmentIndex - 1]),
    ...listLoneNumberKeys(segments[segmentIndex + 1]),
  ];
}

/** The words between a street name and the next number or the end of the segment. */
function getRemainder(tokens, end) {
  const numberIndex = tokens.findIndex((token, index) => index >= end && !token.isWord);
  const remainder = tokens.slice(end, numberIndex < 0 ? undefined : numberIndex);
  return remainder.filter(({ text }) => !NUMBER_MARKER_PATTERN.test(text));
}

/**
 * Lists the parts of the query that may be a street name. A span starts a segment or follows a number, so that
 * "Neue Hauptstraße" does not match "Hauptstraße". Words left over behind it (`remainderKey`) must be the town.
 * @returns {{ key: string, tokens: object[], numberKeys: string[], remainderKey: string }[]}
 */
export function listStreetSpans({ segments }) {
  return segments.flatMap((tokens, segmentIndex) => {
    const spans = [];
    tokens.forEach((_, start) => {
      const followsNumber =
        !tokens[start - 1]?.isWord || (isSuffix(tokens[start - 1]) && isNumber(tokens[start - 2]));
      if (!followsNumber) return;
      for (let end = start + 1; end <= Math.min(tokens.length, start + MAX_STREET_TOKEN_COUNT); end += 1) {
        const spanTokens = tokens.slice(start, end);
        if (!spanTokens.some(({ isWord }) => isWord)) continue;
        spans.push({
          key: createStreetKey(getWords(spanTokens)),
          tokens: spanTokens,
          numberKeys: findNumberKeys(segments, segmentIndex, start, end),
          remainderKey: createLocalityKey(getWords(getRemainder(tokens, end))),
        });
      }
    });
    return spans;
  });
}
