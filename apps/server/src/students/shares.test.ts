import { randomUUID } from 'node:crypto';
import { accountsApi } from '@railside/domain/accounts';
import { DAY } from '@railside/domain/core';
import { lessonsApi } from '@railside/domain/lessons';
import { mediaApi } from '@railside/domain/media';
import { recordsApi, type RiderFields } from '@railside/domain/records';
import { safetyApi } from '@railside/domain/safety';
import { journalSharesApi as api } from '@railside/domain/students';
import { expect, it } from 'vitest';
import { removeAccount } from '../accounts/deletion.ts';
import { testLesson } from '../testing/lessons.ts';
import { decideOn } from '../testing/market.ts';
import { playableRide } from '../testing/media.ts';
import { testProvider } from '../testing/providers.ts';
import { createRecord, editRecord } from '../testing/records.ts';
import { startTestServer, type TestUser } from '../testing/server.ts';
import { openSocket } from '../testing/socket.ts';
import { checklistId, newPair, teach } from './testing.ts';

const server = await startTestServer();
// `playableRide` is dated 4 May.
server.clock.set('2026-05-05T02:00:00Z');
const operator = () => server.user('admin');

async function stable() {
  const { rider, coach } = await newPair(server);
  await testLesson(server, rider, coach, { startsInMin: 10 * 24 * 60 });
  const horseId = await createRecord(rider, 'horse', { name: 'Juniper' });
  const params = { horseId, providerId: coach.id };
  const ofRider = { params: { userId: rider.id }, query: {} };
  return {
    ...{ rider, coach, horseId, params, ofRider },
    share: () => rider.call(api.share, { params }),
    ride: (rideDate: string, more: Partial<RiderFields<'ride'>> = {}) =>
      createRecord(rider, 'ride', { horseId, rideDate, ...more }),
    dates: async () => (await coach.call(api.rides, ofRider)).items.map((ride) => ride.rideDate),
  };
}
type Stable = Awaited<ReturnType<typeof stable>>;

const linkTo = (viewer: TestUser, key?: string | null, copy?: 'original') =>
  viewer.call(mediaApi.link, { params: { key: key ?? '' }, query: { copy } });
const statusOf = async ({ url }: { url: string }) => (await fetch(url, { method: 'HEAD' })).status;

async function deleteRecord(rider: TestUser, kind: 'horse' | 'ride', recordId: string) {
  const { items } = await rider.call(recordsApi.pull, { query: {} });
  const baseVersion = items.find((item) => item.recordId === recordId)?.version;
  const changes = [{ id: randomUUID(), kind, recordId, baseVersion, deleted: true }];
  await rider.call(recordsApi.push, { body: { changes } });
}

it('shows nothing until shared, then 30 days, then the rides since the last lesson', async () => {
  const { rider, coach, share, ride, dates, ofRider } = await stable();
  for (const date of ['2026-04-04', '2026-04-05', '2026-05-03', '2026-05-04']) await ride(date);
  const atlas = await createRecord(rider, 'horse', { name: 'Atlas' });
  await ride('2026-05-05', { horseId: atlas });
  await ride('2026-05-05', { horseId: null });
  expect(await dates()).toEqual([]);

  await share();
  await share();
  expect(await dates()).toEqual(['2026-05-04', '2026-05-03', '2026-04-05']);

  // By the rider's clock the lesson is on 4 May. Its own ride is not one of those since.
  await rider.call(accountsApi.changeProfile, { body: { timezone: 'America/Denver' } });
  const { id } = await teach(server, { rider, coach });
  const { horses, ...span } = await coach.call(api.journal, ofRider);
  await rider.call(lessonsApi.changePlan, { params: { id }, body: { horseId: horses[0]?.id } });
  expect(span).toEqual({ since: '2026-05-04', sinceLesson: true });
  expect(await dates()).toEqual(['2026-05-04']);
});

