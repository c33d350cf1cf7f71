import { DISCIPLINES, type Discipline } from '@railside/domain/core';
import type { Certificate, ProviderKind, ProviderStatus } from '@railside/domain/providers';
import { sql, type SQL } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { userId } from '../accounts/tables.ts';
import { instant } from '../platform/db/columns.ts';

/**
 * The condition for appearing in search. It is written without parameters, so that a prepared
 * statement's plan can use the partial index that has the same condition.
 */
export function listedIn(discipline?: Discipline): SQL {
  const teaches = discipline ? ` and '${discipline}' = any(disciplines)` : '';
  return sql.raw(`status = 'approved' and prices_set${teaches}`);
}

export const providerProfiles = pgTable(
  'provider_profiles',
  {
    userId: userId().primaryKey(),
    kind: text().$type<ProviderKind>().notNull(),
    disciplines: text().array().$type<Discipline[]>().notNull(),
    background: text().notNull(),
    credentials: text().notNull(),
    certificates: jsonb().$type<Certificate[]>().notNull().default([]),
    photoKey: uuid(),
    status: text().$type<ProviderStatus>().notNull(),
    statusReason: text(),
    checks: text(),
    critiquePrice: integer(),
    livePricePer30: integer('live_price_per_30'),
    pricesSet: boolean()
      .notNull()
      .generatedAlwaysAs(sql`critique_price is not null and live_price_per_30 is not null`),
    ratingSum: integer().notNull().default(0),
    ratingCount: integer().notNull().default(0),
    /** The average with three 4-star reviews added, so that one 5 doesn't outrank a long record. */
    rank: integer()
      .notNull()
      .generatedAlwaysAs(sql`(rating_sum + 12)::bigint * 10000 / (rating_count + 3)`),
    pageOn: boolean().notNull().default(false),
    /** The end of the public page's address, from when it is first turned on. */
    pageSlug: text(),
    appliedAt: instant().notNull(),
  },
  (t) => [
    index().on(t.status, t.appliedAt, t.userId),
    uniqueIndex('providers_by_page').on(t.pageSlug),
    ...[undefined, ...DISCIPLINES].map((discipline) =>
      index(`providers_listed_in_${discipline ?? 'any'}`)
        .on(t.rank, t.userId)
        .where(listedIn(discipline)),
    ),
  ],
);
