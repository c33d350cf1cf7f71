import type { Locator, Page } from '@playwright/test';
import { DAY } from '@railside/domain/core';
import { critiquesApi, rideSecAt } from '@railside/domain/critiques';
import { safetyApi } from '@railside/domain/safety';
import { TEST_SUMMARY, testVoice } from '../../apps/server/src/testing/critiques.ts';
import { LAPTOP, SMALL_PHONE, SMALL_SIDEWAYS } from '../support/browser.ts';
import { button, choose, shown, write } from '../support/controls.ts';
import {
  crashAndReopen,
  critiqueAt,
  draw,
  finishAndSend,
  narrateUntil,
  narrationSeconds,
} from '../support/critiques.ts';
import { expect, screenshot, test } from '../support/fixtures.ts';
import { layoutFaults } from '../support/layout.ts';
import { loseSignal } from '../support/records.ts';

function warnsBeforeUnload(page: Page): Promise<boolean> {
  return page.evaluate(() => !dispatchEvent(new Event('beforeunload', { cancelable: true })));
}

async function expectToolsInView(page: Page, warning: Locator): Promise<void> {
  const tools = ['Freehand', 'Yellow'].map((name) => page.getByRole('radio', { name }));
  for (const part of [warning, ...tools, button(page, 'Finish')])
    await expect(part).toBeInViewport({ ratio: 0.99 });
  expect(await layoutFaults(page)).toEqual([]);
}

test('a killed page keeps its voice, its drawings and its place in an upright ride', async ({
  server,
  open,
}) => {
  const clip = { seconds: 30, width: 180, height: 320 };
  const { rider, provider, id } = await critiqueAt(server, 'accepted', clip);
  const killed = await open(provider, `/app/critiques/${id}/studio`, SMALL_PHONE);
  await expectToolsInView(killed, shown(killed, /^While you record/));
  await screenshot(killed, 'studio-upright');
  expect(await warnsBeforeUnload(killed)).toBe(false);
  await button(killed, 'Record voice').click();
  await choose(killed, 'Circle');
  await draw(killed, [0.5, 0.5], [0.7, 0.5]);
  await narrateUntil(killed, 1);
  await button(killed, 'Play').click();
  await narrateUntil(killed, 7);
  expect(await warnsBeforeUnload(killed)).toBe(true);
  const spoken = await narrationSeconds(killed);

  const page = await crashAndReopen(killed, provider);
  const warning = shown(page, /^The studio closed while you were recording. Your voice is saved/);
  await expectToolsInView(page, warning);
  const kept = await narrationSeconds(page);
  expect(spoken - kept).toBeLessThan(5);
  await screenshot(page, 'studio-reopened');
  await page.setViewportSize(SMALL_SIDEWAYS.viewport);
  await expectToolsInView(page, warning);
  await screenshot(page, 'studio-sideways');
  await page.setViewportSize(LAPTOP.viewport);
  await screenshot(page, 'studio-laptop');
  await page.setViewportSize(SMALL_PHONE.viewport);

  await button(page, 'Resume voice').click();
  await narrateUntil(page, kept + 3);
  await button(page, 'Finish').click();

  await write(page, 'Summary', TEST_SUMMARY);

  await test.step('the preview seeks in the recovered voice, and plays on past it', async () => {
    const timeline = page.getByRole('slider');
    const last = Number(await timeline.getAttribute('aria-valuemax')) - 1;
    await timeline.click();
    await expect
      .poll(() => page.locator('audio').evaluate((audio: HTMLAudioElement) => audio.currentTime))
      .toBeGreaterThan(2);
    await button(page, 'Play').click();
    await expect
      .poll(async () => Number(await timeline.getAttribute('aria-valuenow')))
      .toBeGreaterThanOrEqual(last);
  });

  await button(page, 'Add an item').click();
  await button(page, 'Send critique').click();
  await expect(shown(page, 'You earned 16 credits')).toBeVisible();
  const { annotations, playback, durationSec } = await rider.call(critiquesApi.narration, {
    params: { id },
  });
  expect(annotations.map(({ shape }) => shape)).toEqual(['circle']);
  expect(durationSec).toBeGreaterThan(kept + 2.5);
  const jumps = playback.slice(1).map(({ t, rideSec }) => rideSec - rideSecAt(playback, t - 0.001));
  expect(Math.max(...jumps.map(Math.abs))).toBeLessThan(1);
});

