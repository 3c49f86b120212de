import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'sync-alerts';
// The shortest interval that Android accepts. Both systems treat it as a minimum, with no guarantee.
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundTask = {
  /**
   * Has the operating system call `runTask` periodically, also while the app is closed. The task is defined
   * synchronously, and the system looks it up right after loading the bundle, so call this at module scope.
   * @param {() => Promise<boolean>} runTask Resolves with false after a failure.
   */
  register: (runTask) => {
    defineTask(TASK_NAME, async () =>
      (await runTask()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
    );
    return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
  },
};
