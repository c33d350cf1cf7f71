import { DAY, MINUTE } from '../core/index.ts';
import type { Availability, Span } from '../lessons/index.ts';
import type { WeekState } from '../series/index.ts';
import { daysOffTouched, isOffered } from './search.ts';
import { zoneClock } from './zone.ts';

/** When a standing lesson falls. */
export interface Pattern {
  /** What the coach's clock reads at the first lesson, written as if it were UTC. */
  firstWall: Date;
  timezone: string;
  everyWeeks: number;
  durationMin: number;
}

export interface Occurrence {
  /** Counts the series' lessons, from 0. */
  number: number;
  start: number;
  /** False where the clocks skip the usual time. `start` is then as late as they jumped. */
  exists: boolean;
}

export function wallOf(instant: Date, timezone: string): Date {
  return new Date(zoneClock(timezone).wallAt(+instant));
}

const stepOf = ({ everyWeeks }: Pattern): number => everyWeeks * 7 * DAY;

export function occurrence(
  pattern: Pattern,
  number: number,
  zone = zoneClock(pattern.timezone),
): Occurrence {
  const wall = +pattern.firstWall + number * stepOf(pattern);
  const start = zone.instantOf(wall);
  if (start !== null) return { number, start, exists: true };
  const offsetBefore = zone.wallAt(wall - DAY) - (wall - DAY);
  return { number, start: wall - offsetBefore, exists: false };
}

/** The lessons of the `weeks` weeks that start after `after`, or of the series' first weeks. */
export function occurrencesAfter(pattern: Pattern, after: number, weeks: number): Occurrence[] {
  const zone = zoneClock(pattern.timezone);
  let first = Math.max(Math.floor((after - DAY - +pattern.firstWall) / stepOf(pattern)), 0);
  while (occurrence(pattern, first, zone).start <= after) first += 1;
  return Array.from({ length: weeks / pattern.everyWeeks }, (_, n) =>
    occurrence(pattern, first + n, zone),
  );
}

export function spanOf(start: number, durationMin: number): Span {
  return { from: start, to: start + durationMin * MINUTE };
}

function meets(one: Span, others: readonly Span[], gapMin = 0): boolean {
  const gap = gapMin * MINUTE;
  return others.some(({ from, to }) => from - gap < one.to && one.from < to + gap);
}

/** Whether two standing lessons would run into each other in the first `weeks` that both are on. */
export function patternsMeet(
  one: Pattern,
  other: Pattern,
  { now, weeks, gapMin }: { now: number; weeks: number; gapMin: number },
): boolean {
  const bothOn = Math.max(now, occurrence(one, 0).start - DAY, occurrence(other, 0).start - DAY);
  const spans = (pattern: Pattern): Span[] =>
    occurrencesAfter(pattern, bothOn, weeks).map(({ start }) => spanOf(start, pattern.durationMin));
  const others = spans(other);
  return spans(one).some((span) => meets(span, others, gapMin));
}

/**
 * Why the coach does not teach at a week's time, if they don't. A week that was moved is at a time
 * that the coach offered, perhaps outside their hours, so only a day off reaches it.
 */
export function closure(
  availability: Availability,
  week: Pick<Occurrence, 'start' | 'exists'> & { durationMin: number; moved?: boolean },
): WeekState | undefined {
  const { start, durationMin } = week;
  if (!week.exists) return 'no_such_time';
  if (daysOffTouched(availability, spanOf(start, durationMin))) return 'day_off';
  return week.moved || isOffered(availability, start, durationMin) ? undefined : 'outside_hours';
}

export interface Busy {
  provider: readonly Span[];
  rider: readonly Span[];
}

/** Who has another lesson at this time, if either does. The coach's gap counts as taken. */
export function clash(wanted: Span, busy: Busy, gapMin: number): WeekState | undefined {
  if (meets(wanted, busy.rider)) return 'rider_busy';
  return meets(wanted, busy.provider, gapMin) ? 'provider_busy' : undefined;
}
