import { MINUTE } from '@railside/domain/core';
import pLimit from 'p-limit';
import { AppState } from 'react-native';
import { notifications } from '../../device/system/notifications';
import { i18n } from '../../i18n';
import { firstOverdue } from '../../lib/uploads/overdue';
import type { UploadQueue } from '../../lib/uploads/queue';

const ID = 'upload-unfinished';
/** A notice that would move by less than this is left where it is. */
const CLOSE_ENOUGH = 5 * MINUTE;

const inTurn = pLimit(1);

async function withdraw(): Promise<void> {
  await Promise.all([notifications.cancel(ID), notifications.dismiss(ID)]);
}

function schedule(rideId: string, at: number): Promise<void> {
  const title = i18n.t('media.upload.openToFinish');
  const body = i18n.t('media.upload.openToFinishHint');
  return notifications.schedule(
    { id: ID, title, body, data: { kind: 'ride', id: rideId } },
    new Date(at),
  );
}

/**
 * Once iOS has ended the app, no JavaScript runs until the rider opens it, and a ride could wait
 * unseen. So an app that is out of sight keeps "Open Railside to finish" scheduled for as long as a
 * ride is on its way. Returns the function that stops this.
 */
export function keepFinishNotice(queue: UploadQueue): () => void {
  /** Undefined until the notice of an earlier run has been dealt with. */
  let scheduled: { rideId: string; at: number } | null | undefined;

  function set(next: ReturnType<typeof firstOverdue>): void {
    const wanted = next && { rideId: next.rideId, at: Date.now() + next.after };
    const close =
      wanted &&
      scheduled?.rideId === wanted.rideId &&
      Math.abs(scheduled.at - wanted.at) < CLOSE_ENOUGH;
    if (close || wanted === scheduled) return;
    scheduled = wanted;
    inTurn(wanted ? () => schedule(wanted.rideId, wanted.at) : withdraw).catch(console.warn);
  }

  const follow = (): void =>
    set(AppState.currentState === 'active' ? null : firstOverdue(queue.get().uploads));
  const unsubscribe = queue.subscribe(follow);
  const sight = AppState.addEventListener('change', follow);
  return () => {
    unsubscribe();
    sight.remove();
    set(null);
  };
}
