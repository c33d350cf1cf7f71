import { sideOfSeat, type Lesson, type Seat } from '@railside/domain/lessons';
import { useEffect, useEffectEvent } from 'react';
import { say } from '../../../device/call/speech';
import { currentLocale, i18n } from '../../../i18n';
import type { Call } from '../../../lib/call/call';
import { Announcer, type Cue } from '../../../lib/call/cues';
import type { CallView } from '../../../lib/call/view';
import { noticeWords } from '../room/wording';

interface Options {
  lesson: Lesson;
  seat: Seat;
  /** Waits for the last words: it closes the audio session that carries them. */
  onEnded: (last: CallView) => void;
}

/** Speaks what happens to the call. It listens to the call and not to renders, which a locked phone may put off. */
export function useAnnouncements(call: Call | null, { lesson, seat, onEnded }: Options): void {
  const finish = useEffectEvent(onEnded);
  const wordsFor = useEffectEvent((cue: Cue, view: CallView): string =>
    cue === 'notice'
      ? (noticeWords(view, lesson, sideOfSeat(seat))?.detail ?? '')
      : i18n.t(`call.say.${cue}`),
  );
  useEffect(() => {
    if (!call) return;
    const announcer = new Announcer(seat, call.view);
    let mounted = true;
    const unsubscribe = call.subscribe(() => {
      const { view } = call;
      const phrases = announcer
        .cuesFor(view)
        .map((cue) => say(wordsFor(cue, view), currentLocale()));
      if (view.ending) void Promise.all(phrases).then(() => mounted && finish(view));
    });
    return () => {
      mounted = false;
      unsubscribe();
    };
  }, [call, seat]);
}
