import { sql } from 'drizzle-orm';
import type { Pair } from '../accounts/pairs.ts';
import type { Context } from '../platform/context.ts';
import { only } from '../platform/db/database.ts';
import { messages, threads, type MessageRow, type ThreadRow } from './tables.ts';

export type NewEntry = Omit<typeof messages.$inferInsert, 'threadId' | 'position' | 'createdAt'>;

/** Takes the thread's next position, and holds the thread until the transaction ends. */
async function advance(tx: Context, pair: Pair, entry: NewEntry): Promise<ThreadRow> {
  const { riderId, providerId } = pair;
  const writtenBy = (id: string): boolean => entry.kind === 'message' && entry.senderId === id;
  return only(
    await tx.db
      .insert(threads)
      .values({
        ...{ riderId, providerId, lastPosition: 1, lastAt: tx.clock.now() },
        established: !writtenBy(riderId),
        riderUnread: Number(writtenBy(providerId)),
        providerUnread: Number(writtenBy(riderId)),
      })
      .onConflictDoUpdate({
        target: [threads.providerId, threads.riderId],
        set: {
          lastPosition: sql`${threads.lastPosition} + 1`,
          lastAt: sql`excluded.last_at`,
          established: sql`${threads.established} or excluded.established`,
          riderUnread: sql`${threads.riderUnread} + excluded.rider_unread`,
          providerUnread: sql`${threads.providerUnread} + excluded.provider_unread`,
        },
      })
      .returning(),
  );
}

/** Adds an entry to the end of a pair's thread, which it begins if there is none. */
export async function append(
  tx: Context,
  pair: Pair,
  entry: NewEntry,
): Promise<{ thread: ThreadRow; row: MessageRow }> {
  const thread = await advance(tx, pair, entry);
  const place = { threadId: thread.id, position: thread.lastPosition, createdAt: thread.lastAt };
  const rows = await tx.db
    .insert(messages)
    .values({ ...entry, ...place })
    .returning();
  return { thread, row: only(rows) };
}
