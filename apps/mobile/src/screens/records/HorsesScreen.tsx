import type { ReactElement } from 'react';
import { useHorses, useJournalLoaded, useRemovedHorseRideCount, useRides } from '../../api/journal';
import {
  Button,
  IconButton,
  ListRow,
  LoadingState,
  Row,
  Screen,
  Section,
  Text,
  useIsSelected,
  usePane,
} from '../../components';
import { EmptyJournal } from '../../components/records/EmptyJournal';
import { RideRow, SyncNotice } from '../../components/records';
import { CareDuePill } from '../../components/records/CareDue';
import { HorsePortrait } from '../../components/records/HorsePortrait';
import { horseDetails } from '../../components/records/labels';
import { syncPills } from '../../components/records/SyncNotice';
import { useJournal } from '../../context/journal';
import { useTranslation } from '../../i18n';
import { formatDay } from '../../i18n/format';
import { REMOVED_HORSES } from '../../lib/journal/search';
import type { HorseEntry } from '../../lib/journal/types';
import { useAppNavigation } from '../../navigation/routes';

const RECENT_RIDES = 4;

function HorseRow({ horse }: { horse: HorseEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [last] = useRides(horse.id);
  return (
    <ListRow
      thumbnail={<HorsePortrait horse={horse} />}
      title={horse.name}
      trailing={false}
      selected={useIsSelected('Horse', { horseId: horse.id })}
      subtitle={horseDetails({ ...horse, sex: null, heightCm: null })}
      onPress={() => navigation.navigate('Horse', { horseId: horse.id })}
    >
      {!horse.retired && (
        <Text variant="detail" color="accent">
          {last
            ? t('records.horses.lastRidden', { day: formatDay(last.rideDate) })
            : t('records.horses.neverRidden')}
        </Text>
      )}
      <Row wrap gap="xs">
        <CareDuePill horseId={horse.id} />
        {syncPills(horse)}
      </Row>
    </ListRow>
  );
}

export function HorsesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const journal = useJournal();
  const { wide } = usePane();
  const [horses, rides, loaded] = [useHorses(), useRides(), useJournalLoaded()];
  const retired = horses.filter((horse) => horse.retired);
  const orphans = useRemovedHorseRideCount();
  const addHorse = (): void => navigation.navigate('HorseForm');
  const search = (): void => navigation.navigate('RideSearch');
  const importRides = (): void => navigation.navigate('ImportRides');

  return (
    <Screen
      title={t('records.horses.title')}
      onRefresh={() => journal.sync()}
      actions={
        <>
          <IconButton icon="search-outline" label={t('records.search.title')} onPress={search} />
          <IconButton
            icon="download-outline"
            label={t('records.horses.import')}
            onPress={importRides}
          />
          {horses.length > 0 && (
            <IconButton
              icon="add"
              fill="field"
              label={t('records.horses.add')}
              onPress={addHorse}
            />
          )}
        </>
      }
      footer={
        horses.length > retired.length && (
          <Button
            icon="add"
            // Beside a horse's page, that page's own button is the main one.
            variant={wide ? 'secondary' : 'primary'}
            label={t('records.logRide')}
            onPress={() => navigation.navigate('RideForm')}
          />
        )
      }
    >
      <SyncNotice />
      {horses.length === 0 && !loaded && <LoadingState />}
      {horses.length === 0 && loaded && (
        <EmptyJournal
          compact={rides.length > 0}
          icon="horse"
          title={t('records.horses.empty')}
          message={t('records.horses.emptyHint')}
        >
          <Button icon="add" label={t('records.horses.add')} onPress={addHorse} />
          {rides.length === 0 && (
            <Button variant="plain" label={t('records.horses.importFirst')} onPress={importRides} />
          )}
        </EmptyJournal>
      )}
      {horses.map((horse) => !horse.retired && <HorseRow key={horse.id} horse={horse} />)}
      {horses.length > 0 && (
        <ListRow
          icon="calendar-outline"
          title={t('plans.calendar')}
          subtitle={t('plans.calendarHint')}
          onPress={() => navigation.navigate('Calendar')}
        />
      )}
      {orphans > 0 && (
        <ListRow
          icon="archive-outline"
          iconColor="secondary"
          title={t('records.horseRemoved')}
          subtitle={t('records.horses.removedHint', { count: orphans })}
          onPress={() => navigation.navigate('RideSearch', { horseId: REMOVED_HORSES })}
        />
      )}
      {rides.length > 0 && (
        <Section
          title={t('records.horses.recent')}
          action={{ label: t('common.seeAll'), onPress: search }}
        >
          {rides.slice(0, RECENT_RIDES).map((ride) => (
            <RideRow key={ride.id} ride={ride} />
          ))}
        </Section>
      )}
      {retired.length > 0 && (
        <Section title={t('records.horses.retired')}>
          {retired.map((horse) => (
            <HorseRow key={horse.id} horse={horse} />
          ))}
        </Section>
      )}
    </Screen>
  );
}
