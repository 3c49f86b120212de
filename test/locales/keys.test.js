import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '../../app/domain/languages.js';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const APP_CONFIG_KEY = 'common.locationPurpose';
const PLURAL_SUFFIX = /_(one|few|many|other)$/;

const readProjectFile = (filePath) => readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');

const flattenTexts = (node, key) =>
  typeof node === 'string'
    ? [[key, node]]
    : Object.entries(node).flatMap(([name, child]) => flattenTexts(child, key ? `${key}.${name}` : name));

const readTexts = (language) =>
  new Map(flattenTexts(JSON.parse(readProjectFile(`app/locales/${language}.json`))));
const stripPluralSuffix = (key) => key.replace(PLURAL_SUFFIX, '');
const listPlaceholders = (text) =>
  [...new Set(text.match(/{{.+?}}/g))].filter((name) => name !== '{{count}}').sort();

const englishTexts = readTexts('en');
const englishKeys = [...new Set([...englishTexts.keys()].map(stripPluralSuffix))];
const isPluralKey = (key) => englishTexts.has(`${key}_one`);

const sourceText = readdirSync(path.join(ROOT_DIRECTORY, 'app'), { recursive: true })
  .filter((filePath) => /\.jsx?$/.test(filePath))
  .map((filePath) => readProjectFile(path.join('app', filePath)))
  .join('\n');
const topicPattern = [...new Set(englishKeys.map((key) => key.split('.')[0]))].join('|');
const findInSource = (pattern) => [...sourceText.matchAll(new RegExp(pattern, 'g'))].map((match) => match[1]);
const literalKeys = [...findInSource(`'((?:${topicPattern})\\.[\\w.]+)'`), APP_CONFIG_KEY];
const templatePrefixes = findInSource(`\`((?:${topicPattern})\\.[\\w.]*)\\$\\{`);

test('every key in the source has an English text', () => {
  expect(literalKeys.filter((key) => !englishKeys.includes(key))).toEqual([]);
});

test('every key template in the source matches an English text', () => {
  expect(templatePrefixes.filter((prefix) => !englishKeys.some((key) => key.startsWith(prefix)))).toEqual([]);
});

test('every English text is used', () => {
  const isUsed = (key) =>
    literalKeys.includes(key) || templatePrefixes.some((prefix) => key.startsWith(prefix));

  expect(englishKeys.filter((key) => !isUsed(key))).toEqual([]);
});

describe.each(LANGUAGES)('%s', (language) => {
  const texts = readTexts(language);

  test('has exactly the English keys, each with the plural forms of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = englishKeys.flatMap((key) =>
      isPluralKey(key) ? pluralCategories.map((category) => `${key}_${category}`) : [key],
    );

    expect([...texts.keys()].sort()).toEqual(expectedKeys.sort());
  });

  test('has the placeholders of the English texts', () => {
    const getEnglishText = (key) => englishTexts.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
    const mismatches = [...texts].filter(
      ([key, text]) => listPlaceholders(text).join() !== listPlaceholders(getEnglishText(key)).join(),
    );

    expect(mismatches).toEqual([]);
  });
});
