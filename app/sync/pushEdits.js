import { ApiError } from '../api/ApiError.js';
import { createChanges } from './collections.js';
import { getConcurrentEdits } from './editGroups.js';
import { DEPENDENCY_NOT_SAVED, detachVehicle, getRequiredVehicleId, isPending } from './editRules.js';

const RETRYABLE_STATUSES = [401, 408, 429];
const CONTRACT_ERROR_CODES = ['contract_locked', 'contract_read_only'];

/** A refusal is final for this edit. After any other failure the same request can succeed. */
const isRefusal = (error) =>
  error instanceof ApiError &&
  !error.isNetworkError &&
  error.status < 500 &&
  !RETRYABLE_STATUSES.includes(error.status) &&
  !CONTRACT_ERROR_CODES.includes(error.code);

/** Vehicles go first, so that their outcome is known before their dependants are sent. */
const sortForSending = (edits) => [
  ...edits.filter(({ collection }) => collection === 'vehicles'),
  ...edits.filter(({ collection }) => collection !== 'vehicles'),
];

/**
 * Sends up to `maxCount` of the edits that `canSend` accepts, until a failure that is not a refusal.
 *
 * @param {{ recordService: ReturnType<typeof import('../api/recordService.js').createRecordService>,
 *   edits: import('./queueStorage.js').Edit[], cachedVehicles: Map<string, object>,
 *   canSend: (edit: import('./queueStorage.js').Edit) => boolean, maxCount: number, signal: AbortSignal }} options
 * @returns {Promise<{ changes: ReturnType<typeof createChanges>,
 *   errorsByEdit: Map<import('./queueStorage.js').Edit, object | null>, failure: Error | null }>}
 *   `changes` holds the server's records. `errorsByEdit` has null for an accepted edit.
 */
export const pushEdits = async ({ recordService, edits, cachedVehicles, canSend, maxCount, signal }) => {
  const changes = createChanges();
  const errorsByEdit = new Map();
  const refusedVehicleIds = new Set(
    edits.filter((edit) => edit.collection === 'vehicles' && !isPending(edit)).map(({ record }) => record.id),
  );
  const isVehicleUnsaved = (id) =>
    id !== null && refusedVehicleIds.has(id) && !cachedVehicles.has(id) && !changes.vehicles.has(id);
  const getStoredVehicle = (id) => (changes.vehicles.has(id) ? changes.vehicles : cachedVehicles).get(id);
  let failure = null;

  const pushEdit = async (edit) => {
    const { collection, action, record } = edit;
    const isBlocked = isVehicleUnsaved(getRequiredVehicleId(edit));
    // The chosen vehicle is only a preference, so the other settings do not wait for it.
    if (isBlocked && collection !== 'settings') {
      errorsByEdit.set(edit, { code: DEPENDENCY_NOT_SAVED, field: null });
      return;
    }
    try {
      const writeRecord = action === 'put' ? recordService.putRecord : recordService.deleteRecord;
      const sentRecord = isBlocked ? detachVehicle(collection, record) : record;
      changes[collection].set(record.id, await writeRecord(collection, sentRecord, signal));
      errorsByEdit.set(edit, null);
    } catch (error) {
      if (!isRefusal(error)) {
        failure ??= error;
        return;
      }
      errorsByEdit.set(edit, { code: error.code, field: error.field });
      if (collection === 'vehicles') refusedVehicleIds.add(record.id);
    }
  };

  const batch = sortForSending(edits.filter(canSend)).slice(0, maxCount);
  for (let index = 0; index < batch.length && !failure;) {
    const concurrentEdits = getConcurrentEdits(batch, index, getStoredVehicle);
    await Promise.all(concurrentEdits.map(pushEdit));
    index += concurrentEdits.length;
  }
  return { changes, errorsByEdit, failure };
};
