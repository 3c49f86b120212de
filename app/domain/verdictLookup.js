import { addDays, toDateString } from './dates.js';
import { groupBy } from './groupBy.js';
import { createVerdictEvaluator } from './verdict.js';

/** The local hour by which authorities have announced the next day's bans. */
const NOTICE_DEADLINE_HOUR = 18;
const NO_RECORDS = Object.freeze([]);

/**
 * Returns the last date whose notices are known: the date of the last sync, or the next day for a sync
 * from 18:00 on. Returns null before the first sync.
 * @param {Date | number | string | null} lastSyncedAt
 */
export const getNoticesKnownThrough = (lastSyncedAt) => {
  if (!lastSyncedAt) return null;
  const syncDate = toDateString(lastSyncedAt);
  return new Date(lastSyncedAt).getHours() >= NOTICE_DEADLINE_HOUR ? addDays(syncDate, 1) : syncDate;
};

const groupByZone = (records) => groupBy(records, (record) => record.zone_id);

/** Indexes the cached collections, so that a verdict needs only a vehicle, a zone id and a date. */
export const createVerdictLookup = ({
  zones,
  rules = NO_RECORDS,
  exemptions = NO_RECORDS,
  notices = NO_RECORDS,
  credentialSchemes = NO_RECORDS,
  credentials = NO_RECORDS,
  noticesKnownThrough,
}) => {
  const zonesById = new Map(zones.map((zone) => [zone.id, zone]));
  const rulesByZone = groupByZone(rules);
  const exemptionsByZone = groupByZone(exemptions);
  const noticesByZone = groupByZone(notices);
  const credentialsByVehicle = groupBy(credentials, (credential) => credential.vehicle_id);
  const evaluatorsByDate = new Map();

  const getZone = (zoneId) => zonesById.get(zoneId);
  const getVehicleCredentials = (vehicleId) => credentialsByVehicle.get(vehicleId) ?? NO_RECORDS;
  const getZoneRecords = (zoneId) => ({
    zone: getZone(zoneId),
    rules: rulesByZone.get(zoneId) ?? NO_RECORDS,
    exemptions: exemptionsByZone.get(zoneId) ?? NO_RECORDS,
    notices: noticesByZone.get(zoneId) ?? NO_RECORDS,
  });

  const getEvaluator = (zoneId, date) => {
    let evaluators = evaluatorsByDate.get(date);
    if (!evaluators) evaluatorsByDate.set(date, (evaluators = new Map()));
    let evaluator = evaluators.get(zoneId);
    if (!evaluator && zonesById.has(zoneId)) {
      evaluator = createVerdictEvaluator({
        ...getZoneRecords(zoneId),
        credentialSchemes,
        date,
        noticesKnownThrough,
      });
      evaluators.set(zoneId, evaluator);
    }
    return evaluator;
  };

  /** Returns null for a `zoneId` that is not in the cache. */
  const getVerdict = ({ vehicle, zoneId, date }) =>
    getEvaluator(zoneId, date)?.(vehicle, getVehicleCredentials(vehicle.id)) ?? null;

  return { getZone, getZoneRecords, getVehicleCredentials, getVerdict };
};
