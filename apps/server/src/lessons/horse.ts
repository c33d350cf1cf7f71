import { notFound } from '@railside/domain/core';
import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { announce } from '../platform/realtime/announce.ts';
import type { RecordEdit } from '../records/events.ts';
import { findRecord, moveHomework, moveRide, ridesWithNewHorse } from '../records/index.ts';
import { changeLesson } from './reading.ts';
import { lessons, type LessonRow } from './tables.ts';

type LessonHorse = Pick<LessonRow, 'horseId' | 'horseName'>;

/** No horse, if this one is deleted or someone else's. */
export async function findHorse(
  tx: Context,
  riderId: string,
  id?: string | null,
): Promise<LessonHorse> {
  const horse = id ? await findRecord(tx, riderId, 'horse', id) : undefined;
  return { horseId: horse?.id ?? null, horseName: horse?.name ?? null };
}

/** The horse that a rider picked for a lesson, which must be their own. */
export async function chosenHorse(
  tx: Context,
  riderId: string,
  id?: string | null,
): Promise<LessonHorse> {
  const horse = await findHorse(tx, riderId, id);
  if (id && !horse.horseId) throw notFound('horse');
  return horse;
}

/** Puts a locked lesson on another horse, with its homework and its ride. The coach's card follows. */
export async function changeHorse(
  tx: Context,
  lesson: LessonRow,
  horse: LessonHorse,
): Promise<void> {
  if (horse.horseId === lesson.horseId) return;
  await changeLesson(tx, lesson, horse);
  await moveHomework(tx, lesson.riderId, { lessonId: lesson.id }, horse.horseId);
  if (lesson.rideId) await moveRide(tx, lesson.riderId, lesson.rideId, horse.horseId);
}

async function followRides(
  tx: Context,
  riderId: string,
  edits: readonly RecordEdit[],
): Promise<void> {
  const horseIds = new Map(ridesWithNewHorse(edits).map((ride) => [ride.rideId, ride.horseId]));
  if (horseIds.size === 0) return;
  const ridden = await tx.db
    .select()
    .from(lessons)
    .where(and(eq(lessons.riderId, riderId), inArray(lessons.rideId, [...horseIds.keys()])))
    .for('no key update');
  for (const lesson of ridden) {
    const horse = await findHorse(tx, riderId, horseIds.get(lesson.rideId ?? ''));
    // The ride is already where the rider put it.
    await changeHorse(tx, { ...lesson, rideId: null }, horse);
  }
}

async function followNames(
  tx: Context,
  riderId: string,
  edits: readonly RecordEdit[],
): Promise<void> {
  for (const { kind, recordId, before, after } of edits) {
    if (kind !== 'horse' || typeof after?.name !== 'string' || after.name === before.name) continue;
    const renamed = await tx.db
      .update(lessons)
      .set({ horseName: after.name })
      .where(and(eq(lessons.riderId, riderId), eq(lessons.horseId, recordId)))
      .returning({ providerId: lessons.providerId });
    const coaches = new Set(renamed.map((lesson) => lesson.providerId));
    if (coaches.size > 0) await announce(tx, [riderId, ...coaches], 'lessons');
  }
}

/** Keeps lessons on the horse that their ride is on, under the name that it now has. */
export async function followHorses(
  tx: Context,
  riderId: string,
  edits: readonly RecordEdit[],
): Promise<void> {
  await followRides(tx, riderId, edits);
  await followNames(tx, riderId, edits);
}
