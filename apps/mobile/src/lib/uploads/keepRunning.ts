import type { Timers } from '@railside/client/player';
import { HOUR, MINUTE } from '@railside/domain/core';
import type { UploadPhase, UploadView } from './types';

/** Long enough to drive out of a dead spot. The service holds a wake lock, so not for ever. */
export const LONGEST_WAIT = 30 * MINUTE;
/** Android 15 kills an app whose data service runs for six hours in a day. */
export const LONGEST_RUN = 5.5 * HOUR;

/** The uploads that should end with no help from the rider. */
export function underWay(uploads: readonly UploadView[]): UploadView[] {
  return uploads.filter(({ phase }) => !['paused', 'failed', 'untrimmed'].includes(phase.name));
}

/** The upload that would stall if JavaScript stopped now. */
export function needingTheApp(
  uploads: readonly UploadView[],
  handsOver: boolean,
): UploadView | undefined {
  const first = (names: UploadPhase['name'][]): UploadView | undefined =>
    uploads.find(({ phase }) => names.includes(phase.name));
  if (handsOver) return first(['preparing', 'finishing', 'retrying']);
  return first(['uploading', 'finishing', 'retrying']) ?? first(['queued']);
}

export interface AppKeeper {
  /** Called again, to change the notice, whenever there is something new to say. */
  hold(upload: UploadView): void;
  release(): void;
}

/** Returns a function to give each change of the queue, which keeps the app running while it helps. */
export function keepRunning(
  keeper: AppKeeper,
  handsOver: boolean,
  timers: Timers,
): (uploads: readonly UploadView[]) => void {
  let heldSince: number | undefined;
  let waitingSince: number | undefined;
  let shown: string | undefined;
  let cancelTimer: (() => void) | undefined;

  return function follow(uploads) {
    cancelTimer?.();
    const now = timers.now();
    const working = needingTheApp(uploads, handsOver);
    const waiting = handsOver ? undefined : uploads.find(({ phase }) => phase.name === 'waiting');
    const upload = working ?? waiting;
    heldSince = upload && (heldSince ?? now);
    waitingSince = working ? undefined : waiting && (waitingSince ?? now);

    const until = Math.min((heldSince ?? 0) + LONGEST_RUN, (waitingSince ?? now) + LONGEST_WAIT);
    if (!upload || now >= until) {
      if (shown) keeper.release();
      shown = undefined;
      // A service starts only while the app is in sight, which also restarts Android's own count.
      heldSince = undefined;
      return;
    }
    cancelTimer = timers.after(until - now, () => follow(uploads));
    const percent = Math.floor((100 * upload.sentBytes) / upload.video.sizeBytes);
    const notice = `${upload.rideId} ${upload.phase.name} ${percent}`;
    if (notice !== shown) keeper.hold(upload);
    shown = notice;
  };
}
