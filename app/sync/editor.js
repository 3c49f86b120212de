import { WRITABLE_COLLECTIONS } from '../api/recordService.js';
import { applyVehicleRemoval, createEditUpdater, getEditTime, getRecordKey, isPending } from './editRules.js';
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

  const findRefusedEdit = ({ edits }, editId) => edits.find((edit) => edit.id === editId && !isPending(edit));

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

    /** Queues a refused edit again, as an edit made now. */
    retryEdit: (editId) =>
      changeQueue((state, owner) => {
        const edit = findRefusedEdit(state, editId);
        if (!edit || edit.error.code === UNREADABLE_EDIT) return { updateEdit: (other) => other };
        return buildChange(state, owner, { ...edit, records: [edit.record] });
      }),

    /** Drops a refused edit. Dropping a new vehicle has the effect of deleting it. */
    discardEdit: (editId) =>
      changeQueue((state) => {
        const edit = findRefusedEdit(state, editId);
        const vehicleId = edit?.collection === 'vehicles' ? edit.record.id : null;
        const isNewVehicle = vehicleId && state.cache?.collections.vehicles.has(vehicleId) === false;
        return {
          updateEdit: (other) => {
            if (other === edit) return null;
            return isNewVehicle ? applyVehicleRemoval(other, vehicleId) : other;
          },
        };
      }),
  };
};
