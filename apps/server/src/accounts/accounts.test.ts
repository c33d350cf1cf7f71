import { hash } from '@node-rs/argon2';
import { accountsApi } from '@railside/domain/accounts';
import { DAY, HOUR, MINUTE, SOCKET_UNAUTHORIZED } from '@railside/domain/core';
import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { clientFor } from '../testing/client.ts';
import { startFromFormat } from '../testing/earlier-format.ts';
import { startTestServer } from '../testing/server.ts';
import { openSocket } from '../testing/socket.ts';
import { limitGuesses, rememberAddress } from './guessing.ts';
import { issueResetCode } from './reset-codes.ts';
import { users } from './tables.ts';
import { userByEmail, userById } from './users.ts';

const server = await startTestServer();
const { call } = server.anonymous;
const password = 'correct horse';

const signUp = (email = `${crypto.randomUUID()}@example.com`) =>
  call(accountsApi.signUp, { body: { email, password, displayName: 'Test rider' } });
const refresh = (refreshToken) => call(accountsApi.refresh, { body: { refreshToken } });
const signIn = (email, password) => call(accountsApi.signIn, { body: { email, password } });
const as = (session, url = server.url) => clientFor(url, session.accessToken);

describe('signing up and in', () => {
  it('trims emails and ignores their case', async () => {
    const { user } = await signUp('  Mixed@Example.com ');
    expect(user).toMatchObject({ email: 'mixed@example.com', role: null });
    await expect(signUp('MIXED@example.com')).rejects.toMatchObject({ code: 'email_taken' });
    const again = await call(accountsApi.signIn, {
      body: { email: 'mixed@EXAMPLE.com', password },
    });
    expect(again.user).toEqual(user);
  });

  it('records when the terms were accepted, if they were', async () => {
    const body = { email: 'terms@example.com', password, displayName: 'Test', acceptsTerms: true };
    const sessions = [await call(accountsApi.signUp, { body }), await signUp()];
    expect(
      await Promise.all(sessions.map(({ user }) => userById(server.ctx, user.id))),
    ).toMatchObject([{ termsAcceptedAt: server.clock.now() }, { termsAcceptedAt: null }]);
  });

  it('records once that the holder is an adult, at sign-up or afterwards', async () => {
    const body = {
      email: 'adult@example.com',
      password,
      displayName: 'Test',
      adult: true as const,
    };
    expect((await call(accountsApi.signUp, { body })).user.adult).toBe(true);

    const unasked = await signUp();
    const confirm = (body) => as(unasked).call(accountsApi.confirm, { body });
    expect(await confirm({})).toMatchObject({ adult: false });
    await expect(confirm({ adult: false })).rejects.toMatchObject({ status: 400 });
    const answeredAt = server.clock.now();
    expect(await confirm({ adult: true })).toMatchObject({ adult: true });
    await server.advance(1000);
    await confirm({ adult: true });
    expect((await userById(server.ctx, unasked.user.id)).adultConfirmedAt).toEqual(answeredAt);
  });

  it('answers a wrong password and an unknown email alike', async () => {
    const { user } = await signUp();
    for (const email of [user.email, 'nobody@example.com']) {
      await expect(
        call(accountsApi.signIn, { body: { email, password: 'wrong' } }),
      ).rejects.toMatchObject({ status: 401, code: 'wrong_credentials' });
    }
  });

  it('takes a password however its accents are typed, also one stored as typed', async () => {
    const [composed, combining] = ['contrase\u00f1a', 'contrasen\u0303a'];
    const email = 'tilde@example.com';
    const body = { email, password: combining, displayName: 'Test rider' };
    const { user } = await call(accountsApi.signUp, { body });
    for (const stored of [undefined, composed, combining]) {
      const passwordHash = stored && (await hash(stored));
      if (stored)
        await server.ctx.db.update(users).set({ passwordHash }).where(eq(users.id, user.id));
      for (const typed of [composed, combining])
        expect((await signIn(email, typed)).user).toEqual(user);
      await expect(signIn(email, 'contrasena')).rejects.toMatchObject({ status: 401 });
    }
  });

  it.each(['\u200b', 'Test\u0007', '\u202eTest'])('refuses the name %j', async (displayName) => {
    const refusal = { status: 400, message: expect.stringContaining('Holds a hidden character') };
    const body = { email: 'hidden@example.com', password, displayName };
    await expect(call(accountsApi.signUp, { body })).rejects.toMatchObject(refusal);
    await expect(
      as(await signUp()).call(accountsApi.changeProfile, { body: { displayName } }),
    ).rejects.toMatchObject(refusal);
  });

  it('cleans the names that format 5 let in', async () => {
    const { ctx } = await startFromFormat(
      5,
      `update users set display_name = 'Zoë\n\u202eTest' where email = 'rider@example.com';
       update users set display_name = '\u200b' where email = 'trainer@example.com'`,
    );
    expect((await userByEmail(ctx, 'rider@example.com'))?.displayName).toBe('Zoë Test');
    expect((await userByEmail(ctx, 'trainer@example.com'))?.displayName).toBe('Unnamed');
  });

  it('takes a role once, never the operator role, on the same token', async () => {
    const client = as(await signUp());
    const choose = (role) => client.call(accountsApi.chooseRole, { body: { role } });
    await expect(choose('admin')).rejects.toMatchObject({ status: 400 });
    await choose('rider');
    await expect(choose('provider')).rejects.toMatchObject({ code: 'role_chosen' });
    expect(await client.call(accountsApi.me)).toMatchObject({ role: 'rider' });
  });
});

