import { readSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { KIB } from '@railside/domain/core';

/** The H.264 unit for side information. Some cameras put GPS fixes in it. */
export const SEI_UNIT = 6;

/** The length before each unit, in the files that this can read. */
export const LENGTH_BYTES = 4;
const UNIT_TYPE_MASK = 0x1f;
const SLICE_UNITS = [1, 5];
/** Holds the parameter sets and whatever else comes before a frame's first slice. */
const FRAME_HEAD_BYTES = 2 * KIB;
const READS_PER_TURN = 64;
/** A unit that holds x264's version and settings, and nothing more. */
const ENCODER_BANNER = /^0605(ff)*..dc45e9bde6d948b7962cd820d923eeef([2-7].)+0080$/;

function frameMayHoldSei(fd: number, position: number, buffer: Buffer): boolean {
  // ffprobe has just read the file into the cache, where a promise would cost more than the read.
  const bytesRead = readSync(fd, buffer, 0, buffer.length, position);
  for (let at = LENGTH_BYTES; at < bytesRead;) {
    const end = at + buffer.readUInt32BE(at - LENGTH_BYTES);
    const type = buffer.readUInt8(at) & UNIT_TYPE_MASK;
    if (SLICE_UNITS.includes(type)) return false;
    if (type === SEI_UNIT && !ENCODER_BANNER.test(buffer.toString('hex', at, end))) return true;
    at = end + LENGTH_BYTES;
  }
  return true;
}

/**
 * False only if no frame of an MP4's H.264 track has an SEI unit. Stripping them rewrites every
 * byte and doubles a remux's time, and most files have none.
 */
export async function mayHoldSei(path: string, framePositions: number[]): Promise<boolean> {
  await using file = await open(path);
  const buffer = Buffer.alloc(FRAME_HEAD_BYTES);
  for (let first = 0; first < framePositions.length; first += READS_PER_TURN) {
    const frames = framePositions.slice(first, first + READS_PER_TURN);
    if (frames.some((position) => frameMayHoldSei(file.fd, position, buffer))) return true;
    await nextTurn();
  }
  return false;
}
