import { operatorApi as api } from '@railside/domain/operator';
import type { PriceList } from '@railside/domain/orders';
import { moneyText } from '@railside/domain/payouts';
import { serve, type Endpoint } from '../platform/http/endpoint.ts';
import { cancelOrder, confirmOrder } from '../wallet/orders/closing.ts';
import { findOrders, orderCase } from '../wallet/orders/lists.ts';
import { packsOnSale, priceList, setPriceList } from '../wallet/orders/prices.ts';
import type { Context } from '../platform/context.ts';
import { logged, type Deed } from './log.ts';

/** The log keeps each version, since the instructions say where riders' money goes. */
export async function setPrices(tx: Context, list: PriceList): Promise<Deed> {
  await setPriceList(tx, list);
  const prices = (await packsOnSale(tx)).map((pack) => `${pack.credits} for ${moneyText(pack)}`);
  const lines = [`${prices.join(', ') || 'Nothing on sale'}.`, ...Object.values(list.instructions)];
  return { action: 'set_prices', note: lines.join('\n').trim() };
}

export async function markPaid(tx: Context, id: string, thoughCancelled = false): Promise<Deed> {
  const order = await confirmOrder(tx, id, thoughCancelled);
  const { riderId: subjectId, credits } = order;
  const note = `${order.reference}, ${moneyText(order)}`;
  return { action: 'confirm_order', subjectId, refId: id, credits, note };
}

export const orderRoutes: Endpoint[] = [
  serve(api.priceList, async (ctx) => ({
    ...(await priceList(ctx)),
    creditValueMinor: ctx.config.RAILSIDE_CREDIT_VALUE,
  })),
  serve(api.setPriceList, async (ctx, { user, body }) => {
    await logged(ctx, user.id, (tx) => setPrices(tx, body));
  }),
  serve(api.orders, (ctx, { query }) => findOrders(ctx, query)),
  serve(api.order, (ctx, { params }) => orderCase(ctx, params.id)),
  serve(api.confirmOrder, async (ctx, { user, params, body }) => {
    await logged(ctx, user.id, (tx) => markPaid(tx, params.id, body.thoughCancelled));
  }),
  serve(api.cancelOrder, async (ctx, { user, params: { id }, body: { note } }) => {
    await logged(ctx, user.id, async (tx) => {
      const { riderId } = await cancelOrder(tx, id, { reason: note });
      return { action: 'cancel_order', subjectId: riderId, refId: id, note };
    });
  }),
];
