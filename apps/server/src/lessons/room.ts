import { notFound, Refusal } from '@railside/domain/core';
import {
  callInProgressAtEnd,
  isCalledOff,
  lessonTimes,
  OVERRUN_MS,
  REJOIN_WINDOW_MS,
  roomPhase,
  type Side,
} from '@railside/domain/lessons';
import { and, eq, gt, isNull, lt, or } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { readLog } from './attendance-log.ts';
import { sideOf, type Person } from './reading.ts';
import { lessons, type LessonRow } from './tables.ts';
import { outagesOf } from './uptime.ts';

/** Whether either person has another lesson that the overrun would run into. */
async function hasAnotherLesson(ctx: Context, lesson: LessonRow): Promise<boolean> {
  const next = and(
    or(eq(lessons.riderId, lesson.riderId), eq(lessons.providerId, lesson.providerId)),
    isNull(lessons.reason),
    gt(lessons.endAt, lesson.endAt),
    lt(lessons.startAt, new Date(lesson.endAt.getTime() + OVERRUN_MS)),
  );
  return (await ctx.db.$count(lessons, next)) > 0;
}

/** When the room closes. Before the scheduled end, this assumes that a call will be in progress. */
export async function closingTime(ctx: Context, lesson: LessonRow): Promise<Date> {
  if (lesson.settledAt && isCalledOff(lesson)) return lesson.settledAt;
  const { end } = lessonTimes(lesson);
  if (ctx.clock.now() >= lesson.endAt) {
    const outages = await outagesOf(ctx, lesson);
    const unseen = outages.some(({ from, to }) => from < end && to > end - REJOIN_WINDOW_MS);
    if (!callInProgressAtEnd(lesson, await readLog(ctx, lesson.id), unseen)) return lesson.endAt;
  }
  return (await hasAnotherLesson(ctx, lesson)) ? lesson.endAt : new Date(end + OVERRUN_MS);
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
  // A suspension closes every room at once, though calling off thousands of lessons takes a while.
  if (now >= closesAt || lesson.accessEnded) {
    throw new Refusal(410, 'room_closed', "This lesson's room has closed.");
  }
  if (roomPhase(lesson, now.getTime()) === 'early') {
    throw new Refusal(409, 'room_not_open', 'The room opens 5 minutes before the lesson.', {
      opensAt: new Date(lessonTimes(lesson).opens).toISOString(),
    });
  }
  return { lesson, side, closesAt };
}
