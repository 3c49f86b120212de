import pLimit from 'p-limit';
import { hashText } from '../auth/secrets.js';
import { withSnapshot } from '../database/transactions.js';
import { HttpError } from '../http/HttpError.js';
import { listChanges, readSyncClock } from './changes.js';
import { COLLECTIONS } from './collections.js';
import { decodePageToken, encodePageToken } from './pageToken.js';
import { readRecordTexts } from './readRecords.js';

const START_OF_TIME = new Date(0).toISOString();
const NO_CHANGES = { recordTexts: {}, deleted: {} };

// Pages queue here instead of filling the pool, so that a wave of first syncs, or of downloads after
// an outline import, leaves connections and CPU time for other requests.
const FULL_PAGE_CONCURRENCY = 1;
const INCREMENTAL_PAGE_CONCURRENCY = 2;

function getScopeKey({ user_id, org_id, role, tier }, { epoch }) {
  return hashText([user_id, org_id, role, tier, epoch].join()).toString('base64url', 0, 12);
}

function startSync(query, scopeKey, clock) {
  const since = query.since && new Date(query.since).toISOString();
  // A cursor ahead of the clock comes from before a restore; one behind the purge has missed tombstones.
  const isCursorUsable = since && since >= clock.purged_through && since <= clock.changed_at;
  const isFull = !isCursorUsable || (query.scope_key ?? scopeKey) !== scopeKey;
  return {
    scopeKey,
    isFull,
    deletedAfter: isFull ? clock.changed_at : since,
    position: { changedAt: isFull ? START_OF_TIME : since, key: null },
  };
}

function resumeSync(pageToken, scopeKey, clock) {
  const progress = decodePageToken(pageToken);
  if (progress.scopeKey !== scopeKey || progress.deletedAfter < clock.purged_through) {
    throw new HttpError('page_token_expired', { field: 'page_token' });
  }
  return progress;
}

async function readChangedRecords(client, account, changes) {
  const recordTexts = {};
  const deleted = {};
  const changedIds = {};
  for (const { collection, id, isDeleted } of changes) {
    const idsByCollection = isDeleted ? deleted : changedIds;
    (idsByCollection[collection] ??= []).push(id);
  }
  for (const [name, ids] of Object.entries(changedIds)) {
    recordTexts[name] = await readRecordTexts(client, COLLECTIONS[name], account, ids);
  }
  return { recordTexts, deleted };
}

function readChangedPage(pool, account, progress) {
  return withSnapshot(pool, async (client) => {
    const clock = await readSyncClock(client, account);
    const { changes, hasMore } = await listChanges(client, account, progress);
    const records = await readChangedRecords(client, account, changes);
    if (!hasMore) return { ...records, nextCursor: clock.changed_at };
    const { changed_at: changedAt, key } = changes.at(-1);
    return { ...records, nextPageToken: encodePageToken({ ...progress, position: { changedAt, key } }) };
  });
}

/**
 * Returns a function that reads the page of `GET /sync` that `query` asks for.
 * @returns {(account: object, query: object) => Promise<{ scopeKey: string, isFull: boolean, nextCursor?: string,
 *   nextPageToken?: string, recordTexts: Record<string, string[]>, deleted: Record<string, string[]> }>}
 */
export function createPageReader({ pool, rateLimits }) {
  const queueFullPage = pLimit(FULL_PAGE_CONCURRENCY);
  const queueIncrementalPage = pLimit(INCREMENTAL_PAGE_CONCURRENCY);

  return async (account, query) => {
    const clock = await readSyncClock(pool, account, query.since);
    const scopeKey = getScopeKey(account, clock);
    const progress = query.page_token
      ? resumeSync(query.page_token, scopeKey, clock)
      : startSync(query, scopeKey, clock);
    const isUpToDate = !progress.isFull && !query.page_token && !clock.has_changes;
    if (isUpToDate) return { ...progress, ...NO_CHANGES, nextCursor: clock.changed_at };

    await rateLimits.syncPagesPerUser.consume(account.user_id);
    const queuePage = progress.isFull ? queueFullPage : queueIncrementalPage;
    return { ...progress, ...(await queuePage(readChangedPage, pool, account, progress)) };
  };
}
