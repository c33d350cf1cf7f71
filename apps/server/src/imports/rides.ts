import type { RideFields } from '@railside/domain/records';
import { and, asc, eq, not, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { isAnyOf } from '../records/store.ts';
import { records } from '../records/tables.ts';

/** With the longest notes, about 1 MB. */
const RIDES_A_PAGE = 100;

export type JournalRide = RideFields & { id: string; version: number };

export const rideDate = sql<string>`(${records.fields} ->> 'rideDate')`;
export const oldestFirst = [asc(rideDate), asc(records.id)];

export function ridesOf(ownerId: string, ...conditions: (SQL | undefined)[]): SQL | undefined {
  const { kind, deleted } = records;
  // The kind is spelled out, or a prepared plan could not use the index of rides by date.
  return and(eq(records.ownerId, ownerId), sql`${kind} = 'ride'`, not(deleted), ...conditions);
}

export async function rideIds(ctx: Context, where: SQL | undefined): Promise<string[]> {
  const rows = await ctx.db
    .select({ id: records.id })
    .from(records)
    .where(where)
    .orderBy(...oldestFirst);
  return rows.map(({ id }) => id);
}

/** The rides with these ids, in that order, a page at a time. No connection is held between pages. */
export async function* ridePages(ctx: Context, ids: string[]): AsyncGenerator<JournalRide[]> {
  for (let start = 0; start < ids.length; start += RIDES_A_PAGE) {
    const page = ids.slice(start, start + RIDES_A_PAGE);
    const rows = await ctx.db
      .select({ id: records.id, version: records.version, fields: records.fields })
      .from(records)
      .where(and(isAnyOf(records.id, page), not(records.deleted)));
    const byId = new Map(
      rows.map(({ fields, ...row }) => [row.id, { ...(fields as RideFields), ...row }]),
    );
    yield page.flatMap((id) => byId.get(id) ?? []);
  }
}
