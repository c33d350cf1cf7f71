import { availableParallelism } from 'node:os';
import { KIB, MINUTE, SECOND } from '@railside/domain/core';
import { MAX_VIDEO_SECONDS, VIDEO_SLACK_SECONDS, type VideoShape } from '@railside/domain/media';
import type { VideoFacts } from './facts.ts';
import { SEI_UNIT } from './sei.ts';

interface Box {
  long: number;
  short: number;
}

/** The quick copy is made as fast as can be. The lean one takes longer, and is better and smaller. */
export type CopyKind = 'quick' | 'lean';

const TRANSCODES = {
  quick: {
    scaler: 'bilinear',
    preset: 'ultrafast',
    crf: 26,
    kilobits: { usual: 5000, over30Fps: 7000 },
  },
  lean: {
    scaler: 'bicubic',
    preset: 'veryfast',
    crf: 23,
    kilobits: { usual: 2800, over30Fps: 4000 },
  },
};

/** 4K HDR on one busy core fits in this, for each second of video. */
const TRANSCODE_TIME_PER_SECOND = 15 * SECOND;
const TRANSCODE_THREADS = Math.min(8, availableParallelism());
const TRANSCODE_BOX: Box = { long: 1280, short: 720 };
const THUMBNAIL_BOX: Box = { long: 640, short: 640 };
const STANDARD_RATES = [24000 / 1001, 24, 25, 30000 / 1001, 30, 48, 50, 60000 / 1001, 60];
const KEYFRAMES_PER_SECOND = 2;
/** Past the walk back from the tripod, and near enough to the start to be found quickly. */
const THUMBNAIL_AT = { share: 1 / 3, latestSec: 60 };
/** The most that an MP4's sample tables can spend on one packet. */
const INDEX_BYTES_PER_PACKET = 48;

const AAC = ['-c:a', 'aac', '-ac', '2', '-ar', '48000', '-b:a', '96k'];

function fitted({ width, height }: VideoShape, box: Box): { width: number; height: number } {
  const scale = Math.min(
    1,
    box.long / Math.max(width, height),
    box.short / Math.min(width, height),
  );
  const even = (side: number): number => Math.max(2, 2 * Math.round((side * scale) / 2));
  return { width: even(width), height: even(height) };
}

/** One picture and one sound track and no tags: location rides in tags and in data tracks. */
function bareTracks({ videoStream, audioStream, durationSec }: VideoFacts): string[] {
  const maps = [videoStream, audioStream].flatMap((at) => (at === null ? [] : ['-map', `0:${at}`]));
  // Only a lesson's replay is longer than an upload can be.
  const longest = String(Math.max(MAX_VIDEO_SECONDS + VIDEO_SLACK_SECONDS, durationSec));
  return [...maps, '-map_metadata', '-1', '-map_chapters', '-1', '-write_tmcd', '0', '-t', longest];
}

/** Shrinks first: converting colour costs by the pixel. ffmpeg has already turned the frame upright. */
function colourFilters(facts: VideoFacts, kind: CopyKind): string[] {
  const { width, height } = fitted(facts, TRANSCODE_BOX);
  const shrink = `scale=${width}:${height}:flags=${TRANSCODES[kind].scaler}`;
  const range = 'out_color_matrix=bt709:out_range=tv';
  if (!facts.wideColour) return [`${shrink}:${range}`];
  // HLG was designed to look right on an ordinary screen once its gamut is converted. Tone-mapping
  // keeps more of its highlights, but takes seconds to start and is three times as slow.
  if (facts.hlg && kind === 'quick') {
    return [shrink, 'colorspace=iall=bt2020:all=bt709:range=tv:format=yuv420p'];
  }
  const toneMap = 'out_transfer=bt709:out_primaries=bt709:intent=perceptual';
  return [shrink, 'format=yuv420p10le', `scale=${toneMap}:${range}`];
}

