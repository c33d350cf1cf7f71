import { randomUUID } from 'node:crypto';
import { ApiError } from '@railside/client/api';
import pLimit from 'p-limit';
import { expect, test } from 'vitest';
import { NO_PEERS } from '../journal/peers';
import { MemoryStorage } from '../journal/testing/memory';
import { MessageOutbox, type UnsentMessage } from './outbox';

const OFFLINE = new ApiError(0, 'offline', "You're offline");

/** One phone's storage and a server that takes each id once. `launch` starts the app, or a tab. */
function world() {
  const state = {
    storage: new MemoryStorage(),
    received: new Map<string, string>(),
    clock: 1000,
    timers: [] as (() => void)[],
    before: (_message: UnsentMessage): ApiError | undefined => undefined,
    losesAnswers: false,
  };
  const exclusive = pLimit(1);
  async function launch(): Promise<MessageOutbox> {
    const outbox = new MessageOutbox({
      storage: state.storage,
      peers: { ...NO_PEERS, exclusive },
      newId: randomUUID,
      now: () => new Date(state.clock),
      setTimer: (run) => (state.timers.push(run), () => undefined),
      async send(message) {
        await Promise.resolve();
        const fault = state.before(message);
        if (fault) throw fault;
        state.received.set(message.id, message.text);
        if (state.losesAnswers) throw OFFLINE;
      },
    });
    await outbox.open();
    return outbox;
  }
  return Object.assign(state, { launch, texts: () => [...state.received.values()] });
}

test('messages written with no signal outlast the app, and arrive once and in order', async () => {
  const phone = world();
  phone.before = () => OFFLINE;
  const first = await phone.launch();
  await Promise.all(['a', 'b'].map((text) => first.add('coach', { text })));
  await first.flush();
  expect(first.state.get()).toMatchObject({
    stalled: true,
    unsent: [{ text: 'a' }, { text: 'b' }],
  });
  first.close();

  phone.clock = 0;
  phone.before = () => undefined;
  phone.losesAnswers = true;
  const second = await phone.launch();
  await second.add('coach', { text: 'c' });
  await second.flush();
  expect(phone.texts()).toEqual(['a']);
  phone.losesAnswers = false;
  await second.flush();
  expect(phone.texts()).toEqual(['a', 'b', 'c']);
  expect(second.state.get()).toEqual({ stalled: false, unsent: [] });
  expect(phone.storage.values.size).toBe(0);
});

test("two tabs lose none of each other's messages", async () => {
  const phone = world();
  phone.before = () => OFFLINE;
  const [one, other] = [await phone.launch(), await phone.launch()];
  await one.add('coach', { text: 'a' });
  phone.clock += 1;
  await other.add('coach', { text: 'b' });
  one.close();
  phone.before = () => undefined;
  await other.flush();
  expect(phone.texts()).toEqual(['a', 'b']);
});

test('the limit of a minute holds back one thread, which then goes on by itself', async () => {
  const phone = world();
  const limited = new ApiError(429, 'too_many_messages', 'Slow down');
  phone.before = ({ text }) => (text === 'a' ? limited : undefined);
  const outbox = await phone.launch();
  await outbox.add('coach', { text: 'a' });
  await outbox.add('coach', { text: 'b' });
  await outbox.add('judge', { text: 'c' });
  await outbox.flush();
  expect(phone.texts()).toEqual(['c']);
  phone.before = () => undefined;
  phone.timers.at(-1)?.();
  await expect.poll(phone.texts).toEqual(['c', 'a', 'b']);
});

test.each([
  [403, 'thread_ended'],
  [429, 'too_many_enquiries'],
])('a %i %s keeps its words and its reason until its writer acts', async (status, code) => {
  const phone = world();
  phone.before = ({ text }) => (text === 'a' ? new ApiError(status, code, 'No') : undefined);
  const first = await phone.launch();
  await first.add('coach', { text: 'a' });
  await first.add('coach', { text: 'b' });
  await first.flush();
  first.close();

  phone.before = () => undefined;
  const second = await phone.launch();
  const { unsent } = second.state.get();
  expect(unsent).toMatchObject([{ text: 'a', refusal: { code, message: 'No' } }]);
  expect(phone.texts()).toEqual(['b']);
  for (const message of unsent) await second.retry(message);
  await second.flush();
  expect(phone.texts()).toEqual(['b', 'a']);
});

test('a closed outbox sends nothing, and a message that cannot be stored is not taken', async () => {
  const phone = world();
  const outbox = await phone.launch();
  outbox.close();
  await outbox.add('coach', { text: 'a' });
  await outbox.flush();
  expect(phone.texts()).toEqual([]);
  phone.storage.writesLeft = 0;
  await expect(outbox.add('coach', { text: 'b' })).rejects.toThrow('The disk stopped.');
  await expect.poll(() => outbox.state.get().unsent).toMatchObject([{ text: 'a' }]);
});
