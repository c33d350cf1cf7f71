import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK = 'railside-upload-recovery';
const SHORTEST_INTERVAL_MINUTES = 15;

/** Call it as the bundle loads: the system may start the app for this alone, with no screen. */
export function defineRecoveryTask(recover: () => Promise<void>): void {
  TaskManager.defineTask(TASK, () =>
    recover().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
}

/** Has the system wake the app now and then, for as long as there is something to send. */
export function wantRecovery(wanted: boolean): Promise<void> {
  return wanted
    ? BackgroundTask.registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES })
    : BackgroundTask.unregisterTaskAsync(TASK);
}
