import { hasPermission } from '../contracts/permissions.js';
import { COLLECTIONS } from './collections.js';

const MAX_PAGE_BYTES = 1_000_000;
const MAX_PAGE_RECORDS = 2500;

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
    SELECT changed_at, ${key} AS key, '${name}' AS collection, ${idColumn}::text AS id, ${isDeleted} AS is_deleted,
      CASE WHEN ${isDeleted} THEN 40 ELSE ${byteCount} END AS byte_count
    FROM ${table}
    WHERE ${getOwnerCondition(collection)} AND changed_at >= $3 AND (changed_at > $3 OR ${key} > $4)
      AND (NOT (${isDeleted}) OR changed_at > $5)
    ORDER BY changed_at, key LIMIT ${MAX_PAGE_RECORDS + 1})`;
}

/**
 * Lists one page of changes after `position`, in commit order across all collections. There is no
 * upper bound: a record edited between two pages moves to a later page instead of going missing,
 * so the pages add up to the last page's snapshot. Tombstones up to `deletedAfter` are left out.
 * @param {{ changedAt: string, key: ?string }} position A null `key` skips every record at `changedAt`.
 */
export async function listChanges(client, account, { position, deletedAfter }) {
  const { rows } = await client.query(
    `${ACCOUNT_CLAUSE}
     SELECT format_timestamp(changed_at) AS "changedAt", key, collection, id, is_deleted AS "isDeleted", is_last
     FROM (
       SELECT *, row_number() OVER commit_order AS row_number, sum(byte_count) OVER commit_order AS total_bytes,
         lead(key) OVER commit_order IS NULL AS is_last
       FROM (${getVisibleCollections(account).map(selectChanges).join(' UNION ALL ')}) changes
       WINDOW commit_order AS (ORDER BY changed_at, key)
     ) numbered_changes
     WHERE row_number = 1 OR (row_number <= ${MAX_PAGE_RECORDS} AND total_bytes <= ${MAX_PAGE_BYTES})
     ORDER BY row_number`,
    [account.org_id, account.user_id, position.changedAt, position.key, deletedAfter],
  );
  return { changes: rows, hasMore: rows.length > 0 && !rows.at(-1).is_last };
}
