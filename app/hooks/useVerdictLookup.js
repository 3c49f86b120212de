import { useRuntime } from '../context/RuntimeContext.jsx';
import { useDataStore } from './useDataStore.js';

/** Returns the shared verdict lookup over the cached records. */
export const useVerdictLookup = () => useDataStore(useRuntime().selectors.selectVerdictLookup);
