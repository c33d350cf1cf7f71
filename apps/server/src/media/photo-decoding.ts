import { MIB, Refusal } from '@railside/domain/core';
import { MAX_PHOTO_MEGAPIXELS, MAX_PHOTO_SIDE } from '@railside/domain/media';
import pLimit from 'p-limit';
import sharp, { type Metadata } from 'sharp';
import { serverBusy } from './video/ffmpeg.ts';

const LONGEST_SIDE = 1200;
/** A page at 300 dots to the inch. It is an area, so that a long receipt or screenshot keeps its width. */
const PAGE_PIXELS = 9e6;
const TIME_LIMIT_SECONDS = 60;
/** The most that one photo may take to unpack. With the resizer's own rows, that is about 250 MB. */
const MAX_DECODED_BYTES = 160 * MIB;
/** A photo that takes more than this waits for any other such photo. */
const LIGHT_BYTES = 40 * MIB;
/** How many rows of a streamed PNG the resizer holds at once. */
const PNG_ROWS_HELD = 1200;

const light = pLimit(2);
const heavy = pLimit(1);

// Each photo is read once, so a cache would only hold memory and deleted files.
sharp.cache(false);

function notAPhoto(): Refusal {
  return new Refusal(415, 'not_a_photo', 'The file is not a JPEG, PNG, WebP or AVIF photo.');
}

/**
 * The memory that a photo's decoder needs for each pixel. A camera's JPEG is shrunk as it is read;
 * most other kinds are first unpacked whole, however small the file. No SVG: it can name other files.
 */
function bytesPerPixel(photo: Metadata): number {
  const { format, isProgressive, channels, depth, chromaSubsampling, height } = photo;
  const sampleBytes = depth === 'uchar' ? 1 : 2;
  switch (format) {
    case 'jpeg':
      if (!isProgressive) return 0;
      return chromaSubsampling === '4:2:0' ? 3 : 2 * channels;
    case 'png':
      return channels * sampleBytes * (isProgressive ? 1 : Math.min(1, PNG_ROWS_HELD / height));
    case 'webp':
      return 4;
    case 'gif':
      return 8;
    case 'heif':
      return 4 * channels * sampleBytes;
    default:
      throw notAPhoto();
  }
}

/** The memory that decoding will take. Refuses a photo that is past a limit. */
function checkedCost(photo: Metadata): number {
  const { width, height } = photo;
  const perPixel = bytesPerPixel(photo);
  const megapixels = Math.min(MAX_PHOTO_MEGAPIXELS, Math.floor(MAX_DECODED_BYTES / perPixel / 1e6));
  if (width * height > megapixels * 1e6) {
    const message = `The limit for this kind of image is ${megapixels} megapixels. Send a smaller copy.`;
    throw new Refusal(413, 'photo_too_large', message, { megapixels });
  }
  if (Math.max(width, height) > MAX_PHOTO_SIDE) {
    const message = `The limit is ${MAX_PHOTO_SIDE} pixels a side. Send a smaller copy.`;
    throw new Refusal(413, 'photo_too_long', message, { pixels: MAX_PHOTO_SIDE });
  }
  return width * height * perPixel;
}

function longestSideOfPage({ width, height }: Metadata): number {
  return Math.round(Math.max(width, height) * Math.min(1, Math.sqrt(PAGE_PIXELS / width / height)));
}

function decodingFault(error: Error): never {
  throw error.message.includes('timeout') ? serverBusy() : notAPhoto();
}

/** A photo as an upright JPEG of a size for its use, without metadata. Its header is judged first. */
export async function resizePhoto(path: string, use: 'toShow' | 'toRead'): Promise<Buffer> {
  const photo = sharp(path, { limitInputPixels: false, failOn: 'error', autoOrient: true });
  const header = await light(() => photo.metadata()).catch(decodingFault);
  const cost = checkedCost(header);
  const side = use === 'toShow' ? LONGEST_SIDE : longestSideOfPage(header);
  photo
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .timeout({ seconds: TIME_LIMIT_SECONDS });
  return (cost > LIGHT_BYTES ? heavy : light)(() => photo.toBuffer()).catch(decodingFault);
}
