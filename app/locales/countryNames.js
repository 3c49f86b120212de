import countries from 'i18n-iso-countries/index.js';
import cs from 'i18n-iso-countries/langs/cs.json';
import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import it from 'i18n-iso-countries/langs/it.json';
import nl from 'i18n-iso-countries/langs/nl.json';
import pl from 'i18n-iso-countries/langs/pl.json';
import ro from 'i18n-iso-countries/langs/ro.json';

// Hermes has no Intl.DisplayNames.
[cs, de, en, es, fr, it, nl, pl, ro].forEach((localeData) => countries.registerLocale(localeData));

/**
 * Returns the name of the ISO 3166-1 alpha-2 `countryCode` in `language`. The library's Dutch `official`
 * names are the formal ones, such as "Franse Republiek".
 */
export const getCountryName = (countryCode, language) =>
  countries.getName(countryCode, language, { select: language === 'nl' ? 'alias' : 'official' }) ??
  countryCode;
