// The bytes of cut chunks. They are kept in the blob store, so any server can carry a chunk on.
import type { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { KIB, SECOND } from '@railside/domain/core';
import type { Chunk } from '@railside/domain/media';
import { and, eq, gt, gte, isNull, lt, lte, max, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { BlobMissing } from '../../platform/blobs/store.ts';
import type { Context } from '../../platform/context.ts';
import { only } from '../../platform/db/database.ts';
import { defineJob, schedule } from '../../platform/jobs/jobs.ts';
import { BLOB_CLEANUP } from '../library.ts';
import { uploadPieces, type UploadRow } from '../tables.ts';
import { changeUpload, storedChecksum, withUploadAlone } from './rows.ts';
import type { Spool } from './spool.ts';

type Piece = typeof uploadPieces.$inferSelect;

/** Fewer bytes are not worth a blob. This also holds a chunk to 256 pieces. */
export const SMALLEST_PIECE = 32 * KIB;
/** How long a listed piece may take to reach the store, before it is taken to be lost. */
const ARRIVAL = { tries: 25, gapMs: SECOND / 5 };
const DELETED_AT_ONCE = 500;

export const deleteSpentPieces = defineJob({
  kind: 'delete-spent-pieces',
  queue: BLOB_CLEANUP,
  payload: z.object({}),
  async run({ db, blobs }, _payload, { signal }) {
    const spent = db.select().from(uploadPieces).where(isNull(uploadPieces.uploadId));
    const next = spent.limit(DELETED_AT_ONCE);
    for (let pieces = await next; pieces.length > 0; pieces = await next) {
      for (const { blobKey } of pieces) {
        signal.throwIfAborted();
        await blobs.delete(blobKey);
        await db.delete(uploadPieces).where(eq(uploadPieces.blobKey, blobKey));
      }
    }
  },
});

/** Call it after deleting an unfinished upload, which leaves its pieces with no owner. */
export function freeSpentPieces(tx: Context, { ownerId }: UploadRow): Promise<void> {
  return schedule(tx, deleteSpentPieces, {}, { accountId: ownerId });
}

function ofChunk(upload: UploadRow, { index }: Chunk): SQL | undefined {
  return and(eq(uploadPieces.uploadId, upload.id), eq(uploadPieces.index, index));
}

/** Lets go of a chunk's pieces, from the one that starts at `from`. It needs the upload's lock. */
export async function dropPieces(
  tx: Context,
  upload: UploadRow,
  chunk: Chunk,
  from = 0,
): Promise<void> {
  const { rowCount } = await tx.db
    .update(uploadPieces)
    .set({ uploadId: null })
    .where(and(ofChunk(upload, chunk), gte(uploadPieces.startsAt, from)));
  if (rowCount) await freeSpentPieces(tx, upload);
}

/** The pieces after a lost one would leave a gap, so they go with it. */
async function dropLost(ctx: Context, upload: UploadRow, chunk: Chunk, lost: Piece): Promise<void> {
  await withUploadAlone(ctx, upload, (tx) => dropPieces(tx, upload, chunk, lost.startsAt));
}

/** How many of a chunk's first bytes are kept. */
export async function keptBytes(ctx: Context, upload: UploadRow, chunk: Chunk): Promise<number> {
  const last = ctx.db.select({ endsAt: max(uploadPieces.endsAt) }).from(uploadPieces);
  return only(await last.where(ofChunk(upload, chunk))).endsAt ?? 0;
}

/** Notes a request that starts at `from`, and says how many have now started before the same kept bytes. */
export async function countRestart(
  ctx: Context,
  upload: UploadRow,
  chunk: Chunk,
  from: number,
): Promise<number> {
  const repeated = await ctx.db
    .update(uploadPieces)
    .set({ restarts: sql`${uploadPieces.restarts} + 1` })
    .where(
      and(ofChunk(upload, chunk), lte(uploadPieces.startsAt, from), gt(uploadPieces.endsAt, from)),
    )
    .returning();
  return repeated[0]?.restarts ?? 0;
}

/**
 * Keeps what a spool holds beyond the chunk's other pieces, given that its bytes begin at `from`.
 * The piece is listed before it is stored, so that a phone which asks at once already hears of it.
 */
export async function keepPiece(
  ctx: Context,
  upload: UploadRow,
  chunk: Chunk,
  { spool, from }: { spool: Spool; from: number },
): Promise<void> {
  // One byte is always left to send, because only a request that ends well stores the chunk.
  const endsAt = Math.min(await spool.end(), chunk.length - 1);
  if (endsAt - from < SMALLEST_PIECE) return;
  const piece = await withUploadAlone(ctx, upload, async (tx, current) => {
    if ((await storedChecksum(tx, upload, chunk)) !== undefined) return undefined;
    const startsAt = await keptBytes(tx, upload, chunk);
    if (startsAt < from || endsAt - startsAt < SMALLEST_PIECE) return undefined;
    await changeUpload(tx, current, { activeAt: tx.clock.now() });
    const row = { uploadId: upload.id, index: chunk.index, startsAt, endsAt };
    return only(await tx.db.insert(uploadPieces).values(row).returning());
  });
  if (!piece) return;
  try {
    await ctx.blobs.putFile(piece.blobKey, await spool.copy(piece.startsAt, endsAt));
  } catch (error) {
    await dropLost(ctx, upload, chunk, piece);
    throw error;
  }
  // If it was dropped meanwhile, the job that deletes it may have come before the blob did.
  const isThisPiece = and(ofChunk(upload, chunk), eq(uploadPieces.blobKey, piece.blobKey));
  if ((await ctx.db.$count(uploadPieces, isThisPiece)) === 0) await ctx.blobs.delete(piece.blobKey);
}

async function readPiece(ctx: Context, piece: Piece, upTo: number): Promise<Readable | undefined> {
  const range = { start: 0, end: Math.min(piece.endsAt, upTo) - piece.startsAt - 1 };
  for (let tries = 0; tries < ARRIVAL.tries; tries += 1) {
    try {
      return await ctx.blobs.read(piece.blobKey, range);
    } catch (error) {
      if (!(error instanceof BlobMissing)) throw error;
      await sleep(ARRIVAL.gapMs);
    }
  }
  return undefined;
}

/** Writes the chunk's bytes before `from` into a spool. Gives false if they are no longer kept. */
export async function restorePieces(
  ctx: Context,
  upload: UploadRow,
  chunk: Chunk,
  { spool, from }: { spool: Spool; from: number },
): Promise<boolean> {
  if (from === 0) return true;
  const pieces = await ctx.db
    .select()
    .from(uploadPieces)
    .where(and(ofChunk(upload, chunk), lt(uploadPieces.startsAt, from)))
    .orderBy(uploadPieces.startsAt);
  if ((pieces.at(-1)?.endsAt ?? 0) < from) return false;
  for (const piece of pieces) {
    const bytes = await readPiece(ctx, piece, from);
    if (!bytes) {
      await dropLost(ctx, upload, chunk, piece);
      return false;
    }
    await spool.write(piece.startsAt, bytes);
  }
  return true;
}
