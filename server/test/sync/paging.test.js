import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createZone } from '../support/builders.js';
import { applyPages, assertError, getNextSyncPath, getSyncPage, getSyncPages } from '../support/requests.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);
const { pool } = server;

// About 400 KB each, so two fit a page.
const ring = Array.from({ length: 18_000 }, (_, index) => [13.100001 + (index % 10), 52.100001]);
const zones = [];
for (let index = 0; index < 3; index += 1) {
  zones.push(await createZone(pool, { geometry: { type: 'MultiPolygon', coordinates: [[ring]] } }));
}

test('large outlines come in compressed pages of about 1 MB, with the cursor on the last', async () => {
  const { api } = await server.signIn();
  const response = await api.get('/sync');
  const pages = [response.body, ...(await getSyncPages(api, response.body))];

  assert.equal(response.headers['content-encoding'], 'gzip');
  assert.ok(response.text.length < 1_100_000);
  assert.deepEqual(
    pages.map((page) => [page.zones.length, page.is_full, page.next_cursor !== null]),
    [
      [2, true, false],
      [1, true, true],
    ],
  );
});

test('records that share one change time are split over pages without loss or repetition', async () => {
  const { api, orgId } = await server.signIn();
  await pool.query(
    `INSERT INTO vehicles (org_id, plate, class, euro_standard, fuel, gross_weight_t)
     SELECT $1, 'P-' || number, 'van', 6, 'diesel', 3.5 FROM generate_series(1, 3000) number`,
    [orgId],
  );
  const pages = await getSyncPages(api);
  assert.equal(applyPages(pages, 'vehicles').size, 3000);
  assert.equal(pages.flatMap((page) => page.vehicles).length, 3000);
});

test('a page token from before a change of scope is refused', async () => {
  const { api, orgId } = await server.signIn();
  const firstPage = await getSyncPage(api);
  await pool.query("UPDATE organisations SET tier = 'pro' WHERE id = $1", [orgId]);
  assertError(await api.get(getNextSyncPath(firstPage)), 409, 'page_token_expired');
});

test('a malformed page token is refused', async () => {
  const { api } = await server.signIn();
  assertError(await api.get('/sync?page_token=e30'), 400, 'invalid_request', 'page_token');
});

test('edits between two pages are part of the finished sync', async () => {
  const { api } = await server.signIn();
  const [sentZone, removedZone, unsentZone] = zones;
  const firstPage = await getSyncPage(api);
  await pool.query("UPDATE zones SET name = 'Renamed' WHERE id = ANY($1)", [[sentZone.id, unsentZone.id]]);
  await pool.query('UPDATE zones SET deleted_at = now() WHERE id = $1', [removedZone.id]);

  const syncedZones = applyPages([firstPage, ...(await getSyncPages(api, firstPage))], 'zones');

  assert.deepEqual(
    zones.map(({ id }) => syncedZones.get(id)?.name),
    ['Renamed', undefined, 'Renamed'],
  );
});
