import { randomUUID } from 'node:crypto';
import { DAY, MINUTE } from '@railside/domain/core';
import { critiquesApi } from '@railside/domain/critiques';
import { lessonsApi } from '@railside/domain/lessons';
import { safetyApi } from '@railside/domain/safety';
import { seriesApi } from '@railside/domain/series';
import { STUDENT_LIMITS, studentsApi } from '@railside/domain/students';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { removeAccount } from '../accounts/deletion.ts';
import { testCritique } from '../testing/critiques.ts';
import { startFromFormat } from '../testing/earlier-format.ts';
import { openAllHours, testLesson } from '../testing/lessons.ts';
import { AWKWARD_TEXT, decideOn } from '../testing/market.ts';
import { playableRide } from '../testing/media.ts';
import { testProvider } from '../testing/providers.ts';
import { createRecord, editRecord } from '../testing/records.ts';
import { startTestServer, type TestUser } from '../testing/server.ts';
import { write } from '../testing/threads.ts';
import { privateNotes } from './tables.ts';
import { checklistId, newPair, teach, type TestPair } from './testing.ts';

const server = await startTestServer();
const IN_TWO_DAYS = { startsInMin: 2 * 24 * 60 };

const names = async (coach: TestUser, q?: string) =>
  (await coach.call(studentsApi.list, { query: { q } })).items.map((one) => one.displayName);
const coachIds = async (rider: TestUser) =>
  (await rider.call(studentsApi.coaches, { query: {} })).items.map((one) => one.userId);
const student = ({ rider, coach }: TestPair) =>
  coach.call(studentsApi.get, { params: { userId: rider.id } });
const homework = ({ rider, coach }: TestPair, state?: 'done') =>
  coach.call(studentsApi.homework, { params: { userId: rider.id }, query: { state } });

