import { replaysApi } from '@railside/domain/replays';
import { proposalsApi, seriesApi } from '@railside/domain/series';
import { expect, test } from 'vitest';
import { daysAfter, FRIDAY, newPair, type Pair } from '../series/testing.ts';
import { startTestServer } from '../testing/server.ts';

const server = await startTestServer();

async function isAsked({ coach }: Pair, id: string | null | undefined) {
  return (await coach.call(replaysApi.get, { params: { id: id ?? '' } })).asked;
}

test('a standing lesson asks for each week, until the rider turns that off for all that are to come', async () => {
  const pair = await newPair(server);
  const series = await pair.start({ replay: true });
  const [first, second, third] = series.weeks.map(({ id }) => id);
  await pair.goTo(daysAfter(FRIDAY, 1));
  expect([await isAsked(pair, first), await isAsked(pair, second)]).toEqual([true, true]);

  const params = { id: series.id };
  await pair.rider.call(seriesApi.changePlan, { params, body: { goal: 'Canter' } });
  expect(await isAsked(pair, second)).toBe(true);
  await pair.rider.call(seriesApi.changePlan, { params, body: { replay: false } });
  expect([await isAsked(pair, first), await isAsked(pair, second)]).toEqual([true, false]);
  await pair.goTo(daysAfter(FRIDAY, 8));
  expect(await isAsked(pair, third)).toBe(false);
});

test('a proposed lesson has a replay only if the rider asks as they accept it', async () => {
  const pair = await newPair(server);
  await pair.book(FRIDAY, pair.rider);
  for (const [days, body] of [
    [1, { replay: true }],
    [2, undefined],
  ] as const) {
    const { id } = await pair.coach.call(proposalsApi.propose, {
      body: { riderId: pair.rider.id, durationMin: 30, startAt: daysAfter(FRIDAY, days) },
    });
    const { lessonId } = await pair.rider.call(proposalsApi.accept, { params: { id }, body });
    expect(await isAsked(pair, lessonId)).toBe(body !== undefined);
  }
});
