import type { Side } from '@railside/domain/lessons';
import type { Replay } from '@railside/domain/replays';
import type { CallView } from '../call/view';
import type { RecorderState } from './recorder';

/** What a room says of the recording. */
export type RecordingStanding =
  | 'recording'
  /** Both have agreed, and it will record while they are in the call together. */
  | 'ready'
  /** Both have agreed, but the coach's device cannot record. */
  | 'unable'
  | 'stoppedByMe'
  | 'stoppedByOther';

export interface RecordingFacts {
  side: Side;
  view: Pick<CallView, 'phase' | 'coach'>;
  replay: Replay | undefined;
  /** The coach's own recorder. */
  recorder: RecorderState;
  /** When this person last pressed Stop here, and when either did, as far as this device knows. */
  stoppedAt: { mine: number; any: number };
}

/** Since when both have agreed, allowing for a stop that the server has yet to hear of. */
export function stillAgreed(replay: Replay | undefined, stoppedAt: number): number | null {
  const since = replay?.agreedSince ?? null;
  return since !== null && since > stoppedAt ? since : null;
}

/** Null where there is nothing to say, as in a lesson for which nobody asked for a replay. */
export function recordingStanding(facts: RecordingFacts): RecordingStanding | null {
  const { side, view, replay, stoppedAt } = facts;
  // A coach's app that says nothing of replays is from before them.
  const theirs = view.coach && (view.coach.replay?.recorder ?? 'unable');
  const recorder = side === 'provider' ? facts.recorder : theirs;
  if (recorder === 'recording' && view.phase === 'live') return 'recording';
  if (stillAgreed(replay, stoppedAt.any) !== null)
    return recorder === 'unable' ? 'unable' : 'ready';
  if (!replay || replay.state === 'deleted') return null;

  const unheard = replay.agreedSince !== null;
  if (unheard)
    return stillAgreed(replay, stoppedAt.mine) === null ? 'stoppedByMe' : 'stoppedByOther';
  const begun = replay.state !== 'none' || stoppedAt.any > 0;
  if (side === 'rider') {
    if (!replay.asked) return begun ? 'stoppedByMe' : null;
    return begun || replay.outlook === 'coach_stopped' ? 'stoppedByOther' : null;
  }
  if (!replay.asked) return begun ? 'stoppedByOther' : null;
  return replay.outlook === 'coach_stopped' ? 'stoppedByMe' : null;
}
