import type { LedgerRefKind, LedgerType } from '@railside/domain/wallet';
import { sql } from 'drizzle-orm';
import { bigserial, check, index, integer, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { userId } from '../accounts/tables.ts';
import { instant } from '../platform/db/columns.ts';

/** Append-only. The triggers of the wallet guards migration check each entry and keep `wallets`. */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    userId: userId(),
    type: text().$type<LedgerType>().notNull(),
    credits: integer().notNull(),
    refKind: text().$type<LedgerRefKind>().notNull(),
    refId: text().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [
    check('ledger_credits_not_negative', sql`${t.credits} >= 0`),
    index().on(t.userId, t.id),
    index('ledger_top_ups_by_time')
      .on(t.createdAt)
      .where(sql`${t.type} = 'topup'`),
    uniqueIndex('ledger_once_for_each_ref').on(t.refId, t.type),
    uniqueIndex('ledger_hold_resolves_once')
      .on(t.refId)
      .where(sql`${t.type} in ('capture', 'release')`),
  ],
);

/** Each user's running totals of the ledger. Only its trigger writes here. */
export const wallets = pgTable(
  'wallets',
  {
    userId: userId().primaryKey(),
    available: integer().notNull().default(0),
    held: integer().notNull().default(0),
    pending: integer().notNull().default(0),
  },
  (t) => [check('wallet_not_overdrawn', sql`${t.available} >= 0 and ${t.held} >= 0`)],
);
