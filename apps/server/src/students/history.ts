import { later, MINUTE } from '@railside/domain/core';
import { LESSON_DURATIONS, TAUGHT_AFTER_SEC } from '@railside/domain/lessons';
import type { PastWrapUp } from '@railside/domain/students';
import { and, desc, eq, gt, gte, isNotNull, isNull, lt, lte, or, sql, type SQL } from 'drizzle-orm';
import { ofPair, type Pair } from '../accounts/pairs.ts';
import { readLesson, sideOf, type Person } from '../lessons/reading.ts';
import { lessons, takenTimes, type LessonRow } from '../lessons/tables.ts';
import type { Context } from '../platform/context.ts';
import type { Answer } from '../platform/http/endpoint.ts';
import { coachings } from './tables.ts';

/** `wasTaught`, for the database. A wrap-up can also come before its lesson has settled. */
const taught = or(
  eq(lessons.status, 'completed'),
  and(isNotNull(lessons.reason), gte(lessons.talkedSec, TAUGHT_AFTER_SEC)),
  isNotNull(lessons.wrapUp),
);

function lastTaught(ctx: Context, pair: Pair | typeof coachings) {
  return ctx.db
    .select({ startAt: lessons.startAt, rideId: lessons.rideId })
    .from(lessons)
    .where(and(ofPair(lessons, pair), lte(lessons.startAt, ctx.clock.now()), taught))
    .orderBy(desc(lessons.startAt))
    .limit(1);
}

export async function lastLesson(
  ctx: Context,
  pair: Pair,
): Promise<Pick<LessonRow, 'startAt' | 'rideId'> | undefined> {
  const [lesson] = await lastTaught(ctx, pair);
  return lesson;
}

/** Columns for a query of `coachings`. Each is read from one end of an index. */
export function lessonDates(
  ctx: Context,
): Record<'lastLessonAt' | 'nextLessonAt', SQL<Date | null>> {
  const now = ctx.clock.now();
  const booked = ctx.db
    .select({ startAt: lessons.startAt })
    .from(lessons)
    .where(
      and(
        ofPair(lessons, coachings),
        gt(lessons.startAt, later(now, -Math.max(...LESSON_DURATIONS) * MINUTE)),
        gt(lessons.endAt, now),
        isNull(lessons.reason),
        isNull(lessons.wrapUp),
      ),
    )
    .orderBy(lessons.startAt)
    .limit(1);
  const kept = ctx.db
    .select({ startAt: takenTimes.startAt })
    .from(takenTimes)
    .where(and(ofPair(takenTimes, coachings), sql`${takenTimes.kept}`, gt(takenTimes.startAt, now)))
    .orderBy(takenTimes.startAt)
    .limit(1);
  return {
    lastLessonAt: sql`(select start_at from ${lastTaught(ctx, coachings)} last)`.mapWith(
      lessons.startAt,
    ),
    nextLessonAt: sql`least(${booked}, ${kept})`.mapWith(lessons.startAt),
  };
}

/** A provider's own words stay readable to them, whatever has happened between the two since. */
export async function lastWrapUp(
  ctx: Context,
  person: Person,
  lessonId: string,
): Promise<Answer<PastWrapUp> | null> {
  const lesson = await readLesson(ctx, person, lessonId);
  // An operator may read the lesson, but not the rest of these two people's history.
  sideOf(lesson, person);
  const { id, startAt, horseName, wrapUp } = lessons;
  const [last] = await ctx.db
    .select({ lessonId: id, startAt, horseName, wrapUp })
    .from(lessons)
    .where(and(ofPair(lessons, lesson), lt(startAt, lesson.startAt), isNotNull(wrapUp)))
    .orderBy(desc(startAt))
    .limit(1);
  return last?.wrapUp ? { ...last, ...last.wrapUp } : null;
}
