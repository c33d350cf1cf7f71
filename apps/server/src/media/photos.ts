import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { Audience } from '@railside/domain/media';
import sharp from 'sharp';
import type { Context } from '../platform/context.ts';
import { storeMedia } from './library.ts';
import { resizePhoto } from './photo-decoding.ts';
import { storeSentFile, type SentFile } from './sent-files.ts';
import type { MediaRow } from './tables.ts';

/** The largest avatar, on a screen with three pixels to the point. */
const THUMBNAIL_SIDE = 288;

/** Stores a photo upright, resized and without metadata, and returns its key. */
export async function storePhoto(
  ctx: Context,
  photo: SentFile & { audience?: Audience | undefined },
): Promise<string> {
  const { key } = await storeSentFile(ctx, { ...photo, kind: 'photo' }, async (path) => {
    await writeFile(path, await resizePhoto(path, 'toShow'));
    return 'image/jpeg';
  });
  return key;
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
