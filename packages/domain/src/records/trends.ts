import { daysBetween, shiftDate, startOfWeek } from './dates.ts';
import type { RideFields, RideType } from './fields.ts';

// Every function here takes rides newest first, as the journal keeps them, so that a period costs
// its own length and not the horse's whole history.

/** How many items at the head of a sorted list pass `test`. */
export function countLeading<T>(sorted: readonly T[], test: (item: T) => boolean): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (test(sorted[middle] as T)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The rides from `from` to `to`, both included. */
export function ridesBetween<R extends RideFields>(
  rides: readonly R[],
  from: string,
  to: string,
): R[] {
  return rides.slice(
    countLeading(rides, (ride) => ride.rideDate > to),
    countLeading(rides, (ride) => ride.rideDate >= from),
  );
}

/** A ride logged with no type counts as everyday work. */
export function typeOfRide(ride: Pick<RideFields, 'type'>): RideType {
  return ride.type ?? 'schooling';
}

export interface Workload {
  from: string;
  rides: number;
  minutes: number;
  minutesByType: Record<RideType, number>;
  riddenDates: Set<string>;
  /** Finished days without a ride since the horse's first. Today may yet be ridden. */
  restDays: number;
  /** How each rated ride felt. */
  feels: number[];
  /** The average of `feels`. */
  feel: number | null;
  /** The period is over, and did not begin before the horse's first ride. */
  whole: boolean;
}

export function workload(
  rides: readonly RideFields[],
  from: string,
  to: string,
  today: string,
): Workload {
  // A clip is a part of a ride that is already counted.
  const inPeriod = ridesBetween(rides, from, to).filter((ride) => !ride.clip);
  const minutesByType = { schooling: 0, lesson: 0, trail: 0, groundwork: 0, show: 0 };
  for (const ride of inPeriod) minutesByType[typeOfRide(ride)] += ride.minutes ?? 0;
  const feels = inPeriod.flatMap((ride) => ride.feel ?? []);
  const riddenDates = new Set(inPeriod.map((ride) => ride.rideDate));

  const firstRide = rides.at(-1)?.rideDate ?? today;
  const start = firstRide > from ? firstRide : from;
  const end = to < today ? to : shiftDate(today, -1, 'day');
  const ridden = [...riddenDates].filter((date) => date <= end).length;

  return {
    from,
    rides: inPeriod.length,
    minutes: sum(Object.values(minutesByType)),
    minutesByType,
    riddenDates,
    restDays: Math.max(0, daysBetween(start, end) + 1 - ridden),
    feels,
    feel: mean(feels),
    whole: start === from && end === to,
  };
}

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function mean(values: number[]): number | null {
  return values.length > 0 ? sum(values) / values.length : null;
}

/** The Monday that opens a period of `weeks` weeks ending with this one. */
export function periodStart(today: string, weeks: number): string {
  return shiftDate(startOfWeek(today), 1 - weeks, 'week');
}

export function weekWorkload(rides: readonly RideFields[], day: string, today: string): Workload {
  const monday = startOfWeek(day);
  return workload(rides, monday, shiftDate(monday, 6, 'day'), today);
}

/** Oldest week first, ending with this one. */
export function weeklyWorkload(
  rides: readonly RideFields[],
  today: string,
  weeks: number,
): Workload[] {
  return Array.from({ length: weeks }, (_, index) =>
    weekWorkload(rides, shiftDate(today, index + 1 - weeks, 'week'), today),
  );
}

export interface WeeklyFigures {
  /** Until the horse has a whole week there is no average, and these two are totals so far. */
  averaged: boolean;
  minutes: number;
  restDays: number;
  /** The average over rides, so a week counts for as many rides as it had. */
  feel: number | null;
}

/** Only whole weeks are averaged: a part of one would pass for a light week with little rest. */
export function weeklyFigures(weeks: Workload[]): WeeklyFigures {
  const whole = weeks.filter((week) => week.whole);
  const figure = (name: 'minutes' | 'restDays'): number =>
    mean(whole.map((week) => week[name])) ?? sum(weeks.map((week) => week[name]));
  return {
    averaged: whole.length > 0,
    minutes: figure('minutes'),
    restDays: figure('restDays'),
    feel: mean(weeks.flatMap((week) => week.feels)),
  };
}
