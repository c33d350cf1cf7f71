import { randomUUID } from 'node:crypto';
import { lessonsApi } from '@railside/domain/lessons';
import { safetyApi } from '@railside/domain/safety';
import { seriesApi, type Series } from '@railside/domain/series';
import { walletApi } from '@railside/domain/wallet';
import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, it } from 'vitest';
import { removeAccount } from '../accounts/deletion.ts';
import { openLesson } from '../lessons/booking.ts';
import { only, transact } from '../platform/db/database.ts';
import { dueWork } from '../platform/tables.ts';
import { openAllHours } from '../testing/lessons.ts';
import { decideOn, withKey } from '../testing/market.ts';
import { testProvider } from '../testing/providers.ts';
import { startTestServer, type TestUser } from '../testing/server.ts';
import { auditBooks } from '../wallet/audit.ts';
import { lessonSeries } from './tables.ts';
import { daysAfter, FRIDAY, newPair, titlesFor } from './testing.ts';

const server = await startTestServer();
afterEach(async () => {
  expect((await auditBooks(server.ctx.db)).faults).toEqual([]);
  // Earlier tests' series would only slow the later ones.
  await server.ctx.db.delete(dueWork);
});

const kept = (count: number): string[] => Array<string>(count).fill('kept');
const week = (series: Series, n: number) => ({ params: { id: only(series.weeks.slice(n)).id } });
const refused = (code: string) => ({ code });
const topUp = (rider: TestUser) =>
  rider.call(walletApi.topUp, { body: { receipt: `credits_100:${randomUUID()}` } });

describe('starting', () => {
  it('keeps 12 weeks on the coach’s clock, and books the near one at once', async () => {
    const pair = await newPair(server);
    const series = await pair.start({ goal: 'Stops' });
    expect(series).toMatchObject({ weekday: 5, time: '09:00', timezone: 'America/Denver' });
    expect(await pair.states(series)).toEqual(['booked', ...kept(11)]);
    expect(series.weeks.slice(2, 4).map(({ startAt }) => startAt)).toEqual([
      '2027-03-12T16:00:00.000Z',
      '2027-03-19T15:00:00.000Z',
    ]);
    expect(await pair.held()).toBe(40);
    // Lists of lessons hold only real bookings.
    expect((await pair.rider.call(lessonsApi.list, { query: {} })).items).toMatchObject([
      { id: week(series, 0).params.id, seriesId: series.id, goal: 'Stops', status: 'booked' },
    ]);
    expect((await pair.coach.call(seriesApi.keptWeeks, { query: {} })).items).toHaveLength(11);
  });

  it('keeps 6 lessons of every second week, and leaves the others to another rider', async () => {
    const pair = await newPair(server);
    expect((await pair.start({ everyWeeks: 2 })).weeks).toHaveLength(6);
    const startAt = daysAfter(FRIDAY, 7);
    await expect(pair.start({ startAt }, pair.stranger)).rejects.toMatchObject(
      refused('slot_standing'),
    );
    const other = await pair.start({ startAt, everyWeeks: 2 }, pair.stranger);
    expect(await pair.states(other)).toEqual(kept(6));
  });

  it('refuses a slot that is someone’s standing lesson, even beyond their 12 weeks', async () => {
    const pair = await newPair(server);
    await pair.start();
    await expect(
      pair.start({ startAt: '2027-07-02T15:00:00.000Z' }, pair.stranger),
    ).rejects.toMatchObject(refused('slot_standing'));
  });

  it('shows beforehand what it then does with each week', async () => {
    const pair = await newPair(server);
    await pair.setHours({ daysOff: ['2027-03-12'], gapMin: 15 });
    await pair.book('2027-03-05T16:30:00.000Z');
    await pair.book('2027-03-19T15:00:00.000Z', pair.rider);
    const query = { providerId: pair.coach.id, startAt: FRIDAY };
    const preview = await pair.rider.call(seriesApi.preview, { query });
    const never = { ...query, startAt: '9999-12-31T00:00:00Z' };
    expect((await pair.rider.send(seriesApi.preview, { query: never })).status).toBe(409);
    const rest = ['provider_busy', 'day_off', 'rider_busy', ...kept(8)];
    expect(preview.weeks.map(({ state }) => state)).toEqual(['kept', ...rest]);
    expect(await pair.states(await pair.start())).toEqual(['booked', ...rest]);
  });

  it('leaves out a time that the clocks skip, and takes a repeated one the first time', async () => {
    const pair = await newPair(server);
    const spring = await pair.start({ startAt: '2027-03-07T09:30:00.000Z' });
    expect((await pair.states(spring)).slice(0, 3)).toEqual(['kept', 'no_such_time', 'kept']);
    const autumn = await pair.start({ startAt: '2027-10-31T07:30:00.000Z' });
    expect(autumn.weeks.slice(1, 3).map(({ startAt }) => startAt)).toEqual([
      '2027-11-07T07:30:00.000Z',
      '2027-11-14T08:30:00.000Z',
    ]);
  });

  it('starts nothing when a first week under 48 hours away cannot be paid for', async () => {
    const pair = await newPair(server, 10);
    await expect(pair.start({ startAt: daysAfter(FRIDAY, -3) })).rejects.toMatchObject(
      refused('not_enough_credits'),
    );
    await expect(pair.start({ priceCredits: 39 })).rejects.toMatchObject(refused('price_changed'));
    expect((await pair.rider.call(seriesApi.list, { query: {} })).items).toEqual([]);
  });

  it('starts one series for a request that is repeated, or sent from two devices', async () => {
    const pair = await newPair(server);
    const body = { providerId: pair.coach.id, startAt: FRIDAY, durationMin: 30 } as const;
    const once = { body, ...withKey() };
    await Promise.allSettled(
      [once, once, { body }].map((i) => pair.rider.call(seriesApi.start, i)),
    );
    expect((await pair.rider.call(seriesApi.list, { query: {} })).items).toHaveLength(1);
    expect(await pair.held()).toBe(40);
  });

  it('gives a rider 10 standing lessons', async () => {
    const pair = await newPair(server);
    const start = (hours: number) => pair.start({ startAt: daysAfter(FRIDAY, 7 + hours / 24) });
    for (let hours = 0; hours < 10; hours++) await start(hours * 3);
    await expect(start(30)).rejects.toMatchObject(refused('too_many_series'));
  });
});

