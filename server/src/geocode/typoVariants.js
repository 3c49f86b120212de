import { createTypoKey } from './searchKeys.js';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
// A shorter word is within one edit of too many unrelated names.
const MIN_EDITABLE_LENGTH = 5;
const MAX_EDITABLE_LENGTH = 30;

/**
 * Typo keys within one edit (insertion, deletion, substitution or transposition) of a locality key.
 * The first letter is kept, as people rarely mistype it. Doubled letters cost no edit.
 */
export function listTypoVariants(localityKey) {
  const key = createTypoKey(localityKey);
  if (key.length < MIN_EDITABLE_LENGTH || key.length > MAX_EDITABLE_LENGTH) return [key];
  const variants = [key];
  for (let index = 1; index <= key.length; index += 1) {
    const head = key.slice(0, index);
    const tail = key.slice(index);
    variants.push(head + tail.slice(1), head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of ALPHABET) variants.push(head + letter + tail, head + letter + tail.slice(1));
  }
  return [...new Set(variants)];
}
