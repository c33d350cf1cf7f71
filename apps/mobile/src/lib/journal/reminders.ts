import { CARE_REMINDER_DAYS, shiftDate, type CareDue } from '@railside/domain/records';
import type { CareEntry } from './types';

/** iOS holds 64 scheduled notifications for an app; lesson reminders need the rest. */
const MOST_REMINDERS = 40;
const REMINDER_TIME = 'T08:00:00';

export const CARE_REMINDER_PREFIX = 'care/';

export interface CareReminder {
  id: string;
  at: Date;
  daysAhead: number;
  due: CareDue<CareEntry>;
}

/** The reminders still to come, soonest first, each in the morning by the phone's own clock. */
export function planCareReminders(dues: readonly CareDue<CareEntry>[], now: Date): CareReminder[] {
  return dues
    .flatMap((due) =>
      CARE_REMINDER_DAYS.filter((daysAhead) => daysAhead <= due.noticeDays).map((daysAhead) => ({
        id: `${CARE_REMINDER_PREFIX}${due.entry.id}/${daysAhead}`,
        at: new Date(shiftDate(due.dueDate, -daysAhead, 'day') + REMINDER_TIME),
        daysAhead,
        due,
      })),
    )
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at.getTime() - b.at.getTime())
    .slice(0, MOST_REMINDERS);
}
