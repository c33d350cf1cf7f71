import type { Lesson, Side } from '@railside/domain/lessons';
import { CHARGED_NOTICES } from '@railside/domain/rooms';
import { providerEarning } from '@railside/domain/wallet';
import { i18n } from '../../../i18n';
import { formatClock } from '../../../i18n/format';
import { isNearTheEnd, type CallView } from '../../../lib/call/view';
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

interface Words {
  headline: string;
  detail: string;
}

/** What has become of the credits, or will if nobody comes, as this side is told it. */
export function noticeWords(
  { notice }: CallView,
  lesson: Lesson,
  side: Side,
): (Words & { credits: string }) | null {
  if (!notice) return null;
  const rider = side === 'rider';
  const count = rider ? lesson.priceCredits : providerEarning(lesson.priceCredits);
  const outcome = CHARGED_NOTICES.includes(notice) ? 'charged' : 'free';
  const credits = i18n.t('common.credits', { count });
  return {
    credits: i18n.t(`call.notice.${side}.${outcome}`, { credits }),
    headline: i18n.t(`call.notice.${side}.${notice}.headline`),
    detail: i18n.t(`call.notice.${side}.${notice}.detail`, {
      name: rider ? lesson.providerName : lesson.riderName,
      credits,
    }),
  };
}

/** Why nobody else is in the room. */
function absence(view: CallView): 'waiting' | 'hungUp' | 'finished' {
  if (!view.otherFinished) return 'waiting';
  return isNearTheEnd(view) ? 'finished' : 'hungUp';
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
export function riderStanding(view: CallView, lesson: Lesson): Standing {
  const coach = lesson.providerName;
  const notice = noticeWords(view, lesson, 'rider');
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
      return notice
        ? { ...notice, color: 'fault', quiet: false }
        : standing('accent', absence(view));
    case 'reconnecting':
      return standing('waiting', 'reconnecting');
    case 'ended':
      return standing('fault', 'ended');
    case 'live':
      if (view.muted) return standing('fault', 'muted');
      return view.voiceOnly ? standing('accent', 'voiceOnly') : standing('good', 'live');
  }
}

type RiderState =
  | 'connecting'
  | 'waiting'
  | 'hungUp'
  | 'finished'
  | 'reconnecting'
  | 'ended'
  | 'muted'
  | 'voiceOnly'
  | 'live';

function coachState(view: CallView) {
  const { phase, camera } = view;
  if (phase === 'lobby' || phase === 'joining') return 'connecting';
  if (phase === 'waiting') return absence(view);
  if (phase !== 'live') return phase;
  if (!camera) return 'noCamera';
  if (camera.paused) return 'paused';
  return camera.picture === 'off' ? 'voiceOnly' : null;
}

/** Why the coach can't see the rider, or null where they can. */
export function coachStanding(
  view: CallView,
  lesson: Lesson,
): (Words & { color: ColorName }) | null {
  const notice = view.phase === 'waiting' && noticeWords(view, lesson, 'provider');
  if (notice) return { ...notice, color: 'waiting' };
  const state = coachState(view);
  // Each reason for a missing picture otherwise says that the rider can still hear.
  const unheard = view.phase === 'live' && view[view.voiceSeat]?.interrupted;
  return (
    state && {
      color: state === 'reconnecting' ? 'waiting' : 'ink',
      headline: i18n.t(`call.coach.${state}.headline`, { rider: lesson.riderName }),
      detail: i18n.t(unheard ? 'call.coach.interrupted' : `call.coach.${state}.detail`),
    }
  );
}
