import { typeOfRide } from '@railside/domain/records';
import {
  SHARED_DAYS_WITHOUT_LESSON,
  type JournalRide,
  type SharedJournal,
} from '@railside/domain/students';
import type { ReactElement } from 'react';
import { useJournalRides, useSharedJournal } from '../../../api/students';
import { EmptyState, ListRow, PagedItems, QueryView, Section, Text } from '../../../components';
import { RideThumbnail } from '../../../components/media/RideThumbnail';
import { RIDE_LOOKS, rideTitle } from '../../../components/records/labels';
import { resultText } from '../../../components/records/resultLabels';
import { useTranslation } from '../../../i18n';
import { formatDate, formatDay, formatMinutes, joinDetails } from '../../../i18n/format';
import { useAppNavigation } from '../../../navigation/routes';

function SharedRideRow({ userId, ride }: { userId: string; ride: JournalRide }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { icon, color } = RIDE_LOOKS[typeOfRide(ride)];
  const { id: rideId, minutes, feel, result, note, videoKey } = ride;
  return (
    <ListRow
      testID="shared-ride"
      title={rideTitle(ride)}
      subtitle={joinDetails(
        ride.horseName,
        formatDay(ride.rideDate),
        !!minutes && formatMinutes(minutes),
        result ? resultText(result) : !!feel && t('records.ride.felt', { feel }),
      )}
      thumbnail={!!videoKey && <RideThumbnail thumbnailKey={ride.thumbnailKey} />}
      icon={videoKey ? undefined : icon}
      iconColor={color}
      onPress={() => navigation.navigate('JournalRide', { userId, rideId })}
    >
      {!!note && (
        <Text variant="detail" numberOfLines={2}>
          {note}
        </Text>
      )}
    </ListRow>
  );
}

/** The coach and the rider both get this list, so the rider sees just what the coach does. */
export function RidesSince(props: { userId: string; journal: SharedJournal }): ReactElement {
  const { t } = useTranslation();
  const { userId, journal } = props;
  const title = journal.sinceLesson
    ? t('students.journal.sinceLesson')
    : t('students.journal.lastDays', { days: SHARED_DAYS_WITHOUT_LESSON });
  return (
    <Section title={title}>
      <PagedItems
        query={useJournalRides(userId)}
        renderItem={(ride) => <SharedRideRow key={ride.id} userId={userId} ride={ride} />}
        empty={
          <EmptyState
            compact
            icon="horse"
            title={t('students.journal.noRides', { date: formatDate(journal.since) })}
            message={joinDetails(...journal.horses.map((horse) => horse.name))}
          />
        }
      />
    </Section>
  );
}

/** For a coach: the rides that this rider shares, or how they can come to share some. */
export function SharedRides({ userId, name }: { userId: string; name: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView compact query={useSharedJournal(userId)}>
      {(journal) =>
        journal.horses.length > 0 ? (
          <RidesSince userId={userId} journal={journal} />
        ) : (
          <Text variant="detail" color="secondary">
            {t('students.journal.notShared', { name })}
          </Text>
        )
      }
    </QueryView>
  );
}
