import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { MINUTE } from '@railside/domain/core';
import {
  brokenVideoLimit,
  CONTAINER_HEAD_BYTES,
  containerOf,
  MAX_VIDEO_SECONDS,
  type VideoContainer,
  type VideoFault,
} from '@railside/domain/media';
import {
  framesOf,
  pictureStream,
  PROBE_ENTRIES,
  probeSchema,
  videoFacts,
  type Probe,
  type Stream,
  type VideoFacts,
} from './facts.ts';
import { MediaTimeout, runFfprobe, UnreadableMedia } from './ffmpeg.ts';
import { LENGTH_BYTES, mayHoldSei } from './sei.ts';

export type Inspection = { facts: VideoFacts } | { fault: VideoFault };

const PROBE_TIMEOUT = 5 * MINUTE;
/** Far enough past the limit to see that a video breaks it. */
const SECONDS_READ = MAX_VIDEO_SECONDS + 30;
/** Covers 8K and 360° cameras, and keeps a decoder's memory bounded. */
const MAX_PIXELS = 8192 * 8192;
/** Sound can outlast the picture, and a ride that lacks only its last strides is worth having. */
const CUT_SHORT = { seconds: 0.5, share: 0.1 };

/** Lists every packet without decoding any, which takes about as long as reading the file. */
async function probe(path: string): Promise<Probe | null> {
  const args = ['-show_entries', PROBE_ENTRIES, '-read_intervals', `%+${SECONDS_READ}`];
  try {
    const printed = await runFfprobe({
      inputs: [path],
      args: [...args, '-of', 'json=compact=1'],
      timeoutMs: PROBE_TIMEOUT,
    });
    return probeSchema.parse(JSON.parse(printed));
  } catch (error) {
    if (error instanceof UnreadableMedia && !(error instanceof MediaTimeout)) return null;
    throw error;
  }
}

function isCutShort(found: Probe, picture: Stream, foundSec: number): boolean {
  if (picture.nb_frames && framesOf(found, picture).length >= picture.nb_frames) return false;
  const statedSec = picture.duration ?? found.format.duration ?? 0;
  return statedSec - foundSec > Math.max(CUT_SHORT.seconds, statedSec * CUT_SHORT.share);
}

export async function containerOfFile(path: string): Promise<VideoContainer | null> {
  return containerOf(await buffer(createReadStream(path, { end: CONTAINER_HEAD_BYTES })));
}

/** Decides whether a file can be a ride's video, and how it must be converted. */
export async function inspectVideo(path: string): Promise<Inspection> {
  const container = await containerOfFile(path);
  if (!container) return { fault: 'not_a_video' };

  const found = await probe(path);
  if (!found?.streams.length) return { fault: 'video_damaged' };
  const picture = pictureStream(found);
  if (!picture) return { fault: 'not_a_video' };

  const facts = videoFacts(found, picture, container);
  const fault = brokenVideoLimit(facts);
  if (fault) return { fault };

  const pixels = picture.width * picture.height;
  const readable = picture.pix_fmt && facts.durationSec > 0 && pixels > 0 && pixels <= MAX_PIXELS;
  if (!readable || isCutShort(found, picture, facts.durationSec)) return { fault: 'video_damaged' };
  if (!facts.plainVideo || picture.nal_length_size !== LENGTH_BYTES) return { facts };
  const positions = framesOf(found, picture).map(({ pos }) => Number(pos ?? 0));
  return { facts: { ...facts, bareFrames: !(await mayHoldSei(path, positions)) } };
}
