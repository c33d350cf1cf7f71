import { randomUUID } from 'node:crypto';
import { accountsApi } from '@railside/domain/accounts';
import { DAY, HOUR } from '@railside/domain/core';
import { mailApi } from '@railside/domain/mail';
import { statusApi } from '@railside/domain/status';
import { beforeEach, describe, expect, it } from 'vitest';
import { issueResetCode } from '../accounts/reset-codes.ts';
import { readConfig } from '../platform/config.ts';
import { fromAddress } from '../testing/client.ts';
import { startTestServer } from '../testing/server.ts';
import { mailBench, PASSWORD, PUBLIC_URL } from './testing.ts';

const { server, mailpit, mailTo, follow, signUp, subscribe } = await mailBench();
const { anonymous } = server;
const POST = { method: 'POST' };

const someone = () => ({ email: `${randomUUID()}@example.com` });
const latest = async (reader) => (await mailTo(reader)).at(-1);
const forgot = ({ email }, extras = {}) =>
  anonymous.send(mailApi.forgotPassword, { body: { email }, ...extras });
const reset = async ({ email }, code) =>
  (
    await anonymous.send(accountsApi.resetPassword, {
      body: { email, code, newPassword: PASSWORD },
    })
  ).status;
const signsIn = async ({ email }) =>
  (await anonymous.send(accountsApi.signIn, { body: { email, password: PASSWORD } })).ok;
const confirm = (user, code) => user.call(mailApi.confirm, { body: { code } });
const change = (user, { email }, password = PASSWORD) =>
  user.call(mailApi.changeAddress, { body: { email, password } });
const changePassword = (user) =>
  user.call(accountsApi.changePassword, {
    body: { currentPassword: PASSWORD, newPassword: PASSWORD },
  });

beforeEach(() => server.advance(HOUR));

describe('a forgotten password', () => {
  it('is reset once by a code in the reader’s language, whose link ignores the request’s host', async () => {
    const user = await signUp({ language: 'es' });
    await server.advance();
    await forgot(
      { email: ` ${user.email.toUpperCase()}` },
      { headers: { 'x-forwarded-host': 'other.example' } },
    );
    const { subject, code, links } = await latest(user);
    expect(subject).toBe('Restablece tu contraseña de Railside');
    expect(links).toEqual([
      `${PUBLIC_URL}/app/reset?email=${encodeURIComponent(user.email)}&token=${code}`,
    ]);
    await follow(links[0]);
    expect([await reset(user, code), await reset(user, code)]).toEqual([200, 403]);
  });

  it('answers alike for an account, a stranger and an operator, also at its limit', async () => {
    const people = [await server.user('rider'), someone(), await server.user('admin')];
    const mails = [];
    for (const person of people) {
      const statuses = [];
      for (let n = 0; n < 6; n++) statuses.push((await forgot(person)).status);
      expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
      mails.push((await mailTo(person)).length);
    }
    expect(mails).toEqual([5, 0, 0]);
  });

  it('is limited for each network', async () => {
    const ask = async (address) => (await forgot(someone(), fromAddress(address))).status;
    for (let n = 0; n < 30; n++) await ask('192.0.2.1');
    expect([await ask('192.0.2.1'), await ask('192.0.2.2')]).toEqual([429, 204]);
  });

  it('has a code that lasts an hour, and does not void the operator’s', async () => {
    const user = await server.user('rider');
    const operators = await issueResetCode(server.ctx, user.id);
    await forgot(user);
    const { code } = await latest(user);
    await server.advance(HOUR);
    expect([await reset(user, code), await reset(user, operators.code)]).toEqual([403, 200]);
  });

  it('loses its codes, sent or not, to a change of password', async () => {
    const user = await signUp();
    await server.advance();
    await forgot(user);
    const { code } = await latest(user);
    await forgot(user);
    await changePassword(user);
    expect(await mailTo(user)).toHaveLength(2);
    expect(await reset(user, code)).toBe(403);
  });
});

