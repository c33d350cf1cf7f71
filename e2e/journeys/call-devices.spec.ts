import type { Page } from '@playwright/test';
import { bookedPair } from '../../apps/server/src/testing/rooms.ts';
import { LAPTOP, SMALL_PHONE } from '../support/browser.ts';
import { expectSpoken, expectVoice, expectVoiceAndPicture, openSeat } from '../support/call.ts';
import { installCallProbe } from '../support/callProbe.ts';
import { button } from '../support/controls.ts';
import { expect, screenshot, test } from '../support/fixtures.ts';
import { installPlugs, NOTHING, unplugOnly } from '../support/plugs.ts';

/** The microphone that is being sent, and the speakers in use. */
function inUse(page: Page): Promise<(string | undefined)[]> {
  return page.evaluate(async () => {
    const senders = [...callProbe.peers].flatMap((peer) => peer.getSenders());
    const voice = senders.find(({ track }) => track?.kind === 'audio');
    return [voice?.track?.label, ...(await plugs.speakers())];
  });
}

const HEADSET = ['Fake Audio Input 2', 'Fake Audio Output 2'];

test("the coach's devices are chosen, remembered, and replaced when unplugged @long", async ({
  server,
  open,
}) => {
  const booked = await bookedPair(server, { startsInMin: 0 });
  const lessonPath = `/app/lessons/${booked.lesson.id}`;
  const [rider, coach] = await Promise.all([
    openSeat(open, booked, 'camera'),
    open(booked.provider, lessonPath, {
      ...LAPTOP,
      async prepare(page) {
        await installCallProbe(page, { smallPicture: true });
        await installPlugs(page);
      },
    }),
  ]);

  await test.step('the check, with no camera', async () => {
    await unplugOnly(coach, /fake_device/);
    await button(coach, /^Join/).last().click();
    await expect(coach.getByText('No camera')).toBeVisible();
    await button(coach, /^Microphone:/).click();
    await coach.getByRole('radio', { name: HEADSET[0] }).click();
    await button(coach, /^Headset:/).click();
    await screenshot(coach, 'call-coach-check-laptop');
    await coach.getByRole('radio', { name: HEADSET[1] }).click();
    await expect(button(coach, `Microphone: ${HEADSET[0]}`)).toBeVisible();
    await expect(coach.getByText('We can hear you')).toBeVisible();
    await button(coach, 'Play the test sound').click();
    expect(await coach.evaluate(() => plugs.speakers())).toEqual([HEADSET[1]]);
    await button(coach, 'Join lesson').click();
    await Promise.all([expectVoice(rider), expectVoiceAndPicture(coach)]);
    await expect.poll(() => inUse(coach)).toEqual(HEADSET);
    await expect(rider.getByLabel('Live picture of Test Trainer')).toBeHidden();
  });

  await test.step('the headset is unplugged, and a camera plugged in', async () => {
    await unplugOnly(coach, / 2$/);
    await expect.poll(() => inUse(coach)).toEqual(['Fake Default Audio Input', 'default']);
    await expect(coach.getByText('Your devices have changed')).toBeVisible();
    await screenshot(coach, 'call-coach-unplugged');
    await expectVoiceAndPicture(rider);
  });

  await test.step('with no microphone the coach is muted, until the headset is back', async () => {
    await unplugOnly(coach, /Input/);
    await expect(coach.getByText('No microphone is plugged in')).toBeVisible();
    await expectSpoken(rider, 'Your coach is muted.');
    const packets = (): Promise<number> =>
      rider.evaluate(async () => (await callProbe.received()).packetsReceived);
    await expect.poll(packets).toBeGreaterThan((await packets()) + 25);
    await unplugOnly(coach, NOTHING);
    await expectSpoken(rider, 'Your coach is unmuted.');
    await expect.poll(() => inUse(coach)).toEqual(HEADSET);
    await expectVoice(rider);
  });

  await test.step('a coach who comes back goes straight in, with the same devices', async () => {
    await coach.setViewportSize(SMALL_PHONE.viewport);
    await coach.goto(lessonPath);
    await button(coach, /^Join/).last().click();
    await expect.poll(() => inUse(coach)).toEqual(HEADSET);
    await button(coach, 'Sound and camera').click();
    await expect(button(coach, `Headset: ${HEADSET[1]}`)).toBeVisible();
    await screenshot(coach, 'call-coach-devices');
  });
});
