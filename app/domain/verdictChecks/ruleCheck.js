import { getIsoWeekday, getMonth, isDateInRange } from '../dates.js';
import { compileVehicleFilters, hasListedFuel } from '../vehicleFilters.js';

/** Tests `date` against the rule's validity, weekdays and months. */
export const isRuleActive = (rule, date) =>
  isDateInRange(date, rule.valid_from, rule.valid_to) &&
  (!rule.active_weekdays || rule.active_weekdays.includes(getIsoWeekday(date))) &&
  (!rule.active_months || rule.active_months.includes(getMonth(date)));

/** Returns the rule's limits, each with a matcher for the vehicles that violate it. */
const compileLimits = ({ min_euro_standard, fuels_allowed, max_weight_t }) =>
  [
    min_euro_standard && {
      code: 'euro_standard_too_low',
      matchViolation: compileVehicleFilters([{ euro_standard_lt: min_euro_standard }]),
    },
    fuels_allowed && {
      code: 'fuel_not_allowed',
      matchViolation: (vehicle) => !hasListedFuel(vehicle, fuels_allowed),
    },
    max_weight_t && {
      code: 'weight_too_high',
      matchViolation: compileVehicleFilters([{ gross_weight_t_gt: max_weight_t }]),
    },
  ].filter(Boolean);

const compileRule = (rule, vehicleClass, exemptions) => ({
  rule,
  matchVehicle: compileVehicleFilters(rule.vehicle_filters),
  limits: compileLimits(rule),
  exemptions: exemptions
    .filter(({ applies_to_classes }) => applies_to_classes.includes(vehicleClass))
    .filter(({ rule_ids }) => !rule_ids || rule_ids.includes(rule.id))
    .map((exemption) => ({ exemption, matchVehicle: compileVehicleFilters(exemption.vehicle_filters) })),
});

const findExemption = (compiledRule, vehicle) =>
  compiledRule.exemptions.find(({ matchVehicle }) => matchVehicle(vehicle) === true)?.exemption;

const addViolation = (reasons, { rule, code, exemption, missingField }) => {
  if (exemption) {
    reasons.push({ code, rule, is_exempted: true });
    if (!reasons.some((reason) => reason.exemption === exemption)) {
      reasons.push({ code: 'exemption_applies', exemption, rule });
    }
  } else if (!missingField) {
    reasons.push({ code, rule, is_exempted: false });
  } else if (!reasons.some((reason) => reason.rule === rule && reason.field === missingField)) {
    reasons.push({ code: 'vehicle_field_missing', field: missingField, rule });
  }
};

const checkRule = (compiledRule, vehicle, reasons) => {
  const match = compiledRule.matchVehicle(vehicle);
  if (match === false) return;
  const { rule, limits } = compiledRule;
  for (let index = 0; index < limits.length; index++) {
    const violation = limits[index].matchViolation(vehicle);
    if (violation === false) continue;
    // The first indeterminate result names the field; both being true leaves none.
    const combinedResult = match === true ? violation : match;
    addViolation(reasons, {
      rule,
      code: limits[index].code,
      exemption: findExemption(compiledRule, vehicle),
      missingField: combinedResult === true ? null : combinedResult,
    });
  }
  if (rule.requires_manual_check) reasons.push({ code: 'manual_check_required', rule });
};

/** Returns a function that appends the findings of the rules active on `date` to a verdict. */
export const createRuleCheck = ({ rules, exemptions, date }) => {
  const activeRules = rules.filter((rule) => isRuleActive(rule, date));
  const compiledRulesByClass = {};
  const compileRules = (vehicleClass) =>
    activeRules
      .filter((rule) => rule.vehicle_classes.includes(vehicleClass))
      .map((rule) => compileRule(rule, vehicleClass, exemptions));

  return (vehicle, { reasons }) => {
    const compiledRules = (compiledRulesByClass[vehicle.class] ??= compileRules(vehicle.class));
    for (let index = 0; index < compiledRules.length; index++)
      checkRule(compiledRules[index], vehicle, reasons);
  };
};
