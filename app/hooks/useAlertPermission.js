import { useStore } from 'zustand';

import { useRuntime } from '../context/RuntimeContext.jsx';
import { useServices } from '../context/ServicesContext.jsx';
import { useDevicePreference } from './useDevicePreference.js';
import { useSettings } from './useSettings.js';

/**
 * Returns the notification permission's `status`: `granted`, `requestable`, `denied`, or null until it
 * has been read. Call `requestPermissionOnce` when the user watches a zone or saves a trip; it never rejects.
 */
export const useAlertPermission = () => {
  const { alerts } = useRuntime();
  const { notifications } = useServices();
  const { settings } = useSettings();
  const status = useStore(alerts.store, (state) => state.permission);
  // Android allows a second prompt after a refusal. That one is left to the banner's button.
  const [hasRequested, setHasRequested] = useDevicePreference('has_requested_notifications', false);

  const requestPermission = async () => {
    await setHasRequested(true);
    await alerts.requestPermission();
  };
  const requestPermissionOnce = async () => {
    if (status === 'requestable' && settings.notifications_enabled && !hasRequested)
      await requestPermission();
  };

  return { status, requestPermission, requestPermissionOnce, openSystemSettings: notifications.openSettings };
};
