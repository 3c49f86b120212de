import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import i18n from '../locales/i18n.js';
import { useDataStore } from './useDataStore.js';
import { useLanguageChoice } from './useLanguageChoice.js';

/** Shows the app in the chosen language, and moves a pending choice into the settings. Mount it once. */
export const useAppLanguage = () => {
  const { language, pendingChoice, setChoice } = useLanguageChoice();
  // `followDeviceSettings` writes the device's language when a sync ends, so the choice is written after it.
  const canSaveChoice = useDataStore(
    (state) => pendingChoice !== null && state.hasSynced && state.isCacheComplete && !state.isSyncing,
  );
  // After a storage failure the choice stays pending, and the next sync repeats the attempt.
  const savePendingChoice = useEffectEvent(() => setChoice(pendingChoice).catch(() => {}));

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  useEffect(() => {
    if (canSaveChoice) savePendingChoice();
  }, [canSaveChoice]);
};
