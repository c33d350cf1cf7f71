import { randomUUID } from 'node:crypto';
import { MINUTE } from '@railside/domain/core';
import { whyPriceStands, type AttendanceEntry, type Seat } from '@railside/domain/lessons';
import { expect, test } from 'vitest';
import { attend } from '../testing/lessons.ts';
import { startFromFormat } from '../testing/earlier-format.ts';
import { auditBooks } from '../wallet/audit.ts';
import { readLog } from './attendance-log.ts';
import { lockLesson } from './reading.ts';

const NOW = Math.floor(Date.now() / MINUTE) * MINUTE;
const person = (name: string): string =>
  `(select id from users where email = '${name}@example.com')`;
const instant = (ms: number): string => `'${new Date(ms).toISOString()}'`;

type Line = [kind: AttendanceEntry['kind'], seat: Seat, from: number, to?: number];

interface Old {
  startsInMin: number;
  log?: Line[];
  /** Left out for a lesson that is still open. */
  settled?: [status: string, reason: string, credits: 'capture' | 'release', givenMin?: number];
  coach?: string;
}

/** A lesson as format 5 stored it, with its hold and, while it is open, its job. */
function oldLesson({ startsInMin, log = [], settled, coach = 'trainer' }: Old) {
  const id = randomUUID();
  const start = NOW + startsInMin * MINUTE;
  const entries = log.map(([kind, seat, from, to = from]) => ({
    ...{ kind, seat, from: start + from * MINUTE, to: start + to * MINUTE },
    ...(kind === 'present' && { open: false }),
  }));
  const [status = log.length > 0 ? 'live' : 'booked', reason, credits, givenMin] = settled ?? [];
  const entry = (type: string, user: string, amount: number): string =>
    `insert into ledger_entries (user_id, type, credits, ref_kind, ref_id, created_at)
      values (${person(user)}, '${type}', ${amount}, 'lesson', '${id}', now());`;
  const sql = `
    insert into lessons (id, rider_id, provider_id, start_at, end_at, duration_min, price_credits,
        room_name, status, attendance, reason, given_sec, settled_at, created_at)
      values ('${id}', ${person('reviewer')}, ${person(coach)}, ${instant(start)},
        ${instant(start + 30 * MINUTE)}, 30, 10, 'lesson-${id}', '${status}', '${JSON.stringify(entries)}',
        ${reason ? `'${reason}'` : null}, ${givenMin === undefined ? null : givenMin * 60},
        ${reason ? instant(start - MINUTE) : null}, now());
    ${entry('hold', 'reviewer', 10)}
    ${credits ? entry(credits, 'reviewer', 10) : ''}
    ${credits === 'capture' ? entry('earning', coach, 8) : ''}
    ${reason ? '' : `insert into due_work (kind, key, due_at) values ('lessons.settle', '${id}', ${instant(start + 10 * MINUTE)});`}`;
  return { id, startAt: new Date(start), entries, sql };
}

const callOf = (from: number, to: number): Line[] => [
  ['present', 'camera', from, to],
  ['present', 'coach', from, to],
  ['voice', 'camera', from, to],
];

const lessons = {
  endedEarly: oldLesson({
    startsInMin: -900,
    log: [...callOf(-1, 6), ['end', 'camera', 6]],
    settled: ['completed', 'given', 'capture', 30],
  }),
  soundCheck: oldLesson({
    startsInMin: -800,
    log: [...callOf(-4, -3), ['end', 'camera', -3], ['end', 'coach', -3]],
    settled: ['completed', 'given', 'capture', 30],
  }),
  missed: oldLesson({
    startsInMin: -700,
    log: [
      ['present', 'camera', 8, 9],
      ['present', 'coach', 10, 30],
    ],
    settled: ['completed', 'given', 'capture', 20],
  }),
  taughtLate: oldLesson({
    startsInMin: -600,
    log: [['present', 'coach', 0, 11], ...callOf(12, 30)],
    settled: ['no_show', 'rider_absent', 'capture', 10],
  }),
  cancelled: oldLesson({
    startsInMin: -500,
    settled: ['cancelled', 'provider_cancelled', 'release'],
  }),
  suspended: oldLesson({
    startsInMin: -400,
    settled: ['cancelled', 'provider_cancelled', 'release'],
  }),
  deleted: oldLesson({
    startsInMin: -300,
    coach: 'barrels',
    settled: ['cancelled', 'provider_cancelled', 'release'],
  }),
  live: oldLesson({ startsInMin: -8, log: callOf(-2, 8) }),
  booked: oldLesson({ startsInMin: 30 }),
};

const server = await startFromFormat(
  5,
  `delete from due_work where kind not like 'lessons.%';
  insert into ledger_entries (user_id, type, credits, ref_kind, ref_id, created_at)
    values (${person('reviewer')}, 'topup', 100, 'grant', 'upgrade', now());
  ${Object.values(lessons)
    .map(({ sql }) => sql)
    .join('')}
  insert into operator_actions (operator_id, action, subject_id, created_at)
    values (${person('operator')}, 'suspend', ${person('trainer')}, ${instant(+lessons.suspended.startAt - MINUTE + 40)});
  update users set deleted_at = ${instant(+lessons.deleted.startAt - MINUTE + 40)} where id = ${person('barrels')};`,
);
const read = (name: keyof typeof lessons) => lockLesson(server.ctx, lessons[name].id);

test('a settled lesson keeps its outcome and its log, and gains the true minutes', async () => {
  const names = ['endedEarly', 'soundCheck', 'missed', 'taughtLate'] as const;
  const told = [];
  for (const name of names) {
    const lesson = await read(name);
    told.push([lesson.status, lesson.reason, lesson.talkedSec / 60, whyPriceStands(lesson)]);
    const log = await readLog(server.ctx, lesson.id);
    expect(new Set(log)).toEqual(new Set(lessons[name].entries));
  }
  expect(told).toEqual([
    ['completed', 'given', 6, 'ended_early'],
    ['completed', 'given', 0, 'ended_early'],
    ['completed', 'given', 0, 'waited'],
    ['no_show', 'rider_absent', 18, null],
  ]);
});

test('a cancellation by a suspension or a deletion names that cause', async () => {
  const stored = [await read('cancelled'), await read('suspended'), await read('deleted')];
  expect(stored.map(({ reason }) => reason)).toEqual([
    'provider_cancelled',
    'provider_suspended',
    'provider_deleted',
  ]);
});

test('a live lesson and a booked one are settled by their stored jobs', async () => {
  await attend(server, lessons.live, { seats: ['camera', 'coach'], from: 8, to: 16, voice: true });
  await server.advance(41 * MINUTE);
  expect(await read('live')).toMatchObject({ reason: 'given', talkedSec: 16 * 60 });
  expect(await read('booked')).toMatchObject({ reason: 'provider_absent' });
  expect((await auditBooks(server.ctx.db)).faults).toEqual([]);
});
