import { and, eq, getTableColumns, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables.ts';
import type { Context } from '../platform/context.ts';

const ROWS_A_PAGE = 100;

export interface Selection {
  where: SQL | undefined;
  by: (PgColumn | SQL)[];
  /** The id of the other person in a row, whose name comes with it. */
  other?: SQLWrapper;
}

/** Reads rows a page at a time, and holds no connection between pages. */
export async function* rowsOf<Table extends PgTable & { id: PgColumn }>(
  ctx: Context,
  table: Table,
  { where, by, other }: Selection,
): AsyncGenerator<Table['$inferSelect'] & { otherName: string }> {
  const from: PgTable = table;
  const order = [...by, table.id];
  const ids = (
    await ctx.db
      .select({ id: sql`${table.id}` })
      .from(from)
      .where(where)
      .orderBy(...order)
  ).map(({ id }) => id);
  for (let start = 0; start < ids.length; start += ROWS_A_PAGE) {
    yield* await ctx.db
      .select({
        ...getTableColumns(from),
        otherName: sql<string>`coalesce(${users.displayName}, '')`,
      })
      .from(from)
      .leftJoin(users, other ? eq(users.id, other) : sql`false`)
      .where(and(where, inArray(sql`${table.id}`, ids.slice(start, start + ROWS_A_PAGE))))
      .orderBy(...order);
  }
}
