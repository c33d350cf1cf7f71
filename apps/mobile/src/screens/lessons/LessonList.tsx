import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useLessons } from '../../api/lessons';
import { invalidate } from '../../api/queryClient';
import {
  Button,
  ChipGroup,
  EmptyState,
  PagedList,
  usePageStyle,
  useRefreshControl,
} from '../../components';
import { useTranslation } from '../../i18n';
import { openTab, useAppNavigation } from '../../navigation/routes';
import { LessonCalendar } from './LessonCalendar';
import { DemoLessonButton } from './parts/DemoLessonButton';
import { useSide } from './parts/labels';
import { LessonRow } from './parts/LessonRow';

const VIEWS = ['upcoming', 'past', 'calendar'] as const;
type ListView = (typeof VIEWS)[number];

const refresh = (): Promise<void> => invalidate('lessons');

function NothingBooked(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isRider = useSide() === 'rider';
  return (
    <EmptyState
      icon="headset-outline"
      title={t('lessons.list.noUpcoming')}
      message={t(isRider ? 'lessons.list.noUpcomingRider' : 'lessons.list.noUpcomingProvider')}
    >
      {isRider && (
        <Button label={t('lessons.list.findCoach')} onPress={() => openTab(navigation, 'Find')} />
      )}
    </EmptyState>
  );
}

/** Upcoming lessons, past ones and a calendar. It scrolls, so it goes in a `<Screen scroll={false}>`. */
export function LessonList({ header }: { header?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const page = usePageStyle();
  const refreshControl = useRefreshControl(refresh);
  const [view, setView] = useState<ListView>('upcoming');
  const query = useLessons(view === 'past' ? 'past' : 'upcoming');
  const top = (
    <>
      {header}
      <ChipGroup
        label={t('lessons.title')}
        options={VIEWS.map((value) => ({ value, label: t(`lessons.list.${value}`) }))}
        selected={view}
        onPress={setView}
      />
      {view === 'upcoming' && <DemoLessonButton />}
    </>
  );

  if (view === 'calendar') {
    return (
      <ScrollView contentContainerStyle={page} refreshControl={refreshControl}>
        {top}
        <LessonCalendar />
      </ScrollView>
    );
  }
  return (
    <PagedList
      query={query}
      header={top}
      onRefresh={refresh}
      keyOf={(lesson) => lesson.id}
      renderItem={(lesson, index) => (
        <LessonRow lesson={lesson} next={view === 'upcoming' && index === 0} />
      )}
      empty={
        view === 'upcoming' ? (
          <NothingBooked />
        ) : (
          <EmptyState
            icon="time-outline"
            title={t('lessons.list.noPast')}
            message={t('lessons.list.noPastHint')}
          />
        )
      }
    />
  );
}
