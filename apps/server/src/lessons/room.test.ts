import { randomUUID } from 'node:crypto';
import { DAY, MINUTE, type Refusal } from '@railside/domain/core';
import {
  demoLessonsApi,
  LESSON_LIMITS,
  lessonsApi,
  type LessonBrief,
  type NoteInput,
} from '@railside/domain/lessons';
import { notificationsApi } from '@railside/domain/notifications';
import { recordsApi } from '@railside/domain/records';
import { describe, expect, it } from 'vitest';
import { transact } from '../platform/db/database.ts';
import { decide } from '../providers/profiles.ts';
import { recordsOf, writeRecords } from '../records/index.ts';
import { attend, testLesson, type Stay } from '../testing/lessons.ts';
import { testProvider } from '../testing/providers.ts';
import { createRecord } from '../testing/records.ts';
import { startTestServer } from '../testing/server.ts';
import { readLog } from './attendance-log.ts';
import { eraseFromLessons } from './cancelling.ts';
import { admitToRoom, recordAttendance, refundLesson } from './index.ts';
import { lockLesson } from './reading.ts';

const server = await startTestServer();
const { ctx } = server;

const EMERGENCY = { arenaAddress: 'North arena', emergencyContact: 'Barn office' };
const WHOLE_CALL: Stay = { seats: ['coach', 'camera'], from: 0, to: 30, voice: true };

async function booked() {
  const rider = await server.user('rider', { credits: 200 });
  const coach = await testProvider(server);
  const horse = { name: 'Juniper', cautions: 'Spooks at the gate', notes: 'Private' };
  const horseId = await createRecord(rider, 'horse', horse);
  const plan = { horseId, goal: 'Spins', ...EMERGENCY };
  const lesson = await testLesson(server, rider, coach, { startsInMin: 60, ...plan });
  const params = { id: lesson.id };
  return {
    ...{ rider, coach, lesson, params, horseId },
    goTo: (minute: number, ms = 0) =>
      server.advance(+lesson.startAt + minute * MINUTE + ms - +server.clock.now()),
    door: (id = rider.id): Promise<string> =>
      admitToRoom(ctx, { id, role: 'rider' }, lesson.roomName).then(
        () => 'open',
        (error: unknown) => (error as Refusal).code,
      ),
    brief: (): Promise<LessonBrief> => coach.call(lessonsApi.brief, { params }),
    note: (body: NoteInput, noteId = randomUUID()) =>
      coach.call(lessonsApi.saveNote, { params: { ...params, noteId }, body }),
  };
}

