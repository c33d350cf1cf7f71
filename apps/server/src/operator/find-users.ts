import type { Page, PageQuery } from '@railside/domain/core';
import { and, eq, isNull, not, sql, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables.ts';
import type { UserRow } from '../accounts/users.ts';
import type { Context } from '../platform/context.ts';
import { decodeCursor, pageBy } from '../platform/db/paging.ts';

const EMAIL = sql`${users.email}`;
const NAME = sql`lower(${users.displayName})`;

/**
 * Those whose email starts with `q`, then the others whose name does. Each part is read in the order
 * of its own index, which the `~` operators compare by, so a page costs the same however many match.
 */
export async function findUsers(
  ctx: Context,
  { q, cursor, limit: pageSize }: PageQuery & { q: string },
): Promise<Page<UserRow>> {
  const { limit, page } = pageBy({ limit: pageSize }, 'asc');
  const [lastPart, lastId] = cursor ? decodeCursor(cursor, 2).map(String) : [];
  const starts = (key: SQL): SQL => sql`starts_with(${key}, lower(${q}))`;

  function beyond(key: SQL, id: string): SQL {
    const last = ctx.db.select({ key }).from(users).where(eq(users.id, id));
    return sql`${key} ~>=~ ${last} and (${key} <> ${last} or ${users.id} > ${id})`;
  }

  async function read(part: string, key: SQL, only?: SQL): Promise<(UserRow & { part: string })[]> {
    const after = lastId && part === lastPart ? beyond(key, lastId) : undefined;
    const rows = await ctx.db
      .select()
      .from(users)
      .where(and(starts(key), only, isNull(users.deletedAt), after))
      .orderBy(sql`${key} using ~<~`, users.id)
      .limit(limit);
    return rows.map((row) => ({ ...row, part }));
  }

  const found = lastPart === 'name' ? [] : await read('email', EMAIL);
  if (found.length < limit) found.push(...(await read('name', NAME, not(starts(EMAIL)))));
  return page(found, ({ part, id }) => [part, id]);
}
