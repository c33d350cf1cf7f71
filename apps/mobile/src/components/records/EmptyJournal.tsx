import type { ComponentProps, ReactElement } from 'react';
import { useJournalValue } from '../../api/journal';
import { useTranslation } from '../../i18n';
import { EmptyState } from '../feedback/States';

/** An empty list of records. Until the journal has been downloaded, it does not say there are none. */
export function EmptyJournal(props: ComponentProps<typeof EmptyState>): ReactElement {
  const { t } = useTranslation();
  const caughtUp = useJournalValue(({ status }) => status.caughtUp);
  if (caughtUp) return <EmptyState {...props} />;
  return (
    <EmptyState
      {...props}
      icon="cloud-offline-outline"
      title={t('sync.notLoaded')}
      message={t('sync.notLoadedHint')}
    />
  );
}
