import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readAdts } from '@railside/domain/critiques';
import { expect, it, onTestFinished } from 'vitest';
import { wrapAsM4a } from './m4a';

function ffmpeg(...args: string[]): Buffer {
  return execFileSync('ffmpeg', ['-v', 'error', '-xerror', ...args, '-']);
}

function fileOf(bytes: Uint8Array): string {
  const folder = mkdtempSync(join(tmpdir(), 'railside-m4a-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'voice'), bytes);
  return join(folder, 'voice');
}

it.each([48_000, 44_100])('makes a seekable M4A of a %i Hz recording that was cut off', (rate) => {
  const whole = ffmpeg('-f', 'lavfi', '-i', `sine=330:r=${rate}:d=4`, '-c:a', 'aac', '-f', 'adts');
  const lastKept = readAdts(whole)?.frames[99]?.end ?? 0;
  const cutOff = whole.subarray(0, lastKept + 20);
  const stream = readAdts(cutOff);
  if (!stream) throw new Error('No frames were found.');
  expect(stream).toMatchObject({ sampleRate: rate, channels: 1, durationSec: 102_400 / rate });

  const m4a = fileOf(wrapAsM4a(cutOff, stream));
  const sound = ffmpeg('-f', 'mp4', '-i', m4a, '-f', 's16le');
  expect(sound.length).toBe(2 * 102_400);
  expect(sound.equals(ffmpeg('-i', fileOf(whole.subarray(0, lastKept)), '-f', 's16le'))).toBe(true);
  expect(ffmpeg('-ss', '1', '-i', m4a, '-f', 's16le').length).toBe(2 * (102_400 - rate));
});

it.each(['', 'not sound at all', '\xff\xf1\x4c\x40\x00\x00\x00'])(
  'finds no frames in %j',
  (text) => {
    expect(readAdts(Buffer.from(text, 'latin1'))).toBeNull();
  },
);
