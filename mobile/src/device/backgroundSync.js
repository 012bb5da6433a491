import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'midrail-sync';
// The shortest interval that Android allows. The default is 12 hours.
const INTERVAL_MINUTES = 15;

export const backgroundSync = {
  /** Call at module scope: the system runs the task with no screen mounted. */
  registerTask(runTask) {
    defineTask(TASK_NAME, () =>
      runTask().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
    return registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES });
  },
};
