/** Per language, its own name and the locale that formats its dates and numbers. */
export const languageDetails = {
  en: { name: 'English', locale: 'en-GB' },
  de: { name: 'Deutsch', locale: 'de-DE' },
  fr: { name: 'Français', locale: 'fr-FR' },
  es: { name: 'Español', locale: 'es-ES' },
  it: { name: 'Italiano', locale: 'it-IT' },
  nl: { name: 'Nederlands', locale: 'nl-NL' },
  pl: { name: 'Polski', locale: 'pl-PL' },
  ro: { name: 'Română', locale: 'ro-RO' },
  cs: { name: 'Čeština', locale: 'cs-CZ' },
};
