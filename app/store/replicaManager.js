import { removeCache } from '../sync/cacheStorage.js';
import { createReplica } from '../sync/replica.js';

/**
 * Keeps the replica of the signed-in user and organisation open, and its view in `dataStore`.
 *
 * @param {{ storage: object, dataStore: ReturnType<typeof import('./dataStore.js').createDataStore>,
 *   reportError: (error: Error, context: object) => void }} options
 */
export const createReplicaManager = ({ storage, dataStore, reportError }) => {
  /** @type {import('../sync/replica.js').Replica | null} */
  let replica = null;

  const publishState = ({ cache, view }) =>
    dataStore.setState({
      ...view,
      isCacheComplete: cache !== null,
      lastSyncedAt: cache?.lastSyncedAt ?? null,
    });

  /** Removes the cached data from memory and from disk. The queue stays for its owner's return. */
  const closeReplica = async () => {
    const closing = replica?.close();
    replica = null;
    dataStore.setState(dataStore.getInitialState());
    await closing;
    await removeCache(storage).catch((error) => reportError(error, { operation: 'remove_cache' }));
  };

  /** Opens the replica that `contract` gives access to; a user without a membership has none. */
  const openReplica = async ({ user_id: userId, org_id: orgId }) => {
    if (replica?.owner.userId === userId && replica.owner.orgId === orgId) return;
    if (replica || !orgId) await closeReplica();
    if (!orgId) return;
    replica = createReplica({ storage, owner: { userId, orgId }, onChange: publishState, reportError });
    await replica.load();
  };

  return { getReplica: () => replica, openReplica, closeReplica };
};
