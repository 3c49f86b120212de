/** The languages of the app and of its mail. */
export const LANGUAGES = ['en', 'de', 'fr', 'es', 'it', 'nl', 'pl', 'ro', 'cs'];

/**
 * Returns the first of the device's languages that the app has, or English.
 * @param {{ languageCode: string | null }[]} locales In the user's order of preference.
 */
export const pickLanguage = (locales) =>
  locales.map(({ languageCode }) => languageCode).find((code) => LANGUAGES.includes(code)) ?? 'en';
