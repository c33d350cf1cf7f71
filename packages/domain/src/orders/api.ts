import { idParams, route } from '../core/index.ts';
import { newOrderSchema, orderSchema, shopSchema } from './schemas.ts';

/** Only the web app imports this: the app stores forbid other ways to pay in their builds. */
export const ordersApi = {
  shop: route({
    method: 'GET',
    path: '/wallet/shop',
    summary: "The packs that can be ordered, and the rider's open orders with how to pay",
    access: 'rider',
    response: shopSchema,
  }),
  place: route({
    method: 'POST',
    path: '/wallet/orders',
    summary: 'Order a pack at the price seen. While an order for it waits, that one is the answer',
    access: 'rider',
    body: newOrderSchema,
    response: orderSchema,
    idempotent: true,
  }),
  cancel: route({
    method: 'POST',
    path: '/wallet/orders/:id/cancel',
    summary: 'Cancel an order that has not been paid',
    access: 'rider',
    params: idParams,
  }),
};
