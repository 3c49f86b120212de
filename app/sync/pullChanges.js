import { applyChanges, COLLECTIONS, createChanges, EMPTY_COLLECTIONS } from './collections.js';

const addPage = (changes, page) => {
  for (const name of COLLECTIONS) {
    page[name].forEach((record) => changes[name].set(record.id, record));
    // A collection without deletions is left out.
    page.deleted[name]?.forEach((id) => changes[name].set(id, null));
  }
};

/** A full sync lists no tombstones: whatever it does not contain is gone. */
const addImplicitDeletions = (changes, collections) => {
  for (const name of COLLECTIONS) {
    collections[name].forEach((_record, id) => {
      if (!changes[name].has(id)) changes[name].set(id, null);
    });
  }
};

/**
 * Downloads every page of changes and returns `cache` with them applied. Nothing is applied unless
 * all pages arrive, since a zone without its rules would read as "Allowed".
 *
 * @param {{ syncService: ReturnType<typeof import('../api/syncService.js').createSyncService>,
 *   cache: import('./cacheStorage.js').Cache | null, signal: AbortSignal,
 *   getDeviceTime: () => number }} options
 * @returns {Promise<import('./cacheStorage.js').Cache>}
 */
export const pullChanges = async ({ syncService, cache, signal, getDeviceTime }) => {
  const changes = createChanges();
  let params = cache ? { since: cache.cursor, scope_key: cache.scopeKey } : {};
  let page;
  do {
    page = await syncService.getPage(params, signal);
    addPage(changes, page);
    params = { page_token: page.next_page_token };
  } while (page.next_page_token);
  // Measured on arrival, the offset errs low, so an edit time is never in the server's future.
  const clockOffsetMs = Date.parse(page.server_time) - getDeviceTime();

  const collections = cache?.collections ?? EMPTY_COLLECTIONS;
  if (page.is_full) addImplicitDeletions(changes, collections);
  return {
    collections: applyChanges(collections, changes),
    cursor: page.next_cursor,
    scopeKey: page.scope_key,
    lastSyncedAt: page.server_time,
    clockOffsetMs,
  };
};
