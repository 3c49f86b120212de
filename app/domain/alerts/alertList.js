import { addDays, getDaysBetween } from '../dates.js';
import { compileNoticeFilters } from '../vehicleFilters.js';
import { doesNoticeCoverDate } from '../zoneStatus.js';

/**
 * A relevant notice on one day.
 * @typedef {{ notice: object, zone: object, date: string, trips: object[], isUnread: boolean }} Alert
 */

/** A correction moves `published_at` forward, which makes the notice unread again. */
const isNoticeRead = (notice, alertRead) =>
  Boolean(alertRead) && Date.parse(alertRead.read_at) >= Date.parse(notice.published_at);

/** Returns the AlertRead that marks this version of `notice` as read, whatever the device's clock says. */
export const createAlertRead = (notice) => ({ id: notice.id, read_at: notice.published_at });

const compareNewestFirst = (first, second) =>
  Date.parse(second.published_at) - Date.parse(first.published_at) || first.id.localeCompare(second.id);

/**
 * Returns tomorrow's alerts and then today's, each newest first. A notice for both days is listed twice,
 * and is unread only under tomorrow. A lifted notice is listed, and is never unread.
 * @param {{ notices: object[], alertReads: object[], today: string,
 *   relevantZones: ReturnType<typeof import('./relevance.js').findRelevantZones> }} options
 * @returns {Alert[]}
 */
export const listAlerts = ({ notices, alertReads, relevantZones, today }) => {
  const tomorrow = addDays(today, 1);
  const readsByNoticeId = new Map(alertReads.map((alertRead) => [alertRead.id, alertRead]));
  const relevantNotices = notices.filter((notice) => relevantZones.has(notice.zone_id));

  const createAlert = (notice, date) => {
    const { zone, trips } = relevantZones.get(notice.zone_id);
    const isRepeat = date === today && doesNoticeCoverDate(notice, tomorrow);
    const isUnread = !isRepeat && !notice.lifted_at && !isNoticeRead(notice, readsByNoticeId.get(notice.id));
    return { notice, zone, date, trips, isUnread };
  };

  return [tomorrow, today].flatMap((date) =>
    relevantNotices
      .filter((notice) => doesNoticeCoverDate(notice, date))
      .sort(compareNewestFirst)
      .map((notice) => createAlert(notice, date)),
  );
};

/** Splits off the vehicles that `notice` applies to, and those for which it depends on a missing field. */
export const findAffectedVehicles = (notice, vehicles) => {
  const matchVehicle = compileNoticeFilters(notice);
  const results = vehicles.map((vehicle) => matchVehicle(vehicle));
  return {
    affectedVehicles: vehicles.filter((_vehicle, index) => results[index] === true),
    indeterminateVehicles: vehicles.filter((_vehicle, index) => typeof results[index] === 'string'),
  };
};

/** Returns the alert's trips, those nearest to its day first. */
export const sortAlertTrips = ({ trips, date }) => {
  const getDayDistance = (trip) => Math.abs(getDaysBetween(date, trip.date));
  return [...trips].sort(
    (first, second) =>
      getDayDistance(first) - getDayDistance(second) || first.name.localeCompare(second.name),
  );
};
