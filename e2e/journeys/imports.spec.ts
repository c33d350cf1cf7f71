import { readFile } from 'node:fs/promises';
import { addLongRides, sharedNoteWorkbook } from '../../apps/server/src/testing/rideLogs.ts';
import { expect, screenshot, test } from '../support/fixtures.ts';

const LOG = [
  'My rides',
  'Date;Horse;Type;Duration;Notes;Weather;Feel',
  '01/02/2026;Juniper;Trail;1h 30m;=windy;dry',
  '03/02/2026;Juniper;Lesson;45;Spins;wet;great',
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
  await expect(page.getByText('go into the note: Feel')).toBeVisible();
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

test('too much text is refused by name, and a large journal is exported in parts', async ({
  server,
  open,
}) => {
  const rider = await server.user('rider');
  const page = await open(rider, '/app/import');
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  const file = { name: 'rides.xlsx', mimeType: 'application/zip', buffer: sharedNoteWorkbook() };
  await (await chooser).setFiles(file);
  await expect(page.getByText('The cells of that workbook hold over 20 MB of text.')).toBeVisible();

  await addLongRides(rider, 2000);
  await page.getByRole('button', { name: 'Export rides' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Part 2/ }).click();
  expect((await download).suggestedFilename()).toMatch(/-2\.csv$/);
  await screenshot(page, 'export-parts');
});
