import { addDays, toDateString } from '../domain/dates.js';
import { isZeroEmission } from '../domain/vehicleFilters.js';
import { getCountryName } from './countryNames.js';
import { languageDetails } from './languageDetails.js';

const METERS_PER_UNIT = { km: 1000, mi: 1609.344 };
const ROMAN_NUMERALS = ['0', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII'];
// Registration papers write the Euro standard of heavy vehicles in Roman numerals.
const HEAVY_CLASSES = ['truck', 'bus', 'coach'];
const NO_BREAK_SPACE = '\u00a0';

const createCalendarFormatter = (locale, options) => {
  const formatter = new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  return (date) => formatter.format(new Date(date));
};

// All nine locales write HH:mm, and on Hermes `toLocaleTimeString` builds a formatter for each call.
const formatTime = (time) => new Date(time).toTimeString().slice(0, 5);

const createDateFormatters = ({ locale, t, today }) => {
  const formatDay = createCalendarFormatter(locale, { weekday: 'short', day: 'numeric', month: 'short' });
  const formatShortDay = createCalendarFormatter(locale, { day: 'numeric', month: 'short' });
  return {
    formatDay,
    formatShortDay,
    formatTime,
    formatDate: createCalendarFormatter(locale, { day: 'numeric', month: 'short', year: 'numeric' }),
    formatWeekday: createCalendarFormatter(locale, { weekday: 'short' }),
    formatMonth: createCalendarFormatter(locale, { month: 'short' }),
    formatDateTime: (time) => {
      const date = toDateString(time);
      return date === today ? formatTime(time) : `${formatShortDay(date)}, ${formatTime(time)}`;
    },
    formatRelativeDay: (date) => {
      if (date === today) return `${t('common.today')}, ${formatDay(date)}`;
      return date === addDays(today, 1) ? `${t('common.tomorrow')}, ${formatDay(date)}` : formatDay(date);
    },
  };
};

/**
 * Returns the formatters for one language and one choice of units. Calendar dates are `YYYY-MM-DD`
 * strings, and times are anything that `new Date` accepts.
 */
export const createFormatters = ({ language, t, today, weightUnit = 't', distanceUnit = 'km' }) => {
  const { locale } = languageDetails[language];
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 3 });
  const formatNumber = (number) => numberFormat.format(number);
  const formatQuantity = (number, unit) => `${formatNumber(number)}${NO_BREAK_SPACE}${unit}`;
  const formatWeight = (tonnes) => formatQuantity(weightUnit === 'kg' ? tonnes * 1000 : tonnes, weightUnit);
  const formatEuroStandard = (standard, vehicleClass) =>
    t('common.euroStandard', {
      standard: HEAVY_CLASSES.includes(vehicleClass) ? ROMAN_NUMERALS[standard] : standard,
    });
  const joinLast = (items, joinPair) =>
    items.length < 2
      ? items.join('')
      : joinPair({ first: items.slice(0, -1).join(', '), last: items.at(-1) });

  return {
    ...createDateFormatters({ locale, t, today }),
    /** For `sort`. On Hermes, `localeCompare` builds a collator for each call. */
    compareTexts: new Intl.Collator(locale).compare,
    formatNumber,
    formatWeight,
    formatEuroStandard,
    formatDistance: (meters) => {
      const distance = meters / METERS_PER_UNIT[distanceUnit];
      return formatQuantity(Number(distance.toFixed(distance < 10 ? 1 : 0)), distanceUnit);
    },
    formatCountry: (countryCode) => getCountryName(countryCode, language),
    formatList: (items) => joinLast(items, (pair) => t('common.listAnd', pair)),
    formatAlternatives: (items) => joinLast(items, (pair) => t('common.listOr', pair)),
    /** "Euro VI · Diesel · 18 t", with the class in front when `hasClass` is set. */
    formatVehicle: (vehicle, { hasClass = false } = {}) =>
      [
        hasClass && t(`common.vehicleClass.${vehicle.class}`),
        !isZeroEmission(vehicle) && formatEuroStandard(vehicle.euro_standard, vehicle.class),
        t(`common.fuel.${vehicle.fuel}`),
        formatWeight(vehicle.gross_weight_t),
      ]
        .filter(Boolean)
        .join(' · '),
  };
};
