import { Refusal, notFound, type Page, type PageQuery } from '@railside/domain/core';
import type { BlockedPerson } from '@railside/domain/safety';
import { and, eq, isNull, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables.ts';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import { emit } from '../platform/events.ts';
import type { Answer } from '../platform/http/endpoint.ts';
import { announce } from '../platform/realtime/announce.ts';
import { pageBy } from '../platform/db/paging.ts';
import { personBlocked } from './events.ts';
import { blocks } from './tables.ts';

/** The ids of those whom the viewer has blocked, or who have blocked the viewer. */
export function blockedWith(viewerId: string | Placeholder | PgColumn): SQL {
  return sql`(select blocked_id from blocks where blocker_id = ${viewerId}
    union all select blocker_id from blocks where blocked_id = ${viewerId})`;
}

/** The condition that neither the viewer nor the person in `column` has blocked the other. */
export function notBlocked(viewerId: string | Placeholder, column: PgColumn): SQL {
  return sql`${column} not in ${blockedWith(viewerId)}`;
}

/** The name of a rider under 18, which a block hides from the provider. */
export function youngRiderOf(
  rider: Record<'id' | 'youngRider', PgColumn>,
  providerId: string | PgColumn,
): SQL<string | null> {
  return sql`case when ${rider.youngRider} is null or ${providerId} in ${blockedWith(rider.id)}
    then null else ${rider.youngRider} end`;
}

export async function eitherHasBlocked(
  ctx: Context,
  oneId: string,
  otherId: string,
): Promise<boolean> {
  return (
    (await ctx.db.$count(users, and(eq(users.id, otherId), notBlocked(oneId, users.id)))) === 0
  );
}

async function announceBlock(ctx: Context, blockerId: string, blockedId: string): Promise<void> {
  await announce(ctx, [blockerId], 'providers', 'reviews');
  await announce(ctx, [blockerId, blockedId], 'threads', 'lessons');
}

export async function block(ctx: Context, blockerId: string, blockedId: string): Promise<void> {
  if (blockerId === blockedId) throw new Refusal(422, 'own_account', 'That is your own account.');
  const exists = await ctx.db.$count(users, and(eq(users.id, blockedId), isNull(users.deletedAt)));
  if (!exists) throw notFound('person');
  await transact(ctx, async (tx) => {
    // Waits for any purchase under way between the two: see `lockAccounts`.
    await tx.db
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, blockerId))
      .for('no key update');
    await tx.db
      .insert(blocks)
      .values({ blockerId, blockedId, createdAt: tx.clock.now() })
      .onConflictDoNothing();
    await emit(tx, personBlocked, { blockerId, blockedId });
    await announceBlock(tx, blockerId, blockedId);
  });
}

export async function unblock(ctx: Context, blockerId: string, blockedId: string): Promise<void> {
  await ctx.db
    .delete(blocks)
    .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
  await announceBlock(ctx, blockerId, blockedId);
}

export async function blockedBy(
  ctx: Context,
  blockerId: string,
  query: PageQuery,
): Promise<Page<Answer<BlockedPerson>>> {
  const pager = pageBy(query, 'desc', blocks.createdAt, blocks.blockedId);
  const rows = await ctx.db
    .select({ id: users.id, displayName: users.displayName, createdAt: blocks.createdAt })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(and(eq(blocks.blockerId, blockerId), pager.after))
    .orderBy(...pager.orderBy)
    .limit(pager.limit);
  return pager.page(rows, (row) => [row.createdAt, row.id]);
}
