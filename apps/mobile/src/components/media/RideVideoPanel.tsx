import { isVideoFault, NOT_CONVERTED } from '@railside/domain/media';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { uploadOf, useKeptVideo, useUploads } from '../../services/uploads/hooks';
import { useTranslation } from '../../i18n';
import { formatClock } from '../../i18n/format';
import { failureText } from '../../i18n/uploadText';
import type { RideEntry } from '../../lib/journal/types';
import { canRetry } from '../../lib/uploads/errors';
import type { LocalVideo, UploadView } from '../../lib/uploads/types';
import { useAppNavigation } from '../../navigation/routes';
import { makeStyles, useTheme } from '../../theme';
import { Card, GradientFrame } from '../layout/Card';
import { Icon } from '../display/Icon';
import { Column } from '../layout/Layout';
import { Notice } from '../feedback/Notice';
import { ProgressBar } from '../feedback/ProgressBar';
import { LostVideoNotice } from '../records/SyncNotice';
import { Text } from '../display/Text';
import { Touchable } from '../controls/Touchable';
import { RideThumbnail } from './RideThumbnail';
import { UploadControls } from './UploadControls';
import { UploadStatus } from './UploadStatus';
import { VideoChooser } from './VideoChooser';

interface FramedProps {
  ride: RideEntry;
  video?: LocalVideo;
  children?: ReactNode;
}

/** The ride's poster, which opens the player, over whatever there is to say about it. */
function Framed({ ride, video, children }: FramedProps): ReactElement {
  const { t } = useTranslation();
  const { size } = useTheme();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const seconds = video?.shape?.durationSec ?? ride.durationSec ?? 0;
  const length = formatClock(Math.round(seconds));
  return (
    <GradientFrame flush>
      {(ride.playable || !!video?.shape) && (
        <Touchable
          aria-label={`${t('media.video.play')}, ${length}`}
          style={styles.poster}
          onPress={() => navigation.navigate('RidePlayer', { rideId: ride.id })}
        >
          <RideThumbnail thumbnailKey={ride.thumbnailKey} video={video} />
          <View style={styles.play}>
            <Icon name="play" color="ink" size={size.iconLarge} />
          </View>
          <View style={styles.length}>
            <Text variant="caption">{length}</Text>
          </View>
        </Touchable>
      )}
      {!!children && <Column style={styles.below}>{children}</Column>}
    </GradientFrame>
  );
}

function Sending({ ride, upload }: { ride: RideEntry; upload: UploadView }): ReactElement {
  const { phase } = upload;
  const unusable = phase.name === 'failed' && !canRetry(phase.cause);
  return (
    <Framed ride={ride} video={upload.video}>
      <Column gap="sm">
        <UploadStatus upload={upload} />
      </Column>
      {unusable && !ride.videoKey && <VideoChooser rideId={ride.id} />}
      <UploadControls upload={upload} />
    </Framed>
  );
}

/** A ride's video in whatever state it is: missing, on its way, being prepared, or ready to play. */
export function RideVideoPanel({ ride }: { ride: RideEntry }): ReactElement {
  const { t } = useTranslation();
  const upload = useUploads((queue) => uploadOf(queue, ride.id));
  const video = useKeptVideo(ride.id);
  if (upload) return <Sending ride={ride} upload={upload} />;
  if (ride.playable) return <Framed ride={ride} />;
  if (ride.uploadFault === NOT_CONVERTED) {
    return (
      <Framed ride={ride} video={video}>
        <Notice
          tone="waiting"
          icon="hourglass-outline"
          message={t(video?.shape ? 'media.video.playsOnlyHere' : 'media.video.notConverted')}
        />
      </Framed>
    );
  }
  if (ride.videoKey ?? video) {
    return (
      <Framed ride={ride} video={video}>
        <Text variant="row">{t('media.video.processing')}</Text>
        <ProgressBar label={t('media.video.processing')} />
      </Framed>
    );
  }
  const fault = ride.uploadFault ?? '';
  return (
    <Card>
      <Text variant="row">{t('media.video.add')}</Text>
      <LostVideoNotice ride={ride} />
      {isVideoFault(fault) && (
        <Notice tone="fault" icon="alert-circle-outline" message={failureText(fault)} />
      )}
      {ride.uploadState === 'uploading' && (
        <Notice icon="cloud-upload-outline" message={t('media.video.elsewhere')} />
      )}
      <VideoChooser rideId={ride.id} />
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  poster: { aspectRatio: 16 / 9, backgroundColor: colors.panel },
  // In a corner, because the horse is in the middle.
  play: {
    position: 'absolute',
    left: space.gap,
    bottom: space.gap,
    width: size.button,
    height: size.button,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
  length: {
    position: 'absolute',
    right: space.gap,
    bottom: space.gap,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.sm,
    backgroundColor: colors.overlay,
  },
  below: { padding: space.card },
}));
