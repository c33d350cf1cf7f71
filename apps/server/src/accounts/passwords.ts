import { randomInt } from 'node:crypto';
import type { PasswordChange, PasswordReset, SignIn } from '@railside/domain/accounts';
import { DAY, Refusal, later } from '@railside/domain/core';
import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { only, transact } from '../platform/db/database.ts';
import { keyedHash } from '../platform/signing.ts';
import type { Caller } from '../platform/subject.ts';
import { liftSignInLock, limitGuesses } from './guessing.ts';
import { hashPassword, isPassword } from './hashing.ts';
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
    if ((await isPassword(user?.passwordHash, password)) && user) return user;
    throw new Refusal(401, 'wrong_credentials', 'Wrong email or password.');
  });
}

/** Has a signed-in user prove that one of `passwords` is theirs. Not a 401: their session is fine. */
export async function confirmPassword(
  ctx: Context,
  userId: string,
  passwords: string[],
  address: string,
): Promise<void> {
  const { email, passwordHash } = await userById(ctx, userId);
  await limitGuesses(ctx, { secret: 'password', email, address }, async () => {
    for (const password of passwords) if (await isPassword(passwordHash, password)) return;
    throw new Refusal(403, 'wrong_password', 'That is not your current password.');
  });
}

/** Also ends what the old password left behind: other sessions, a reset code and a sign-in lock. */
export async function setPassword(
  ctx: Context,
  userId: string,
  password: string,
  keepSessionId?: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await transact(ctx, async (tx) => {
    const { email } = only(
      await tx.db.update(users).set({ passwordHash }).where(eq(users.id, userId)).returning(),
    );
    await tx.db.delete(resetCodes).where(eq(resetCodes.userId, userId));
    await liftSignInLock(tx, email);
    await endSessionsOf(tx, userId, keepSessionId);
  });
}

export async function changePassword(
  ctx: Context,
  user: Caller,
  change: PasswordChange,
  address: string,
): Promise<void> {
  // After a lost answer, the repeat of a change finds the new password already in place.
  await confirmPassword(ctx, user.id, [change.currentPassword, change.newPassword], address);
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
