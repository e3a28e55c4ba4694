/** A browser runs nothing in the background. `window.runBackgroundTask()` runs the task once. */
export const backgroundTasks = {
  defineTask: (_taskName, runTask) => {
    window.runBackgroundTask = runTask;
  },
  registerTask: async () => {},
};
