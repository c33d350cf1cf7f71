import {
  daysBetween,
  isTimed,
  RESULT_SCALES,
  resultTotal,
  type ResultTrend,
} from '@railside/domain/records';
import type { ReactElement } from 'react';
import { Icon, Row, Text, Touchable, Column } from '../../../components';
import { LineChart } from '../../../components/charts/LineChart';
import { resultHeading, resultText } from '../../../components/records/resultLabels';
import { useTranslation } from '../../../i18n';
import { formatDate, formatNumber, joinDetails } from '../../../i18n/format';
import { scaleOver } from '../../../lib/chartScale';
import type { RideEntry } from '../../../lib/journal/types';
import { useAppNavigation } from '../../../navigation/routes';
import { chartText, TrendCard } from './TrendCard';

export function ResultCard({ trend }: { trend: ResultTrend<RideEntry> }): ReactElement {
  const { discipline, name, rides, latest, best, gain } = trend;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unnamed = t(isTimed(discipline) ? 'results.noVenue' : 'results.noTest');
  const title = joinDetails(resultHeading(discipline), name ?? unnamed);
  const from = rides[0]?.rideDate ?? latest.rideDate;
  const days = daysBetween(from, latest.rideDate);
  // The sign follows the number, and the colour says whether that is good: a faster run is a minus.
  const change = gain && (isTimed(discipline) ? -gain : gain);
  const note = !!change && (
    <Text variant="label" color={(gain ?? 0) > 0 ? 'good' : 'faultInk'}>
      {`${change > 0 ? '+' : '−'}${formatNumber(Math.abs(change))}`}
    </Text>
  );
  return (
    <TrendCard title={title} figure={resultText(latest.result)} note={note}>
      {rides.length > 1 && (
        <LineChart
          scale={scaleOver(
            rides.map((ride) => resultTotal(ride.result)),
            isTimed(discipline) ? Infinity : RESULT_SCALES[discipline].max,
          )}
          points={rides.map((ride, index) => ({
            // Runs on a single day are spread out in their order.
            at: days > 0 ? daysBetween(from, ride.rideDate) / days : index / (rides.length - 1),
            value: resultTotal(ride.result),
            starred: ride === best,
          }))}
          {...chartText(
            title,
            rides.map((ride) => [ride.rideDate, resultText(ride.result)]),
            from,
            latest.rideDate,
          )}
        />
      )}
      <Touchable onPress={() => navigation.navigate('Ride', { rideId: best.id })}>
        <Row>
          <Icon name="trophy-outline" color="waiting" />
          <Column grow gap="xxs">
            <Text variant="row">{t('records.result.best')}</Text>
            <Text variant="detail" color="secondary">
              {joinDetails(
                formatDate(best.rideDate),
                isTimed(discipline) && t('records.result.lowerIsBetter'),
              )}
            </Text>
          </Column>
          <Text variant="button">{resultText(best.result)}</Text>
        </Row>
      </Touchable>
    </TrendCard>
  );
}
