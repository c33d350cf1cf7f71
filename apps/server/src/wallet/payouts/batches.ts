import { Refusal, notFound } from '@railside/domain/core';
import { payableCredits, payoutWeek, type PayoutStatus } from '@railside/domain/payouts';
import { eq, gt } from 'drizzle-orm';
import { users } from '../../accounts/tables.ts';
import { notify } from '../../notifications/notify.ts';
import type { Context } from '../../platform/context.ts';
import { only, transact } from '../../platform/db/database.ts';
import { announce } from '../../platform/realtime/announce.ts';
import { disputedEarnings, totalCredits } from '../disputed.ts';
import { appendEntry } from '../ledger.ts';
import { wallets } from '../tables.ts';
import { payoutNotice } from './notices.ts';
import { forgetPaidPayees } from './payees.ts';
import { payoutBatches, payouts } from './tables.ts';

type PayoutRow = typeof payouts.$inferSelect;

async function dueNow(tx: Context): Promise<{ providerId: string; credits: number }[]> {
  const owed = await tx.db
    .select({ providerId: wallets.userId, pending: wallets.pending, deletedAt: users.deletedAt })
    .from(wallets)
    .innerJoin(users, eq(users.id, wallets.userId))
    .where(gt(wallets.pending, 0))
    .orderBy(wallets.userId)
    .for('update', { of: wallets });
  const disputed = Map.groupBy(await disputedEarnings(tx), ({ userId }) => userId);
  return owed
    .map(({ providerId, pending, deletedAt }) => ({
      providerId,
      credits: payableCredits({
        pending,
        disputed: totalCredits(disputed.get(providerId) ?? []),
        accountDeleted: deletedAt !== null,
      }),
    }))
    .filter(({ credits }) => credits > 0);
}

function postToLedger(
  tx: Context,
  type: 'payout' | 'payout_returned',
  { id, providerId, credits }: PayoutRow,
): Promise<boolean> {
  return appendEntry(tx, { userId: providerId, type, credits, refKind: 'payout', refId: id });
}

/** Makes this week's batch. `credits` is what this call paid: 0 if the batch already existed. */
export function runBatch(ctx: Context): Promise<{ week: string; credits: number }> {
  const createdAt = ctx.clock.now();
  const week = payoutWeek(createdAt);
  const { RAILSIDE_CREDIT_VALUE: creditValueMinor, RAILSIDE_CURRENCY: currency } = ctx.config;
  return transact(ctx, async (tx) => {
    const claim = await tx.db.insert(payoutBatches).values({ week }).onConflictDoNothing();
    if (claim.rowCount === 0) return { week, credits: 0 };
    const due = await dueNow(tx);
    // Rolling back leaves the week's one batch for later.
    if (due.length === 0) throw new Refusal(409, 'nobody_due', 'Nobody is due a payout yet.');

    for (const owed of due) {
      const terms = { creditValueMinor, currency, amountMinor: owed.credits * creditValueMinor };
      const payout = tx.db.insert(payouts).values({ ...owed, ...terms, week, createdAt });
      await postToLedger(tx, 'payout', only(await payout.returning()));
      await notify(tx, owed.providerId, payoutNotice('pending', owed.credits));
    }
    const credits = totalCredits(due);
    await tx.db
      .update(payoutBatches)
      .set({ payouts: due.length, credits })
      .where(eq(payoutBatches.week, week));
    return { week, credits };
  });
}

export function settlePayout(
  ctx: Context,
  id: string,
  status: Exclude<PayoutStatus, 'pending'>,
): Promise<PayoutRow> {
  return transact(ctx, async (tx) => {
    const [payout] = await tx.db.select().from(payouts).where(eq(payouts.id, id)).for('update');
    if (!payout) throw notFound('payout');
    if (payout.status !== 'pending') {
      throw new Refusal(409, 'payout_final', `This payout is already marked ${payout.status}.`);
    }
    await tx.db.update(payouts).set({ status }).where(eq(payouts.id, id));
    if (status === 'failed') await postToLedger(tx, 'payout_returned', payout);
    await forgetPaidPayees(tx, payout.providerId);
    await notify(tx, payout.providerId, payoutNotice(status, payout.credits));
    await announce(tx, [payout.providerId], 'wallet');
    return payout;
  });
}
