import { MINUTE } from '@railside/domain/core';
import { lessonsApi } from '@railside/domain/lessons';
import { safetyApi } from '@railside/domain/safety';
import { attend } from '../../apps/server/src/testing/lessons.ts';
import { createRecord } from '../../apps/server/src/testing/records.ts';
import { bookedPair, onSecondPhone } from '../../apps/server/src/testing/rooms.ts';
import { SMALL_PHONE, SMALL_SIDEWAYS } from '../support/browser.ts';
import { expectSpoken, expectVoice, holdToEnd, openSeat, sound } from '../support/call.ts';
import { button } from '../support/controls.ts';
import { expect, screenshot, test } from '../support/fixtures.ts';
import { layoutFaults } from '../support/layout.ts';
import { doubleTap } from '../support/taps.ts';

test('mute follows the rider over two phones and a reload, and no phone is put out silently @long', async ({
  server,
  open,
}) => {
  const booked = await bookedPair(server, { startsInMin: 0 });
  const [stand, coach] = await Promise.all([
    openSeat(open, booked, 'camera', SMALL_SIDEWAYS),
    openSeat(open, booked, 'coach', SMALL_PHONE),
  ]);
  await expectSpoken(stand, 'Your coach has joined.');

  await test.step('a double tap mutes once, and a reload stays muted', async () => {
    await doubleTap(button(stand, 'Mute'));
    await expectSpoken(stand, 'You are muted.');
    await expect(coach.getByText('Rider muted')).toBeVisible();
    await stand.reload();
    await expectSpoken(stand, 'You are muted.');
    await expectSpoken(stand, 'Your coach has joined.');
    expect(await sound(stand)).toEqual({ speaks: false, hears: [true] });
    await screenshot(stand, 'call-rider-muted');
  });

  const path = `/app/arena-check?lessonId=${booked.lesson.id}`;
  const second = await openSeat(open, await onSecondPhone(server, booked), 'camera', {
    path,
    ...SMALL_PHONE,
  });

  await test.step("a second phone's main button is the pocket seat, where the mute holds", async () => {
    await expect(second.getByText('Your other phone is on the stand')).toBeVisible();
    await expect(button(second, 'Join lesson')).toBeHidden();
    await screenshot(second, 'call-second-phone');
    await button(second, 'Use this as the pocket phone').click();
    await expectSpoken(second, 'Voice is on your pocket phone.');
    await expectSpoken(second, 'You are muted.');
    await expect(button(second, 'Unmute')).toBeVisible();
    await expect(coach.getByText('Rider muted')).toBeVisible();
    await screenshot(second, 'call-pocket-muted');
    await button(second, 'Unmute').click();
    await expectSpoken(second, 'Your microphone is on.');
    await expect(button(stand, 'Mute')).toBeVisible();
    await expect(coach.getByText('Rider muted')).toBeHidden();
  });

  await test.step('the stand follows a pocket phone that hangs up and calls again', async () => {
    await holdToEnd(second);
    await expect(button(stand, 'Call again')).toBeVisible();
    await stand.waitForResponse(
      async (answer) => answer.url().includes('/seats') && (await answer.text()) === '{"taken":[]}',
    );
    await button(second, 'Call again').click();
    await expect(stand.getByText('Voice is on your pocket phone')).toBeVisible();
  });

  await test.step('taking over the stand asks first, and the phone that is put out says so', async () => {
    await button(second, 'Mute').click();
    await button(second, 'Stop using this phone').click();
    await expectSpoken(stand, 'You are muted.');
    await second.goto(path);
    await button(second, 'Film with this phone instead').click();
    await screenshot(second, 'call-take-over');
    await button(second, 'Take over').click();
    await expectSpoken(stand, 'You joined somewhere else, so this device has left the lesson.');
    await expect(stand.getByText('Your other phone is on the stand')).toBeVisible();
    await screenshot(stand, 'call-replaced');
    await stand.reload();
    await expect(button(stand, 'Use this as the pocket phone')).toBeVisible();
    await expectVoice(second);
    expect(await sound(second)).toEqual({ speaks: false, hears: [true] });
  });
});

test("a coach's marks answer under a long caution, and a half-typed note is kept", async ({
  server,
  open,
}) => {
  const booked = await bookedPair(server, { startsInMin: 0 });
  const params = { id: booked.lesson.id };
  const cautions = 'Spooks at the gate and bolts if the tractor starts. '.repeat(15);
  const horseId = await createRecord(booked.rider, 'horse', { name: 'Juniper', cautions });
  const body = { horseId, goal: '', arenaAddress: '', emergencyContact: '' };
  await booked.rider.call(lessonsApi.changePlan, { params, body });
  const coach = await openSeat(open, booked, 'coach', SMALL_PHONE);
  await expect(coach.getByText('Waiting for Test Rider')).toBeVisible();

  const [good, fix] = [
    button(coach, 'Mark this moment: Good'),
    button(coach, 'Mark this moment: To fix'),
  ];
  await doubleTap(good);
  await fix.click();
  await screenshot(coach, 'call-long-caution');
  for (const mark of [good, fix]) await expect(mark.getByText('1')).toBeInViewport();
  expect(await layoutFaults(coach)).toEqual([]);

  const field = coach.getByRole('textbox', { name: 'What happened' });
  // No note reaches the server, so what comes back after the reload is the device's own copy.
  await coach.route('**/notes/*', (route) => route.abort());
  await button(coach, 'Mark this moment: Note').click();
  await field.fill('Inside rein');
  await expect
    .poll(async () => JSON.stringify(await coach.context().storageState({ indexedDB: true })))
    .toContain('Inside rein');
  await coach.reload();
  await coach.getByText('Inside rein').click();
  await field.fill('Inside rein higher in');
  await server.advance(36 * MINUTE);
  await expect(coach.getByText('The lesson is over')).toBeVisible();
  await expect(field).toHaveValue('Inside rein higher in');
});

test('a block takes the emergency details off the screen of a coach in the room', async ({
  server,
  open,
}) => {
  const booked = await bookedPair(server, { startsInMin: 0, arenaAddress: 'North arena' });
  await attend(server, booked.lesson, { seats: ['camera'], from: -2, to: -1 });
  const coach = await openSeat(open, booked, 'coach', SMALL_PHONE);
  await button(coach, 'Emergency details').click();
  await expect(coach.getByText('North arena')).toBeVisible();
  await booked.rider.call(safetyApi.block, { params: { id: booked.provider.id } });
  await expect(coach.getByText('You can no longer see this rider’s horse')).toBeInViewport();
  await expect(coach.getByText('North arena')).toBeHidden();
  await expect(button(coach, 'Mark this moment: Good')).toBeHidden();
});
