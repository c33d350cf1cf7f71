import { and, eq, exists, inArray, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import { ofPair, ofPeople, otherColumn, ownedBy, ownSide } from '../accounts/pairs.ts';
import { users } from '../accounts/tables.ts';
import type { Person } from '../lessons/reading.ts';
import type { Context } from '../platform/context.ts';
import { announce } from '../platform/realtime/announce.ts';
import { endShares } from './rides.ts';
import { messages, rideShares, threads } from './tables.ts';
import { readUpTo } from './unread.ts';

/** A block leaves the thread readable, so that it can be reported, with nothing in it unread. */
export async function endThread(
  tx: Context,
  { blockerId, blockedId }: { blockerId: string; blockedId: string },
): Promise<void> {
  const { riderId, providerId } = threads;
  const [pair] = await tx.db
    .select({ riderId, providerId })
    .from(threads)
    .where(ofPeople(threads, [blockerId, blockedId]));
  if (!pair) return;
  await endShares(tx, ofPair(rideShares, pair));
  await readUpTo(tx, pair, 'rider');
  await readUpTo(tx, pair, 'provider');
}

export function endSharesWith(tx: Context, providerId: string): Promise<void> {
  return endShares(tx, eq(rideShares.providerId, providerId));
}

/** A thread's notification names the sender as its item, so that it goes with their account. */
export function correspondentsOf(_ctx: Context, person: Person): SQL {
  const [own, other] = [threads[`${ownSide(person)}Id`], otherColumn(threads, person)];
  return sql`select ${own}, ${other} from ${threads} where ${ownedBy(threads, person)}`;
}

/**
 * Erases what the person wrote. The other keeps their own words and the history of their work,
 * unless they have left too.
 */
export async function eraseMessages(tx: Context, person: Person): Promise<void> {
  const side = ownSide(person);
  const otherId = otherColumn(threads, person);
  const own = ownedBy(threads, person);
  const others = await tx.db
    .update(threads)
    .set({ riderUnread: 0, providerUnread: 0 })
    .where(own)
    .returning({ id: otherId });
  const written = and(eq(messages.kind, 'message'), eq(messages.senderId, person.id));
  const ownIds = tx.db.select({ id: threads.id }).from(threads).where(own);
  await tx.db.delete(messages).where(and(inArray(messages.threadId, ownIds), written));

  const entries = tx.db.select().from(messages).where(eq(messages.threadId, threads.id));
  const otherLeft = and(eq(users.id, otherId), isNotNull(users.deletedAt));
  const unwanted = or(
    sql`not ${exists(entries)}`,
    exists(tx.db.select().from(users).where(otherLeft)),
  );
  await tx.db.delete(threads).where(and(own, unwanted));

  const shares = eq(rideShares[`${side}Id`], person.id);
  await endShares(tx, shares);
  if (side === 'rider') await tx.db.delete(rideShares).where(shares);
  await announce(
    tx,
    others.map(({ id }) => id),
    'threads',
    'messages',
  );
}
