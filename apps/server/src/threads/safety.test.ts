import { notificationsApi } from '@railside/domain/notifications';
import { operatorApi } from '@railside/domain/operator';
import { safetyApi } from '@railside/domain/safety';
import { threadsApi } from '@railside/domain/threads';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { removeAccount } from '../accounts/deletion.ts';
import { openAllHours, testLesson } from '../testing/lessons.ts';
import { decideOn, REASON } from '../testing/market.ts';
import { testProvider } from '../testing/providers.ts';
import { createRecord } from '../testing/records.ts';
import { standingWork } from '../testing/series.ts';
import { startTestServer, type TestUser } from '../testing/server.ts';
import { readThread, write } from '../testing/threads.ts';
import { threads } from './tables.ts';
import { acquainted, strangers } from './testing.ts';

const server = await startTestServer();
const admin = await server.user('admin');

const report = (reporter: TestUser, targetId: string) =>
  reporter.call(safetyApi.report, { body: { kind: 'message', targetId, reason: REASON } });
const notices = async (reader: TestUser) =>
  (await reader.call(notificationsApi.list, { query: {} })).items;

/** Whether any row of any table holds this text. */
async function isStored(text: string): Promise<boolean> {
  const { rows } = await server.ctx.db.execute(sql`select 1 from pg_tables
    where schemaname = 'public' and strpos(query_to_xml(
      format('select * from %I', tablename), false, false, '')::text, ${text}) > 0`);
  return rows.length > 0;
}

it('ends a thread at a block, for both, and leaves it readable', async () => {
  const { rider, coach } = await acquainted(server);
  await coach.call(safetyApi.block, { params: { id: rider.id } });
  for (const [from, to] of [
    [rider, coach],
    [coach, rider],
  ] as const) {
    await expect(write(from, to, 'More')).rejects.toMatchObject({ code: 'thread_ended' });
    expect((await from.call(threadsApi.list, { query: {} })).items).toMatchObject([
      { standing: 'ended', unread: 0 },
    ]);
    expect(await readThread(from, to)).toHaveLength(2);
    expect(await notices(from)).toEqual([]);
  }
  await coach.call(safetyApi.unblock, { params: { id: rider.id } });
  await write(rider, coach, 'Sorry');
});

it('refuses a message with the id of anything else that can be reported', async () => {
  const rider = await server.user('rider', { credits: 200 });
  const coach = await testProvider(server);
  await openAllHours(coach);
  const { lateId, weekId } = await standingWork(server, rider, coach, '');
  for (const id of [lateId, weekId, coach.id]) {
    const input = { params: { userId: rider.id }, body: { id, text: 'Report this instead' } };
    await expect(coach.call(threadsApi.send, input)).rejects.toMatchObject({
      code: 'message_id_taken',
    });
  }
});

it('takes no enquiry across a block', async () => {
  const { rider, coach } = await strangers(server);
  await coach.call(safetyApi.block, { params: { id: rider.id } });
  await expect(write(rider, coach, 'Hello')).rejects.toMatchObject({ status: 404 });
});

it('pauses a thread while its provider is suspended', async () => {
  const { rider, coach } = await acquainted(server);
  await decideOn(admin, coach, 'suspend');
  await expect(write(rider, coach, 'Hi')).rejects.toMatchObject({ code: 'thread_unavailable' });
  await expect(write(coach, rider, 'Hi')).rejects.toMatchObject({ code: 'thread_unavailable' });
  await decideOn(admin, coach, 'reinstate');
  await write(coach, rider, 'Back');
});

describe('a report', () => {
  it('shows the operator the message, five before it and two after, and nothing else', async () => {
    const { rider, coach } = await acquainted(server);
    const sent = [];
    for (let n = 1; n <= 10; n++) sent.push(await write(coach, rider, `Number ${n}`));
    const context = async (id: string) =>
      (await admin.call(operatorApi.reportedMessages, { params: { id } })).items.map(({ text }) =>
        Number(text.slice(7)),
      );
    const seventh = await report(rider, sent[6]?.id ?? '');
    const tenth = await report(rider, sent[9]?.id ?? '');
    await server.advance(1);
    await write(coach, rider, 'Number 11');
    expect(await context(seventh.id)).toEqual([2, 3, 4, 5, 6, 7, 8, 9]);
    expect(await context(tenth.id)).toEqual([5, 6, 7, 8, 9, 10]);
    for (const other of [rider, coach]) {
      await expect(readThread(admin, other)).rejects.toMatchObject({ status: 404 });
    }
  });

  it('can be made only by the person who received the message', async () => {
    const { rider, coach } = await acquainted(server);
    const { id } = await write(coach, rider, 'Rude');
    for (const other of [coach, await server.user('rider'), admin]) {
      await expect(report(other, id)).rejects.toMatchObject({ status: 404 });
    }
  });

  it('lets the operator hide the message from both', async () => {
    const { rider, coach } = await acquainted(server);
    const { id } = await report(rider, (await write(coach, rider, 'Rude')).id);
    const body = { outcome: 'hidden', note: 'We removed it.' } as const;
    await admin.call(operatorApi.decideReport, { params: { id }, body });
    expect((await readThread(coach, rider)).at(-1)).toMatchObject({ removed: true, text: '' });
    expect(await notices(rider)).toMatchObject([
      { body: body.note, target: { kind: 'reported_message' } },
    ]);
    expect(await admin.call(operatorApi.report, { params: { id } })).toMatchObject({
      excerpt: 'Rude',
    });
  });
});

describe('deleting an account', () => {
  it.each(['rider', 'provider'] as const)("erases a %s's words everywhere", async (role) => {
    const { rider, coach } = await strangers(server);
    const [leaver, stayer] = role === 'rider' ? [rider, coach] : [coach, rider];
    await testLesson(server, rider, coach, { startsInMin: 6000 });
    const id = await createRecord(rider, 'ride', { rideDate: '2026-05-04' });
    await write(rider, coach, '', { kind: 'ride', id });
    await write(stayer, leaver, 'Kept words');
    const words = `The last words of a ${role}`;
    await report(stayer, (await write(leaver, stayer, words)).id);
    expect(await isStored(words)).toBe(true);

    await removeAccount(server.ctx, { id: leaver.id, role });
    expect(await isStored(words)).toBe(false);
    expect((await stayer.call(threadsApi.list, { query: {} })).items).toMatchObject([
      { displayName: 'Deleted account', standing: 'ended', unread: 0, photoUrl: null },
    ]);
    const left = await readThread(stayer, leaver);
    expect(left.flatMap(({ text }) => text || [])).toEqual(['Kept words']);
    await expect(write(stayer, leaver, 'Hello?')).rejects.toMatchObject({ code: 'thread_ended' });

    await removeAccount(server.ctx, {
      id: stayer.id,
      role: role === 'rider' ? 'provider' : 'rider',
    });
    expect(await server.ctx.db.$count(threads, eq(threads.riderId, rider.id))).toBe(0);
  });

  it('leaves no trace of an enquiry that was never answered', async () => {
    const { rider, coach } = await strangers(server);
    await write(rider, coach, 'Hello');
    await removeAccount(server.ctx, { id: rider.id, role: 'rider' });
    expect((await coach.call(threadsApi.list, { query: {} })).items).toEqual([]);
    expect(await notices(coach)).toEqual([]);
  });
});
