import { useShallow } from 'zustand/react/shallow';

import { useRuntime } from '../context/RuntimeContext.jsx';
import { selectSettings } from '../store/selectors.js';
import { useDataStore } from './useDataStore.js';

/** Returns the user's settings. Before the first sync they are defaults, and `updateSettings` rejects. */
export const useSettings = () => {
  const { updateSettings } = useRuntime();
  return useDataStore(useShallow((state) => ({ settings: selectSettings(state), updateSettings })));
};
