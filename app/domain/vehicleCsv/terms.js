import { LANGUAGES } from '../languages.js';
import { splitIntoWords } from '../textSearch.js';
import { VOCABULARIES } from './vocabulary/index.js';

/** Returns the lookup key of `text`, which ignores case, accents, spaces and punctuation. */
export const toTermKey = (text) => splitIntoWords(text).join('');

/** Splits a vocabulary's comma-separated list. */
export const splitTerms = (termList) => termList.split(/,\s+/);

const buildIndex = (getTermsByValue) => {
  const entriesByKey = new Map();
  for (const language of LANGUAGES) {
    for (const [value, termList] of Object.entries(getTermsByValue(VOCABULARIES[language]) ?? {})) {
      for (const key of splitTerms(termList).map(toTermKey)) {
        entriesByKey.set(key, [...(entriesByKey.get(key) ?? []), { language, value }]);
      }
    }
  }
  return entriesByKey;
};

/**
 * Indexes one section of every vocabulary on first use, so that the app's launch does not pay for it.
 * @param {(vocabulary: object) => Record<string, string> | undefined} getTermsByValue
 */
export const createTermIndex = (getTermsByValue) => {
  let entriesByKey;
  const getEntries = (key) => (entriesByKey ??= buildIndex(getTermsByValue)).get(key) ?? [];

  /**
   * Returns the value of `key`, or undefined when it is unknown or ambiguous. The file's `language` wins
   * over English, and English over the rest: "EE" is electric in Poland and a hybrid in France.
   * A single letter counts in the file's language only.
   */
  const findValue = (key, language = 'en') => {
    const entries = getEntries(key);
    const candidates = [
      entries.filter((entry) => entry.language === language),
      entries.filter((entry) => entry.language === 'en'),
      key.length > 1 ? entries : [],
    ].find((group) => group.length > 0);
    return candidates?.every(({ value }) => value === candidates[0].value) ? candidates[0].value : undefined;
  };

  const hasTerm = (key, language) => getEntries(key).some((entry) => entry.language === language);

  return { findValue, hasTerm };
};
