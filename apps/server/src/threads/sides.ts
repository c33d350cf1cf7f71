import type { Side } from '@railside/domain/lessons';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Caller } from '../platform/subject.ts';
import { threads, type Pair } from './tables.ts';

export type Person = Pick<Caller, 'id' | 'role'>;

export const OTHER_SIDE = { rider: 'provider', provider: 'rider' } as const;

export function sideOf({ role }: Person): Side {
  return role === 'provider' ? 'provider' : 'rider';
}

export function pairOf(person: Person, otherId: string): Pair {
  return sideOf(person) === 'rider'
    ? { riderId: person.id, providerId: otherId }
    : { riderId: otherId, providerId: person.id };
}

export function threadsOf(person: Person): SQL {
  return eq(threads[`${sideOf(person)}Id`], person.id);
}

export function threadOfPair({ riderId, providerId }: Pair): SQL | undefined {
  return and(eq(threads.providerId, providerId), eq(threads.riderId, riderId));
}
