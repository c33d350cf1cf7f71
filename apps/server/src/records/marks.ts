import { DAY, later, Refusal } from '@railside/domain/core';
import { JOURNAL_RESTORED } from '@railside/domain/records';
import { and, eq, exists, lt, sql } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { prepared } from '../platform/db/database.ts';
import { earlierMarks, journals } from './tables.ts';

/** A phone that has been away for longer compares its whole journal, as after a restore. */
export const EARLIER_MARK_LIFE = 90 * DAY;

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
 * it does not know: however the database was restored, it has lost writes that they saw.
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

/** Remembers the mark of a locked journal, before a write replaces it. */
export async function retireMark(tx: Context, ownerId: string): Promise<void> {
  const mark = sql`(select ${journals.mark} from ${journals} where ${journals.ownerId} = ${ownerId})`;
  await tx.db.insert(earlierMarks).values({ ownerId, mark, replacedAt: tx.clock.now() });
}

export async function forgetOldMarks(ctx: Context): Promise<void> {
  const oldest = later(ctx.clock.now(), -EARLIER_MARK_LIFE);
  await ctx.db.delete(earlierMarks).where(lt(earlierMarks.replacedAt, oldest));
}
