import { startAlertScheduler } from '../../app/alerts/alertScheduler.js';
import { buildZone } from './builders.js';
import { createDevice } from './device.js';
import { createFakeApi } from './fakeApi.js';
import { createFakeNotifications } from './fakeNotifications.js';

/** Sets the test's clock to an ISO timestamp with an offset. */
export const setTime = (timestamp) => jest.setSystemTime(new Date(timestamp));

/**
 * A phone in Berlin with the real runtime and alert scheduler, synced at `time`. It watches the default
 * zone, and its alert time is 18:00. Jest ignores a changed `TZ`, so the time zone is in `locale`.
 */
export const createAlertDevice = async ({
  time = '2027-01-11T07:00+01:00',
  contract,
  records,
  settings,
  permission,
} = {}) => {
  jest.useFakeTimers({ now: new Date(time), doNotFake: ['nextTick', 'queueMicrotask'] });
  const api = createFakeApi({
    contract,
    records: { zones: [buildZone()], watched_zones: [{ id: 'zone-1', zone_id: 'zone-1' }], ...records },
  });
  api.putRecords('settings', [{ ...api.getRecords('settings')[0], ...settings }]);
  const device = createDevice({ adapter: api.adapter });
  const notifications = createFakeNotifications({ permission });
  const locale = { language: 'en', timeZone: 'Europe/Berlin' };
  const crashReporter = { reportError: jest.fn() };

  const startScheduler = () =>
    startAlertScheduler({
      runtime: device.runtime,
      services: { notifications, crashReporter },
      getDeviceLocale: () => locale,
    });
  let scheduler = startScheduler();
  await scheduler.syncAndUpdate();

  const syncAt = (timestamp) => {
    setTime(timestamp);
    return scheduler.syncAndUpdate();
  };

  return {
    api,
    device,
    notifications,
    locale,
    crashReporter,
    syncAt,
    /** Kills the app, and launches it for the background task at `timestamp`. */
    runBackgroundTaskAt: async (timestamp) => {
      setTime(timestamp);
      await device.restart();
      scheduler = startScheduler();
      return syncAt(timestamp);
    },
    /** Lets the scheduler react by itself to what has changed. */
    flushUpdates: () => jest.advanceTimersByTimeAsync(0),
    publish: (...notices) => api.putRecords('notices', notices),
    listPendingTimes: () => notifications.listPending().map((request) => new Date(request.time)),
    listDeliveredTitles: () => notifications.listDelivered().map(({ title }) => title),
  };
};
