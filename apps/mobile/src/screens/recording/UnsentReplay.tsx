import { SECOND } from '@railside/domain/core';
import type { ReactElement } from 'react';
import { Notice } from '../../components';
import { useEngineState } from '../../components/player';
import { useTranslation } from '../../i18n';
import { formatClock } from '../../i18n/format';
import { useReplayOutboxes } from '../../services/replays/ReplaysProvider';

/** Tells a coach that some of a lesson's recording is still only on this device. */
export function UnsentReplay({ lessonId }: { lessonId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { state } = useReplayOutboxes().pieces;
  const waitingMs = useEngineState(state, ({ unsent }) =>
    unsent
      .filter((piece) => piece.lessonId === lessonId)
      .reduce((sum, { from, to }) => sum + to - from, 0),
  );
  if (waitingMs === 0) return null;
  const length = formatClock(Math.ceil(waitingMs / SECOND));
  return <Notice icon="cloud-upload-outline" message={t('recording.coach.sending', { length })} />;
}
