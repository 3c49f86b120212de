import { useTranslation } from 'react-i18next';
import { createFormatters } from '../locales/format.js';
import { useDays } from './useDays.js';
import { useSettings } from './useSettings.js';

// Intl formatters are slow to construct on Hermes, so every row of a list shares one set.
const formattersByKey = new Map();

const getFormatters = ({ i18n, language, today, weightUnit, distanceUnit }) => {
  const key = [language, today, weightUnit, distanceUnit].join();
  if (!formattersByKey.has(key)) {
    formattersByKey.set(
      key,
      createFormatters({ language, t: i18n.getFixedT(language), today, weightUnit, distanceUnit }),
    );
  }
  return formattersByKey.get(key);
};

/** Date, number, unit, country and list formatters for the user's language and units. */
export const useFormat = () => {
  const { i18n } = useTranslation();
  const { settings } = useSettings();
  const { today } = useDays();
  return getFormatters({
    i18n,
    language: i18n.language,
    today,
    weightUnit: settings.weight_unit,
    distanceUnit: settings.distance_unit,
  });
};
