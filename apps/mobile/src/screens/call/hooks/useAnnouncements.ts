import type { Seat } from '@railside/domain/lessons';
import { useEffect, useEffectEvent } from 'react';
import { say } from '../../../device/speech';
import { currentLocale, i18n } from '../../../i18n';
import type { Call } from '../../../lib/call/call';
import { Announcer } from '../../../lib/call/cues';
import type { Ending } from '../../../lib/call/view';

/**
 * Speaks what happens to the call. It listens to the call and not to renders, which a locked phone
 * may put off. `onEnded` waits for the last words: it closes the audio session that carries them.
 */
export function useAnnouncements(
  call: Call | null,
  seat: Seat,
  onEnded: (ending: Ending) => void,
): void {
  const finish = useEffectEvent(onEnded);
  useEffect(() => {
    if (!call) return;
    const announcer = new Announcer(seat, call.view);
    let mounted = true;
    const unsubscribe = call.subscribe(() => {
      const { view } = call;
      const phrases = announcer
        .cuesFor(view)
        .map((cue) => say(i18n.t(`call.say.${cue}`), currentLocale()));
      const { ending } = view;
      if (ending) void Promise.all(phrases).then(() => mounted && finish(ending));
    });
    return () => {
      mounted = false;
      unsubscribe();
    };
  }, [call, seat]);
}
