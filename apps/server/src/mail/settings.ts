import { Refusal } from '@railside/domain/core';
import { MAIL_TOPICS, type MailSettings, type MailTopic } from '@railside/domain/mail';
import { and, eq, gt } from 'drizzle-orm';
import type { Account } from '../accounts/events.ts';
import { lockOwnAccount } from '../accounts/locking.ts';
import { users } from '../accounts/tables.ts';
import { hasMail } from '../platform/config.ts';
import type { Context } from '../platform/context.ts';
import { only, transact } from '../platform/db/database.ts';
import { announce } from '../platform/realtime/announce.ts';
import { confirmations, mailSettings } from './tables.ts';

export function assertMail({ config }: Context): void {
  if (!hasMail(config)) throw new Refusal(409, 'mail_off', 'This server sends no mail.');
}

export async function settingsOf(ctx: Context, userId: string): Promise<MailSettings> {
  const { email, confirmedAt, topicsOff, asked } = only(
    await ctx.db
      .select({
        email: users.email,
        confirmedAt: mailSettings.confirmedAt,
        topicsOff: mailSettings.topicsOff,
        asked: confirmations.email,
      })
      .from(users)
      .leftJoin(mailSettings, eq(mailSettings.userId, users.id))
      .leftJoin(
        confirmations,
        and(eq(confirmations.userId, users.id), gt(confirmations.expiresAt, ctx.clock.now())),
      )
      .where(eq(users.id, userId)),
  );
  const confirmed = confirmedAt !== null;
  return {
    email,
    confirmed,
    codeSentTo: confirmed && asked === email ? null : asked,
    topics: MAIL_TOPICS.filter((topic) => !topicsOff?.includes(topic)),
  };
}

export async function wantsMail(ctx: Context, userId: string, topic: MailTopic): Promise<boolean> {
  if (!hasMail(ctx.config)) return false;
  const { confirmed, topics } = await settingsOf(ctx, userId);
  return confirmed && topics.includes(topic);
}

export async function saveSettings(
  ctx: Context,
  userId: string,
  change: Omit<typeof mailSettings.$inferInsert, 'userId'>,
): Promise<void> {
  await ctx.db
    .insert(mailSettings)
    .values({ userId, ...change })
    .onConflictDoUpdate({ target: mailSettings.userId, set: change });
  await announce(ctx, [userId], 'me');
}

export function turnTopics(
  ctx: Context,
  userId: string,
  { topics, on }: { topics: readonly MailTopic[]; on: boolean },
): Promise<void> {
  return transact(ctx, async (tx) => {
    await lockOwnAccount(tx, userId);
    const before = await settingsOf(tx, userId);
    const topicsOff = MAIL_TOPICS.filter((topic) =>
      topics.includes(topic) ? !on : !before.topics.includes(topic),
    );
    await saveSettings(tx, userId, { topicsOff });
  });
}

export async function eraseMailSettings(tx: Context, { id }: Account): Promise<void> {
  await tx.db.delete(mailSettings).where(eq(mailSettings.userId, id));
  await tx.db.delete(confirmations).where(eq(confirmations.userId, id));
}
