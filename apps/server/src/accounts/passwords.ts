import { randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import type { PasswordChange, PasswordReset, SignIn } from '@railside/domain/accounts';
import { DAY, Refusal, later } from '@railside/domain/core';
import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/database.ts';
import { keyedHash } from '../platform/signing.ts';
import type { Caller } from '../platform/subject.ts';
import { limitGuesses } from './guessing.ts';
import { endSessionsOf } from './sessions.ts';
import { resetCodes, users } from './tables.ts';
import { userByEmail, userById, type UserRow } from './users.ts';

const RESET_CODE_LIFE = DAY;
/** No 0, O, 1 or I: the code is read out or typed from a message. */
const RESET_CODE_LETTERS = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

function hashOfCode(ctx: Context, code: string): string {
  return keyedHash(ctx, 'reset-code', code.toUpperCase().replace(/[\s-]/g, ''));
}

export function checkSignIn(
  ctx: Context,
  { email, password }: SignIn,
  address: string,
): Promise<UserRow> {
  return limitGuesses(ctx, { secret: 'password', email, address }, async () => {
    const user = await userByEmail(ctx, email);
    if (user && (await verify(user.passwordHash, password))) return user;
    // An unknown email takes as long as a wrong password.
    if (!user) await hash(password);
    throw new Refusal(401, 'wrong_credentials', 'Wrong email or password.');
  });
}

/** Has a signed-in user prove their password again. Not a 401: their session is fine. */
export async function confirmPassword(
  ctx: Context,
  userId: string,
  password: string,
  address: string,
): Promise<void> {
  const { email, passwordHash } = await userById(ctx, userId);
  await limitGuesses(ctx, { secret: 'password', email, address }, async () => {
    if (!(await verify(passwordHash, password)))
      throw new Refusal(403, 'wrong_password', 'That is not your current password.');
  });
}

export async function setPassword(
  ctx: Context,
  userId: string,
  password: string,
  keepSessionId?: string,
): Promise<void> {
  const passwordHash = await hash(password);
  await transact(ctx, async (tx) => {
    await tx.db.update(users).set({ passwordHash }).where(eq(users.id, userId));
    await endSessionsOf(tx, userId, keepSessionId);
  });
}

export async function changePassword(
  ctx: Context,
  user: Caller,
  change: PasswordChange,
  address: string,
): Promise<void> {
  await confirmPassword(ctx, user.id, change.currentPassword, address);
  await setPassword(ctx, user.id, change.newPassword, user.sessionId);
}

/** A single-use code for the operator to pass on. It replaces any earlier one. */
export async function issueResetCode(
  ctx: Context,
  userId: string,
): Promise<{ code: string; expiresAt: Date }> {
  const group = (): string =>
    Array.from({ length: 5 }, () =>
      RESET_CODE_LETTERS.charAt(randomInt(RESET_CODE_LETTERS.length)),
    ).join('');
  const code = `${group()}-${group()}`;
  const fresh = {
    codeHash: hashOfCode(ctx, code),
    expiresAt: later(ctx.clock.now(), RESET_CODE_LIFE),
  };
  await ctx.db
    .insert(resetCodes)
    .values({ userId, ...fresh })
    .onConflictDoUpdate({ target: resetCodes.userId, set: fresh });
  return { code, expiresAt: fresh.expiresAt };
}

export function resetPassword(
  ctx: Context,
  { email, code, newPassword }: PasswordReset,
  address: string,
): Promise<UserRow> {
  const wrongCode = new Refusal(403, 'wrong_reset_code', 'That code is wrong or has expired.');
  return limitGuesses(ctx, { secret: 'reset-code', email, address }, () =>
    transact(ctx, async (tx) => {
      const user = await userByEmail(tx, email);
      if (!user) throw wrongCode;
      const used = await tx.db
        .delete(resetCodes)
        .where(
          and(
            eq(resetCodes.userId, user.id),
            eq(resetCodes.codeHash, hashOfCode(tx, code)),
            gt(resetCodes.expiresAt, tx.clock.now()),
          ),
        );
      if (used.rowCount !== 1) throw wrongCode;
      await setPassword(tx, user.id, newPassword);
      return user;
    }),
  );
}
