import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { Refusal } from '@railside/domain/core';
import type { Audience } from '@railside/domain/media';
import sharp from 'sharp';
import type { Context } from '../platform/context.ts';
import { limitPerKey } from '../platform/limit-per-key.ts';
import { ownsMedia, storeMedia } from './library.ts';
import { resizePhoto } from './photo-decoding.ts';
import { assertAccountHasRoom } from './storage.ts';
import type { MediaRow } from './tables.ts';

/** The largest avatar, on a screen with three pixels to the point. */
const THUMBNAIL_SIDE = 288;

/** An account's photos are read one at a time, so that its many never queue ahead of another's one. */
const inTurn = limitPerKey(1);

export interface NewPhoto {
  ownerId: string;
  bytes: Uint8Array | AsyncIterable<Uint8Array>;
  audience?: Audience | undefined;
  /** Storing the same key again changes nothing. */
  key?: string | undefined;
}

/** Stores a photo upright, resized and without metadata, and returns its key. */
export function storePhoto(ctx: Context, photo: NewPhoto): Promise<string> {
  const { ownerId, bytes, audience = 'private', key = randomUUID() } = photo;
  return ctx.blobs.withScratch(async (folder) => {
    const [sent, path] = [join(folder, 'sent'), join(folder, 'photo.jpg')];
    await writeFile(sent, bytes);
    await inTurn(ownerId, async () => {
      if (await ownsMedia(ctx, ownerId, key)) return;
      const jpeg = await resizePhoto(sent);
      await assertAccountHasRoom(ctx, ownerId, jpeg.length);
      await writeFile(path, jpeg);
      await storeMedia(ctx, {
        ownerId,
        key,
        path,
        audience,
        kind: 'photo',
        contentType: 'image/jpeg',
      });
    });
    if (await ownsMedia(ctx, ownerId, key)) return key;
    throw new Refusal(409, 'key_taken', 'That key is in use. Send the photo under a new one.');
  });
}

/** Gives a stored photo its small square copy, once. The copy is deleted with the photo. */
export async function storePhotoThumbnail(ctx: Context, photo: MediaRow): Promise<void> {
  const { ownerId, key: rootKey, blobKey, contentType } = photo;
  await ctx.blobs.withScratch(async (folder) => {
    const path = join(folder, 'thumbnail.jpg');
    await sharp(await buffer(await ctx.blobs.read(blobKey)))
      .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { withoutEnlargement: true })
      .toFile(path);
    await storeMedia(ctx, { ownerId, rootKey, path, kind: 'thumbnail', contentType });
  });
}
