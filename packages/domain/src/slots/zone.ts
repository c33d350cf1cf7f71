import { IANAZone } from 'luxon';
import { DAY, MINUTE } from '../core/index.ts';

/**
 * One day of a time zone. A "wall" time is what the zone's clocks read, written as if it were UTC
 * epoch milliseconds.
 */
export interface ZoneDay {
  /** The first instant at which clocks read `wall`, or null if they skip it. */
  instantOf(wall: number): number | null;
  wallAt(instant: number): number;
}

export function offsetAt(timezone: string, instant: number): number {
  return IANAZone.create(timezone).offset(instant) * MINUTE;
}

/**
 * Looks days up by their wall midnight. Asking a zone for its offset is the slow part of listing
 * slots, so it is asked once a day, and for each time only around a clock change.
 */
export function zoneDays(timezone: string): (midnight: number) => ZoneDay {
  const known = new Map<number, number>();
  const offset = (instant: number): number => {
    const value = known.get(instant) ?? offsetAt(timezone, instant);
    known.set(instant, value);
    return value;
  };

  return (midnight) => {
    // Every zone is less than a day from UTC, so these two instants enclose the local day.
    const before = offset(midnight - DAY);
    const after = offset(midnight + 2 * DAY);
    if (before === after) {
      return { instantOf: (wall) => wall - before, wallAt: (instant) => instant + before };
    }
    const wallAt = (instant: number): number => instant + offset(instant);
    return {
      instantOf: (wall) => [wall - before, wall - after].find((at) => wallAt(at) === wall) ?? null,
      wallAt,
    };
  };
}
