import { getNoticesKnownThrough } from '../domain/verdictLookup.js';
import { useDataStore } from './useDataStore.js';

/** Tests whether the last sync was late enough to hold the notices of `date`. */
export const useAreNoticesKnown = (date) =>
  useDataStore((state) => date <= getNoticesKnownThrough(state.lastSyncedAt));
