import { MINUTE } from '../core/index.ts';
import {
  callsOf,
  endedBy,
  HEARTBEAT_MS,
  PRESENCE_LAPSE_MS,
  SEATS,
  type AttendanceEntry,
  type AttendanceLog,
} from './attendance.ts';
import type { OutcomeReason } from './outcomes.ts';
import { clipSpans, coveredMs, type Span } from './spans.ts';
import { RESTART_MS, tallyOf, wasCutOffBy, type Evidence } from './tally.ts';
import { lessonTimes, OVERRUN_MS, REPORTS_WITHIN_MS, type Scheduled } from './timing.ts';

/** Two people who were in the room together for less than this missed each other. */
const MET_AFTER_MS = MINUTE;

/** After an outage, the phones that it cut off get this long to come back. */
const CATCH_UP_MS = MINUTE;

/** The settlement table. The first row that fits decides, and null leaves the lesson open. */
function byTheTable(lesson: Scheduled, evidence: Evidence, now: number): OutcomeReason | null {
  const { start, noShow, end } = lessonTimes(lesson);
  if (now < start) return null;
  const tally = tallyOf(lesson, evidence);
  const over = now >= end;
  const half = (end - start) / 2;
  const talked = tally.talkedMs > 0;

  // An outage may have kept either of them out, so after one nobody is a no-show.
  if (coveredMs(clipSpans(evidence.outages, { from: start, to: noShow })) > RESTART_MS) {
    if (!talked) return over ? 'server_down' : null;
  } else if (now >= noShow) {
    if (!tally.came.provider) return 'provider_absent';
    if (!tally.came.rider) {
      return tally.providerThereAtNoShow ? 'rider_absent' : 'rider_absent_provider_left';
    }
  }

  const finishedEarly = endedBy(evidence.log).length === 2 && tally.talkedMs >= half;
  if (!over && !finishedEarly) return null;

  if (!talked && tally.togetherMs < MET_AFTER_MS) {
    return tally.providerWaited ? 'missed_provider_waited' : 'missed';
  }
  if (!talked) return 'never_talked';
  return tally.givenMs >= half ? 'given' : 'too_little_given';
}

/** The last stretch of each seat whose phone has neither left nor reported since. */
function unfinishedStays(log: AttendanceLog): AttendanceEntry[] {
  return SEATS.flatMap((seat) => {
    const last = log.findLast((entry) => entry.kind === 'present' && entry.seat === seat);
    return last?.open && !last.reported ? [last] : [];
  });
}

/**
 * The most that a rider's phone may yet report, having lost its socket: talk while the provider's
 * phone says that the call went on, or since every phone fell silent in the middle of a call.
 */
function unreported(lesson: Scheduled, log: AttendanceLog, now: number): AttendanceEntry[] {
  const { end } = lessonTimes(lesson);
  if (now >= end + REPORTS_WITHIN_MS) return [];
  const stays = unfinishedStays(log);
  const calls = callsOf(log);
  const mayHaveTalked: Span[] = calls.filter(({ seat }) => seat === 'coach');

  const lastWord = Math.max(...log.map(({ to }) => to));
  const inMidCall = calls.some(({ to }) => lastWord - to <= HEARTBEAT_MS);
  if (inMidCall && stays.some(({ seat }) => seat === 'coach') && now < end + OVERRUN_MS) {
    mayHaveTalked.push({ from: lastWord, to: now });
  }
  return stays
    .filter(({ seat }) => seat !== 'coach')
    .flatMap(({ seat, to: silentSince }) => {
      const talk = clipSpans(mayHaveTalked, { from: silentSince + HEARTBEAT_MS, to: end });
      const lines = talk.map((span): AttendanceEntry => ({ ...span, kind: 'voice', seat }));
      // A phone whose call outlived its socket did not just die, so its rider may have pressed End.
      const until = Math.max(...talk.map(({ to }) => to));
      const outlived = until > silentSince + PRESENCE_LAPSE_MS;
      return outlived ? [...lines, { kind: 'end' as const, seat, from: until, to: until }] : lines;
    });
}

function isCatchingUp({ log, outages }: Evidence, now: number): boolean {
  const stays = unfinishedStays(log);
  return outages.some(
    (outage) => now < outage.to + CATCH_UP_MS && stays.some((stay) => wasCutOffBy(outage, stay)),
  );
}

/**
 * How a lesson that nobody cancelled ends, or null while that is still open. Credits move only
 * once, so an outcome waits for any report that is missing and could change it.
 */
export function settlement(
  lesson: Scheduled,
  evidence: Evidence,
  now: number,
): OutcomeReason | null {
  const reason = byTheTable(lesson, evidence, now);
  if (reason === null || isCatchingUp(evidence, now)) return null;
  const log = [...evidence.log, ...unreported(lesson, evidence.log, now)];
  return byTheTable(lesson, { ...evidence, log }, now) === reason ? reason : null;
}

/** The next moment at which the passing of time alone could settle a lesson that is still open. */
export function nextDeadline(lesson: Scheduled, outages: readonly Span[], now: number): number {
  const { noShow, end } = lessonTimes(lesson);
  const deadlines = [
    ...[noShow, end, end + OVERRUN_MS, end + REPORTS_WITHIN_MS],
    ...outages.map(({ to }) => to + CATCH_UP_MS),
  ];
  return Math.min(...deadlines.filter((deadline) => deadline > now));
}
