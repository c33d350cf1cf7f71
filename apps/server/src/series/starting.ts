import { Refusal } from '@railside/domain/core';
import { lessonPlanSchema, lessonPrice, type Availability } from '@railside/domain/lessons';
import {
  KEPT_WEEKS,
  MAX_SERIES_A_RIDER,
  type PreviewQuery,
  type SeriesBooking,
  type SeriesPreview,
} from '@railside/domain/series';
import {
  bookableRange,
  occurrencesAfter,
  patternsMeet,
  wallOf,
  type Pattern,
} from '@railside/domain/slots';
import { assertPriceUnchanged } from '@railside/domain/wallet';
import { and, eq, or } from 'drizzle-orm';
import { availabilityOf } from '../lessons/availability.ts';
import { chosenHorse } from '../lessons/horse.ts';
import type { Person } from '../lessons/reading.ts';
import { claimSlot, riderBusy, slotUnavailable } from '../lessons/slots.ts';
import type { Context } from '../platform/context.ts';
import { only, transact } from '../platform/db/database.ts';
import { emit } from '../platform/events.ts';
import type { Answer } from '../platform/http/endpoint.ts';
import { bookableProvider, listedProvider } from '../providers/index.ts';
import { seriesChanged } from './events.ts';
import { judge, keepAhead } from './keeping.ts';
import { tellStarted } from './notices.ts';
import { isOn, seriesOf, type SeriesView } from './reading.ts';
import { allowedPlan } from './replays.ts';
import { lessonSeries, type SeriesRow } from './tables.ts';
import { catchUpAfterChoice } from './weeks.ts';

type Wanted = Pattern & Pick<SeriesRow, 'riderId' | 'providerId' | 'everyWeeks' | 'durationMin'>;

function wantedFrom(riderId: string, asked: PreviewQuery, { timezone }: Availability): Wanted {
  const { providerId, everyWeeks, durationMin } = asked;
  const firstWall = wallOf(new Date(asked.startAt), timezone);
  return { riderId, providerId, everyWeeks, durationMin, firstWall, timezone };
}

/**
 * A free week says nothing of whose slot it is: it may be skipped, or lie beyond the 12 weeks. So
 * the series is also set against the usual times of both people's other series.
 */
async function assertRoomFor(ctx: Context, wanted: Wanted, gapMin: number): Promise<void> {
  const { riderId, providerId } = wanted;
  const either = or(eq(lessonSeries.riderId, riderId), eq(lessonSeries.providerId, providerId));
  const others = await ctx.db.select().from(lessonSeries).where(and(either, isOn));
  if (others.filter((other) => other.riderId === riderId).length >= MAX_SERIES_A_RIDER) {
    const limit = MAX_SERIES_A_RIDER;
    throw new Refusal(409, 'too_many_series', `You can have ${limit} standing lessons.`, { limit });
  }
  const met = others.find((other) =>
    patternsMeet(wanted, other, {
      now: +ctx.clock.now(),
      weeks: KEPT_WEEKS,
      gapMin: other.providerId === providerId ? gapMin : 0,
    }),
  );
  if (!met) return;
  throw met.riderId === riderId
    ? new Refusal(409, 'own_series', 'You already have a standing lesson at that time.')
    : new Refusal(409, 'slot_standing', "That time is another rider's standing lesson.");
}

export async function previewSeries(
  ctx: Context,
  riderId: string,
  query: PreviewQuery,
): Promise<Answer<SeriesPreview>> {
  const provider = await listedProvider(ctx, query.providerId, riderId);
  const availability = await availabilityOf(ctx, provider.id);
  const { from, to } = bookableRange(availability.noticeMin, +ctx.clock.now());
  if (Date.parse(query.startAt) < from || Date.parse(query.startAt) >= to) throw slotUnavailable();
  const wanted = wantedFrom(riderId, query, availability);
  await assertRoomFor(ctx, wanted, availability.gapMin);
  const first = occurrencesAfter(wanted, +ctx.clock.now(), KEPT_WEEKS);
  const weeks = await judge(ctx, wanted, availability, first);
  return {
    priceCredits: lessonPrice(provider.livePricePer30, query.durationMin),
    timezone: availability.timezone,
    weeks: weeks.map(({ start, state }) => ({ startAt: new Date(start), state })),
  };
}

/** The first week must be a free time. Later ones that are not are left out, as the preview showed. */
export function startSeries(
  ctx: Context,
  rider: Person,
  booking: SeriesBooking,
): Promise<SeriesView> {
  return transact(ctx, async (tx) => {
    const provider = await bookableProvider(tx, booking.providerId, rider.id);
    const priceCredits = lessonPrice(provider.livePricePer30, booking.durationMin);
    assertPriceUnchanged(booking.priceCredits, priceCredits);
    await claimSlot(tx, { ...booking, riderId: rider.id, startAt: new Date(booking.startAt) });
    await chosenHorse(tx, rider.id, booking.horseId);
    const availability = await availabilityOf(tx, provider.id);
    const wanted = wantedFrom(rider.id, booking, availability);
    await assertRoomFor(tx, wanted, availability.gapMin);

    const plan = await allowedPlan(tx, rider.id, lessonPlanSchema.partial().parse(booking));
    const series = only(
      await tx.db
        .insert(lessonSeries)
        .values({ ...wanted, priceCredits, plan, createdAt: tx.clock.now() })
        .returning(),
    );
    const first = only(await keepAhead(tx, series, availability));
    if (first.state !== 'kept') throw riderBusy();
    await tellStarted(tx, series, first);
    await emit(tx, seriesChanged, series);
    await catchUpAfterChoice(tx, { series, availability, asked: priceCredits }, first);
    return seriesOf(tx, rider, series.id);
  });
}
