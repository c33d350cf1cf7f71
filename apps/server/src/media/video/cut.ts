import { MINUTE } from '@railside/domain/core';
import type { Span } from '@railside/domain/media';
import { MediaTimeout, runFfmpeg, UnreadableMedia } from './ffmpeg.ts';

const CUT_TIMEOUT = 15 * MINUTE;

/** In order of preference. ffmpeg refuses at once a container that can't hold the codec. */
const CONTAINERS = [
  // Dolby Vision's record is "unofficial" in MP4.
  ['-write_tmcd', '0', '-strict', 'unofficial', '-f', 'mp4'],
  // For ProRes.
  ['-write_tmcd', '0', '-f', 'mov'],
  // For VP8. Matroska has no edit list, so the picture starts at the span's first keyframe.
  ['-copypriorss', '0', '-f', 'matroska'],
];

export interface Cut extends Span {
  /** A stream's index, or one of ffmpeg's stream specifiers. */
  videoStream: number | string;
  audioStream: number | string | null;
}

function trackArgs({ videoStream, audioStream, startSec, endSec }: Cut): string[] {
  const sound = ['-map', `0:${audioStream}`, '-af', 'atrim=start=0', '-c:a', 'aac', '-b:a', '128k'];
  return [
    ...['-map', `0:${videoStream}`, '-c:v', 'copy'],
    ...(audioStream === null ? [] : sound),
    ...['-t', (endSec - startSec).toFixed(3), '-map_metadata', '-1', '-map_chapters', '-1'],
  ];
}

/** Whether the fault is the file's, so that trying again would not help. */
export function isUnreadable(error: unknown): boolean {
  return error instanceof UnreadableMedia && !(error instanceof MediaTimeout);
}

/**
 * Copies the frames, so it takes seconds and loses nothing. They start at the keyframe before the
 * span, and the file's edit list hides those that come early. The sound is cut exactly.
 */
export async function cutVideo(
  source: string,
  cut: Cut,
  output: string,
  signal?: AbortSignal,
): Promise<void> {
  const run = { inputs: [source], nearSec: cut.startSec, timeoutMs: CUT_TIMEOUT, signal };
  for (const container of CONTAINERS) {
    try {
      await runFfmpeg({ ...run, args: [...trackArgs(cut), ...container, output] });
      return;
    } catch (error) {
      if (!isUnreadable(error) || container === CONTAINERS.at(-1)) throw error;
    }
  }
}
