// Images that are small as files and huge once unpacked, for tests and benchmarks.
import { constants, crc32, deflateRawSync } from 'node:zlib';
import { MIB } from '@railside/domain/core';
import sharp, { type JpegOptions } from 'sharp';

const SIGNATURE = Buffer.from('\x89PNG\r\n\x1a\n', 'latin1');
const ZLIB_HEADER = Buffer.from([0x78, 0x9c]);
const ADLER_MODULUS = 65_521;
/** Four channels of 16 bits. */
const PIXEL_BYTES = 8;
/** Each pass of an interlaced PNG: its first column and row, and its steps across and down. */
const ADAM7 = [
  [0, 0, 8, 8],
  [4, 0, 8, 8],
  [0, 4, 4, 8],
  [2, 0, 4, 4],
  [0, 2, 2, 4],
  [1, 0, 2, 2],
  [0, 1, 1, 2],
] as const;

function uint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function chunk(type: string, ...data: Buffer[]): Buffer {
  const body = Buffer.concat([Buffer.from(type), ...data]);
  return Buffer.concat([uint32(body.length - type.length), body, uint32(crc32(body))]);
}

/** A zlib stream of so many zeros. One piece is compressed and repeated, which takes no time. */
function deflatedZeros(length: number): Buffer {
  const piece = deflateRawSync(Buffer.alloc(MIB), { finishFlush: constants.Z_FULL_FLUSH });
  return Buffer.concat([
    ZLIB_HEADER,
    ...Array<Buffer>(Math.floor(length / MIB)).fill(piece),
    deflateRawSync(Buffer.alloc(length % MIB)),
    uint32((length % ADLER_MODULUS) * 2 ** 16 + 1),
  ]);
}

/** A valid, transparent, 16-bit PNG, which takes eight bytes a pixel to unpack. */
export function deepPng(
  width: number,
  height: number,
  { interlaced = false } = {},
): Buffer<ArrayBuffer> {
  let length = 0;
  for (const [x, y, across, down] of interlaced ? ADAM7 : [[0, 0, 1, 1] as const]) {
    length += Math.ceil((height - y) / down) * (1 + Math.ceil((width - x) / across) * PIXEL_BYTES);
  }
  return Buffer.concat([
    SIGNATURE,
    chunk('IHDR', uint32(width), uint32(height), Buffer.from([16, 6, 0, 0, Number(interlaced)])),
    chunk('IDAT', deflatedZeros(length)),
    chunk('IEND'),
  ]);
}

/** A plain JPEG, marked as taken with the phone upright. */
export async function phonePhoto(
  width: number,
  height: number,
  options?: JpegOptions,
): Promise<Uint8Array<ArrayBuffer>> {
  const create = { width, height, channels: 3, background: 'tan' } as const;
  const photo = sharp({ create, limitInputPixels: false }).withMetadata({ orientation: 6 });
  return new Uint8Array(await photo.jpeg({ optimiseCoding: false, ...options }).toBuffer());
}
