import { hasPermission } from '../contracts/permissions.js';
import { COLLECTIONS } from './collections.js';

const MAX_PAGE_BYTES = 1_000_000;
const MAX_PAGE_RECORDS = 2500;
const FETCH_SIZE = 250;

// Declares the types of $1 and $2, which a statement for a Basic account would otherwise leave unused.
const ACCOUNT_CLAUSE = 'WITH account AS (SELECT $1::uuid, $2::uuid)';
const OWNER_CONDITIONS = { org_id: 'org_id = $1', user_id: 'user_id = $2' };

const getOwnerCondition = ({ ownerColumn }) => OWNER_CONDITIONS[ownerColumn] ?? 'true';

function getVisibleCollections(account) {
  return Object.values(COLLECTIONS).filter(({ permission }) => hasPermission(account, permission));
}

/**
 * Reads the sync clock and, in the same snapshot, whether anything that `account` sees changed
 * after `since`. For most syncs this is the only statement.
 * @returns {Promise<{ changed_at: string, epoch: string, purged_through: string, has_changes: boolean }>}
 */
export async function readSyncClock(database, account, since = null) {
  const probes = getVisibleCollections(account).map(
    // Unlike EXISTS, max() always uses the index, also in a generic plan.
    (collection) =>
      `(SELECT max(changed_at) FROM ${collection.table} WHERE ${getOwnerCondition(collection)})`,
  );
  const { rows } = await database.query({
    name: `read-sync-clock-${account.tier}-${account.role}`,
    text: `${ACCOUNT_CLAUSE}
           SELECT changed_at, epoch, purged_through, greatest(${probes.join(', ')}) > $3 AS has_changes
           FROM sync_clock`,
    values: [account.org_id, account.user_id, since],
  });
  return rows[0];
}

function selectChanges(collection) {
  const { name, table, idColumn, isDeleted, byteCount } = collection;
  const key = `('${name}/' || ${idColumn}) COLLATE "C"`;
  return `(
    SELECT changed_at, ${key} AS key, '${name}' AS collection, ${idColumn}::text AS id, ${isDeleted} AS "isDeleted",
      CASE WHEN ${isDeleted} THEN 40 ELSE ${byteCount} END AS byte_count
    FROM ${table}
    WHERE ${getOwnerCondition(collection)} AND changed_at >= $3 AND (changed_at > $3 OR ${key} > $4)
      AND (NOT (${isDeleted}) OR changed_at > $5)
    ORDER BY changed_at, key LIMIT ${MAX_PAGE_RECORDS + 1})`;
}

/** A cursor merges the collections lazily, so a page of 50 outlines does not read 2,500 rows of each. */
async function* iterateChanges(client, account, { position, deletedAfter }) {
  await client.query(
    `DECLARE changes NO SCROLL CURSOR FOR ${ACCOUNT_CLAUSE}
     ${getVisibleCollections(account).map(selectChanges).join(' UNION ALL ')}
     ORDER BY changed_at, key`,
    [account.org_id, account.user_id, position.changedAt, position.key, deletedAfter],
  );
  let rows;
  do {
    ({ rows } = await client.query(`FETCH ${FETCH_SIZE} FROM changes`));
    yield* rows;
  } while (rows.length === FETCH_SIZE);
}

/**
 * Lists one page of changes after `position`, in commit order across all collections. There is no
 * upper bound: a record edited between two pages moves to a later page instead of going missing,
 * so the pages add up to the last page's snapshot. Tombstones up to `deletedAfter` are left out.
 * A null `position.key` skips every record at `position.changedAt`. Call it once per transaction.
 * @param {{ position: { changedAt: string, key: ?string }, deletedAfter: string }} progress
 */
export async function listChanges(client, account, progress) {
  const changes = [];
  let byteCount = 0;
  for await (const change of iterateChanges(client, account, progress)) {
    byteCount += change.byte_count;
    const isPageFull =
      changes.length === MAX_PAGE_RECORDS || (changes.length > 0 && byteCount > MAX_PAGE_BYTES);
    if (isPageFull) return { changes, hasMore: true };
    changes.push(change);
  }
  return { changes, hasMore: false };
}
