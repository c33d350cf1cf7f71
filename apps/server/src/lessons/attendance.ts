import { isDeepStrictEqual } from 'node:util';
import { MINUTE, Refusal, SECOND } from '@railside/domain/core';
import {
  endedBy,
  firstMeeting,
  isCalledOff,
  isPresent,
  lessonTimes,
  logAttendance,
  otherSide,
  REPORTS_WITHIN_MS,
  sideOfSeat,
  tallyOf,
  type AttendanceEvent,
  type AttendanceLog,
  type AttendanceReport,
  type Evidence,
  type Side,
} from '@railside/domain/lessons';
import { eq } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import { emit } from '../platform/events.ts';
import { readLog, saveLog } from './attendance-log.ts';
import { attendanceChanged } from './events.ts';
import { tellEntered } from './notices.ts';
import { changeLesson, lockLesson, readLesson, sideOf, type Person } from './reading.ts';
import { writeRide } from './ride.ts';
import { followTeaching, settleIfDecided } from './settling.ts';
import { lessons, type LessonRow } from './tables.ts';
import { outagesOf } from './uptime.ts';

export type TimedEvent = AttendanceEvent & { at: number };

const CALLED_AT_MOST_EVERY_MS = MINUTE;
const CALLED_AT = { rider: 'riderCalledAt', provider: 'providerCalledAt' } as const;

/** Tells a side that is not in the room that the other has entered it. */
async function callToRoom(
  tx: Context,
  lesson: LessonRow,
  side: Side,
  at: number,
): Promise<LessonRow> {
  const calledAt = lesson[CALLED_AT[side]];
  if (calledAt && at - calledAt.getTime() < CALLED_AT_MOST_EVERY_MS) return lesson;
  const change = { [CALLED_AT[side]]: new Date(at) };
  await tx.db.update(lessons).set(change).where(eq(lessons.id, lesson.id));
  await tellEntered(tx, lesson, side);
  return { ...lesson, ...change };
}

const isEmptyAt = (log: AttendanceLog, at: number): boolean =>
  !isPresent(log, 'rider', at) && !isPresent(log, 'provider', at);

/** What the lesson's own row says of its attendance. */
function summaryOf(lesson: LessonRow, evidence: Evidence): Partial<LessonRow> {
  const { talkedMs, togetherMs } = tallyOf(lesson, evidence);
  const meeting = firstMeeting(evidence.log);
  const metAt = lesson.metAt ?? (meeting === undefined ? null : new Date(meeting));
  return {
    metAt,
    status: metAt && lesson.status === 'booked' ? 'live' : lesson.status,
    endedBy: endedBy(evidence.log),
    talkedSec: Math.ceil(talkedMs / SECOND),
    togetherSec: Math.ceil(togetherMs / SECOND),
  };
}

/**
 * The part of a summary that is worth saving in the middle of a call, as each save makes both apps
 * fetch the lesson again. Only a settled lesson shows its minutes.
 */
function milestonesOf({ metAt, endedBy, talkedSec, togetherSec, reason }: LessonRow): unknown[] {
  const halfMinutes = [talkedSec, togetherSec].map((seconds) => Math.floor(seconds / 30));
  return [metAt, endedBy, talkedSec > 0, reason && halfMinutes];
}

export interface Recorded {
  /** As it now stands: live once both have been in the room together, and settled if decided. */
  lesson: LessonRow;
  /** So that the caller need not read it again. A lesson that was called off has none. */
  evidence?: Evidence;
}

/** Adds events to a lesson's log. */
export function recordEvents(
  ctx: Context,
  lessonId: string,
  events: readonly TimedEvent[],
): Promise<Recorded> {
  return transact(ctx, async (tx) => {
    let lesson = await lockLesson(tx, lessonId);
    if (isCalledOff(lesson)) return { lesson };

    const stored = await readLog(tx, lessonId);
    let log: AttendanceLog = stored;
    for (const { at, ...event } of events) {
      if (event.kind === 'join' && isEmptyAt(log, at)) {
        lesson = await callToRoom(tx, lesson, otherSide(sideOfSeat(event.seat)), at);
      }
      log = logAttendance(lesson, log, event, at);
    }
    await saveLog(tx, lessonId, stored, log);

    const evidence = { log, outages: await outagesOf(tx, lesson) };
    const summary = summaryOf(lesson, evidence);
    const routine =
      events.every(({ kind }) => kind === 'heartbeat') &&
      isDeepStrictEqual(milestonesOf(lesson), milestonesOf({ ...lesson, ...summary }));
    if (!routine && !isDeepStrictEqual(lesson, { ...lesson, ...summary })) {
      const before = lesson;
      lesson = await changeLesson(tx, before, summary);
      if (lesson.rideId) await writeRide(tx, lesson, before);
      await emit(tx, attendanceChanged, lesson);
      if (lesson.reason !== null) return { lesson: await followTeaching(tx, lesson), evidence };
    }
    return { lesson: await settleIfDecided(tx, lesson, evidence), evidence };
  });
}

/** Logs what an admitted seat has just done. */
export function recordAttendance(
  ctx: Context,
  lessonId: string,
  event: AttendanceEvent,
): Promise<Recorded> {
  return recordEvents(ctx, lessonId, [{ ...event, at: ctx.clock.now().getTime() }]);
}

/** Takes what a phone could not say from the room. Past its time, a report changes nothing. */
export async function reportAttendance(
  ctx: Context,
  person: Person,
  id: string,
  report: AttendanceReport,
): Promise<void> {
  const lesson = await readLesson(ctx, person, id);
  if (sideOf(lesson, person) !== sideOfSeat(report.seat)) {
    throw new Refusal(403, 'wrong_seat', 'That seat is not yours.');
  }
  if (ctx.clock.now().getTime() >= lessonTimes(lesson).end + REPORTS_WITHIN_MS) return;
  await recordAttendance(ctx, id, { ...report, kind: 'report' });
}
