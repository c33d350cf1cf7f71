import { journalDateSchema, type RideType } from '@railside/domain/records';
import type { RideFormValues } from './forms';
import { likelyHorse, usualMinutes, usualType } from './habits';
import type { Journal } from './journal';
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
    showClass: ride.title ?? '',
    note: ride.note ?? '',
    exercises: ride.exercises ?? [],
    workedOn: ride.workedOn ?? [],
    resultDiscipline: ride.result?.discipline ?? disciplineOf(journal, ride.horseId),
    resultValue: ride.result?.value ?? null,
    penaltySec: ride.result?.penaltySec ?? 0,
    nextTime: '',
  };
}

function habitsOf(journal: Journal, horseId?: string | null, chosen?: RideType | null) {
  const rides = journal.list('ride', horseId ?? undefined);
  const type = chosen ?? usualType(rides);
  return { type, minutes: usualMinutes(rides, type) };
}

/** A new ride, filled in from the rider's habits so that it can usually be saved as it stands. */
export function newRideValues(
  journal: Journal,
  today: string,
  asked: { horseId?: string; date?: string },
): RideFormValues {
  const horse =
    journal.get('horse', asked.horseId ?? '') ??
    likelyHorse(journal.list('horse'), (id) => journal.list('ride', id), today);
  const rideDate = journalDateSchema.catch(today).parse(asked.date);
  return rideValues(journal, { rideDate, horseId: horse?.id, ...habitsOf(journal, horse?.id) });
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
    if (values.resultValue === null) next.resultDiscipline = disciplineOf(journal, next.horseId);
    next.workedOn = values.workedOn?.filter((id) => !journal.get('checklist', id)?.horseId);
  }
  if (isNew && values.minutes === habitsOf(journal, values.horseId, values.type).minutes) {
    next.minutes = habitsOf(journal, next.horseId, next.type).minutes;
  }
  return next;
}
