// Choosing a part of a long video. An edge goes where it is put, and takes the other along if it must.
import { clamp } from '@railside/domain/core';
import { MAX_CLIP_SECONDS, MIN_CLIP_SECONDS, type Span } from '@railside/domain/media';

export type Edge = keyof Span;

const USUAL_SECONDS = 120;

/** From this second on, or the last two minutes if it is near the end. */
export function firstSpan(sec: number, durationSec: number): Span {
  const endSec = Math.min(Math.floor(sec) + USUAL_SECONDS, durationSec);
  return { startSec: Math.max(0, Math.ceil(endSec) - USUAL_SECONDS), endSec };
}

/** An edge that is put past the other starts a new choice, of the same length. */
export function moveEdge(span: Span, edge: Edge, sec: number, durationSec: number): Span {
  const length = span.endSec - span.startSec;
  if (edge === 'startSec') {
    const startSec = clamp(
      Math.floor(sec),
      0,
      Math.max(0, Math.floor(durationSec) - MIN_CLIP_SECONDS),
    );
    const wanted = span.endSec - startSec < MIN_CLIP_SECONDS ? startSec + length : span.endSec;
    return { startSec, endSec: Math.min(wanted, startSec + MAX_CLIP_SECONDS, durationSec) };
  }
  const endSec = Math.min(Math.max(Math.round(sec), MIN_CLIP_SECONDS), durationSec);
  const wanted =
    endSec - span.startSec < MIN_CLIP_SECONDS ? Math.floor(endSec - length) : span.startSec;
  return { startSec: Math.max(wanted, Math.ceil(endSec) - MAX_CLIP_SECONDS, 0), endSec };
}
