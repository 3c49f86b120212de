import { createFormatters } from '../../app/locales/format.js';
import i18n from '../../app/locales/i18n.js';

/** The `{ t, format }` pair that the wording modules take, on 11 January 2027. */
export const createTextContext = ({ language = 'en', ...units } = {}) => {
  const t = i18n.getFixedT(language);
  return { t, format: createFormatters({ language, t, today: '2027-01-11', ...units }) };
};

/** Replaces no-break spaces, so that expected strings can be typed. */
export const normalizeSpaces = (text) => text.replace(/[\u00a0\u202f]/g, ' ');
