import { hash } from 'node:crypto';
import type { RideFields } from '@railside/domain/records';

const asTyped = (text: string | null | undefined): string =>
  text?.replace(/\r\n?/g, '\n').trim().normalize() ?? '';

/** One horse's name, whatever its case and spacing. */
export function horseKey(name: string | null | undefined): string {
  return asTyped(name).normalize('NFKC').replace(/\s+/g, ' ').replace(/\.$/, '').toLowerCase();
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
 * The id of a rider's `nth` imported ride with this fingerprint: a version 8 UUID. It lets a second
 * import know a ride that has been edited since.
 */
export function importedRideId(ownerId: string, print: string, nth: number): string {
  return hash('sha1', `${ownerId}:${print}:${nth}`).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
    '$1-$2-8$3-8$4-$5',
  );
}
