import { DAY, HOUR, MINUTE, SECOND } from '@railside/domain/core';
import { lessonsApi, type Lesson } from '@railside/domain/lessons';
import { notificationsApi } from '@railside/domain/notifications';
import { reviewsApi } from '@railside/domain/reviews';
import { describe, expect, it } from 'vitest';
import { transact } from '../platform/db/database.ts';
import { sweepNow } from '../platform/jobs/sweep.ts';
import { recordsOf, writeRecords } from '../records/index.ts';
import { attend, testLesson, type Stay } from '../testing/lessons.ts';
import { testProvider } from '../testing/providers.ts';
import { startTestServer, type TestServer } from '../testing/server.ts';
import { auditBooks } from '../wallet/audit.ts';
import { balancesOf } from '../wallet/ledger.ts';
import { eraseFromLessons, withdrawFromLessons } from './cancelling.ts';
import { onOutcome, refundLesson } from './index.ts';
import { viewOf } from './reading.ts';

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
    read: (): Promise<Lesson> => rider.call(lessonsApi.get, { params }),
    rides: () => recordsOf(on.ctx, rider.id, 'ride'),
    /** The newest notification, without its opening "With whom, when". */
    async news(user: typeof rider): Promise<string> {
      const { items } = await user.call(notificationsApi.list, { query: {} });
      return `${items[0]?.title}: ${items[0]?.body.replace(/^With .*? UTC\. /, '')}`;
    },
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
  ...{ seats: ['camera', 'coach'], from, to, voice: true },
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

  it('is closed to a provider who has taught, but not by a sound check', async () => {
    const [checked, taught] = [await booked(5), await booked()];
    await attend(server, checked.lesson, call(-4, -3));
    expect(await checked.cancelAs(checked.coach)).toMatchObject({ reason: 'provider_cancelled' });
    await attend(server, taught.lesson, call(0, 0.1, { exit: 'heartbeat' }));
    await expect(taught.cancelAs(taught.coach)).rejects.toMatchObject({ code: 'lesson_taught' });
  });

  it('passes the message on', async () => {
    const { coach, rider, params, news } = await booked(60);
    await coach.call(lessonsApi.cancel, { params, body: { message: 'Snowed in' } });
    expect(await news(rider)).toBe(
      'Your coach cancelled your lesson: Credits returned: 40. “Snowed in”',
    );
  });

  it('follows a suspension, and a deleted account by the table, naming the cause', async () => {
    const [suspended, gone] = [await booked(60), await booked(60)];
    const [early, late, taught] = [await booked(48 * 60), await booked(60), await booked()];
    await attend(server, taught.lesson, call(0, 20));
    await transact(server.ctx, async (tx) => {
      await withdrawFromLessons(tx, suspended.coach.id);
      for (const { coach } of [gone, taught])
        await eraseFromLessons(tx, { ...coach, role: 'provider' });
      for (const { rider } of [early, late])
        await eraseFromLessons(tx, { ...rider, role: 'rider' });
    });
    expect(await suspended.state()).toMatchObject({ reason: 'provider_suspended', ...RELEASED });
    expect(await suspended.news(suspended.rider)).toBe(
      'Railside cancelled your lesson: Your coach’s account is suspended. Credits returned: 40.',
    );
    expect(await gone.state()).toMatchObject({ reason: 'provider_deleted', ...RELEASED });
    expect(await early.state()).toMatchObject({ reason: 'rider_deleted', ...RELEASED });
    expect(await late.state()).toMatchObject({ reason: 'rider_deleted_late', ...CAPTURED });
    await server.advance(30 * MINUTE);
    expect(await taught.state()).toMatchObject({ reason: 'given', ...CAPTURED });
  });
});

