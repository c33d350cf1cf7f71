import { z } from 'zod';

/** The start, the finish, and room for a long course's fences. */
export const MAX_STOPWATCH_MARKS = 32;
const LONGEST_VIDEO_SEC = 2 * 3600;

export const timingSchema = z.strictObject({
  /** Moments in the video: the start, each barrel or fence, and the finish. */
  marksSec: z
    .array(z.number().min(0).max(LONGEST_VIDEO_SEC))
    .min(1)
    .max(MAX_STOPWATCH_MARKS)
    .refine(
      (marks) => marks.every((mark, index) => mark > (marks[index - 1] ?? -1)),
      'Each mark comes after the one before',
    ),
  /** Frames a second of the copy that was marked, which decide how exact the marks are. */
  fps: z.number().min(1).max(1000),
});
export type Timing = z.infer<typeof timingSchema>;

export interface Split {
  /** From the mark before. */
  legSec: number;
  /** From the start. */
  totalSec: number;
}

const hundredths = (seconds: number): number => Math.round(seconds * 100);

/** One for each mark after the start, in hundredths. The legs add up to the total exactly. */
export function splitsOf({ marksSec }: Timing): Split[] {
  const totals = marksSec.map((mark) => hundredths(mark - (marksSec[0] ?? 0)));
  return totals.slice(1).map((total, index) => ({
    legSec: (total - (totals[index] ?? 0)) / 100,
    totalSec: total / 100,
  }));
}

/** Each of a split's two marks is within half a frame, so the split is within one. */
export function accuracySec({ fps }: Pick<Timing, 'fps'>): number {
  return Math.ceil(100 / fps) / 100;
}

/** The marks with one more, in its place. Marking a frame twice changes nothing. */
export function withMark(timing: Timing, atSec: number): Timing {
  const { marksSec, fps } = timing;
  const taken = marksSec.some((mark) => Math.abs(mark - atSec) < 0.5 / fps);
  if (taken || marksSec.length >= MAX_STOPWATCH_MARKS) return timing;
  return { fps, marksSec: [...marksSec, atSec].sort((a, b) => a - b) };
}

export interface LegComparison {
  legSec: number;
  otherSec: number;
  /** Above zero where this run was the slower. */
  lostSec: number;
}

/** Two runs, leg by leg. Null unless they have the same number of marks, as only then do legs match. */
export function compareRuns(run: Timing, other: Timing): LegComparison[] | null {
  const [legs, others] = [splitsOf(run), splitsOf(other)];
  if (legs.length === 0 || legs.length !== others.length) return null;
  return legs.map(({ legSec }, index) => {
    const otherSec = others[index]?.legSec ?? 0;
    return { legSec, otherSec, lostSec: hundredths(legSec - otherSec) / 100 };
  });
}
