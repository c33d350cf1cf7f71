import { careStatus, ridesBetween, workload } from '@railside/domain/records';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useCare, useCareDue, useRides } from '../../../api/journal';
import { Button, MonthCalendar, Section, Text } from '../../../components';
import { CareDueRow } from '../../../components/records/CareDue';
import { workloadText } from '../../../components/records/labels';
import { useToday } from '../../../components/records/useToday';
import { useTranslation } from '../../../i18n';
import { calendarDate, formatDay, joinDetails } from '../../../i18n/format';
import { useAppNavigation } from '../../../navigation/routes';
import { EntryRow } from '../EntryList';

export function CalendarTab({ horseId }: { horseId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const [rides, care] = [useRides(horseId), useCare(horseId)];
  const dues = useCareDue(today, horseId);
  const [date, setDate] = useState(today);

  const first = calendarDate(dayjs(date).startOf('month').toDate());
  const last = calendarDate(dayjs(date).endOf('month').toDate());
  const month = workload(rides, first, last, today);
  const careDates = [...care.map((entry) => entry.careDate), ...dues.map((due) => due.dueDate)];
  const busy = new Set([...month.riddenDates, ...careDates]);
  const entries = [
    ...ridesBetween(rides, date, date),
    ...care.filter((entry) => entry.careDate === date && careStatus(entry) === 'done'),
  ];

  return (
    <>
      <MonthCalendar
        month={date}
        onMonthChange={setDate}
        selected={date}
        onSelect={setDate}
        isMarked={(day) => busy.has(day)}
      />
      <Text variant="label" color="secondary" center>
        {joinDetails(
          workloadText(month),
          month.restDays > 0 && t('records.trends.restDays', { count: month.restDays }),
        )}
      </Text>
      <Section title={formatDay(date)}>
        {entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} hideHorse />
        ))}
        {dues.map((due) => due.dueDate === date && <CareDueRow key={due.entry.id} due={due} />)}
        {!busy.has(date) && <Text color="secondary">{t('records.horse.nothingThatDay')}</Text>}
        {date <= today && (
          <Button
            variant="secondary"
            icon="add"
            label={t('records.horse.logThatDay')}
            onPress={() => navigation.navigate('RideForm', { horseId, date })}
          />
        )}
      </Section>
    </>
  );
}
