import { createStore } from 'zustand/vanilla';

import { EMPTY_VIEW } from '../sync/recordView.js';

const INITIAL_STATE = {
  ...EMPTY_VIEW,
  isCacheComplete: false,
  /** @type {string | null} Server time of the data, as an ISO timestamp. */
  lastSyncedAt: null,
  isSyncing: false,
  /** True once a sync has succeeded since launch or the last return to the foreground. */
  hasSynced: false,
  /** True when the last sync got no answer from the API, or the device has lost its connection. */
  isOffline: false,
  /** @type {Error | null} Why the last sync failed; an ApiError unless storage failed. */
  lastError: null,
};

/** Creates the store of the records that screens show, and of the state of syncing. */
export const createDataStore = () => createStore(() => INITIAL_STATE);
