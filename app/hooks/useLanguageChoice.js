import { useLocales } from 'expo-localization';
import { pickLanguage } from '../domain/languages.js';
import { useDevicePreference } from './useDevicePreference.js';
import { useSettings } from './useSettings.js';

/** The choice that follows the device. Every other choice is one of `LANGUAGES`. */
export const DEVICE_LANGUAGE = 'device';

/**
 * Returns the user's language `choice` and the `language` that results from it. Before the settings are
 * synced, as on Sign in, a choice is kept on the device as `pendingChoice`.
 */
export const useLanguageChoice = () => {
  const deviceLanguage = pickLanguage(useLocales());
  const { settings, updateSettings } = useSettings();
  const [pendingChoice, setPendingChoice] = useDevicePreference('pending_language', null);
  const resolveLanguage = (choice) => (choice === DEVICE_LANGUAGE ? deviceLanguage : choice);

  const setChoice = async (newChoice) => {
    if (settings.id === null) return setPendingChoice(newChoice);
    await updateSettings({
      language: resolveLanguage(newChoice),
      follows_device_language: newChoice === DEVICE_LANGUAGE,
    });
    return setPendingChoice(null);
  };

  const choice = pendingChoice ?? (settings.follows_device_language ? DEVICE_LANGUAGE : settings.language);
  return { choice, pendingChoice, setChoice, deviceLanguage, language: resolveLanguage(choice) };
};
