import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { records } from './tables.ts';
import { writeRecords } from './write.ts';

/** Puts the homework that one lesson or critique set on another horse's checklist, or on none's. */
export async function moveHomework(
  tx: Context,
  ownerId: string,
  origin: { lessonId: string } | { critiqueId: string },
  horseId: string | null,
): Promise<void> {
  const items = await tx.db
    .select({ recordId: records.id })
    .from(records)
    .where(
      and(
        eq(records.ownerId, ownerId),
        eq(records.kind, 'checklist'),
        sql`${records.fields} @> ${JSON.stringify(origin)}::jsonb`,
        sql`${records.parentId} is distinct from ${horseId}`,
      ),
    );
  await writeRecords(
    tx,
    ownerId,
    items.map(({ recordId }) => ({ kind: 'checklist', recordId, fields: { horseId } })),
  );
}
