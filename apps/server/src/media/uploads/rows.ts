import { notFound, Refusal } from '@railside/domain/core';
import type { Chunk, UploadStatus } from '@railside/domain/media';
import type { Ride, RideFields } from '@railside/domain/records';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { prepared, transact } from '../../platform/db/database.ts';
import { lockRide, ownedRide, writeRecords } from '../../records/index.ts';
import { uploadChunks, uploadPieces, uploads, type UploadRow } from '../tables.ts';

const uploadQuery = prepared((db) =>
  db
    .select()
    .from(uploads)
    .where(eq(uploads.id, sql.placeholder('id')))
    .prepare('upload_by_id'),
);

export async function findUpload(ctx: Context, id: string): Promise<UploadRow | undefined> {
  const [upload] = await uploadQuery(ctx).execute({ id });
  return upload;
}

export function existing(upload: UploadRow | undefined): UploadRow {
  if (!upload) throw notFound('upload');
  return upload;
}

type UploadWork<T> = (tx: Context, upload: UploadRow) => Promise<T>;

/** Runs `work` on an upload as it stands now, under its own lock. Gives undefined if it is gone. */
export function withUploadAlone<T>(
  ctx: Context,
  { id }: UploadRow,
  work: UploadWork<T>,
): Promise<T | undefined> {
  return transact(ctx, async (tx) => {
    const [upload] = await tx.db
      .select()
      .from(uploads)
      .where(eq(uploads.id, id))
      .for('no key update');
    return upload && work(tx, upload);
  });
}

/**
 * `withUploadAlone` for work that writes to the ride or stores files. It first takes the journal's
 * lock, as deleting the ride does, so nothing is left behind.
 */
export function withUpload<T>(
  ctx: Context,
  upload: UploadRow,
  work: UploadWork<T>,
): Promise<T | undefined> {
  return transact(ctx, async (tx) => {
    await lockRide(tx, upload.ownerId, upload.rideId).catch((error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
    });
    return withUploadAlone(tx, upload, work);
  });
}

export async function changeUpload(
  tx: Context,
  upload: UploadRow,
  change: Partial<UploadRow>,
): Promise<UploadRow> {
  await tx.db.update(uploads).set(change).where(eq(uploads.id, upload.id));
  return { ...upload, ...change };
}

export async function writeRide(
  tx: Context,
  { ownerId, rideId }: Pick<UploadRow, 'ownerId' | 'rideId'>,
  fields: Partial<RideFields>,
): Promise<void> {
  await writeRecords(tx, ownerId, [{ kind: 'ride', recordId: rideId, fields }]);
}

/** The journal hears only of an upload's changes of state, so its progress is added here. */
export async function rideWithProgress(
  ctx: Context,
  ownerId: string,
  rideId: string,
): Promise<Ride> {
  const ride = await ownedRide(ctx, ownerId, rideId);
  const [upload] = await ctx.db.select().from(uploads).where(eq(uploads.rideId, rideId));
  return upload ? { ...ride, uploadedBytes: upload.storedBytes } : ride;
}

export function storedChunks(
  ctx: Context,
  uploadId: string,
): Promise<(typeof uploadChunks.$inferSelect)[]> {
  return ctx.db
    .select()
    .from(uploadChunks)
    .where(eq(uploadChunks.uploadId, uploadId))
    .orderBy(uploadChunks.index);
}

export function isChunk(upload: UploadRow, { index }: Chunk): SQL | undefined {
  return and(eq(uploadChunks.uploadId, upload.id), eq(uploadChunks.index, index));
}

/** Undefined for a chunk that has not been stored. */
export async function storedChecksum(
  ctx: Context,
  upload: UploadRow,
  chunk: Chunk,
): Promise<number | undefined> {
  const [stored] = await ctx.db.select().from(uploadChunks).where(isChunk(upload, chunk));
  return stored?.checksum;
}

function partialChunks(ctx: Context, uploadId: string): Promise<UploadStatus['partial']> {
  return ctx.db
    .select({ index: uploadPieces.index, bytes: sql<number>`max(${uploadPieces.endsAt})` })
    .from(uploadPieces)
    .where(eq(uploadPieces.uploadId, uploadId))
    .groupBy(uploadPieces.index)
    .orderBy(uploadPieces.index);
}

export async function statusOf(ctx: Context, upload: UploadRow): Promise<UploadStatus> {
  // In this order, a chunk that is stored between the two reads is still in one of the lists.
  const partial = await partialChunks(ctx, upload.id);
  const chunks = (await storedChunks(ctx, upload.id)).map(({ index }) => index);
  return { ...upload, chunks, partial: partial.filter(({ index }) => !chunks.includes(index)) };
}
