import { buffer } from 'node:stream/consumers';
import { HORSE_PATH, notFound } from '@railside/domain/core';
import { LRUCache } from 'lru-cache';
import sharp from 'sharp';
import { findMedia } from '../../media/library.ts';
import type { Context } from '../../platform/context.ts';

/** The size that link previews are shown at. Some crop it to the square in its middle. */
export const PICTURE = { width: 1200, height: 630 };
const PORTRAIT = 420;
const NO_PHOTO = '';

function backdrop(): Buffer {
  const { width, height } = PICTURE;
  const rings = [330, 450, 570].map(
    (radius) =>
      `<circle r="${radius}" fill="none" stroke="#006EFF" stroke-opacity=".28" stroke-width="2"/>`,
  );
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <radialGradient id="glow" r=".7"><stop stop-color="#0038C8"/><stop offset="1" stop-color="#030A17"/></radialGradient>
    <rect width="100%" height="100%" fill="url(#glow)"/>
    <g transform="translate(${width / 2} ${height / 2})">
      ${rings.join('')}
      <circle r="${PORTRAIT / 2 + 4}" fill="#041641" stroke="#00BBFF" stroke-width="8"/>
      <path d="${HORSE_PATH}" fill="#00BBFF" fill-rule="evenodd" transform="scale(4) translate(-32 -32)"/>
    </g>
  </svg>`);
}

async function roundPortrait(ctx: Context, photoKey: string): Promise<Buffer> {
  const photo = await findMedia(ctx, photoKey);
  if (!photo) throw notFound('photo');
  const disc = `<svg width="${PORTRAIT}" height="${PORTRAIT}"><circle cx="50%" cy="50%" r="50%"/></svg>`;
  return sharp(await buffer(await ctx.blobs.read(photo.blobKey)))
    .resize(PORTRAIT, PORTRAIT)
    .composite([{ input: Buffer.from(disc), blend: 'dest-in' }])
    .png()
    .toBuffer();
}

/** Anyone may ask for a picture, so each is drawn once however many ask at a time. */
const pictures = new LRUCache<string, Buffer, Context>({
  max: 100,
  ignoreFetchAbort: true,
  async fetchMethod(photoKey, _earlier, { context }) {
    const layers = photoKey === NO_PHOTO ? [] : [{ input: await roundPortrait(context, photoKey) }];
    return sharp(backdrop()).composite(layers).jpeg({ quality: 85 }).toBuffer();
  },
});

/** A provider's portrait on Railside's blue, or the horse where they have none. */
export function pagePicture(ctx: Context, photoKey: string | null): Promise<Buffer> {
  return pictures.forceFetch(photoKey ?? NO_PHOTO, { context: ctx });
}
