import { userById } from '../accounts/users.ts';
import { notify } from '../notifications/notify.ts';
import type { Context } from '../platform/context.ts';
import type { LessonRow } from './tables.ts';

export async function tellBooked(ctx: Context, lesson: LessonRow): Promise<void> {
  const { displayName } = await userById(ctx, lesson.riderId);
  await notify(ctx, lesson.providerId, {
    data: { kind: 'lesson', id: lesson.id },
    text: (when) => ({
      en: ['Lesson booked', `With ${displayName}, ${when(lesson.startAt)}.`],
      es: ['Clase reservada', `Con ${displayName}, ${when(lesson.startAt)}.`],
    }),
  });
}

export async function tellMoved(ctx: Context, lesson: LessonRow, from: Date): Promise<void> {
  const { displayName } = await userById(ctx, lesson.riderId);
  await notify(ctx, lesson.providerId, {
    data: { kind: 'lesson', id: lesson.id },
    text: (when) => ({
      en: [
        'Lesson moved',
        `With ${displayName}, now ${when(lesson.startAt)}. It was ${when(from)}.`,
      ],
      es: [
        'Clase cambiada de hora',
        `Con ${displayName}, ahora ${when(lesson.startAt)}. Antes: ${when(from)}.`,
      ],
    }),
  });
}

export async function tellWrapUp(ctx: Context, lesson: LessonRow): Promise<void> {
  const { displayName } = await userById(ctx, lesson.providerId);
  await notify(ctx, lesson.riderId, {
    data: { kind: 'lesson', id: lesson.id },
    text: (when) => ({
      en: ['Your lesson notes are in', `With ${displayName}, ${when(lesson.startAt)}.`],
      es: ['Ya tienes las notas de tu clase', `Con ${displayName}, ${when(lesson.startAt)}.`],
    }),
  });
}
