import {
  applyChanges,
  parentOf,
  type Change,
  type JournalFacts,
  type Push,
  type PushAnswer,
  type StampedRecord,
} from '@railside/domain/records';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import { emit } from '../platform/events.ts';
import { dropRepeatedVisits } from './care.ts';
import { deleteChildren, settleUnseenAttachments } from './children.ts';
import { recordsEdited, rideUseAsked } from './events.ts';
import { currentMark } from './marks.ts';
import { announceRecords, isAnyOf, loadRecords, lockJournal, saveRecords } from './store.ts';
import { appliedChanges } from './tables.ts';

const uuid = z.uuid();

async function isInUse(tx: Context, rideId: string): Promise<boolean> {
  return (await emit(tx, rideUseAsked, rideId)).includes(true);
}

async function factsAbout(tx: Context, ownerId: string, changes: Change[]): Promise<JournalFacts> {
  const parents = changes.flatMap(({ fields = {} }) => uuid.safeParse(parentOf(fields)).data ?? []);
  const known = await loadRecords(tx, ownerId, [...changes.map((c) => c.recordId), ...parents]);
  const changeIds = changes.map((change) => change.id);
  const applied = await tx.db
    .select({ id: appliedChanges.changeId })
    .from(appliedChanges)
    .where(and(eq(appliedChanges.ownerId, ownerId), isAnyOf(appliedChanges.changeId, changeIds)));

  const inUse = new Set<string>();
  for (const { recordId, deleted } of changes) {
    const asked = deleted && known.records.get(recordId)?.kind === 'ride';
    if (asked && (await isInUse(tx, recordId))) inUse.add(recordId);
  }
  return { ...known, applied: new Set(applied.map(({ id }) => id)), inUse };
}

/** Lets other subjects follow what changed in records that already existed. */
async function announceEdits(
  tx: Context,
  ownerId: string,
  written: StampedRecord[],
  stored: JournalFacts['records'],
): Promise<void> {
  const edits = written.flatMap(({ kind, recordId, fields, deleted }) => {
    const before = stored.get(recordId)?.fields;
    return before ? [{ kind, recordId, before, after: deleted ? null : fields }] : [];
  });
  if (edits.length > 0) await emit(tx, recordsEdited, { ownerId, edits });
}

/** Applies a phone's changes in one transaction. If none can be applied, the first refusal is thrown. */
export function pushChanges(ctx: Context, ownerId: string, push: Push): Promise<PushAnswer> {
  const { changes } = push;
  return transact(ctx, async (tx) => {
    await lockJournal(tx, ownerId);
    await currentMark(tx, ownerId, push.mark);
    const facts = await factsAbout(tx, ownerId, changes);
    const { results, written, newlyApplied, refusal } = applyChanges(push, facts, tx.clock.now());
    if (refusal) throw refusal;

    await saveRecords(tx, ownerId, [...written.values()]);
    await dropRepeatedVisits(tx, ownerId, [...written.values()]);
    await tx.db
      .insert(appliedChanges)
      .select(sql`select ${ownerId}::uuid, unnest(${sql.param([...newlyApplied])}::uuid[])`);
    const gone = [...written.values()].filter((record) => record.deleted);
    const seenAttachments = new Set(push.changes.flatMap((change) => change.attachmentIds ?? []));
    await deleteChildren(tx, ownerId, gone, seenAttachments);
    await settleUnseenAttachments(tx, ownerId, [...written.values()]);
    await announceEdits(tx, ownerId, [...written.values()], facts.records);
    if (written.size > 0) await announceRecords(tx, ownerId);

    const named = [...new Set(changes.map((change) => change.recordId))];
    return {
      results,
      records: named.flatMap((id) => written.get(id) ?? facts.records.get(id) ?? []),
      mark: await currentMark(tx, ownerId),
    };
  });
}
