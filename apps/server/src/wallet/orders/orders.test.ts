import { DAY } from '@railside/domain/core';
import { notificationsApi } from '@railside/domain/notifications';
import { operatorApi } from '@railside/domain/operator';
import { MAX_ORDERS_A_DAY, ordersApi, printedReference } from '@railside/domain/orders';
import { eq } from 'drizzle-orm';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { removeAccount } from '../../accounts/deletion.ts';
import { AWKWARD_TEXT, REASON, withKey } from '../../testing/market.ts';
import { startTestServer } from '../../testing/server.ts';
import { auditBooks } from '../audit.ts';
import { balancesOf } from '../ledger.ts';
import { packsOnSale } from './prices.ts';
import { orders } from './tables.ts';

const server = await startTestServer({ demo: false, environment: { RAILSIDE_CURRENCY: 'EUR' } });
const { ctx } = server;
const [operator, colleague] = [await server.user('admin'), await server.user('admin')];
const instructions = { en: AWKWARD_TEXT, es: '' };
const pack = { packId: 'credits_50', amountMinor: 5500, currency: 'EUR' };
const unpriced = await (await server.user('rider')).call(ordersApi.shop);

const sell = (prices = [pack], texts = instructions) =>
  operator.call(operatorApi.setPriceList, {
    body: { currency: 'EUR', prices, instructions: texts },
  });
const refusal = (attempt) => attempt.then(() => 'done').catch(({ code }) => code);

async function placed(displayName?: string) {
  const rider = await server.user('rider', { displayName });
  const order = await rider.call(ordersApi.place, { body: pack });
  const params = { id: order.id };
  return {
    rider,
    order,
    params,
    confirm: (by = operator, extras = {}) =>
      by.call(operatorApi.confirmOrder, { params, body: {}, ...extras }),
    cancel: () => rider.call(ordersApi.cancel, { params }),
    credits: async () => (await balancesOf(ctx, rider.id)).available,
    status: async () => (await operator.call(operatorApi.order, { params })).status,
  };
}

beforeEach(() => sell());
afterEach(async () => expect((await auditBooks(ctx.db)).faults).toEqual([]));

it('sells nothing without prices and instructions, or in another currency', async () => {
  expect(unpriced).toEqual({ packs: [], orders: [] });
  expect(await refusal(sell([pack], { en: ' ', es: '' }))).toBe('no_instructions');
  const inYen = { ...ctx, config: { ...ctx.config, RAILSIDE_CURRENCY: 'JPY' } };
  expect(await packsOnSale(inYen)).toEqual([]);
  await sell([]);
  expect(await refusal(placed())).toBe('pack_not_on_sale');
});

it('orders only at the price that was seen, and keeps that price', async () => {
  const { rider, order, confirm, credits } = await placed();
  const dearer = { ...pack, amountMinor: 6000 };
  const moved = { en: 'A new bank.', es: '' };
  await sell([dearer], moved);
  expect(await refusal(placed())).toBe('pack_price_changed');
  expect(await refusal(rider.call(ordersApi.place, { body: dearer }))).toBe('order_waiting');
  expect(await rider.call(ordersApi.shop)).toMatchObject({
    packs: [{ credits: 50, amountMinor: 6000 }],
    orders: [{ id: order.id, amountMinor: 5500, instructions: moved }],
  });
  await confirm();
  expect(await credits()).toBe(50);
});

it('gives two devices one order, and a late repeat the order that was already paid', async () => {
  const rider = await server.user('rider');
  const first = { body: pack, ...withKey() };
  const inputs = [first, { body: pack }, { body: pack, ...withKey() }];
  const [order, ...others] = await Promise.all(inputs.map((i) => rider.call(ordersApi.place, i)));
  expect(others).toEqual([order, order]);
  await operator.call(operatorApi.confirmOrder, { params: { id: order.id }, body: {} });
  expect((await rider.call(ordersApi.place, first)).id).toBe(order.id);
  expect((await rider.call(ordersApi.shop)).orders).toEqual([]);
  expect((await rider.call(ordersApi.place, { body: pack })).reference).not.toBe(order.reference);
});

it('credits, tells and logs once when two operators confirm at once', async () => {
  const { rider, order, confirm, credits } = await placed();
  const tries = [operator, colleague, operator, colleague].map((by) => refusal(confirm(by)));
  expect((await Promise.all(tries)).sort()).toEqual(['done', ...Array(3).fill('order_paid')]);
  expect(await credits()).toBe(50);
  expect((await rider.call(notificationsApi.list)).items).toMatchObject([
    { body: '50 credits were added to your wallet.' },
  ]);
  const { items } = await operator.call(operatorApi.actions);
  expect(items.filter(({ refId }) => refId === order.id)).toMatchObject([
    { action: 'confirm_order', credits: 50, note: `${order.reference}, 55.00 EUR` },
  ]);
});

