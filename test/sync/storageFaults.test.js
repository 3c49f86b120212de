import { buildNotice, buildRule, buildVehicle, buildZone } from '../support/builders.js';
import { createDevice, createSyncedDevice } from '../support/device.js';
import { createFakeApi } from '../support/fakeApi.js';

const records = { zones: [buildZone()], rules: [buildRule()], notices: [buildNotice()] };
const secondVehicle = buildVehicle({ id: 'vehicle-2', plate: 'TR-2' });

const throwStorageError = () => {
  throw new Error('Storage is unavailable');
};
const changeLastDigit = (text) => text.replace(/\d(?=\D*$)/, (digit) => Number(digit) ^ 1);
const listIds = (list) => list.map(({ id }) => id).sort();

/** Syncs, edits and syncs again. Resolves with the ids of the vehicles whose save succeeded. */
const runWorkday = async (api, device) => {
  const savedIds = [];
  const saveVehicle = (vehicle) =>
    device.save('vehicles', vehicle).then(
      () => savedIds.push(vehicle.id),
      () => {},
    );

  await device.sync();
  await saveVehicle(buildVehicle());
  api.putRecords('zones', [buildZone({ id: 'zone-2' })]);
  api.putRecords('rules', [buildRule({ id: 'rule-2', zone_id: 'zone-2' })]);
  await device.sync();
  await saveVehicle(secondVehicle);
  return savedIds;
};

const countWorkdayWrites = async () => {
  const api = createFakeApi({ records });
  const device = createDevice({ adapter: api.adapter });
  await runWorkday(api, device);
  return device.storage.writtenKeys.length;
};

describe('failing each storage write in turn', () => {
  it.each([
    ['alone', (writeIndex, failingIndex) => writeIndex === failingIndex],
    ['with all later ones, as in a crash', (writeIndex, failingIndex) => writeIndex >= failingIndex],
  ])('%s loses no saved edit and shows no zone without its rule', async (_name, shouldFail) => {
    const writeCount = await countWorkdayWrites();
    expect(writeCount).toBeGreaterThan(15);

    for (let failingIndex = 0; failingIndex < writeCount; failingIndex += 1) {
      const api = createFakeApi({ records });
      const device = createDevice({ adapter: api.adapter });
      let writeIndex = 0;
      device.storage.beforeWrite = () => shouldFail(writeIndex++, failingIndex) && throwStorageError();
      const savedIds = await runWorkday(api, device);
      device.storage.beforeWrite = () => {};

      await device.restart();
      const { zones, rules, vehicles } = device.getData().records;
      expect(rules.map((rule) => rule.zone_id).sort()).toEqual(listIds(zones));
      if (device.getData().isCacheComplete) expect(listIds(vehicles)).toEqual(savedIds);

      expect(await device.sync()).toBe(true);
      await device.restart();
      expect(listIds(api.getRecords('vehicles'))).toEqual(savedIds);
      expect(listIds(device.getRecords('vehicles'))).toEqual(savedIds);
      expect(listIds(device.getRecords('zones'))).toEqual(['zone-1', 'zone-2']);
    }
  });

  it('rejects the save and does not show the edit', async () => {
    const { device } = await createSyncedDevice();
    device.storage.beforeWrite = throwStorageError;

    await expect(device.save('vehicles', buildVehicle())).rejects.toThrow('Storage is unavailable');

    expect(device.getRecords('vehicles')).toEqual([]);
  });
});

describe('damaging each cache row in turn', () => {
  it.each([
    ['truncated', (rows, key) => rows.set(key, rows.get(key).slice(0, -5))],
    ['replaced by an empty list', (rows, key) => rows.set(key, '[]')],
    ['changed in one digit', (rows, key) => rows.set(key, changeLastDigit(rows.get(key)))],
    ['missing', (rows, key) => rows.delete(key)],
  ])('a row that is %s gives no verdict until a full sync, and loses no edit', async (_name, damageRow) => {
    const cacheKeys = (await createSyncedDevice({ records })).device.listStoredKeys('cache/');
    expect(cacheKeys.length).toBeGreaterThan(4);

    for (const key of cacheKeys) {
      const { api, device } = await createSyncedDevice({ records });
      await device.save('vehicles', buildVehicle());
      damageRow(device.storage.rows, key);

      await device.restart();
      expect(device.getData()).toMatchObject({ isCacheComplete: false, records: { zones: [] } });

      await device.sync();
      await device.restart();
      expect(device.getData()).toMatchObject({ isCacheComplete: true, records });
      expect(api.getRecords('vehicles')).toHaveLength(1);
    }
  });
});

describe('a damaged queue row', () => {
  const setUpDamagedRow = async () => {
    const { api, device } = await createSyncedDevice();
    await device.save('vehicles', buildVehicle());
    await device.save('vehicles', secondVehicle);
    device.storage.rows.set(device.listStoredKeys('queue/')[0], '[{"collection":"vehi');
    await device.restart();
    await device.sync();
    return { api, device };
  };

  it('is listed as not saved, and the other edits are sent', async () => {
    const { api, device } = await setUpDamagedRow();
    expect(device.getData().refusedEdits).toMatchObject([
      { collection: 'vehicles', error: { code: 'edit_unreadable' } },
    ]);
    expect(listIds(api.getRecords('vehicles'))).toEqual(['vehicle-2']);
  });

  it('is not sent when it still parses', async () => {
    const { api, device } = await createSyncedDevice();
    await device.save('vehicles', buildVehicle({ euro_standard: 4 }));
    const { rows } = device.storage;
    const [key] = device.listStoredKeys('queue/');
    rows.set(key, rows.get(key).replace('"euro_standard":4', '"euro_standard":6'));

    await device.restart();
    await device.sync();

    expect(api.getRecords('vehicles')).toEqual([]);
    expect(device.getData().refusedEdits).toMatchObject([{ error: { code: 'edit_unreadable' } }]);
  });

  it('can be discarded', async () => {
    const { device } = await setUpDamagedRow();
    await device.runtime.editor.discardEdits([device.getData().refusedEdits[0].id]);
    expect(device.listStoredKeys('queue/')).toEqual([]);
  });
});

describe('a failure to read at launch', () => {
  it('does not let a new edit overwrite the unread queue', async () => {
    const { api, device } = await createSyncedDevice();
    await device.save('vehicles', buildVehicle());
    device.storage.beforeRead = (key) => key.startsWith('queue/') && throwStorageError();
    await device.restart();
    device.storage.beforeRead = () => {};

    await device.save('vehicles', secondVehicle);
    await device.sync();

    expect(listIds(api.getRecords('vehicles'))).toEqual(['vehicle-1', 'vehicle-2']);
  });

  it('of the token keeps the cache, and the next sync restores the session', async () => {
    const { device } = await createSyncedDevice({ records });
    jest.spyOn(device.secureStore, 'getItem').mockImplementationOnce(throwStorageError);
    await device.restart();
    expect(device.listStoredKeys('cache/head')).toHaveLength(1);

    await device.sync();

    expect(device.getSession().status).toBe('signed_in');
  });

  it('of a damaged contract is repaired from the server', async () => {
    const { device } = await createSyncedDevice({ records });
    device.storage.rows.set('contract/v1', '{"user_id');

    await device.restart();

    expect(device.getSession().status).toBe('signed_in');
    expect(device.getData().records).toMatchObject(records);
  });
});
