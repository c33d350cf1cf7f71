import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** Calendar dates are `YYYY-MM-DD` and sort as text. UTC keeps clock changes out of the sums. */
export function shiftDate(date: string, count: number, unit: 'day' | 'week' | 'month'): string {
  return dayjs.utc(date).add(count, unit).format('YYYY-MM-DD');
}

export function daysBetween(from: string, to: string): number {
  return dayjs.utc(to).diff(dayjs.utc(from), 'day');
}

/** The Monday on or before `date`. */
export function startOfWeek(date: string): string {
  return shiftDate(date, -((dayjs.utc(date).day() + 6) % 7), 'day');
}
