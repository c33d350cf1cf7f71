import { HOUR, later } from '@railside/domain/core';
import { lessonTimes, OVERRUN_MS, type Side } from '@railside/domain/lessons';
import { mayKeep, type ReplaySettings, type ReplayStop } from '@railside/domain/replays';
import { and, eq, gt, lt } from 'drizzle-orm';
import { lockAccounts } from '../accounts/locking.ts';
import { lessonOver } from '../lessons/booking.ts';
import { lockLesson, sideOf, type Person } from '../lessons/reading.ts';
import { closingTime } from '../lessons/room.ts';
import { lessons, type LessonRow } from '../lessons/tables.ts';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import { throttle } from '../platform/http/throttle.ts';
import { announce } from '../platform/realtime/announce.ts';
import { isAnyOf } from '../records/store.ts';
import type { SeatTaken } from '../rooms/events.ts';
import { addChoice, allowsReplays, consentFor } from './choices.ts';
import { piecesChanged } from './making.ts';
import { announceReplay, deletePieces, findReplay, piecesOf } from './rows.ts';
import { replayPieces, replayRecorders } from './tables.ts';

/** Every choice is kept, and read with each piece. A stop that is turned away waits on its device. */
const CHOICES = { tries: 120, windowMs: HOUR };

/** Deletes whatever was recorded at a time that has turned out not to have been agreed. */
async function dropUnagreed(tx: Context, lesson: LessonRow): Promise<void> {
  const replay = await findReplay(tx, lesson.id);
  if (!replay) return;
  const consent = await consentFor(tx, lesson);
  const ids = (await piecesOf(tx, lesson.id))
    .filter((piece) => !mayKeep(lesson, consent, piece))
    .map(({ id }) => id);
  if (ids.length === 0) return;
  await deletePieces(tx, replay, isAnyOf(replayPieces.id, ids));
  await piecesChanged(tx, replay);
}

async function choose(
  tx: Context,
  lesson: LessonRow,
  by: Side,
  on: boolean,
  at = tx.clock.now().getTime(),
): Promise<void> {
  await addChoice(tx, { userId: lesson[`${by}Id`], lessonId: lesson.id }, { by, on, at });
  if (!on) await dropUnagreed(tx, lesson);
  await announceReplay(tx, lesson);
}

export async function agree(ctx: Context, person: Person, id: string): Promise<void> {
  await throttle(ctx, `replay-agree:${person.id}`, CHOICES);
  await transact(ctx, async (tx) => {
    await lockAccounts(tx, person.id);
    const lesson = await lockLesson(tx, id, person);
    if (tx.clock.now() >= (await closingTime(tx, lesson))) throw lessonOver();
    await choose(tx, lesson, sideOf(lesson, person), true);
  });
}

/**
 * A stop counts from when it was pressed, however late it arrives. But once the room has closed or
 * the video is made, the replay is the rider's, and a coach can no longer take any of it back.
 */
export async function stop(
  ctx: Context,
  person: Person,
  id: string,
  { at = Infinity, side }: ReplayStop,
): Promise<void> {
  await throttle(ctx, `replay-stop:${person.id}`, CHOICES);
  await transact(ctx, async (tx) => {
    await lockAccounts(tx, person.id);
    const lesson = await lockLesson(tx, id, person);
    const now = tx.clock.now().getTime();
    const isRider = sideOf(lesson, person) === 'rider';
    const { opens, end } = lessonTimes(lesson);
    const handedOver = now >= end + OVERRUN_MS || !!(await findReplay(tx, id))?.videoKey;
    const earliest = !isRider && handedOver ? now : opens;
    const by = isRider ? 'rider' : (side ?? 'provider');
    await choose(tx, lesson, by, false, Math.min(Math.max(at, earliest), now));
  });
}

/** A yes from before a child was named was no parent's consent, so each lesson needs a new one. */
export async function askParentAfresh(tx: Context, riderId: string): Promise<void> {
  const notOver = gt(lessons.endAt, later(tx.clock.now(), -OVERRUN_MS));
  const open = await tx.db
    .select()
    .from(lessons)
    .where(and(eq(lessons.riderId, riderId), notOver))
    .for('no key update');
  for (const lesson of open) {
    if ((await consentFor(tx, lesson)).standing.rider) await choose(tx, lesson, 'rider', false);
  }
}

async function noteRecorder(tx: Context, providerId: string, canRecord: boolean): Promise<void> {
  await tx.db
    .insert(replayRecorders)
    .values({ providerId, canRecord })
    .onConflictDoUpdate({ target: replayRecorders.providerId, set: { canRecord } });
}

export async function settingsOf(ctx: Context, providerId: string): Promise<ReplaySettings> {
  const [recorder] = await ctx.db
    .select()
    .from(replayRecorders)
    .where(eq(replayRecorders.providerId, providerId));
  return { allowed: await allowsReplays(ctx, providerId), canRecord: recorder?.canRecord ?? false };
}

export async function setSettings(
  ctx: Context,
  providerId: string,
  { allowed, canRecord }: ReplaySettings,
): Promise<ReplaySettings> {
  await throttle(ctx, `replay-settings:${providerId}`, CHOICES);
  return transact(ctx, async (tx) => {
    await lockAccounts(tx, providerId);
    const now = tx.clock.now().getTime();
    await addChoice(tx, { userId: providerId }, { by: 'setting', on: allowed, at: now });
    await noteRecorder(tx, providerId, canRecord);
    const atHand = await tx.db
      .select()
      .from(lessons)
      .where(
        and(
          eq(lessons.providerId, providerId),
          gt(lessons.startAt, new Date(now - HOUR)),
          lt(lessons.startAt, new Date(now + HOUR)),
        ),
      )
      .for('no key update');
    for (const lesson of atHand) await dropUnagreed(tx, lesson);
    await announce(tx, [providerId, ...atHand.map(({ riderId }) => riderId)], 'lessons');
    return { allowed, canRecord };
  });
}

/**
 * An app from before replays can neither show a recording nor stop it, so a rider who sits down
 * with one has stopped it. A coach's device tells what their riders can expect next time.
 */
export function followSeat(ctx: Context, { lesson, side, replay }: SeatTaken): Promise<void> {
  if (side === 'rider' && replay) return Promise.resolve();
  return transact(ctx, async (tx) => {
    if (side === 'provider') {
      const { allowed, canRecord } = await settingsOf(tx, lesson.providerId);
      if (!allowed || canRecord === (replay === 'records')) return;
      await noteRecorder(tx, lesson.providerId, !canRecord);
      await announceReplay(tx, lesson);
    } else if ((await consentFor(tx, lesson)).standing.rider) {
      await choose(tx, await lockLesson(tx, lesson.id), 'rider', false);
    }
  });
}