describe('sessions', () => {
  it('repeats a refresh whose answer was lost, until the new token is used', async () => {
    const first = await signUp();
    const [second, repeated] = await Promise.all([
      refresh(first.refreshToken),
      refresh(first.refreshToken),
    ]);
    expect(second.refreshToken).not.toBe(first.refreshToken);
    expect(repeated.refreshToken).toBe(second.refreshToken);
    await refresh(second.refreshToken);
    await expect(refresh(first.refreshToken)).rejects.toMatchObject({ status: 401 });
  });

  it('ends a shared computer’s session after 3 hours unused, and no other', async () => {
    const home = await signUp();
    let shared = await signIn(home.user.email, password);
    await as(shared).call(accountsApi.shortenSession);
    await server.advance(3 * HOUR - 1);
    shared = await refresh(shared.refreshToken);
    await server.advance(3 * HOUR);
    await expect(refresh(shared.refreshToken)).rejects.toMatchObject({ status: 401 });
    expect((await refresh(home.refreshToken)).user.id).toBe(home.user.id);
  });

  it('tells of a deletion only to a device that was signed in to the account', async () => {
    const [leaver, stranger] = [await signUp(), await signUp()];
    const { refreshToken } = await refresh(leaver.refreshToken);
    const refusal = (token) => refresh(token).catch(({ status, code }) => `${status} ${code}`);
    await call(accountsApi.signOut, { body: { refreshToken: stranger.refreshToken } });
    await as(leaver).call(accountsApi.deleteAccount, { body: { password } });

    expect(await refusal(refreshToken)).toBe('401 account_deleted');
    const borrowed = stranger.refreshToken.replace(stranger.user.id, leaver.user.id);
    for (const token of [stranger.refreshToken, borrowed, leaver.user.id, 'a.b.c', ''])
      expect(await refusal(token)).toBe('401 unauthorized');
  });

  it('ends the token and the socket on every server at sign-out', async () => {
    const other = await server.another();
    const session = await signUp();
    await as(session).call(accountsApi.chooseRole, { body: { role: 'rider' } });
    const socket = await openSocket(other.url, session.accessToken);
    await as(session).call(accountsApi.me);
    await call(accountsApi.signOut, { body: { refreshToken: session.refreshToken } });
    await expect(as(session).call(accountsApi.me)).rejects.toMatchObject({ status: 401 });
    expect(await socket.closed).toBe(SOCKET_UNAUTHORIZED);
    await expect(as(session, other.url).call(accountsApi.me)).rejects.toMatchObject({
      status: 401,
    });
  });

  it('signs other devices out when the password changes', async () => {
    const here = await signUp();
    const there = await call(accountsApi.signIn, { body: { email: here.user.email, password } });
    const change = (currentPassword) =>
      as(here).call(accountsApi.changePassword, {
        body: { currentPassword, newPassword: 'a new password' },
      });
    await expect(change('wrong')).rejects.toMatchObject({ status: 403, code: 'wrong_password' });
    await change(password);
    // The same request again, as after a lost answer.
    await change(password);
    await expect(refresh(there.refreshToken)).rejects.toMatchObject({ status: 401 });
    expect((await refresh(here.refreshToken)).user.id).toBe(here.user.id);
  });
});

