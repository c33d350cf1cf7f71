import { DAY } from '@railside/domain/core';
import { isOpenCritique, type Critique } from '@railside/domain/critiques';
import type { ReactElement, ReactNode } from 'react';
import { useCritiques } from '../../api/critiques';
import { useTranslation } from '../../i18n';
import { openTab, useAppNavigation } from '../../navigation/routes';
import { Button } from '../controls/Button';
import { PagedList } from '../layout/PagedList';
import { Section } from '../layout/Section';
import { EmptyState } from '../feedback/States';
import { CritiqueRow } from './CritiqueRow';

const MOST_ON_HOME = 3;
const NEWS_LASTS = 3 * DAY;

/** All of a rider's critiques. It scrolls, so it goes in a `<Screen scroll={false}>`. */
export function CritiqueList({ header }: { header?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <PagedList
      query={useCritiques()}
      header={header}
      keyOf={({ id }) => id}
      renderItem={(critique) => <CritiqueRow critique={critique} />}
      empty={
        <EmptyState
          icon="chatbubble-ellipses-outline"
          title={t('critiques.none')}
          message={t('critiques.noneHint')}
        >
          <Button label={t('critiques.findProvider')} onPress={() => openTab(navigation, 'Find')} />
        </EmptyState>
      }
    />
  );
}

function isCurrent({ status, deliveredAt }: Critique): boolean {
  const justDelivered =
    status === 'delivered' && Date.now() - Date.parse(deliveredAt ?? '') < NEWS_LASTS;
  return justDelivered || isOpenCritique(status);
}

/** Critiques in progress and just delivered, for Home. Nothing, if there are none. */
export function CritiquesSection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const current = useCritiques().data?.filter(isCurrent) ?? [];
  if (current.length === 0) return null;
  return (
    <Section
      title={t('critiques.title')}
      action={{
        label: t('common.seeAll'),
        onPress: () => openTab(navigation, 'Coaching', { view: 'critiques' }),
      }}
    >
      {current.slice(0, MOST_ON_HOME).map((critique) => (
        <CritiqueRow key={critique.id} critique={critique} />
      ))}
    </Section>
  );
}
