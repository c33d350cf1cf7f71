import { journalDateSchema, type RideType, isTimed, testOf } from '@railside/domain/records';
import type { RideFormValues } from './forms';
import { likelyHorse, usualMinutes, usualType } from './habits';
import type { Journal } from './journal';
import { plansOn } from './plans';
import { resultValues } from './resultForm';
import type { RideEntry } from './types';

function disciplineOf(
  journal: Journal,
  horseId?: string | null,
): RideFormValues['resultDiscipline'] {
  return journal.get('horse', horseId ?? '')?.discipline ?? null;
}

export function rideValues(
  journal: Journal,
  ride: Partial<RideEntry> & { rideDate: string },
): RideFormValues {
  return {
    rideDate: ride.rideDate,
    horseId: ride.horseId ?? null,
    type: ride.type ?? null,
    minutes: ride.minutes ?? null,
    feel: ride.feel ?? null,
    title: ride.type === 'show' ? '' : (ride.title ?? ''),
    showClass: testOf(ride) ?? ride.title ?? '',
    note: ride.note ?? '',
    exercises: ride.exercises ?? [],
    workedOn: ride.workedOn ?? [],
    ...resultValues(ride.result, disciplineOf(journal, ride.horseId)),
    nextTime: '',
    runs: [],
  };
}

/** What is planned for the horse that day, or else what it usually does. */
function habitsOf(
  journal: Journal,
  { horseId = null, rideDate, type: chosen }: Pick<RideFormValues, 'horseId' | 'rideDate' | 'type'>,
): { type: RideType; minutes: number } {
  const rides = journal.list('ride', horseId ?? undefined);
  const plan = plansOn(journal, rideDate, horseId).find((each) => !chosen || each.type === chosen);
  const type = chosen ?? plan?.type ?? usualType(rides);
  return { type, minutes: plan?.minutes ?? usualMinutes(rides, type) };
}

/** The horse that has a plan for the day, or else the one that is likely to be next. */
export function horseToRide(journal: Journal, date: string): string | null {
  const planned = plansOn(journal, date).find(({ horseId }) => horseId)?.horseId;
  const ridesOf = (id: string): readonly RideEntry[] => journal.list('ride', id);
  return planned ?? likelyHorse(journal.list('horse'), ridesOf, date)?.id ?? null;
}

/** A new ride, filled in from the rider's habits so that it can usually be saved as it stands. */
export function newRideValues(
  journal: Journal,
  today: string,
  asked: { horseId?: string | null; date?: string },
): RideFormValues {
  const rideDate = journalDateSchema.catch(today).parse(asked.date);
  const horseId = journal.get('horse', asked.horseId ?? '')?.id ?? horseToRide(journal, rideDate);
  const ride = { rideDate, horseId };
  return rideValues(journal, { ...ride, ...habitsOf(journal, ride) });
}

/** Another run at the outing of `earlier`. Its minutes stay with the first run, so they count once. */
export function nextRunValues(journal: Journal, earlier: RideEntry): RideFormValues {
  const { rideDate, horseId, type, title } = earlier;
  const result = earlier.result && {
    discipline: earlier.result.discipline,
    value: null,
    venue: earlier.result.venue,
    divisionGapsSec: earlier.result.divisionGapsSec,
  };
  const timed = !!result && isTimed(result.discipline);
  // Barrel runs are often of one class, and tests never.
  return rideValues(journal, { rideDate, horseId, type, title: timed ? title : null, result });
}

/** What follows from choosing another horse or type. Whatever the rider has set by hand stays. */
export function followChoice(
  journal: Journal,
  values: RideFormValues,
  choice: Pick<RideFormValues, 'horseId' | 'type'>,
  isNew: boolean,
): RideFormValues {
  const next = { ...values, ...choice };
  if (next.horseId !== values.horseId) {
    if (values.resultValue === null && !values.noTime)
      next.resultDiscipline = disciplineOf(journal, next.horseId);
    next.workedOn = values.workedOn?.filter((id) => !journal.get('checklist', id)?.horseId);
  }
  if (isNew && values.minutes === habitsOf(journal, values).minutes) {
    next.minutes = habitsOf(journal, next).minutes;
  }
  return next;
}
