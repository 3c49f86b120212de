import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { pickLanguage } from '../domain/languages.js';
import i18n from '../locales/i18n.js';
import { useSettings } from './useSettings.js';

/** Shows the app in the user's chosen language, or in the device's. Mount it once. */
export const useAppLanguage = () => {
  const deviceLanguage = pickLanguage(useLocales());
  const { settings } = useSettings();
  const language = settings.follows_device_language ? deviceLanguage : settings.language;
  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);
};
