import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';
import { encodeVoice } from './aac.ts';

vi.mock('../media/index.ts', async () => {
  const ffmpeg = await import('../media/video/ffmpeg.ts');
  return { ...ffmpeg, runFfmpeg: () => Promise.reject(new ffmpeg.MediaTimeout()) };
});

it('asks for a segment again when encoding runs out of time, and does not call it damaged', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'railside-voice-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await expect(encodeVoice(folder, Buffer.from('voice'))).rejects.toMatchObject({ status: 503 });
});
