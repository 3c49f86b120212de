import { CONNECTORS, createCompactKey, createLocalityKey } from './searchKeys.js';
import { areGenericWords, isSiteWord } from './siteVocabulary.js';
import { getWords } from './tokenize.js';
import { FILLER_WORDS, NAME_MODIFIERS } from './vocabulary.js';

/**
 * Consecutive words of one field that may name a locality.
 * @typedef {object} NameSpan
 * @property {import('./parseQuery.js').Field} field
 * @property {import('./tokenize.js').Token[]} tokens
 * @property {string[]} keys
 * @property {boolean} isWhole Covers its field, apart from filler words.
 * @property {boolean} isAtEdge Starts or ends its field, apart from filler words.
 * @property {boolean} startsField
 * @property {boolean} isGeneric Has only words such as "Porto", "Nord" or "Zona Industriale".
 * @property {boolean} isInSiteName Its field also has a site word: "Hafen Wien Freudenau".
 * @property {boolean} isSiteTown All other words of that site name are generic: "Port of Tilbury".
 * @property {boolean} isFinal Lies in the last field that can name a town.
 * @property {boolean} isBeforeAddress A street and another name follow, so it is probably an addressee.
 */

const MAX_SPAN_WORD_COUNT = 7;
const ORDINAL_PATTERN = /^(\d{1,2})(e|er|[eè]me)?$/i;

const getWord = (token) => token?.words[0];

/** Province codes, the letters of a Dutch postcode or of a house number, "Cedex". */
function isFiller(token, field) {
  if (FILLER_WORDS.has(getWord(token))) return true;
  const followsNumber = token === field.tokens[0] && field.before;
  const isLast = token === field.tokens.at(-1) && field.tokens.length > 1;
  if (followsNumber && (token.text.length <= 2 || /^(bis|ter)$/i.test(token.text))) return true;
  return isLast && /^\p{Lu}{2}$/u.test(token.text);
}

/** "London Road" is a street; "Düsseldorf Königsallee" and "67433 Neustadt an der Weinstraße" start with a town. */
function startsStreetName({ tokens, streetWords, before }, end) {
  if (streetWords[end]?.isCompound) return false;
  if (before?.postcode && CONNECTORS.has(getWord(tokens[end]))) return false;
  return streetWords.slice(end).some((word) => word?.isTrailing);
}

/** Without a separator, a town can only follow a complete street name and end the field: "Via Roma Milano". */
function continuesStreetName({ tokens, streetWords, before, after }, start, end) {
  const index = streetWords.slice(0, start).findLastIndex(Boolean);
  if (index < 0) return false;
  const { isLeading, isTrailing } = streetWords[index];
  const isStreetComplete = index < start - 1 || !isLeading || (isTrailing && index > 0);
  const precedesHouseNumber = after && !after.postcode && !before;
  return (
    !isStreetComplete ||
    precedesHouseNumber ||
    end < tokens.length ||
    CONNECTORS.has(getWord(tokens[start - 1]))
  );
}

function createSpan(field, start, end) {
  const tokens = field.tokens.slice(start, end);
  const words = getWords(tokens);
  const areFillers = (others) => others.every((token) => isFiller(token, field));
  const startsField = areFillers(field.tokens.slice(0, start));
  const endsField = areFillers(field.tokens.slice(end));
  const otherWords = field.tokens.filter((token) => !tokens.includes(token)).map(getWord);
  const isGeneric = areGenericWords(words);
  const isInSiteName = !isGeneric && otherWords.some(isSiteWord);
  const keys = [...new Set([createLocalityKey(words), createCompactKey(words)])];
  return {
    field,
    tokens,
    keys,
    startsField,
    isWhole: startsField && endsField,
    isAtEdge: startsField || endsField,
    isGeneric,
    isInSiteName,
    isSiteTown: isInSiteName && areGenericWords(otherWords),
  };
}

function listFieldSpans(field) {
  const spans = [];
  for (let start = 0; start < field.tokens.length; start += 1) {
    const followsModifier = NAME_MODIFIERS.has(getWord(field.tokens[start - 1]));
    // Only at the start of a field: in "Pinstone St Sheffield", St means street.
    if (followsModifier && start === 1) continue;
    for (let end = start + 1; end <= Math.min(field.tokens.length, start + MAX_SPAN_WORD_COUNT); end += 1) {
      const isOnlyFiller =
        end === start + 1 && field.tokens.length > 1 && isFiller(field.tokens[start], field);
      const isInStreetName = startsStreetName(field, end) || continuesStreetName(field, start, end);
      if (!isOnlyFiller && !isInStreetName) spans.push(createSpan(field, start, end));
    }
  }
  // Numbered districts: "Paris 15e", "Lyon 3".
  const ordinal = field.after?.text.match(ORDINAL_PATTERN);
  if (ordinal && field.tokens.length === 1) {
    const span = createSpan(field, 0, 1);
    spans.push({
      ...span,
      tokens: [...span.tokens, field.after],
      keys: [`${span.keys[0]} ${Number(ordinal[1])}`],
    });
  }
  return spans;
}

/**
 * Lists every part of the query that may be a locality's name.
 * @returns {NameSpan[]}
 */
export function listNameSpans({ fields }) {
  const hasName = ({ tokens, before }) =>
    tokens.some((token) => token.text.length > 2 && !FILLER_WORDS.has(getWord(token))) &&
    (before?.postcode || !areGenericWords(getWords(tokens)));
  const namedFields = fields.filter(hasName);
  const finalField =
    namedFields.findLast(({ isStreet, before }) => !isStreet || before?.postcode) ??
    namedFields.at(-1) ??
    fields.at(-1);
  return fields.flatMap((field, index) => {
    const isBeforeAddress = fields
      .slice(index + 1, fields.indexOf(finalField))
      .some(({ isStreet }) => isStreet);
    const isFinal = field === finalField;
    return listFieldSpans(field).map((span) => ({ ...span, isFinal, isBeforeAddress }));
  });
}
