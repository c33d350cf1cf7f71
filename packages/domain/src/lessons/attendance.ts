import { z } from 'zod';
import { SECOND } from '../core/index.ts';
import { clipSpans, mergeSpans } from './spans.ts';
import { lessonTimes, OVERRUN_MS, type Scheduled } from './timing.ts';

/** A room's three seats: the provider, the rider's phone on its stand, and the one in a pocket. */
export const SEATS = ['coach', 'camera', 'pocket'] as const;
export const seatSchema = z.enum(SEATS);
export type Seat = z.infer<typeof seatSchema>;

export const sideSchema = z.enum(['rider', 'provider']);
export type Side = z.infer<typeof sideSchema>;

export function sideOfSeat(seat: Seat): Side {
  return seat === 'coach' ? 'provider' : 'rider';
}

export function otherSide(side: Side): Side {
  return side === 'rider' ? 'provider' : 'rider';
}

/** Every seated phone reports this often, whether or not anyone else has come. */
export const HEARTBEAT_MS = 5 * SECOND;

/** A seat that has been silent for longer is absent, even if no server saw it leave. */
export const PRESENCE_LAPSE_MS = 30 * SECOND;

/** Stretches closer than this are one line of the log, which also bounds its length. */
export const LOG_GRAIN_MS = 2 * SECOND;

const momentSchema = z.int().min(0);

/** A stretch in which the other side's sound reached a phone, on the server's clock. */
const heardSpanSchema = z.object({
  from: momentSchema,
  to: momentSchema,
  /** The other side had muted their microphone, so the call worked and carried no voice. */
  muted: z.boolean().optional(),
});
export type HeardSpan = z.infer<typeof heardSpanSchema>;

/** The most that one heartbeat carries. */
export const MAX_HEARD_SPANS = 100;
export const heardSpansSchema = z.array(heardSpanSchema).max(MAX_HEARD_SPANS);

/** The most that one report carries. */
export const MAX_REPORTED_SPANS = 1000;

/** What a phone still had to say when it left the room. */
export const attendanceReportSchema = z.object({
  seat: seatSchema,
  voice: z.array(heardSpanSchema).max(MAX_REPORTED_SPANS),
  /** When the person pressed End, if they did. */
  endedAt: momentSchema.optional(),
});
export type AttendanceReport = z.infer<typeof attendanceReportSchema>;

export interface AttendanceEvent {
  /**
   * `leave` is any loss of the seat, and `end` the person's own decision to finish. A `report`
   * comes from outside the room, at any time afterwards. Repeats do no harm.
   */
  kind: 'join' | 'heartbeat' | 'leave' | 'end' | 'report';
  seat: Seat;
  voice?: readonly HeardSpan[];
  endedAt?: number;
}

export const attendanceEntrySchema = z.object({
  /** The seat was in the room, heard the other side, had a call with them muted, or pressed End. */
  kind: z.enum(['present', 'voice', 'muted', 'end']),
  seat: seatSchema,
  from: z.number(),
  to: z.number(),
  /** A stretch of presence that no leave has closed. */
  open: z.boolean().optional(),
  /** The phone has since reported from outside the room, so it has nothing more to say. */
  reported: z.boolean().optional(),
});
export type AttendanceEntry = z.infer<typeof attendanceEntrySchema>;
export type AttendanceLog = readonly AttendanceEntry[];
type Kind = AttendanceEntry['kind'];

export function entriesOf(log: AttendanceLog, kind: Kind, side: Side): AttendanceEntry[] {
  return log.filter((entry) => entry.kind === kind && sideOfSeat(entry.seat) === side);
}

/** When a call was working, as either side's phones tell it. */
export function callsOf(log: AttendanceLog): AttendanceEntry[] {
  return log.filter(({ kind }) => kind === 'voice' || kind === 'muted');
}

/** The first moment at which a side was in the room, or Infinity. */
export function firstJoin(log: AttendanceLog, side: Side): number {
  return Math.min(...entriesOf(log, 'present', side).map((entry) => entry.from));
}

/** The sides that have pressed End. Joining again takes an end back. */
export function endedBy(log: AttendanceLog): Side[] {
  return sideSchema.options.filter((side) => entriesOf(log, 'end', side).length > 0);
}

