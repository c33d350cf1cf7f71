import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { mediaApi } from '@railside/domain/media';
import { demoPdf } from '../../apps/server/src/demo/papers.ts';
import { openArchive } from '../../apps/server/src/testing/archive.ts';
import { phonePhoto } from '../../apps/server/src/testing/images.ts';
import { createRecord } from '../../apps/server/src/testing/records.ts';
import { LAPTOP, SMALL_PHONE } from '../support/browser.ts';
import { button, choose, press, shown, write } from '../support/controls.ts';
import { expect, screenshot, test } from '../support/fixtures.ts';
import { loseSignal, stored } from '../support/records.ts';

async function attach(page: Page, name: string, bytes: Uint8Array): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Attach a photo or PDF');
  await (await chooser).setFiles({ name, mimeType: 'application/pdf', buffer: Buffer.from(bytes) });
}

async function downloadBy(page: Page, name: RegExp): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await press(page, name);
  return readFile(await (await download).path());
}

test('papers attached with no signal reach a second device, open there with none, and can be taken away', async ({
  server,
  open,
}) => {
  const rider = await server.user('rider');
  const horseId = await createRecord(rider, 'horse', { name: 'Atlas' });
  const coggins = Buffer.from(demoPdf(['Coggins']));
  const barn = await open(rider, `/app/horses/${horseId}/care`, SMALL_PHONE);
  await expect(button(barn, 'Save')).toBeVisible();
  const regainSignal = await loseSignal(barn);
  await attach(barn, 'page.pdf', Buffer.from('<script>alert(1)</script>'));
  await expect(shown(barn, /^This file isn't a PDF/)).toBeVisible();
  await attach(barn, 'scan0001.pdf', coggins);
  await press(barn, 'Rename or delete scan0001');
  await write(barn, 'Name', 'Coggins');
  await screenshot(barn, 'attachment-sheet');
  await press(barn, 'Done');
  await attach(barn, 'Invoice.jpg', await phonePhoto(800, 600));
  await expect(shown(barn, 'Not synced yet')).toHaveCount(2);

  await barn.reload();
  expect(await downloadBy(barn, /^Coggins/)).toEqual(coggins);
  await screenshot(barn, 'attachments-in-care-form');
  await press(barn, 'Save');
  await regainSignal();

  const home = await open(rider, `/app/horses/${horseId}`, LAPTOP);
  await choose(home, 'Care');
  await expect(shown(home, /^Farrier.*Opens with no signal/)).toHaveCount(2);
  await screenshot(home, 'attachments-papers');
  const regainAtHome = await loseSignal(home);
  await home.reload();
  await choose(home, 'Care');
  expect(await downloadBy(home, /^Coggins/)).toEqual(coggins);
  const tab = home.waitForEvent('popup');
  await press(home, /^Invoice/);
  await expect((await tab).locator('img')).toHaveJSProperty('naturalWidth', 600);
  await press(home, 'Rename or delete Invoice');
  await press(home, 'Delete');
  await expect(shown(home, /^Delete this attachment/)).toBeVisible();
  await press(home, 'Delete');
  await regainAtHome();
  await expect
    .poll(async () => (await rider.call(mediaApi.storage)).usedBytes)
    .toBe(coggins.length);

  await home.goto('/app/delete-account');
  await press(home, /^Download my data/);
  const { files } = openArchive(await downloadBy(home, /^Download \(about/));
  const papers = Object.entries(files).filter(([name]) => name.startsWith('Attachments/Atlas/'));
  expect(papers.map(([, bytes]) => Buffer.from(bytes))).toEqual([coggins]);

  await home.goto('/app/settings');
  expect(await stored(home)).toContain('.seen/');
  await press(home, 'Sign out');
  await home.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => stored(home)).not.toContain('.seen/');
});
