import type { Page } from '@playwright/test';
import { testClip } from '../../apps/server/src/testing/clips.ts';
import { createRecord } from '../../apps/server/src/testing/records.ts';
import { SMALL_PHONE, SMALL_SIDEWAYS } from '../support/browser.ts';
import { button, choose, fill, press, shown, write } from '../support/controls.ts';
import { expect, screenshot, test } from '../support/fixtures.ts';
import { chooseVideo } from '../support/media.ts';
import { fieldsOnServer, loseSignal } from '../support/records.ts';

/** A Monday, so that the whole planned week is in one month. */
const MONDAY = new Date('2026-11-09T16:00:00Z');
const tick = (page: Page, name: string | RegExp) => page.getByRole('checkbox', { name }).click();

/** Marks the start, and then a moment after each number of frames. */
async function markFrames(page: Page, steps: number[]): Promise<void> {
  await press(page, /^Play the ride/);
  await press(page, 'Stopwatch');
  await press(page, 'Mark the start');
  for (const [index, frames] of steps.entries()) {
    for (let frame = 0; frame < frames; frame++) await press(page, 'Next frame');
    await press(page, 'Mark this frame');
    await expect(button(page, /^Remove mark/)).toHaveCount(index + 2);
  }
  await screenshot(page, 'stopwatch');
  await page.setViewportSize(SMALL_SIDEWAYS.viewport);
  await expect(button(page, 'Mark this frame')).toBeInViewport();
  await screenshot(page, 'stopwatch-sideways');
  await page.setViewportSize(SMALL_PHONE.viewport);
  await press(page, 'Back');
}

