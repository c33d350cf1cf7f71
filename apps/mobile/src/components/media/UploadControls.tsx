import { useState, type ReactElement } from 'react';
import { useRiderUploads } from '../../services/uploads/hooks';
import { useTranslation } from '../../i18n';
import { canRetry } from '../../lib/uploads/errors';
import type { UploadView } from '../../lib/uploads/types';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../controls/Button';
import { Dialog } from '../overlays/Dialog';
import { Row } from '../layout/Layout';
import { toast } from '../../device/ui/toast';

export function UploadControls({ upload }: { upload: UploadView }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { queue } = useRiderUploads();
  const [asking, setAsking] = useState(false);
  const { rideId, phase } = upload;
  const stopped = phase.name === 'paused' || phase.name === 'failed';

  function cancel(): Promise<void> {
    setAsking(false);
    return queue.cancel(rideId).catch(toast.error);
  }

  return (
    <Row wrap gap="sm">
      {phase.name === 'waiting' && phase.on === 'wifi' && (
        <Button
          small
          grow
          label={t('media.upload.useCellular')}
          onPress={() => queue.setWifiOnly(false).catch(toast.error)}
        />
      )}
      {phase.name === 'untrimmed' && (
        <Button
          small
          grow
          icon="cut-outline"
          label={t('clips.trim.action')}
          onPress={() => navigation.navigate('TrimVideo', { fileId: upload.video.fileId })}
        />
      )}
      {!stopped && phase.name !== 'untrimmed' && (
        <Button
          small
          grow
          variant="secondary"
          icon="pause"
          label={t('media.upload.pause')}
          onPress={() => queue.pause(rideId).catch(toast.error)}
        />
      )}
      {stopped && (phase.name !== 'failed' || canRetry(phase.cause)) && (
        <Button
          small
          grow
          icon={phase.name === 'failed' ? 'refresh' : 'cloud-upload-outline'}
          label={t(phase.name === 'failed' ? 'common.retry' : 'media.upload.resume')}
          onPress={() => queue.resume(rideId).catch(toast.error)}
        />
      )}
      <Button
        small
        grow
        variant="plainDanger"
        label={t('media.upload.cancel')}
        onPress={() => setAsking(true)}
      />
      <Dialog
        destructive
        visible={asking}
        title={t('media.upload.cancelTitle')}
        message={t('media.upload.cancelMessage')}
        confirmLabel={t('media.video.remove')}
        cancelLabel={t('media.upload.keep')}
        onConfirm={cancel}
        onClose={() => setAsking(false)}
      />
    </Row>
  );
}
