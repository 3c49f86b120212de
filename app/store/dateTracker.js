import { createStore } from 'zustand/vanilla';

import { toDateString } from '../domain/dates.js';

const MINUTE_MS = 60_000;

/**
 * Keeps the device's date in a store. It checks on every full minute, because one timer set for
 * midnight would miss a change of clock or time zone.
 *
 * @param {() => number} getDeviceTime
 */
export const createDateTracker = (getDeviceTime) => {
  const store = createStore(() => ({ today: toDateString(getDeviceTime()) }));
  let timer = null;

  const stop = () => clearTimeout(timer);

  const start = () => {
    stop();
    const time = getDeviceTime();
    const today = toDateString(time);
    if (today !== store.getState().today) store.setState({ today });
    timer = setTimeout(start, MINUTE_MS - (time % MINUTE_MS));
  };

  return { store, start, stop };
};
