import { critiqueEnding } from '@railside/domain/critiques';
import { inArray } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import type { Item, ItemIds } from '../wallet/items.ts';
import { critiqueRequests } from './tables.ts';

/** Describes critiques for a wallet's history. */
export async function critiqueItems({ db }: Context, { critique: ids }: ItemIds): Promise<Item[]> {
  if (!ids) return [];
  const { id, riderId, providerId, requestedAt: at, status, expiryCause } = critiqueRequests;
  const rows = await db
    .select({ id, riderId, providerId, at, status, expiryCause })
    .from(critiqueRequests)
    .where(inArray(id, ids));
  return rows.map((row) => ({ ...row, ending: critiqueEnding(row) }));
}
