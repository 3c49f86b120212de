export const SYNC_INTERVAL_MS = 5 * 60_000;
const FIRST_RETRY_DELAY_MS = 2_000;

/** Exponential backoff with jitter, so that a fleet's phones do not retry in step. */
const getRetryDelay = (failureCount) =>
  Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), SYNC_INTERVAL_MS) * (1 - Math.random() / 2);

/**
 * Runs one sync at a time and, while automatic syncing is on, schedules the next.
 *
 * @param {() => Promise<boolean>} runSync Resolves with false after a failure; never rejects.
 */
export const createSyncScheduler = (runSync) => {
  let lastRun = Promise.resolve();
  let waitingRun = null;
  let isAutomatic = false;
  let failureCount = 0;
  let timer = null;

  const startRun = async () => {
    waitingRun = null;
    clearTimeout(timer);
    const isSuccess = await runSync();
    failureCount = isSuccess ? 0 : failureCount + 1;
    if (isAutomatic) {
      timer = setTimeout(sync, isSuccess ? SYNC_INTERVAL_MS : getRetryDelay(failureCount));
    }
    return isSuccess;
  };

  /** Resolves with the outcome of a run that starts after this call. Waiting calls share it. */
  const sync = () => {
    waitingRun ??= lastRun.then(startRun);
    lastRun = waitingRun;
    return waitingRun;
  };

  return {
    sync,
    /** Syncs only while automatic syncing is on. */
    requestSync: () => {
      if (isAutomatic) sync();
    },
    startAutoSync: () => {
      isAutomatic = true;
      failureCount = 0;
      sync();
    },
    stopAutoSync: () => {
      isAutomatic = false;
      clearTimeout(timer);
    },
  };
};
