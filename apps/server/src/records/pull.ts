import { MAX_RECORDS_PER_PULL, type PullAnswer } from '@railside/domain/records';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { prepared } from '../platform/db/database.ts';
import { currentMark } from './marks.ts';
import { syncedColumns } from './store.ts';
import { journals, records } from './tables.ts';

const changedSince = prepared((db) => {
  const [ownerId, cursor] = [sql.placeholder('ownerId'), sql.placeholder('cursor')];
  // For a caller that sends no mark, a cursor past the journal's end is the one sign of a restore.
  const after = sql`(select case when ${journals.position} < ${cursor} then 0 else ${cursor}::bigint end
    from ${journals} where ${journals.ownerId} = ${ownerId})`;
  return db
    .select({ ...syncedColumns, position: records.position })
    .from(records)
    .where(and(eq(records.ownerId, ownerId), gt(records.position, after)))
    .orderBy(records.position)
    .limit(sql.placeholder('limit'))
    .prepare('records_changed_since');
});

/** `nextCursor` is null only on an empty page, when the caller's own cursor still stands. */
export async function pullChanges(
  ctx: Context,
  ownerId: string,
  {
    cursor = '',
    limit = MAX_RECORDS_PER_PULL,
    mark,
  }: { cursor?: string; limit?: number; mark?: string },
): Promise<PullAnswer> {
  const rows = await changedSince(ctx).execute({
    ownerId,
    cursor: Number(cursor),
    limit: limit + 1,
  });
  const items = rows.slice(0, limit);
  return {
    items,
    nextCursor: items.at(-1)?.position.toString() ?? null,
    more: rows.length > limit,
    // Read after the records, so that it vouches for all of them.
    mark: await currentMark(ctx, ownerId, mark),
  };
}
