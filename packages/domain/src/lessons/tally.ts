import { MINUTE, SECOND } from '../core/index.ts';
import {
  callsOf,
  entriesOf,
  HEARTBEAT_MS,
  isPresent,
  PRESENCE_LAPSE_MS,
  type AttendanceEntry,
  type AttendanceLog,
  type Side,
} from './attendance.ts';
import { clipSpans, commonSpans, coveredMs, coveredWithoutMs, gapsIn, type Span } from './spans.ts';
import {
  lessonTimes,
  ON_TIME_MS,
  REJOIN_WINDOW_MS,
  type LessonTimes,
  type Scheduled,
} from './timing.ts';

/** An outage up to this long is a restart, which changes nothing for anybody. */
export const RESTART_MS = MINUTE;

/** Voice counts as working at a moment if the heartbeat before that moment carried some. */
const VOICE_WORKING_MS = HEARTBEAT_MS + 2 * SECOND;

export interface Evidence {
  log: AttendanceLog;
  /** The stretches, since the room opened, in which no server was up. */
  outages: readonly Span[];
}

/** What a lesson's attendance comes to. Nothing before the start counts towards any of it. */
export interface Tally {
  /** In the room at some moment of the first 10 minutes. */
  came: Record<Side, boolean>;
  providerThereAtNoShow: boolean;
  /** The provider came on time, and was still there 10 minutes after the start. */
  providerWaited: boolean;
  /** The provider was unmuted, and their voice reached one of the rider's phones. */
  talkedMs: number;
  togetherMs: number;
  /** Booked time in which the provider was in the room alone. */
  waitedMs: number;
  /** The rider ended the lesson while voice was working, so the rest of it counts as given. */
  endedEarly: boolean;
  /** At most the booked length. */
  givenMs: number;
}

/** Whether this stretch of presence was still being kept up when the server went down. */
export function wasCutOffBy(outage: Span, { open, to }: AttendanceEntry): boolean {
  return open === true && to < outage.to && outage.from <= to + PRESENCE_LAPSE_MS;
}

/** When a side was in the room. Neither a restart nor a dropped socket under a call is absence. */
function timeInRoom({ log, outages }: Evidence, side: Side): Span[] {
  const stretches = entriesOf(log, 'present', side);
  const restarts = outages.filter(({ from, to }) => to - from <= RESTART_MS);
  const bridged = stretches.map((stretch) => {
    const next = stretches.find(({ seat, from }) => seat === stretch.seat && from > stretch.to);
    const cameBack = (restart: Span): boolean =>
      !!next && wasCutOffBy(restart, stretch) && next.from <= restart.to + PRESENCE_LAPSE_MS;
    return next && restarts.some(cameBack) ? { from: stretch.from, to: next.from } : stretch;
  });
  return [...bridged, ...callsOf(log)];
}

const touches = (spans: Span[], from: number, to: number): boolean =>
  spans.some((span) => span.from <= to && from <= span.to);

/** Whether the call was carrying the provider's voice to the rider at this moment. */
function voiceWasWorking(log: AttendanceLog, at: number): boolean {
  const lastOf = (kind: 'voice' | 'muted'): number =>
    Math.max(
      ...clipSpans(entriesOf(log, kind, 'rider'), { from: 0, to: at }).map((span) => span.to),
    );
  const providerHadEnded = entriesOf(log, 'end', 'provider').some(({ from }) => from < at);
  const heardAt = lastOf('voice');
  return at - heardAt <= VOICE_WORKING_MS && heardAt >= lastOf('muted') && !providerHadEnded;
}

/** The booked time that the rider gave up. Talking on through their other phone is a return. */
function restAfterRiderEnded(log: AttendanceLog, { start, end }: LessonTimes): Span[] {
  const talkedUntil = Math.max(...entriesOf(log, 'voice', 'rider').map(({ to }) => to));
  return entriesOf(log, 'end', 'rider')
    .filter(({ from }) => start <= from && from < end && talkedUntil <= from + PRESENCE_LAPSE_MS)
    .filter(({ from }) => voiceWasWorking(log, from))
    .map(({ from }) => ({ from, to: end }));
}

export function tallyOf(lesson: Scheduled, evidence: Evidence): Tally {
  const { log } = evidence;
  const times = lessonTimes(lesson);
  const { start, noShow, end } = times;
  const fromTheStart = { from: start, to: Infinity };
  const [rider, provider] = [timeInRoom(evidence, 'rider'), timeInRoom(evidence, 'provider')];

  const talked = clipSpans(entriesOf(log, 'voice', 'rider'), fromTheStart);
  const alone = commonSpans(provider, gapsIn(rider, { from: start, to: end }));
  const rest = restAfterRiderEnded(log, times);

  const providerThereAtNoShow =
    isPresent(log, 'provider', noShow) || touches(provider, noShow, noShow);
  // A reload or a spell without signal does not undo waiting. Going away for longer does.
  const away = coveredWithoutMs([{ from: start + ON_TIME_MS, to: noShow }], provider);
  return {
    came: {
      rider: touches(rider, start, noShow),
      provider: touches(provider, start, noShow),
    },
    providerThereAtNoShow,
    providerWaited:
      touches(provider, start, start + ON_TIME_MS) &&
      providerThereAtNoShow &&
      away <= REJOIN_WINDOW_MS,
    talkedMs: coveredMs(talked),
    togetherMs: coveredMs(clipSpans(commonSpans(rider, provider), fromTheStart)),
    waitedMs: coveredMs(alone),
    endedEarly: rest.length > 0,
    givenMs: Math.min(coveredMs([...talked, ...alone, ...rest]), end - start),
  };
}
