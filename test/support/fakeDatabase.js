import { DEFAULT_SETTINGS } from '../../app/store/selectors.js';
import { COLLECTIONS, mapCollections } from '../../app/sync/collections.js';

/**
 * The records behind the fake API: versioned rows with tombstones, read in pages.
 *
 * @param {{ userId: string, pageSize: number }} options `pageSize` counts records.
 */
export const createFakeDatabase = ({ userId, pageSize }) => {
  const rowsByKey = new Map();
  let version = 0;

  const setRow = (collection, id, record) => {
    version += 1;
    // Insertion order is version order.
    rowsByKey.delete(`${collection}/${id}`);
    rowsByKey.set(`${collection}/${id}`, { collection, id, record, version });
  };

  /** There is always one settings record, so `records` is merged into it. */
  const putRecords = (collection, records) =>
    records.forEach((record) => {
      if (collection !== 'settings') return setRow(collection, record.id, record);
      const updated_at = '1970-01-01T00:00:00.000Z';
      return setRow(collection, userId, { ...DEFAULT_SETTINGS, updated_at, ...record, id: userId });
    });

  const getRecord = (collection, id) => rowsByKey.get(`${collection}/${id}`)?.record ?? null;

  const getRecords = (collection) =>
    [...rowsByKey.values()]
      .filter((row) => row.collection === collection && row.record)
      .map((row) => row.record);

  const deleteRecords = (collection, ids) => ids.forEach((id) => setRow(collection, id, null));

  const getPage = ({ since, scope_key, page_token }, scopeKey) => {
    const isNewScope = scope_key !== scopeKey;
    const [afterVersion, isFull] = page_token
      ? JSON.parse(page_token)
      : [isNewScope ? 0 : Number(since), isNewScope];
    const changedRows = [...rowsByKey.values()].filter((row) => row.version > afterVersion);
    const rows = changedRows.slice(0, pageSize);
    const isLastPage = rows.length === changedRows.length;
    const listRows = (collection, isDeleted) =>
      rows.filter((row) => row.collection === collection && !row.record === isDeleted);
    const deletedIds = COLLECTIONS.map((name) => [name, listRows(name, true).map((row) => row.id)]);

    return {
      scope_key: scopeKey,
      is_full: isFull,
      next_cursor: isLastPage ? String(version) : null,
      next_page_token: isLastPage ? null : JSON.stringify([rows[rows.length - 1].version, isFull]),
      ...mapCollections((collection) => listRows(collection, false).map((row) => row.record)),
      deleted:
        isFull && !page_token ? {} : Object.fromEntries(deletedIds.filter(([, ids]) => ids.length > 0)),
    };
  };

  putRecords('settings', [{}]);
  return { putRecords, deleteRecords, getRecord, getRecords, getPage };
};
