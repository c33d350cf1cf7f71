import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@railside/domain/core';
import { critiquesApi } from '@railside/domain/critiques';
import { lessonsApi, type Lesson } from '@railside/domain/lessons';
import { notificationsApi } from '@railside/domain/notifications';
import { recordsApi, type Change } from '@railside/domain/records';
import { safetyApi } from '@railside/domain/safety';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { removeAccount } from '../accounts/deletion.ts';
import { critiqueRequests } from '../critiques/tables.ts';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import { decide } from '../providers/profiles.ts';
import { findRecord, recordsOf } from '../records/index.ts';
import { block } from '../safety/blocks.ts';
import { attend, completedLesson, openAllHours, testLesson } from '../testing/lessons.ts';
import { playableRide } from '../testing/media.ts';
import { testProvider } from '../testing/providers.ts';
import { createRecord } from '../testing/records.ts';
import { startTestServer, type TestUser } from '../testing/server.ts';
import { balancesOf } from '../wallet/ledger.ts';
import { book } from './booking.ts';
import { availabilities, lessons } from './tables.ts';

const server = await startTestServer();
const { ctx } = server;

const inDays = (days: number): string =>
  new Date(Math.ceil(+server.clock.now() / HOUR) * HOUR + days * DAY).toISOString();

async function pair(): Promise<{ rider: TestUser; coach: TestUser }> {
  const coach = await testProvider(server);
  await openAllHours(coach);
  return { rider: await server.user('rider', { credits: 200 }), coach };
}

const bookingWith = (coach: TestUser) => ({
  ...{ providerId: coach.id, startAt: inDays(3), durationMin: 30 as const },
  ...{ goal: 'Spins', arenaAddress: 'North arena' },
});

const bookLesson = (rider: TestUser, coach: TestUser, horseId?: string): Promise<Lesson> =>
  rider.call(lessonsApi.book, { body: { ...bookingWith(coach), horseId } });

