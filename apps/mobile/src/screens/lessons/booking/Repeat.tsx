import { goesAhead, INTERVALS, type Interval, type SeriesPreview } from '@railside/domain/series';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { isRefused } from '@railside/client/api';
import { Card, ErrorNotice, Pill, QueryView, Row, Segments, Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { formatDate, formatWith } from '../../../i18n/format';
import { ClockShifts } from '../series/ClockShifts';
import { rhythm, weekStanding } from '../series/labels';

/** The weeks between lessons, or 0 for a single lesson. */
export type Repetition = 0 | Interval;

export function RepeatField(props: {
  value: Repetition;
  onChange: (value: Repetition) => void;
}): ReactElement {
  const { t } = useTranslation();
  const options = ([0, ...INTERVALS] as const).map((value) => ({
    value,
    label: t(`series.repeat.every${value}`),
  }));
  return <Segments label={t('series.repeat.label')} options={options} {...props} />;
}

interface Props {
  query: UseQueryResult<SeriesPreview>;
  startAt: string;
  everyWeeks: Interval;
  coach: string;
}

/** The first 12 weeks of a standing lesson, with those that clash or shift. */
export function WeeksPreview({ query, startAt, everyWeeks, coach }: Props): ReactElement {
  const { t } = useTranslation();
  if (isRefused(query.error)) return <ErrorNotice error={query.error} />;
  return (
    <QueryView compact query={query}>
      {({ weeks }) => (
        <>
          <Card>
            <Text variant="row">{rhythm({ everyWeeks, usualAt: startAt })}</Text>
            <Row wrap gap="xs">
              {weeks.filter(goesAhead).map((week) => (
                <Pill
                  key={week.startAt}
                  label={formatWith(week.startAt, { month: 'short', day: 'numeric' })}
                />
              ))}
            </Row>
            {weeks
              .filter((week) => !goesAhead(week))
              .map((week) => (
                <Text key={week.startAt} variant="detail" color="waiting">
                  {t('series.repeat.leftOut', {
                    date: formatDate(week.startAt),
                    why: weekStanding(week, 'rider').label,
                  })}
                </Text>
              ))}
            <Text variant="detail" color="secondary">
              {t('series.repeat.terms')}
            </Text>
          </Card>
          <ClockShifts weeks={weeks} coach={coach} />
        </>
      )}
    </QueryView>
  );
}
