import { sql, type SQL } from 'drizzle-orm';
import { critiqueRequests } from '../critiques/tables.ts';
import { lessons } from '../lessons/tables.ts';
import type { Caller } from '../platform/subject.ts';
import { reports } from '../safety/tables.ts';

export interface Dealings {
  /** The ids, as text, of the user's critiques and lessons, and of what they were reported for. */
  items: SQL;
  /** The ids of the other people in those. */
  people: SQL;
}

/** Subqueries that find where a user's details may have been copied into other people's data. */
export function dealingsOf({ id, role }: Pick<Caller, 'id' | 'role'>): Dealings {
  const [own, other] =
    role === 'provider'
      ? (['providerId', 'riderId'] as const)
      : (['riderId', 'providerId'] as const);
  const sources = [
    ...[critiqueRequests, lessons].map(
      (table) => sql`select ${table.id}, ${table[other]} from ${table} where ${table[own]} = ${id}`,
    ),
    sql`select ${reports.targetId}, ${reports.reporterId} from ${reports} where ${reports.subjectId} = ${id}`,
  ];
  const dealings = sql`(${sql.join(sources, sql` union all `)}) dealings (item, person)`;
  return {
    items: sql`(select item::text from ${dealings})`,
    people: sql`(select person from ${dealings})`,
  };
}
