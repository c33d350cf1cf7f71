import { Refusal } from '@railside/domain/core';
import { cancellation, isCalledOff, OUTCOMES, type CancelRequest } from '@railside/domain/lessons';
import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/database.ts';
import { lessonOver } from './booking.ts';
import { columnFor, lockLesson, sideOf, viewOf, type LessonView, type Person } from './reading.ts';
import { conclude } from './settling.ts';
import { availabilities, lessons } from './tables.ts';

export function cancel(
  ctx: Context,
  person: Person,
  id: string,
  { costCredits, message }: CancelRequest,
): Promise<LessonView> {
  return transact(ctx, async (tx) => {
    const lesson = await lockLesson(tx, id, person);
    if (isCalledOff(lesson)) return viewOf(tx, id);
    if (lesson.reason !== null) throw lessonOver();
    const reason = cancellation(lesson, sideOf(lesson, person), tx.clock.now().getTime());
    if (!reason) {
      throw new Refusal(409, 'lesson_started', 'A lesson cannot be cancelled after its start.');
    }
    const cost = OUTCOMES[reason].credits === 'captured' ? lesson.priceCredits : 0;
    if (cost > (costCredits ?? 0)) {
      const warning = `Cancelling now costs ${cost} credits. Send that as costCredits to go ahead.`;
      throw new Refusal(409, 'cancel_costs', warning, { cost });
    }
    await conclude(tx, lesson, reason, message);
    return viewOf(tx, id);
  });
}

/** Cancels all that this person may cancel. A rider's lesson that has begun settles as usual. */
async function cancelAll(tx: Context, person: Person): Promise<void> {
  const open = await tx.db
    .select()
    .from(lessons)
    .where(and(eq(columnFor(person), person.id), isNull(lessons.reason)))
    .orderBy(lessons.startAt)
    .for('no key update');
  for (const lesson of open) {
    const reason = cancellation(lesson, sideOf(lesson, person), tx.clock.now().getTime());
    if (reason) await conclude(tx, lesson, reason);
  }
}

export async function withdrawFromLessons(tx: Context, providerId: string): Promise<void> {
  await cancelAll(tx, { id: providerId, role: 'provider' });
  await tx.db.update(lessons).set({ accessEnded: true }).where(eq(lessons.providerId, providerId));
}

/** The lessons stay, for the other person and the ledger, without anything said of the rider. */
export async function eraseFromLessons(tx: Context, person: Person): Promise<void> {
  await cancelAll(tx, person);
  await tx.db.delete(availabilities).where(eq(availabilities.providerId, person.id));
  await tx.db
    .update(lessons)
    .set({
      ...{ horseId: null, horseName: null, rideId: null, notes: [], wrapUp: null },
      ...{ goal: '', arenaAddress: '', emergencyContact: '', cancelMessage: '' },
    })
    .where(eq(lessons.riderId, person.id));
}
