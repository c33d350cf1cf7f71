import { HOUR } from '@railside/domain/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column, Row, Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { formatTime, formatWith, joinDetails } from '../../../i18n/format';
import { hoursAround, spanInDay } from '../../../lib/lessons/week';
import { makeStyles, tint, useTheme } from '../../../theme';
import { DayHeading, EntryBlock } from './parts';
import type { WeekDay } from './useWeek';

function DayColumn({ day, hours }: { day: WeekDay; hours: number[] }): ReactElement {
  const styles = useStyles();
  const minuteHeight = useTheme().size.touch / 30;
  const [firstHour = 0] = hours;
  return (
    <View testID={`day-${day.date}`} style={[styles.column, day.off && styles.off]}>
      {hours.map((hour) => (
        <View key={hour} style={[styles.hour, styles.rule]} />
      ))}
      {day.entries.map((entry) => {
        const { from, to } = spanInDay(entry);
        const top = (from - firstHour * 60) * minuteHeight;
        const place = { ...styles.entry, top, height: (to - from) * minuteHeight };
        return (
          <EntryBlock key={entry.id} entry={entry} style={place}>
            <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {entry.riderName}
            </Text>
            <Text variant="caption" color="secondary" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {joinDetails(formatTime(entry.startAt), entry.detail)}
            </Text>
          </EntryBlock>
        );
      })}
    </View>
  );
}

/** The names of the days, which stay in sight while the grid scrolls under them. */
export function WeekGridHead({ days }: { days: WeekDay[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row align="flex-start" style={[styles.grid, styles.head]}>
      <View style={styles.times} />
      {days.map(({ date, off }) => (
        <Column key={date} grow gap="xxs" align="center">
          <DayHeading date={date} />
          {off && (
            <Text variant="caption" color="waiting">
              {t('students.week.dayOff')}
            </Text>
          )}
        </Column>
      ))}
    </Row>
  );
}

/** The week across a laptop's screen, with the hours down its side. */
export function WeekGrid({ days }: { days: WeekDay[] }): ReactElement {
  const styles = useStyles();
  const hours = hoursAround(days.flatMap((day) => day.entries));
  return (
    <Row align="stretch" style={styles.grid}>
      <View aria-hidden style={styles.times}>
        {hours.map((hour) => (
          <Text key={hour} variant="caption" color="secondary" style={styles.hour}>
            {formatWith(hour * HOUR, { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' })}
          </Text>
        ))}
      </View>
      {days.map((day) => (
        <DayColumn key={day.date} day={day} hours={hours} />
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  grid: { gap: 0 },
  head: { backgroundColor: colors.page, paddingVertical: space.xs },
  times: { width: size.glove },
  column: { flex: 1, borderLeftWidth: size.hairline, borderLeftColor: colors.hairline },
  off: { backgroundColor: tint(colors.waiting) },
  // The shortest lesson is half an hour, and has to be tall enough to press.
  hour: { height: 2 * size.touch },
  rule: { borderTopWidth: size.hairline, borderTopColor: colors.hairline },
  entry: {
    position: 'absolute',
    left: space.xxs,
    right: space.xxs,
    paddingHorizontal: space.sm,
  },
}));
