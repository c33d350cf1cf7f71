import { Refusal } from '@railside/domain/core';
import { recordsApi, type Push, type PushAnswer } from '@railside/domain/records';
import { threadsApi, type Message, type Thread } from '@railside/domain/threads';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { queryClient } from '../../src/api/queryClient';
import { JournalContext } from '../../src/context/journal';
import { accountStorage } from '../../src/context/session';
import { MemoryServer } from '../../src/lib/journal/testing/memory';
import { MessagesScreen } from '../../src/screens/threads/MessagesScreen';
import { ThreadScreen } from '../../src/screens/threads/ThreadScreen';
import { signOut } from '../../src/services/account/signOut';
import { useLiveUpdates } from '../../src/services/account/useLiveUpdates';
import { journalOf } from '../../src/services/journal/JournalProvider';
import { MessagesProvider } from '../../src/services/threads/MessagesProvider';
import { setNetwork } from '../fakes/network';
import { notificationCentre } from '../fakes/notifications';
import { FakeWebSocket } from '../fakes/webSocket';
import { fakeServer, renderScreen, testSession } from '../render';

const userId = '00000000-0000-4000-8000-0000000000aa';
const thread: Thread = {
  ...{ userId, displayName: 'Test Trainer', photoUrl: null },
  ...{ standing: 'open', unread: 0, readPosition: 0, last: null },
};

const message = (position: number, text: string): Message => ({
  ...{ id: `message-${position}`, position, kind: 'message', senderId: userId, text },
  ...{ removed: false, atSec: null, startAt: null, formerStartAt: null },
  createdAt: '2027-01-05T10:00:00.000Z',
});

const push = (id: string) => ({
  ...{ type: 'push', title: 'Someone', body: 'Hello' },
  data: { kind: 'thread', id, once: `thread:${id}` },
});

function Live({ children }: PropsWithChildren): ReactElement {
  useLiveUpdates();
  return <MessagesProvider>{children}</MessagesProvider>;
}

const openThread = (role: 'rider' | 'provider' = 'rider') =>
  renderScreen(ThreadScreen, { name: 'Thread', params: { userId }, role, wrapper: Live });
const field = () => screen.getByLabelText('Write a message');
const connect = () => act(async () => FakeWebSocket.all.at(-1)?.accept());
const deliver = (event: object) => act(async () => FakeWebSocket.all.at(-1)?.deliver(event));

async function send(text: string): Promise<void> {
  fireEvent.changeText(field(), text);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send' })));
}

function closeApp(): void {
  screen.unmount();
  queryClient.clear();
}

beforeEach(() => {
  fakeServer.on(threadsApi.list, { items: [thread], nextCursor: null });
  fakeServer.on(threadsApi.get, thread);
  fakeServer.on(threadsApi.messages, { items: [message(1, 'Welcome')], nextCursor: null });
  fakeServer.on(threadsApi.markRead, undefined);
});

test('a new message shows with no request and no banner, and one after a gap fetches the rest', async () => {
  await openThread();
  await connect();
  await screen.findByText('Welcome');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  const fetches = fakeServer.calls(threadsApi.messages).length;
  await deliver({ type: 'message', userId, message: message(2, 'Second') });
  await deliver(push(userId));
  await screen.findByText('Second');
  expect(fakeServer.calls(threadsApi.messages)).toHaveLength(fetches);
  expect(fakeServer.calls(threadsApi.markRead).at(-1)?.body).toEqual({ position: 2 });
  expect(notificationCentre.shown).toEqual([]);

  const items = [message(4, 'Fourth'), message(3, 'Missed')];
  fakeServer.on(threadsApi.messages, { items, nextCursor: null });
  await deliver({ type: 'message', userId, message: items[0] });
  await screen.findByText('Missed');
});

test('an answer that was already on its way does not take a new message out', async () => {
  await openThread();
  await connect();
  await screen.findByText('Welcome');
  const items = [message(2, 'Second'), message(1, 'Welcome')];
  let answer = (): void => undefined;
  fakeServer.on(threadsApi.messages, async () => {
    await new Promise<void>((resolve) => (answer = resolve));
    return { items: items.slice(1), nextCursor: null };
  });
  const fetches = fakeServer.calls(threadsApi.messages).length;
  await deliver({ type: 'changed', topics: ['lessons'] });
  await waitFor(() => expect(fakeServer.calls(threadsApi.messages)).toHaveLength(fetches + 1));
  fakeServer.on(threadsApi.messages, { items, nextCursor: null });
  await deliver({ type: 'message', userId, message: items[0] });
  await act(async () => answer());
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(await screen.findByText('Second')).toBeOnTheScreen();
});

