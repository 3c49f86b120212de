import { removeBanners, showBanner } from './notificationBanner.js';

// localStorage plays the operating system, whose state outlasts a reload. Set the permission to
// `requestable` to get a prompt, or to `denied`.
const PERMISSION_KEY = 'notification_permission';
const PENDING_KEY = 'pending_notifications';
const POLL_INTERVAL_MS = 1_000;

const pressListeners = new Set();

const getPermission = () => localStorage.getItem(PERMISSION_KEY) ?? 'granted';
const askPermission = (question) =>
  localStorage.setItem(PERMISSION_KEY, confirm(question) ? 'granted' : 'denied');

const readPending = () => JSON.parse(localStorage.getItem(PENDING_KEY) ?? '[]');
const writePending = (requests) => localStorage.setItem(PENDING_KEY, JSON.stringify(requests));
const removePending = (requestId) => writePending(readPending().filter(({ id }) => id !== requestId));

const deliver = (request) => {
  if (getPermission() === 'granted')
    showBanner(request, () => pressListeners.forEach((listener) => listener()));
};

setInterval(() => {
  for (const request of readPending().filter(({ time }) => time <= Date.now())) {
    removePending(request.id);
    deliver(request);
  }
}, POLL_INTERVAL_MS);

export const notifications = {
  setChannelName: async () => {},
  getPermission: async () => getPermission(),
  requestPermission: async () => {
    if (getPermission() === 'requestable') askPermission('“ZoneAhead” would like to send you notifications.');
  },
  openSettings: async () => {
    askPermission('System settings: allow notifications from ZoneAhead?');
    // The return from the system settings brings the app to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  },
  schedule: async ({ id, time, title, body }) => {
    if (time === null) deliver({ title, body });
    else writePending([...readPending().filter((request) => request.id !== id), { id, time, title, body }]);
  },
  listPendingIds: async () => readPending().map(({ id }) => id),
  cancel: async (id) => removePending(id),
  clear: async () => {
    writePending([]);
    removeBanners();
  },
  addPressListener: (listener) => {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};
