import { WRITABLE_COLLECTIONS } from '../api/recordService.js';
import { groupBy } from '../domain/groupBy.js';
import {
  applyVehicleRemoval,
  createEditUpdater,
  getEditTime,
  getRecordKey,
  getRequiredVehicleId,
  isPending,
} from './editRules.js';
import { UNREADABLE_EDIT } from './queueStorage.js';

/** The fields that the server will set, so that a pending record looks like a synced one. */
const getServerFields = (collection, id, currentRecord, owner) => {
  if (collection === 'watched_zones') return { zone_id: id };
  if (collection === 'alert_reads') return { notice_id: id };
  if (collection !== 'vehicles' && collection !== 'trips') return {};
  return { org_id: owner.orgId, created_by: currentRecord ? currentRecord.created_by : owner.userId };
};

/**
 * Turns the user's changes into queued edits. Each function resolves when the edit is on disk.
 *
 * @param {{ getReplica: () => import('./replica.js').Replica | null, getDeviceTime: () => number,
 *   onEdit: () => void }} options
 */
export const createEditor = ({ getReplica, getDeviceTime, onEdit }) => {
  const changeQueue = async (getChange) => {
    const replica = getReplica();
    if (!replica) throw new Error('Cannot edit without a signed-in member');
    await replica.changeQueue((state) => getChange(state, replica.owner));
    onEdit();
  };

  const buildChange = ({ cache, edits, view }, owner, { collection, action, records }) => {
    if (!WRITABLE_COLLECTIONS.includes(collection)) {
      throw new RangeError(`Collection "${collection}" is not writable`);
    }
    if (!cache) throw new Error(`Cannot edit ${collection} before the first complete sync`);

    const editTimes = new Map(edits.map((edit) => [getRecordKey(edit), edit.record.updated_at]));
    const deviceTimeMs = getDeviceTime();
    const newEdits = records.map((record) => {
      if (!record.id) throw new TypeError(`A record of ${collection} has no id`);
      const current = view.recordsById[collection].get(record.id);
      const versionTimes = [
        cache.collections[collection].get(record.id)?.updated_at,
        editTimes.get(getRecordKey({ collection, record })),
      ];
      const stampedRecord = {
        ...(action === 'delete' && current),
        ...record,
        ...getServerFields(collection, record.id, current, owner),
        updated_at: getEditTime({ deviceTimeMs, cache, versionTimes }),
      };
      return { collection, action, record: stampedRecord, error: null };
    });
    return { newEdits, updateEdit: createEditUpdater(newEdits) };
  };

  const addEdits = (request) => changeQueue((state, owner) => buildChange(state, owner, request));

  const findRefusedEdits = ({ edits }, editIds) => {
    const ids = new Set(editIds);
    return edits.filter((edit) => ids.has(edit.id) && !isPending(edit));
  };

  return {
    saveRecord: (collection, record) => addEdits({ collection, action: 'put', records: [record] }),
    saveRecords: (collection, records) => addEdits({ collection, action: 'put', records }),
    deleteRecord: (collection, id) => addEdits({ collection, action: 'delete', records: [{ id }] }),

    /** Merges `changes` into the record as it is when the edit is stored. */
    updateRecord: (collection, id, changes) =>
      changeQueue((state, owner) => {
        const current = state.view.recordsById[collection].get(id);
        if (!current) throw new Error(`Cannot update ${collection}: the record is not cached`);
        const records = [{ ...current, ...changes }];
        return buildChange(state, owner, { collection, action: 'put', records });
      }),

    /** Queues refused edits again, as edits made now. */
    retryEdits: (editIds) =>
      changeQueue((state, owner) => {
        const edits = findRefusedEdits(state, editIds).filter(({ error }) => error.code !== UNREADABLE_EDIT);
        const batches = groupBy(edits, ({ collection, action }) => `${collection}/${action}`);
        const newEdits = [...batches.values()].flatMap(
          (batch) =>
            buildChange(state, owner, { ...batch[0], records: batch.map(({ record }) => record) }).newEdits,
        );
        return { newEdits, updateEdit: createEditUpdater(newEdits) };
      }),

    /** Drops refused edits. Dropping a new vehicle has the effect of deleting it. */
    discardEdits: (editIds) =>
      changeQueue((state) => {
        const edits = findRefusedEdits(state, editIds);
        const discardedEdits = new Set(edits);
        const isNewVehicle = ({ collection, record }) =>
          collection === 'vehicles' &&
          record.id !== null &&
          state.cache?.collections.vehicles.has(record.id) === false;
        const newVehicleIds = new Set(edits.filter(isNewVehicle).map(({ record }) => record.id));
        return {
          updateEdit: (edit) => {
            if (discardedEdits.has(edit)) return null;
            const vehicleId = getRequiredVehicleId(edit);
            return newVehicleIds.has(vehicleId) ? applyVehicleRemoval(edit, vehicleId) : edit;
          },
        };
      }),
  };
};
