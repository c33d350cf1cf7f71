import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Context } from '../platform/context.ts';
import { emit, on, type Listener } from '../platform/events.ts';
import { dealingsAsked, type Account } from './events.ts';
import { otherColumn, ownedBy } from './pairs.ts';

export interface Dealings {
  /** The ids, as text, of the user's critiques and lessons, and of what they were reported for. */
  items: SQL;
  /** The ids of the other people in those. */
  people: SQL;
}

/** Subqueries that find where a user's details may have been copied into other people's data. */
export async function dealingsOf(ctx: Context, user: Account): Promise<Dealings> {
  const sources = await emit(ctx, dealingsAsked, user);
  const dealings = sql`(${sql.join(sources, sql` union all `)}) dealings (item, person)`;
  return {
    items: sql`(select item::text from ${dealings})`,
    people: sql`(select person from ${dealings})`,
  };
}

/** Counts each row of a table of work between a rider and a provider among their dealings. */
export function dealingsIn(
  table: PgTable & Record<'id' | 'riderId' | 'providerId', PgColumn>,
): Listener {
  return on(dealingsAsked, (_ctx, user) => {
    const other = otherColumn(table, user);
    return sql`select ${table.id}, ${other} from ${table} where ${ownedBy(table, user)}`;
  });
}
