import { useShallow } from 'zustand/react/shallow';

import { useRuntime } from '../context/RuntimeContext.jsx';
import { useDataStore } from './useDataStore.js';

/** Returns the "Not saved" list. `retryEdit` and `discardEdit` take an edit's `id`. */
export const useRefusedEdits = () => {
  const { retryEdit, discardEdit } = useRuntime().editor;
  return useDataStore(useShallow(({ refusedEdits }) => ({ refusedEdits, retryEdit, discardEdit })));
};
