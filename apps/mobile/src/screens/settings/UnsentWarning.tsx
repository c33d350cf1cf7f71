import { SECOND } from '@railside/domain/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useJournalStatus } from '../../api/journal';
import { countUnsentMedia } from '../../api/media';
import { useUnsent } from '../../api/threads';
import { Notice } from '../../components';
import { useUser } from '../../context/session';
import { draftedCritiques } from '../../device/storage/draftFiles';
import { useTranslation } from '../../i18n';
import { joinDetails } from '../../i18n/format';

type Kind = 'changes' | 'files' | 'critiques' | 'messages';

function Warning({ counts }: { counts: [Kind, number][] }): ReactElement | null {
  const { t } = useTranslation();
  const all: [Kind, number][] = [...counts, ['messages', useUnsent().unsent.length]];
  const waiting = joinDetails(
    ...all.map(([kind, count]) => count > 0 && t(`files.unsent.${kind}`, { count })),
  );
  if (!waiting) return null;
  return (
    <Notice
      tone="waiting"
      icon="cloud-offline-outline"
      title={t('files.unsent.title', { waiting })}
      message={t('files.unsent.message')}
    />
  );
}

function useCount(count: (userId: string) => Promise<number>): number {
  const { id } = useUser();
  return (
    useQuery({
      queryKey: ['unsent'],
      queryFn: () => count(id),
      refetchInterval: 2 * SECOND,
      gcTime: 0,
    }).data ?? 0
  );
}

function RiderWarning(): ReactElement {
  const { waiting, problems } = useJournalStatus();
  const files = useCount(countUnsentMedia);
  return (
    <Warning
      counts={[
        ['changes', waiting + problems.length],
        ['files', files],
      ]}
    />
  );
}

function ProviderWarning(): ReactElement {
  const drafts = useCount(async (id) => (await draftedCritiques(id)).length);
  return <Warning counts={[['critiques', drafts]]} />;
}

/** Names what only this device has, and so the server can't hand over. */
export function UnsentWarning(): ReactElement {
  return useUser().role === 'rider' ? <RiderWarning /> : <ProviderWarning />;
}
