import { randomUUID } from 'node:crypto';
import { sideSchema, type Availability, type Side, type Span } from '@railside/domain/lessons';
import { KEPT_WEEKS, type WeekState } from '@railside/domain/series';
import {
  clash,
  closure,
  occurrencesAfter,
  spanOf,
  type Busy,
  type Occurrence,
} from '@railside/domain/slots';
import { eq, max } from 'drizzle-orm';
import type { Pair } from '../accounts/pairs.ts';
import { busyTimes, overlapIn } from '../lessons/slots.ts';
import type { Context } from '../platform/context.ts';
import { only } from '../platform/db/database.ts';
import { announceToPair } from './store.ts';
import { seriesWeeks, type SeriesRow, type WeekRow } from './tables.ts';

/** The lessons and kept weeks of both people around these starts. */
export async function busyAround(
  ctx: Context,
  pair: Pair,
  starts: number[],
  exceptId?: string,
): Promise<Busy> {
  const range = { from: Math.min(...starts), to: Math.max(...starts) };
  const busy: Record<Side, Span[]> = { rider: [], provider: [] };
  for (const side of starts.length > 0 ? sideSchema.options : []) {
    const id = pair[`${side}Id`];
    busy[side] = (await busyTimes(ctx, side, [id], range, exceptId)).get(id) ?? [];
  }
  return busy;
}

export type Candidate = Pick<Occurrence, 'start' | 'exists'> & { moved?: boolean };

/** What becomes of each of these weeks, none of which has its time kept yet. */
export async function judge<Week extends Candidate>(
  ctx: Context,
  series: Pair & { durationMin: number },
  availability: Availability,
  weeks: Week[],
): Promise<(Week & { state: WeekState })[]> {
  const { durationMin } = series;
  const starts = weeks.map(({ start }) => start);
  const busy = await busyAround(ctx, series, starts);
  return weeks.map((week) => ({
    ...week,
    state:
      closure(availability, { ...week, durationMin }) ??
      clash(spanOf(week.start, durationMin), busy, availability.gapMin) ??
      'kept',
  }));
}

/**
 * Saves a week. The coach's lock does not stop the rider from booking someone else at the same
 * moment. If the database finds that they have, the week is saved as a clash.
 */
export async function saveWeek(tx: Context, week: WeekRow): Promise<WeekRow> {
  const write = async (db: Context['db'], state: WeekState): Promise<WeekRow> =>
    only(
      await db
        .insert(seriesWeeks)
        .values({ ...week, state })
        .onConflictDoUpdate({ target: seriesWeeks.id, set: { ...week, state } })
        .returning(),
    );
  return tx.db
    .transaction((savepoint) => write(savepoint, week.state))
    .catch((error: unknown) => {
      const side = overlapIn(error);
      if (!side) throw error;
      return write(tx.db, `${side}_busy`);
    });
}

/** Adds the weeks that have come within the next 12, and answers them. */
export async function keepAhead(
  tx: Context,
  series: SeriesRow,
  availability: Availability,
): Promise<WeekRow[]> {
  const { id: seriesId, riderId, providerId, durationMin } = series;
  const { last } = only(
    await tx.db
      .select({ last: max(seriesWeeks.number) })
      .from(seriesWeeks)
      .where(eq(seriesWeeks.seriesId, seriesId)),
  );
  const missing = occurrencesAfter(series, +tx.clock.now(), KEPT_WEEKS).filter(
    ({ number }) => number > (last ?? -1),
  );
  const added: WeekRow[] = [];
  for (const { number, start, state } of await judge(tx, series, availability, missing)) {
    const week = { id: randomUUID(), seriesId, number, riderId, providerId, durationMin, state };
    added.push(
      await saveWeek(tx, { ...week, startAt: new Date(start), moved: false, revision: 0 }),
    );
  }
  if (added.length > 0) await announceToPair(tx, series);
  return added;
}
