import { useStore } from 'zustand';

import { useRuntime } from '../context/RuntimeContext.jsx';

/** Subscribes to one value of the data store. `selector` must return a stable reference. */
export const useDataStore = (selector) => useStore(useRuntime().dataStore, selector);
