import type { PayoutMethodKind, PayoutStatus } from '@railside/domain/payouts';
import { sql } from 'drizzle-orm';
import { bigint, date, index, integer, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { userId } from '../../accounts/tables.ts';
import { instant, primaryId } from '../../platform/db/columns.ts';

export const payoutBatches = pgTable('payout_batches', {
  week: date().primaryKey(),
  payouts: integer().notNull().default(0),
  credits: bigint({ mode: 'number' }).notNull().default(0),
});

export const payouts = pgTable(
  'payouts',
  {
    id: primaryId(),
    providerId: userId(),
    week: date()
      .notNull()
      .references(() => payoutBatches.week),
    credits: integer().notNull(),
    creditValueMinor: integer().notNull(),
    amountMinor: bigint({ mode: 'number' }).notNull(),
    currency: text().notNull(),
    status: text().$type<PayoutStatus>().notNull().default('pending'),
    createdAt: instant().notNull(),
  },
  (t) => [
    uniqueIndex().on(t.week, t.providerId),
    index().on(t.providerId, t.week),
    index('payouts_pending')
      .on(t.week)
      .where(sql`${t.status} = 'pending'`),
  ],
);

/** Whom to pay for a deleted account. The row goes once nothing more is owed. */
export const departedPayees = pgTable('departed_payees', {
  userId: userId().primaryKey(),
  displayName: text().notNull(),
  email: text().notNull(),
});

/** It outlasts the provider's account for as long as their row of `departedPayees` does. */
export const payoutMethods = pgTable('payout_methods', {
  userId: userId().primaryKey(),
  kind: text().$type<PayoutMethodKind>().notNull(),
  details: text().notNull(),
  changedAt: instant().notNull(),
});
