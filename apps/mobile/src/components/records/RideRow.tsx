import { typeOfRide } from '@railside/domain/records';
import { memo, type ReactElement } from 'react';
import { useHorse } from '../../api/journal';
import { useTranslation } from '../../i18n';
import { formatDay, formatMinutes, joinDetails } from '../../i18n/format';
import { isUnderCritique } from '../../lib/journal/coaching';
import type { RideEntry } from '../../lib/journal/types';
import { useAppNavigation } from '../../navigation/routes';
import { Row } from '../Layout';
import { ListRow } from '../ListRow';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { horseLabel, resultText, RIDE_LOOKS, rideTitle } from './labels';
import { syncPills } from './SyncNotice';

interface Props {
  ride: RideEntry;
  /** On a horse's own page its name goes without saying. */
  hideHorse?: boolean;
  /** Replaces opening the ride. */
  onPress?: () => void;
}

export const RideRow = memo(function RideRow({ ride, hideHorse, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const horse = useHorse(ride.horseId);
  const { icon, color } = RIDE_LOOKS[typeOfRide(ride)];
  const sync = syncPills(ride);
  const critique =
    (isUnderCritique(ride) && <Pill tone="waiting" label={t('records.ride.critiqueOpen')} />) ||
    (ride.critiqueStatus === 'delivered' && (
      <Pill tone="good" label={t('records.ride.critiqueReady')} />
    ));
  return (
    <ListRow
      testID="ride-row"
      title={rideTitle(ride)}
      subtitle={joinDetails(
        !hideHorse && horseLabel(ride.horseId, horse),
        formatDay(ride.rideDate),
        !!ride.minutes && formatMinutes(ride.minutes),
        hideHorse && !!ride.feel && !ride.result && t('records.ride.felt', { feel: ride.feel }),
      )}
      icon={icon}
      iconColor={color}
      trailing={
        ride.result ? (
          <Text variant="section" role="none">
            {resultText(ride.result)}
          </Text>
        ) : undefined
      }
      onPress={onPress ?? (() => navigation.navigate('Ride', { rideId: ride.id }))}
    >
      {(!!ride.note || critique || sync) && (
        <>
          {!!ride.note && (
            <Text variant="detail" numberOfLines={1}>
              {ride.note}
            </Text>
          )}
          {(critique || sync) && (
            <Row wrap gap="xs">
              {critique}
              {sync}
            </Row>
          )}
        </>
      )}
    </ListRow>
  );
});