describe('a kept week', () => {
  it('vanishes from other riders’ slots, with the coach’s gap', async () => {
    const pair = await newPair(server);
    await pair.setHours({ gapMin: 15 });
    await pair.start();
    const times = ['15:15', '15:30', '16:00', '16:30', '16:45'];
    const free = await Promise.all(times.map((time) => pair.isFree(`2027-03-05T${time}:00.000Z`)));
    expect(free).toEqual([true, false, false, false, true]);
  });

  it('cannot be overlapped, for its coach or its rider, by code that checks nothing', async () => {
    const pair = await newPair(server);
    await pair.start();
    const open = (riderId: string, providerId: string) =>
      transact(server.ctx, (tx) =>
        openLesson(tx, {
          ...{ riderId, providerId, durationMin: 30, priceCredits: 40 },
          startAt: new Date('2027-03-05T16:15Z'),
        }),
      );
    await expect(open(pair.stranger.id, pair.coach.id)).rejects.toMatchObject(
      refused('slot_unavailable'),
    );
    await expect(open(pair.rider.id, (await testProvider(server)).id)).rejects.toMatchObject(
      refused('rider_busy'),
    );
  });

  it('is booked exactly 7 days ahead, and another is kept as each passes', async () => {
    const pair = await newPair(server);
    const series = await pair.start();
    await pair.goTo('2027-02-26T15:59:59.999Z');
    expect(await pair.states(series)).toEqual(['booked', ...kept(11)]);
    await server.advance(1);
    expect(await pair.states(series)).toEqual(['booked', 'booked', ...kept(11)]);
    expect(await pair.held()).toBe(80);
  });

  it('gives way to a lesson that was booked beyond the 12 weeks', async () => {
    const pair = await newPair(server);
    const series = await pair.start();
    await pair.book('2027-05-21T15:00:00.000Z');
    await pair.goTo(FRIDAY);
    expect((await pair.states(series)).at(-1)).toBe('provider_busy');
    expect(await titlesFor(pair.rider)).toContain('One week is not free');
  });

  it('is booked late after an outage, unless it could no longer be cancelled for nothing', async () => {
    for (const [daysBefore, state] of [
      [1, 'booked'],
      [0.9, 'let_go'],
    ] as const) {
      const pair = await newPair(server);
      const series = await pair.start({ startAt: daysAfter(FRIDAY, 7) });
      await pair.goTo(daysAfter(FRIDAY, 7 - daysBefore));
      expect((await pair.states(series))[0]).toBe(state);
    }
  });

  it('charges nothing for the weeks that passed in a long outage', async () => {
    const pair = await newPair(server);
    const series = await pair.start({ startAt: daysAfter(FRIDAY, 7) });
    await pair.goTo(daysAfter(FRIDAY, 7 * 20 + 3));
    expect(await pair.states(series)).toEqual(['booked', ...kept(11)]);
    expect(await pair.rider.call(walletApi.wallet)).toMatchObject({ balance: 400, held: 40 });
  });
});

