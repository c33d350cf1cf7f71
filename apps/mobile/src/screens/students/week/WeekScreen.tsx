import { calendarDateSchema } from '@railside/domain/core';
import { shiftDate } from '@railside/domain/records';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import {
  Button,
  Column,
  ErrorNotice,
  IconButton,
  PeriodBanner,
  QueryView,
  Row,
  Screen,
  Text,
  usePageStyle,
  usePane,
  useRefreshControl,
  weekStart,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { calendarDate, formatDate, formatMinutes, joinDetails } from '../../../i18n/format';
import type { ScreenProps } from '../../../navigation/routes';
import { useTheme } from '../../../theme';
import { useWeek, type WeekDay } from './useWeek';
import { WeekAgenda } from './WeekAgenda';
import { WeekGrid, WeekGridHead } from './WeekGrid';

function Total({ days }: { days: WeekDay[] }): ReactElement {
  const { t } = useTranslation();
  const entries = days.flatMap((day) => day.entries);
  const minutes = entries.reduce((sum, entry) => sum + entry.durationMin, 0);
  const kept = entries.filter((entry) => entry.kind === 'kept').length;
  return (
    <Text variant="label" color="secondary">
      {joinDetails(
        t('students.week.lessons', { count: entries.length }),
        minutes > 0 && formatMinutes(minutes),
        kept > 0 && t('students.week.notBooked', { count: kept }),
      )}
    </Text>
  );
}

function Week({
  monday,
  onShow,
}: {
  monday: string;
  onShow: (date: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const page = usePageStyle();
  const { size } = useTheme();
  const { width, fontScale, wide } = usePane();
  const week = useWeek(monday);
  const refreshControl = useRefreshControl(week.refetch);
  const grid = wide && width / fontScale >= size.tablet;
  const step = (weeks: number) => () => onShow(shiftDate(monday, 7 * weeks, 'day'));
  const today = calendarDate();
  const days = week.data;
  return (
    <ScrollView
      contentContainerStyle={page}
      refreshControl={refreshControl}
      stickyHeaderIndices={[1]}
      tabIndex={0}
    >
      <Column gap="xs">
        <PeriodBanner
          title={`${formatDate(monday)} – ${formatDate(shiftDate(monday, 6, 'day'))}`}
          previous={{ label: t('students.week.previous'), onPress: step(-1) }}
          next={{ label: t('students.week.next'), onPress: step(1) }}
        />
        <Row>
          <Column grow>{days && <Total days={days} />}</Column>
          <Button
            small
            variant="plain"
            label={t('common.today')}
            disabled={monday === weekStart(today)}
            onPress={() => onShow(today)}
          />
        </Row>
        {days && <ErrorNotice error={week.error} onRetry={week.refetch} />}
      </Column>
      <Column>{grid && days && <WeekGridHead days={days} />}</Column>
      <QueryView query={{ ...week, error: days ? null : week.error }}>
        {(loaded) => (grid ? <WeekGrid days={loaded} /> : <WeekAgenda days={loaded} />)}
      </QueryView>
    </ScrollView>
  );
}

export function WeekScreen({ route, navigation }: ScreenProps<'Week'>): ReactElement {
  const { t } = useTranslation();
  const date = calendarDateSchema.catch(calendarDate()).parse(route.params?.date);
  return (
    <Screen
      scroll={false}
      width="full"
      title={t('students.week.title')}
      actions={
        <>
          <IconButton
            icon="time-outline"
            label={t('booking.availability.title')}
            onPress={() => navigation.navigate('Availability')}
          />
          <IconButton
            icon="link-outline"
            label={t('students.feed.title')}
            onPress={() => navigation.navigate('CalendarFeed')}
          />
        </>
      }
    >
      <Week monday={weekStart(date)} onShow={(shown) => navigation.setParams({ date: shown })} />
    </Screen>
  );
}
