import type { ReactElement } from 'react';
import { useScreenAwake } from '../../device/background/keepAwake';
import { useTranslation } from '../../i18n';
import { formatNumber, joinDetails } from '../../i18n/format';
import { Button } from '../controls/Button';
import { Text } from '../display/Text';
import { ProgressBar } from '../feedback/ProgressBar';
import { Column } from '../layout/Layout';
import type { WatchedWork } from './useWatchedWork';

/** Keeps the screen on, since a locked phone would stop the work. */
export function WorkProgress({ work, label }: { work: WatchedWork; label: string }): ReactElement {
  const { t } = useTranslation();
  const share = (work.percent ?? 0) / 100;
  useScreenAwake();
  return (
    <Column gap="sm">
      <Text variant="detail" color="secondary">
        {joinDetails(label, formatNumber(share, { style: 'percent' }))}
      </Text>
      <ProgressBar label={label} value={share} />
      <Button variant="secondary" label={t('common.cancel')} onPress={work.cancel} />
    </Column>
  );
}
