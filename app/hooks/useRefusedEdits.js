import { useShallow } from 'zustand/react/shallow';

import { useRuntime } from '../context/RuntimeContext.jsx';
import { useDataStore } from './useDataStore.js';

/** Returns the "Not saved" list. `retryEdits` and `discardEdits` take a list of edit ids. */
export const useRefusedEdits = () => {
  const { retryEdits, discardEdits } = useRuntime().editor;
  return useDataStore(useShallow(({ refusedEdits }) => ({ refusedEdits, retryEdits, discardEdits })));
};
