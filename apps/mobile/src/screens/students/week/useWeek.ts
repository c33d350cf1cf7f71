import { isCalledOff } from '@railside/domain/lessons';
import dayjs from 'dayjs';
import { useLessonsBetween } from '../../../api/lessons';
import { useKeptWeeksBetween } from '../../../api/series';
import { useAvailability } from '../../../api/slots';
import { daysFrom } from '../../../components';
import { calendarDate } from '../../../i18n/format';
import { useAppNavigation } from '../../../navigation/routes';
import { weekStanding } from '../../lessons/series/labels';

/** A lesson, or a kept week of a standing lesson. */
export interface WeekEntry {
  id: string;
  kind: 'booked' | 'kept' | 'over';
  startAt: string;
  durationMin: number;
  riderName: string;
  detail: string | null;
  open: () => void;
}

export interface WeekDay {
  date: string;
  off: boolean;
  entries: WeekEntry[];
}

interface Week {
  /** Undefined until the lessons have loaded. */
  data: WeekDay[] | undefined;
  /** Also set where only kept weeks or days off are missing. */
  error: unknown;
  refetch: () => unknown;
}

export function useWeek(monday: string): Week {
  const navigation = useAppNavigation();
  const [from, to] = [dayjs(monday).toDate(), dayjs(monday).add(1, 'week').toDate()];
  const lessons = useLessonsBetween(from, to);
  const weeks = useKeptWeeksBetween(from, to);
  const availability = useAvailability();

  const booked = (lessons.data ?? [])
    .filter((lesson) => !isCalledOff(lesson))
    .map((lesson): WeekEntry => ({
      ...lesson,
      kind: lesson.reason === null ? 'booked' : 'over',
      detail: lesson.horseName,
      open: () => navigation.navigate('Lesson', { lessonId: lesson.id }),
    }));
  const kept = (weeks.data ?? [])
    // A week that has just been booked is in both answers for a moment.
    .filter((week) => !lessons.data?.some(({ id }) => id === week.id))
    .map((week): WeekEntry => ({
      ...week,
      kind: 'kept',
      detail: weekStanding(week, 'provider').label,
      open: () => navigation.navigate('Series', { seriesId: week.seriesId }),
    }));
  const entries = [...booked, ...kept].sort((a, b) => a.startAt.localeCompare(b.startAt));
  const days = daysFrom(monday, 7).map((date) => ({
    date,
    off: availability.data?.daysOff.includes(date) ?? false,
    entries: entries.filter((entry) => calendarDate(entry.startAt) === date),
  }));
  const queries = [lessons, weeks, availability];
  return {
    data: lessons.data && !weeks.isPending ? days : undefined,
    error: queries.find(({ error }) => error)?.error,
    refetch: () => Promise.all(queries.map(({ refetch }) => refetch())),
  };
}
