import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const AT_MOST_EVERY_MINUTES = 4 * 60;

/**
 * Call it as the app loads, since the system can start the task with no screen. The result asks the
 * system to run the task now and then, at times of its own choosing.
 */
export function defineBackgroundTask(name: string, succeeds: () => Promise<boolean>): () => Promise<void> {
  defineTask(name, async () =>
    (await succeeds().catch(() => false)) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
  return () => registerTaskAsync(name, { minimumInterval: AT_MOST_EVERY_MINUTES });
}
