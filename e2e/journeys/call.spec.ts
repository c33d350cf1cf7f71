import { MINUTE } from '@railside/domain/core';
import { lessonsApi } from '@railside/domain/lessons';
import { createRecord } from '../../apps/server/src/testing/records.ts';
import { bookedPair } from '../../apps/server/src/testing/rooms.ts';
import {
  expectDevicesReleased,
  expectSpoken,
  expectVoice,
  expectVoiceAndPicture,
  holdToEnd,
  openSeat,
  SIDEWAYS,
  sound,
} from '../support/call.ts';
import { button } from '../support/controls.ts';
import { expect, screenshot, test } from '../support/fixtures.ts';

test('a lesson from the arena check to the last note', async ({ server, open }) => {
  const booked = await bookedPair(server, { startsInMin: 0 });
  const params = { id: booked.lesson.id };
  const horseId = await createRecord(booked.rider, 'horse', {
    name: 'Juniper',
    cautions: 'Spooks at the gate',
  });
  await booked.rider.call(lessonsApi.changePlan, {
    params,
    body: {
      horseId,
      goal: 'Drops her shoulder in the left spin.',
      arenaAddress: '1 Test Lane',
      emergencyContact: '',
    },
  });
  await server.advance(2 * MINUTE);
  const [rider, coach] = await Promise.all([
    openSeat(open, booked, 'camera', { path: `/app/arena-check?lessonId=${params.id}` }),
    openSeat(open, booked, 'coach', { viewport: SIDEWAYS }),
  ]);

  await test.step('the arena check', async () => {
    await expect(rider.getByRole('button', { name: 'Test the connection again' })).toBeVisible();
    await button(rider, 'Play the test voice').click();
    await expectSpoken(rider, 'This is where you will hear your coach.');
    await button(rider, 'Yes').click();
    await expect(rider.getByText('You heard the test voice')).toBeVisible();
    await expect(coach.getByText('Waiting for Test Rider')).toBeVisible();
    await screenshot(rider, 'call-arena-check');
    await button(rider, 'Join lesson').click();
    await rider.setViewportSize(SIDEWAYS);
    await expectSpoken(rider, 'Your coach has joined.');
    await expectVoiceAndPicture(rider, coach);
    await screenshot(rider, 'call-rider-live');
  });

  await test.step("the provider's room", async () => {
    await expect(coach.getByText('Caution: Spooks at the gate')).toBeVisible();
    await button(rider, 'Mute').click();
    await expect(coach.getByText('Rider muted')).toBeVisible();
    await button(rider, 'Unmute').click();

    await button(coach, "Flip the rider's camera").click();
    await expectSpoken(rider, 'Your coach flipped the camera.');
    await expect(rider.getByLabel('Your picture')).toHaveCSS('transform', /matrix\(-1/);
    await expectVoiceAndPicture(coach);

    await button(coach, /^Zoom/).click();
    await coach.mouse.move(300, 200);
    await coach.mouse.down();
    await coach.mouse.move(340, 220, { steps: 2 });
    await coach.mouse.up();
    await expect(coach.getByLabel('Live picture of Test Rider').locator('..')).toHaveCSS(
      'transform',
      'matrix(2, 0, 0, 2, 40, 20)',
    );

    await button(coach, 'Mark this moment: Good').click();
    await button(coach, 'Mark this moment: Note').click();
    await coach.getByRole('textbox', { name: 'What happened' }).fill('Inside rein higher');
    await button(coach, 'Save').click();
    await screenshot(coach, 'call-coach');
    await button(coach, 'Emergency details').click();
    await expect(coach.getByText('1 Test Lane')).toBeVisible();
    await screenshot(coach, 'call-emergency');
    await button(coach, 'Close').click();
  });

  await test.step('the pocket phone takes the voice, and the stand has it back when that drops', async () => {
    const pocket = await openSeat(open, booked, 'pocket');
    await expectSpoken(pocket, 'Voice is on your pocket phone.');
    await expect.poll(() => sound(rider)).toEqual({ speaks: false, hears: [false] });
    expect(await sound(pocket)).toEqual({ speaks: true, hears: [true] });
    await Promise.all([expectVoice(pocket), expectVoiceAndPicture(coach)]);
    await screenshot(pocket, 'call-pocket');
    await coach.setViewportSize({ width: 320, height: 640 });
    await screenshot(coach, 'call-coach-upright');

    await pocket.close();
    await expectSpoken(rider, 'Voice is back on the stand phone.');
    expect(await sound(rider)).toEqual({ speaks: true, hears: [true] });
    await expectVoice(rider);
  });

  await test.step('ending takes a hold, releases the devices and is logged', async () => {
    await button(rider, 'Hold to end').click();
    await expectVoice(rider);
    await holdToEnd(rider);
    await expect(coach.getByText('Test Rider has hung up')).toBeVisible();
    await holdToEnd(coach);
    await Promise.all([rider, coach].map(expectDevicesReleased));
    await expect
      .poll(() => booked.rider.call(lessonsApi.get, { params }))
      .toMatchObject({ endedBy: ['rider', 'provider'] });
    const { items } = await booked.provider.call(lessonsApi.notes, { params });
    expect(items.map(({ kind, text }) => `${kind} ${text}`).sort()).toEqual([
      'good ',
      'note Inside rein higher',
    ]);
    expect(items[0]?.atSec).toBeGreaterThanOrEqual(120);
  });
});

test('a refused camera is explained, and nobody is seated', async ({ server, open }) => {
  const { lesson, rider } = await bookedPair(server);
  const page = await open(rider, `/app/lessons/${lesson.id}/room`, {
    prepare: (refusing) =>
      refusing.addInitScript(() => {
        MediaDevices.prototype.getUserMedia = () =>
          Promise.reject(new DOMException('Denied', 'NotAllowedError'));
      }),
  });
  await expect(
    page.getByText('In a live lesson you need to see and hear each other.'),
  ).toBeVisible();
  expect((await rider.call(lessonsApi.attendance, { params: { id: lesson.id } })).items).toEqual(
    [],
  );
});
