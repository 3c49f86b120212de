import { planNotifications } from '../domain/alerts/notificationPlan.js';
import { findRelevantZones } from '../domain/alerts/relevance.js';
import { createFormatters } from '../locales/format.js';
import i18n from '../locales/i18n.js';
import { describeNotification } from './notificationText.js';

/**
 * Returns the notifications that the runtime's data calls for, in `language`.
 * @param {{ runtime: object, announcements: object[], language: string, now: number, today: string,
 *   timeZone: string }} options
 * @returns {import('./deliveryLog.js').NotificationRequest[]}
 */
export const createRequests = ({ runtime, announcements, language, now, today, timeZone }) => {
  const { contract } = runtime.sessionStore.getState();
  const { notices, trips, watched_zones: watchedZones } = runtime.dataStore.getState().records;
  const settings = runtime.getSettings();
  const zoneIndex = runtime.getZoneIndex();
  const relevantZones = findRelevantZones({ watchedZones, trips, zoneIndex, contract, settings, today });
  const plan = planNotifications({
    notices,
    relevantZones,
    contract,
    settings,
    announcements,
    now,
    timeZone,
  });
  if (plan.length === 0) return [];

  const t = i18n.getFixedT(language);
  const format = createFormatters({ language, t, today });
  return plan.map((notification) => ({
    id: notification.time === null ? `late-alert-${now}` : `daily-alert-${notification.time}`,
    time: notification.time,
    ...describeNotification(notification, { t, format }),
    announcements: notification.updates.map(({ announcement }) => announcement),
  }));
};
