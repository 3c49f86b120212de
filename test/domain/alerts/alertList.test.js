import {
  createAlertRead,
  findAffectedVehicles,
  listAlerts,
  sortAlertTrips,
} from '../../../app/domain/alerts/alertList.js';
import { findRelevantZones } from '../../../app/domain/alerts/relevance.js';
import { createZoneIndex } from '../../../app/domain/zoneIndex.js';
import {
  buildContract,
  buildNotice,
  buildTrip,
  buildTripStop,
  buildVehicle,
  buildZone,
  TEST_DATE,
} from '../../support/builders.js';

const today = '2027-01-11';
const zoneIndex = createZoneIndex([buildZone()]);

const findZones = ({ watchedZones = [], trips = [], role = 'manager', vehicleId = null }) =>
  findRelevantZones({
    watchedZones,
    trips,
    zoneIndex,
    contract: buildContract({ role }),
    settings: { selected_vehicle_id: vehicleId },
    today,
  });

const listWatchedAlerts = (notices, alertReads = []) =>
  listAlerts({ notices, alertReads, relevantZones: findZones({ watchedZones: [{ id: 'zone-1' }] }), today });

describe('findRelevantZones', () => {
  const otherTrip = buildTrip({ created_by: 'user-2' });

  it.each([
    ['a watched zone', { watchedZones: [{ id: 'zone-1' }] }],
    ['a trip of 7 days ago', { trips: [buildTrip({ date: '2027-01-04' })] }],
    [
      'a stop that may be inside',
      { trips: [buildTrip({ stops: [buildTripStop({ lat: 52.61, radius_m: 5000 })] })] },
    ],
    ["a colleague's trip, for a manager", { trips: [otherTrip] }],
    ["a driver's own trip", { trips: [buildTrip()], role: 'driver' }],
    ["a trip of a driver's chosen vehicle", { trips: [otherTrip], role: 'driver', vehicleId: 'vehicle-1' }],
  ])('includes %s', (_name, options) => {
    expect([...findZones(options).keys()]).toEqual(['zone-1']);
  });

  it.each([
    ['a watched zone that has left the catalogue', { watchedZones: [{ id: 'zone-2' }] }],
    ['a trip of 8 days ago', { trips: [buildTrip({ date: '2027-01-03' })] }],
    [
      'an outdated stored zone id',
      { trips: [buildTrip({ stops: [buildTripStop({ lat: 48, zone_ids: ['zone-1'] })] })] },
    ],
    ["a colleague's trip, for a driver", { trips: [otherTrip], role: 'driver', vehicleId: 'vehicle-2' }],
    [
      'a trip without a vehicle, for a driver without one',
      { trips: [{ ...otherTrip, vehicle_id: null }], role: 'driver' },
    ],
  ])('ignores %s', (_name, options) => {
    expect(findZones(options).size).toBe(0);
  });
});

describe('listAlerts', () => {
  it("lists tomorrow's notices newest first, then today's, and no others", () => {
    const alerts = listWatchedAlerts([
      buildNotice({ id: 'today', effective_date: today, published_at: '2027-01-11T16:00:00.000Z' }),
      buildNotice({ id: 'older' }),
      buildNotice({ id: 'newer', published_at: '2027-01-11T15:00:00.000Z' }),
      buildNotice({ id: 'past', effective_date: '2027-01-10' }),
      buildNotice({ id: 'unwatched', zone_id: 'zone-2' }),
    ]);
    expect(alerts.map(({ notice }) => notice.id)).toEqual(['newer', 'older', 'today']);
  });

  it('lists a notice for both days twice and counts it as unread once', () => {
    expect(
      listWatchedAlerts([buildNotice({ effective_date: today, effective_until: TEST_DATE })]),
    ).toMatchObject([
      { date: TEST_DATE, isUnread: true },
      { date: today, isUnread: false },
    ]);
  });

  it('makes a read notice unread again when it is corrected', () => {
    const alertReads = [createAlertRead(buildNotice())];
    const correctedNotice = buildNotice({ published_at: '2027-01-11T14:00:00.001Z' });
    expect(listWatchedAlerts([buildNotice()], alertReads)).toMatchObject([{ isUnread: false }]);
    expect(listWatchedAlerts([correctedNotice], alertReads)).toMatchObject([{ isUnread: true }]);
  });

  it('keeps a lifted notice without counting it as unread', () => {
    const notice = buildNotice({ lifted_at: '2027-01-11T16:00:00.000Z' });
    expect(listWatchedAlerts([notice])).toMatchObject([{ notice, isUnread: false }]);
  });
});

it('separates the affected vehicles from those with a missing field', () => {
  const notice = buildNotice({ vehicle_filters: [{ first_registered_on_lt: '2020-01-01' }] });
  const vehicles = ['2015-01-01', '2024-01-01', null].map((date) =>
    buildVehicle({ first_registered_on: date }),
  );
  expect(findAffectedVehicles(notice, vehicles)).toEqual({
    affectedVehicles: [vehicles[0]],
    indeterminateVehicles: [vehicles[2]],
  });
});

it("puts the trips nearest to an alert's day first", () => {
  const trips = ['2027-01-05', '2027-01-14', TEST_DATE].map((date) => buildTrip({ date }));
  expect(sortAlertTrips({ trips, date: TEST_DATE })).toEqual([trips[2], trips[1], trips[0]]);
});
