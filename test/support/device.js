import { createContractService } from '../../app/api/contractService.js';
import { createApiClient } from '../../app/api/httpClient.js';
import { createRuntime } from '../../app/store/runtime.js';
import { createFakeApi, FAKE_TOKEN } from './fakeApi.js';
import { createMemorySecureStore, createMemoryStorage } from './memoryStorage.js';

/**
 * A phone without its screens: the real runtime over storage in memory.
 *
 * @param {{ adapter?: Function, baseUrl?: string, timeoutMs?: number, token?: string | null,
 *   storage?: object, wrapContractService?: Function }} options
 */
export const createDevice = ({
  adapter,
  baseUrl = 'http://api.invalid',
  timeoutMs,
  token = FAKE_TOKEN,
  storage = createMemoryStorage(),
  wrapContractService = (contractService) => contractService,
}) => {
  const secureStore = createMemorySecureStore({ token });
  const reports = [];
  const crashReporter = { reportError: (error, context) => reports.push({ error, ...context }) };

  const launchRuntime = () => {
    const apiClient = createApiClient({ baseUrl, adapter, timeoutMs });
    const contractService = wrapContractService(createContractService(apiClient));
    const services = { apiClient, storage, secureStore, contractService, crashReporter };
    return createRuntime(services, { getDeviceTime: () => Date.now() + device.clockSkewMs });
  };

  const device = {
    storage,
    secureStore,
    reports,
    clockSkewMs: 0,
    /** Drops everything in memory, as when the app is killed, and loads what is on disk. */
    restart: async () => {
      device.runtime = launchRuntime();
      await device.runtime.start();
    },
    sync: () => device.runtime.sync(),
    save: (collection, record) => device.runtime.editor.saveRecord(collection, record),
    remove: (collection, id) => device.runtime.editor.deleteRecord(collection, id),
    getData: () => device.runtime.dataStore.getState(),
    getSession: () => device.runtime.sessionStore.getState(),
    getRecords: (collection) => device.runtime.getRecords(collection),
    listStoredKeys: (prefix) => [...storage.rows.keys()].filter((key) => key.startsWith(prefix)),
  };
  device.runtime = launchRuntime();
  return device;
};

/** Creates a fake API from `apiOptions`, and a device that has synced with it. */
export const createSyncedDevice = async (apiOptions) => {
  const api = createFakeApi(apiOptions);
  const device = createDevice({ adapter: api.adapter });
  if (!(await device.sync())) throw device.getData().lastError;
  return { api, device };
};
