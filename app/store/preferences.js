import { createStore } from 'zustand/vanilla';

import { createSerialExecutor } from '../sync/serialExecutor.js';
import { parseRow } from '../sync/storageRows.js';

const PREFERENCES_KEY = 'preferences/v1';

/**
 * Small values that stay on this device, such as the map's layers. A storage failure is reported
 * and otherwise ignored: the value then lasts until the app closes.
 *
 * @param {{ storage: object, reportError: (error: Error, context: object) => void }} options
 */
export const createPreferences = ({ storage, reportError }) => {
  const store = createStore(() => ({}));
  const runSerially = createSerialExecutor();
  const runTask = (task) =>
    runSerially(task).catch((error) => reportError(error, { operation: 'store_preferences' }));
  const writeState = () => runTask(() => storage.setItem(PREFERENCES_KEY, JSON.stringify(store.getState())));

  return {
    store,
    load: () =>
      runTask(async () => {
        const storedValues = parseRow(await storage.getItem(PREFERENCES_KEY));
        store.setState((newerValues) => ({ ...storedValues, ...newerValues }));
      }),
    getValue: (key, defaultValue) => store.getState()[key] ?? defaultValue,
    /** Resolves when the value is on disk. */
    setValue: (key, value) => {
      store.setState({ [key]: value });
      return writeState();
    },
    clear: () => {
      store.setState({}, true);
      return runTask(() => storage.removeItem(PREFERENCES_KEY));
    },
  };
};
