import { z } from 'zod';
import { SECOND } from '../core/index.ts';
import {
  endedAt,
  entriesOf,
  firstJoin,
  HEARTBEAT_MS,
  isPresent,
  type AttendanceLog,
  type Side,
} from './attendance.ts';
import { clipSpans, coveredMs, coveredWithoutMs, type Span } from './spans.ts';
import { lessonTimes, roomPhase, type LessonTimes, type Scheduled } from './timing.ts';

export const LESSON_STATUSES = ['booked', 'live', 'completed', 'cancelled', 'no_show'] as const;
export type LessonStatus = (typeof LESSON_STATUSES)[number];

export const outcomeReasonSchema = z.enum([
  'provider_cancelled',
  'rider_cancelled',
  'rider_cancelled_late',
  'server_down',
  'provider_absent',
  'rider_absent',
  'rider_absent_provider_left',
  'given',
  'too_little_given',
]);
export type OutcomeReason = z.infer<typeof outcomeReasonSchema>;

interface Outcome {
  status: LessonStatus;
  credits: 'captured' | 'released';
  /** Somebody called the lesson off, so it has no room. */
  calledOff?: true;
}

/** What each way of ending does to the lesson and to the rider's held credits. */
export const OUTCOMES: Record<OutcomeReason, Outcome> = {
  provider_cancelled: { status: 'cancelled', credits: 'released', calledOff: true },
  rider_cancelled: { status: 'cancelled', credits: 'released', calledOff: true },
  rider_cancelled_late: { status: 'cancelled', credits: 'captured', calledOff: true },
  server_down: { status: 'cancelled', credits: 'released' },
  provider_absent: { status: 'no_show', credits: 'released' },
  rider_absent: { status: 'no_show', credits: 'captured' },
  rider_absent_provider_left: { status: 'no_show', credits: 'released' },
  given: { status: 'completed', credits: 'captured' },
  too_little_given: { status: 'cancelled', credits: 'released' },
};

type Standing = Scheduled & { reason: OutcomeReason | null };

export function isCalledOff({ reason }: Pick<Standing, 'reason'>): boolean {
  return reason !== null && OUTCOMES[reason].calledOff === true;
}

/** The room outlives settlement, so that coming late or leaving by mistake is harmless. */
export function canJoin(lesson: Standing, now: number): boolean {
  return !isCalledOff(lesson) && roomPhase(lesson, now) === 'open';
}

export function canReschedule(lesson: Standing, now: number): boolean {
  return lesson.reason === null && now <= lessonTimes(lesson).freeUntil;
}

/** What cancelling now would come to, or null where this side can't. */
export function cancellation(lesson: Standing, by: Side, now: number): OutcomeReason | null {
  if (lesson.reason !== null) return null;
  if (by === 'provider') return 'provider_cancelled';
  const { freeUntil, start } = lessonTimes(lesson);
  if (now <= freeUntil) return 'rider_cancelled';
  return now < start ? 'rider_cancelled_late' : null;
}

/** Voice counts as working at a moment if the heartbeat before that moment carried some. */
const VOICE_WORKING_MS = HEARTBEAT_MS + 2 * SECOND;

/** The time that a rider gives up by ending a lesson in which they can still hear the provider. */
function restAfterRiderEnds(log: AttendanceLog, heard: Span[], times: LessonTimes): Span[] {
  const ended = endedAt(log, 'rider');
  const working = heard.some(({ from, to }) => from <= ended && ended <= to + VOICE_WORKING_MS);
  if (!working || endedAt(log, 'provider') < ended) return [];
  return clipSpans([{ from: ended, to: times.end }], { from: times.opens, to: times.end });
}

/** How much of the lesson the provider gave, at most its booked length. */
export function givenMs(lesson: Scheduled, log: AttendanceLog): number {
  const times = lessonTimes(lesson);
  const heard = entriesOf(log, 'voice', 'rider');
  const provider = entriesOf(log, 'present', 'provider');
  // Voice in either direction shows that the rider was there, whatever became of their socket.
  const rider = [
    ...entriesOf(log, 'present', 'rider'),
    ...log.filter((entry) => entry.kind === 'voice'),
  ];
  const met = rider.some((a) => provider.some((b) => a.from <= b.to && b.from <= a.to));
  if (met && heard.length === 0) return 0;

  const taught = [...heard, ...restAfterRiderEnds(log, heard, times)];
  const booked = { from: times.start, to: times.end };
  const waited = coveredWithoutMs(clipSpans(provider, booked), [...rider, ...taught]);
  return Math.min(coveredMs(taught) + waited, times.end - times.start);
}

export function bothEnded(log: AttendanceLog): boolean {
  return Math.max(endedAt(log, 'rider'), endedAt(log, 'provider')) < Infinity;
}

export interface Evidence {
  log: AttendanceLog;
  /** No server was up for some of the lesson's first 10 minutes. */
  serverWasDown: boolean;
}

/** How a lesson that nobody cancelled ends, or null while that is still open. */
export function settlement(
  lesson: Scheduled,
  { log, serverWasDown }: Evidence,
  now: number,
): OutcomeReason | null {
  const times = lessonTimes(lesson);
  const finished = now >= times.end || bothEnded(log);

  if (serverWasDown && entriesOf(log, 'voice', 'rider').length === 0) {
    return finished ? 'server_down' : null;
  }
  if (now >= times.noShow) {
    if (firstJoin(log, 'provider') > times.noShow) return 'provider_absent';
    if (firstJoin(log, 'rider') > times.noShow) {
      const waiting = isPresent(log, 'provider', times.noShow);
      return waiting ? 'rider_absent' : 'rider_absent_provider_left';
    }
  }
  if (!finished) return null;
  return givenMs(lesson, log) * 2 >= times.end - times.start ? 'given' : 'too_little_given';
}