export function transcodedShape(facts: VideoFacts): VideoShape {
  const distance = (rate: number): number => Math.abs(rate - facts.fps);
  const fps = STANDARD_RATES.reduce((best, rate) =>
    distance(rate) < distance(best) ? rate : best,
  );
  return { ...fitted(facts, TRANSCODE_BOX), fps, durationSec: facts.durationSec };
}

function topKilobits(facts: VideoFacts, kind: CopyKind): number {
  return TRANSCODES[kind].kilobits[transcodedShape(facts).fps > 30 ? 'over30Fps' : 'usual'];
}

/** The most that a transcode can come to, with a fifth more for its sound and index. */
export function transcodedBytes(facts: VideoFacts, kind: CopyKind): number {
  return ((topKilobits(facts, kind) * 1000) / 8) * facts.durationSec * 1.2;
}

/** How long a run over the whole video may take, in milliseconds. */
export function transcodeTime({ durationSec }: VideoFacts): number {
  return Math.ceil(5 * MINUTE + durationSec * TRANSCODE_TIME_PER_SECOND);
}

function soundArgs(facts: VideoFacts, kind: CopyKind): string[] {
  return facts.plainAudio && kind === 'quick' ? ['-c:a', 'copy'] : AAC;
}

/** The camera's own frames in a clean MP4. */
export function remuxArgs(facts: VideoFacts, output: string): string[] {
  // Room for the index at the front spares the second pass over the file that `+faststart` makes.
  const indexBytes = facts.packets * INDEX_BYTES_PER_PACKET + 64 * KIB;
  return [
    ...bareTracks(facts),
    ...['-c:v', 'copy'],
    ...(facts.bareFrames ? [] : ['-bsf:v', `filter_units=remove_types=${SEI_UNIT}`]),
    ...soundArgs(facts, 'quick'),
    ...['-moov_size', String(indexBytes), '-f', 'mp4', output],
  ];
}

/**
 * 8-bit BT.709 H.264 at a steady rate, with keyframes close enough to step backwards. `reframing`
 * is filters that get each upright frame at its full size.
 */
export function transcodeArgs(
  facts: VideoFacts,
  kind: CopyKind,
  output: string,
  reframing: string[] = [],
): string[] {
  const { fps } = transcodedShape(facts);
  const { preset, crf } = TRANSCODES[kind];
  const kilobits = topKilobits(facts, kind);
  const filters = [
    ...(facts.interlaced ? ['bwdif=mode=send_frame'] : []),
    // `pass` keeps a last frame that is shorter than the new rate's, which may be the only one.
    `fps=${fps}:start_time=0:eof_action=pass`,
    ...reframing,
    ...colourFilters(facts, kind),
    'format=yuv420p',
    'setsar=1',
    'setparams=colorspace=bt709:color_primaries=bt709:color_trc=bt709',
    'sidedata=mode=delete',
  ];
  return [
    ...bareTracks(facts),
    ...['-vf', filters.join(','), '-threads', String(TRANSCODE_THREADS)],
    ...['-c:v', 'libx264', '-preset', preset, '-profile:v', 'high', '-crf', String(crf)],
    ...['-maxrate', `${kilobits}k`, '-bufsize', `${2 * kilobits}k`],
    ...['-g', String(Math.round(fps / KEYFRAMES_PER_SECOND)), '-bf', '0'],
    ...soundArgs(facts, kind),
    ...['-movflags', '+faststart', '-f', 'mp4', output],
  ];
}

export function thumbnailSecond({ durationSec }: VideoShape): number {
  return Math.min(durationSec * THUMBNAIL_AT.share, THUMBNAIL_AT.latestSec);
}

/** One frame of a playback copy, as a JPEG. */
export function thumbnailArgs(copy: VideoShape, output: string): string[] {
  const { width, height } = fitted(copy, THUMBNAIL_BOX);
  return [
    ...['-vf', `scale=${width}:${height}:out_color_matrix=bt601:out_range=pc,format=yuv420p`],
    ...['-an', '-frames:v', '1', '-c:v', 'mjpeg', '-q:v', '4'],
    ...['-update', '1', '-f', 'image2', output],
  ];
}
