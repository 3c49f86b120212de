/** Collections that `GET /sync` returns. Every record has an `id`. */
export const COLLECTIONS = [
  'zones',
  'rules',
  'exemptions',
  'notices',
  'credential_schemes',
  'vehicles',
  'credentials',
  'trips',
  'watched_zones',
  'alert_reads',
  'members',
  'settings',
];

/** @typedef {Record<string, Map<string, object>>} Collections Records by id, by collection. */

/** Builds an object that has `getValue(collection)` for each collection. */
export const mapCollections = (getValue) =>
  Object.fromEntries(COLLECTIONS.map((collection) => [collection, getValue(collection)]));

/** @type {Collections} */
export const EMPTY_COLLECTIONS = mapCollections(() => new Map());

/** Key order can differ between endpoints; that costs one needless write and nothing else. */
const isSameRecord = (first, second) =>
  first === second || (Boolean(first && second) && JSON.stringify(first) === JSON.stringify(second));

const applyCollectionChanges = (recordsById, changes) => {
  let result = recordsById;
  changes.forEach((record, id) => {
    if (isSameRecord(recordsById.get(id) ?? null, record)) return;
    if (result === recordsById) result = new Map(recordsById);
    if (record) result.set(id, record);
    else result.delete(id);
  });
  return result;
};

/**
 * Returns `collections` with `changes` applied. Whatever does not change keeps its reference:
 * the cache and the screens both rely on that to skip work.
 *
 * @param {Collections} collections
 * @param {Record<string, Map<string, object | null>>} changes A null record is a deletion.
 * @returns {Collections}
 */
export const applyChanges = (collections, changes) => {
  const result = mapCollections((name) => applyCollectionChanges(collections[name], changes[name]));
  return COLLECTIONS.every((name) => result[name] === collections[name]) ? collections : result;
};

/** Creates an empty `changes` argument for `applyChanges`. */
export const createChanges = () => mapCollections(() => new Map());
