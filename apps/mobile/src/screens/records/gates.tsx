import type { RecordKind } from '@railside/domain/records';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useEntry, useJournalLoaded, useJournalValue } from '../../api/journal';
import { Button, EmptyState, LoadingState, Screen } from '../../components';
import { useJournal } from '../../context/journal';
import { useTranslation } from '../../i18n';
import type { Entry } from '../../lib/journal/types';
import { openTab, useAppNavigation } from '../../navigation/routes';

/** Shows a screen once the journal has been read from storage, or says why it can't be. */
export function withJournal<Props extends object>(
  Content: ComponentType<Props>,
): ComponentType<Props> {
  return function JournalScreen(props: Props): ReactElement {
    const { t } = useTranslation();
    const journal = useJournal();
    const phase = useJournalValue(({ status }) => status.phase);
    if (phase === 'ready') return <Content {...props} />;
    return (
      <Screen>
        {phase === 'opening' && <LoadingState />}
        {phase === 'newer_format' && (
          <EmptyState
            icon="arrow-up-circle-outline"
            title={t('sync.newerFormat')}
            message={t('sync.newerFormatHint')}
          />
        )}
        {phase === 'unreadable' && (
          <EmptyState
            icon="alert-circle-outline"
            title={t('sync.unreadable')}
            message={t('sync.unreadableHint')}
          >
            <Button label={t('common.retry')} onPress={() => journal.open()} />
          </EmptyState>
        )}
      </Screen>
    );
  };
}

export function MissingRecord(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const loaded = useJournalLoaded();
  const syncing = useJournalValue(({ status }) => status.syncing && !status.stalled);
  return (
    <Screen>
      {syncing || !loaded ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="search-outline"
          title={t('records.missing')}
          message={t('records.missingHint')}
        >
          <Button
            variant="secondary"
            label={t('records.horses.title')}
            onPress={() => openTab(navigation, 'Horses')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

/**
 * A record as it was when its form opened. Saving against this, and not against whatever has synced
 * in since, is what lets the server tell which text the rider never saw.
 */
export function useEntryAsOpened<K extends RecordKind>(kind: K, id?: string): Entry<K> | undefined {
  const entry = useEntry(kind, id);
  const [opened, setOpened] = useState(entry);
  if (entry && opened?.id !== id) setOpened(entry);
  return opened?.id === id ? opened : undefined;
}
