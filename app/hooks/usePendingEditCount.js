import { useDataStore } from './useDataStore.js';

/** Returns the number of edits that are waiting to be sent. */
export const usePendingEditCount = () => useDataStore((state) => state.pendingEditCount);
