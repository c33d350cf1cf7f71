import { accountsApi, type Session } from '@railside/domain/accounts';
import { termsApi } from '@railside/domain/terms';
import { emit, on } from '../platform/events.ts';
import { networkOf } from '../platform/http/addresses.ts';
import type { Context } from '../platform/context.ts';
import { serve } from '../platform/http/endpoint.ts';
import { limitPerKey } from '../platform/limit-per-key.ts';
import type { Subject } from '../platform/subject.ts';
import { confirm } from './confirmations.ts';
import { deleteAccount, eraseAccount, secondErasure } from './deletion.ts';
import { erasureDue, signedUp } from './events.ts';
import { rememberAddress } from './guessing.ts';
import { foldOldNames } from './names.ts';
import { changePassword, checkSignIn, resetPassword } from './passwords.ts';
import {
  endIdleSessions,
  endSession,
  openSession,
  refreshSession,
  shortenSession,
} from './sessions.ts';
import { countSignUp } from './sign-ups.ts';
import { publishedTerms } from './terms.ts';
import {
  changeProfile,
  chooseRole,
  createUser,
  publicUser,
  userById,
  type UserRow,
} from './users.ts';
import { setYoungRider } from './young-riders.ts';

/** Hashing a password is slow on purpose, so a burst from one address waits only for itself. */
const inTurn = limitPerKey(2);

function welcome(ctx: Context, address: string, admit: () => Promise<UserRow>): Promise<Session> {
  return inTurn(networkOf(address), async () => {
    const user = await admit();
    await rememberAddress(ctx, user.id, address);
    return openSession(ctx, user);
  });
}

export const accounts: Subject = {
  routes: [
    serve(accountsApi.signUp, (ctx, { body, request }) =>
      welcome(ctx, request.ip, async () => {
        await countSignUp(ctx, request.ip);
        const user = await createUser(ctx, body);
        await emit(ctx, signedUp, user.id);
        return user;
      }),
    ),
    serve(accountsApi.signIn, (ctx, { body, request }) =>
      welcome(ctx, request.ip, () => checkSignIn(ctx, body, request.ip)),
    ),
    serve(accountsApi.resetPassword, (ctx, { body, request }) =>
      welcome(ctx, request.ip, () => resetPassword(ctx, body, request.ip)),
    ),
    serve(accountsApi.refresh, (ctx, { body }) => refreshSession(ctx, body.refreshToken)),
    serve(accountsApi.signOut, (ctx, { body, reply }) => {
      // A browser's cache holds the photos and video that it has shown.
      reply.header('clear-site-data', '"cache"');
      return endSession(ctx, body.refreshToken);
    }),
    serve(accountsApi.shortenSession, (ctx, { user }) => shortenSession(ctx, user.sessionId)),
    serve(accountsApi.me, async (ctx, { user }) => publicUser(await userById(ctx, user.id))),
    serve(accountsApi.changeProfile, async (ctx, { user, body }) =>
      publicUser(await changeProfile(ctx, user.id, body)),
    ),
    serve(termsApi.get, async (ctx, { query }) => ({
      published: await publishedTerms(ctx, query.version),
    })),
    serve(accountsApi.confirm, async (ctx, { user, body }) =>
      publicUser(await confirm(ctx, user.id, body)),
    ),
    serve(accountsApi.setYoungRider, async (ctx, { user, body }) =>
      publicUser(await setYoungRider(ctx, user, body.name)),
    ),
    serve(accountsApi.chooseRole, async (ctx, { user, body }) =>
      publicUser(await chooseRole(ctx, user.id, body.role)),
    ),
    serve(accountsApi.changePassword, (ctx, { user, body, request }) =>
      changePassword(ctx, user, body, request.ip),
    ),
    serve(accountsApi.deleteAccount, (ctx, { user, body, request }) =>
      deleteAccount(ctx, user, body.password, request.ip),
    ),
  ],
  jobs: [secondErasure],
  listeners: [on(erasureDue, eraseAccount)],
  start: foldOldNames,
  tidy: endIdleSessions,
};
