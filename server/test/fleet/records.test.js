import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import {
  buildTripStop,
  createCredential,
  createNotice,
  createTrip,
  createZone,
} from '../support/builders.js';
import {
  assertError,
  buildCredentialBody,
  buildTripBody,
  deleteRecord,
  getSyncPage,
  getTime,
} from '../support/requests.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);

const zone = await createZone(server.pool);
const manager = await server.signIn({ vehicles: [{}, { deleted_at: getTime() }] });
const driver = await server.signIn({ orgId: manager.orgId, role: 'driver' });
const [vehicle, deletedVehicle] = manager.vehicles;
const [foreignVehicle] = (await server.signIn({ vehicles: [{}] })).vehicles;

describe('credentials', () => {
  const putCredential = (fields) =>
    manager.api.put(
      `/credentials/${randomUUID()}`,
      buildCredentialBody({ vehicle_id: vehicle.id, ...fields }),
    );

  test('a credential without an end date is stored for life', async () => {
    const { record } = (await putCredential({ zone_id: zone.id })).body;
    assert.deepEqual([record.zone_id, record.valid_from, record.valid_to], [zone.id, '2026-01-01', null]);
  });

  const REFUSALS = [
    ['that ends before it starts', { valid_to: '2025-12-31' }, 400, 'invalid_request', 'valid_to'],
    [
      'with both a zone and a scheme',
      { zone_id: zone.id, scheme_id: 'any' },
      400,
      'invalid_request',
      'scheme_id',
    ],
    ['of an unknown scheme', { scheme_id: 'unknown' }, 404, 'not_found', 'scheme_id'],
    ['for an unknown zone', { zone_id: randomUUID() }, 404, 'not_found', 'zone_id'],
    ['for a deleted vehicle', { vehicle_id: deletedVehicle.id }, 404, 'not_found', 'vehicle_id'],
    ["for another organisation's vehicle", { vehicle_id: foreignVehicle.id }, 404, 'not_found', 'vehicle_id'],
  ];
  for (const [description, fields, ...expectedError] of REFUSALS) {
    test(`a credential ${description} is refused`, async () => {
      assertError(await putCredential(fields), ...expectedError);
    });
  }

  test("the database itself refuses a reference to another organisation's vehicle", async () => {
    const reference = { org_id: manager.orgId, vehicle_id: foreignVehicle.id };
    await assert.rejects(createCredential(server.pool, reference), {
      constraint: 'credentials_vehicle_exists',
    });
    await assert.rejects(createTrip(server.pool, reference), { constraint: 'trips_vehicle_exists' });
  });
});

describe('trips', () => {
  const putTrip = ({ api }, fields, id = randomUUID()) => api.put(`/trips/${id}`, buildTripBody(fields));
  const buildStops = (count) =>
    Array.from({ length: count }, (_, order) => buildTripStop({ order, zone_ids: [zone.id] }));

  test('a trip with 10 stops and a route of 5,000 points comes back unchanged', async () => {
    const points = Array.from({ length: 5000 }, (_, index) => [13 + index / 7001, 52 + index / 9001]);
    const route = { name: "O'Brien; --", points, radius_m: 12.5, zone_ids: [zone.id] };
    const body = buildTripBody({
      id: randomUUID(),
      vehicle_id: vehicle.id,
      stops: buildStops(10),
      route,
      updated_at: getTime(-1),
    });
    const { record } = (await putTrip(driver, body, body.id)).body;
    assert.deepEqual(record, { ...body, org_id: driver.orgId, created_by: driver.userId });
  });

  test('a change to the stops alone reaches other devices', async () => {
    const { id } = (await putTrip(manager, { stops: buildStops(3) })).body.record;
    const pageBefore = await getSyncPage(driver.api);
    const stops = buildStops(1);
    await putTrip(manager, { stops }, id);
    assert.deepEqual((await getSyncPage(driver.api, pageBefore)).trips[0].stops, stops);
  });

  test("a driver can neither edit nor delete someone else's trip", async () => {
    const { id } = (await putTrip(manager)).body.record;
    assertError(await putTrip(driver, {}, id), 403, 'role_required');
    assertError(await deleteRecord(driver.api, `/trips/${id}`), 403, 'role_required');
  });

  test("a manager's edit leaves a trip its driver's", async () => {
    const { id } = (await putTrip(driver)).body.record;
    const { record } = (await putTrip(manager, { name: 'Renamed' }, id)).body;
    assert.deepEqual([record.name, record.created_by], ['Renamed', driver.userId]);
  });

  test('a trip for a deleted vehicle is kept without the vehicle', async () => {
    assert.equal((await putTrip(driver, { vehicle_id: deletedVehicle.id })).body.record.vehicle_id, null);
  });

  test("a trip for another organisation's vehicle is refused", async () => {
    assertError(await putTrip(driver, { vehicle_id: foreignVehicle.id }), 404, 'not_found', 'vehicle_id');
  });

  test('no stops, 11 stops or two stops with one order are refused', async () => {
    for (const stops of [[], buildStops(11), [buildTripStop(), buildTripStop()]]) {
      assertError(await putTrip(driver, { stops }), 400, 'invalid_request', 'stops');
    }
  });
});

describe('personal records', () => {
  test("a user's watchlist and read marks reach no colleague", async () => {
    const notice = await createNotice(server.pool, { zone_id: zone.id });
    await driver.api.put(`/watched-zones/${zone.id}`, { updated_at: getTime() });
    await driver.api.put(`/alert-reads/${notice.id}`, { read_at: getTime(), updated_at: getTime() });

    const [ownPage, colleaguePage] = [await getSyncPage(driver.api), await getSyncPage(manager.api)];
    assert.deepEqual([ownPage.watched_zones[0].id, ownPage.alert_reads[0].id], [zone.id, notice.id]);
    assert.deepEqual([colleaguePage.watched_zones, colleaguePage.alert_reads], [[], []]);
  });

  test('unwatching wins over an earlier watch that arrives later', async () => {
    const { api } = await server.signIn();
    await deleteRecord(api, `/watched-zones/${zone.id}`, getTime(-1));
    assert.equal((await api.put(`/watched-zones/${zone.id}`, { updated_at: getTime(-2) })).body.record, null);
  });

  test('a setting that is left out keeps its value', async () => {
    const { api } = await server.signIn({ settings: { language: 'fr' } });
    const { record } = (await api.put('/me/settings', { alert_time: '06:30', updated_at: getTime() })).body;
    assert.deepEqual([record.alert_time, record.language], ['06:30', 'fr']);
  });

  test('only a vehicle of the own fleet can be selected', async () => {
    const selectVehicle = async ({ id }) =>
      (await driver.api.put('/me/settings', { selected_vehicle_id: id, updated_at: getTime(1) })).body.record;
    assert.equal((await selectVehicle(vehicle)).selected_vehicle_id, vehicle.id);
    assert.equal((await selectVehicle(foreignVehicle)).selected_vehicle_id, null);
  });

  test('an unknown time zone is refused', async () => {
    const response = await driver.api.put('/me/settings', {
      time_zone: 'Europe/Atlantis',
      updated_at: getTime(1),
    });
    assertError(response, 400, 'invalid_request', 'time_zone');
  });
});
