// Filters use three-valued logic. A result is true, false, or, when it is indeterminate, the name
// of the null vehicle field that it depends on.

/** @typedef {boolean | string} FilterResult */

/** Electric and hydrogen vehicles have no exhaust, so no Euro standard restricts them. */
export const isZeroEmission = (vehicle) => vehicle.fuel === 'electric' || vehicle.fuel === 'hydrogen';

/** Tests whether `fuels` lists the vehicle's fuel. A hybrid also counts as its `engine_fuel`. */
export const hasListedFuel = (vehicle, fuels) =>
  fuels.includes(vehicle.fuel) || (vehicle.fuel === 'hybrid' && fuels.includes(vehicle.engine_fuel));

const matchFuel = (vehicle, fuels) => {
  if (hasListedFuel(vehicle, fuels)) return true;
  if (vehicle.fuel !== 'hybrid' || vehicle.engine_fuel) return false;
  const listsDiesel = fuels.includes('diesel');
  return listsDiesel === fuels.includes('petrol') ? listsDiesel : 'engine_fuel';
};

const compareField = (field, predicate) => (operand) => (vehicle) => {
  const value = vehicle[field];
  return value === null || value === undefined ? field : predicate(value, operand);
};

const createEuroStandardMatcher = compareField('euro_standard', (value, limit) => value < limit);

/** For each condition, a function from its operand to a matcher. */
const MATCHER_FACTORIES = {
  class_in: (classes) => (vehicle) => classes.includes(vehicle.class),
  fuel_in: (fuels) => (vehicle) => matchFuel(vehicle, fuels),
  euro_standard_lt: (limit) => {
    const matchEuroStandard = createEuroStandardMatcher(limit);
    return (vehicle) => !isZeroEmission(vehicle) && matchEuroStandard(vehicle);
  },
  gross_weight_t_gt: compareField('gross_weight_t', (value, limit) => value > limit),
  gross_weight_t_lte: compareField('gross_weight_t', (value, limit) => value <= limit),
  first_registered_on_gte: compareField('first_registered_on', (value, limit) => value >= limit),
  first_registered_on_lt: compareField('first_registered_on', (value, limit) => value < limit),
  plate_country_not_in: compareField('plate_country', (value, countries) => !countries.includes(value)),
};

/** Combines matchers with AND (`decisiveResult` false) or OR (`decisiveResult` true). */
const combineMatchers = (matchers, decisiveResult) => {
  if (matchers.length === 1) return matchers[0];
  return (vehicle) => {
    let combinedResult = !decisiveResult;
    for (let index = 0; index < matchers.length; index++) {
      const result = matchers[index](vehicle);
      if (result === decisiveResult) return result;
      if (typeof combinedResult === 'boolean') combinedResult = result;
    }
    return combinedResult;
  };
};

const compileFilter = (filter) =>
  combineMatchers(
    Object.keys(MATCHER_FACTORIES)
      .filter((condition) => filter[condition] !== null && filter[condition] !== undefined)
      .map((condition) => MATCHER_FACTORIES[condition](filter[condition])),
    false,
  );

const matchEveryVehicle = () => true;

/**
 * Compiles `filters` once, for use on many vehicles. Any one filter must match, and within a filter
 * every condition must hold. Null matches every vehicle.
 * @returns {(vehicle: object) => FilterResult}
 */
export const compileVehicleFilters = (filters) =>
  filters ? combineMatchers(filters.map(compileFilter), true) : matchEveryVehicle;

/**
 * Compiles a notice's `affected_classes` (empty means every class) and `vehicle_filters`.
 * @returns {(vehicle: object) => FilterResult}
 */
export const compileNoticeFilters = (notice) => {
  const matchFilters = compileVehicleFilters(notice.vehicle_filters);
  if (!notice.affected_classes?.length) return matchFilters;
  return (vehicle) => notice.affected_classes.includes(vehicle.class) && matchFilters(vehicle);
};
