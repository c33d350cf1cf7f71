import { randomUUID } from 'node:crypto';
import { DAY, MINUTE } from '@railside/domain/core';
import { notificationsApi } from '@railside/domain/notifications';
import {
  ENQUIRIES_A_DAY,
  MAX_MESSAGE_LENGTH,
  MESSAGES_A_MINUTE,
  threadsApi,
} from '@railside/domain/threads';
import { describe, expect, it } from 'vitest';
import { clientFor } from '../testing/client.ts';
import { testLesson } from '../testing/lessons.ts';
import { AWKWARD_TEXT } from '../testing/market.ts';
import { testProvider } from '../testing/providers.ts';
import { startTestServer, type TestUser } from '../testing/server.ts';
import { openSocket } from '../testing/socket.ts';
import { readThread, write } from '../testing/threads.ts';
import { acquainted, strangers } from './testing.ts';

const server = await startTestServer();

const texts = async (reader: TestUser, other: TestUser) =>
  (await readThread(reader, other)).map(({ text }) => text);
const threadWith = (reader: TestUser, { id }: TestUser) =>
  reader.call(threadsApi.get, { params: { userId: id } });
const unread = async (reader: TestUser) => (await reader.call(threadsApi.unread)).count;
const markRead = (reader: TestUser, { id }: TestUser, position: number) =>
  reader.call(threadsApi.markRead, { params: { userId: id }, body: { position } });
const notices = async (reader: TestUser) =>
  (await reader.call(notificationsApi.list, { query: {} })).items;

describe('who can write', () => {
  it('gives a rider one enquiry, and more once it is answered', async () => {
    const { rider, coach } = await strangers(server);
    expect(await threadWith(rider, coach)).toMatchObject({ standing: 'enquiry', last: null });
    expect(await readThread(rider, coach)).toEqual([]);
    await write(rider, coach, 'Do you teach beginners?');
    await expect(write(rider, coach, 'Hello?')).rejects.toMatchObject({
      status: 403,
      code: 'thread_awaiting_answer',
    });
    await write(coach, rider, 'Yes');
    await write(rider, coach, 'Good');
    await write(rider, coach, 'When?');
    expect(await texts(coach, rider)).toEqual(['Do you teach beginners?', 'Yes', 'Good', 'When?']);
  });

  it('takes one of several enquiries sent at once', async () => {
    const { rider, coach } = await strangers(server);
    await Promise.allSettled(['a', 'b', 'c'].map((text) => write(rider, coach, text)));
    expect(await readThread(coach, rider)).toHaveLength(1);
  });

  it('lets a provider write only to a rider who has come to them', async () => {
    const { rider, coach } = await strangers(server);
    await expect(write(coach, rider, 'Buy a lesson')).rejects.toMatchObject({ status: 404 });
    await expect(threadWith(coach, rider)).rejects.toMatchObject({ status: 404 });
    await testLesson(server, rider, coach, { startsInMin: 600 });
    await write(rider, coach, 'One');
    await write(rider, coach, 'Two');
    await write(coach, rider, 'See you there');
  });

  it('has no thread with oneself, another rider, an unlisted provider or an operator', async () => {
    const { rider, coach } = await strangers(server);
    const pending = await testProvider(server, { status: 'pending' });
    const [other, admin] = [await server.user('rider'), await server.user('admin')];
    const pairs = [
      ...[rider, other, pending, admin].map((to) => [rider, to] as const),
      ...[admin, pending, await server.user(null)].map((from) => [from, coach] as const),
    ];
    for (const [from, to] of pairs) {
      await expect(write(from, to, 'Hello')).rejects.toMatchObject({ status: 404 });
    }
  });
});

