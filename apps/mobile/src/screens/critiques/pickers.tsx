import { smallPhotoUrl, type ListedProvider } from '@railside/domain/providers';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useHorse } from '../../api/journal';
import { useProviders } from '../../api/providers';
import { Avatar, Button, EmptyState, ListRow, QueryView, Sheet, Text } from '../../components';
import { RideThumbnail } from '../../components/media/RideThumbnail';
import { disciplineName, horseLabel, rideTitle } from '../../components/records/labels';
import { useTranslation } from '../../i18n';
import { formatClock, formatDay, joinDetails } from '../../i18n/format';
import type { RideEntry } from '../../lib/journal/types';

const RIDES_AT_ONCE = 20;

interface Pressable {
  onPress?: () => void;
  trailing?: ReactNode;
}

function Change(): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="label" color="accent">
      {t('critiques.request.change')}
    </Text>
  );
}

function VideoRow({ ride, ...props }: Pressable & { ride: RideEntry }): ReactElement {
  const horse = useHorse(ride.horseId);
  return (
    <ListRow
      title={rideTitle(ride)}
      subtitle={joinDetails(
        horseLabel(ride.horseId, horse),
        formatDay(ride.rideDate),
        !!ride.durationSec && formatClock(ride.durationSec),
      )}
      thumbnail={<RideThumbnail thumbnailKey={ride.thumbnailKey} />}
      {...props}
    />
  );
}

interface RidePickerProps {
  rides: RideEntry[];
  /** Left out when the ride that was chosen can no longer be sent. */
  value: RideEntry | undefined;
  onChange: (rideId: string) => void;
}

export function RidePicker({ rides, value, onChange }: RidePickerProps): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(0);
  const open = (): void => setShown(RIDES_AT_ONCE);
  if (value && rides.length === 1) return <VideoRow ride={value} />;
  return (
    <>
      {value ? (
        <VideoRow ride={value} trailing={<Change />} onPress={open} />
      ) : (
        <ListRow icon="videocam-outline" title={t('critiques.request.pickRide')} onPress={open} />
      )}
      <Sheet
        visible={shown > 0}
        title={t('critiques.request.pickRide')}
        onClose={() => setShown(0)}
      >
        {rides.slice(0, shown).map((ride) => (
          <VideoRow
            key={ride.id}
            ride={ride}
            onPress={() => {
              onChange(ride.id);
              setShown(0);
            }}
          />
        ))}
        {rides.length > shown && (
          <Button
            variant="plain"
            label={t('common.showMore')}
            onPress={() => setShown(shown + RIDES_AT_ONCE)}
          />
        )}
      </Sheet>
    </>
  );
}

function ProviderRow({
  provider,
  ...props
}: Pressable & { provider: ListedProvider }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={provider.displayName}
      subtitle={joinDetails(
        ...provider.disciplines.map(disciplineName),
        t('common.credits', { count: provider.critiquePrice }).replace(' ', '\u00a0'),
      )}
      leading={<Avatar name={provider.displayName} uri={smallPhotoUrl(provider)} />}
      {...props}
    />
  );
}

interface ProviderChoicesProps {
  /** The ids of providers to leave out. */
  except: readonly string[];
  onPick: (id: string) => void;
}

export function ProviderChoices({ except, onPick }: ProviderChoicesProps): ReactElement {
  const { t } = useTranslation();
  const providers = useProviders({});
  const offered = providers.data?.filter(({ id }) => !except.includes(id)) ?? [];
  const none = except.length > 0 ? 'noOtherProviders' : 'noProviders';
  return (
    <QueryView compact query={providers}>
      {() => (
        <>
          {offered.length === 0 && !providers.hasNextPage && (
            <EmptyState compact icon="people-outline" title={t(`critiques.request.${none}`)} />
          )}
          {offered.map((provider) => (
            <ProviderRow
              key={provider.id}
              provider={provider}
              onPress={() => onPick(provider.id)}
            />
          ))}
          {providers.hasNextPage && (
            <Button
              variant="plain"
              label={t('common.showMore')}
              busy={providers.isFetchingNextPage}
              onPress={providers.fetchNextPage}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

interface ProviderPickerProps {
  value: ListedProvider;
  except: readonly string[];
  onChange: (providerId: string) => void;
}

export function ProviderPicker({ value, except, onChange }: ProviderPickerProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ProviderRow provider={value} trailing={<Change />} onPress={() => setOpen(true)} />
      <Sheet
        visible={open}
        title={t('critiques.request.pickProvider')}
        onClose={() => setOpen(false)}
      >
        <ProviderChoices
          except={except}
          onPick={(id) => {
            onChange(id);
            setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
