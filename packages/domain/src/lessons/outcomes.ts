import { z } from 'zod';
import type { Side } from './attendance.ts';
import { lessonTimes, roomPhase, type Scheduled } from './timing.ts';

export const LESSON_STATUSES = ['booked', 'live', 'completed', 'cancelled', 'no_show'] as const;
export type LessonStatus = (typeof LESSON_STATUSES)[number];

export const outcomeReasonSchema = z.enum([
  'provider_cancelled',
  'provider_suspended',
  'provider_deleted',
  'rider_cancelled',
  'rider_cancelled_late',
  'rider_deleted',
  'rider_deleted_late',
  'server_down',
  'provider_absent',
  'rider_absent',
  'rider_absent_provider_left',
  'missed_provider_waited',
  'missed',
  'never_talked',
  'given',
  'too_little_given',
  'taught_late',
]);
export type OutcomeReason = z.infer<typeof outcomeReasonSchema>;

interface Outcome {
  status: LessonStatus;
  credits: 'captured' | 'released';
  /** The lesson was called off, so it has no room. */
  calledOff?: true;
  /** Whose no-show it is. `both` came, and missed each other. */
  absent?: Side | 'both';
}

/** What each way of ending does to the lesson and to the rider's held credits. */
export const OUTCOMES: Record<OutcomeReason, Outcome> = {
  provider_cancelled: { status: 'cancelled', credits: 'released', calledOff: true },
  provider_suspended: { status: 'cancelled', credits: 'released', calledOff: true },
  provider_deleted: { status: 'cancelled', credits: 'released', calledOff: true },
  rider_cancelled: { status: 'cancelled', credits: 'released', calledOff: true },
  rider_cancelled_late: { status: 'cancelled', credits: 'captured', calledOff: true },
  rider_deleted: { status: 'cancelled', credits: 'released', calledOff: true },
  rider_deleted_late: { status: 'cancelled', credits: 'captured', calledOff: true },
  server_down: { status: 'cancelled', credits: 'released' },
  provider_absent: { status: 'no_show', credits: 'released', absent: 'provider' },
  rider_absent: { status: 'no_show', credits: 'captured', absent: 'rider' },
  rider_absent_provider_left: { status: 'no_show', credits: 'released', absent: 'rider' },
  missed_provider_waited: { status: 'no_show', credits: 'captured', absent: 'both' },
  missed: { status: 'no_show', credits: 'released', absent: 'both' },
  never_talked: { status: 'cancelled', credits: 'released' },
  given: { status: 'completed', credits: 'captured' },
  too_little_given: { status: 'cancelled', credits: 'released' },
  taught_late: { status: 'completed', credits: 'captured' },
};

/** Talking for this long makes a lesson of one that was not completed. */
export const TAUGHT_AFTER_SEC = 5 * 60;

interface Decided {
  reason: OutcomeReason | null;
}
type Standing = Scheduled & Decided;
type Talked = Decided & { talkedSec: number };

export function isCalledOff({ reason }: Decided): boolean {
  return reason !== null && OUTCOMES[reason].calledOff === true;
}

export function isCharged({ reason }: Decided): boolean {
  return reason !== null && OUTCOMES[reason].credits === 'captured';
}

/** The rider has their credits back, so the provider earns nothing by teaching now. */
export function isUnpaid({ reason }: Decided): boolean {
  return reason !== null && OUTCOMES[reason].credits === 'released';
}

export function noShowOf({ reason }: Decided): { absent: Side | 'both'; charged: boolean } | null {
  const absent = reason && OUTCOMES[reason].absent;
  return absent ? { absent, charged: isCharged({ reason }) } : null;
}

/** Whether a settled lesson gets a ride and a wrap-up. */
export function wasTaught({ reason, talkedSec }: Talked): boolean {
  if (reason === null) return false;
  return OUTCOMES[reason].status === 'completed' || talkedSec >= TAUGHT_AFTER_SEC;
}

/** A no-show that was charged becomes a completed lesson once it has been taught after all. */
export function completesLate(lesson: Talked & { refunded: boolean }): boolean {
  return noShowOf(lesson)?.charged === true && !lesson.refunded && wasTaught(lesson);
}

/** The room outlives settlement, so that coming late or leaving by mistake is harmless. */
export function canJoin(lesson: Standing, now: number): boolean {
  return !isCalledOff(lesson) && roomPhase(lesson, now) === 'open';
}

/** Whether the lesson is over for this side, even though its room may still be open. */
export function isFinishedFor(
  lesson: Talked & { endedBy: Side[]; wrapUp: object | null },
  side: Side,
): boolean {
  if (lesson.reason === 'given' || lesson.wrapUp !== null) return true;
  return lesson.talkedSec > 0 && lesson.endedBy.includes(side);
}

export function canReschedule(lesson: Standing, now: number): boolean {
  return lesson.reason === null && now <= lessonTimes(lesson).freeUntil;
}

/** What cancelling now would come to, or null where this side can't. */
export function cancellation(
  lesson: Scheduled & Talked,
  by: Side,
  now: number,
): 'provider_cancelled' | 'rider_cancelled' | 'rider_cancelled_late' | null {
  if (lesson.reason !== null) return null;
  const { freeUntil, start, end } = lessonTimes(lesson);
  if (by === 'provider') return lesson.talkedSec === 0 && now < end ? 'provider_cancelled' : null;
  if (now <= freeUntil) return 'rider_cancelled';
  return now < start ? 'rider_cancelled_late' : null;
}

/** Whether the provider can give back the fee for a late cancellation. */
export function canWaive(lesson: Decided & { refunded: boolean; accessEnded: boolean }): boolean {
  return lesson.reason === 'rider_cancelled_late' && !lesson.refunded && !lesson.accessEnded;
}

/** Whether the rider, by ending now and staying away, would pay for the rest of the lesson. */
export function endingCosts(lesson: Standing, now: number, hearingCoach: boolean): boolean {
  const { start, end } = lessonTimes(lesson);
  return hearingCoach && lesson.reason === null && start <= now && now < end;
}

/** The minutes talked, as people are told. A lesson that fell short is never rounded up to enough. */
export function talkedMinutes(lesson: Talked): number {
  return (isCharged(lesson) && wasTaught(lesson) ? Math.round : Math.floor)(lesson.talkedSec / 60);
}

/** A lesson that ran to within this of its length needs no word on why it was charged in full. */
const NEARLY_WHOLE_SEC = 3 * 60;

/** Why a lesson that was shorter than booked is charged in full. */
export function whyPriceStands(
  lesson: Scheduled & Talked & { waitedSec: number; endedEarly: boolean },
): 'ended_early' | 'waited' | 'half_given' | null {
  const { reason, talkedSec, waitedSec, endedEarly } = lesson;
  const bookedSec = lesson.durationMin * 60;
  if (reason !== 'given' || talkedSec >= bookedSec - NEARLY_WHOLE_SEC) return null;
  if (talkedSec * 2 >= bookedSec) return 'half_given';
  if (endedEarly) return 'ended_early';
  return waitedSec >= 60 ? 'waited' : 'half_given';
}
