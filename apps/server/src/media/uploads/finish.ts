import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { later, Refusal, SECOND } from '@railside/domain/core';
import { chunkCount, videoRefusal, type Span } from '@railside/domain/media';
import { BlobMissing } from '../../platform/blobs/store.ts';
import type { Context } from '../../platform/context.ts';
import { defineJob, unschedule } from '../../platform/jobs/jobs.ts';
import { storeFile } from '../library.ts';
import { media, type UploadRow } from '../tables.ts';
import { startCopying } from '../video/copies.ts';
import type { VideoFacts } from '../video/facts.ts';
import { MediaTimeout, serverBusy } from '../video/ffmpeg.ts';
import { inspectVideo, type Inspection } from '../video/inspect.ts';
import { freeParts } from './discard.ts';
import { notifyArrival, refuseVideo, uploadedFields } from './outcomes.ts';
import { ofUpload, scheduleFor } from './jobs.ts';
import { changeUpload, existing, findUpload, storedChunks, withUpload, writeRide } from './rows.ts';
import { trimUpload } from './trimming.ts';

const RECOVERY_DELAY = 15 * SECOND;

/** Callers in one process share one reading of the file. Across processes, the first to commit wins. */
const finishing = new Map<string, Promise<UploadRow>>();

/** Lists an accepted upload's original, and returns the upload with that file's key. */
type KeepOriginal = (tx: Context, upload: UploadRow) => Promise<UploadRow>;

const keepWhole: KeepOriginal = async (tx, upload) => {
  const { videoKey, ownerId, sizeBytes } = upload;
  await tx.db.insert(media).values({
    key: videoKey,
    rootKey: videoKey,
    blobKey: videoKey,
    ownerId,
    kind: 'original',
    contentType: 'application/octet-stream',
    sizeBytes,
    createdAt: tx.clock.now(),
  });
  return upload;
};

async function accept(tx: Context, upload: UploadRow, facts: VideoFacts): Promise<UploadRow> {
  const durationSec = Math.max(1, Math.round(facts.durationSec));
  await writeRide(tx, upload, { ...uploadedFields(upload), durationSec });
  await notifyArrival(tx, upload);
  await startCopying(tx, upload, facts);
  return changeUpload(tx, upload, { state: 'uploaded', facts });
}

async function conclude(
  tx: Context,
  upload: UploadRow,
  found: Inspection,
  keep: KeepOriginal,
): Promise<UploadRow> {
  if (upload.state !== 'uploading') return upload;
  await unschedule(tx, finishAfterCrash, { uploadId: upload.id });
  if ('facts' in found) return accept(tx, await keep(tx, upload), found.facts);
  await freeParts(tx, upload);
  return refuseVideo(tx, upload, found.fault);
}

async function judgeWhole(ctx: Context, upload: UploadRow): Promise<UploadRow | undefined> {
  const found = await ctx.blobs.withLocalFile(upload.videoKey, inspectVideo);
  return withUpload(ctx, upload, (tx, current) => conclude(tx, current, found, keepWhole));
}

/** The part becomes the original, and the file that was sent is deleted. */
function judgePart(ctx: Context, upload: UploadRow, span: Span): Promise<UploadRow | undefined> {
  return ctx.blobs.withScratch(async (folder) => {
    const [path, key] = [join(folder, 'part'), randomUUID()];
    const found = await trimUpload(ctx, upload, span, path);
    const decide = (outer: Context, keep: KeepOriginal): Promise<UploadRow | undefined> =>
      withUpload(outer, upload, (tx, current) => conclude(tx, current, found, keep));
    if ('fault' in found) return decide(ctx, keepWhole);
    const file = { ownerId: upload.ownerId, path, key, contentType: 'application/octet-stream' };
    return storeFile(ctx, { ...file, kind: 'original' }, (outer, list) =>
      decide(outer, async (tx, current) => {
        await list();
        await freeParts(tx, current);
        return changeUpload(tx, current, { videoKey: key });
      }),
    );
  });
}

async function assemble(ctx: Context, upload: UploadRow): Promise<UploadRow> {
  const receipts = (await storedChunks(ctx, upload.id)).map(({ receipt }) => receipt);
  const missing = chunkCount(upload) - receipts.length;
  if (missing > 0) {
    throw new Refusal(409, 'chunks_missing', `Chunks still to be sent: ${missing}.`, { missing });
  }
  try {
    await ctx.blobs.finishParts({ key: upload.videoKey, handle: upload.handle }, receipts);
    const { span } = upload;
    return existing(await (span ? judgePart(ctx, upload, span) : judgeWhole(ctx, upload)));
  } catch (error) {
    // The file stays, and `finishAfterCrash` reads it again until the server has the time.
    if (error instanceof MediaTimeout) throw serverBusy();
    if (!(error instanceof BlobMissing)) throw error;
    // Another process has refused the file, or the upload was cancelled.
    const current = existing(await findUpload(ctx, upload.id));
    if (current.state === 'uploading') throw error;
    return current;
  }
}

/** Turns an upload's chunks into the ride's video, or fails it for a cause. Safe to repeat. */
export async function finishUpload(ctx: Context, upload: UploadRow): Promise<UploadRow> {
  if (upload.state !== 'uploading') return upload;
  // Only a whole upload is shared: a caller who came too early must not answer for the last chunk.
  if (upload.storedBytes < upload.sizeBytes) return assemble(ctx, upload);
  const shared =
    finishing.get(upload.id) ?? assemble(ctx, upload).finally(() => finishing.delete(upload.id));
  finishing.set(upload.id, shared);
  return shared;
}

/** `finishUpload`, with a file that can't be used as a refusal. */
export async function completeUpload(ctx: Context, upload: UploadRow): Promise<UploadRow> {
  const finished = await finishUpload(ctx, upload);
  if (finished.fault) throw videoRefusal(finished.fault);
  return finished;
}

/** Finishes an upload whose server died, or ran out of time, before it had judged the file. */
export const finishAfterCrash = defineJob({
  kind: 'finish-upload',
  queue: { name: 'upload-checks', slots: 1, forWorkers: true },
  payload: ofUpload,
  async run(ctx, { uploadId }) {
    const upload = await findUpload(ctx, uploadId);
    if (upload && upload.storedBytes === upload.sizeBytes) await finishUpload(ctx, upload);
  },
});

export function finishUploadLater(tx: Context, upload: UploadRow): Promise<void> {
  return scheduleFor(tx, finishAfterCrash, upload, later(tx.clock.now(), RECOVERY_DELAY));
}
