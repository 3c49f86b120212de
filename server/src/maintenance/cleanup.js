import { withSyncTransaction } from '../database/transactions.js';
import { removeMembers } from '../members/members.js';
import { COLLECTIONS } from '../sync/collections.js';

const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;
const NOTICE_RETENTION_DAYS = 30;
const TOMBSTONE_RETENTION_DAYS = 180;

// Referring tables come first. Zones and schemes are never purged: credentials may still name them.
const PURGED_COLLECTIONS = [
  COLLECTIONS.alert_reads,
  COLLECTIONS.watched_zones,
  COLLECTIONS.credentials,
  COLLECTIONS.trips,
  COLLECTIONS.vehicles,
  COLLECTIONS.members,
  COLLECTIONS.notices,
];

async function tombstoneOldNotices(client) {
  await client.query(
    `UPDATE notices SET deleted_at = now()
     WHERE deleted_at IS NULL AND coalesce(effective_until, effective_date) < current_date - $1::integer`,
    [NOTICE_RETENTION_DAYS],
  );
  await client.query(
    `UPDATE alert_reads SET deleted_at = now()
     WHERE deleted_at IS NULL AND notice_id IN (SELECT id FROM notices WHERE deleted_at IS NOT NULL)`,
  );
}

async function purgeTombstones(client) {
  for (const { table, isDeleted } of PURGED_COLLECTIONS) {
    await client.query(
      `WITH purged AS (
         DELETE FROM ${table} WHERE ${isDeleted} AND changed_at < now() - make_interval(days => $1)
         RETURNING changed_at
       )
       UPDATE sync_clock SET purged_through = greatest(purged_through, (SELECT max(changed_at) FROM purged))`,
      [TOMBSTONE_RETENTION_DAYS],
    );
  }
}

/** Removes what has expired. Several instances may run it at once: the sync clock's lock orders them. */
export async function cleanUpDatabase(pool) {
  await pool.query('DELETE FROM sessions WHERE expires_at <= now()');
  await pool.query('DELETE FROM magic_codes WHERE expires_at <= now()');
  await pool.query('DELETE FROM rate_limits WHERE expire <= $1', [Date.now()]);
  await withSyncTransaction(pool, async (client) => {
    await removeMembers(client, "status = 'invited' AND expires_at <= now()");
    await tombstoneOldNotices(client);
    await purgeTombstones(client);
  });
}

/** Cleans up now and then every hour. `stop` waits for a run in progress. */
export function startCleanupJob({ pool, logger }) {
  const runCleanup = () =>
    cleanUpDatabase(pool).catch((error) => logger.error({ err: error }, 'cleanup failed'));
  let currentRun = runCleanup();
  const timer = setInterval(() => {
    currentRun = runCleanup();
  }, CLEANUP_INTERVAL_MS);

  async function stop() {
    clearInterval(timer);
    await currentRun;
  }
  return { stop };
}
