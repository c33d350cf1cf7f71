import { daysBetween } from '@railside/domain/records';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Card, Column, Row, Text } from '../../../components';
import type { ChartText } from '../../../components/charts/ChartFrame';
import { i18n } from '../../../i18n';
import { formatWith } from '../../../i18n/format';

const HALF_A_YEAR_DAYS = 182;
const DAY_AND_MONTH = { day: 'numeric', month: 'short' } as const;

interface Props extends PropsWithChildren {
  title: string;
  figure: string;
  /** Beside the figure. */
  note: ReactNode;
}

export function TrendCard({ title, figure, note, children }: Props): ReactElement {
  return (
    <Card>
      <Column gap="xxs">
        <Text variant="section" color="accent">
          {title}
        </Text>
        <Row wrap gap="sm" align="baseline">
          <Text variant="figure" color="accent" maxFontSizeMultiplier={1.3}>
            {figure}
          </Text>
          <Text variant="label" color="secondary">
            {note}
          </Text>
        </Row>
      </Column>
      {children}
    </Card>
  );
}

export const shortDate = (date: string): string => formatWith(date, DAY_AND_MONTH);

/** The words around a chart of `[date, value]` pairs that run from `from` to `to`. */
export function chartText(
  title: string,
  values: [string, string][],
  from: string,
  to: string,
): ChartText {
  const spoken = values.map(([date, value]) => `${shortDate(date)}: ${value}`).join('; ');
  // A year's chart would otherwise run from January to January.
  const year = daysBetween(from, to) > HALF_A_YEAR_DAYS ? 'numeric' : undefined;
  return {
    summary: i18n.t('records.trends.chart', { title, values: spoken }),
    labels: [...new Set([from, to])].map((date) => formatWith(date, { ...DAY_AND_MONTH, year })),
  };
}
