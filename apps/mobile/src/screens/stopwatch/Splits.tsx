import { accuracySec, splitsOf, type Timing } from '@railside/domain/records';
import type { ReactElement } from 'react';
import { Card, Column, Row, Section, Text } from '../../components';
import { secondsText } from '../../components/records/resultLabels';
import { useTranslation } from '../../i18n';
import { formatNumber } from '../../i18n/format';
import type { RideEntry } from '../../lib/journal/types';
import { useAppNavigation } from '../../navigation/routes';
import { useMarkNames } from './markNames';

export function Accuracy({ fps }: Pick<Timing, 'fps'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="detail" color="secondary">
      {t('stopwatch.accuracy', {
        fps: formatNumber(fps, { maximumFractionDigits: 0 }),
        error: secondsText(accuracySec({ fps }), 2),
      })}
    </Text>
  );
}

/** A ride's splits, on its page. Draws nothing until two moments are marked. */
export function RideSplits({ ride }: { ride: RideEntry }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const nameOf = useMarkNames(ride);
  const splits = ride.timing ? splitsOf(ride.timing) : [];
  if (!ride.timing || splits.length === 0) return null;
  const open = (): void => navigation.navigate('Stopwatch', { rideId: ride.id });
  return (
    <Section title={t('stopwatch.splits')} action={{ label: t('stopwatch.title'), onPress: open }}>
      <Card>
        {splits.map(({ legSec, totalSec }, index) => (
          <Row key={index}>
            <Column grow>
              <Text>{nameOf(index + 1)}</Text>
            </Column>
            <Text color="secondary">{t('stopwatch.leg', { time: secondsText(legSec, 2) })}</Text>
            <Text variant="row">{secondsText(totalSec, 2)}</Text>
          </Row>
        ))}
        <Accuracy fps={ride.timing.fps} />
      </Card>
    </Section>
  );
}
