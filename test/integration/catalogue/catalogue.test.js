import { execFileSync } from 'node:child_process';
import { createVerdictLookup } from '../../../app/domain/verdictLookup.js';
import { createZoneIndex } from '../../../app/domain/zoneIndex.js';
import { isZoneInForce } from '../../../app/domain/zoneStatus.js';
import { buildCredential, buildNotice, buildVehicle, TEST_DATE } from '../../support/builders.js';
import { KNOWN_POINTS } from './knownPoints.js';
import { CREDENTIAL_CASES, TEMPLATE_CASES, VEHICLES, VERDICT_CASES } from './verdictCases.js';

const catalogue = JSON.parse(
  execFileSync(process.execPath, [require.resolve('./printCatalogue.mjs')], { maxBuffer: Infinity }),
);
const zonesInForce = catalogue.zones.filter((zone) => isZoneInForce(zone, TEST_DATE));
const zoneIndex = createZoneIndex(catalogue.zones);

const getSlugs = (zones) => zones.map((zone) => zone.slug);
const getZone = (slug) => catalogue.zones.find((zone) => zone.slug === slug);
const getCountries = (zones) => new Set(zones.map((zone) => zone.country));

/** The vehicle holds the schemes in `schemeIds`, by default all of them. */
const getStatus = ({ slug, vehicle, schemeIds, notices, date = TEST_DATE }) => {
  const credentials = catalogue.credentialSchemes
    .filter(({ id }) => schemeIds?.includes(id) ?? true)
    .map(({ id, kind }) => buildCredential({ scheme_id: id, kind, zone_id: null, valid_from: '2020-01-01' }));
  const lookup = createVerdictLookup({ ...catalogue, credentials, notices, noticesKnownThrough: date });
  return lookup.getVerdict({ vehicle: buildVehicle(vehicle), zoneId: getZone(slug).id, date }).status;
};

describe('coverage', () => {
  test('at least 130 zones of all three types are in force in at least 14 countries', () => {
    expect(zonesInForce.length).toBeGreaterThanOrEqual(130);
    expect(getCountries(zonesInForce).size).toBeGreaterThanOrEqual(14);
    expect(new Set(zonesInForce.map((zone) => zone.type))).toEqual(new Set(['city', 'municipal', 'highway']));
  });

  test('all 35 German low-emission zones are in force', () => {
    expect(zonesInForce.filter((zone) => zone.name.endsWith('Umweltzone'))).toHaveLength(35);
  });

  test('every zone states its penalty', () => {
    expect(getSlugs(catalogue.zones.filter((zone) => !zone.penalty_summary))).toEqual([]);
  });

  test.each([
    ['known points', KNOWN_POINTS],
    ['verdict cases', VERDICT_CASES],
  ])('the %s include every country', (_, cases) => {
    expect(getCountries(cases.map(([slug]) => getZone(slug)))).toEqual(getCountries(zonesInForce));
  });
});

describe('outlines', () => {
  test.each(KNOWN_POINTS)('%s contains %s', (slug, _, [lat, lng]) => {
    // A motorway's outline is a narrow corridor, so a stop on it is found within the outline's accuracy.
    const zones =
      getZone(slug).type === 'highway'
        ? zoneIndex.findZonesNearPoint({ lat, lng }, 0)
        : zoneIndex.findZonesAtPoint({ lat, lng });
    expect(getSlugs(zones)).toContain(slug);
  });

  test.each(KNOWN_POINTS.map(([slug, , , ...outside]) => [slug, ...outside]))(
    '%s is not near %s',
    (slug, _, [lat, lng]) => {
      expect(getSlugs(zoneIndex.findZonesNearPoint({ lat, lng }, 0))).not.toContain(slug);
    },
  );
});

describe('verdicts', () => {
  test.each(VERDICT_CASES.map(([slug, name, status, date = TEST_DATE]) => [slug, name, status, date]))(
    '%s: %s is %s on %s',
    (slug, vehicleName, expectedStatus, date) => {
      expect(getStatus({ slug, vehicle: VEHICLES[vehicleName], date })).toBe(expectedStatus);
    },
  );

  test.each(CREDENTIAL_CASES)('%s: %s holding %j is %s', (slug, vehicleName, schemeIds, expectedStatus) => {
    expect(getStatus({ slug, vehicle: VEHICLES[vehicleName], schemeIds })).toBe(expectedStatus);
  });

  test.each(TEMPLATE_CASES)(
    '%s under %s: %s holding %j is %s',
    (slug, templateId, vehicleName, schemeIds, expectedStatus) => {
      const template = catalogue.noticeTemplates.find(({ id }) => id === templateId);
      const notices = [buildNotice({ ...template, zone_id: getZone(slug).id })];
      expect(getStatus({ slug, vehicle: VEHICLES[vehicleName], schemeIds, notices })).toBe(expectedStatus);
    },
  );

  test('a Euro 0 diesel truck is allowed only where notices, a permit or another zone restrict it', () => {
    const vehicle = { euro_standard: 0, first_registered_on: '1990-01-01' };
    const permissiveZones = zonesInForce.filter(({ slug }) => getStatus({ slug, vehicle }) === 'allowed');
    expect(getSlugs(permissiveZones).sort()).toEqual([
      'ch-geneva',
      'fr-arve-valley',
      'gb-london-dvs',
      'no-oslo',
    ]);
  });

  test('no zone refuses an electric vehicle of any class', () => {
    const refusingZones = zonesInForce.filter(({ slug }) =>
      ['truck', 'bus', 'coach', 'van', 'car'].some(
        (vehicleClass) =>
          getStatus({ slug, vehicle: { ...VEHICLES['electric truck'], class: vehicleClass } }) ===
          'not_allowed',
      ),
    );
    expect(getSlugs(refusingZones)).toEqual([]);
  });
});
