import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR, MINUTE } from '@railside/domain/core';
import { mediaApi, uploadsApi } from '@railside/domain/media';
import { recordsApi } from '@railside/domain/records';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { sweepNow } from '../../platform/jobs/sweep.ts';
import { HEVC, frameNumber, testClip, type ClipOptions } from '../../testing/clips.ts';
import { download, uploadVideo } from '../../testing/media.ts';
import { createRecord } from '../../testing/records.ts';
import { startTestServer } from '../../testing/server.ts';
import { bestCopy, findMedia, playbackCopy } from '../library.ts';
import { firstTranscode, quickCopy } from './copies.ts';
import { MediaTimeout, runFfmpeg, runFfprobe } from './ffmpeg.ts';
import { inspectVideo } from './inspect.ts';

const server = await startTestServer();
const { ctx } = server;
const rider = await server.user('rider');
const timeoutMs = MINUTE;
const PLACE = '+51.5335-000.1261/';
const SAND = [0xc4, 0xa2, 0x72];

const scratch = (extension: string) =>
  join(ctx.config.RAILSIDE_DATA, `${randomUUID()}.${extension}`);

async function saved(content: string | Uint8Array, extension = 'mp4'): Promise<string> {
  const path = scratch(extension);
  await writeFile(path, content);
  return path;
}

const clip = (options: ClipOptions = {}) => testClip({ seconds: 1, ...options });

/** Filmed on its side, as a phone held upright does, with a place in its tags. */
async function sidewaysClip(encode?: string[]): Promise<string> {
  const [source, path] = [await clip({ filters: ['transpose=clock'], encode }), scratch('mov')];
  const tags = ['-metadata', `location=${PLACE}`, '-timecode', '01:00:00:00'];
  const args = ['-display_rotation', '90', '-i', source, '-c', 'copy', ...tags, path];
  await runFfmpeg({ inputs: [], args, timeoutMs });
  return path;
}

async function pixelsOf(image: string | Buffer) {
  const { data, info } = await sharp(image).raw().toBuffer({ resolveWithObject: true });
  const at = (x: number, y: number): number[] => {
    const start = 3 * (Math.floor(y * info.height) * info.width + Math.floor(x * info.width));
    return [...data.subarray(start, start + 3)];
  };
  return { ...info, at, frame: frameNumber((x, y) => at(x, y)[1] ?? 0) };
}

/** What a viewer gets: its tracks, and the picture half a second in. */
async function watch(key: string) {
  const bytes = await download(rider, key);
  const [inputs, still] = [[await saved(bytes)], scratch('png')];
  const entries = 'stream=codec_name,pix_fmt,r_frame_rate,avg_frame_rate,color_transfer';
  const [printed] = await Promise.all([
    runFfprobe({ inputs, args: ['-show_entries', entries, '-of', 'json'], timeoutMs }),
    runFfmpeg({ inputs, args: ['-ss', '0.49', '-frames:v', '1', still], timeoutMs }),
  ]);
  const { streams } = JSON.parse(printed) as { streams: Record<string, string>[] };
  return { bytes, streams, ...(await pixelsOf(still)) };
}

function colourError(colour: number[]): number {
  return Math.max(...colour.map((value, channel) => Math.abs(value - (SAND[channel] ?? 0))));
}

async function sent(path: string) {
  const id = await createRecord(rider, 'ride', { rideDate: '2026-05-04' });
  const ticket = await uploadVideo(rider, id, path);
  return { ticket, id, ride: () => rider.call(recordsApi.ride, { params: { id } }) };
}

/** A ride that has to be transcoded, with its quick copy and then its lean one as a viewer gets them. */
async function transcoded(path: string) {
  const { ride } = await sent(path);
  const key = (await ride()).videoKey ?? '';
  await sweepNow(ctx, [firstTranscode]);
  const [playing, quick] = [await ride(), await watch(key)];
  expect(playing.playable).toBe(true);
  await server.advance();
  expect(await bestCopy(ctx, key)).toMatchObject({ kind: 'lean' });
  return { ride: playing, copies: [quick, await watch(key)] };
}

