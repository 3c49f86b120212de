import { createSegmentWriter, readSegments, updateSegments } from './cacheSegments.js';
import { addChecksum, parseWithChecksum } from './checksum.js';
import { COLLECTIONS, EMPTY_COLLECTIONS, mapCollections } from './collections.js';
import { listKeys, removeRows, removeRowsByPrefix, writeRows } from './storageRows.js';

/**
 * A complete copy of the server's data. An incomplete cache is null, never a partial object.
 *
 * @typedef {object} Cache
 * @property {import('./collections.js').Collections} collections
 * @property {string} cursor The next `since`.
 * @property {string} scopeKey
 * @property {string} lastSyncedAt Server time at which the data was current.
 * @property {number} clockOffsetMs Server time minus device time.
 */

/** Increase when the stored format or a record's shape changes; the next sync is then full. */
const FORMAT_VERSION = 1;
const CACHE_PREFIX = 'cache/';
const HEAD_KEY = `${CACHE_PREFIX}head`;
const SEGMENT_PREFIX = `${CACHE_PREFIX}segment/`;

const NOTHING_STORED = {
  collections: EMPTY_COLLECTIONS,
  segments: mapCollections(() => []),
  manifestLocation: null,
};

const getNextGeneration = (segmentKeys) =>
  segmentKeys.reduce((max, key) => Math.max(max, Number(key.split('/')[2])), 0) + 1;

const listLocations = (segments) =>
  COLLECTIONS.flatMap((name) => segments[name].map(({ location }) => location));

/** Removes the cache of any owner. The head goes first, so a partial removal reads as no cache. */
export const removeCache = async (storage) => {
  await storage.removeItem(HEAD_KEY);
  await removeRowsByPrefix(storage, CACHE_PREFIX);
};

/**
 * Stores the cache copy-on-write: new segments, then a manifest that lists all segments, then the
 * head, which holds the cursor and the manifest's location. Until the head is written, the
 * previous cache is intact. Calls must not overlap.
 *
 * @param {{ storage: object, ownerKey: string }} options
 */
export const createCacheStorage = ({ storage, ownerKey }) => {
  let stored = NOTHING_STORED;

  /**
   * @returns {Promise<Cache | null>} Null if this owner has no cache in the current format.
   * @throws If any part is unreadable.
   */
  const readCache = async () => {
    const headText = await storage.getItem(HEAD_KEY);
    if (headText === null) return null;
    const head = parseWithChecksum(headText);
    if (head === null) throw new Error(`Cache row ${HEAD_KEY} does not match its checksum`);
    if (head.version !== FORMAT_VERSION || head.ownerKey !== ownerKey) {
      await removeCache(storage);
      return null;
    }

    const [manifest] = await readSegments(storage, [head.manifestLocation]);
    const segments = {};
    const collections = {};
    for (const name of COLLECTIONS) {
      const recordLists = await readSegments(storage, manifest[name]);
      segments[name] = recordLists.map((records, index) => ({
        location: manifest[name][index],
        records,
      }));
      collections[name] = new Map(recordLists.flat().map((record) => [record.id, record]));
    }
    stored = { collections, segments, manifestLocation: head.manifestLocation };
    return { ...head.syncState, collections };
  };

  const writeHead = (manifestLocation, syncState) =>
    storage.setItem(
      HEAD_KEY,
      addChecksum(JSON.stringify({ version: FORMAT_VERSION, ownerKey, manifestLocation, syncState })),
    );

  /** @param {Cache} cache */
  const writeCache = async ({ collections, ...syncState }) => {
    if (stored.manifestLocation && collections === stored.collections) {
      await writeHead(stored.manifestLocation, syncState);
      return;
    }

    const previousKeys = await listKeys(storage, SEGMENT_PREFIX);
    const writer = createSegmentWriter(`${SEGMENT_PREFIX}${getNextGeneration(previousKeys)}/`);
    const segments = mapCollections((collection) => {
      const recordsById = collections[collection];
      const storedSegments = stored.segments[collection];
      return recordsById === stored.collections[collection]
        ? storedSegments
        : updateSegments({ collection, recordsById, storedSegments, writer });
    });
    const manifest = mapCollections((name) => segments[name].map(({ location }) => location));
    const manifestLocation = writer.addSegment(JSON.stringify(manifest));

    await writeRows(storage, writer.rows);
    await writeHead(manifestLocation, syncState);
    stored = { collections, segments, manifestLocation };

    const usedKeys = new Set(listLocations(segments).flatMap(({ keys }) => keys));
    await removeRows(
      storage,
      previousKeys.filter((key) => !usedKeys.has(key)),
    );
  };

  return { readCache, writeCache };
};
