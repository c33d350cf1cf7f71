import { lessonsApi } from '@railside/domain/lessons';
import { operatorApi } from '@railside/domain/operator';
import { safetyApi } from '@railside/domain/safety';
import { walletApi } from '@railside/domain/wallet';
import { afterEach, expect, it } from 'vitest';
import { completedLesson } from '../testing/lessons.ts';
import { chargedLesson, REASON } from '../testing/market.ts';
import { testProvider } from '../testing/providers.ts';
import { startTestServer } from '../testing/server.ts';
import { auditBooks } from '../wallet/audit.ts';

const server = await startTestServer();
const operator = await server.user('admin');
afterEach(async () => expect((await auditBooks(server.ctx.db)).faults).toEqual([]));

async function cancelledLate() {
  const rider = await server.user('rider', { credits: 200 });
  const coach = await testProvider(server);
  const id = await chargedLesson(server, rider, coach);
  const waive = (lessonId = id) => coach.call(lessonsApi.waive, { params: { id: lessonId } });
  return { rider, coach, id, waive };
}

it('gives the fee back once, and closes the rider’s report', async () => {
  const { rider, coach, id, waive } = await cancelledLate();
  await rider.call(safetyApi.report, { body: { kind: 'lesson', targetId: id, reason: REASON } });
  const waived = { waived: true, refunded: true };
  expect(await Promise.all([waive(), waive()])).toMatchObject([waived, waived]);
  expect(await rider.call(walletApi.wallet)).toMatchObject({ available: 200 });
  expect(await coach.call(walletApi.earnings)).toMatchObject({ pending: 0, disputed: 0 });
  expect(await rider.call(safetyApi.myReport, { params: { id } })).toMatchObject({
    report: { status: 'refunded' },
  });
});

it('gives nothing twice when it races an operator’s refund', async () => {
  const { rider, id, waive } = await cancelledLate();
  const refund = operator.call(operatorApi.refund, {
    body: { kind: 'lesson', itemId: id, note: REASON },
  });
  const outcomes = await Promise.allSettled([waive(), refund]);
  expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { status: 409 } },
  ]);
  expect(await rider.call(walletApi.wallet)).toMatchObject({ available: 200 });
});

it('is only for a late cancellation', async () => {
  const { rider, coach, waive } = await cancelledLate();
  const { id } = await completedLesson(server, rider, coach);
  await expect(waive(id)).rejects.toMatchObject({ code: 'no_fee' });
});

it('waits, after a payout, until the coach has earned as much again', async () => {
  const { rider, coach, waive } = await cancelledLate();
  await chargedLesson(server, rider, coach);
  await operator.call(operatorApi.runBatch);
  await expect(waive()).rejects.toMatchObject({ code: 'fee_paid_out' });
  expect(await rider.call(walletApi.wallet)).toMatchObject({ available: 120 });
  await chargedLesson(server, rider, coach);
  await waive();
  expect(await coach.call(walletApi.earnings)).toMatchObject({ pending: 0 });
});
