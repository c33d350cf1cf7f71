import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column, Pill, Row, Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { formatMinutes, formatTime, joinDetails } from '../../../i18n/format';
import { makeStyles } from '../../../theme';
import { DayHeading, EntryBlock } from './parts';
import type { WeekDay } from './useWeek';

/** The week down a phone's screen, one day under another. */
export function WeekAgenda({ days }: { days: WeekDay[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      {days.map(({ date, off, entries }) => (
        <Row key={date} testID={`day-${date}`} align="flex-start" style={styles.day}>
          <View style={styles.heading}>
            <DayHeading date={date} />
          </View>
          <Column grow gap="xs" justify="center" style={styles.entries}>
            {off && <Pill tone="waiting" label={t('students.week.dayOff')} />}
            {!off && entries.length === 0 && (
              <Text variant="detail" color="secondary">
                {t('students.week.free')}
              </Text>
            )}
            {entries.map((entry) => (
              <EntryBlock key={entry.id} entry={entry} style={styles.entry}>
                <Text variant="row" numberOfLines={2}>
                  {joinDetails(formatTime(entry.startAt), entry.riderName)}
                </Text>
                <Text variant="detail" color="secondary" numberOfLines={2}>
                  {joinDetails(formatMinutes(entry.durationMin), entry.detail)}
                </Text>
              </EntryBlock>
            ))}
          </Column>
        </Row>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  day: {
    paddingVertical: space.sm,
    borderBottomWidth: size.hairline,
    borderBottomColor: colors.hairline,
  },
  heading: { width: size.touch },
  entries: { minHeight: size.touch },
  entry: { paddingHorizontal: space.gap, paddingVertical: space.sm },
}));
