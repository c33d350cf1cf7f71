import { Refusal } from '@railside/domain/core';
import type { CancelRequest } from '@railside/domain/lessons';
import { isClosed, isKeeping, weekTimes } from '@railside/domain/series';
import { reschedule } from '../lessons/booking.ts';
import { cancel } from '../lessons/cancelling.ts';
import { sideOf, type Person } from '../lessons/reading.ts';
import { claimSlot, refuseOverlap } from '../lessons/slots.ts';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import { emit } from '../platform/events.ts';
import { weekChanged } from './events.ts';
import { bookWeek, catchUp } from './falling-due.ts';
import { assertOn, lockSeries, lockWeek, type Locked } from './locking.ts';
import { tellSkipped, tellWeekMoved } from './notices.ts';
import { seriesOf, type SeriesView } from './reading.ts';
import { changeWeek } from './store.ts';
import type { WeekRow } from './tables.ts';

/** A time that the rider has just chosen may be too near to wait. It is then booked, or refused. */
export async function catchUpAfterChoice(
  tx: Context,
  locked: Locked,
  chosen: WeekRow,
): Promise<void> {
  if (+tx.clock.now() >= weekTimes(chosen).letGo) await bookWeek(tx, locked, chosen);
  await catchUp(tx, await lockSeries(tx, chosen.seriesId));
}

/** Skipping a week that has become a booking meanwhile cancels that, and never at a surprise cost. */
export function skipWeek(
  ctx: Context,
  person: Person,
  id: string,
  request: CancelRequest,
): Promise<SeriesView> {
  return transact(ctx, async (tx) => {
    const { week } = await lockWeek(tx, id, person);
    if (week.state === 'booked') {
      await cancel(tx, person, id, request);
    } else if (isKeeping(week) || isClosed(week)) {
      const by = sideOf(week, person);
      const skipped = await changeWeek(tx, week, { state: 'skipped' });
      await tellSkipped(tx, skipped, by, request.message);
      await emit(tx, weekChanged, { week: skipped, by });
    }
    return seriesOf(tx, person, week.seriesId);
  });
}

/** Keeps a week that is not yet a booking at another time, whatever the coach's hours say. */
export async function putWeek(
  tx: Context,
  { week, ...locked }: Locked & { week: WeekRow },
  startAt: Date,
): Promise<void> {
  const state = isKeeping(week) ? week.state : 'kept';
  const moved = await changeWeek(tx, week, {
    ...{ startAt, state },
    moved: week.moved || +startAt !== +week.startAt,
  }).catch(refuseOverlap);
  await tellWeekMoved(tx, moved, week.startAt);
  await emit(tx, weekChanged, { week: moved, by: 'rider', from: week.startAt });
  await catchUpAfterChoice(tx, locked, moved);
}

/** It also gives a time to a week that was skipped, let go or could not be kept. */
export function moveWeek(
  ctx: Context,
  rider: Person,
  id: string,
  startAt: Date,
): Promise<SeriesView> {
  return transact(ctx, async (tx) => {
    const locked = await lockWeek(tx, id, rider);
    const { series, week } = locked;
    const isRepeat = isKeeping(week) && +week.startAt === +startAt;
    if (week.state === 'booked') {
      await reschedule(tx, rider, id, startAt);
    } else if (!isRepeat) {
      assertOn(series);
      if (week.startAt <= tx.clock.now()) throw new Refusal(409, 'week_over', 'That week is over.');
      await claimSlot(tx, { ...week, startAt });
      await putWeek(tx, locked, startAt);
    }
    return seriesOf(tx, rider, series.id);
  });
}
