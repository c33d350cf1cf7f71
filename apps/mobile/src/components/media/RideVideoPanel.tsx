import { isVideoFault, NOT_CONVERTED, NOT_CUT } from '@railside/domain/media';
import type { ReactElement, ReactNode } from 'react';
import { uploadOf, useKeptVideo, useUploads } from '../../services/uploads/hooks';
import { useTranslation } from '../../i18n';
import { failureText } from '../../i18n/uploadText';
import type { RideEntry } from '../../lib/journal/types';
import { canRetry } from '../../lib/uploads/errors';
import { playsAsTheRide } from '../../lib/uploads/lengths';
import type { LocalVideo, UploadView } from '../../lib/uploads/types';
import { useAppNavigation } from '../../navigation/routes';
import { makeStyles } from '../../theme';
import { Card, GradientFrame } from '../layout/Card';
import { Column } from '../layout/Layout';
import { Notice } from '../feedback/Notice';
import { ProgressBar } from '../feedback/ProgressBar';
import { LostVideoNotice } from '../records/SyncNotice';
import { Text } from '../display/Text';
import { UploadControls } from './UploadControls';
import { UploadStatus } from './UploadStatus';
import { VideoChooser } from './VideoChooser';
import { VideoPoster } from './VideoPoster';

interface FramedProps {
  ride: RideEntry;
  video?: LocalVideo;
  children?: ReactNode;
}

/** The ride's poster, which opens the player, over whatever there is to say about it. */
function Framed({ ride, video, children }: FramedProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const styles = useStyles();
  return (
    <GradientFrame flush>
      {(ride.playable || playsAsTheRide(video)) && (
        <VideoPoster
          label={t('media.video.play')}
          durationSec={video?.shape?.durationSec ?? ride.durationSec ?? 0}
          thumbnailKey={ride.thumbnailKey}
          video={video}
          onPress={() => navigation.navigate('RidePlayer', { rideId: ride.id })}
        />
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
          message={t(
            playsAsTheRide(video) ? 'media.video.playsOnlyHere' : 'media.video.notConverted',
          )}
        />
      </Framed>
    );
  }
  if ((ride.videoKey ?? video) || (ride.clip && ride.uploadState === 'queued')) {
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
      {fault === NOT_CUT && (
        <Notice tone="fault" icon="alert-circle-outline" message={t('player.cut.failed')} />
      )}
      {ride.uploadState === 'uploading' && (
        <Notice icon="cloud-upload-outline" message={t('media.video.elsewhere')} />
      )}
      <VideoChooser rideId={ride.id} />
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  below: { padding: space.card },
}));
