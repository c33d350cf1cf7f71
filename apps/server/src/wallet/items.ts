import type { Person } from '@railside/domain/accounts';
import type { CritiqueEnding } from '@railside/domain/critiques';
import type { ItemKind } from '@railside/domain/wallet';
import { inArray } from 'drizzle-orm';
import { users } from '../accounts/tables.ts';
import type { Context } from '../platform/context.ts';
import { defineEvent, emit } from '../platform/events.ts';
import type { LedgerEntry } from './ledger.ts';

/** A piece of work that credits were held for. */
export interface Item {
  id: string;
  riderId: string;
  providerId: string;
  /** When a critique was requested, or a lesson was to start. */
  at: Date;
  /** Why a critique ended undelivered. */
  ending?: CritiqueEnding | null;
}

export type ItemIds = Partial<Record<ItemKind, string[]>>;

/** Each subject that sells work replies with the items of its own kind. */
export const itemsAsked = defineEvent<ItemIds, Item[]>('wallet.items-asked');

export interface LedgerItem extends Pick<Item, 'ending'> {
  other: Person;
  at: string;
}

/** The critiques and lessons that one user's entries are for, by the item's id. */
export async function itemsOf(
  ctx: Context,
  userId: string,
  entries: Pick<LedgerEntry, 'refKind' | 'refId'>[],
): Promise<Map<string, LedgerItem>> {
  const ids: Record<string, string[]> = {};
  for (const { refKind, refId } of entries) (ids[refKind] ??= []).push(refId);
  const items = (await emit(ctx, itemsAsked, ids)).flat();
  if (items.length === 0) return new Map();

  const otherIn = ({ riderId, providerId }: Item): string =>
    riderId === userId ? providerId : riderId;
  const people = await ctx.db
    .select({ id: users.id, displayName: users.displayName })
    .from(users)
    .where(inArray(users.id, items.map(otherIn)));
  return new Map(
    items.flatMap((item) => {
      const other = people.find(({ id }) => id === otherIn(item));
      return other ? [[item.id, { other, at: item.at.toISOString(), ending: item.ending }]] : [];
    }),
  );
}
