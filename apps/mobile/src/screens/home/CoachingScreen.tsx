import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PageTitle, Screen, Segments } from '../../components';
import { CritiqueList } from '../../components/critiques';
import { useTranslation } from '../../i18n';
import type { TabParams } from '../../navigation/routes';
import { LessonList } from '../lessons';

const VIEWS = ['lessons', 'critiques'] as const;

export function CoachingScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<TabParams, 'Coaching'>>();
  const view = useRoute<RouteProp<TabParams, 'Coaching'>>().params?.view ?? 'lessons';
  const title = t('common.tabs.Coaching');
  const header = (
    <>
      <PageTitle title={title} />
      <Segments
        label={title}
        options={VIEWS.map((value) => ({ value, label: t(`home.${value}`) }))}
        value={view}
        onChange={(next) => navigation.setParams({ view: next })}
      />
    </>
  );
  return (
    <Screen scroll={false}>
      {view === 'critiques' ? <CritiqueList header={header} /> : <LessonList header={header} />}
    </Screen>
  );
}
