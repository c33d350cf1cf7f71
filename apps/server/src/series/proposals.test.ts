import { lessonsApi } from '@railside/domain/lessons';
import { safetyApi } from '@railside/domain/safety';
import { proposalsApi, seriesApi, type NewProposal } from '@railside/domain/series';
import { afterEach, expect, it } from 'vitest';
import { only } from '../platform/db/database.ts';
import { startTestServer } from '../testing/server.ts';
import { auditBooks } from '../wallet/audit.ts';
import { daysAfter, FRIDAY, newPair, titlesFor } from './testing.ts';

const server = await startTestServer();
afterEach(async () => expect((await auditBooks(server.ctx.db)).faults).toEqual([]));

const SUNDAY = daysAfter(FRIDAY, 2);

/** A pair with one lesson, on Friday. */
async function acquainted(credits?: number) {
  const pair = await newPair(server, credits);
  const { rider, coach } = pair;
  const lesson = await pair.book(FRIDAY, rider);
  const propose = (body: Partial<NewProposal> = {}) =>
    coach.call(proposalsApi.propose, {
      body: { riderId: rider.id, durationMin: 30, startAt: SUNDAY, ...body },
    });
  const accept = ({ id }: { id: string }) =>
    rider.call(proposalsApi.accept, { params: { id }, body: {} });
  const open = async () => (await rider.call(proposalsApi.list, { query: {} })).items;
  return { ...pair, lesson, propose, accept, open };
}

it('moves no credits until the rider accepts, and then once, even outside the coach’s hours', async () => {
  const pair = await acquainted();
  await pair.setHours({ slots: [] });
  const [proposal, repeat] = await Promise.all([pair.propose(), pair.propose()]);
  expect(repeat.id).toBe(proposal.id);
  expect(await titlesFor(pair.rider)).toEqual(['Coach proposes a lesson']);
  expect(await pair.held()).toBe(40);
  const [first, second] = await Promise.all([pair.accept(proposal), pair.accept(proposal)]);
  expect(second).toEqual(first);
  expect(await pair.held()).toBe(80);
  const lesson = await pair.rider.call(lessonsApi.get, { params: { id: first.lessonId ?? '' } });
  expect(lesson).toMatchObject({ startAt: SUNDAY, status: 'booked' });
  expect(await pair.open()).toEqual([]);
});

it('is only for a rider who has come to the coach, at a time that the coach has', async () => {
  const pair = await acquainted();
  await pair.setHours({ daysOff: ['2027-03-01'], gapMin: 15 });
  for (const [body, code] of [
    [{ riderId: pair.stranger.id }, 'not_found'],
    [{ startAt: daysAfter(FRIDAY, 3) }, 'day_off'],
    [{ startAt: daysAfter(FRIDAY, 1 / 48) }, 'provider_busy'],
    [{ startAt: daysAfter(FRIDAY, -5) }, 'bad_time'],
  ] as const) {
    await expect(pair.propose(body)).rejects.toMatchObject({ code });
  }
});

it.each([
  [60, 40],
  [30, 30],
])('when the price becomes %i, it costs %i', async (price, cost) => {
  const pair = await acquainted();
  const proposal = await pair.propose();
  await pair.setPrice(price);
  expect(await pair.open()).toMatchObject([{ priceCredits: cost }]);
  await pair.accept(proposal);
  expect(await pair.held()).toBe(40 + cost);
});

it('stays open for a rider who is short, and is refused if its time has been taken', async () => {
  const pair = await acquainted(50);
  const proposal = await pair.propose();
  await expect(pair.accept(proposal)).rejects.toMatchObject({ code: 'not_enough_credits' });
  expect(await pair.open()).toHaveLength(1);
  await pair.book(SUNDAY);
  await expect(pair.accept(proposal)).rejects.toMatchObject({ code: 'slot_unavailable' });
});

type Acquainted = Awaited<ReturnType<typeof acquainted>>;
type Step = (pair: Acquainted, input: { params: { id: string } }) => Promise<unknown>;
const ofLesson = ({ lesson }: Acquainted) => ({ params: { id: lesson.id } });

it.each<[string, string, Step]>([
  ['withdrawn', 'withdrawn', (pair, input) => pair.coach.call(proposalsApi.withdraw, input)],
  ['declined', 'declined', (pair, input) => pair.rider.call(proposalsApi.decline, input)],
  ['replaced', 'withdrawn', (pair) => pair.propose({ lessonId: pair.lesson.id, message: 'Or' })],
  ['overtaken by its room opening', 'lapsed', (pair) => pair.goTo('2027-02-26T15:55:00.000Z')],
  [
    'for a cancelled lesson',
    'lapsed',
    (pair) => pair.rider.call(lessonsApi.cancel, { ...ofLesson(pair), body: {} }),
  ],
  [
    'for a lesson that has been moved',
    'lapsed',
    (pair) =>
      pair.rider.call(lessonsApi.reschedule, {
        ...ofLesson(pair),
        body: { startAt: daysAfter(FRIDAY, 1) },
      }),
  ],
  [
    'across a block',
    'lapsed',
    ({ rider, coach }) => rider.call(safetyApi.block, { params: { id: coach.id } }),
  ],
])('a new time that is %s cannot be accepted', async (_, status, step) => {
  const pair = await acquainted();
  const proposal = await pair.propose({ lessonId: pair.lesson.id });
  const input = { params: { id: proposal.id } };
  await step(pair, input);
  await expect(pair.accept(proposal)).rejects.toMatchObject({ code: 'proposal_closed' });
  expect(await pair.rider.call(proposalsApi.get, input)).toMatchObject({ status });
});

it('moves a lesson that is under 24 hours away, at its own price', async () => {
  const pair = await acquainted();
  await pair.setPrice(60);
  await pair.goTo(daysAfter(FRIDAY, -0.1));
  await pair.accept(await pair.propose({ lessonId: pair.lesson.id }));
  expect(await pair.rider.call(lessonsApi.get, ofLesson(pair))).toMatchObject({
    startAt: SUNDAY,
    priceCredits: 40,
  });
  expect(await pair.held()).toBe(40);
});

it.each([0, 2])(
  'moves a week of a series, %i days later, whether or not it is booked',
  async (days) => {
    const pair = await acquainted();
    const series = await pair.start({ startAt: daysAfter(FRIDAY, 4) });
    const params = { id: only(series.weeks).id };
    const startAt = daysAfter(FRIDAY, 5);
    const proposal = await pair.propose({ lessonId: params.id, startAt });
    await pair.goTo(daysAfter(FRIDAY, days - 4));
    await pair.accept(proposal);
    expect(await pair.rider.call(seriesApi.week, { params })).toMatchObject({
      ...{ startAt, moved: true },
      state: days ? 'booked' : 'kept',
    });
  },
);
