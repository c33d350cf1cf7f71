import { randomInt } from 'node:crypto';
import { DAY, Refusal } from '@railside/domain/core';
import {
  MAX_ORDERS_A_DAY,
  ORDER_NUMBERS,
  orderReference,
  type NewOrder,
} from '@railside/domain/orders';
import type { Money } from '@railside/domain/payouts';
import { and, eq } from 'drizzle-orm';
import { lockAccounts } from '../../accounts/locking.ts';
import type { Context } from '../../platform/context.ts';
import { transact } from '../../platform/db/database.ts';
import { throttle } from '../../platform/http/throttle.ts';
import { announce } from '../../platform/realtime/announce.ts';
import { packsOnSale } from './prices.ts';
import { orders, type OrderRow } from './tables.ts';

function isSamePrice(one: Money, other: Money): boolean {
  return one.amountMinor === other.amountMinor && one.currency === other.currency;
}

async function waitingOrder(
  tx: Context,
  riderId: string,
  seen: NewOrder,
): Promise<OrderRow | undefined> {
  const [order] = await tx.db
    .select()
    .from(orders)
    .where(
      and(
        eq(orders.riderId, riderId),
        eq(orders.packId, seen.packId),
        eq(orders.status, 'waiting'),
      ),
    );
  if (!order || isSamePrice(order, seen)) return order;
  const message = 'You have an order for this pack at an earlier price. Pay it or cancel it first.';
  throw new Refusal(409, 'order_waiting', message);
}

/** Nothing, if its reference is taken or another request has just ordered the pack. */
async function newOrder(
  tx: Context,
  riderId: string,
  seen: NewOrder,
): Promise<OrderRow | undefined> {
  const pack = (await packsOnSale(tx)).find(({ id }) => id === seen.packId);
  if (!pack) throw new Refusal(409, 'pack_not_on_sale', 'That pack is no longer on sale.');
  if (!isSamePrice(pack, seen)) {
    const now = { amountMinor: pack.amountMinor, currency: pack.currency };
    throw new Refusal(409, 'pack_price_changed', 'The price of that pack has changed.', now);
  }
  const reference = orderReference(randomInt(ORDER_NUMBERS));
  const [order] = await tx.db
    .insert(orders)
    .values({ ...seen, riderId, reference, credits: pack.credits, createdAt: tx.clock.now() })
    .onConflictDoNothing()
    .returning();
  if (order) {
    await throttle(tx, `order:${riderId}`, { tries: MAX_ORDERS_A_DAY, windowMs: DAY });
    await announce(tx, [riderId], 'wallet');
  }
  return order;
}

/** A rider has one waiting order for a pack, so a reload or a second device gets the same one. */
export function placeOrder(ctx: Context, riderId: string, seen: NewOrder): Promise<OrderRow> {
  return transact(ctx, async (tx) => {
    await lockAccounts(tx, riderId);
    for (;;) {
      const order = (await waitingOrder(tx, riderId, seen)) ?? (await newOrder(tx, riderId, seen));
      if (order) return order;
    }
  });
}
