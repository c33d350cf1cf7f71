// Mediabunny does not read this field, and it is the only date in an Android phone's video.
import { SECOND } from '@railside/domain/core';
import type { ByteSource } from './types';

const QUICKTIME_EPOCH = Date.UTC(1904, 0, 1);
/** Far more than come before the index in any camera's file. */
const MOST_BOXES = 32;
/** A box's size and type, and then a 64-bit size, or a version and a time. */
const HEAD_BYTES = 20;

/** The creation time in the header of an MP4 or MOV, or undefined if it states none. */
export async function filmedAt(file: ByteSource): Promise<number | undefined> {
  for (let at = 0, seen = 0; at + HEAD_BYTES <= file.sizeBytes && seen < MOST_BOXES; seen += 1) {
    const head = await file.read(at, at + HEAD_BYTES);
    const view = new DataView(head.buffer, head.byteOffset, head.length);
    const wide = (from: number): number =>
      view.getUint32(from) * 2 ** 32 + view.getUint32(from + 4);
    const type = String.fromCharCode(...head.subarray(4, 8));
    if (type === 'mvhd') {
      const seconds = head[8] === 1 ? wide(12) : view.getUint32(12);
      const time = new Date(QUICKTIME_EPOCH + seconds * SECOND).getTime();
      return time > 0 ? time : undefined;
    }
    const size = view.getUint32(0);
    at += type === 'moov' ? 8 : size === 1 ? wide(8) : size;
  }
  return undefined;
}
