import { MINUTE, SECOND } from '@railside/domain/core';
import { lessonsApi, logAttendance, type HeardSpan } from '@railside/domain/lessons';
import { expect, test } from 'vitest';
import { attend, type Stay } from '../testing/lessons.ts';
import { bookedPair } from '../testing/rooms.ts';
import { startTestServer } from '../testing/server.ts';
import { readLog } from './attendance-log.ts';
import { logCallProgress, recordAttendance } from './index.ts';

const server = await startTestServer();
const { ctx } = server;

/** A call that was last logged two minutes into its lesson, which is `agoSec` ago. */
async function underWay(agoSec = 15, stay: Partial<Stay> = {}) {
  const booked = await bookedPair(server, { startsInMin: 0 });
  const { lesson } = booked;
  await attend(server, lesson, {
    ...{ seats: ['camera', 'coach'], from: 0, to: 2, voice: true, exit: 'heartbeat' },
    ...stay,
  });
  await server.advance(2 * MINUTE + agoSec * SECOND);
  const at = (seconds: number): number => +lesson.startAt + 2 * MINUTE + seconds * SECOND;
  const heard = (from: number, to: number, muted = false) => ({
    from: at(from),
    to: at(to),
    muted,
  });
  const beat = (...voice: HeardSpan[]) => logCallProgress(ctx, lesson.id, 'camera', voice);
  return { ...booked, heard, beat };
}

test.each([
  ['goes straight on', 0, 15],
  ['has a break too short for the log', 2, 14],
  ['repeats what is logged', -60, -30],
  ['runs into the future', 0, 600],
])('voice that %s is logged as any other heartbeat would be', async (_, from, to) => {
  const { lesson, heard, beat } = await underWay();
  const event = { kind: 'heartbeat', seat: 'camera', voice: [heard(from, to)] } as const;
  const wanted = logAttendance(lesson, await readLog(ctx, lesson.id), event, +ctx.clock.now());
  expect(await beat(...event.voice)).toBe(true);
  expect(new Set(await readLog(ctx, lesson.id))).toEqual(new Set(wanted));
});

test('a break, a mute or silence is left to the full log', async () => {
  const { heard, beat } = await underWay();
  expect([
    await beat(),
    await beat(heard(3, 15)),
    await beat(heard(0, 15, true)),
    await beat(heard(0, 5), heard(9, 15)),
  ]).toEqual([false, false, false, false]);
});

test('so is a seat that has lapsed, left or reported', async () => {
  const lapsed = await underWay(31);
  expect(await lapsed.beat(lapsed.heard(0, 31))).toBe(false);
  const left = await underWay(15, { exit: 'end' });
  expect(await left.beat(left.heard(0, 15))).toBe(false);
  const reported = await underWay();
  await recordAttendance(ctx, reported.lesson.id, { kind: 'report', seat: 'camera' });
  expect(await reported.beat(reported.heard(0, 15))).toBe(false);
});

test('so is a lesson in which they have yet to talk, or that was called off', async () => {
  const { lesson, provider, heard, beat } = await underWay(15, { voice: 'muted' });
  const before = await readLog(ctx, lesson.id);
  expect(await beat(heard(0, 15, true))).toBe(false);
  await provider.call(lessonsApi.cancel, { params: { id: lesson.id }, body: {} });
  expect(await beat(heard(0, 15, true))).toBe(false);
  expect(await readLog(ctx, lesson.id)).toEqual(before);
});
