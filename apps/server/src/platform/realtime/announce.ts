import type { ServerEvent, Topic } from '@railside/domain/core';
import { publish } from './bus.ts';
import type { Context } from '../context.ts';

export const userTopic = (userId: string): string => `user:${userId}`;
export const sessionEndedTopic = (sessionId: string): string => `session-ended:${sessionId}`;

/** Sends an event to each of a user's open apps, once the transaction commits. */
export function sendToUser(ctx: Context, userId: string, event: ServerEvent): Promise<void> {
  return publish(ctx, userTopic(userId), event);
}

/** Tells these users' open apps to fetch these kinds of data again. */
export async function announce(ctx: Context, userIds: string[], ...topics: Topic[]): Promise<void> {
  for (const userId of userIds) await sendToUser(ctx, userId, { type: 'changed', topics });
}
