import { later, MINUTE } from '@railside/domain/core';
import {
  HEARTBEAT_MS,
  lessonsApi,
  PRESENCE_LAPSE_MS,
  type AttendanceEvent,
  type AvailabilityChange,
  type LessonDuration,
  type LessonPlan,
  type Seat,
} from '@railside/domain/lessons';
import { openLesson } from '../lessons/booking.ts';
import { recordAttendance } from '../lessons/index.ts';
import type { LessonRow } from '../lessons/tables.ts';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/database.ts';
import type { Client } from './client.ts';

/** Opens a provider's whole week, around the clock, in UTC. */
export async function openAllHours(
  provider: Client,
  settings: Partial<AvailabilityChange> = {},
): Promise<void> {
  const slots = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
    weekday,
    startTime: '00:00',
    endTime: '24:00',
  }));
  await provider.call(lessonsApi.setAvailability, {
    body: { timezone: 'UTC', slots, ...settings },
  });
}

/** A lesson (half an hour, unless told) for 40 credits, which the rider must have, whatever the provider's hours. */
export function testLesson(
  { ctx }: { ctx: Context },
  rider: { id: string },
  provider: { id: string },
  {
    startsInMin = 4,
    durationMin = 30,
    ...plan
  }: Partial<LessonPlan & { startsInMin: number; durationMin: LessonDuration }> = {},
): Promise<LessonRow> {
  return transact(ctx, (tx) =>
    openLesson(tx, {
      ...plan,
      riderId: rider.id,
      providerId: provider.id,
      startAt: later(ctx.clock.now(), startsInMin * MINUTE),
      durationMin,
      priceCredits: 40,
    }),
  );
}

export interface Stay {
  seats: Seat[];
  /** Minutes from the lesson's start. */
  from: number;
  to: number;
  /** The rider's phones hear the provider throughout. */
  voice?: boolean;
  exit?: AttendanceEvent['kind'];
}

/** Logs a stay in a lesson's room as its phones would have, without moving the server's clock. */
export async function attend(
  { ctx }: { ctx: Context },
  lesson: Pick<LessonRow, 'id' | 'startAt'>,
  { seats, from, to, voice = false, exit = 'leave' }: Stay,
): Promise<void> {
  const span = { from: +lesson.startAt + from * MINUTE, to: +lesson.startAt + to * MINUTE };
  const report = (tx: Context, kind: AttendanceEvent['kind'], at: number, seat: Seat) =>
    recordAttendance({ ...tx, clock: { now: () => new Date(at) } }, lesson.id, {
      kind,
      seat,
      voice: voice ? [span] : [],
    });
  await transact(ctx, async (tx) => {
    for (const seat of seats) await report(tx, 'join', span.from, seat);
    const step = PRESENCE_LAPSE_MS - HEARTBEAT_MS;
    for (let at = span.from + step; at < span.to; at += step) {
      for (const seat of seats) await report(tx, 'heartbeat', at, seat);
    }
    for (const seat of seats) await report(tx, exit, span.to, seat);
  });
}
