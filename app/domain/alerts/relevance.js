import { addDays } from '../dates.js';
import { getTripZoneIds } from '../trips/tripZones.js';

/** A past trip counts for this many days, because fleets repeat their routes. */
const TRIP_RELEVANCE_DAY_COUNT = 7;

const isTripCurrent = (trip, today) => trip.date >= addDays(today, -TRIP_RELEVANCE_DAY_COUNT);

/** A manager has all of the organisation's trips; a driver has their own and those of their vehicle. */
const isTripOfUser = (trip, contract, { selected_vehicle_id: vehicleId }) =>
  contract.role === 'manager' ||
  trip.created_by === contract.user_id ||
  (vehicleId !== null && trip.vehicle_id === vehicleId);

/**
 * Returns the zones whose notices concern the user on `today`, by zone id, with the reasons.
 * @param {{ watchedZones: object[], trips: object[], zoneIndex: object, contract: object, settings: object,
 *   today: string }} options
 * @returns {Map<string, { zone: object, isWatched: boolean, trips: object[] }>}
 */
export const findRelevantZones = ({ watchedZones, trips, zoneIndex, contract, settings, today }) => {
  const relevantZones = new Map();
  const getEntry = (zoneId) => {
    if (!relevantZones.has(zoneId))
      relevantZones.set(zoneId, { zone: zoneIndex.getZone(zoneId), isWatched: false, trips: [] });
    return relevantZones.get(zoneId);
  };
  for (const { id: zoneId } of watchedZones) {
    // A watched zone may have left the catalogue.
    if (zoneIndex.getZone(zoneId)) getEntry(zoneId).isWatched = true;
  }
  for (const trip of trips) {
    if (!isTripOfUser(trip, contract, settings) || !isTripCurrent(trip, today)) continue;
    for (const zoneId of getTripZoneIds(trip, zoneIndex)) getEntry(zoneId).trips.push(trip);
  }
  return relevantZones;
};

/** Tests whether an entry of `findRelevantZones` will still be relevant on the later day `date`. */
export const isStillRelevant = ({ isWatched, trips }, date) =>
  isWatched || trips.some((trip) => isTripCurrent(trip, date));
