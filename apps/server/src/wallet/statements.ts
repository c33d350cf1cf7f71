import type { Page, PageQuery } from '@railside/domain/core';
import type { Earnings, LedgerLine, Wallet } from '@railside/domain/wallet';
import { and, eq, sum } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import type { Answer } from '../platform/http/endpoint.ts';
import { pageBy } from '../platform/db/paging.ts';
import type { Caller } from '../platform/subject.ts';
import { disputedEarnings, totalCredits } from './disputed.ts';
import { itemsOf } from './items.ts';
import { balancesOf } from './ledger.ts';
import { payouts } from './payouts/tables.ts';
import { ledgerEntries } from './tables.ts';

export async function walletOf(ctx: Context, userId: string): Promise<Wallet> {
  const { available, held } = await balancesOf(ctx, userId);
  return { balance: available + held, held, available };
}

export async function earningsOf(ctx: Context, providerId: string): Promise<Earnings> {
  const { pending } = await balancesOf(ctx, providerId);
  const totals = await ctx.db
    .select({ status: payouts.status, credits: sum(payouts.credits).mapWith(Number) })
    .from(payouts)
    .where(eq(payouts.providerId, providerId))
    .groupBy(payouts.status);
  const credits = new Map(totals.map((total) => [total.status, total.credits]));
  return {
    pending,
    disputed: totalCredits(await disputedEarnings(ctx, providerId)),
    onTheWay: credits.get('pending') ?? 0,
    paidOut: credits.get('sent') ?? 0,
    creditValueMinor: ctx.config.RAILSIDE_CREDIT_VALUE,
    currency: ctx.config.RAILSIDE_CURRENCY,
  };
}

export async function historyOf(
  ctx: Context,
  user: Caller,
  query: PageQuery,
): Promise<Page<Answer<LedgerLine>>> {
  const pager = pageBy(query, 'desc', ledgerEntries.id);
  const rows = await ctx.db
    .select()
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.userId, user.id), pager.after))
    .orderBy(...pager.orderBy)
    .limit(pager.limit);
  const { items, nextCursor } = pager.page(rows, ({ id }) => [id]);
  const work = await itemsOf(ctx, user.id, items);
  const disputed = new Set((await disputedEarnings(ctx, user.id)).map(({ id }) => id));
  return {
    items: items.map((entry) => ({
      ...entry,
      id: String(entry.id),
      withName: work.get(entry.refId)?.other.displayName ?? null,
      ending: entry.type === 'release' ? work.get(entry.refId)?.ending : undefined,
      disputed: disputed.has(entry.id),
    })),
    nextCursor,
  };
}
