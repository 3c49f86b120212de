import { buildCredential, buildTrip, buildVehicle } from '../support/builders.js';
import { createSyncedDevice } from '../support/device.js';
import { buildErrorResponse } from '../support/fakeApi.js';

const PAST = '2020-01-01T00:00:00.000Z';

const buildFleet = (count) =>
  Array.from({ length: count }, (_, index) =>
    buildVehicle({ id: `vehicle-${index}`, plate: `TR-${index}`, updated_at: PAST }),
  );

/** Makes `api` answer writes that overlap in reverse order. Returns the sizes of those groups, live. */
const reverseConcurrentWrites = (api) => {
  const groupSizes = [];
  const waitingWrites = [];
  const answerWrites = () => {
    groupSizes.push(waitingWrites.length);
    while (waitingWrites.length > 0) waitingWrites.pop()();
  };
  api.handle('*', ({ method }, respond) => {
    if (method === 'GET') return respond();
    if (waitingWrites.length === 0) setImmediate(answerWrites);
    return new Promise((resolve) => waitingWrites.push(() => resolve(respond())));
  });
  return groupSizes;
};

const setUpDevice = async (records) => {
  const { api, device } = await createSyncedDevice({ records });
  return { api, device, groupSizes: reverseConcurrentWrites(api) };
};

it('sends new vehicles four at a time, and their credentials after them', async () => {
  const { device, groupSizes } = await setUpDevice();
  await device.runtime.editor.saveRecords('vehicles', buildFleet(6));
  await device.save('credentials', buildCredential({ vehicle_id: 'vehicle-5' }));

  await device.sync();

  expect(groupSizes).toEqual([4, 2, 1]);
});

it('sends trips one at a time', async () => {
  const { device, groupSizes } = await setUpDevice();
  await device.runtime.editor.saveRecords('trips', [buildTrip(), buildTrip({ id: 'trip-2' })]);

  await device.sync();

  expect(groupSizes).toEqual([1, 1]);
});

describe('a plate is freed before another vehicle takes it', () => {
  const [vehicle] = buildFleet(1);
  const renameVehicle = (device) => device.save('vehicles', { ...vehicle, plate: 'NEW-1' });

  it.each([
    ['by a new plate', [vehicle], renameVehicle],
    ['by a deletion', [vehicle], (device) => device.remove('vehicles', vehicle.id)],
    [
      'by a new plate for an unsent vehicle',
      [],
      (device) => device.save('vehicles', vehicle).then(() => renameVehicle(device)),
    ],
  ])('%s', async (_name, vehicles, freePlate) => {
    const { api, device } = await setUpDevice({ vehicles });
    await freePlate(device);
    await device.save('vehicles', { ...vehicle, id: 'successor' });

    await device.sync();

    expect(api.getRecord('vehicles', 'successor')).toMatchObject({ plate: vehicle.plate });
  });
});

it('gives a plate to the first of two new vehicles', async () => {
  const { api, device } = await setUpDevice();
  await device.runtime.editor.saveRecords('vehicles', [buildVehicle({ id: 'first' }), buildVehicle()]);

  await device.sync();

  expect(api.getRecords('vehicles')).toMatchObject([{ id: 'first' }]);
});

it('keeps only the failed edit of those sent together', async () => {
  const { api, device } = await createSyncedDevice();
  await device.runtime.editor.saveRecords('vehicles', buildFleet(4));
  api.handle('PUT /vehicles/vehicle-1', () => buildErrorResponse(500, 'internal_error'));

  expect(await device.sync()).toBe(false);
  expect(device.getData().pendingIds.vehicles).toEqual(new Set(['vehicle-1']));
});

it('downloads changes before and after a long queue, and not in between', async () => {
  const { api, device } = await createSyncedDevice();
  await device.runtime.editor.saveRecords('vehicles', buildFleet(250));
  api.requests.length = 0;

  await device.sync();

  const syncIndexes = api.requests.flatMap(({ url }, index) => (url === '/sync' ? index : []));
  expect(syncIndexes).toEqual([1, api.requests.length - 1]);
});

it('sends the credential of a vehicle that was corrected while its refusal was in flight', async () => {
  const { api, device } = await createSyncedDevice({
    records: { vehicles: [buildVehicle({ id: 'other' })] },
  });
  await device.save('vehicles', buildVehicle());
  await device.save('credentials', buildCredential());
  api.handle('PUT /vehicles/vehicle-1', async ({ body }, respond) => {
    if (body.plate !== 'NEW-1') await device.save('vehicles', buildVehicle({ plate: 'NEW-1' }));
    return respond();
  });

  await device.sync();

  expect(api.getRecords('credentials')).toHaveLength(1);
});
