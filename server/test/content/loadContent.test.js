import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { loadContent } from '../../src/content/loadContent.js';
import { getZoneId } from '../../src/content/stableId.js';
import { buildSquareGeometry, createNotice } from '../support/builders.js';
import { runAdmin } from '../support/runAdmin.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { buildRule, buildZone, writeCatalogue } from './catalogueFixture.js';

const CONTENT_TABLES = ['zones', 'zone_rules', 'exemptions', 'credential_schemes'];
const TWO_ZONES = { zones: [buildZone(), buildZone({ slug: 'de-bonn' })] };

let database;
before(async () => (database = await createTestDatabase()));
after(() => database.drop());
beforeEach(() =>
  database.pool.query(
    'DELETE FROM notices; DELETE FROM zone_rules; DELETE FROM exemptions; DELETE FROM zones',
  ),
);

const loadCatalogue = async (testContext, catalogue, options) =>
  loadContent({ pool: database.pool, directory: await writeCatalogue(testContext, catalogue), ...options });
const removeBonn = (testContext) => loadCatalogue(testContext, {}, { canRemoveZones: true });
const readRows = async (table) => (await database.pool.query(`SELECT * FROM ${table} ORDER BY id`)).rows;
const readContentTables = () => Promise.all(CONTENT_TABLES.map(readRows));

async function readBonnTombstones() {
  const { rows } = await database.pool.query(
    `SELECT deleted_at FROM zones WHERE id = $1
     UNION ALL SELECT deleted_at FROM zone_rules WHERE zone_id = $1
     UNION ALL SELECT deleted_at FROM notices WHERE zone_id = $1`,
    [getZoneId('de-bonn')],
  );
  return rows.map((row) => row.deleted_at !== null);
}

test('loading the shipped catalogue again rewrites no record', async () => {
  await loadContent({ pool: database.pool });
  const expectedTables = await readContentTables();
  const { changedCount } = await loadContent({ pool: database.pool });
  assert.equal(changedCount, 0);
  assert.deepEqual(await readContentTables(), expectedTables);
});

test('a zone has the same id in every database and release', async (testContext) => {
  await loadCatalogue(testContext);
  assert.equal((await readRows('zones'))[0].id, '51047bef-e46e-8a8b-80ad-183d3197f55f');
});

test('an edited rule keeps its id and leaves its zone untouched', async (testContext) => {
  await loadCatalogue(testContext);
  const [zonesBefore, [ruleBefore]] = await readContentTables();
  await loadCatalogue(testContext, { zones: [buildZone({ rules: [buildRule({ min_euro_standard: 6 })] })] });
  const [zones, [rule]] = await readContentTables();
  assert.deepEqual([rule.id, rule.min_euro_standard], [ruleBefore.id, 6]);
  assert.ok(rule.changed_at > ruleBefore.changed_at);
  assert.deepEqual(zones, zonesBefore);
});

test('a catalogue that lacks a stored zone is refused, and changes nothing', async (testContext) => {
  await loadCatalogue(testContext, TWO_ZONES);
  const expectedTables = await readContentTables();
  await assert.rejects(loadCatalogue(testContext), { message: /lacks 1 .*: de-bonn\. .*--remove-zones/ });
  assert.deepEqual(await readContentTables(), expectedTables);
});

test('a removed zone is tombstoned with its rules and notices', async (testContext) => {
  await loadCatalogue(testContext, TWO_ZONES);
  await createNotice(database.pool, { zone_id: getZoneId('de-bonn') });
  const { removedZoneSlugs } = await removeBonn(testContext);
  assert.deepEqual(removedZoneSlugs, ['de-bonn']);
  assert.deepEqual(await readBonnTombstones(), [true, true, true]);
});

test('a zone that is added again comes back with its rules and notices', async (testContext) => {
  await loadCatalogue(testContext, TWO_ZONES);
  await createNotice(database.pool, { zone_id: getZoneId('de-bonn') });
  await removeBonn(testContext);
  await loadCatalogue(testContext, TWO_ZONES);
  assert.deepEqual(await readBonnTombstones(), [false, false, false]);
});

test('an imported outline survives a load that changes the zone', async (testContext) => {
  await loadCatalogue(testContext);
  const geometry = buildSquareGeometry({ size: 0.3 });
  await database.pool.query(
    `UPDATE zones SET geometry = $1, is_outline_approximate = false, outline_source = 'City', outline_accuracy_m = 0`,
    [geometry],
  );
  await loadCatalogue(testContext, { zones: [buildZone({ name: 'Berlin LEZ' })] });
  const [zone] = await readRows('zones');
  assert.deepEqual(
    [zone.name, zone.geometry, zone.is_outline_approximate, zone.outline_source, zone.outline_accuracy_m],
    ['Berlin LEZ', geometry, false, 'City', 0],
  );
});

test('an approximate outline is replaced by a newer approximate one', async (testContext) => {
  await loadCatalogue(testContext);
  const geometry = buildSquareGeometry({ size: 0.3 });
  await loadCatalogue(testContext, { geometry });
  assert.deepEqual((await readRows('zones'))[0].geometry, geometry);
});

test('load-content names the invalid field, fails and changes nothing', async (testContext) => {
  await loadCatalogue(testContext, TWO_ZONES);
  const expectedTables = await readContentTables();
  const zones = [buildZone({ name: 'Renamed' }), buildZone({ slug: 'de-bonn', type: 'town' })];
  const directory = await writeCatalogue(testContext, { zones });
  const { exitCode, stderr } = await runAdmin(database.databaseUrl, ['load-content', directory]);
  assert.equal(exitCode, 1);
  assert.match(stderr, /^de\.yaml: zones\[de-bonn\]: type: "town" is not one of/);
  assert.deepEqual(await readContentTables(), expectedTables);
});
