import type { Span } from '@railside/domain/media';
import type { MarkPlace } from '@railside/domain/replays';

/** A highlight runs on this long after its mark, for the end of what the coach was saying. */
const TAIL_SEC = 5;

/** The stretches around the marks, in order. Those that overlap are one. */
export function highlightsOf(marks: readonly MarkPlace[]): Span[] {
  const spans: Span[] = [];
  for (const { fromSec, atSec } of [...marks].sort((a, b) => a.fromSec - b.fromSec)) {
    const [last, endSec] = [spans.at(-1), atSec + TAIL_SEC];
    if (last && fromSec <= last.endSec) last.endSec = Math.max(last.endSec, endSec);
    else spans.push({ startSec: fromSec, endSec });
  }
  return spans;
}

/** A seek lands on the middle of a frame, which may be just before the time that it was given. */
const SEEK_SLACK_SEC = 0.1;

/** The marks whose own stretch holds this second: the nearest two, in order of time. */
export function marksAt<Mark extends MarkPlace>(marks: readonly Mark[], sec: number): Mark[] {
  return marks
    .filter(
      ({ fromSec, atSec }) =>
        fromSec - SEEK_SLACK_SEC <= sec && sec <= atSec + TAIL_SEC + SEEK_SLACK_SEC,
    )
    .sort((a, b) => Math.abs(a.atSec - sec) - Math.abs(b.atSec - sec))
    .slice(0, 2)
    .sort((a, b) => a.atSec - b.atSec);
}
