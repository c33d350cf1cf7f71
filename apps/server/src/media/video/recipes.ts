import { KIB } from '@railside/domain/core';
import { MAX_VIDEO_SECONDS, VIDEO_SLACK_SECONDS, type VideoShape } from '@railside/domain/media';
import type { VideoFacts } from './facts.ts';
import { SEI_UNIT } from './sei.ts';

interface Box {
  long: number;
  short: number;
}

const LEAN_BOX: Box = { long: 1280, short: 720 };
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
function bareTracks({ videoStream, audioStream }: VideoFacts): string[] {
  const maps = [videoStream, audioStream].flatMap((at) => (at === null ? [] : ['-map', `0:${at}`]));
  const longest = String(MAX_VIDEO_SECONDS + VIDEO_SLACK_SECONDS);
  return [...maps, '-map_metadata', '-1', '-map_chapters', '-1', '-write_tmcd', '0', '-t', longest];
}

/** Shrinks first: tone-mapping costs by the pixel. ffmpeg has already turned the frame upright. */
function colourFilters(facts: VideoFacts): string[] {
  const { width, height } = fitted(facts, LEAN_BOX);
  const range = 'out_color_matrix=bt709:out_range=tv';
  const toneMap = 'out_transfer=bt709:out_primaries=bt709:intent=perceptual';
  return facts.wideColour
    ? [`scale=${width}:${height}`, 'format=yuv420p10le', `scale=${toneMap}:${range}`]
    : [`scale=${width}:${height}:${range}`];
}

export function leanShape(facts: VideoFacts): VideoShape {
  const distance = (rate: number): number => Math.abs(rate - facts.fps);
  const fps = STANDARD_RATES.reduce((best, rate) =>
    distance(rate) < distance(best) ? rate : best,
  );
  return { ...fitted(facts, LEAN_BOX), fps, durationSec: facts.durationSec };
}

const leanKilobits = (facts: VideoFacts): number => (leanShape(facts).fps > 30 ? 4000 : 2800);

/** The most that a lean copy can come to, with a fifth more for its sound and index. */
export function leanBytes(facts: VideoFacts): number {
  return ((leanKilobits(facts) * 1000) / 8) * facts.durationSec * 1.2;
}

/** The camera's own frames in a clean MP4. */
export function remuxArgs(facts: VideoFacts, output: string): string[] {
  // Room for the index at the front spares the second pass over the file that `+faststart` makes.
  const indexBytes = facts.packets * INDEX_BYTES_PER_PACKET + 64 * KIB;
  return [
    ...bareTracks(facts),
    ...['-c:v', 'copy'],
    ...(facts.bareFrames ? [] : ['-bsf:v', `filter_units=remove_types=${SEI_UNIT}`]),
    ...(facts.plainAudio ? ['-c:a', 'copy'] : AAC),
    ...['-moov_size', String(indexBytes), '-f', 'mp4', output],
  ];
}

/** 8-bit BT.709 H.264 at a steady rate, with keyframes close enough to step backwards. */
export function leanArgs(facts: VideoFacts, threads: number, output: string): string[] {
  const { fps } = leanShape(facts);
  const kilobits = leanKilobits(facts);
  const filters = [
    ...(facts.interlaced ? ['bwdif=mode=send_frame'] : []),
    `fps=${fps}:start_time=0`,
    ...colourFilters(facts),
    'format=yuv420p',
    'setsar=1',
    'setparams=colorspace=bt709:color_primaries=bt709:color_trc=bt709',
    'sidedata=mode=delete',
  ];
  return [
    ...bareTracks(facts),
    ...['-vf', filters.join(','), '-threads', String(threads)],
    ...['-c:v', 'libx264', '-preset', 'veryfast', '-profile:v', 'high', '-crf', '23'],
    ...['-maxrate', `${kilobits}k`, '-bufsize', `${2 * kilobits}k`],
    ...['-g', String(Math.round(fps / KEYFRAMES_PER_SECOND)), '-bf', '0'],
    ...AAC,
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
