import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { backgroundTasks } from '../../src/device/backgroundTasks';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

test.each([
  ['Success', () => Promise.resolve()],
  ['Failed', () => Promise.reject(new Error('Request failed'))],
])('reports %s to the system', async (resultName, runTask) => {
  backgroundTasks.defineTask('sync', runTask);
  const [, executeTask] = TaskManager.defineTask.mock.lastCall;

  expect(await executeTask()).toBe(BackgroundTask.BackgroundTaskResult[resultName]);
});

test('registers a task with an interval in minutes', async () => {
  await backgroundTasks.registerTask('sync');

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith('sync', { minimumInterval: 15 });
});
