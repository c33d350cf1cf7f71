import { notFound, type Page, type PageQuery } from '@railside/domain/core';
import { majorUnits, type PayeePayout, type PayoutBatch } from '@railside/domain/payouts';
import { stringify } from 'csv-stringify/sync';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { users } from '../../accounts/tables.ts';
import type { Context } from '../../platform/context.ts';
import type { Answer } from '../../platform/http/endpoint.ts';
import { guardFormula } from '../../platform/formulas.ts';
import { pageBy } from '../../platform/db/paging.ts';
import { describeMethod } from './methods.ts';
import { departedPayees, payoutBatches, payoutMethods, payouts } from './tables.ts';

function selectBatches({ db }: Context) {
  const unsent = and(eq(payouts.week, payoutBatches.week), eq(payouts.status, 'pending'));
  return db
    .select({ ...getTableColumns(payoutBatches), pending: db.$count(payouts, unsent) })
    .from(payoutBatches);
}

export async function batchOf(ctx: Context, week: string): Promise<PayoutBatch> {
  const [batch] = await selectBatches(ctx).where(eq(payoutBatches.week, week));
  if (!batch) throw notFound('batch');
  return batch;
}

export async function listBatches(ctx: Context, query: PageQuery): Promise<Page<PayoutBatch>> {
  const pager = pageBy(query, 'desc', payoutBatches.week);
  const rows = await selectBatches(ctx)
    .where(pager.after)
    .orderBy(...pager.orderBy)
    .limit(pager.limit);
  return pager.page(rows, ({ week }) => [week]);
}

function selectPayouts({ db }: Context) {
  return db
    .select({
      ...getTableColumns(payouts),
      displayName: sql<string>`coalesce(${departedPayees.displayName}, ${users.displayName})`,
      email: sql<string>`coalesce(${departedPayees.email}, ${users.email})`,
      method: payoutMethods,
    })
    .from(payouts)
    .innerJoin(users, eq(users.id, payouts.providerId))
    .leftJoin(departedPayees, eq(departedPayees.userId, payouts.providerId))
    .leftJoin(
      payoutMethods,
      // Today's method says nothing of where an earlier payout went.
      and(eq(payoutMethods.userId, payouts.providerId), eq(payouts.status, 'pending')),
    );
}

type PayeeRow = Awaited<ReturnType<typeof selectPayouts>>[number];

function withPayTo({ method, ...payout }: PayeeRow): Answer<PayeePayout> {
  return {
    ...payout,
    payTo: method && describeMethod(method),
    payToChangedAt: method && method.changedAt.toISOString(),
  };
}

export async function listPayouts(
  ctx: Context,
  week: string,
  query: PageQuery,
): Promise<Page<Answer<PayeePayout>>> {
  const pager = pageBy(query, 'asc', payouts.providerId);
  const rows = await selectPayouts(ctx)
    .where(and(eq(payouts.week, week), pager.after))
    .orderBy(...pager.orderBy)
    .limit(pager.limit);
  return pager.page(rows.map(withPayTo), ({ providerId }) => [providerId]);
}

export async function batchCsv(ctx: Context, week: string): Promise<string> {
  await batchOf(ctx, week);
  const rows = await selectPayouts(ctx).where(eq(payouts.week, week)).orderBy(payouts.providerId);
  return stringify(
    rows.map(withPayTo).map((payout) => ({
      payout_id: payout.id,
      week,
      provider_id: payout.providerId,
      name: payout.displayName,
      email: payout.email,
      credits: payout.credits,
      amount: majorUnits(payout.amountMinor, payout.currency),
      currency: payout.currency,
      status: payout.status,
      pay_to: payout.payTo ?? '',
      pay_to_changed_at: payout.payToChangedAt ?? '',
    })),
    // Quoting keeps a `;` or a tab in a name from starting a new cell, where those separate cells.
    { header: true, bom: true, cast: { string: guardFormula }, quoted_string: true },
  );
}
