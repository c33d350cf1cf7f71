import { later, MINUTE, notFound, type Page } from '@railside/domain/core';
import { isCalledOff, LESSON_DURATIONS, lessonPrice, lessonTimes } from '@railside/domain/lessons';
import {
  KEEPING_STATES,
  type PairQuery,
  type Series,
  type Week,
  type WeeksQuery,
} from '@railside/domain/series';
import { occurrencesAfter } from '@railside/domain/slots';
import { and, eq, getTableColumns, gt, gte, inArray, isNull, lt, ne, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { ownedBy } from '../accounts/pairs.ts';
import { users } from '../accounts/tables.ts';
import type { Person } from '../lessons/reading.ts';
import { lessons } from '../lessons/tables.ts';
import type { Context } from '../platform/context.ts';
import { pageBy } from '../platform/db/paging.ts';
import type { Answer } from '../platform/http/endpoint.ts';
import { providerProfiles } from '../providers/tables.ts';
import { youngRiderOf } from '../safety/blocks.ts';
import { lessonSeries, seriesWeeks, type SeriesRow } from './tables.ts';

export type SeriesView = Answer<Series>;
export type WeekView = Answer<Week> & { startAt: Date };

export const riders = alias(users, 'riders');
export const providers = alias(users, 'providers');
export const names = {
  riderName: riders.displayName,
  youngRider: youngRiderOf(riders, providers.id),
  providerName: providers.displayName,
};

/** Once a week is booked, its lesson has the true time. */
const weekStart = sql`coalesce(${lessons.startAt}, ${seriesWeeks.startAt})`.mapWith(
  seriesWeeks.startAt,
);

function selectWeeks(ctx: Context) {
  return ctx.db
    .select({
      ...getTableColumns(seriesWeeks),
      ...names,
      startAt: weekStart,
      moved: sql<boolean>`${seriesWeeks.moved} or ${weekStart} <> ${seriesWeeks.startAt}`,
      reason: lessons.reason,
    })
    .from(seriesWeeks)
    .innerJoin(riders, eq(riders.id, seriesWeeks.riderId))
    .innerJoin(providers, eq(providers.id, seriesWeeks.providerId))
    .leftJoin(lessons, eq(lessons.id, seriesWeeks.id));
}

/** A booked week whose lesson was called off is a skipped one. */
function asWeek(row: Awaited<ReturnType<typeof selectWeeks>>[number]): WeekView {
  const hasLesson = row.state === 'booked';
  return { ...row, hasLesson, state: isCalledOff(row) ? 'skipped' : row.state };
}

export async function weekOf(ctx: Context, person: Person, id: string): Promise<WeekView> {
  const [row] = await selectWeeks(ctx).where(
    and(eq(seriesWeeks.id, id), ownedBy(seriesWeeks, person)),
  );
  if (!row) throw notFound('week');
  return asWeek(row);
}

export async function keptWeeks(
  ctx: Context,
  person: Person,
  query: WeeksQuery,
): Promise<Page<WeekView>> {
  const { startAt, id, state } = seriesWeeks;
  const pager = pageBy(query, 'asc', startAt, id);
  const rows = await selectWeeks(ctx)
    .where(
      and(
        ownedBy(seriesWeeks, person, query.withUserId),
        inArray(state, KEEPING_STATES),
        gt(startAt, ctx.clock.now()),
        query.from ? gte(startAt, new Date(query.from)) : undefined,
        query.to ? lt(startAt, new Date(query.to)) : undefined,
        pager.after,
      ),
    )
    .orderBy(...pager.orderBy)
    .limit(pager.limit);
  return pager.page(rows.map(asWeek), (row) => [row.startAt, row.id]);
}

function selectSeries(ctx: Context) {
  const { plan, ...shownToBoth } = getTableColumns(lessonSeries);
  return ctx.db
    .select({ ...shownToBoth, ...names, pricePer30: providerProfiles.livePricePer30 })
    .from(lessonSeries)
    .innerJoin(riders, eq(riders.id, lessonSeries.riderId))
    .innerJoin(providers, eq(providers.id, lessonSeries.providerId))
    .leftJoin(providerProfiles, eq(providerProfiles.userId, lessonSeries.providerId));
}

export function nextUsualStart(
  series: Pick<SeriesRow, 'firstWall' | 'timezone' | 'everyWeeks' | 'durationMin'>,
  now: Date,
): Date {
  const [next] = occurrencesAfter(series, +now, series.everyWeeks);
  return new Date(next?.start ?? now);
}

async function withWeeks(
  ctx: Context,
  rows: Awaited<ReturnType<typeof selectSeries>>,
): Promise<SeriesView[]> {
  const now = ctx.clock.now();
  const ids = rows.map(({ id }) => id);
  const recent = await selectWeeks(ctx)
    .where(
      and(
        inArray(seriesWeeks.seriesId, ids),
        ne(seriesWeeks.state, 'ended'),
        gt(weekStart, later(now, -Math.max(...LESSON_DURATIONS) * MINUTE)),
      ),
    )
    .orderBy(weekStart);
  const coming = recent.filter((week) => lessonTimes(week).end > +now).map(asWeek);
  const weeks = Map.groupBy(coming, (week) => week.seriesId);
  return rows.map((series) => {
    const { firstWall, pricePer30, durationMin, priceCredits } = series;
    return {
      ...series,
      weekday: firstWall.getUTCDay(),
      time: firstWall.toISOString().slice(11, 16),
      usualAt: nextUsualStart(series, now),
      askedCredits: pricePer30 === null ? priceCredits : lessonPrice(pricePer30, durationMin),
      weeks: weeks.get(series.id) ?? [],
    };
  });
}

export async function seriesOf(ctx: Context, person: Person, id: string): Promise<SeriesView> {
  const mine = and(eq(lessonSeries.id, id), ownedBy(lessonSeries, person));
  const [series] = await withWeeks(ctx, await selectSeries(ctx).where(mine));
  if (!series) throw notFound('standing lesson');
  return series;
}

export const isOn: SQL = isNull(lessonSeries.endedBy);

export async function listSeries(
  ctx: Context,
  person: Person,
  query: PairQuery,
): Promise<Page<SeriesView>> {
  const pager = pageBy(query, 'asc', lessonSeries.createdAt, lessonSeries.id);
  const rows = await selectSeries(ctx)
    .where(and(ownedBy(lessonSeries, person, query.withUserId), isOn, pager.after))
    .orderBy(...pager.orderBy)
    .limit(pager.limit);
  const { items, nextCursor } = pager.page(rows, (row) => [row.createdAt, row.id]);
  return { items: await withWeeks(ctx, items), nextCursor };
}