describe('the list of students', () => {
  it('gives the last taught lesson and the next one, passing over those cancelled', async () => {
    const pair = await newPair(server);
    const { rider, coach } = pair;
    const taught = await teach(server, pair, 'Good.', ['Halts', 'Corners']);
    for (const startsInMin of [5, 3000]) {
      const { id } = await testLesson(server, rider, coach, { startsInMin });
      await coach.call(lessonsApi.cancel, { params: { id } });
    }
    const next = await testLesson(server, rider, coach, { startsInMin: 4000 });
    await testLesson(server, rider, coach, { startsInMin: 5000 });
    await testLesson(server, rider, await testProvider(server), IN_TWO_DAYS);
    await server.advance(60 * MINUTE);

    const dates = {
      lastLessonAt: taught.startAt.toISOString(),
      nextLessonAt: next.startAt.toISOString(),
    };
    expect((await coach.call(studentsApi.list, { query: {} })).items).toMatchObject([
      { userId: rider.id, ...dates, openHomework: 2, blocked: false },
    ]);
    const coaches = await rider.call(studentsApi.coaches, { query: {} });
    expect(coaches.items.find(({ userId }) => userId === coach.id)).toMatchObject(dates);
  });

  it('has a rider whose standing lesson is not booked yet, with their unread messages', async () => {
    const { rider, coach } = await newPair(server);
    await openAllHours(coach);
    const startAt = new Date((Math.floor(+server.clock.now() / DAY) + 20) * DAY).toISOString();
    await rider.call(seriesApi.start, { body: { providerId: coach.id, startAt, durationMin: 30 } });
    for (const text of ['Hello', 'See you then']) await write(rider, coach, text);
    await write(rider, await testProvider(server), 'To someone else');
    expect((await coach.call(studentsApi.list, { query: {} })).items).toMatchObject([
      { userId: rider.id, lastLessonAt: null, nextLessonAt: startAt, unread: 2 },
    ]);
  });

  it('runs from the latest work, in pages, and finds part of a name', async () => {
    const coach = await testProvider(server);
    const riders = [];
    for (const displayName of ['Zoë Núñez', 'Ann', 'Bea Nunn']) {
      riders.push(await server.user('rider', { credits: 100, displayName }));
    }
    for (const [index, rider] of [...riders, ...riders.slice(0, 1)].entries()) {
      await testLesson(server, rider, coach, { startsInMin: 3000 + 60 * index });
      await server.advance(MINUTE);
    }
    const first = await coach.call(studentsApi.list, { query: { limit: 2 } });
    const cursor = first.nextCursor ?? '';
    const rest = await coach.call(studentsApi.list, { query: { limit: 2, cursor } });
    expect([...first.items, ...rest.items].map((one) => one.displayName)).toEqual([
      'Zoë Núñez',
      'Bea Nunn',
      'Ann',
    ]);
    expect(rest.nextCursor).toBeNull();
    expect(await names(coach, 'BEA')).toEqual(['Bea Nunn']);
    expect(await names(coach, 'nun')).toEqual(['Zoë Núñez', 'Bea Nunn']);
    expect(await names(coach, 'nunez ZOE')).toEqual(['Zoë Núñez']);
  });

  it('has a rider who has only sent a ride, and narrows work to one rider', async () => {
    const { rider, coach } = await newPair(server);
    const other = await server.user('rider', { credits: 100, displayName: 'Other' });
    const { id: rideId } = await playableRide(server, rider);
    const critiqueId = await testCritique({ rider, provider: coach, rideId });
    await server.advance(MINUTE);
    const lesson = await testLesson(server, other, coach, IN_TWO_DAYS);
    expect(await names(coach)).toEqual(['Other', 'Test rider']);
    expect(await student({ rider, coach })).toMatchObject({ lastLessonAt: null, openHomework: 0 });

    const workOf = async ({ id: riderId }: TestUser) =>
      [
        ...(await coach.call(lessonsApi.list, { query: { riderId } })).items,
        ...(await coach.call(critiquesApi.list, { query: { riderId } })).items,
      ].map(({ id }) => id);
    expect(await workOf(rider)).toEqual([critiqueId]);
    expect(await workOf(other)).toEqual([lesson.id]);
  });

  it('drops both from the lists during a block, and a suspended coach from the rider’s', async () => {
    const pair = await newPair(server);
    const { rider, coach } = pair;
    await teach(server, pair);
    const params = { id: coach.id };
    await rider.call(safetyApi.block, { params });
    expect([await names(coach), await coachIds(rider)]).toEqual([[], []]);
    expect(await student(pair)).toMatchObject({ blocked: true, openHomework: null });

    await rider.call(safetyApi.unblock, { params });
    expect([await names(coach), await coachIds(rider)]).toEqual([['Test rider'], [coach.id]]);
    await decideOn(await server.user('admin'), coach, 'suspend');
    expect(await coachIds(rider)).toEqual([]);
  });

  it('is filled from the work that release 0.1.0 stored, without deleted accounts', async () => {
    const old = await startFromFormat(
      5,
      `update users set deleted_at = now() where email = 'reviewer@example.com'`,
    );
    const { rows } = await old.ctx.db.execute(sql`
      select distinct rider.email from coachings
      join users rider on rider.id = rider_id join users coach on coach.id = provider_id
      where coach.email = 'trainer@example.com'`);
    expect(rows).toContainEqual({ email: 'rider@example.com' });
    expect(rows).not.toContainEqual({ email: 'reviewer@example.com' });
  });
});

describe('homework', () => {
  it('counts the rides that practised each of the coach’s own items', async () => {
    const pair = await newPair(server);
    const { rider } = pair;
    await teach(server, pair, '', ['Halts', 'Corners', 'Circles']);
    await teach(server, { rider, coach: await testProvider(server) }, '', ['From another coach']);
    const own = await createRecord(rider, 'checklist', { text: 'My own', shared: true });
    const [halts, corners] = [
      await checklistId(rider, 'Halts'),
      await checklistId(rider, 'Corners'),
    ];
    await createRecord(rider, 'ride', { rideDate: '2027-01-03', workedOn: [halts, halts, own] });
    await createRecord(rider, 'ride', { rideDate: '2027-01-01', workedOn: [halts, corners] });
    await editRecord(rider, 'checklist', corners, { done: true });

    const open = (await homework(pair)).items.toSorted((a, b) => b.practised - a.practised);
    expect(open).toMatchObject([
      { text: 'Halts', practised: 2, lastPractised: '2027-01-03', done: false },
      { text: 'Circles', practised: 0, lastPractised: null },
    ]);
    expect((await homework(pair, 'done')).items).toMatchObject([{ text: 'Corners', practised: 1 }]);
    expect((await student(pair)).openHomework).toBe(2);

    const params = { userId: rider.id };
    const first = await pair.coach.call(studentsApi.homework, { params, query: { limit: 1 } });
    const query = { cursor: first.nextCursor ?? '' };
    const rest = await pair.coach.call(studentsApi.homework, { params, query });
    expect(new Set([...first.items, ...rest.items])).toEqual(new Set(open));
  });

  it('is out of sight from 14 days after the last lesson until the next is booked', async () => {
    const pair = await newPair(server);
    const { endAt } = await teach(server, pair, '', ['Halts']);
    server.clock.set(new Date(+endAt + 14 * DAY - 1));
    expect((await student(pair)).openHomework).toBe(1);
    await server.advance(1);
    expect((await student(pair)).openHomework).toBeNull();
    await expect(homework(pair)).rejects.toMatchObject({ code: 'student_access_ended' });

    await testLesson(server, pair.rider, pair.coach, IN_TWO_DAYS);
    expect((await homework(pair)).items).toHaveLength(1);
  });
});

