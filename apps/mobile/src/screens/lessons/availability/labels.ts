import { DAY, MINUTE } from '@railside/domain/core';
import type { Span } from '@railside/domain/lessons';
import { formatTime, formatWith } from '../../../i18n/format';

/** A Sunday, to count weekdays from. */
const SUNDAY = Date.UTC(2023, 0, 1);

export function weekdayName(weekday: number, length: 'long' | 'short' = 'long'): string {
  const name = formatWith(SUNDAY + weekday * DAY, { weekday: length, timeZone: 'UTC' });
  return name.charAt(0).toUpperCase() + name.slice(1);
}

/** Minutes since midnight, as a time of day. */
export function clockTime(minute: number): string {
  return formatTime(SUNDAY + minute * MINUTE, 'UTC');
}

export function hoursLabel({ from, to }: Span): string {
  return `${clockTime(from)} – ${clockTime(to)}`;
}
