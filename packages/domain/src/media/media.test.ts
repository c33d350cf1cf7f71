import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  brokenVideoLimit,
  bytesIn,
  CHUNK_BYTES,
  chunkCount,
  containerOf,
  isVideoFault,
  MAX_VIDEO_BYTES,
  missingChunks,
} from './index.ts';

test.each([
  [{ durationSec: 602, sizeBytes: MAX_VIDEO_BYTES }, null],
  [{ durationSec: 602.001 }, 'video_too_long'],
  [{ sizeBytes: MAX_VIDEO_BYTES + 1, durationSec: null }, 'video_too_large'],
])('%j breaks the limit %s', (video, fault) => {
  expect(brokenVideoLimit(video)).toBe(fault);
});

test('only the four faults are faults', () => {
  expect(['video_damaged', 'constructor'].map(isVideoFault)).toEqual([true, false]);
});

test('the chunks received and the chunks missing always make up the file', () => {
  const sizes = fc.integer({ min: 1, max: MAX_VIDEO_BYTES });
  fc.assert(
    fc.property(sizes, fc.uniqueArray(fc.nat(511)), (sizeBytes, some) => {
      const plan = { sizeBytes, chunkBytes: CHUNK_BYTES };
      const received = some.filter((index) => index < chunkCount(plan));
      const lengths = missingChunks(plan, received).map(({ length }) => length);
      expect(lengths.every((length) => length > 0 && length <= CHUNK_BYTES)).toBe(true);
      expect(lengths.reduce((sum, length) => sum + length, bytesIn(plan, received))).toBe(
        sizeBytes,
      );
    }),
    { seed: 1 },
  );
});

test.each([
  ['\0\0\0\x18ftypqt  ', 'mov'],
  ['\x1a\x45\xdf\xa3', 'matroska'],
  ['RIFF\0\0\0\0AVI ', 'avi'],
  ['\0\0\0\0G'.padEnd(192).repeat(3), 'mpegts'],
  ['\0\0\0\x18ftypheic', null],
  ['RIFF\0\0\0\0WAVE', null],
  ['GIF89a', null],
  ['#EXTM3U', null],
  ['', null],
])('a file that starts %j is %s', (start, container) => {
  expect(containerOf(Uint8Array.from(start, (letter) => letter.charCodeAt(0)))).toBe(container);
});
