import fc from 'fast-check';

import { getRecordKey } from '../../app/sync/editRules.js';
import { createOperationRunner, MARKER_FIELDS, operationArbitrary } from './support/operations.js';
import { createRealDevice, getFullSyncRecords, getShownRecords, syncOrThrow } from './support/realDevice.js';
import { startRealServer } from './support/realServer.js';

const SEED = Number(process.env.SYNC_SEED ?? 20270112);
const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 12);
const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

let server;
const zoneIds = [];

beforeAll(async () => {
  server = await startRealServer();
  while (zoneIds.length < 3) zoneIds.push((await server.runCommand('createZone')).id);
});

afterAll(() => server?.stop());

/** Returns `applied`, `not_saved`, `superseded` or `lost` for one entry of `editLog`. */
const getOutcome = (edit, editLog, serverRecords) => {
  const { collection, record } = edit;
  const storedRecord = serverRecords[collection][record.id];
  const markerField = MARKER_FIELDS[collection];
  const isApplied = (candidate) =>
    candidate.action === 'delete'
      ? !storedRecord
      : Boolean(storedRecord) && storedRecord[markerField] === candidate.record[markerField];
  if (isApplied(edit)) return 'applied';

  const isListed = (refused) =>
    getRecordKey(refused) === getRecordKey(edit) && refused.record.updated_at === record.updated_at;
  if (edit.device.getData().refusedEdits.some(isListed)) return 'not_saved';

  const isRemovedWithVehicle = ({ record: credential }) =>
    collection === 'credentials' &&
    editLog.some((other) => other.action === 'delete' && other.record.id === credential.vehicle_id);
  // Edits of two devices within the latency of one response can be ordered either way.
  const isLater = (other) =>
    other.serialNumber > edit.serialNumber || other.record.updated_at >= record.updated_at;
  const isReplacement = (other) =>
    other !== edit &&
    getRecordKey(other) === getRecordKey(edit) &&
    (other.device === edit.device
      ? other.serialNumber > edit.serialNumber
      : isLater(other) && getOutcome(other, [], serverRecords) !== 'not_saved');
  return isRemovedWithVehicle(edit) || editLog.some(isReplacement) ? 'superseded' : 'lost';
};

const runScenario = async (clockSkews, operations) => {
  const account = await server.runCommand('createAccount');
  const devices = clockSkews.map((clockSkewMs) =>
    Object.assign(createRealDevice(server, account), { clockSkewMs }),
  );
  await Promise.all(devices.map(syncOrThrow));
  const { editLog, runOperation } = createOperationRunner({ devices, account, zoneIds });

  for (const operation of operations) await runOperation(operation);
  for (const device of [...devices, devices[0]]) await syncOrThrow(device);
  await Promise.all(devices.map((device) => device.restart()));

  return { devices, editLog, serverRecords: await getFullSyncRecords(server, account) };
};

it(
  'two devices converge on a full sync, and every edit is applied, superseded or listed as not saved',
  async () => {
    const clockSkew = fc.constantFrom(0, DAY_MS, -DAY_MS);
    const operations = fc.array(operationArbitrary, { minLength: 20, maxLength: 50, size: 'max' });
    const seenOutcomes = new Set();

    const property = fc.asyncProperty(fc.tuple(clockSkew, clockSkew), operations, async (...scenario) => {
      const { devices, editLog, serverRecords } = await runScenario(...scenario);

      for (const device of devices) {
        expect(getShownRecords(device)).toEqual(serverRecords);
        expect(device.getData().pendingEditCount).toBe(0);
      }
      for (const edit of editLog) {
        const outcome = getOutcome(edit, editLog, serverRecords);
        seenOutcomes.add(outcome);
        expect({ outcome, record: edit.record }).not.toMatchObject({ outcome: 'lost' });
        expect(Math.abs(Date.parse(edit.record.updated_at) - edit.realTimeMs)).toBeLessThan(HOUR_MS);
      }
    });
    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });

    expect(seenOutcomes).toEqual(new Set(['applied', 'superseded', 'not_saved']));
  },
  RUN_COUNT * 10_000,
);
