import { randomUUID } from 'node:crypto';
import { statusApi } from '@railside/domain/status';
import { CREDIT_PACKS, walletApi } from '@railside/domain/wallet';
import { describe, expect, test } from 'vitest';
import { testLesson } from '../testing/lessons.ts';
import { testProvider } from '../testing/providers.ts';
import { startTestServer } from '../testing/server.ts';
import { captureHold } from './ledger.ts';
import { payoutBatches, payouts } from './payouts/tables.ts';

const server = await startTestServer();

const receiptFor = (packId: string): { body: { receipt: string } } => ({
  body: { receipt: `${packId}:${randomUUID()}` },
});

describe('top-ups', () => {
  test('each pack on sale credits its amount', async () => {
    const rider = await server.user('rider');
    const { items } = await rider.call(walletApi.packs);
    expect(items).toEqual(CREDIT_PACKS);
    let total = 0;
    for (const { id, credits } of items) {
      total += credits;
      expect(await rider.call(walletApi.topUp, receiptFor(id))).toEqual({
        balance: total,
        held: 0,
        available: total,
      });
    }
  });

  test('a receipt sent many times at once credits once', async () => {
    const rider = await server.user('rider');
    const purchase = receiptFor('credits_50');
    await Promise.all(Array.from({ length: 8 }, () => rider.call(walletApi.topUp, purchase)));
    expect(await rider.call(walletApi.wallet)).toMatchObject({ available: 50 });
  });

  test("another rider's receipt is refused", async () => {
    const [buyer, other] = [await server.user('rider'), await server.user('rider')];
    const purchase = receiptFor('credits_50');
    await buyer.call(walletApi.topUp, purchase);
    await expect(other.call(walletApi.topUp, purchase)).rejects.toMatchObject({
      code: 'receipt_used',
    });
    expect(await other.call(walletApi.wallet)).toMatchObject({ balance: 0 });
  });

  test('a receipt for no pack is refused', async () => {
    const rider = await server.user('rider');
    await expect(rider.call(walletApi.topUp, receiptFor('credits_9999'))).rejects.toMatchObject({
      status: 422,
      code: 'bad_receipt',
    });
  });

  test('a real deployment accepts no stand-in receipt', async () => {
    const real = await startTestServer({ demo: false });
    const rider = await real.user('rider');
    expect(await real.anonymous.call(statusApi.info)).toMatchObject({ billing: false });
    await expect(rider.call(walletApi.topUp, receiptFor('credits_50'))).rejects.toMatchObject({
      status: 409,
      code: 'billing_off',
    });
  });
});

test('history pages from the newest entry, and names the other person to each side', async () => {
  const rider = await server.user('rider', { credits: 100, displayName: 'A rider' });
  const provider = await testProvider(server, { displayName: 'A coach' });
  const lesson = await testLesson(server, rider, provider);
  expect(await rider.call(walletApi.wallet)).toEqual({ balance: 100, held: 40, available: 60 });
  await captureHold(server.ctx, lesson.id, provider.id);

  const first = await rider.call(walletApi.history, { query: { limit: 2 } });
  const rest = await rider.call(walletApi.history, { query: { cursor: first.nextCursor ?? '' } });
  expect([...first.items, ...rest.items]).toMatchObject([
    { type: 'capture', credits: 40, refId: lesson.id, withName: 'A coach' },
    { type: 'hold', credits: 40, refKind: 'lesson' },
    { type: 'topup', credits: 100, withName: null },
  ]);
  expect(await provider.call(walletApi.history, { query: {} })).toMatchObject({
    items: [{ type: 'earning', credits: 32, withName: 'A rider' }],
    nextCursor: null,
  });
  expect(await provider.call(walletApi.earnings)).toMatchObject({ pending: 32, paidOut: 0 });
});

test('earnings count sent payouts as paid, unsent ones as on their way, and failed ones as neither', async () => {
  const provider = await testProvider(server);
  const weeks = [
    { week: '2026-01-05', status: 'sent', credits: 50 },
    { week: '2026-01-12', status: 'sent', credits: 60 },
    { week: '2026-01-19', status: 'failed', credits: 70 },
    { week: '2026-01-26', status: 'pending', credits: 80 },
  ] as const;
  const common = {
    providerId: provider.id,
    creditValueMinor: 1,
    currency: 'USD',
    createdAt: server.clock.now(),
  };
  await server.ctx.db.insert(payoutBatches).values(weeks.map(({ week }) => ({ week })));
  await server.ctx.db
    .insert(payouts)
    .values(weeks.map((week) => ({ ...week, ...common, amountMinor: week.credits })));
  expect(await provider.call(walletApi.earnings)).toMatchObject({ paidOut: 110, onTheWay: 80 });
});
