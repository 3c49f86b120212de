import { createRecordService } from '../api/recordService.js';
import { createSyncService } from '../api/syncService.js';
import { syncReplica } from '../sync/syncReplica.js';

/**
 * Creates the function that performs one whole sync and records its outcome in `dataStore`.
 *
 * @param {{ apiClient: import('../api/httpClient.js').ApiClient, dataStore: object, session: object,
 *   replicaManager: object, start: () => Promise<void>, getDeviceTime: () => number,
 *   reportError: (error: Error, context: object) => void }} options
 * @returns {() => Promise<boolean>} Resolves with false after a failure; never rejects.
 */
export const createSyncRunner = (options) => {
  const { apiClient, dataStore, session, replicaManager, start, getDeviceTime, reportError } = options;
  const syncService = createSyncService(apiClient);
  const recordService = createRecordService(apiClient);

  const recordFailure = (error) => {
    // A fault is reported when it begins, not at each retry.
    if (error.message !== dataStore.getState().lastError?.message) reportError(error, { operation: 'sync' });
    dataStore.setState({ isSyncing: false, isOffline: Boolean(error.isNetworkError), lastError: error });
  };

  return async () => {
    await start();
    let replica = null;
    try {
      // The secure store may have been locked at launch.
      if (!session.isTokenRead()) await session.restore();
      if (!session.hasToken()) return true;
      dataStore.setState({ isSyncing: true });

      // The contract comes first: edits must not be sent to an organisation that the user has joined since.
      const contract = await session.refreshContract();
      replica = replicaManager.getReplica();
      if (replica && contract && contract.access !== 'locked') {
        const isReadOnly = contract.access === 'read_only';
        await syncReplica({ replica, syncService, recordService, isReadOnly, getDeviceTime });
        dataStore.setState({ hasSynced: true });
      }
      dataStore.setState({ isSyncing: false, isOffline: false, lastError: null });
      return true;
    } catch (error) {
      const hasSessionEnded = replica?.signal.aborted || error.code === 'unauthenticated';
      if (hasSessionEnded) dataStore.setState({ isSyncing: false });
      else recordFailure(error);
      // A background task may be suspended once this resolves, so a sign-out must have finished.
      await session.waitForTransitions();
      return false;
    }
  };
};
