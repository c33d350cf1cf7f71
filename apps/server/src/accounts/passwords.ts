import type { PasswordChange, PasswordReset, SignIn } from '@railside/domain/accounts';
import { Refusal } from '@railside/domain/core';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { only, transact } from '../platform/db/database.ts';
import { emit } from '../platform/events.ts';
import type { Caller } from '../platform/subject.ts';
import { passwordChanged } from './events.ts';
import { liftSignInLock, limitGuesses } from './guessing.ts';
import { hashPassword, isPassword } from './hashing.ts';
import { lockOwnAccount } from './locking.ts';
import { isLiveResetCode, voidResetCodes } from './reset-codes.ts';
import { endSessionsOf } from './sessions.ts';
import { resetCodes, users } from './tables.ts';
import { userByEmail, userById, type UserRow } from './users.ts';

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

/** Also ends what the old password left behind: other sessions, reset codes and a sign-in lock. */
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
    await voidResetCodes(tx, userId);
    await emit(tx, passwordChanged, userId);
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
      await lockOwnAccount(tx, user.id);
      const used = await tx.db
        .delete(resetCodes)
        .where(and(eq(resetCodes.userId, user.id), isLiveResetCode(tx, code)));
      if (used.rowCount !== 1) throw wrongCode;
      await setPassword(tx, user.id, newPassword);
      return user;
    }),
  );
}
