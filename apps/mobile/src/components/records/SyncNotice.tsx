import type { ReactElement } from 'react';
import { useJournalStatus } from '../../api/journal';
import { i18n, useTranslation } from '../../i18n';
import type { Entry, JournalStatus, RideEntry } from '../../lib/journal/types';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../controls/Button';
import { Notice } from '../feedback/Notice';
import { Pill } from '../display/Pill';
import { Touchable } from '../controls/Touchable';

/** What is yet to sync, if anything is. */
export function unsyncedText({ restoring, waiting, caughtUp }: JournalStatus): string | undefined {
  if (restoring) return i18n.t('sync.restoring');
  if (waiting > 0) return i18n.t('sync.waiting', { count: waiting });
  return caughtUp ? undefined : i18n.t('sync.notDownloaded');
}

/** Says what has not synced. While all is well it draws nothing. */
export function SyncNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const status = useJournalStatus();
  const { phase, problems, clashes, stalled } = status;
  const open = (): void => navigation.navigate('SyncProblems');

  const fault =
    (phase === 'newer_format' && t('sync.newerFormat')) ||
    (phase === 'unreadable' && t('sync.unreadable')) ||
    (problems.length > 0 && t('sync.problems', { count: problems.length })) ||
    (clashes.length > 0 && t('sync.clashes', { count: clashes.length }));
  if (fault) {
    return (
      <Notice tone="waiting" icon="alert-circle-outline" title={fault}>
        <Button small variant="secondary" label={t('sync.review')} onPress={open} />
      </Notice>
    );
  }
  const message = stalled && unsyncedText(status);
  if (!message) return null;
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

/** For a ride with no video: says so if it had one, which a restore of the server lost. */
export function LostVideoNotice({ ride }: { ride: RideEntry }): ReactElement | null {
  const { t } = useTranslation();
  if (!ride.videoLost) return null;
  return <Notice tone="waiting" icon="alert-circle-outline" message={t('sync.videoLost')} />;
}
