import {
  isCalledOff,
  reminderId,
  sideSchema,
  type OutcomeReason,
  type Side,
} from '@railside/domain/lessons';
import { userById } from '../accounts/users.ts';
import { notify, worded, type Notice } from '../notifications/notify.ts';
import type { Context } from '../platform/context.ts';
import type { Values } from '../texts/translate.ts';
import { outcomeWords } from './outcome-words.ts';
import type { LessonRow } from './tables.ts';

/**
 * Tells one side something about a lesson, or about a time that may become one. `text` is given the
 * other person's name, and the start.
 */
export async function tell(
  ctx: Context,
  lesson: Pick<LessonRow, 'id' | 'riderId' | 'providerId' | 'startAt'>,
  side: Side,
  text: (about: Values) => Notice['text'],
  { mail, ...data }: Partial<Notice['data']> & Pick<Notice, 'mail'> = {},
): Promise<void> {
  const other = await userById(ctx, side === 'rider' ? lesson.providerId : lesson.riderId);
  await notify(ctx, lesson[`${side}Id`], {
    data: { kind: 'lesson', id: lesson.id, ...data },
    text: text({ side, name: other.displayName, start: lesson.startAt }),
    mail,
  });
}

/** For news of a booking, move or cancellation, whose mail carries the calendar file. */
export function withCalendar({ revision }: LessonRow): Pick<Notice, 'mail'> {
  return { mail: { revision } };
}

export function tellBooked(ctx: Context, lesson: LessonRow): Promise<void> {
  return tell(
    ctx,
    lesson,
    'provider',
    (about) => worded('lessons.booked', about),
    withCalendar(lesson),
  );
}

export function tellMoved(ctx: Context, lesson: LessonRow, from: Date): Promise<void> {
  return tell(
    ctx,
    lesson,
    'provider',
    (about) => worded('lessons.moved', { ...about, from }),
    withCalendar(lesson),
  );
}

export async function tellReminder(ctx: Context, lesson: LessonRow): Promise<void> {
  for (const side of sideSchema.options) {
    await tell(ctx, lesson, side, (about) => worded('lessons.reminder', about), {
      once: reminderId(lesson),
      mail: { topic: 'reminders', revision: lesson.revision },
    });
  }
}

/** Tells `side` that the other person has entered the room. */
export function tellEntered(ctx: Context, lesson: LessonRow, side: Side): Promise<void> {
  return tell(ctx, lesson, side, (about) => worded(`lessons.entered.${side}`, about), {
    mail: { topic: null },
  });
}

export async function tellOutcome(
  ctx: Context,
  lesson: LessonRow,
  reason: OutcomeReason,
): Promise<void> {
  const extras = isCalledOff(lesson) ? withCalendar(lesson) : {};
  for (const side of sideSchema.options) {
    await tell(ctx, lesson, side, (about) => outcomeWords(lesson, reason, about), extras);
  }
}

export function tellWrapUp(ctx: Context, lesson: LessonRow): Promise<void> {
  return tell(ctx, lesson, 'rider', (about) => worded('lessons.wrapUp', about));
}

export function tellWaived(ctx: Context, lesson: LessonRow): Promise<void> {
  const price = lesson.priceCredits;
  return tell(ctx, lesson, 'rider', (about) => worded('lessons.waived', { ...about, price }));
}
