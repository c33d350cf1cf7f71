import { Refusal, notFound, type Discipline, type Page } from '@railside/domain/core';
import { MAX_PRICE, type ListedProvider, type ProviderSearch } from '@railside/domain/providers';
import { and, desc, eq, lte, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { lockAccounts } from '../accounts/locking.ts';
import { users } from '../accounts/tables.ts';
import type { Context } from '../platform/context.ts';
import { prepared, type Database } from '../platform/db/database.ts';
import { decodeCursor, pageBy } from '../platform/db/paging.ts';
import { notBlocked } from '../safety/blocks.ts';
import { described } from './profiles.ts';
import { listedIn, providerProfiles as profiles } from './tables.ts';

const { placeholder } = sql;

/** Above every provider in the order of rank and id. */
const TOP = [2 ** 31 - 1, '00000000-0000-0000-0000-000000000000'];

function selectListed(db: Database) {
  return db
    .select({
      userId: profiles.userId,
      displayName: users.displayName,
      kind: profiles.kind,
      disciplines: profiles.disciplines,
      background: profiles.background,
      photoKey: profiles.photoKey,
      status: profiles.status,
      pricesSet: profiles.pricesSet,
      critiquePrice: sql<number>`${profiles.critiquePrice}`,
      livePricePer30: sql<number>`${profiles.livePricePer30}`,
      ratingSum: profiles.ratingSum,
      ratingCount: profiles.ratingCount,
      rank: profiles.rank,
    })
    .from(profiles)
    .innerJoin(users, eq(users.id, profiles.userId));
}

const FILTERS = and(
  sql`${profiles.kind} = coalesce(${placeholder('kind')}, ${profiles.kind})`,
  lte(profiles.critiquePrice, placeholder('maxPrice')),
  lte(profiles.livePricePer30, placeholder('maxLivePrice')),
  notBlocked(placeholder('viewerId'), profiles.userId),
);

function searchIn(discipline: Discipline | undefined) {
  return prepared((db) =>
    selectListed(db)
      .where(
        and(
          listedIn(discipline),
          sql`(${profiles.rank}, ${profiles.userId}) < (${placeholder('rank')}, ${placeholder('id')})`,
          // Shown these one by one, the planner expects few matches, and sorts every provider.
          sql`coalesce(${FILTERS}, false)`,
        ),
      )
      .orderBy(desc(profiles.rank), desc(profiles.userId))
      .limit(placeholder('limit'))
      .prepare(`providers_in_${discipline ?? 'any'}`),
  );
}

const searches: Partial<Record<Discipline | 'any', ReturnType<typeof searchIn>>> = {};

export async function searchProviders(
  ctx: Context,
  viewerId: string,
  query: ProviderSearch,
): Promise<Page<ListedProvider>> {
  const { discipline, kind = null, maxPrice = MAX_PRICE, maxLivePrice = MAX_PRICE } = query;
  const [rank, id] = query.cursor ? decodeCursor(query.cursor, TOP.length) : TOP;
  const { limit, page } = pageBy({ limit: query.limit }, 'desc');
  const search = (searches[discipline ?? 'any'] ??= searchIn(discipline))(ctx);
  const rows = await search.execute({ rank, id, kind, maxPrice, maxLivePrice, viewerId, limit });
  return page(rows.map(described), (row) => [row.rank, row.userId]);
}

/** The condition that the provider in `column` is one whom this user's search would list. */
export function isListed(column: PgColumn, viewerId: string): SQL {
  const shown = and(eq(profiles.userId, column), listedIn(), notBlocked(viewerId, column));
  return sql`exists (select from ${profiles} where ${shown})`;
}

function selectOne(ctx: Context, providerId: string, viewerId: string) {
  return selectListed(ctx.db).where(
    and(eq(profiles.userId, providerId), listedIn(), notBlocked(viewerId, profiles.userId)),
  );
}

/** A provider whom this user's search would list. */
export async function listedProvider(
  ctx: Context,
  providerId: string,
  viewerId: string,
): Promise<ListedProvider> {
  const [row] = await selectOne(ctx, providerId, viewerId);
  if (!row) throw notFound('provider');
  return described(row);
}

/**
 * A provider from whom this rider may buy. A suspension, a price change, a block or the deletion of
 * either account waits for the caller's transaction, so it can miss no new work.
 */
export async function bookableProvider(
  tx: Context,
  providerId: string,
  riderId: string,
): Promise<ListedProvider> {
  await lockAccounts(tx, riderId, providerId);
  const [row] = await selectOne(tx, providerId, riderId).for('share', { of: profiles });
  if (!row) throw new Refusal(404, 'provider_unavailable', 'This provider is not taking work.');
  return described(row);
}