describe('reset codes', () => {
  const reset = (email, code) =>
    call(accountsApi.resetPassword, { body: { email, code, newPassword: 'a new password' } });

  it('work once, however they are typed', async () => {
    const { user } = await signUp();
    const { code } = await issueResetCode(server.ctx, user.id);
    await reset(user.email, code.toLowerCase().replace('-', ' '));
    await expect(reset(user.email, code)).rejects.toMatchObject({ code: 'wrong_reset_code' });
    const session = await call(accountsApi.signIn, {
      body: { email: user.email, password: 'a new password' },
    });
    expect(session.user.id).toBe(user.id);
  });

  it('are void once the owner has changed the password', async () => {
    const session = await signUp();
    const { code } = await issueResetCode(server.ctx, session.user.id);
    await as(session).call(accountsApi.changePassword, {
      body: { currentPassword: password, newPassword: 'chosen by its owner' },
    });
    await expect(reset(session.user.email, code)).rejects.toMatchObject({
      code: 'wrong_reset_code',
    });
  });

  it('lift the lock on signing in', async () => {
    const { user } = await signUp();
    for (let n = 0; n < 10; n++) await signIn(user.email, 'wrong').catch(() => undefined);
    await expect(signIn(user.email, password)).rejects.toMatchObject({ code: 'too_many_attempts' });
    await reset(user.email, (await issueResetCode(server.ctx, user.id)).code);
    expect((await signIn(user.email, 'a new password')).user.id).toBe(user.id);
  });

  it('expire after a day', async () => {
    const { user } = await signUp();
    const { code } = await issueResetCode(server.ctx, user.id);
    await server.advance(DAY);
    await expect(reset(user.email, code)).rejects.toMatchObject({ code: 'wrong_reset_code' });
  });
});

describe('guessing', () => {
  const guess = (email, address, check = () => Promise.reject(new Error('wrong'))) =>
    limitGuesses(server.ctx, { secret: 'password', email, address }, check).catch(
      (error) => error.code ?? error.message,
    );
  const right = () => Promise.resolve('in');

  it('allows ten failures on an account in 15 minutes, even in parallel and from many places', async () => {
    const { email } = await server.user('rider');
    const check = vi.fn(() => Promise.reject(new Error('wrong')));
    await Promise.all(Array.from({ length: 20 }, (_, n) => guess(email, `place ${n}`, check)));
    expect(check).toHaveBeenCalledTimes(10);
    expect(await guess(email, 'elsewhere', right)).toBe('too_many_attempts');
    await server.advance(15 * MINUTE);
    expect(await guess(email, 'elsewhere', right)).toBe('in');
  });

  it('stops an address that sprays accounts, but not the riders who belong there', async () => {
    const regular = await server.user('rider');
    await rememberAddress(server.ctx, regular.id, 'barn');
    for (let n = 0; n < 100; n++) expect(await guess(`${n}@example.com`, 'barn')).toBe('wrong');
    expect(await guess('next@example.com', 'barn')).toBe('too_many_attempts');
    for (let n = 0; n < 11; n++) await guess(regular.email, 'a stranger');
    for (let n = 0; n < 11; n++) expect(await guess(regular.email, 'barn', right)).toBe('in');
  });
});
