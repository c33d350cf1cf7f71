import { and, eq, inArray, sql } from 'drizzle-orm';
import { dealingsOf } from '../accounts/dealings.ts';
import { DELETED_NAME } from '../accounts/deletion.ts';
import type { Account } from '../accounts/events.ts';
import type { Context } from '../platform/context.ts';
import { appliedChanges, earlierMarks, journals, records } from './tables.ts';
import { writeRecords } from './write.ts';

/** Takes a provider's name off their riders' rides and homework, on the riders' phones too. */
async function unnameCoach(tx: Context, provider: Account): Promise<void> {
  const { items, people } = await dealingsOf(tx, provider);
  // A lesson's ride keeps its coach's name when it is sent for a critique.
  const origin = sql`coalesce(${records.fields}->>'lessonId', ${records.fields}->>'critiqueId')`;
  const named = await tx.db
    .select({
      ownerId: records.ownerId,
      recordId: records.id,
      kind: sql<'ride' | 'checklist'>`${records.kind}`,
    })
    .from(records)
    .where(
      and(
        inArray(records.ownerId, people),
        inArray(origin, items),
        sql`${records.fields}->>'coachName' <> ${DELETED_NAME}`,
      ),
    )
    .orderBy(records.ownerId);
  const fields = { coachName: DELETED_NAME };
  for (const [ownerId, owned] of Map.groupBy(named, (record) => record.ownerId)) {
    await writeRecords(
      tx,
      ownerId,
      owned.map(({ kind, recordId }) => ({ kind, recordId, fields })),
    );
  }
}

export async function eraseRecords(tx: Context, user: Account): Promise<void> {
  if (user.role === 'provider') await unnameCoach(tx, user);
  for (const table of [journals, earlierMarks, records, appliedChanges]) {
    await tx.db.delete(table).where(eq(table.ownerId, user.id));
  }
}
