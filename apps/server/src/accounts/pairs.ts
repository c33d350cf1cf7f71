import type { Topic } from '@railside/domain/core';
import { otherSide, type Side } from '@railside/domain/lessons';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Context } from '../platform/context.ts';
import { announce } from '../platform/realtime/announce.ts';
import type { Account } from './events.ts';

/** A rider and a provider. */
export type Pair = Record<`${Side}Id`, string>;
export type PairColumns = Record<keyof Pair, PgColumn>;

export function ownSide({ role }: Account): Side {
  return role === 'provider' ? 'provider' : 'rider';
}

export function pairOf(person: Account, otherId: string): Pair {
  return ownSide(person) === 'rider'
    ? { riderId: person.id, providerId: otherId }
    : { riderId: otherId, providerId: person.id };
}

/** The column that names whom this person shares a row with. */
export function otherColumn<Table extends PairColumns>(
  table: Table,
  person: Account,
): Table[keyof Pair] {
  return table[`${otherSide(ownSide(person))}Id`];
}

/** The rows that are this person's, and with `withUserId`, only those shared with that other person. */
export function ownedBy(table: PairColumns, person: Account, withUserId?: string): SQL | undefined {
  return and(
    eq(table[`${ownSide(person)}Id`], person.id),
    withUserId ? eq(otherColumn(table, person), withUserId) : undefined,
  );
}

/** The rows of these two, who may be columns of an outer query. */
export function ofPair(table: PairColumns, pair: Pair | PairColumns): SQL | undefined {
  return and(eq(table.providerId, pair.providerId), eq(table.riderId, pair.riderId));
}

/** The rows of two people, whichever of them is the rider. */
export function ofPeople(table: PairColumns, people: string[]): SQL {
  return sql`${inArray(table.riderId, people)} and ${inArray(table.providerId, people)}`;
}

export function announceToPairs(ctx: Context, pairs: readonly Pair[], topic: Topic): Promise<void> {
  const people = new Set(pairs.flatMap(({ riderId, providerId }) => [riderId, providerId]));
  return announce(ctx, [...people], topic);
}
