import { createCacheStorage } from './cacheStorage.js';
import { createQueueStorage } from './queueStorage.js';
import { buildView, EMPTY_VIEW } from './recordView.js';
import { createSerialExecutor } from './serialExecutor.js';

/**
 * One user's copy of one organisation's data: the cache, the edit queue and the view of both.
 *
 * @param {{ storage: object, owner: { userId: string, orgId: string },
 *   onChange: (state: { cache: import('./cacheStorage.js').Cache | null,
 *     view: import('./recordView.js').RecordView }) => void,
 *   reportError: (error: Error, context: object) => void }} options
 */
export const createReplica = ({ storage, owner, onChange, reportError }) => {
  const ownerKey = `${owner.userId}/${owner.orgId}`;
  const cacheStorage = createCacheStorage({ storage, ownerKey });
  const queueStorage = createQueueStorage({ storage, ownerKey });
  // Separate executors, so that a form's save never waits for a large cache write.
  const runCacheTask = createSerialExecutor();
  const runQueueTask = createSerialExecutor();
  const abortController = new AbortController();
  const { signal } = abortController;
  let state = { cache: null, edits: [], view: EMPTY_VIEW };
  let isQueueLoaded = false;

  const setState = (changes) => {
    const { cache, edits } = { ...state, ...changes };
    const isViewCurrent = cache?.collections === state.cache?.collections && edits === state.edits;
    const view = isViewCurrent ? state.view : buildView(cache?.collections ?? null, edits, state.view);
    state = { cache, edits, view };
    if (!signal.aborted) onChange(state);
  };

  const assertOpen = () => {
    if (signal.aborted) throw new Error('The replica is closed');
  };

  /** A queue that could not be read is never written to, since that could overwrite edits. */
  const loadQueue = async () => {
    assertOpen();
    if (isQueueLoaded) return;
    setState({ edits: await queueStorage.readEdits() });
    isQueueLoaded = true;
  };

  /** Reads the stored data. Whatever is unreadable is reported, and restored by the next sync. */
  const load = async () => {
    await runQueueTask(loadQueue).catch((error) => reportError(error, { operation: 'read_queue' }));
    await runCacheTask(async () => setState({ cache: await cacheStorage.readCache() })).catch((error) =>
      reportError(error, { operation: 'read_cache' }),
    );
  };

  /** Shows `cache` at once, and resolves when it is on disk. */
  const replaceCache = (cache) => {
    setState({ cache });
    return runCacheTask(() => {
      assertOpen();
      return cacheStorage.writeCache(cache);
    });
  };

  /**
   * Changes the queue on disk, then in the view.
   *
   * @param {(currentState: typeof state) => Parameters<typeof queueStorage.writeEdits>[0]} getChange
   */
  const changeQueue = (getChange) =>
    runQueueTask(async () => {
      await loadQueue();
      setState({ edits: await queueStorage.writeEdits(getChange(state)) });
      // The change is already durable, so a failure here must not fail the user's save.
      await queueStorage
        .removeEmptyRows()
        .catch((error) => reportError(error, { operation: 'compact_queue' }));
    });

  /** Aborts the replica's requests, and resolves when it can no longer write to storage. */
  const close = async () => {
    abortController.abort();
    await Promise.all([runCacheTask(async () => {}), runQueueTask(async () => {})]);
  };

  return {
    owner,
    signal,
    getState: () => state,
    load,
    loadQueue: () => runQueueTask(loadQueue),
    replaceCache,
    changeQueue,
    close,
  };
};

/** @typedef {ReturnType<typeof createReplica>} Replica */
