import { DateTime } from 'luxon';
import { DAY, MINUTE } from '../core/index.ts';
import {
  BOOKING_HORIZON_MONTHS,
  dayParts,
  mergeSpans,
  MINUTES_A_DAY,
  MINUTES_A_WEEK,
  SLOT_STEP_MIN,
  stretchesOf,
  weekdayAt,
  weekSpan,
  type Availability,
  type Span,
  type WeeklyWindow,
} from '../lessons/index.ts';
import { zoneClock } from './zone.ts';

export interface SlotSearch {
  availability: Availability;
  durationMin: number;
  now: number;
  /** Starts from `from`, up to but not including `to`. */
  range: Span;
  /** The provider's lessons, which also keep the provider's gap clear on either side. */
  providerBusy: readonly Span[];
  riderBusy: readonly Span[];
}

/** The starts that can be booked at all: after the notice, and within 12 months. */
export function bookableRange(noticeMin: number, now: number): Span {
  const horizon = DateTime.fromMillis(now, { zone: 'utc' }).plus({
    months: BOOKING_HORIZON_MONTHS,
  });
  return { from: now + noticeMin * MINUTE, to: horizon.toMillis() + 1 };
}

/** One day's share of a stretch, in milliseconds since that day's midnight. */
interface DayHours {
  weekday: number;
  firstStart: number;
  /** When the stretch ends, which may be on a later day, or never. */
  closes: number;
}

function dayHours(windows: readonly WeeklyWindow[]): DayHours[] {
  return stretchesOf(windows.map(weekSpan))
    .flatMap((stretch) => {
      const closes = stretch.to - stretch.from === MINUTES_A_WEEK ? Infinity : stretch.to;
      return dayParts(stretch).map(({ from }) => {
        const midnight = from - (from % MINUTES_A_DAY);
        const steps = Math.ceil((from - stretch.from) / SLOT_STEP_MIN);
        return {
          weekday: weekdayAt(from),
          firstStart: (stretch.from + steps * SLOT_STEP_MIN - midnight) * MINUTE,
          closes: (closes - midnight) * MINUTE,
        };
      });
    })
    .sort((a, b) => a.firstStart - b.firstStart);
}

/** Every start in the provider's weekly hours on the days that `range` touches, in order. */
function* weeklyStarts(availability: Availability, length: number, range: Span): Generator<number> {
  const byWeekday = Map.groupBy(dayHours(availability.slots), (hours) => hours.weekday);
  const daysOff = new Set(availability.daysOff.map((date) => Date.parse(date)));
  const zone = zoneClock(availability.timezone);

  // Where clocks go back across midnight, the range's end reads earlier than starts before it.
  const lastDay = zone.wallAt(range.to) + DAY;
  for (let day = Math.floor(zone.wallAt(range.from) / DAY) * DAY; day <= lastDay; day += DAY) {
    if (daysOff.has(day)) continue;
    const midnight = day + DAY;
    for (const hours of byWeekday.get(new Date(day).getUTCDay()) ?? []) {
      const closes = Math.min(day + hours.closes, daysOff.has(midnight) ? midnight : Infinity);
      for (
        let time = day + hours.firstStart;
        time < midnight && time + length <= closes;
        time += SLOT_STEP_MIN * MINUTE
      ) {
        const start = zone.instantOf(time);
        // A lesson that spans a jump forward ends later on the clock than its length suggests.
        if (start !== null && zone.wallAt(start + length - MINUTE) < closes) yield start;
      }
    }
  }
}

/** The free starts, earliest first, as epoch milliseconds. It stops once it has `limit`. */
export function freeSlots(search: SlotSearch, limit = Infinity): number[] {
  const { availability } = search;
  const bookable = bookableRange(availability.noticeMin, search.now);
  const from = Math.max(search.range.from, bookable.from);
  const to = Math.min(search.range.to, bookable.to);
  if (from >= to) return [];

  const length = search.durationMin * MINUTE;
  const gap = availability.gapMin * MINUTE;
  const busy = mergeSpans([
    ...search.providerBusy.map((span) => ({ from: span.from - gap, to: span.to + gap })),
    ...search.riderBusy,
  ]);

  const slots: number[] = [];
  let next = 0;
  for (const start of weeklyStarts(availability, length, { from, to })) {
    if (start >= to || slots.length >= limit) break;
    if (start < from) continue;
    while ((busy[next]?.to ?? Infinity) <= start) next += 1;
    if (start + length <= (busy[next]?.from ?? Infinity)) slots.push(start);
  }
  return slots;
}

/** Whether a lesson may start then by the provider's hours, however soon or far off that is. */
export function isOffered(availability: Availability, start: number, durationMin: number): boolean {
  const starts = weeklyStarts(availability, durationMin * MINUTE, { from: start, to: start + 1 });
  return [...starts].includes(start);
}

export function daysOffTouched({ timezone, daysOff }: Availability, { from, to }: Span): boolean {
  const zone = zoneClock(timezone);
  const dateAt = (instant: number): string =>
    new Date(zone.wallAt(instant)).toISOString().slice(0, 10);
  return daysOff.includes(dateAt(from)) || daysOff.includes(dateAt(to - 1));
}
