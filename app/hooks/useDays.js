import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../context/RuntimeContext.jsx';
import { addDays } from '../domain/dates.js';

/** Returns the device's `today` and `tomorrow` as `YYYY-MM-DD`. They move at midnight. */
export const useDays = () => {
  const today = useStore(useRuntime().dateStore, (state) => state.today);
  return useMemo(() => ({ today, tomorrow: addDays(today, 1) }), [today]);
};
