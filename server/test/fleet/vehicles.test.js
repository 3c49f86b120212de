import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import { createCredential, createTrip } from '../support/builders.js';
import { assertError, buildVehicleBody, deleteRecord, getSyncPage, getTime } from '../support/requests.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);

const putVehicle = ({ api }, fields, id = randomUUID()) =>
  api.put(`/vehicles/${id}`, buildVehicleBody(fields));

describe('saving', () => {
  test('a vehicle is stored as sent, under the organisation and user of the session', async () => {
    const account = await server.signIn();
    const body = buildVehicleBody({
      id: randomUUID(),
      plate: 'GÖ-AB-123',
      plate_country: 'DE',
      fuel: 'hybrid',
      engine_fuel: 'diesel',
      gross_weight_t: 7.495,
      first_registered_on: '2020-02-29',
      updated_at: getTime(-1),
    });
    const response = await putVehicle(
      account,
      { ...body, org_id: randomUUID(), created_by: randomUUID() },
      body.id,
    );
    assert.deepEqual(response.body.record, { ...body, org_id: account.orgId, created_by: account.userId });
  });

  test('a plate is unique within an organisation only', async () => {
    const account = await server.signIn({ vehicles: [{ plate: 'TR-4471' }] });
    assertError(await putVehicle(account, { plate: 'TR-4471' }), 409, 'plate_taken', 'plate');
    assert.equal((await putVehicle(await server.signIn(), { plate: 'TR-4471' })).status, 200);
  });

  test("a deleted vehicle's plate can be used again", async () => {
    const account = await server.signIn({ vehicles: [{ plate: 'TR-4471' }] });
    await deleteRecord(account.api, `/vehicles/${account.vehicles[0].id}`);
    assert.equal((await putVehicle(account, { plate: 'TR-4471' })).status, 200);
  });

  test('a plate that is not normalised is refused', async () => {
    const account = await server.signIn();
    for (const plate of ['tr-4471', 'TR 4471', '-TR4471', 'TR--4471', 'ＴＲ-4471', 'A', 'ABCDEFGHIJKLM']) {
      assertError(await putVehicle(account, { plate }), 400, 'invalid_request', 'plate');
    }
  });
});

describe('the Pro limit', () => {
  test('of 20 concurrent creates, 10 succeed', async () => {
    const account = await server.signIn({ tier: 'pro' });
    const responses = await Promise.all(Array.from({ length: 20 }, () => putVehicle(account)));
    const errorCodes = responses.filter(({ ok }) => !ok).map(({ body }) => body.error.code);
    assert.deepEqual(errorCodes, Array(10).fill('vehicle_limit_reached'));
    assert.equal((await getSyncPage(account.api)).vehicles.length, 10);
  });

  test('after a downgrade, existing vehicles can be edited and only adding is refused', async () => {
    const account = await server.signIn({ tier: 'pro', vehicles: Array(12).fill({}) });
    assert.equal(
      (await putVehicle(account, { euro_standard: 5 }, account.vehicles[0].id)).body.record.euro_standard,
      5,
    );
    assertError(await putVehicle(account), 403, 'vehicle_limit_reached');
  });

  test('restoring a deleted vehicle counts as adding one', async () => {
    const account = await server.signIn({
      tier: 'pro',
      vehicles: [{ deleted_at: getTime() }, ...Array(10).fill({})],
    });
    assertError(await putVehicle(account, {}, account.vehicles[0].id), 403, 'vehicle_limit_reached');
  });
});

describe('last write wins', () => {
  async function createVehicleEditedAt(updatedAt) {
    const account = await server.signIn({ vehicles: [{ euro_standard: 4, updated_at: updatedAt }] });
    const { id } = account.vehicles[0];
    return {
      account,
      edit: async (fields) => (await putVehicle(account, fields, id)).body.record,
      remove: async (time) => (await deleteRecord(account.api, `/vehicles/${id}`, time)).body.record,
    };
  }

  test('an older edit is ignored and answered with the stored record', async () => {
    const { edit } = await createVehicleEditedAt(getTime(-5));
    assert.equal((await edit({ euro_standard: 5, updated_at: getTime(-6) })).euro_standard, 4);
  });

  test('a retry changes nothing', async () => {
    const { account, edit } = await createVehicleEditedAt(getTime(-5));
    const fields = { plate: 'TR-1', updated_at: getTime(-4) };
    const record = await edit(fields);
    const page = await getSyncPage(account.api);

    assert.deepEqual(await edit(fields), record);
    assert.deepEqual((await getSyncPage(account.api, page)).vehicles, []);
  });

  test("an edit from a clock a day ahead is capped at the server's time", async () => {
    const { edit } = await createVehicleEditedAt(getTime(-5));
    assert.ok((await edit({ updated_at: getTime(24 * 60) })).updated_at <= getTime());
  });

  test('an older delete leaves the vehicle', async () => {
    const { remove } = await createVehicleEditedAt(getTime(-5));
    assert.equal((await remove(getTime(-6))).euro_standard, 4);
  });

  test('only an edit made after the delete restores the vehicle', async () => {
    const { edit, remove } = await createVehicleEditedAt(getTime(-5));
    await remove(getTime(-3));
    assert.equal(await edit({ updated_at: getTime(-4) }), null);
    assert.equal((await edit({ euro_standard: 5, updated_at: getTime(-2) })).euro_standard, 5);
  });

  test('deleting an unknown vehicle succeeds', async () => {
    const { api } = await server.signIn();
    assert.deepEqual((await deleteRecord(api, `/vehicles/${randomUUID()}`)).body, { record: null });
  });
});

test("deleting a vehicle removes its credentials and clears it from trips and settings on a colleague's device", async () => {
  const { api, orgId, vehicles } = await server.signIn({ vehicles: [{}] });
  const reference = { org_id: orgId, vehicle_id: vehicles[0].id };
  const credential = await createCredential(server.pool, reference);
  await createTrip(server.pool, reference);
  const driver = await server.signIn({
    orgId,
    role: 'driver',
    settings: { selected_vehicle_id: vehicles[0].id },
  });
  const pageBefore = await getSyncPage(driver.api);

  await deleteRecord(api, `/vehicles/${vehicles[0].id}`);

  const { deleted, trips, settings } = await getSyncPage(driver.api, pageBefore);
  assert.deepEqual(deleted, { vehicles: [vehicles[0].id], credentials: [credential.id] });
  assert.deepEqual([trips[0].vehicle_id, settings[0].selected_vehicle_id], [null, null]);
});
