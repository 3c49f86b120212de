import { buildCredential, buildTrip, buildVehicle } from '../support/builders.js';
import { createSyncedDevice } from '../support/device.js';

const otherVehicle = buildVehicle({ id: 'other-vehicle' });

/** Queues a vehicle with its dependants, whose plate another device has taken in the meantime. */
const setUpRefusedVehicle = async () => {
  const { api, device } = await createSyncedDevice();
  await device.save('vehicles', buildVehicle());
  await device.save('credentials', buildCredential());
  await device.save('trips', buildTrip());
  await device.runtime.updateSettings({ selected_vehicle_id: 'vehicle-1', alert_time: '07:30' });
  await device.save('watched_zones', { id: 'zone-1' });
  api.putRecords('vehicles', [otherVehicle]);
  await device.sync();
  return { api, device, vehicleEditId: device.getData().refusedEdits[0].id };
};

it('lists a refused edit and its dependants with the cause, also after a restart', async () => {
  const { device } = await setUpRefusedVehicle();

  await device.restart();

  expect(device.getData().refusedEdits).toMatchObject([
    { collection: 'vehicles', action: 'put', error: { code: 'plate_taken', field: 'plate' } },
    { collection: 'credentials', error: { code: 'dependency_not_saved' } },
    { collection: 'trips', error: { code: 'dependency_not_saved' } },
  ]);
  expect(device.getRecords('vehicles')).toEqual([otherVehicle]);
});

it('continues with the edits behind a refused one', async () => {
  const { api } = await setUpRefusedVehicle();
  expect(api.getRecords('watched_zones')).toMatchObject([{ zone_id: 'zone-1' }]);
});

it('sends the settings without a refused vehicle', async () => {
  const { api } = await setUpRefusedVehicle();
  expect(api.getRecords('settings')).toMatchObject([{ alert_time: '07:30', selected_vehicle_id: null }]);
});

it('sends the dependants when the vehicle is corrected', async () => {
  const { api, device } = await setUpRefusedVehicle();

  await device.save('vehicles', buildVehicle({ plate: 'TR-9' }));
  await device.sync();

  expect(device.getData().refusedEdits).toEqual([]);
  expect(api.getRecords('credentials')).toHaveLength(1);
  expect(api.getRecords('trips')).toMatchObject([{ vehicle_id: 'vehicle-1' }]);
});

it('sends a retried edit once the cause is gone', async () => {
  const { api, device, vehicleEditId } = await setUpRefusedVehicle();
  api.deleteRecords('vehicles', [otherVehicle.id]);

  await device.runtime.editor.retryEdits([vehicleEditId]);
  await device.sync();

  expect(device.getData()).toMatchObject({ refusedEdits: [], records: { vehicles: [{ id: 'vehicle-1' }] } });
});

it('sends a vehicle and its dependants once each when all are retried together', async () => {
  const { api, device } = await setUpRefusedVehicle();
  api.deleteRecords('vehicles', [otherVehicle.id]);

  await device.runtime.editor.retryEdits(device.getData().refusedEdits.map(({ id }) => id));

  expect(device.getData()).toMatchObject({ refusedEdits: [], pendingEditCount: 3 });
  await device.sync();
  expect(api.getRecords('trips')).toMatchObject([{ vehicle_id: 'vehicle-1' }]);
});

it('keeps the trip, without its vehicle, when a new vehicle is discarded', async () => {
  const { api, device, vehicleEditId } = await setUpRefusedVehicle();

  await device.runtime.editor.discardEdits([vehicleEditId]);
  await device.sync();

  expect(device.getData().refusedEdits).toEqual([]);
  expect(api.getRecords('trips')).toMatchObject([{ vehicle_id: null }]);
});

it('sends the dependants of an existing vehicle whose change is refused', async () => {
  const vehicles = [buildVehicle({ plate: 'TR-9' }), otherVehicle];
  const { api, device } = await createSyncedDevice({ records: { vehicles } });
  await device.save('vehicles', buildVehicle());
  await device.save('credentials', buildCredential());

  await device.sync();

  expect(device.getData().refusedEdits).toMatchObject([{ collection: 'vehicles' }]);
  expect(api.getRecords('credentials')).toHaveLength(1);
});

it('does not list a refused edit that a later edit has corrected', async () => {
  const { api, device } = await createSyncedDevice({ records: { vehicles: [otherVehicle] } });
  await device.save('vehicles', buildVehicle());
  await device.save('credentials', buildCredential());
  await device.save('vehicles', buildVehicle({ plate: 'TR-9' }));

  await device.sync();

  expect(device.getData().refusedEdits).toEqual([]);
  expect(api.getRecords('credentials')).toHaveLength(1);
});

it('shows a vehicle again when its deletion is refused', async () => {
  const { api, device } = await createSyncedDevice({ records: { vehicles: [buildVehicle()] } });
  api.refuseWrites({ status: 403, code: 'role_required' });
  await device.remove('vehicles', 'vehicle-1');

  await device.sync();

  expect(device.getRecords('vehicles')).toEqual([buildVehicle()]);
  expect(device.getData().refusedEdits).toMatchObject([{ action: 'delete', record: { plate: 'TR-4471' } }]);
});
