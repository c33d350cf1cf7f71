import { SECOND, idSchema } from '@railside/domain/core';
import { eq } from 'drizzle-orm';
import pTimeout from 'p-timeout';
import { z } from 'zod';
import { defineJob, schedule } from '../platform/jobs/jobs.ts';
import { on } from '../platform/events.ts';
import { notificationAdded, pushDataOf } from './notify.ts';
import { notifications } from './tables.ts';

const SEND_LIMIT = 30 * SECOND;

export const sendPush = defineJob({
  kind: 'notifications.push',
  queue: { name: 'deliveries', slots: 4 },
  payload: z.object({ notificationId: idSchema }),
  // About half an hour: a later push would mislead.
  tries: 11,
  async run(ctx, { notificationId }, { signal }) {
    const [row] = await ctx.db
      .select()
      .from(notifications)
      .where(eq(notifications.id, notificationId));
    if (!row || row.read) return;
    const sending = ctx.pushSender.send(row.userId, row.title, row.body, pushDataOf(row));
    await pTimeout(sending, { milliseconds: SEND_LIMIT, signal });
  },
});

export const pushAfterCommit = on(notificationAdded, (tx, { id, userId }) =>
  schedule(tx, sendPush, { notificationId: id }, { accountId: userId }),
);
