import type { Role } from '@railside/domain/accounts';
import { and, eq, gt, isNull, or } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { emit } from '../platform/events.ts';
import { isAnyOf } from '../records/store.ts';
import { mediaAccessAsked } from './events.ts';
import { ownedKeys } from './library.ts';
import { media, mediaGrants, type MediaRow } from './tables.ts';

export interface Grant {
  /** Keys that are not this user's are passed over. */
  ownerId: string;
  keys: readonly string[];
  userId: string;
  refId: string;
  /** Null until `endGrants` says when. */
  until: Date | null;
}

function lastsPast(instant: Date) {
  return or(isNull(mediaGrants.until), gt(mediaGrants.until, instant));
}

/** Lets a user see these files. For a video, that is its copies and thumbnail, never the original. */
export async function grantMedia(ctx: Context, grant: Grant): Promise<void> {
  const { ownerId, keys, userId, refId, until } = grant;
  const roots = await ctx.db
    .selectDistinct({ rootKey: media.rootKey })
    .from(media)
    .where(ownedKeys(ownerId, keys));
  if (roots.length === 0) return;
  await ctx.db
    .insert(mediaGrants)
    .values(roots.map(({ rootKey }) => ({ rootKey, userId, refId, until })))
    .onConflictDoUpdate({
      target: [mediaGrants.rootKey, mediaGrants.userId, mediaGrants.refId],
      set: { until },
    });
}

/** Makes these items' grants end by `at`. It never lengthens one. */
export async function endGrants(
  ctx: Context,
  refIds: string[],
  at = ctx.clock.now(),
): Promise<void> {
  await ctx.db
    .update(mediaGrants)
    .set({ until: at })
    .where(and(isAnyOf(mediaGrants.refId, refIds), lastsPast(at)));
}

export async function dropGrantsTo(ctx: Context, userId: string): Promise<void> {
  await ctx.db.delete(mediaGrants).where(eq(mediaGrants.userId, userId));
}

export async function maySee(
  ctx: Context,
  viewer: { id: string; role: Role | null },
  file: MediaRow,
): Promise<boolean> {
  if (file.ownerId === viewer.id || viewer.role === 'admin') return true;
  if (file.audience === 'everyone') return true;
  const granted = and(
    eq(mediaGrants.rootKey, file.rootKey),
    eq(mediaGrants.userId, viewer.id),
    lastsPast(ctx.clock.now()),
  );
  if ((await ctx.db.$count(mediaGrants, granted)) > 0) return true;
  return (await emit(ctx, mediaAccessAsked, { viewerId: viewer.id, file })).includes(true);
}
