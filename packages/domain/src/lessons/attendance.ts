import { z } from 'zod';
import { SECOND } from '../core/index.ts';
import { clipSpans, mergeSpans, type Span } from './spans.ts';

/** A room's three seats: the provider, the rider's phone on its stand, and the one in a pocket. */
export const SEATS = ['coach', 'camera', 'pocket'] as const;
export const seatSchema = z.enum(SEATS);
export type Seat = z.infer<typeof seatSchema>;

export const sideSchema = z.enum(['rider', 'provider']);
export type Side = z.infer<typeof sideSchema>;

export function sideOfSeat(seat: Seat): Side {
  return seat === 'coach' ? 'provider' : 'rider';
}

/** Every seated phone reports this often, whether or not anyone else has come. */
export const HEARTBEAT_MS = 5 * SECOND;

/** A seat that has been silent for longer is absent, even if no server saw it leave. */
export const PRESENCE_LAPSE_MS = 30 * SECOND;

/** Stretches closer than this are one line of the log, which also bounds its length. */
const LOG_GRAIN_MS = 2 * SECOND;

export interface AttendanceEvent {
  /** `leave` is any loss of the seat; `end` is the person's own decision to finish. */
  kind: 'join' | 'heartbeat' | 'leave' | 'end';
  seat: Seat;
  /** When this phone heard the other side, on the server's clock. Repeats do no harm. */
  voice?: readonly Span[];
}

export const attendanceEntrySchema = z.object({
  kind: z.enum(['present', 'voice', 'end']),
  seat: seatSchema,
  from: z.number(),
  to: z.number(),
  /** A stretch of presence that no leave has closed. */
  open: z.boolean().optional(),
});
export type AttendanceEntry = z.infer<typeof attendanceEntrySchema>;
export type AttendanceLog = readonly AttendanceEntry[];

export function entriesOf(
  log: AttendanceLog,
  kind: AttendanceEntry['kind'],
  side: Side,
): AttendanceEntry[] {
  return log.filter((entry) => entry.kind === kind && sideOfSeat(entry.seat) === side);
}

/** The first moment at which a side was in the room, or Infinity. */
export function firstJoin(log: AttendanceLog, side: Side): number {
  return Math.min(...entriesOf(log, 'present', side).map((entry) => entry.from));
}

/** When a side ended the lesson, or Infinity. Joining again takes an end back. */
export function endedAt(log: AttendanceLog, side: Side): number {
  return Math.min(...entriesOf(log, 'end', side).map((entry) => entry.from));
}

function covers(entry: AttendanceEntry, at: number): boolean {
  return entry.from <= at && (entry.open ? at <= entry.to + PRESENCE_LAPSE_MS : at < entry.to);
}

export function isPresent(log: AttendanceLog, side: Side, at: number): boolean {
  return entriesOf(log, 'present', side).some((entry) => covers(entry, at));
}

function presenceAfter(
  stretches: AttendanceEntry[],
  { kind, seat }: AttendanceEvent,
  now: number,
): AttendanceEntry[] {
  const open = kind === 'join' || kind === 'heartbeat';
  const last = stretches.at(-1);
  if (last && now <= last.to + (last.open ? PRESENCE_LAPSE_MS : LOG_GRAIN_MS)) {
    return [...stretches.slice(0, -1), { ...last, to: Math.max(last.to, now), open }];
  }
  if (!open) return stretches;
  return [...stretches, { kind: 'present', seat, from: now, to: now, open }];
}

/** The log after one event, in order of time. */
export function logAttendance(
  log: AttendanceLog,
  event: AttendanceEvent,
  now: number,
): AttendanceEntry[] {
  const { seat } = event;
  const side = sideOfSeat(seat);
  const own = (kind: AttendanceEntry['kind']): AttendanceEntry[] =>
    log.filter((entry) => entry.seat === seat && entry.kind === kind);

  // No phone can have heard anything before both people had come, or in the future.
  const bothCame = Math.max(firstJoin(log, 'rider'), firstJoin(log, 'provider'));
  const heard = clipSpans(event.voice ?? [], { from: bothCame, to: now });
  const voice = mergeSpans([...own('voice'), ...heard], LOG_GRAIN_MS);

  const ends = log.filter(
    (entry) => entry.kind === 'end' && !(event.kind === 'join' && sideOfSeat(entry.seat) === side),
  );
  if (event.kind === 'end' && endedAt(log, side) === Infinity) {
    ends.push({ kind: 'end', seat, from: now, to: now });
  }

  return [
    ...log.filter((entry) => entry.seat !== seat && entry.kind !== 'end'),
    ...presenceAfter(own('present'), event, now),
    ...voice.map((span) => ({ kind: 'voice' as const, seat, ...span })),
    ...ends,
  ].sort((a, b) => a.from - b.from);
}
