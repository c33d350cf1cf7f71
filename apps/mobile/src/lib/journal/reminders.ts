import { DAY } from '@railside/domain/core';
import { CARE_REMINDER_DAYS, shiftDate, type CareDue, daysBetween } from '@railside/domain/records';
import dayjs from 'dayjs';
import type { CareEntry } from './types';

/** iOS holds 64 scheduled notifications for an app; lesson reminders need the rest. */
const MOST_REMINDERS = 40;
/** Room that a course of medication leaves for the farrier and the vet. */
const KEPT_FOR_VISITS = 8;
const REMINDER_TIME = 'T08:00:00';

export const CARE_REMINDER_PREFIX = 'care/';

export type CareReminder = { id: string; at: Date } & (
  | { due: CareDue<CareEntry>; daysAhead: number }
  /** `runningOut` is set on the last day of doses that there is room for, if more follow. */
  | { medication: CareEntry; day: number; runningOut?: boolean }
);

/** In the morning, by the phone's own clock. */
function visitReminders(due: CareDue<CareEntry>): CareReminder[] {
  return CARE_REMINDER_DAYS.filter((daysAhead) => daysAhead <= due.noticeDays).map((daysAhead) => ({
    id: `${CARE_REMINDER_PREFIX}${due.entry.id}/${daysAhead}`,
    at: new Date(shiftDate(due.dueDate, -daysAhead, 'day') + REMINDER_TIME),
    daysAhead,
    due,
  }));
}

function doseReminders(medication: CareEntry, today: string): CareReminder[] {
  const { id, careDate, course } = medication;
  if (!course) return [];
  const first = Math.max(0, daysBetween(careDate, today));
  const length = Math.min(course.days - first, MOST_REMINDERS + 2);
  return Array.from({ length }, (_, index) => first + index).flatMap((offset) =>
    course.times.map((time) => ({
      id: `${CARE_REMINDER_PREFIX}${id}/dose/${offset}/${time}`,
      at: new Date(`${shiftDate(careDate, offset, 'day')}T${time}:00`),
      medication,
      day: offset + 1,
    })),
  );
}

/** The reminders still to come, of visits and of doses, soonest first. */
export function planCareReminders(
  dues: readonly CareDue<CareEntry>[],
  now: Date,
  care: readonly CareEntry[] = [],
): CareReminder[] {
  const today = dayjs(now).format('YYYY-MM-DD');
  const coming = (reminders: CareReminder[]): CareReminder[] =>
    reminders.filter(({ at }) => at > now).sort((a, b) => a.at.getTime() - b.at.getTime());
  const visits = coming(dues.flatMap(visitReminders));
  const doses = coming(care.flatMap((entry) => doseReminders(entry, today)));

  const room = MOST_REMINDERS - Math.min(visits.length, KEPT_FOR_VISITS);
  const lastDay = (doses[room]?.at.getTime() ?? Infinity) - DAY;
  const held = doses
    .slice(0, room)
    .map((dose) => ({ ...dose, runningOut: dose.at.getTime() >= lastDay }));
  return coming([...held, ...visits.slice(0, MOST_REMINDERS - held.length)]);
}
