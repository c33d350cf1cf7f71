import { DAY, Refusal, SECOND, notFound } from '@railside/domain/core';
import { and, eq } from 'drizzle-orm';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { lockAccounts } from '../accounts/locking.ts';
import { deleteMedia, sendFile, storePhotoThumbnail } from '../media/index.ts';
import { findMedia } from '../media/library.ts';
import { media } from '../media/tables.ts';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import { findProfile } from './profiles.ts';
import { providerProfiles } from './tables.ts';

/** A new photo has a new address, so a phone may keep the one that it has. */
const CACHE_CONTROL = `private, max-age=${(30 * DAY) / SECOND}, immutable`;

/** Saves a profile whose photo may be new: the provider's own, in place of the one before. */
export function withPortrait<T>(
  ctx: Context,
  userId: string,
  photoKey: string | undefined,
  save: (tx: Context) => Promise<T>,
): Promise<T> {
  return transact(ctx, async (tx) => {
    await lockAccounts(tx, userId);
    if (!photoKey) return save(tx);
    const photo = await findMedia(tx, photoKey);
    if (photo?.ownerId !== userId || photo.kind !== 'photo') {
      throw new Refusal(422, 'photo_missing', 'photoKey: send the photo to POST /photos first.');
    }
    const earlier = (await findProfile(tx, userId))?.photoKey;
    const saved = await save(tx);
    if (earlier !== photoKey) {
      await storePhotoThumbnail(tx, photo);
      if (earlier) await deleteMedia(tx, userId, [earlier]);
    }
    return saved;
  });
}

export async function sendPortrait(
  ctx: Context,
  { id, key, size }: { id: string; key: string; size: 'full' | 'small' },
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const [current] = await ctx.db
    .select({ file: media })
    .from(providerProfiles)
    .innerJoin(media, eq(media.rootKey, providerProfiles.photoKey))
    .where(
      and(
        eq(providerProfiles.userId, id),
        eq(providerProfiles.photoKey, key),
        eq(media.kind, size === 'small' ? 'thumbnail' : 'photo'),
      ),
    );
  if (!current) throw notFound('photo');
  return sendFile(ctx, current.file, request, reply.header('cache-control', CACHE_CONTROL));
}
