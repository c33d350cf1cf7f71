import { Refusal, type Page, type PageQuery } from '@railside/domain/core';
import type { Homework } from '@railside/domain/students';
import { and, count, eq, sql, type SQL } from 'drizzle-orm';
import type { Pair } from '../accounts/pairs.ts';
import type { Context } from '../platform/context.ts';
import { pageBy } from '../platform/db/paging.ts';
import { isAnyOf } from '../records/store.ts';
import { records } from '../records/tables.ts';
import { ridersInView } from './access.ts';
import { assertCoaching } from './coachings.ts';

const { fields } = records;
const text = sql<string>`${fields} ->> 'text'`;
const createdAt = sql<string>`${fields} ->> 'createdAt'`;
const done = sql<boolean>`(${fields} @> '{"done": true}')`;

/** The checklist items that this provider set. It is written as `records_homework_index` is. */
function setBy(providerId: string): SQL {
  return sql`${records.kind} = 'checklist' and ${fields} ->> 'providerId' = ${providerId}`;
}

/** How many items each rider has open. A rider whose progress the provider may not see is left out. */
export async function openHomeworkCounts(
  ctx: Context,
  providerId: string,
  riderIds: string[],
): Promise<Map<string, number>> {
  const inView = [...(await ridersInView(ctx, providerId, riderIds))];
  const rows = await ctx.db
    .select({ riderId: records.ownerId, open: count() })
    .from(records)
    .where(and(setBy(providerId), isAnyOf(records.ownerId, inView), eq(done, false)))
    .groupBy(records.ownerId);
  const counts = new Map(inView.map((riderId) => [riderId, 0]));
  for (const { riderId, open } of rows) counts.set(riderId, open);
  return counts;
}

/** The words of those of these checklist items that are this provider's homework, by id. */
export async function homeworkTexts(
  ctx: Context,
  { providerId, riderId }: Pair,
  ids: string[],
): Promise<Map<string, string>> {
  const rows = await ctx.db
    .select({ id: records.id, text })
    .from(records)
    .where(and(setBy(providerId), eq(records.ownerId, riderId), isAnyOf(records.id, ids)));
  return new Map(rows.map((row) => [row.id, row.text]));
}

type Practice = Pick<Homework, 'practised' | 'lastPractised'>;

async function practiceOf(
  ctx: Context,
  riderId: string,
  ids: string[],
): Promise<Map<string, Practice>> {
  const { rows } = await ctx.db.execute<Practice & { id: string }>(sql`
    select item as id, count(*)::int as practised, max(${fields} ->> 'rideDate') as "lastPractised"
    from ${records} join unnest(${sql.param(ids)}::text[]) item on ${fields} -> 'workedOn' ? item
    where ${records.ownerId} = ${riderId} and ${records.kind} = 'ride'
      and ${fields} -> 'workedOn' ?| ${sql.param(ids)}::text[]
    group by item`);
  return new Map(rows.map((row) => [row.id, row]));
}

export async function listHomework(
  ctx: Context,
  pair: Pair,
  query: PageQuery & { state: 'open' | 'done' },
): Promise<Page<Homework>> {
  const { providerId, riderId } = pair;
  await assertCoaching(ctx, pair);
  if (!(await ridersInView(ctx, providerId, [riderId])).has(riderId)) {
    throw new Refusal(403, 'student_access_ended', "You can no longer see this rider's progress.");
  }
  const pager = pageBy(query, 'desc', createdAt, records.id);
  const rows = await ctx.db
    .select({ id: records.id, text, done, createdAt })
    .from(records)
    .where(
      and(
        setBy(providerId),
        eq(records.ownerId, riderId),
        eq(done, query.state === 'done'),
        pager.after,
      ),
    )
    .orderBy(...pager.orderBy)
    .limit(pager.limit);
  const { items, nextCursor } = pager.page(rows, (row) => [row.createdAt, row.id]);
  const practice = await practiceOf(
    ctx,
    riderId,
    items.map((item) => item.id),
  );
  const never: Practice = { practised: 0, lastPractised: null };
  return {
    items: items.map((item) => ({ ...item, ...(practice.get(item.id) ?? never) })),
    nextCursor,
  };
}
