import { later, MINUTE } from '@railside/domain/core';
import {
  lessonsApi,
  type AvailabilityChange,
  type LessonDuration,
  type LessonPlan,
} from '@railside/domain/lessons';
import { attend, type Stay } from '../demo/attendance.ts';
import { openLesson } from '../lessons/booking.ts';
import type { LessonRow } from '../lessons/tables.ts';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import type { Client } from './client.ts';

export { attend, type Stay };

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

/** A lesson that has just been completed: both ended it after talking for over half of it. */
export async function completedLesson(
  server: { ctx: Context },
  rider: { id: string },
  provider: { id: string },
): Promise<LessonRow> {
  const lesson = await testLesson(server, rider, provider, { startsInMin: -16 });
  await attend(server, lesson, {
    seats: ['camera', 'coach'],
    from: 0,
    to: 16,
    voice: true,
    exit: 'end',
  });
  return lesson;
}
