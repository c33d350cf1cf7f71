import { DAY } from '@railside/domain/core';
import { notificationsApi } from '@railside/domain/notifications';
import { operatorApi } from '@railside/domain/operator';
import { payoutMethodApi } from '@railside/domain/payouts';
import { safetyApi } from '@railside/domain/safety';
import { walletApi } from '@railside/domain/wallet';
import { parse } from 'csv-parse/sync';
import { afterEach, expect, it } from 'vitest';
import { removeAccount } from '../../accounts/deletion.ts';
import { hashPassword } from '../../accounts/hashing.ts';
import { users } from '../../accounts/tables.ts';
import { AWKWARD_TEXT, REASON, chargedLesson } from '../../testing/market.ts';
import { testProvider } from '../../testing/providers.ts';
import { startTestServer } from '../../testing/server.ts';
import { auditBooks } from '../audit.ts';
import { balancesOf } from '../ledger.ts';
import { payoutMethodOf, setPayoutMethod } from './methods.ts';
import { departedPayees } from './tables.ts';

const server = await startTestServer({
  environment: { RAILSIDE_CREDIT_VALUE: '90', RAILSIDE_CURRENCY: 'EUR' },
});
const operator = await server.user('admin');
const rider = await server.user('rider', { credits: 2000 });

afterEach(async () => expect((await auditBooks(server.ctx.db)).faults).toEqual([]));

/** A provider who has earned 32 credits for each of `lessons`. */
async function earner(lessons: number, displayName?: string) {
  const provider = await testProvider(server, { displayName });
  const items: string[] = [];
  while (items.length < lessons) items.push(await chargedLesson(server, rider, provider));
  const owed = async () => (await balancesOf(server.ctx, provider.id)).pending;
  const lastTold = async () => (await provider.call(notificationsApi.list)).items[0]?.title;
  return { ...provider, items: items as [string, ...string[]], owed, lastTold };
}

async function nextBatch() {
  await server.advance(7 * DAY);
  const { week } = await operator.call(operatorApi.runBatch);
  const { items } = await operator.call(operatorApi.payouts, { params: { week }, query: {} });
  const to = ({ id }: { id: string }) => items.find(({ providerId }) => providerId === id);
  return { week, to };
}

function mark(payout: { id: string } | undefined, status: 'sent' | 'failed') {
  return operator.call(operatorApi.settlePayout, {
    params: { id: payout?.id ?? '' },
    body: { status },
  });
}

it('keeps the week free while nobody is due, then pays once however often it is run', async () => {
  const small = await earner(1);
  await expect(operator.call(operatorApi.runBatch)).rejects.toMatchObject({ code: 'nobody_due' });
  const due = await earner(2);
  const runs = await Promise.all([1, 2, 3].map(() => operator.call(operatorApi.runBatch)));
  for (const run of runs) expect(run).toMatchObject({ payouts: 1, pending: 1, credits: 64 });
  expect([await due.owed(), await small.owed()]).toEqual([0, 32]);
});

it('stores the value of a credit, returns a failed payout, and keeps both outcomes final', async () => {
  const provider = await earner(2);
  const failed = (await nextBatch()).to(provider);
  expect(failed).toMatchObject({ credits: 64, amountMinor: 5760, currency: 'EUR' });
  await mark(failed, 'failed');
  expect(await provider.owed()).toBe(64);
  await expect(mark(failed, 'sent')).rejects.toMatchObject({ code: 'payout_final' });

  const sent = (await nextBatch()).to(provider);
  await mark(sent, 'sent');
  await expect(mark(sent, 'failed')).rejects.toMatchObject({ code: 'payout_final' });
  expect(await provider.owed()).toBe(0);
});

it('leaves a reported earning out until the operator decides', async () => {
  const provider = await earner(3);
  const body = { kind: 'lesson', targetId: provider.items[0], reason: REASON } as const;
  const { id } = await rider.call(safetyApi.report, { body });
  expect((await nextBatch()).to(provider)?.credits).toBe(64);

  await chargedLesson(server, rider, provider);
  const dismissal = { outcome: 'dismissed', note: REASON } as const;
  await operator.call(operatorApi.decideReport, { params: { id }, body: dismissal });
  expect((await nextBatch()).to(provider)?.credits).toBe(64);
});

it('shows and tells a provider what a report holds back, until it is decided', async () => {
  const provider = await earner(2);
  const marked = async () =>
    (await provider.call(walletApi.history)).items.filter((line) => line.disputed);
  await server.advance(1);
  const body = { kind: 'lesson', targetId: provider.items[0], reason: REASON } as const;
  const { id } = await rider.call(safetyApi.report, { body });
  expect(await provider.call(walletApi.earnings)).toMatchObject({ pending: 64, disputed: 32 });
  expect(await marked()).toMatchObject([{ type: 'earning', refId: provider.items[0] }]);
  expect(await provider.lastTold()).toBe('An earning is held back');
  expect(JSON.stringify(await provider.call(notificationsApi.list))).not.toContain(REASON);

  await server.advance(1);
  const dismissal = { outcome: 'dismissed', note: REASON } as const;
  await operator.call(operatorApi.decideReport, { params: { id }, body: dismissal });
  expect(await provider.call(walletApi.earnings)).toMatchObject({ pending: 64, disputed: 0 });
  expect(await marked()).toEqual([]);
  expect(await provider.lastTold()).toBe('You keep your earning');
});

