import { MINUTE, SECOND } from '@railside/domain/core';
import { endingCosts } from '@railside/domain/lessons';
import { creditNotice } from '@railside/domain/rooms';
import type { Membership } from './membership';
import type { CallView } from './view';

type LessonView = Pick<
  CallView,
  'secondsToStart' | 'secondsLeft' | 'secondsIn' | 'notice' | 'endingCosts'
>;

/** The part of a call's view that is about the lesson: its time and its credits. */
export function lessonView(
  membership: Membership,
  { waiting, hearingCoach }: { waiting: boolean; hearingCoach: boolean },
): LessonView {
  const { clock, standing } = membership;
  const now = membership.serverNow() ?? 0;
  const secondsUntil = (moment = 0): number => Math.ceil((moment - now) / SECOND);
  const lesson = clock && {
    reason: standing.reason,
    startAt: new Date(clock.startAt),
    durationMin: (clock.endAt - clock.startAt) / MINUTE,
  };
  return {
    secondsToStart: Math.max(0, secondsUntil(clock?.startAt)),
    secondsLeft: clock && secondsUntil(clock.endAt),
    secondsIn: Math.max(0, -secondsUntil(clock?.startAt)),
    notice: creditNotice(standing, waiting),
    endingCosts: lesson !== null && endingCosts(lesson, now, hearingCoach),
  };
}
