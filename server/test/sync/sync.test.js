import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { withSyncTransaction } from '../../src/database/transactions.js';
import { createNotice, createVehicle, createZone } from '../support/builders.js';
import { applyPages, getNextSyncPath, getSyncPage, getSyncPages, getTime } from '../support/requests.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);
const { pool } = server;

const getIds = (records) => records.map(({ id }) => id);

test("a first sync has the zones, the own fleet and default settings, and nobody else's fleet", async () => {
  const zone = await createZone(pool);
  await server.signIn({ vehicles: [{}] });
  const account = await server.signIn({ vehicles: [{}, { deleted_at: getTime() }] });

  const page = await getSyncPage(account.api);

  assert.deepEqual(page.zones.find(({ id }) => id === zone.id).geometry, zone.geometry);
  assert.deepEqual(getIds(page.vehicles), [account.vehicles[0].id]);
  assert.deepEqual([page.is_full, page.deleted, page.settings[0].alert_time], [true, {}, '18:00']);
});

test('a later sync has only what changed or was deleted', async () => {
  const { api } = await server.signIn({ vehicles: [{}] });
  const [zone, removedZone] = [await createZone(pool), await createZone(pool)];
  const firstPage = await getSyncPage(api);
  const notice = await createNotice(pool, { zone_id: zone.id, effective_date: '2027-03-28' });
  await pool.query('UPDATE zones SET deleted_at = now() WHERE id = $1', [removedZone.id]);

  const { is_full, notices, zones, vehicles, deleted } = await getSyncPage(api, firstPage);

  assert.deepEqual([is_full, zones, vehicles, deleted], [false, [], [], { zones: [removedZone.id] }]);
  assert.deepEqual(
    notices.map(({ id, effective_date }) => [id, effective_date]),
    [[notice.id, '2027-03-28']],
  );
});

test('a sync with no changes is under 1 KB, whatever other organisations write', async () => {
  const { api } = await server.signIn({
    organisation: { name: 'Example International Freight and Coaches GmbH & Co. KG' },
  });
  const firstPage = await getSyncPage(api);
  await server.signIn({ vehicles: [{}] });

  const response = await api.get(getNextSyncPath(firstPage));

  assert.ok(Buffer.byteLength(response.text) < 1000, response.text);
});

test('rewriting a record with the same values does not send it again', async () => {
  const { api } = await server.signIn();
  await createZone(pool);
  const firstPage = await getSyncPage(api);
  await pool.query('UPDATE zones SET name = name, geometry = geometry');
  assert.deepEqual((await getSyncPage(api, firstPage)).zones, []);
});

test('a downgrade to Basic replaces the cache with one that has no fleet', async () => {
  const { api, orgId } = await server.signIn({ vehicles: [{}] });
  const firstPage = await getSyncPage(api);
  await pool.query("UPDATE organisations SET tier = 'basic' WHERE id = $1", [orgId]);

  const page = await getSyncPage(api, firstPage);

  assert.deepEqual([page.is_full, page.vehicles, page.members], [true, [], []]);
});

test("another user's cursor gives a full sync", async () => {
  const { api, orgId } = await server.signIn();
  const colleague = await server.signIn({ orgId });
  assert.equal((await getSyncPage(colleague.api, await getSyncPage(api))).is_full, true);
});

test("a cursor ahead of the server's clock gives a full sync", async () => {
  const { api } = await server.signIn();
  const page = { ...(await getSyncPage(api)), next_cursor: getTime(60) };
  assert.equal((await getSyncPage(api, page)).is_full, true);
});

test('a sync beside slow concurrent commits misses no row', async () => {
  const { api, orgId } = await server.signIn();
  const pages = await getSyncPages(api);
  const writtenIds = [];

  async function writeSlowly() {
    for (let index = 0; index < 10; index += 1) {
      await withSyncTransaction(pool, async (client) => {
        writtenIds.push((await createVehicle(client, { org_id: orgId })).id);
        await client.query('SELECT pg_sleep($1)', [(index % 4) / 200]);
      });
    }
  }
  let isWriting = true;
  const writers = Promise.all(Array.from({ length: 6 }, writeSlowly)).finally(() => {
    isWriting = false;
  });
  while (isWriting) pages.push(...(await getSyncPages(api, pages.at(-1))));
  await writers;
  pages.push(...(await getSyncPages(api, pages.at(-1))));

  assert.deepEqual([...applyPages(pages, 'vehicles').keys()].sort(), writtenIds.sort());
});

test('a row that is written before a sync and committed after it comes with the next one', async () => {
  const { api, orgId } = await server.signIn();
  const [vehicle, page] = await withSyncTransaction(pool, async (client) => [
    await createVehicle(client, { org_id: orgId }),
    await getSyncPage(api),
  ]);
  assert.deepEqual(getIds((await getSyncPage(api, page)).vehicles), [vehicle.id]);
});

test('no change is missed when the system clock steps back', async () => {
  const { api, orgId } = await server.signIn();
  await pool.query("UPDATE sync_clock SET changed_at = now() + interval '1 hour'");
  const firstPage = await getSyncPage(api);
  const vehicle = await createVehicle(pool, { org_id: orgId });
  assert.deepEqual(getIds((await getSyncPage(api, firstPage)).vehicles), [vehicle.id]);
});
