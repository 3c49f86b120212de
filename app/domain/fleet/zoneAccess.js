import { groupBy } from '../groupBy.js';
import { VERDICT_STATUSES } from '../verdictStatus.js';

/**
 * Evaluates every vehicle for one zone and date.
 * @returns {{ zoneId: string, date: string, verdicts: object[], counts: Record<string, number>,
 *   areNoticesKnown: boolean }} `verdicts` is parallel to `vehicles`, and `counts` is by status.
 */
export const getZoneAccess = ({ vehicles, zoneId, date, verdictLookup }) => {
  const counts = Object.fromEntries(VERDICT_STATUSES.map((status) => [status, 0]));
  const verdicts = vehicles.map((vehicle) => {
    const verdict = verdictLookup.getVerdict({ vehicle, zoneId, date });
    counts[verdict.status] += 1;
    return verdict;
  });
  const areNoticesKnown = !verdicts[0]?.warnings.some(({ code }) => code === 'notices_not_known');
  return { zoneId, date, verdicts, counts, areNoticesKnown };
};

/**
 * Groups entries that have a `verdict` by its status, worst first, without empty groups.
 * @returns {{ status: string, entries: object[] }[]}
 */
export const groupByVerdictStatus = (entries) => {
  const entriesByStatus = groupBy(entries, ({ verdict }) => verdict.status);
  return VERDICT_STATUSES.filter((status) => entriesByStatus.has(status)).map((status) => ({
    status,
    entries: entriesByStatus.get(status),
  }));
};

/** Returns `{ zone, verdict }` for each zone whose verdict for `vehicle` on `date` is not `allowed`. */
export const getRestrictedZones = ({ vehicle, zones, date, verdictLookup }) =>
  zones
    .map((zone) => ({ zone, verdict: verdictLookup.getVerdict({ vehicle, zoneId: zone.id, date }) }))
    .filter(({ verdict }) => verdict.status !== 'allowed');
