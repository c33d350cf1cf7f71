import { daysBetween, shiftDate } from './dates.ts';
import type { CareFields, CareType, Repeat } from './fields.ts';

/** Common intervals, offered as a start. The rider's vet and farrier have the last word. */
export const USUAL_REPEAT: Record<CareType, Repeat | null> = {
  farrier: { count: 6, unit: 'week' },
  vet: null,
  vaccination: { count: 6, unit: 'month' },
  worming: { count: 3, unit: 'month' },
  dental: { count: 12, unit: 'month' },
};

/** Care shows on Home from this many days before it is due. */
export const CARE_SOON_DAYS = 14;

/** Reminders come this many days before the due date: in time to book, and on the day. */
export const CARE_REMINDER_DAYS = [7, 0] as const;

export interface CareDue<Entry extends CareFields> {
  entry: Entry;
  dueDate: string;
  /** Negative when overdue. */
  daysLeft: number;
  /** The entry is itself an appointment still to come. */
  booked: boolean;
}

export function nextCareDate(careDate: string, repeat: Repeat): string {
  return shiftDate(careDate, repeat.count, repeat.unit);
}

/** Each vaccine, and each reason for the vet, runs on a schedule of its own. */
export function hasNamedSchedules(type: CareType): boolean {
  return type === 'vaccination' || type === 'vet';
}

function scheduleOf({ horseId, type, title }: CareFields): string {
  const name = hasNamedSchedules(type) ? (title ?? '').trim().toLowerCase() : '';
  return `${horseId}/${type}/${name}`;
}

/** What comes next on each schedule, soonest first. */
export function careDue<Entry extends CareFields>(
  entries: readonly Entry[],
  today: string,
): CareDue<Entry>[] {
  const deciding = new Map<string, Entry>();
  const oldestFirst = [...entries].sort(
    (a, b) =>
      a.careDate.localeCompare(b.careDate) || (a.createdAt ?? '').localeCompare(b.createdAt ?? ''),
  );
  for (const entry of oldestFirst) {
    const schedule = scheduleOf(entry);
    const hasAppointment = (deciding.get(schedule)?.careDate ?? '') > today;
    if (!hasAppointment) deciding.set(schedule, entry);
  }

  return [...deciding.values()]
    .flatMap((entry) => {
      const booked = entry.careDate > today;
      const dueDate = booked
        ? entry.careDate
        : entry.repeat && nextCareDate(entry.careDate, entry.repeat);
      return dueDate ? [{ entry, dueDate, daysLeft: daysBetween(today, dueDate), booked }] : [];
    })
    .sort((a, b) => a.daysLeft - b.daysLeft);
}
