import type { Page, PageQuery } from '@railside/domain/core';
import type { OperatorAction } from '@railside/domain/operator';
import { eq, getTableColumns, inArray, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { dealingsOf } from '../accounts/dealings.ts';
import type { Account } from '../accounts/events.ts';
import { users } from '../accounts/tables.ts';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import type { Answer } from '../platform/http/endpoint.ts';
import { pageBy } from '../platform/db/paging.ts';
import { reports } from '../safety/tables.ts';
import { operatorActions } from './tables.ts';

export type Deed = Omit<typeof operatorActions.$inferInsert, 'id' | 'operatorId' | 'createdAt'>;

/** Does an operator's work and logs what it did, both or neither. */
export function logged<Done extends Deed>(
  ctx: Context,
  operatorId: string,
  work: (tx: Context) => Promise<Done>,
): Promise<Done> {
  return transact(ctx, async (tx) => {
    const done = await work(tx);
    await tx.db.insert(operatorActions).values({ ...done, operatorId, createdAt: tx.clock.now() });
    return done;
  });
}

export const subjects = alias(users, 'subjects');

export async function listActions(
  ctx: Context,
  query: PageQuery,
): Promise<Page<Answer<OperatorAction>>> {
  const pager = pageBy(query, 'desc', operatorActions.id);
  const rows = await ctx.db
    .select({
      ...getTableColumns(operatorActions),
      operator: { id: users.id, displayName: users.displayName },
      subject: { id: subjects.id, displayName: subjects.displayName },
    })
    .from(operatorActions)
    .innerJoin(users, eq(users.id, operatorActions.operatorId))
    .leftJoin(subjects, eq(subjects.id, operatorActions.subjectId))
    .where(pager.after)
    .orderBy(...pager.orderBy)
    .limit(pager.limit);
  return pager.page(rows, ({ id }) => [id]);
}

/** The log keeps what was done. Notes about a person, their work or their reports may describe them. */
export async function eraseNotes(tx: Context, user: Account): Promise<void> {
  const { db } = tx;
  const { items } = await dealingsOf(tx, user);
  const { subjectId, refId } = operatorActions;
  const reported = db
    .select({ id: sql`unnest(array[${reports.id}, ${reports.targetId}])::text` })
    .from(reports)
    .where(eq(reports.reporterId, user.id));
  await db
    .update(operatorActions)
    .set({ note: null })
    .where(or(eq(subjectId, user.id), inArray(refId, items), inArray(refId, reported)));
}
