import { accountsApi, type Session } from '@railside/domain/accounts';
import type { Context } from '../platform/context.ts';
import { serve } from '../platform/endpoint.ts';
import type { Subject } from '../platform/subject.ts';
import { deleteAccount, eraseAccount, secondErasure } from './deletion.ts';
import { rememberAddress } from './guessing.ts';
import { changePassword, checkSignIn, resetPassword } from './passwords.ts';
import { endIdleSessions, endSession, openSession, refreshSession } from './sessions.ts';
import {
  changeProfile,
  chooseRole,
  createUser,
  publicUser,
  userById,
  type UserRow,
} from './users.ts';

async function welcome(ctx: Context, user: UserRow, address: string): Promise<Session> {
  await rememberAddress(ctx, user.id, address);
  return openSession(ctx, user);
}

export const accounts: Subject = {
  routes: [
    serve(accountsApi.signUp, async (ctx, { body, request }) =>
      welcome(ctx, await createUser(ctx, body), request.ip),
    ),
    serve(accountsApi.signIn, async (ctx, { body, request }) =>
      welcome(ctx, await checkSignIn(ctx, body, request.ip), request.ip),
    ),
    serve(accountsApi.resetPassword, async (ctx, { body, request }) =>
      welcome(ctx, await resetPassword(ctx, body, request.ip), request.ip),
    ),
    serve(accountsApi.refresh, (ctx, { body }) => refreshSession(ctx, body.refreshToken)),
    serve(accountsApi.signOut, (ctx, { body, reply }) => {
      // A browser's cache holds the photos and video that it has shown.
      reply.header('clear-site-data', '"cache"');
      return endSession(ctx, body.refreshToken);
    }),
    serve(accountsApi.me, async (ctx, { user }) => publicUser(await userById(ctx, user.id))),
    serve(accountsApi.changeProfile, async (ctx, { user, body }) =>
      publicUser(await changeProfile(ctx, user.id, body)),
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
  eraseUser: eraseAccount,
  tidy: endIdleSessions,
};
