import type { ReactElement } from 'react';
import { useJournalStatus } from '../../api/journal';
import { i18n, useTranslation } from '../../i18n';
import type { Entry } from '../../lib/journal/types';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Pill } from '../Pill';
import { Touchable } from '../Touchable';

/** Says what has not synced. While all is well it draws nothing. */
export function SyncNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { phase, problems, stalled, waiting, caughtUp } = useJournalStatus();
  const open = (): void => navigation.navigate('SyncProblems');

  const fault =
    (phase === 'newer_format' && t('sync.newerFormat')) ||
    (phase === 'unreadable' && t('sync.unreadable')) ||
    (problems.length > 0 && t('sync.problems', { count: problems.length }));
  if (fault) {
    return (
      <Notice tone="waiting" icon="alert-circle-outline" title={fault}>
        <Button small variant="secondary" label={t('sync.review')} onPress={open} />
      </Notice>
    );
  }
  if (!stalled || (waiting === 0 && caughtUp)) return null;
  const message = waiting > 0 ? t('sync.waiting', { count: waiting }) : t('sync.notDownloaded');
  return (
    <Touchable onPress={open}>
      <Notice tone="neutral" icon="cloud-offline-outline" message={message} />
    </Touchable>
  );
}

/** One record's sync state, as pills. Null when there is nothing to say. */
export function syncPills({ unsynced, keptText }: Entry): ReactElement | null {
  if (unsynced.length === 0 && !keptText?.length) return null;
  return (
    <>
      {unsynced.length > 0 && <Pill tone="neutral" label={i18n.t('sync.unsynced')} />}
      {!!keptText?.length && <Pill tone="waiting" label={i18n.t('sync.kept.pill')} />}
    </>
  );
}
