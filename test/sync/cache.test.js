import { buildContract, buildNotice, buildRule, buildVehicle, buildZone } from '../support/builders.js';
import { createDevice, createSyncedDevice } from '../support/device.js';
import { buildErrorResponse, createFakeApi } from '../support/fakeApi.js';

const records = {
  zones: [buildZone(), buildZone({ id: 'zone-2', name: 'Potsdam' })],
  rules: [buildRule()],
  vehicles: [buildVehicle()],
};

const failLaterPages = (api) =>
  api.handle('GET /sync', ({ params }, respond) =>
    params.page_token ? buildErrorResponse(503, 'service_unavailable') : respond(),
  );

describe('pulling', () => {
  it('starts from the cache with no connection', async () => {
    const { api, device } = await createSyncedDevice({ records });
    const { lastSyncedAt } = device.getData();
    api.setOffline(true);

    await device.restart();
    await device.sync();

    expect(device.getData()).toMatchObject({ records, lastSyncedAt, isCacheComplete: true, isOffline: true });
  });

  it('applies changes and deletions since the cursor', async () => {
    const { api, device } = await createSyncedDevice({ records });
    api.putRecords('notices', [buildNotice()]);
    api.deleteRecords('rules', ['rule-1']);

    await device.sync();

    expect(device.getData().records).toMatchObject({ notices: [buildNotice()], rules: [] });
  });

  it('joins the pages of a sync', async () => {
    const { device } = await createSyncedDevice({ records, pageSize: 2 });
    expect(device.getData().records).toMatchObject(records);
  });

  it('shows no zone while a page of the first sync is missing', async () => {
    const api = createFakeApi({ records, pageSize: 2 });
    failLaterPages(api);
    const device = createDevice({ adapter: api.adapter });

    await device.sync();

    expect(device.getData()).toMatchObject({ isCacheComplete: false, records: { zones: [] } });
  });

  it('applies nothing of a later sync while a page is missing', async () => {
    const { api, device } = await createSyncedDevice({ records, pageSize: 1 });
    api.deleteRecords('rules', ['rule-1']);
    api.putRecords('rules', [buildRule({ id: 'replacement-rule' })]);
    failLaterPages(api);

    await device.sync();

    expect(device.getRecords('rules')).toEqual([buildRule()]);
  });

  it('replaces the cache whole when the scope changes', async () => {
    const { api, device } = await createSyncedDevice({ records });
    api.deleteRecords('vehicles', ['vehicle-1']);
    api.setContract(buildContract({ tier: 'basic' }));

    await device.sync();
    await device.restart();

    expect(device.getData().records).toMatchObject({ zones: records.zones, vehicles: [] });
  });
});

describe('a sync with no changes', () => {
  it('writes only the cursor', async () => {
    const { device } = await createSyncedDevice({ records });
    await device.restart();
    device.storage.writtenKeys.length = 0;

    await device.sync();

    expect(device.storage.writtenKeys).toEqual(['cache/head']);
  });

  it('keeps the reference of every list, index and the contract', async () => {
    const { device } = await createSyncedDevice({ records });
    const getReferences = () => [
      ...Object.values(device.getData().records),
      ...Object.values(device.getData().pendingIds),
      device.getData().refusedEdits,
      device.runtime.getZoneIndex(),
      device.getSession(),
    ];
    const referencesBefore = getReferences();

    await device.sync();

    getReferences().forEach((reference, index) => expect(reference).toBe(referencesBefore[index]));
  });
});

describe('a change to one collection', () => {
  it('keeps the zone index', async () => {
    const { api, device } = await createSyncedDevice({ records });
    const zoneIndex = device.runtime.getZoneIndex();
    api.putRecords('notices', [buildNotice()]);

    await device.sync();

    expect(device.runtime.getZoneIndex()).toBe(zoneIndex);
  });

  it('reaches the verdict lookup', async () => {
    const { api, device } = await createSyncedDevice({ records });
    const query = { vehicle: buildVehicle(), zoneId: 'zone-1', date: buildNotice().effective_date };
    const getStatus = () => device.runtime.getVerdictLookup().getVerdict(query).status;
    expect(getStatus()).toBe('allowed');
    api.putRecords('notices', [buildNotice()]);

    await device.sync();

    expect(getStatus()).toBe('blocked');
  });
});
