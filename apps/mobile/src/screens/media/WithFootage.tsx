import type { VideoShape } from '@railside/domain/media';
import type { ReactNode } from 'react';
import { useLocalVideo, useVideoLink } from '../../api/media';
import { EmptyState, LoadingState, QueryView } from '../../components';
import type { KnownCloseUp } from '../../components/player';
import { useKeptVideo } from '../../services/uploads/hooks';
import { useTranslation } from '../../i18n';
import type { RideEntry } from '../../lib/journal/types';
import { playsAsTheRide } from '../../lib/uploads/lengths';

/** What `useRidePlayer` plays: a video on the server, or with `uri`, one on this device. */
export interface RideFootage extends VideoShape {
  key: string;
  uri?: string;
}

export function closeUpOf({ playable, closeUp }: RideEntry): KnownCloseUp {
  return playable ? (closeUp ?? 'unasked') : 'unavailable';
}

/** Finds the shape of a video on the server. */
export function WithServerFootage({
  videoKey: key,
  children,
}: Pick<Props, 'children'> & { videoKey: string }): ReactNode {
  return (
    <QueryView query={useVideoLink(key)}>
      {({ video: shape }) => shape && children({ ...shape, key })}
    </QueryView>
  );
}

interface Props {
  ride: RideEntry;
  children: (footage: RideFootage) => ReactNode;
}

/** Finds the ride's video: on this device while it is there, so that it plays with no signal. */
export function WithFootage({ ride, children }: Props): ReactNode {
  const { t } = useTranslation();
  const video = useKeptVideo(ride.id);
  const key = ride.playable ? ride.videoKey : null;
  const local = useLocalVideo(!key && playsAsTheRide(video) ? video : undefined);

  if (key) return <WithServerFootage videoKey={key}>{children}</WithServerFootage>;
  if (local.data) return children({ ...local.data.shape, key: ride.id, uri: local.data.uri });
  if (local.isLoading) return <LoadingState />;
  const state = video || ride.videoKey ? 'notYet' : 'none';
  return (
    <EmptyState
      icon="videocam-outline"
      title={t(`media.player.${state}`)}
      message={t(`media.player.${state}Hint`)}
    />
  );
}
