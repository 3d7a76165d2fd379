import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { CrashReporter } from './crash-reporter';

const TASK_NAME = 'lanyard.sync';
/** The shortest interval that Android allows. Both systems may wait much longer. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call it at the top level of the entry point, because the system starts a task without any view. */
export function defineBackgroundTask(run: () => Promise<void>, crashReporter: CrashReporter): void {
  defineTask(TASK_NAME, async () => {
    try {
      await run();
      return BackgroundTaskResult.Success;
    } catch (error) {
      crashReporter.captureError(error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(
    crashReporter.captureError,
  );
}
