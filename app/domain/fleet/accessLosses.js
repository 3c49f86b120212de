import { addDays } from '../dates.js';
import { groupBy } from '../groupBy.js';
import { compileNoticeFilters } from '../vehicleFilters.js';
import { createVerdictEvaluator } from '../verdict.js';
import { isRuleActive } from '../verdictChecks/ruleCheck.js';
import { isZoneInForce } from '../zoneStatus.js';

/**
 * @typedef {object} AccessLoss
 * @property {'rule' | 'possible' | 'ban'} type A stricter rule; one whose outcome depends on an exemption
 *   or on a missing detail; or an announced ban.
 * @property {object} zone
 * @property {string} date The first day without access.
 * @property {object[]} vehicles
 */

/** Every combination of month and weekday occurs within this many days. */
const SEASON_SEARCH_DAYS = 373;
const [ALLOWED, UNCERTAIN, EXCLUDED] = [0, 1, 2];

const findFirstActiveDate = (rule, zone, today) => {
  const startDate = [today, rule.valid_from, zone.valid_from].filter(Boolean).sort().pop();
  if (rule.valid_to && rule.valid_to < startDate) return null;
  for (let dayCount = 0; dayCount < SEASON_SEARCH_DAYS; dayCount++) {
    const date = addDays(startDate, dayCount);
    if (isRuleActive(rule, date)) return isZoneInForce(zone, date) ? date : null;
  }
  return null;
};

/** Returns a function from a vehicle to its restriction level under `rules` alone. */
const createLevelEvaluator = ({ zone, exemptions }, rules, date) => {
  const evaluate = createVerdictEvaluator({
    zone: { ...zone, required_credential: null },
    rules,
    exemptions,
    date,
  });
  return (vehicle) => {
    const { status } = evaluate(vehicle);
    if (status === 'allowed') return ALLOWED;
    return status === 'not_allowed' ? EXCLUDED : UNCERTAIN;
  };
};

const getRuleLosses = (vehicles, zoneRecords, today) => {
  const { zone, rules } = zoneRecords;
  // Weekdays are ignored: on a Sunday, a rule for working days is current, not upcoming.
  const isCurrent = (rule) =>
    isZoneInForce(zone, today) && isRuleActive({ ...rule, active_weekdays: null }, today);
  const upcomingRulesByDate = groupBy(
    rules.filter((rule) => !isCurrent(rule)),
    (rule) => findFirstActiveDate(rule, zone, today),
  );
  const dates = [...upcomingRulesByDate.keys()].filter(Boolean).sort();

  const currentRules = rules.filter(isCurrent).map((rule) => ({ ...rule, active_weekdays: null }));
  const getCurrentLevel = createLevelEvaluator(zoneRecords, currentRules, today);
  const levels = [];

  return dates.flatMap((date) => {
    const getLevel = createLevelEvaluator(zoneRecords, upcomingRulesByDate.get(date), date);
    const losses = { [EXCLUDED]: [], [UNCERTAIN]: [] };
    vehicles.forEach((vehicle, index) => {
      if (levels[index] === EXCLUDED) return;
      const level = getLevel(vehicle);
      if (level === ALLOWED) return;
      // Evaluated only here, because most vehicles pass every upcoming rule.
      levels[index] ??= getCurrentLevel(vehicle);
      if (level <= levels[index]) return;
      levels[index] = level;
      losses[level].push(vehicle);
    });
    return [
      { type: 'rule', zone, date, vehicles: losses[EXCLUDED] },
      { type: 'possible', zone, date, vehicles: losses[UNCERTAIN] },
    ];
  });
};

const getBanLosses = (vehicles, { zone, notices }, today) => {
  const bans = notices.filter(
    (notice) => notice.severity === 'ban' && !notice.lifted_at && notice.effective_date > today,
  );
  return [...groupBy(bans, (ban) => ban.effective_date)].map(([date, dateBans]) => {
    const matchers = dateBans.map(compileNoticeFilters);
    const isBanned = (vehicle) => matchers.some((matchVehicle) => matchVehicle(vehicle) === true);
    return { type: 'ban', zone, date, vehicles: vehicles.filter(isBanned) };
  });
};

/**
 * Returns the known future dates on which vehicles lose access to one of `zones`, earliest first.
 * A vehicle that a zone's rules already exclude has no access to lose by a later rule.
 * @returns {AccessLoss[]}
 */
export const getAccessLosses = ({ vehicles, zones, verdictLookup, today }) =>
  zones
    .map((zone) => verdictLookup.getZoneRecords(zone.id))
    .flatMap((zoneRecords) => [
      ...getBanLosses(vehicles, zoneRecords, today),
      ...getRuleLosses(vehicles, zoneRecords, today),
    ])
    .filter((loss) => loss.vehicles.length > 0)
    .sort((first, second) => Date.parse(first.date) - Date.parse(second.date));
