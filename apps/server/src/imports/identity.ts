import { hash } from 'node:crypto';
import { cleanName } from '@railside/domain/core';
import { RECORD_LIMITS, type RideFields } from '@railside/domain/records';
import type { Stored } from '../records/index.ts';

export const asTyped = (text: string | null | undefined): string =>
  text?.replace(/\r\n?/g, '\n').trim().normalize() ?? '';

/** One horse's name, whatever its case and spacing. */
export function horseKey(name: string | null | undefined): string {
  return cleanName(name ?? '')
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .replace(/\.$/, '')
    .toLowerCase();
}

/**
 * Each horse by what a file calls it. Of namesakes, one in work takes the name and the others are
 * numbered: "Juniper (2)".
 */
export function labelHorses(horses: Stored<'horse'>[]): Map<string, Stored<'horse'>> {
  const inTurn = horses.toSorted(
    (a, b) => Number(a.retired ?? 0) - Number(b.retired ?? 0) || a.id.localeCompare(b.id),
  );
  const namesakes = Map.groupBy(inTurn, ({ name }) => horseKey(name));
  const taken = new Set(namesakes.keys());
  const labelled = new Map<string, Stored<'horse'>>();
  for (const group of namesakes.values()) {
    let nth = 1;
    for (const horse of group) {
      let label = horse.name;
      while (horse !== group[0] && taken.has(horseKey(label))) label = numbered(horse.name, ++nth);
      taken.add(horseKey(label));
      labelled.set(label, horse);
    }
  }
  return labelled;
}

function numbered(name: string, nth: number): string {
  const suffix = ` (${nth})`;
  // Cutting a long name must not leave half an emoji.
  return name.slice(0, RECORD_LIMITS.horseName - suffix.length).replace(/\p{Cs}$/u, '') + suffix;
}

/** The same for two entries that describe the same ride. */
export function fingerprint(ride: RideFields, horseName: string | null | undefined): string {
  const { rideDate, type, title, minutes, note, result } = ride;
  return hash(
    'sha1',
    JSON.stringify([
      rideDate,
      horseKey(horseName),
      type,
      asTyped(title),
      minutes,
      asTyped(note),
      result?.value,
    ]),
  );
}

/**
 * The id of a rider's `nth` imported record with this fingerprint: a version 8 UUID. It lets a second
 * import know a record that has been edited since.
 */
function importedId(ownerId: string, print: string, nth: number): string {
  return hash('sha1', `${ownerId}:${print}:${nth}`).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
    '$1-$2-8$3-8$4-$5',
  );
}

export const wasImported = (id: string): boolean => id[14] === '8';

/** Gives each row its id. Repeats get one each, and an id whose record was deleted is passed over. */
export function importedIds(ownerId: string, deleted: Set<string>): (print: string) => string {
  const used = new Map<string, number>();
  return (print) => {
    let nth = used.get(print) ?? 0;
    let id: string;
    do id = importedId(ownerId, print, nth++);
    while (deleted.has(id));
    used.set(print, nth);
    return id;
  };
}

/** What the export calls a horse that has been deleted. */
export const REMOVED_HORSE = 'Horse removed';

/** An id that no horse has, which the app shows as "Horse removed". */
export const removedHorseId = (ownerId: string): string => importedId(ownerId, REMOVED_HORSE, 0);