describe('an address', () => {
  it('is confirmed by the code that follows sign-up, which a second mail repeats', async () => {
    const user = await signUp({ displayName: 'Buy pills' });
    const { code, text } = await latest(user);
    expect(text).not.toContain('pills');
    expect(await user.call(mailApi.sendCode)).toMatchObject({
      confirmed: false,
      codeSentTo: user.email,
    });
    expect((await mailTo(user)).map((mail) => mail.code)).toEqual([code, code]);
    await confirm(user, code);
    expect(await confirm(user, code)).toMatchObject({ confirmed: true, codeSentTo: null });
  });

  it('is confirmed by its link’s button, and not by fetching the link', async () => {
    const user = await signUp();
    const [link] = (await latest(user)).links;
    expect(await (await follow(link)).text()).toContain('<form method="post"');
    await follow(link, { method: 'HEAD' });
    expect(await user.call(mailApi.settings)).toMatchObject({ confirmed: false });
    expect(await (await follow(link, POST)).text()).toContain('Your email is confirmed');
    expect(await user.call(mailApi.settings)).toMatchObject({ confirmed: true });
    await server.advance(DAY);
    expect(await (await follow(link)).text()).toContain('This link no longer works');
  });

  it('gets five more codes and five guesses an hour', async () => {
    const user = await signUp();
    const { code } = await latest(user);
    for (let n = 0; n < 5; n++) {
      await user.call(mailApi.sendCode);
      await expect(confirm(user, 'wrong!')).rejects.toMatchObject({ status: 403 });
    }
    await expect(user.call(mailApi.sendCode)).rejects.toMatchObject({ status: 429 });
    await expect(confirm(user, code)).rejects.toMatchObject({ status: 429 });
  });

  it('is not flooded by accounts that are made and deleted in turn', async () => {
    const stranger = someone();
    for (let made = 0; made < 6; made += 1) {
      const user = await signUp(stranger);
      await server.advance();
      await user.call(accountsApi.deleteAccount, { body: { password: PASSWORD } });
    }
    expect(await mailTo(stranger)).toHaveLength(5);
  });

  it('changes only once the new one is confirmed, and the old one is then told and powerless', async () => {
    const [user, next] = [await signUp(), someone()];
    await subscribe(user);
    await forgot(user);
    const resetCode = (await latest(user)).code;
    await expect(change(user, next, 'wrong')).rejects.toMatchObject({ code: 'wrong_password' });
    expect(await change(user, next)).toMatchObject({ email: user.email, codeSentTo: next.email });
    expect([await signsIn(user), await signsIn(next)]).toEqual([true, false]);

    const { code } = await latest(next);
    await Promise.all([confirm(user, code), confirm(user, code)]);
    expect([await signsIn(user), await signsIn(next)]).toEqual([false, true]);
    expect((await mailTo(user)).slice(1)).toMatchObject([
      { subject: 'Your Railside email has changed' },
    ]);
    expect(await reset(next, resetCode)).toBe(403);
  });

  it('that was mistyped hears no more, and its code does not confirm the right one', async () => {
    const [user, next] = [await signUp(), someone()];
    const { code } = await latest(user);
    await change(user, next);
    await expect(confirm(user, code)).rejects.toMatchObject({ status: 403 });
    await confirm(user, (await latest(next)).code);
    expect(await mailTo(user)).toHaveLength(1);
  });

  it.each([
    ['is given up', (user) => user.call(mailApi.keepAddress)],
    ['is followed by a new password', changePassword],
    [
      'outlives its account',
      (user) => user.call(accountsApi.deleteAccount, { body: { password: PASSWORD } }),
    ],
  ])('is not changed if the change %s', async (_, interrupt) => {
    const [user, next] = [await signUp(), someone()];
    await change(user, next);
    const [link] = (await latest(next)).links;
    await interrupt(user);
    expect((await follow(link, POST)).status).toBe(404);
    expect(await signsIn(next)).toBe(false);
  });

  it('cannot be taken from another account, even one made meanwhile', async () => {
    const [user, next] = [await signUp(), someone()];
    await change(user, next);
    const { code, links } = await latest(next);
    await signUp(next);
    await expect(change(user, next)).rejects.toMatchObject({ code: 'email_taken' });
    await expect(confirm(user, code)).rejects.toMatchObject({ code: 'email_taken' });
    expect(await (await follow(links[0], POST)).text()).toContain('now has another account');
    expect(await user.call(mailApi.settings)).toMatchObject({
      email: user.email,
      confirmed: false,
    });
  });
});

it('has no mail without its settings, and refuses half of them', async () => {
  const plain = await startTestServer({ demo: false });
  expect(await plain.anonymous.call(statusApi.info)).toMatchObject({ mail: false });
  await expect(
    plain.anonymous.call(mailApi.forgotPassword, { body: someone() }),
  ).rejects.toMatchObject({ code: 'mail_off' });
  expect(() => readConfig(mailpit.settings, { demo: false })).toThrow(
    'also needs RAILSIDE_PUBLIC_URL',
  );
  expect(() => readConfig({ RAILSIDE_SMTP_URL: 'localhost:25' }, { demo: false })).toThrow(
    'Expected smtp://',
  );
});

it('shows the demo’s mail on its page, and sends none even with a mail server set', async () => {
  const demo = await startTestServer({
    environment: { ...mailpit.settings, RAILSIDE_PUBLIC_URL: PUBLIC_URL },
  });
  const { email } = await demo.user('rider');
  await demo.anonymous.call(mailApi.forgotPassword, { body: { email } });
  await demo.advance();
  const page = await (await demo.anonymous.send(mailApi.demoPage)).text();
  expect(page).toContain(`href="/app/reset?email=${encodeURIComponent(email)}`);
  expect(await mailpit.mailTo(email)).toEqual([]);
  expect((await anonymous.send(mailApi.demoPage)).status).toBe(404);
});
