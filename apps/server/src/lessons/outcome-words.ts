import {
  isCharged,
  talkedMinutes,
  whyPriceStands,
  type OutcomeReason,
} from '@railside/domain/lessons';
import { providerEarning } from '@railside/domain/wallet';
import type { Notice } from '../notifications/notify.ts';
import { isTextKey, type TextKey, type Values } from '../texts/translate.ts';
import type { LessonRow } from './tables.ts';

function moneyOf(lesson: LessonRow): TextKey {
  if (lesson.reason === 'taught_late') return 'outcomes.noLongerNoShow';
  return isCharged(lesson) ? 'outcomes.charged' : 'outcomes.released';
}

/** How one side is told a lesson's outcome: what happened, why, and what became of the credits. */
export function outcomeWords(
  lesson: LessonRow,
  reason: OutcomeReason,
  about: Values,
): Notice['text'] {
  const { priceCredits: price, cancelMessage: message } = lesson;
  const minutes = talkedMinutes(lesson);
  const stands = whyPriceStands(lesson);
  const cause = `outcomes.causes.${reason}`;
  const sentences: TextKey[] = ['outcomes.opening'];
  if (lesson.talkedSec > 0)
    sentences.push(minutes > 0 ? 'outcomes.talked' : 'outcomes.talkedBriefly');
  if (isTextKey(cause)) sentences.push(cause);
  if (stands) sentences.push(`outcomes.priceStands.${stands}`);
  sentences.push(moneyOf(lesson));
  if (message) sentences.push('outcomes.message');

  const values = { ...about, minutes, price, earned: providerEarning(price), message };
  return (t) => [
    t(`outcomes.titles.${reason}`, values),
    sentences.map((key) => t(key, values)).join(' '),
  ];
}
