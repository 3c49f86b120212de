import axios, { AxiosError } from 'axios';

import { mapCollections } from '../../../app/sync/collections.js';
import { createDevice } from '../../support/device.js';

const sendOverHttp = axios.getAdapter('http');

/** Fails as axios does when the connection drops. */
export const dropConnection = () => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));

/**
 * Creates a device that talks to `server` over HTTP. Replace its `interceptRequest(config, send)` to
 * inject faults; `send` takes changes to the request's axios config.
 */
export const createRealDevice = (server, { token }) => {
  const adapter = (config) =>
    device.interceptRequest(config, (changes) =>
      sendOverHttp({ ...config, baseURL: server.url, proxy: false, ...changes }),
    );
  const device = createDevice({ adapter, token });
  device.restoreNetwork = () => {
    device.interceptRequest = (_config, send) => send();
  };
  device.restoreNetwork();
  return device;
};

/** Syncs, and throws the cause of a failure. */
export const syncOrThrow = async (device) => {
  if (!(await device.sync())) throw device.getData().lastError;
};

/** Returns what `device` shows, as an object of records by id for each collection. */
export const getShownRecords = (device) =>
  mapCollections((collection) => Object.fromEntries(device.getData().recordsById[collection]));

/** Returns what a new device of `account` shows after its first sync. */
export const getFullSyncRecords = async (server, account) => {
  const device = createRealDevice(server, account);
  await syncOrThrow(device);
  return getShownRecords(device);
};
