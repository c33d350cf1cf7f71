import { DAY, HOUR, MINUTE, later } from '@railside/domain/core';
import { lessonsApi } from '@railside/domain/lessons';
import { notificationsApi } from '@railside/domain/notifications';
import { operatorApi, type ReportOutcome } from '@railside/domain/operator';
import { providersApi } from '@railside/domain/providers';
import { reviewsApi } from '@railside/domain/reviews';
import { safetyApi, type ReportKind } from '@railside/domain/safety';
import { expect, it } from 'vitest';
import type { Client } from '../testing/client.ts';
import { attend, openAllHours, testLesson } from '../testing/lessons.ts';
import { AWKWARD_TEXT, REASON, chargedLesson } from '../testing/market.ts';
import { testProvider } from '../testing/providers.ts';
import { startTestServer } from '../testing/server.ts';
import { balancesOf } from '../wallet/ledger.ts';
import { hasOpenReport } from './index.ts';

const server = await startTestServer();
const operator = await server.user('admin');

async function pair() {
  return {
    rider: await server.user('rider', { credits: 200 }),
    provider: await testProvider(server),
  };
}

function report(caller: Client, kind: ReportKind, targetId: string) {
  return caller.call(safetyApi.report, { body: { kind, targetId, reason: REASON } });
}

function close({ id }: { id: string }, outcome: ReportOutcome) {
  const body = { outcome, note: 'An answer.' };
  return operator.call(operatorApi.decideReport, { params: { id }, body });
}

it('takes one report of a charged item, from its rider, for 7 days', async () => {
  const { rider, provider } = await pair();
  const [early, late] = [
    await chargedLesson(server, rider, provider),
    await chargedLesson(server, rider, provider),
  ];
  const uncharged = await testLesson(server, rider, provider, { startsInMin: 30 * 24 * 60 });
  await expect(report(rider, 'lesson', uncharged.id)).rejects.toMatchObject({ status: 404 });
  await expect(report(rider, 'critique', early)).rejects.toMatchObject({ status: 404 });
  await expect(report(provider, 'lesson', early)).rejects.toMatchObject({ status: 404 });

  await server.advance(7 * DAY);
  const filed = await report(rider, 'lesson', early);
  expect(await hasOpenReport(server.ctx, early)).toBe(true);
  await close(filed, 'dismissed');
  expect(await hasOpenReport(server.ctx, early)).toBe(false);
  await expect(report(rider, 'lesson', early)).rejects.toMatchObject({ code: 'already_reported' });

  await server.advance(1);
  await expect(report(rider, 'lesson', late)).rejects.toMatchObject({ code: 'report_too_late' });
});

it('refunds a reported item once, and tells the rider', async () => {
  const { rider, provider } = await pair();
  const id = await chargedLesson(server, rider, provider);
  const filed = await report(rider, 'lesson', id);
  await expect(close(filed, 'hidden')).rejects.toMatchObject({ code: 'wrong_outcome' });

  const tries = await Promise.allSettled([close(filed, 'refunded'), close(filed, 'refunded')]);
  expect(tries.map(({ status }) => status).toSorted()).toEqual(['fulfilled', 'rejected']);
  expect(await balancesOf(server.ctx, rider.id)).toMatchObject({ available: 200 });
  expect(await balancesOf(server.ctx, provider.id)).toMatchObject({ pending: 0 });
  expect(await rider.call(safetyApi.myReport, { params: { id } })).toMatchObject({
    report: { status: 'refunded', answer: 'An answer.' },
  });
  expect(await provider.call(safetyApi.myReport, { params: { id } })).toEqual({ report: null });
  const [latest] = (await rider.call(notificationsApi.list)).items;
  expect(latest).toMatchObject({
    body: 'Credits returned: 40. An answer.',
    target: { kind: 'lesson', id },
  });
});

it('hides a reported review from the profile and the rating, closing each report of it', async () => {
  const { rider, provider } = await pair();
  const lesson = await testLesson(server, rider, provider);
  await attend(server, lesson, { seats: ['coach', 'camera'], from: 0, to: 16, voice: true });
  await server.advance(HOUR);
  const body = { itemId: lesson.id, stars: 1, text: AWKWARD_TEXT };
  const review = await rider.call(reviewsApi.post, { body });

  const filed = await report(provider, 'review', review.id);
  await report(await server.user('rider'), 'review', review.id);
  expect(await operator.call(operatorApi.report, { params: filed })).toMatchObject({
    excerpt: `★ ${AWKWARD_TEXT}`,
    subject: { id: rider.id },
  });
  await close(filed, 'hidden');

  const params = { id: provider.id };
  expect(await rider.call(providersApi.get, { params })).toMatchObject({ ratingCount: 0 });
  expect((await rider.call(reviewsApi.ofProvider, { params, query: {} })).items).toEqual([]);
  expect(await hasOpenReport(server.ctx, review.id)).toBe(false);
});

it('takes a new report of a profile once the last is closed', async () => {
  const { rider, provider } = await pair();
  const filed = await report(rider, 'profile', provider.id);
  await expect(report(rider, 'profile', provider.id)).rejects.toMatchObject({ status: 409 });
  await close(filed, 'dismissed');
  expect(await report(rider, 'profile', provider.id)).toMatchObject({ status: 'open' });
});

it("stops new bookings when a provider blocks a rider, and keeps it off the rider's list", async () => {
  const { rider, provider } = await pair();
  await openAllHours(provider);
  const tomorrow = later(server.clock.now(), DAY).getTime();
  const startAt = new Date(tomorrow - (tomorrow % (15 * MINUTE))).toISOString();
  const book = () =>
    rider.call(lessonsApi.book, { body: { providerId: provider.id, startAt, durationMin: 30 } });

  await provider.call(safetyApi.block, { params: { id: rider.id } });
  await rider.call(safetyApi.unblock, { params: { id: provider.id } });
  await expect(book()).rejects.toMatchObject({ code: 'provider_unavailable' });
  expect((await rider.call(safetyApi.blocked)).items).toEqual([]);
  expect((await provider.call(safetyApi.blocked)).items).toMatchObject([{ id: rider.id }]);

  await provider.call(safetyApi.unblock, { params: { id: rider.id } });
  expect(await book()).toMatchObject({ status: 'booked' });
});
