import { typeOfRide } from '@railside/domain/records';
import { memo, type ReactElement } from 'react';
import { useHorse } from '../../api/journal';
import { uploadOf, useKeptVideo, useUploads } from '../../services/uploads/hooks';
import { useTranslation } from '../../i18n';
import { formatDay, formatMinutes, joinDetails } from '../../i18n/format';
import { hasCritiqueReady, isUnderCritique } from '../../lib/journal/coaching';
import type { RideEntry } from '../../lib/journal/types';
import { useAppNavigation } from '../../navigation/routes';
import { Row } from '../layout/Layout';
import { ListRow } from '../layout/ListRow';
import { useIsSelected } from '../layout/panes';
import { RideThumbnail } from '../media/RideThumbnail';
import { UploadPill } from '../media/UploadStatus';
import { Pill } from '../display/Pill';
import { Text } from '../display/Text';
import { horseLabel, RIDE_LOOKS, rideTitle } from './labels';
import { syncPills } from './SyncNotice';
import { resultText } from './resultLabels';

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
  const video = useKeptVideo(ride.id);
  const phase = useUploads((queue) => uploadOf(queue, ride.id)?.phase.name);
  const filmed = !!video || !!ride.videoKey;
  const sync = syncPills(ride);
  const headline = ride.result && resultText(ride.result);
  const result = !headline ? undefined : (
    <Text variant="section" role="none">
      {headline}
    </Text>
  );
  const [ready, open] = [hasCritiqueReady(ride), isUnderCritique(ride)];
  const critique = (ready || open) && (
    <>
      {ready && <Pill tone="good" label={t('records.ride.critiqueReady')} />}
      {open && <Pill tone="waiting" label={t('records.ride.critiqueOpen')} />}
    </>
  );
  return (
    <ListRow
      testID="ride-row"
      title={rideTitle(ride)}
      subtitle={joinDetails(
        !hideHorse && horseLabel(ride.horseId, horse),
        formatDay(ride.rideDate),
        ride.result?.venue,
        !!ride.minutes && formatMinutes(ride.minutes),
        hideHorse && !!ride.feel && !ride.result && t('records.ride.felt', { feel: ride.feel }),
      )}
      thumbnail={filmed && <RideThumbnail thumbnailKey={ride.thumbnailKey} video={video} />}
      icon={filmed ? undefined : icon}
      iconColor={color}
      trailing={result ?? (filmed ? false : undefined)}
      selected={useIsSelected('Ride', { rideId: ride.id }) && !onPress}
      onPress={onPress ?? (() => navigation.navigate('Ride', { rideId: ride.id }))}
    >
      {(!!ride.note || critique || phase || sync) && (
        <>
          {!!ride.note && (
            <Text variant="detail" numberOfLines={1}>
              {ride.note}
            </Text>
          )}
          {(critique || phase || sync) && (
            <Row wrap gap="xs">
              {critique}
              {phase && <UploadPill phase={phase} />}
              {sync}
            </Row>
          )}
        </>
      )}
    </ListRow>
  );
});