describe('credits and prices', () => {
  it('tells a rider who is short, and books the week when they top up', async () => {
    const pair = await newPair(server, 10);
    const series = await pair.start();
    expect((await pair.states(series))[0]).toBe('needs_credits');
    expect(await titlesFor(pair.rider)).toEqual(['Add credits to keep your lesson']);
    expect(await pair.isFree(FRIDAY)).toBe(false);
    await topUp(pair.rider);
    await server.advance();
    expect((await pair.states(series))[0]).toBe('booked');
    expect(await pair.held()).toBe(40);
  });

  it('lets the week go 48 hours ahead, and keeps the later ones', async () => {
    const pair = await newPair(server, 10);
    const series = await pair.start();
    await pair.goTo('2027-02-24T15:59:59.999Z');
    expect((await pair.states(series))[0]).toBe('needs_credits');
    await server.advance(1);
    await topUp(pair.rider);
    await server.advance();
    expect(await pair.states(series)).toEqual(['let_go', ...kept(11)]);
    expect(await pair.isFree(FRIDAY)).toBe(true);
    expect(await titlesFor(pair.coach)).toContain('A week was let go');
  });

  it('holds a higher price only once the rider has accepted that very price', async () => {
    const pair = await newPair(server);
    const series = await pair.start({ startAt: daysAfter(FRIDAY, 7) });
    await pair.setPrice(50);
    await pair.goTo(FRIDAY);
    expect(await pair.read(series)).toMatchObject({ priceCredits: 40, askedCredits: 50 });
    expect((await pair.states(series))[0]).toBe('needs_price');
    expect(await titlesFor(pair.rider)).toEqual(['Your lesson has a new price']);
    await pair.setPrice(60);
    const agree = (priceCredits: number) =>
      pair.rider.call(seriesApi.acceptPrice, { params: { id: series.id }, body: { priceCredits } });
    await expect(agree(50)).rejects.toMatchObject({ details: { price: 60 } });
    expect(await pair.held()).toBe(0);
    await Promise.all([agree(60), agree(60)]);
    expect(await pair.held()).toBe(60);
  });

  it('books a waiting week when the price falls, and treats going back up as a rise', async () => {
    const pair = await newPair(server);
    const series = await pair.start({ startAt: daysAfter(FRIDAY, 7) });
    await pair.setPrice(50);
    await pair.goTo(FRIDAY);
    await pair.setPrice(30);
    await server.advance();
    expect(await pair.held()).toBe(30);
    await pair.setPrice(40);
    await pair.goTo(daysAfter(FRIDAY, 7));
    expect((await pair.states(series)).slice(0, 2)).toEqual(['booked', 'needs_price']);
  });
});

