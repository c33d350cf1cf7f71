import { DAY, MINUTE } from '@railside/domain/core';
import { lessonsApi, type Lesson } from '@railside/domain/lessons';
import { notificationsApi } from '@railside/domain/notifications';
import { describe, expect, it } from 'vitest';
import { transact } from '../platform/database.ts';
import { sweepNow } from '../platform/sweep.ts';
import { attend, testLesson, type Stay } from '../testing/lessons.ts';
import { testProvider } from '../testing/providers.ts';
import { startTestServer, type TestServer } from '../testing/server.ts';
import { balancesOf } from '../wallet/ledger.ts';
import { refundLesson } from './index.ts';
import { viewOf } from './reading.ts';
import { liveLessons } from './routes.ts';

const server = await startTestServer();

const RELEASED = { available: 100, held: 0, earned: 0 };
const HELD = { available: 60, held: 40, earned: 0 };
const CAPTURED = { available: 60, held: 0, earned: 32 };

async function booked(startsInMin = 0, on: TestServer = server) {
  const rider = await on.user('rider', { credits: 100 });
  const coach = await testProvider(on);
  const lesson = await testLesson(on, rider, coach, { startsInMin });
  const params = { id: lesson.id };
  return {
    rider,
    coach,
    lesson,
    params,
    cancelAs: (user: typeof rider, costCredits?: number): Promise<Lesson> =>
      user.call(lessonsApi.cancel, { params, body: { costCredits } }),
    async state({ ctx } = on) {
      const { available, held } = await balancesOf(ctx, rider.id);
      const { pending: earned } = await balancesOf(ctx, coach.id);
      const { status, reason } = await viewOf(ctx, lesson.id);
      return { status, reason, available, held, earned };
    },
  };
}

const coach = (from: number, to: number): Stay => ({ seats: ['coach'], from, to });
const rider = (from: number, to: number): Stay => ({ seats: ['camera'], from, to });
const call = (from: number, to: number, more?: Partial<Stay>): Stay => ({
  ...{ seats: ['coach', 'camera'], from, to, voice: true },
  ...more,
});

describe('cancelling', () => {
  it('releases the credits when the provider cancels, however late', async () => {
    const lesson = await booked(-2);
    await lesson.cancelAs(lesson.coach);
    const reason = 'provider_cancelled';
    expect(await lesson.state()).toEqual({ status: 'cancelled', reason, ...RELEASED });
  });

  it('releases them when the rider cancels 24 hours ahead, once however often they ask', async () => {
    const lesson = await booked(24 * 60);
    await Promise.all(Array.from({ length: 5 }, () => lesson.cancelAs(lesson.rider)));
    const reason = 'rider_cancelled';
    expect(await lesson.state()).toEqual({ status: 'cancelled', reason, ...RELEASED });
  });

  it('captures them when the rider cancels later, but only after a warning of the cost', async () => {
    const lesson = await booked(24 * 60);
    await server.advance(1);
    const warning = { code: 'cancel_costs', details: { cost: 40 } };
    await expect(lesson.cancelAs(lesson.rider)).rejects.toMatchObject(warning);
    await expect(lesson.cancelAs(lesson.rider, 0)).rejects.toMatchObject(warning);
    expect(await lesson.state()).toMatchObject(HELD);
    await lesson.cancelAs(lesson.rider, 40);
    const reason = 'rider_cancelled_late';
    expect(await lesson.state()).toEqual({ status: 'cancelled', reason, ...CAPTURED });
  });

  it('is closed to the rider from the start', async () => {
    const lesson = await booked(0);
    await expect(lesson.cancelAs(lesson.rider, 40)).rejects.toMatchObject({
      code: 'lesson_started',
    });
  });

  it('follows a suspension, and a deleted account by the table', async () => {
    const [suspended, early, late] = [await booked(60), await booked(48 * 60), await booked(60)];
    await transact(server.ctx, async (tx) => {
      await liveLessons.suspendProvider?.(tx, suspended.coach.id);
      for (const { rider } of [early, late])
        await liveLessons.eraseUser?.(tx, { ...rider, role: 'rider' });
    });
    expect(await suspended.state()).toMatchObject({ reason: 'provider_cancelled', ...RELEASED });
    expect(await early.state()).toMatchObject({ reason: 'rider_cancelled', ...RELEASED });
    expect(await late.state()).toMatchObject({ reason: 'rider_cancelled_late', ...CAPTURED });
  });
});

