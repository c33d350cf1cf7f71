import { HOUR } from '@railside/domain/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column, Row, Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { formatTime, formatWith, joinDetails } from '../../../i18n/format';
import { hourRows, placeAmong, type HourRow } from '../../../lib/lessons/week';
import { makeStyles, tint, useTheme } from '../../../theme';
import { DayHeading, EntryBlock } from './parts';
import type { WeekDay } from './useWeek';

/** The shortest lesson is half an hour, and has to be tall enough to press. */
function useHourHeight(): number {
  return 2 * useTheme().size.touch;
}

function DayColumn({ day, hours }: { day: WeekDay; hours: HourRow[] }): ReactElement {
  const styles = useStyles();
  const scale = useHourHeight();
  return (
    <View testID={`day-${day.date}`} style={[styles.column, day.off && styles.off]}>
      {hours.map(({ hour, height }) => (
        <View key={hour} style={[styles.rule, { height: height * scale }]} />
      ))}
      {day.entries.map((entry) => {
        const { top, height } = placeAmong(hours, entry);
        const place = { ...styles.entry, top: top * scale, height: height * scale };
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
  const scale = useHourHeight();
  const hours = hourRows(days.flatMap((day) => day.entries));
  return (
    <Row align="stretch" style={styles.grid}>
      <View aria-hidden style={styles.times}>
        {hours.map(({ hour, height }) => (
          <Text key={hour} variant="caption" color="secondary" style={{ height: height * scale }}>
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
  rule: { borderTopWidth: size.hairline, borderTopColor: colors.hairline },
  entry: {
    position: 'absolute',
    left: space.xxs,
    right: space.xxs,
    paddingHorizontal: space.sm,
  },
}));