test('a send that waits for signal outlives a correction, Back and a reload', async ({
  server,
  open,
}) => {
  const { rider, provider, id } = await critiqueAt(server, 'accepted');
  const page = await open(provider, '/app/queue', SMALL_PHONE);
  await page.getByTestId('critique-row').click();
  await button(page, 'Open the studio').click();
  await button(page, 'Record voice').click();
  await narrateUntil(page, 2);
  await button(page, 'Finish').click();

  await test.step('a second device says where the draft is', async () => {
    const params = { id };
    const sentAhead = async () => (await provider.call(critiquesApi.voice, { params })).items;
    await expect.poll(sentAhead).toHaveLength(1);
    const second = await open(provider, `/app/critiques/${id}`, SMALL_PHONE);
    await expect(shown(second, 'Your draft is in a web browser')).toBeVisible();
    await screenshot(second, 'studio-second-device');
    await second.close();
  });

  await page.goBack();
  await expect(shown(page, 'Draft saved on this device')).toBeVisible();
  await button(page, 'Finish').click();
  const regainSignal = await loseSignal(page);
  await write(page, 'Summary', 'Sit deeper into the stpo, and keep your eyes up.');
  for (const item of [1, 2, 3]) {
    await button(page, 'Add an item').click();
    await expect(page.getByRole('textbox', { name: `Item ${item}` })).toBeVisible();
  }
  await write(page, 'Item 2', 'Ride without stirrups');
  await button(page, 'Send critique').click();
  await expect(shown(page, 'Waiting to send')).toBeVisible();
  await write(page, 'Summary', TEST_SUMMARY);
  await screenshot(page, 'studio-send-waiting');

  await button(page, 'Back').click();
  await expect(shown(page, /^Waiting to send. If you record more/)).toBeVisible();
  await page.goBack();
  await expect(button(page, 'Continue in the studio')).toBeVisible();
  await expect(shown(page, 'Waiting to send')).toBeVisible();
  await screenshot(page, 'studio-critique-waiting');
  expect(await warnsBeforeUnload(page)).toBe(true);
  await page.goto('/app/earnings');
  await regainSignal();

  await expect
    .poll(() => rider.call(critiquesApi.get, { params: { id } }))
    .toMatchObject({
      status: 'delivered',
      summary: TEST_SUMMARY,
      homework: ['Ride without stirrups'],
    });
});

test('a draft from release 0.1.0 opens whole, and the queue says if its send comes too late', async ({
  server,
  open,
}) => {
  const { provider, id } = await critiqueAt(server, 'in_review');
  const page = await open(provider, '/app/queue', SMALL_PHONE);
  await expect(page.getByTestId('critique-row')).toBeVisible();
  const segmentId = crypto.randomUUID();
  const take = {
    segments: [{ id: segmentId, durationSec: 2 }],
    playback: [{ t: 0, rideSec: 0.017, rate: 0 }],
    annotations: [],
    onScreen: [],
  };
  await page.evaluate(
    async ({ owner, texts, voice }) => {
      const opening = indexedDB.open('railside-drafts');
      opening.onupgradeneeded = () => opening.result.createObjectStore('files');
      await new Promise((resolve) => (opening.onsuccess = resolve));
      const files = opening.result.transaction('files', 'readwrite').objectStore('files');
      for (const [name, text] of Object.entries(texts)) files.put(text, [...owner, name]);
      files.put(new Blob([new Uint8Array(voice.bytes)]), [...owner, voice.id]);
      await new Promise((resolve) => (files.transaction.oncomplete = resolve));
    },
    {
      owner: [provider.id, id],
      texts: {
        'take.json': JSON.stringify(take),
        'notes.json': JSON.stringify({ summary: TEST_SUMMARY, homework: [] }),
      },
      voice: { id: segmentId, bytes: [...(await testVoice(2))] },
    },
  );
  await page.getByTestId('critique-row').click();
  await button(page, 'Continue in the studio').click();
  await expect(shown(page, 'Paused 0:02')).toBeVisible();
  await expect
    .poll(async () => (await provider.call(critiquesApi.voice, { params: { id } })).items)
    .toMatchObject([{ id: segmentId, durationSec: expect.closeTo(2, 1) }]);

  const regainSignal = await loseSignal(page);
  await finishAndSend(page, TEST_SUMMARY);
  await expect(shown(page, 'Waiting to send')).toBeVisible();
  await page.evaluate(() => history.go(-3));
  await expect(page.getByTestId('critique-row')).toContainText('Waiting to send');
  await screenshot(page, 'studio-queue-waiting');

  await server.advance(7 * DAY);
  await regainSignal();
  await expect(shown(page, 'The request closed before this device could send it.')).toBeVisible();
  await screenshot(page, 'studio-queue-lapsed');
});

test('a summary outlasts a request that closes while it is being typed', async ({
  server,
  open,
}) => {
  const { rider, provider, id } = await critiqueAt(server, 'in_review');
  const page = await open(provider, `/app/critiques/${id}/studio`, SMALL_PHONE);
  await button(page, 'Finish').click();
  await write(page, 'Summary', 'Sit deeper into');
  await rider.call(safetyApi.block, { params: { id: provider.id } });

  await expect(shown(page, 'You and Test Rider can no longer work together')).toBeVisible();
  await expect(shown(page, 'The request closed before this device could send it.')).toBeVisible();
  await screenshot(page, 'studio-closed-while-typing');
  await page.goto('/app/queue');
  await expect(shown(page, 'Sit deeper into')).toBeVisible();
});
