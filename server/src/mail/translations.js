import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import i18next from 'i18next';

const LOCALES_DIRECTORY = new URL('./locales/', import.meta.url);

function readTopics(language) {
  const directory = new URL(`${language}/`, LOCALES_DIRECTORY);
  return Object.fromEntries(
    readdirSync(directory).map((fileName) => [
      path.basename(fileName, '.json'),
      JSON.parse(readFileSync(new URL(fileName, directory), 'utf8')),
    ]),
  );
}

/** The languages that have a directory in `locales/`. */
export const MAIL_LANGUAGES = readdirSync(LOCALES_DIRECTORY);

const i18n = i18next.createInstance();
await i18n.init({
  resources: Object.fromEntries(MAIL_LANGUAGES.map((code) => [code, { translation: readTopics(code) }])),
  fallbackLng: 'en',
  // Translations are plain text; the layout escapes them for HTML.
  interpolation: { escapeValue: false },
});

/** Returns i18next's `t` for `language`. Keys are `<topic>.<key>`, from `locales/<language>/<topic>.json`. */
export function getTranslator(language) {
  return i18n.getFixedT(language);
}
