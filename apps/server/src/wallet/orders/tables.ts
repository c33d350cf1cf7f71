import type { Translations } from '@railside/domain/core';
import type { OrderStatus, PackPrice } from '@railside/domain/orders';
import { sql } from 'drizzle-orm';
import { bigint, index, integer, jsonb, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { userId } from '../../accounts/tables.ts';
import { instant, primaryId } from '../../platform/db/columns.ts';

/** One for each currency, so that a change of `RAILSIDE_CURRENCY` never relabels a price. */
export const priceLists = pgTable('price_lists', {
  currency: text().primaryKey(),
  prices: jsonb().$type<PackPrice[]>().notNull(),
  instructions: jsonb().$type<Translations>().notNull(),
});

export const orders = pgTable(
  'orders',
  {
    id: primaryId(),
    riderId: userId(),
    reference: text().notNull().unique(),
    packId: text().notNull(),
    credits: integer().notNull(),
    amountMinor: bigint({ mode: 'number' }).notNull(),
    currency: text()
      .notNull()
      .references(() => priceLists.currency),
    status: text().$type<OrderStatus>().notNull().default('waiting'),
    reason: text(),
    createdAt: instant().notNull(),
    closedAt: instant(),
  },
  (t) => [
    index().on(t.riderId),
    index().on(t.closedAt),
    index().on(t.status, t.createdAt, t.id),
    uniqueIndex('orders_one_waiting_for_a_pack')
      .on(t.riderId, t.packId)
      .where(sql`${t.status} = 'waiting'`),
  ],
);
export type OrderRow = typeof orders.$inferSelect;
