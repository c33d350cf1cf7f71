import { randomUUID } from 'node:crypto';
import { DAY } from '@railside/domain/core';
import { critiquesApi } from '@railside/domain/critiques';
import { lessonsApi } from '@railside/domain/lessons';
import { mediaApi } from '@railside/domain/media';
import { recordsApi } from '@railside/domain/records';
import { safetyApi } from '@railside/domain/safety';
import { proposalsApi, seriesApi } from '@railside/domain/series';
import { RIDE_SHARE_MS, threadsApi } from '@railside/domain/threads';
import { asc, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { testClip } from '../testing/clips.ts';
import { testCritique } from '../testing/critiques.ts';
import { startFromFormat } from '../testing/earlier-format.ts';
import { completedLesson, openAllHours, testLesson } from '../testing/lessons.ts';
import { decideOn } from '../testing/market.ts';
import { playableRide, uploadVideo } from '../testing/media.ts';
import { testProvider } from '../testing/providers.ts';
import { createRecord, editRecord } from '../testing/records.ts';
import { startTestServer, type TestUser } from '../testing/server.ts';
import { readThread, write } from '../testing/threads.ts';
import { messages, threads } from './tables.ts';
import { acquainted, strangers, type People } from './testing.ts';

const server = await startTestServer();

const dayAhead = (days: number) =>
  new Date((Math.floor(+server.clock.now() / DAY) + days) * DAY).toISOString();
const lastCard = async ({ rider, coach }: People) => (await readThread(coach, rider)).at(-1)?.card;
const openRide = ({ rider, coach }: People, rideId: string) =>
  coach.send(threadsApi.ride, { params: { userId: rider.id, rideId } });
const link = (viewer: TestUser, key?: string | null, copy?: 'original') =>
  viewer.send(mediaApi.link, { params: { key: key ?? '' }, query: { copy } });

async function deleteRide(rider: TestUser, recordId: string): Promise<void> {
  const { version: baseVersion } = await rider.call(recordsApi.ride, { params: { id: recordId } });
  await rider.call(recordsApi.push, {
    body: { changes: [{ id: randomUUID(), kind: 'ride', recordId, baseVersion, deleted: true }] },
  });
}

async function sharing() {
  const people = await acquainted(server);
  const rideId = await createRecord(people.rider, 'ride', {
    rideDate: '2026-05-04',
    note: 'Tense',
  });
  const attach = () => write(people.rider, people.coach, '', { kind: 'ride', id: rideId });
  await attach();
  return { ...people, rideId, attach };
}

describe('an attached ride', () => {
  it('is seen by that coach alone, with a video that came later, for 14 days', async () => {
    const people = await sharing();
    const { rider, coach, rideId } = people;
    const sentAt = +server.clock.now();
    expect(await (await openRide(people, rideId)).json()).toMatchObject({
      note: 'Tense',
      videoKey: null,
    });
    await uploadVideo(rider, rideId, await testClip({ seconds: 1 }));
    const ride = () => rider.call(recordsApi.ride, { params: { id: rideId } });
    await expect.poll(() => server.advance().then(ride)).toMatchObject({ playable: true });
    const { videoKey, thumbnailKey } = await ride();
    const horseId = await createRecord(rider, 'horse', { name: 'Juniper' });
    await editRecord(rider, 'ride', rideId, {
      horseId,
      type: null,
      title: null,
      exercises: ['spins'],
    });

    await server.advance(sentAt + RIDE_SHARE_MS - 1 - +server.clock.now());
    expect(await lastCard(people)).toMatchObject({
      state: 'shared',
      ride: { horseName: 'Juniper', thumbnailKey },
    });
    expect((await link(coach, videoKey, 'original')).status).toBe(403);
    expect((await link(await testProvider(server), videoKey)).status).toBe(404);
    const { url } = (await (await link(coach, videoKey)).json()) as { url: string };
    expect((await fetch(url)).status).toBe(200);

    await server.advance(1);
    expect(await lastCard(people)).toMatchObject({ state: 'expired', ride: null });
    expect((await openRide(people, rideId)).status).toBe(404);
    expect((await fetch(url)).status).toBe(404);
  });

  it('is taken back from every card at once, and shared anew by attaching it again', async () => {
    const people = await sharing();
    const { rider, coach, rideId, attach } = people;
    await attach();
    const states = async () =>
      (await readThread(coach, rider)).flatMap(({ card }) =>
        card?.kind === 'ride' ? card.state : [],
      );
    const params = { userId: coach.id, rideId };
    await rider.call(threadsApi.takeBackRide, { params });
    await rider.call(threadsApi.takeBackRide, { params });
    expect(await states()).toEqual(['taken_back', 'taken_back']);
    expect((await openRide(people, rideId)).status).toBe(404);
    await attach();
    expect(await states()).toEqual(['shared', 'shared', 'shared']);
  });

  it('says that it was deleted', async () => {
    const people = await sharing();
    await deleteRide(people.rider, people.rideId);
    expect(await lastCard(people)).toMatchObject({ state: 'deleted', ride: null });
  });

  it('stays closed after a block or a suspension is lifted', async () => {
    const [blocked, suspended] = [await sharing(), await sharing()];
    for (const route of [safetyApi.block, safetyApi.unblock]) {
      await blocked.rider.call(route, { params: { id: blocked.coach.id } });
    }
    const admin = await server.user('admin');
    await decideOn(admin, suspended.coach, 'suspend');
    await decideOn(admin, suspended.coach, 'reinstate');
    for (const people of [blocked, suspended]) {
      expect(await lastCard(people)).toMatchObject({ state: 'ended', ride: null });
      expect((await openRide(people, people.rideId)).status).toBe(404);
    }
  });
});

it("attaches only the rider's own rides, and work between the two", async () => {
  const { rider, coach, rideId } = await sharing();
  const other = await sharing();
  const elsewhere = await testLesson(server, rider, other.coach, { startsInMin: 600 });
  const attempts = [
    () => write(rider, coach, 'Look', { kind: 'ride', id: other.rideId }),
    () => write(coach, rider, 'Look', { kind: 'ride', id: rideId }),
    () => write(rider, coach, 'Look', { kind: 'lesson', id: elsewhere.id }),
    () => write(coach, rider, 'Look', { kind: 'critique', id: elsewhere.id }),
  ];
  for (const attempt of attempts) await expect(attempt()).rejects.toMatchObject({ status: 404 });
  expect(await readThread(rider, coach)).toHaveLength(3);
});

describe('the history', () => {
  it('has bookings, moves, cancellations and wrap-ups, on cards that show the present', async () => {
    const { rider, coach } = await strangers(server);
    await openAllHours(coach);
    const [first, second] = [dayAhead(3), dayAhead(4)];
    const { id } = await rider.call(lessonsApi.book, {
      body: { providerId: coach.id, startAt: first, durationMin: 30 },
    });
    const taught = await completedLesson(server, rider, coach);
    const wrapUp = { summary: 'Softer hands', homework: ['Halts'] };
    for (let repeat = 0; repeat < 2; repeat++) {
      await rider.call(lessonsApi.reschedule, { params: { id }, body: { startAt: second } });
    }
    for (let repeat = 0; repeat < 2; repeat++) {
      await coach.call(lessonsApi.cancel, { params: { id }, body: {} });
      await coach.call(lessonsApi.wrapUp, { params: { id: taught.id }, body: wrapUp });
    }
    const card = { kind: 'lesson', id, startAt: second, status: 'cancelled' };
    expect(await readThread(rider, coach)).toMatchObject([
      { kind: 'lesson_booked', senderId: rider.id, startAt: first, card },
      { kind: 'lesson_booked', card: { id: taught.id, status: 'completed' } },
      { kind: 'lesson_moved', senderId: rider.id, formerStartAt: first, startAt: second, card },
      { kind: 'lesson_cancelled', senderId: coach.id, card },
      { kind: 'lesson_wrapped_up', senderId: coach.id, card: { wrapUp } },
    ]);
    expect(await coach.call(threadsApi.unread)).toEqual({ count: 0 });
  });

  it('has standing lessons and proposals, and an enquiry is enough for a proposal', async () => {
    const { rider, coach } = await strangers(server);
    await openAllHours(coach);
    await write(rider, coach, 'When could you teach me?');
    const offer = { riderId: rider.id, startAt: dayAhead(2), durationMin: 30 } as const;
    const proposal = await coach.call(proposalsApi.propose, { body: offer });
    expect(await lastCard({ rider, coach })).toEqual({ kind: 'proposal', ...proposal });
    await rider.call(proposalsApi.accept, { params: { id: proposal.id }, body: {} });

    const { id, weeks } = await rider.call(seriesApi.start, {
      body: { providerId: coach.id, startAt: dayAhead(3), durationMin: 30 },
    });
    const week = (index: number) => ({ id: weeks[index]?.id ?? '' });
    await coach.call(seriesApi.skipWeek, { params: week(1), body: {} });
    await rider.call(seriesApi.moveWeek, { params: week(2), body: { startAt: dayAhead(18) } });
    await rider.call(seriesApi.end, { params: { id }, body: {} });
    const card = { kind: 'series', id, usualAt: dayAhead(3), endedBy: 'rider' };
    const entries = await readThread(rider, coach);
    expect(entries.slice(1, 7)).toMatchObject([
      { kind: 'proposal_made', senderId: coach.id, card: { status: 'accepted' } },
      { kind: 'lesson_booked', senderId: rider.id, startAt: dayAhead(2) },
      { kind: 'series_started', senderId: rider.id, card },
      { kind: 'lesson_booked', senderId: null, startAt: dayAhead(3) },
      { kind: 'week_skipped', senderId: coach.id, startAt: dayAhead(10), card },
      { kind: 'lesson_moved', formerStartAt: dayAhead(17), startAt: dayAhead(18), card },
    ]);
    const ending = entries.slice(7).map(({ kind }) => kind);
    expect(ending.toSorted()).toEqual(['lesson_cancelled', 'series_ended']);
  });

  it('has critiques, and a question keeps its moment', async () => {
    const { rider, coach } = await strangers(server);
    const { id: rideId } = await playableRide(server, rider);
    const work = { rider, provider: coach, rideId };
    const withdrawn = await testCritique(work);
    await rider.call(critiquesApi.withdraw, { params: { id: withdrawn } });
    const id = await testCritique(work, 'delivered');
    await write(rider, coach, 'Which leg?', { kind: 'critique', id, atSec: 1.25 });
    await deleteRide(rider, rideId);
    const card = { kind: 'critique', id, status: 'delivered', rideDeleted: true };
    expect(await readThread(coach, rider)).toMatchObject([
      { kind: 'critique_requested', card: { id: withdrawn, expiryCause: 'withdrawn' } },
      { kind: 'critique_ended', senderId: rider.id },
      { kind: 'critique_requested', card },
      { kind: 'critique_delivered', senderId: coach.id, card },
      { kind: 'message', text: 'Which leg?', atSec: 1.25, card },
    ]);
  });

  it('holds the work done under release 0.1.0, in order and with nothing unread', async () => {
    const { db } = (await startFromFormat(5)).ctx;
    const { rows } = await db.execute(sql`select
      (select count(*)::int from lessons) lesson_booked,
      (select count(*)::int from lessons where wrap_up is not null) lesson_wrapped_up,
      (select count(*)::int from critique_requests) critique_requested,
      (select count(*)::int from critique_requests where delivered_at is not null) critique_delivered`);
    const entries = await db.select().from(messages).orderBy(asc(messages.position));
    for (const [kind, count] of Object.entries(rows[0] ?? {})) {
      expect(count).toBeGreaterThan(0);
      expect(entries.filter((entry) => entry.kind === kind)).toHaveLength(Number(count));
    }
    for (const thread of await db.select().from(threads)) {
      const times = entries.filter((e) => e.threadId === thread.id).map((e) => +e.createdAt);
      expect(times).toEqual(times.toSorted((a, b) => a - b));
      expect(thread).toMatchObject({
        ...{ established: true, lastPosition: times.length },
        ...{ riderUnread: 0, providerUnread: 0 },
      });
    }
  });
});
