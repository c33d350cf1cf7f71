import { cancellation } from '@railside/domain/lessons';
import type { SeriesEnd, SeriesEnding } from '@railside/domain/series';
import { and, eq, gt, isNull, ne, type SQL } from 'drizzle-orm';
import { assertCostAgreed } from '../lessons/cancelling.ts';
import { sideOf, type Person } from '../lessons/reading.ts';
import { conclude } from '../lessons/settling.ts';
import { lessons } from '../lessons/tables.ts';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import { emit } from '../platform/events.ts';
import { seriesChanged } from './events.ts';
import { lockSeries } from './locking.ts';
import { tellEnded } from './notices.ts';
import { isOn, seriesOf, type SeriesView } from './reading.ts';
import { changeSeries } from './store.ts';
import { lessonSeries, seriesWeeks, type SeriesRow } from './tables.ts';

/** Ends a locked series and frees its kept weeks. Its booked lessons are the caller's to deal with. */
async function close(
  tx: Context,
  open: SeriesRow,
  endedBy: SeriesEnding,
  endMessage = '',
): Promise<void> {
  // The address and the emergency contact are of no more use.
  const series = await changeSeries(tx, open, { endedBy, endMessage, plan: {} });
  await tx.db
    .update(seriesWeeks)
    .set({ state: 'ended' })
    .where(and(eq(seriesWeeks.seriesId, series.id), ne(seriesWeeks.state, 'booked')));
  await tellEnded(tx, series, endedBy);
  await emit(tx, seriesChanged, series);
}

/** Cancels the booked weeks that have not started, as each would be cancelled alone. */
export function endSeries(
  ctx: Context,
  person: Person,
  id: string,
  { costCredits, keepLate, message }: SeriesEnd,
): Promise<SeriesView> {
  return transact(ctx, async (tx) => {
    const { series } = await lockSeries(tx, id, person);
    if (series.endedBy) return seriesOf(tx, person, id);
    const side = sideOf(series, person);
    const now = tx.clock.now();
    const ahead = and(gt(lessons.startAt, now), isNull(lessons.reason));
    const booked = await tx.db
      .select()
      .from(lessons)
      .where(and(eq(lessons.riderId, series.riderId), eq(lessons.seriesId, id), ahead))
      .orderBy(lessons.startAt)
      .for('no key update');
    const cancelled = booked.flatMap((lesson) => {
      const reason = cancellation(lesson, side, +now);
      return !reason || (keepLate && reason === 'rider_cancelled_late') ? [] : { lesson, reason };
    });
    assertCostAgreed(cancelled, costCredits);
    await close(tx, series, side, message);
    for (const { lesson, reason } of cancelled) await conclude(tx, lesson, reason);
    return seriesOf(tx, person, id);
  });
}

/** Booked lessons follow their own rules for a block, a suspension or a deletion. */
export async function endAll(tx: Context, which: SQL | undefined): Promise<void> {
  const open = await tx.db.select().from(lessonSeries).where(and(which, isOn)).for('no key update');
  for (const series of open) await close(tx, series, 'unavailable');
}
