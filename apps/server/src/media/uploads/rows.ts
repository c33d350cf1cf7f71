import { notFound, Refusal } from '@railside/domain/core';
import type { UploadStatus } from '@railside/domain/media';
import type { RideFields } from '@railside/domain/records';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { prepared, transact } from '../../platform/database.ts';
import { lockRide, writeRecords } from '../../records/index.ts';
import { uploadChunks, uploads, type UploadRow } from '../tables.ts';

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

/**
 * Runs `work` on an upload as it stands now, under its ride's lock. Deleting the ride takes the same
 * lock, so nothing is left behind. Gives undefined if the upload is gone.
 */
export function withUpload<T>(
  ctx: Context,
  { id, ownerId, rideId }: UploadRow,
  work: (tx: Context, upload: UploadRow) => Promise<T>,
): Promise<T | undefined> {
  return transact(ctx, async (tx) => {
    await lockRide(tx, ownerId, rideId).catch((error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
    });
    const upload = await findUpload(tx, id);
    return upload && work(tx, upload);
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

export async function statusOf(ctx: Context, upload: UploadRow): Promise<UploadStatus> {
  return { ...upload, chunks: (await storedChunks(ctx, upload.id)).map(({ index }) => index) };
}
