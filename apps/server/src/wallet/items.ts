import type { Person } from '@railside/domain/accounts';
import { critiqueEnding, type CritiqueEnding } from '@railside/domain/critiques';
import { and, eq, inArray, ne, or } from 'drizzle-orm';
import { users } from '../accounts/tables.ts';
import { critiqueRequests } from '../critiques/tables.ts';
import { lessons } from '../lessons/tables.ts';
import type { Context } from '../platform/context.ts';
import type { LedgerEntry } from './ledger.ts';

export interface LedgerItem {
  other: Person;
  /** When a critique was requested, or a lesson was to start. */
  at: string;
}

const ITEMS = [
  { kind: 'critique', table: critiqueRequests, at: critiqueRequests.requestedAt },
  { kind: 'lesson', table: lessons, at: lessons.startAt },
] as const;

/** The critiques and lessons that one user's entries are for, by the item's id. */
export async function itemsOf(
  ctx: Context,
  userId: string,
  entries: Pick<LedgerEntry, 'refKind' | 'refId'>[],
): Promise<Map<string, LedgerItem>> {
  const items = new Map<string, LedgerItem>();
  for (const { kind, table, at } of ITEMS) {
    const ids = entries.filter(({ refKind }) => refKind === kind).map(({ refId }) => refId);
    if (ids.length === 0) continue;
    const takesPart = or(eq(users.id, table.riderId), eq(users.id, table.providerId));
    const rows = await ctx.db
      .select({ id: table.id, at, other: { id: users.id, displayName: users.displayName } })
      .from(table)
      .innerJoin(users, and(takesPart, ne(users.id, userId)))
      .where(inArray(table.id, ids));
    for (const row of rows) items.set(row.id, { other: row.other, at: row.at.toISOString() });
  }
  return items;
}

/** Why each critique's hold among these entries was released, by the entry's id. */
export async function endingsOf(
  ctx: Context,
  entries: LedgerEntry[],
): Promise<Map<number, CritiqueEnding | null>> {
  const releases = entries.filter(
    ({ type, refKind }) => type === 'release' && refKind === 'critique',
  );
  if (releases.length === 0) return new Map();
  const { id, status, expiryCause } = critiqueRequests;
  const rows = await ctx.db
    .select({ id, status, expiryCause })
    .from(critiqueRequests)
    .where(
      inArray(
        id,
        releases.map(({ refId }) => refId),
      ),
    );
  const endings = new Map(rows.map((row) => [row.id, critiqueEnding(row)]));
  return new Map(releases.map((entry) => [entry.id, endings.get(entry.refId) ?? null]));
}
