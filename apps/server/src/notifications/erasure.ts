import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { DELETED_NAME } from '../accounts/deletion.ts';
import { userById } from '../accounts/users.ts';
import { critiqueRequests } from '../critiques/tables.ts';
import { lessons } from '../lessons/tables.ts';
import type { Context } from '../platform/context.ts';
import type { Caller } from '../platform/subject.ts';
import { notifications } from './tables.ts';

/** Removes a user's notifications, and their name from those of the people they worked with. */
export async function eraseNotifications(
  tx: Context,
  user: Pick<Caller, 'id' | 'role'>,
): Promise<void> {
  await tx.db.delete(notifications).where(eq(notifications.userId, user.id));

  const { displayName } = await userById(tx, user.id);
  const nameless = (text: PgColumn): SQL => sql`replace(${text}, ${displayName}, ${DELETED_NAME})`;
  for (const table of [critiqueRequests, lessons]) {
    const { id, riderId, providerId } = table;
    const [own, other] = user.role === 'rider' ? [riderId, providerId] : [providerId, riderId];
    await tx.db
      .update(notifications)
      .set({ title: nameless(notifications.title), body: nameless(notifications.body) })
      .from(table)
      .where(
        and(
          eq(own, user.id),
          eq(notifications.userId, other),
          sql`${notifications.target}->>'id' = ${id}::text`,
        ),
      );
  }
}
