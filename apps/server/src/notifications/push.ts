import { DAY, HOUR, idSchema, later } from '@railside/domain/core';
import { and, eq, getTableColumns, gt, isNull, not } from 'drizzle-orm';
import pTimeout from 'p-timeout';
import { z } from 'zod';
import { users } from '../accounts/tables.ts';
import { ADAPTER_LIMIT } from '../platform/adapters.ts';
import type { Context } from '../platform/context.ts';
import { defineJob, dropDeadJobs, enqueue } from '../platform/jobs/jobs.ts';
import { on } from '../platform/events.ts';
import { notificationAdded, pushDataOf } from './notify.ts';
import { deviceTokens, notifications } from './tables.ts';

/** A later push would mislead, so the notification list alone has it. */
const STALE_AFTER = HOUR;

export const sendPush = defineJob({
  kind: 'notifications.push',
  queue: { name: 'deliveries', slots: 4 },
  payload: z.object({ notificationId: idSchema }),
  // With the waits between them, these end before the push is stale.
  tries: 11,
  async run(ctx, { notificationId }, { signal }) {
    const [row] = await ctx.db
      .select(getTableColumns(notifications))
      .from(notifications)
      .innerJoin(users, eq(users.id, notifications.userId))
      .where(
        and(
          eq(notifications.id, notificationId),
          not(notifications.read),
          gt(notifications.createdAt, later(ctx.clock.now(), -STALE_AFTER)),
          isNull(users.deletedAt),
        ),
      );
    if (!row) return;
    const devices = await ctx.db
      .select({ token: deviceTokens.token, platform: deviceTokens.platform })
      .from(deviceTokens)
      .where(eq(deviceTokens.userId, row.userId));
    const sending = ctx.pushSender.send(row.userId, row.title, row.body, pushDataOf(row), devices);
    await pTimeout(Promise.resolve(sending), { milliseconds: ADAPTER_LIMIT, signal });
  },
});

export const pushAfterCommit = on(notificationAdded, (tx, { id, userId }) =>
  enqueue(tx, sendPush, [{ notificationId: id }], { accountId: userId }),
);

/** A dead push stays in the metrics for a day, which is long enough for an alert. */
export function forgetDeadPushes(ctx: Context): Promise<void> {
  return dropDeadJobs(ctx, sendPush, later(ctx.clock.now(), -DAY));
}
