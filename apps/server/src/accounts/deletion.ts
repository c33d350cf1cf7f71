import { Refusal } from '@railside/domain/core';
import { eq } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/database.ts';
import type { Caller } from '../platform/subject.ts';
import { confirmPassword } from './passwords.ts';
import { endSessionsOf } from './sessions.ts';
import { knownAddresses, resetCodes, users } from './tables.ts';

export const DELETED_NAME = 'Deleted account';

/** Has every subject erase what it holds of the user: all of it, or none. */
export async function deleteAccount(
  ctx: Context,
  user: Caller,
  password: string,
  address: string,
): Promise<void> {
  if (user.role === 'admin')
    throw new Refusal(403, 'forbidden', 'An operator cannot delete their own account.');
  await confirmPassword(ctx, user.id, password, address);
  await transact(ctx, async (tx) => {
    // The lock makes a second request wait, and then find nothing left to do.
    const [row] = await tx.db
      .select({ deletedAt: users.deletedAt })
      .from(users)
      .where(eq(users.id, user.id))
      .for('no key update');
    if (row?.deletedAt) return;
    for (const subject of tx.subjects) await subject.eraseUser?.(tx, user);
  });
}

/** Leaves a row for the ledger to refer to, with nothing personal in it, and frees the email. */
export async function eraseAccount(tx: Context, { id }: Pick<Caller, 'id'>): Promise<void> {
  await endSessionsOf(tx, id);
  await tx.db.delete(knownAddresses).where(eq(knownAddresses.userId, id));
  await tx.db.delete(resetCodes).where(eq(resetCodes.userId, id));
  await tx.db
    .update(users)
    .set({
      email: `deleted:${id}`,
      displayName: DELETED_NAME,
      passwordHash: '',
      language: 'en',
      timezone: 'UTC',
      deletedAt: tx.clock.now(),
    })
    .where(eq(users.id, id));
}
