import { randomUUID } from 'node:crypto';
import { later, MINUTE, Refusal } from '@railside/domain/core';
import {
  canReschedule,
  lessonPrice,
  type Booking,
  type LessonPlan,
} from '@railside/domain/lessons';
import { assertPriceUnchanged } from '@railside/domain/wallet';
import { desc, eq } from 'drizzle-orm';
import { lockAccounts } from '../accounts/locking.ts';
import type { Context } from '../platform/context.ts';
import { only, transact } from '../platform/db/database.ts';
import { emit } from '../platform/events.ts';
import { announce } from '../platform/realtime/announce.ts';
import { bookableProvider } from '../providers/index.ts';
import { findRecord } from '../records/index.ts';
import { holdCredits } from '../wallet/ledger.ts';
import { lessonChanged } from './events.ts';
import { chosenHorse, changeHorse } from './horse.ts';
import { tellBooked, tellMoved } from './notices.ts';
import { changeLesson, lockLesson, viewOf, type LessonView, type Person } from './reading.ts';
import { scheduleLesson } from './settling.ts';
import { claimSlot, refuseOverlap } from './slots.ts';
import { lessons, type LessonRow } from './tables.ts';

type NewLesson = Partial<LessonPlan & Pick<LessonRow, 'id' | 'seriesId' | 'revision'>> &
  Pick<LessonRow, 'riderId' | 'providerId' | 'startAt' | 'durationMin' | 'priceCredits'>;

/** Creates a lesson with its hold, whatever the provider's hours say. */
export async function openLesson(tx: Context, wanted: NewLesson): Promise<LessonRow> {
  const { riderId, providerId, startAt, durationMin, priceCredits } = wanted;
  const { horseId, goal, arenaAddress, emergencyContact } = wanted;
  const { id = randomUUID(), seriesId, revision } = wanted;
  const lesson = only(
    await tx.db
      .insert(lessons)
      .values({
        ...(await chosenHorse(tx, riderId, horseId)),
        ...{ goal, arenaAddress, emergencyContact },
        ...{ id, riderId, providerId, startAt, durationMin, priceCredits },
        ...{ seriesId, revision },
        replayAsked: wanted.replay,
        endAt: later(startAt, durationMin * MINUTE),
        roomName: `lesson-${id}`,
        createdAt: tx.clock.now(),
      })
      .returning()
      .catch(refuseOverlap),
  );
  await holdCredits(tx, { userId: riderId, credits: priceCredits, refKind: 'lesson', refId: id });
  await scheduleLesson(tx, lesson);
  await announce(tx, [riderId, providerId], 'lessons');
  await emit(tx, lessonChanged, { lesson, what: 'booked' });
  return lesson;
}

export function book(ctx: Context, riderId: string, booking: Booking): Promise<LessonView> {
  return transact(ctx, async (tx) => {
    const provider = await bookableProvider(tx, booking.providerId, riderId);
    const priceCredits = lessonPrice(provider.livePricePer30, booking.durationMin);
    assertPriceUnchanged(booking.priceCredits, priceCredits);
    const wanted = { ...booking, riderId, priceCredits, startAt: new Date(booking.startAt) };
    await claimSlot(tx, wanted);
    const lesson = await openLesson(tx, wanted);
    await tellBooked(tx, lesson);
    return viewOf(tx, lesson.id);
  });
}

/** Puts a locked lesson at another time, whatever the provider's hours say. */
export async function moveLesson(tx: Context, lesson: LessonRow, startAt: Date): Promise<void> {
  const moved = await changeLesson(tx, lesson, {
    startAt,
    endAt: later(startAt, lesson.durationMin * MINUTE),
    revision: lesson.revision + 1,
  }).catch(refuseOverlap);
  await scheduleLesson(tx, moved);
  await tellMoved(tx, moved, lesson.startAt);
  await emit(tx, lessonChanged, { lesson: moved, what: 'moved', from: lesson.startAt });
}

export function reschedule(
  ctx: Context,
  rider: Person,
  id: string,
  startAt: Date,
): Promise<LessonView> {
  return transact(ctx, async (tx) => {
    const lesson = await lockLesson(tx, id, rider);
    // A repeat of a move whose answer was lost.
    if (lesson.reason === null && +lesson.startAt === +startAt) return viewOf(tx, id);
    if (!canReschedule(lesson, tx.clock.now().getTime())) {
      throw new Refusal(409, 'too_late_to_move', 'A lesson can be moved until 24 hours before it.');
    }
    await bookableProvider(tx, lesson.providerId, rider.id);
    await claimSlot(tx, { ...lesson, startAt });
    await moveLesson(tx, lesson, startAt);
    return viewOf(tx, id);
  });
}

export function lessonOver(): Refusal {
  return new Refusal(409, 'lesson_over', 'This lesson is over.');
}

/** The horse can be corrected at any time, and the rest until the lesson is over. */
export function changePlan(
  ctx: Context,
  rider: Person,
  id: string,
  { horseId, ...words }: Partial<Omit<LessonPlan, 'replay'>>,
): Promise<LessonView> {
  return transact(ctx, async (tx) => {
    await lockAccounts(tx, rider.id);
    const lesson = await lockLesson(tx, id, rider);
    if (Object.keys(words).length > 0) {
      if (lesson.reason !== null) throw lessonOver();
      await changeLesson(tx, lesson, words);
    }
    // A horse that has since been deleted can stay on the lesson, but could not be chosen again.
    if (horseId !== undefined && horseId !== lesson.horseId) {
      await changeHorse(tx, lesson, await chosenHorse(tx, rider.id, horseId));
    }
    return viewOf(tx, id);
  });
}

/** What the rider gave with their last booking, to offer again. */
export async function lastPlan(ctx: Context, riderId: string): Promise<Omit<LessonPlan, 'goal'>> {
  const { horseId, arenaAddress, emergencyContact } = lessons;
  const [last] = await ctx.db
    .select({ horseId, arenaAddress, emergencyContact })
    .from(lessons)
    .where(eq(lessons.riderId, riderId))
    .orderBy(desc(lessons.createdAt))
    .limit(1);
  const horse = last?.horseId ? await findRecord(ctx, riderId, 'horse', last.horseId) : undefined;
  return { arenaAddress: '', emergencyContact: '', ...last, horseId: horse?.id ?? null };
}
