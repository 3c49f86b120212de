import { createMemberService } from '../api/memberService.js';
import { getAccess } from '../domain/access.js';
import { toDateString } from '../domain/dates.js';
import { createEditor } from '../sync/editor.js';
import { createSyncScheduler } from '../sync/syncScheduler.js';
import { createAccessErrorHandler } from './accessErrorHandler.js';
import { createAccountActions } from './accountActions.js';
import { createDataStore } from './dataStore.js';
import { createDateTracker } from './dateTracker.js';
import { createPreferences } from './preferences.js';
import { createReplicaManager } from './replicaManager.js';
import { createSelectors, selectSettings } from './selectors.js';
import { createSession } from './session.js';
import { createSyncRunner } from './syncRunner.js';

/**
 * Creates the stores, the session and the sync engine. It needs no React, so a background task can
 * call `await runtime.sync()` and then read the stores.
 *
 * @param {{ apiClient: import('../api/httpClient.js').ApiClient, storage: object, secureStore: object,
 *   contractService: import('../api/contractService.js').ContractService,
 *   crashReporter: { reportError: (error: Error, context: object) => void } }} services
 * @param {{ getDeviceTime?: () => number }} [options] The device's clock, in epoch milliseconds.
 */
export const createRuntime = (services, { getDeviceTime = () => Date.now() } = {}) => {
  const { apiClient, storage, crashReporter } = services;
  const reportError = (error, context) => crashReporter.reportError(error, context);
  const dataStore = createDataStore();
  const dateTracker = createDateTracker(getDeviceTime);
  const selectors = createSelectors();
  const preferences = createPreferences({ storage, reportError });
  const replicaManager = createReplicaManager({ storage, dataStore, reportError });
  const session = createSession({ services, replicaManager, reportError });

  let startPromise = null;
  /** Loads the stored session and data, once. Never rejects: the next sync retries what failed. */
  const start = () => {
    startPromise ??= preferences
      .load()
      .then(session.restore)
      .catch((error) => reportError(error, { operation: 'restore_session' }));
    return startPromise;
  };

  const { sync, requestSync, startAutoSync, stopAutoSync } = createSyncScheduler(
    createSyncRunner({ apiClient, dataStore, session, replicaManager, start, getDeviceTime, reportError }),
  );
  const editor = createEditor({ getReplica: replicaManager.getReplica, getDeviceTime, onEdit: requestSync });

  session.addEndListener(preferences.clear);
  apiClient.addErrorListener(createAccessErrorHandler(session));

  const getSettings = () => selectSettings(dataStore.getState());

  return {
    sessionStore: session.store,
    dataStore,
    dateStore: dateTracker.store,
    preferences,
    selectors,

    start,
    sync,
    /** For the foreground: syncs now, after each edit, periodically, and with backoff after a failure. */
    resume: () => {
      dateTracker.start();
      startAutoSync();
    },
    /** Stops all timers. A sync in progress continues. */
    pause: () => {
      dateTracker.stop();
      stopAutoSync();
      dataStore.setState({ hasSynced: false });
    },
    /** Takes the operating system's word on the connection, so that no request has to fail first. */
    setConnected: (isConnected) => {
      if (!isConnected) dataStore.setState({ isOffline: true });
      else if (dataStore.getState().isOffline) requestSync();
    },
    /** The listener runs after any end of the session, an expired one included. */
    addSignOutListener: session.addEndListener,

    account: createAccountActions({ apiClient, session, requestSync }),
    editor,
    memberService: createMemberService(apiClient),

    getAccess: () => getAccess(session.store.getState().contract, toDateString(getDeviceTime())),
    getRecords: (collection) => dataStore.getState().records[collection],
    getZoneIndex: () => selectors.selectZoneIndex(dataStore.getState()),
    getVerdictLookup: () => selectors.selectVerdictLookup(dataStore.getState()),
    getSettings,
    /** Rejects before the first sync, so that defaults never replace the user's stored settings. */
    updateSettings: (changes) => editor.updateRecord('settings', getSettings().id, changes),
  };
};
