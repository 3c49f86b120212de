import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, before, describe, test } from 'node:test';
import { getDistance } from '../../src/geocode/distance.js';
import { geocode } from '../../src/geocode/geocode.js';
import { loadGazetteer } from '../../src/geocode/loadGazetteer.js';
import { createLocalityKey, splitWords } from '../../src/geocode/searchKeys.js';
import { startTestServer } from '../support/testServer.js';

let server;
const search = (text) => geocode(server.pool, text);
const listLabels = async (text) => (await search(text)).map(({ label }) => label);

before(async () => {
  server = await startTestServer();
  await loadGazetteer(server);
});
after(() => server.stop());

describe('GET /geocode', () => {
  test('answers a Basic user with position, label, precision, radius and country', async () => {
    const { api } = await server.signIn({ tier: 'basic' });
    const [result] = (await api.get('/geocode?q=10115+Berlin')).body.results;
    assert.deepEqual([result.label, result.precision, result.country], ['10115 Berlin', 'postcode', 'DE']);
    assert.ok(getDistance(result, { lat: 52.532, lng: 13.385 }) < result.radius_m);
  });

  test('needs a session', async () => {
    assert.equal((await server.request().get('/geocode?q=Berlin')).status, 401);
  });

  test('treats SQL and pattern characters as text', async () => {
    const { api } = await server.signIn();
    const { body } = await api.get(`/geocode?q=${encodeURIComponent(`%_\\'"{}); --`)}`);
    assert.deepEqual(body, { results: [] });
  });
});

describe('the first result', () => {
  const COLOGNE = 'Köln, Nordrhein-Westfalen';
  const cases = {
    'ignores case and diacritics': { koln: COLOGNE, KOELN: COLOGNE, lodz: 'Łódź, Łódzkie' },
    'has the local name for a foreign one': {
      Cologne: COLOGNE,
      Monachium: 'München, Bayern',
      Vienne: 'Wien',
    },
    'forgives a typo': { brusell: 'Bruxelles', Hambrug: 'Hamburg', '10115 Berln': '10115 Berlin' },
    'completes an unfinished name': { Ber: 'Berlin', 'Hauptstr. 5, Münc': 'München, Bayern' },
    'reads national postcode formats': {
      'D-70173 Stuttgart': '70173 Stuttgart',
      'SW1A 1AA': 'London SW1A',
      '1012 AB Amsterdam': '1012 Amsterdam',
      '11000 Praha': '110 00 Praha',
    },
    'does not claim a street that is not known': { 'Rue de Rivoli 10, 75001 Paris, France': '75001 Paris' },
    'is not the town in a street name': {
      'Frankfurter Allee 1, Berlin': 'Berlin',
      'Via Roma 5, Milano': 'Milano, Lombardia',
      'Via Roma Milano': 'Milano, Lombardia',
      'London Road, Reading': 'Reading',
    },
    'is not the town in a company name': {
      'Hamburg Süd GmbH\nAm Hafen 5\nKöln': COLOGNE,
      'Hotel Berlin, Köln': COLOGNE,
    },
    'is the town in the name of a port, airport or fair': {
      'Port of Rotterdam, Waalhaven': 'Rotterdam, Zuid-Holland',
      'Porto di Trieste Molo VII': 'Trieste, Friuli Venezia Giulia',
      'Aeroporto di Milano Linate': 'Linate, Lombardia',
    },
    'is not the town that a hall or gate is spelled like': {
      'Messe Essen Halle 3': 'Essen, Nordrhein-Westfalen',
      'Fiera di Roma, Porta Est': 'Roma, Lazio',
    },
    'may be spelled like a preposition': { 'Kirchweg 5, Aue': 'Aue, Sachsen' },
    'is the town in front of its province': {
      'Vigo, Pontevedra': 'Vigo, Galicia',
      'Via Selice 5, Imola (Bologna)': 'Imola, Emilia-Romagna',
    },
    'is the named part of a town': {
      'Kreuzberg, Berlin': 'Kreuzberg, Berlin',
      'Paris 15e': 'Paris 15 Vaugirard',
    },
    'is the namesake in the given region or country': {
      'Halle, Nordrhein-Westfalen': 'Halle, Nordrhein-Westfalen',
      'Halle, Belgium': 'Halle, Vlaanderen',
    },
  };
  for (const [behaviour, expectedLabels] of Object.entries(cases)) {
    test(behaviour, async () => {
      for (const [query, expected] of Object.entries(expectedLabels)) {
        assert.equal((await listLabels(query))[0], expected, query);
      }
    });
  }

  for (const fileName of ['europeanAddresses.txt', 'logisticsAddresses.txt']) {
    test(`is in the right town for each line of ${fileName}`, async () => {
      const lines = readFileSync(new URL(fileName, import.meta.url), 'utf8')
        .trim()
        .split('\n');
      const misses = [];
      for (const [country, town, query] of lines.slice(1).map((line) => line.split('|'))) {
        const [result] = await search(query.replaceAll('\\n', '\n'));
        if (result?.country !== country || !result.label.includes(town))
          misses.push(`${query}: ${result?.label}`);
      }
      assert.deepEqual(misses, []);
    });
  }
});

describe('there is no result', () => {
  for (const [description, queries] of Object.entries({
    'for nonsense': ['asdf qwer', 'this is not an address', '12', '???', ' '],
    'for a street or road without a town': ['Via Roma 5', 'Frankfurter Allee 1', '1600 Main Street', 'A12'],
    'for a site or its part without a town': ['Halle 5, Tor 3', 'Industriegebiet Nord', 'Zona Industriale'],
    'for a country alone': ['France', 'Deutschland'],
    'outside Europe': ['New York', 'Paris, USA'],
    "for another country's postcode beside an unknown town": ['Hauptstraße 1, 75008 Xyzdorf'],
  })) {
    test(description, async () => {
      for (const query of queries) assert.deepEqual(await listLabels(query), [], query);
    });
  }
});

describe('precision and radius', () => {
  for (const [town, outskirt, point] of [
    ['Berlin', 'Schmöckwitz', { lat: 52.375, lng: 13.65 }],
    ['London', 'Heathrow', { lat: 51.47, lng: -0.489 }],
    ['Roma', 'Ostia', { lat: 41.732, lng: 12.278 }],
    ['Paris', 'Bois de Vincennes', { lat: 48.82, lng: 2.465 }],
    ['Wien', 'Essling', { lat: 48.21, lng: 16.53 }],
  ]) {
    test(`the radius of ${town} reaches ${outskirt}`, async () => {
      const [result] = await search(town);
      assert.ok(getDistance(result, point) < result.radius_m);
    });
  }

  test('a postcode that the source misplaces has a circle that still reaches its street', async () => {
    const [result] = await search('Nöldnerstraße 20, 10317 Berlin');
    assert.ok(getDistance(result, { lat: 52.502, lng: 13.484 }) < result.radius_m);
  });

  test("a suburb's postcode is not placed inside the neighbouring city", async () => {
    const [result] = await search('12529 Schönefeld');
    assert.ok(getDistance(result, { lat: 52.389, lng: 13.505 }) < result.radius_m);
  });

  test('a postcode without a position of its own has the precision and radius of its town', async () => {
    const [postcode] = await search('80331 München');
    const [town] = await search('München');
    assert.deepEqual([postcode.precision, postcode.radius_m], ['town', town.radius_m]);
  });

  test('a postcode that contradicts the town is offered separately', async () => {
    assert.deepEqual(await listLabels('10115 München'), ['München, Bayern', '10115 Berlin']);
  });
});

describe('the bundled gazetteer', () => {
  test('is not loaded a second time', async () => {
    assert.deepEqual(await loadGazetteer(server), { isChanged: false });
  });

  test('was built with the current search keys', async () => {
    const { rows } = await server.pool.query(
      `SELECT name, array_agg(search_key) AS keys FROM localities JOIN locality_names ON locality_id = id
       WHERE population > 10000 GROUP BY id`,
    );
    assert.deepEqual(
      rows.filter(({ name, keys }) => !keys.includes(createLocalityKey(splitWords(name)))),
      [],
    );
  });
});
