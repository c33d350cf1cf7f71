import type { ReactElement } from 'react';
import { useRiderUploads } from '../../services/uploads/hooks';
import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../controls/Button';
import { Column, Row } from '../layout/Layout';
import { Text } from '../display/Text';
import { usePicking } from './usePicking';

/** Picks or records a video. With a `rideId` it starts uploading; without, it waits in the tray. */
export function VideoChooser({ rideId }: { rideId?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const uploads = useRiderUploads();
  const { pick, busy, notice } = usePicking('video', (file) =>
    uploads.take(file, { recorded: false, rideId }),
  );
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
        {t(busy ? 'media.video.fetching' : 'media.video.limits')}
      </Text>
    </Column>
  );
}
