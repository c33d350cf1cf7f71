import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@railside/domain/core';
import { operatorApi } from '@railside/domain/operator';
import { ordersApi } from '@railside/domain/orders';
import { safetyApi } from '@railside/domain/safety';
import { walletApi } from '@railside/domain/wallet';
import { expect, it } from 'vitest';
import { removeAccount, secondErasure } from '../accounts/deletion.ts';
import { dueWork } from '../platform/tables.ts';
import { attend, testLesson } from '../testing/lessons.ts';
import { REASON, chargedLesson } from '../testing/market.ts';
import { testProvider } from '../testing/providers.ts';
import { startTestServer } from '../testing/server.ts';

const small = { packId: 'credits_50', amountMinor: 5500, currency: 'USD' };
const large = { packId: 'credits_250', amountMinor: 24_999, currency: 'USD' };
const text = { en: REASON, es: '' };
const priceList = { currency: 'USD', prices: [small, large], instructions: text };

it('counts a fortnight that is worked out here on paper', async () => {
  const server = await startTestServer();
  server.clock.set('2031-03-02T23:59:59.999Z');
  const [operator, rider] = [await server.user('admin'), await server.user('rider')];
  const [coach, debtor] = [await testProvider(server), await testProvider(server)];
  await operator.call(operatorApi.setPriceList, { body: priceList });
  const order = (body) => rider.call(ordersApi.place, { body });
  const confirm = ({ id }) => operator.call(operatorApi.confirmOrder, { params: { id }, body: {} });

  // The last moment of the week before last, which counts in neither.
  await confirm(await order(large));

  await server.advance(1);
  await confirm(await order(small));
  await rider.call(walletApi.topUp, { body: { receipt: `credits_100:${randomUUID()}` } });
  const refunded = await chargedLesson(server, rider, debtor);
  await chargedLesson(server, rider, debtor);
  await operator.call(operatorApi.runBatch);
  await server.advance(7 * DAY - 1);
  await confirm(await order(small));
  const placedOnSunday = await order(large);

  await server.advance(1);
  await confirm(placedOnSunday);
  await rider.call(ordersApi.cancel, { params: await order(small) });
  await order(small);
  await order(large);
  const body = { kind: 'lesson', itemId: refunded, note: REASON };
  await operator.call(operatorApi.refund, { body });
  const taught = await testLesson(server, rider, coach);
  await attend(server, taught, { seats: ['coach', 'camera'], from: 0, to: 30, voice: true });
  await server.advance(HOUR);
  await testLesson(server, rider, coach, { startsInMin: 3000 });
  await rider.call(safetyApi.report, {
    body: { kind: 'lesson', targetId: taught.id, reason: REASON },
  });
  const leaver = await server.user('rider', { credits: 70 });
  await removeAccount(server.ctx, { id: leaver.id, role: 'rider' });
  for (const status of ['pending', 'pending', 'pending', 'rejected']) {
    await testProvider(server, { status });
  }

  const { missing: _missing, ...figures } = await operator.call(operatorApi.overview);
  expect(figures).toEqual({
    waiting: { applications: 3, reports: 1, orders: 2, payouts: 1 },
    deadJobs: [],
    lastWeek: {
      week: '2031-03-03',
      takings: [{ currency: 'USD', amountMinor: 11_000, orders: 2 }],
      credits: { ordered: 100, inStores: 100, granted: 0 },
      lessons: { rider_cancelled_late: 2 },
    },
    thisWeek: {
      week: '2031-03-10',
      takings: [{ currency: 'USD', amountMinor: 24_999, orders: 1 }],
      credits: { ordered: 250, inStores: 0, granted: 70 },
      lessons: { given: 1 },
    },
    // 700 bought, less three lessons at 40, plus one refund, less one hold. The debtor stands at −32.
    credits: { available: 580, held: 40, owed: 32 },
  });
});

it('lists failed jobs until they are retried, and each gap until it is filled', async () => {
  const environment = { RAILSIDE_CONTACT: 'help@example.com' };
  const server = await startTestServer({ demo: false, environment });
  const operator = await server.user('admin');
  const read = () => operator.call(operatorApi.overview);
  const gaps = async () => (await read()).missing.map(({ step }) => step);

  expect(await gaps()).toEqual(['relay', 'mail', 'prices', 'terms', 'receipts', 'push']);
  await operator.call(operatorApi.setPriceList, { body: priceList });
  await operator.call(operatorApi.publishTerms, { body: { terms: text, privacy: text } });
  expect(await gaps()).toEqual(['relay', 'mail', 'receipts', 'push']);

  const { kind, queue } = secondErasure;
  const now = server.clock.now();
  const payload = { userId: (await server.user('rider')).id };
  const job = { kind, queue: queue.name, payload, dueAt: now };
  const dead = { ...job, deadAt: now, lastError: REASON };
  await server.ctx.db.insert(dueWork).values([job, dead, dead]);
  expect((await read()).deadJobs).toEqual([{ kind, jobs: 2, error: REASON }]);
  await operator.call(operatorApi.retryJobs, { body: { kind } });
  expect((await read()).deadJobs).toEqual([]);
  expect((await operator.call(operatorApi.actions)).items[0].note).toBe(`${kind}: 2`);
});
