import { VEHICLE_CLASSES } from '../domain/vehicleFields.js';

// Words the structured fields of rules, exemptions and notices. `context` is `{ t, format }`.

const listClasses = (classes, { t }) =>
  classes.map((vehicleClass) => t(`zone.classes.${vehicleClass}`)).join(', ');
const listFuels = (fuels, { t }) => fuels.map((fuel) => t(`common.fuel.${fuel}`)).join(', ');

const describersByCondition = {
  class_in: listClasses,
  fuel_in: listFuels,
  euro_standard_lt: (standard, { t, format }) =>
    t('zone.filter.euroBelow', { standard: format.formatEuroStandard(standard) }),
  gross_weight_t_gt: (weight, { t, format }) =>
    t('zone.filter.weightOver', { weight: format.formatWeight(weight) }),
  gross_weight_t_lte: (weight, { t, format }) =>
    t('zone.filter.weightUpTo', { weight: format.formatWeight(weight) }),
  first_registered_on_gte: (date, { t, format }) =>
    t('zone.filter.registeredFrom', { date: format.formatDate(date) }),
  first_registered_on_lt: (date, { t, format }) =>
    t('zone.filter.registeredBefore', { date: format.formatDate(date) }),
  plate_country_not_in: (countries, { t, format }) =>
    t('zone.filter.plateNotFrom', { countries: countries.map(format.formatCountry).join(', ') }),
};

const describeFilter = (filter, context) =>
  Object.entries(describersByCondition)
    .filter(([condition]) => condition in filter)
    .map(([condition, describeCondition]) => describeCondition(filter[condition], context))
    .join(', ');

/** "Trucks, Vans · Diesel, over 3.5 t", with several filters on a line each. An empty `classes` list means every class. */
export const describeVehicleScope = ({ classes = [], filters }, context) => {
  const hasAllClasses = classes.length === 0 || classes.length === VEHICLE_CLASSES.length;
  const parts = [
    !hasAllClasses && listClasses(classes, context),
    filters?.map((filter) => describeFilter(filter, context)).join('\n'),
  ];
  return (
    parts.filter(Boolean).join(filters?.length > 1 ? '\n' : ' · ') || context.t('zone.filter.allVehicles')
  );
};

/** "At least Euro 6". */
export const describeRequirement = (rule, context) => {
  const { t, format } = context;
  const limits = [
    rule.min_euro_standard &&
      t('zone.rules.minEuro', { standard: format.formatEuroStandard(rule.min_euro_standard) }),
    rule.fuels_allowed && t('zone.rules.fuels', { fuels: listFuels(rule.fuels_allowed, context) }),
    rule.max_weight_t && t('zone.rules.maxWeight', { weight: format.formatWeight(rule.max_weight_t) }),
    rule.requires_manual_check && t('zone.rules.manualCheck'),
  ];
  return limits.filter(Boolean).join(' · ') || t('zone.rules.information');
};

// 1 January 2024 was a Monday, so its first week numbers the days as ISO 8601 does.
const getDateOfWeekday = (weekday) => `2024-01-0${weekday}`;
const getDateOfMonth = (month) => `2024-${String(month).padStart(2, '0')}-01`;

/** "Mon–Fri 08:00–20:00 · Until 31 Dec 2027". The editor's `time_window` already names the weekdays. */
export const describeSchedule = (rule, { t, format }) => {
  const weekdays = rule.active_weekdays?.map((weekday) => format.formatWeekday(getDateOfWeekday(weekday)));
  const months = rule.active_months?.map((month) => format.formatMonth(getDateOfMonth(month)));
  const recurrence = [rule.time_window ?? weekdays?.join(', '), months?.join(', ')].filter(Boolean);
  const end = rule.valid_to ? [t('zone.rules.until', { date: format.formatDate(rule.valid_to) })] : [];
  return [...(recurrence.length > 0 ? recurrence : [t('zone.rules.always')]), ...end].join(' · ');
};
