import { BOOKING_HORIZON_MONTHS } from '@railside/domain/lessons';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useSlots, type Slots } from '../../../api/slots';
import {
  Button,
  Column,
  EmptyState,
  ErrorNotice,
  IconButton,
  MonthCalendar,
  PeriodBanner,
  QueryView,
  Row,
  Sheet,
  Text,
  WeekStrip,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { calendarDate, deviceTimeZone, formatDayTime, formatMonth } from '../../../i18n/format';
import { timeInZone, zoneName } from '../parts/labels';
import { TimeGrid } from './TimeGrid';
import { useSlotsBetween, type SlotChoice } from './useSlotChoice';

const shift = (day: string, weeks: number): string =>
  calendarDate(dayjs(day).add(weeks, 'week').toDate());

export const lastBookableDay = (): string =>
  calendarDate(dayjs().add(BOOKING_HORIZON_MONTHS, 'month').toDate());

/** Marks the days that have a free start, and disables the rest. */
function freeDays(slots: Slots | undefined) {
  const days = new Set(slots?.items.map((start) => calendarDate(start)));
  return { isMarked: (day: string) => days.has(day), isDisabled: (day: string) => !days.has(day) };
}

function MonthOfSlots({
  choice,
  onDone,
}: {
  choice: SlotChoice;
  onDone: () => void;
}): ReactElement {
  const [month, setMonth] = useState(`${choice.day.slice(0, 7)}-01`);
  const slots = useSlotsBetween(choice.search, month, 'month');
  return (
    <>
      <MonthCalendar
        {...freeDays(slots.data)}
        month={month}
        onMonthChange={setMonth}
        min={calendarDate()}
        max={lastBookableDay()}
        selected={choice.day}
        onSelect={(day) => {
          choice.showDay(day);
          onDone();
        }}
      />
      <ErrorNotice error={slots.error} onRetry={slots.refetch} />
    </>
  );
}

function EmptyWeek({ choice }: { choice: SlotChoice }): ReactElement {
  const { t } = useTranslation();
  const { providerId, ...search } = choice.search;
  const from = dayjs(choice.week).toISOString();
  const later = useSlots(providerId, { ...search, from, limit: 1 }).data?.items;
  const next = later && (later[0] ?? choice.earliest.data?.items[0]);
  return (
    <EmptyState compact icon="calendar-outline" title={t('booking.slots.noneThisWeek')}>
      {!!next && (
        <Button
          small
          variant="secondary"
          label={t('booking.slots.jump', { when: formatDayTime(next) })}
          onPress={() => choice.showDay(calendarDate(next))}
        />
      )}
    </EmptyState>
  );
}

function ZoneNote(props: { startAt?: string; timezone: string; name?: string }): ReactElement {
  const { t } = useTranslation();
  const { startAt, timezone, name } = props;
  const own = deviceTimeZone();
  const time = name && startAt && timeInZone(startAt, timezone);
  const theirs = time
    ? `${t('lessons.theirTime', { time, name })}.`
    : timezone !== own &&
      t(name ? 'booking.slots.theirZone' : 'booking.slots.hoursZone', {
        name,
        zone: zoneName(timezone),
      });
  return (
    <Text variant="detail" color="secondary" aria-live="polite">
      {t('booking.slots.yourTime', { zone: zoneName(own) })} {theirs}
    </Text>
  );
}

/** `name` is the coach's. It is left out where a coach picks among their own times. */
export function SlotPicker({ choice, name }: { choice: SlotChoice; name?: string }): ReactElement {
  const { t } = useTranslation();
  const [browsing, setBrowsing] = useState(false);
  const { earliest, week, weekSlots, day, startAt, showDay } = choice;
  if (earliest.data?.items.length === 0) {
    return (
      <EmptyState
        compact
        icon="calendar-outline"
        title={t('booking.slots.none')}
        message={t('booking.slots.noneHint')}
      />
    );
  }

  const step = (weeks: number) => () => showDay(shift(week, weeks));
  return (
    <>
      <Row gap="sm">
        <Column grow>
          <PeriodBanner
            title={formatMonth(day)}
            previous={{
              label: t('booking.slots.previousWeek'),
              onPress: week > calendarDate() ? step(-1) : undefined,
            }}
            next={{
              label: t('booking.slots.nextWeek'),
              onPress: shift(week, 1) <= lastBookableDay() ? step(1) : undefined,
            }}
          />
        </Column>
        <IconButton
          icon="calendar-outline"
          fill="card"
          label={t('common.pickDate')}
          onPress={() => setBrowsing(true)}
        />
      </Row>
      <WeekStrip
        {...freeDays(weekSlots.data)}
        start={week}
        selected={weekSlots.data?.items.length ? day : null}
        onSelect={showDay}
      />
      <QueryView compact query={earliest.data || weekSlots.data ? weekSlots : earliest}>
        {({ items, timezone }) =>
          items.length === 0 ? (
            <EmptyWeek choice={choice} />
          ) : (
            <>
              <TimeGrid
                starts={items.filter((start) => calendarDate(start) === day)}
                selected={startAt}
                onSelect={choice.choose}
              />
              <ZoneNote startAt={startAt} timezone={timezone} name={name} />
            </>
          )
        }
      </QueryView>
      <Sheet visible={browsing} title={t('common.pickDate')} onClose={() => setBrowsing(false)}>
        {browsing && <MonthOfSlots choice={choice} onDone={() => setBrowsing(false)} />}
      </Sheet>
    </>
  );
}
