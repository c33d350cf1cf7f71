import { SECOND, idSchema } from '@railside/domain/core';
import {
  completesLate,
  lessonTimes,
  nextDeadline,
  OUTCOMES,
  settlement,
  tallyOf,
  wasTaught,
  type Evidence,
  type OutcomeReason,
} from '@railside/domain/lessons';
import { z } from 'zod';
import { publish } from '../platform/realtime/bus.ts';
import type { Context } from '../platform/context.ts';
import { emit } from '../platform/events.ts';
import { DEADLINES, defineJob, schedule, unschedule, type Job } from '../platform/jobs/jobs.ts';
import { captureHold, releaseHold } from '../wallet/ledger.ts';
import { readLog } from './attendance-log.ts';
import { lessonChanged } from './events.ts';
import { tellOutcome, tellReminder } from './notices.ts';
import { changeLesson, lockLesson } from './reading.ts';
import { writeRide } from './ride.ts';
import type { LessonRow } from './tables.ts';
import { outagesOf } from './uptime.ts';

const outcomeTopic = (lessonId: string): string => `outcome:${lessonId}`;

/** Hears of a lesson's outcome, on any process, once it is committed. Returns how to stop. */
export function onOutcome(
  ctx: Context,
  lessonId: string,
  listener: (reason: OutcomeReason) => void,
): () => void {
  return ctx.bus.subscribe(outcomeTopic(lessonId), listener);
}

async function announceOutcome(
  tx: Context,
  lesson: LessonRow,
  reason: OutcomeReason,
): Promise<void> {
  await tellOutcome(tx, lesson, reason);
  await publish(tx, outcomeTopic(lesson.id), reason);
}

/** Gives a lesson that was taught its ride, and answers the lesson with that ride's id. */
async function withRide(tx: Context, lesson: LessonRow): Promise<LessonRow> {
  if (lesson.rideId || !wasTaught(lesson)) return lesson;
  await writeRide(tx, lesson, lesson);
  return lockLesson(tx, lesson.id);
}

/** All that the settlement table reads. */
export async function evidenceOf(tx: Context, lesson: LessonRow): Promise<Evidence> {
  return { log: await readLog(tx, lesson.id), outages: await outagesOf(tx, lesson) };
}

/** Ends a locked lesson: its status and its credits move together, once. */
export async function conclude(
  tx: Context,
  open: LessonRow,
  reason: OutcomeReason,
  cancelMessage = '',
): Promise<LessonRow> {
  const { status, credits, calledOff } = OUTCOMES[reason];
  const tally = tallyOf(open, await evidenceOf(tx, open));
  const lesson = await changeLesson(tx, open, {
    ...{ status, reason, cancelMessage },
    settledAt: tx.clock.now(),
    talkedSec: Math.ceil(tally.talkedMs / SECOND),
    togetherSec: Math.ceil(tally.togetherMs / SECOND),
    givenSec: calledOff ? null : Math.floor(tally.givenMs / SECOND),
    waitedSec: Math.floor(tally.waitedMs / SECOND),
    endedEarly: tally.endedEarly,
    revision: open.revision + (calledOff ? 1 : 0),
  });
  if (credits === 'captured') await captureHold(tx, lesson.id, lesson.providerId);
  else await releaseHold(tx, lesson.id);
  await unschedule(tx, remind, { lessonId: lesson.id });
  await unschedule(tx, settle, { lessonId: lesson.id });
  if (lesson.rideId) await writeRide(tx, lesson, open);
  await announceOutcome(tx, lesson, reason);
  await emit(tx, lessonChanged, { lesson, what: 'settled' });
  return followTeaching(tx, lesson);
}

/**
 * Follows a settled lesson whose people have gone on to talk: it gets its ride, and a no-show that
 * was charged becomes completed. No credits move.
 */
export async function followTeaching(tx: Context, settled: LessonRow): Promise<LessonRow> {
  const lesson = await withRide(tx, settled);
  if (!completesLate(lesson)) return lesson;
  const reason = 'taught_late';
  const completed = await changeLesson(tx, lesson, { reason, status: OUTCOMES[reason].status });
  await announceOutcome(tx, completed, reason);
  return completed;
}

/** Applies the settlement table to a locked lesson, and answers it as it then stands. */
export async function settleIfDecided(
  tx: Context,
  lesson: LessonRow,
  evidence: Evidence,
): Promise<LessonRow> {
  if (lesson.reason !== null) return lesson;
  const reason = settlement(lesson, evidence, tx.clock.now().getTime());
  return reason ? conclude(tx, lesson, reason) : lesson;
}

const ofLesson = z.object({ lessonId: idSchema });

const settle: Job<z.infer<typeof ofLesson>> = defineJob({
  kind: 'lessons.settle',
  queue: DEADLINES,
  payload: ofLesson,
  async run(tx, { lessonId }) {
    const open = await lockLesson(tx, lessonId);
    // Read first, so that a deadline which passes while the table is applied is not skipped.
    const now = tx.clock.now().getTime();
    const evidence = await evidenceOf(tx, open);
    if ((await settleIfDecided(tx, open, evidence)).reason !== null) return;
    const dueAt = new Date(nextDeadline(open, evidence.outages, now));
    await schedule(tx, settle, { lessonId }, { dueAt });
  },
});

const remind = defineJob({
  kind: 'lessons.remind',
  queue: DEADLINES,
  payload: ofLesson,
  async run(tx, { lessonId }) {
    const lesson = await lockLesson(tx, lessonId);
    const { reminder, noShow } = lessonTimes(lesson);
    const now = tx.clock.now().getTime();
    if (lesson.status !== 'booked' || now < reminder || now >= noShow) return;
    await tellReminder(tx, lesson);
  },
});

export const lessonJobs = [settle, remind];

/** Sets a lesson's reminder and deadline, replacing those of any earlier time. */
export async function scheduleLesson(tx: Context, lesson: LessonRow): Promise<void> {
  const { reminder, noShow } = lessonTimes(lesson);
  const payload = { lessonId: lesson.id };
  if (reminder >= tx.clock.now().getTime()) {
    await schedule(tx, remind, payload, { dueAt: new Date(reminder) });
  } else {
    await unschedule(tx, remind, payload);
  }
  await schedule(tx, settle, payload, { dueAt: new Date(noShow) });
}
