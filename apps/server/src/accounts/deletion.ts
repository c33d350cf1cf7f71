import { HOUR, Refusal, later, idSchema } from '@railside/domain/core';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import { emit } from '../platform/events.ts';
import { defineJob, schedule, UPKEEP } from '../platform/jobs/jobs.ts';
import type { Caller } from '../platform/subject.ts';
import { idempotencyKeys } from '../platform/tables.ts';
import { dealingsOf } from './dealings.ts';
import { type Account, deletionStarted, erasureDue } from './events.ts';
import { confirmPassword } from './passwords.ts';
import { named } from './names.ts';
import { endSessionsOf } from './sessions.ts';
import { knownAddresses, resetCodes, users } from './tables.ts';
import { userById } from './users.ts';

export const DELETED_NAME = 'Deleted account';

/** Longer than any request may take. */
const SECOND_PASS_AFTER = HOUR;

/** Erases whatever was saved by a request or job that was under way during the deletion. */
export const secondErasure = defineJob({
  kind: 'accounts.erase-again',
  queue: UPKEEP,
  payload: z.object({ userId: idSchema }),
  async run(tx, { userId }) {
    await emit(tx, erasureDue, await userById(tx, userId));
  },
});

/** Has every subject erase what it holds of the user: all of it, or none. */
export function removeAccount(ctx: Context, user: Account): Promise<void> {
  return transact(ctx, async (tx) => {
    // The lock makes a second request wait, and then find nothing left to do. It also waits for
    // work under way in this person's name: see `lockAccounts`.
    const [row] = await tx.db
      .select({ deletedAt: users.deletedAt })
      .from(users)
      .where(eq(users.id, user.id))
      .for('update');
    if (row?.deletedAt) return;
    await emit(tx, deletionStarted, user);
    await emit(tx, erasureDue, user);
    const dueAt = later(tx.clock.now(), SECOND_PASS_AFTER);
    await schedule(tx, secondErasure, { userId: user.id }, { dueAt });
  });
}

export async function deleteAccount(
  ctx: Context,
  user: Caller,
  password: string,
  address: string,
): Promise<void> {
  if (user.role === 'admin')
    throw new Refusal(403, 'forbidden', 'An operator cannot delete their own account.');
  await confirmPassword(ctx, user.id, [password], address);
  await removeAccount(ctx, user);
}

/** The answers kept for repeated requests: the user's own, and other people's that describe them. */
async function eraseKeptAnswers(tx: Context, user: Account): Promise<void> {
  const { userId, answer } = idempotencyKeys;
  const describing = and(
    inArray(userId, (await dealingsOf(tx, user)).people),
    sql`strpos(${answer}::text, ${user.id}) > 0`,
  );
  for (const which of [eq(userId, user.id), describing]) {
    await tx.db.delete(idempotencyKeys).where(which);
  }
}

/** Leaves a row for the ledger to refer to, with nothing personal in it, and frees the email. */
export async function eraseAccount(tx: Context, user: Account): Promise<void> {
  const { id } = user;
  await eraseKeptAnswers(tx, user);
  await endSessionsOf(tx, id);
  await tx.db.delete(knownAddresses).where(eq(knownAddresses.userId, id));
  await tx.db.delete(resetCodes).where(eq(resetCodes.userId, id));
  await tx.db
    .update(users)
    .set({
      email: `deleted:${id}`,
      ...named(DELETED_NAME),
      youngRider: null,
      passwordHash: '',
      language: 'en',
      timezone: 'UTC',
      deletedAt: sql`coalesce(${users.deletedAt}, ${tx.clock.now()})`,
    })
    .where(eq(users.id, id));
}
