import { MINUTE } from '@railside/domain/core';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { keyedHash } from '../platform/signing.ts';
import { forgetTries, forgiveTry, throttle, type Allowance } from '../platform/http/throttle.ts';
import { knownAddresses, users } from './tables.ts';

const BY_ACCOUNT: Allowance = { tries: 10, windowMs: 15 * MINUTE };
const BY_ADDRESS: Allowance = { tries: 100, windowMs: 15 * MINUTE };

export interface Attempt {
  secret: 'password' | 'reset-code';
  email: string;
  address: string;
}

const hashOfAddress = (ctx: Context, address: string): string => keyedHash(ctx, 'address', address);

const accountKey = (ctx: Context, secret: Attempt['secret'], email: string): string =>
  `guess:${keyedHash(ctx, secret, email)}`;

/** Forgets the wrong passwords tried on an account, from every address. */
export function liftSignInLock(ctx: Context, email: string): Promise<void> {
  return forgetTries(ctx, accountKey(ctx, 'password', email));
}

export async function rememberAddress(
  ctx: Context,
  userId: string,
  address: string,
): Promise<void> {
  await ctx.db
    .insert(knownAddresses)
    .values({ userId, addressHash: hashOfAddress(ctx, address) })
    .onConflictDoNothing();
}

/**
 * Runs `check`, which throws on a wrong secret, within the limits on failures. At an address that an
 * account has used before, only that account's failures there count: neither a busy barn nor a
 * stranger elsewhere can lock a rider out. Tries are counted first, so parallel guesses gain nothing.
 */
export async function limitGuesses<T>(
  ctx: Context,
  { secret, email, address }: Attempt,
  check: () => Promise<T>,
): Promise<T> {
  const place = hashOfAddress(ctx, address);
  const account = accountKey(ctx, secret, email);
  const known = await ctx.db
    .select({ id: users.id })
    .from(knownAddresses)
    .innerJoin(users, eq(users.id, knownAddresses.userId))
    .where(and(eq(users.email, email), eq(knownAddresses.addressHash, place)));
  const limits: [string, Allowance][] =
    known.length > 0
      ? [[`${account}:${place}`, BY_ACCOUNT]]
      : [
          [`guess:${place}`, BY_ADDRESS],
          [account, BY_ACCOUNT],
        ];

  for (const [key, allowance] of limits) await throttle(ctx, key, allowance);
  const result = await check();
  for (const [key] of limits) await forgiveTry(ctx, key);
  return result;
}
