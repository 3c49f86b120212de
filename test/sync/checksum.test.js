import { addChecksum, parseWithChecksum } from '../../app/sync/checksum.js';

it.each([0, 1, 2, 3])('detects a change of any character after a padding of %i', (paddingLength) => {
  const value = ['x'.repeat(paddingLength), 'Köln', { euro_standard: 5 }, 13.40495];
  const text = addChecksum(JSON.stringify(value));
  const changeCharacter = (character, index) =>
    text.slice(0, index) + String.fromCharCode(character.charCodeAt(0) ^ 1) + text.slice(index + 1);

  expect(parseWithChecksum(text)).toEqual(value);
  expect([...text].map(changeCharacter).filter(parseWithChecksum)).toEqual([]);
});
