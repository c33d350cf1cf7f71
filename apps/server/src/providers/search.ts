import { Refusal, notFound, type Discipline, type Page } from '@railside/domain/core';
import { MAX_PRICE, type ListedProvider, type ProviderSearch } from '@railside/domain/providers';
import { and, desc, eq, lte, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { lockAccounts } from '../accounts/locking.ts';
import { nameMatches } from '../accounts/names.ts';
import { users } from '../accounts/tables.ts';
import type { Context } from '../platform/context.ts';
import { prepared } from '../platform/db/database.ts';
import { jsonOf, jsonPage, type JsonText } from '../platform/db/json.ts';
import { decodeCursor, pageBy } from '../platform/db/paging.ts';
import { notBlocked } from '../safety/blocks.ts';
import { derivedColumns } from './profiles.ts';
import { listedIn, providerProfiles as profiles } from './tables.ts';

const { placeholder } = sql;

/** Above every provider in the order of rank and id. */
const TOP = [2 ** 31 - 1, '00000000-0000-0000-0000-000000000000'];

/** All that a rider sees of a provider. */
export const listedColumns = {
  ...derivedColumns,
  userId: profiles.userId,
  kind: profiles.kind,
  disciplines: profiles.disciplines,
  background: profiles.background,
  status: profiles.status,
  pricesSet: profiles.pricesSet,
  critiquePrice: sql<number>`${profiles.critiquePrice}`,
  livePricePer30: sql<number>`${profiles.livePricePer30}`,
  ratingCount: profiles.ratingCount,
};

const theirUser = eq(users.id, profiles.userId);

const FILTERS = and(
  sql`${profiles.kind} = coalesce(${placeholder('kind')}, ${profiles.kind})`,
  lte(profiles.critiquePrice, placeholder('maxPrice')),
  lte(profiles.livePricePer30, placeholder('maxLivePrice')),
  notBlocked(placeholder('viewerId'), profiles.userId),
);

function selectPage(db: Context['db'], discipline: Discipline | undefined, name?: SQL) {
  return db
    .select({
      json: jsonOf<ListedProvider>(listedColumns),
      rank: profiles.rank,
      id: profiles.userId,
    })
    .from(profiles)
    .innerJoin(users, theirUser)
    .where(
      and(
        listedIn(discipline),
        name && and(sql`${users.role} = 'provider'`, name),
        sql`(${profiles.rank}, ${profiles.userId}) < (${placeholder('rank')}, ${placeholder('id')})`,
        // Shown these one by one, the planner expects few matches, and sorts every provider.
        sql`coalesce(${FILTERS}, false)`,
      ),
    )
    .orderBy(desc(profiles.rank), desc(profiles.userId))
    .limit(placeholder('limit'));
}

function searchIn(discipline: Discipline | undefined) {
  return prepared((db) =>
    selectPage(db, discipline).prepare(`providers_in_${discipline ?? 'any'}`),
  );
}

const searches: Partial<Record<Discipline | 'any', ReturnType<typeof searchIn>>> = {};

export async function searchProviders(
  ctx: Context,
  viewerId: string,
  query: ProviderSearch,
): Promise<JsonText<Page<ListedProvider>>> {
  const { discipline, kind = null, maxPrice = MAX_PRICE, maxLivePrice = MAX_PRICE } = query;
  const [rank, id] = query.cursor ? decodeCursor(query.cursor, TOP.length) : TOP;
  const { limit, page } = pageBy({ limit: query.limit }, 'desc');
  const name = nameMatches(query.name ?? '');
  // A name is planned each time: a rare one is found by its index, and a common one in rank order.
  const search = name
    ? selectPage(ctx.db, discipline, name)
    : (searches[discipline ?? 'any'] ??= searchIn(discipline))(ctx);
  const rows = await search.execute({ rank, id, kind, maxPrice, maxLivePrice, viewerId, limit });
  return jsonPage(page(rows, (row) => [row.rank, row.id]));
}

/** The condition that the provider in `column` is one whom this user's search would list. */
export function isListed(column: PgColumn, viewerId: string): SQL {
  const shown = and(eq(profiles.userId, column), listedIn(), notBlocked(viewerId, column));
  return sql`exists (select from ${profiles} where ${shown})`;
}

function selectOne(ctx: Context, providerId: string, viewerId: string) {
  return ctx.db
    .select(listedColumns)
    .from(profiles)
    .innerJoin(users, theirUser)
    .where(and(eq(profiles.userId, providerId), listedIn(), notBlocked(viewerId, profiles.userId)));
}

/** A provider whom this user's search would list. */
export async function listedProvider(
  ctx: Context,
  providerId: string,
  viewerId: string,
): Promise<ListedProvider> {
  const [row] = await selectOne(ctx, providerId, viewerId);
  if (!row) throw notFound('provider');
  return row;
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
  return row;
}
