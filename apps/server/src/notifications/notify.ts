import type { Language } from '@railside/domain/core';
import { userById } from '../accounts/users.ts';
import type { Context } from '../platform/context.ts';
import type { PushData } from './push.ts';

/** Writes an instant as its reader would: in their language and time zone. */
type When = (instant: Date) => string;

export interface Notice {
  data: PushData;
  text: (when: When) => Record<Language, [title: string, body: string]>;
}

export async function notify(ctx: Context, userId: string, { data, text }: Notice): Promise<void> {
  const { language, timezone, deletedAt } = await userById(ctx, userId);
  if (deletedAt) return;
  const when: When = (instant) =>
    instant.toLocaleString(language, {
      timeZone: timezone,
      weekday: 'short',
      month: 'short',
      day: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
      timeZoneName: 'short',
    });
  const [title, body] = text(when)[language];
  await ctx.pushSender(ctx).send(userId, title, body, data);
}
