import { Refusal, notFound } from '@railside/domain/core';
import { and, eq } from 'drizzle-orm';
import type { Account } from '../../accounts/events.ts';
import { lockAccounts } from '../../accounts/locking.ts';
import { userById } from '../../accounts/users.ts';
import { notify, worded } from '../../notifications/notify.ts';
import type { Context } from '../../platform/context.ts';
import { only, transact } from '../../platform/db/database.ts';
import { announce } from '../../platform/realtime/announce.ts';
import { appendEntry } from '../ledger.ts';
import { orders, type OrderRow } from './tables.ts';

/** Locks the rider before the order, as a deletion does. With `riderId`, it must be theirs. */
async function lockUnpaid(tx: Context, id: string, riderId?: string): Promise<OrderRow> {
  const select = () => tx.db.select().from(orders).where(eq(orders.id, id));
  const [found] = await select();
  if (!found || (riderId && found.riderId !== riderId)) throw notFound('order');
  await lockAccounts(tx, riderId, found.riderId);
  const order = only(await select().for('update'));
  if (order.status !== 'paid') return order;
  throw new Refusal(409, 'order_paid', 'This order is already paid, and its credits were added.');
}

/** Money can arrive after a cancellation, but the operator must have seen that there was one. */
export function confirmOrder(ctx: Context, id: string, thoughCancelled = false): Promise<OrderRow> {
  return transact(ctx, async (tx) => {
    const order = await lockUnpaid(tx, id);
    const { riderId, credits } = order;
    if ((await userById(tx, riderId)).deletedAt) {
      throw new Refusal(409, 'rider_deleted', 'This account was deleted. Return any payment.');
    }
    if (order.status === 'cancelled' && !thoughCancelled) {
      const message =
        'This order has just been cancelled. If you keep the money, confirm it again.';
      throw new Refusal(409, 'order_cancelled', message);
    }
    await tx.db
      .update(orders)
      .set({ status: 'paid', reason: null, closedAt: tx.clock.now() })
      .where(eq(orders.id, id));
    await appendEntry(tx, { userId: riderId, type: 'topup', credits, refKind: 'order', refId: id });
    await notify(tx, riderId, {
      data: { kind: 'wallet' },
      text: worded('money.bought', { credits }),
    });
    return order;
  });
}

/** A rider cancels their own order, and an operator gives a reason. */
export function cancelOrder(
  ctx: Context,
  id: string,
  { riderId, reason }: { riderId?: string; reason?: string },
): Promise<OrderRow> {
  return transact(ctx, async (tx) => {
    const order = await lockUnpaid(tx, id, riderId);
    await tx.db
      .update(orders)
      .set({ status: 'cancelled', reason, closedAt: tx.clock.now() })
      .where(and(eq(orders.id, id), eq(orders.status, 'waiting')));
    await announce(tx, [order.riderId], 'wallet');
    return order;
  });
}

/** Orders stay, like the ledger, so that a payment can still be traced. A reason may be personal. */
export async function closeOrdersOf({ db, clock }: Context, { id }: Account): Promise<void> {
  const theirs = eq(orders.riderId, id);
  await db.update(orders).set({ reason: null }).where(theirs);
  await db
    .update(orders)
    .set({ status: 'cancelled', closedAt: clock.now() })
    .where(and(theirs, eq(orders.status, 'waiting')));
}
