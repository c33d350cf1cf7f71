import {
  mergeSpans,
  minuteOfDay,
  wallTime,
  type Span,
  type WeeklyWindow,
} from '@railside/domain/lessons';

/** Monday first, as the app's calendars are. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

/** Hours as minutes since midnight. */
export function spanOf({ startTime, endTime }: WeeklyWindow): Span {
  return { from: minuteOfDay(startTime), to: minuteOfDay(endTime) };
}

/** Adds the same hours to several days. Hours that overlap or touch become one stretch. */
export function withHours(
  windows: readonly WeeklyWindow[],
  weekdays: readonly number[],
  hours: Span,
): WeeklyWindow[] {
  return WEEKDAYS.flatMap((weekday) => {
    const own = windows.filter((window) => window.weekday === weekday);
    if (!weekdays.includes(weekday)) return own;
    return mergeSpans([...own.map(spanOf), hours]).map(({ from, to }) => ({
      weekday,
      startTime: wallTime(from),
      endTime: wallTime(to),
    }));
  });
}
