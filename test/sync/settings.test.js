import { followDeviceSettings } from '../../app/store/deviceSettings.js';
import { createDevice, createSyncedDevice } from '../support/device.js';
import { createFakeApi } from '../support/fakeApi.js';

const POLISH_DEVICE = { language: 'pl', timeZone: 'Europe/Warsaw' };

/** The first sync finds the difference, and the second sends it. */
const syncTwice = async (device) => {
  await device.sync();
  await device.sync();
};

const setUpFreshDevice = (storedSettings) => {
  const api = createFakeApi({ records: { settings: [storedSettings] } });
  const device = createDevice({ adapter: api.adapter });
  followDeviceSettings(device.runtime, POLISH_DEVICE);
  return { api, device };
};

describe('following the device', () => {
  it('writes the time zone and language of a fresh device, and keeps the other settings', async () => {
    const { api, device } = setUpFreshDevice({ alert_time: '06:15' });
    await syncTwice(device);
    expect(api.getRecords('settings')).toMatchObject([
      { alert_time: '06:15', language: 'pl', time_zone: 'Europe/Warsaw' },
    ]);
  });

  it('keeps a language that the user chose', async () => {
    const { api, device } = setUpFreshDevice({ language: 'de', follows_device_language: false });
    await syncTwice(device);
    expect(api.getRecords('settings')).toMatchObject([{ language: 'de', time_zone: 'Europe/Warsaw' }]);
  });

  it('returns to the device language when the user follows it again', async () => {
    const { device } = setUpFreshDevice({ language: 'de', follows_device_language: false });
    await syncTwice(device);

    await device.runtime.updateSettings({ follows_device_language: true });
    await device.sync();

    expect(device.runtime.getSettings().language).toBe('pl');
  });

  it('does not undo a change from another device with an outdated cache', async () => {
    const { api, device } = await createSyncedDevice();
    api.putRecords('settings', [{ alert_time: '06:15' }]);
    await device.restart();

    followDeviceSettings(device.runtime, POLISH_DEVICE);
    await syncTwice(device);

    expect(api.getRecords('settings')).toMatchObject([{ alert_time: '06:15', language: 'pl' }]);
  });

  it('waits for a sync after a time in the background', async () => {
    const { api, device } = await createSyncedDevice();
    device.runtime.pause();
    api.putRecords('settings', [{ alert_time: '06:15' }]);

    followDeviceSettings(device.runtime, POLISH_DEVICE);
    await syncTwice(device);

    expect(api.getRecords('settings')).toMatchObject([{ alert_time: '06:15', language: 'pl' }]);
  });

  it('does not repeat a refused write', async () => {
    const { api, device } = setUpFreshDevice({});
    api.refuseWrites({ status: 400, code: 'invalid_request', field: 'time_zone' });

    await syncTwice(device);
    await syncTwice(device);

    expect(api.requests.filter(({ method }) => method === 'PUT')).toHaveLength(1);
  });
});

describe('updating', () => {
  it('keeps both of two changes made at once', async () => {
    const { device } = await createSyncedDevice();
    const { updateSettings, getSettings } = device.runtime;

    await Promise.all([updateSettings({ weight_unit: 'kg' }), updateSettings({ distance_unit: 'mi' })]);

    expect(getSettings()).toMatchObject({ weight_unit: 'kg', distance_unit: 'mi' });
  });

  it('is rejected before the stored settings have arrived', async () => {
    const { device } = setUpFreshDevice({});
    await device.runtime.start();
    await expect(device.runtime.updateSettings({ weight_unit: 'kg' })).rejects.toThrow('not cached');
  });

  it('a device preference lasts across a restart', async () => {
    const { device } = await createSyncedDevice();
    await device.runtime.preferences.setValue('zoneTypes', ['city']);

    await device.restart();

    expect(device.runtime.preferences.getValue('zoneTypes')).toEqual(['city']);
  });
});
