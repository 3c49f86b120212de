import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { MAIL_LANGUAGES } from '../../src/mail/translations.js';

const EXPECTED_LANGUAGES = ['cs', 'de', 'en', 'es', 'fr', 'it', 'nl', 'pl', 'ro'];
const PLURAL_SUFFIX = /_(one|few|many|other)$/;

const flattenTexts = (node, key) =>
  typeof node === 'string'
    ? [[key, node]]
    : Object.entries(node).flatMap(([name, child]) => flattenTexts(child, `${key}.${name}`));

function readTexts(language) {
  const directory = new URL(`../../src/mail/locales/${language}/`, import.meta.url);
  return new Map(
    readdirSync(directory).flatMap((fileName) => {
      const topicTexts = JSON.parse(readFileSync(new URL(fileName, directory), 'utf8'));
      return flattenTexts(topicTexts, path.basename(fileName, '.json'));
    }),
  );
}

// A plural form may spell out its count, so {{count}} is optional.
const listPlaceholders = (text) =>
  [...new Set(text.match(/{{.+?}}/g))].filter((name) => name !== '{{count}}').sort();

const englishTexts = readTexts('en');
const englishKeys = [...new Set([...englishTexts.keys()].map((key) => key.replace(PLURAL_SUFFIX, '')))];

test('mail is available in the nine languages of the app', () => {
  assert.deepEqual(MAIL_LANGUAGES.toSorted(), EXPECTED_LANGUAGES);
});

for (const language of EXPECTED_LANGUAGES) {
  test(`${language} has exactly the English mail keys, each with the plural forms of the language`, () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = englishKeys.flatMap((key) =>
      englishTexts.has(`${key}_one`) ? pluralCategories.map((category) => `${key}_${category}`) : [key],
    );

    assert.deepEqual([...readTexts(language).keys()].sort(), expectedKeys.sort());
  });

  test(`${language} has the placeholders of the English mail texts`, () => {
    for (const [key, text] of readTexts(language)) {
      const englishText = englishTexts.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
      assert.deepEqual(listPlaceholders(text), listPlaceholders(englishText), key);
    }
  });
}
