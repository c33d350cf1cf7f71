import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useRide, useRides } from '../../api/journal';
import { EmptyState, IconButton, Screen, usePageStyle } from '../../components';
import { RideRow } from '../../components/records';
import { useUploads } from '../../services/uploads/hooks';
import { useTranslation } from '../../i18n';
import type { RideEntry } from '../../lib/journal/types';
import { keptVideos } from '../../lib/uploads/kept';
import type { ScreenProps } from '../../navigation/routes';
import { useTheme } from '../../theme';
import { MissingRecord } from '../records/gates';
import { SideBySide } from './SideBySide';
import { WithFootage } from './WithFootage';

function Gap(): ReactElement {
  return <View style={{ height: useTheme().space.gap }} />;
}

interface ChooserProps {
  ride: RideEntry;
  onChoose: (rideId: string) => void;
}

/** The other rides that have a video: the same horse's first, newest first. */
function Chooser({ ride, onChoose }: ChooserProps): ReactElement {
  const { t } = useTranslation();
  const page = usePageStyle();
  const rides = useRides();
  const onThisDevice = useUploads((queue) =>
    keptVideos(queue)
      .map(({ rideId }) => rideId)
      .join(),
  );
  const others = useMemo(() => {
    const otherHorse = ({ horseId }: RideEntry): number => Number(horseId !== ride.horseId);
    return rides
      .filter(({ id, playable }) => id !== ride.id && (playable || onThisDevice.includes(id)))
      .sort((a, b) => otherHorse(a) - otherHorse(b));
  }, [rides, ride, onThisDevice]);

  if (others.length === 0) {
    return (
      <View style={page}>
        <EmptyState
          icon="copy-outline"
          title={t('media.compare.none')}
          message={t('media.compare.noneHint')}
        />
      </View>
    );
  }
  return (
    <FlashList
      data={others}
      keyExtractor={({ id }) => id}
      contentContainerStyle={page}
      ItemSeparatorComponent={Gap}
      renderItem={({ item }) => <RideRow ride={item} onPress={() => onChoose(item.id)} />}
    />
  );
}

export function CompareRidesScreen({ route }: ScreenProps<'CompareRides'>): ReactElement {
  const { t } = useTranslation();
  const ride = useRide(route.params.rideId);
  const [otherId, setOtherId] = useState<string>();
  const other = useRide(otherId);
  if (!ride) return <MissingRecord />;
  if (!other) {
    return (
      <Screen title={t('media.compare.choose')} scroll={false}>
        <Chooser ride={ride} onChoose={setOtherId} />
      </Screen>
    );
  }
  const change = (
    <IconButton
      icon="swap-horizontal-outline"
      label={t('media.compare.change')}
      onPress={() => setOtherId(undefined)}
    />
  );
  return (
    <Screen title={t('media.compare.title')} actions={change} scroll={false}>
      <WithFootage ride={ride}>
        {(first) => (
          <WithFootage ride={other}>
            {(second) => (
              <SideBySide
                first={{ ride, footage: first }}
                second={{ ride: other, footage: second }}
              />
            )}
          </WithFootage>
        )}
      </WithFootage>
    </Screen>
  );
}
