import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { analysisSize, LOOKS_PER_SECOND, viewAt, type TimedView } from '@railside/follow';
import type { VideoFacts } from '../video/facts.ts';
import { transcodeArgs, transcodedShape } from '../video/recipes.ts';

/** Small RGBA frames for the engine, written to standard output. */
export function analysisArgs(facts: VideoFacts): string[] {
  const { width, height } = analysisSize(facts);
  const filters = [
    // Rounding up picks the frame at each time, and not one from halfway to the next.
    `fps=${LOOKS_PER_SECOND}:start_time=0:round=up`,
    `scale=${width}:${height}:flags=area`,
    'format=rgba',
  ];
  return ['-map', `0:${facts.videoStream}`, '-vf', filters.join(','), '-f', 'rawvideo', 'pipe:1'];
}

/** How one side of a frame is cut: a window of the original, enlarged, and then trimmed. */
interface SideCut {
  from: number;
  length: number;
  enlarged: number;
  trim: number;
}

/** The window is this many pixels larger than the view, so that it holds it wherever it starts. */
const SPARE = 4;

/**
 * ffmpeg crops by whole pixels, and at 4× a pixel of the original is a visible step. So a slightly
 * larger window is enlarged first, and the rest of the move is made in the close-up's own pixels.
 */
function cutSide(start: number, span: number, original: number, output: number): SideCut {
  const even = (value: number): number => 2 * Math.floor(value / 2);
  const length = Math.min(even(original), even(span * original) + SPARE);
  const from = Math.min(even(start * original), even(original) - length);
  const enlarged = Math.max(output, Math.round((length * output) / (span * original)));
  const middle = ((start + span / 2) * original - from) * (enlarged / length);
  const trim = Math.min(enlarged - output, Math.max(0, Math.round(middle - output / 2)));
  return { from, length, enlarged, trim };
}

/** The time that ffmpeg takes to read a `sendcmd` file grows with the square of its length. */
export const FRAMES_PER_FILE = 2000;

/** The lines of the `sendcmd` file that starts at frame `first`. */
function* cameraMoves(
  facts: VideoFacts,
  views: readonly TimedView[],
  first: number,
): Generator<string> {
  const { width, height, fps } = transcodedShape(facts);
  let last: string[] = [];
  for (let frame = first; frame < first + FRAMES_PER_FILE; frame += 1) {
    const { x, y, w, h } = viewAt(views, frame / fps);
    const across = cutSide(x, w, facts.width, width);
    const down = cutSide(y, h, facts.height, height);
    const commands = [
      `crop@window w ${across.length}`,
      `crop@window h ${down.length}`,
      `crop@window x ${across.from}`,
      `crop@window y ${down.from}`,
      `scale@zoom w ${across.enlarged}`,
      `scale@zoom h ${down.enlarged}`,
      `crop@trim x ${across.trim}`,
      `crop@trim y ${down.trim}`,
    ];
    // ffmpeg starts its filters afresh if the video changes size, so each second says everything.
    const news = commands.filter((each, at) => each !== last[at] || frame % Math.round(fps) === 0);
    last = commands;
    const during = [Math.max(0, frame - 0.5), frame + 0.5].map((at) => (at / fps).toFixed(4));
    if (news.length > 0) yield `${during.join('-')} ${news.join(',')};\n`;
  }
}

/** Writes the files that move the filters of `closeUpArgs` through the views, and returns their paths. */
export async function writeMoves(
  folder: string,
  facts: VideoFacts,
  views: readonly TimedView[],
): Promise<string[]> {
  const { fps, durationSec } = transcodedShape(facts);
  const paths: string[] = [];
  for (let first = 0; first <= durationSec * fps; first += FRAMES_PER_FILE) {
    const path = join(folder, `moves-${first}.txt`);
    await writeFile(path, [...cameraMoves(facts, views, first)].join(''));
    paths.push(path);
  }
  return paths;
}

/** A lean copy that shows the views. `moves` are the paths from `writeMoves`. */
export function closeUpArgs(facts: VideoFacts, moves: string[], output: string): string[] {
  const { width, height } = transcodedShape(facts);
  // Once for the option's value, and once for the list of filters.
  const escaped = (path: string): string =>
    path.replace(/[\\':]/g, '\\$&').replace(/[\\'[\],;]/g, '\\$&');
  return transcodeArgs(facts, 'lean', output, [
    // This does nothing unless the original's pixels are not square.
    `scale=${facts.width}:${facts.height}`,
    ...moves.map((path) => `sendcmd=f=${escaped(path)}`),
    'crop@window',
    `scale@zoom=${width}:${height}:flags=bicubic`,
    `crop@trim=${width}:${height}:exact=1`,
  ]);
}
