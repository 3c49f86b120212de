import { hashText } from '../auth/secrets.js';
import { withSnapshot } from '../database/transactions.js';
import { HttpError } from '../http/HttpError.js';
import { listChanges, readSyncClock } from './changes.js';
import { COLLECTIONS } from './collections.js';
import { decodePageToken, encodePageToken } from './pageToken.js';
import { readRecordTexts } from './readRecords.js';

const START_OF_TIME = new Date(0).toISOString();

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
    const { changedAt, key } = changes.at(-1);
    return { ...records, nextPageToken: encodePageToken({ ...progress, position: { changedAt, key } }) };
  });
}

/**
 * Reads the page of `GET /sync` that `query` asks for.
 * @returns {Promise<{ scopeKey: string, isFull: boolean, nextCursor?: string, nextPageToken?: string,
 *   recordTexts: Record<string, string[]>, deleted: Record<string, string[]> }>}
 */
export async function readPage({ pool, rateLimits }, account, query) {
  const clock = await readSyncClock(pool, account, query.since);
  const scopeKey = getScopeKey(account, clock);
  if (query.page_token) {
    const progress = resumeSync(query.page_token, scopeKey, clock);
    return { ...progress, ...(await readChangedPage(pool, account, progress)) };
  }
  const progress = startSync(query, scopeKey, clock);
  if (progress.isFull) await rateLimits.fullSyncsPerUser.consume(account.user_id);
  else if (!clock.has_changes)
    return { ...progress, recordTexts: {}, deleted: {}, nextCursor: clock.changed_at };
  return { ...progress, ...(await readChangedPage(pool, account, progress)) };
}
