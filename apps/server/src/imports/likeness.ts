// How alike a file's row and a journal's ride are.
import { hash } from 'node:crypto';
import type { RideFields } from '@railside/domain/records';
import { asTyped, horseKey } from './identity.ts';

const TRAITS = ['date', 'horse', 'type', 'title', 'minutes', 'note', 'result'] as const;
export type Trait = (typeof TRAITS)[number];

/** What tells one ride from another. It is small, so that those of a whole journal fit in memory. */
export type Traits = Record<Trait, string> & {
  /** Everything else that a file can say of a ride. */
  details: string;
};

const digest = (text: string): string => text && hash('sha1', text, 'base64');

export function detailsOf({ feel, exercises, result, timing }: RideFields): string {
  const resultParts = Object.entries(result ?? {}).filter(([, value]) => value);
  return [feel, exercises, resultParts.sort(), timing?.marksSec].join('|');
}

export function traitsOf(ride: RideFields, horseName: string | null): Traits {
  return {
    date: ride.rideDate,
    horse: horseKey(horseName),
    type: ride.type ?? '',
    title: asTyped(ride.title),
    minutes: String(ride.minutes ?? ''),
    note: digest(asTyped(ride.note)),
    result: String(ride.result?.value ?? ''),
    details: detailsOf(ride),
  };
}

/** The same for two rides that differ at most in the `ignored` traits. */
export function keyOf(traits: Traits, ...ignored: Trait[]): string {
  return TRAITS.map((trait) => (ignored.includes(trait) ? '' : traits[trait])).join('\0');
}
