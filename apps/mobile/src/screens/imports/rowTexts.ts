// Every value that a row will save, in words.
import type { LoggedCare, LoggedPlan, LoggedRide, Problem } from '@railside/domain/imports';
import { splitsOf } from '@railside/domain/records';
import { costText, exerciseName, rideTypeName } from '../../components/records/labels';
import { resultInFull, secondsText } from '../../components/records/resultLabels';
import { i18n } from '../../i18n';
import { formatFullDate, formatMinutes, joinDetails } from '../../i18n/format';

const { t } = i18n;

export interface RowText {
  title: string;
  details: string;
  note: string;
}

export const placeText = ({ sheet, row }: Pick<Problem, 'sheet' | 'row'>): string =>
  joinDetails(sheet, t('imports.row', { row }));

function dateText(date: string, carried: boolean | undefined): string {
  return carried ? t('imports.carried', { date: formatFullDate(date) }) : formatFullDate(date);
}

export function rideText(ride: Omit<LoggedRide, 'row'>): RowText {
  const { type, minutes, feel, exercises, result, timing } = ride;
  return {
    title: joinDetails(
      ride.horseName ?? t('records.noHorse'),
      type && rideTypeName(type),
      ride.title,
    ),
    details: joinDetails(
      dateText(ride.rideDate, ride.dateCarried),
      !!minutes && formatMinutes(minutes),
      !!feel && t('records.ride.felt', { feel }),
      ...(exercises ?? []).map(exerciseName),
      result && resultInFull(result),
      ...(timing ? splitsOf(timing) : []).map(({ totalSec }) => secondsText(totalSec, 2)),
    ),
    note: ride.note ?? '',
  };
}

export function careText(care: LoggedCare): RowText {
  return {
    title: joinDetails(care.horseName, t(`records.care.types.${care.type}`), care.title),
    details: joinDetails(
      dateText(care.careDate, care.dateCarried),
      care.status && t(`records.care.statuses.${care.status}`),
      !!care.cost && costText(care.cost),
    ),
    note: care.note ?? '',
  };
}

export function planText({ planDate: rideDate, venue, ...plan }: LoggedPlan): RowText {
  const text = rideText({ ...plan, rideDate });
  return { ...text, details: joinDetails(text.details, venue) };
}
