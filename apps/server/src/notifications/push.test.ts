import { DAY, HOUR, MINUTE, SECOND } from '@railside/domain/core';
import { lessonsApi } from '@railside/domain/lessons';
import { notificationsApi } from '@railside/domain/notifications';
import { walletApi } from '@railside/domain/wallet';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, it, vi } from 'vitest';
import { users } from '../accounts/tables.ts';
import { transact } from '../platform/db/database.ts';
import { isDead, retryDeadJobs } from '../platform/jobs/jobs.ts';
import { dueWork } from '../platform/tables.ts';
import { startSweeping } from '../platform/jobs/sweep.ts';
import { testLesson } from '../testing/lessons.ts';
import { testProvider } from '../testing/providers.ts';
import { startTestServer } from '../testing/server.ts';
import { notify, worded } from './notify.ts';

const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
const { ctx, clock } = server;
const send = vi.spyOn(ctx.pushSender, 'send');
const PATIENT = { timeout: 20_000 };

const sentTo = ({ id }) => send.mock.calls.filter(([userId]) => userId === id);
const inbox = async (user) => (await user.call(notificationsApi.list)).items;
const granted = {
  data: { kind: 'wallet' as const },
  text: worded('money.granted', { credits: 5 }),
};

beforeEach(() => void send.mockReset());

async function spendAllTries() {
  await server.advance();
  for (let failures = 1; failures <= 11; failures++) await server.advance(2 ** failures * SECOND);
}

async function booked(startsInMin) {
  const rider = await server.user('rider', { credits: 40 });
  const coach = await testProvider(server);
  return { rider, coach, lesson: await testLesson(server, rider, coach, { startsInMin }) };
}

it('sends a push only after its change has committed, and never if that rolls back', async () => {
  const rider = await server.user('rider');
  const undone = transact(ctx, async (tx) => {
    await notify(tx, rider.id, granted);
    throw new Error('undo');
  });
  await expect(undone).rejects.toThrow('undo');
  await transact(ctx, async (tx) => {
    await notify(tx, rider.id, granted);
    await server.advance();
    expect(sentTo(rider)).toEqual([]);
  });
  await server.advance();
  const [{ id }] = await inbox(rider);
  expect(sentTo(rider)).toEqual([
    [
      rider.id,
      'Credits added',
      'Railside added 5 to your wallet.',
      { kind: 'wallet', notificationId: id },
      [],
    ],
  ]);
});

it('keeps a cancellation and its notice when the sender throws, and tries a bounded number of times', async () => {
  send.mockRejectedValue(new Error('The push service is down.'));
  const { rider, coach, lesson } = await booked(100 * 60);
  await coach.call(lessonsApi.cancel, { params: { id: lesson.id }, body: {} });
  await spendAllTries();
  expect(await rider.call(walletApi.wallet)).toEqual({ balance: 40, available: 40, held: 0 });
  expect(await inbox(rider)).toMatchObject([{ title: 'Your coach cancelled your lesson' }]);
  expect(sentTo(rider)).toHaveLength(11);
});

it('does not send a stale push when dead jobs are retried', async () => {
  send.mockRejectedValue(new Error('The push service is down.'));
  await notify(ctx, (await server.user('rider')).id, granted);
  await spendAllTries();
  send.mockReset();
  expect(await retryDeadJobs(ctx)).toBeGreaterThan(0);
  await server.advance();
  expect(send).not.toHaveBeenCalled();
});

it('forgets a dead push after a day', async () => {
  send.mockRejectedValue(new Error('The push service is down.'));
  await notify(ctx, (await server.user('rider')).id, granted);
  await spendAllTries();
  await server.advance(DAY - 2 * HOUR);
  expect(await ctx.db.$count(dueWork, isDead)).toBe(1);
  await server.advance(2 * HOUR);
  expect(await ctx.db.$count(dueWork, isDead)).toBe(0);
});

it('sends nothing to an account that was deleted while its notification was being saved', async () => {
  const rider = await server.user('rider');
  await notify(ctx, rider.id, granted);
  await ctx.db.update(users).set({ deletedAt: clock.now() }).where(eq(users.id, rider.id));
  await server.advance();
  expect(sentTo(rider)).toEqual([]);
});

it('does not try again once the notification has been read', async () => {
  send.mockRejectedValue(new Error('The push service is down.'));
  const rider = await server.user('rider');
  await notify(ctx, rider.id, granted);
  await server.advance();
  await rider.call(notificationsApi.markRead, { body: {} });
  await server.advance(HOUR);
  expect(sentTo(rider)).toHaveLength(1);
});

it('settles a lesson on time, and stops, while every push hangs', async () => {
  send.mockReturnValue(new Promise(() => {}));
  const { rider, lesson } = await booked(4);
  for (let people = 0; people < 8; people++)
    await notify(ctx, (await server.user('rider')).id, granted);
  const stop = startSweeping(ctx);
  await expect.poll(() => send.mock.calls.length, PATIENT).toBe(4);

  clock.set(new Date(+lesson.startAt + 11 * MINUTE));
  await expect.poll(() => rider.call(walletApi.wallet), PATIENT).toMatchObject({ available: 40 });
  expect((await inbox(rider))[0].title).toBe('Your coach did not come');
  await stop();
});
