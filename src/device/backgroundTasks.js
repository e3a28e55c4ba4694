import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

// The shortest interval that Android allows. iOS chooses its own, usually longer.
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundTasks = {
  /** Must run at module load, because a headless start renders no component. */
  defineTask: (taskName, runTask) =>
    TaskManager.defineTask(taskName, async () => {
      try {
        await runTask();
        return BackgroundTask.BackgroundTaskResult.Success;
      } catch {
        return BackgroundTask.BackgroundTaskResult.Failed;
      }
    }),

  registerTask: (taskName) =>
    BackgroundTask.registerTaskAsync(taskName, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
};
