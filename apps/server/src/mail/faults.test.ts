import { once } from 'node:events';
import { createServer } from 'node:net';
import { later, MINUTE } from '@railside/domain/core';
import { mailApi } from '@railside/domain/mail';
import { walletApi } from '@railside/domain/wallet';
import { like } from 'drizzle-orm';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { notify } from '../notifications/notify.ts';
import { startSweeping } from '../platform/jobs/sweep.ts';
import { dueWork } from '../platform/tables.ts';
import { decisionNotice } from '../providers/notices.ts';
import { testLesson } from '../testing/lessons.ts';
import { strangers } from '../threads/testing.ts';
import { sendBySmtp } from './smtp.ts';
import { mailBench } from './testing.ts';

const { server, mailpit, mailTo, signUp, subscribe } = await mailBench();
const { ctx, clock } = server;
const PATIENT = { timeout: 20_000 };

const isMail = like(dueWork.kind, 'mail.%');
const waitingMail = () => ctx.db.select().from(dueWork).where(isMail);
const mend = () => void (ctx.config.RAILSIDE_SMTP_URL = mailpit.settings.RAILSIDE_SMTP_URL);

afterEach(async () => {
  mend();
  await ctx.db.delete(dueWork).where(isMail);
});

/** Points the server at a loopback listener that treats each connection so. */
async function brokenBy(treat) {
  const open = new Set();
  const listener = createServer((socket) => {
    open.add(socket);
    socket.on('close', () => open.delete(socket)).on('error', () => socket.destroy());
    treat(socket.resume());
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => void listener.close());
  ctx.config.RAILSIDE_SMTP_URL = `smtp://127.0.0.1:${listener.address().port}`;
  return open;
}

const hang = () => undefined;
function deferRecipients(socket) {
  socket.write('220 ready\r\n');
  socket.on('data', (line) =>
    socket.write(/^RCPT/.test(line) ? `450 Try later: ${line}` : '250 ok\r\n'),
  );
}

it.each([
  ['resets the connection', (socket) => socket.resetAndDestroy()],
  ['hangs up', (socket) => socket.end()],
  ['turns everyone away', (socket) => socket.end('554 No service\r\n')],
  ['defers the recipient', deferRecipients],
])('tries again when the mail server %s, and records no address', async (_, treat) => {
  await brokenBy(treat);
  const user = await signUp();
  expect(await mailTo(user)).toEqual([]);
  expect(await waitingMail()).toMatchObject([
    { attempts: 1, lastError: expect.not.stringContaining('@') },
  ]);
  mend();
  await server.advance(MINUTE);
  expect(await mailTo(user)).toHaveLength(1);
});

it('gives up at once on a recipient that is refused for good', async () => {
  const warn = vi.spyOn(ctx.log, 'warn');
  expect(await mailTo(await signUp({ email: 'nobody@example.org' }))).toEqual([]);
  expect(await waitingMail()).toEqual([]);
  expect(warn).toHaveBeenCalledWith({ reason: expect.stringContaining('550') }, expect.anything());
});

it('hangs up on a mail server that takes too long', async () => {
  const open = await brokenBy(hang);
  const message = { from: 'a@example.com', to: 'b@example.com' };
  const sending = sendBySmtp(
    ctx.config.RAILSIDE_SMTP_URL,
    message,
    new AbortController().signal,
    200,
  );
  await expect(sending).rejects.toThrow('timed out');
  await expect.poll(() => open.size, PATIENT).toBe(0);
});

it('answers, pushes, settles and stops while every mail hangs, and sends them afterwards', async () => {
  const open = await brokenBy(hang);
  const push = vi.spyOn(ctx.pushSender, 'send');
  const people = await Promise.all(Array.from({ length: 6 }, () => server.user('provider')));
  await subscribe(...people);
  for (const { id } of people) await notify(ctx, id, decisionNotice('approve', ''));
  await Promise.all([signUp(), signUp()]);
  clock.set(later(clock.now(), MINUTE));
  const stop = startSweeping(ctx);
  onTestFinished(stop);
  await expect.poll(() => open.size, PATIENT).toBe(6);

  const { rider, coach } = await strangers(server);
  await server.anonymous.call(mailApi.forgotPassword, { body: { email: rider.email } });
  await testLesson(server, rider, coach, { startsInMin: -40 });
  await expect.poll(() => rider.call(walletApi.wallet), PATIENT).toMatchObject({ held: 0 });
  await expect.poll(() => push.mock.calls.map(([id]) => id), PATIENT).toContain(rider.id);

  await stop();
  await expect.poll(() => open.size, PATIENT).toBe(0);
  mend();
  await server.advance(MINUTE);
  for (const person of [...people, rider]) expect(await mailTo(person)).toHaveLength(1);
});
