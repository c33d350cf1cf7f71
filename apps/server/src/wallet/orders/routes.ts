import { ordersApi } from '@railside/domain/orders';
import { erasureDue } from '../../accounts/events.ts';
import { on } from '../../platform/events.ts';
import { serve } from '../../platform/http/endpoint.ts';
import type { Subject } from '../../platform/subject.ts';
import { cancelOrder, closeOrdersOf } from './closing.ts';
import { shopFor } from './lists.ts';
import { placeOrder } from './placing.ts';

export const creditOrders: Subject = {
  routes: [
    serve(ordersApi.shop, (ctx, { user }) => shopFor(ctx, user.id)),
    serve(ordersApi.place, (ctx, { user, body }) => placeOrder(ctx, user.id, body)),
    serve(ordersApi.cancel, async (ctx, { user, params }) => {
      await cancelOrder(ctx, params.id, { riderId: user.id });
    }),
  ],
  listeners: [on(erasureDue, closeOrdersOf)],
};
