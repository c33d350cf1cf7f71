import { later, Refusal } from '@railside/domain/core';
import { UPLOAD_IDLE_LIMIT } from '@railside/domain/media';
import { and, eq, lt, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { defineJob, schedule } from '../../platform/jobs/jobs.ts';
import type { RecordEdit } from '../../records/events.ts';
import { deletedIds } from '../../records/index.ts';
import { isAnyOf } from '../../records/store.ts';
import { BLOB_CLEANUP, deleteMedia } from '../library.ts';
import { uploads, type UploadRow } from '../tables.ts';
import { freeSpentPieces } from './pieces.ts';
import { withUpload, writeRide } from './rows.ts';

export const dropParts = defineJob({
  kind: 'drop-parts',
  queue: BLOB_CLEANUP,
  payload: z.object({ key: z.string(), handle: z.string() }),
  async run(ctx, { key, handle }) {
    await ctx.blobs.abortParts({ key, handle });
    await ctx.blobs.delete(key);
  },
});

export async function freeParts(tx: Context, upload: UploadRow): Promise<void> {
  await freeSpentPieces(tx, upload);
  await schedule(
    tx,
    dropParts,
    { key: upload.videoKey, handle: upload.handle },
    { accountId: upload.ownerId },
  );
}

/** Removes uploads with all that they stored: parts, or an original and its copies. */
export async function discardUploads(tx: Context, ownerId: string, which?: SQL): Promise<void> {
  const gone = await tx.db
    .delete(uploads)
    .where(and(eq(uploads.ownerId, ownerId), which))
    .returning();
  if (gone.length === 0) return;
  for (const upload of gone) if (upload.state === 'uploading') await freeParts(tx, upload);
  await deleteMedia(
    tx,
    ownerId,
    gone.map(({ videoKey }) => videoKey),
  );
}

/** A deleted ride takes its video with it. */
export async function deleteRideMedia(
  tx: Context,
  ownerId: string,
  edits: readonly RecordEdit[],
): Promise<void> {
  const rideIds = deletedIds(edits, 'ride');
  if (rideIds.length > 0) await discardUploads(tx, ownerId, isAnyOf(uploads.rideId, rideIds));
}

export function rideHasVideo(): Refusal {
  return new Refusal(409, 'ride_has_video', 'This ride already has its video.');
}

async function clear(tx: Context, upload: UploadRow): Promise<void> {
  await discardUploads(tx, upload.ownerId, eq(uploads.id, upload.id));
  const noVideo = { uploadState: null, uploadFault: null, sizeBytes: null, uploadedBytes: 0 };
  await writeRide(tx, upload, noVideo);
}

export async function cancelUpload(ctx: Context, upload: UploadRow): Promise<void> {
  await withUpload(ctx, upload, (tx, current) => {
    if (current.state === 'uploaded') throw rideHasVideo();
    return clear(tx, current);
  });
}

export async function clearAbandonedUploads(ctx: Context): Promise<void> {
  const idleSince = later(ctx.clock.now(), -UPLOAD_IDLE_LIMIT);
  // One that has all its bytes is waiting for the server, and not for its phone.
  const unfinished = lt(uploads.storedBytes, uploads.sizeBytes);
  const abandoned = await ctx.db
    .select()
    .from(uploads)
    .where(and(eq(uploads.state, 'uploading'), lt(uploads.activeAt, idleSince), unfinished));
  for (const upload of abandoned) {
    await withUpload(ctx, upload, async (tx, current) => {
      if (current.state === 'uploading' && current.activeAt < idleSince) await clear(tx, current);
    });
  }
}
