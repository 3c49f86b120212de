import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { backgroundTask } from '../../app/native/backgroundTask.js';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
  registerTaskAsync: jest.fn(async () => {}),
}));

it('defines the task synchronously, and registers it under the same name', () => {
  backgroundTask.register(async () => true);
  const [taskName] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 15 });
});

it.each([
  [true, BackgroundTaskResult.Success],
  [false, BackgroundTaskResult.Failed],
])('reports the outcome %s to the system', async (isSuccess, expectedResult) => {
  await backgroundTask.register(async () => isSuccess);
  const [, runTask] = defineTask.mock.lastCall;
  expect(await runTask()).toBe(expectedResult);
});
