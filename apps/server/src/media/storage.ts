import { GIB, HOUR, later } from '@railside/domain/core';
import { assertFits, type StorageUse } from '@railside/domain/media';
import { and, eq, gt, ne, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { BlobStoreFull } from '../platform/blobs/store.ts';
import type { Context } from '../platform/context.ts';
import { only } from '../platform/db/database.ts';
import { wallets } from '../wallet/tables.ts';
import { pendingClips } from './clips/tables.ts';
import { media, uploads } from './tables.ts';

/** An upload that is idle for longer holds no space, so that opening some can't block others for days. */
const SPACE_HELD_FOR = HOUR;

const isOpen = sql`${uploads.state} = 'uploading'`;
export const total = (bytes: SQLWrapper): SQL<number> =>
  sql`coalesce(sum(${bytes}), 0)`.mapWith(Number);

/** An account's files, with each open upload and uncut clip at its full size. A passing quick copy is left out. */
export async function storageUse(ctx: Context, ownerId: string): Promise<StorageUse> {
  const { db, config } = ctx;
  const stored = db
    .select({ bytes: total(media.sizeBytes) })
    .from(media)
    .where(and(eq(media.ownerId, ownerId), or(ne(media.kind, 'quick'), eq(media.pinned, true))));
  const uncut = db
    .select({ bytes: total(pendingClips.expectedBytes) })
    .from(pendingClips)
    .where(eq(pendingClips.ownerId, ownerId));
  // One statement, so that an upload that finishes meanwhile is counted once.
  const { usedBytes } = only(
    await db
      .select({
        usedBytes: sql`${total(uploads.sizeBytes)} + ${stored} + ${uncut}`.mapWith(Number),
      })
      .from(uploads)
      .where(and(eq(uploads.ownerId, ownerId), isOpen)),
  );
  // An account gets its wallet with its first credits, bought, granted or earned.
  const hadCredits = (await db.$count(wallets, eq(wallets.userId, ownerId))) > 0;
  const basic = Math.round(config.RAILSIDE_STORAGE_GB * GIB);
  const limitWithCreditsBytes = Math.max(
    basic,
    Math.round(config.RAILSIDE_STORAGE_WITH_CREDITS_GB * GIB),
  );
  return {
    usedBytes,
    limitBytes: hadCredits ? limitWithCreditsBytes : basic,
    limitWithCreditsBytes,
  };
}

export async function assertAccountHasRoom(
  ctx: Context,
  ownerId: string,
  addedBytes: number,
): Promise<void> {
  assertFits(await storageUse(ctx, ownerId), addedBytes);
}

/** Refuses an upload that would not fit beside the rest of those that are open. */
export async function assertStoreHasRoom(tx: Context, sizeBytes: number): Promise<void> {
  if ((await tx.blobs.freeBytes()) === Infinity) return;
  // Held until the new upload is committed, so that two are never promised the same space.
  await tx.db.execute(sql`select pg_advisory_xact_lock(hashtext('open an upload'))`);
  const { promised } = only(
    await tx.db
      .select({ promised: total(sql`${uploads.sizeBytes} - ${uploads.storedBytes}`) })
      .from(uploads)
      .where(and(isOpen, gt(uploads.activeAt, later(tx.clock.now(), -SPACE_HELD_FOR)))),
  );
  if ((await tx.blobs.freeBytes()) < promised + sizeBytes) {
    throw new BlobStoreFull('There is no room for the video');
  }
}
