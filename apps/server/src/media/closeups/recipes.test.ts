import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MINUTE } from '@railside/domain/core';
import { viewAt } from '@railside/follow';
import { expect, onTestFinished, test } from 'vitest';
import { HEVC, testClip } from '../../testing/clips.ts';
import { runFfmpeg, streamFfmpeg } from '../video/ffmpeg.ts';
import { inspectVideo } from '../video/inspect.ts';
import { runsOf } from './analysis.ts';
import { closeUpArgs, FRAMES_PER_FILE, writeMoves } from './recipes.ts';

const timeoutMs = MINUTE;
const DOT = ['drawbox=c=black:t=fill', 'drawbox=x=160:y=90:w=4:h=4:c=white:t=fill'];
/** A zoom from the whole picture to 4×, and then a pan of a third of a pixel a frame. */
const VIEWS = [
  { t: 0, x: 0, y: 0, w: 1, h: 1 },
  { t: 0.5, x: 0.36, y: 0.37, w: 0.25, h: 0.25 },
  { t: 1.5, x: 0.39, y: 0.4, w: 0.25, h: 0.25 },
];

async function dotsIn(path: string, width: number, height: number) {
  const args = ['-pix_fmt', 'gray', '-f', 'rawvideo', 'pipe:1'];
  return streamFfmpeg({ inputs: [path], args, timeoutMs }, async (output) => {
    const dots = [];
    for await (const frame of runsOf(output, width * height)) {
      const sum = { light: 0, x: 0, y: 0 };
      frame.forEach((level, at) => {
        if (level < frame[0] + 30) return;
        sum.light += level;
        sum.x += level * ((at % width) + 0.5);
        sum.y += level * (Math.floor(at / width) + 0.5);
      });
      dots.push({ x: sum.x / sum.light, y: sum.y / sum.light });
    }
    return dots;
  });
}

test.each([
  { name: 'a plain video', filters: [], turn: '0' },
  { name: 'one filmed on its side', filters: ['transpose=clock'], turn: '90' },
  { name: 'one with uneven frames', filters: ["select='not(between(n,12,25))'"], turn: '0' },
  { name: '10-bit HEVC', filters: ['format=yuv420p10le'], turn: '0', codec: HEVC },
])('$name is cut to within a pixel of its views', async ({ filters, turn, codec }) => {
  // Quotes and colons in the data folder's name must not end the filter's option.
  const folder = await mkdtemp(join(tmpdir(), "Ann's yard, [1]: "));
  onTestFinished(() => rm(folder, { recursive: true }));
  const [original, close] = ['in.mp4', 'out.mp4'].map((name) => join(folder, name));
  const encode = [...(codec ?? ['-c:v', 'libx264', '-qp', '10']), '-fps_mode', 'vfr'];
  const clip = await testClip({ seconds: 1.5, filters: [...DOT, ...filters], encode });
  const turned = ['-display_rotation', turn, '-i', clip, '-c', 'copy', original];
  await runFfmpeg({ inputs: [], args: turned, timeoutMs });
  const { facts } = await inspectVideo(original);

  const moves = await writeMoves(folder, facts, VIEWS);
  await runFfmpeg({ inputs: [original], args: closeUpArgs(facts, moves, close), timeoutMs });

  expect((await inspectVideo(close)).facts).toMatchObject({
    ...{ width: 320, height: 180, fps: 30, durationSec: expect.closeTo(1.5, 1) },
    ...{ plainVideo: true, plainAudio: true },
  });
  const errors = (await dotsIn(close, 320, 180)).flatMap((dot, frame) => {
    const { x, y, w, h } = viewAt(VIEWS, frame / 30);
    return [dot.x - (162 - x * 320) / w, dot.y - (92 - y * 180) / h].map(Math.abs);
  });
  expect(Math.max(...errors)).toBeLessThan(1);
});

test('a long video moves on through each of its files of moves', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'moves-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const seam = FRAMES_PER_FILE / 60;
  const filters = [DOT[0], 'drawbox=x=38:y=18:w=4:h=4:c=white:t=fill'];
  const clip = await testClip({
    seconds: seam + 1,
    width: 80,
    height: 40,
    fps: 60,
    silent: true,
    filters,
  });
  const { facts } = await inspectVideo(clip);
  const views = [
    { t: seam - 0.2, x: 0.1, y: 0.25, w: 0.5, h: 0.5 },
    { t: seam + 0.2, x: 0.4, y: 0.25, w: 0.5, h: 0.5 },
  ];

  const [moves, close] = [await writeMoves(folder, facts, views), join(folder, 'out.mp4')];
  await runFfmpeg({ inputs: [clip], args: closeUpArgs(facts, moves, close), timeoutMs });

  expect(moves).toHaveLength(2);
  const errors = (await dotsIn(close, 80, 40)).map((dot, frame) =>
    Math.abs(dot.x - (0.5 - viewAt(views, frame / 60).x) * 160),
  );
  expect(Math.max(...errors)).toBeLessThan(1);
});
