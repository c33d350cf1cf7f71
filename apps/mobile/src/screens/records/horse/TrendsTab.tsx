import {
  periodStart,
  RECORD_LIMITS,
  resultTrends,
  RIDE_TYPES,
  weeklyFigures,
  weeklyWorkload,
  type Workload,
  gapsToWinner,
  ridesBetween,
} from '@railside/domain/records';
import { useMemo, useState, type ReactElement } from 'react';
import { useRides } from '../../../api/journal';
import { EmptyState, Icon, Notice, Row, Segments, Text, Button } from '../../../components';
import { BarChart } from '../../../components/charts/BarChart';
import type { ChartText } from '../../../components/charts/ChartFrame';
import { LineChart } from '../../../components/charts/LineChart';
import { RIDE_LOOKS, rideTypeName } from '../../../components/records/labels';
import { useToday } from '../../../components/records/useToday';
import { useTranslation } from '../../../i18n';
import { formatNumber } from '../../../i18n/format';
import { useTheme } from '../../../theme';
import { GapCard } from './GapCard';
import { ResultCard } from './ResultCard';
import { chartText, TrendCard } from './TrendCard';
import { WeekCard } from './WeekCard';

const DAYS_IN_WEEK = 7;
const YEAR = 52;
/** Each test and each venue has a card. */
const RESULTS_A_PAGE = 4;
const PERIODS = [4, 12, YEAR];

const oneDecimal = (value: number): string => formatNumber(value, { maximumFractionDigits: 1 });

function weeklyText(
  title: string,
  weeks: Workload[],
  valueOf: (week: Workload) => number | null,
): ChartText {
  const values = weeks.flatMap((week): [string, string][] => {
    const value = valueOf(week);
    return value === null ? [] : [[week.from, oneDecimal(value)]];
  });
  return chartText(title, values, weeks[0]?.from ?? '', weeks.at(-1)?.from ?? '');
}

function WorkloadCards({ weeks }: { weeks: Workload[] }): ReactElement {
  const { t } = useTranslation();
  const { size } = useTheme();
  const figures = weeklyFigures(weeks);
  const basis = t(figures.averaged ? 'records.trends.average' : 'records.trends.soFar');
  const types = RIDE_TYPES.filter((type) => weeks.some((week) => week.minutesByType[type] > 0));
  const [minutes, rest, feel] = [
    t('records.trends.minutes'),
    t('records.trends.rest'),
    t('records.fields.feel'),
  ];
  return (
    <>
      <TrendCard title={minutes} figure={formatNumber(Math.round(figures.minutes))} note={basis}>
        <BarChart
          bars={weeks.map((week) =>
            types.map((type) => ({
              value: week.minutesByType[type],
              color: RIDE_LOOKS[type].color,
            })),
          )}
          {...weeklyText(minutes, weeks, (week) => week.minutes)}
        />
        <Row wrap>
          {types.map((type) => (
            <Row key={type} gap="xs">
              <Icon name="ellipse" size={size.dot} color={RIDE_LOOKS[type].color} />
              <Text variant="caption" color="secondary">
                {rideTypeName(type)}
              </Text>
            </Row>
          ))}
        </Row>
      </TrendCard>
      {figures.feel !== null && (
        <TrendCard
          title={feel}
          figure={oneDecimal(figures.feel)}
          note={t('records.trends.outOfFive')}
        >
          <LineChart
            scale={{ low: 1, high: RECORD_LIMITS.feel }}
            points={weeks.flatMap((week, index) =>
              week.feel === null ? [] : { at: index / (weeks.length - 1), value: week.feel },
            )}
            {...weeklyText(feel, weeks, (week) => week.feel)}
          />
        </TrendCard>
      )}
      <TrendCard title={rest} figure={oneDecimal(figures.restDays)} note={basis}>
        <BarChart
          scale={{ low: 0, high: DAYS_IN_WEEK }}
          bars={weeks.map((week) => [{ value: week.restDays, color: 'idleTab' }])}
          {...weeklyText(rest, weeks, (week) => week.restDays)}
        />
      </TrendCard>
    </>
  );
}

export function TrendsTab({ horseId }: { horseId: string }): ReactElement {
  const { t } = useTranslation();
  const [rides, today] = [useRides(horseId), useToday()];
  const [period, setPeriod] = useState(12);
  const [shown, setShown] = useState(RESULTS_A_PAGE);
  const weeks = useMemo(() => weeklyWorkload(rides, today, period), [rides, today, period]);
  const results = useMemo(
    () => resultTrends(rides, periodStart(today, period)),
    [rides, today, period],
  );
  if (rides.length === 0) {
    return (
      <EmptyState
        compact
        icon="stats-chart-outline"
        title={t('records.horse.noRides')}
        message={t('records.horse.noRidesHint')}
      />
    );
  }
  return (
    <>
      <WeekCard rides={rides} today={today} />
      <Segments
        label={t('records.trends.period')}
        options={PERIODS.map((count) => ({
          value: count,
          label: count === YEAR ? t('records.trends.year') : t('records.trends.weeks', { count }),
        }))}
        value={period}
        onChange={setPeriod}
      />
      <GapCard gaps={gapsToWinner(ridesBetween(rides, periodStart(today, period), today))} />
      {results.slice(0, shown).map((trend) => (
        <ResultCard key={trend.key} trend={trend} />
      ))}
      {results.length > shown && (
        <Button
          variant="secondary"
          label={t('results.moreResults')}
          onPress={() => setShown(shown + RESULTS_A_PAGE)}
        />
      )}
      {weeks.some((week) => week.rides > 0) ? (
        <WorkloadCards weeks={weeks} />
      ) : (
        <EmptyState compact icon="stats-chart-outline" title={t('records.trends.noRides')} />
      )}
      {results.length === 0 && (
        <Notice tone="neutral" icon="trophy-outline" message={t('records.trends.noResults')} />
      )}
    </>
  );
}
