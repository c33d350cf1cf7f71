import type { ReactElement } from 'react';
import { useRiderUploads } from '../../services/uploads/hooks';
import { toast } from '../../device/ui/toast';
import { useTranslation } from '../../i18n';
import type { LooseFile } from '../../lib/uploads/intake';
import { mustBeTrimmed } from '../../lib/uploads/lengths';
import { MAX_CLIPS_TOGETHER } from '../../lib/uploads/tray';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../controls/Button';
import { Column, Row } from '../layout/Layout';
import { Text } from '../display/Text';
import { usePicking } from './usePicking';

/** Picks or records a video. With a `rideId` it starts uploading; without, one or more wait in the tray. */
export function VideoChooser({ rideId }: { rideId?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const uploads = useRiderUploads();

  async function take(file: LooseFile, ...more: LooseFile[]): Promise<void> {
    if (more.length > 0) {
      return uploads.takeTogether([file, ...more]).catch((error: unknown) => {
        // The videos that were taken have replaced this chooser, and its notice.
        if (uploads.tray.all().length > 0) toast.error(error);
        throw error;
      });
    }
    const video = await uploads.take(file, { recorded: false, rideId });
    // A form that is being saved is about to close. Its ride then asks for the trim.
    if (mustBeTrimmed(video) && navigation.isFocused() && !uploads.attaching) {
      navigation.navigate('TrimVideo', { fileId: video.fileId });
    }
  }

  const { pick, busy, notice } = usePicking('video', take, rideId ? 1 : MAX_CLIPS_TOGETHER);
  const hint = rideId ? 'media.video.limits' : 'clips.outing.hint';
  return (
    <Column gap="sm">
      {notice}
      <Row wrap gap="sm" align="stretch">
        <Button
          grow
          variant="secondary"
          icon="film-outline"
          label={t('media.video.choose')}
          busy={busy}
          onPress={() => uploads.expect(pick())}
        />
        <Button
          grow
          variant="secondary"
          icon="videocam-outline"
          label={t('media.video.record')}
          disabled={busy}
          onPress={() => navigation.navigate('RecordRide', { rideId })}
        />
      </Row>
      <Text variant="detail" color="secondary" aria-live="polite">
        {t(busy ? 'media.video.fetching' : hint)}
      </Text>
    </Column>
  );
}
