import type { Language } from '@railside/domain/core';
import { reminderId, sideSchema, type OutcomeReason, type Side } from '@railside/domain/lessons';
import { userById } from '../accounts/users.ts';
import { notify } from '../notifications/notify.ts';
import type { Context } from '../platform/context.ts';
import { outcomeWords, type Words } from './outcome-words.ts';
import type { LessonRow } from './tables.ts';

interface News {
  title: Words;
  sentences?: Words[];
  /** Replaces any notification that has the same id. */
  once?: string;
}

/** Tells one side something about a lesson, naming the other person and the lesson's time. */
async function tell(
  ctx: Context,
  lesson: LessonRow,
  side: Side,
  { title, sentences = [], once }: News,
): Promise<void> {
  const [reader, other] =
    side === 'rider' ? [lesson.riderId, lesson.providerId] : [lesson.providerId, lesson.riderId];
  const { displayName } = await userById(ctx, other);
  const worded = (language: Language, opening: string): [string, string] => [
    title[language],
    [opening, ...sentences.map((sentence) => sentence[language])].join(' '),
  ];
  await notify(ctx, reader, {
    data: { kind: 'lesson', id: lesson.id, ...(once && { once }) },
    text: (when) => ({
      en: worded('en', `With ${displayName}, ${when(lesson.startAt)}.`),
      es: worded('es', `Con ${displayName}, ${when(lesson.startAt)}.`),
    }),
  });
}

export async function tellReminder(ctx: Context, lesson: LessonRow): Promise<void> {
  const title = { en: 'Your lesson starts soon', es: 'Tu clase empieza pronto' };
  for (const side of sideSchema.options) {
    await tell(ctx, lesson, side, { title, once: reminderId(lesson) });
  }
}

const ENTERED: Record<Side, Words> = {
  rider: { en: 'Your coach is in the room', es: 'Tu entrenador está en la sala' },
  provider: { en: 'Your rider is in the room', es: 'Tu jinete está en la sala' },
};

/** Tells `side` that the other person has entered the room. */
export function tellEntered(ctx: Context, lesson: LessonRow, side: Side): Promise<void> {
  return tell(ctx, lesson, side, { title: ENTERED[side] });
}

export async function tellOutcome(
  ctx: Context,
  lesson: LessonRow,
  reason: OutcomeReason,
): Promise<void> {
  for (const side of sideSchema.options) {
    await tell(ctx, lesson, side, outcomeWords(lesson, reason, side));
  }
}
