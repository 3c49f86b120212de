import { useCalendars, useLocales } from 'expo-localization';
import { useEffect } from 'react';

import { useRuntime } from '../context/RuntimeContext.jsx';
import { pickLanguage } from '../domain/languages.js';
import { followDeviceSettings } from '../store/deviceSettings.js';

/** Keeps the time zone and language of the user's settings equal to the device's. */
export const useDeviceSettings = () => {
  const runtime = useRuntime();
  const language = pickLanguage(useLocales());
  const [{ timeZone }] = useCalendars();

  useEffect(() => followDeviceSettings(runtime, { language, timeZone }), [runtime, language, timeZone]);
};
