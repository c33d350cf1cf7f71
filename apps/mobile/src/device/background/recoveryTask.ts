import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import pLimit from 'p-limit';

const TASK = 'railside-upload-recovery';
const SHORTEST_INTERVAL_MINUTES = 15;

/** Each of the library's calls first asks whether the task is registered, so two must not overlap. */
const inTurn = pLimit(1);

/**
 * Call it as the bundle loads: Android may start the app for this alone, with no screen. On iOS it
 * runs only in an app that is still in memory, since Expo starts JavaScript only for a screen.
 */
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
  return inTurn(() =>
    wanted
      ? BackgroundTask.registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES })
      : BackgroundTask.unregisterTaskAsync(TASK),
  );
}
