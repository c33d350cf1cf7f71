import { randomUUID } from 'node:crypto';
import { notFound, Refusal, type RouteRequest } from '@railside/domain/core';
import {
  brokenVideoLimit,
  CHUNK_BYTES,
  MAX_OPEN_UPLOADS,
  spanToCut,
  videoRefusal,
  type OpenedUpload,
  type uploadsApi,
} from '@railside/domain/media';
import { and, eq } from 'drizzle-orm';
import { authenticate } from '../../accounts/callers.ts';
import type { Context } from '../../platform/context.ts';
import { only, transact } from '../../platform/db/database.ts';
import { keyedHash } from '../../platform/signing.ts';
import { lockRide } from '../../records/index.ts';
import { assertAccountHasRoom, assertStoreHasRoom } from '../storage.ts';
import { uploads, type UploadRow } from '../tables.ts';
import { sameToken } from '../tokens.ts';
import { discardUploads, rideHasVideo } from './discard.ts';
import { existing, findUpload, statusOf, writeRide } from './rows.ts';

type NewUpload = RouteRequest<typeof uploadsApi.open>['body'];

function uploadToken(ctx: Context, id: string): string {
  return keyedHash(ctx, 'upload', id);
}

export async function withTicket(ctx: Context, upload: UploadRow): Promise<OpenedUpload> {
  return { ...(await statusOf(ctx, upload)), token: uploadToken(ctx, upload.id) };
}

/** The upload, for whoever holds its own token or its owner's access token. */
export async function admittedUpload(ctx: Context, id: string, token: string): Promise<UploadRow> {
  if (sameToken(token, uploadToken(ctx, id))) return existing(await findUpload(ctx, id));
  const caller = await authenticate(ctx, token);
  const upload = await findUpload(ctx, id);
  if (upload?.ownerId !== caller.id) throw notFound('upload');
  return upload;
}

async function assertRoom(tx: Context, ownerId: string, sizeBytes: number): Promise<void> {
  const open = and(eq(uploads.ownerId, ownerId), eq(uploads.state, 'uploading'));
  if ((await tx.db.$count(uploads, open)) >= MAX_OPEN_UPLOADS) {
    const message = `The limit is ${MAX_OPEN_UPLOADS} unfinished uploads. Finish or cancel one.`;
    throw new Refusal(429, 'too_many_uploads', message, { limit: MAX_OPEN_UPLOADS });
  }
  await assertAccountHasRoom(tx, ownerId, sizeBytes);
  await assertStoreHasRoom(tx, sizeBytes);
}

export function openUpload(
  ctx: Context,
  ownerId: string,
  rideId: string,
  video: NewUpload,
): Promise<UploadRow> {
  const { sizeBytes, fileId, unlessReplaced } = video;
  return transact(ctx, async (tx) => {
    const ride = await lockRide(tx, ownerId, rideId);
    const span = video.span && spanToCut(video.span, video.durationSec ?? Infinity);
    const fault = brokenVideoLimit(span ? { sizeBytes } : video);
    if (fault) throw videoRefusal(fault);

    const [earlier] = await tx.db.select().from(uploads).where(eq(uploads.rideId, rideId));
    if (earlier && earlier.fileId === fileId && earlier.sizeBytes === sizeBytes) return earlier;
    if (ride.videoKey ?? earlier?.state === 'uploaded') throw rideHasVideo();
    if (earlier && unlessReplaced) {
      throw new Refusal(409, 'replaced', 'Another video has been chosen for this ride.');
    }
    await discardUploads(tx, ownerId, eq(uploads.rideId, rideId));
    await assertRoom(tx, ownerId, sizeBytes);

    const videoKey = randomUUID();
    const handle = await tx.blobs.beginParts(videoKey);
    const row = { ownerId, rideId, fileId, videoKey, handle, sizeBytes, chunkBytes: CHUNK_BYTES };
    const upload = only(
      await tx.db
        .insert(uploads)
        .values({ ...row, span, activeAt: tx.clock.now() })
        .returning(),
    );
    await writeRide(tx, upload, {
      uploadState: 'uploading',
      uploadFault: null,
      uploadedBytes: 0,
      sizeBytes,
    });
    return upload;
  });
}
