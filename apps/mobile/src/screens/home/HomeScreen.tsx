import type { ReactElement } from 'react';
import { useHorses, useJournalLoaded } from '../../api/journal';
import { invalidate } from '../../api/queryClient';
import { Button, EmptyState, Row, Screen } from '../../components';
import { CritiquesSection } from '../../components/critiques';
import { UploadsSection } from '../../components/media';
import { CareDueSection, SyncNotice, WorkOnNextSection } from '../../components/records';
import { useJournal } from '../../context/JournalContext';
import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { NextLessonSection } from '../lessons';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const journal = useJournal();
  const hasHorses = useHorses().length > 0;
  const loaded = useJournalLoaded();
  const refresh = (): Promise<unknown> =>
    Promise.all([journal.sync(), invalidate('wallet', 'lessons', 'critiques')]);
  return (
    <Screen onRefresh={refresh}>
      <SyncNotice />
      <NextLessonSection />
      {hasHorses || !loaded ? (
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
        <EmptyState icon="horse" title={t('home.firstHorse')} message={t('home.firstHorseHint')}>
          <Button label={t('home.addHorse')} onPress={() => navigation.navigate('HorseForm')} />
          <Button
            variant="secondary"
            label={t('home.importRides')}
            onPress={() => navigation.navigate('ImportRides')}
          />
        </EmptyState>
      )}
      <UploadsSection />
      <CritiquesSection />
      <CareDueSection />
      <WorkOnNextSection />
    </Screen>
  );
}