describe('skipping, moving and ending', () => {
  it('frees a week that either side skips, once', async () => {
    const pair = await newPair(server);
    const series = await pair.start();
    for (const [who, n] of [
      [pair.rider, 1],
      [pair.rider, 1],
      [pair.coach, 2],
    ] as const) {
      await who.call(seriesApi.skipWeek, { ...week(series, n), body: {} });
    }
    await pair.goTo(FRIDAY);
    expect((await pair.states(series)).slice(0, 4)).toEqual([
      'booked',
      'skipped',
      'skipped',
      'kept',
    ]);
    expect(await pair.isFree(daysAfter(FRIDAY, 7))).toBe(true);
    const told = (await titlesFor(pair.coach)).filter((title) => title === 'A week was skipped');
    expect(told).toHaveLength(1);
  });

  it('skips a booked week by the usual cancellation rules', async () => {
    const pair = await newPair(server);
    const series = await pair.start();
    await pair.goTo(daysAfter(FRIDAY, -0.5));
    const skip = (body = {}) => pair.rider.call(seriesApi.skipWeek, { ...week(series, 0), body });
    await expect(skip()).rejects.toMatchObject({ code: 'cancel_costs', details: { cost: 40 } });
    expect((await skip({ costCredits: 40 })).weeks[0]).toMatchObject({ state: 'skipped' });
    expect(await pair.rider.call(walletApi.wallet)).toMatchObject({ balance: 360, held: 0 });
  });

  it('moves one week before or after it is booked, and no other', async () => {
    const pair = await newPair(server);
    const series = await pair.start();
    const move = (n: number, startAt: string) =>
      pair.rider.call(seriesApi.moveWeek, { ...week(series, n), body: { startAt } });
    const [saturday, quarterPast] = [daysAfter(FRIDAY, 1), '2027-03-05T16:15:00.000Z'];
    await move(0, saturday);
    await move(1, quarterPast);
    expect((await move(1, quarterPast)).weeks.slice(0, 3)).toMatchObject([
      { state: 'booked', moved: true, startAt: saturday },
      { state: 'kept', moved: true, startAt: quarterPast },
      { state: 'kept', moved: false, startAt: daysAfter(FRIDAY, 14) },
    ]);
    await expect(move(1, daysAfter(FRIDAY, 14))).rejects.toMatchObject(refused('rider_busy'));
    await pair.goTo(quarterPast.replace('03-05', '02-26'));
    expect(await pair.rider.call(lessonsApi.get, week(series, 1))).toMatchObject({
      startAt: quarterPast,
    });
  });

  it('moves a week to within 48 hours only if it can be booked then and there', async () => {
    const pair = await newPair(server, 40);
    const series = await pair.start();
    const input = { ...week(series, 1), body: { startAt: daysAfter(FRIDAY, -3) } };
    await expect(pair.rider.call(seriesApi.moveWeek, input)).rejects.toMatchObject(
      refused('not_enough_credits'),
    );
    await topUp(pair.rider);
    expect((await pair.rider.call(seriesApi.moveWeek, input)).weeks[0]?.state).toBe('booked');
  });

  it('takes back a skip', async () => {
    const pair = await newPair(server);
    const series = await pair.start();
    await pair.rider.call(seriesApi.skipWeek, { ...week(series, 1), body: {} });
    const body = { startAt: daysAfter(FRIDAY, 7) };
    const { weeks } = await pair.rider.call(seriesApi.moveWeek, { ...week(series, 1), body });
    expect(weeks[1]).toMatchObject({ state: 'kept', moved: false });
  });

  it.each([
    ['rider', {}, 'cancel_costs', { balance: 400, held: 40 }],
    ['rider', { keepLate: true }, 'rider', { balance: 400, held: 40 }],
    ['rider', { costCredits: 40 }, 'rider', { balance: 360, held: 0 }],
    ['coach', {}, 'provider', { balance: 400, held: 0 }],
  ] as const)('the %s ends it 12 hours before a lesson with %o', async (who, body, end, wallet) => {
    const pair = await newPair(server);
    const { id } = await pair.start();
    await pair.goTo(daysAfter(FRIDAY, -0.5));
    const ending = () =>
      pair[who].call(seriesApi.end, { params: { id }, body }).then(
        ({ endedBy }) => endedBy,
        ({ code }: { code: string }) => code,
      );
    expect(await Promise.all([ending(), ending()])).toEqual([end, end]);
    expect(await pair.rider.call(walletApi.wallet)).toMatchObject(wallet);
    expect(await pair.isFree(daysAfter(FRIDAY, 7))).toBe(end !== 'cancel_costs');
  });
});

