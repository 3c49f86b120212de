import { useRef } from 'react';

/**
 * Returns `runExclusively(task)`, which ignores calls while an earlier task is pending. A button becomes
 * busy only at the next render, so two queued presses would both save and both go back.
 */
export const useExclusiveRunner = () => {
  const isRunning = useRef(false);
  return async (task) => {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      await task();
    } finally {
      isRunning.current = false;
    }
  };
};
