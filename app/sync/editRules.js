/** Error code of an edit that is held back because its vehicle was refused. */
export const DEPENDENCY_NOT_SAVED = 'dependency_not_saved';

/** The field through which a collection's records refer to a vehicle. */
export const VEHICLE_FIELDS = {
  credentials: 'vehicle_id',
  trips: 'vehicle_id',
  settings: 'selected_vehicle_id',
};

/** @param {import('./queueStorage.js').Edit} edit */
export const isPending = (edit) => !edit.error;

/** Identifies the record that an edit changes. */
export const getRecordKey = ({ collection, record }) => `${collection}/${record.id}`;

/** @returns {string | null} The id of the vehicle that must exist before `edit` can be stored. */
export const getRequiredVehicleId = ({ collection, action, record }) =>
  (action === 'put' && record[VEHICLE_FIELDS[collection]]) || null;

/**
 * The cascade of a vehicle's deletion, as the server applies it.
 *
 * @returns {object | null} Null for a credential; otherwise the record without its vehicle.
 */
export const detachVehicle = (collection, record) =>
  collection === 'credentials' ? null : { ...record, [VEHICLE_FIELDS[collection]]: null };

const releaseDependant = (edit) =>
  edit.error?.code === DEPENDENCY_NOT_SAVED ? { ...edit, error: null } : edit;

/** Returns what becomes of a queued edit when the vehicle `vehicleId` ceases to exist. */
export const applyVehicleRemoval = (edit, vehicleId) => {
  if (getRequiredVehicleId(edit) !== vehicleId) return edit;
  const record = detachVehicle(edit.collection, edit.record);
  return record && releaseDependant({ ...edit, record });
};

/**
 * Creates the function that updates each queued edit when `newEdits` are added: a refused edit
 * gives way to a new edit of its record, and dependants follow their vehicle.
 */
export const createEditUpdater = (newEdits) => {
  const newEditsByRecordKey = new Map(newEdits.map((edit) => [getRecordKey(edit), edit]));
  return (edit) => {
    if (!isPending(edit) && newEditsByRecordKey.has(getRecordKey(edit))) return null;
    const vehicleEdit = newEditsByRecordKey.get(`vehicles/${getRequiredVehicleId(edit)}`);
    if (!vehicleEdit) return edit;
    return vehicleEdit.action === 'delete'
      ? applyVehicleRemoval(edit, vehicleEdit.record.id)
      : releaseDependant(edit);
  };
};

/**
 * Returns the `updated_at` of a new edit: the estimated server time, but later than the last sync
 * and than every known version of the record, even if the device's clock has been set back.
 *
 * @param {{ deviceTimeMs: number, cache: import('./cacheStorage.js').Cache,
 *   versionTimes: (string | undefined)[] }} options
 */
export const getEditTime = ({ deviceTimeMs, cache, versionTimes }) => {
  const lowerBounds = [cache.lastSyncedAt, ...versionTimes]
    .filter(Boolean)
    .map((time) => Date.parse(time) + 1);
  return new Date(Math.max(deviceTimeMs + cache.clockOffsetMs, ...lowerBounds)).toISOString();
};
