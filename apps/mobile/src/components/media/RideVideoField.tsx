import { useEffect, useState, type ReactElement } from 'react';
import { useHeldVideo, useRiderUploads } from '../../services/uploads/hooks';
import { useTranslation } from '../../i18n';
import { videoText } from '../../i18n/uploadText';
import { IconButton } from '../controls/Button';
import { Dialog } from '../overlays/Dialog';
import { Field } from '../forms/Field';
import { ListRow } from '../layout/ListRow';
import { toast } from '../../device/ui/toast';
import { RideThumbnail } from './RideThumbnail';
import { VideoChooser } from './VideoChooser';

/** The video of a ride that is being logged. Saving the form calls `attach` with the new ride. */
export function RideVideoField(): ReactElement {
  const { t } = useTranslation();
  const { tray } = useRiderUploads();
  const held = useHeldVideo();
  const [asking, setAsking] = useState(false);

  // A picked video is still in the library. A recording stays, and Home offers it again.
  useEffect(
    () => () => {
      if (tray.state.get().held?.recorded === false) tray.discard().catch(console.warn);
    },
    [tray],
  );

  function remove(): void {
    setAsking(false);
    tray.discard().catch(toast.error);
  }

  return (
    <Field optional label={t('media.video.label')}>
      {held ? (
        <ListRow
          thumbnail={<RideThumbnail video={held} />}
          title={t('media.video.ready')}
          subtitle={videoText(held)}
          trailing={
            <IconButton
              icon="trash-outline"
              color="secondary"
              label={t('media.video.remove')}
              onPress={held.recorded ? () => setAsking(true) : remove}
            />
          }
        />
      ) : (
        <VideoChooser />
      )}
      <Dialog
        destructive
        visible={asking}
        title={t('media.video.removeTitle')}
        message={t('media.video.removeMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={remove}
        onClose={() => setAsking(false)}
      />
    </Field>
  );
}
