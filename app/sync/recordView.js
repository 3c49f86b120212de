import { shallow } from 'zustand/vanilla/shallow';

import { applyChanges, createChanges, EMPTY_COLLECTIONS, mapCollections } from './collections.js';
import { detachVehicle, isPending, VEHICLE_FIELDS } from './editRules.js';

/**
 * What screens show: the pending edits applied over the cache.
 *
 * @typedef {object} RecordView
 * @property {import('./collections.js').Collections} recordsById
 * @property {Record<string, object[]>} records In no particular order.
 * @property {Record<string, Set<string>>} pendingIds
 * @property {number} pendingEditCount
 * @property {import('./queueStorage.js').Edit[]} refusedEdits
 */

/** @type {RecordView} */
export const EMPTY_VIEW = {
  recordsById: EMPTY_COLLECTIONS,
  records: mapCollections(() => []),
  pendingIds: mapCollections(() => new Set()),
  pendingEditCount: 0,
  refusedEdits: [],
};

/** Keeps a detached copy's reference stable from one view to the next. */
const detachedRecords = new WeakMap();

const getDetachedRecord = (collection, record) => {
  if (!detachedRecords.has(record)) detachedRecords.set(record, detachVehicle(collection, record));
  return detachedRecords.get(record);
};

/** Applies a vehicle's deletion to its dependants before the server's cascade has arrived. */
const detachMissingVehicles = (collections) => {
  const changes = createChanges();
  for (const [collection, field] of Object.entries(VEHICLE_FIELDS)) {
    collections[collection].forEach((record, id) => {
      if (record[field] && !collections.vehicles.has(record[field])) {
        changes[collection].set(id, getDetachedRecord(collection, record));
      }
    });
  }
  return applyChanges(collections, changes);
};

const reuseList = (previous, next) =>
  previous.length === next.length && next.every((item, index) => item === previous[index]) ? previous : next;

/**
 * Builds the view, reusing every list and set of `previousView` whose content is unchanged.
 *
 * @param {import('./collections.js').Collections | null} collections Null for an incomplete
 *   cache, which shows no records at all.
 * @param {import('./queueStorage.js').Edit[]} edits
 * @param {RecordView} previousView
 * @returns {RecordView}
 */
export const buildView = (collections, edits, previousView) => {
  const pendingEdits = edits.filter(isPending);
  const changes = createChanges();
  for (const { collection, action, record } of pendingEdits) {
    changes[collection].set(record.id, action === 'put' ? record : null);
  }
  const recordsById = collections
    ? detachMissingVehicles(applyChanges(collections, changes))
    : EMPTY_COLLECTIONS;

  return {
    recordsById,
    records: mapCollections((name) =>
      recordsById[name] === previousView.recordsById[name]
        ? previousView.records[name]
        : reuseList(previousView.records[name], [...recordsById[name].values()]),
    ),
    pendingIds: mapCollections((name) => {
      const ids = new Set(changes[name].keys());
      return shallow(ids, previousView.pendingIds[name]) ? previousView.pendingIds[name] : ids;
    }),
    pendingEditCount: pendingEdits.length,
    refusedEdits: reuseList(
      previousView.refusedEdits,
      edits.filter((edit) => !isPending(edit)),
    ),
  };
};
