import { useRequestRunner } from '../../hooks/useRequestRunner.js';
import { useSettings } from '../../hooks/useSettings.js';

/** The settings with `saveSettings(changes)`. `isDisabled` holds until the first sync has brought them. */
export const useSettingsEditor = () => {
  const { settings, updateSettings } = useSettings();
  const { runRequest } = useRequestRunner();
  return {
    settings,
    isDisabled: settings.id === null,
    saveSettings: (changes) => runRequest(() => updateSettings(changes)),
  };
};
