import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { later, Refusal, SECOND } from '@railside/domain/core';
import { lessonTimes } from '@railside/domain/lessons';
import { badPiece, readPiece } from '@railside/domain/pieces';
import {
  mayKeep,
  PACKET_SEC,
  PIECES_WITHIN_MS,
  replayLimits,
  type Stretch,
  type TimedPiece,
} from '@railside/domain/replays';
import { and, count, eq, gt, lt, sum } from 'drizzle-orm';
import { lockAccounts } from '../accounts/locking.ts';
import { lockLesson, readLesson, viewOf, type Person } from '../lessons/reading.ts';
import type { LessonRow } from '../lessons/tables.ts';
import { storeFile } from '../media/library.ts';
import { assertAccountHasRoom } from '../media/storage.ts';
import type { Context } from '../platform/context.ts';
import { only } from '../platform/db/database.ts';
import { limitPerKey } from '../platform/limit-per-key.ts';
import { consentFor } from './choices.ts';
import { piecesChanged } from './making.ts';
import { announceReplay, findReplay } from './rows.ts';
import { replayPieces, replays } from './tables.ts';

/** How long the video waits for another piece, after one that did not say that it was the last. */
const QUIET_MS = 30 * SECOND;
/** How far a browser's sound clock, or its reading of the server's, can be out within a piece. */
const CLOCK_SLACK_MS = 2 * SECOND;

/** A coach's pieces are read one at a time, which bounds the memory that one account can hold. */
const inTurn = limitPerKey(1);

export interface NewPiece extends Stretch {
  lessonId: string;
  pieceId: string;
  last: boolean;
  bytes: Uint8Array | AsyncIterable<Uint8Array>;
}

function notKept(why: string): Refusal {
  return new Refusal(409, 'piece_not_kept', `This piece is not kept: ${why}.`);
}

async function assertWanted(tx: Context, lesson: LessonRow, piece: Stretch): Promise<void> {
  if ((await findReplay(tx, lesson.id))?.deleted) throw notKept('the replay has been deleted');
  const tooLate = tx.clock.now().getTime() >= lessonTimes(lesson).end + PIECES_WITHIN_MS;
  if (tooLate || (await viewOf(tx, lesson.id)).accessEnded) {
    throw notKept('your access to the lesson has ended');
  }
  if (!mayKeep(lesson, await consentFor(tx, lesson), piece)) {
    throw notKept('it is not from a time in the lesson at which both of you had agreed');
  }
}

async function assertFits(
  tx: Context,
  lesson: LessonRow,
  piece: TimedPiece & { sizeBytes: number },
): Promise<void> {
  const ofLesson = eq(replayPieces.lessonId, lesson.id);
  const { fromAt, toAt, packets, sizeBytes } = replayPieces;
  const overlaps = and(ofLesson, lt(fromAt, new Date(piece.to)), gt(toAt, new Date(piece.from)));
  if ((await tx.db.$count(replayPieces, overlaps)) > 0) {
    throw notKept('that time has been recorded already');
  }
  const held = only(
    await tx.db
      .select({ pieces: count(), packets: sum(packets), bytes: sum(sizeBytes) })
      .from(replayPieces)
      .where(ofLesson),
  );
  const limits = replayLimits(lesson);
  if (
    held.pieces >= limits.pieces ||
    (Number(held.packets) + piece.packets) * PACKET_SEC > limits.seconds ||
    Number(held.bytes) + piece.sizeBytes > limits.bytes
  ) {
    throw notKept("a replay is at most its lesson's length and overrun");
  }
  await assertAccountHasRoom(tx, lesson.riderId, piece.sizeBytes);
}

async function store(
  ctx: Context,
  lesson: LessonRow,
  piece: NewPiece,
  path: string,
): Promise<void> {
  const { pieceId: id, from, to, last } = piece;
  const { id: lessonId, riderId: ownerId, providerId } = lesson;
  const bytes = await readFile(path);
  const { format, sound } = await readPiece(bytes);
  const facts = { packets: sound.length, sizeBytes: bytes.length };
  const inFuture = to > ctx.clock.now().getTime() + CLOCK_SLACK_MS;
  if (to <= from || inFuture || sound.length * PACKET_SEC * SECOND > to - from + CLOCK_SLACK_MS) {
    throw badPiece('its times do not fit its length');
  }
  const encoding = createHash('sha256').update(format.description).digest('base64url');

  // Checked before the file is stored too, so that a refused piece leaves nothing behind.
  await assertWanted(ctx, lesson, piece);
  const file = { ownerId, path, kind: 'piece', contentType: 'video/x-matroska' } as const;
  await storeFile(ctx, file, async (tx, list) => {
    await lockAccounts(tx, providerId, ownerId);
    await assertWanted(tx, await lockLesson(tx, lessonId), piece);
    if ((await tx.db.$count(replayPieces, eq(replayPieces.id, id))) > 0) return;
    await assertFits(tx, lesson, { from, to, ...facts });

    const quietAt = later(tx.clock.now(), last ? 0 : QUIET_MS);
    const replay = only(
      await tx.db
        .insert(replays)
        .values({ lessonId, ownerId, quietAt })
        .onConflictDoUpdate({ target: replays.lessonId, set: { quietAt } })
        .returning(),
    );
    await tx.db.insert(replayPieces).values({
      ...{ id, lessonId, encoding, fromAt: new Date(from), toAt: new Date(to), ...facts },
      mediaKey: (await list())?.key,
    });
    await piecesChanged(tx, replay);
    if (replay.revision === 0) await announceReplay(tx, lesson);
  });
}

/** Takes a piece of a lesson's recording from its coach. From here on it is the rider's file. */
export async function addPiece(ctx: Context, coach: Person, piece: NewPiece): Promise<void> {
  const lesson = await readLesson(ctx, coach, piece.lessonId);
  await ctx.blobs.withScratch(async (folder) => {
    const path = join(folder, 'piece.mkv');
    await writeFile(path, piece.bytes);
    await inTurn(coach.id, () => store(ctx, lesson, piece, path));
  });
}
