import type { Discipline } from '../core/index.ts';
import { daysBetween, shiftDate, startOfWeek } from './dates.ts';
import type { RideFields, RideType } from './fields.ts';
import { resultGain, type RideResult } from './results.ts';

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
export function typeOfRide(ride: RideFields): RideType {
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
  /** The average of the rides that were rated. */
  feel: number | null;
}

export function workload(
  rides: readonly RideFields[],
  from: string,
  to: string,
  today: string,
): Workload {
  const inPeriod = ridesBetween(rides, from, to);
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
    feel: mean(feels),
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

export interface WeeklyAverages {
  minutes: number;
  restDays: number;
  feel: number | null;
}

/** Leaves out the weeks before a horse's first ride, and this one unless it is all there is. */
export function weeklyAverages(weeks: Workload[]): WeeklyAverages {
  const active = weeks.filter((week) => week.rides + week.restDays > 0);
  const finished = active.filter((week) => week !== weeks.at(-1));
  const counted = finished.length > 0 ? finished : active;
  return {
    minutes: mean(counted.map((week) => week.minutes)) ?? 0,
    restDays: mean(counted.map((week) => week.restDays)) ?? 0,
    feel: mean(weeks.flatMap((week) => week.feel ?? [])),
  };
}

export type WithResult<R extends RideFields> = R & { result: RideResult };

export interface ResultTrend<R extends RideFields> {
  discipline: Discipline;
  /** Oldest first. */
  rides: WithResult<R>[];
  latest: WithResult<R>;
  /** Of all time; the first ride to reach it. */
  best: WithResult<R>;
  /** How far the latest result beats the one before. */
  gain: number | null;
}

/** One trend for each discipline that has a result, the most recently scored first. */
export function resultTrends<R extends RideFields>(
  rides: readonly R[],
  from: string,
): ResultTrend<R>[] {
  const trends = new Map<Discipline, ResultTrend<R>>();
  for (const ride of rides.filter((each): each is WithResult<R> => Boolean(each.result))) {
    const { discipline } = ride.result;
    const trend = trends.get(discipline) ?? {
      discipline,
      rides: [],
      latest: ride,
      best: ride,
      gain: null,
    };
    trends.set(discipline, trend);
    if (ride !== trend.latest) trend.gain ??= resultGain(trend.latest.result, ride.result);
    if (resultGain(ride.result, trend.best.result) >= 0) trend.best = ride;
    if (ride.rideDate >= from) trend.rides.push(ride);
  }
  return [...trends.values()].map((trend) => ({ ...trend, rides: trend.rides.reverse() }));
}

/** A first result beats nothing, so it is not yet a best. */
export function isPersonalBest<R extends RideFields>(ride: R, rides: readonly R[]): boolean {
  return resultTrends(rides, ride.rideDate).some(
    ({ best, gain }) => best === ride && gain !== null,
  );
}
