import { randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { CHUNK_BYTES } from '@railside/domain/media';
import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { only } from '../../platform/db/database.ts';
import { storeFile } from '../library.ts';
import { uploads, type UploadRow } from '../tables.ts';
import { startCopying } from '../video/copies.ts';
import type { VideoFacts } from '../video/facts.ts';
import { discardUploads } from './discard.ts';
import { uploadedFields } from './outcomes.ts';
import { writeRide } from './rows.ts';

export interface MadeVideo {
  ownerId: string;
  /** A file in a `ctx.blobs.withScratch` folder. */
  path: string;
  facts: VideoFacts;
}

/** Deletes a ride's video, if it has one, and leaves the ride as if it had never had any. */
export async function detachVideo(tx: Context, ownerId: string, rideId: string): Promise<void> {
  await discardUploads(tx, ownerId, eq(uploads.rideId, rideId));
  const noUpload = { uploadState: null, uploadFault: null, sizeBytes: null, uploadedBytes: 0 };
  const noVideo = { videoKey: null, thumbnailKey: null, durationSec: null, playable: false };
  await writeRide(tx, { ownerId, rideId }, { ...noUpload, ...noVideo, closeUp: null });
}

/**
 * Stores a video that the server made, to go on from there as an upload does. `choose` runs in the
 * transaction that lists it, and calls `attach` with a ride that has no video, or declines to.
 */
export async function attachVideo<T>(
  ctx: Context,
  { ownerId, path, facts }: MadeVideo,
  choose: (tx: Context, attach: (rideId: string) => Promise<UploadRow>) => Promise<T>,
): Promise<T> {
  const videoKey = randomUUID();
  const { size: sizeBytes } = await stat(path);
  const file = { ownerId, path, key: videoKey, contentType: 'application/octet-stream' };
  return storeFile(ctx, { ...file, kind: 'original' }, (tx, list) =>
    choose(tx, async (rideId) => {
      await list();
      const upload = only(
        await tx.db
          .insert(uploads)
          .values({
            ...{ ownerId, rideId, videoKey, sizeBytes, facts, handle: '', chunkBytes: CHUNK_BYTES },
            storedBytes: sizeBytes,
            state: 'uploaded',
            activeAt: tx.clock.now(),
          })
          .returning(),
      );
      const durationSec = Math.max(1, Math.round(facts.durationSec));
      await writeRide(tx, upload, { ...uploadedFields(upload), sizeBytes, durationSec });
      await startCopying(tx, upload, facts);
      return upload;
    }),
  );
}
