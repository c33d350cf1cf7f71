import type { Page, PageQuery } from '@railside/domain/core';
import type { Earnings, LedgerLine, LedgerRefKind, Wallet } from '@railside/domain/wallet';
import { and, eq, inArray, sum } from 'drizzle-orm';
import { users } from '../accounts/tables.ts';
import { critiqueRequests } from '../critiques/tables.ts';
import { lessons } from '../lessons/tables.ts';
import type { Context } from '../platform/context.ts';
import type { Answer } from '../platform/endpoint.ts';
import { pageBy } from '../platform/paging.ts';
import type { Caller } from '../platform/subject.ts';
import { balancesOf, type LedgerEntry } from './ledger.ts';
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
    onTheWay: credits.get('pending') ?? 0,
    paidOut: credits.get('sent') ?? 0,
    creditValueMinor: ctx.config.RAILSIDE_CREDIT_VALUE,
    currency: ctx.config.RAILSIDE_CURRENCY,
  };
}

const ITEM_TABLES = [
  ['critique', critiqueRequests],
  ['lesson', lessons],
] as const satisfies [LedgerRefKind, unknown][];

/** The other person in each critique and lesson of a page, by the item's id. */
async function otherPeople(
  ctx: Context,
  user: Caller,
  entries: LedgerEntry[],
): Promise<Map<string, string>> {
  const names = new Map<string, string>();
  for (const [kind, table] of ITEM_TABLES) {
    const ids = entries.filter(({ refKind }) => refKind === kind).map(({ refId }) => refId);
    if (ids.length === 0) continue;
    const rows = await ctx.db
      .select({ id: table.id, name: users.displayName })
      .from(table)
      .innerJoin(users, eq(users.id, user.role === 'rider' ? table.providerId : table.riderId))
      .where(inArray(table.id, ids));
    for (const { id, name } of rows) names.set(id, name);
  }
  return names;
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
  const names = await otherPeople(ctx, user, items);
  return {
    items: items.map((entry) => ({
      ...entry,
      id: String(entry.id),
      withName: names.get(entry.refId) ?? null,
    })),
    nextCursor,
  };
}
