import { MIN_LEAD_TIME_MS, mergeAnnouncements } from '../domain/alerts/notificationPlan.js';

const PREFERENCE_KEY = 'alert_delivery';
const EMPTY_STATE = { announcements: [], requests: [] };

/**
 * @typedef {{ id: string, time: number | null, title: string, body: string,
 *   announcements: import('../domain/alerts/notificationPlan.js').Announcement[] }} NotificationRequest
 */

const isSameValue = (first, second) => JSON.stringify(first) === JSON.stringify(second);

/**
 * Applies notification requests to the operating system, and records on disk what is scheduled and what
 * was delivered. A request is recorded after it is handed over and forgotten before it is cancelled, so
 * an interruption can repeat an alert but cannot lose one. Calls must not overlap.
 */
export const createDeliveryLog = ({ notifications, preferences }) => {
  const getState = () => preferences.getValue(PREFERENCE_KEY, EMPTY_STATE);
  const updateState = async (changes) => {
    const newState = { ...getState(), ...changes };
    if (!isSameValue(newState, getState())) await preferences.setValue(PREFERENCE_KEY, newState);
  };
  const addAnnouncements = (requests, today) =>
    mergeAnnouncements(
      getState().announcements,
      requests.flatMap(({ announcements }) => announcements),
      today,
    );

  /**
   * Makes the system's notifications equal to `planRequests(deliveredAnnouncements)`; null changes nothing.
   * @param {{ now: number, today: string,
   *   planRequests: (announcements: object[]) => NotificationRequest[] | null }} options
   */
  const applyRequests = async ({ now, today, planRequests }) => {
    const pendingIds = await notifications.listPendingIds();
    const isPending = ({ id }) => pendingIds.includes(id);
    // Android may hold a notification past its time. It then counts as undelivered, and is announced as late.
    const isDelivered = (request) => !isPending(request) && request.time < now + MIN_LEAD_TIME_MS;
    const { requests: oldRequests } = getState();
    const announcements = addAnnouncements(oldRequests.filter(isDelivered), today);

    const requests = planRequests(announcements);
    if (!requests) return;
    const oldRequestsById = new Map(oldRequests.filter(isPending).map((request) => [request.id, request]));
    const keptRequests = requests.filter((request) => isSameValue(request, oldRequestsById.get(request.id)));
    await updateState({ announcements, requests: keptRequests });

    // Scheduling replaces a pending notification with the same id.
    for (const pendingId of pendingIds) {
      if (!requests.some(({ id }) => id === pendingId)) await notifications.cancel(pendingId);
    }
    for (const request of requests.filter(({ time }) => time === null)) {
      await notifications.schedule(request);
      await updateState({ announcements: addAnnouncements([request], today) });
    }
    const futureRequests = requests.filter(({ time }) => time !== null);
    for (const request of futureRequests) {
      if (!keptRequests.includes(request)) await notifications.schedule(request);
    }
    await updateState({ requests: futureRequests });
  };

  const clear = async () => {
    await updateState(EMPTY_STATE);
    await notifications.clear();
  };

  return { applyRequests, clear };
};
