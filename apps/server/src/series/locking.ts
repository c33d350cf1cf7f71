import { notFound, Refusal } from '@railside/domain/core';
import { lessonPrice, type Availability } from '@railside/domain/lessons';
import { and, eq } from 'drizzle-orm';
import { lockAccounts } from '../accounts/locking.ts';
import { ownedBy } from '../accounts/pairs.ts';
import { availabilityOf } from '../lessons/availability.ts';
import type { Person } from '../lessons/reading.ts';
import type { Context } from '../platform/context.ts';
import { only } from '../platform/db/database.ts';
import { providerProfiles } from '../providers/tables.ts';
import { lessonSeries, seriesWeeks, type SeriesRow, type WeekRow } from './tables.ts';

/** A series and what its weeks hang on. None of it changes until the transaction ends. */
export interface Locked {
  series: SeriesRow;
  availability: Availability;
  /** What the coach asks for a week today. */
  asked: number;
}

export async function readSeries(ctx: Context, id: string, person?: Person): Promise<SeriesRow> {
  const [series] = await ctx.db
    .select()
    .from(lessonSeries)
    .where(and(eq(lessonSeries.id, id), person && ownedBy(lessonSeries, person)));
  if (!series) throw notFound('standing lesson');
  return series;
}

/**
 * Every change to a series or its weeks starts here. It takes a booking's locks in a booking's
 * order, so a block, a suspension or a deletion has either ended the series already, or waits.
 */
export async function lockSeries(tx: Context, id: string, person?: Person): Promise<Locked> {
  const { riderId, providerId } = await readSeries(tx, id, person);
  await lockAccounts(tx, person?.id, riderId, providerId);
  const [profile] = await tx.db
    .select({ pricePer30: providerProfiles.livePricePer30 })
    .from(providerProfiles)
    .where(eq(providerProfiles.userId, providerId))
    .for('share');
  const availability = await availabilityOf(tx, providerId, { lock: true });
  const series = only(
    await tx.db.select().from(lessonSeries).where(eq(lessonSeries.id, id)).for('no key update'),
  );
  const asked = profile?.pricePer30
    ? lessonPrice(profile.pricePer30, series.durationMin)
    : series.priceCredits;
  return { series, availability, asked };
}

export async function findWeek(
  ctx: Context,
  id: string,
  person: Person,
): Promise<WeekRow | undefined> {
  const mine = and(eq(seriesWeeks.id, id), ownedBy(seriesWeeks, person));
  const [week] = await ctx.db.select().from(seriesWeeks).where(mine);
  return week;
}

export async function lockWeek(
  tx: Context,
  id: string,
  person: Person,
): Promise<Locked & { week: WeekRow }> {
  const found = await findWeek(tx, id, person);
  if (!found) throw notFound('week');
  const locked = await lockSeries(tx, found.seriesId, person);
  const week = only(await tx.db.select().from(seriesWeeks).where(eq(seriesWeeks.id, id)));
  return { ...locked, week };
}

export function assertOn({ endedBy }: SeriesRow): void {
  if (endedBy) throw new Refusal(409, 'series_ended', 'This standing lesson has ended.');
}