test('a banner goes when its thread is read on another device', async () => {
  fakeServer.on(threadsApi.list, { items: [], nextCursor: null });
  fakeServer.on(threadsApi.get, ({ params }) => ({
    ...thread,
    unread: Number(params.userId !== userId),
  }));
  await renderScreen(MessagesScreen, { name: 'Messages', wrapper: Live });
  await connect();
  await deliver(push(userId));
  await deliver(push('unread'));
  expect(notificationCentre.shown).toHaveLength(2);
  await deliver({ type: 'changed', topics: ['threads'] });
  await waitFor(() =>
    expect(notificationCentre.shown).toMatchObject([{ identifier: 'thread:unread' }]),
  );
});

test("a thread, its draft and its waiting message are one account's, and need no signal", async () => {
  const { user } = await openThread();
  await screen.findByText('Welcome');
  act(() => setNetwork('NONE'));
  await send('Waiting');
  await act(async () => fireEvent.changeText(field(), 'A draft'));
  closeApp();

  await openThread('provider');
  await screen.findByText("You're offline");
  expect(screen.queryByText(/^(Welcome|Waiting)$/)).toBeNull();
  expect(field()).toHaveDisplayValue('');
  closeApp();

  await openThread();
  await screen.findByText('Welcome');
  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
  expect(field()).toHaveDisplayValue('A draft');
  screen.unmount();

  await signOut();
  const left = JSON.stringify(await accountStorage(user.id).entries(''));
  expect(left).not.toContain('Welcome');
  expect(left).toContain('Waiting');
});

test("a deleted account's enquiry leaves the device, though the list is not on show", async () => {
  const { user } = await openThread('provider');
  const stored = async () => JSON.stringify(await accountStorage(user.id).entries(''));
  await connect();
  await waitFor(async () => expect(await stored()).toContain('Welcome'));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  fakeServer.on(threadsApi.list, { items: [], nextCursor: null });
  await deliver({ type: 'changed', topics: ['threads'] });
  await waitFor(async () => expect(await stored()).not.toContain('Welcome'));
});

test('a text that is too long is not sent, and a refused one can be edited', async () => {
  fakeServer.on(threadsApi.send, () => {
    throw new Refusal(429, 'too_many_messages_today', 'No', { limit: 1000 });
  });
  await openThread();
  await send('x'.repeat(2001));
  expect(screen.getByText('2001/2000 · Use at most 2000 characters.')).toBeOnTheScreen();
  expect(fakeServer.calls(threadsApi.send)).toEqual([]);

  await send('My words');
  await screen.findByText('Not sent. You can send 1000 messages a day.');
  fireEvent.changeText(field(), 'More');
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Edit' })));
  expect(field()).toHaveDisplayValue('My words\nMore');
  await waitFor(() => expect(screen.queryByText(/^Not sent/)).toBeNull());
});

test('a ride that was logged with no signal reaches the server before the message that names it', async () => {
  const server = new MemoryServer();
  fakeServer.on(recordsApi.pull, ({ query }) =>
    server.pull({ ...query, cursor: query.cursor ?? '0' }),
  );
  fakeServer.on(recordsApi.push, ({ body }) => server.push(body as Push) as Promise<PushAnswer>);
  const held: boolean[] = [];
  fakeServer.on(threadsApi.send, ({ body }) => {
    held.push(server.records.has(body.attachment?.id ?? ''));
    return { ...message(2, body.text), id: body.id };
  });
  server.online = false;
  const journal = journalOf(testSession('rider').user.id);
  await journal.open();
  await journal.create('ride', { rideDate: '2027-01-05', title: 'Spins' });
  const wrapper = ({ children }: PropsWithChildren) => (
    <JournalContext value={journal}>
      <Live>{children}</Live>
    </JournalContext>
  );
  await renderScreen(ThreadScreen, { name: 'Thread', params: { userId }, wrapper });
  fireEvent.press(screen.getByRole('button', { name: 'Attach' }));
  fireEvent.press(await screen.findByText('Spins'));
  await send('Look');
  await screen.findByText('Waiting to send');
  expect(held).toEqual([]);

  server.online = true;
  await connect();
  await waitFor(() => expect(held).toEqual([true]));
  journal.close();
});
