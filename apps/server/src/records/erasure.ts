import { idSchema } from '@railside/domain/core';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { z } from 'zod';
import { dealingsOf } from '../accounts/dealings.ts';
import { DELETED_NAME } from '../accounts/deletion.ts';
import type { Account } from '../accounts/events.ts';
import type { Context } from '../platform/context.ts';
import { defineJob, runForEach, UPKEEP } from '../platform/jobs/jobs.ts';
import { appliedChanges, earlierMarks, journals, records } from './tables.ts';
import { writeRecords } from './write.ts';

/** A lesson's ride keeps its coach's name when it is sent for a critique. */
const origin = sql<string>`coalesce(${records.fields}->>'lessonId', ${records.fields}->>'critiqueId')`;
const namesCoach = sql`${records.fields}->>'coachName' <> ${DELETED_NAME}`;

/** Takes the coach's name off the ride and homework of one lesson or critique. */
export const unnameCoach = defineJob({
  kind: 'records.unname-coach',
  queue: UPKEEP,
  payload: z.object({ ownerId: idSchema, itemId: idSchema }),
  async run(tx, { ownerId, itemId }) {
    const named = await tx.db
      .select({ recordId: records.id, kind: sql<'ride' | 'checklist'>`${records.kind}` })
      .from(records)
      .where(and(eq(records.ownerId, ownerId), eq(origin, itemId), namesCoach));
    const writes = named.map((record) => ({ ...record, fields: { coachName: DELETED_NAME } }));
    await writeRecords(tx, ownerId, writes);
  },
});

/** Takes a provider's name off their riders' rides and homework, on the riders' phones too. */
async function unnameEverywhere(tx: Context, provider: Account): Promise<void> {
  const { items, people } = await dealingsOf(tx, provider);
  const named = await tx.db
    .selectDistinct({ ownerId: records.ownerId, itemId: origin })
    .from(records)
    .where(and(inArray(records.ownerId, people), inArray(origin, items), namesCoach))
    .orderBy(records.ownerId);
  await runForEach(tx, unnameCoach, named);
}

export async function eraseRecords(tx: Context, user: Account): Promise<void> {
  if (user.role === 'provider') await unnameEverywhere(tx, user);
  for (const table of [journals, earlierMarks, records, appliedChanges]) {
    await tx.db.delete(table).where(eq(table.ownerId, user.id));
  }
}
