import { GIB } from '@railside/domain/core';
import { mediaApi, uploadsApi } from '@railside/domain/media';
import { recordsApi } from '@railside/domain/records';
import { testClip } from '../../apps/server/src/testing/clips.ts';
import { deepPng } from '../../apps/server/src/testing/images.ts';
import { openEmptyUpload } from '../../apps/server/src/testing/media.ts';
import { createRecord } from '../../apps/server/src/testing/records.ts';
import { SMALL_PHONE } from '../support/browser.ts';
import { press, shown } from '../support/controls.ts';
import { expect, screenshot, test, type TestUser } from '../support/fixtures.ts';
import { chooseFile, chooseVideo } from '../support/media.ts';

const png = (buffer: Buffer) => ({ name: 'juniper.png', mimeType: 'image/png', buffer });

test.use({ ownServer: { environment: { RAILSIDE_STORAGE_GB: '2' } } });

/** Returns the function that frees the space again. */
async function fillStorage(rider: TestUser): Promise<() => Promise<unknown>> {
  const { id } = await openEmptyUpload(rider, 2 * GIB);
  return () => rider.call(uploadsApi.cancel, { params: { id } });
}

test('a video that does not fit says why, and goes up once space is freed', async ({
  server,
  open,
}) => {
  const rider = await server.user('rider');
  const free = await fillStorage(rider);
  const id = await createRecord(rider, 'ride', { rideDate: '2026-05-04' });
  const page = await open(rider, `/app/rides/${id}`, SMALL_PHONE);
  await chooseVideo(page, await testClip({ seconds: 1 }));
  const reason = page.getByRole('alert').and(page.getByText(/doesn't fit in your storage/));
  await expect(reason.first()).toBeVisible();
  await page.reload();
  await expect(reason.first()).toBeVisible();
  await expect(shown(page, /^2\sGB of 2\sGB used$/)).toBeVisible();
  await screenshot(page, 'storage-full');

  const settings = await open(rider, '/app/settings', { ...SMALL_PHONE, locale: 'es' });
  await shown(settings, /suben el límite a 500\sGB/).scrollIntoViewIfNeeded();
  await screenshot(settings, 'storage-settings-es');

  await free();
  await press(page, 'Retry');
  await expect
    .poll(() => rider.call(recordsApi.ride, { params: { id } }))
    .toMatchObject({ uploadState: 'uploaded' });
  await expect(shown(settings, /^0[.,]\d\sMB de 2\sGB en uso$/)).toBeVisible();
});

test('a photo past its limit is told it, and one with no room waits for some', async ({
  server,
  open,
}) => {
  const rider = await server.user('rider');
  const free = await fillStorage(rider);
  const page = await open(rider, '/app/horse-form', SMALL_PHONE);
  await chooseFile(page, 'Add a photo', png(deepPng(32_769, 8)));
  await expect(shown(page, /over 32,768 pixels long/)).toBeVisible();
  await chooseFile(page, 'Change photo', png(deepPng(64, 64)));
  await expect(shown(page, /Your 2 GB of storage is full/)).toBeVisible();

  await free();
  await page.reload();
  await expect.poll(async () => (await rider.call(mediaApi.storage)).usedBytes).toBeGreaterThan(0);
});
