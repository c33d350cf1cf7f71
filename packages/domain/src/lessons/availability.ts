import { z } from 'zod';
import { calendarDateSchema, timeZoneSchema } from '../core/index.ts';

export const SLOT_STEP_MIN = 15;
export const BOOKING_HORIZON_MONTHS = 12;
export const DEFAULT_NOTICE_MIN = 120;
export const MAX_NOTICE_MIN = 14 * 24 * 60;
export const MAX_GAP_MIN = 240;
export const MAX_WINDOWS = 70;
export const MAX_DAYS_OFF = 400;
export const MINUTES_A_DAY = 24 * 60;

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

/** Weekly hours, on the provider's own clock. Weekday 0 is Sunday. */
export const windowSchema = z
  .object({ weekday: z.int().min(0).max(6), startTime: wallTimeSchema, endTime: wallTimeSchema })
  .refine((window) => window.startTime < window.endTime, 'Hours must end after they start');
export type WeeklyWindow = z.infer<typeof windowSchema>;

export function sortWindows(windows: readonly WeeklyWindow[]): WeeklyWindow[] {
  return [...windows].sort(
    (a, b) => a.weekday - b.weekday || minuteOfDay(a.startTime) - minuteOfDay(b.startTime),
  );
}

export function windowsOverlap(windows: readonly WeeklyWindow[]): boolean {
  return sortWindows(windows).some((window, index, sorted) => {
    const before = sorted[index - 1];
    return before?.weekday === window.weekday && window.startTime < before.endTime;
  });
}

export const availabilitySchema = z.object({
  timezone: timeZoneSchema,
  slots: z
    .array(windowSchema)
    .max(MAX_WINDOWS)
    .refine((windows) => !windowsOverlap(windows), 'Hours on one day must not overlap'),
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
