import { Refusal } from '@railside/domain/core';
import { and, eq } from 'drizzle-orm';
import { lockAccounts } from '../accounts/locking.ts';
import { lockLesson, type Person } from '../lessons/reading.ts';
import type { LessonRow } from '../lessons/tables.ts';
import { detachVideo } from '../media/uploads/attach.ts';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import type { RecordEdit } from '../records/events.ts';
import { deletedIds, writeRecords } from '../records/index.ts';
import { isAnyOf, lockJournal } from '../records/store.ts';
import { announceReplay, changeReplay, deletePieces, findReplay } from './rows.ts';
import { replayChoices, replayRecorders, replays, type ReplayRow } from './tables.ts';

/** Deletes a replay's pieces and video, and leaves its ride. The lesson must be locked. */
export async function clearReplay(
  tx: Context,
  lesson: LessonRow,
  replay: ReplayRow,
  { deleted }: Pick<ReplayRow, 'deleted'>,
): Promise<void> {
  const { lessonId, ownerId, rideId } = replay;
  await deletePieces(tx, replay);
  if (rideId) {
    await lockJournal(tx, ownerId);
    await detachVideo(tx, ownerId, rideId);
    await writeRecords(tx, ownerId, [
      { kind: 'ride', recordId: rideId, fields: { replay: false } },
    ]);
  }
  const revision = replay.revision + 1;
  const cleared = { rideId: null, videoKey: null, revision, madeRevision: revision };
  await changeReplay(tx, lessonId, { ...cleared, deleted });
  await announceReplay(tx, lesson);
}

export function removeReplay(ctx: Context, rider: Person, id: string): Promise<void> {
  return transact(ctx, async (tx) => {
    await lockAccounts(tx, rider.id);
    const lesson = await lockLesson(tx, id, rider);
    const replay = await findReplay(tx, id);
    if (!replay) throw new Refusal(409, 'no_replay', 'This lesson has no replay.');
    await clearReplay(tx, lesson, replay, { deleted: true });
  });
}

/** A deleted ride takes its replay with it. */
export async function removeWithRides(
  tx: Context,
  ownerId: string,
  edits: readonly RecordEdit[],
): Promise<void> {
  const rideIds = deletedIds(edits, 'ride');
  if (rideIds.length === 0) return;
  const onThem = await tx.db
    .select({ lessonId: replays.lessonId })
    .from(replays)
    .where(and(eq(replays.ownerId, ownerId), isAnyOf(replays.rideId, rideIds)));
  for (const { lessonId } of onThem) {
    await removeReplay(tx, { id: ownerId, role: 'rider' }, lessonId);
  }
}

/** A rider's files go with the rest of their media. A replay outlives its coach's account. */
export async function eraseFromReplays(tx: Context, userId: string): Promise<void> {
  await tx.db.delete(replays).where(eq(replays.ownerId, userId));
  await tx.db.delete(replayRecorders).where(eq(replayRecorders.providerId, userId));
  // A coach's choices stay: they are only moments, and a rider's late stop is judged against them.
  const asRider = and(eq(replayChoices.userId, userId), eq(replayChoices.madeBy, 'rider'));
  await tx.db.delete(replayChoices).where(asRider);
}