it('says that a payout is on its way until it is paid, and then that it is paid', async () => {
  const provider = await earner(2);
  const payout = (await nextBatch()).to(provider);
  expect(await provider.lastTold()).toBe('Your payout is on its way');
  expect(await provider.call(walletApi.earnings)).toMatchObject({ onTheWay: 64, paidOut: 0 });
  await server.advance(1);
  await mark(payout, 'sent');
  expect(await provider.lastTold()).toBe('You have been paid');
  expect(await provider.call(walletApi.earnings)).toMatchObject({ onTheWay: 0, paidOut: 64 });
});

it('takes a refund after payout from later earnings', async () => {
  const provider = await earner(2);
  await mark((await nextBatch()).to(provider), 'sent');
  const body = { kind: 'lesson', itemId: provider.items[0], note: REASON } as const;
  await operator.call(operatorApi.refund, { body });
  expect(await provider.owed()).toBe(-32);
  await expect(operator.call(operatorApi.refund, { body })).rejects.toMatchObject({ status: 409 });

  for (let lesson = 0; lesson < 3; lesson++) await chargedLesson(server, rider, provider);
  expect((await nextBatch()).to(provider)?.credits).toBe(64);
});

it('pays a deleted account with no minimum, and forgets whom it paid once that is sent', async () => {
  const provider = await earner(1, 'Leaving');
  await removeAccount(server.ctx, { id: provider.id, role: 'provider' });
  const payout = (await nextBatch()).to(provider);
  expect(payout).toMatchObject({ credits: 32, displayName: 'Leaving', email: provider.email });
  await mark(payout, 'sent');
  expect(await server.ctx.db.$count(departedPayees)).toBe(0);
});

it('exports a CSV in which a name stays text', async () => {
  const provider = await earner(2, AWKWARD_TEXT);
  const { week, to } = await nextBatch();
  const csv = await (await operator.send(operatorApi.exportBatch, { params: { week } })).text();
  expect(csv.split('\n')).toEqual([
    '"payout_id","week","provider_id","name","email","credits","amount","currency","status","pay_to","pay_to_changed_at"',
    `"${to(provider)?.id}","${week}","${provider.id}","'=1+1, ""Zoë"" <img src=x onerror=alert(1)> 🐴","${provider.email}",64,"57.60","EUR","pending","",""`,
    '',
  ]);
});

it('changes how a provider is paid only with their password, and tells them once', async () => {
  const provider = await earner(0);
  const password = 'correct horse';
  await server.ctx.db.update(users).set({ passwordHash: await hashPassword(password) });
  const method = { kind: 'bank', details: AWKWARD_TEXT };
  const set = (password) => provider.call(payoutMethodApi.set, { body: { ...method, password } });

  await expect(set('a guess')).rejects.toMatchObject({ code: 'wrong_password' });
  expect(await provider.call(payoutMethodApi.get)).toEqual({ method: null });
  await set(password);
  await set(password);
  expect(await provider.call(payoutMethodApi.get)).toEqual({ method });
  expect((await provider.call(notificationsApi.list)).items).toMatchObject([
    { title: 'Your payout details were changed' },
  ]);
});

it("exports today's method as one line of text, until the payout is sent", async () => {
  const provider = await earner(2);
  const { week, to } = await nextBatch();
  async function exported() {
    const file = await operator.send(operatorApi.exportBatch, { params: { week } });
    return parse(await file.text(), { columns: true })[0];
  }
  for (const [details, cell] of [
    ['00012345678901234567', 'Bank transfer: 00012345678901234567'],
    ['=1+1\r\n@SUM(A1);"x"', 'Bank transfer: =1+1, @SUM(A1);"x"'],
  ]) {
    await setPayoutMethod(server.ctx, provider.id, { kind: 'bank', details });
    expect(await exported()).toMatchObject({
      pay_to: cell,
      pay_to_changed_at: server.clock.now().toISOString(),
    });
  }
  await mark(to(provider), 'sent');
  expect(await exported()).toMatchObject({ pay_to: '', status: 'sent' });
});

it("keeps a deleted account's method only while it is owed", async () => {
  const [owed, even, staying] = [await earner(1), await earner(0), await earner(0)];
  const method = { kind: 'service', details: 'pay@example.com' };
  const kept = () =>
    Promise.all([owed, even, staying].map(({ id }) => payoutMethodOf(server.ctx, id)));
  for (const { id } of [owed, even, staying]) await setPayoutMethod(server.ctx, id, method);
  for (const { id } of [owed, even]) await removeAccount(server.ctx, { id, role: 'provider' });
  expect(await kept()).toEqual([method, null, method]);
  const payout = (await nextBatch()).to(owed);
  expect(payout.payTo).toBe('Payment app: pay@example.com');
  await mark(payout, 'sent');
  expect(await kept()).toEqual([null, null, method]);
});
