import { getNoticesKnownThrough } from '../domain/verdictLookup.js';
import { useDataStore } from './useDataStore.js';
import { useDays } from './useDays.js';

/** Tests whether the last sync was late enough to hold tomorrow's notices. */
export const useIsTomorrowKnown = () => {
  const { tomorrow } = useDays();
  return useDataStore((state) => getNoticesKnownThrough(state.lastSyncedAt) >= tomorrow);
};
