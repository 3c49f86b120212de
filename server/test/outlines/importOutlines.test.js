import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { runAdmin } from '../support/runAdmin.js';
import { buildCollection, buildFeature, getMatches, getReasons, setUpOutlineDatabase } from './builders.js';

const LARGER_SQUARE = { lng: 12.9, lat: 51.9, size: 0.3 };

describe('importing outlines', () => {
  const { addZone, getZone, importFeatures, writeFixture, getDatabaseUrl } = setUpOutlineDatabase();
  const addBerlin = () => addZone('de-berlin', 'Berlin Umweltzone');

  it('replaces the approximate outline and records its source', async () => {
    await addBerlin();
    await importFeatures([buildFeature({}, { lng: 13.005, lat: 52.005 })], { source: 'Land Berlin' });
    const zone = await getZone('de-berlin');
    assert.deepEqual(zone.geometry.coordinates[0][0][0], [13.005, 52.005]);
    assert.deepEqual(
      [zone.is_outline_approximate, zone.outline_source, zone.outline_accuracy_m],
      [false, 'Land Berlin', 50],
    );
  });

  it('updates every zone that shares the outline', async () => {
    await addZone('gb-london-lez', 'London LEZ');
    await addZone('gb-london-dvs', 'London HGV safety permit');
    await importFeatures([buildFeature({ name: 'London LEZ' })]);
    const [emissionZone, permitZone] = [await getZone('gb-london-lez'), await getZone('gb-london-dvs')];
    assert.equal(permitZone.is_outline_approximate, false);
    assert.deepEqual(permitZone.geometry, emissionZone.geometry);
  });

  it('writes nothing when the same file is imported again', async () => {
    await addBerlin();
    await importFeatures([buildFeature()]);
    const importedZone = await getZone('de-berlin');
    const { outlines } = await importFeatures([buildFeature()]);
    assert.equal(outlines[0].isChanged, false);
    assert.deepEqual(await getZone('de-berlin'), importedZone);
  });

  it('does not replace an imported outline with one that lacks a distant part', async () => {
    await addBerlin();
    const features = [buildFeature(), buildFeature({}, { lng: 13.2, size: 0.01 })];
    await importFeatures(features, { zoneSlug: 'de-berlin', featureNumbers: [1, 2] });
    assert.deepEqual(getReasons(await importFeatures([buildFeature()])), ['covers only part of de-berlin']);
  });

  it('reports a feature without a geometry and imports the others', async () => {
    await addBerlin();
    const result = await importFeatures([{ ...buildFeature(), geometry: null }, buildFeature()]);
    assert.deepEqual([getMatches(result), getReasons(result)], [{ 'de-berlin': [2] }, ['has no polygon']]);
  });

  it('gives an explicitly chosen zone the selected features, whatever their extent and dates', async () => {
    await addBerlin();
    const features = [
      buildFeature({ tipo: 'AP' }),
      buildFeature({ tipo: 'B', date_fin: '2020-01-01' }, LARGER_SQUARE),
    ];
    const result = await importFeatures(features, {
      zoneSlug: 'de-berlin',
      where: { key: 'tipo', value: 'B' },
    });
    assert.deepEqual(getMatches(result), { 'de-berlin': [2] });
  });

  const refusedChoices = {
    'a zone without a selection among several features': [
      {},
      /Choose those of de-berlin with --features or --where/,
    ],
    'an unknown zone': [{ zoneSlug: 'de-ulm', featureNumbers: [1] }, /no zone with the slug "de-ulm"/],
    'an unknown feature number': [{ featureNumbers: [3] }, /no feature 3/],
    'a property value that no feature has': [
      { where: { key: 'id', value: '9' } },
      /No selected feature has id=9/,
    ],
    'a feature in another city': [{ featureNumbers: [1, 2] }, /Feature 2 is more than 25 km from de-berlin/],
  };
  for (const [description, [options, message]] of Object.entries(refusedChoices)) {
    it(`refuses ${description}`, async () => {
      const zone = await addBerlin();
      const features = [buildFeature(), buildFeature({}, { lng: 7 })];
      await assert.rejects(importFeatures(features, { zoneSlug: 'de-berlin', ...options }), message);
      assert.deepEqual(await getZone('de-berlin'), zone);
    });
  }

  describe('from the command line', () => {
    async function runImport(features, ...options) {
      const filePath = await writeFixture(buildCollection(features));
      return runAdmin(getDatabaseUrl(), ['import-outlines', filePath, ...options]);
    }

    it('reports the matches of a dry run and changes nothing', async () => {
      const zone = await addBerlin();
      const features = [buildFeature({ name: 'Berlin' }), buildFeature({ name: 'Ulm' }, { lng: 10 })];
      const { stdout } = await runImport(features, '--dry-run', '--features', '1-2');
      assert.match(stdout, /de-berlin: #1 "Berlin".*Not matched:\n {2}#2 "Ulm".*Dry run: 1 would change/s);
      assert.deepEqual(await getZone('de-berlin'), zone);
    });

    it('fails when no feature matches', async () => {
      await addBerlin();
      const { exitCode, stderr } = await runImport([buildFeature({}, LARGER_SQUARE)]);
      assert.equal(exitCode, 1);
      assert.match(stderr, /No feature matches a zone.*--zone/);
    });
  });
});
