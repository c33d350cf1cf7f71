import { inArray } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import type { Item, ItemIds } from '../wallet/items.ts';
import { lessons } from './tables.ts';

/** Describes lessons for a wallet's history. */
export async function lessonItems({ db }: Context, { lesson: ids }: ItemIds): Promise<Item[]> {
  if (!ids) return [];
  const { id, riderId, providerId, startAt: at } = lessons;
  return db.select({ id, riderId, providerId, at }).from(lessons).where(inArray(id, ids));
}
