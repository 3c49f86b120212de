import { SYNC_INTERVAL_MS } from '../../app/sync/syncScheduler.js';
import { buildVehicle } from '../support/builders.js';
import { createSyncedDevice } from '../support/device.js';
import { buildErrorResponse } from '../support/fakeApi.js';

const countRequests = (api, url) => api.requests.filter((request) => request.url === url).length;

const setUpForeground = async () => {
  const { api, device } = await createSyncedDevice();
  device.runtime.resume();
  await jest.advanceTimersByTimeAsync(0);
  api.requests.length = 0;
  return { api, device };
};

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 12, 23, 58, 30) });
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('shares one run between the calls that wait for it', async () => {
  const { api, device } = await setUpForeground();
  await Promise.all([device.sync(), device.sync(), device.sync()]);
  expect(countRequests(api, '/sync')).toBe(1);
});

it('rechecks the contract and syncs periodically in the foreground', async () => {
  const { api } = await setUpForeground();
  await jest.advanceTimersByTimeAsync(3 * SYNC_INTERVAL_MS);
  expect([countRequests(api, '/me/contract'), countRequests(api, '/sync')]).toEqual([3, 3]);
});

it('leaves no timer running in the background', async () => {
  const { device } = await setUpForeground();
  device.runtime.pause();
  await device.sync();
  expect(jest.getTimerCount()).toBe(0);
});

it('sends an edit at once', async () => {
  const { api, device } = await setUpForeground();
  await device.save('vehicles', buildVehicle());
  await jest.advanceTimersByTimeAsync(0);
  expect(api.getRecords('vehicles')).toHaveLength(1);
});

it('doubles the delay after each failure, up to the sync interval', async () => {
  const { api, device } = await setUpForeground();
  const attemptTimes = [];
  api.handle('*', () => {
    attemptTimes.push(Date.now() / 1000);
    return buildErrorResponse(503, 'service_unavailable');
  });

  await device.sync();
  await jest.advanceTimersByTimeAsync(4 * SYNC_INTERVAL_MS);

  const delays = attemptTimes.slice(1).map((time, index) => time - attemptTimes[index]);
  expect(delays).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

it('reports a lasting failure once', async () => {
  const { api, device } = await setUpForeground();
  api.handle('*', () => buildErrorResponse(500, 'internal_error'));
  await jest.advanceTimersByTimeAsync(2 * SYNC_INTERVAL_MS);
  expect(device.reports).toMatchObject([{ operation: 'sync', error: { status: 500 } }]);
});

it('shows a lost connection at once, and syncs when it returns', async () => {
  const { api, device } = await setUpForeground();
  device.runtime.setConnected(false);
  expect(device.getData().isOffline).toBe(true);

  device.runtime.setConnected(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(countRequests(api, '/sync')).toBe(1);
  expect(device.getData().isOffline).toBe(false);
});

it('moves the date at midnight', async () => {
  const { device } = await setUpForeground();
  await jest.advanceTimersByTimeAsync(89_999);
  expect(device.runtime.dateStore.getState().today).toBe('2027-01-12');

  await jest.advanceTimersByTimeAsync(1);

  expect(device.runtime.dateStore.getState().today).toBe('2027-01-13');
});
