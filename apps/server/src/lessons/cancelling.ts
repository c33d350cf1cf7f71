import { Refusal, idSchema } from '@railside/domain/core';
import {
  cancellation,
  isCalledOff,
  isCharged,
  lessonTimes,
  outcomeReasonSchema,
  type CancelRequest,
  type OutcomeReason,
  type Side,
} from '@railside/domain/lessons';
import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { z } from 'zod';
import { ofPeople } from '../accounts/pairs.ts';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import { defineJob, runForEach, UPKEEP } from '../platform/jobs/jobs.ts';
import { lessonOver } from './booking.ts';
import { columnFor, lockLesson, sideOf, viewOf, type LessonView, type Person } from './reading.ts';
import { conclude } from './settling.ts';
import { availabilities, lessons, type LessonRow } from './tables.ts';

function tooLate({ talkedSec }: LessonRow, side: Side): Refusal {
  if (side === 'rider') {
    return new Refusal(409, 'lesson_started', 'A lesson cannot be cancelled after its start.');
  }
  return talkedSec > 0
    ? new Refusal(409, 'lesson_taught', 'A lesson cannot be cancelled once you have taught in it.')
    : lessonOver();
}

/** Refuses cancellations that together cost more than the rider was warned of. */
export function assertCostAgreed(
  cancellations: { lesson: LessonRow; reason: OutcomeReason }[],
  agreed = 0,
): void {
  const cost = cancellations
    .filter(isCharged)
    .reduce((sum, { lesson }) => sum + lesson.priceCredits, 0);
  if (cost <= agreed) return;
  const warning = `Cancelling now costs ${cost} credits. Send that as costCredits to go ahead.`;
  throw new Refusal(409, 'cancel_costs', warning, { cost });
}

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
    const side = sideOf(lesson, person);
    const reason = cancellation(lesson, side, tx.clock.now().getTime());
    if (!reason) throw tooLate(lesson, side);
    assertCostAgreed([{ lesson, reason }], costCredits);
    // Nobody's words reach a person across a block.
    const { accessEnded } = await viewOf(tx, id);
    await conclude(tx, lesson, reason, accessEnded ? '' : message);
    return viewOf(tx, id);
  });
}

export const callOff = defineJob({
  kind: 'lessons.call-off',
  queue: UPKEEP,
  payload: z.object({ lessonId: idSchema, reason: outcomeReasonSchema }),
  async run(tx, { lessonId, reason }) {
    const lesson = await lockLesson(tx, lessonId);
    if (lesson.reason === null) await conclude(tx, lesson, reason);
  },
});

/** Only what decides a lesson's fate: reading thousands of whole rows would hold up other requests. */
const deciding = {
  id: lessons.id,
  startAt: lessons.startAt,
  durationMin: lessons.durationMin,
  reason: lessons.reason,
  talkedSec: lessons.talkedSec,
};

/** Calls off each of a person's open lessons for which `why` gives a reason, soonest first. */
async function callOffAll(
  tx: Context,
  person: Person,
  why: (lesson: Pick<LessonRow, keyof typeof deciding>, now: number) => OutcomeReason | null,
): Promise<void> {
  const open = await tx.db
    .select(deciding)
    .from(lessons)
    .where(and(eq(columnFor(person), person.id), isNull(lessons.reason)))
    .orderBy(lessons.startAt)
    .for('no key update');
  const payloads = open.flatMap((lesson) => {
    const reason = why(lesson, tx.clock.now().getTime());
    return reason ? [{ lessonId: lesson.id, reason }] : [];
  });
  await runForEach(tx, callOff, payloads);
}

/** A suspension stops even a lesson under way. One whose time is up settles as usual. */
export async function withdrawFromLessons(tx: Context, providerId: string): Promise<void> {
  await callOffAll(tx, { id: providerId, role: 'provider' }, (lesson, now) =>
    now < lessonTimes(lesson).end ? 'provider_suspended' : null,
  );
  await tx.db.update(lessons).set({ accessEnded: true }).where(eq(lessons.providerId, providerId));
}

/** A block leaves booked lessons in place, since calling them off would get round the 24 hours. */
export async function closePastLessons(
  tx: Context,
  { blockerId, blockedId }: { blockerId: string; blockedId: string },
): Promise<void> {
  const between = ofPeople(lessons, [blockerId, blockedId]);
  await tx.db
    .update(lessons)
    .set({ accessEnded: true })
    .where(and(between, isNotNull(lessons.reason)));
}

/** Deleting an account costs what cancelling would. What can't be cancelled settles as usual. */
const BY_DELETION = {
  provider_cancelled: 'provider_deleted',
  rider_cancelled: 'rider_deleted',
  rider_cancelled_late: 'rider_deleted_late',
} as const;

/** The lessons stay, for the other person and the ledger, without anything said of the rider. */
export async function eraseFromLessons(tx: Context, person: Person): Promise<void> {
  await callOffAll(tx, person, (lesson, now) => {
    const reason = cancellation(lesson, person.role === 'provider' ? 'provider' : 'rider', now);
    return reason && BY_DELETION[reason];
  });
  await tx.db.delete(availabilities).where(eq(availabilities.providerId, person.id));
  await tx.db
    .update(lessons)
    .set({
      ...{ horseId: null, horseName: null, rideId: null, notes: [], wrapUp: null },
      ...{ goal: '', arenaAddress: '', emergencyContact: '', cancelMessage: '' },
    })
    .where(eq(lessons.riderId, person.id));
}
