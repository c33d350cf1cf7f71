import { randomUUID } from 'node:crypto';
import { mkdtemp, open, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileTypeOf } from '@railside/domain/media';
import { afterAll, describe, expect, test } from 'vitest';
import { runFfmpeg, runFfprobe } from '../../../../server/src/media/video/ffmpeg.ts';
import { inspectVideo } from '../../../../server/src/media/video/inspect.ts';
import { HEVC, testClip } from '../../../../server/src/testing/clips.ts';
import { shownFrames } from '../../../../server/src/testing/frames.ts';
import { filmedAt } from './filmedAt';
import { copySpan, readFacts } from './index';
import type { ByteSink, ByteSource } from './types';

const PLACE = '+51.4779-000.0015/';
const timeoutMs = 60_000;
const folder = await mkdtemp(join(tmpdir(), 'video-files-'));
afterAll(() => rm(folder, { recursive: true }));

const range = (from: number, to: number) =>
  Array.from({ length: to - from }, (_, index) => from + index);

async function sourceOf(path: string): Promise<ByteSource> {
  const bytes = await readFile(path);
  return {
    sizeBytes: bytes.length,
    read: async (start, end) => new Uint8Array(bytes.subarray(start, end)),
  };
}

async function remuxed(args: string[], extension = 'mov') {
  const path = join(folder, `${randomUUID()}.${extension}`);
  await runFfmpeg({ inputs: [], args: [...args, '-c', 'copy', path], timeoutMs });
  return path;
}

async function cut(from: string, startSec: number, endSec: number, watched = {}) {
  const path = join(folder, `${randomUUID()}.mp4`);
  await using file = await open(path, 'w');
  const sink: ByteSink = {
    write: async (at, data) => void (await file.write(data, 0, data.length, at)),
  };
  const unwatched = { signal: new AbortController().signal, onProgress() {} };
  await copySpan(await sourceOf(from), { startSec, endSec }, sink, { ...unwatched, ...watched });
  return path;
}

async function streamsOf(path: string) {
  const args = ['-show_streams', '-of', 'json'];
  return JSON.parse(await runFfprobe({ inputs: [path], args, timeoutMs })).streams;
}

describe('a cut', () => {
  test('shows exactly the chosen frames, between keyframes too, with their sound', async () => {
    const path = await cut(await testClip({ seconds: 8 }), 2.5, 5);
    expect(await shownFrames(path)).toEqual(range(75, 150));
    const [, sound] = await streamsOf(path);
    expect(Number(sound.start_time)).toBeCloseTo(0, 2);
    expect(Number(sound.duration)).toBeCloseTo(2.5, 0.5);
  });

  test('of ten minutes from twenty-five is one that the server takes', async () => {
    const path = await cut(await testClip({ seconds: 1500, fps: 1, silent: true }), 715, 1315);
    expect(await inspectVideo(path)).toMatchObject({ facts: { durationSec: 600 } });
  });

  test('keeps rotation, HDR and 120 frames a second, and drops the location', async () => {
    const filters = [
      'transpose=clock,format=yuv420p10le',
      'setparams=color_trc=arib-std-b67:color_primaries=bt2020:colorspace=bt2020nc',
    ];
    const encode = [...HEVC, '-g', '50', '-tag:v', 'hvc1'];
    const flat = await testClip({ seconds: 2, fps: 120, filters, encode });
    const tags = ['-metadata', `location=${PLACE}`];
    const filmed = await remuxed(['-display_rotation', '90', '-i', flat, ...tags]);
    const path = await cut(filmed, 0.5, 1.5);

    expect((await streamsOf(path))[0]).toMatchObject({
      codec_tag_string: 'hvc1',
      pix_fmt: 'yuv420p10le',
      color_transfer: 'arib-std-b67',
      color_primaries: 'bt2020',
      r_frame_rate: '120/1',
      side_data_list: [{ rotation: 90 }],
    });
    const frames = await shownFrames(path);
    expect(frames.slice(0, 120)).toEqual(range(60, 180));
    expect(frames.length).toBeLessThan(124);
    expect(await readFile(filmed, 'latin1')).toContain(PLACE);
    expect(await readFile(path, 'latin1')).not.toContain(PLACE);
  });

  test('can be cut again', async () => {
    const first = await cut(await testClip({ seconds: 8 }), 2.5, 7);
    expect(await shownFrames(await cut(first, 1, 3))).toEqual(range(105, 165));
    expect(await shownFrames(await cut(first, 0, 4.5))).toEqual(range(75, 210));
  });

  test('stops when it is cancelled, and fails when it cannot be written', async () => {
    const clip = await testClip({ seconds: 8 });
    const stop = new AbortController();
    const watched = {
      signal: stop.signal,
      onProgress: (share: number) => share > 0.5 && stop.abort(),
    };
    await expect(cut(clip, 0, 8, watched)).rejects.toThrow('cancelled');

    const full = { write: () => Promise.reject(new Error('Disk full')) };
    const unwatched = { signal: new AbortController().signal, onProgress() {} };
    await expect(
      copySpan(await sourceOf(clip), { startSec: 0, endSec: 8 }, full, unwatched),
    ).rejects.toThrow('Disk full');
  });
});

test.each([25, 59.94, 240])('the index gives a frame rate of %d', async (fps) => {
  const facts = await readFacts(await sourceOf(await testClip({ seconds: 1, fps })));
  expect(facts).toEqual({ fps, durationSec: expect.closeTo(1, 1), cuttable: true });
});

test('a file whose sound an MP4 cannot hold is left to the server', async () => {
  const encode = ['-c:v', 'libx264', '-c:a', 'adpcm_ima_qt'];
  const clip = await testClip({ seconds: 1, extension: 'mov', encode });
  expect(await readFacts(await sourceOf(clip))).toMatchObject({ cuttable: false });
});

test('when a video was filmed is read wherever its index is, if it says', async () => {
  const clip = await testClip({ seconds: 1 });
  const time = '2026-05-04T15:30:07Z';
  const dated = ['-i', clip, '-metadata', `creation_time=${time}`];
  for (const args of [dated, [...dated, '-movflags', '+faststart']]) {
    expect(await filmedAt(await sourceOf(await remuxed(args)))).toBe(Date.parse(time));
  }
  expect(await filmedAt(await sourceOf(clip))).toBeUndefined();
  expect(await filmedAt(await sourceOf(await remuxed(dated, 'mkv')))).toBeUndefined();
});

test.each(['mp4', 'mov', 'mkv', 'avi', 'mts'])('a shared .%s is named as one', async (ending) => {
  const path = await remuxed(['-i', await testClip({ seconds: 1 })], ending);
  expect(fileTypeOf(await readFile(path)).extension).toBe(ending);
});
