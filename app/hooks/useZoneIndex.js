import { useRuntime } from '../context/RuntimeContext.jsx';
import { useDataStore } from './useDataStore.js';

/** Returns the shared index of all zones. It is empty, and proves nothing, until the cache is complete. */
export const useZoneIndex = () => useDataStore(useRuntime().selectors.selectZoneIndex);
