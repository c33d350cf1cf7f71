import { useState, type ReactElement } from 'react';
import { toast } from '../../device/ui/toast';
import { useTranslation } from '../../i18n';
import { formatTime, joinDetails } from '../../i18n/format';
import { videoLength, videoText } from '../../i18n/uploadText';
import { canBeTrimmed, mustBeTrimmed } from '../../lib/uploads/lengths';
import type { LocalVideo } from '../../lib/uploads/types';
import { useAppNavigation } from '../../navigation/routes';
import { useRiderUploads } from '../../services/uploads/hooks';
import { IconButton } from '../controls/Button';
import { Text } from '../display/Text';
import { Column, Row } from '../layout/Layout';
import { ListRow } from '../layout/ListRow';
import { Dialog } from '../overlays/Dialog';
import { RideThumbnail } from './RideThumbnail';

/** A video in the tray, with Trim and Remove. Among others, it has a `name` and shows its time. */
export function ClipRow({ video, name }: { video: LocalVideo; name?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { tray } = useRiderUploads();
  const [asking, setAsking] = useState(false);
  const untrimmed = mustBeTrimmed(video);

  function remove(): void {
    setAsking(false);
    tray.discard([video]).catch(toast.error);
  }

  return (
    <Column gap="sm">
      <ListRow
        testID="clip-row"
        thumbnail={<RideThumbnail video={video} />}
        title={name ?? t(untrimmed ? 'clips.trim.needed' : 'media.video.ready')}
        subtitle={
          name && video.filmedAt
            ? joinDetails(formatTime(video.filmedAt), videoLength(video))
            : videoText(video)
        }
        trailing={
          <Row gap="xxs">
            {canBeTrimmed(video) && (
              <IconButton
                icon="cut-outline"
                color={untrimmed ? 'waiting' : 'secondary'}
                label={joinDetails(t('clips.trim.action'), name)}
                onPress={() => navigation.navigate('TrimVideo', { fileId: video.fileId })}
              />
            )}
            <IconButton
              icon="trash-outline"
              color="secondary"
              label={joinDetails(t('media.video.remove'), name)}
              onPress={video.recorded ? () => setAsking(true) : remove}
            />
          </Row>
        }
      />
      {untrimmed && (
        <Text variant="detail" color="waiting">
          {t('media.upload.untrimmed')}
        </Text>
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
    </Column>
  );
}
