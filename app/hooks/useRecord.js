import { useDataStore } from './useDataStore.js';

/** Returns one record with pending edits applied, or null. */
export const useRecord = (collection, id) =>
  useDataStore((state) => state.recordsById[collection].get(id) ?? null);
