import { notFound, Refusal } from '@railside/domain/core';
import {
  bothEnded,
  callInProgressAtEnd,
  isCalledOff,
  isPresent,
  lessonTimes,
  logAttendance,
  OVERRUN_MS,
  REJOIN_WINDOW_MS,
  roomPhase,
  sideSchema,
  type AttendanceEvent,
  type Side,
} from '@railside/domain/lessons';
import { and, eq, gte, isNull, lt, or, sql } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { prepared, transact } from '../platform/database.ts';
import { tell } from './notices.ts';
import { changeLesson, lockLesson, sideOf, type Person } from './reading.ts';
import { settleIfDecided } from './settling.ts';
import { lessons, type LessonRow } from './tables.ts';
import { serverWasDown } from './uptime.ts';

async function anotherStartsAtEnd(ctx: Context, lesson: LessonRow): Promise<boolean> {
  const next = and(
    or(eq(lessons.riderId, lesson.riderId), eq(lessons.providerId, lesson.providerId)),
    isNull(lessons.reason),
    gte(lessons.startAt, lesson.endAt),
    lt(lessons.startAt, new Date(lesson.endAt.getTime() + OVERRUN_MS)),
  );
  return (await ctx.db.$count(lessons, next)) > 0;
}

/** When the room closes. Before the scheduled end, this assumes that a call will be in progress. */
export async function closingTime(ctx: Context, lesson: LessonRow): Promise<Date> {
  if (lesson.settledAt && isCalledOff(lesson)) return lesson.settledAt;
  const { end } = lessonTimes(lesson);
  if (ctx.clock.now() >= lesson.endAt) {
    const unseen = await serverWasDown(ctx, { from: end - REJOIN_WINDOW_MS, to: end });
    if (!callInProgressAtEnd(lesson, lesson.attendance, unseen)) return lesson.endAt;
  }
  return (await anotherStartsAtEnd(ctx, lesson)) ? lesson.endAt : new Date(end + OVERRUN_MS);
}

export interface Admission {
  lesson: LessonRow;
  side: Side;
  closesAt: Date;
}

/** Refuses anyone but the lesson's two people, and those two outside the room's hours. */
export async function admitToRoom(
  ctx: Context,
  user: Person,
  roomName: string,
): Promise<Admission> {
  const [lesson] = await ctx.db.select().from(lessons).where(eq(lessons.roomName, roomName));
  if (!lesson) throw notFound('lesson');
  const side = sideOf(lesson, user);
  const now = ctx.clock.now();
  const closesAt = await closingTime(ctx, lesson);
  if (now >= closesAt) throw new Refusal(410, 'room_closed', "This lesson's room has closed.");
  if (roomPhase(lesson, now.getTime()) === 'early') {
    throw new Refusal(409, 'room_not_open', 'The room opens 5 minutes before the lesson.', {
      opensAt: new Date(lessonTimes(lesson).opens).toISOString(),
    });
  }
  return { lesson, side, closesAt };
}

/** PostgreSQL gives a row a new `xmin` whenever it changes. */
const rowVersion = sql<string>`xmin::text`;
const isAskedFor = eq(lessons.id, sql.placeholder('id'));

const versionedLesson = prepared((db) =>
  db
    .select({ lesson: lessons, version: rowVersion })
    .from(lessons)
    .where(isAskedFor)
    .prepare('versioned_lesson'),
);

const saveAttendance = prepared((db) =>
  db
    .update(lessons)
    .set({ attendance: sql`${sql.placeholder('attendance')}` })
    .where(and(isAskedFor, eq(rowVersion, sql.placeholder('version'))))
    .prepare('save_attendance'),
);

/**
 * Most of a busy server's writes are heartbeats of lessons under way, which change nothing but the
 * log. They need no transaction unless the lesson changes under them: then this answers undefined.
 */
async function logRoutineHeartbeat(
  ctx: Context,
  id: string,
  event: AttendanceEvent,
): Promise<LessonRow | undefined> {
  const [row] = await versionedLesson(ctx).execute({ id });
  if (!row?.lesson.metAt || isCalledOff(row.lesson)) return undefined;
  const attendance = logAttendance(row.lesson.attendance, event, ctx.clock.now().getTime());
  const saved = await saveAttendance(ctx).execute({
    id,
    version: row.version,
    attendance: JSON.stringify(attendance),
  });
  return saved.rowCount === 1 ? { ...row.lesson, attendance } : undefined;
}

/**
 * Logs what an admitted seat did, and answers the lesson as it then stands: live once both people
 * are in the room, settled once both have ended it.
 */
export async function recordAttendance(
  ctx: Context,
  lessonId: string,
  event: AttendanceEvent,
): Promise<LessonRow> {
  const routine = event.kind === 'heartbeat' && (await logRoutineHeartbeat(ctx, lessonId, event));
  if (routine) return routine;
  return transact(ctx, async (tx) => {
    const before = await lockLesson(tx, lessonId);
    const now = tx.clock.now();
    if (isCalledOff(before)) return before;

    const attendance = logAttendance(before.attendance, event, now.getTime());
    const meeting =
      !before.metAt && sideSchema.options.every((side) => isPresent(attendance, side, +now));
    if (event.kind === 'heartbeat' && !meeting) {
      await tx.db.update(lessons).set({ attendance }).where(eq(lessons.id, lessonId));
      return { ...before, attendance };
    }

    const status = before.reason === null ? 'live' : before.status;
    const lesson = await changeLesson(tx, before, {
      attendance,
      ...(meeting && { metAt: now, status }),
    });
    if (event.kind === 'join' && before.attendance.length === 0) {
      await tell(tx, lesson, event.seat === 'coach' ? 'rider' : 'provider', 'waiting');
    }
    if (!bothEnded(attendance)) return lesson;
    await settleIfDecided(tx, lesson);
    return lockLesson(tx, lessonId);
  });
}
