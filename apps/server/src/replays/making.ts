import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { idSchema, later, SECOND } from '@railside/domain/core';
import { isCalledOff, REPORTS_WITHIN_MS } from '@railside/domain/lessons';
import { momentAt, placePieces, videoSecAt, type Placed } from '@railside/domain/replays';
import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { lockLesson } from '../lessons/reading.ts';
import { writeRide } from '../lessons/ride.ts';
import type { LessonRow } from '../lessons/tables.ts';
import { deleteMedia } from '../media/index.ts';
import { attachVideo, detachVideo } from '../media/uploads/attach.ts';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import { defineJob, schedule, type Job } from '../platform/jobs/jobs.ts';
import { findRecord, recordsOf, writeRecords } from '../records/index.ts';
import { lockJournal } from '../records/store.ts';
import { joinPieces } from './joining.ts';
import { clearReplay } from './removal.ts';
import {
  announceReplay,
  changeReplay,
  fileKeysOf,
  findReplay,
  piecesOf,
  timelineOf,
  type Piece,
} from './rows.ts';
import { replayPieces, replays, type ReplayRow } from './tables.ts';

/** How often to look at a no-show whose people are talking after all. */
const LOOK_AGAIN_MS = 30 * SECOND;
/** Someone who hangs up early may only be calling again. If that takes longer, the video is remade. */
const CALL_AGAIN_MS = 15 * SECOND;

/** This is not settling: a no-show settles with its room open, and a short lesson long after its End. */
export function isOver(lesson: LessonRow, now: Date): boolean {
  if (lesson.endedBy.length > 0) return true;
  return lesson.reason !== null && (isCalledOff(lesson) || now >= lesson.endAt);
}

function scheduleMaking(
  tx: Context,
  { lessonId, ownerId, quietAt }: ReplayRow,
  dueAt = quietAt,
): Promise<void> {
  return schedule(tx, makeReplay, { lessonId }, { dueAt, accountId: ownerId });
}

/** Call it when a lesson may have become over, or turned out to have had talk in it. */
export async function reconsider(tx: Context, lesson: LessonRow): Promise<void> {
  const replay = await findReplay(tx, lesson.id);
  if (replay && replay.madeRevision !== replay.revision) await scheduleMaking(tx, replay);
}

/** Call it under the lesson's lock, after adding or deleting a piece. */
export async function piecesChanged(tx: Context, replay: ReplayRow): Promise<void> {
  await tx.db
    .update(replays)
    .set({ revision: sql`${replays.revision} + 1` })
    .where(eq(replays.lessonId, replay.lessonId));
  await scheduleMaking(tx, replay);
}

interface Plan {
  replay: ReplayRow;
  pieces: Piece[];
}

/** What to join, if it is time to. */
async function planOf(tx: Context, lessonId: string): Promise<Plan | undefined> {
  const lesson = await lockLesson(tx, lessonId);
  const replay = await findReplay(tx, lessonId);
  if (!replay || replay.madeRevision === replay.revision) return;
  const now = tx.clock.now();
  if (lesson.reason === null && !isOver(lesson, now)) return;
  const dueAt = later(replay.quietAt, lesson.reason === null ? CALL_AGAIN_MS : 0);
  if (now < dueAt) return void (await scheduleMaking(tx, replay, dueAt));
  if (!isOver(lesson, now)) {
    return void (await scheduleMaking(tx, replay, later(now, LOOK_AGAIN_MS)));
  }
  // Only a lesson in which they talked makes a ride, and a phone may yet report that they did.
  const talked = lesson.rideId !== null || lesson.talkedSec > 0;
  const lastReportAt = later(lesson.endAt, REPORTS_WITHIN_MS);
  if (!talked && now < lastReportAt) return void (await scheduleMaking(tx, replay, lastReportAt));

  const pieces = await piecesOf(tx, lessonId);
  if (talked && pieces.length > 0) return { replay, pieces };
  await clearReplay(tx, lesson, replay, { deleted: false });
  return undefined;
}

