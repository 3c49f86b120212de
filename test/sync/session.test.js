import { createFakeContractService } from '../../dev/fakeContract.js';
import { buildContract, buildVehicle } from '../support/builders.js';
import { createDevice, createSyncedDevice } from '../support/device.js';
import { buildErrorResponse, createFakeApi } from '../support/fakeApi.js';

const LOGIN = { email: 'dispatch@example.com', password: 'correct password' };
const records = { vehicles: [buildVehicle()] };
const unsentVehicle = buildVehicle({ id: 'unsent-vehicle', plate: 'TR-9' });

const setUpUnsentEdit = async () => {
  const { api, device } = await createSyncedDevice({ records });
  await device.save('vehicles', unsentVehicle);
  return { api, device };
};

const expireSession = async (api, device) => {
  api.handle('*', () => buildErrorResponse(401, 'unauthenticated'));
  await device.sync();
  api.handle('*', null);
};

describe('signing in', () => {
  it('lasts across a restart with no connection', async () => {
    const api = createFakeApi();
    const device = createDevice({ adapter: api.adapter, token: null });
    await device.runtime.start();
    expect(device.getSession().status).toBe('signed_out');

    await device.runtime.account.signInWithPassword(LOGIN);
    api.setOffline(true);
    await device.restart();

    expect(device.getSession()).toMatchObject({ status: 'signed_in', contract: buildContract() });
  });

  it('is finished by the next sync when the contract did not arrive after a one-time code', async () => {
    const api = createFakeApi();
    const device = createDevice({ adapter: api.adapter, token: null });
    await device.runtime.start();
    api.handle('GET /me/contract', () => buildErrorResponse(503, 'service_unavailable'));
    await expect(device.runtime.account.verifyMagicCode({ code: 'CODE' })).rejects.toMatchObject({
      status: 503,
    });
    api.handle('GET /me/contract', null);

    await device.sync();

    expect(device.getSession().status).toBe('signed_in');
  });

  it('over another session neither shows nor sends the data of that session', async () => {
    const { api, device } = await setUpUnsentEdit();
    api.setContract(buildContract({ user_id: 'user-2' }));

    await device.runtime.account.verifyMagicCode({ code: 'CODE' });
    expect(device.getRecords('vehicles')).toEqual([]);
    await device.sync();

    expect(api.getRecords('vehicles')).toEqual(records.vehicles);
  });
});

describe('a 401', () => {
  it('signs out and removes the token and the cache', async () => {
    const { api, device } = await createSyncedDevice({ records });

    await expireSession(api, device);

    expect(device.getSession()).toMatchObject({ status: 'signed_out', signOutReason: 'session_expired' });
    expect(device.secureStore.items.size).toBe(0);
    expect(device.listStoredKeys('')).toEqual([]);
  });

  it('keeps unsent edits for the next sign-in', async () => {
    const { api, device } = await setUpUnsentEdit();
    await expireSession(api, device);

    await device.runtime.account.signInWithPassword(LOGIN);
    await device.sync();

    expect(api.getRecord('vehicles', unsentVehicle.id)).not.toBeNull();
  });
});

describe('a change of access', () => {
  it('is fetched after a 403 to any request', async () => {
    const { api, device } = await createSyncedDevice();
    api.setContract(buildContract({ tier: 'pro' }));
    api.handle('POST /invites', () => buildErrorResponse(403, 'tier_required'));
    const contractChange = new Promise((resolve) => device.runtime.sessionStore.subscribe(resolve));

    await expect(device.runtime.memberService.createInvite({})).rejects.toMatchObject({ status: 403 });

    expect((await contractChange).contract.tier).toBe('pro');
  });

  it('keeps the cache and unsent edits while the contract is locked', async () => {
    const { api, device } = await setUpUnsentEdit();
    api.setContract(buildContract({ access: 'locked' }));

    await device.sync();

    expect(device.runtime.getAccess().level).toBe('locked');
    expect(device.getData()).toMatchObject({ isCacheComplete: true, pendingEditCount: 1 });
  });

  it('takes the cached fleet from a removed member', async () => {
    const { api, device } = await createSyncedDevice({ records });
    api.setContract(buildContract({ access: 'locked', org_id: null, tier: null, role: null }));

    await device.sync();

    expect(device.getRecords('vehicles')).toEqual([]);
    expect(device.listStoredKeys('cache/')).toEqual([]);
  });

  it('sends no edit to an organisation that the user has joined since', async () => {
    const { api, device } = await setUpUnsentEdit();
    api.setContract(buildContract({ org_id: 'org-2' }));

    await device.sync();

    expect(api.getRecord('vehicles', unsentVehicle.id)).toBeNull();
    expect(device.getData().pendingEditCount).toBe(0);
  });

  it.each([
    ['active', 'full'],
    ['past_due', 'read_only'],
    ['cancelled', 'locked'],
    ['none', 'locked'],
  ])('follows the injected contract service: %s is %s', async (status, level) => {
    const wrapContractService = (contractService) =>
      createFakeContractService({ contractService, tier: 'pro', status });
    const device = createDevice({ adapter: createFakeApi().adapter, wrapContractService });

    await device.sync();

    expect(device.runtime.getAccess()).toMatchObject({ level, tier: 'pro', vehicleLimit: 10 });
  });
});

describe('signing out', () => {
  it('leaves nothing on the device, even with no connection', async () => {
    const { api, device } = await setUpUnsentEdit();
    await device.runtime.preferences.setValue('zoneTypes', ['city']);
    api.setOffline(true);

    await device.runtime.account.signOut();

    expect(device.listStoredKeys('')).toEqual([]);
    expect(device.secureStore.items.size).toBe(0);
    expect(device.runtime.preferences.getValue('zoneTypes', null)).toBeNull();
  });

  it('revokes the token and waits for the listeners', async () => {
    const { api, device } = await createSyncedDevice();
    const listener = jest.fn();
    device.runtime.addSignOutListener(listener);

    await device.runtime.account.signOut();

    expect(listener).toHaveBeenCalledWith('signed_out');
    expect(api.requests.at(-1)).toMatchObject({
      url: '/auth/sign-out',
      headers: { Authorization: expect.any(String) },
    });
  });

  it('during a sync stores nothing of that sync', async () => {
    const { api, device } = await createSyncedDevice({ records });
    api.handle('GET /sync', async (_request, respond) => {
      await device.runtime.account.signOut();
      return respond();
    });

    await device.sync();

    expect(device.listStoredKeys('')).toEqual([]);
    expect(device.getData()).toMatchObject({ records: { vehicles: [] }, lastError: null, isSyncing: false });
  });

  it('does not happen when the server refuses to delete the account', async () => {
    const { api, device } = await createSyncedDevice();
    api.handle('POST /account/delete', () => buildErrorResponse(409, 'last_manager'));

    await expect(device.runtime.account.deleteAccount()).rejects.toMatchObject({ code: 'last_manager' });

    expect(device.getSession().status).toBe('signed_in');
  });
});
