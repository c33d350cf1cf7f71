// What ffmpeg, apart from the code under test, makes of a video file.
import { buffer } from 'node:stream/consumers';
import { MINUTE } from '@railside/domain/core';
import { streamFfmpeg } from '../media/video/ffmpeg.ts';
import { FRAME_BITS, frameNumber } from './clips.ts';

/** The number drawn into each frame that a `testClip`, or a cut of one, shows. */
export async function shownFrames(path: string): Promise<number[]> {
  const strip = `crop=iw:ih/20:0:ih/40,scale=${FRAME_BITS}:1:flags=area,format=gray`;
  const args = ['-an', '-vf', strip, '-fps_mode', 'passthrough', '-f', 'rawvideo', 'pipe:1'];
  const cells = await streamFfmpeg({ inputs: [path], args, timeoutMs: MINUTE }, buffer);
  return Array.from({ length: cells.length / FRAME_BITS }, (_, frame) =>
    frameNumber((x) => cells[Math.floor((frame + x) * FRAME_BITS)] ?? 0),
  );
}