it('shows each lesson the last wrap-up before it between the same two, even after a block', async () => {
  const pair = await newPair(server);
  const { rider, coach } = pair;
  const first = await teach(server, pair, 'First');
  const second = await teach(server, pair, 'Second', ['Halts']);
  await teach(server, { rider, coach: await testProvider(server) }, 'From another coach');
  const next = await testLesson(server, rider, coach, IN_TWO_DAYS);
  await rider.call(safetyApi.block, { params: { id: coach.id } });

  const before = async (viewer: TestUser, { id }: { id: string }) =>
    (await viewer.call(studentsApi.lastWrapUp, { params: { id } })).wrapUp;
  expect(await before(coach, first)).toBeNull();
  expect(await before(coach, second)).toMatchObject({ summary: 'First' });
  const last = { lessonId: second.id, summary: 'Second', homework: ['Halts'] };
  expect([await before(coach, next), await before(rider, next)]).toMatchObject([last, last]);
  await expect(before(await server.user('admin'), next)).rejects.toMatchObject({ status: 404 });
});

describe('private notes', () => {
  async function notebook() {
    const { rider, coach } = await newPair(server);
    await testLesson(server, rider, coach, IN_TWO_DAYS);
    const userId = rider.id;
    const writtenAt = server.clock.now().toISOString();
    return {
      ...{ rider, coach },
      async add(text: string, noteId: string = randomUUID()) {
        await coach.call(studentsApi.addNote, {
          params: { userId, noteId },
          body: { text, writtenAt },
        });
        return noteId;
      },
      remove: (noteId: string) =>
        coach.call(studentsApi.deleteNote, { params: { userId, noteId } }),
      async texts(reader = coach) {
        const { items } = await reader.call(studentsApi.notes, { params: { userId }, query: {} });
        return items.map(({ text }) => text).toSorted();
      },
    };
  }

  it('keeps both of two devices’ edits, and a late repeat brings nothing back', async () => {
    const { add, remove, texts } = await notebook();
    const id = await add(AWKWARD_TEXT);
    expect(await texts()).toEqual([AWKWARD_TEXT]);
    for (const edit of ['From the phone', 'From the laptop']) {
      await add(edit);
      await remove(id);
    }
    await add(AWKWARD_TEXT, id);
    expect(await texts()).toEqual(['From the laptop', 'From the phone']);
  });

  it('are read by nobody else, outlast a block, and go with either account', async () => {
    for (const leaver of ['rider', 'coach'] as const) {
      const book = await notebook();
      const { rider, coach, add, texts } = book;
      await add('Nervous in canter');
      const other = await testProvider(server);
      await testLesson(server, rider, other, { startsInMin: 5000 });
      expect(await texts(other)).toEqual([]);
      await expect(texts(rider)).rejects.toMatchObject({ status: 403 });
      await expect(texts(await server.user('admin'))).rejects.toMatchObject({ status: 403 });
      await rider.call(safetyApi.block, { params: { id: coach.id } });
      expect(await texts()).toEqual(['Nervous in canter']);

      await removeAccount(server.ctx, book[leaver].session.user);
      expect(await server.ctx.db.$count(privateNotes, eq(privateNotes.riderId, rider.id))).toBe(0);
    }
  });

  it('stops at the limit, and still accepts a repeat', async () => {
    const { rider, coach, add } = await notebook();
    await server.ctx.db.execute(sql`
      insert into ${privateNotes} select ${coach.id}, ${rider.id}, gen_random_uuid(), 'A note', now()
      from generate_series(2, ${STUDENT_LIMITS.notes}::int)`);
    const last = await add('The last');
    await add('The last', last);
    await expect(add('One more')).rejects.toMatchObject({ code: 'too_many_private_notes' });
  });
});
