import type { ReactElement } from 'react';
import { useHorses, useJournalLoaded, useRides } from '../../api/journal';
import { invalidate } from '../../api/queryClient';
import {
  Button,
  Column,
  Columns,
  Entrance,
  ListRow,
  Row,
  Screen,
  Section,
  usePane,
} from '../../components';
import { EmptyJournal } from '../../components/records/EmptyJournal';
import { CritiquesSection } from '../../components/critiques';
import { UploadsSection } from '../../components/media';
import { CareDueSection, RideRow, SyncNotice, WorkOnNextSection } from '../../components/records';
import { useJournal } from '../../context/journal';
import { useTranslation } from '../../i18n';
import { openTab, useAppNavigation } from '../../navigation/routes';
import { NextLessonSection } from '../lessons';
import { ConfirmEmailRow } from '../mail/rows';
import { TodaySection } from './TodaySection';

/** The latest ride, and the step after it. With these, Home is never bare. */
function LatestRide(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [ride] = useRides();
  if (!ride) return null;
  return (
    <Section title={t('home.latestRide')}>
      <RideRow ride={ride} />
      <ListRow
        icon="search-outline"
        title={t('home.findCoach')}
        subtitle={t('home.findCoachHint')}
        onPress={() => openTab(navigation, 'Find')}
      />
    </Section>
  );
}

function MainActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasHorses = useHorses().length > 0;
  const loaded = useJournalLoaded();
  return hasHorses || !loaded ? (
    <Row gap="sm" align="stretch">
      <Button
        grow
        icon="cloud-upload-outline"
        label={t('home.uploadRide')}
        onPress={() => navigation.navigate('RideForm', { withVideo: true })}
      />
      <Button
        grow
        variant="secondary"
        label={t('home.logRide')}
        onPress={() => navigation.navigate('RideForm')}
      />
    </Row>
  ) : (
    <EmptyJournal icon="horse" title={t('home.firstHorse')} message={t('home.firstHorseHint')}>
      <Button label={t('home.addHorse')} onPress={() => navigation.navigate('HorseForm')} />
      <Button
        variant="secondary"
        label={t('home.importRides')}
        onPress={() => navigation.navigate('ImportRides')}
      />
    </EmptyJournal>
  );
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { wide } = usePane();
  const journal = useJournal();
  // Until there is a ride, a second column would be empty.
  const hasRides = useRides().length > 0;
  const refresh = (): Promise<unknown> =>
    Promise.all([journal.sync(), invalidate('wallet', 'lessons', 'critiques')]);
  return (
    <Screen
      width={hasRides ? 'wide' : 'column'}
      title={wide ? t('common.tabs.Home') : undefined}
      onRefresh={refresh}
    >
      <Columns>
        <Entrance lit>
          <Column>
            <SyncNotice />
            <NextLessonSection>
              <ConfirmEmailRow />
              <MainActions />
              <UploadsSection />
              <TodaySection />
            </NextLessonSection>
            <CritiquesSection />
          </Column>
        </Entrance>
        <Entrance lit order={1}>
          <Column>
            <CareDueSection />
            <WorkOnNextSection />
            <LatestRide />
          </Column>
        </Entrance>
      </Columns>
    </Screen>
  );
}
