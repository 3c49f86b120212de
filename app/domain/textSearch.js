const FOLDED_LETTERS = { ß: 'ss', ø: 'o', æ: 'ae', œ: 'oe', ł: 'l', đ: 'd' };

/** Removes combining marks: `Köln` becomes `Koln`. */
export const removeAccents = (text) => text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');

/** Lower-cases and strips accents. `oe` folds like `ö`, so that `Koeln`, `Koln` and `Köln` are equal. */
export const splitIntoWords = (text) =>
  removeAccents(text.toLowerCase())
    .replace(/[ßøæœłđ]/g, (letter) => FOLDED_LETTERS[letter])
    .replace(/([aou])e/g, '$1')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);

/**
 * Returns a function from a query to the `items` in whose text each of the query's words starts a word.
 * The texts are folded once, because folding is slow on Hermes. An empty query matches every item.
 */
export const createTextSearch = (items, getText) => {
  let itemWords;
  return (query) => {
    const queryWords = splitIntoWords(query);
    if (queryWords.length === 0) return items;
    itemWords ??= items.map((item) => splitIntoWords(getText(item)));
    return items.filter((_, index) =>
      queryWords.every((queryWord) => itemWords[index].some((word) => word.startsWith(queryWord))),
    );
  };
};
