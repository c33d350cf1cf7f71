import { DAY, later, notFound, type Page, type PageQuery } from '@railside/domain/core';
import {
  CANCELLED_SHOWN_DAYS,
  referenceIn,
  type OrderCase,
  type OrderStatus,
  type Shop,
} from '@railside/domain/orders';
import { and, desc, eq, getTableColumns, gt, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import { nameMatches } from '../../accounts/names.ts';
import { users } from '../../accounts/tables.ts';
import type { Context } from '../../platform/context.ts';
import { pageBy } from '../../platform/db/paging.ts';
import type { Answer } from '../../platform/http/endpoint.ts';
import { packsOnSale } from './prices.ts';
import { orders, priceLists } from './tables.ts';

export async function shopFor(ctx: Context, riderId: string): Promise<Answer<Shop>> {
  const lately = gt(orders.closedAt, later(ctx.clock.now(), -CANCELLED_SHOWN_DAYS * DAY));
  const shown = or(eq(orders.status, 'waiting'), and(isNotNull(orders.reason), lately));
  return {
    packs: await packsOnSale(ctx),
    // The instructions are today's, so that nobody pays into an account that has been closed.
    orders: await ctx.db
      .select({ ...getTableColumns(orders), instructions: priceLists.instructions })
      .from(orders)
      .innerJoin(priceLists, eq(priceLists.currency, orders.currency))
      .where(and(eq(orders.riderId, riderId), shown))
      .orderBy(desc(orders.createdAt)),
  };
}

function selectCases({ db }: Context) {
  return db
    .select({
      ...getTableColumns(orders),
      rider: { id: users.id, displayName: users.displayName },
      email: sql<string | null>`case when ${users.deletedAt} is null then ${users.email} end`,
    })
    .from(orders)
    .innerJoin(users, eq(users.id, orders.riderId));
}

export async function orderCase(ctx: Context, id: string): Promise<Answer<OrderCase>> {
  const [order] = await selectCases(ctx).where(eq(orders.id, id));
  if (!order) throw notFound('order');
  return order;
}

/** For a payment that came with a broken reference, or with none. */
function partlyMatches(q: string): SQL | undefined {
  if (!q) return undefined;
  return or(
    sql`strpos(${orders.reference}, ${q.toUpperCase().replaceAll(' ', '')}) > 0`,
    sql`starts_with(${users.email}, ${q.toLowerCase()})`,
    nameMatches(q),
  );
}

export async function findOrders(
  ctx: Context,
  { status, q, ...query }: PageQuery & { status: OrderStatus; q: string },
): Promise<Page<Answer<OrderCase>>> {
  const pager = pageBy(query, 'desc', orders.createdAt, orders.id);
  const reference = referenceIn(q);
  const wanted = reference
    ? eq(orders.reference, reference)
    : and(eq(orders.status, status), partlyMatches(q));
  const rows = await selectCases(ctx)
    .where(and(wanted, pager.after))
    .orderBy(...pager.orderBy)
    .limit(pager.limit);
  return pager.page(rows, ({ createdAt, id }) => [createdAt, id]);
}
