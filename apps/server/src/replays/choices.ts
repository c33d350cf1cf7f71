import { consentOf, type Consent, type ReplayChoice } from '@railside/domain/replays';
import { and, desc, eq, gt, inArray, isNull, lte, type SQL } from 'drizzle-orm';
import type { LessonRow } from '../lessons/tables.ts';
import type { Context } from '../platform/context.ts';
import { replayChoices } from './tables.ts';

function choicesWhere(ctx: Context, ...conditions: SQL[]) {
  const { madeBy: by, agrees: on, madeAt } = replayChoices;
  return ctx.db
    .select({ by, on, madeAt })
    .from(replayChoices)
    .where(and(...conditions))
    .orderBy(desc(madeAt), on);
}

function settingChoices(ctx: Context, providerId: string, ...when: SQL[]) {
  const { userId, lessonId } = replayChoices;
  return choicesWhere(ctx, eq(userId, providerId), isNull(lessonId), ...when);
}

export async function allowsReplays(ctx: Context, providerId: string): Promise<boolean> {
  const [latest] = await settingChoices(ctx, providerId).limit(1);
  return latest?.on ?? false;
}

export async function consentFor(ctx: Context, lesson: LessonRow): Promise<Consent> {
  const { id, riderId, providerId, startAt } = lesson;
  const { userId, lessonId, madeAt } = replayChoices;
  const rows = [
    ...(await settingChoices(ctx, providerId, lte(madeAt, startAt)).limit(1)),
    ...(await settingChoices(ctx, providerId, gt(madeAt, startAt))),
    ...(await choicesWhere(ctx, inArray(userId, [riderId, providerId]), eq(lessonId, id))),
  ];
  const choices: ReplayChoice[] = rows.map(({ by, on, madeAt: at }) => ({ by, on, at: +at }));
  // Asking at booking comes before anything else that the rider has said.
  if (lesson.replayAsked) choices.push({ by: 'rider', on: true, at: 0 });
  return consentOf(choices);
}

export async function addChoice(
  tx: Context,
  about: { userId: string; lessonId?: string },
  { by, on, at }: ReplayChoice,
): Promise<void> {
  await tx.db
    .insert(replayChoices)
    .values({ ...about, madeBy: by, agrees: on, madeAt: new Date(at) });
}
