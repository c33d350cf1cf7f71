import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import type { PlaybackCopy } from '../library.ts';
import { storageUse } from '../storage.ts';
import { closeUps, media, type CloseUpRow, type MediaRow, type UploadRow } from '../tables.ts';
import { writeRide } from '../uploads/rows.ts';
import { transcodedBytes } from '../video/recipes.ts';

export async function findCloseUp(ctx: Context, videoKey: string): Promise<CloseUpRow | undefined> {
  const [row] = await ctx.db.select().from(closeUps).where(eq(closeUps.videoKey, videoKey));
  return row;
}

/** Changes a close-up, and tells its ride. The caller holds the upload's lock. */
export async function saveCloseUp(
  tx: Context,
  upload: UploadRow,
  change: Pick<CloseUpRow, 'state' | 'reason'> & Partial<CloseUpRow>,
): Promise<void> {
  const set = { ...change, changedAt: tx.clock.now() };
  await tx.db
    .insert(closeUps)
    .values({ videoKey: upload.videoKey, ...set })
    .onConflictDoUpdate({ target: closeUps.videoKey, set });
  await writeRide(tx, upload, { closeUp: change.state });
}

/** Whether the largest that a video's close-up could be fits in its owner's storage. */
export async function hasRoomForCloseUp(ctx: Context, upload: UploadRow): Promise<boolean> {
  const { usedBytes, limitBytes } = await storageUse(ctx, upload.ownerId);
  return upload.facts !== null && usedBytes + transcodedBytes(upload.facts, 'lean') <= limitBytes;
}

function isTheCloseUp(ctx: Context, videoKey: string) {
  const ready = and(eq(closeUps.videoKey, videoKey), eq(closeUps.state, 'ready'));
  return inArray(media.key, ctx.db.select({ key: closeUps.copyKey }).from(closeUps).where(ready));
}

/** A video's close-up, if it is ready. */
export async function closeUpCopy(ctx: Context, videoKey: string): Promise<MediaRow | undefined> {
  const [copy] = await ctx.db.select().from(media).where(isTheCloseUp(ctx, videoKey));
  return copy;
}

/** The close-up, kept from now on for as long as its video, even if another horse is chosen. */
export async function pinCloseUp(ctx: Context, videoKey: string): Promise<PlaybackCopy | null> {
  const [copy] = await ctx.db
    .update(media)
    .set({ pinned: true })
    .where(isTheCloseUp(ctx, videoKey))
    .returning();
  return copy?.shape ? { key: copy.key, ...copy.shape } : null;
}
