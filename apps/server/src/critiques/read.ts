import { notFound, type Page, type PageQuery } from '@railside/domain/core';
import {
  critiqueDeadline,
  OPEN_CRITIQUE_STATUSES,
  providerAccessUntil,
  type Critique,
  type CritiqueDetail,
  type CritiqueFilter,
  type CritiqueVideo,
  type DeliveredNarration,
} from '@railside/domain/critiques';
import { testOf, type RideResult } from '@railside/domain/records';
import { and, eq, getTableColumns, inArray, not, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables.ts';
import { bestCopy } from '../media/index.ts';
import type { Context } from '../platform/context.ts';
import type { Answer } from '../platform/http/endpoint.ts';
import { pageBy } from '../platform/db/paging.ts';
import type { Caller } from '../platform/subject.ts';
import { findRecord, horseCard } from '../records/index.ts';
import { records } from '../records/tables.ts';
import { youngRiderOf } from '../safety/blocks.ts';
import { critiqueRequests as requests, critiques, type CritiqueRow } from './tables.ts';

export type Viewer = Pick<Caller, 'id' | 'role'>;

const riders = alias(users, 'riders');
const providers = alias(users, 'providers');

export const isOpen = inArray(requests.status, OPEN_CRITIQUE_STATUSES);

export function involving(user: Viewer): SQL {
  return eq(user.role === 'provider' ? requests.providerId : requests.riderId, user.id);
}

function selectDescribed(ctx: Context) {
  return ctx.db
    .select({
      ...getTableColumns(requests),
      riderName: riders.displayName,
      youngRider: youngRiderOf(riders, providers.id),
      providerName: providers.displayName,
      posterKey: sql<string | null>`${records.fields} ->> 'thumbnailKey'`,
      closeUp: sql<CritiqueDetail['closeUp']>`${records.fields} ->> 'closeUp'`,
    })
    .from(requests)
    .innerJoin(riders, eq(riders.id, requests.riderId))
    .innerJoin(providers, eq(providers.id, requests.providerId))
    .leftJoin(records, eq(records.id, requests.rideId));
}
type Described = Awaited<ReturnType<typeof selectDescribed>>[number];

function maySeeRide(ctx: Context, viewer: Viewer, row: CritiqueRow): boolean {
  if (viewer.id !== row.providerId) return true;
  const until = providerAccessUntil(row);
  return until !== null && ctx.clock.now() < until;
}

function summarize(ctx: Context, viewer: Viewer, row: Described): Answer<Critique> {
  const posterKey = maySeeRide(ctx, viewer, row) ? row.posterKey : null;
  return { ...row, posterKey, expiresAt: critiqueDeadline(row) };
}

async function visibleCritique(ctx: Context, viewer: Viewer, id: string): Promise<Described> {
  const own = viewer.role === 'admin' ? undefined : involving(viewer);
  const [row] = await selectDescribed(ctx).where(and(eq(requests.id, id), own));
  if (!row) throw notFound('critique');
  return row;
}

async function videoOf(ctx: Context, row: CritiqueRow): Promise<CritiqueVideo | null> {
  if (!row.videoKey) return null;
  if (row.pinnedVideo) return row.pinnedVideo;
  const shape = (await bestCopy(ctx, row.videoKey))?.shape;
  return shape ? { key: row.videoKey, ...shape } : null;
}

async function resultOf(ctx: Context, row: CritiqueRow): Promise<RideResult | null> {
  const ride = await findRecord(ctx, row.riderId, 'ride', row.rideId);
  return ride?.result ? { ...ride.result, test: testOf(ride) ?? undefined } : null;
}

export async function critiqueDetail(
  ctx: Context,
  viewer: Viewer,
  id: string,
): Promise<Answer<CritiqueDetail>> {
  const row = await visibleCritique(ctx, viewer, id);
  const seesRide = maySeeRide(ctx, viewer, row);
  const coaching = seesRide && viewer.id === row.providerId;
  const [writeUp] = await ctx.db
    .select({ summary: critiques.summary, homework: critiques.homework })
    .from(critiques)
    .where(eq(critiques.requestId, id));
  return {
    ...summarize(ctx, viewer, row),
    video: seesRide ? await videoOf(ctx, row) : null,
    closeUp: seesRide ? row.closeUp : null,
    rideDeleted: row.videoKey === null,
    horse: coaching ? await horseCard(ctx, row.horseId, row.providerId) : null,
    result: coaching ? await resultOf(ctx, row) : null,
    summary: writeUp?.summary ?? null,
    homework: writeUp?.homework ?? [],
  };
}

export async function deliveredNarration(
  ctx: Context,
  viewer: Viewer,
  id: string,
): Promise<DeliveredNarration> {
  if (maySeeRide(ctx, viewer, await visibleCritique(ctx, viewer, id))) {
    const [row] = await ctx.db.select().from(critiques).where(eq(critiques.requestId, id));
    if (row?.audioKey) return { ...row, audioKey: row.audioKey };
  }
  throw notFound('narration');
}

export async function listCritiques(
  ctx: Context,
  viewer: Viewer,
  { state, rideId, riderId, ...page }: PageQuery & CritiqueFilter,
  direction: 'asc' | 'desc',
): Promise<Page<Answer<Critique>>> {
  const pager = pageBy(page, direction, requests.requestedAt, requests.id);
  const rows = await selectDescribed(ctx)
    .where(
      and(
        involving(viewer),
        state && (state === 'open' ? isOpen : not(isOpen)),
        rideId ? eq(requests.rideId, rideId) : undefined,
        riderId ? eq(requests.riderId, riderId) : undefined,
        pager.after,
      ),
    )
    .orderBy(...pager.orderBy)
    .limit(pager.limit);
  const { items, nextCursor } = pager.page(rows, (row) => [row.requestedAt, row.id]);
  return { items: items.map((row) => summarize(ctx, viewer, row)), nextCursor };
}
