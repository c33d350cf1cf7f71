// The record of a rider's latest imports, and taking one back.
import { notFound, type Page } from '@railside/domain/core';
import { IMPORTS_KEPT, type PastImport, type UndoneImport } from '@railside/domain/imports';
import { and, desc, eq, inArray, not, sql } from 'drizzle-orm';
import type { Account } from '../accounts/events.ts';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import { deleteRecords, editRecords, withAttachments } from '../records/index.ts';
import { isAnyOf, lockJournal } from '../records/store.ts';
import { records } from '../records/tables.ts';
import { imports } from './tables.ts';

/** A file that repeats this share of an earlier import's rides is that file again, corrected. */
const SAME_FILE_SHARE = 0.8;

export async function rememberImport(
  tx: Context,
  entry: Omit<typeof imports.$inferInsert, 'createdAt'>,
): Promise<void> {
  await tx.db.insert(imports).values({
    ...entry,
    // As one parameter, however many ids there are.
    addedIds: sql`${sql.param(entry.addedIds)}::uuid[]`,
    createdAt: tx.clock.now(),
  });
  const older = tx.db
    .select({ id: imports.id })
    .from(imports)
    .where(eq(imports.ownerId, entry.ownerId))
    .orderBy(desc(imports.position))
    .offset(IMPORTS_KEPT);
  await tx.db.delete(imports).where(inArray(imports.id, older));
}

export async function pastImports(ctx: Context, ownerId: string): Promise<Page<PastImport>> {
  const rows = await ctx.db
    .select({
      id: imports.id,
      createdAt: imports.createdAt,
      fileName: imports.fileName,
      added: sql<number>`cardinality(${imports.addedIds})`,
      updated: sql<number>`jsonb_array_length(${imports.replaced})`,
    })
    .from(imports)
    .where(eq(imports.ownerId, ownerId))
    .orderBy(desc(imports.position));
  const items = rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  return { items, nextCursor: null };
}

/** What earlier imports of this same file added, apart from the rides `found` in it unchanged. */
export async function ridesOfSameFile(
  ctx: Context,
  ownerId: string,
  found: Set<string>,
): Promise<Set<string>> {
  if (found.size === 0) return new Set();
  const earlier = await ctx.db
    .select({ addedIds: imports.addedIds })
    .from(imports)
    .where(eq(imports.ownerId, ownerId));
  const missing = earlier.flatMap(({ addedIds }) => {
    const others = addedIds.filter((id) => !found.has(id));
    const slack = Math.max(1, addedIds.length * (1 - SAME_FILE_SHARE));
    return others.length < addedIds.length && others.length <= slack ? others : [];
  });
  return new Set(missing);
}

async function versionsOf(
  tx: Context,
  ownerId: string,
  ids: string[],
): Promise<Map<string, number>> {
  const rows = await tx.db
    .select({ id: records.id, version: records.version })
    .from(records)
    .where(and(eq(records.ownerId, ownerId), isAnyOf(records.id, ids), not(records.deleted)));
  return new Map(rows.map(({ id, version }) => [id, version]));
}

const untouched = (versions: Map<string, number>): string[] =>
  [...versions].flatMap(([id, version]) => (version === 1 ? id : []));

/** A horse that the import made goes too, unless it has been edited or anything still names it. */
async function deleteUnusedHorses(tx: Context, ownerId: string, ids: string[]): Promise<void> {
  const named = await tx.db
    .selectDistinct({ id: records.parentId })
    .from(records)
    .where(and(isAnyOf(records.parentId, ids), not(records.deleted)));
  const inUse = new Set(named.map(({ id }) => id));
  const unused = untouched(await versionsOf(tx, ownerId, ids)).filter((id) => !inUse.has(id));
  await deleteRecords(tx, ownerId, unused);
}

export function undoImport(ctx: Context, ownerId: string, id: string): Promise<UndoneImport> {
  return transact(ctx, async (tx) => {
    await lockJournal(tx, ownerId);
    const [entry] = await tx.db
      .delete(imports)
      .where(and(eq(imports.id, id), eq(imports.ownerId, ownerId)))
      .returning();
    if (!entry) throw notFound('import');

    const added = await versionsOf(tx, ownerId, entry.addedIds);
    const updated = await versionsOf(
      tx,
      ownerId,
      entry.replaced.map((ride) => ride.id),
    );
    const documented = await withAttachments(tx, ownerId, entry.addedIds);
    const leaving = untouched(added).filter((recordId) => !documented.has(recordId));
    const returning = entry.replaced.filter((ride) => updated.get(ride.id) === ride.version);
    await deleteRecords(tx, ownerId, leaving);
    await editRecords(
      tx,
      ownerId,
      returning.map(({ id: recordId, fields }) => ({ kind: 'ride', recordId, fields })),
    );
    await deleteUnusedHorses(tx, ownerId, entry.horseIds);
    const undone = leaving.length + returning.length;
    return { undone, kept: added.size + updated.size - undone };
  });
}

export async function eraseImports(tx: Context, user: Account): Promise<void> {
  await tx.db.delete(imports).where(eq(imports.ownerId, user.id));
}
