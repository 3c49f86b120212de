import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getUtcDate } from '../../src/contracts/access.js';
import { describeDatabaseProblem } from '../../src/database/errors.js';
import { assertMigrated, migrateDatabase } from '../../src/database/migrate.js';
import { createPool } from '../../src/database/pool.js';
import { withTransaction } from '../../src/database/transactions.js';
import { cleanUpDatabase, startCleanupJob } from '../../src/maintenance/cleanup.js';
import { createCredential, createNotice, createZone } from '../support/builders.js';
import { deleteRecord, getSyncPage, getTime } from '../support/requests.js';
import { runAdmin } from '../support/runAdmin.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);
const { pool } = server;

const countRows = async (table) => (await pool.query(`SELECT FROM ${table}`)).rowCount;

test('cleanup deletes expired sessions, codes and rate counters, and keeps a live session', async () => {
  const { api, email } = await server.signIn();
  await api.post('/auth/magic', { email });
  await pool.query(`UPDATE sessions SET expires_at = 'epoch'; UPDATE magic_codes SET expires_at = 'epoch';
    UPDATE rate_limits SET expire = 0`);
  await server.signIn();

  await cleanUpDatabase(pool);

  assert.deepEqual(await Promise.all(['sessions', 'magic_codes', 'rate_limits'].map(countRows)), [1, 0, 0]);
});

test('cleanup withdraws an expired invite from devices', async () => {
  const { api } = await server.signIn();
  const { record } = (await api.post('/invites', {})).body;
  await pool.query("UPDATE members SET expires_at = 'epoch' WHERE id = $1", [record.id]);
  const pageBefore = await getSyncPage(api);

  await cleanUpDatabase(pool);

  assert.deepEqual((await getSyncPage(api, pageBefore)).deleted, { members: [record.id] });
});

test('cleanup withdraws an old notice with its read marks, and keeps one that still runs', async () => {
  const { api } = await server.signIn();
  const fields = { zone_id: (await createZone(pool)).id, effective_date: getUtcDate(Date.now(), -40) };
  const oldNotice = await createNotice(pool, fields);
  await createNotice(pool, { ...fields, kind: 'daily_rule', effective_until: getUtcDate() });
  await api.put(`/alert-reads/${oldNotice.id}`, { read_at: getTime(), updated_at: getTime() });
  const pageBefore = await getSyncPage(api);

  await cleanUpDatabase(pool);

  const { deleted } = await getSyncPage(api, pageBefore);
  assert.deepEqual(deleted, { notices: [oldNotice.id], alert_reads: [oldNotice.id] });
});

test('once old tombstones are purged, only a device that missed them gets a full sync', async () => {
  const { api, orgId, vehicles } = await server.signIn({ vehicles: [{}] });
  await createCredential(pool, { org_id: orgId, vehicle_id: vehicles[0].id });
  await deleteRecord(api, `/vehicles/${vehicles[0].id}`);
  for (const table of ['vehicles', 'credentials']) {
    await pool.query(`ALTER TABLE ${table} DISABLE TRIGGER set_changed_at;
      UPDATE ${table} SET changed_at = now() - interval '200 days';
      ALTER TABLE ${table} ENABLE TRIGGER set_changed_at`);
  }
  const recentPage = await getSyncPage(api);
  const oldPage = { ...recentPage, next_cursor: getTime(-201 * 24 * 60) };

  await cleanUpDatabase(pool);

  assert.deepEqual([await countRows('vehicles'), await countRows('credentials')], [0, 0]);
  assert.equal((await getSyncPage(api, oldPage)).is_full, true);
  assert.equal((await getSyncPage(api, recentPage)).is_full, false);
});

test('the cleanup job runs again an hour after a failure', async (t) => {
  await server.signIn();
  await pool.query("UPDATE sessions SET expires_at = 'epoch'");
  t.mock.timers.enable({ apis: ['setInterval'] });
  t.mock.method(pool, 'query', () => Promise.reject(new Error('Connection terminated')), { times: 1 });

  const job = startCleanupJob(server);
  t.mock.timers.tick(60 * 60_000);
  await job.stop();

  assert.equal(await countRows('sessions'), 0);
});

test('after a restore, rotate-epoch makes a device drop what the backup lacks', async () => {
  const { api, orgId } = await server.signIn({ vehicles: [{}] });
  const pageBefore = await getSyncPage(api);
  // A restore loses later rows and leaves no tombstones.
  await pool.query('DELETE FROM vehicles WHERE org_id = $1', [orgId]);

  await runAdmin(server.databaseUrl, ['rotate-epoch']);

  const page = await getSyncPage(api, pageBefore);
  assert.deepEqual([page.is_full, page.vehicles], [true, []]);
});

test('a pending migration is named, with the command that applies it', async () => {
  const check = withTransaction(pool, async (client) => {
    await client.query("DELETE FROM migrations WHERE name = '0004_fleet'");
    await assertMigrated(client);
  });
  await assert.rejects(check, { message: /0004_fleet .* npm run migrate/ });
});

test('a database that is not UTF-8 is refused before it is migrated', async () => {
  const client = { query: async () => ({ rows: [{ server_encoding: 'LATIN1' }] }), release() {} };
  await assert.rejects(migrateDatabase({ connect: () => client }), { message: /encoding is LATIN1/ });
});

test('an unescaped character in the database password is named as the cause', async () => {
  const error = await migrateDatabase(createPool('postgres://user:a#b/c@localhost/name')).catch(
    (cause) => cause,
  );
  assert.match(describeDatabaseProblem(error), /Percent-encode/);
});

test('a role that may not create tables is told to own the database', () => {
  const error = new Error('Unable to ensure migrations table: error: permission denied for schema public');
  assert.match(describeDatabaseProblem(error), /schema public\. .* must own the database/);
});
