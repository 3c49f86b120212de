import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, beforeEach, describe, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { geocode } from '../../src/geocode/geocode.js';
import { importAddresses } from '../../src/geocode/importAddresses.js';
import { loadGazetteer } from '../../src/geocode/loadGazetteer.js';
import { runAdmin } from '../support/runAdmin.js';
import { createTestDatabase } from '../support/testDatabase.js';

const HEADER = 'LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH';
const BAN_FILE = `id;numero;rep;nom_voie;code_postal;nom_commune;lon;lat
a;13;;Rue du 8 Mai 1945;06000;Nice;7.261;43.701
b;13;bis;Rue du 8 Mai 1945;6000;Nice;7.262;43.702`;

const buildRow = ({
  lng = 13.39,
  lat = 52.52,
  number = 7,
  street = 'Musterstraße',
  town = 'Berlin',
  postcode = 10117,
} = {}) => `${lng},${lat},${number},${street},,${town},,,${postcode},,`;
const buildFile = (...rows) => [HEADER, ...rows.map(buildRow)].join('\n');

let database;
let directory;

async function saveFile(content, name = 'addresses.csv') {
  await writeFile(path.join(directory, name), content);
  return path.join(directory, name);
}
const importFile = async (content, name) =>
  importAddresses({ pool: database.pool, path: await saveFile(content, name) });
const findFirst = async (text) => (await geocode(database.pool, text))[0];

before(async () => {
  database = await createTestDatabase();
  directory = await mkdtemp(path.join(tmpdir(), 'addresses-'));
  await loadGazetteer(database);
});
beforeEach(() => database.pool.query('DELETE FROM addresses; DELETE FROM streets'));
after(() => Promise.all([database.drop(), rm(directory, { recursive: true })]));

describe('after an import', () => {
  test('an OpenAddresses row resolves to the door, however it is typed', async () => {
    await importFile(buildFile({}));
    const expected = {
      lat: 52.52,
      lng: 13.39,
      label: 'Musterstraße 7, 10117 Berlin',
      precision: 'address',
      radius_m: 50,
      country: 'DE',
    };
    const queries = [
      'Musterstraße 7, 10117 Berlin',
      'musterstr.7 berlin',
      'Muster Strasse 7, Berlino',
      'Beispiel GmbH Musterstr. 7-9 D-10117',
      'Musterstraße 7',
    ];
    for (const query of queries) assert.deepEqual(await findFirst(query), expected, query);
  });

  test('a BAN row resolves with its suffix and with numbers in the street name', async () => {
    await importFile(BAN_FILE);
    assert.equal(
      (await findFirst('13 bis, rue du 8 mai 1945, 06000 Nice')).label,
      '13 bis Rue du 8 Mai 1945, 06000 Nice',
    );
    assert.equal((await findFirst('13 rue du 8 mai 1945 Nice')).lat, 43.701);
  });

  test('an unknown house number gives the street, with a radius around its known addresses', async () => {
    await importFile(buildFile({}, { number: 99, lat: 52.53 }));
    const { label, precision, radius_m } = await findFirst('Musterstraße 50, Berlin');
    assert.deepEqual([label, precision], ['Musterstraße, 10117 Berlin', 'street']);
    assert.ok(radius_m > 556);
  });

  test('a street is not claimed for another town, postcode or longer name', async () => {
    await importFile(buildFile({}));
    for (const query of [
      'Musterstraße 7, Hamburg',
      'Musterstraße 7, 10115 Berlin',
      'Neue Musterstraße 7, Berlin',
    ]) {
      assert.doesNotMatch((await findFirst(query)).label, /Muster/, query);
    }
  });

  test("a street at a border gets its town's country", async () => {
    await importFile(buildFile({ lng: 7.797, lat: 48.573, town: 'Strasbourg', postcode: 67000 }));
    assert.equal((await findFirst('Musterstraße 7, Strasbourg')).country, 'FR');
  });
});

describe('importing', () => {
  test('a file twice adds nothing', async () => {
    await importFile(buildFile({}, { number: 8 }));
    const { addedCount, movedCount } = await importFile(buildFile({}, { number: 8 }));
    assert.deepEqual([addedCount, movedCount], [0, 0]);
  });

  test('a newer file moves a known address', async () => {
    await importFile(buildFile({}));
    await importFile(buildFile({ lat: 52.521 }));
    assert.equal((await findFirst('Musterstraße 7, Berlin')).lat, 52.521);
  });

  test('rows of one address that lie far apart are left out', async () => {
    const { addedCount, contradictoryCount } = await importFile(buildFile({}, { lat: 52.6 }));
    assert.deepEqual([addedCount, contradictoryCount], [0, 1]);
  });

  test('a stray quote spoils only its own row', async () => {
    const { addedCount } = await importFile(
      buildFile({ street: '"Anfang' }, { number: 8 }, { street: 'A\\B-Weg' }),
    );
    assert.equal(addedCount, 2);
  });

  test('a spreadsheet export with a title, semicolons and decimal commas gives the same address', async () => {
    await importFile(
      '\uFEFFBerlin addresses\r\n\r\nLon;Lat;Number;Street;City\r\n13,39;52,52; 7 ;"Musterstraße";Berlin\r\n;;;;\r\n',
    );
    assert.equal((await findFirst('Musterstraße 7, Berlin')).lng, 13.39);
  });

  test("a spreadsheet's number formats give the same address", async () => {
    await importFile(
      'lon;lat;numero;nom_voie;code_postal;nom_commune\n-5,0E-05;49,3;4.0;Rue Haute;14.640;Villers-sur-Mer',
    );
    const { label, lng } = await findFirst('4 rue Haute, 14640');
    assert.deepEqual([label, lng], ['4 Rue Haute, 14640 Villers-sur-Mer', -0.00005]);
  });

  test('a gzipped file is read', async () => {
    assert.equal((await importFile(gzipSync(BAN_FILE), 'addresses.csv.gz')).addedCount, 2);
  });

  test('a file without an address header is refused', async () => {
    await assert.rejects(importFile('plate,class\nB-1,truck'), /has no address header/);
  });

  test('a file that is not UTF-8 is refused', async () => {
    await assert.rejects(importFile(Buffer.from(buildFile({}), 'latin1')), /is not UTF-8/);
  });

  test('from the command line counts bad rows and names their lines', async () => {
    const file = await saveFile(
      buildFile({}, { street: '' }, { lng: 52.52, lat: 13.39 }, { lat: '' }, { street: '' }),
    );
    const { exitCode, stdout } = await runAdmin(database.databaseUrl, ['import-addresses', file]);
    assert.equal(exitCode, 0);
    assert.match(stdout, /Rows read: 5\. Addresses added: 1\..* Rows skipped: 4\./);
    assert.match(stdout, /no street: 2 \(lines 3, 6\)/);
    assert.match(stdout, /outside Europe.*\(line 4\)/);
  });
});
