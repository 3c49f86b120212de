import { useMemo } from 'react';
import uuid from 'react-native-uuid';

import { useRuntime } from '../context/RuntimeContext.jsx';

const createId = () => uuid.v4();

/** Returns the write functions. Each resolves when the edit is on disk, and rejects if it is not. */
export const useEdits = () => {
  const { editor } = useRuntime();
  return useMemo(() => {
    const { saveRecord, saveRecords, deleteRecord } = editor;
    return { saveRecord, saveRecords, deleteRecord, createId };
  }, [editor]);
};
