import { readFile } from 'node:fs/promises';
import { expect, screenshot, test } from '../support/fixtures.ts';

const LOG = [
  'My rides',
  'Date;Horse;Type;Duration;Notes;Weather',
  '01/02/2026;Juniper;Trail;1h 30m;=windy;dry',
  '03/02/2026;Juniper;Lesson;45;Spins;wet',
  'soon;Juniper;Show;;;',
].join('\r\n');

test('a ride log is previewed, imported once and exported', async ({ server, open }) => {
  const page = await open(await server.user('rider'), '/app/import');
  const press = (name: string | RegExp) => page.getByRole('button', { name }).click();
  async function chooseLog() {
    const chooser = page.waitForEvent('filechooser');
    await press('Choose a file');
    await (
      await chooser
    ).setFiles({ name: 'rides.csv', mimeType: 'text/csv', buffer: Buffer.from(LOG) });
    await expect(page.getByText('Which date is 01/02/2026?')).toBeVisible();
    await screenshot(page, 'import-question');
    await press(/Day first/);
  }

  await screenshot(page, 'import-start');
  await chooseLog();
  await expect(page.getByText('Row 5 · "soon" is not a date.')).toBeVisible();
  await expect(page.getByText('Columns not imported: Weather')).toBeVisible();
  await screenshot(page, 'import-preview');
  await press('Add 2 rides');
  await expect(page.getByText('2 rides added')).toBeVisible();

  await page.goto('/app/import');
  const download = page.waitForEvent('download');
  await press('Export rides');
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toMatch(/^\uFEFFDate,Horse,/);
  expect(csv).toContain("2026-02-01,Juniper,trail,,90,,,,,,'=windy");
  await chooseLog();
  await expect(page.getByText('2 rides are in your journal already')).toBeVisible();
});
