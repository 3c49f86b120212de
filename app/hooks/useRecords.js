import { useDataStore } from './useDataStore.js';

/** Returns a collection's records with pending edits applied, in no particular order. */
export const useRecords = (collection) => useDataStore((state) => state.records[collection]);
