import { DAY, MINUTE } from '../core/index.ts';
import { endedAt, entriesOf, type AttendanceLog, type Side } from './attendance.ts';
import { isCalledOff, type OutcomeReason } from './settlement.ts';
import { lessonTimes, OVERRUN_MS, type Scheduled } from './timing.ts';

const ACCESS_AFTER_MS = 14 * DAY;

/** How long a dropped call keeps trying to come back. */
export const REJOIN_WINDOW_MS = 2 * MINUTE;

interface Work extends Scheduled {
  reason: OutcomeReason | null;
  refunded: boolean;
  metAt: string | Date | null;
}

/** Whether the provider may still see the horse's card, take notes and send a wrap-up. */
export function providerHasAccess(lesson: Work, now: number): boolean {
  if (lesson.refunded || isCalledOff(lesson)) return false;
  if (lesson.reason === null) return true;
  // A rider who comes after the no-show mark has still paid, and is still taught.
  const taughtLate = lesson.reason === 'rider_absent' && lesson.metAt !== null;
  const lasts = lesson.reason === 'given' || taughtLate ? ACCESS_AFTER_MS : OVERRUN_MS;
  return now < lessonTimes(lesson).end + lasts;
}

export function canWrapUp(lesson: Work & { wrapUp: object | null }, now: number): boolean {
  return lesson.metAt !== null && lesson.wrapUp === null && providerHasAccess(lesson, now);
}

/** Whether a call was under way, or still trying to come back, as the lesson's time ran out. */
export function callInProgressAtEnd(
  lesson: Work,
  log: AttendanceLog,
  serverWasDown: boolean,
): boolean {
  const since = lessonTimes(lesson).end - REJOIN_WINDOW_MS;
  const voice = log.filter((entry) => entry.kind === 'voice');
  const stayed = (side: Side): boolean =>
    endedAt(log, side) === Infinity &&
    (serverWasDown || [...entriesOf(log, 'present', side), ...voice].some(({ to }) => to >= since));
  return lesson.metAt !== null && stayed('rider') && stayed('provider');
}
