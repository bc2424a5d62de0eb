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
      void BackgroundTask.registerTaskAsync(TASK_NAME, {
        minimumInterval: MINIMUM_INTERVAL_MINUTES,
      });
    },
  };
}
