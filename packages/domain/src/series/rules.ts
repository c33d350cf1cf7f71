import { DAY, HOUR } from '../core/index.ts';
import { lessonTimes, type Scheduled } from '../lessons/index.ts';

/** How far ahead a standing lesson's slot is kept. */
export const KEPT_WEEKS = 12;
export const BOOKED_BEFORE_MS = 7 * DAY;
export const LET_GO_BEFORE_MS = 48 * HOUR;
export const INTERVALS = [1, 2] as const;
export type Interval = (typeof INTERVALS)[number];

/** Keeping a slot costs nothing, so one rider cannot keep many. */
export const MAX_SERIES_A_RIDER = 10;

/** The week has fallen due, and cannot be booked until the rider acts. */
export const WAITING_STATES = ['needs_credits', 'needs_price'] as const;

/** The week's time is kept from others, and it is not a booking yet. */
export const KEEPING_STATES = ['kept', ...WAITING_STATES] as const;

/** The coach does not teach at that time. The week comes back if they do again. */
export const CLOSED_STATES = ['day_off', 'outside_hours', 'no_such_time'] as const;

/** Another lesson had the time first. */
export const CLASH_STATES = ['provider_busy', 'rider_busy'] as const;

export const WEEK_STATES = [
  ...KEEPING_STATES,
  'booked',
  ...CLOSED_STATES,
  ...CLASH_STATES,
  'skipped',
  'let_go',
  'ended',
] as const;
export type WeekState = (typeof WEEK_STATES)[number];

const among =
  (states: readonly WeekState[]) =>
  ({ state }: { state: WeekState }): boolean =>
    states.includes(state);

export const isWaiting = among(WAITING_STATES);
export const isKeeping = among(KEEPING_STATES);
export const isClosed = among(CLOSED_STATES);

/** Whether there will be a lesson that week, as things stand. */
export const goesAhead = among([...KEEPING_STATES, 'booked']);

/** When a kept week becomes a booking, and when it is let go if it has not. */
export function weekTimes(week: Scheduled): { due: number; letGo: number } {
  const { start } = lessonTimes(week);
  return { due: start - BOOKED_BEFORE_MS, letGo: start - LET_GO_BEFORE_MS };
}

/** A coach can offer a new time until the room opens, since nobody can have come before that. */
export function canProposeMove(lesson: Scheduled, now: number): boolean {
  return now < lessonTimes(lesson).opens;
}
