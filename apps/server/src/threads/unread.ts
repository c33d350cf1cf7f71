import { otherSide, type Side } from '@railside/domain/lessons';
import { and, eq, gt, sql, sum, type SQL, type SQLWrapper } from 'drizzle-orm';
import { ofPair, ownedBy, ownSide, pairOf, type Pair } from '../accounts/pairs.ts';
import type { Person } from '../lessons/reading.ts';
import type { Context } from '../platform/context.ts';
import { only, transact } from '../platform/db/database.ts';
import { announce } from '../platform/realtime/announce.ts';
import { clearNotice } from './notices.ts';
import { messages, threads } from './tables.ts';

/** For a provider's list of riders: how many of this rider's messages they have not read. */
export function unreadFromRider(providerId: string | SQLWrapper, riderId: SQLWrapper): SQL<number> {
  return sql<number>`coalesce((select unread.provider_unread from threads unread
    where unread.provider_id = ${providerId} and unread.rider_id = ${riderId}), 0)`;
}

export async function unreadCount(ctx: Context, person: Person): Promise<number> {
  const unread = threads[`${ownSide(person)}Unread`];
  const rows = await ctx.db
    .select({ count: sum(unread) })
    .from(threads)
    .where(and(ownedBy(threads, person), sql`${unread} > 0`));
  return Number(only(rows).count);
}

/** A place never moves back, so it does not matter in which order a person's devices report it. */
export async function readUpTo(
  tx: Context,
  pair: Pair,
  side: Side,
  position = Infinity,
): Promise<void> {
  const [thread] = await tx.db
    .select()
    .from(threads)
    .where(ofPair(threads, pair))
    .for('no key update');
  if (!thread) return;
  const read = Math.min(position, thread.lastPosition);
  if (read <= thread[`${side}ReadPosition`]) return;
  const [readerId, senderId] = [pair[`${side}Id`], pair[`${otherSide(side)}Id`]];
  const unread = await tx.db.$count(
    messages,
    and(
      eq(messages.threadId, thread.id),
      gt(messages.position, read),
      eq(messages.kind, 'message'),
      eq(messages.senderId, senderId),
    ),
  );
  await tx.db
    .update(threads)
    .set({ [`${side}ReadPosition`]: read, [`${side}Unread`]: unread })
    .where(eq(threads.id, thread.id));
  if (unread === thread[`${side}Unread`]) return;
  if (unread === 0) await clearNotice(tx, readerId, senderId);
  await announce(tx, [readerId], 'threads');
}

export function markRead(
  ctx: Context,
  person: Person,
  otherId: string,
  position: number,
): Promise<void> {
  return transact(ctx, (tx) => readUpTo(tx, pairOf(person, otherId), ownSide(person), position));
}
