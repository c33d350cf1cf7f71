import { DISCIPLINES, type Discipline } from '@railside/domain/core';
import {
  horseAge,
  RIDE_TYPES,
  typeOfRide,
  type CareDue,
  type CareFields,
  type Exercise,
  type HorseFields,
  type Repeat,
  type RideFields,
  type RideType,
  type Workload,
  type Course,
} from '@railside/domain/records';
import { i18n } from '../../i18n';
import { formatMinutes, joinDetails, formatNumber } from '../../i18n/format';
import { heightText } from '../../lib/journal/forms';
import type { ColorName } from '../../theme';
import type { Option } from '../controls/Chips';
import type { IconName } from '../display/Icon';

const { t } = i18n;

export const RIDE_LOOKS: Record<RideType, { icon: IconName; color: ColorName }> = {
  schooling: { icon: 'horse', color: 'accent' },
  lesson: { icon: 'headset-outline', color: 'lesson' },
  trail: { icon: 'leaf-outline', color: 'good' },
  groundwork: { icon: 'footsteps-outline', color: 'secondary' },
  show: { icon: 'trophy-outline', color: 'waiting' },
};

const FEEL_NAMES = ['rough', 'tough', 'okay', 'good', 'great'] as const;
export const FEELS = FEEL_NAMES.map((_, index) => index + 1);

export function feelName(feel: number): string {
  return t(`records.ride.feels.${FEEL_NAMES[feel - 1] ?? 'okay'}`);
}

export const exerciseName = (exercise: Exercise): string => t(`records.exercises.${exercise}`);
export const rideTypeName = (type: RideType): string => t(`records.ride.types.${type}`);

export function rideTypeOptions(): Option<RideType>[] {
  return RIDE_TYPES.map((value) => ({ value, label: rideTypeName(value) }));
}

export function disciplineName(discipline: Discipline): string {
  return t(`common.disciplines.${discipline}`);
}

export function disciplineOptions(): Option<Discipline>[] {
  return DISCIPLINES.map((value) => ({ value, label: disciplineName(value) }));
}

/** The most telling thing known about a ride, since most are saved without a title. */
export function rideTitle(ride: Omit<RideFields, 'rideDate'>): string {
  const type = typeOfRide(ride);
  if (type === 'show') return joinDetails(rideTypeName(type), ride.title);
  if (ride.title) return ride.title;
  if (ride.lessonId && ride.coachName)
    return t('records.ride.lessonWith', { name: ride.coachName });
  const exercises = (ride.exercises ?? []).slice(0, 2).map(exerciseName).join(' · ');
  return (type === 'schooling' && exercises) || rideTypeName(type);
}

export function horseLabel(horseId: string | null | undefined, horse?: HorseFields): string {
  return horse?.name ?? t(horseId ? 'records.horseRemoved' : 'records.noHorse');
}

/** "Quarter Horse · Mare · 9 yrs · 15.1 hh" */
export function horseDetails({ breed, sex, birthYear, heightCm, heightUnit }: HorseFields): string {
  const unit = heightUnit ?? 'hands';
  const height = heightText(heightCm, unit);
  return joinDetails(
    breed,
    sex && t(`records.horse.sexes.${sex}`),
    !!birthYear && t('records.horse.age', { count: horseAge(birthYear, new Date().getFullYear()) }),
    height && t(`records.horse.${unit}`, { height }),
  );
}

/** "3 rides · 2 h 10 min" */
export function workloadText({ rides, minutes }: Pick<Workload, 'rides' | 'minutes'>): string {
  return joinDetails(t('records.rides', { count: rides }), minutes > 0 && formatMinutes(minutes));
}

export const careName = (care: CareFields): string => t(`records.care.types.${care.type}`);

export function repeatText({ count, unit }: Repeat): string {
  return t(`records.care.every.${unit}`, { count });
}

/** "Farrier in 3 days" */
export function dueText({
  entry,
  daysLeft,
}: Pick<CareDue<CareFields>, 'entry' | 'daysLeft'>): string {
  const care = careName(entry);
  if (daysLeft === 0) return t('records.care.dueToday', { care });
  const key = daysLeft > 0 ? 'records.care.dueIn' : 'records.care.overdue';
  return t(key, { care, count: Math.abs(daysLeft) });
}

/** "Bute · 1 g" */
export function doseText(care: CareFields): string {
  return joinDetails(care.title || careName(care), care.course?.dose);
}

export function courseDayText({ course }: CareFields, day: number): string {
  return t('records.care.course.day', { day, days: course?.days });
}

/** "1 g · 5 days" */
export function courseText({ dose, days }: Course): string {
  return joinDetails(dose, t('records.care.course.length', { count: days }));
}

/** With no currency sign: the journal does not know the rider's. */
export function costText(cost: number): string {
  return formatNumber(cost, { minimumFractionDigits: 2, maximumFractionDigits: 2 });
}

/** The label of a record's field, given its name as the server spells it. */
export function fieldName(field: string): string {
  return t(`records.fields.${field}`, { defaultValue: field });
}
