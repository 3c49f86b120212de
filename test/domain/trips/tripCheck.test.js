import { readFileSync } from 'node:fs';
import { getInteriorPosition } from '../../../app/domain/geometry/interiorPosition.js';
import { createRoute } from '../../../app/domain/trips/route.js';
import { canBanStillCome, checkTrip, findPassingVehicles } from '../../../app/domain/trips/tripCheck.js';
import { withStoredZoneIds } from '../../../app/domain/trips/tripZones.js';
import { createVerdictLookup } from '../../../app/domain/verdictLookup.js';
import { createZoneIndex } from '../../../app/domain/zoneIndex.js';
import {
  buildRule,
  buildSquareGeometry,
  buildTrip,
  buildTripStop,
  buildVehicle,
  buildZone,
  TEST_DATE,
} from '../../support/builders.js';
import { buildLine } from '../../support/gpxBuilder.js';

const a12Outline = JSON.parse(readFileSync('server/content/outlines/at-a12.geojson', 'utf8'));
const content = {
  zones: [
    buildZone({ id: 'berlin' }),
    buildZone({ id: 'centre', geometry: buildSquareGeometry({ lat: 52.55, sizeDegrees: 0.02 }) }),
    buildZone({ id: 'abolished', geometry: buildSquareGeometry({ lat: 54 }), valid_to: '2025-12-31' }),
    buildZone({ id: 'a12', type: 'highway', geometry: a12Outline.geometry }),
  ],
  rules: [buildRule({ zone_id: 'centre', min_euro_standard: 6 })],
};
const zoneIndex = createZoneIndex(content.zones);
const verdictLookup = createVerdictLookup(content);

const euro5Truck = buildVehicle({ euro_standard: 5 });
const munich = buildTripStop({ lat: 48.137, lng: 11.575 });
const verona = buildTripStop({ lat: 45.438, lng: 10.992 });
const centreStop = buildTripStop({ lat: 52.55 });
const createTrack = (start, end) =>
  createRoute({ name: '', positions: buildLine(start, end, 200), isTrack: true });

const runCheck = (tripFields, vehicle = euro5Truck) =>
  checkTrip({ trip: buildTrip(tripFields), vehicle, zoneIndex, verdictLookup });
const getRelations = (hits) => Object.fromEntries(hits.map(({ zone, relation }) => [zone.id, relation]));

test('the check has the worst verdict of the nested zones at a stop', () => {
  const check = runCheck({ stops: [centreStop] });
  expect(getRelations(check.stops[0].hits)).toEqual({ berlin: 'inside', centre: 'inside' });
  expect(check.status).toBe('not_allowed');
});

test("a zone within a stop's radius may contain it, and counts with its own verdict", () => {
  const check = runCheck({ stops: [buildTripStop({ radius_m: 5000 })] });
  expect(getRelations(check.stops[0].hits)).toEqual({ berlin: 'inside', centre: 'may_be_inside' });
  expect(check.status).toBe('not_allowed');
});

test('a zone as a stop may be inside each zone that overlaps it', () => {
  const check = runCheck({ stops: [buildTripStop({ precision: 'zone', zone_ids: ['berlin'] })] });
  expect(getRelations(check.stops[0].hits)).toEqual({ berlin: 'inside', centre: 'may_be_inside' });
});

test('the interior position of a highway zone lies in it', () => {
  const [lng, lat] = getInteriorPosition(a12Outline.geometry);
  expect(zoneIndex.findZonesAtPoint({ lat, lng })).toHaveLength(1);
});

test.each([
  ['outside every zone', munich],
  ['in an abolished zone', buildTripStop({ lat: 54 })],
])('a stop %s is not reported as allowed', (_, stop) => {
  expect(runCheck({ stops: [stop] }).status).toBe('no_zones');
});

test('a check without a vehicle lists zones and gives no verdict', () => {
  expect(runCheck({}, null)).toMatchObject({ status: 'no_vehicle', findings: [{ verdict: null }] });
});

test('an allowed trip can still be banned while the notices of its day are not known', () => {
  const zones = [buildZone({ has_daily_notices: true })];
  const checkWithNoticesThrough = (noticesKnownThrough) =>
    checkTrip({
      trip: buildTrip(),
      vehicle: buildVehicle(),
      zoneIndex: createZoneIndex(zones),
      verdictLookup: createVerdictLookup({ zones, noticesKnownThrough }),
    });
  expect(['2027-01-11', TEST_DATE].map(checkWithNoticesThrough).map(canBanStillCome)).toEqual([true, false]);
});

describe('legs', () => {
  const getLegRelations = (tripFields) => getRelations(runCheck(tripFields).stops[0].legHits);

  test('Munich to Verona names the A12', () => {
    expect(getLegRelations({ stops: [munich, verona] })).toEqual({ a12: 'may_be_on_way' });
  });

  test('a city zone between two stops is not listed', () => {
    expect(getLegRelations({ stops: [buildTripStop({ lng: 13 }), buildTripStop({ lng: 14 })] })).toEqual({});
  });

  test('a route between the stops replaces the leg', () => {
    expect(
      getLegRelations({ stops: [munich, verona], route: createTrack([11.575, 48.137], [10.992, 45.438]) }),
    ).toEqual({});
  });

  test('a route elsewhere leaves the leg in place', () => {
    expect(getLegRelations({ stops: [munich, verona], route: createTrack([13, 52.5], [14, 52.5]) })).toEqual({
      a12: 'may_be_on_way',
    });
  });
});

test('a saved trip stores the ids of its "May be" zones and of its route', () => {
  const stops = [munich, verona, buildTripStop({ radius_m: 5000 })];
  const trip = withStoredZoneIds(
    buildTrip({ stops, route: createTrack([13, 52.45], [14, 52.45]) }),
    zoneIndex,
  );
  expect(trip.stops[0]).toMatchObject({ order: 0, zone_ids: ['a12'] });
  expect(trip.stops[2]).toMatchObject({ order: 2, zone_ids: ['berlin', 'centre'] });
  expect(trip.route.zone_ids).toEqual(['berlin']);
});

test('the vehicles that would pass are listed with the most similar first', () => {
  const van = buildVehicle({ class: 'van', gross_weight_t: 3.5 });
  const [heavyTruck, similarTruck] = [40, 19].map((weight) => buildVehicle({ gross_weight_t: weight }));
  const vehicles = [van, euro5Truck, heavyTruck, similarTruck];
  const check = runCheck({ stops: [centreStop] });
  expect(
    findPassingVehicles({ check, date: TEST_DATE, vehicle: euro5Truck, vehicles, verdictLookup }),
  ).toEqual([similarTruck, heavyTruck, van]);
});
