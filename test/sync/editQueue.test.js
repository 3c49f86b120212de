import { buildContract, buildCredential, buildTrip, buildVehicle } from '../support/builders.js';
import { createDevice, createSyncedDevice } from '../support/device.js';
import { createFakeApi } from '../support/fakeApi.js';

const DAY_MS = 86_400_000;
const PAST = '2020-01-01T00:00:00.000Z';
const vehicle = buildVehicle({ updated_at: PAST });

describe('an edit', () => {
  it('is shown as pending, and survives a restart', async () => {
    const { device } = await createSyncedDevice();
    await device.save('vehicles', vehicle);

    await device.restart();

    expect(device.getRecords('vehicles')).toMatchObject([{ plate: vehicle.plate }]);
    expect(device.getData().pendingIds.vehicles).toEqual(new Set([vehicle.id]));
  });

  it('leaves the queue when the server has it', async () => {
    const { api, device } = await createSyncedDevice();
    await device.save('vehicles', vehicle);

    await device.sync();

    expect(api.getRecords('vehicles')).toEqual(device.getRecords('vehicles'));
    expect(device.getData().pendingEditCount).toBe(0);
  });

  it('is sent in the same sync when it is made during a request', async () => {
    const { api, device } = await createSyncedDevice();
    await device.save('vehicles', vehicle);
    api.handle('PUT /vehicles/vehicle-1', async ({ body }, respond) => {
      if (body.euro_standard === 6) await device.save('vehicles', { ...vehicle, euro_standard: 5 });
      return respond();
    });

    await device.sync();

    expect(api.getRecords('vehicles')).toMatchObject([{ euro_standard: 5 }]);
  });

  it('keeps the author of an existing record', async () => {
    const { device } = await createSyncedDevice({
      records: { trips: [buildTrip({ created_by: 'user-2' })] },
    });
    await device.save('trips', buildTrip());
    expect(device.getRecords('trips')).toMatchObject([{ created_by: 'user-2' }]);
  });

  it('is rejected before the first sync', async () => {
    const device = createDevice({ adapter: createFakeApi().adapter });
    await device.runtime.start();
    await expect(device.save('vehicles', vehicle)).rejects.toThrow('before the first complete sync');
  });

  it.each([
    [408, 'timeout_at_server'],
    [429, 'rate_limited'],
    [500, 'internal_error'],
    [403, 'contract_read_only'],
    [403, 'contract_locked'],
  ])('stays pending after %i %s', async (status, code) => {
    const { api, device } = await createSyncedDevice();
    await device.save('vehicles', vehicle);
    api.refuseWrites({ status, code });

    expect(await device.sync()).toBe(false);
    expect(device.getData()).toMatchObject({ pendingEditCount: 1, refusedEdits: [] });
  });

  it('that cannot be sent does not hold back changes from the server', async () => {
    const { api, device } = await createSyncedDevice();
    await device.save('vehicles', vehicle);
    api.refuseWrites({ status: 500, code: 'internal_error' });
    api.putRecords('trips', [buildTrip()]);

    await device.sync();

    expect(device.getRecords('trips')).toHaveLength(1);
  });

  it('waits under a read-only contract, while settings are sent', async () => {
    const { api, device } = await createSyncedDevice();
    await device.save('vehicles', vehicle);
    await device.runtime.updateSettings({ alert_time: '07:30' });
    api.setContract(buildContract({ access: 'read_only', read_only_until: '2099-01-01' }));

    await device.sync();

    expect(api.getRecords('settings')).toMatchObject([{ alert_time: '07:30' }]);
    expect(device.getData().pendingIds.vehicles.size).toBe(1);
  });
});

describe('the edit time', () => {
  it.each([DAY_MS, -DAY_MS])('is the server time on a clock that is off by %i ms', async (clockSkewMs) => {
    const { device } = await createSyncedDevice();
    device.clockSkewMs = clockSkewMs;
    await device.sync();
    await device.restart();

    await device.save('vehicles', vehicle);

    const errorMs = Date.parse(device.getRecords('vehicles')[0].updated_at) - Date.now();
    expect(Math.abs(errorMs)).toBeLessThan(DAY_MS / 24);
  });

  it('increases for one record when the clock is set back between edits', async () => {
    const { api, device } = await createSyncedDevice();
    await device.save('vehicles', vehicle);
    device.clockSkewMs = -DAY_MS;
    await device.save('vehicles', { ...vehicle, euro_standard: 4 });

    await device.sync();

    expect(api.getRecords('vehicles')).toMatchObject([{ euro_standard: 4 }]);
  });

  it('loses to a later edit on the server', async () => {
    const { api, device } = await createSyncedDevice({ records: { vehicles: [vehicle] } });
    await device.save('vehicles', { ...vehicle, euro_standard: 4 });
    api.putRecords('vehicles', [{ ...vehicle, euro_standard: 5, updated_at: '2999-01-01T00:00:00.000Z' }]);

    await device.sync();

    expect(device.getRecords('vehicles')).toMatchObject([{ euro_standard: 5 }]);
  });
});

describe('deleting a vehicle', () => {
  const dependants = { credentials: [buildCredential()], trips: [buildTrip()] };
  const expectedRecords = { vehicles: [], credentials: [], trips: [{ vehicle_id: null }] };

  it('removes its credentials and clears it from trips and settings at once', async () => {
    const settings = [{ selected_vehicle_id: vehicle.id }];
    const { device } = await createSyncedDevice({
      records: { vehicles: [vehicle], settings, ...dependants },
    });

    await device.remove('vehicles', vehicle.id);

    expect(device.getData().records).toMatchObject({
      ...expectedRecords,
      settings: [{ selected_vehicle_id: null }],
    });
  });

  it('does the same to unsent edits', async () => {
    const { api, device } = await createSyncedDevice({ records: { vehicles: [vehicle] } });
    await device.save('credentials', buildCredential());
    await device.save('trips', buildTrip());
    await device.remove('vehicles', vehicle.id);

    await device.sync();

    expect(api.getRecords('credentials')).toEqual([]);
    expect(api.getRecords('trips')).toMatchObject(expectedRecords.trips);
  });
});