/** Starts `second` while `first` has done its work but not committed, and waits for both. */
async function overlap<Answer>(
  first: (tx: Context) => Promise<unknown>,
  second: () => Promise<Answer>,
): Promise<Answer> {
  const waiting = sql`select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  const { answer } = await transact(ctx, async (tx) => {
    await first(tx);
    const started = second();
    await expect.poll(async () => (await ctx.db.execute(waiting)).rowCount).toBeGreaterThan(0);
    return { answer: started };
  });
  return answer;
}

type Interruption = (tx: Context, rider: TestUser, coach: TestUser) => Promise<void>;
const riderLeaves: Interruption = (tx, { id }) => removeAccount(tx, { id, role: 'rider' });
const coachLeaves: Interruption = (tx, _, { id }) => removeAccount(tx, { id, role: 'provider' });
const suspension: Interruption = (tx, _, { id }) => decide(tx, id, 'suspend', 'Under review');
const coachBlocks: Interruption = (tx, rider, coach) => block(tx, coach.id, rider.id);

describe('buying during a deletion, suspension or block', () => {
  const refusals = [
    ['the rider’s deletion', riderLeaves, 401],
    ['the provider’s deletion', coachLeaves, 404],
    ['a suspension', suspension, 404],
    ['a block', coachBlocks, 404],
  ] as const;

  it.each(refusals)('refuses a lesson that comes second to %s', async (_, interrupt, status) => {
    const { rider, coach } = await pair();
    const headers = { 'idempotency-key': 'booking' };
    const answer = await overlap(
      (tx) => interrupt(tx, rider, coach),
      () => rider.send(lessonsApi.book, { body: bookingWith(coach), headers }),
    );
    expect(answer.status).toBe(status);
    expect(await ctx.db.$count(lessons, eq(lessons.riderId, rider.id))).toBe(0);
  });

  it.each(refusals)('refuses a critique that comes second to %s', async (_, interrupt, status) => {
    const { rider, coach } = await pair();
    const ride = await playableRide(server, rider);
    const body = { providerId: coach.id, rideId: ride.id, questions: 'How is my stop?' };
    const answer = await overlap(
      (tx) => interrupt(tx, rider, coach),
      () => rider.send(critiquesApi.request, { body }),
    );
    expect(answer.status).toBe(status);
    expect(await ctx.db.$count(critiqueRequests, eq(critiqueRequests.riderId, rider.id))).toBe(0);
  });

  it.each([
    ['the rider’s deletion', riderLeaves, { goal: '', arenaAddress: '' }],
    ['the provider’s deletion', coachLeaves, {}],
    ['a suspension', suspension, {}],
  ])('cancels a lesson that comes just ahead of %s', async (_, interrupt, erased) => {
    const { rider, coach } = await pair();
    await overlap(
      (tx) => book(tx, rider.id, bookingWith(coach)),
      () => interrupt(ctx, rider, coach),
    );
    const left = await ctx.db.select().from(lessons).where(eq(lessons.riderId, rider.id));
    expect(left).toMatchObject([{ status: 'cancelled', ...erased }]);
    expect(await balancesOf(ctx, rider.id)).toMatchObject({ held: 0 });
  });

  it('saves no hours for a provider who is being deleted', async () => {
    const { rider, coach } = await pair();
    const answer = await overlap(
      (tx) => coachLeaves(tx, rider, coach),
      () => coach.send(lessonsApi.setAvailability, { body: { timezone: 'UTC', slots: [] } }),
    );
    expect(answer.status).toBe(401);
    expect(await ctx.db.$count(availabilities, eq(availabilities.providerId, coach.id))).toBe(0);
  });
});

describe('a request sent twice', () => {
  it('books one lesson and holds one price, with its key or without', async () => {
    const { rider, coach } = await pair();
    const input = { body: bookingWith(coach), headers: { 'idempotency-key': 'once' } };
    const [one, two] = await Promise.all([1, 2].map(() => rider.call(lessonsApi.book, input)));
    expect(two).toEqual(one);
    await expect(bookLesson(rider, coach)).rejects.toMatchObject({ code: 'rider_busy' });
    expect(await balancesOf(ctx, rider.id)).toMatchObject({ held: 40 });
  });

  it('does not undo a later move, and tells the coach of each move once, with the old time', async () => {
    const { rider, coach } = await pair();
    const params = { id: (await bookLesson(rider, coach)).id };
    for (const days of [4, 4, 5, 4]) {
      const headers = { 'idempotency-key': `move ${days}` };
      await rider.call(lessonsApi.reschedule, { params, body: { startAt: inDays(days) }, headers });
    }
    expect(await rider.call(lessonsApi.get, { params })).toMatchObject({ startAt: inDays(5) });

    const { items } = await coach.call(notificationsApi.list, { query: {} });
    const weekdays = (text: string) => text.match(/\b(Mon|Tue|Wed|Thu|Fri|Sat|Sun)\b/g)?.join();
    const on = (...days: number[]) =>
      weekdays(days.map((n) => new Date(inDays(n)).toUTCString()).join());
    const moves = items.filter((item) => item.title === 'Lesson moved');
    expect(moves.map((item) => weekdays(item.body)).sort()).toEqual([on(4, 3), on(5, 4)].sort());
  });
});

describe('a block', () => {
  const ended = { code: 'lesson_access_ended' };

  it.each(['rider', 'coach'] as const)(
    'by the %s closes a booked lesson to the provider, until it is lifted',
    async (by) => {
      const people = await pair();
      const { rider, coach } = people;
      const horseId = await createRecord(rider, 'horse', { name: 'Juniper' });
      const params = { id: (await bookLesson(rider, coach, horseId)).id };
      const other = { id: by === 'rider' ? coach.id : rider.id };
      await block(ctx, people[by].id, other.id);

      await expect(coach.call(lessonsApi.brief, { params })).rejects.toMatchObject(ended);
      expect(await rider.call(lessonsApi.get, { params })).toMatchObject({
        status: 'booked',
        accessEnded: true,
      });
      const body = { summary: 'Good', homework: [] };
      await expect(coach.call(lessonsApi.wrapUp, { params, body })).rejects.toMatchObject(ended);
      const note = {
        params: { ...params, noteId: horseId },
        body: { atSec: 0, kind: 'good' as const, text: '' },
      };
      await expect(coach.call(lessonsApi.saveNote, note)).rejects.toMatchObject(ended);

      await people[by].call(safetyApi.unblock, { params: other });
      expect(await coach.call(lessonsApi.brief, { params })).toMatchObject({
        horse: { name: 'Juniper' },
      });
      expect(await rider.call(lessonsApi.get, { params })).toMatchObject({ accessEnded: false });
    },
  );

  it('takes the emergency details away in the middle of a lesson', async () => {
    const { rider, coach } = await pair();
    const plan = { startsInMin: -2, arenaAddress: 'North arena' };
    const lesson = await testLesson(server, rider, coach, plan);
    await attend(server, lesson, { seats: ['camera', 'coach'], from: 0, to: 2, voice: true });
    const brief = () => coach.call(lessonsApi.brief, { params: { id: lesson.id } });
    expect((await brief()).emergency).toMatchObject({ arenaAddress: 'North arena' });
    await block(ctx, rider.id, coach.id);
    await expect(brief()).rejects.toMatchObject(ended);
  });

  it('closes a past lesson for good, and no other rider’s', async () => {
    const { rider, coach } = await pair();
    const other = await server.user('rider', { credits: 200 });
    const [closed, kept] = [
      await completedLesson(server, rider, coach),
      await completedLesson(server, other, coach),
    ];
    await block(ctx, coach.id, rider.id);
    await coach.call(safetyApi.unblock, { params: { id: rider.id } });
    const brief = ({ id }: { id: string }) => coach.call(lessonsApi.brief, { params: { id } });
    await expect(brief(closed)).rejects.toMatchObject(ended);
    expect(await brief(kept)).toMatchObject({ goal: '' });
  });

  it('lets a lesson be cancelled, but passes no message on', async () => {
    const { rider, coach } = await pair();
    const params = { id: (await bookLesson(rider, coach)).id };
    await block(ctx, rider.id, coach.id);
    await coach.call(lessonsApi.cancel, { params, body: { message: 'Unwanted words' } });
    const seen = [
      await rider.call(lessonsApi.get, { params }),
      await rider.call(notificationsApi.list, { query: {} }),
    ];
    expect(seen[0]).toMatchObject({ status: 'cancelled' });
    expect(JSON.stringify(seen)).not.toContain('Unwanted words');
  });

  it('hides the next free time, as a suspension does', async () => {
    const { rider, coach: open } = await pair();
    const [blocked, blocking, suspended] = [
      (await pair()).coach,
      (await pair()).coach,
      (await pair()).coach,
    ];
    await block(ctx, rider.id, blocked.id);
    await coachBlocks(ctx, rider, blocking);
    await suspension(ctx, rider, suspended);
    const providerIds = [open, blocked, blocking, suspended].map(({ id }) => id).join();
    const { items } = await rider.call(lessonsApi.nextSlots, { query: { providerIds } });
    expect(items).toMatchObject([{ providerId: open.id }]);
  });
});

describe('a lesson’s horse', () => {
  async function edit(
    rider: TestUser,
    kind: 'horse' | 'ride',
    recordId: string,
    change: Partial<Change>,
  ): Promise<void> {
    const baseVersion = (await findRecord(ctx, rider.id, kind, recordId))?.version;
    const changes = [{ id: randomUUID(), kind, recordId, baseVersion, ...change }];
    await rider.call(recordsApi.push, { body: { changes } });
  }

  /** A finished lesson on Juniper, with its ride and one item of homework. */
  async function taught() {
    const { rider, coach } = await pair();
    const juniper = await createRecord(rider, 'horse', { name: 'Juniper' });
    const atlas = await createRecord(rider, 'horse', { name: 'Atlas' });
    const params = { id: (await completedLesson(server, rider, coach)).id };
    await rider.call(lessonsApi.changePlan, { params, body: { horseId: juniper } });
    const wrapUp = (): Promise<Lesson> =>
      coach.call(lessonsApi.wrapUp, { params, body: { summary: '', homework: ['Halt square'] } });
    const seen = async () => ({
      lesson: (await coach.call(lessonsApi.get, { params })).horseName,
      card: (await coach.call(lessonsApi.brief, { params })).horse?.name,
      homework: (await recordsOf(ctx, rider.id, 'checklist')).map((item) => item.horseId),
      rides: (await recordsOf(ctx, rider.id, 'ride')).map((ride) => ride.horseId),
    });
    return { rider, juniper, atlas, params, wrapUp, seen };
  }

  it('takes the card, homework and ride along when it is corrected on the lesson', async () => {
    const { rider, atlas, params, wrapUp, seen } = await taught();
    await wrapUp();
    await rider.call(lessonsApi.changePlan, { params, body: { horseId: atlas } });
    expect(await seen()).toEqual({
      lesson: 'Atlas',
      card: 'Atlas',
      homework: [atlas],
      rides: [atlas],
    });
    const goal = rider.call(lessonsApi.changePlan, { params, body: { goal: 'Too late' } });
    await expect(goal).rejects.toMatchObject({ code: 'lesson_over' });
  });

  it('takes the lesson, card and homework along when it is corrected on the ride', async () => {
    const { rider, atlas, wrapUp, seen } = await taught();
    const { rideId } = await wrapUp();
    await edit(rider, 'ride', rideId ?? '', { fields: { horseId: atlas } });
    expect(await seen()).toEqual({
      lesson: 'Atlas',
      card: 'Atlas',
      homework: [atlas],
      rides: [atlas],
    });
  });

  it('goes by its new name', async () => {
    const { rider, juniper, seen } = await taught();
    await edit(rider, 'horse', juniper, { fields: { name: 'June' } });
    expect(await seen()).toMatchObject({ lesson: 'June', card: 'June' });
  });

  it('leaves homework on the rider’s own list if it was deleted', async () => {
    const { rider, juniper, wrapUp, seen } = await taught();
    await edit(rider, 'horse', juniper, { deleted: true });
    await wrapUp();
    expect(await seen()).toMatchObject({ homework: [null] });
  });
});
