import { notFound, type Page, type PageQuery } from '@railside/domain/core';
import { shiftDate, type RideFields } from '@railside/domain/records';
import {
  SHARED_DAYS_WITHOUT_LESSON,
  type JournalRide,
  type SharedJournal,
} from '@railside/domain/students';
import { and, eq, gte, ne, sql, type SQL } from 'drizzle-orm';
import { ofPair, type Pair } from '../accounts/pairs.ts';
import { userById } from '../accounts/users.ts';
import { dateIn } from '../lessons/ride.ts';
import type { MediaRow } from '../media/tables.ts';
import type { Context } from '../platform/context.ts';
import { pageBy } from '../platform/db/paging.ts';
import { isAnyOf } from '../records/store.ts';
import { records } from '../records/tables.ts';
import { assertCoaching } from './coachings.ts';
import { lastLesson } from './history.ts';
import { homeworkTexts } from './homework.ts';
import { journalShares } from './tables.ts';

const rideDate = sql<string>`(${records.fields} ->> 'rideDate')`;

type Horses = SharedJournal['horses'];

/** A shared journal, with the condition that a record is one of the rides that it shows. */
type Scope = SharedJournal & { shows: SQL | undefined };

function sharedHorses(ctx: Context, pair: Pair): Promise<Horses> {
  return ctx.db
    .select({ id: records.id, name: sql<string>`${records.fields} ->> 'name'` })
    .from(journalShares)
    .innerJoin(records, eq(records.id, journalShares.horseId))
    .where(ofPair(journalShares, pair))
    .orderBy(journalShares.sharedAt, records.id);
}

async function scopeOf(ctx: Context, pair: Pair, horses: Horses): Promise<Scope> {
  const { timezone } = await userById(ctx, pair.riderId);
  const lesson = await lastLesson(ctx, pair);
  const since = lesson
    ? dateIn(timezone, lesson.startAt)
    : shiftDate(dateIn(timezone, ctx.clock.now()), -SHARED_DAYS_WITHOUT_LESSON, 'day');
  const shows = and(
    eq(records.ownerId, pair.riderId),
    sql`${records.kind} = 'ride'`,
    gte(rideDate, since),
    isAnyOf(
      records.parentId,
      horses.map((horse) => horse.id),
    ),
    lesson?.rideId ? ne(records.id, lesson.rideId) : undefined,
  );
  return { horses, since, sinceLesson: !!lesson, shows };
}

export async function sharedJournal(ctx: Context, pair: Pair): Promise<Scope> {
  await assertCoaching(ctx, pair);
  return scopeOf(ctx, pair, await sharedHorses(ctx, pair));
}

async function ridesWhere(
  ctx: Context,
  pair: Pair,
  query: PageQuery,
  which?: SQL,
): Promise<Page<JournalRide>> {
  const { horses, shows } = await sharedJournal(ctx, pair);
  const pager = pageBy(query, 'desc', rideDate, records.id);
  const rows = await ctx.db
    .select({ id: records.id, fields: sql<RideFields>`${records.fields}` })
    .from(records)
    .where(and(shows, which, pager.after))
    .orderBy(...pager.orderBy)
    .limit(pager.limit);
  const { items, nextCursor } = pager.page(rows, (row) => [row.fields.rideDate, row.id]);
  const ticked = items.flatMap(({ fields }) => fields.workedOn ?? []);
  const homework = await homeworkTexts(ctx, pair, ticked);
  // The answer's schema keeps only the fields that a coach may see.
  const rides = items.map(({ id, fields }) => ({
    ...fields,
    id,
    horseName: horses.find((horse) => horse.id === fields.horseId)?.name ?? '',
    practised: (fields.workedOn ?? []).flatMap((itemId) => homework.get(itemId) ?? []),
    videoKey: (fields.playable && fields.videoKey) || null,
    thumbnailKey: fields.thumbnailKey ?? null,
  }));
  return { items: rides, nextCursor };
}

export function listSharedRides(
  ctx: Context,
  pair: Pair,
  query: PageQuery,
): Promise<Page<JournalRide>> {
  return ridesWhere(ctx, pair, query);
}

export async function sharedRide(ctx: Context, pair: Pair, id: string): Promise<JournalRide> {
  const [ride] = (await ridesWhere(ctx, pair, { limit: 1 }, eq(records.id, id))).items;
  if (!ride) throw notFound('ride');
  return ride;
}

/** Asked each time that a link is made or used, so a video goes out of reach with its ride. */
export async function isSharedVideo(
  ctx: Context,
  { viewerId, file }: { viewerId: string; file: MediaRow },
): Promise<boolean> {
  const pair = { providerId: viewerId, riderId: file.ownerId };
  const horses = await sharedHorses(ctx, pair);
  if (horses.length === 0) return false;
  const { shows } = await scopeOf(ctx, pair, horses);
  const filmed = sql`${records.fields} ->> 'videoKey' = ${file.rootKey}`;
  return (await ctx.db.$count(records, and(shows, filmed))) > 0;
}
