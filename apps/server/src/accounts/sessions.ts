import { hash, randomBytes } from 'node:crypto';
import type { Session } from '@railside/domain/accounts';
import { DAY, HOUR, Refusal, later } from '@railside/domain/core';
import { and, eq, gt, isNotNull, lt, ne, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { only } from '../platform/db/database.ts';
import { keyedHash } from '../platform/signing.ts';
import { accessTokenFor, revokeAccess, signedOut } from './callers.ts';
import { sessions, users } from './tables.ts';
import { publicUser, userById, type UserRow } from './users.ts';

const IDLE_SESSION_LIFE = 180 * DAY;
/** Outlasts an access token and a lesson that begins in its last minute. */
const IDLE_LIFE_IF_SHARED = 3 * HOUR;

const hashOf = (token: string): string => hash('sha256', token);

function holds(refreshToken: string): SQL | undefined {
  const tokenHash = hashOf(refreshToken);
  return or(eq(sessions.tokenHash, tokenHash), eq(sessions.previousTokenHash, tokenHash));
}

/**
 * Starts each of an account's refresh tokens. It outlives the session, as proof that a device was
 * once signed in, and opens nothing by itself.
 */
function ownerMark(ctx: Context, userId: string): string {
  return `${userId}.${keyedHash(ctx, 'token-owner', userId)}.`;
}

const markOn = (token: string): string => token.slice(0, token.lastIndexOf('.') + 1);

/** Only a device that was signed in to an account is told that it has been deleted. */
async function refusalOf(ctx: Context, deadToken: string): Promise<Refusal> {
  const [userId = ''] = deadToken.split('.');
  // Hashes are compared, so that the time taken gives nothing away.
  const genuine = hashOf(markOn(deadToken)) === hashOf(ownerMark(ctx, userId));
  const deleted = and(eq(users.id, userId), isNotNull(users.deletedAt));
  return genuine && (await ctx.db.$count(users, deleted)) > 0
    ? new Refusal(401, 'account_deleted', 'This account has been deleted.')
    : signedOut();
}

export async function openSession(ctx: Context, user: UserRow): Promise<Session> {
  const refreshToken = ownerMark(ctx, user.id) + randomBytes(32).toString('base64url');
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
  const successor = markOn(refreshToken) + keyedHash(ctx, 'refresh-token', refreshToken);
  const [session] = await ctx.db
    .update(sessions)
    .set({
      previousTokenHash: hashOf(refreshToken),
      tokenHash: hashOf(successor),
      expiresAt: sql`case when ${sessions.sharedComputer}
        then ${later(now, IDLE_LIFE_IF_SHARED)}::timestamptz
        else ${later(now, IDLE_SESSION_LIFE)} end`,
    })
    .where(and(holds(refreshToken), gt(sessions.expiresAt, now)))
    .returning();
  if (!session) throw await refusalOf(ctx, refreshToken);
  const user = publicUser(await userById(ctx, session.userId));
  return { accessToken: accessTokenFor(ctx, session.id), refreshToken: successor, user };
}

/** A shared computer's tab is often closed with no sign-out, and may leave its token on the disk. */
export async function shortenSession(ctx: Context, sessionId: string): Promise<void> {
  await ctx.db
    .update(sessions)
    .set({ sharedComputer: true, expiresAt: later(ctx.clock.now(), IDLE_LIFE_IF_SHARED) })
    .where(eq(sessions.id, sessionId));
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
