import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { createQueueStorage } from '../../../app/sync/queueStorage.js';
import { buildCredential, buildTrip, buildTripStop, buildVehicle } from '../../support/builders.js';
import { dropConnection } from './realDevice.js';

// Few ids and plates, so that the two devices collide often.
const RECORDS_PER_COLLECTION = 3;
const PLATES = ['TR-1', 'TR-2', 'TR-3', 'TR-4'];

/** The field in which each edit leaves its serial number, so that the winner can be identified. */
export const MARKER_FIELDS = { vehicles: 'gross_weight_t', credentials: 'label', trips: 'name' };

const deviceIndex = fc.nat(1);
const recordTarget = {
  deviceIndex,
  collection: fc.constantFrom('vehicles', 'vehicles', 'credentials', 'trips', 'watched_zones'),
  recordIndex: fc.nat(RECORDS_PER_COLLECTION - 1),
};
const fault = fc.constantFrom('disconnection', 'lost_response', 'crash');
const buildOperation = (weight, type, fields) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...fields }),
});

/** One step of a scenario. */
export const operationArbitrary = fc.oneof(
  buildOperation(10, 'save', { ...recordTarget, choice: fc.nat(PLATES.length - 1) }),
  buildOperation(4, 'delete', recordTarget),
  buildOperation(2, 'sync', { deviceIndex }),
  buildOperation(1, 'syncBoth', {}),
  buildOperation(4, 'syncWithFault', { deviceIndex, fault, requestIndex: fc.nat(3) }),
  buildOperation(2, 'restart', { deviceIndex }),
);

/** From the request at `requestIndex` on, nothing reaches the server or, in a crash, the disk. */
const syncWithFault = async (device, { fault: faultName, requestIndex }) => {
  let requestCount = 0;
  device.interceptRequest = async (_config, send) => {
    const index = requestCount++;
    if (index < requestIndex) return send();
    if (index === requestIndex && faultName !== 'disconnection') await send().catch(() => {});
    if (faultName === 'crash') {
      device.storage.beforeWrite = () => {
        throw new Error('The app was killed');
      };
    }
    return dropConnection();
  };
  await device.sync();
  device.restoreNetwork();
  device.storage.beforeWrite = () => {};
  if (faultName === 'crash') await device.restart();
};

/** Creates the function that applies an operation to `devices`, and the log of the edits that it made. */
export const createOperationRunner = ({ devices, account, zoneIds }) => {
  const createIds = () => Array.from({ length: RECORDS_PER_COLLECTION }, () => randomUUID());
  const ids = { vehicles: createIds(), credentials: createIds(), trips: createIds(), watched_zones: zoneIds };
  const editLog = [];

  const logLastEdit = async (device) => {
    const ownerKey = `${account.userId}/${account.orgId}`;
    const edits = await createQueueStorage({ storage: device.storage, ownerKey }).readEdits();
    editLog.push({ ...edits.at(-1), device, serialNumber: editLog.length, realTimeMs: Date.now() });
  };

  const buildRecord = (device, { collection, recordIndex, choice }) => {
    const id = ids[collection][recordIndex];
    const marker = editLog.length + 1;
    const vehicleIds = ids.vehicles.filter((vehicleId) =>
      device.getData().recordsById.vehicles.has(vehicleId),
    );
    const vehicle_id = vehicleIds[choice % vehicleIds.length] ?? null;
    const builders = {
      vehicles: () => buildVehicle({ id, plate: PLATES[choice], gross_weight_t: marker }),
      credentials: () => vehicle_id && buildCredential({ id, vehicle_id, label: `${marker}` }),
      trips: () =>
        buildTrip({ id, vehicle_id, name: `${marker}`, stops: [buildTripStop({ id: randomUUID() })] }),
      watched_zones: () => ({ id }),
    };
    return builders[collection]();
  };

  const handlers = {
    save: async (device, operation) => {
      const record = buildRecord(device, operation);
      if (!record) return;
      await device.save(operation.collection, record);
      await logLastEdit(device);
    },
    delete: async (device, { collection, recordIndex }) => {
      const id = ids[collection][recordIndex];
      if (!device.getData().recordsById[collection].has(id)) return;
      await device.remove(collection, id);
      await logLastEdit(device);
    },
    sync: (device) => device.sync(),
    syncBoth: () => Promise.all(devices.map((device) => device.sync())),
    syncWithFault,
    restart: (device) => device.restart(),
  };

  return {
    editLog,
    runOperation: (operation) => handlers[operation.type](devices[operation.deviceIndex], operation),
  };
};
