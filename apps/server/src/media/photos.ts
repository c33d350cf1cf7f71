import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { Refusal } from '@railside/domain/core';
import type { Audience } from '@railside/domain/media';
import sharp from 'sharp';
import type { Context } from '../platform/context.ts';
import { ownsMedia, storeMedia } from './library.ts';
import type { MediaRow } from './tables.ts';

const LONGEST_SIDE = 1200;
/** The largest avatar, on a screen with three pixels to the point. */
const THUMBNAIL_SIDE = 288;
/** Above the largest phone sensor. */
const MAX_PIXELS = 210_000_000;
/** No SVG: it can name other files. */
const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'heif', 'gif'];

// Each photo is read once, so a cache would only hold memory and deleted files.
sharp.cache(false);

export interface NewPhoto {
  ownerId: string;
  bytes: Uint8Array | AsyncIterable<Uint8Array>;
  audience?: Audience | undefined;
  /** Storing the same key again changes nothing. */
  key?: string | undefined;
}

async function resized(path: string): Promise<Buffer | null> {
  const photo = sharp(path, { limitInputPixels: MAX_PIXELS, failOn: 'error', autoOrient: true });
  if (!PHOTO_FORMATS.includes((await photo.metadata()).format)) return null;
  return photo
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .timeout({ seconds: 20 })
    .toBuffer();
}

/** Stores a photo upright, resized and without metadata, and returns its key. */
export function storePhoto(ctx: Context, photo: NewPhoto): Promise<string> {
  const { ownerId, bytes, audience = 'private', key = randomUUID() } = photo;
  return ctx.blobs.withScratch(async (folder) => {
    const [sent, path] = [join(folder, 'sent'), join(folder, 'photo.jpg')];
    await writeFile(sent, bytes);
    const jpeg = await resized(sent).catch(() => null);
    if (!jpeg) {
      throw new Refusal(415, 'not_a_photo', 'The file is not a JPEG, PNG, WebP or AVIF photo.');
    }
    await writeFile(path, jpeg);
    await storeMedia(ctx, {
      ownerId,
      key,
      path,
      audience,
      kind: 'photo',
      contentType: 'image/jpeg',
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
