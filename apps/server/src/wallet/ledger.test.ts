import { randomUUID } from 'node:crypto';
import { LEDGER_EFFECTS, providerEarning } from '@railside/domain/wallet';
import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { databaseError } from '../platform/db/database.ts';
import { startTestServer } from '../testing/server.ts';
import {
  appendEntry,
  balancesOf,
  captureHold,
  holdCredits,
  refundCapture,
  releaseHold,
} from './ledger.ts';

const server = await startTestServer();
const { ctx } = server;
const entry = (userId, credits, refId = randomUUID()) => ({
  userId,
  credits,
  refKind: 'critique',
  refId,
});
const faultOf = (work) =>
  work.then(
    () => 'allowed',
    (error) => databaseError(error)?.message,
  );

it('rounds a provider’s 80% down', () => {
  expect([1, 2, 19, 20, 500].map(providerEarning)).toEqual([0, 1, 15, 16, 400]);
});

it('never overdraws a wallet under twenty holds at once', async () => {
  const rider = await server.user('rider', { credits: 50 });
  const tries = await Promise.allSettled(
    Array.from({ length: 20 }, () => holdCredits(ctx, entry(rider.id, 20))),
  );
  const refusals = tries
    .filter(({ status }) => status === 'rejected')
    .map(({ reason }) => reason.code);
  expect(refusals).toEqual(Array(18).fill('not_enough_credits'));
  expect(await balancesOf(ctx, rider.id)).toEqual({ available: 10, held: 40, pending: 0 });
});

it('resolves a hold once, and refunds only a capture, once', async () => {
  const [rider, provider] = [
    await server.user('rider', { credits: 50 }),
    await server.user('provider'),
  ];
  const hold = entry(rider.id, 20);
  await holdCredits(ctx, hold);
  const settled = { code: 'already_settled' };
  await expect(refundCapture(ctx, hold.refId)).rejects.toMatchObject(settled);
  await captureHold(ctx, hold.refId, provider.id);
  await expect(releaseHold(ctx, hold.refId)).rejects.toMatchObject(settled);
  expect(await balancesOf(ctx, provider.id)).toMatchObject({ pending: 16 });
  await refundCapture(ctx, hold.refId);
  await expect(refundCapture(ctx, hold.refId)).rejects.toMatchObject(settled);
  expect(await balancesOf(ctx, rider.id)).toMatchObject({ available: 50, held: 0 });
  expect(await balancesOf(ctx, provider.id)).toMatchObject({ pending: 0 });
});

it('moves a wallet in the database as the rules say', async () => {
  const { id } = await server.user('rider', { credits: 100 });
  const expected = await balancesOf(ctx, id);
  for (const types of [
    'topup hold release',
    'hold capture refund earning reversal',
    'payout payout_returned',
  ]) {
    const item = entry(id, 7);
    for (const type of types.split(' ')) {
      await appendEntry(ctx, { ...item, type });
      for (const [balance, sign] of Object.entries(LEDGER_EFFECTS[type]))
        expected[balance] += 7 * sign;
      expect(await balancesOf(ctx, id)).toEqual(expected);
    }
  }
});

it('is guarded by the database against code that skips the checks', async () => {
  const { id } = await server.user('rider', { credits: 10 });
  expect(await faultOf(appendEntry(ctx, { ...entry(id, 11), type: 'hold' }))).toMatch(
    'wallet_not_overdrawn',
  );
  expect(await faultOf(appendEntry(ctx, { ...entry(id, 5), type: 'refund' }))).toMatch(
    'needs its matching capture',
  );
  for (const statement of ['update ledger_entries set credits = 0', 'delete from ledger_entries']) {
    expect(await faultOf(ctx.db.execute(sql.raw(statement)))).toMatch('append-only');
  }
});
