import { notFound, Refusal } from '@railside/domain/core';
import type { ItemKind } from '@railside/domain/wallet';
import { and, eq } from 'drizzle-orm';
import { critiqueRequests } from '../critiques/tables.ts';
import { lessons } from '../lessons/tables.ts';
import type { Context } from '../platform/context.ts';

/** A refund undoes the charge, not the work: the rider can still tell others how it went. */
const ITEMS = [
  { itemKind: 'critique', table: critiqueRequests, done: ['delivered', 'refunded'] },
  { itemKind: 'lesson', table: lessons, done: ['completed'] },
] as const;

/** The rider's own delivered critique or completed lesson. Anything else is refused. */
export async function reviewableItem(
  ctx: Context,
  riderId: string,
  itemId: string,
): Promise<{ itemKind: ItemKind; providerId: string }> {
  for (const { itemKind, table, done } of ITEMS) {
    const [item] = await ctx.db
      .select({ providerId: table.providerId, status: table.status })
      .from(table)
      .where(and(eq(table.id, itemId), eq(table.riderId, riderId)));
    if (!item) continue;
    if (done.some((status) => status === item.status))
      return { itemKind, providerId: item.providerId };
    throw new Refusal(409, 'not_reviewable', `Only a ${done[0]} ${itemKind} can be reviewed.`);
  }
  throw notFound('critique or lesson');
}
