// The bundled gazetteer and imported streets store these keys. After a change here, rebuild the
// gazetteer and import the address files again.

const LETTER_REPLACEMENTS = {
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  æ: 'a',
  œ: 'o',
  ı: 'i',
  ħ: 'h',
  ς: 'σ',
};
const SAINT_PATTERN = /^(saint|sainte|sankt|sint|ste)$/;

/** Lower case without diacritics. "ü", "ue" and "u" fold to the same letter, as do "ä" and "ö". */
export function foldText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[ßøłđðþæœıħς]/g, (letter) => LETTER_REPLACEMENTS[letter])
    .replace(/([aou])e/g, '$1');
}

/** Folded words of a name, without punctuation and without leading zeros in numbers. */
export function splitWords(text) {
  const words = foldText(text).match(/\p{L}+|\d+/gu) ?? [];
  return words.map((word) => word.replace(/^0+(?=\d)/, ''));
}

/** Builds a set of folded words from a space-separated list. */
export const createWordSet = (text) => new Set(splitWords(text));

/** Articles and prepositions inside names, which people abbreviate or omit. */
export const CONNECTORS = createWordSet(`
  a aan al am an au auf aux b bei d da das de dei del dell della delle den der des di do dos du el en i im in
  l la las le les los na nad nel nell ob of on op pod s sous sul sur the under upon v vor`);

/** Exact-match key of a locality name. */
export const createLocalityKey = (words) =>
  words.map((word) => (SAINT_PATTERN.test(word) ? 'st' : word)).join(' ');

/** Key without inner connectors, so that "Neustadt a. d. Donau" equals "Neustadt an der Donau". */
export function createCompactKey(words) {
  const isOuter = (index) => index === 0 || index === words.length - 1;
  return createLocalityKey(words.filter((word, index) => isOuter(index) || !CONNECTORS.has(word)));
}

/** Key for typo matching: without spaces, and with doubled letters reduced to one. */
export const createTypoKey = (localityKey) => localityKey.replaceAll(' ', '').replace(/(.)\1+/g, '$1');

const STREET_ABBREVIATIONS = [
  [/(strasse|straat)$/, 'str'],
  [/(platz|place|plein)$/, 'pl'],
  [/^(avenu|avenida|avda|ave)$/, 'av'],
  [/^(boulevard|blvd|bld)$/, 'bd'],
  [/^(street|saint|sainte|sankt|sint|ste)$/, 'st'],
  [/^road$/, 'rd'],
  [/^route$/, 'rte'],
  [/^chemin$/, 'ch'],
  [/^impasse$/, 'imp'],
  [/^ru$/, 'r'],
  [/^calle$/, 'c'],
  [/^(ulica|ulice|ul)$/, ''],
];

const abbreviateStreetWord = (word) =>
  STREET_ABBREVIATIONS.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), word);

/** Key of a street name: "Otto-Braun-Straße" equals "otto braun str". */
export const createStreetKey = (words) => words.map(abbreviateStreetWord).join('');

/** Key of a house number: "13 Bis" equals "13bis". */
export const createHouseNumberKey = (text) =>
  text
    .toLowerCase()
    .replace(/[^\p{L}\d/-]/gu, '')
    .replace(/^0+(?=\d)/, '');

/** The part of a postcode that the gazetteer stores: "1012 AB" gives "1012", "SW1A 1AA" gives "SW1A". */
export function createPostcodeKey(text) {
  const code = text.toUpperCase().trim();
  const areaMatch =
    code.match(/^(?:[A-Z]{1,2}-)?(\d{4})(?:\s?[A-Z]{2}|-\d{3})?$/) ??
    code.match(/^([A-Z]{1,2}\d[A-Z\d]?)\s?\d[A-Z]{2}$/) ??
    code.match(/^([A-Z]\d[\dW])\s?[A-Z\d]{4}$/);
  return areaMatch ? areaMatch[1] : code.replace(/^[A-Z]{1,2}-/, '').replace(/[\s-]/g, '');
}

/** Key of the group of neighbouring numeric postcodes: "10115" gives "101__". */
export const createPostcodeGroupKey = (postcodeKey) => postcodeKey.replace(/^(\d{2,4})\d\d$/, '$1__');
