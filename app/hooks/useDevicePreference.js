import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../context/RuntimeContext.jsx';

/**
 * Returns `[value, setValue]` for a JSON value that is kept on this device until sign-out.
 * As with `useState`, only the first render's `defaultValue` counts.
 */
export const useDevicePreference = (key, defaultValue) => {
  const { preferences } = useRuntime();
  const [initialDefault] = useState(defaultValue);
  const value = useStore(preferences.store, (state) => state[key] ?? initialDefault);
  const setValue = useCallback((newValue) => preferences.setValue(key, newValue), [preferences, key]);
  return [value, setValue];
};
