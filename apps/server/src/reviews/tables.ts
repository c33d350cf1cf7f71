import type { ItemKind } from '@railside/domain/wallet';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { userId } from '../accounts/tables.ts';
import { instant, primaryId } from '../platform/db/columns.ts';

export const reviews = pgTable(
  'reviews',
  {
    id: primaryId(),
    riderId: userId(),
    providerId: userId(),
    itemId: uuid().notNull().unique(),
    itemKind: text().$type<ItemKind>().notNull(),
    stars: integer().notNull(),
    text: text().notNull(),
    edited: boolean().notNull().default(false),
    hidden: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (t) => [
    index().on(t.providerId, t.createdAt, t.id),
    index().on(t.riderId),
    check('reviews_stars', sql`stars between 1 and 5`),
  ],
);
