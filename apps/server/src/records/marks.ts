import { Refusal } from '@railside/domain/core';
import { JOURNAL_RESTORED } from '@railside/domain/records';
import { and, eq, exists, sql } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { prepared } from '../platform/database.ts';
import { earlierMarks, journals } from './tables.ts';

const readMarks = prepared((db) => {
  const [ownerId, held] = [sql.placeholder('ownerId'), sql.placeholder('held')];
  const earlier = db
    .select()
    .from(earlierMarks)
    .where(and(eq(earlierMarks.ownerId, ownerId), eq(earlierMarks.mark, held)));
  return db
    .select({ mark: journals.mark, heldEarlier: exists(earlier).mapWith(Boolean) })
    .from(journals)
    .where(eq(journals.ownerId, ownerId))
    .prepare('journal_marks');
});

/**
 * The journal's mark, once anything has been written to it. Refuses a caller who holds a mark that
 * the journal has never had: however the database was restored, it has lost writes that they saw.
 */
export async function currentMark(
  ctx: Context,
  ownerId: string,
  held?: string,
): Promise<string | undefined> {
  const [journal] = await readMarks(ctx).execute({ ownerId, held: held ?? null });
  if (held && held !== journal?.mark && !journal?.heldEarlier) {
    throw new Refusal(409, JOURNAL_RESTORED, 'The server was restored from a backup. Pull afresh.');
  }
  return journal?.mark;
}
