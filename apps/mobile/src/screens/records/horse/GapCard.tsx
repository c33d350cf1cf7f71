import { divisionOf, type Gap } from '@railside/domain/records';
import type { ReactElement } from 'react';
import { Text } from '../../../components';
import { LineChart } from '../../../components/charts/LineChart';
import { differenceText } from '../../../components/records/resultLabels';
import { useTranslation } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import { scaleOver } from '../../../lib/chartScale';
import type { RideEntry } from '../../../lib/journal/types';
import { chartText, TrendCard } from './TrendCard';

/** How far behind the winner each run was. `gaps` are those of the period, newest first. */
export function GapCard({ gaps }: { gaps: Gap<RideEntry>[] }): ReactElement | null {
  const { t } = useTranslation();
  const [latest, first] = [gaps[0], gaps.at(-1)];
  if (!latest || !first) return null;
  const inOrder = [...gaps].reverse();
  const { result } = latest.ride;
  const title = t('results.gap');
  return (
    <TrendCard
      title={title}
      figure={differenceText(latest.gapSec, 3)}
      note={joinDetails(result && `${divisionOf(result)}D`, result?.venue)}
    >
      {gaps.length > 1 && (
        <LineChart
          scale={scaleOver(gaps.map(({ gapSec }) => gapSec))}
          points={inOrder.map(({ gapSec }, index) => ({
            at: index / (gaps.length - 1),
            value: gapSec,
          }))}
          {...chartText(
            title,
            inOrder.map(({ ride, gapSec }) => [ride.rideDate, differenceText(gapSec, 3)]),
            first.ride.rideDate,
            latest.ride.rideDate,
          )}
        />
      )}
      <Text variant="detail" color="secondary">
        {t('results.gapHint')}
      </Text>
    </TrendCard>
  );
}
