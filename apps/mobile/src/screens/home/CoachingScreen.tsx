import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { use, type ReactElement } from 'react';
import { PageTitle, Screen, Segments } from '../../components';
import { CritiqueList } from '../../components/critiques';
import { DeskContext } from '../../components/layout/panes';
import { useTranslation } from '../../i18n';
import type { TabParams } from '../../navigation/routes';
import { LessonList } from '../lessons';
import { MyCoaches } from '../students/MyCoaches';

const VIEWS = ['lessons', 'critiques'] as const;

export function CoachingScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<TabParams, 'Coaching'>>();
  const chosen = useRoute<RouteProp<TabParams, 'Coaching'>>().params?.view;
  const { selection } = use(DeskContext);
  const view = chosen ?? (selection?.name === 'Critique' ? 'critiques' : 'lessons');
  const title = t('common.tabs.Coaching');
  const header = (
    <>
      <PageTitle title={title} />
      <MyCoaches />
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
