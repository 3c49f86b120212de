import './pluralRules.js';
import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';
import de from './de/index.js';
import en from './en/index.js';

const translations = { de, en };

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
