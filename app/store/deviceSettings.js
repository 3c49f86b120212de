import { selectSettings } from './selectors.js';

/**
 * Writes the device's time zone, and its language while the user follows it, into the settings that the
 * server uses for mail.
 *
 * @param {ReturnType<typeof import('./runtime.js').createRuntime>} runtime
 * @param {{ language: string, timeZone: string | null }} device
 * @returns {() => void} Stops following.
 */
export const followDeviceSettings = ({ dataStore, updateSettings }, { language, timeZone }) => {
  let lastTarget = null;

  const handleChange = (state) => {
    // Settings are written whole, so an outdated copy would undo a change made on another device.
    if (!state.hasSynced || !state.isCacheComplete || state.isSyncing) return;
    const settings = selectSettings(state);
    const changes = {
      ...(timeZone && { time_zone: timeZone }),
      ...(settings.follows_device_language && { language }),
    };
    // One attempt for each target: a refusal, or a second device elsewhere, must not start a loop.
    const target = JSON.stringify([settings.id, changes]);
    if (target === lastTarget) return;
    lastTarget = target;
    if (Object.entries(changes).every(([field, value]) => settings[field] === value)) return;
    updateSettings(changes).catch(() => {
      lastTarget = null;
    });
  };

  handleChange(dataStore.getState());
  return dataStore.subscribe(handleChange);
};
