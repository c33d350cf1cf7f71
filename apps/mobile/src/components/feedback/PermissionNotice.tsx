import type { ReactElement } from 'react';
import { openSystemSettings } from '../../device/system/systemSettings';
import { useTranslation } from '../../i18n';
import { Button } from '../controls/Button';
import { Notice } from './Notice';
import { Text } from '../display/Text';

interface Props {
  permission: 'camera' | 'microphone' | 'cameraAndMicrophone' | 'library' | 'notifications';
  /** What cannot be done without it. */
  reason: string;
  onRetry?: () => unknown;
}

/** Explains a denied permission, and leads to where it can be granted. */
export function PermissionNotice({ permission, reason, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="waiting"
      icon="lock-closed-outline"
      title={t(`common.permission.${permission}`)}
      message={reason}
    >
      {openSystemSettings ? (
        <Button small label={t('common.permission.openSettings')} onPress={openSystemSettings} />
      ) : (
        <Text variant="detail">{t('common.permission.inBrowser')}</Text>
      )}
      {onRetry && <Button small variant="secondary" label={t('common.retry')} onPress={onRetry} />}
    </Notice>
  );
}
