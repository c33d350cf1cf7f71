import { typeOfRide, type RideType } from '@railside/domain/records';
import type { HorseEntry, RideEntry } from './types';

const RECENT_RIDES = 10;
const FIRST_RIDE = { type: 'schooling', minutes: 45 } as const;

/** Of equally common values, the most recent. */
function commonest<T>(newestFirst: T[]): T | undefined {
  const count = (value: T): number => newestFirst.filter((other) => other === value).length;
  return [...newestFirst].sort((a, b) => count(b) - count(a))[0];
}

/** The horse ridden last, unless it has been ridden today and another is still to go. */
export function likelyHorse(
  horses: readonly HorseEntry[],
  ridesOf: (horseId: string) => readonly RideEntry[],
  today: string,
): HorseEntry | undefined {
  const ranked = horses
    .filter((horse) => !horse.retired)
    .map((horse) => ({ horse, last: ridesOf(horse.id)[0]?.rideDate ?? '' }))
    .sort((a, b) => b.last.localeCompare(a.last));
  return (ranked.find(({ last }) => last && last < today) ?? ranked[0])?.horse;
}

/** How long this horse's rides of a type usually last. */
export function usualMinutes(rides: readonly RideEntry[], type: RideType): number {
  const recent = rides.slice(0, RECENT_RIDES * 3).filter((ride) => typeOfRide(ride) === type);
  return commonest(recent.flatMap((ride) => ride.minutes ?? [])) ?? FIRST_RIDE.minutes;
}

/** A weekend's runs are each a ride, but they don't make Monday's ride a show. */
export function usualType(rides: readonly RideEntry[]): RideType {
  const types = rides.slice(0, RECENT_RIDES * 3).map(typeOfRide);
  const atHome = types.filter((type) => type !== 'show').slice(0, RECENT_RIDES);
  return commonest(atHome) ?? types[0] ?? FIRST_RIDE.type;
}
