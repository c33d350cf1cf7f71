import { idSchema } from '@railside/domain/core';
import { lessonTimes } from '@railside/domain/lessons';
import {
  goesAhead,
  isWaiting,
  KEEPING_STATES,
  weekTimes,
  type WAITING_STATES,
} from '@railside/domain/series';
import { occurrencesAfter } from '@railside/domain/slots';
import { assertPriceUnchanged } from '@railside/domain/wallet';
import { and, eq, inArray } from 'drizzle-orm';
import { z } from 'zod';
import { openLesson } from '../lessons/booking.ts';
import { findHorse } from '../lessons/horse.ts';
import { tellBooked } from '../lessons/notices.ts';
import type { Context } from '../platform/context.ts';
import { DEADLINES, defineJob, enqueue, schedule, type Job } from '../platform/jobs/jobs.ts';
import { lockBalances } from '../wallet/ledger.ts';
import { keepAhead } from './keeping.ts';
import { lockSeries, type Locked } from './locking.ts';
import { tellLetGo, tellNotKept, tellWaiting, tellWeekBooked } from './notices.ts';
import { changeSeries, changeWeek } from './store.ts';
import { seriesWeeks, type SeriesRow, type WeekRow } from './tables.ts';

/** Makes a kept week an ordinary lesson. It refuses if the price has risen or credits are short. */
export async function bookWeek(tx: Context, locked: Locked, kept: WeekRow): Promise<void> {
  const { series, asked } = locked;
  if (asked > series.priceCredits) assertPriceUnchanged(series.priceCredits, asked);
  // Once the rider has paid less, going back up is a rise like any other.
  if (asked < series.priceCredits) await changeSeries(tx, series, { priceCredits: asked });
  const week = await changeWeek(tx, kept, { state: 'booked' });
  const { horseId } = await findHorse(tx, series.riderId, series.plan.horseId);
  const lesson = await openLesson(tx, { ...series.plan, ...week, horseId, priceCredits: asked });
  await tellBooked(tx, lesson);
  await tellWeekBooked(tx, lesson);
}

async function whatIsMissing(
  tx: Context,
  { series, asked }: Locked,
): Promise<(typeof WAITING_STATES)[number] | undefined> {
  if (asked > series.priceCredits) return 'needs_price';
  const { available } = await lockBalances(tx, series.riderId);
  return available < asked ? 'needs_credits' : undefined;
}

/** Books a kept week that is due, has it wait for the rider, or lets it go. Answers when to look again. */
async function bringOn(tx: Context, locked: Locked, week: WeekRow): Promise<number> {
  const now = +tx.clock.now();
  const { due, letGo } = weekTimes(week);
  if (now < due) {
    // It was waiting, and has been moved to a later time.
    if (isWaiting(week)) await changeWeek(tx, week, { state: 'kept' });
    return due;
  }
  const missing = await whatIsMissing(tx, locked);
  // After an outage it is still booked, for as long as the rider could cancel it for nothing.
  if (!missing && now <= lessonTimes(week).freeUntil) {
    await bookWeek(tx, locked, week);
  } else if (missing && now < letGo) {
    if (missing !== week.state) {
      await tellWaiting(tx, await changeWeek(tx, week, { state: missing }), missing, locked);
    }
    return letGo;
  } else {
    await tellLetGo(tx, await changeWeek(tx, week, { state: 'let_go' }), missing ?? 'outage');
  }
  return Infinity;
}

/** Does whatever has fallen due for a locked series, and sets when to look again. A repeat is safe. */
export async function catchUp(tx: Context, locked: Locked): Promise<void> {
  const { series, availability } = locked;
  if (series.endedBy) return;
  for (const week of await keepAhead(tx, series, availability)) {
    if (!goesAhead(week)) await tellNotKept(tx, week);
  }
  const kept = await tx.db
    .select()
    .from(seriesWeeks)
    .where(and(eq(seriesWeeks.seriesId, series.id), inArray(seriesWeeks.state, KEEPING_STATES)))
    .orderBy(seriesWeeks.startAt);
  // Another week is kept as each usual time passes.
  const looks = occurrencesAfter(series, +tx.clock.now(), series.everyWeeks).map((o) => o.start);
  for (const week of kept) looks.push(await bringOn(tx, locked, week));
  await schedule(tx, tend, { seriesId: series.id }, { dueAt: new Date(Math.min(...looks)) });
}

function catchingUp(kind: string): Job<{ seriesId: string }> {
  return defineJob({
    kind,
    queue: DEADLINES,
    payload: z.object({ seriesId: idSchema }),
    run: async (tx, { seriesId }) => catchUp(tx, await lockSeries(tx, seriesId)),
  });
}

const tend = catchingUp('series.tend');
/** A kind of its own, so that a `tend` which is running cannot replace it as it sets its next time. */
const retry = catchingUp('series.retry');

export const seriesJobs = [tend, retry];

/** Tries these series' waiting weeks again, just after the transaction. */
export function retryLater(tx: Context, series: { seriesId: SeriesRow['id'] }[]): Promise<void> {
  return enqueue(tx, retry, series);
}
