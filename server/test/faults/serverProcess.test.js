import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { withTransaction } from '../../src/database/transactions.js';
import { createApiClient } from '../support/apiClient.js';
import { buildTripStop, createAccount } from '../support/builders.js';
import { applyPages, assertError, buildTripBody, getSyncPages, getTime } from '../support/requests.js';
import { startServerProcess } from '../support/serverProcess.js';
import { startTcpProxy } from '../support/tcpProxy.js';
import { createTestDatabase } from '../support/testDatabase.js';

const { pool, databaseUrl, drop } = await createTestDatabase();
after(drop);

const STOP_COUNT = 10;
const WRITER_COUNT = 6;

function buildTrip() {
  const stops = Array.from({ length: STOP_COUNT }, (_, order) => buildTripStop({ order }));
  return buildTripBody({ id: randomUUID(), stops, updated_at: getTime(-1) });
}

const putTrip = (api, trip) => api.put(`/trips/${trip.id}`, trip);

async function startServer(t, url = databaseUrl) {
  const server = await startServerProcess(url);
  t.after(() => server.kill('SIGKILL'));
  return server;
}

/** Writes trips concurrently, calls `injectFault` in the middle, and stops each writer at its first failure. */
async function writeUntilFailure(api, injectFault) {
  const acknowledgedTrips = [];
  async function runWriter() {
    for (;;) {
      const trip = buildTrip();
      const response = await putTrip(api, trip).catch(() => null);
      if (!response?.ok) return { trip, response };
      if (acknowledgedTrips.push(trip) === 12) injectFault();
    }
  }
  const failures = await Promise.all(Array.from({ length: WRITER_COUNT }, runWriter));
  return { acknowledgedTrips, failures };
}

/** Every acknowledged trip is stored, none is partial, and retrying the failed ones stores each once. */
async function assertRecovery(api, { acknowledgedTrips, failures }) {
  const storedTrips = applyPages(await getSyncPages(api), 'trips');
  assert.deepEqual(
    acknowledgedTrips.filter(({ id }) => !storedTrips.has(id)),
    [],
  );
  assert.ok([...storedTrips.values()].every(({ stops }) => stops.length === STOP_COUNT));

  for (const { trip } of failures) assert.equal((await putTrip(api, trip)).status, 200);
  assert.equal(applyPages(await getSyncPages(api), 'trips').size, acknowledgedTrips.length + failures.length);
}

async function waitUntilLockIsContended() {
  const statement =
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
  let rowCount = 0;
  while (rowCount === 0) ({ rowCount } = await pool.query(statement));
}

test('a server killed in the middle of writes loses nothing that it acknowledged', async (t) => {
  const { token } = await createAccount({ pool });
  const [killedServer, otherServer] = await Promise.all([startServer(t), startServer(t)]);

  const outcome = await writeUntilFailure(createApiClient(killedServer.url, token), () =>
    killedServer.kill('SIGKILL'),
  );

  await assertRecovery(createApiClient(otherServer.url, token), outcome);
});

test('a database outage under load is answered with 503, and the server recovers by itself', async (t) => {
  const { token } = await createAccount({ pool });
  const proxy = await startTcpProxy(databaseUrl);
  t.after(proxy.stop);
  const api = createApiClient((await startServer(t, proxy.url)).url, token);

  const outcome = await writeUntilFailure(api, proxy.cut);

  for (const { response } of outcome.failures) assertError(response, 503, 'service_unavailable');
  assertError(await api.get('/health'), 503, 'service_unavailable');
  proxy.restore();
  await assertRecovery(api, outcome);
});

test('SIGTERM lets a request in progress finish, and the process exits with 0', async (t) => {
  const { token } = await createAccount({ pool });
  const server = await startServer(t);
  const api = createApiClient(server.url, token);
  const trip = buildTrip();
  await putTrip(api, trip);

  // The edit waits for this row lock, so it is in progress when the signal arrives.
  const pending = await withTransaction(pool, async (client) => {
    await client.query('SELECT FROM trips WHERE id = $1 FOR UPDATE', [trip.id]);
    const response = putTrip(api, { ...trip, name: 'Renamed', updated_at: getTime(1) });
    await waitUntilLockIsContended();
    const exitCode = server.kill('SIGTERM');
    await server.waitForLog('shutting down');
    return { response, exitCode };
  });

  assert.equal((await pending.response).body.record.name, 'Renamed');
  assert.equal(await pending.exitCode, 0);
});

test('a server that cannot reach its database says so in one line', async (t) => {
  const proxy = await startTcpProxy(databaseUrl);
  t.after(proxy.stop);
  proxy.cut();
  await assert.rejects(startServerProcess(proxy.url), {
    message: /^Cannot reach PostgreSQL .* DATABASE_URL\.$/,
  });
});
