import type { Language } from '@railside/domain/core';
import {
  isCharged,
  talkedMinutes,
  whyPriceStands,
  type OutcomeReason,
  type Side,
} from '@railside/domain/lessons';
import { providerEarning } from '@railside/domain/wallet';
import type { LessonRow } from './tables.ts';

export type Words = Record<Language, string>;

/** The same for both sides, or one for each. */
type Telling = Words | Record<Side, Words>;

const wordsFor = (telling: Telling, side: Side): Words =>
  'en' in telling ? telling : telling[side];

const YOU_CANCELLED = { en: 'You cancelled a lesson', es: 'Cancelaste una clase' };
const CANCELLED = { en: 'Lesson cancelled', es: 'Clase cancelada' };
const COMPLETED = { en: 'Lesson completed', es: 'Clase completada' };
const MISSED = { en: 'You missed each other', es: 'No coincidieron en la sala' };
const YOU_MISSED = {
  en: 'You missed the start of your lesson',
  es: 'Faltaste al inicio de tu clase',
};
const RIDER_ABSENT = {
  rider: YOU_MISSED,
  provider: { en: 'Your rider did not come', es: 'Tu jinete no se presentó' },
};

const TITLES: Record<OutcomeReason, Telling> = {
  provider_cancelled: {
    rider: { en: 'Your coach cancelled your lesson', es: 'Tu entrenador canceló tu clase' },
    provider: YOU_CANCELLED,
  },
  provider_suspended: { en: 'Railside cancelled your lesson', es: 'Railside canceló tu clase' },
  provider_deleted: CANCELLED,
  rider_cancelled: {
    rider: YOU_CANCELLED,
    provider: { en: 'Your rider cancelled', es: 'Tu jinete canceló la clase' },
  },
  rider_cancelled_late: {
    rider: YOU_CANCELLED,
    provider: { en: 'Your rider cancelled late', es: 'Tu jinete canceló con poca antelación' },
  },
  rider_deleted: CANCELLED,
  rider_deleted_late: CANCELLED,
  server_down: { en: 'Lesson lost to our outage', es: 'Clase perdida por una caída nuestra' },
  provider_absent: {
    rider: { en: 'Your coach did not come', es: 'Tu entrenador no se presentó' },
    provider: YOU_MISSED,
  },
  rider_absent: RIDER_ABSENT,
  rider_absent_provider_left: RIDER_ABSENT,
  missed_provider_waited: MISSED,
  missed: MISSED,
  never_talked: { en: 'You did not get to talk', es: 'No llegaron a hablar' },
  given: COMPLETED,
  too_little_given: { en: 'Lesson cut short', es: 'Clase interrumpida' },
  taught_late: COMPLETED,
};

const RIDER_DELETED = {
  en: 'Your rider deleted their account.',
  es: 'Tu jinete eliminó su cuenta.',
};

/** What a title leaves unsaid of the cause. */
const CAUSES: Partial<Record<OutcomeReason, Telling>> = {
  provider_suspended: {
    rider: {
      en: 'Your coach’s account is suspended.',
      es: 'La cuenta de tu entrenador está suspendida.',
    },
    provider: { en: 'Your account is suspended.', es: 'Tu cuenta está suspendida.' },
  },
  provider_deleted: {
    en: 'Your coach deleted their account.',
    es: 'Tu entrenador eliminó su cuenta.',
  },
  rider_deleted: RIDER_DELETED,
  rider_deleted_late: RIDER_DELETED,
  rider_cancelled_late: {
    en: 'It was less than 24 hours away.',
    es: 'Faltaban menos de 24 horas.',
  },
  rider_absent: {
    rider: {
      en: 'Your coach was waiting 10 minutes after the start. You can join until the lesson’s end.',
      es: 'Tu entrenador esperaba 10 minutos después del inicio. Puedes entrar hasta el final de la clase.',
    },
    provider: {
      en: 'You were waiting 10 minutes after the start.',
      es: 'Estabas esperando 10 minutos después del inicio.',
    },
  },
  rider_absent_provider_left: {
    rider: { en: 'Your coach had left.', es: 'Tu entrenador se había ido.' },
    provider: {
      en: 'You were not in the room 10 minutes after the start.',
      es: 'No estabas en la sala 10 minutos después del inicio.',
    },
  },
  missed_provider_waited: {
    rider: {
      en: 'Your coach came on time and waited for you.',
      es: 'Tu entrenador llegó a tiempo y te esperó.',
    },
    provider: { en: 'You came on time and waited.', es: 'Llegaste a tiempo y esperaste.' },
  },
  too_little_given: {
    en: 'Less than half of the lesson was given.',
    es: 'Se dio menos de la mitad de la clase.',
  },
};

const PRICE_STANDS: Record<NonNullable<ReturnType<typeof whyPriceStands>>, Telling> = {
  ended_early: {
    rider: {
      en: 'You ended it early, so the full price stands.',
      es: 'La terminaste antes, así que se cobra el precio completo.',
    },
    provider: {
      en: 'Your rider ended it early, so the full price stands.',
      es: 'Tu jinete la terminó antes, así que se cobra el precio completo.',
    },
  },
  waited: {
    rider: {
      en: 'The time that your coach waited for you counts too.',
      es: 'El tiempo que tu entrenador te esperó también cuenta.',
    },
    provider: {
      en: 'The time that you waited counts too.',
      es: 'El tiempo que esperaste también cuenta.',
    },
  },
  half_given: {
    en: 'Half the booked time or more is charged in full.',
    es: 'La mitad del tiempo reservado o más se cobra completa.',
  },
};

function talkOf(lesson: LessonRow): Words {
  const minutes = talkedMinutes(lesson);
  return minutes === 0
    ? { en: 'You talked for less than a minute.', es: 'Hablaron menos de un minuto.' }
    : { en: `You talked for ${minutes} min.`, es: `Hablaron ${minutes} min.` };
}

function moneyOf(lesson: LessonRow): Telling {
  const price = lesson.priceCredits;
  const earned = providerEarning(price);
  if (lesson.reason === 'taught_late') {
    return {
      en: 'It no longer counts as a no-show, and nothing more is charged.',
      es: 'Ya no cuenta como ausencia, y no se cobra nada más.',
    };
  }
  return isCharged(lesson)
    ? {
        rider: { en: `Credits charged: ${price}.`, es: `Créditos cobrados: ${price}.` },
        provider: { en: `Credits earned: ${earned}.`, es: `Créditos ganados: ${earned}.` },
      }
    : {
        rider: { en: `Credits returned: ${price}.`, es: `Créditos devueltos: ${price}.` },
        provider: { en: 'The rider was not charged.', es: 'No se cobró al jinete.' },
      };
}

/** How one side is told a lesson's outcome: what happened, why, and what became of the credits. */
export function outcomeWords(
  lesson: LessonRow,
  reason: OutcomeReason,
  side: Side,
): { title: Words; sentences: Words[] } {
  const stands = whyPriceStands(lesson);
  const message = `“${lesson.cancelMessage}”`;
  const sentences = [
    lesson.talkedSec > 0 && talkOf(lesson),
    CAUSES[reason],
    stands && PRICE_STANDS[stands],
    moneyOf(lesson),
    lesson.cancelMessage !== '' && { en: message, es: message },
  ];
  return {
    title: wordsFor(TITLES[reason], side),
    sentences: sentences.flatMap((telling) => (telling ? [wordsFor(telling, side)] : [])),
  };
}
