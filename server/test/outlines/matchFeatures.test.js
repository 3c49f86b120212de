import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildFeature, getMatches, getReasons, setUpOutlineDatabase } from './builders.js';

const INNER_SQUARE = { lng: 13.04, lat: 52.04, size: 0.02 };
/** Within 1 km of the default zone, but with too little overlap to match without a name. */
const SMALLER_SQUARE = { lng: 13.01, lat: 52.008, size: 0.082 };

describe('matching features to zones', () => {
  const { addZone, importFeatures } = setUpOutlineDatabase();
  const addBerlin = () => addZone('de-berlin', 'Berlin Umweltzone');

  it('matches a feature by its name and position', async () => {
    await addBerlin();
    await addZone('de-bonn', 'Bonn Umweltzone', { square: { lng: 7, lat: 50.7 } });
    const result = await importFeatures([buildFeature({ NAME: 'UMWELTZONE BERLIN' }, SMALLER_SQUARE)]);
    assert.deepEqual(getMatches(result), { 'de-berlin': [1] });
  });

  it("matches the local name of a city through the zone's authority", async () => {
    await addZone('de-cologne', 'Cologne Umweltzone', { authority: 'Stadt Köln' });
    const result = await importFeatures([buildFeature({ name: 'Koeln' }, SMALLER_SQUARE)]);
    assert.deepEqual(getMatches(result), { 'de-cologne': [1] });
  });

  it('takes the name from a publisher beside the properties', async () => {
    await addBerlin();
    const result = await importFeatures([
      { ...buildFeature({}, SMALLER_SQUARE), publisher: { nom: 'Berlin' } },
    ]);
    assert.deepEqual(getMatches(result), { 'de-berlin': [1] });
  });

  it('matches an unnamed feature that has nearly the same shape', async () => {
    await addBerlin();
    assert.deepEqual(getMatches(await importFeatures([buildFeature({ id: 1 })])), { 'de-berlin': [1] });
  });

  it('does not count a generic word as a name', async () => {
    await addBerlin();
    const result = await importFeatures([buildFeature({ name: 'Umweltzone' }, SMALLER_SQUARE)]);
    assert.match(getReasons(result)[0], /does not name de-berlin/);
  });

  it('does not match the same name in another place', async () => {
    await addZone('de-frankfurt', 'Frankfurt Umweltzone');
    const result = await importFeatures([buildFeature({ name: 'Frankfurt' }, { lng: 14.5 })]);
    assert.deepEqual(getMatches(result), {});
  });

  it('does not match a feature of another country', async () => {
    await addBerlin();
    assert.deepEqual(getMatches(await importFeatures([buildFeature({ name: 'Berlin', country: 'PL' })])), {});
  });

  it('gives each of two nested zones its own feature', async () => {
    await addZone('de-berlin-centre', 'Berlin centre', { square: INNER_SQUARE });
    await addBerlin();
    const result = await importFeatures([
      buildFeature({ name: 'Berlin' }),
      buildFeature({ name: 'Berlin' }, INNER_SQUARE),
    ]);
    assert.deepEqual(getMatches(result), { 'de-berlin': [1], 'de-berlin-centre': [2] });
  });

  it('does not replace a zone with its former central outline', async () => {
    await addBerlin();
    const result = await importFeatures([
      buildFeature({ name: 'Berlin' }, { lng: 13.02, lat: 52.02, size: 0.06 }),
    ]);
    assert.deepEqual(getReasons(result), ['covers only part of de-berlin']);
  });

  it('does not replace a zone with the region around it', async () => {
    await addBerlin();
    const result = await importFeatures([
      buildFeature({ name: 'Berlin' }, { lng: 12.95, lat: 51.95, size: 0.2 }),
    ]);
    assert.deepEqual(getMatches(result), {});
  });

  it('finds the zone among pedestrian areas inside it', async () => {
    await addZone('it-milan', 'Milan Area B');
    const result = await importFeatures([
      buildFeature({ nome: 'Corso Como' }, INNER_SQUARE),
      buildFeature({ nome: 'AreaB' }),
    ]);
    assert.deepEqual(getMatches(result), { 'it-milan': [2] });
  });

  it('keeps a small outlying part that has the name of the main part', async () => {
    await addBerlin();
    const outlyingPart = buildFeature({ name: 'Zone' }, { lng: 13.105, size: 0.005 });
    const result = await importFeatures([outlyingPart, buildFeature({ name: 'Zone' })]);
    assert.deepEqual(getMatches(result), { 'de-berlin': [1, 2] });
  });

  it('uses one of several phases that repeat an outline', async () => {
    await addBerlin();
    const result = await importFeatures([buildFeature({ name: 'Berlin' }), buildFeature({ name: 'Berlin' })]);
    assert.deepEqual(getReasons(result), ['lies inside another feature of de-berlin']);
  });

  const datedProperties = [
    [{ aufhebung: '22.02.2024' }, ['ended on 2024-02-22']],
    [{ aufhebung: ' ' }, []],
    [{ date_debut: '2028-01-01' }, ['starts on 2028-01-01']],
    [{ date_debut: '2027-03-01', date_fin: '2027-03-01' }, []],
    [{ val_fine: '2020-01-01 00:00:00+01' }, ['ended on 2020-01-01']],
    [{ end_date: '01/04/2027' }, ['has an unreadable or ambiguous date; write it as YYYY-MM-DD']],
    [{ end_date: '22/02/2024' }, ['ended on 2024-02-22']],
    [{ END_DATE: Date.UTC(2024, 1, 22) }, ['ended on 2024-02-22']],
  ];
  for (const [properties, expectedReasons] of datedProperties) {
    it(`${expectedReasons.length > 0 ? 'skips' : 'uses'} a feature with ${JSON.stringify(properties)}`, async () => {
      await addBerlin();
      assert.deepEqual(getReasons(await importFeatures([buildFeature(properties)])), expectedReasons);
    });
  }

  describe('in a city whose low-emission and zero-emission zones have the same shape', () => {
    async function addUtrechtZones() {
      await addZone('nl-utrecht', 'Utrecht milieuzone');
      await addZone('nl-utrecht-zez', 'Utrecht zero-emission zone');
    }

    it('follows the kind that each name states', async () => {
      await addUtrechtZones();
      const result = await importFeatures([
        buildFeature({ name: 'ZE Utrecht' }),
        buildFeature({ name: 'LEZ Utrecht' }),
      ]);
      assert.deepEqual(getMatches(result), { 'nl-utrecht': [2], 'nl-utrecht-zez': [1] });
    });

    it('matches neither when the name states no kind', async () => {
      await addUtrechtZones();
      const result = await importFeatures([buildFeature({ name: 'Utrecht' })]);
      assert.deepEqual(getReasons(result), ['fits nl-utrecht and nl-utrecht-zez equally']);
    });
  });
});
