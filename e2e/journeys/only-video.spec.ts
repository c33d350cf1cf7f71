import { mkdir, rm, writeFile } from 'node:fs/promises';
import { delimiter, join } from 'node:path';
import type { Page } from '@playwright/test';
import { HOUR, MINUTE } from '@railside/domain/core';
import { recordsApi } from '@railside/domain/records';
import { testClip } from '../../apps/server/src/testing/clips.ts';
import { playableRide } from '../../apps/server/src/testing/media.ts';
import { createRecord } from '../../apps/server/src/testing/records.ts';
import { SMALL_PHONE } from '../support/browser.ts';
import { press, shown } from '../support/controls.ts';
import { picture } from '../support/critiques.ts';
import { expect, screenshot, test } from '../support/fixtures.ts';
import { chooseVideo } from '../support/media.ts';

/** How many videos the browser holds for uploading. */
function keptVideos(page: Page): Promise<number> {
  return page.evaluate(
    () =>
      new Promise<number>((resolve) => {
        const opening = indexedDB.open('railside-outgoing');
        opening.onsuccess = () => {
          const counting = opening.result.transaction('files').objectStore('files').count();
          counting.onsuccess = () => resolve(counting.result);
        };
      }),
  );
}

test.describe('on a server whose ffmpeg is broken', () => {
  test.use({
    ownServer: ({}, use, testInfo) =>
      use({
        environment: { PATH: [testInfo.outputPath('bin'), process.env.PATH].join(delimiter) },
      }),
  });

  test('the phone keeps and plays a video until the server’s copy plays', async ({
    server,
    open,
  }, testInfo) => {
    const bin = testInfo.outputPath('bin');
    await mkdir(bin);
    await writeFile(join(bin, 'ffmpeg'), '#!/bin/sh\nexit 1\n', { mode: 0o755 });
    const rider = await server.user('rider');
    const id = await createRecord(rider, 'ride', { rideDate: '2026-05-04' });
    const rideAfter = async (wait: number) => {
      await server.advance(wait);
      return rider.call(recordsApi.ride, { params: { id } });
    };
    const page = await open(rider, `/app/rides/${id}`, SMALL_PHONE);
    await chooseVideo(page, await testClip({ seconds: 1 }));
    await expect(shown(page, 'Your ride is in. Getting it ready to play.')).toBeVisible();
    await expect.poll(() => rideAfter(MINUTE)).toMatchObject({ uploadFault: 'not_converted' });

    await page.reload();
    await expect(
      shown(page, /It is saved, but Railside hasn't been able to convert it/),
    ).toBeVisible();
    await screenshot(page, 'video-not-converted');
    await press(page, /^Play the ride/);
    await expect(picture(page).locator('video')).toHaveAttribute('src', /^blob:/);
    expect(await keptVideos(page)).toBe(1);

    await rm(bin, { recursive: true });
    await server.advance(HOUR);
    await expect(picture(page).locator('video')).toHaveAttribute('src', /\/media\//);
    await expect.poll(() => keptVideos(page)).toBe(0);
  });
});

test('two rides of one horse and day have their own labels in Compare', async ({
  server,
  open,
}) => {
  const rider = await server.user('rider');
  const horseId = await createRecord(rider, 'horse', { name: 'Juniper' });
  await playableRide(server, rider, { horseId });
  const second = await playableRide(server, rider, { horseId });
  const page = await open(rider, `/app/rides/${second.id}/compare`, SMALL_PHONE);
  await page.getByTestId('ride-row').filter({ visible: true }).click();
  await expect(page.getByRole('group', { name: /Juniper/ })).toHaveText([
    /Later ride/,
    /Earlier ride/,
  ]);
  await screenshot(page, 'compare-one-day');
});
