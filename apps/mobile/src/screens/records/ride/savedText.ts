import { isPersonalBest, startOfWeek, weekWorkload } from '@railside/domain/records';
import { workloadText } from '../../../components/records/labels';
import { resultText } from '../../../components/records/resultLabels';
import { i18n } from '../../../i18n';
import { calendarDate, formatDay, joinDetails } from '../../../i18n/format';
import type { Journal } from '../../../lib/journal/journal';

/** Where a new ride went, and what it adds up to: a personal best, or this week if it is part of it. */
export function savedText(journal: Journal, rideId: string): string | undefined {
  const ride = journal.get('ride', rideId);
  if (!ride) return undefined;
  const horse = journal.get('horse', ride.horseId ?? '')?.name;
  const rides = journal.list('ride', ride.horseId ?? undefined);
  const today = calendarDate();
  if (ride.result && isPersonalBest(ride, rides))
    return joinDetails(horse, i18n.t('records.result.best'), resultText(ride.result));
  if (startOfWeek(ride.rideDate) !== startOfWeek(today))
    return joinDetails(horse, formatDay(ride.rideDate));
  const week = workloadText(weekWorkload(rides, today, today));
  return joinDetails(horse, i18n.t('records.thisWeek'), week);
}