describe('a message', () => {
  it('arrives once, however often and however fast it is sent', async () => {
    const { rider, coach } = await strangers(server);
    const input = { params: { userId: coach.id }, body: { id: randomUUID(), text: 'Once' } };
    const answers = await Promise.all([1, 2, 3].map(() => rider.call(threadsApi.send, input)));
    const later = await rider.call(threadsApi.send, {
      ...input,
      body: { ...input.body, text: 'x' },
    });
    expect([...answers, later]).toEqual(Array(4).fill((await readThread(coach, rider))[0]));
    expect(await unread(coach)).toBe(1);
  });

  it("cannot take the id of someone else's, or read it that way", async () => {
    const { rider, coach } = await acquainted(server);
    const { id } = await write(rider, coach, 'Private');
    const other = await server.user('rider');
    await expect(
      other.call(threadsApi.send, { params: { userId: coach.id }, body: { id, text: 'Mine' } }),
    ).rejects.toMatchObject({ code: 'message_id_taken' });
    expect(await threadWith(other, coach)).toMatchObject({ standing: 'enquiry' });
  });

  it('holds 2,000 characters and stays text', async () => {
    const { rider, coach } = await acquainted(server);
    const longest = '馬'.repeat(MAX_MESSAGE_LENGTH);
    await write(rider, coach, longest);
    await write(rider, coach, AWKWARD_TEXT);
    for (const text of [`${longest}.`, '  ', 'a\0b']) {
      await expect(write(rider, coach, text)).rejects.toMatchObject({ status: 400 });
    }
    expect((await texts(coach, rider)).slice(2)).toEqual([longest, AWKWARD_TEXT]);
    expect((await notices(coach))[0]?.body).toBe(AWKWARD_TEXT);
  });

  it("reaches both people's open apps whole and in order, from another server", async () => {
    const { rider, coach } = await acquainted(server);
    const second = await server.another();
    const sockets = await Promise.all(
      [coach, rider].map(({ token }) => openSocket(server.url, token)),
    );
    await Promise.all(
      [0, 1, 2, 3].flatMap((n) => [
        write(clientFor(second.url, rider.token), coach, `${n}${'馬'.repeat(1999)}`),
        write(coach, rider, `Answer ${n}`),
      ]),
    );
    const stored = (await readThread(coach, rider)).slice(2);
    expect(stored.map(({ position }) => position)).toEqual([3, 4, 5, 6, 7, 8, 9, 10]);
    for (const [index, socket] of sockets.entries()) {
      const userId = [rider.id, coach.id][index];
      for (const message of stored) {
        expect(await socket.next('message')).toEqual({ type: 'message', userId, message });
      }
      socket.raw.close();
    }
  });

  it('is limited by the minute, and a repeat spends nothing', async () => {
    const { rider, coach } = await acquainted(server);
    await server.advance(MINUTE);
    const first = await write(rider, coach, 'First');
    for (let count = 1; count < MESSAGES_A_MINUTE; count++) await write(rider, coach, 'More');
    await expect(write(rider, coach, 'Too many')).rejects.toMatchObject({
      status: 429,
      details: { limit: MESSAGES_A_MINUTE, minutes: 1 },
    });
    await rider.call(threadsApi.send, { params: { userId: coach.id }, body: first });
    await server.advance(MINUTE);
    await write(rider, coach, 'Again');

    const seen = [];
    for (let cursor: string | null | undefined; cursor !== null;) {
      const input = { params: { userId: rider.id }, query: { cursor } };
      const page = await coach.call(threadsApi.messages, input);
      seen.push(...page.items.map(({ position }) => position));
      cursor = page.nextCursor;
    }
    expect(seen).toEqual(Array.from({ length: 63 }, (_, index) => 63 - index));
  });

  it('goes as an enquiry to only so many providers a day', async () => {
    const { rider, coach } = await strangers(server);
    for (let count = 0; count < ENQUIRIES_A_DAY; count++) {
      await write(rider, await testProvider(server), 'Hello');
    }
    await expect(write(rider, coach, 'Hello')).rejects.toMatchObject({
      code: 'too_many_enquiries',
    });
    await server.advance(DAY);
    await write(rider, coach, 'Hello');
  });
});

describe('what is unread', () => {
  it('is counted by thread, and a late report from another device changes nothing', async () => {
    const { rider, coach } = await acquainted(server);
    const other = await server.user('rider');
    const second = await write(rider, coach, 'Second');
    await write(rider, coach, 'Third');
    await server.advance(1);
    await write(other, coach, 'An enquiry');
    expect([await unread(coach), await unread(rider)]).toEqual([4, 1]);
    expect((await coach.call(threadsApi.list, { query: {} })).items).toMatchObject([
      { userId: other.id, unread: 1, standing: 'open', last: { text: 'An enquiry' } },
      { userId: rider.id, displayName: 'Ana Rider', unread: 3, last: { text: 'Third' } },
    ]);

    const socket = await openSocket(server.url, coach.token);
    await markRead(coach, rider, second.position);
    expect(await socket.next('changed')).toMatchObject({ topics: ['threads'] });
    socket.raw.close();
    await markRead(coach, rider, 1);
    expect(await threadWith(coach, rider)).toMatchObject({
      unread: 1,
      readPosition: second.position,
    });

    await markRead(coach, rider, 1000);
    await write(rider, coach, 'Later');
    expect(await threadWith(coach, rider)).toMatchObject({ unread: 1 });
  });

  it('has one notification for a thread, which goes when the thread is read', async () => {
    const { rider, coach } = await acquainted(server);
    expect(await notices(coach)).toMatchObject([{ title: 'Ana Rider', body: 'Hello' }]);
    await coach.call(notificationsApi.markRead, { body: {} });
    const second = await write(rider, coach, 'Second');
    const third = await write(rider, coach, 'Third');
    await markRead(coach, rider, second.position);
    expect(await notices(coach)).toMatchObject([
      {
        ...{ title: 'Ana Rider (3 messages)', body: 'Third', read: false },
        target: { kind: 'thread', id: rider.id },
      },
    ]);
    await markRead(coach, rider, third.position);
    expect(await notices(coach)).toEqual([]);
  });
});
