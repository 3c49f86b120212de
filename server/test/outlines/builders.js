import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, beforeEach } from 'node:test';
import { importOutlines } from '../../src/outlines/importOutlines.js';
import { buildSquareGeometry, createZone } from '../support/builders.js';
import { createTestDatabase } from '../support/testDatabase.js';

const IMPORT_DATE = '2027-03-01';

/** By default, the square of `createZone`, about 7 by 11 km, moved by 100 m. */
export function buildFeature(properties = {}, square = {}) {
  return {
    type: 'Feature',
    properties,
    geometry: buildSquareGeometry({ lng: 13.001, lat: 52.001, ...square }),
  };
}

export const buildCollection = (features, members = {}) => ({
  type: 'FeatureCollection',
  features,
  ...members,
});

/** Returns `writeFixture(contents, fileName)`, which writes an object as JSON and resolves with the path. */
export function setUpFixtureDirectory() {
  let directory;
  before(async () => {
    directory = await mkdtemp(path.join(tmpdir(), 'zoneahead-outlines-'));
  });
  after(() => rm(directory, { recursive: true }));

  return async (contents, fileName = 'zones.geojson') => {
    const filePath = path.join(directory, fileName);
    const isRaw = typeof contents === 'string' || Buffer.isBuffer(contents);
    await writeFile(filePath, isRaw ? contents : JSON.stringify(contents));
    return filePath;
  };
}

/** Provides a database that has no zones at the start of each test, and functions that act on it. */
export function setUpOutlineDatabase() {
  const writeFixture = setUpFixtureDirectory();
  let database;
  before(async () => {
    database = await createTestDatabase();
  });
  beforeEach(() => database.pool.query('DELETE FROM zones'));
  after(() => database.drop());

  return {
    writeFixture,
    getDatabaseUrl: () => database.databaseUrl,
    addZone: (slug, name, { square, ...fields } = {}) =>
      createZone(database.pool, {
        slug,
        name,
        geometry: buildSquareGeometry(square),
        outline_accuracy_m: 1000,
        ...fields,
      }),
    getZone: async (slug) =>
      (await database.pool.query('SELECT * FROM zones WHERE slug = $1', [slug])).rows[0],
    importFeatures: async (features, options) => {
      const filePath = await writeFixture(buildCollection(features));
      return importOutlines({ pool: database.pool, filePath, date: IMPORT_DATE, ...options });
    },
  };
}

/** Returns `{ slug: [feature numbers] }` for the result of an import. */
export function getMatches({ outlines }) {
  const getNumbers = (features) => features.map(({ number }) => number).sort();
  return Object.fromEntries(
    outlines.flatMap(({ slugs, features }) => slugs.map((slug) => [slug, getNumbers(features)])),
  );
}

export const getReasons = ({ unmatched }) => unmatched.map(({ reason }) => reason);
