import type { Placed, TimedPiece } from '@railside/domain/replays';
import { and, eq, type SQL } from 'drizzle-orm';
import type { LessonRow } from '../lessons/tables.ts';
import { deleteMedia } from '../media/index.ts';
import type { Context } from '../platform/context.ts';
import { announce } from '../platform/realtime/announce.ts';
import { replayPieces, replays, type PieceRow, type ReplayRow } from './tables.ts';

export type Piece = PieceRow & TimedPiece;

export async function findReplay(ctx: Context, lessonId: string): Promise<ReplayRow | undefined> {
  const [replay] = await ctx.db.select().from(replays).where(eq(replays.lessonId, lessonId));
  return replay;
}

export async function replayWithVideo(ctx: Context, key: string): Promise<ReplayRow | undefined> {
  const [replay] = await ctx.db.select().from(replays).where(eq(replays.videoKey, key));
  return replay;
}

export async function changeReplay(
  tx: Context,
  lessonId: string,
  change: Partial<ReplayRow>,
): Promise<void> {
  await tx.db.update(replays).set(change).where(eq(replays.lessonId, lessonId));
}

/** Makes both people's open apps read the replay again. */
export function announceReplay(
  tx: Context,
  { riderId, providerId }: Pick<LessonRow, 'riderId' | 'providerId'>,
): Promise<void> {
  return announce(tx, [riderId, providerId], 'lessons');
}

/** A lesson's pieces, in the order of their recording. */
export async function piecesOf(ctx: Context, lessonId: string): Promise<Piece[]> {
  const rows = await ctx.db
    .select()
    .from(replayPieces)
    .where(eq(replayPieces.lessonId, lessonId))
    .orderBy(replayPieces.fromAt);
  return rows.map((row) => ({ ...row, from: +row.fromAt, to: +row.toAt }));
}

/** The pieces that the video holds as it stands. */
export function timelineOf(pieces: readonly Piece[]): Placed[] {
  return pieces.flatMap(({ firstPacket, ...piece }) =>
    firstPacket === null ? [] : [{ ...piece, firstPacket }],
  );
}

export function fileKeysOf(pieces: readonly PieceRow[]): string[] {
  return pieces.flatMap(({ mediaKey }) => mediaKey ?? []);
}

/** Deletes all of a replay's pieces, or those that `which` picks, with their files. */
export async function deletePieces(tx: Context, replay: ReplayRow, which?: SQL): Promise<void> {
  const gone = await tx.db
    .delete(replayPieces)
    .where(and(eq(replayPieces.lessonId, replay.lessonId), which))
    .returning();
  await deleteMedia(tx, replay.ownerId, fileKeysOf(gone));
}