test('with no signal, a rider plans a week, times a ride and logs runs; another device agrees', async ({
  server,
  open,
}) => {
  const rider = await server.user('rider');
  const horseId = await createRecord(rider, 'horse', { name: 'Dash', discipline: 'barrel_racing' });
  await createRecord(rider, 'checklist', { horseId, text: 'Rate before the first barrel' });
  const clip = await testClip({ seconds: 2, width: 320, height: 180, fps: 30 });
  const prepare = (page: Page) => page.clock.install({ time: MONDAY });
  const page = await open(rider, '/app/home', { ...SMALL_PHONE, prepare });
  await expect(shown(page, 'Rate before the first barrel')).toBeVisible();
  const regainSignal = await loseSignal(page);

  await press(page, 'Calendar');
  await press(page, 'Plan a ride');
  await tick(page, /Wednesday/);
  await tick(page, /Friday/);
  await write(page, 'What to ride', 'Slow work');
  await screenshot(page, 'plan-form');
  await press(page, 'Save plan');
  await expect(page.getByRole('radio', { name: /2026 · Plan$/ })).toHaveCount(3);
  await expect(shown(page, '0 rides')).toBeVisible();
  await press(page, 'Back');
  await screenshot(page, 'home-today');

  await press(page, 'Time a ride');
  await press(page, 'Start');
  await tick(page, 'Rate before the first barrel');
  await expect(page.getByRole('checkbox')).toBeChecked();
  await page.clock.fastForward('38:00');
  await page.reload();
  await expect(page.getByRole('timer')).toHaveText(/^38:/);
  await screenshot(page, 'timer');
  await press(page, 'Stop');
  await expect(page.getByRole('textbox', { name: 'Minutes' })).toHaveValue('38');
  await press(page, 'Save ride');
  await expect(button(page, /^Rode it/)).toHaveCount(0);

  // A timer that is left running until Wednesday counts for nothing.
  await press(page, 'Time a ride');
  await press(page, 'Start');
  await expect(button(page, 'Stop')).toBeVisible();
  await page.clock.fastForward('48:00:00');
  await screenshot(page, 'timer-left-running');
  await press(page, 'Discard');
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(button(page, 'Start')).toBeVisible();
  await press(page, 'Back');
  await press(page, /^Rode it/);

  async function logRun(fields: Record<string, string>): Promise<void> {
    await fill(page, fields);
    await chooseVideo(page, clip);
    await expect(button(page, 'Remove video')).toBeVisible();
    await press(page, 'Save ride');
  }
  await press(page, 'Log a ride');
  await choose(page, 'Show');
  await expect(page.getByRole('radio', { name: 'Dressage' })).toHaveCount(0);
  const indoor = { Venue: 'Small indoor', 'Time in seconds': '14.911', 'Winning time': '13.8' };
  await logRun({ ...indoor, Minutes: '10' });
  await press(page, /^Show.*14\.911/);
  await markFrames(page, [2, 1]);
  await press(page, 'Back');
  await press(page, 'Back');
  await press(page, 'Log a ride');
  await choose(page, 'Show');
  await fill(page, { 'Time in seconds': '17.9', 'Winning time': '17.3' });
  await expect(shown(page, '2D · 0.600 s behind the winner')).toBeVisible();
  await screenshot(page, 'result-form');
  await logRun({ Venue: 'Expo Center', 'Class or test': 'Open', Minutes: '15' });
  await press(page, /^Show · Open/);
  await markFrames(page, [3, 6]);
  await press(page, 'Back');
  await press(page, 'Add another run');
  await logRun({ 'Time in seconds': '17.482', 'Winning time': '17.3', Placing: '2' });
  await expect(page.getByRole('alert')).toHaveText(/Personal best · 17.482 s/);
  await screenshot(page, 'outing');
  await press(page, /^Show · Open.*17\.482/);
  await markFrames(page, [6, 2]);
  await press(page, 'Compare');
  await press(page, /17\.9 s/);
  await expect(button(page, 'To Barrel 1: 0.20 s against 0.10 s')).toContainText('+0.10 s');
  await expect(button(page, 'To Finish: 0.07 s against 0.20 s')).toContainText('−0.13 s');
  await screenshot(page, 'compare-runs');

  await regainSignal();
  await expect
    .poll(async () => (await fieldsOnServer(rider, 'ride')).filter((ride) => ride.timing))
    .toHaveLength(3);
  await expect
    .poll(() => fieldsOnServer(rider, 'plan'))
    .toMatchObject([{ planDate: '2026-11-13' }]);
  const second = await open(rider, '/app/calendar', {
    ...SMALL_PHONE,
    prepare: (other) => other.clock.install({ time: new Date('2026-11-11T20:00:00Z') }),
  });
  // 38 timed, 38 as usual for the plan, 10 and 15 at the shows, and none for the second run.
  await expect(shown(second, '5 rides · 1 h 41 min')).toBeVisible();
  const days = second.getByRole('radio', { name: /2026 · / });
  await expect(days).toHaveCount(3);
  for (const [index, name] of [
    / 9, 2026 · Ride$/,
    /11, 2026 · Ride$/,
    /13, 2026 · Plan$/,
  ].entries())
    await expect(days.nth(index)).toHaveAccessibleName(name);
  await screenshot(second, 'calendar');
  // 3, 9 and 8 frames, at 30 a second.
  const totals = { '14.911': '0.10 s', '17.9': '0.30 s', '17.482': '0.27 s' };
  for (const [time, total] of Object.entries(totals)) {
    await second.getByRole('button', { name: `${time} s` }).click();
    await expect(shown(second, total)).toBeVisible();
    await press(second, 'Back');
  }
  await second.goto(`/app/horses/${horseId}?tab=trends`);
  await expect(shown(second, 'Barrel racing time · Small indoor')).toBeVisible();
  await expect(button(second, /^Personal best/)).toHaveText([/17\.482 s/, /14\.911 s/]);
  await expect(shown(second, '−0.418')).toBeVisible();
  await shown(second, '+0.182 s').scrollIntoViewIfNeeded();
  await screenshot(second, 'trends-barrels');
});
