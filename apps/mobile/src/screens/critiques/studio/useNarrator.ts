import { systemTimers as timers } from '@railside/client/player';
import { useCallback, useEffect, useMemo } from 'react';
import { useOnLeaving } from '../../../components/player/hooks';
import { useUser } from '../../../context/session';
import { newId } from '../../../device/system/ids';
import { createVoiceRecorder } from '../../../device/media/voiceRecorder';
import type { Draft } from '../../../lib/narration/draft';
import { Narrator } from '../../../lib/narration/narrator';
import type { RidePlayer } from '../../../lib/player/ridePlayer';

/** Records over `player` into `draft`. Leaving, in any way, saves what has been said. */
export function useNarrator(critiqueId: string, draft: Draft, player: RidePlayer): Narrator {
  const { id: userId } = useUser();
  const narrator = useMemo(
    () =>
      new Narrator({
        draft,
        player,
        recorder: createVoiceRecorder({ userId, critiqueId }),
        timers,
        newId,
      }),
    [userId, critiqueId, draft, player],
  );
  useOnLeaving(useCallback(() => narrator.interrupt(), [narrator]));
  useEffect(() => () => void narrator.close(), [narrator]);
  return narrator;
}
