import { HOUR, MINUTE, SECOND } from '../core/index.ts';

export const LESSON_DURATIONS = [30, 45] as const;
export type LessonDuration = (typeof LESSON_DURATIONS)[number];

export const ROOM_OPENS_BEFORE_MS = 5 * MINUTE;
export const OVERRUN_MS = 5 * MINUTE;
export const NO_SHOW_AFTER_MS = 10 * MINUTE;
/** A provider who is in the room by then has come on time. */
export const ON_TIME_MS = 2 * MINUTE;
/** How long a dropped call keeps trying to come back. */
export const REJOIN_WINDOW_MS = 2 * MINUTE;
/** How long after a lesson's end its phones can still report what they heard. */
export const REPORTS_WITHIN_MS = 24 * HOUR;
export const REMINDER_BEFORE_MS = 15 * MINUTE;
export const FREE_CHANGE_BEFORE_MS = 24 * HOUR;

export interface Scheduled {
  startAt: string | Date;
  durationMin: number;
}

/** The moments of a lesson that a rule hangs on, in epoch milliseconds. */
export interface LessonTimes {
  /** The last moment at which the rider can reschedule, or cancel for nothing. */
  freeUntil: number;
  reminder: number;
  opens: number;
  start: number;
  noShow: number;
  end: number;
}

export function lessonTimes({ startAt, durationMin }: Scheduled): LessonTimes {
  const start = new Date(startAt).getTime();
  return {
    freeUntil: start - FREE_CHANGE_BEFORE_MS,
    reminder: start - REMINDER_BEFORE_MS,
    opens: start - ROOM_OPENS_BEFORE_MS,
    start,
    noShow: start + NO_SHOW_AFTER_MS,
    end: start + durationMin * MINUTE,
  };
}

/** Whether the room takes a fresh join. A call in progress may outlast `open`. */
export function roomPhase(lesson: Scheduled, now: number): 'early' | 'open' | 'over' {
  const { opens, end } = lessonTimes(lesson);
  if (now < opens) return 'early';
  return now < end ? 'open' : 'over';
}

export const LESSON_REMINDER_PREFIX = 'lesson-reminder/';

/**
 * The server's reminder and the phone's own share this id, so that one replaces the other.
 * The time is in seconds, because APNs takes 64 bytes at most.
 */
export function reminderId(lesson: Scheduled & { id: string }): string {
  return `${LESSON_REMINDER_PREFIX}${lesson.id}/${Math.floor(lessonTimes(lesson).start / SECOND)}`;
}

export function lessonPrice(livePricePer30: number, durationMin: LessonDuration): number {
  return Math.ceil((livePricePer30 * durationMin) / 30);
}
