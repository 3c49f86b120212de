import { getAccess } from '../access.js';
import { addDays } from '../dates.js';
import { getActiveNotices } from '../zoneStatus.js';
import { getAlertInstant, getZonedDate } from './alertTime.js';
import { isStillRelevant } from './relevance.js';

/**
 * What the user is told about one notice on one day. It is stored once it has been delivered.
 * @typedef {{ notice_id: string, zone_id: string, date: string, published_at: string,
 *   status: 'ban' | 'restriction' | 'info' | 'lifted' }} Announcement
 *
 * @typedef {{ announcement: Announcement, previous?: Announcement, zone: object, notice?: object }} Update
 *   `previous` is the delivered announcement that this one revises. A lifted ban has no `notice`.
 *
 * @typedef {{ time: number | null, deliveryDate: string, updates: Update[] }} PlannedNotification
 *   `time` is in epoch milliseconds, or null for at once.
 */

/** One notification a day, and iOS keeps at most 64 pending. */
const PLANNED_DAY_COUNT = 60;

/** iOS refuses a trigger time that has passed by the time it is scheduled. */
export const MIN_LEAD_TIME_MS = 2_000;

/** Returns what has not been announced for `date`: new and corrected notices, and bans that have ended. */
const findUpdates = ({ date, notices, announcements, getZone }) => {
  const activeNotices = getActiveNotices(notices, date).filter((notice) => getZone(notice.zone_id));
  const dayAnnouncements = announcements.filter((announcement) => announcement.date === date);

  const noticeUpdates = activeNotices.flatMap((notice) => {
    const { id: notice_id, zone_id, published_at, severity } = notice;
    const previous = dayAnnouncements.find((announcement) => announcement.notice_id === notice_id);
    if (previous?.published_at === published_at && previous.status === severity) return [];
    const announcement = { notice_id, zone_id, date, published_at, status: severity };
    return [{ announcement, previous, zone: getZone(zone_id), notice }];
  });

  const liftUpdates = dayAnnouncements
    .filter(({ status, zone_id }) => status === 'ban' && getZone(zone_id))
    .filter(({ notice_id }) => !activeNotices.some((notice) => notice.id === notice_id))
    .map((previous) => ({
      announcement: { ...previous, status: 'lifted' },
      previous,
      zone: getZone(previous.zone_id),
    }));

  return [...noticeUpdates, ...liftUpdates];
};

/**
 * Plans one notification at the alert time before each coming day with relevant notices, and one at once
 * for whatever is late or revises a delivered announcement.
 * @param {{ notices: object[], contract: object, settings: object, announcements: Announcement[],
 *   relevantZones: ReturnType<typeof import('./relevance.js').findRelevantZones>,
 *   now: number, timeZone: string }} options `announcements` are the delivered ones.
 * @returns {PlannedNotification[]} Earliest first.
 */
export const planNotifications = (options) => {
  const { relevantZones, contract, settings, announcements, now, timeZone } = options;
  if (!settings.notifications_enabled) return [];
  const today = getZonedDate(now, timeZone);
  const notices = options.notices.filter((notice) => relevantZones.has(notice.zone_id));
  const immediateUpdates = [];
  const scheduledNotifications = [];

  for (let dayOffset = 0; dayOffset <= PLANNED_DAY_COUNT; dayOffset++) {
    const date = addDays(today, dayOffset);
    const deliveryDate = dayOffset === 0 ? today : addDays(date, -1);
    // The contract and the trips may have expired by the day of delivery.
    if (!getAccess(contract, deliveryDate).hasFeature('alerts')) break;
    const getZone = (zoneId) => {
      const entry = relevantZones.get(zoneId);
      return entry && isStillRelevant(entry, deliveryDate) ? entry.zone : null;
    };

    const updates = findUpdates({ date, notices, announcements, getZone });
    if (updates.length === 0) continue;
    const time = getAlertInstant(deliveryDate, settings.alert_time, timeZone);
    const isLate = date === today || time < now + MIN_LEAD_TIME_MS;
    const isImmediate = ({ previous }) => deliveryDate === today && (isLate || Boolean(previous));
    immediateUpdates.push(...updates.filter(isImmediate));
    const laterUpdates = updates.filter((update) => !isImmediate(update));
    if (laterUpdates.length > 0) scheduledNotifications.push({ time, deliveryDate, updates: laterUpdates });
  }

  if (immediateUpdates.length === 0) return scheduledNotifications;
  return [{ time: null, deliveryDate: today, updates: immediateUpdates }, ...scheduledNotifications];
};

/** Adds `newAnnouncements` over those that they revise, and drops the days that cannot matter any more. */
export const mergeAnnouncements = (announcements, newAnnouncements, today) => {
  // Yesterday is kept, because it becomes today again on a journey west.
  const firstDate = addDays(today, -1);
  const entries = [...announcements, ...newAnnouncements]
    .filter(({ date }) => date >= firstDate)
    .map((announcement) => [`${announcement.notice_id}/${announcement.date}`, announcement]);
  return [...new Map(entries).values()];
};
