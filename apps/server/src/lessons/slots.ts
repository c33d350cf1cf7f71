import { DAY, MINUTE, Refusal } from '@railside/domain/core';
import {
  LESSON_DURATIONS,
  lessonTimes,
  MAX_GAP_MIN,
  sideSchema,
  type Availability,
  type Side,
  type SlotsQuery,
  type Span,
} from '@railside/domain/lessons';
import { bookableRange, freeSlots } from '@railside/domain/slots';
import { and, gt, inArray, isNull, lt, ne, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Context } from '../platform/context.ts';
import { databaseError } from '../platform/db/database.ts';
import { isListed } from '../providers/index.ts';
import { availabilityOf } from './availability.ts';
import { availabilities, lessons, takenTimes, type LessonRow } from './tables.ts';

/** How far outside a range a lesson can start and still take one of the range's slots. */
const REACH_MS = (Math.max(...LESSON_DURATIONS) + MAX_GAP_MIN) * MINUTE;

/** Most providers are free within days, so the rest of the year is seldom read. */
const LOOK_AHEAD_DAYS = [3, 30, Infinity];

/**
 * The lessons that take up each side's time. A no-show's room stays open, so the provider may yet
 * be teaching in it. Its rider is free to book someone else.
 */
const TAKEN: Record<Side, SQL> = {
  provider: ne(lessons.status, 'cancelled'),
  rider: isNull(lessons.reason),
};

/** The lessons and kept weeks of some people that bear on `range`, by person. */
export async function busyTimes(
  ctx: Context,
  side: Side,
  userIds: string[],
  range: Span,
  exceptId?: string,
): Promise<Map<string, Span[]>> {
  const milliseconds = (instant: PgColumn) => sql<number>`date_part('epoch', ${instant}) * 1000`;
  const spansIn = (table: typeof lessons | typeof takenTimes, which: SQL) =>
    ctx.db
      .select({
        userId: sql<string>`${table[`${side}Id`]}`,
        from: milliseconds(table.startAt).mapWith(Math.round),
        to: milliseconds(table.endAt).mapWith(Math.round),
      })
      .from(table)
      .where(
        and(
          inArray(table[`${side}Id`], userIds),
          which,
          gt(table.startAt, new Date(range.from - REACH_MS)),
          lt(table.startAt, new Date(range.to + REACH_MS)),
          exceptId ? ne(table.id, exceptId) : undefined,
        ),
      );
  const rows = await spansIn(lessons, TAKEN[side]).unionAll(
    spansIn(takenTimes, sql`${takenTimes.kept}`),
  );
  return Map.groupBy(rows, (row) => row.userId);
}

interface Search {
  riderId: string;
  durationMin: number;
  range: Span;
  limit?: number;
  exceptId?: string;
}

/** The free starts of each provider that suit one rider, earliest first. */
async function searchSlots(
  ctx: Context,
  hours: ReadonlyMap<string, Availability>,
  { riderId, durationMin, range, limit = Infinity, exceptId }: Search,
): Promise<Map<string, number[]>> {
  const now = ctx.clock.now().getTime();
  const bookable = bookableRange(0, now);
  const from = Math.max(range.from, bookable.from);
  const found = new Map<string, number[]>();
  let wanting = [...hours].filter(([, availability]) => availability.slots.length > 0);

  for (const days of limit === Infinity ? [Infinity] : LOOK_AHEAD_DAYS) {
    const to = Math.min(range.to, bookable.to, from + days * DAY);
    if (wanting.length === 0 || to <= from) break;
    const ids = wanting.map(([providerId]) => providerId);
    const providers = await busyTimes(ctx, 'provider', ids, { from, to }, exceptId);
    const rider = await busyTimes(ctx, 'rider', [riderId], { from, to }, exceptId);
    const shared = { durationMin, now, range: { from, to }, riderBusy: rider.get(riderId) ?? [] };
    wanting = wanting.filter(([providerId, availability]) => {
      const providerBusy = providers.get(providerId) ?? [];
      const starts = freeSlots({ ...shared, availability, providerBusy }, limit);
      found.set(providerId, starts);
      return starts.length < limit && to < range.to;
    });
  }
  return found;
}