describe('settling', () => {
  const hungUp = { exit: 'end' } as const;

  it.each([
    ['nobody comes', [], 10, 'no_show', 'provider_absent', RELEASED, []],
    ['only the rider comes', [rider(0, 12)], 10, 'no_show', 'provider_absent', RELEASED, []],
    [
      'the provider gave up',
      [coach(0, 9)],
      10,
      'no_show',
      'rider_absent_provider_left',
      RELEASED,
      [],
    ],
    [
      'the rider looks in at +8:50 and the coach comes at +9:30',
      [rider(8.83, 8.9), coach(9.5, 30)],
      30,
      'no_show',
      'missed',
      RELEASED,
      [],
    ],
    [
      'the rider looks in before the start and the coach waits',
      [rider(-4, -3.95), coach(0, 12)],
      10,
      'no_show',
      'rider_absent',
      CAPTURED,
      [],
    ],
    [
      'the rider leaves the waiting coach before sound connects',
      [coach(0, 12), rider(3, 3.1)],
      30,
      'no_show',
      'missed_provider_waited',
      CAPTURED,
      [],
    ],
    [
      'both check their sound, hang up and stay away',
      [call(-4, -3, hungUp)],
      10,
      'no_show',
      'provider_absent',
      RELEASED,
      [],
    ],
    [
      'both hang up to call again',
      [call(0, 1, hungUp), call(1.2, 29)],
      30,
      'completed',
      'given',
      CAPTURED,
      [29],
    ],
    [
      'the rider ends after 6 minutes',
      [call(0, 6, hungUp)],
      30,
      'completed',
      'given',
      CAPTURED,
      [6],
    ],
    [
      'the coach is muted throughout',
      [call(0, 29, { voice: 'muted', ...hungUp })],
      30,
      'cancelled',
      'never_talked',
      RELEASED,
      [],
    ],
    ['half the time is given', [call(0, 15)], 30, 'completed', 'given', CAPTURED, [15]],
    ['waiting makes up half', [coach(0, 8), call(8, 15)], 30, 'completed', 'given', CAPTURED, [7]],
    [
      'less than half is given',
      [call(0, 14.4)],
      30,
      'cancelled',
      'too_little_given',
      RELEASED,
      [14],
    ],
    ['hardly any is given', [call(0, 2)], 30, 'cancelled', 'too_little_given', RELEASED, []],
  ])('when %s', async (_, stays, minute, status, reason, credits, rideMinutes) => {
    const lesson = await booked(5);
    await attend(server, lesson.lesson, ...stays);
    await server.advance((5 + minute) * MINUTE - 1);
    expect(await lesson.state()).toMatchObject({ reason: null, ...HELD });
    await server.advance(1);
    expect(await lesson.state()).toEqual({ status, reason, ...credits });
    expect((await lesson.rides()).map(({ minutes }) => minutes)).toEqual(rideMinutes);
  });

  it('tells both the minutes talked, and why the price stands', async () => {
    const lesson = await booked();
    await attend(server, lesson.lesson, call(0, 6, hungUp));
    await server.advance(30 * MINUTE);
    expect([await lesson.news(lesson.rider), await lesson.news(lesson.coach)]).toEqual([
      'Lesson completed: You talked for 6 min. You ended it early, so the full price stands. Credits charged: 40.',
      'Lesson completed: You talked for 6 min. Your rider ended it early, so the full price stands. Credits earned: 32.',
    ]);
  });

  it('happens at once when both end after half, and the ride follows a last word', async () => {
    const lesson = await booked();
    await attend(server, lesson.lesson, call(0, 16, hungUp));
    expect(await lesson.state()).toEqual({ status: 'completed', reason: 'given', ...CAPTURED });
    const log = await lesson.coach.call(lessonsApi.attendance, { params: lesson.params });
    expect(log.items.filter((entry) => entry.kind === 'end')).toHaveLength(2);

    await attend(server, lesson.lesson, call(17, 19));
    const [ride] = await lesson.rides();
    expect(ride?.minutes).toBe(18);
    await writeRecords(server.ctx, lesson.rider.id, [
      { kind: 'ride', recordId: ride?.id ?? '', fields: { minutes: 50 } },
    ]);
    await attend(server, lesson.lesson, call(20, 25));
    expect(await lesson.rides()).toMatchObject([{ minutes: 50 }]);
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

describe('after a no-show', () => {
  it('completes the lesson of a rider who paid, came late and was taught', async () => {
    const lesson = await booked();
    const heard: string[] = [];
    const stop = onOutcome(server.ctx, lesson.lesson.id, (reason) => heard.push(reason));
    const review = () =>
      lesson.rider.call(reviewsApi.post, {
        body: { itemId: lesson.lesson.id, stars: 5, text: '' },
      });
    await attend(server, lesson.lesson, coach(0, 12));
    await server.advance(10 * MINUTE);
    await expect.poll(() => heard).toEqual(['rider_absent']);

    await attend(server, lesson.lesson, call(12, 16.9));
    expect(await lesson.read()).toMatchObject({ status: 'no_show', rideId: null });
    await expect(review()).rejects.toMatchObject({ code: 'not_reviewable' });

    await attend(server, lesson.lesson, call(16.9, 30));
    expect(await lesson.state()).toEqual({
      status: 'completed',
      reason: 'taught_late',
      ...CAPTURED,
    });
    expect(await lesson.rides()).toMatchObject([{ minutes: 18 }]);
    expect(await review()).toMatchObject({ stars: 5 });
    await expect.poll(() => heard).toEqual(['rider_absent', 'taught_late']);
    stop();
    expect((await auditBooks(server.ctx.db)).faults).toEqual([]);
  });

  it('gives a late provider’s lesson its ride and wrap-up, and no pay', async () => {
    const { lesson, coach, params, state, rides } = await booked();
    await attend(server, lesson, rider(0, 12));
    await server.advance(10 * MINUTE);
    await attend(server, lesson, call(12, 30));
    await server.advance(DAY);
    await coach.call(lessonsApi.wrapUp, { params, body: { summary: 'Sorry', homework: [] } });
    expect(await state()).toEqual({ status: 'no_show', reason: 'provider_absent', ...RELEASED });
    expect(await rides()).toMatchObject([{ minutes: 18, note: 'Sorry' }]);
  });

  it('is decided by a late arrival itself, if the deadline’s job has not run yet', async () => {
    const lesson = await booked();
    await attend(server, lesson.lesson, coach(0, 12));
    server.clock.set(new Date(+server.clock.now() + 11 * MINUTE));
    await attend(server, lesson.lesson, rider(10.1, 11));
    expect(await lesson.state()).toMatchObject({ reason: 'rider_absent', ...CAPTURED });
  });
});

describe('a report from outside the room', () => {
  /** The rider's socket drops 3 minutes into a call that goes on for 29. */
  async function cutOff() {
    const lesson = await booked();
    const start = +lesson.lesson.startAt;
    await attend(
      server,
      lesson.lesson,
      call(0, 3, { seats: ['camera'], exit: 'heartbeat' }),
      call(0, 29, { seats: ['coach'], exit: 'end' }),
    );
    const voice = [{ from: start + 3 * MINUTE, to: start + 29 * MINUTE }];
    const report = (user = lesson.rider) =>
      user.call(lessonsApi.reportAttendance, {
        params: lesson.params,
        body: { seat: 'camera', voice },
      });
    return { ...lesson, report };
  }

  it('is waited for, and settles the lesson once however often it is sent', async () => {
    const lesson = await cutOff();
    await server.advance(3 * HOUR);
    expect(await lesson.state()).toMatchObject({ reason: null, ...HELD });
    await expect(lesson.report(lesson.coach)).rejects.toMatchObject({ code: 'wrong_seat' });
    await Promise.all([lesson.report(), lesson.report(), lesson.report()]);
    expect(await lesson.state()).toEqual({ status: 'completed', reason: 'given', ...CAPTURED });
    expect(await lesson.rides()).toMatchObject([{ minutes: 29 }]);
  });

  it('is given up on after 24 hours, and then changes nothing', async () => {
    const lesson = await cutOff();
    await server.advance(30 * MINUTE + DAY - 1);
    expect(await lesson.state()).toMatchObject(HELD);
    await server.advance(1);
    await lesson.report();
    expect(await lesson.read()).toMatchObject({ reason: 'too_little_given', talkedSec: 180 });
    expect(await lesson.state()).toMatchObject(RELEASED);
  });
});

describe('an outage', () => {
  it('of 6 seconds is neither the server being down nor the provider leaving', async () => {
    const before = await startTestServer();
    const [early, atTheMark] = [await booked(7, before), await booked(0, before)];
    await attend(before, early.lesson, coach(0, 12));
    await attend(before, atTheMark.lesson, { ...coach(0, 9.7), exit: 'heartbeat' });
    await before.advance(10 * MINUTE - 2 * SECOND);
    await before.stop();

    before.clock.set(new Date(+before.clock.now() + 6 * SECOND));
    const after = await before.another();
    await after.advance(15 * SECOND);
    await attend(after, atTheMark.lesson, coach(10.3, 12));
    await after.advance(7 * MINUTE);
    for (const lesson of [early, atTheMark]) {
      expect(await lesson.state(after)).toMatchObject({ reason: 'rider_absent', ...CAPTURED });
    }
  });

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
    await attend(before, ending.lesson, call(0, 5, { exit: 'heartbeat' }));
    await before.stop();

    before.clock.set(new Date(+before.clock.now() + 6 * MINUTE));
    const after = await before.another();
    // The call outlived the server, and its phones have yet to say so.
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
