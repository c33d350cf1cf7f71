import { later, MINUTE, notFound, type Page } from '@railside/domain/core';
import {
  LESSON_DURATIONS,
  type Lesson,
  type LessonsQuery,
  type Side,
} from '@railside/domain/lessons';
import { and, eq, getTableColumns, gt, gte, isNull, lt, not, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables.ts';
import type { Context } from '../platform/context.ts';
import { only } from '../platform/db/database.ts';
import type { Answer } from '../platform/http/endpoint.ts';
import { announce } from '../platform/realtime/announce.ts';
import { pageBy } from '../platform/db/paging.ts';
import type { Caller } from '../platform/subject.ts';
import { blockedWith, youngRiderOf } from '../safety/blocks.ts';
import { availabilities, lessons, type LessonRow } from './tables.ts';

export type Person = Pick<Caller, 'id' | 'role'>;
export type LessonView = Answer<Lesson> & Pick<LessonRow, 'startAt' | 'revision'>;

const riders = alias(users, 'riders');
const providers = alias(users, 'providers');
const { notes, arenaAddress, emergencyContact, ...shownToBoth } = getTableColumns(lessons);

/** A suspension or a block sets the column. A lesson that is still to come outlasts a lifted block. */
const accessEnded = sql<boolean>`${lessons.accessEnded} or ${riders.deletedAt} is not null
  or ${lessons.providerId} in ${blockedWith(lessons.riderId)}`;

function selectViews(ctx: Context) {
  return ctx.db
    .select({
      ...shownToBoth,
      accessEnded,
      riderName: riders.displayName,
      youngRider: youngRiderOf(riders, providers.id),
      riderTimezone: riders.timezone,
      providerName: providers.displayName,
      providerTimezone: sql<string>`coalesce(${availabilities.timezone}, ${providers.timezone})`,
    })
    .from(lessons)
    .innerJoin(riders, eq(riders.id, lessons.riderId))
    .innerJoin(providers, eq(providers.id, lessons.providerId))
    .leftJoin(availabilities, eq(availabilities.providerId, lessons.providerId));
}

/** The column that names this person on a lesson. */
export function columnFor(person: Person): typeof lessons.riderId | typeof lessons.providerId {
  return person.role === 'provider' ? lessons.providerId : lessons.riderId;
}

export function sideOf(lesson: Pick<LessonRow, 'riderId' | 'providerId'>, person: Person): Side {
  if (person.id === lesson.riderId) return 'rider';
  if (person.id === lesson.providerId) return 'provider';
  throw notFound('lesson');
}

/** The lesson with this id, if it is this person's. Operators may read any. */
function readableBy(id: string, person?: Person): SQL | undefined {
  const mine = person && person.role !== 'admin' ? eq(columnFor(person), person.id) : undefined;
  return and(eq(lessons.id, id), mine);
}

function found<Row>([lesson]: Row[]): Row {
  if (!lesson) throw notFound('lesson');
  return lesson;
}

export async function viewOf(ctx: Context, id: string, person?: Person): Promise<LessonView> {
  return found(await selectViews(ctx).where(readableBy(id, person)));
}

export async function readLesson(ctx: Context, person: Person, id: string): Promise<LessonRow> {
  return found(await ctx.db.select().from(lessons).where(readableBy(id, person)));
}

/** Every change to a lesson starts here, so that changes to one lesson take turns. */
export async function lockLesson(tx: Context, id: string, person?: Person): Promise<LessonRow> {
  const wanted = and(eq(lessons.id, id), person && eq(columnFor(person), person.id));
  return found(await tx.db.select().from(lessons).where(wanted).for('no key update'));
}

/** Saves a change that both people's open apps should show. */
export async function changeLesson(
  tx: Context,
  lesson: LessonRow,
  change: Partial<LessonRow>,
): Promise<LessonRow> {
  const changed = only(
    await tx.db.update(lessons).set(change).where(eq(lessons.id, lesson.id)).returning(),
  );
  await announce(tx, [lesson.riderId, lesson.providerId], 'lessons');
  return changed;
}

export async function listLessons(
  ctx: Context,
  person: Person,
  query: LessonsQuery,
): Promise<Page<LessonView>> {
  const now = ctx.clock.now();
  // A settled lesson stays upcoming only where someone may still turn up late, or just has.
  const upcoming = sql`${and(
    gt(lessons.startAt, later(now, -Math.max(...LESSON_DURATIONS) * MINUTE)),
    gt(lessons.endAt, now),
    or(isNull(lessons.reason), eq(lessons.status, 'no_show'), eq(lessons.reason, 'taught_late')),
  )}`;
  const pager = pageBy(query, query.when === 'past' ? 'desc' : 'asc', lessons.startAt, lessons.id);
  const rows = await selectViews(ctx)
    .where(
      and(
        eq(columnFor(person), person.id),
        { upcoming, past: not(upcoming), all: undefined }[query.when],
        query.riderId ? eq(lessons.riderId, query.riderId) : undefined,
        query.from ? gte(lessons.startAt, new Date(query.from)) : undefined,
        query.to ? lt(lessons.startAt, new Date(query.to)) : undefined,
        pager.after,
      ),
    )
    .orderBy(...pager.orderBy)
    .limit(pager.limit);
  return pager.page(rows, (row) => [row.startAt, row.id]);
}
