import { isOpenCritique } from '@railside/domain/critiques';
import { mustBeCut } from '@railside/domain/media';
import { typeOfRide } from '@railside/domain/records';
import type { ReactElement } from 'react';
import { useHorse, useRide } from '../../api/journal';
import {
  Button,
  Column,
  IconButton,
  ListRow,
  Pill,
  Row,
  Screen,
  Section,
  Text,
} from '../../components';
import { RideVideoPanel, ShareVideoButton } from '../../components/media';
import { KeptTextNotice } from '../../components/records/KeptTextNotice';
import { horseLabel, rideTitle, rideTypeName } from '../../components/records/labels';
import { syncPills } from '../../components/records/SyncNotice';
import { useJournal } from '../../context/journal';
import { useTranslation } from '../../i18n';
import { formatFullDate } from '../../i18n/format';
import { critiquesOf, isUnderCritique } from '../../lib/journal/coaching';
import type { RideEntry } from '../../lib/journal/types';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { RideSplits } from '../stopwatch/Splits';
import { RideAttachments } from './attachments/Attachments';
import { MissingRecord } from './gates';
import { DeleteButton } from './DeleteButton';
import { Outing } from './ride/Outing';
import { RideFigures, RideWork } from './ride/RideFacts';
import { DeleteReplay, RideMarks } from './ride/RideReplay';

function Coaching({ ride }: { ride: RideEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { lessonId } = ride;
  return (
    <>
      {!!lessonId && (
        <ListRow
          icon="headset-outline"
          iconColor="lesson"
          title={t('records.checklist.openLesson')}
          subtitle={t('records.ride.lessonHint')}
          onPress={() => navigation.navigate('Lesson', { lessonId })}
        />
      )}
      {critiquesOf(ride).map(({ id: critiqueId, status, providerName }) => {
        const open = isOpenCritique(status);
        return (
          <ListRow
            key={critiqueId}
            icon="videocam-outline"
            iconColor={open ? 'waiting' : 'good'}
            title={t(open ? 'records.ride.critiqueOpen' : 'records.ride.critiqueReady')}
            subtitle={providerName}
            onPress={() => navigation.navigate('Critique', { critiqueId })}
          />
        );
      })}
    </>
  );
}

export function RideScreen({ route, navigation }: ScreenProps<'Ride'>): ReactElement {
  const { rideId } = route.params;
  const { t } = useTranslation();
  const journal = useJournal();
  const ride = useRide(rideId);
  const horse = useHorse(ride?.horseId);
  if (!ride) return <MissingRecord />;

  const edit = (): void => navigation.navigate('RideForm', { rideId });
  const [title, type] = [rideTitle(ride), rideTypeName(typeOfRide(ride))];
  const underCritique = isUnderCritique(ride);
  const inParts = mustBeCut(ride);
  return (
    <Screen
      title={horseLabel(ride.horseId, horse)}
      actions={
        <>
          <ShareVideoButton ride={ride} />
          <IconButton icon="create-outline" label={t('records.ride.edit')} onPress={edit} />
        </>
      }
      onRefresh={() => journal.sync()}
      footer={
        ride.uploadState === 'uploaded' &&
        !ride.uploadFault &&
        !underCritique && (
          <Button
            label={t(inParts ? 'player.cut.forCritique' : 'records.ride.requestCritique')}
            onPress={() => navigation.navigate(inParts ? 'CutRide' : 'RequestCritique', { rideId })}
          />
        )
      }
    >
      <Column gap="xs">
        <Text variant="title">{title}</Text>
        <Row wrap gap="sm">
          <Text color="secondary">{formatFullDate(ride.rideDate)}</Text>
          {!title.startsWith(type) && <Pill label={type} />}
          {syncPills(ride)}
        </Row>
      </Column>
      <KeptTextNotice entry={ride} />
      <RideVideoPanel ride={ride} />
      <RideMarks ride={ride} />
      <Coaching ride={ride} />
      <RideFigures ride={ride} onEdit={edit} />
      <RideSplits ride={ride} />
      {ride.note ? (
        <Section title={t('records.fields.note')}>
          <Text selectable>{ride.note}</Text>
        </Section>
      ) : (
        <Button
          variant="secondary"
          icon="create-outline"
          label={t('records.ride.addNote')}
          onPress={edit}
        />
      )}
      <RideWork ride={ride} />
      <RideAttachments ride={ride} />
      <Outing ride={ride} />
      <Column grow justify="flex-end">
        <DeleteReplay ride={ride} />
        {underCritique ? (
          <Text variant="detail" color="secondary" center>
            {t('sync.errors.ride_in_use')}
          </Text>
        ) : (
          <DeleteButton entry={ride} onDeleted={navigation.goBack} />
        )}
      </Column>
    </Screen>
  );
}
