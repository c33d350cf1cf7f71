import { MINUTE, Refusal, SECOND } from '@railside/domain/core';
import { eq, sql } from 'drizzle-orm';
import { createSigner, createVerifier } from 'fast-jwt';
import { LRUCache } from 'lru-cache';
import { sessionEndedTopic } from '../platform/realtime/announce.ts';
import { BUS_RESUMED, publish, type Bus } from '../platform/realtime/bus.ts';
import type { Context } from '../platform/context.ts';
import { prepared } from '../platform/db/database.ts';
import { keyedHash } from '../platform/signing.ts';
import type { Caller } from '../platform/subject.ts';
import { sessions, users } from './tables.ts';

const ACCESS_TOKEN_LIFE = 60 * MINUTE;
const REMEMBER_MS = 30 * SECOND;
const SESSIONS_ENDED = 'sessions-ended';

interface Claims {
  sid: string;
  exp: number;
}

interface Tokens {
  sign(claims: Pick<Claims, 'sid'>): string;
  verify(token: string): Claims;
  /** Callers by token. A role never changes once chosen, so only the end of a session evicts. */
  recent: LRUCache<string, Caller>;
}

const tokensByProcess = new WeakMap<Bus, Tokens>();

function tokensOf(ctx: Context): Tokens {
  const existing = tokensByProcess.get(ctx.bus);
  if (existing) return existing;
  const key = keyedHash(ctx, 'access-token', '');
  const tokens: Tokens = {
    sign: createSigner({ key, expiresIn: ACCESS_TOKEN_LIFE }),
    verify: createVerifier({ key, algorithms: ['HS256'] }),
    recent: new LRUCache({ max: 20_000 }),
  };
  ctx.bus.subscribe<string[]>(SESSIONS_ENDED, (ids) => forget(tokens, ids));
  ctx.bus.subscribe(BUS_RESUMED, () => tokens.recent.clear());
  tokensByProcess.set(ctx.bus, tokens);
  return tokens;
}

function forget({ recent }: Tokens, sessionIds: string[]): void {
  for (const [token, caller] of [...recent.entries()]) {
    if (sessionIds.includes(caller.sessionId)) recent.delete(token);
  }
}

const callerBySession = prepared((db) =>
  db
    .select({ id: users.id, role: users.role, sessionId: sessions.id })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sql.placeholder('sid')))
    .prepare('caller_by_session'),
);

/** Undefined once the session has ended. */
export async function callerOfSession(ctx: Context, sid: string): Promise<Caller | undefined> {
  const [caller] = await callerBySession(ctx).execute({ sid });
  return caller;
}

export function signedOut(): Refusal {
  return new Refusal(401, 'unauthorized', 'Sign in to continue.');
}

export function accessTokenFor(ctx: Context, sessionId: string): string {
  return tokensOf(ctx).sign({ sid: sessionId });
}

/** The caller behind an access token whose session is still open. */
export async function authenticate(ctx: Context, token: string): Promise<Caller> {
  const tokens = tokensOf(ctx);
  const remembered = tokens.recent.get(token);
  if (remembered) return remembered;
  let claims: Claims;
  try {
    claims = tokens.verify(token);
  } catch {
    throw signedOut();
  }
  const caller = await callerOfSession(ctx, claims.sid);
  if (!caller) throw signedOut();
  const ttl = Math.min(REMEMBER_MS, claims.exp * SECOND - Date.now());
  if (caller.role && ttl > 0) tokens.recent.set(token, caller, { ttl });
  return caller;
}

/** Stops these sessions' access tokens and sockets, here at once and elsewhere on commit. */
export async function revokeAccess(ctx: Context, sessionIds: string[]): Promise<void> {
  if (sessionIds.length === 0) return;
  forget(tokensOf(ctx), sessionIds);
  await publish(ctx, SESSIONS_ENDED, sessionIds);
  for (const id of sessionIds) await publish(ctx, sessionEndedTopic(id));
}
