import type { ReactElement } from 'react';
import { useRiderUploads, useUploads } from '../../services/uploads/hooks';
import { useTranslation } from '../../i18n';
import { Section } from '../layout/Section';
import { SwitchRow } from '../controls/SwitchRow';
import { Text } from '../display/Text';
import { toast } from '../../device/ui/toast';
import { StorageMeter } from './StorageMeter';

export function UploadSettings(): ReactElement {
  const { t } = useTranslation();
  const { queue } = useRiderUploads();
  const wifiOnly = useUploads((snapshot) => snapshot.wifiOnly);
  return (
    <>
      <Section title={t('media.settings.title')}>
        <SwitchRow
          label={t('media.settings.wifiOnly')}
          hint={t('media.settings.wifiOnlyHint')}
          value={wifiOnly}
          onChange={(value) => void queue.setWifiOnly(value).catch(toast.error)}
        />
      </Section>
      <Section title={t('media.storage.title')}>
        <StorageMeter />
        <Text variant="detail" color="secondary">
          {t('media.storage.hint')}
        </Text>
      </Section>
    </>
  );
}
