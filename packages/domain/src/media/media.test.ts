import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  brokenVideoLimit,
  CHUNK_BYTES,
  chunkAt,
  chunkCount,
  containerOf,
  contentRange,
  isVideoFault,
  MAX_VIDEO_BYTES,
  missingChunks,
  missingSlices,
  receivedBytes,
  startOfRange,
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
      const held = received.map((index) => chunkAt(plan, index).length);
      expect([...lengths, ...held].reduce((sum, length) => sum + length)).toBe(sizeBytes);
    }),
    { seed: 1 },
  );
});

test('of a cut chunk, only the bytes after those that were kept are missing', () => {
  const received = {
    sizeBytes: 25,
    chunkBytes: 10,
    chunks: [0],
    partial: [{ index: 2, bytes: 3 }],
  };
  const slices = missingSlices(received);
  expect(slices).toEqual([
    { index: 1, from: 0, offset: 10, length: 10 },
    { index: 2, from: 3, offset: 23, length: 2 },
  ]);
  expect(slices.map(contentRange)).toEqual(['bytes 0-9/10', 'bytes 3-4/5']);
  expect(receivedBytes(received)).toBe(13);
});

test.each([
  ['bytes 0-9/10', 0],
  ['bytes 9-9/10', 9],
  ['bytes 10-9/10', undefined],
  ['bytes 3-8/10', undefined],
  ['bytes 13-19/25', undefined],
  ['bytes -1-9/10', undefined],
  ['bytes */10', undefined],
  ['', undefined],
])('the range %j of a 10-byte chunk starts at %s', (header, from) => {
  expect(startOfRange({ index: 1, offset: 10, length: 10 }, header)).toBe(from);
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
