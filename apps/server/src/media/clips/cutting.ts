import { join } from 'node:path';
import { idSchema } from '@railside/domain/core';
import { NOT_CUT } from '@railside/domain/media';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { BlobMissing } from '../../platform/blobs/store.ts';
import type { Context } from '../../platform/context.ts';
import { transact } from '../../platform/db/database.ts';
import { defineJob } from '../../platform/jobs/jobs.ts';
import { lockJournal } from '../../records/store.ts';
import { uploads } from '../tables.ts';
import { attachVideo } from '../uploads/attach.ts';
import { writeRide } from '../uploads/rows.ts';
import { cutVideo, isUnreadable } from '../video/cut.ts';
import { UnreadableMedia } from '../video/ffmpeg.ts';
import { inspectVideo } from '../video/inspect.ts';
import { pendingClips, type PendingClip } from './tables.ts';

/** With the waits between them, these last about two hours. Then the rider is told. */
const TRIES = 12;

/** Ends the wait for a clip. True if its ride is still there, and has been given no other video. */
async function claim(tx: Context, { rideId, ownerId }: PendingClip): Promise<boolean> {
  await lockJournal(tx, ownerId);
  const ended = await tx.db.delete(pendingClips).where(eq(pendingClips.rideId, rideId)).returning();
  return ended.length > 0 && (await tx.db.$count(uploads, eq(uploads.rideId, rideId))) === 0;
}

function giveUp(ctx: Context, clip: PendingClip): Promise<void> {
  return transact(ctx, async (tx) => {
    if (await claim(tx, clip))
      await writeRide(tx, clip, { uploadState: 'failed', uploadFault: NOT_CUT });
  });
}

function cut(ctx: Context, clip: PendingClip, signal: AbortSignal): Promise<void> {
  return ctx.blobs.withScratch(async (folder) => {
    const path = join(folder, 'clip.mp4');
    await ctx.blobs.withLocalFile(clip.sourceBlobKey, (source) =>
      ctx.blobs.disk.hold(clip.expectedBytes, () => cutVideo(source, clip, path, signal)),
    );
    const found = await inspectVideo(path);
    if ('fault' in found) throw new UnreadableMedia(found.fault);
    await attachVideo(
      ctx,
      { ownerId: clip.ownerId, path, facts: found.facts },
      async (tx, attach) => {
        if (await claim(tx, clip)) await attach(clip.rideId);
      },
    );
  });
}

export const cutClip = defineJob({
  kind: 'cut-clip',
  queue: { name: 'cut-clip', slots: 2, forWorkers: true },
  payload: z.object({ rideId: idSchema }),
  async run(ctx, { rideId }, { attempt, signal }) {
    const [clip] = await ctx.db.select().from(pendingClips).where(eq(pendingClips.rideId, rideId));
    if (!clip) return;
    // Checked before the work, because some failures, such as a killed process, run no handler.
    if (attempt > TRIES) return giveUp(ctx, clip);
    try {
      await cut(ctx, clip, signal);
    } catch (error) {
      if (!(error instanceof BlobMissing || isUnreadable(error))) throw error;
      ctx.log.warn({ err: error, rideId }, 'a clip could not be cut');
      await giveUp(ctx, clip);
    }
  },
});
