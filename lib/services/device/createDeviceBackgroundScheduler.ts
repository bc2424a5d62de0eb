import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundScheduler } from '../BackgroundScheduler';

const TASK_NAME = 'steadyleaf-refresh';
const MINIMUM_INTERVAL_MINUTES = 60;

export function createDeviceBackgroundScheduler(): BackgroundScheduler {
  return {
    registerTask(task) {
      defineTask(TASK_NAME, () =>
        task().then(
          () => BackgroundTask.BackgroundTaskResult.Success,
          () => BackgroundTask.BackgroundTaskResult.Failed,
        ),
      );
      // The same jobs run whenever the app opens, and the next launch registers again.
      BackgroundTask.registerTaskAsync(TASK_NAME, {
        minimumInterval: MINIMUM_INTERVAL_MINUTES,
      }).catch((error: unknown) => console.warn(`Could not register task ${TASK_NAME}`, error));
    },
  };
}
