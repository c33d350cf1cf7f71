import { DAY } from '../core/index.ts';
import { callsOf, endedBy, entriesOf, type AttendanceLog, type Side } from './attendance.ts';
import { isCalledOff, wasTaught, type OutcomeReason } from './outcomes.ts';
import { lessonTimes, OVERRUN_MS, REJOIN_WINDOW_MS, type Scheduled } from './timing.ts';

export const ACCESS_AFTER_MS = 14 * DAY;

interface Work extends Scheduled {
  reason: OutcomeReason | null;
  refunded: boolean;
  accessEnded: boolean;
  talkedSec: number;
}

/** Whether the provider may still see what the rider gave them, take notes and send a wrap-up. */
export function providerHasAccess(lesson: Work, now: number): boolean {
  if (lesson.accessEnded || lesson.refunded || isCalledOff(lesson)) return false;
  if (lesson.reason === null) return true;
  return now < lessonTimes(lesson).end + (wasTaught(lesson) ? ACCESS_AFTER_MS : OVERRUN_MS);
}

export function canWrapUp(lesson: Work & { wrapUp: object | null }, now: number): boolean {
  const taught = lesson.reason === null ? lesson.talkedSec > 0 : wasTaught(lesson);
  return taught && lesson.wrapUp === null && providerHasAccess(lesson, now);
}

/** Whether a call was under way, or still trying to come back, as the lesson's time ran out. */
export function callInProgressAtEnd(
  lesson: Scheduled & { metAt: string | Date | null },
  log: AttendanceLog,
  serverWasDown: boolean,
): boolean {
  const since = lessonTimes(lesson).end - REJOIN_WINDOW_MS;
  const stayed = (side: Side): boolean =>
    serverWasDown ||
    [...entriesOf(log, 'present', side), ...callsOf(log)].some(({ to }) => to >= since);
  return (
    lesson.metAt !== null && endedBy(log).length === 0 && stayed('rider') && stayed('provider')
  );
}
