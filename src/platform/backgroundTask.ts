import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { getRuntime } from '../services/getRuntime';
import { refreshInBackground } from '../services/refreshInBackground';
import type { Services } from '../services/services';

const TASK_NAME = 'mirador-refresh';
const MIN_INTERVAL_MINUTES = 60;

/**
 * Call it at module scope of the entry point: Android may start the bundle without mounting a view.
 * iOS starts the bundle only with a scene, so there the task does not run once the app is terminated.
 */
export function registerBackgroundTask(services: Services): void {
  defineTask(TASK_NAME, async () => {
    try {
      await refreshInBackground(await getRuntime(services));
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });
  // The same work runs on each return to the foreground, so the app works without the task.
  registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }).catch(() => undefined);
}
