import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, open, readFile, rename, rm } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { KIB, MIB, MINUTE } from '@railside/domain/core';
import { runFfmpeg } from '../media/video/ffmpeg.ts';

/** A clip's top tenth is this many black or white cells: the frame's number, lowest bit first. */
export const FRAME_BITS = 16;
/** How far down the picture to read the cells. */
export const FRAME_STRIP_Y = 0.05;

export interface ClipOptions {
  seconds?: number;
  width?: number;
  height?: number;
  fps?: number;
  silent?: boolean;
  /** The picture's bit rate. A plain picture needs a noise filter to reach it. */
  megabitsPerSecond?: number;
  /** ffmpeg filters to run over the finished picture. */
  filters?: string[];
  /** ffmpeg's output options, in place of plain H.264 and AAC. */
  encode?: string[];
  extension?: string;
}

const CACHE = join(tmpdir(), `railside-clips-${userInfo().uid}`);
/** For `encode`: the codec that iPhones record in. */
export const HEVC = ['-c:v', 'libx265', '-preset', 'ultrafast', '-x265-params', 'log-level=none'];
const PLAIN = ['-c:v', 'libx264', '-preset', 'ultrafast', '-g', '30', '-c:a', 'aac'];

/** Sky over sand with a moving block, in dull colours that no drawing can be mistaken for. */
function picture({ width = 320, height = 180, fps = 30, filters = [] }: ClipOptions): string {
  const source = (colour: string, across: number, down: number): string =>
    `color=${colour}:s=${2 * Math.round(across / 2)}x${2 * Math.round(down / 2)}:r=${fps}`;
  const cells = `geq=lum='255*mod(floor(N/pow(2,X)),2)',scale=${width}:${height / 10}:flags=neighbor`;
  return [
    `${source('0xC4A272', width, height)},drawbox=h=ih*0.4:c=0x9DB4C8:t=fill[arena]`,
    `${source('0x3B2415', width / 8, height / 5)}[horse]`,
    `${source('black', FRAME_BITS, 2)},format=gray,${cells}[number]`,
    `[arena][horse]overlay=x='mod(t/8,1)*W':y=H*0.6[ride]`,
    `[ride][number]${['overlay', 'format=yuv420p', ...filters].join(',')}`,
  ].join(';');
}

function clipArgs(options: ClipOptions): string[] {
  const { seconds = 60, silent, megabitsPerSecond, encode = PLAIN } = options;
  const rate = `${megabitsPerSecond}M`;
  return [
    ...(silent ? [] : ['-f', 'lavfi', '-i', 'sine=220:sample_rate=16000']),
    ...['-filter_complex', picture(options), '-t', String(seconds), ...encode],
    ...(megabitsPerSecond ? ['-b:v', rate, '-maxrate', rate, '-bufsize', rate] : []),
  ];
}

/** The path of a file that `make` writes in the folder it is given, once for each `recipe`. */
export async function cachedClip(
  recipe: unknown,
  extension: string,
  make: (folder: string) => Promise<string>,
): Promise<string> {
  const name = createHash('sha256').update(JSON.stringify(recipe)).digest('hex').slice(0, 16);
  const path = join(CACHE, `${name}.${extension}`);
  if (existsSync(path)) return path;

  // Test workers may make the same clip at once, so each renames a whole file into place.
  const folder = join(CACHE, randomUUID());
  await mkdir(folder, { recursive: true });
  try {
    await rename(await make(folder), path);
  } finally {
    await rm(folder, { force: true, recursive: true });
  }
  return path;
}

/** The path of a clip, a minute of plain H.264 unless told otherwise. It is cached: don't change it. */
export function testClip(options: ClipOptions = {}): Promise<string> {
  const args = clipArgs(options);
  const { extension = 'mp4' } = options;
  return cachedClip(args, extension, async (folder) => {
    const draft = join(folder, `clip.${extension}`);
    await runFfmpeg({ inputs: [], args: [...args, draft], timeoutMs: 10 * MINUTE });
    return draft;
  });
}

/** Reads a frame's number, given the brightness (0 to 255) at a point (0 to 1) of the picture. */
export function frameNumber(brightnessAt: (x: number, y: number) => number): number {
  let number = 0;
  for (let bit = 0; bit < FRAME_BITS; bit += 1) {
    if (brightnessAt((bit + 0.5) / FRAME_BITS, FRAME_STRIP_Y) > 127) number += 2 ** bit;
  }
  return number;
}

/**
 * Writes a real, one-second video that is padded to an exact size. The padding is sparse, so it
 * takes no time, and is stamped with random bytes, so a chunk out of place changes the file's hash.
 */
export async function writePaddedClip(path: string, sizeBytes: number): Promise<string> {
  const clip = await readFile(await testClip({ seconds: 1 }));
  const box = Buffer.alloc(16);
  box.write('\0\0\0\x01free', 'latin1');
  box.writeBigUInt64BE(BigInt(sizeBytes - clip.length), 8);

  await using file = await open(path, 'w');
  await file.writev([clip, box]);
  for (let at = MIB; at < sizeBytes; at += MIB) await file.write(randomBytes(KIB), 0, KIB, at);
  await file.truncate(sizeBytes);
  return path;
}
