import { SECOND } from '../core/index.ts';
import { lessonTimes, OVERRUN_MS, type Scheduled, type Side } from '../lessons/index.ts';

/** A yes or a no to recording, at a moment on the server's clock. */
export interface ReplayChoice {
  /** One side's word on one lesson, or the coach's setting for all of theirs. */
  by: Side | 'setting';
  on: boolean;
  at: number;
}

/** A stretch of time, in epoch milliseconds on the server's clock. */
export interface Stretch {
  from: number;
  to: number;
}

export interface Consent {
  /** The latest word of each. */
  standing: Record<ReplayChoice['by'], boolean>;
  /** When all three said yes. The last one has no end if they still do. */
  agreed: Stretch[];
}

/** A recorder reads the server's clock late, by as long as a message takes to reach it. */
const CLOCK_LAG_MS = SECOND;

/** Until they say otherwise a rider has not asked, and a coach allows no replays but has stopped none. */
export function consentOf(choices: readonly ReplayChoice[]): Consent {
  const standing = { rider: false, provider: true, setting: false };
  const agreed: Stretch[] = [];
  // Of two choices in the same millisecond, the no wins.
  const inOrder = [...choices].sort((a, b) => a.at - b.at || Number(b.on) - Number(a.on));
  for (const { by, on, at } of inOrder) {
    standing[by] = on;
    const open = agreed.find(({ to }) => to === Infinity);
    if (open && !on) open.to = at;
    if (!open && Object.values(standing).every(Boolean)) agreed.push({ from: at, to: Infinity });
  }
  return { standing, agreed };
}

/** Since when both have agreed, or null if they do not now. */
export function agreedSince({ agreed }: Consent): number | null {
  return agreed.find(({ to }) => to === Infinity)?.from ?? null;
}

/** Whether all of a stretch lies in the lesson, at a time when both had agreed. */
export function mayKeep(lesson: Scheduled, { agreed }: Consent, { from, to }: Stretch): boolean {
  const { start, end } = lessonTimes(lesson);
  if (from < start || to > end + OVERRUN_MS) return false;
  return agreed.some((both) => both.from <= from && to + CLOCK_LAG_MS <= both.to);
}
