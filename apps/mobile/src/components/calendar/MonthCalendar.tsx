import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../i18n';
import { calendarDate, formatMonth } from '../../i18n/format';
import { makeStyles } from '../../theme';
import { IconButton } from '../controls/Button';
import { Column, Row } from '../layout/Layout';
import { Text } from '../display/Text';
import { Day, daysFrom, WeekdayNames, weekStart, type DayOptions } from './WeekStrip';

interface BannerProps {
  title: string;
  /** A step with no `onPress` is disabled. */
  previous: { label: string; onPress?: () => void };
  next: { label: string; onPress?: () => void };
}

/** A period's name between two chevrons. */
export function PeriodBanner({ title, previous, next }: BannerProps): ReactElement {
  const styles = useStyles();
  return (
    <Row style={styles.banner}>
      <IconButton repeatable icon="chevron-back" disabled={!previous.onPress} {...previous} />
      <Text variant="row" color="accent" center aria-live="polite" style={styles.fill}>
        {title}
      </Text>
      <IconButton repeatable icon="chevron-forward" disabled={!next.onPress} {...next} />
    </Row>
  );
}

interface Props extends DayOptions {
  /** Any date in the month on show. */
  month: string;
  /** Receives the first day of the new month. */
  onMonthChange: (month: string) => void;
  min?: string;
  max?: string;
}

export function MonthCalendar({ month, onMonthChange, min, max, ...options }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const start = dayjs(month).startOf('month');
  const first = calendarDate(start.toDate());
  const last = calendarDate(start.endOf('month').toDate());
  const days = daysFrom(weekStart(first), 42);
  const weeks = days.flatMap((day, index) =>
    index % 7 === 0 && day <= last ? [days.slice(index, index + 7)] : [],
  );
  const step = (months: number) => () =>
    onMonthChange(calendarDate(start.add(months, 'month').toDate()));
  const isDisabled = (date: string): boolean =>
    date < (min ?? date) || date > (max ?? date) || !!options.isDisabled?.(date);
  return (
    <Column>
      <PeriodBanner
        title={formatMonth(first)}
        previous={{
          label: t('common.previousMonth'),
          onPress: min && min >= first ? undefined : step(-1),
        }}
        next={{ label: t('common.nextMonth'), onPress: max && max <= last ? undefined : step(1) }}
      />
      <View>
        <WeekdayNames dates={days.slice(0, 7)} />
        {weeks.map((week) => (
          <View key={week[0]} style={[styles.week, options.marksOf && styles.ruled]}>
            {week.map((date) =>
              date < first || date > last ? (
                <View key={date} style={styles.fill} />
              ) : (
                <Day
                  key={date}
                  date={date}
                  text={String(dayjs(date).date())}
                  {...options}
                  isDisabled={isDisabled}
                />
              ),
            )}
          </View>
        ))}
      </View>
    </Column>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  banner: { minHeight: size.field, borderRadius: radius.button, backgroundColor: colors.card },
  week: { flexDirection: 'row' },
  ruled: { borderBottomWidth: size.hairline, borderColor: colors.hairline },
  fill: { flex: 1 },
}));
