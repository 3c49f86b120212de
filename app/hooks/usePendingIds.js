import { useDataStore } from './useDataStore.js';

/** Returns the set of ids in `collection` that have an edit which the server has not yet accepted. */
export const usePendingIds = (collection) => useDataStore((state) => state.pendingIds[collection]);
