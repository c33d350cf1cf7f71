import { Refusal } from '@railside/domain/core';
import { eq, inArray } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { only } from '../platform/db/database.ts';
import { users } from './tables.ts';

const accountDeleted = (): Refusal =>
  new Refusal(401, 'account_deleted', 'This account has been deleted.');

/**
 * Call it before saving anything that a deletion or a block would have to undo. Either of those
 * waits for the transaction and then finds its work, or else is over before this returns. A job has
 * no caller.
 */
export async function lockAccounts(
  tx: Context,
  callerId: string | undefined,
  ...otherIds: string[]
): Promise<void> {
  const rows = await tx.db
    .select({ id: users.id, deletedAt: users.deletedAt })
    .from(users)
    .where(inArray(users.id, callerId ? [callerId, ...otherIds] : otherIds))
    .for('share');
  if (rows.some(({ id, deletedAt }) => id === callerId && deletedAt)) {
    throw accountDeleted();
  }
}

/** For a change to the account's own row, so that such changes take turns. */
export async function lockOwnAccount(tx: Context, id: string): Promise<typeof users.$inferSelect> {
  const user = only(await tx.db.select().from(users).where(eq(users.id, id)).for('no key update'));
  if (user.deletedAt) throw accountDeleted();
  return user;
}
