import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { buildVehicle } from '../support/builders.js';
import { createRealDevice, getFullSyncRecords, getShownRecords, syncOrThrow } from './support/realDevice.js';
import { startRealServer } from './support/realServer.js';

let server;

beforeAll(async () => {
  server = await startRealServer();
  await server.runCommand('createZone');
});

afterAll(() => server?.stop());

const buildFleet = (count, platePrefix = 'TR') =>
  Array.from({ length: count }, (_, index) =>
    buildVehicle({ id: randomUUID(), plate: `${platePrefix}-${index}` }),
  );

const listPlates = ({ vehicles }) =>
  Object.values(vehicles)
    .map(({ plate }) => plate)
    .sort();

const setUpDevice = async (accountOptions) => {
  const account = await server.runCommand('createAccount', accountOptions);
  const device = createRealDevice(server, account);
  await syncOrThrow(device);
  return { account, device };
};

/** Syncs while a local server with `handleRequest` receives the writes instead of the API. */
const syncWithWritesDiverted = async (device, handleRequest, configChanges) => {
  const otherServer = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(otherServer, 'listening');
  const baseURL = `http://127.0.0.1:${otherServer.address().port}`;
  device.interceptRequest = ({ method }, send) => send(method === 'put' ? { baseURL, ...configChanges } : {});
  await device.sync();
  device.restoreNetwork();
  otherServer.close();
  otherServer.closeAllConnections();
};

it.each([200, 401, 403, 404])(
  'keeps the session and the edit behind a captive portal that answers %i',
  async (status) => {
    const { account, device } = await setUpDevice();
    await device.runtime.editor.saveRecords('vehicles', buildFleet(1));

    await syncWithWritesDiverted(device, (_request, response) => {
      response.writeHead(status, { 'Content-Type': 'text/html' }).end('<h1>Welcome to the truck stop</h1>');
    });
    expect(device.getData()).toMatchObject({ isOffline: true, pendingEditCount: 1, refusedEdits: [] });

    await syncOrThrow(device);
    expect(listPlates(await getFullSyncRecords(server, account))).toEqual(['TR-0']);
  },
);

it('falls back to the cache when a request times out', async () => {
  const { device } = await setUpDevice();
  await device.runtime.editor.saveRecords('vehicles', buildFleet(1));

  await syncWithWritesDiverted(device, () => {}, { timeout: 50 });

  expect(device.getData()).toMatchObject({
    isOffline: true,
    lastError: { code: 'timeout' },
    pendingEditCount: 1,
  });
  expect(device.getRecords('zones')).toHaveLength(1);
});

it('loses no edit when the server is killed in the middle of writes', async () => {
  const { account, device } = await setUpDevice();
  await device.runtime.editor.saveRecords('vehicles', buildFleet(20));
  let writeCount = 0;
  let killing;
  device.interceptRequest = ({ method }, send) => {
    if (method !== 'put' || ++writeCount !== 10) return send();
    // The kill follows the upload, so the write may be unread, in its transaction or committed.
    return send({ onUploadProgress: () => (killing ??= server.kill()) });
  };

  expect(await device.sync()).toBe(false);
  await killing;
  await server.launch();
  device.restoreNetwork();
  await syncOrThrow(device);

  expect(device.getData().refusedEdits).toEqual([]);
  expect(listPlates(await getFullSyncRecords(server, account))).toHaveLength(20);
});

it('syncs afresh after a restored backup, and sends the edits that were still queued', async () => {
  const { account, device } = await setUpDevice({ vehicles: [{ plate: 'OLD-0' }] });
  const runWhileStopped = async (command) => {
    await server.kill();
    await server.runCommand(command);
    await server.launch();
  };
  await runWhileStopped('createBackup');
  await device.runtime.editor.saveRecords('vehicles', buildFleet(1, 'UNDONE'));
  await syncOrThrow(device);
  await device.runtime.editor.saveRecords('vehicles', buildFleet(1, 'QUEUED'));

  await runWhileStopped('restoreBackup');
  await syncOrThrow(device);

  expect(listPlates(getShownRecords(device))).toEqual(['OLD-0', 'QUEUED-0']);
  expect(getShownRecords(device)).toEqual(await getFullSyncRecords(server, account));
});

it('lists the vehicles above the Pro limit as not saved', async () => {
  const { device } = await setUpDevice({ tier: 'pro' });
  await device.runtime.editor.saveRecords('vehicles', buildFleet(11));

  await syncOrThrow(device);

  expect(device.getRecords('vehicles')).toHaveLength(10);
  expect(device.getData().refusedEdits).toMatchObject([{ error: { code: 'vehicle_limit_reached' } }]);
});

it('takes the cached fleet from a member at the first request after their removal', async () => {
  const manager = await setUpDevice({ vehicles: [{}] });
  const driver = await setUpDevice({ role: 'driver', orgId: manager.account.orgId });
  expect(driver.device.getRecords('vehicles')).toHaveLength(1);

  await manager.device.runtime.memberService.removeMember(driver.account.memberId);
  await driver.device.sync();

  expect(driver.device.runtime.getAccess().level).toBe('locked');
  expect(driver.device.listStoredKeys('cache/')).toEqual([]);
});

it('signs out with a session that another device has ended by setting the password', async () => {
  const { account, device } = await setUpDevice();
  const otherDevice = createRealDevice(server, { token: null });
  await otherDevice.runtime.account.signInWithPassword({ email: account.email, password: account.password });

  await otherDevice.runtime.account.setPassword({ password: 'a new password' });
  await device.sync();

  expect(device.getSession()).toMatchObject({ status: 'signed_out', signOutReason: 'session_expired' });
});
