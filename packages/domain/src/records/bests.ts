// Results are compared only with their like. Every function here takes rides newest first.
import { fold, type Discipline } from '../core/index.ts';
import type { RideFields } from './fields.ts';
import { gapToWinner, isScored, isTimed, resultGain, type ScoredResult } from './results.ts';

export type WithResult<R extends RideFields> = R & { result: ScoredResult };

/** The test or class that was ridden. A show's title names it. */
export function testOf({
  type,
  title,
  result,
}: Pick<RideFields, 'type' | 'title' | 'result'>): string | null {
  return result?.test ?? ((type === 'show' && title?.trim()) || null);
}

/** One venue or test, whatever its case, accents, spacing and punctuation. */
export function nameKey(name: string | null | undefined): string {
  return fold(name ?? '')
    .replace(/[\s.,;:'’"()/#–—-]+/g, ' ')
    .trim();
}

/** A time depends on the size of the arena, and a score on the test. */
function comparedBy(ride: WithResult<RideFields>): string | null {
  return isTimed(ride.result.discipline) ? (ride.result.venue ?? null) : testOf(ride);
}

export interface ResultTrend<R extends RideFields> {
  key: string;
  discipline: Discipline;
  /** The venue of timed runs or the test of scored ones, as last written. Null if they name none. */
  name: string | null;
  /** Oldest first. */
  rides: WithResult<R>[];
  latest: WithResult<R>;
  /** Of all time; the first ride to reach it. */
  best: WithResult<R>;
  /** How far the latest result beats the one before. */
  gain: number | null;
}

/** One trend for each test, or each venue of timed runs, the most recently scored first. */
export function resultTrends<R extends RideFields>(
  rides: readonly R[],
  from: string,
): ResultTrend<R>[] {
  const trends = new Map<string, ResultTrend<R>>();
  for (const ride of rides.filter((each): each is WithResult<R> => isScored(each.result))) {
    const [{ discipline }, name] = [ride.result, comparedBy(ride)];
    const key = `${discipline}/${nameKey(name)}`;
    const first = { key, discipline, name, rides: [], latest: ride, best: ride, gain: null };
    const trend: ResultTrend<R> = trends.get(key) ?? first;
    trends.set(key, trend);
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

export interface Gap<R extends RideFields> {
  ride: R;
  gapSec: number;
}

/** How far each run was behind its winner, at every venue, newest first. */
export function gapsToWinner<R extends RideFields>(rides: readonly R[]): Gap<R>[] {
  return rides.flatMap((ride) => {
    const gapSec = gapToWinner(ride.result);
    return gapSec === null ? [] : { ride, gapSec };
  });
}

/** The different names that rides give, the latest first, so that the rider can pick one again. */
export function recentNames(
  rides: readonly RideFields[],
  nameOf: (ride: RideFields) => string | null | undefined,
  count: number,
): string[] {
  const names = new Map<string, string>();
  for (const ride of rides) {
    const name = nameOf(ride);
    if (name && !names.has(nameKey(name))) names.set(nameKey(name), name);
    if (names.size === count) break;
  }
  return [...names.values()];
}

/** An outing is one horse's shows at one venue on one day. Each run is a ride, with its own clip. */
export function inOneOuting(a: RideFields, b: RideFields): boolean {
  return (
    a.type === 'show' &&
    b.type === 'show' &&
    a.rideDate === b.rideDate &&
    (a.horseId ?? null) === (b.horseId ?? null) &&
    nameKey(a.result?.venue) === nameKey(b.result?.venue)
  );
}