function covers(entry: AttendanceEntry, at: number): boolean {
  return entry.from <= at && (entry.open ? at <= entry.to + PRESENCE_LAPSE_MS : at < entry.to);
}

export function seatsAt(log: AttendanceLog, at: number): Seat[] {
  return SEATS.filter((seat) =>
    log.some((entry) => entry.kind === 'present' && entry.seat === seat && covers(entry, at)),
  );
}

export function isPresent(log: AttendanceLog, side: Side, at: number): boolean {
  return seatsAt(log, at).some((seat) => sideOfSeat(seat) === side);
}

/** When the two were first in the room together, before the start or after it. */
export function firstMeeting(log: AttendanceLog): number | undefined {
  return log.find(
    ({ kind, seat, from }) =>
      kind === 'present' && isPresent(log, otherSide(sideOfSeat(seat)), from),
  )?.from;
}

function presenceAfter(
  stretches: AttendanceEntry[],
  { kind, seat }: AttendanceEvent,
  now: number,
): AttendanceEntry[] {
  const [last, earlier] = [stretches.at(-1), stretches.slice(0, -1)];
  // A report may be about an earlier stay, so it must not close the one that is under way.
  if (kind === 'report') return last?.open ? [...earlier, { ...last, reported: true }] : stretches;

  const open = kind === 'join' || kind === 'heartbeat';
  if (last && now <= last.to + (last.open ? PRESENCE_LAPSE_MS : LOG_GRAIN_MS)) {
    const to = Math.max(last.to, now);
    return [...earlier, { kind: 'present', seat, from: last.from, to, open }];
  }
  return [...stretches, { kind: 'present', seat, from: now, to: now, open }];
}

/** When this event says that End was pressed, unless the person has been back since. */
function endIn(log: AttendanceLog, event: AttendanceEvent, now: number): number | undefined {
  if (event.kind === 'end') return now;
  if (event.endedAt === undefined) return undefined;
  const at = Math.min(event.endedAt, now);
  const cameBack = entriesOf(log, 'present', sideOfSeat(event.seat)).some(
    ({ seat, from, to }) => from > at || (seat === event.seat && to > at + LOG_GRAIN_MS),
  );
  return cameBack ? undefined : at;
}

/** The log after one event, in order of time. */
export function logAttendance(
  lesson: Scheduled,
  log: AttendanceLog,
  event: AttendanceEvent,
  now: number,
): AttendanceLog {
  const { kind, seat, voice = [] } = event;
  const { start, end } = lessonTimes(lesson);
  const own = (wanted: Kind): AttendanceEntry[] =>
    log.filter((entry) => entry.seat === seat && entry.kind === wanted);
  const seated = kind === 'join' || kind === 'heartbeat';
  if (!seated && own('present').length === 0) return log;

  // No phone can have heard anything before both people had come, or after the room closed.
  const possible = {
    from: Math.max(firstJoin(log, 'rider'), firstJoin(log, 'provider')),
    to: Math.min(now, end + OVERRUN_MS),
  };
  const heard = (['voice', 'muted'] as const).flatMap((as) => {
    const told = voice.filter(({ muted }) => (muted ? 'muted' : 'voice') === as);
    const spans = mergeSpans([...own(as), ...clipSpans(told, possible)], LOG_GRAIN_MS);
    return spans.map((span) => ({ kind: as, seat, ...span }));
  });

  const takenBack = (entry: AttendanceEntry): boolean =>
    kind === 'join' ? sideOfSeat(entry.seat) === sideOfSeat(seat) : seated && entry.seat === seat;
  const ends = log.filter((entry) => entry.kind === 'end' && !takenBack(entry));
  const endedAt = endIn(log, event, now);
  // Before the start, ending is only leaving.
  if (endedAt !== undefined && endedAt >= start && own('end').length === 0) {
    ends.push({ kind: 'end', seat, from: endedAt, to: endedAt });
  }

  return [
    ...log.filter((entry) => entry.seat !== seat && entry.kind !== 'end'),
    ...presenceAfter(own('present'), event, now),
    ...heard,
    ...ends,
  ].sort((a, b) => a.from - b.from);
}
