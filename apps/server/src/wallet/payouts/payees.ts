import { and, eq, gt, inArray, notExists } from 'drizzle-orm';
import { erasureDue, deletionStarted, type Account } from '../../accounts/events.ts';
import { userById } from '../../accounts/users.ts';
import type { Context } from '../../platform/context.ts';
import { on } from '../../platform/events.ts';
import type { Subject } from '../../platform/subject.ts';
import { wallets } from '../tables.ts';
import { departedPayees, payoutMethods, payouts } from './tables.ts';

/** Drops the name, email and payout method of deleted accounts, or of one, to whom nothing more is owed. */
export async function forgetPaidPayees({ db }: Context, userId?: string): Promise<void> {
  const owed = and(eq(wallets.userId, departedPayees.userId), gt(wallets.pending, 0));
  const unsent = and(eq(payouts.providerId, departedPayees.userId), eq(payouts.status, 'pending'));
  const paid = db.$with('paid').as(
    db
      .delete(departedPayees)
      .where(
        and(
          userId ? eq(departedPayees.userId, userId) : undefined,
          notExists(db.select().from(wallets).where(owed)),
          notExists(db.select().from(payouts).where(unsent)),
        ),
      )
      .returning({ userId: departedPayees.userId }),
  );
  await db
    .with(paid)
    .delete(payoutMethods)
    .where(inArray(payoutMethods.userId, db.select().from(paid)));
}

async function keepPayee(tx: Context, { id, role }: Account): Promise<void> {
  if (role !== 'provider') return;
  const { displayName, email } = await userById(tx, id);
  await tx.db.insert(departedPayees).values({ userId: id, displayName, email });
}

export const finalPayouts: Subject = {
  listeners: [
    on(deletionStarted, keepPayee),
    on(erasureDue, (tx, { id }) => forgetPaidPayees(tx, id)),
  ],
  tidy: (ctx) => forgetPaidPayees(ctx),
};
