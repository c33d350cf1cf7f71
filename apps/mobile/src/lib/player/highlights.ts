import type { Span } from '@railside/domain/media';
import type { MarkPlace } from '@railside/domain/replays';

/** The stretches around the marks, in order. Those that overlap are one. */
export function highlightsOf(marks: readonly MarkPlace[]): Span[] {
  const spans: Span[] = [];
  for (const { fromSec, toSec: endSec } of [...marks].sort((a, b) => a.fromSec - b.fromSec)) {
    const last = spans.at(-1);
    if (last && fromSec < last.endSec) last.endSec = Math.max(last.endSec, endSec);
    else spans.push({ startSec: fromSec, endSec });
  }
  return spans;
}

/** The marks whose own stretch holds this second: the nearest two, in order of time. */
export function marksAt<Mark extends MarkPlace>(marks: readonly Mark[], sec: number): Mark[] {
  return marks
    .filter(({ fromSec, toSec }) => fromSec <= sec && sec < toSec)
    .sort((a, b) => Math.abs(a.atSec - sec) - Math.abs(b.atSec - sec))
    .slice(0, 2)
    .sort((a, b) => a.atSec - b.atSec);
}
