import { applyChanges } from './collections.js';
import { DEPENDENCY_NOT_SAVED, getRecordKey, getRequiredVehicleId, isPending } from './editRules.js';
import { pullChanges } from './pullChanges.js';
import { pushEdits } from './pushEdits.js';

/** Writable under a read-only contract. Other edits wait for it to be restored. */
const PERSONAL_COLLECTIONS = ['settings', 'alert_reads'];

const MIN_BATCH_SIZE = 100;
/** Each batch ends in a pass over all records, so a bounded count keeps the total cost linear. */
const MAX_BATCH_COUNT = 20;

/** Removes accepted edits and marks refused ones, unless a later edit has replaced them. */
const createOutcomeUpdater = (edits, errorsByEdit) => {
  const latestEdits = new Map(edits.map((edit) => [getRecordKey(edit), edit]));
  const isVehicleQueuedAgain = (edit) => {
    const vehicleEdit = latestEdits.get(`vehicles/${getRequiredVehicleId(edit)}`);
    return Boolean(vehicleEdit) && isPending(vehicleEdit) && !errorsByEdit.has(vehicleEdit);
  };
  return (edit) => {
    if (!errorsByEdit.has(edit)) return edit;
    const error = errorsByEdit.get(edit);
    // The vehicle was corrected during the batch, so no later save would release its dependants.
    if (error?.code === DEPENDENCY_NOT_SAVED && isVehicleQueuedAgain(edit)) return edit;
    return error && latestEdits.get(getRecordKey(edit)) === edit ? { ...edit, error } : null;
  };
};

/**
 * Sends the replica's pending edits and downloads the server's changes. Calls must not overlap.
 *
 * @param {{ replica: import('./replica.js').Replica, syncService: object, recordService: object,
 *   isReadOnly: boolean, getDeviceTime: () => number }} options
 * @throws The failure that stopped the sync. Unsent edits stay queued.
 */
export const syncReplica = async ({ replica, syncService, recordService, isReadOnly, getDeviceTime }) => {
  const { signal } = replica;
  const canSend = (edit) =>
    isPending(edit) && (!isReadOnly || PERSONAL_COLLECTIONS.includes(edit.collection));
  const countEditsToPush = () => replica.getState().edits.filter(canSend).length;

  const pull = async () => {
    const { cache } = replica.getState();
    await replica.replaceCache(await pullChanges({ syncService, cache, signal, getDeviceTime }));
  };

  const pushBatch = async (maxCount) => {
    const { cache, edits } = replica.getState();
    const cachedVehicles = cache.collections.vehicles;
    const result = await pushEdits({ recordService, edits, cachedVehicles, canSend, maxCount, signal });
    if (result.errorsByEdit.size > 0) {
      // The cache first: an edit leaves the queue only when its result is on disk.
      const collections = applyChanges(cache.collections, result.changes);
      await replica.replaceCache({ ...cache, collections });
      await replica.changeQueue((state) => ({
        updateEdit: createOutcomeUpdater(state.edits, result.errorsByEdit),
      }));
    }
    if (result.failure) throw result.failure;
  };

  const pushQueue = async () => {
    const batchSize = Math.max(MIN_BATCH_SIZE, Math.ceil(countEditsToPush() / MAX_BATCH_COUNT));
    while (countEditsToPush() > 0) await pushBatch(batchSize);
  };

  // A push needs a complete cache, and a long one must not delay new notices.
  const editCount = countEditsToPush();
  if (!replica.getState().cache || editCount === 0 || editCount > MIN_BATCH_SIZE) await pull();
  await replica.loadQueue();
  // An edit that cannot be sent must not hold back new notices either.
  while (countEditsToPush() > 0) await pushQueue().finally(pull);
};
