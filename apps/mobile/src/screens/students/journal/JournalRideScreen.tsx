import type { ReactElement } from 'react';
import { hasCode } from '../../../api/client';
import { useJournalRide } from '../../../api/students';
import { EmptyState, QueryView, Screen } from '../../../components';
import { useTranslation } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { RideDetails } from './RideDetails';

export function JournalRideScreen({ route }: ScreenProps<'JournalRide'>): ReactElement {
  const { t } = useTranslation();
  const query = useJournalRide(route.params.userId, route.params.rideId);
  return (
    <Screen title={t('students.journal.ride')}>
      {hasCode(query.error, 'not_found') ? (
        <EmptyState icon="eye-off-outline" title={t('students.journal.gone')} />
      ) : (
        <QueryView query={query}>{(ride) => <RideDetails ride={ride} />}</QueryView>
      )}
    </Screen>
  );
}
