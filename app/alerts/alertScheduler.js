import { createStore } from 'zustand/vanilla';

import { getAccess } from '../domain/access.js';
import { getZonedDate } from '../domain/alerts/alertTime.js';
import i18n from '../locales/i18n.js';
import { createSerialExecutor } from '../sync/serialExecutor.js';
import { createRequests } from './createRequests.js';
import { createDeliveryLog } from './deliveryLog.js';

const PLAN_COLLECTIONS = ['zones', 'notices', 'watched_zones', 'trips', 'settings'];

/** A sync starts on each return to the foreground, when the time zone or the permission may be new. */
const doesChangeAffectPlan = (state, previous) =>
  state.isSyncing !== previous.isSyncing ||
  PLAN_COLLECTIONS.some((collection) => state.records[collection] !== previous.records[collection]);

/**
 * Keeps the local notifications in line with the runtime's data from now on. It needs no React.
 *
 * @param {{ runtime: ReturnType<typeof import('../store/runtime.js').createRuntime>,
 *   services: { notifications: object, crashReporter: object },
 *   getDeviceLocale: () => { language: string, timeZone: string } }} options
 */
export const startAlertScheduler = ({ runtime, services, getDeviceLocale }) => {
  const { notifications, crashReporter } = services;
  const { sessionStore, dataStore, dateStore, preferences } = runtime;
  const deliveryLog = createDeliveryLog({ notifications, preferences });
  /** `permission` is `granted`, `requestable` or `denied`, and null until it has been read. */
  const store = createStore(() => ({ permission: null }));
  const runSerially = createSerialExecutor();
  const reportError = (error) => crashReporter.reportError(error, { operation: 'schedule_alerts' });
  let waitingUpdate = null;

  const getLanguage = () => {
    const settings = runtime.getSettings();
    return settings.follows_device_language ? getDeviceLocale().language : settings.language;
  };

  const runUpdate = async () => {
    waitingUpdate = null;
    // A session that cannot be read from the keychain looks signed out, and must keep its notifications.
    if (sessionStore.getState().status !== 'signed_in') return;
    const language = getLanguage();
    await notifications.setChannelName(i18n.t('alerts.notification.channel', { lng: language }));
    const permission = await notifications.getPermission();
    store.setState({ permission });

    const now = Date.now();
    const { timeZone } = getDeviceLocale();
    const today = getZonedDate(now, timeZone);
    const planRequests = (announcements) => {
      const access = getAccess(sessionStore.getState().contract, today);
      if (permission !== 'granted' || !access.hasFeature('alerts')) return [];
      // An incomplete cache does not mean that the notices are gone.
      if (!dataStore.getState().isCacheComplete) return null;
      return createRequests({ runtime, announcements, language, now, today, timeZone });
    };
    await deliveryLog.applyRequests({ now, today, planRequests });
  };

  /** Resolves after an update that starts after this call. Never rejects: the next update retries. */
  const updateNotifications = () => {
    waitingUpdate ??= runSerially(runUpdate).catch(reportError);
    return waitingUpdate;
  };

  sessionStore.subscribe(updateNotifications);
  dateStore.subscribe(updateNotifications);
  dataStore.subscribe((state, previous) => doesChangeAffectPlan(state, previous) && updateNotifications());
  runtime.addSignOutListener(() => runSerially(deliveryLog.clear));

  return {
    store,
    updateNotifications,
    /** Shows the system's permission prompt, then schedules if it was granted. Never rejects. */
    requestPermission: async () => {
      // The update creates the channel, without which Android shows no prompt.
      await updateNotifications();
      await notifications.requestPermission().catch(reportError);
      await updateNotifications();
    },
    /** The background task. It resolves with the sync's outcome only when the notifications are in place. */
    syncAndUpdate: async () => {
      const isSuccess = await runtime.sync();
      await updateNotifications();
      return isSuccess;
    },
  };
};
