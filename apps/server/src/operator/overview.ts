import { DAY, later } from '@railside/domain/core';
import type { Overview, WeekFigures } from '@railside/domain/operator';
import { payoutWeek } from '@railside/domain/payouts';
import type { LedgerRefKind } from '@railside/domain/wallet';
import { and, count, eq, gt, gte, isNull, lt, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables.ts';
import { lessons } from '../lessons/tables.ts';
import type { Context } from '../platform/context.ts';
import { only } from '../platform/db/database.ts';
import { countDeadJobs } from '../platform/jobs/jobs.ts';
import { providerProfiles } from '../providers/tables.ts';
import { reports } from '../safety/tables.ts';
import { orders } from '../wallet/orders/tables.ts';
import { payouts } from '../wallet/payouts/tables.ts';
import { ledgerEntries, wallets } from '../wallet/tables.ts';
import { whatIsMissing } from './setup.ts';

const WEEK = 7 * DAY;

function total(column: PgColumn, where: SQL = sql`true`): SQL<number> {
  return sql`coalesce(sum(${column}) filter (where ${where}), 0)`.mapWith(Number);
}

/** Each query reads one week of an index, however long the history is. */
async function figuresOfWeek({ db }: Context, during: Date): Promise<WeekFigures> {
  const week = payoutWeek(during);
  const monday = new Date(week);
  const inWeek = (at: PgColumn) => and(gte(at, monday), lt(at, later(monday, WEEK)));

  const takings = await db
    .select({ currency: orders.currency, amountMinor: total(orders.amountMinor), orders: count() })
    .from(orders)
    .where(and(eq(orders.status, 'paid'), inWeek(orders.closedAt)))
    .groupBy(orders.currency)
    .orderBy(orders.currency);
  const topUps = await db
    .select({ refKind: ledgerEntries.refKind, credits: total(ledgerEntries.credits) })
    .from(ledgerEntries)
    .where(and(sql`${ledgerEntries.type} = 'topup'`, inWeek(ledgerEntries.createdAt)))
    .groupBy(ledgerEntries.refKind);
  const endings = await db
    .select({ reason: sql<string>`${lessons.reason}`, lessons: count() })
    .from(lessons)
    .where(inWeek(lessons.settledAt))
    .groupBy(lessons.reason);

  const added = (kind: LedgerRefKind): number =>
    topUps.find(({ refKind }) => refKind === kind)?.credits ?? 0;
  return {
    week,
    takings,
    credits: { ordered: added('order'), inStores: added('receipt'), granted: added('grant') },
    lessons: Object.fromEntries(endings.map((ending) => [ending.reason, ending.lessons])),
  };
}

async function creditsNow({ db }: Context): Promise<Overview['credits']> {
  const spendable = isNull(users.deletedAt);
  return only(
    await db
      .select({
        available: total(wallets.available, spendable),
        held: total(wallets.held, spendable),
        // One provider's debt is not taken from what another is owed.
        owed: total(wallets.pending, gt(wallets.pending, 0)),
      })
      .from(wallets)
      .innerJoin(users, eq(users.id, wallets.userId)),
  );
}

export async function overview(ctx: Context): Promise<Overview> {
  const { db } = ctx;
  const now = ctx.clock.now();
  return {
    // Without parameters, so that a prepared statement's plan can use the partial indexes.
    waiting: {
      applications: await db.$count(providerProfiles, sql`status = 'pending'`),
      reports: await db.$count(reports, sql`status = 'open'`),
      orders: await db.$count(orders, sql`status = 'waiting'`),
      payouts: await db.$count(payouts, sql`status = 'pending'`),
    },
    deadJobs: await countDeadJobs(ctx),
    thisWeek: await figuresOfWeek(ctx, now),
    lastWeek: await figuresOfWeek(ctx, later(now, -WEEK)),
    credits: await creditsNow(ctx),
    missing: await whatIsMissing(ctx),
  };
}
