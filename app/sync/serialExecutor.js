/**
 * Creates a function that runs asynchronous tasks one at a time, in call order.
 * A task's rejection goes to its own caller and does not stop later tasks.
 *
 * @returns {<T>(task: () => Promise<T>) => Promise<T>}
 */
export const createSerialExecutor = () => {
  let lastTask = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
};