describe('whatever a camera makes comes out as upright 8-bit H.264', () => {
  test.each<[string, () => Promise<string>, string[]]>([
    ['rotated HEVC with a location', () => sidewaysClip(HEVC), ['h264', 'aac']],
    [
      'full-range H.264 without sound',
      () => clip({ silent: true, filters: ['scale=out_range=pc'] }),
      ['h264'],
    ],
    [
      'a variable rate',
      () =>
        clip({
          filters: ["select='not(between(n,3,11))'"],
          encode: ['-fps_mode', 'vfr', '-preset', 'ultrafast'],
        }),
      ['h264', 'aac'],
    ],
    [
      'WebM that states no length',
      () =>
        clip({
          extension: 'webm',
          encode: ['-c:v', 'libvpx', '-deadline', 'realtime', '-live', '1'],
        }),
      ['h264', 'aac'],
    ],
  ])('%s', async (_, make, codecs) => {
    const { ride, copies } = await transcoded(await make());
    for (const copy of copies) {
      expect(copy.streams.map((stream) => stream.codec_name)).toEqual(codecs);
      expect(copy.streams[0]).toMatchObject({
        pix_fmt: 'yuv420p',
        color_transfer: 'bt709',
        avg_frame_rate: '30/1',
      });
      expect(copy).toMatchObject({ width: 320, height: 180, frame: 15 });
      expect(colourError(copy.at(0.8, 0.9))).toBeLessThan(14);
      expect(copy.bytes.includes(PLACE)).toBe(false);
    }
    const thumbnail = await pixelsOf(await download(rider, ride.thumbnailKey ?? ''));
    expect(colourError(thumbnail.at(0.8, 0.9))).toBeLessThan(14);
    expect(ride.durationSec).toBe(1);
  });

  test('a recording that got only one frame, with no length of its own', async () => {
    const encode = ['-c:v', 'libvpx', '-deadline', 'realtime', '-live', '1'];
    const path = await clip({
      fps: 1000,
      filters: ['trim=end_frame=1'],
      extension: 'webm',
      encode,
    });
    const { ride } = await sent(path);
    await sweepNow(ctx, [firstTranscode]);
    expect(await ride()).toMatchObject({ playable: true, thumbnailKey: expect.any(String) });
  });

  test('HDR, in natural colour', async () => {
    // A red jacket as HLG codes it. Shown without tone-mapping, it is this dull brown.
    const filters = [
      'format=rgb24,drawbox=c=0x9B3C27:t=fill,scale=out_color_matrix=bt2020nc,format=yuv420p10le',
      'setparams=color_trc=arib-std-b67:color_primaries=bt2020:colorspace=bt2020nc',
    ];
    for (const copy of (await transcoded(await clip({ filters, encode: HEVC }))).copies) {
      expect(copy.streams[0]).toMatchObject({ pix_fmt: 'yuv420p', color_transfer: 'bt709' });
      const [red = 0, green = 0] = copy.at(0.5, 0.5);
      expect(red).toBeGreaterThan(140);
      expect(green / red).toBeLessThan(0.32);
    }
  });
});

