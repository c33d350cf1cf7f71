import { MINUTE } from '@railside/domain/core';
import {
  isFinishedFor,
  lessonTimes,
  OUTCOMES,
  talkedMinutes,
  whyPriceStands,
  type Lesson,
  type OutcomeReason,
  type Side,
} from '@railside/domain/lessons';
import { providerEarning } from '@railside/domain/wallet';
import type { ReactElement } from 'react';
import { Notice, Text } from '../../../components';
import { i18n, useTranslation } from '../../../i18n';
import { formatTime } from '../../../i18n/format';
import { credits, otherPerson, useSide } from '../parts/labels';

const MONEY = {
  rider: { captured: 'charged', released: 'returned', refunded: 'refunded' },
  provider: { captured: 'earned', released: 'unpaid', refunded: 'reversed' },
} as const;

const minutes = (count: number): string => i18n.t('lessons.outcome.minutes', { count });

function talkIn(lesson: Lesson): string {
  const count = talkedMinutes(lesson);
  if (count > 0) return i18n.t('lessons.outcome.talked', { minutes: minutes(count) });
  return i18n.t(`lessons.outcome.${lesson.talkedSec > 0 ? 'talkedBriefly' : 'neverTalked'}`);
}

/** What happened, told to one side: its cause, the minutes talked, and why the price stands. */
function account(lesson: Lesson, reason: OutcomeReason, side: Side): string {
  const words = {
    name: otherPerson(lesson, side).name,
    waited: minutes(Math.round(lesson.waitedSec / 60)),
  };
  if (reason === 'given' || reason === 'too_little_given') {
    const why = reason === 'given' ? whyPriceStands(lesson) : 'under_half';
    return `${talkIn(lesson)} ${why ? i18n.t(`lessons.outcome.${side}.${why}`, words) : ''}`.trim();
  }
  const cause = i18n.t(`lessons.outcome.${side}.${reason}`, words);
  return lesson.talkedSec > 0 ? `${cause} ${talkIn(lesson)}` : cause;
}

function afterRefund(lesson: Lesson, side: Side): string | undefined {
  if (lesson.waived)
    return i18n.t(`series.waive.${side}`, { name: otherPerson(lesson, side).name });
  return lesson.talkedSec > 0 ? talkIn(lesson) : undefined;
}

/** What became of the credits, and why. */
export function Outcome(props: { lesson: Lesson; reason: OutcomeReason }): ReactElement {
  const { t } = useTranslation();
  const { lesson, reason } = props;
  const side = useSide();
  const { priceCredits, refunded, cancelMessage, status } = lesson;
  const amount = side === 'rider' ? priceCredits : providerEarning(priceCredits);
  const money = MONEY[side][refunded ? 'refunded' : OUTCOMES[reason].credits];
  const wentWell = status === 'completed' && !refunded;
  return (
    <Notice
      tone={wentWell ? 'good' : 'accent'}
      icon={wentWell ? 'checkmark-circle-outline' : 'information-circle-outline'}
      title={t(`lessons.outcome.${money}`, { credits: credits(amount) })}
      message={refunded ? afterRefund(lesson, side) : account(lesson, reason, side)}
    >
      {!!cancelMessage && <Text>“{cancelMessage}”</Text>}
    </Notice>
  );
}

/** Says why the credits of a lesson that is over have not moved yet. */
export function Unsettled({ lesson, now }: { lesson: Lesson; now: number }): ReactElement | null {
  const { t } = useTranslation();
  const side = useSide();
  const { end } = lessonTimes(lesson);
  if (now >= end + MINUTE) {
    return (
      <Notice
        tone="waiting"
        title={t('lessons.page.awaitingReport')}
        message={t('lessons.page.awaitingReportHint')}
      />
    );
  }
  if (now >= end || !isFinishedFor(lesson, side)) return null;
  return (
    <Notice
      title={lesson.endedBy.includes(side) ? t('lessons.page.youEnded') : undefined}
      message={`${talkIn(lesson)} ${t('lessons.page.settlesAt', { time: formatTime(end) })}`}
    />
  );
}
