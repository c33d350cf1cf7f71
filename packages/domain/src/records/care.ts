import dayjs from 'dayjs';
import { daysBetween, shiftDate } from './dates.ts';
import type { CareFields, CareStatus, CareType, Repeat } from './fields.ts';
import { isBlank, sameValue } from './stamps.ts';

/** Common intervals, offered as a start. The rider's vet and farrier have the last word. */
export const USUAL_REPEAT: Record<CareType, Repeat | null> = {
  farrier: { count: 6, unit: 'week' },
  vet: null,
  vaccination: { count: 6, unit: 'month' },
  worming: { count: 3, unit: 'month' },
  dental: { count: 12, unit: 'month' },
  medication: null,
  injury: null,
  bodywork: null,
  saddle_fit: { count: 6, unit: 'month' },
  other: null,
};

/** Care shows on Home at most this many days before it is due. */
const CARE_SOON_DAYS = 14;

/** Reminders come this many days before the due date: in time to book, and on the day. */
export const CARE_REMINDER_DAYS = [7, 0] as const;

export interface CareDue<Entry extends CareFields> {
  entry: Entry;
  dueDate: string;
  /** Negative when overdue. */
  daysLeft: number;
  /** The entry is itself the appointment. Otherwise it is the visit that set the date. */
  booked: boolean;
  /** How many days ahead this is worth showing, reminding of and marking done. */
  noticeDays: number;
  /** What the coming visit is for. */
  title: string | null;
}

export function nextCareDate(careDate: string, repeat: Repeat): string {
  return shiftDate(careDate, repeat.count, repeat.unit);
}

const NAMED_SCHEDULES: CareType[] = ['vaccination', 'vet', 'medication', 'bodywork', 'other'];

/** Each vaccine, each drug and each reason for the vet runs on a schedule of its own. */
export function hasNamedSchedules(type: CareType): boolean {
  return NAMED_SCHEDULES.includes(type);
}

export function scheduleOf({ horseId, type, title }: CareFields): string {
  const name = hasNamedSchedules(type) ? (title ?? '').trim().toLowerCase() : '';
  return `${horseId}/${type}/${name}`;
}

/** An entry saved with no status is an appointment if it was entered, in local time, before its day. */
export function careStatus({ status, careDate, createdAt }: CareFields): CareStatus {
  return status ?? (createdAt && dayjs(createdAt).isBefore(careDate, 'day') ? 'booked' : 'done');
}

function appointmentDue<Entry extends CareFields>(entry: Entry) {
  const title = entry.title || null;
  return { entry, dueDate: entry.careDate, booked: true, noticeDays: CARE_SOON_DAYS, title };
}

function repeatDue<Entry extends CareFields>(entry: Entry, repeat: Repeat) {
  const dueDate = nextCareDate(entry.careDate, repeat);
  // Weekly care must not be due again the moment it is done.
  const halfway = Math.floor(daysBetween(entry.careDate, dueDate) / 2);
  const title = (hasNamedSchedules(entry.type) && entry.title) || null;
  return { entry, dueDate, booked: false, noticeDays: Math.min(CARE_SOON_DAYS, halfway), title };
}

/** Every appointment not yet marked done, and what comes next on each schedule, soonest first. */
export function careDue<Entry extends CareFields>(
  entries: readonly Entry[],
  today: string,
): CareDue<Entry>[] {
  const oldestFirst = [...entries].sort(
    (a, b) =>
      a.careDate.localeCompare(b.careDate) || (a.createdAt ?? '').localeCompare(b.createdAt ?? ''),
  );
  // One-off visits take no part in a schedule. Of the rest, the latest decides.
  const latest = new Map(
    oldestFirst
      .filter((entry) => entry.repeat || entry.endsSchedule)
      .map((entry) => [scheduleOf(entry), entry]),
  );
  return [
    ...oldestFirst.filter((entry) => careStatus(entry) === 'booked').map(appointmentDue),
    ...[...latest.values()].flatMap((entry) =>
      entry.repeat && careStatus(entry) === 'done' ? [repeatDue(entry, entry.repeat)] : [],
    ),
  ]
    .map((due) => ({ ...due, daysLeft: daysBetween(today, due.dueDate) }))
    .sort((a, b) => a.daysLeft - b.daysLeft);
}

export function isDueSoon({ daysLeft, noticeDays }: CareDue<CareFields>): boolean {
  return daysLeft <= noticeDays;
}

/** The visit that Done records. An appointment whose day has passed is taken to have been kept. */
export function visitDone(due: CareDue<CareFields>, today: string): CareFields {
  const { horseId, type, repeat, course } = due.entry;
  const careDate = due.booked && due.dueDate < today ? due.dueDate : today;
  return { horseId, type, title: due.title, repeat, course, careDate, status: 'done' };
}

/** Whether `visit` says nothing that `other` does not, as when two phones each press Done. */
export function repeatsVisit(visit: CareFields, other: CareFields): boolean {
  const facts = (care: CareFields): string =>
    [
      scheduleOf(care),
      care.careDate,
      careStatus(care),
      care.repeat?.count,
      care.repeat?.unit,
    ].join();
  const adds = (['title', 'cost', 'course'] as const).some(
    (field) => !isBlank(visit[field]) && !sameValue(visit[field], other[field]),
  );
  const isNews = adds || !!visit.note;
  return visit.status === 'done' && !!visit.repeat && !isNews && facts(visit) === facts(other);
}

/** Which day of its course of medication `date` is, from 1. Null before it and after it. */
export function dayOfCourse({ course, careDate }: CareFields, date: string): number | null {
  if (!course) return null;
  const day = daysBetween(careDate, date) + 1;
  return day >= 1 && day <= course.days ? day : null;
}

export interface YearCost {
  year: string;
  total: number;
  /** The dearest first. */
  byType: [CareType, number][];
}

/** Added up in cents, so that no binary fraction shows in a total. */
function totalCost(entries: CareFields[]): number {
  return entries.reduce((cents, { cost }) => cents + Math.round((cost ?? 0) * 100), 0) / 100;
}

/** What the care that was done cost in each calendar year, the latest year first. */
export function costsByYear(entries: readonly CareFields[]): YearCost[] {
  const paid = entries.filter((entry) => entry.cost && careStatus(entry) === 'done');
  const years = [...new Set(paid.map(({ careDate }) => careDate.slice(0, 4)))].sort().reverse();
  return years.map((year) => {
    const ofYear = paid.filter(({ careDate }) => careDate.startsWith(year));
    const byType = [...new Set(ofYear.map(({ type }) => type))]
      .map((type): [CareType, number] => [type, totalCost(ofYear.filter((e) => e.type === type))])
      .sort(([, a], [, b]) => b - a);
    return { year, total: totalCost(ofYear), byType };
  });
}
