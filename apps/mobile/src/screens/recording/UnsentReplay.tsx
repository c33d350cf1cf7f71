import { SECOND } from '@railside/domain/core';
import { useSyncExternalStore, type ReactElement } from 'react';
import { Notice } from '../../components';
import { useTranslation } from '../../i18n';
import { useReplayOutboxes } from '../../services/replays/ReplaysProvider';

/** Tells a coach that some of a lesson's recording is still only on this device. */
export function UnsentReplay({ lessonId }: { lessonId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { state } = useReplayOutboxes().pieces;
  const waitingMs = useSyncExternalStore(state.subscribe, () =>
    state
      .get()
      .unsent.filter((piece) => piece.lessonId === lessonId)
      .reduce((sum, { from, to }) => sum + to - from, 0),
  );
  if (waitingMs === 0) return null;
  const count = Math.ceil(waitingMs / SECOND);
  return <Notice icon="cloud-upload-outline" message={t('recording.coach.sending', { count })} />;
}
