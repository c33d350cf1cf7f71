import type { Language } from '@railside/domain/core';
import { OUTCOMES, reminderId, type OutcomeReason, type Side } from '@railside/domain/lessons';
import { providerEarning } from '@railside/domain/wallet';
import { userById } from '../accounts/users.ts';
import { notify } from '../notifications/notify.ts';
import type { Context } from '../platform/context.ts';
import type { LessonRow } from './tables.ts';

type Words = Record<Language, string>;

const TITLES = {
  reminder: { en: 'Your lesson starts soon', es: 'Tu clase empieza pronto' },
  waiting: { en: 'They are waiting in the room', es: 'Te esperan en la sala' },
  refunded: { en: 'Lesson refunded', es: 'Clase reembolsada' },
  provider_cancelled: { en: 'Lesson cancelled by the coach', es: 'El entrenador canceló la clase' },
  rider_cancelled: { en: 'Lesson cancelled by the rider', es: 'El jinete canceló la clase' },
  rider_cancelled_late: { en: 'Lesson cancelled late', es: 'Clase cancelada con poca antelación' },
  server_down: { en: 'Lesson lost to our outage', es: 'Clase perdida por una caída nuestra' },
  provider_absent: { en: 'The coach did not join', es: 'El entrenador no se conectó' },
  rider_absent: { en: 'The rider did not join', es: 'El jinete no se conectó' },
  rider_absent_provider_left: { en: 'The rider did not join', es: 'El jinete no se conectó' },
  given: { en: 'Lesson completed', es: 'Clase completada' },
  too_little_given: { en: 'Lesson cut short', es: 'Clase interrumpida' },
} satisfies Record<OutcomeReason, Words> & Record<string, Words>;

/** Tells one side something about a lesson, naming the other person and the lesson's time. */
export async function tell(
  ctx: Context,
  lesson: LessonRow,
  side: Side,
  news: keyof typeof TITLES,
  more: Words = { en: '', es: '' },
): Promise<void> {
  const [reader, other] =
    side === 'rider' ? [lesson.riderId, lesson.providerId] : [lesson.providerId, lesson.riderId];
  const { displayName } = await userById(ctx, other);
  await notify(ctx, reader, {
    data: {
      kind: 'lesson',
      id: lesson.id,
      ...(news === 'reminder' && { once: reminderId(lesson) }),
    },
    text: (when) => ({
      en: [TITLES[news].en, `With ${displayName}, ${when(lesson.startAt)}. ${more.en}`.trim()],
      es: [TITLES[news].es, `Con ${displayName}, ${when(lesson.startAt)}. ${more.es}`.trim()],
    }),
  });
}

export async function tellOutcome(
  ctx: Context,
  lesson: LessonRow,
  reason: OutcomeReason,
): Promise<void> {
  const price = lesson.priceCredits;
  const earned = providerEarning(price);
  const money: Record<Side, Words> =
    OUTCOMES[reason].credits === 'captured'
      ? {
          rider: { en: `Credits charged: ${price}.`, es: `Créditos cobrados: ${price}.` },
          provider: { en: `Credits earned: ${earned}.`, es: `Créditos ganados: ${earned}.` },
        }
      : {
          rider: { en: `Credits returned: ${price}.`, es: `Créditos devueltos: ${price}.` },
          provider: { en: 'The rider was not charged.', es: 'No se cobró al jinete.' },
        };
  await tell(ctx, lesson, 'rider', reason, money.rider);
  await tell(ctx, lesson, 'provider', reason, money.provider);
}
