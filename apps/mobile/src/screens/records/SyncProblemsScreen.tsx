import type { AnyFields } from '@railside/domain/records';
import type { ReactElement } from 'react';
import { useEntry, useJournalStatus } from '../../api/journal';
import { Button, Card, Column, EmptyState, Pill, Row, Screen, Text } from '../../components';
import { fieldName } from '../../components/records/labels';
import { useWrite } from '../../components/records/useWrite';
import { useJournal } from '../../context/JournalContext';
import { i18n, useTranslation } from '../../i18n';
import { errorMessage } from '../../i18n/errors';
import { formatDate, joinDetails } from '../../i18n/format';
import { ApiError } from '../../lib/apiError';
import type { OutboxItem, Problem } from '../../lib/journal/types';
import { useAppNavigation } from '../../navigation/routes';

const READABLE = [
  'name',
  'title',
  'text',
  'note',
  'notes',
  'cautions',
  'breed',
  'level',
  'minutes',
  'feel',
];

/** "Ride · Tue, Jan 5" */
function subjectOf({ change, before }: OutboxItem): string {
  const fields: AnyFields = { ...before, ...change.fields };
  const [name, date] = [fields.name, fields.rideDate ?? fields.careDate];
  return joinDetails(
    i18n.t(`records.kinds.${change.kind}`),
    typeof name === 'string' && name,
    typeof date === 'string' && formatDate(date),
  );
}

function ProblemCard({ problem }: { problem: Problem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { write } = useWrite();
  const { change, rejection } = problem;
  const current = useEntry(change.kind, change.recordId);
  const typed = Object.entries(change.fields ?? {}).filter(
    ([name, value]) => value && READABLE.includes(name),
  );
  const retryLabel =
    (rejection.code === 'ride_changed' && t('sync.deleteAnyway')) ||
    (change.deleted || current ? t('common.retry') : t('sync.saveAsNew'));
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="row">{subjectOf(problem)}</Text>
        <Pill tone="waiting" label={t(change.deleted ? 'sync.notDeleted' : 'sync.notSaved')} />
      </Row>
      <Text color="secondary">
        {errorMessage(new ApiError(409, rejection.code, rejection.message, rejection.details))}
      </Text>
      {typed.map(([name, value]) => (
        <Column key={name} gap="xxs">
          <Text variant="caption" color="secondary">
            {fieldName(name)}
          </Text>
          <Text selectable>{String(value)}</Text>
        </Column>
      ))}
      {current?.kind === 'ride' && (
        <Button
          small
          variant="secondary"
          label={t('sync.open')}
          onPress={() => navigation.navigate('Ride', { rideId: current.id })}
        />
      )}
      <Row wrap gap="sm">
        <Button
          small
          grow
          variant={change.deleted ? 'danger' : 'primary'}
          label={retryLabel}
          onPress={() => write((journal) => journal.retry(problem))}
        />
        <Button
          small
          grow
          variant="secondary"
          label={t(change.deleted ? 'sync.keepRide' : 'sync.discard')}
          onPress={() => write((journal) => journal.discard(problem))}
        />
      </Row>
    </Card>
  );
}

export function SyncProblemsScreen(): ReactElement {
  const { t } = useTranslation();
  const journal = useJournal();
  const { problems, waiting, syncing, caughtUp } = useJournalStatus();
  const sync = (): Promise<void> => journal.sync();
  return (
    <Screen title={t('sync.title')} onRefresh={sync}>
      {problems.map((problem) => (
        <ProblemCard key={problem.change.id} problem={problem} />
      ))}
      {waiting > 0 || !caughtUp ? (
        <EmptyState
          compact={problems.length > 0}
          icon="cloud-offline-outline"
          title={t('sync.unsynced')}
          message={waiting > 0 ? t('sync.waiting', { count: waiting }) : t('sync.notDownloaded')}
        >
          <Button variant="secondary" label={t('sync.now')} busy={syncing} onPress={sync} />
        </EmptyState>
      ) : (
        problems.length === 0 && (
          <EmptyState
            icon="cloud-done-outline"
            title={t('sync.done')}
            message={t('sync.doneHint')}
          />
        )
      )}
    </Screen>
  );
}