describe('the room', () => {
  it('loses none of the heartbeats that arrive together', async () => {
    const { lesson, goTo } = await booked();
    await goTo(0);
    for (const seat of ['coach', 'camera'])
      await recordAttendance(ctx, lesson.id, { kind: 'join', seat });
    await goTo(2);
    const spans = Array.from({ length: 10 }, (_, n) => ({
      from: +lesson.startAt + n * 10_000,
      to: +lesson.startAt + n * 10_000 + 1000,
    }));
    await Promise.all(
      spans.map((span) =>
        recordAttendance(ctx, lesson.id, { kind: 'heartbeat', seat: 'camera', voice: [span] }),
      ),
    );
    const attendance = await readLog(ctx, lesson.id);
    expect(attendance.filter(({ kind }) => kind === 'voice')).toMatchObject(spans);
  });

  it('opens 5 minutes early, stays open after a no-show, and closes at the end', async () => {
    const { goTo, door } = await booked();
    const doors = [];
    for (const [minute, ms] of [
      [-5, -1],
      [-5, 0],
      [11, 0],
      [30, -1],
      [30, 0],
    ] as const) {
      await goTo(minute, ms);
      doors.push(await door());
    }
    expect(doors).toEqual(['room_not_open', 'open', 'open', 'open', 'room_closed']);
  });

  it('is closed to strangers, and after a cancellation', async () => {
    const { goTo, door, coach, params } = await booked();
    await goTo(0);
    expect(await door(randomUUID())).toBe('not_found');
    await coach.call(lessonsApi.cancel, { params, body: {} });
    expect(await door()).toBe('room_closed');
  });

  it('is live once both people are in it together', async () => {
    const { lesson, rider, params } = await booked();
    const status = async (): Promise<string> =>
      (await rider.call(lessonsApi.get, { params })).status;
    await attend(server, lesson, { seats: ['camera', 'pocket'], from: -5, to: -4 });
    await attend(server, lesson, { seats: ['coach'], from: -3, to: -2, exit: 'heartbeat' });
    expect(await status()).toBe('booked');
    await attend(server, lesson, { seats: ['camera'], from: -2, to: 0 });
    expect(await status()).toBe('live');
  });

  it('tells a side that is not in it when the other enters, at most once a minute', async () => {
    const { lesson, rider, coach } = await booked();
    const told = async (user: typeof rider): Promise<string[]> => {
      const { items } = await user.call(notificationsApi.list, { query: {} });
      return items.map(({ title }) => title).filter((title) => title.includes('room'));
    };
    for (const from of [-4, -3.5, -3.01]) {
      await attend(server, lesson, { seats: ['camera', 'pocket'], from, to: from + 0.005 });
    }
    expect([await told(rider), await told(coach)]).toEqual([[], ['Your rider is in the room']]);
    await attend(
      server,
      lesson,
      { seats: ['camera'], from: -3, to: 0 },
      { seats: ['coach'], from: -1, to: 1 },
    );
    expect([(await told(rider)).length, (await told(coach)).length]).toEqual([0, 2]);
    await attend(server, lesson, { seats: ['coach'], from: 2, to: 3 });
    expect(await told(rider)).toEqual(['Your coach is in the room']);
  });

  it('lets a call in progress reconnect for 5 minutes more', async () => {
    const { lesson, goTo, door } = await booked();
    await attend(server, lesson, { ...WHOLE_CALL, to: 29 });
    await goTo(35, -1);
    expect(await door()).toBe('open');
    await goTo(35);
    expect(await door()).toBe('room_closed');
  });

  it('gives no extra time to a call that is over, or when another lesson is starting', async () => {
    const [over, followed] = [await booked(), await booked()];
    await testLesson(server, over.rider, await testProvider(server), { startsInMin: 95 });
    const next = await server.user('rider', { credits: 40 });
    await testLesson(server, next, followed.coach, { startsInMin: 90 });
    await attend(server, over.lesson, { ...WHOLE_CALL, to: 27 });
    await attend(server, followed.lesson, WHOLE_CALL);
    await over.goTo(30);
    expect([await over.door(), await followed.door()]).toEqual(['room_closed', 'room_closed']);
  });

  it('opens at once for a demo lesson, which asking again does not double', async () => {
    const { rider, coach } = await booked();
    const body = { withUserId: coach.id };
    const { id, roomName } = await rider.call(demoLessonsApi.start, { body });
    expect(await rider.call(demoLessonsApi.start, { body })).toMatchObject({ id });
    const admission = await admitToRoom(ctx, { id: coach.id, role: 'provider' }, roomName);
    expect(admission.side).toBe('provider');
  });
});

describe('what the provider sees', () => {
  it('includes emergency details only from when the rider joins until the room closes', async () => {
    const { lesson, goTo, brief, coach, params } = await booked();
    await goTo(0);
    await attend(server, lesson, { seats: ['coach'], from: -1, to: 0 });
    expect(await brief()).toMatchObject({
      horse: { cautions: 'Spooks at the gate' },
      emergency: null,
    });
    await attend(server, lesson, WHOLE_CALL);
    await goTo(35, -1);
    expect((await brief()).emergency).toEqual(EMERGENCY);
    await goTo(35);
    const shown = [
      await brief(),
      await coach.call(lessonsApi.get, { params }),
      await coach.call(lessonsApi.list, { query: {} }),
    ];
    expect(JSON.stringify(shown)).not.toMatch(/North arena|Barn office|Private/);
  });

  it('ends 14 days after the lesson, or with a refund or cancellation', async () => {
    const [kept, refunded, cancelled] = [await booked(), await booked(), await booked()];
    const ended = { code: 'lesson_access_ended' };
    await cancelled.coach.call(lessonsApi.cancel, { params: cancelled.params, body: {} });
    await expect(cancelled.brief()).rejects.toMatchObject(ended);
    for (const { lesson } of [kept, refunded]) await attend(server, lesson, WHOLE_CALL);
    await kept.goTo(30, 14 * DAY - 1);
    await refundLesson(ctx, refunded.lesson.id);
    await expect(refunded.brief()).rejects.toMatchObject(ended);
    expect((await kept.brief()).horse?.name).toBe('Juniper');
    await server.advance(1);
    await expect(kept.brief()).rejects.toMatchObject(ended);
  });

  it('stays closed to a provider who was suspended and then reinstated', async () => {
    const { lesson, goTo, note } = await booked();
    await attend(server, lesson, WHOLE_CALL);
    await goTo(30);
    for (const decision of ['suspend', 'reinstate'] as const) {
      await decide(ctx, lesson.providerId, decision, 'A reason.');
    }
    await expect(note({ atSec: 5, kind: 'note', text: 'Late' })).rejects.toMatchObject({
      code: 'lesson_access_ended',
    });
  });

  it('lasts as long for a rider who paid and came late, but not for one who never came', async () => {
    const [late, absent] = [await booked(), await booked()];
    for (const { lesson } of [late, absent]) {
      await attend(server, lesson, { seats: ['coach'], from: 0, to: 11 });
    }
    await late.goTo(11);
    await attend(server, late.lesson, { ...WHOLE_CALL, from: 11 });
    await late.goTo(30, DAY);
    const body = { summary: 'Better once warmed up', homework: [] };
    expect(await late.coach.call(lessonsApi.wrapUp, { params: late.params, body })).toMatchObject({
      reason: 'taught_late',
      wrapUp: body,
    });
    await expect(absent.brief()).rejects.toMatchObject({ code: 'lesson_access_ended' });
  });

  it('holds nothing of a rider who deleted their account', async () => {
    const { lesson, goTo, rider, note } = await booked();
    await attend(server, lesson, WHOLE_CALL);
    await goTo(30);
    await note({ atSec: 5, kind: 'note', text: 'Private' });
    await transact(ctx, async (tx) => eraseFromLessons(tx, { id: rider.id, role: 'rider' }));
    const stored = JSON.stringify(await lockLesson(ctx, lesson.id));
    expect(stored).not.toMatch(/North arena|Barn office|Private|Juniper|Spins/);
  });
});

