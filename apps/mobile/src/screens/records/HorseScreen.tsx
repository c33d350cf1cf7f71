import { careStatus, weekWorkload } from '@railside/domain/records';
import { useMemo, useState, type ReactElement } from 'react';
import { useCare, useChecklist, useHorse, useRides } from '../../api/journal';
import { useLessons } from '../../api/lessons';
import {
  Button,
  Column,
  EmptyState,
  Entrance,
  IconButton,
  ListRow,
  Screen,
  Segments,
  Text,
} from '../../components';
import { SyncNotice } from '../../components/records';
import { KeptTextNotice } from '../../components/records/KeptTextNotice';
import { workloadText } from '../../components/records/labels';
import { useToday } from '../../components/records/useToday';
import { useTranslation } from '../../i18n';
import { joinDetails, calendarDate } from '../../i18n/format';
import { openItems } from '../../lib/journal/coaching';
import { TIMELINE_PAGE, timelineOf } from '../../lib/journal/timeline';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { LessonRow } from '../lessons/parts/LessonRow';
import { SharingRow } from '../students/journal/SharingRow';
import { EntryList } from './EntryList';
import { JournalCalendar, PlanButton } from './calendar/JournalCalendar';
import { MissingRecord } from './gates';
import { CareTab } from './horse/CareTab';
import { HorseHero } from './horse/HorseHero';
import { MissingPhoto } from './horse/MissingPhoto';
import { TrendsTab } from './horse/TrendsTab';

const TABS = ['timeline', 'calendar', 'trends', 'care'] as const;

function TimelineHead({ horseId }: { horseId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [rides, today] = [useRides(horseId), useToday()];
  const items = openItems(useChecklist(), horseId);
  const lesson = useLessons().data?.find((upcoming) => upcoming.horseId === horseId);
  return (
    <>
      {lesson && <LessonRow lesson={lesson} />}
      <ListRow
        icon="flag-outline"
        title={items[0]?.text ?? t('records.checklist.title')}
        subtitle={
          items.length > 0
            ? t('records.checklist.open', { count: items.length })
            : t('records.checklist.addLabel')
        }
        onPress={() => navigation.navigate('Checklist', { horseId })}
      />
      <SharingRow horseId={horseId} />
      {rides.length > 0 ? (
        <Text variant="label" color="secondary">
          {joinDetails(t('records.thisWeek'), workloadText(weekWorkload(rides, today, today)))}
        </Text>
      ) : (
        <EmptyState
          compact
          icon="horse"
          title={t('records.horse.noRides')}
          message={t('records.horse.noRidesHint')}
        />
      )}
    </>
  );
}

export function HorseScreen({ route, navigation }: ScreenProps<'Horse'>): ReactElement {
  const { horseId } = route.params;
  const tab = TABS.find((each) => each === route.params.tab) ?? 'timeline';
  const { t } = useTranslation();
  const [horse, rides, care] = [useHorse(horseId), useRides(horseId), useCare(horseId)];
  const [shown, setShown] = useState(TIMELINE_PAGE);
  const [date, setDate] = useState(calendarDate);
  const timeline = useMemo(() => timelineOf(rides, care, shown), [rides, care, shown]);
  if (!horse) return <MissingRecord />;

  // Appointments stand under Coming up, and are history only once they are done.
  const history = care.filter((entry) => careStatus(entry) === 'done');
  const entries = { timeline, care: history, calendar: [], trends: [] }[tab];
  const addCare = (): void => navigation.navigate('CareForm', { horseId });
  const logRide = (): void => navigation.navigate('RideForm', { horseId });
  return (
    <Screen
      scroll={false}
      title={t('records.horses.title')}
      actions={
        <>
          <IconButton
            icon="search-outline"
            label={t('records.search.title')}
            onPress={() => navigation.navigate('RideSearch', { horseId })}
          />
          <IconButton
            icon="create-outline"
            label={t('records.horse.edit')}
            onPress={() => navigation.navigate('HorseForm', { horseId })}
          />
        </>
      }
      footer={
        (tab === 'care' && <Button icon="add" label={t('records.care.add')} onPress={addCare} />) ||
        (tab === 'calendar' && !horse.retired && <PlanButton horseId={horseId} date={date} />) ||
        (tab === 'timeline' && !horse.retired && (
          <Button icon="add" label={t('records.logRide')} onPress={logRide} />
        ))
      }
    >
      <EntryList
        hideHorse
        entries={entries}
        onEndReached={() => entries.length === shown && setShown(shown + TIMELINE_PAGE)}
        header={
          <>
            <Entrance lit>
              <HorseHero horse={horse} />
            </Entrance>
            <Entrance lit order={1}>
              <Column>
                <SyncNotice />
                <KeptTextNotice entry={horse} />
                <MissingPhoto horse={horse} />
                <Segments
                  label={t('records.horse.sections')}
                  options={TABS.map((value) => ({
                    value,
                    label: t(`records.horse.tabs.${value}`),
                  }))}
                  value={tab}
                  onChange={(next) => navigation.setParams({ tab: next })}
                />
                {tab === 'timeline' && <TimelineHead horseId={horseId} />}
                {tab === 'calendar' && (
                  <JournalCalendar horseId={horseId} date={date} onSelect={setDate} />
                )}
                {tab === 'trends' && <TrendsTab horseId={horseId} />}
                {tab === 'care' && <CareTab horse={horse} />}
              </Column>
            </Entrance>
          </>
        }
      />
    </Screen>
  );
}