it('shows the rider exactly what the coach sees, and no more of a ride than that', async () => {
  const { rider, coach, share, ride, ofRider } = await stable();
  await teach(server, { rider, coach }, '', ['Halts']);
  const own = await createRecord(rider, 'checklist', { text: 'Not for the coach' });
  const workedOn = [own, await checklistId(rider, 'Halts')];
  const id = await ride('2026-05-06', { note: 'Steadier', feel: 4, workedOn });
  await share();

  const seen = await coach.call(api.rides, ofRider);
  expect(seen.items).toEqual([
    {
      ...{ id, rideDate: '2026-05-06', horseName: 'Juniper', note: 'Steadier', feel: 4 },
      ...{ practised: ['Halts'], videoKey: null, thumbnailKey: null },
    },
  ]);
  expect(await rider.call(api.rides, { params: { userId: coach.id }, query: {} })).toEqual(seen);
  const one = await coach.call(api.ride, { params: { userId: rider.id, rideId: id } });
  expect(one).toEqual(seen.items[0]);
  expect((await rider.call(api.list)).items).toMatchObject([{ providerId: coach.id }]);
});

it('shares only the rider’s own horse, and only with a coach of theirs', async () => {
  const { rider, params } = await stable();
  const stranger = await testProvider(server);
  for (const wrong of [{ providerId: stranger.id }, { horseId: (await stable()).horseId }]) {
    const refused = rider.call(api.share, { params: { ...params, ...wrong } });
    await expect(refused).rejects.toMatchObject({ status: 404 });
  }
});

const ENDINGS: Record<string, (stable: Stable, rideId: string) => Promise<unknown>> = {
  'taking it back': ({ rider, params }) => rider.call(api.takeBack, { params }),
  async 'a block, even once lifted'({ rider, coach }) {
    await coach.call(safetyApi.block, { params: { id: rider.id } });
    await coach.call(safetyApi.unblock, { params: { id: rider.id } });
  },
  async 'a suspension, even once lifted'({ coach }) {
    await decideOn(await operator(), coach, 'suspend');
    await decideOn(await operator(), coach, 'reinstate');
  },
  'deleting the horse': ({ rider, horseId }) => deleteRecord(rider, 'horse', horseId),
  'deleting the account': ({ rider }) => removeAccount(server.ctx, rider.session.user),
  'moving the ride off the horse': ({ rider }, rideId) =>
    editRecord(rider, 'ride', rideId, { horseId: null }),
};

it.each(Object.entries(ENDINGS))('ends a ride and its links at once on %s', async (_, end) => {
  const mine = await stable();
  const { rider, coach, horseId } = mine;
  const { id: rideId, videoKey, thumbnailKey } = await playableRide(server, rider, { horseId });
  await expect(linkTo(coach, videoKey)).rejects.toMatchObject({ status: 404 });
  await mine.share();
  const links = [await linkTo(coach, videoKey), await linkTo(coach, thumbnailKey)];
  expect(await Promise.all(links.map(statusOf))).toEqual([200, 200]);
  await expect(linkTo(coach, videoKey, 'original')).rejects.toMatchObject({ status: 403 });

  const socket = await openSocket(server.url, coach.token);
  await end(mine, rideId);
  expect(await Promise.all(links.map(statusOf))).toEqual([404, 404]);
  const gone = coach.call(api.ride, { params: { userId: rider.id, rideId } });
  await expect(gone).rejects.toMatchObject({ status: 404 });
  await expect.poll(() => socket.inbox).toContainEqual({ type: 'changed', topics: ['students'] });
  socket.raw.close();
});

it('puts a video out of reach once a later lesson has been taught', async () => {
  const { rider, coach, horseId, share } = await stable();
  const { videoKey } = await playableRide(server, rider, { horseId });
  await share();
  await linkTo(coach, videoKey);
  await server.advance(DAY);
  await teach(server, { rider, coach });
  await expect(linkTo(coach, videoKey)).rejects.toMatchObject({ status: 404 });
});
