import {
  dayParts,
  hoursOverlap,
  MINUTES_A_DAY,
  sortWindows,
  stretchesOf,
  wallTime,
  weekdayAt,
  weekSpan,
  type Span,
  type WeeklyWindow,
} from '@railside/domain/lessons';

/** Monday first, as the app's calendars are. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

/** Hours that begin on a weekday, in minutes since its midnight. They may end on the next day. */
export interface DayHours extends Span {
  weekday: number;
}

function onItsDay({ from, to }: Span): DayHours {
  const midnight = from - (from % MINUTES_A_DAY);
  return { weekday: weekdayAt(from), from: from - midnight, to: to - midnight };
}

function inWeek(weekday: number, { from, to }: Span): Span {
  return { from: weekday * MINUTES_A_DAY + from, to: weekday * MINUTES_A_DAY + to };
}

/** The week as the provider reads it. A night stays whole, and a day or more is cut at midnight. */
export function shownHours(windows: readonly WeeklyWindow[]): DayHours[] {
  return stretchesOf(windows.map(weekSpan))
    .flatMap((stretch) => (stretch.to - stretch.from < MINUTES_A_DAY ? stretch : dayParts(stretch)))
    .map(onItsDay)
    .sort((a, b) => a.weekday - b.weekday || a.from - b.from);
}

/**
 * Changes the same hours on several days. On each, whatever overlaps `remove` goes, and `add` joins
 * any hours that it touches.
 */
export function changeHours(
  windows: readonly WeeklyWindow[],
  { remove, add }: Partial<Record<'remove' | 'add', { weekdays: readonly number[]; hours: Span }>>,
): WeeklyWindow[] {
  const kept = shownHours(windows)
    .filter((own) => !(remove?.weekdays.includes(own.weekday) && hoursOverlap([own, remove.hours])))
    .map((own) => inWeek(own.weekday, own));
  const added = add?.weekdays.map((weekday) => inWeek(weekday, add.hours)) ?? [];
  const changed = stretchesOf([...kept, ...added])
    .flatMap(dayParts)
    .map(onItsDay)
    .map(({ weekday, from, to }) => ({
      weekday,
      startTime: wallTime(from),
      endTime: wallTime(to),
    }));
  return sortWindows(changed);
}
