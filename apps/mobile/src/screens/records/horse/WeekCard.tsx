import { RIDE_TYPES, shiftDate, startOfWeek, weekWorkload } from '@railside/domain/records';
import { useState, type ReactElement } from 'react';
import { Card, Column, PeriodBanner, ProgressBar, Row, Text, WeekStrip } from '../../../components';
import { RIDE_LOOKS, rideTypeName, workloadText } from '../../../components/records/labels';
import { useTranslation } from '../../../i18n';
import { formatMinutes, joinDetails } from '../../../i18n/format';
import type { RideEntry } from '../../../lib/journal/types';
import { makeStyles } from '../../../theme';
import { shortDate } from './TrendCard';

/** One week at a time: the days ridden, and where the minutes went. */
export function WeekCard({
  rides,
  today,
}: {
  rides: readonly RideEntry[];
  today: string;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [weeksBack, setWeeksBack] = useState(0);
  const monday = shiftDate(startOfWeek(today), -weeksBack, 'week');
  const week = weekWorkload(rides, monday, today);
  const hasEarlier = (rides.at(-1)?.rideDate ?? monday) < monday;
  return (
    <Card style={styles.card}>
      <PeriodBanner
        title={
          weeksBack === 0
            ? t('records.thisWeek')
            : t('records.trends.weekOf', { date: shortDate(monday) })
        }
        previous={{
          label: t('records.trends.previousWeek'),
          onPress: hasEarlier ? () => setWeeksBack(weeksBack + 1) : undefined,
        }}
        next={{
          label: t('records.trends.nextWeek'),
          onPress: weeksBack > 0 ? () => setWeeksBack(weeksBack - 1) : undefined,
        }}
      />
      <WeekStrip start={monday} show="weekday" isMarked={(date) => week.riddenDates.has(date)} />
      <Text variant="label" color="secondary" center>
        {joinDetails(workloadText(week), t('records.trends.restDays', { count: week.restDays }))}
      </Text>
      {RIDE_TYPES.filter((type) => week.minutesByType[type] > 0).map((type) => (
        <Column key={type} gap="xs">
          <Row justify="space-between">
            <Text variant="label">{rideTypeName(type)}</Text>
            <Text variant="row">{formatMinutes(week.minutesByType[type])}</Text>
          </Row>
          <ProgressBar
            label={rideTypeName(type)}
            value={week.minutesByType[type] / week.minutes}
            color={RIDE_LOOKS[type].color}
          />
        </Column>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({ card: { paddingTop: space.xs } }));
