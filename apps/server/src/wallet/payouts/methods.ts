import type { PayoutMethod, PayoutMethodKind } from '@railside/domain/payouts';
import { eq } from 'drizzle-orm';
import { lockAccounts } from '../../accounts/locking.ts';
import { notify, worded } from '../../notifications/notify.ts';
import type { Context } from '../../platform/context.ts';
import { transact } from '../../platform/db/database.ts';
import { announce } from '../../platform/realtime/announce.ts';
import { payoutMethods } from './tables.ts';

const KIND_NAMES: Record<PayoutMethodKind, string> = {
  bank: 'Bank transfer',
  service: 'Payment app',
  other: 'Other',
};

/** One line that starts with words, so that no spreadsheet takes an account for a number. */
export function describeMethod({ kind, details }: PayoutMethod): string {
  return `${KIND_NAMES[kind]}: ${details.replace(/\s*[\r\n]\s*/g, ', ')}`;
}

export async function payoutMethodOf(ctx: Context, userId: string): Promise<PayoutMethod | null> {
  const [method] = await ctx.db
    .select({ kind: payoutMethods.kind, details: payoutMethods.details })
    .from(payoutMethods)
    .where(eq(payoutMethods.userId, userId));
  return method ?? null;
}

/** The provider is told, in case someone else has their password. A repeat changes nothing. */
export function setPayoutMethod(
  ctx: Context,
  userId: string,
  { kind, details }: PayoutMethod,
): Promise<void> {
  return transact(ctx, async (tx) => {
    await lockAccounts(tx, userId);
    const earlier = await payoutMethodOf(tx, userId);
    if (earlier?.kind === kind && earlier.details === details) return;
    const method = { kind, details, changedAt: tx.clock.now() };
    await tx.db
      .insert(payoutMethods)
      .values({ userId, ...method })
      .onConflictDoUpdate({ target: payoutMethods.userId, set: method });
    await notify(tx, userId, {
      data: { kind: 'earnings' },
      mail: { warning: true },
      text: worded('money.methodChanged'),
    });
    await announce(tx, [userId], 'wallet');
  });
}
