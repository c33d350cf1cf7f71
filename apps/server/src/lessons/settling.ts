import { later, MINUTE, SECOND } from '@railside/domain/core';
import {
  givenMs,
  lessonTimes,
  OUTCOMES,
  settlement,
  type OutcomeReason,
} from '@railside/domain/lessons';
import type { Context } from '../platform/context.ts';
import { defineJob, schedule, unschedule, type Job } from '../platform/jobs.ts';
import { captureHold, releaseHold } from '../wallet/ledger.ts';
import { tell, tellOutcome } from './notices.ts';
import { changeLesson, lockLesson } from './reading.ts';
import { writeRide } from './ride.ts';
import type { LessonRow } from './tables.ts';
import { serverWasDown } from './uptime.ts';

/** After an outage, phones get this long to report the voice that they heard during it. */
const CATCH_UP_MS = MINUTE;

/** Ends a locked lesson: its status and its credits move together, once. */
export async function conclude(
  tx: Context,
  open: LessonRow,
  reason: OutcomeReason,
  cancelMessage = '',
): Promise<void> {
  const { status, credits, calledOff } = OUTCOMES[reason];
  const lesson = await changeLesson(tx, open, {
    status,
    reason,
    cancelMessage,
    settledAt: tx.clock.now(),
    givenSec: calledOff ? null : Math.floor(givenMs(open, open.attendance) / SECOND),
    revision: open.revision + (calledOff ? 1 : 0),
  });
  if (credits === 'captured') await captureHold(tx, lesson.id, lesson.providerId);
  else await releaseHold(tx, lesson.id);
  await unschedule(tx, remind, lesson.id);
  await unschedule(tx, settle, lesson.id);
  if (status === 'completed') await writeRide(tx, lesson, lesson);
  await tellOutcome(tx, lesson, reason);
}

/** Applies the settlement table to a locked lesson. False while its outcome is still open. */
export async function settleIfDecided(tx: Context, lesson: LessonRow): Promise<boolean> {
  if (lesson.reason !== null) return true;
  const { start, noShow } = lessonTimes(lesson);
  const evidence = {
    log: lesson.attendance,
    serverWasDown: await serverWasDown(tx, { from: start, to: noShow }),
  };
  const reason = settlement(lesson, evidence, tx.clock.now().getTime());
  if (reason) await conclude(tx, lesson, reason);
  return reason !== null;
}

const settle: Job = defineJob({
  kind: 'lessons.settle',
  async run(tx, id) {
    const lesson = await lockLesson(tx, id);
    const now = tx.clock.now();
    const justNow = { from: now.getTime() - CATCH_UP_MS, to: now.getTime() };
    if (lesson.metAt && (await serverWasDown(tx, justNow))) {
      await schedule(tx, settle, id, later(now, CATCH_UP_MS));
    } else if (!(await settleIfDecided(tx, lesson))) {
      const { noShow, end } = lessonTimes(lesson);
      await schedule(tx, settle, id, new Date(now.getTime() < noShow ? noShow : end));
    }
  },
});

const remind = defineJob({
  kind: 'lessons.remind',
  async run(tx, id) {
    const lesson = await lockLesson(tx, id);
    const { reminder, noShow } = lessonTimes(lesson);
    const now = tx.clock.now().getTime();
    if (lesson.status !== 'booked' || now < reminder || now >= noShow) return;
    await tell(tx, lesson, 'rider', 'reminder');
    await tell(tx, lesson, 'provider', 'reminder');
  },
});

export const lessonJobs = [settle, remind];

/** Sets a lesson's reminder and deadline, replacing those of any earlier time. */
export async function scheduleLesson(tx: Context, lesson: LessonRow): Promise<void> {
  const { reminder, noShow } = lessonTimes(lesson);
  if (reminder >= tx.clock.now().getTime()) {
    await schedule(tx, remind, lesson.id, new Date(reminder));
  } else {
    await unschedule(tx, remind, lesson.id);
  }
  await schedule(tx, settle, lesson.id, new Date(noShow));
}