describe('plain H.264', () => {
  async function remuxed(path: string): Promise<string> {
    const { ride } = await sent(path);
    const key = (await ride()).videoKey ?? '';
    const early = await rider.send(mediaApi.link, { params: { key }, query: {} });
    expect(early.status).toBe(409);
    await sweepNow(ctx, [quickCopy]);
    expect(await ride()).toMatchObject({
      playable: true,
      thumbnailKey: expect.any(String) as string,
    });
    return key;
  }

  test('plays after a remux alone: upright, index first, with no location or data track', async () => {
    const path = await sidewaysClip();
    expect((await readFile(path)).includes(PLACE)).toBe(true);
    const key = await remuxed(path);
    const copy = await watch(key);
    expect(copy).toMatchObject({ width: 320, height: 180, frame: 15, streams: { length: 2 } });
    expect(copy.bytes.includes(PLACE)).toBe(false);
    expect(copy.bytes.indexOf('moov')).toBeLessThan(copy.bytes.indexOf('mdat'));
    expect(await playbackCopy(ctx, key)).toMatchObject({ width: 320, height: 180, fps: 30 });
  });

  test('loses a location that is hidden among its frames', async () => {
    const inputs = [await clip()];
    const path = scratch('mp4');
    const hide = `h264_metadata=sei_user_data=${randomUUID()}+${PLACE}`;
    await runFfmpeg({ inputs, args: ['-c', 'copy', '-bsf:v', hide, path], timeoutMs });
    expect((await readFile(path)).includes(PLACE)).toBe(true);
    expect((await download(rider, await remuxed(path))).includes(PLACE)).toBe(false);
    expect(await inspectVideo(await clip())).toMatchObject({ facts: { bareFrames: true } });
  });

  test('gets a lean copy next, and keeps its first only if a critique is pinned to it', async () => {
    const [pinned, loose] = [await remuxed(await clip()), await remuxed(await clip())];
    const drawnOn = (await playbackCopy(ctx, pinned))?.key ?? '';
    const { url } = await rider.call(mediaApi.link, { params: { key: loose }, query: {} });
    await server.advance();
    await server.advance(HOUR);
    expect(await findMedia(ctx, drawnOn)).toMatchObject({ kind: 'quick' });
    expect(await findMedia(ctx, url.split('/').at(-2) ?? '')).toBeUndefined();
    const best = await playbackCopy(ctx, pinned);
    expect(await findMedia(ctx, best?.key ?? '')).toMatchObject({ kind: 'lean' });
  });
});

describe('a file that cannot be used names its cause, and the ride stays', () => {
  const playlists = async () => [
    `#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\n${await clip()}\n#EXT-X-ENDLIST\n`,
    `ffconcat version 1.0\nfile '${await clip()}'\n`,
  ];
  const half = async (options: ClipOptions) => {
    const whole = await readFile(await clip(options));
    return saved(whole.subarray(0, whole.length / 2));
  };
  const longClip = (seconds: number) => testClip({ seconds, fps: 1, silent: true });

  test.each<[string, () => Promise<string>, string]>([
    ['text', () => saved('Farrier on Tuesday'), 'not_a_video'],
    ['a playlist', async () => saved((await playlists())[0] ?? ''), 'not_a_video'],
    ['sound alone', () => soundOnly(), 'not_a_video'],
    ['a recording that was never closed', () => half({}), 'video_damaged'],
    [
      'a copy that was cut short',
      () =>
        half({ seconds: 5, encode: ['-preset', 'ultrafast', '-g', '5', '-movflags', 'faststart'] }),
      'video_damaged',
    ],
    ['603 seconds', () => longClip(603), 'video_too_long'],
  ])('%s', async (_, make, code) => {
    const { ticket, id, ride } = await sent(await make());
    const completing = rider.call(uploadsApi.complete, { params: ticket });
    await expect(completing).rejects.toMatchObject({ code });
    expect(await ride()).toMatchObject({
      uploadState: 'failed',
      uploadFault: code,
      videoKey: null,
    });
    await uploadVideo(rider, id, await clip());
    expect(await ride()).toMatchObject({ uploadState: 'uploaded', uploadFault: null });
  });

  async function soundOnly(): Promise<string> {
    const path = scratch('m4a');
    await runFfmpeg({ inputs: [await clip()], args: ['-vn', '-c', 'copy', path], timeoutMs });
    return path;
  }

  test('602 seconds is within the slack', async () => {
    const { ride } = await sent(await longClip(602));
    expect(await ride()).toMatchObject({ uploadState: 'uploaded', durationSec: 602 });
  });

  test('ffmpeg itself follows no playlist, whatever the file is called', async () => {
    for (const [index, playlist] of (await playlists()).entries()) {
      const inputs = [await saved(playlist, ['m3u8', 'ffconcat'][index])];
      const running = runFfmpeg({ inputs, args: ['-f', 'null', '-'], timeoutMs });
      await expect(running).rejects.toThrow(/not on whitelist/);
    }
  });

  test('ffmpeg is stopped at its time limit', async () => {
    const args = ['-re', '-f', 'lavfi', '-i', 'nullsrc=s=16x16', '-f', 'null', '-'];
    await expect(runFfmpeg({ inputs: [], args, timeoutMs: 50 })).rejects.toThrow(MediaTimeout);
  });
});
