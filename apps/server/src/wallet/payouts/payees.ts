import { and, eq, gt, notExists } from 'drizzle-orm';
import { userById } from '../../accounts/users.ts';
import type { Context } from '../../platform/context.ts';
import type { Subject } from '../../platform/subject.ts';
import { wallets } from '../tables.ts';
import { departedPayees, payouts } from './tables.ts';

/** Drops the name and email of deleted accounts, or of one, to whom nothing more is owed. */
export async function forgetPaidPayees({ db }: Context, userId?: string): Promise<void> {
  const owed = and(eq(wallets.userId, departedPayees.userId), gt(wallets.pending, 0));
  const unsent = and(eq(payouts.providerId, departedPayees.userId), eq(payouts.status, 'pending'));
  await db
    .delete(departedPayees)
    .where(
      and(
        userId ? eq(departedPayees.userId, userId) : undefined,
        notExists(db.select().from(wallets).where(owed)),
        notExists(db.select().from(payouts).where(unsent)),
      ),
    );
}

export const finalPayouts: Subject = {
  async beforeErasure(ctx, { id, role }) {
    if (role !== 'provider') return;
    const { displayName, email } = await userById(ctx, id);
    await ctx.db.insert(departedPayees).values({ userId: id, displayName, email });
  },
  eraseUser: (ctx, { id }) => forgetPaidPayees(ctx, id),
  tidy: (ctx) => forgetPaidPayees(ctx),
};
