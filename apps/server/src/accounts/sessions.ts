import { hash, randomBytes } from 'node:crypto';
import type { Session } from '@railside/domain/accounts';
import { DAY, later } from '@railside/domain/core';
import { and, eq, gt, lt, ne, or, type SQL } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { only } from '../platform/database.ts';
import { keyedHash } from '../platform/signing.ts';
import { accessTokenFor, revokeAccess, signedOut } from './callers.ts';
import { sessions } from './tables.ts';
import { publicUser, userById, type UserRow } from './users.ts';

const IDLE_SESSION_LIFE = 180 * DAY;

const hashOf = (token: string): string => hash('sha256', token);

function holds(refreshToken: string): SQL | undefined {
  const tokenHash = hashOf(refreshToken);
  return or(eq(sessions.tokenHash, tokenHash), eq(sessions.previousTokenHash, tokenHash));
}

export async function openSession(ctx: Context, user: UserRow): Promise<Session> {
  const refreshToken = randomBytes(32).toString('base64url');
  const { id } = only(
    await ctx.db
      .insert(sessions)
      .values({
        userId: user.id,
        tokenHash: hashOf(refreshToken),
        expiresAt: later(ctx.clock.now(), IDLE_SESSION_LIFE),
      })
      .returning(),
  );
  return { accessToken: accessTokenFor(ctx, id), refreshToken, user: publicUser(user) };
}

/**
 * Each refresh token has one successor, derived from it. A phone whose answer was lost repeats the
 * refresh and gets the same one; the old token dies when its successor is used.
 */
export async function refreshSession(ctx: Context, refreshToken: string): Promise<Session> {
  const now = ctx.clock.now();
  const successor = keyedHash(ctx, 'refresh-token', refreshToken);
  const [session] = await ctx.db
    .update(sessions)
    .set({
      previousTokenHash: hashOf(refreshToken),
      tokenHash: hashOf(successor),
      expiresAt: later(now, IDLE_SESSION_LIFE),
    })
    .where(and(holds(refreshToken), gt(sessions.expiresAt, now)))
    .returning();
  if (!session) throw signedOut();
  const user = publicUser(await userById(ctx, session.userId));
  return { accessToken: accessTokenFor(ctx, session.id), refreshToken: successor, user };
}

async function endSessions(ctx: Context, which: SQL | undefined): Promise<void> {
  const ended = await ctx.db.delete(sessions).where(which).returning({ id: sessions.id });
  await revokeAccess(
    ctx,
    ended.map(({ id }) => id),
  );
}

export function endSession(ctx: Context, refreshToken: string): Promise<void> {
  return endSessions(ctx, holds(refreshToken));
}

export function endSessionsOf(ctx: Context, userId: string, exceptId?: string): Promise<void> {
  return endSessions(
    ctx,
    and(eq(sessions.userId, userId), exceptId ? ne(sessions.id, exceptId) : undefined),
  );
}

export function endIdleSessions(ctx: Context): Promise<void> {
  return endSessions(ctx, lt(sessions.expiresAt, ctx.clock.now()));
}
