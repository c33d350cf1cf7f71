import { isCalledOff } from '@railside/domain/lessons';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useLessonsBetween } from '../../api/lessons';
import { useKeptWeeksBetween } from '../../api/series';
import { EmptyState, MonthCalendar, QueryView, Section } from '../../components';
import { useTranslation } from '../../i18n';
import { calendarDate, formatDay } from '../../i18n/format';
import { LessonRow } from './parts/LessonRow';
import { KeptWeekRow } from './series/rows';

export function LessonCalendar(): ReactElement {
  const { t } = useTranslation();
  const [day, setDay] = useState(() => calendarDate());
  const month = dayjs(day).startOf('month');
  const [from, to] = [month.toDate(), month.add(1, 'month').toDate()];
  const query = useLessonsBetween(from, to);
  const held = [
    ...(query.data?.filter((lesson) => !isCalledOff(lesson)) ?? []),
    ...(useKeptWeeksBetween(from, to).data ?? []),
  ].sort((a, b) => a.startAt.localeCompare(b.startAt));
  const busyDays = new Set(held.map((lesson) => calendarDate(lesson.startAt)));
  const onDay = held.filter((lesson) => calendarDate(lesson.startAt) === day);
  return (
    <>
      <MonthCalendar
        month={day}
        onMonthChange={setDay}
        selected={day}
        onSelect={setDay}
        isMarked={(date) => busyDays.has(date)}
      />
      <Section title={formatDay(day)}>
        <QueryView compact query={query}>
          {() =>
            onDay.length === 0 ? (
              <EmptyState compact icon="calendar-outline" title={t('lessons.list.freeDay')} />
            ) : (
              onDay.map((one) =>
                'state' in one ? (
                  <KeptWeekRow key={`week ${one.id}`} week={one} />
                ) : (
                  <LessonRow key={one.id} lesson={one} />
                ),
              )
            )
          }
        </QueryView>
      </Section>
    </>
  );
}
