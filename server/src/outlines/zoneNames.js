import { createWordSet, foldText, splitWords } from '../geocode/searchKeys.js';

const MIN_WORD_LENGTH = 3;
const MIN_PREFIX_LENGTH = 4;

/** Words of zone and authority names that do not identify a place. */
const GENERIC_WORDS = createWordSet(`
  zone zona zones area lez ulez zbe zfe zez zer ztl umweltzone milieuzone miljøzone miljözon emission low zero
  clean air transport ring inner small large centre centro city council stadt landeshauptstadt land gemeente stad
  ayuntamiento ajuntament concello comune métropole grand region municipal kommune miasto the and und der den del
  for san sant saint`);

const ZERO_EMISSION_PATTERN = /\b(ze[sz]?|(zero|nul)[ -]?emiss\w*)\b/;
const LOW_EMISSION_PATTERN = /\b(u?lez|milieuzone|low[ -]emission)\b/;

/** Returns the words of `text` that can identify a place, without case and diacritics. */
export function getPlaceWords(text) {
  return splitWords(text).filter((word) => word.length >= MIN_WORD_LENGTH && !GENERIC_WORDS.has(word));
}

/** A word also matches a compound that starts with it: "Ruhr" matches "Ruhrgebiet". */
export function haveCommonPlace(featureWords, zoneWords) {
  const isMatch = (word, zoneWord) =>
    word === zoneWord || (zoneWord.length >= MIN_PREFIX_LENGTH && word.startsWith(zoneWord));
  return featureWords.some((word) => zoneWords.some((zoneWord) => isMatch(word, zoneWord)));
}

/**
 * A Dutch city can have a low-emission and a zero-emission zone with nearly the same outline.
 * @returns {'zero_emission' | 'low_emission' | undefined} undefined when `name` states neither.
 */
export function getZoneKind(name) {
  if (ZERO_EMISSION_PATTERN.test(foldText(name))) return 'zero_emission';
  return LOW_EMISSION_PATTERN.test(foldText(name)) ? 'low_emission' : undefined;
}
