import { getCalendars, getLocales } from 'expo-localization';

import { pickLanguage } from '../domain/languages.js';
import { startAlertScheduler } from './alertScheduler.js';

const getDeviceLocale = () => ({
  language: pickLanguage(getLocales()),
  // `system` is luxon's name for the JavaScript engine's time zone.
  timeZone: getCalendars()[0].timeZone ?? 'system',
});

/**
 * Starts the alert scheduler and the background task, and returns `runtime` with the scheduler as `alerts`.
 * Call it at the entry point's module scope: a launch for the background task mounts no component.
 */
export const attachAlerts = (runtime, services) => {
  const alerts = startAlertScheduler({ runtime, services, getDeviceLocale });
  services.backgroundTask
    .register(alerts.syncAndUpdate)
    .catch((error) => services.crashReporter.reportError(error, { operation: 'register_background_task' }));
  return { ...runtime, alerts };
};