describe('settling', () => {
  it.each([
    ['nobody comes', [], 10, 'no_show', 'provider_absent', RELEASED],
    ['only the rider comes', [rider(0, 12)], 10, 'no_show', 'provider_absent', RELEASED],
    ['the provider is waiting', [coach(0, 12)], 10, 'no_show', 'rider_absent', CAPTURED],
    ['the provider gave up', [coach(0, 9)], 10, 'no_show', 'rider_absent_provider_left', RELEASED],
    ['half the time is given', [call(0, 15)], 30, 'completed', 'given', CAPTURED],
    ['waiting makes up half', [coach(0, 8), call(8, 15)], 30, 'completed', 'given', CAPTURED],
    ['less than half is given', [call(0, 14.9)], 30, 'cancelled', 'too_little_given', RELEASED],
    [
      'they meet and voice never arrives',
      [call(0, 2, { voice: false }), coach(2, 30)],
      30,
      'cancelled',
      'too_little_given',
      RELEASED,
    ],
  ])('when %s', async (_, stays, minute, status, reason, credits) => {
    const lesson = await booked();
    for (const stay of stays) await attend(server, lesson.lesson, stay);
    await server.advance(minute * MINUTE - 1);
    expect(await lesson.state()).toMatchObject({ reason: null, ...HELD });
    await server.advance(1);
    expect(await lesson.state()).toEqual({ status, reason, ...credits });
  });

  it('happens at once when both have ended, and tells both why', async () => {
    const lesson = await booked();
    await attend(server, lesson.lesson, call(0, 3, { seats: ['camera', 'coach'], exit: 'end' }));
    expect(await lesson.state()).toEqual({ status: 'completed', reason: 'given', ...CAPTURED });
    for (const user of [lesson.rider, lesson.coach]) {
      const { params } = lesson;
      expect(await user.call(lessonsApi.get, { params })).toMatchObject({ givenSec: 1800 });
      const log = await user.call(lessonsApi.attendance, { params });
      expect(log.items.filter((entry) => entry.kind === 'end')).toHaveLength(2);
      const { items } = await user.call(notificationsApi.list, { query: {} });
      expect(items[0]?.title).toBe('Lesson completed');
    }
  });

  it('happens once when two servers and a cancellation race', async () => {
    const other = await server.another();
    const lesson = await booked();
    await attend(server, lesson.lesson, coach(0, 12));
    server.clock.set(new Date(+server.clock.now() + 10 * MINUTE));
    await Promise.allSettled([
      sweepNow(server.ctx),
      sweepNow(other.ctx),
      lesson.cancelAs(lesson.coach),
    ]);
    expect([
      { status: 'no_show', reason: 'rider_absent', ...CAPTURED },
      { status: 'cancelled', reason: 'provider_cancelled', ...RELEASED },
    ]).toContainEqual(await lesson.state());
  });

  it('can be refunded once, and only after a charge', async () => {
    const lesson = await booked(60);
    const refund = (): Promise<void> => refundLesson(server.ctx, lesson.lesson.id);
    await expect(refund()).rejects.toMatchObject({ status: 409 });
    await lesson.cancelAs(lesson.rider, 40);
    await refund();
    await expect(refund()).rejects.toMatchObject({ status: 409 });
    expect(await lesson.state()).toMatchObject(RELEASED);
  });
});

describe('an outage', () => {
  it('releases only those lessons that it kept from connecting', async () => {
    const before = await startTestServer();
    const bookIn = (minutes: number) => booked(minutes, before);
    const [lost, connected, ending, later] = [
      await bookIn(0),
      await bookIn(0),
      await bookIn(-25),
      await bookIn(60),
    ];
    await attend(before, lost.lesson, coach(0, 12));
    await attend(before, connected.lesson, call(0, 1));
    await attend(before, ending.lesson, call(0, 5));
    await before.stop();

    before.clock.set(new Date(+before.clock.now() + 6 * MINUTE));
    const after = await before.another();
    // The call outlived the server, and its phones get a minute to say so.
    await after.advance();
    expect(await ending.state(after)).toMatchObject(HELD);
    await attend(after, ending.lesson, { ...call(5, 30), seats: ['camera'] });
    await after.advance(MINUTE);
    expect(await ending.state(after)).toMatchObject({ reason: 'given', ...CAPTURED });

    await attend(after, connected.lesson, call(6, 30));
    await after.advance(3 * MINUTE);
    expect(await lost.state(after)).toMatchObject(HELD);
    await after.advance(DAY);
    const reason = 'server_down';
    expect(await lost.state(after)).toEqual({ status: 'cancelled', reason, ...RELEASED });
    expect(await connected.state(after)).toMatchObject({ reason: 'given', ...CAPTURED });
    expect(await later.state(after)).toMatchObject({ reason: 'provider_absent' });
  });

  it('is no outage while another server is up', async () => {
    const [lesson, other] = [await booked(), await server.another()];
    await attend(server, lesson.lesson, coach(0, 12));
    await other.stop();
    await server.advance(10 * MINUTE);
    expect(await lesson.state()).toMatchObject({ reason: 'rider_absent' });
  });
});
