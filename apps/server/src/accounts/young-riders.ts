import { eq, inArray } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import { emit } from '../platform/events.ts';
import { announce } from '../platform/realtime/announce.ts';
import { dealingsOf } from './dealings.ts';
import { youngRiderNamed, type Account } from './events.ts';
import { lockOwnAccount } from './locking.ts';
import { named } from './names.ts';
import { users } from './tables.ts';
import type { UserRow } from './users.ts';

/** A child has no sign-in of their own, so whatever is said to them is said to this account. */
export function setYoungRider(
  ctx: Context,
  parent: Account,
  youngRider: string | null,
): Promise<UserRow> {
  return transact(ctx, async (tx) => {
    const before = await lockOwnAccount(tx, parent.id);
    if (before.youngRider === youngRider) return before;
    const names = named(before.displayName, youngRider);
    await tx.db
      .update(users)
      .set({ youngRider, ...names })
      .where(eq(users.id, parent.id));
    // Beyond its case and accents, a new name may be a brother's or a sister's.
    const sameChild = before.youngRider !== null && before.searchName === names.searchName;
    if (youngRider !== null && !sameChild) await emit(tx, youngRiderNamed, parent);

    const { people } = await dealingsOf(tx, parent);
    const coaches = await tx.db
      .select({ id: users.id })
      .from(users)
      .where(inArray(users.id, people));
    const everyone = [parent, ...coaches].map(({ id }) => id);
    await announce(tx, everyone, 'me', 'lessons', 'critiques', 'threads');
    return { ...before, youngRider };
  });
}
