import { randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { DAY, idSchema, later, MINUTE } from '@railside/domain/core';
import type { VideoShape } from '@railside/domain/media';
import { photoKeysOf } from '@railside/domain/records';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import {
  defineJob,
  enqueue,
  schedule,
  unschedule,
  type Job,
  type Queue,
} from '../platform/jobs/jobs.ts';
import type { RecordEdit } from '../records/events.ts';
import { pendingClips } from './clips/tables.ts';
import { media, type MediaRow } from './tables.ts';

export const BLOB_CLEANUP: Queue = { name: 'blob-cleanup', slots: 2, forWorkers: true };

/** Blobs go only after the transaction that forgot them has committed, and any clip of them is cut. */
export const deleteBlob: Job<{ blobKey: string }> = defineJob({
  kind: 'delete-blob',
  queue: BLOB_CLEANUP,
  payload: z.object({ blobKey: z.string() }),
  async run(ctx, { blobKey }) {
    const clips = await ctx.db.$count(pendingClips, eq(pendingClips.sourceBlobKey, blobKey));
    if (clips === 0) await ctx.blobs.delete(blobKey);
    else await enqueue(ctx, deleteBlob, [{ blobKey }], { dueAt: later(ctx.clock.now(), MINUTE) });
  },
});

export type NewMedia = Pick<MediaRow, 'ownerId' | 'contentType'> &
  Partial<Pick<MediaRow, 'key' | 'rootKey' | 'kind' | 'audience' | 'shape'>> & {
    /** A file in a `ctx.blobs.withScratch` folder. */
    path: string;
  };

/**
 * Stores a file. `record` runs in the transaction that lists it, and may decline to. A blob that
 * is never listed, because of that or a crash, is deleted.
 */
export async function storeFile<T>(
  ctx: Context,
  { path, key = randomUUID(), rootKey = key, kind = 'audio', ...rest }: NewMedia,
  record: (tx: Context, list: () => Promise<MediaRow | undefined>) => Promise<T>,
): Promise<T> {
  // The work on an upload finds its original by the video's key.
  const blobKey = kind === 'original' ? key : randomUUID();
  const { size } = await stat(path);
  await schedule(ctx, deleteBlob, { blobKey }, { dueAt: later(ctx.clock.now(), DAY) });
  await ctx.blobs.putFile(blobKey, path);
  return transact(ctx, async (tx) => {
    let listed: MediaRow | undefined;
    const result = await record(tx, async () => {
      [listed] = await tx.db
        .insert(media)
        .values({
          ...rest,
          key,
          rootKey,
          kind,
          blobKey,
          sizeBytes: size,
          createdAt: tx.clock.now(),
        })
        .onConflictDoNothing()
        .returning();
      return listed;
    });
    await (listed ? unschedule : schedule)(tx, deleteBlob, { blobKey });
    return result;
  });
}

/** Stores a voice track, or another file that stands alone, and returns its key. */
export async function storeMedia(ctx: Context, file: NewMedia): Promise<string> {
  const key = file.key ?? randomUUID();
  await storeFile(ctx, { ...file, key }, (_tx, list) => list());
  return key;
}

/** Keys come from records that riders write, so any text may be here, and anyone's key. */
export function ownedKeys(ownerId: string, keys: readonly string[]): SQL | undefined {
  const wellFormed = keys.filter((key) => idSchema.safeParse(key).success);
  return and(eq(media.ownerId, ownerId), sql`${media.key} = any(${sql.param(wellFormed)}::uuid[])`);
}

export async function ownsMedia(ctx: Context, ownerId: string, key: string): Promise<boolean> {
  return (await ctx.db.$count(media, ownedKeys(ownerId, [key]))) > 0;
}

export async function deleteMediaWhere(ctx: Context, which: SQL | undefined): Promise<void> {
  await transact(ctx, async (tx) => {
    const gone = await tx.db
      .delete(media)
      .where(which)
      .returning({ blobKey: media.blobKey, ownerId: media.ownerId });
    for (const [accountId, files] of Map.groupBy(gone, ({ ownerId }) => ownerId)) {
      const payloads = files.map(({ blobKey }) => ({ blobKey }));
      await enqueue(tx, deleteBlob, payloads, { accountId });
    }
  });
}

/** Deletes those of `keys` that are the owner's, with everything made from them. */
export async function deleteMedia(
  ctx: Context,
  ownerId: string,
  keys: readonly string[],
): Promise<void> {
  const roots = ctx.db.select({ key: media.key }).from(media).where(ownedKeys(ownerId, keys));
  await deleteMediaWhere(ctx, inArray(media.rootKey, roots));
}

/** A horse lets go of a photo that it no longer shows or keeps. The rider typed its key, so it may name a video. */
export async function deleteReplacedPhotos(
  ctx: Context,
  ownerId: string,
  edits: readonly RecordEdit[],
): Promise<void> {
  const keys = edits.flatMap(({ before, after }) =>
    photoKeysOf(before).filter((key) => !photoKeysOf(after ?? {}).includes(key)),
  );
  if (keys.length === 0) return;
  await deleteMediaWhere(ctx, and(ownedKeys(ownerId, keys), eq(media.kind, 'photo')));
}

export async function findMedia(ctx: Context, key: string): Promise<MediaRow | undefined> {
  const [row] = await ctx.db.select().from(media).where(eq(media.key, key));
  return row;
}

export async function bestCopy(ctx: Context, videoKey: string): Promise<MediaRow | undefined> {
  const copies = await ctx.db.select().from(media).where(eq(media.rootKey, videoKey));
  return copies.find(({ kind }) => kind === 'lean') ?? copies.find(({ kind }) => kind === 'quick');
}

export interface PlaybackCopy extends VideoShape {
  key: string;
}

/** The best copy so far, kept from now on for as long as its video. Null until one is made. */
export async function playbackCopy(ctx: Context, videoKey: string): Promise<PlaybackCopy | null> {
  const copy = await bestCopy(ctx, videoKey);
  if (!copy?.shape) return null;
  await ctx.db.update(media).set({ pinned: true }).where(eq(media.key, copy.key));
  return { key: copy.key, ...copy.shape };
}

/** One of a video's copies that has been kept for a critique. */
export async function pinnedCopy(
  ctx: Context,
  videoKey: string,
  key: string,
): Promise<PlaybackCopy | null> {
  const copy = await findMedia(ctx, key);
  return copy?.rootKey === videoKey && copy.pinned && copy.shape ? { key, ...copy.shape } : null;
}