/** The ride that takes a new replay. There is none if the rider has deleted the lesson's. */
async function rideFor(tx: Context, lesson: LessonRow): Promise<string | undefined> {
  if (!lesson.rideId) await writeRide(tx, lesson, lesson);
  const { rideId, riderId } = await lockLesson(tx, lesson.id);
  await lockJournal(tx, riderId);
  const ride = rideId ? await findRecord(tx, riderId, 'ride', rideId) : undefined;
  if (!ride?.uploadState) return ride?.id;

  // The rider's own video stays. The replay goes on a ride beside it, whose minutes are not counted twice.
  const { rideDate, horseId, type, lessonId, coachName } = ride;
  const [recordId, fields] = [randomUUID(), { rideDate, horseId, type, lessonId, coachName }];
  await writeRecords(tx, riderId, [{ kind: 'ride', recordId, fields }]);
  return recordId;
}

/** Keeps the rider's bookmarks on their moments of the lesson, when the video around them changes. */
async function moveBookmarks(
  tx: Context,
  { ownerId, rideId }: ReplayRow,
  before: Placed[],
  after: Placed[],
): Promise<void> {
  const writes = (await recordsOf(tx, ownerId, 'bookmark'))
    .filter((bookmark) => bookmark.rideId === rideId)
    .flatMap(({ id: recordId, atSec: was }) => {
      const atSec = videoSecAt(after, momentAt(before, was));
      const moved = Math.abs(atSec - was) > 1 / SECOND;
      return moved ? [{ kind: 'bookmark' as const, recordId, fields: { atSec } }] : [];
    });
  await writeRecords(tx, ownerId, writes);
}

/** Records where each piece now is, and lets go of the pieces' own files. */
async function settlePieces(tx: Context, { replay, pieces }: Plan): Promise<void> {
  const timeline = placePieces(pieces);
  const places = JSON.stringify(timeline.map(({ id, firstPacket }) => ({ id, at: firstPacket })));
  await tx.db
    .update(replayPieces)
    .set({ mediaKey: null, firstPacket: sql`place.at` })
    .from(sql`jsonb_to_recordset(${places}) as place(id uuid, at integer)`)
    .where(eq(replayPieces.id, sql`place.id`));
  await deleteMedia(tx, replay.ownerId, fileKeysOf(pieces));
  if (replay.rideId) await moveBookmarks(tx, replay, timelineOf(pieces), timeline);
}

async function make(ctx: Context, plan: Plan, path: string, signal: AbortSignal): Promise<void> {
  const { replay, pieces } = plan;
  const { lessonId, ownerId, videoKey, revision } = replay;
  const bytes = pieces.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  const facts = await ctx.blobs.disk.hold(bytes, () =>
    joinPieces(ctx, { pieces, videoKey, path, signal }),
  );
  await attachVideo(ctx, { ownerId, path, facts }, async (tx, attach) => {
    const lesson = await lockLesson(tx, lessonId);
    const current = await findReplay(tx, lessonId);
    // Whatever changed it meanwhile has also scheduled the next try.
    if (current?.revision !== revision || current.madeRevision === revision) return;
    const rideId = replay.rideId ?? (await rideFor(tx, lesson));
    if (!rideId) return clearReplay(tx, lesson, current, { deleted: true });

    if (replay.rideId) await detachVideo(tx, ownerId, rideId);
    const upload = await attach(rideId);
    await writeRecords(tx, ownerId, [{ kind: 'ride', recordId: rideId, fields: { replay: true } }]);
    await changeReplay(tx, lessonId, { rideId, videoKey: upload.videoKey, madeRevision: revision });
    await settlePieces(tx, plan);
    await announceReplay(tx, lesson);
  });
}

const ofLesson = z.object({ lessonId: idSchema });

/** Joins a lesson's pieces into its ride's video, or into a new one if they have changed since. */
export const makeReplay: Job<z.infer<typeof ofLesson>> = defineJob({
  kind: 'make-replay',
  queue: { name: 'make-replay', slots: 2, forWorkers: true },
  payload: ofLesson,
  async run(ctx, { lessonId }, { signal }) {
    const plan = await transact(ctx, (tx) => planOf(tx, lessonId));
    if (!plan) return;
    await ctx.blobs.withScratch((folder) => make(ctx, plan, join(folder, 'replay.mp4'), signal));
  },
});
