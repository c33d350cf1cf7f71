import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { MINUTE } from '@railside/domain/core';
import type { VideoShape } from '@railside/domain/media';
import { runFfmpeg, UnreadableMedia } from './ffmpeg.ts';
import { thumbnailArgs } from './recipes.ts';

/** Writes the keyframe near `atSec` into `folder`, ready to be stored. */
export async function takeThumbnail(
  source: string,
  shape: VideoShape,
  { folder, atSec, signal }: { folder: string; atSec: number; signal: AbortSignal },
): Promise<{ path: string; kind: 'thumbnail'; contentType: string }> {
  const path = join(folder, 'thumbnail.jpg');
  const args = thumbnailArgs(shape, path);
  await runFfmpeg({ inputs: [source], nearSec: atSec, args, timeoutMs: MINUTE, signal });
  // ffmpeg ends well, with nothing written, when no frame could be decoded.
  if (!(await stat(path).catch(() => null))) throw new UnreadableMedia('No frame could be shown');
  return { path, kind: 'thumbnail', contentType: 'image/jpeg' };
}
