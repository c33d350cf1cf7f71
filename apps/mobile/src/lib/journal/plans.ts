import {
  nameKey,
  rideIdOfPlan,
  riderFieldsOf,
  rideOfPlan,
  typeOfRide,
  type RiderFields,
} from '@railside/domain/records';
import { usualMinutes } from './habits';
import type { Journal } from './journal';
import type { PlanEntry } from './types';

/** Oldest first. A plan whose ride exists is done, though its own deletion may not have been saved. */
export function openPlans(journal: Journal, horseId?: string): PlanEntry[] {
  return journal
    .list('plan', horseId)
    .filter((plan) => !journal.get('ride', rideIdOfPlan(plan.id)))
    .filter((plan) => !plan.horseId || journal.get('horse', plan.horseId))
    .reverse();
}

export function plansOn(journal: Journal, date: string, horseId?: string | null): PlanEntry[] {
  return openPlans(journal).filter(
    (plan) =>
      plan.planDate === date && (horseId === undefined || (plan.horseId ?? null) === horseId),
  );
}

function plannedRide(journal: Journal, plan: PlanEntry): RiderFields<'ride'> {
  return rideOfPlan(plan, journal.get('horse', plan.horseId ?? '')?.discipline);
}

/** Of two tests planned for one show, this tells which was ridden. */
const sameTitle = (plan: PlanEntry, ride: RiderFields<'ride'>): boolean =>
  nameKey(plan.title) === nameKey(ride.title);

async function replacePlan(
  journal: Journal,
  plan: PlanEntry,
  ride: RiderFields<'ride'>,
  madeAt?: string,
): Promise<string> {
  const rideId = await journal.create('ride', ride, rideIdOfPlan(plan.id), madeAt);
  await journal.remove(plan);
  return rideId;
}

/** Logs a plan as it stands. Returns the ride's id, and the way to take that back. */
export async function rideAsPlanned(
  journal: Journal,
  plan: PlanEntry,
): Promise<{ rideId: string; undo: () => Promise<void> }> {
  const ride = plannedRide(journal, plan);
  const minutes =
    ride.minutes ?? usualMinutes(journal.list('ride', plan.horseId ?? undefined), typeOfRide(ride));
  // These values are as old as the plan, so they give way to a result typed on another phone.
  const rideId = await replacePlan(journal, plan, { ...ride, minutes }, plan.createdAt);
  async function undo(): Promise<void> {
    const logged = journal.get('ride', rideId);
    if (!logged) return;
    const { keptText: _kept, ...fields } = riderFieldsOf('plan', plan);
    await journal.create('plan', fields as RiderFields<'plan'>);
    await journal.remove(logged);
  }
  return { rideId, undo };
}

/** The plan that a new ride takes the place of: one for its horse, day and type. */
export function planFor(journal: Journal, ride: RiderFields<'ride'>): PlanEntry | undefined {
  return plansOn(journal, ride.rideDate, ride.horseId ?? null)
    .filter((each) => typeOfRide(plannedRide(journal, each)) === typeOfRide(ride))
    .sort((a, b) => Number(sameTitle(b, ride)) - Number(sameTitle(a, ride)))[0];
}

/** Logs a ride. One that was planned takes its plan's words and place. */
export function logRide(journal: Journal, ride: RiderFields<'ride'>): Promise<string> {
  const plan = planFor(journal, ride);
  if (!plan) return journal.create('ride', ride);
  const planned = plannedRide(journal, plan);
  const venue = ride.result?.venue ?? planned.result?.venue;
  return replacePlan(journal, plan, {
    ...ride,
    createdAt: planned.createdAt,
    title: ride.title || planned.title,
    note: [...new Set([planned.note, ride.note])].filter(Boolean).join('\n'),
    result: ride.result ? { ...ride.result, ...(venue && { venue }) } : planned.result,
  });
}
