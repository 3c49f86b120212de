/** Compares strings by code unit. Intl.Collator is too slow on Hermes for hundreds of items. */
export const compareText = (first, second) => Number(first > second) - Number(first < second);
