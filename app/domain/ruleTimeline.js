import { groupBy } from './groupBy.js';

/** Sorts rules or exemptions into the editor's order. */
export const sortByPosition = (records) =>
  [...records].sort((first, second) => first.position - second.position);

/**
 * Splits a zone's rules into those valid on `date` and the future steps, earliest first. Expired rules are dropped.
 * @returns {{ currentRules: object[], futureSteps: { startDate: string, rules: object[] }[] }}
 */
export const getRuleTimeline = (rules, date) => {
  const unexpiredRules = sortByPosition(rules).filter(({ valid_to }) => !valid_to || date <= valid_to);
  const isFuture = ({ valid_from }) => Boolean(valid_from) && date < valid_from;
  const futureRulesByDate = groupBy(unexpiredRules.filter(isFuture), ({ valid_from }) => valid_from);
  return {
    currentRules: unexpiredRules.filter((rule) => !isFuture(rule)),
    futureSteps: [...futureRulesByDate.keys()]
      .sort()
      .map((startDate) => ({ startDate, rules: futureRulesByDate.get(startDate) })),
  };
};
