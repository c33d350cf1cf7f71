import { accountsApi } from '@railside/domain/accounts';
import { SECOND } from '@railside/domain/core';
import { critiquesApi } from '@railside/domain/critiques';
import { lessonsApi } from '@railside/domain/lessons';
import { replaysApi } from '@railside/domain/replays';
import { safetyApi } from '@railside/domain/safety';
import { seriesApi } from '@railside/domain/series';
import { studentsApi } from '@railside/domain/students';
import { threadsApi } from '@railside/domain/threads';
import { expect, test } from 'vitest';
import { daysAfter, FRIDAY, newPair, type Pair } from '../series/testing.ts';
import { testCritique } from '../testing/critiques.ts';
import { playableRide } from '../testing/media.ts';
import { agreedLesson, sendPieces, testPieces } from '../testing/replays.ts';
import { startTestServer } from '../testing/server.ts';
import { removeAccount } from './deletion.ts';
import { userById } from './users.ts';

const server = await startTestServer();

const nameChild = ({ rider }: Pick<Pair, 'rider'>, name: string | null = 'Mia') =>
  rider.call(accountsApi.setYoungRider, { body: { name } });

async function isAsked({ coach }: Pair, id = '') {
  return (await coach.call(replaysApi.get, { params: { id } })).asked;
}

test('a coach sees the child on requests, lessons, the thread and Students, until a block', async () => {
  const pair = await newPair(server);
  const { rider, coach } = pair;
  const { id: rideId } = await playableRide(server, rider);
  const id = await testCritique({ rider, provider: coach, rideId });
  const series = await pair.start();
  const params = { userId: rider.id };
  const seen = async () =>
    [
      await coach.call(critiquesApi.get, { params: { id } }),
      await coach.call(lessonsApi.get, { params: { id: series.weeks[0]?.id ?? '' } }),
      await pair.read(series),
      await coach.call(threadsApi.get, { params }),
      await coach.call(studentsApi.get, { params }),
    ].map(({ youngRider }) => youngRider);

  expect(await seen()).toEqual(Array(5).fill(null));
  await expect(nameChild(pair, ' ')).rejects.toMatchObject({ status: 400 });
  expect(await nameChild(pair, ' Mia ')).toMatchObject({ displayName: 'Rider', youngRider: 'Mia' });
  expect(await seen()).toEqual(Array(5).fill('Mia'));
  const found = await coach.call(studentsApi.list, { query: { q: 'mía' } });
  expect(found.items).toMatchObject([params]);

  await rider.call(safetyApi.block, { params: { id: coach.id } });
  expect(await seen()).toEqual(Array(5).fill(null));
  await removeAccount(server.ctx, { id: rider.id, role: 'rider' });
  expect((await userById(server.ctx, rider.id)).youngRider).toBeNull();
});

test('a child’s standing lesson asks for no replay, and a parent agrees to one week at a time', async () => {
  const pair = await newPair(server);
  await nameChild(pair);
  const series = await pair.start({ replay: true });
  const [first, second] = series.weeks.map(({ id }) => id);
  const change = { params: { id: series.id }, body: { replay: true } };
  expect(await pair.rider.call(seriesApi.changePlan, change)).toMatchObject({ replay: false });
  expect(await isAsked(pair, first)).toBe(false);

  await pair.rider.call(replaysApi.agree, { params: { id: first ?? '' } });
  await nameChild(pair, 'Mía');
  await pair.goTo(daysAfter(FRIDAY, 1));
  expect([await isAsked(pair, first), await isAsked(pair, second)]).toEqual([true, false]);

  await pair.rider.call(replaysApi.agree, { params: { id: second ?? '' } });
  await nameChild(pair, 'Leo');
  expect(await isAsked(pair, second)).toBe(false);
});

test('naming a child takes back every earlier yes, and a later booking can give its own', async () => {
  const pair = await newPair(server);
  const book = (days: number) =>
    pair.rider.call(lessonsApi.book, {
      body: {
        providerId: pair.coach.id,
        durationMin: 30,
        startAt: daysAfter(FRIDAY, days),
        replay: true,
      },
    });
  const [first, second] = (await pair.start({ replay: true })).weeks;
  const earlier = await book(2);
  await nameChild(pair);
  const afterwards = await book(3);
  await pair.goTo(daysAfter(FRIDAY, 1));
  const asked = [first, second, earlier, afterwards].map((lesson) => isAsked(pair, lesson?.id));
  expect(await Promise.all(asked)).toEqual([false, false, false, true]);
});

test('naming a child stops a recording that is under way', async () => {
  const booked = await agreedLesson(server);
  const sec = (+server.clock.now() - +booked.lesson.startAt) / SECOND + 1;
  await nameChild(booked);
  await server.advance(10 * SECOND);
  await expect(sendPieces(booked, sec, await testPieces(2))).rejects.toMatchObject({
    code: 'piece_not_kept',
  });
});
