import { useShallow } from 'zustand/react/shallow';

import { useRuntime } from '../context/RuntimeContext.jsx';
import { useDataStore } from './useDataStore.js';

/**
 * Returns the state of syncing. It changes twice in every sync, so call it in a small component,
 * not above a list. `sync()` resolves with false after a failure and never rejects.
 */
export const useSyncStatus = () => {
  const { sync } = useRuntime();
  return useDataStore(
    useShallow(({ isCacheComplete, isSyncing, isOffline, lastSyncedAt, lastError }) => ({
      isCacheComplete,
      isSyncing,
      isOffline,
      lastSyncedAt,
      lastError,
      sync,
    })),
  );
};
