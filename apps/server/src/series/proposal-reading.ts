import { later, notFound, type Page } from '@railside/domain/core';
import { ROOM_OPENS_BEFORE_MS } from '@railside/domain/lessons';
import type { PairQuery, Proposal, ProposalStatus } from '@railside/domain/series';
import { and, eq, getTableColumns, gt, inArray, isNull, ne, sql, type SQL } from 'drizzle-orm';
import { ownedBy } from '../accounts/pairs.ts';
import type { Person } from '../lessons/reading.ts';
import { lessons } from '../lessons/tables.ts';
import type { Context } from '../platform/context.ts';
import { pageBy } from '../platform/db/paging.ts';
import type { Answer } from '../platform/http/endpoint.ts';
import { names, providers, riders } from './reading.ts';
import { lessonProposals as proposals, seriesWeeks, type ProposalRow } from './tables.ts';

export type ProposalView = Answer<Proposal> & ProposalRow;

/**
 * An open proposal has lapsed once its time has come. So has a new time, once its lesson's room has
 * opened or the lesson is no longer at the time that it would be moved from.
 */
function statusNow(now: Date): SQL<ProposalStatus> {
  const { status, startAt, fromAt } = proposals;
  const inPlace = sql`case when ${lessons.id} is null
    then ${seriesWeeks.startAt} = ${fromAt} and ${seriesWeeks.state} not in ('ended', 'skipped')
    else ${and(eq(lessons.startAt, fromAt), isNull(lessons.reason))} end`;
  const movable = and(gt(fromAt, later(now, ROOM_OPENS_BEFORE_MS)), inPlace);
  return sql`case when ${status} <> 'open' then ${status}
    when ${gt(startAt, now)} and (${fromAt} is null or ${movable}) then 'open' else 'lapsed' end`;
}

function selectProposals(ctx: Context) {
  const status = statusNow(ctx.clock.now());
  return ctx.db
    .select({ ...getTableColumns(proposals), ...names, status, seriesId: seriesWeeks.seriesId })
    .from(proposals)
    .innerJoin(riders, eq(riders.id, proposals.riderId))
    .innerJoin(providers, eq(providers.id, proposals.providerId))
    .leftJoin(lessons, eq(lessons.id, proposals.lessonId))
    .leftJoin(
      seriesWeeks,
      and(eq(seriesWeeks.id, proposals.lessonId), ne(seriesWeeks.state, 'booked')),
    );
}

export async function proposalOf(ctx: Context, person: Person, id: string): Promise<ProposalView> {
  const mine = and(eq(proposals.id, id), ownedBy(proposals, person));
  const [proposal] = await selectProposals(ctx).where(mine);
  if (!proposal) throw notFound('proposal');
  return proposal;
}

export async function proposalViews(ctx: Context, ids: string[]): Promise<ProposalView[]> {
  return selectProposals(ctx).where(inArray(proposals.id, ids));
}

export async function openProposals(
  ctx: Context,
  person: Person,
  query: PairQuery,
): Promise<Page<ProposalView>> {
  const now = ctx.clock.now();
  const open = and(gt(proposals.startAt, now), eq(statusNow(now), 'open'));
  const pager = pageBy(query, 'asc', proposals.startAt, proposals.id);
  const rows = await selectProposals(ctx)
    .where(and(ownedBy(proposals, person, query.withUserId), open, pager.after))
    .orderBy(...pager.orderBy)
    .limit(pager.limit);
  return pager.page(rows, (row) => [row.startAt, row.id]);
}
