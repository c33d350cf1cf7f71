import { SECOND } from '@railside/domain/core';
import { useState, type ReactElement } from 'react';
import { useCritiques, useQueue } from '../../api/critiques';
import { useOwnProfile } from '../../api/providers';
import { EmptyState, PagedList, PageTitle, Screen, Segments } from '../../components';
import { CritiqueRow } from '../../components/critiques';
import { useTranslation } from '../../i18n';
import { useNow } from '../lessons/parts/useNow';
import { ConfirmEmailRow } from '../mail/rows';
import { Standing } from '../providers/Standing';
import { LeftOverDrafts } from './studio/DraftNotices';

const VIEWS = ['open', 'closed'] as const;

export function QueueScreen(): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('open');
  const lists = { open: useQueue(), closed: useCritiques({ state: 'closed' }) };
  const now = useNow(15 * SECOND);
  const profile = useOwnProfile().data?.profile;
  return (
    <Screen scroll={false}>
      <PagedList
        query={lists[view]}
        keyOf={({ id }) => id}
        renderItem={(critique) => <CritiqueRow critique={critique} now={now} />}
        header={
          <>
            <PageTitle title={t('common.tabs.Queue')} />
            <ConfirmEmailRow />
            <LeftOverDrafts />
            <Segments
              label={t('common.tabs.Queue')}
              options={VIEWS.map((value) => ({ value, label: t(`critiques.queue.${value}.tab`) }))}
              value={view}
              onChange={setView}
            />
          </>
        }
        empty={
          view === 'open' && profile?.status === 'suspended' ? (
            <Standing profile={profile} />
          ) : (
            <EmptyState
              icon="film-outline"
              title={t(`critiques.queue.${view}.empty`)}
              message={t(`critiques.queue.${view}.hint`)}
            />
          )
        }
      />
    </Screen>
  );
}
