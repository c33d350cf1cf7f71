import { MINUTE } from '@railside/domain/core';
import { lessonTimes, type Availability, type Lesson } from '@railside/domain/lessons';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import type { PagedQuery } from '../../../api/hooks';
import { useLessonsBetween } from '../../../api/lessons';
import { ErrorNotice, MonthCalendar, Notice, Section, Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { calendarDate, formatDate, formatWith } from '../../../i18n/format';
import { lastBookableDay } from '../booking/SlotPicker';
import { LessonRow } from '../parts/LessonRow';

/** Names the day that a date is, or that an instant falls on in a zone, so that two can be compared. */
function dayName(when: string | number, timeZone?: string): string {
  try {
    return formatWith(when, { year: 'numeric', month: 'numeric', day: 'numeric', timeZone });
  } catch {
    // The zone may be newer than this phone's list of zones.
    return dayName(when);
  }
}

export interface BookedDays {
  query: PagedQuery<Lesson>;
  isBooked: (day: string) => boolean;
  /** The lessons that fall on a day off, wholly or in part. */
  clashes: Lesson[];
}

/** Where the provider's coming lessons fall, on the calendar that their days off are on. */
export function useBookedDays({ timezone, daysOff }: Availability): BookedDays {
  const query = useLessonsBetween(
    dayjs().startOf('day').toDate(),
    dayjs(lastBookableDay()).add(2, 'day').toDate(),
  );
  const booked = (query.data ?? [])
    .filter((lesson) => lesson.reason === null)
    .map((lesson) => {
      const { start, end } = lessonTimes(lesson);
      return { lesson, days: [dayName(start, timezone), dayName(end - MINUTE, timezone)] };
    });
  const busy = new Set(booked.flatMap(({ days }) => days));
  const off = new Set(daysOff.map((day) => dayName(day)));
  return {
    query,
    isBooked: (day) => busy.has(dayName(day)),
    clashes: booked
      .filter(({ days }) => days.some((day) => off.has(day)))
      .map(({ lesson }) => lesson),
  };
}

export function ClashNotice({ count }: { count: number }): ReactElement | null {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <Notice
      tone="waiting"
      icon="alert-circle-outline"
      message={t('booking.availability.clash', { count })}
    />
  );
}

interface Props {
  days: string[];
  booked: BookedDays;
  onChange: (days: string[]) => void;
}

export function DaysOff({ booked, onChange, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const today = calendarDate();
  const [month, setMonth] = useState(today);
  const days = props.days.filter((day) => day >= today).sort();
  const toggle = (day: string): void =>
    onChange(days.includes(day) ? days.filter((other) => other !== day) : [...days, day].sort());
  return (
    <>
      <Section title={t('booking.availability.daysOff')}>
        <Text variant="detail" color="secondary">
          {t('booking.availability.daysOffHint')}
        </Text>
        <MonthCalendar
          month={month}
          onMonthChange={setMonth}
          min={today}
          max={lastBookableDay()}
          selected={days}
          isMarked={booked.isBooked}
          onSelect={toggle}
        />
        {days.length > 0 && (
          <>
            <Text variant="detail" color="secondary">
              {t('booking.availability.daysOffList', { days: days.map(formatDate).join(' · ') })}
            </Text>
            <ErrorNotice error={booked.query.error} onRetry={booked.query.refetch} />
          </>
        )}
      </Section>
      {booked.clashes.length > 0 && (
        <Section title={t('booking.availability.stillBooked')}>
          {booked.clashes.map((lesson) => (
            <LessonRow key={lesson.id} lesson={lesson} />
          ))}
        </Section>
      )}
    </>
  );
}
