import { MINUTE, SECOND } from '@railside/domain/core';
import { lessonsApi, type AttendanceEntry, type Lesson } from '@railside/domain/lessons';
import { bookedPair, type Booked } from '../../apps/server/src/testing/rooms.ts';
import { SMALL_PHONE, SMALL_SIDEWAYS } from '../support/browser.ts';
import { expectSpoken, expectVoice, holdToEnd, openSeat } from '../support/call.ts';
import { button } from '../support/controls.ts';
import { expect, screenshot, test } from '../support/fixtures.ts';

function read({ rider, lesson }: Booked): Promise<Lesson> {
  return rider.call(lessonsApi.get, { params: { id: lesson.id } });
}

async function log({ rider, lesson }: Booked): Promise<AttendanceEntry[]> {
  return (await rider.call(lessonsApi.attendance, { params: { id: lesson.id } })).items;
}

async function logged(booked: Booked, kind: AttendanceEntry['kind']): Promise<number> {
  return (await log(booked)).filter((entry) => entry.kind === kind && entry.seat === 'camera')
    .length;
}

const at = ({ lesson }: Booked, ms: number): Date => new Date(lesson.startAt.getTime() + ms);

const ENDING_COSTS = 'If you end now, the rest counts: you pay the full 40 credits';

test('a no-show is spoken and shown, the late coach is warned, and the room stays open', async ({
  server,
  open,
}) => {
  const booked = await bookedPair(server, { startsInMin: 0 });
  const rider = await openSeat(open, booked, 'camera', SMALL_SIDEWAYS);
  await expect(rider.getByText('Waiting for Test Trainer')).toBeVisible();
  await server.setClock(at(booked, 10 * MINUTE + SECOND));
  const told =
    "Test Trainer didn't come in time. You have your 40 credits back. The room stays open.";
  await expectSpoken(rider, told);
  await expect(rider.getByText(told)).toBeInViewport({ ratio: 1 });
  await screenshot(rider, 'call-rider-no-show');

  const coach = await openSeat(open, booked, 'coach', SMALL_PHONE);
  await expect(coach.getByText('This lesson is now unpaid')).toBeVisible();
  await screenshot(coach, 'call-coach-late');
  expect((await read(booked)).metAt).toBeNull();
  await button(coach, 'Join unpaid').click();
  await expectVoice(rider, coach);
  await expect(coach.getByText('This lesson is unpaid')).toBeVisible();
  await expect(rider.getByText('This lesson is not charged')).toBeVisible();
  await expect(rider.getByText(ENDING_COSTS)).toBeHidden();
  await screenshot(coach, 'call-coach-unpaid');
});

test('a coach who waits alone hears that the lesson is paid', async ({ server, open }) => {
  const booked = await bookedPair(server, { startsInMin: 0 });
  const coach = await openSeat(open, booked, 'coach', SMALL_PHONE);
  await expect(coach.getByText('Waiting for Test Rider')).toBeVisible();
  const justBefore = at(booked, 10 * MINUTE - 20 * SECOND);
  await server.setClock(justBefore);
  await expect.poll(async () => (await log(booked)).at(-1)?.to).toBeGreaterThan(+justBefore);
  await server.setClock(at(booked, 10 * MINUTE + SECOND));
  await expectSpoken(
    coach,
    "Test Rider didn't come in time. You earn 32 credits, and may leave. The room stays open.",
  );
  await expect(coach.getByText('No-show: you are paid')).toBeVisible();
  await screenshot(coach, 'call-coach-no-show');
});

test('a sound check settles nothing, nor does hanging up to call again @long', async ({
  server,
  open,
}) => {
  const booked = await bookedPair(server, { startsInMin: 4 });
  const params = { id: booked.lesson.id };
  const [rider, coach] = await Promise.all([
    openSeat(open, booked, 'camera', SMALL_SIDEWAYS),
    openSeat(open, booked, 'coach', SMALL_PHONE),
  ]);
  const both = [rider, coach];

  await test.step('at -4 both hang up, and Join stays', async () => {
    await expectVoice(...both);
    await expect(rider.getByText(ENDING_COSTS)).toBeHidden();
    await Promise.all(both.map(holdToEnd));
    for (const page of both) await expect(button(page, /^Join/)).toBeVisible();
    expect(await read(booked)).toMatchObject({ reason: null, talkedSec: 0 });
  });

  await test.step('at +1 End states its cost, and both hang up', async () => {
    await server.setClock(at(booked, MINUTE));
    await Promise.all(both.map((page) => button(page, /^Join/).click()));
    await button(rider, 'Join lesson').click();
    await expect(rider.getByText(ENDING_COSTS)).toBeVisible();
    await screenshot(rider, 'call-rider-ending-costs');
    await holdToEnd(rider);
    await expect(coach.getByText('Test Rider has hung up')).toBeVisible();
    await holdToEnd(coach);
    await expect(rider.getByText('Unless you call again')).toBeVisible();
    await screenshot(rider, 'call-hung-up');
    await rider.reload();
    await expect(button(rider, 'Call again')).toBeVisible();
    expect(await read(booked)).toMatchObject({ reason: null, endedBy: ['rider', 'provider'] });
  });

  await test.step('they call again, ride until +29, and it is completed', async () => {
    await Promise.all(both.map((page) => button(page, 'Call again').click()));
    await expectVoice(...both);
    await server.setClock(at(booked, 29 * MINUTE));
    // The minutes that the clock skipped are reported as the phone would have.
    const voice = [{ from: +at(booked, 2 * MINUTE), to: +at(booked, 28 * MINUTE) }];
    await booked.rider.call(lessonsApi.reportAttendance, {
      params,
      body: { seat: 'camera', voice },
    });
    await expectSpoken(rider, 'Five minutes left.');
    await Promise.all(both.map(holdToEnd));
    await expect.poll(() => read(booked)).toMatchObject({ status: 'completed' });
    await expect(button(rider, 'Call again')).toBeVisible();
    await screenshot(rider, 'call-finished');
  });
});

test('talk that a closed page never reported is sent when the app next opens @long', async ({
  server,
  open,
}) => {
  const booked = await bookedPair(server, { startsInMin: 0 });
  const coach = await openSeat(open, booked, 'coach');
  await button(coach, 'Mute').click();
  const rider = await openSeat(open, booked, 'camera');
  await expectSpoken(rider, 'Your coach is muted.');
  await expect.poll(() => logged(booked, 'muted')).toBe(1);
  await server.kill();

  await button(coach, 'Unmute').click();
  await expectSpoken(rider, 'Your coach is unmuted.');
  await holdToEnd(rider);
  await expect(button(rider, 'Call again')).toBeVisible();
  await rider.goto('about:blank');
  await server.start();
  expect(await logged(booked, 'voice')).toBe(0);

  await rider.goto('/app/');
  await expect.poll(() => logged(booked, 'voice')).toBe(1);
  expect([await logged(booked, 'muted'), await logged(booked, 'end')]).toEqual([1, 1]);
});
