import { notFound, type Page, type PageQuery } from '@railside/domain/core';
import type { Coach, Student, StudentsQuery } from '@railside/domain/students';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { nameHas } from '../accounts/names.ts';
import type { Pair } from '../accounts/pairs.ts';
import { users } from '../accounts/tables.ts';
import type { Context } from '../platform/context.ts';
import { pageBy } from '../platform/db/paging.ts';
import type { Answer } from '../platform/http/endpoint.ts';
import { derivedColumns } from '../providers/profiles.ts';
import { listedIn, providerProfiles } from '../providers/tables.ts';
import { blockedWith, notBlocked, youngRiderOf } from '../safety/blocks.ts';
import { unreadFromRider } from '../threads/unread.ts';
import { lessonDates } from './history.ts';
import { openHomeworkCounts } from './homework.ts';
import { coachings } from './tables.ts';

function selectStudents(ctx: Context, providerId: string, which: SQL | undefined) {
  return ctx.db
    .select({
      userId: coachings.riderId,
      displayName: users.displayName,
      youngRider: youngRiderOf(users, providerId),
      firstAt: coachings.firstAt,
      latestAt: coachings.latestAt,
      ...lessonDates(ctx),
      unread: unreadFromRider(providerId, coachings.riderId),
      blocked: sql<boolean>`${coachings.riderId} in ${blockedWith(providerId)}`,
    })
    .from(coachings)
    .innerJoin(users, eq(users.id, coachings.riderId))
    .where(and(eq(coachings.providerId, providerId), which));
}

async function withHomework(
  ctx: Context,
  providerId: string,
  rows: Awaited<ReturnType<typeof selectStudents>>,
): Promise<Answer<Student>[]> {
  const riderIds = rows.map((row) => row.userId);
  const open = await openHomeworkCounts(ctx, providerId, riderIds);
  return rows.map((row) => ({ ...row, openHomework: open.get(row.userId) ?? null }));
}

export async function listStudents(
  ctx: Context,
  providerId: string,
  { q, ...page }: StudentsQuery,
): Promise<Page<Answer<Student>>> {
  const pager = pageBy(page, 'desc', coachings.latestAt, coachings.riderId);
  const named = nameHas(q ?? '');
  const shown = and(notBlocked(providerId, coachings.riderId), named, pager.after);
  const rows = await selectStudents(ctx, providerId, shown)
    .orderBy(...pager.orderBy)
    .limit(pager.limit);
  const { items, nextCursor } = pager.page(rows, (row) => [row.latestAt, row.userId]);
  return { items: await withHomework(ctx, providerId, items), nextCursor };
}

/** A block takes a rider off the list, but their page stays, for the provider's own words on it. */
export async function studentOf(
  ctx: Context,
  { providerId, riderId }: Pair,
): Promise<Answer<Student>> {
  const rows = await selectStudents(ctx, providerId, eq(coachings.riderId, riderId));
  const [student] = await withHomework(ctx, providerId, rows);
  if (!student) throw notFound('person');
  return student;
}

export async function listCoaches(
  ctx: Context,
  riderId: string,
  query: PageQuery,
): Promise<Page<Answer<Coach>>> {
  const { providerId, latestAt } = coachings;
  const { displayName, photoUrl } = derivedColumns;
  const pager = pageBy(query, 'desc', latestAt, providerId);
  const rows = await ctx.db
    .select({ userId: providerId, displayName, photoUrl, latestAt, ...lessonDates(ctx) })
    .from(coachings)
    .innerJoin(users, eq(users.id, providerId))
    .innerJoin(providerProfiles, eq(providerProfiles.userId, providerId))
    .where(
      and(eq(coachings.riderId, riderId), listedIn(), notBlocked(riderId, providerId), pager.after),
    )
    .orderBy(...pager.orderBy)
    .limit(pager.limit);
  return pager.page(rows, (row) => [row.latestAt, row.userId]);
}
