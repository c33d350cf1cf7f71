import { z } from 'zod';
import { calendarDateSchema, timeZoneSchema } from '../core/index.ts';
import { mergeSpans, type Span } from './spans.ts';

export const SLOT_STEP_MIN = 15;
export const BOOKING_HORIZON_MONTHS = 12;
export const DEFAULT_NOTICE_MIN = 120;
export const MAX_NOTICE_MIN = 14 * 24 * 60;
export const MAX_GAP_MIN = 240;
export const MAX_WINDOWS = 70;
export const MAX_DAYS_OFF = 400;
export const MINUTES_A_DAY = 24 * 60;
export const MINUTES_A_WEEK = 7 * MINUTES_A_DAY;

/** Hours that end before they start run past midnight. From this length on, they are a mistake. */
const OVERNIGHT_LIMIT_MIN = 12 * 60;

/** Minutes since midnight of an `HH:mm` time. */
export function minuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function wallTime(minute: number): string {
  const pad = (value: number): string => String(value).padStart(2, '0');
  return `${pad(Math.floor(minute / 60))}:${pad(minute % 60)}`;
}

const wallTimeSchema = z
  .string()
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Expected a time from 00:00 to 24:00');

const windowFields = z.object({
  weekday: z.int().min(0).max(6),
  startTime: wallTimeSchema,
  endTime: wallTimeSchema,
});
export type WeeklyWindow = z.infer<typeof windowFields>;

/** A window in minutes since Sunday began. Saturday night can run past the week's end. */
export function weekSpan({ weekday, startTime, endTime }: WeeklyWindow): Span {
  const endDay = endTime < startTime ? weekday + 1 : weekday;
  return {
    from: weekday * MINUTES_A_DAY + minuteOfDay(startTime),
    to: endDay * MINUTES_A_DAY + minuteOfDay(endTime),
  };
}

/** Weekly hours, on the provider's own clock. Weekday 0 is Sunday. */
export const windowSchema = windowFields.refine((window) => {
  const { from, to } = weekSpan(window);
  return from < to && (window.startTime < window.endTime || to - from < OVERNIGHT_LIMIT_MIN);
}, 'Hours must end after they start, or run past midnight for under 12 hours');

/** The same time, with whatever lies past the week's end brought round to its start. */
function withinWeek({ from, to }: Span): Span[] {
  return [
    { from, to: Math.min(to, MINUTES_A_WEEK) },
    { from: Math.max(from - MINUTES_A_WEEK, 0), to: to - MINUTES_A_WEEK },
  ].filter((part) => part.from < part.to);
}

/**
 * Joins hours that touch, across midnight and from Saturday into Sunday too. Hours are in minutes
 * since Sunday began, and a stretch that goes on into the next week ends past `MINUTES_A_WEEK`.
 */
export function stretchesOf(hours: readonly Span[]): Span[] {
  const [first, ...rest] = mergeSpans(hours.flatMap(withinWeek));
  if (!first) return [];
  const last = rest.at(-1);
  if (first.from > 0 || last?.to !== MINUTES_A_WEEK) return [first, ...rest];
  return [...rest.slice(0, -1), { from: last.from, to: MINUTES_A_WEEK + first.to }];
}

/** Cuts a stretch of the week at each midnight. */
export function dayParts({ from, to }: Span): Span[] {
  const parts: Span[] = [];
  for (let day = from - (from % MINUTES_A_DAY); day < to; day += MINUTES_A_DAY) {
    parts.push({ from: Math.max(from, day), to: Math.min(to, day + MINUTES_A_DAY) });
  }
  return parts;
}

export function weekdayAt(minuteOfWeek: number): number {
  return Math.floor(minuteOfWeek / MINUTES_A_DAY) % 7;
}

export function sortWindows(windows: readonly WeeklyWindow[]): WeeklyWindow[] {
  return [...windows].sort(
    (a, b) => a.weekday - b.weekday || minuteOfDay(a.startTime) - minuteOfDay(b.startTime),
  );
}

/** Whether any two of these hours of the week share a minute. */
export function hoursOverlap(hours: readonly Span[]): boolean {
  return hours
    .flatMap(withinWeek)
    .sort((a, b) => a.from - b.from)
    .some(({ from }, index, sorted) => from < (sorted[index - 1]?.to ?? 0));
}

export const availabilitySchema = z.object({
  timezone: timeZoneSchema,
  slots: z
    .array(windowSchema)
    .max(MAX_WINDOWS)
    .refine((windows) => !hoursOverlap(windows.map(weekSpan)), 'Hours must not overlap'),
  noticeMin: z.int().min(0).max(MAX_NOTICE_MIN),
  gapMin: z.int().min(0).max(MAX_GAP_MIN),
  daysOff: z.array(calendarDateSchema).max(MAX_DAYS_OFF),
});
export type Availability = z.infer<typeof availabilitySchema>;

/** "America/Denver", which people know as "Mountain Time". */
export const namedZoneSchema = z.object({ id: z.string(), name: z.string() });
export type NamedZone = z.infer<typeof namedZoneSchema>;

/** A setting that is left out stays as it was. */
export const availabilityChangeSchema = availabilitySchema.partial({
  noticeMin: true,
  gapMin: true,
  daysOff: true,
});
export type AvailabilityChange = z.infer<typeof availabilityChangeSchema>;