describe('notes and the wrap-up', () => {
  const WRAP_UP = { summary: 'Much straighter.', homework: ['Walk circles', 'Sit deeper'] };

  it('reach the rider afterwards, as one ride and homework on the horse’s record', async () => {
    const { lesson, goTo, rider, coach, params, note, horseId, brief } = await booked();
    await goTo(0);
    const wrapUp = () => coach.call(lessonsApi.wrapUp, { params, body: WRAP_UP });
    await attend(server, lesson, { ...WHOLE_CALL, from: -4, to: -3 });
    await expect(wrapUp()).rejects.toMatchObject({ code: 'lesson_not_held' });
    await attend(server, lesson, WHOLE_CALL);
    const markId = randomUUID();
    await note({ atSec: 905, kind: 'good', text: '' }, markId);
    await note({ atSec: 520, kind: 'fix', text: 'Inside rein higher' });
    expect((await rider.call(lessonsApi.notes, { params })).items).toEqual([]);

    await goTo(30);
    await note({ atSec: 905, kind: 'good', text: 'Best spin' }, markId);
    const [{ rideId }] = await Promise.all([wrapUp(), wrapUp()]);
    expect((await rider.call(lessonsApi.notes, { params })).items).toHaveLength(2);
    expect(await recordsOf(ctx, rider.id, 'ride')).toHaveLength(1);
    expect(await rider.call(recordsApi.ride, { params: { id: rideId ?? '' } })).toMatchObject({
      ...{ horseId, type: 'lesson', minutes: 30, lessonId: lesson.id },
      rideDate: lesson.startAt.toISOString().slice(0, 10),
      note: 'Much straighter.\n\n08:40 → Inside rein higher\n15:05 ✓ Best spin',
    });
    const homework = (await brief()).horse?.items.map((item) => item.text);
    expect(homework?.sort()).toEqual(['Sit deeper', 'Walk circles']);
  });

  it('never overwrite what the rider wrote on that ride', async () => {
    const { lesson, goTo, rider, coach, params } = await booked();
    await attend(server, lesson, WHOLE_CALL);
    await goTo(30);
    const recordId = (await rider.call(lessonsApi.get, { params })).rideId ?? '';
    await writeRecords(ctx, rider.id, [{ kind: 'ride', recordId, fields: { note: 'Mine' } }]);
    await coach.call(lessonsApi.wrapUp, { params, body: WRAP_UP });
    expect(await recordsOf(ctx, rider.id, 'ride')).toMatchObject([{ note: 'Mine' }]);
  });

  it('fit the ride’s note at their limits, and refuse one note more', async () => {
    const { lesson, goTo, rider, coach, params, note } = await booked();
    await attend(server, lesson, WHOLE_CALL);
    await goTo(1);
    const longest = { atSec: 60, kind: 'note', text: 'x'.repeat(LESSON_LIMITS.note) } as const;
    await Promise.all(Array.from({ length: LESSON_LIMITS.notes }, () => note(longest)));
    await expect(note(longest)).rejects.toMatchObject({ code: 'too_many_notes' });
    const body = { summary: 'y'.repeat(LESSON_LIMITS.summary), homework: [] };
    const { rideId } = await coach.call(lessonsApi.wrapUp, { params, body });
    const ride = await rider.call(recordsApi.ride, { params: { id: rideId ?? '' } });
    expect(recordsApi.ride.response.safeParse(ride).error).toBeUndefined();
  });
});
