import { mediaApi } from '@railside/domain/media';
import type { ReactElement } from 'react';
import { useRouteQuery } from '../../api/hooks';
import { useTranslation } from '../../i18n';
import { errorMessage } from '../../i18n/errors';
import { formatSize } from '../../i18n/uploadText';
import { Column } from '../layout/Layout';
import { ProgressBar } from '../feedback/ProgressBar';
import { Text } from '../display/Text';

const NEARLY_FULL = 0.9;

/** How much of the account's storage is in use, and how to get more. */
export function StorageMeter(): ReactElement {
  const { t } = useTranslation();
  const { data, error } = useRouteQuery('rides', mediaApi.storage, {}, { staleTime: 0 });
  const label = t('media.storage.title');
  if (!data) {
    return error ? (
      <Text variant="detail" color="secondary">
        {errorMessage(error)}
      </Text>
    ) : (
      <ProgressBar label={label} />
    );
  }
  const { usedBytes, limitBytes, limitWithCreditsBytes } = data;
  const share = usedBytes < limitBytes ? usedBytes / limitBytes : 1;
  return (
    <Column gap="sm">
      <Text>
        {t('media.storage.used', { used: formatSize(usedBytes), limit: formatSize(limitBytes) })}
      </Text>
      <ProgressBar label={label} value={share} color={share < NEARLY_FULL ? 'accent' : 'waiting'} />
      {limitWithCreditsBytes > limitBytes && (
        <Text variant="detail" color="secondary">
          {t('media.storage.withCredits', { limit: formatSize(limitWithCreditsBytes) })}
        </Text>
      )}
    </Column>
  );
}
