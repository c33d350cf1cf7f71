import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useLessons } from '../../api/lessons';
import { invalidate } from '../../api/queryClient';
import { useSeriesList } from '../../api/series';
import {
  Button,
  ChipGroup,
  Column,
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
import { SeriesRow } from './series/rows';
import { OpenProposals, WaitingWeeks } from './series/sections';

const VIEWS = ['upcoming', 'standing', 'past', 'calendar'] as const;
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

/** Upcoming, standing and past lessons, and a calendar. It scrolls, so it goes in a `<Screen scroll={false}>`. */
export function LessonList({ header }: { header?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const isRider = useSide() === 'rider';
  const page = usePageStyle();
  const refreshControl = useRefreshControl(refresh);
  const standing = useSeriesList().data?.map((one) => <SeriesRow key={one.id} series={one} />);
  const views = VIEWS.filter((one) => one !== 'standing' || standing?.length);
  const [chosen, setView] = useState<ListView>('upcoming');
  const view = views.includes(chosen) ? chosen : 'upcoming';
  const query = useLessons(view === 'past' ? 'past' : 'upcoming');
  const top = (
    <>
      {header}
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <ChipGroup
          label={t('lessons.title')}
          options={views.map((value) => ({ value, label: t(`lessons.list.${value}`) }))}
          selected={view}
          onPress={setView}
        />
      </ScrollView>
      {view === 'upcoming' && <DemoLessonButton />}
      {view === 'upcoming' && isRider && <WaitingWeeks />}
      {view === 'upcoming' && isRider && <OpenProposals />}
    </>
  );

  if (view === 'calendar' || view === 'standing') {
    return (
      <ScrollView contentContainerStyle={page} refreshControl={refreshControl}>
        {top}
        {view === 'calendar' ? <LessonCalendar /> : standing}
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
          <Column>{standing?.length ? standing : <NothingBooked />}</Column>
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