it('answers the repeat of a confirmation whose answer was lost', async () => {
  const { confirm, credits } = await placed();
  const key = withKey();
  await confirm(operator, key);
  await confirm(operator, key);
  expect(await credits()).toBe(50);
});

it('credits a cancelled order only for an operator who knows of the cancellation', async () => {
  const { confirm, cancel, credits } = await placed();
  await cancel();
  await cancel();
  expect(await refusal(confirm())).toBe('order_cancelled');
  expect(await credits()).toBe(0);
  await confirm(operator, { body: { thoughCancelled: true } });
  expect(await refusal(cancel())).toBe('order_paid');
  expect(await credits()).toBe(50);
});

it("shows the operator's reason for two weeks, and erases it with the account", async () => {
  const { rider, params } = await placed();
  await operator.call(operatorApi.cancelOrder, { params, body: { note: REASON } });
  await server.advance(14 * DAY - 1);
  expect((await rider.call(ordersApi.shop)).orders).toMatchObject([{ reason: REASON }]);
  await server.advance(1);
  expect((await rider.call(ordersApi.shop)).orders).toEqual([]);
  await removeAccount(ctx, { id: rider.id, role: 'rider' });
  expect(await operator.call(operatorApi.order, { params })).toMatchObject({
    reason: null,
    email: null,
  });
});

it('never credits a deleted account', async () => {
  const { rider, confirm, status } = await placed();
  await removeAccount(ctx, { id: rider.id, role: 'rider' });
  const anyway = { body: { thoughCancelled: true } };
  expect(await refusal(confirm(operator, anyway))).toBe('rider_deleted');
  expect(await status()).toBe('cancelled');
});

it('lets one side win when a confirmation meets a cancellation or a deletion', async () => {
  for (let round = 0; round < 10; round++) {
    const { rider, confirm, cancel, credits, status } = await placed();
    const leave = () => removeAccount(ctx, { id: rider.id, role: 'rider' });
    const answers = await Promise.all([confirm(), round % 2 ? cancel() : leave()].map(refusal));
    expect([
      ['done', round % 2 ? 'order_paid' : 'done', 'paid', 50],
      [round % 2 ? 'order_cancelled' : 'rider_deleted', 'done', 'cancelled', 0],
    ]).toContainEqual([...answers, await status(), await credits()]);
  }
});

it('finds an order by a statement line, by part of its reference, or by its rider', async () => {
  const { rider, order, confirm } = await placed('Zoë Núñez');
  const find = async (q) =>
    (await operator.call(operatorApi.orders, { query: { q } })).items.map(({ id }) => id);
  const line = `TRANSFER Z NUNEZ ${printedReference(order.reference).toLowerCase()} 55,00`;
  for (const q of [line, order.reference.slice(-8), 'nunez', rider.email.toUpperCase()]) {
    expect(await find(q), q).toEqual([order.id]);
  }
  expect(await find('%')).toEqual([]);
  await confirm();
  expect([await find(line), await find('nunez')]).toEqual([[order.id], []]);
});

it("keeps a rider from others' orders, and limits their own", async () => {
  const { rider, cancel, params } = await placed();
  const stranger = await server.user('rider');
  expect(await refusal(stranger.call(ordersApi.cancel, { params }))).toBe('not_found');
  await cancel();
  for (let count = 1; count < MAX_ORDERS_A_DAY; count++) {
    const { id } = await rider.call(ordersApi.place, { body: pack });
    await rider.call(ordersApi.cancel, { params: { id } });
  }
  expect(await refusal(rider.call(ordersApi.place, { body: pack }))).toBe('too_many_attempts');
});

it('has the auditor find an order that differs from the ledger', async () => {
  const [unpaid, paid] = [await placed(), await placed()];
  await paid.confirm();
  const set = ({ order }, change) =>
    ctx.db.update(orders).set(change).where(eq(orders.id, order.id));
  for (const [which, wrong, right] of [
    [unpaid, { status: 'paid' }, { status: 'waiting' }],
    [paid, { status: 'cancelled' }, { status: 'paid' }],
    [paid, { credits: 100 }, { credits: 50 }],
  ]) {
    await set(which, wrong);
    const { faults } = await auditBooks(ctx.db);
    expect(faults).toEqual([`An order differs from its entry: ${which.order.id}`]);
    await set(which, right);
  }
});
