import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MINUTE, Refusal } from '@railside/domain/core';
import {
  AAC_FRAME_SAMPLES,
  MAX_NARRATION_SEC,
  NARRATION_SLACK_SEC,
  readAdts,
} from '@railside/domain/critiques';
import { MediaTimeout, runFfmpeg, serverBusy, UnreadableMedia } from '../media/index.ts';

const SAMPLE_RATE = 48_000;
/** Just over the limit, so that a longer recording is refused and not quietly cut. */
const MOST_DECODED_SEC = MAX_NARRATION_SEC + 2 * NARRATION_SLACK_SEC;

export interface EncodedVoice {
  /** Bare ADTS frames, which join by being put end to end. */
  aac: Buffer;
  durationSec: number;
}

function unreadable(): Refusal {
  return new Refusal(422, 'voice_unreadable', 'There is no sound in that recording.');
}

/** The app cuts an unreadable segment out for good, so a slow server must never call one that. */
export function encodingFault(error: unknown): unknown {
  if (error instanceof MediaTimeout) return serverBusy();
  return error instanceof UnreadableMedia ? unreadable() : error;
}

/**
 * Encodes one segment as it arrives, so that delivery has no encoding left to do. The encoder adds
 * silence in its first and last frames, which would be heard at every join, so both are dropped.
 */
export async function encodeVoice(
  folder: string,
  recording: AsyncIterable<Buffer> | Buffer,
): Promise<EncodedVoice> {
  const [input, output] = [join(folder, 'recording'), join(folder, 'segment.aac')];
  await writeFile(input, recording);
  await runFfmpeg({
    inputs: [input],
    args: [
      ...['-map', '0:a:0', '-t', String(MOST_DECODED_SEC), '-ac', '1', '-ar', String(SAMPLE_RATE)],
      ...['-c:a', 'aac', '-aac_coder', 'fast', '-b:a', '72k', '-f', 'adts', output],
    ],
    timeoutMs: 3 * MINUTE,
  }).catch((error: unknown) => {
    throw encodingFault(error);
  });
  const adts = await readFile(output);
  const frames = readAdts(adts)?.frames.slice(1, -1) ?? [];
  const [first, last] = [frames[0], frames.at(-1)];
  if (!first || !last) throw unreadable();
  return {
    aac: adts.subarray(first.start, last.end),
    durationSec: (frames.length * AAC_FRAME_SAMPLES) / SAMPLE_RATE,
  };
}

/** Copies encoded segments into one M4A, which every phone and browser plays. Returns its path. */
export async function joinVoice(folder: string, segments: Buffer[]): Promise<string> {
  const [input, output] = [join(folder, 'joined.aac'), join(folder, 'voice.m4a')];
  await writeFile(input, Buffer.concat(segments));
  await runFfmpeg({
    inputs: [input],
    args: ['-c', 'copy', '-movflags', '+faststart', output],
    timeoutMs: MINUTE,
  });
  return output;
}
