import type { JournalRide } from '@railside/domain/students';
import type { ReactElement } from 'react';
import { useVideoLink } from '../../../api/media';
import { Column, QueryView, Text } from '../../../components';
import { rideTitle } from '../../../components/records/labels';
import { useTranslation } from '../../../i18n';
import { formatFullDate, joinDetails } from '../../../i18n/format';
import { Passage, RidePreview } from '../../critiques/parts';
import { Figures, Work } from '../../records/ride/RideFacts';

function RideVideo({ videoKey: key }: { videoKey: string }): ReactElement {
  return (
    <QueryView compact query={useVideoLink(key)}>
      {({ video }) => video && <RidePreview video={{ ...video, key }} />}
    </QueryView>
  );
}

type SeenRide = Omit<JournalRide, 'horseName' | 'practised'> & {
  horseName: string | null;
  practised?: string[];
};

/** A ride as a coach sees it. It reads nothing from this device's journal. */
export function RideDetails({ ride }: { ride: SeenRide }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {!!ride.videoKey && <RideVideo videoKey={ride.videoKey} />}
      <Column gap="xxs">
        <Text variant="headline" role="heading">
          {rideTitle(ride)}
        </Text>
        <Text color="secondary">{joinDetails(ride.horseName, formatFullDate(ride.rideDate))}</Text>
      </Column>
      <Figures ride={ride} />
      <Passage title={t('records.fields.note')} text={ride.note ?? null} />
      <Work exercises={ride.exercises ?? []} items={ride.practised ?? []} />
    </>
  );
}
