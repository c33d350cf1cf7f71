import type { ReactElement } from 'react';
import { useHorse, useRide } from '../../api/journal';
import { useOfferedVideos, useUploads } from '../../services/uploads/hooks';
import { useTranslation } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import { videoText } from '../../i18n/uploadText';
import type { UploadView } from '../../lib/uploads/types';
import { useAppNavigation } from '../../navigation/routes';
import { ListRow } from '../layout/ListRow';
import { rideTitle } from '../records/labels';
import { RideThumbnail } from './RideThumbnail';
import { UploadStatus } from './UploadStatus';

function UploadRow({ upload }: { upload: UploadView }): ReactElement | null {
  const navigation = useAppNavigation();
  const ride = useRide(upload.rideId);
  const horse = useHorse(ride?.horseId);
  if (!ride) return null;
  return (
    <ListRow
      testID="upload-row"
      thumbnail={<RideThumbnail video={upload.video} />}
      title={joinDetails(horse?.name, rideTitle(ride))}
      trailing={false}
      onPress={() => navigation.navigate('Ride', { rideId: ride.id })}
    >
      <UploadStatus upload={upload} />
    </ListRow>
  );
}

/** Every video that is still only on this device. Nothing, if there is none. */
export function UploadsSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const uploads = useUploads((snapshot) => snapshot.uploads);
  const [held, ...more] = useOfferedVideos();
  return (
    <>
      {held && (
        <ListRow
          thumbnail={<RideThumbnail video={held} />}
          title={
            more.length > 0
              ? t('clips.outing.unsaved', { videos: more.length + 1 })
              : t('media.video.unsaved')
          }
          subtitle={joinDetails(more.length === 0 && videoText(held), t('media.video.unsavedHint'))}
          onPress={() => navigation.navigate('RideForm', { withVideo: true })}
        />
      )}
      {uploads.map((upload) => (
        <UploadRow key={upload.rideId} upload={upload} />
      ))}
    </>
  );
}
