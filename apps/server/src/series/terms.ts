import { BOOKED_BEFORE_MS, KEEPING_STATES } from '@railside/domain/series';
import { later } from '@railside/domain/core';
import { BLANK_PLAN, type LessonPlan } from '@railside/domain/lessons';
import { assertPriceUnchanged } from '@railside/domain/wallet';
import { and, between, eq, gt, inArray } from 'drizzle-orm';
import { chosenHorse, findHorse } from '../lessons/horse.ts';
import type { Person } from '../lessons/reading.ts';
import { lessons } from '../lessons/tables.ts';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import { announce } from '../platform/realtime/announce.ts';
import { catchUp, retryLater } from './falling-due.ts';
import { assertOn, lockSeries, readSeries } from './locking.ts';
import { isOn, seriesOf, type SeriesView } from './reading.ts';
import { allowedPlan } from './replays.ts';
import { announceToPair, changeSeries } from './store.ts';
import { lessonSeries, seriesWeeks, type SeriesRow } from './tables.ts';

export function acceptPrice(
  ctx: Context,
  rider: Person,
  id: string,
  seen: number,
): Promise<SeriesView> {
  return transact(ctx, async (tx) => {
    const locked = await lockSeries(tx, id, rider);
    assertOn(locked.series);
    assertPriceUnchanged(seen, locked.asked);
    const series = await changeSeries(tx, locked.series, { priceCredits: seen });
    await catchUp(tx, { ...locked, series });
    return seriesOf(tx, rider, id);
  });
}

/** A week that waits may now be bookable. Any that is due counts, since it may be about to wait. */
export async function followCredits(tx: Context, riderId: string): Promise<void> {
  const { seriesId, state, startAt } = seriesWeeks;
  const now = tx.clock.now();
  const due = between(startAt, now, later(now, BOOKED_BEFORE_MS));
  const waiting = await tx.db
    .selectDistinct({ seriesId })
    .from(seriesWeeks)
    .where(and(eq(seriesWeeks.riderId, riderId), due, inArray(state, KEEPING_STATES)));
  await retryLater(tx, waiting);
}

export async function followPrices(tx: Context, providerId: string): Promise<void> {
  const theirs = await tx.db
    .select({ seriesId: lessonSeries.id, riderId: lessonSeries.riderId })
    .from(lessonSeries)
    .where(and(eq(lessonSeries.providerId, providerId), isOn));
  await retryLater(
    tx,
    theirs.map(({ seriesId }) => ({ seriesId })),
  );
  await announce(tx, [providerId, ...new Set(theirs.map(({ riderId }) => riderId))], 'lessons');
}

export async function planOf(ctx: Context, rider: Person, id: string): Promise<LessonPlan> {
  const { plan } = await readSeries(ctx, id, rider);
  const { horseId } = await findHorse(ctx, rider.id, plan.horseId);
  return { ...BLANK_PLAN, ...plan, horseId };
}

/** A rider who turns replays off does not expect one more, just because its week is booked already. */
async function askForReplays(tx: Context, series: SeriesRow, replayAsked: boolean): Promise<void> {
  const ofSeries = and(eq(lessons.riderId, series.riderId), eq(lessons.seriesId, series.id));
  await tx.db
    .update(lessons)
    .set({ replayAsked })
    .where(and(ofSeries, gt(lessons.startAt, tx.clock.now())));
  await announceToPair(tx, series);
}

export function changePlan(
  ctx: Context,
  rider: Person,
  id: string,
  wanted: Partial<LessonPlan>,
): Promise<LessonPlan> {
  return transact(ctx, async (tx) => {
    const { series } = await lockSeries(tx, id, rider);
    assertOn(series);
    const change = await allowedPlan(tx, rider.id, wanted);
    await chosenHorse(tx, rider.id, change.horseId);
    await changeSeries(tx, series, { plan: { ...series.plan, ...change } });
    if (change.replay !== undefined) await askForReplays(tx, series, change.replay);
    return planOf(tx, rider, id);
  });
}
