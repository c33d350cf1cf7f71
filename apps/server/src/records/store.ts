import { Refusal } from '@railside/domain/core';
import { parentOf, type StampedRecord } from '@railside/domain/records';
import { eq, sql, type Column, type SQL } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { only } from '../platform/db/database.ts';
import { emit } from '../platform/events.ts';
import { announce } from '../platform/realtime/announce.ts';
import { journalChanged } from './events.ts';
import { retireMark } from './marks.ts';
import { journals, records } from './tables.ts';

export const syncedColumns = {
  kind: records.kind,
  recordId: records.id,
  version: records.version,
  fields: records.fields,
  stamps: records.stamps,
  history: records.history,
  deleted: records.deleted,
};

/** One parameter however many ids there are; `inArray` spends one on each. */
export function isAnyOf(column: Column, ids: string[]): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}

/** Makes this transaction the only writer of a rider's records until it ends. */
export async function lockJournal(tx: Context, ownerId: string): Promise<void> {
  await tx.db
    .insert(journals)
    .values({ ownerId })
    .onConflictDoUpdate({ target: journals.ownerId, set: { ownerId } });
}

/** The owner's records among `ids`, and which of the rest belong to someone else. */
export async function loadRecords(
  ctx: Context,
  ownerId: string,
  ids: string[],
): Promise<{ records: Map<string, StampedRecord>; foreign: Set<string> }> {
  const rows = await ctx.db
    .select({ owner: records.ownerId, ...syncedColumns })
    .from(records)
    .where(isAnyOf(records.id, ids));
  const found = { records: new Map<string, StampedRecord>(), foreign: new Set<string>() };
  for (const { owner, ...record } of rows) {
    if (owner === ownerId) found.records.set(record.recordId, record);
    else found.foreign.add(record.recordId);
  }
  return found;
}

/** Stores records at the end of a locked journal, in one statement. */
export async function saveRecords(
  tx: Context,
  ownerId: string,
  saved: StampedRecord[],
): Promise<void> {
  if (saved.length === 0) return;
  await retireMark(tx, ownerId);
  const journal = only(
    await tx.db
      .update(journals)
      .set({ position: sql`${journals.position} + ${saved.length}`, mark: sql`default` })
      .where(eq(journals.ownerId, ownerId))
      .returning(),
  );
  const rows = saved.map((record, index) => ({
    ...record,
    parentId: parentOf(record.fields),
    position: journal.position - saved.length + index + 1,
  }));
  const stored = await tx.db.execute<{ id: string }>(sql`
    insert into ${records} (id, owner_id, kind, parent_id, version, position, fields, stamps, history, deleted)
    select "recordId", ${ownerId}, kind, "parentId", version, position, fields, stamps, history, deleted
    from jsonb_to_recordset(${JSON.stringify(rows)}::jsonb) as saved (
      "recordId" uuid, kind text, "parentId" uuid, version integer, position bigint,
      fields jsonb, stamps jsonb, history jsonb, deleted boolean)
    on conflict (id) do update set
      (parent_id, version, position, fields, stamps, history, deleted) = (
        excluded.parent_id, excluded.version, excluded.position,
        excluded.fields, excluded.stamps, excluded.history, excluded.deleted)
    where ${records.ownerId} = excluded.owner_id`);
  if (stored.rowCount !== saved.length) {
    throw new Refusal(409, 'id_taken', 'Another account has just used one of these ids.');
  }
}

export async function announceRecords(ctx: Context, ownerId: string): Promise<void> {
  await announce(ctx, [ownerId], 'records', 'rides');
  await emit(ctx, journalChanged, ownerId);
}
