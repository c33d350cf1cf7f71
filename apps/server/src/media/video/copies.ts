import { join } from 'node:path';
import { HOUR, later, MINUTE, idSchema } from '@railside/domain/core';
import { videoShapeSchema, type VideoShape } from '@railside/domain/media';
import { and, eq, not } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { defineJob, schedule, UPKEEP } from '../../platform/jobs/jobs.ts';
import { afterCopy } from '../closeups/requests.ts';
import { bestCopy, deleteMediaWhere, storeFile, type NewMedia } from '../library.ts';
import { media, type MediaRow, type UploadRow } from '../tables.ts';
import { ofUpload, scheduleFor, type UploadJob } from '../uploads/jobs.ts';
import { markPlayable, markStalled } from '../uploads/outcomes.ts';
import { findUpload, withUpload, writeRide } from '../uploads/rows.ts';
import type { VideoFacts } from './facts.ts';
import { runFfmpeg, UnreadableMedia } from './ffmpeg.ts';
import { allEnded, flushWhile } from './flushing.ts';
import {
  remuxArgs,
  thumbnailSecond,
  transcodeArgs,
  transcodedBytes,
  transcodedShape,
  transcodeTime,
  type CopyKind,
} from './recipes.ts';
import { takeThumbnail } from './thumbnail.ts';

const QUICK_TIMEOUT = 10 * MINUTE;
/**
 * Each of the first tries gets more time than the one before, since the server may only be
 * overloaded. After them, a rider who still has nothing to play is told so.
 */
const FIRST_TRIES = 3;
/** Long after every link to the quick copy has been renewed into one to the lean copy. */
const QUICK_COPY_AFTERLIFE = HOUR;

/** One video being worked on: its original, and a folder for what is made from it. */
interface Work {
  ctx: Context;
  upload: UploadRow;
  facts: VideoFacts;
  original: string;
  folder: string;
  attempt: number;
  signal: AbortSignal;
}

function videoJob(kind: string, slots: number, make: (work: Work) => Promise<void>): UploadJob {
  return defineJob({
    kind,
    queue: { name: kind, slots, forWorkers: true },
    payload: ofUpload,
    async run(ctx, { uploadId }, run) {
      const upload = await findUpload(ctx, uploadId);
      if (!upload?.facts || upload.state !== 'uploaded') return;
      const copy = await bestCopy(ctx, upload.videoKey);
      if (copy?.kind === 'lean') return;
      // Done before the work, because some failures, such as a killed process, run no handler.
      if (!copy && run.attempt > FIRST_TRIES) await withUpload(ctx, upload, markStalled);
      const { facts, videoKey } = upload;
      await ctx.blobs.withLocalFile(videoKey, (original) =>
        ctx.blobs.withScratch((folder) => make({ ctx, upload, facts, original, folder, ...run })),
      );
    },
  });
}

/** Stores what was made, unless the ride has gone meanwhile or an earlier run already did. */
async function keep(
  { ctx, upload }: Work,
  file: Omit<NewMedia, 'ownerId'>,
  then: (tx: Context, kept: MediaRow) => Promise<void>,
): Promise<void> {
  const owned = { ...file, ownerId: upload.ownerId, rootKey: upload.videoKey };
  await storeFile(ctx, owned, (locking, list) =>
    withUpload(locking, upload, async (tx) => {
      const kept = await list();
      if (kept) await then(tx, kept);
    }),
  );
}

async function makeThumbnail(work: Work, source: string, shape: VideoShape): Promise<void> {
  const still = await takeThumbnail(source, shape, { ...work, atSec: thumbnailSecond(shape) });
  await keep(work, still, (tx, { key }) => writeRide(tx, work.upload, { thumbnailKey: key }));
}

function keepCopy(work: Work, kind: CopyKind, path: string, shape: VideoShape): Promise<void> {
  const { upload } = work;
  return keep(work, { path, kind, shape, contentType: 'video/mp4' }, async (tx) => {
    await withUpload(tx, upload, markPlayable);
    await afterCopy(tx, upload, kind);
    if (kind === 'quick') return scheduleFor(tx, leanAfterQuick, upload);
    const dueAt = later(tx.clock.now(), QUICK_COPY_AFTERLIFE);
    await schedule(tx, dropQuickCopy, { videoKey: upload.videoKey }, { dueAt });
  });
}

async function remux(work: Work): Promise<void> {
  const { ctx, facts, original, signal } = work;
  const path = join(work.folder, 'quick.mp4');
  const [shape, args] = [videoShapeSchema.parse(facts), remuxArgs(facts, path)];
  try {
    // Both must have ended before a failure of either removes their folder.
    await allEnded([
      ctx.blobs.disk.hold(work.upload.sizeBytes, () =>
        flushWhile(path, () =>
          runFfmpeg({ inputs: [original], args, timeoutMs: QUICK_TIMEOUT, signal }),
        ),
      ),
      makeThumbnail(work, original, shape),
    ]);
    await keepCopy(work, 'quick', path, shape);
  } catch (error) {
    signal.throwIfAborted();
    // A transcode forgives a flawed stream, and needs far less space.
    ctx.log.warn({ err: error, uploadId: work.upload.id }, 'a video could not be remuxed');
    await scheduleFor(ctx, firstTranscode, work.upload);
  }
}

async function transcode(work: Work, kind: CopyKind): Promise<void> {
  const { ctx, upload, facts, original, attempt, signal } = work;
  const playable = kind === 'lean';
  const path = join(work.folder, `${kind}.mp4`);
  const shape = transcodedShape(facts);
  try {
    await ctx.blobs.disk.hold(transcodedBytes(facts, kind), () =>
      runFfmpeg({
        inputs: [original],
        args: transcodeArgs(facts, kind, path),
        timeoutMs: transcodeTime(facts) * Math.min(attempt, FIRST_TRIES),
        idle: playable,
        signal,
      }),
    );
    if (!playable) await makeThumbnail(work, path, shape);
  } catch (error) {
    const keepQuickCopy = playable && error instanceof UnreadableMedia && attempt >= FIRST_TRIES;
    if (!keepQuickCopy) throw error;
    ctx.log.warn({ err: error, uploadId: upload.id }, 'a video could not be transcoded');
    return;
  }
  await keepCopy(work, kind, path, shape);
}

// Three queues, so that a rider who is waiting to watch is never behind one who already can.
export const quickCopy: UploadJob = videoJob('quick-copy', 2, remux);
export const firstTranscode: UploadJob = videoJob('first-transcode', 2, (work) =>
  transcode(work, 'quick'),
);
const leanAfterQuick: UploadJob = videoJob('lean-copy', 1, (work) => transcode(work, 'lean'));

const dropQuickCopy = defineJob({
  kind: 'drop-quick-copy',
  queue: UPKEEP,
  payload: z.object({ videoKey: idSchema }),
  run: (ctx, { videoKey }) =>
    deleteMediaWhere(
      ctx,
      and(eq(media.rootKey, videoKey), eq(media.kind, 'quick'), not(media.pinned)),
    ),
});

export const COPY_JOBS = [quickCopy, firstTranscode, leanAfterQuick, dropQuickCopy];

export function startCopying(tx: Context, upload: UploadRow, facts: VideoFacts): Promise<void> {
  return scheduleFor(tx, facts.plainVideo ? quickCopy : firstTranscode, upload);
}
