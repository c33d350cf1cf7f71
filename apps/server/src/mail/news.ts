import { DAY, MINUTE, SECOND, idSchema, later } from '@railside/domain/core';
import { mailApi, mailTopicSchema, type MailTopic } from '@railside/domain/mail';
import { targetPath, type NotificationTarget } from '@railside/domain/notifications';
import { and, eq, not, sql } from 'drizzle-orm';
import { z } from 'zod';
import { userById, type UserRow } from '../accounts/users.ts';
import { calendarFile } from '../lessons/calendar.ts';
import { sideOf, viewOf } from '../lessons/reading.ts';
import { notificationAdded, type NotificationRow } from '../notifications/notify.ts';
import { notifications } from '../notifications/tables.ts';
import { hasMail } from '../platform/config.ts';
import type { Context } from '../platform/context.ts';
import { on } from '../platform/events.ts';
import { defineJob, enqueue, type Job } from '../platform/jobs/jobs.ts';
import { translatorFor } from '../texts/translate.ts';
import { linkTo, type Letter } from './letter.ts';
import { NEWS, send } from './sending.ts';
import { settingsOf, wantsMail } from './settings.ts';
import { unsubscribeToken } from './unsubscribing.ts';

const TOPICS: Record<NotificationTarget['kind'], MailTopic | null> = {
  lesson: 'lessons',
  series: 'lessons',
  proposal: 'lessons',
  critique: 'critiques',
  thread: 'messages',
  wallet: 'credits',
  earnings: 'credits',
  provider_status: 'account',
  reported_review: 'account',
  reported_profile: 'account',
  reported_message: 'account',
  ride: null,
  horse: null,
  reviews: null,
};

/** Time for someone whose app is open to see the news there. */
const USUAL_WAIT = 30 * SECOND;
/** Each message replaces its thread's notification, so only the last of a run is mailed. */
const MESSAGE_WAIT = 5 * MINUTE;
/** The least time between two mails about a thread that stays unread. */
const REPEAT_AFTER = DAY;
const STALE_AFTER = 2 * DAY;

const newsSchema = z.object({
  notificationId: idSchema,
  topic: mailTopicSchema,
  revision: z.int().optional(),
});

async function notificationById(ctx: Context, id: string): Promise<NotificationRow | undefined> {
  return (await ctx.db.select().from(notifications).where(eq(notifications.id, id)))[0];
}

function plainLetterOf(ctx: Context, reader: UserRow, news: NotificationRow): Letter {
  const url = linkTo(ctx, `/app/${targetPath(news.target)}`);
  return {
    ...{ to: reader.email, language: reader.language, subject: news.title, body: news.body },
    button: { label: translatorFor(reader)('mail.open'), url },
  };
}

function letterOf(ctx: Context, reader: UserRow, news: NotificationRow, topic: MailTopic): Letter {
  const { title, target } = news;
  const { language } = reader;
  const t = translatorFor(reader);
  const token = unsubscribeToken(ctx, reader);
  const { openPage, unsubscribe, unsubscribePage } = mailApi;
  return {
    ...plainLetterOf(ctx, reader, news),
    // A thread's title is its sender's name, which must not pass for a subject of Railside's own.
    subject: topic === 'messages' ? t('mail.unread', { from: title }) : title,
    links: [
      {
        label: t('mail.openInApp'),
        url: linkTo(ctx, openPage.path, { ...target, lang: language }),
      },
      {
        label: t('mail.unsubscribe.link'),
        url: linkTo(ctx, unsubscribePage.path, { token, topic }),
      },
    ],
    unsubscribeUrl: linkTo(ctx, unsubscribe.path, { token }),
  };
}

/** Also marks whatever has replaced the notification while its mail was on the way. */
async function markMailed(ctx: Context, { id, userId, onceKey }: NotificationRow): Promise<void> {
  const same = onceKey ? eq(notifications.onceKey, onceKey) : eq(notifications.id, id);
  await ctx.db
    .update(notifications)
    .set({ mailedAt: ctx.clock.now() })
    .where(and(eq(notifications.userId, userId), same));
}

export const mailNews: Job<z.infer<typeof newsSchema>> = defineJob({
  kind: 'mail.news',
  queue: NEWS,
  payload: newsSchema,
  async run(ctx, payload, { signal }) {
    const { notificationId, topic, revision } = payload;
    const now = ctx.clock.now();
    const news = await notificationById(ctx, notificationId);
    if (!news || news.read || news.seen || later(news.createdAt, STALE_AFTER) < now) return;
    if (!(await wantsMail(ctx, news.userId, topic))) return;
    const dueAt = news.mailedAt && later(news.mailedAt, REPEAT_AFTER);
    if (dueAt && dueAt > now)
      return enqueue(ctx, mailNews, [payload], { dueAt, accountId: news.userId });

    const reader = await userById(ctx, news.userId);
    const letter = letterOf(ctx, reader, news, topic);
    if (revision !== undefined && news.target.id) {
      const lesson = await viewOf(ctx, news.target.id);
      if (lesson.revision !== revision || (topic === 'reminders' && lesson.startAt <= now)) return;
      if (topic === 'lessons') {
        letter.calendar = calendarFile(lesson, sideOf(lesson, reader), translatorFor(reader), now);
      }
    }
    await send(ctx, letter, signal);
    await markMailed(ctx, news);
  },
});

export const mailWarning = defineJob({
  kind: 'mail.warning',
  queue: NEWS,
  payload: z.object({ notificationId: idSchema }),
  async run(ctx, { notificationId }, { signal }) {
    const warning = await notificationById(ctx, notificationId);
    if (!warning || !(await settingsOf(ctx, warning.userId)).confirmed) return;
    await send(ctx, plainLetterOf(ctx, await userById(ctx, warning.userId), warning), signal);
  },
});

export const scheduleMail = on(notificationAdded, async (tx, { id, userId, target, mail }) => {
  if (mail?.warning && hasMail(tx.config)) {
    return enqueue(tx, mailWarning, [{ notificationId: id }], { accountId: userId });
  }
  const { topic = TOPICS[target.kind], revision } = mail ?? {};
  if (!topic || !(await wantsMail(tx, userId, topic))) return;
  const dueAt = later(tx.clock.now(), topic === 'messages' ? MESSAGE_WAIT : USUAL_WAIT);
  await enqueue(tx, mailNews, [{ notificationId: id, topic, revision }], {
    dueAt,
    accountId: userId,
  });
});

/** The notifications stay unread in the list, as their words may say more than the item's page. */
export async function markSeen(ctx: Context, userId: string, itemId: string): Promise<void> {
  await ctx.db
    .update(notifications)
    .set({ seen: true })
    .where(
      and(
        eq(notifications.userId, userId),
        not(notifications.read),
        not(notifications.seen),
        eq(sql`${notifications.target}->>'id'`, itemId),
      ),
    );
}
