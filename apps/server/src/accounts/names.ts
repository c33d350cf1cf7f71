// Names are folded here and stored, since what PostgreSQL makes of case and accents depends on
// the locale, encoding and extensions of the operator's database.
import { nameWords } from '@railside/domain/core';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { users } from './tables.ts';

const BATCH = 2000;

/** The columns to write for a new or changed name. A parent is found by their child's name too. */
export function named(
  displayName: string,
  youngRider?: string | null,
): { displayName: string; searchName: string } {
  const words = [...nameWords(displayName), ...nameWords(youngRider ?? '')];
  return { displayName, searchName: words.join(' ') };
}

/** The condition that each typed word is part of a user's name. It is undefined for no words. */
export function nameHas(typed: string): SQL | undefined {
  return and(...nameWords(typed).map((word) => sql`strpos(${users.searchName}, ${word}) > 0`));
}

/** `nameHas`, for a search among all users. */
export function nameMatches(typed: string): SQL | undefined {
  const words = nameWords(typed);
  if (words.length === 0) return undefined;
  return and(
    nameHas(typed),
    // This follows from the above, and lets the index find the few names worth reading.
    sql`name_pieces(${users.searchName}) @> name_pieces(${words.join(' ')})`,
  );
}

/** Folds the names of accounts that were made before names could be searched. */
export async function foldOldNames({ db }: Context): Promise<void> {
  const unfolded = isNull(users.searchName);
  for (;;) {
    const rows = await db
      .select({ id: users.id, name: users.displayName })
      .from(users)
      .where(unfolded)
      .limit(BATCH);
    if (rows.length === 0) return;
    const ids = sql.param(rows.map(({ id }) => id));
    const names = sql.param(rows.map(({ name }) => named(name).searchName));
    await db
      .update(users)
      .set({ searchName: sql`folded.name` })
      .from(sql`unnest(${ids}::uuid[], ${names}::text[]) folded (id, name)`)
      .where(and(eq(users.id, sql`folded.id`), unfolded));
  }
}
