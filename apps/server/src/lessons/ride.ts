import { randomUUID } from 'node:crypto';
import { NOTE_MARKS, noteTime } from '@railside/domain/lessons';
import { eq } from 'drizzle-orm';
import { userById } from '../accounts/users.ts';
import type { Context } from '../platform/context.ts';
import { findRecord, writeRecords } from '../records/index.ts';
import { lessons, type LessonRow } from './tables.ts';

function rideNote({ wrapUp, notes }: LessonRow): string {
  const lines = notes.map((note) =>
    [noteTime(note.atSec), NOTE_MARKS[note.kind], note.text].join(' ').trim(),
  );
  return [wrapUp?.summary, lines.join('\n')].filter(Boolean).join('\n\n');
}

/** The rider's calendar date at an instant. Swedish writes dates as ISO 8601 does. */
export function dateIn(timeZone: string, instant: Date): string {
  return instant.toLocaleDateString('sv', { timeZone });
}

/** What the lesson says on its ride, and goes on correcting. */
function rideFields(lesson: LessonRow): { note: string; minutes: number } {
  return { note: rideNote(lesson), minutes: Math.max(1, Math.round(lesson.togetherSec / 60)) };
}

/**
 * Puts the lesson on the horse's record, or brings that ride up to date with what changed since
 * `before`. A field that the rider has rewritten is theirs, and is left alone.
 */
export async function writeRide(tx: Context, lesson: LessonRow, before: LessonRow): Promise<void> {
  const { id: lessonId, riderId, rideId, horseId } = lesson;
  const [was, { note, minutes }] = [rideFields(before), rideFields(lesson)];
  if (rideId) {
    const ride = await findRecord(tx, riderId, 'ride', rideId);
    const fields = {
      ...(ride?.note === was.note && note !== was.note && { note }),
      ...(ride?.minutes === was.minutes && minutes !== was.minutes && { minutes }),
    };
    if (Object.keys(fields).length === 0) return;
    await writeRecords(tx, riderId, [{ kind: 'ride', recordId: rideId, fields }]);
    return;
  }

  const rider = await userById(tx, riderId);
  if (rider.deletedAt) return;
  const recordId = randomUUID();
  const fields = {
    ...{ horseId, lessonId, note, minutes, type: 'lesson' as const },
    rideDate: dateIn(rider.timezone, lesson.startAt),
    coachName: (await userById(tx, lesson.providerId)).displayName,
  };
  await writeRecords(tx, riderId, [{ kind: 'ride', recordId, fields }]);
  await tx.db.update(lessons).set({ rideId: recordId }).where(eq(lessons.id, lessonId));
}

/** Adds the provider's "work on next" items to the horse's checklist. */
export async function writeHomework(
  tx: Context,
  lesson: LessonRow,
  items: string[],
): Promise<void> {
  const { id: lessonId, riderId, providerId, horseId } = lesson;
  const coachName = (await userById(tx, providerId)).displayName;
  await writeRecords(
    tx,
    riderId,
    items.map((text) => ({
      kind: 'checklist',
      recordId: randomUUID(),
      fields: { text, horseId, lessonId, providerId, coachName },
    })),
  );
}
