import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '@railside/domain/core';
import {
  canWrapUp,
  LESSON_LIMITS,
  providerHasAccess,
  roomPhase,
  type LessonBrief,
  type LessonNote,
  type WrapUp,
} from '@railside/domain/lessons';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import { emit } from '../platform/events.ts';
import { findRecord, horseCard } from '../records/index.ts';
import { riderHasJoined } from './attendance-log.ts';
import { lessonChanged } from './events.ts';
import { tellWrapUp } from './notices.ts';
import {
  changeLesson,
  lockLesson,
  readLesson,
  sideOf,
  viewOf,
  type LessonView,
  type Person,
} from './reading.ts';
import { writeHomework, writeRide } from './ride.ts';
import { closingTime } from './room.ts';
import type { LessonRow } from './tables.ts';

async function assertAccess(ctx: Context, lesson: LessonRow): Promise<void> {
  const { accessEnded } = await viewOf(ctx, lesson.id);
  if (!providerHasAccess({ ...lesson, accessEnded }, ctx.clock.now().getTime())) {
    throw new Refusal(403, 'lesson_access_ended', 'Your access to this lesson has ended.');
  }
}

export async function briefOf(ctx: Context, person: Person, id: string): Promise<LessonBrief> {
  const lesson = await readLesson(ctx, person, id);
  const { horseId, providerId, goal, arenaAddress, emergencyContact } = lesson;
  const isRider = sideOf(lesson, person) === 'rider';
  if (!isRider) await assertAccess(ctx, lesson);
  const shown =
    isRider ||
    ((await riderHasJoined(ctx, id)) && ctx.clock.now() < (await closingTime(ctx, lesson)));
  return {
    horse: await horseCard(ctx, horseId, providerId),
    goal,
    emergency: shown ? { arenaAddress, emergencyContact } : null,
  };
}

/** A rider gets the notes once the lesson has settled, or a wrap-up or a replay has made its ride. */
export function notesShownTo(
  person: Person,
  { notes, riderId, reason, rideId }: LessonRow,
): LessonNote[] {
  return person.id === riderId && reason === null && rideId === null ? [] : notes;
}

export async function notesOf(ctx: Context, person: Person, id: string): Promise<LessonNote[]> {
  return notesShownTo(person, await readLesson(ctx, person, id));
}

/** Replaces the note with this id, or removes it if there is no `note`. */
export function changeNote(
  ctx: Context,
  provider: Person,
  { id, noteId }: { id: string; noteId: string },
  note?: LessonNote,
): Promise<void> {
  return transact(ctx, async (tx) => {
    const lesson = await lockLesson(tx, id, provider);
    await assertAccess(tx, lesson);
    if (roomPhase(lesson, tx.clock.now().getTime()) === 'early') {
      throw new Refusal(409, 'room_not_open', 'Notes can be taken once the room opens.');
    }
    const notes = [...lesson.notes.filter((other) => other.id !== noteId), ...(note ? [note] : [])];
    if (notes.length > LESSON_LIMITS.notes) {
      const limit = LESSON_LIMITS.notes;
      throw new Refusal(409, 'too_many_notes', `A lesson holds ${limit} notes.`, { limit });
    }
    notes.sort((a, b) => a.atSec - b.atSec);
    const changed = await changeLesson(tx, lesson, { notes });
    if (lesson.rideId) await writeRide(tx, changed, lesson);
  });
}

export function sendWrapUp(
  ctx: Context,
  provider: Person,
  id: string,
  wrapUp: WrapUp,
): Promise<LessonView> {
  return transact(ctx, async (tx) => {
    const lesson = await lockLesson(tx, id, provider);
    await assertAccess(tx, lesson);
    if (isDeepStrictEqual(lesson.wrapUp, wrapUp)) return viewOf(tx, id);
    if (!canWrapUp(lesson, tx.clock.now().getTime())) {
      throw lesson.wrapUp
        ? new Refusal(409, 'wrap_up_sent', 'You have already sent this wrap-up.')
        : new Refusal(409, 'lesson_not_held', 'A wrap-up follows a lesson in which you talked.');
    }
    const changed = await changeLesson(tx, lesson, { wrapUp });
    await writeRide(tx, changed, lesson);
    // Homework for a horse that has since been deleted goes on the rider's own checklist.
    const horse = lesson.horseId
      ? await findRecord(tx, lesson.riderId, 'horse', lesson.horseId)
      : undefined;
    await writeHomework(tx, { ...changed, horseId: horse?.id ?? null }, wrapUp.homework);
    await tellWrapUp(tx, changed);
    await emit(tx, lessonChanged, { lesson: changed, what: 'wrapped_up' });
    return viewOf(tx, id);
  });
}
