import { constants } from 'node:os';
import { join } from 'node:path';
import type { CloseUpPlan } from '@railside/follow';
import { and, eq, not } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { defineJob, type JobRun } from '../../platform/jobs/jobs.ts';
import { FOLLOW_WORKER } from '../../platform/paths.ts';
import { threadPool } from '../../platform/threads.ts';
import { deleteMediaWhere, storeFile } from '../library.ts';
import { media, type CloseUpRow, type UploadRow } from '../tables.ts';
import { ofUpload, type UploadJob } from '../uploads/jobs.ts';
import { findUpload, withUpload, writeRide } from '../uploads/rows.ts';
import type { VideoFacts } from '../video/facts.ts';
import { runFfmpeg } from '../video/ffmpeg.ts';
import { transcodedBytes, transcodedShape, transcodeTime } from '../video/recipes.ts';
import { takeThumbnail } from '../video/thumbnail.ts';
import analyse, { type Analysis } from './analysis.ts';
import { closeUpArgs, writeMoves } from './recipes.ts';
import { findCloseUp, hasRoomForCloseUp, saveCloseUp } from './rows.ts';

/** One account never takes both, so an hour's replay holds up nobody else's close-up. */
const SLOTS = 2;
const TRIES = 4;

/** Videos are watched on other threads, with the processor time that is left over. */
const watchers = threadPool<Analysis, CloseUpPlan>(constants.priority.PRIORITY_LOW, {
  filename: FOLLOW_WORKER,
  maxThreads: SLOTS,
  // A thread that waits on `Atomics` between tasks would not reap its ffmpeg.
  atomics: 'disabled',
});

/** One request for a close-up, being worked on. */
interface Work extends JobRun {
  ctx: Context;
  upload: UploadRow;
  facts: VideoFacts;
  request: CloseUpRow;
  /** Nobody is waiting on it, so it gets only the processor time that is left over. */
  idle: boolean;
}

/** Runs `change` under the upload's lock, unless the ride has gone or another horse was chosen. */
async function ifStillWanted(
  ctx: Context,
  { upload, request }: Work,
  change: (tx: Context) => Promise<void>,
): Promise<void> {
  await withUpload(ctx, upload, async (tx) => {
    const now = await findCloseUp(tx, upload.videoKey);
    if (now?.state === 'pending' && now.revision === request.revision) await change(tx);
  });
}

/** A copy that a critique was drawn on stays. */
function dropEarlierCopies(tx: Context, { videoKey }: UploadRow): Promise<void> {
  const earlier = and(eq(media.rootKey, videoKey), eq(media.kind, 'close'), not(media.pinned));
  return deleteMediaWhere(tx, earlier);
}

function endWithout(work: Work, reason: CloseUpRow['reason'], plan?: CloseUpPlan): Promise<void> {
  const { severalHorses } = plan ?? work.request;
  return ifStillWanted(work.ctx, work, async (tx) => {
    await dropEarlierCopies(tx, work.upload);
    const nothing = { views: [], copyKey: null };
    await saveCloseUp(tx, work.upload, { state: 'none', reason, severalHorses, ...nothing });
  });
}

async function cut(work: Work, original: string, plan: CloseUpPlan, folder: string): Promise<void> {
  const { ctx, upload, facts, attempt, idle, signal } = work;
  const { views, severalHorses, bestSec } = plan;
  const path = join(folder, 'close.mp4');
  const moves = await writeMoves(folder, facts, views);
  await ctx.blobs.disk.hold(transcodedBytes(facts, 'lean'), () =>
    runFfmpeg({
      inputs: [original],
      args: closeUpArgs(facts, moves, path),
      timeoutMs: transcodeTime(facts) * attempt,
      idle,
      signal,
    }),
  );

  const shape = transcodedShape(facts);
  const owned = { ownerId: upload.ownerId, rootKey: upload.videoKey };
  const still = await takeThumbnail(path, shape, { folder, atSec: bestSec, signal });
  await storeFile(ctx, { ...owned, ...still }, (locking, list) =>
    ifStillWanted(locking, work, async (tx) => {
      await deleteMediaWhere(tx, and(eq(media.rootKey, owned.rootKey), eq(media.kind, still.kind)));
      await writeRide(tx, upload, { thumbnailKey: (await list())?.key });
    }),
  );
  const copy = { ...owned, path, shape, kind: 'close', contentType: 'video/mp4' } as const;
  await storeFile(ctx, copy, (locking, list) =>
    ifStillWanted(locking, work, async (tx) => {
      await dropEarlierCopies(tx, upload);
      const copyKey = (await list())?.key;
      await saveCloseUp(tx, upload, {
        state: 'ready',
        reason: null,
        views,
        severalHorses,
        copyKey,
      });
    }),
  );
}

async function make(work: Work, original: string): Promise<void> {
  const { ctx, upload, facts, request, idle, signal } = work;
  const analysis = { path: original, facts, choice: request.choice, idle };
  const plan = await (idle ? watchers.run(analysis, { signal }) : analyse(analysis));
  if (plan.views.length === 0) return endWithout(work, 'not_needed', plan);
  if (!(await hasRoomForCloseUp(ctx, upload))) return endWithout(work, 'storage_full', plan);
  await ctx.blobs.withScratch((folder) => cut(work, original, plan, folder));
}

async function workOnCloseUp(
  ctx: Context,
  uploadId: string,
  run: JobRun & Pick<Work, 'idle'>,
): Promise<void> {
  const upload = await findUpload(ctx, uploadId);
  const request = upload && (await findCloseUp(ctx, upload.videoKey));
  if (!upload?.facts || request?.state !== 'pending') return;
  const work = { ctx, upload, facts: upload.facts, request, ...run };
  // Decided before the work, because some failures, such as a killed process, run no handler.
  if (run.attempt > TRIES) return endWithout(work, 'failed');
  await ctx.blobs.withLocalFile(upload.videoKey, (original) => make(work, original));
}

export const makeCloseUp: UploadJob = defineJob({
  kind: 'close-up',
  queue: { name: 'close-up', slots: SLOTS, forWorkers: true },
  payload: ofUpload,
  run: (ctx, { uploadId }, run) => workOnCloseUp(ctx, uploadId, { ...run, idle: true }),
});

/** The same job, on this thread and at the usual priority, for a server that is not yet listening. */
export const makeCloseUpAtOnce: UploadJob = {
  ...makeCloseUp,
  run: (ctx, { uploadId }, run) => workOnCloseUp(ctx, uploadId, { ...run, idle: false }),
};