const toInstant = (start: number): string => new Date(start).toISOString();

/** A year of starts has few distinct dates and times of day, and writing each is the slow part. */
function toInstants(starts: number[]): string[] {
  const written = new Map<number, string>();
  function part(at: number, from: number, to?: number): string {
    let text = written.get(at);
    if (text === undefined) written.set(at, (text = toInstant(at).slice(from, to)));
    return text;
  }
  return starts.map((start) => part(start - (start % DAY), 0, 10) + part(start % DAY, 10));
}

export async function listSlots(
  ctx: Context,
  providerId: string,
  riderId: string,
  { from, to, durationMin, limit, lessonId }: SlotsQuery,
): Promise<{ items: string[]; nextCursor: null; timezone: string }> {
  const range = { from: from ? Date.parse(from) : -Infinity, to: to ? Date.parse(to) : Infinity };
  if (range.from > range.to) throw new Refusal(400, 'invalid', 'to: must not be before from.');
  const availability = await availabilityOf(ctx, providerId);
  const search = { riderId, durationMin, range, limit, exceptId: lessonId };
  const found = await searchSlots(ctx, new Map([[providerId, availability]]), search);
  const items = toInstants(found.get(providerId) ?? []);
  return { items, nextCursor: null, timezone: availability.timezone };
}

/** The next free half hour of each of these providers whom the rider can book, in a handful of queries. */
export async function nextFreeSlots(
  ctx: Context,
  providerIds: string[],
  riderId: string,
): Promise<{ providerId: string; startAt: string }[]> {
  const rows = await ctx.db
    .select()
    .from(availabilities)
    .where(
      and(
        inArray(availabilities.providerId, providerIds),
        isListed(availabilities.providerId, riderId),
      ),
    );
  const found = await searchSlots(ctx, new Map(rows.map((row) => [row.providerId, row])), {
    riderId,
    durationMin: LESSON_DURATIONS[0],
    range: { from: -Infinity, to: Infinity },
    limit: 1,
  });
  return [...found].flatMap(([providerId, starts]) =>
    starts.map((start) => ({ providerId, startAt: toInstant(start) })),
  );
}

export function slotUnavailable(): Refusal {
  return new Refusal(409, 'slot_unavailable', 'That time is not free. Please pick another.');
}

export function riderBusy(): Refusal {
  return new Refusal(409, 'rider_busy', 'You already have a lesson at that time.');
}

/** Whose time is taken, if this error is the database's own refusal of an overlap. */
export function overlapIn(error: unknown): Side | undefined {
  const constraint = databaseError(error)?.constraint;
  return sideSchema.options.find((side) => constraint?.endsWith(`_${side}_overlap`));
}

export function refuseOverlap(error: unknown): never {
  const side = overlapIn(error);
  if (!side) throw error;
  throw side === 'rider' ? riderBusy() : slotUnavailable();
}

/** Refuses a time that the provider does not offer. If it passes, it stays free until commit. */
export async function claimSlot(
  tx: Context,
  wanted: Pick<LessonRow, 'riderId' | 'providerId' | 'startAt' | 'durationMin'> & { id?: string },
): Promise<void> {
  const { riderId, providerId, durationMin, id: exceptId } = wanted;
  const { start, end } = lessonTimes(wanted);
  const hours = new Map([[providerId, await availabilityOf(tx, providerId, { lock: true })]]);
  const range = { from: start, to: start + 1 };
  const found = await searchSlots(tx, hours, { riderId, durationMin, range, exceptId });
  if (found.get(providerId)?.includes(start)) return;

  const own = await busyTimes(tx, 'rider', [riderId], range, exceptId);
  const clashes = own.get(riderId)?.some(({ from, to }) => from < end && start < to);
  throw clashes ? riderBusy() : slotUnavailable();
}
