import { OUTCOMES, type Lesson, type OutcomeReason } from '@railside/domain/lessons';
import { providerEarning } from '@railside/domain/wallet';
import type { ReactElement } from 'react';
import { Notice, Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { credits, useSide } from '../parts/labels';

const MONEY = {
  rider: { captured: 'charged', released: 'returned', refunded: 'refunded' },
  provider: { captured: 'earned', released: 'unpaid', refunded: 'reversed' },
} as const;

/** What became of the credits, and why, in the same words for both people. */
export function Outcome({
  lesson,
  reason,
}: {
  lesson: Lesson;
  reason: OutcomeReason;
}): ReactElement {
  const { t } = useTranslation();
  const side = useSide();
  const { priceCredits, refunded, cancelMessage } = lesson;
  const amount = side === 'rider' ? priceCredits : providerEarning(priceCredits);
  const money = MONEY[side][refunded ? 'refunded' : OUTCOMES[reason].credits];
  return (
    <Notice
      tone={reason === 'given' ? 'good' : 'accent'}
      icon={reason === 'given' ? 'checkmark-circle-outline' : 'information-circle-outline'}
      title={t(`lessons.outcome.${money}`, { credits: credits(amount) })}
      message={t(`lessons.outcome.${reason}`, {
        rider: lesson.riderName,
        provider: lesson.providerName,
        given: Math.floor((lesson.givenSec ?? 0) / 60),
        booked: lesson.durationMin,
      })}
    >
      {!!cancelMessage && <Text>“{cancelMessage}”</Text>}
    </Notice>
  );
}
