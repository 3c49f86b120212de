const INTERVAL_MS = 15 * 60_000;

/** Runs the task on a timer while the tab is hidden, which is when the app's own syncing is paused. */
export const backgroundTask = {
  register: async (runTask) => {
    setInterval(() => document.hidden && runTask(), INTERVAL_MS);
  },
};
