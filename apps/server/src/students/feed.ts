import { randomBytes } from 'node:crypto';
import { DAY, HOUR, later, notFound, SECOND } from '@railside/domain/core';
import { KEEPING_STATES } from '@railside/domain/series';
import { calendarFeedApi, FEED_PAST_DAYS, type CalendarFeed } from '@railside/domain/students';
import { and, eq, gt, inArray } from 'drizzle-orm';
import { ICalEventStatus, type ICalEventData } from 'ical-generator';
import { lockAccounts } from '../accounts/locking.ts';
import { otherColumn, ownedBy } from '../accounts/pairs.ts';
import { users } from '../accounts/tables.ts';
import { userById, type UserRow } from '../accounts/users.ts';
import { calendarText, lessonEvent, timeEvent } from '../lessons/calendar.ts';
import { listLessons, sideOf } from '../lessons/reading.ts';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import { throttle } from '../platform/http/throttle.ts';
import { announce } from '../platform/realtime/announce.ts';
import { seriesWeeks } from '../series/tables.ts';
import { translatorFor, type Translate } from '../texts/translate.ts';
import { calendarFeeds } from './tables.ts';

/** Enough for several devices that each look every 5 minutes. */
const FETCH_ALLOWANCE = { tries: 120, windowMs: HOUR };
const REFRESH_SEC = HOUR / SECOND;
/** More than ten lessons a day, for as far back and ahead as a feed reaches. */
const MOST_LESSONS = 5000;

export async function feedOf(ctx: Context, userId: string): Promise<CalendarFeed> {
  const [feed] = await ctx.db.select().from(calendarFeeds).where(eq(calendarFeeds.userId, userId));
  // The secret is in the query, which the server never logs, and a proxy is told not to.
  return { url: feed ? `${calendarFeedApi.file.path}?token=${feed.token}` : null };
}

export function turnOnFeed(ctx: Context, userId: string): Promise<CalendarFeed> {
  return transact(ctx, async (tx) => {
    await lockAccounts(tx, userId);
    const token = randomBytes(24).toString('base64url');
    await tx.db.insert(calendarFeeds).values({ userId, token }).onConflictDoNothing();
    await announce(tx, [userId], 'me');
    return feedOf(tx, userId);
  });
}

export async function revokeFeed(ctx: Context, userId: string): Promise<void> {
  await ctx.db.delete(calendarFeeds).where(eq(calendarFeeds.userId, userId));
  await announce(ctx, [userId], 'me');
}

/** A kept week has the id of the lesson that it will become, so its event carries on as that. */
async function keptWeekEvents(ctx: Context, user: UserRow, t: Translate): Promise<ICalEventData[]> {
  const { id, startAt, durationMin, state, revision } = seriesWeeks;
  const now = ctx.clock.now();
  const weeks = await ctx.db
    .select({ id, startAt, durationMin, revision, name: users.displayName })
    .from(seriesWeeks)
    .innerJoin(users, eq(users.id, otherColumn(seriesWeeks, user)))
    .where(and(ownedBy(seriesWeeks, user), gt(startAt, now), inArray(state, KEEPING_STATES)))
    .orderBy(startAt);
  return weeks.map((week) => ({
    ...timeEvent(week, week.name, t, now),
    status: ICalEventStatus.TENTATIVE,
    description: t('lessons.calendar.kept'),
  }));
}

/** A cancelled lesson stays in the feed, marked so, for calendars that never drop an event. */
export async function feedBehindLink(ctx: Context, token: string): Promise<string> {
  const [feed] = await ctx.db.select().from(calendarFeeds).where(eq(calendarFeeds.token, token));
  if (!feed) throw notFound('calendar');
  await throttle(ctx, `calendar-feed:${feed.userId}`, FETCH_ALLOWANCE);
  const user = await userById(ctx, feed.userId);
  const t = translatorFor(user);
  const now = ctx.clock.now();
  const from = later(now, -FEED_PAST_DAYS * DAY).toISOString();
  const { items } = await listLessons(ctx, user, { when: 'all', from, limit: MOST_LESSONS });
  const booked = items.map((lesson) => lessonEvent(lesson, sideOf(lesson, user), t, now));
  const events = [...booked, ...(await keptWeekEvents(ctx, user, t))];
  return calendarText({ name: t('lessons.calendar.feed'), ttl: REFRESH_SEC, events });
}
