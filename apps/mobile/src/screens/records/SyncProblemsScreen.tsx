import { ApiError } from '@railside/client/api';
import {
  isBlank,
  keptOf,
  keptValue,
  type AnyFields,
  type RecordKind,
} from '@railside/domain/records';
import { useState, type ReactElement } from 'react';
import { useEntry, useJournalStatus, useJournalValue } from '../../api/journal';
import {
  Button,
  Card,
  Column,
  Dialog,
  EmptyState,
  Pill,
  Row,
  Screen,
  Section,
  Text,
} from '../../components';
import { fieldLabel, FieldValue } from '../../components/records/FieldValue';
import { KeptTextNotice } from '../../components/records/KeptTextNotice';
import { unsyncedText } from '../../components/records/SyncNotice';
import { useWrite } from '../../components/records/useWrite';
import { useJournal } from '../../context/journal';
import { i18n, useTranslation } from '../../i18n';
import { errorMessage } from '../../i18n/errors';
import { formatClock, formatDate, joinDetails } from '../../i18n/format';
import type { Entry, Problem } from '../../lib/journal/types';
import { useAppNavigation } from '../../navigation/routes';
import { useDeletionWarning } from './useDeletionWarning';

/** No rider types these. */
const UNLISTED = ['createdAt', 'keptText', 'rideId', 'careId', 'format'];

/** "Ride · Juniper · Tue, Jan 5". A bookmark is named by its time and its ride. */
function useRecordName(kind: RecordKind, fields: AnyFields): string {
  return useJournalValue((journal) => {
    const about: AnyFields = journal.get('ride', String(fields.rideId)) ?? fields;
    const name = about.name ?? journal.get('horse', String(about.horseId))?.name;
    const date = about.rideDate ?? about.careDate ?? about.planDate;
    return joinDetails(
      i18n.t(`records.kinds.${kind}`),
      typeof fields.atSec === 'number' && formatClock(fields.atSec),
      typeof name === 'string' && name,
      typeof date === 'string' && formatDate(date),
    );
  });
}

/** All that a change would have saved. A blank is news only where it clears a value. */
function ChangedValues({ problem: { change, before } }: { problem: Problem }): ReactElement {
  const { kind, fields = {} } = change;
  const values = [
    ...Object.entries(fields),
    ...keptOf({ fields }).map((kept) => [kept.field, keptValue(kept)] as const),
  ].filter(([field, value]) => !UNLISTED.includes(field) && (before ?? !isBlank(value)));
  return (
    <>
      {values.map(([field, value], index) => (
        <Column key={index} gap="xxs">
          <Text variant="caption" color="secondary">
            {fieldLabel(field)}
          </Text>
          <FieldValue kind={kind} field={field} value={value} />
        </Column>
      ))}
    </>
  );
}

function ProblemCard({ problem }: { problem: Problem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { write, busy } = useWrite();
  const [asking, setAsking] = useState(false);
  const { change, before, rejection } = problem;
  const current = useEntry(change.kind, change.recordId);
  const record = useRecordName(change.kind, { ...before, ...current, ...change.fields });
  const warning = useDeletionWarning(current);
  const retry = (): Promise<void> => write((journal) => journal.retry(problem));
  const discard = (): Promise<void> => write((journal) => journal.discard(problem));
  const fileIsGone = change.kind === 'attachment' && rejection.code === 'record_deleted';
  const ask = (): void => setAsking(true);

  // One of each card's two choices destroys something, and that one asks first.
  const question = change.deleted
    ? {
        title: t('sync.deleteTitle'),
        message: warning,
        confirmLabel: t('common.delete'),
        onConfirm: retry,
      }
    : {
        title: t('sync.discardTitle'),
        message: t('sync.discardMessage'),
        confirmLabel: t('sync.discardConfirm'),
        onConfirm: discard,
      };
  return (
    <Card testID="sync-problem">
      <Row wrap justify="space-between">
        <Text variant="row">{record}</Text>
        <Pill tone="waiting" label={t(change.deleted ? 'sync.notDeleted' : 'sync.notSaved')} />
      </Row>
      <Text color="secondary">
        {errorMessage(new ApiError(409, rejection.code, rejection.message, rejection.details))}
      </Text>
      <ChangedValues problem={problem} />
      {current?.kind === 'ride' && (
        <Button
          small
          variant="secondary"
          label={t('sync.open')}
          onPress={() => navigation.navigate('Ride', { rideId: current.id })}
        />
      )}
      {change.deleted ? (
        <Row wrap gap="sm">
          <Button
            small
            grow
            variant="plainDanger"
            label={t(rejection.code === 'ride_in_use' ? 'common.retry' : 'sync.deleteAnyway')}
            onPress={ask}
          />
          <Button small grow label={t('sync.keepRide')} onPress={discard} />
        </Row>
      ) : (
        <Row wrap gap="sm">
          {!fileIsGone && (
            <Button
              small
              grow
              label={t(current ? 'common.retry' : 'sync.saveAsNew')}
              onPress={retry}
            />
          )}
          <Button small grow variant="secondary" label={t('sync.discard')} onPress={ask} />
        </Row>
      )}
      <Dialog
        destructive
        visible={asking}
        busy={busy}
        onClose={() => setAsking(false)}
        {...question}
      >
        <Text variant="row" center>
          {record}
        </Text>
      </Dialog>
    </Card>
  );
}

function Clash({ entry }: { entry: Entry }): ReactElement {
  return (
    <Section title={useRecordName(entry.kind, entry)}>
      <KeptTextNotice entry={entry} />
    </Section>
  );
}

export function SyncProblemsScreen(): ReactElement {
  const { t } = useTranslation();
  const journal = useJournal();
  const status = useJournalStatus();
  const { problems, clashes, syncing } = status;
  const needsRider = problems.length + clashes.length > 0;
  const unsynced = unsyncedText(status);
  const sync = (): Promise<void> => journal.sync();
  return (
    <Screen title={t('sync.title')} onRefresh={sync}>
      {problems.map((problem) => (
        <ProblemCard key={problem.change.id} problem={problem} />
      ))}
      {clashes.map((entry) => (
        <Clash key={entry.id} entry={entry} />
      ))}
      {!!unsynced && (
        <EmptyState
          compact={needsRider}
          icon="cloud-offline-outline"
          title={t('sync.unsynced')}
          message={unsynced}
        >
          <Button variant="secondary" label={t('sync.now')} busy={syncing} onPress={sync} />
        </EmptyState>
      )}
      {!unsynced && !needsRider && (
        <EmptyState icon="cloud-done-outline" title={t('sync.done')} message={t('sync.doneHint')} />
      )}
    </Screen>
  );
}
