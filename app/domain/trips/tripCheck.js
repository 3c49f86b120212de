import { canEnter, compareVerdicts } from '../verdictStatus.js';
import { getActiveNotices, isZoneInForce } from '../zoneStatus.js';
import { getTripZones, listHits } from './tripZones.js';

const getCheckStatus = ({ isPast, vehicle, findings }) => {
  if (isPast) return 'past';
  if (!vehicle) return 'no_vehicle';
  return findings.length > 0 ? findings[0].verdict.status : 'no_zones';
};

/**
 * Checks a trip for `vehicle` on the trip's date. It returns the result of `findTripZones` without the
 * zones that do not apply that day and with a `verdict` on each hit, plus:
 * - `findings`: one hit per zone, worst verdict first;
 * - `status`: the worst verdict's status; `past` or `no_vehicle`, where every verdict is null; or `no_zones`.
 *   Finding no zone is never `allowed`, because the catalogue does not cover every place.
 */
export const checkTrip = ({ trip, vehicle, today = trip.date, zoneIndex, verdictLookup }) => {
  const { date } = trip;
  // The cache does not keep the notices of past days, so a past verdict could be wrong.
  const isPast = date < today;
  const hasVerdicts = Boolean(vehicle) && !isPast;
  const doesZoneApply = ({ zone }) =>
    isZoneInForce(zone, date) ||
    getActiveNotices(verdictLookup.getZoneRecords(zone.id).notices, date).length > 0;
  const addVerdicts = (hits) =>
    hits.filter(doesZoneApply).map((hit) => ({
      ...hit,
      verdict: hasVerdicts ? verdictLookup.getVerdict({ vehicle, zoneId: hit.zone.id, date }) : null,
    }));
  const sortWorstFirst = (hits) =>
    hasVerdicts ? hits.sort((first, second) => compareVerdicts(first.verdict, second.verdict)) : hits;

  const tripZones = getTripZones(trip, zoneIndex);
  const stops = tripZones.stops.map((entry) => ({
    ...entry,
    hits: sortWorstFirst(addVerdicts(entry.hits)),
    legHits: addVerdicts(entry.legHits),
  }));
  const route = tripZones.route && { ...tripZones.route, hits: addVerdicts(tripZones.route.hits) };

  const hitsByZone = new Map(listHits({ stops, route }).map((hit) => [hit.zone.id, hit]));
  const findings = sortWorstFirst([...hitsByZone.values()]);
  return { status: getCheckStatus({ isPast, vehicle, findings }), stops, route, findings };
};

/** Returns the findings of a check whose zone the vehicle may not simply enter. */
export const getFailedFindings = (check) =>
  check.findings.filter(({ verdict }) => verdict && !canEnter(verdict));

/** Returns the zones of a check whose verdict has a reason or a warning with `code`. */
export const getZonesWithCode = (check, code) =>
  check.findings
    .filter(
      ({ verdict }) =>
        verdict && [...verdict.reasons, ...verdict.warnings].some((entry) => entry.code === code),
    )
    .map(({ zone }) => zone);

/** Tests whether a check is `allowed` only until the day's notices are published. */
export const canBanStillCome = (check) =>
  check.status === 'allowed' && getZonesWithCode(check, 'notices_not_known').length > 0;

/**
 * Returns the `vehicles` that may enter every zone of a check. The best replacements for `vehicle` come
 * first: its own class, then the nearest gross weight.
 */
export const findPassingVehicles = ({ check, date, vehicle, vehicles, verdictLookup }) => {
  const canEnterEveryZone = (candidate) =>
    check.findings.every(({ zone }) =>
      canEnter(verdictLookup.getVerdict({ vehicle: candidate, zoneId: zone.id, date })),
    );
  const getClassDifference = (candidate) => Number(candidate.class !== vehicle.class);
  const getWeightDifference = (candidate) => Math.abs(candidate.gross_weight_t - vehicle.gross_weight_t);
  return vehicles
    .filter(canEnterEveryZone)
    .sort(
      (first, second) =>
        getClassDifference(first) - getClassDifference(second) ||
        getWeightDifference(first) - getWeightDifference(second),
    );
};