describe('the coach’s availability', () => {
  it('drops a week for a day off and brings it back, and leaves a booked one alone', async () => {
    const pair = await newPair(server);
    const series = await pair.start();
    await pair.setHours({ daysOff: ['2027-02-26', '2027-03-05', '2027-03-12'] });
    await pair.goTo(FRIDAY);
    expect((await pair.states(series)).slice(0, 4)).toEqual([
      'booked',
      'day_off',
      'day_off',
      'kept',
    ]);
    await pair.setHours({ daysOff: [] });
    await server.advance();
    expect((await pair.states(series)).slice(0, 4)).toEqual(['booked', 'booked', 'kept', 'kept']);
    expect(await titlesFor(pair.rider)).toEqual(
      expect.arrayContaining(['Some weeks are off', 'Your weeks are back on']),
    );
  });

  it('books no more weeks for a coach who stops offering those hours', async () => {
    const pair = await newPair(server);
    const series = await pair.start();
    await pair.setHours({ slots: [] });
    await pair.goTo(daysAfter(FRIDAY, 1));
    expect(new Set(await pair.states(series))).toEqual(new Set(['outside_hours']));
    expect(await pair.held()).toBe(0);
    await pair.setHours({});
    expect(await pair.states(series)).toEqual(kept(12));
  });

  it('follows her to another zone, where one rider takes the time that another had', async () => {
    const pair = await newPair(server);
    const nine = await pair.start();
    const ten = await pair.start({ startAt: daysAfter(FRIDAY, 1 / 24) }, pair.stranger);
    await pair.setHours({ timezone: 'America/Los_Angeles' });
    expect((await pair.read(nine)).weeks.slice(0, 2).map(({ startAt }) => startAt)).toEqual([
      FRIDAY,
      '2027-03-05T17:00:00.000Z',
    ]);
    for (const series of [nine, ten]) {
      expect(await pair.states(series)).toEqual(['booked', ...kept(11)]);
    }
    expect(await titlesFor(pair.rider)).toContain('Your standing lesson has a new time');
  });

  it('does not put a returning week over the rider’s lesson with someone else', async () => {
    const pair = await newPair(server);
    const series = await pair.start();
    await pair.setHours({ daysOff: ['2027-03-05'] });
    const other = await testProvider(server);
    await openAllHours(other);
    const body = { providerId: other.id, startAt: daysAfter(FRIDAY, 7), durationMin: 30 } as const;
    await pair.rider.call(lessonsApi.book, { body });
    await pair.setHours({ daysOff: [] });
    expect((await pair.states(series))[1]).toBe('rider_busy');
  });
});

it.each([
  ['a block', 40],
  ['a suspension', 0],
  ['the coach’s deletion', 0],
  ['the rider’s deletion', 0],
] as const)('%s ends the series, and its booked week as any lesson', async (what, held) => {
  const { rider, coach, ...pair } = await newPair(server);
  const { id } = await pair.start({ arenaAddress: 'A private address' });
  await {
    'a block': () => coach.call(safetyApi.block, { params: { id: rider.id } }),
    'a suspension': async () => decideOn(await server.user('admin'), coach, 'suspend'),
    'the coach’s deletion': () => removeAccount(server.ctx, { ...coach, role: 'provider' }),
    'the rider’s deletion': () => removeAccount(server.ctx, { ...rider, role: 'rider' }),
  }[what]();
  await pair.goTo(FRIDAY);
  const row = only(await server.ctx.db.select().from(lessonSeries).where(eq(lessonSeries.id, id)));
  expect([row.endedBy, row.plan]).toEqual(['unavailable', {}]);
  const left = what === 'the rider’s deletion' ? coach : rider;
  expect((await left.call(seriesApi.keptWeeks, { query: {} })).items).toEqual([]);
  if (left === rider) expect(await pair.held()).toBe(held);
});
