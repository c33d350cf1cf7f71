import { useCallback, useEffect, useMemo } from 'react';
import { useOnLeaving } from '../../../components/player/hooks';
import { newId } from '../../../device/ids';
import { createVoiceRecorder } from '../../../device/voiceRecorder';
import type { Draft } from '../../../lib/narration/draft';
import { Narrator } from '../../../lib/narration/narrator';
import type { RidePlayer } from '../../../lib/player/ridePlayer';
import { systemTimers as timers } from '../../../lib/player/ticker';

/** Records over `player` into `draft`. Leaving, in any way, saves what has been said. */
export function useNarrator(draft: Draft, player: RidePlayer): Narrator {
  const narrator = useMemo(
    () => new Narrator({ draft, player, recorder: createVoiceRecorder(), timers, newId }),
    [draft, player],
  );
  useOnLeaving(useCallback(() => narrator.interrupt(), [narrator]));
  useEffect(() => () => void narrator.close(), [narrator]);
  return narrator;
}
