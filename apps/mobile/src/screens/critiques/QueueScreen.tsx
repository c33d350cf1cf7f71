import { SECOND } from '@railside/domain/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useCritiques, useQueue } from '../../api/critiques';
import { removeClosedDrafts } from '../../api/drafts';
import { EmptyState, PagedList, PageTitle, Screen, Segments } from '../../components';
import { CritiqueRow } from '../../components/critiques';
import { useUser } from '../../context/session';
import { useTranslation } from '../../i18n';
import { useNow } from '../lessons/parts/useNow';

const VIEWS = ['open', 'closed'] as const;

export function QueueScreen(): ReactElement {
  const { t } = useTranslation();
  const { id: userId } = useUser();
  const [view, setView] = useState<(typeof VIEWS)[number]>('open');
  const lists = { open: useQueue(), closed: useCritiques({ state: 'closed' }) };
  const now = useNow(15 * SECOND);
  useEffect(() => void removeClosedDrafts(userId).catch(console.warn), [userId]);
  return (
    <Screen scroll={false}>
      <PagedList
        query={lists[view]}
        keyOf={({ id }) => id}
        renderItem={(critique) => <CritiqueRow critique={critique} now={now} />}
        header={
          <>
            <PageTitle title={t('common.tabs.Queue')} />
            <Segments
              label={t('common.tabs.Queue')}
              options={VIEWS.map((value) => ({ value, label: t(`critiques.queue.${value}.tab`) }))}
              value={view}
              onChange={setView}
            />
          </>
        }
        empty={
          <EmptyState
            icon="film-outline"
            title={t(`critiques.queue.${view}.empty`)}
            message={t(`critiques.queue.${view}.hint`)}
          />
        }
      />
    </Screen>
  );
}
