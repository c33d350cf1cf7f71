import dayjs from 'dayjs';
import { currentLocale, i18n } from './index';

/** An instant, or a calendar date (`YYYY-MM-DD`), which dayjs reads as local midnight. */
type When = Date | string | number;

const formatters = new Map<string, Intl.DateTimeFormat>();

/** Formatters are kept because Hermes takes milliseconds to build one. */
export function formatWith(when: When, options: Intl.DateTimeFormatOptions): string {
  const key = currentLocale() + JSON.stringify(options);
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(currentLocale(), options);
  formatters.set(key, formatter);
  return formatter.format(dayjs(when).toDate());
}

/** The day on this device's calendar, as `YYYY-MM-DD`. Today, by default. */
export function calendarDate(when: When = Date.now()): string {
  return dayjs(when).format('YYYY-MM-DD');
}

export function deviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** "4:30 PM" */
export function formatTime(when: When, timeZone?: string): string {
  return formatWith(when, { hour: 'numeric', minute: '2-digit', timeZone });
}

/** "Tue, Jan 5", with the year if it is not this one. */
export function formatDate(when: When): string {
  const year = dayjs().isSame(when, 'year') ? undefined : 'numeric';
  return formatWith(when, { weekday: 'short', day: 'numeric', month: 'short', year });
}

/** "Tuesday, January 5, 2027" */
export function formatFullDate(when: When): string {
  return formatWith(when, { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' });
}

/** "January 2027" */
export function formatMonth(when: When): string {
  const month = formatWith(when, { month: 'long', year: 'numeric' });
  return month.charAt(0).toUpperCase() + month.slice(1);
}

/** "Today", "Tomorrow", "Yesterday" or the date. */
export function formatDay(when: When): string {
  const today = dayjs();
  if (today.isSame(when, 'day')) return i18n.t('common.today');
  if (today.add(1, 'day').isSame(when, 'day')) return i18n.t('common.tomorrow');
  if (today.subtract(1, 'day').isSame(when, 'day')) return i18n.t('common.yesterday');
  return formatDate(when);
}

/** "Today, 4:30 PM" */
export function formatDayTime(when: When): string {
  return `${formatDay(when)}, ${formatTime(when)}`;
}

/** "45 min" or "2 h 10 min" */
export function formatMinutes(total: number): string {
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  if (hours === 0) return i18n.t('common.minutes', { minutes });
  return i18n.t(minutes === 0 ? 'common.hours' : 'common.hoursMinutes', { hours, minutes });
}

/** A position in a video: "0:12" */
export function formatClock(seconds: number): string {
  const whole = Math.max(0, Math.floor(seconds));
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

export function formatNumber(value: number, options?: Intl.NumberFormatOptions): string {
  return value.toLocaleString(currentLocale(), options);
}

/** Joins the parts of a subtitle that exist: "Juniper · 45 min" */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
