import { SECOND } from '@railside/domain/core';
import pLimit from 'p-limit';
import { AppState, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import type { ForegroundJob, ForegroundNotice } from './foregroundService.types';

export type { ForegroundJob, ForegroundNotice };

const SERVICE_TYPES = { lesson: 'microphone', upload: 'dataSync' } as const;
/** The first job that is held writes the notification. */
const JOBS: ForegroundJob[] = ['lesson', 'upload'];

/** Android gives a service this long to show its notification. */
const START_DEADLINE = 10 * SECOND;

const held = new Map<ForegroundJob, ForegroundNotice>();
let startedFor: ForegroundJob[] = [];
const inTurn = pLimit(1);

function notification({ title, body, progress }: ForegroundNotice) {
  return {
    taskTitle: title,
    taskDesc: body,
    progressBar: progress === undefined ? undefined : { max: 100, value: progress * 100 },
  };
}

/**
 * Resolves once the service is in the foreground, which is when its task begins. The library answers
 * sooner, and Android kills an app that stops a service in between.
 */
async function start(jobs: ForegroundJob[], notice: ForegroundNotice): Promise<void> {
  let begin = (): void => undefined;
  const begun = new Promise<void>((resolve) => (begin = resolve));
  const task = (): Promise<void> => new Promise(() => begin());
  await BackgroundService.start(task, {
    taskName: 'railside',
    // The status bar shows only an icon's outline, and the launcher's is a filled shape.
    taskIcon: { name: 'notification_icon', type: 'drawable' },
    foregroundServiceType: jobs.map((job) => SERVICE_TYPES[job]),
    ...notification(notice),
  });
  startedFor = jobs;
  const deadline = setTimeout(begin, START_DEADLINE);
  await begun;
  clearTimeout(deadline);
}

async function stop(): Promise<void> {
  if (startedFor.length === 0) return;
  startedFor = [];
  await BackgroundService.stop();
}

async function reconcile(): Promise<void> {
  const jobs = JOBS.filter((job) => held.has(job));
  const notice = jobs[0] && held.get(jobs[0]);
  if (!notice) return stop();

  // Changing the service's types means starting it again, which Android refuses to an app that is
  // out of sight. The running service then stays, so that a lesson keeps its microphone.
  const mayStart = Platform.OS === 'ios' || AppState.currentState === 'active';
  if (mayStart && jobs.join() !== startedFor.join()) {
    await stop();
    await start(jobs, notice);
  } else if (startedFor.length > 0) {
    await BackgroundService.updateNotification(notification(notice));
  }
}

AppState.addEventListener('change', (state) => {
  if (state === 'active' && held.size > 0) inTurn(reconcile).catch(console.warn);
});

// iOS has ended the grace period, and the library has ended its task.
BackgroundService.on('expiration', () => {
  startedFor = [];
});

/**
 * Keeps the app running for `job` until it is released; call it again to change the notice.
 * Android has one service, which lessons and uploads share. On iOS an upload gets a short grace
 * period, and a lesson needs nothing: the audio background mode keeps it alive.
 */
export async function holdForeground(job: ForegroundJob, notice: ForegroundNotice): Promise<void> {
  if (Platform.OS === 'ios' && job === 'lesson') return;
  held.set(job, notice);
  await inTurn(reconcile);
}

export async function releaseForeground(job: ForegroundJob): Promise<void> {
  if (held.delete(job)) await inTurn(reconcile);
}
