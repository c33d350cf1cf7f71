import type { Lesson } from '@railside/domain/lessons';
import { careStatus, dayOfCourse, ridesBetween, workload } from '@railside/domain/records';
import type { Week } from '@railside/domain/series';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useCare, useCareDue, usePlans, useRides } from '../../../api/journal';
import { useLessons, useLessonsBetween } from '../../../api/lessons';
import { useKeptWeeksBetween } from '../../../api/series';
import {
  Button,
  Column,
  Columns,
  Icon,
  MonthCalendar,
  Row,
  Section,
  Text,
} from '../../../components';
import { CareDueRow, CourseRow } from '../../../components/records/CareDue';
import { workloadText } from '../../../components/records/labels';
import { PlanRow } from '../../../components/records/PlanRow';
import { useToday } from '../../../components/records/useToday';
import { useTranslation } from '../../../i18n';
import { calendarDate, formatDay, joinDetails } from '../../../i18n/format';
import { useAppNavigation } from '../../../navigation/routes';
import { useTheme } from '../../../theme';
import { LessonRow } from '../../lessons/parts/LessonRow';
import { KeptWeekRow } from '../../lessons/series/rows';
import { EntryRow } from '../EntryList';
import { isLesson, MARK_KINDS, markOf, type MarkKind } from './marks';

interface Props {
  /** Left out, the calendar is of every horse. */
  horseId?: string;
  date: string;
  onSelect: (date: string) => void;
}

/** The month's lessons that are still to be ridden. With no signal, those that Home last showed. */
function useComingLessons(date: string, horseId: string | undefined): (Lesson | Week)[] {
  const month = dayjs(date).startOf('month');
  const span = [month.toDate(), month.add(1, 'month').toDate()] as const;
  const [inMonth, upcoming] = [useLessonsBetween(...span).data, useLessons().data];
  const keptWeeks = useKeptWeeksBetween(...span).data ?? [];
  const booked = (inMonth ?? upcoming ?? []).filter((lesson) => lesson.reason === null);
  // A standing lesson's week has no horse until it is booked.
  return horseId
    ? booked.filter((lesson) => lesson.horseId === horseId)
    : [...booked, ...keptWeeks];
}

function Legend(): ReactElement {
  const { size } = useTheme();
  return (
    <Row wrap justify="center">
      {MARK_KINDS.map(markOf).map(({ icon, color, label }) => (
        <Row key={label} gap="xs">
          <Icon name={icon} color={color} size={size.dot} />
          <Text variant="caption" color="secondary">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

/** A month of plans, rides, lessons and care, and the chosen day's below it. */
export function JournalCalendar({ horseId, date, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const [rides, care, plans] = [useRides(horseId), useCare(horseId), usePlans(horseId)];
  const [dues, lessons] = [useCareDue(today, horseId), useComingLessons(date, horseId)];

  const first = calendarDate(dayjs(date).startOf('month').toDate());
  const last = calendarDate(dayjs(date).endOf('month').toDate());
  const month = workload(rides, first, last, today);
  const careOfMonth = care.filter(
    (entry) => entry.careDate <= last && (entry.careDate >= first || dayOfCourse(entry, first)),
  );
  const itemsOn = (day: string) => ({
    plans: plans.filter(({ planDate }) => planDate === day),
    rides: ridesBetween(rides, day, day),
    lessons: lessons.filter(({ startAt }) => calendarDate(startAt) === day),
    dues: dues.filter(({ dueDate }) => dueDate === day),
    care: careOfMonth.filter((entry) =>
      entry.careDate === day ? careStatus(entry) === 'done' : dayOfCourse(entry, day),
    ),
  });
  function kindsOn(day: string): MarkKind[] {
    const items = itemsOn(day);
    const has: Record<MarkKind, boolean> = {
      plan: items.plans.length > 0,
      ride: items.rides.some((ride) => !isLesson(ride)),
      lesson: items.lessons.length > 0 || items.rides.some(isLesson),
      care: items.care.length + items.dues.length > 0,
    };
    return MARK_KINDS.filter((kind) => has[kind]);
  }

  const day = itemsOn(date);
  return (
    <Columns>
      <Column gap="sm">
        <MonthCalendar
          month={date}
          onMonthChange={onSelect}
          selected={date}
          onSelect={onSelect}
          marksOf={(each) => kindsOn(each).map(markOf)}
        />
        <Legend />
        <Text variant="label" color="secondary" center>
          {joinDetails(
            workloadText(month),
            !!horseId &&
              month.restDays > 0 &&
              t('records.trends.restDays', { count: month.restDays }),
          )}
        </Text>
      </Column>
      <Section title={formatDay(date)}>
        {day.lessons.map((lesson) =>
          'state' in lesson ? (
            <KeptWeekRow key={`week/${lesson.id}`} week={lesson} />
          ) : (
            <LessonRow key={lesson.id} lesson={lesson} />
          ),
        )}
        {day.plans.map((plan) => (
          <PlanRow key={plan.id} plan={plan} hideHorse={!!horseId} />
        ))}
        {[...day.rides, ...day.care].map((entry) =>
          entry.kind === 'care' && entry.careDate < date ? (
            <CourseRow key={entry.id} care={entry} date={date} showHorse={!horseId} />
          ) : (
            <EntryRow key={entry.id} entry={entry} hideHorse={!!horseId} />
          ),
        )}
        {day.dues.map((due) => (
          <CareDueRow key={`due/${due.entry.id}`} due={due} showHorse={!horseId} />
        ))}
        {kindsOn(date).length === 0 && (
          <Text color="secondary">
            {t(date > today ? 'plans.nothingPlanned' : 'records.horse.nothingThatDay')}
          </Text>
        )}
        {date <= today && (
          <Button
            variant="secondary"
            icon="add"
            label={t('records.horse.logThatDay')}
            onPress={() => navigation.navigate('RideForm', { horseId, date })}
          />
        )}
      </Section>
    </Columns>
  );
}

/** The calendar's main action. A day that has passed can't be planned, so today stands in for it. */
export function PlanButton({ horseId, date }: Omit<Props, 'onSelect'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  return (
    <Button
      icon="calendar-outline"
      label={t('plans.add')}
      onPress={() =>
        navigation.navigate('PlanForm', { horseId, date: date > today ? date : today })
      }
    />
  );
}
