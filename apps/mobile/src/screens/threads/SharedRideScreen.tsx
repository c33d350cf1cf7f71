import type { ReactElement } from 'react';
import { useSharedRide } from '../../api/threads';
import { QueryView, Screen, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { formatDate } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { RideDetails } from '../students/journal/RideDetails';

/** A ride that a rider attached to a message, as their coach sees it. */
export function SharedRideScreen({ route }: ScreenProps<'SharedRide'>): ReactElement {
  const { t } = useTranslation();
  const query = useSharedRide(route.params.userId, route.params.rideId);
  return (
    <Screen title={t('threads.kinds.ride')} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(ride) => (
          <>
            <RideDetails ride={ride} />
            <Text variant="detail" color="secondary">
              {t('threads.ride.shared', { date: formatDate(ride.expiresAt) })}
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
