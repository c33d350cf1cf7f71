/** A stretch of time, in epoch milliseconds. */
export interface Span {
  from: number;
  to: number;
}

/** Sorts spans and joins those that overlap, or lie at most `bridgeMs` apart. */
export function mergeSpans(spans: readonly Span[], bridgeMs = 0): Span[] {
  const merged: Span[] = [];
  for (const { from, to } of [...spans].sort((a, b) => a.from - b.from)) {
    const last = merged.at(-1);
    if (last && from <= last.to + bridgeMs) last.to = Math.max(last.to, to);
    else merged.push({ from, to });
  }
  return merged;
}

/** The parts of `spans` that lie inside `bounds`. */
export function clipSpans(spans: readonly Span[], bounds: Span): Span[] {
  return spans
    .map(({ from, to }) => ({ from: Math.max(from, bounds.from), to: Math.min(to, bounds.to) }))
    .filter(({ from, to }) => from < to);
}

/** The time that at least one of the spans covers. */
export function coveredMs(spans: readonly Span[]): number {
  return mergeSpans(spans).reduce((total, { from, to }) => total + to - from, 0);
}

/** The time that `spans` cover and `others` don't. */
export function coveredWithoutMs(spans: readonly Span[], others: readonly Span[]): number {
  return coveredMs([...spans, ...others]) - coveredMs(others);
}

/** The stretches that both `spans` and `others` cover. */
export function commonSpans(spans: readonly Span[], others: readonly Span[]): Span[] {
  const merged = mergeSpans(spans);
  return mergeSpans(others).flatMap((bounds) => clipSpans(merged, bounds));
}

/** The stretches of `bounds` that no span covers. */
export function gapsIn(spans: readonly Span[], bounds: Span): Span[] {
  const merged = mergeSpans(clipSpans(spans, bounds));
  return [bounds.from, ...merged.map(({ to }) => to)]
    .map((from, index) => ({ from, to: merged[index]?.from ?? bounds.to }))
    .filter(({ from, to }) => from < to);
}
