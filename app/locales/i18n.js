import './pluralRules.js';
import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';
import cs from './cs.json';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';
import nl from './nl.json';
import pl from './pl.json';
import ro from './ro.json';

const translations = { cs, de, en, es, fr, it, nl, pl, ro };

i18n.use(initReactI18next).init({
  resources: Object.fromEntries(
    Object.entries(translations).map(([language, translation]) => [language, { translation }]),
  ),
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // The output goes into Text components and notifications, never into HTML.
  interpolation: { escapeValue: false },
});

export default i18n;
