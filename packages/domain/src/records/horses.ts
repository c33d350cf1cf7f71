import type { ChecklistFields } from './fields.ts';

const CM_PER_INCH = 2.54;
const INCHES_PER_HAND = 4;

export const MAX_HORSE_AGE = 60;

/** Horses share a birthday on 1 January, so age follows from the year alone. */
export function horseAge(birthYear: number, thisYear: number): number {
  return Math.max(0, thisYear - birthYear);
}

/** A coach's open homework stays when its horse is deleted: the rider may not even have seen it yet. */
export function outlivesHorse({
  providerId,
  done,
}: Pick<ChecklistFields, 'providerId' | 'done'>): boolean {
  return !!providerId && !done;
}

/** Reads an age ("9") or a year of birth ("2018"). Null when it can be neither. */
export function birthYearFrom(ageOrYear: string, thisYear: number): number | null {
  if (!/^\d{1,4}$/.test(ageOrYear)) return null;
  const value = Number(ageOrYear);
  const year = value <= MAX_HORSE_AGE ? thisYear - value : value;
  return year <= thisYear && year >= thisYear - MAX_HORSE_AGE ? year : null;
}

/** "15.1" is fifteen hands and one inch, so the digit after the point stops at 3. */
export function handsToCm(hands: string): number | null {
  const match = /^(\d{1,2})(?:[.,]([0-3]))?$/.exec(hands);
  if (!match) return null;
  const inches = Number(match[1]) * INCHES_PER_HAND + Number(match[2] ?? 0);
  return Math.round(inches * CM_PER_INCH * 10) / 10;
}

export function cmToHands(cm: number): string {
  const inches = Math.round(cm / CM_PER_INCH);
  return `${Math.floor(inches / INCHES_PER_HAND)}.${inches % INCHES_PER_HAND}`;
}
