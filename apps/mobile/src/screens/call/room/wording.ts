import { i18n } from '../../../i18n';
import { formatClock } from '../../../i18n/format';
import type { CallView } from '../../../lib/call/view';
import type { ColorName } from '../../../theme';

/** To the second, for a coach who is pacing the lesson. */
export function exactTimeLeft({ secondsToStart, secondsLeft }: CallView): string | null {
  if (secondsLeft === null) return null;
  if (secondsToStart > 0)
    return i18n.t('call.time.startsIn', { time: formatClock(secondsToStart) });
  const time = formatClock(Math.abs(secondsLeft));
  return i18n.t(secondsLeft < 0 ? 'call.time.over' : 'call.time.left', { time });
}

/** In whole minutes, to be taken in at a glance from the saddle. */
export function roughTimeLeft({ secondsToStart, secondsLeft }: CallView): string | null {
  if (secondsLeft === null) return null;
  if (secondsLeft <= 0) return i18n.t('call.time.up');
  const time = i18n.t('call.time.minutes', {
    minutes: Math.ceil((secondsToStart || secondsLeft) / 60),
  });
  return i18n.t(secondsToStart > 0 ? 'call.time.startsIn' : 'call.time.left', { time });
}

export interface Standing {
  /** A colour carries further than any word. */
  color: ColorName;
  headline: string;
  detail: string | null;
  /** All is well, and the picture should be left clear. */
  quiet: boolean;
}

/** The one thing that a rider most needs to know about the call. */
export function riderStanding(view: CallView, coach: string): Standing {
  const time = roughTimeLeft(view);
  const standing = (color: ColorName, key: RiderState): Standing => ({
    color,
    headline: i18n.t(`call.rider.${key}.headline`),
    detail: [i18n.t(`call.rider.${key}.detail`, { coach }), time].filter(Boolean).join(' · '),
    quiet: key === 'live',
  });
  switch (view.phase) {
    case 'lobby':
    case 'joining':
    case 'connecting':
      return standing('accent', 'connecting');
    case 'waiting':
      return standing('accent', view.otherFinished ? 'finished' : 'waiting');
    case 'reconnecting':
      return standing('waiting', 'reconnecting');
    case 'ended':
      return standing('fault', 'ended');
    case 'live':
      if (view.muted && view.hasVoice) return standing('fault', 'muted');
      return view.voiceOnly ? standing('accent', 'voiceOnly') : standing('good', 'live');
  }
}

type RiderState =
  'connecting' | 'waiting' | 'finished' | 'reconnecting' | 'ended' | 'muted' | 'voiceOnly' | 'live';

/** Why the coach can't see the rider, or null where they can. */
export function coachState({
  phase,
  camera,
  otherFinished,
}: CallView):
  | 'connecting'
  | 'waiting'
  | 'finished'
  | 'reconnecting'
  | 'ended'
  | 'noCamera'
  | 'paused'
  | 'voiceOnly'
  | null {
  if (phase === 'lobby' || phase === 'joining') return 'connecting';
  if (phase === 'waiting' && otherFinished) return 'finished';
  if (phase !== 'live') return phase;
  if (!camera) return 'noCamera';
  if (camera.paused) return 'paused';
  return camera.picture === 'off' ? 'voiceOnly' : null;
}
