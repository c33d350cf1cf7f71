import { DAY } from '@railside/domain/core';
import { lessonsApi } from '@railside/domain/lessons';
import { seriesApi } from '@railside/domain/series';
import { calendarFeedApi as api } from '@railside/domain/students';
import ICAL from 'ical.js';
import { expect, it, vi } from 'vitest';
import { removeAccount } from '../accounts/deletion.ts';
import { openAllHours, testLesson } from '../testing/lessons.ts';
import { testProvider } from '../testing/providers.ts';
import { startTestServer, type TestUser } from '../testing/server.ts';
import { newPair } from './testing.ts';

const server = await startTestServer();
server.clock.set('2027-03-01T00:00:00Z');

const feedUrl = async (user: TestUser) => `${server.url}${(await user.call(api.turnOn)).url}`;

/** Read by Mozilla's ical.js, which shares no code with the library that writes the feed. */
async function eventsAt(url: string) {
  const calendar = ICAL.Component.fromString(await (await fetch(url)).text());
  return calendar.getAllSubcomponents('vevent').map((component) => {
    const { uid, summary, sequence, startDate, endDate } = new ICAL.Event(component);
    const [start, end] = [startDate, endDate].map((time) => time.toJSDate().toISOString());
    return {
      uid,
      summary,
      sequence,
      start,
      end,
      status: component.getFirstPropertyValue('status'),
    };
  });
}

it('follows a move and a cancellation for both people, under one id', async () => {
  const { rider, coach } = await newPair(server);
  await openAllHours(coach);
  await testLesson(server, (await newPair(server)).rider, await testProvider(server));
  const [riders, coaches] = [await feedUrl(rider), await feedUrl(coach)];
  expect(await eventsAt(riders)).toEqual([]);

  const { id } = await testLesson(server, rider, coach, { startsInMin: 2 * 24 * 60 });
  const booked = {
    ...{ uid: `${id}@railside`, sequence: 0, status: 'CONFIRMED' },
    ...{ start: '2027-03-03T00:00:00.000Z', end: '2027-03-03T00:30:00.000Z' },
  };
  const summary = 'Riding lesson with Test provider';
  expect(await eventsAt(riders)).toEqual([{ ...booked, summary }]);

  const startAt = '2027-03-20T09:15:00.000Z';
  await rider.call(lessonsApi.reschedule, { params: { id }, body: { startAt } });
  expect(await eventsAt(coaches)).toMatchObject([
    { uid: booked.uid, sequence: 1, start: startAt, summary: 'Riding lesson with Test rider' },
  ]);
  await coach.call(lessonsApi.cancel, { params: { id } });
  expect(await eventsAt(riders)).toMatchObject([
    { uid: booked.uid, sequence: 2, status: 'CANCELLED' },
  ]);
});

it('has kept weeks as tentative, until each is booked under the same id or skipped', async () => {
  const { rider, coach } = await newPair(server);
  await openAllHours(coach);
  const url = await feedUrl(coach);
  const body = { providerId: coach.id, startAt: '2027-03-09T09:00:00Z', durationMin: 30 } as const;
  const { weeks } = await rider.call(seriesApi.start, { body });
  const [first, second, third] = weeks.map(({ id }) => ({ id, uid: `${id}@railside` }));
  const kept = { status: 'TENTATIVE', summary: 'Riding lesson with Test rider' };
  expect(await eventsAt(url)).toMatchObject(
    weeks.map(({ startAt }) => ({ ...kept, start: startAt })),
  );

  await rider.call(seriesApi.skipWeek, { params: { id: second?.id ?? '' } });
  await server.advance(2 * DAY);
  expect((await eventsAt(url)).slice(0, 2)).toMatchObject([
    { uid: first?.uid, status: 'CONFIRMED' },
    { uid: third?.uid, status: 'TENTATIVE' },
  ]);
});

it('keeps a name as text, and holds nothing that the rider wrote when booking', async () => {
  const displayName = `Zoë; a,b\\n\nEND:VEVENT\nBEGIN:VEVENT ${'🐴'.repeat(30)}`;
  const rider = await server.user('rider', { credits: 100, displayName });
  const coach = await testProvider(server);
  const plan = { arenaAddress: 'PRIVATE lane', emergencyContact: 'PRIVATE 555', goal: 'PRIVATE' };
  await testLesson(server, rider, coach, plan);
  expect(await eventsAt(await feedUrl(coach))).toMatchObject([
    { summary: `Riding lesson with ${displayName}` },
  ]);
  for (const person of [rider, coach]) {
    const answer = await fetch(await feedUrl(person));
    expect(answer.headers.get('cache-control')).toBe('no-store');
    expect((await answer.text()).replaceAll('\r\n ', '')).not.toContain('PRIVATE');
  }
});

it('is off at first, keeps its address, and loses it for good when revoked or deleted', async () => {
  const rider = await server.user('rider');
  expect(await rider.call(api.get)).toEqual({ url: null });
  const [first, same] = await Promise.all([feedUrl(rider), feedUrl(rider)]);
  expect(same).toBe(first);

  await rider.call(api.revoke);
  const second = await feedUrl(rider);
  expect([(await fetch(first)).status, (await fetch(second)).status]).toEqual([404, 200]);
  await removeAccount(server.ctx, rider.session.user);
  expect((await fetch(second)).status).toBe(404);
});

it('keeps its secret out of the log', async () => {
  const logged = [vi.spyOn(server.ctx.log, 'debug'), vi.spyOn(server.ctx.log, 'info')];
  const url = await feedUrl(await server.user('rider'));
  await fetch(url);
  await fetch(`${url}x`);
  const lines = () => JSON.stringify(logged.flatMap((spy) => spy.mock.calls));
  await expect.poll(lines).toContain(`"route":"${api.file.path}","status":404`);
  expect(lines()).not.toContain(new URL(url).searchParams.get('token'));
});

it('lets go of a lesson 90 days after it', async () => {
  const { rider, coach } = await newPair(server);
  const url = await feedUrl(rider);
  await testLesson(server, rider, coach, { startsInMin: 0 });
  await server.advance(90 * DAY);
  expect(await eventsAt(url)).toHaveLength(1);
  await server.advance(1);
  expect(await eventsAt(url)).toEqual([]);
});
