import { Refusal } from '@railside/domain/core';
import { inArray } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { users } from './tables.ts';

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
    throw new Refusal(401, 'account_deleted', 'This account has been deleted.');
  }
}
