import { addDays } from '../dates.js';
import { groupBy } from '../groupBy.js';
import { getTripZoneIds } from '../trips/tripZones.js';
import { VERDICT_STATUSES } from '../verdictStatus.js';

const TRIP_RELEVANCE_DAYS = 7;

/** Returns the zones of the fleet overview: the watched ones and those of recent and planned trips. */
export const getFleetZones = ({ watchedZones, trips, zoneIndex, verdictLookup, today }) => {
  const earliestTripDate = addDays(today, -TRIP_RELEVANCE_DAYS);
  const zoneIds = new Set([
    ...watchedZones.map(({ id }) => id),
    ...trips
      .filter(({ date }) => date >= earliestTripDate)
      .flatMap((trip) => getTripZoneIds(trip, zoneIndex)),
  ]);
  return [...zoneIds]
    .map(verdictLookup.getZone)
    .filter((zone) => zone && (!zone.valid_to || zone.valid_to >= today));
};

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
