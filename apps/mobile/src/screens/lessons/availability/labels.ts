import { DAY, MINUTE } from '@railside/domain/core';
import { MINUTES_A_DAY } from '@railside/domain/lessons';
import { i18n } from '../../../i18n';
import { formatTime, formatWith } from '../../../i18n/format';
import type { DayHours } from '../../../lib/lessons/hours';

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

/** "9:00 AM – 5:00 PM", or "10:30 PM – Tue 2:00 AM" for a night. */
export function hoursLabel({ weekday, from, to }: DayHours): string {
  if (from === 0 && to === MINUTES_A_DAY) return i18n.t('booking.availability.allDay');
  const nextDay = to > MINUTES_A_DAY ? `${weekdayName(weekday + 1, 'short')} ` : '';
  return `${clockTime(from)} – ${nextDay}${clockTime(to)}`;
}
