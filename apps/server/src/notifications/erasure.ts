import { and, eq, inArray, sql } from 'drizzle-orm';
import { dealingsOf } from '../accounts/dealings.ts';
import type { Account } from '../accounts/events.ts';
import type { Context } from '../platform/context.ts';
import { announce } from '../platform/realtime/announce.ts';
import { notifications } from './tables.ts';

/**
 * Removes other people's notifications about their work with this user. They are not reworded: one
 * may hold an earlier name, or the user's own words.
 */
export async function eraseMentions(tx: Context, user: Account): Promise<void> {
  const { items, people } = await dealingsOf(tx, user);
  const gone = await tx.db
    .delete(notifications)
    .where(
      and(
        inArray(notifications.userId, people),
        inArray(sql`${notifications.target}->>'id'`, items),
      ),
    )
    .returning({ userId: notifications.userId });
  await announce(tx, [...new Set(gone.map(({ userId }) => userId))], 'notifications');
}

export async function eraseNotifications(tx: Context, { id }: Account): Promise<void> {
  await tx.db.delete(notifications).where(eq(notifications.userId, id));
}
