import dayjs from 'dayjs';

/** The first time after `now`, a week or more on, at which this device's clock reads as it did at `startAt`. */
export function sameTimeNextWeek(startAt: string, now: number): string {
  const start = dayjs(startAt);
  let weeks = Math.max(dayjs(now).diff(start, 'week'), 1);
  while (!start.add(weeks, 'week').isAfter(now)) weeks += 1;
  return start.add(weeks, 'week').toISOString();
}

/**
 * The starts that this device's clock reads differently from the one before. A series stays on the
 * coach's clock, so that happens when the two zones change their clocks on different days.
 */
export function clockShifts(starts: readonly string[]): string[] {
  const reading = (start: string | undefined): string => dayjs(start).format('HH:mm');
  return starts.filter((start, n) => n > 0 && reading(start) !== reading(starts[n - 1]));
}
