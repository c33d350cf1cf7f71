import type { Discipline } from '../core/index.ts';
import type { PlanFields, RiderFields } from './fields.ts';

/**
 * The id of the ride that a plan becomes. Every phone works out the same one, so a plan that is
 * ticked off on two of them is still one ride.
 */
export function rideIdOfPlan(planId: string): string {
  return planId.replace(/^\w{8}/, (digits) =>
    (~parseInt(digits, 16) >>> 0).toString(16).padStart(8, '0'),
  );
}

/** The ride as it was planned. A venue is part of a result, which needs the horse's discipline. */
export function rideOfPlan(
  { planDate, horseId, type, title, minutes, note, venue, createdAt }: PlanFields,
  discipline: Discipline | null | undefined,
): RiderFields<'ride'> {
  const ride = { createdAt, rideDate: planDate, horseId, type, title, minutes, note };
  const place = venue?.trim();
  if (!place) return ride;
  if (discipline) return { ...ride, result: { discipline, value: null, venue: place } };
  return { ...ride, note: [place, note].filter(Boolean).join('\n') };
}
