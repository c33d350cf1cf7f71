import { readFile } from 'node:fs/promises';
import { addLongRides, sharedNoteWorkbook } from '../../apps/server/src/testing/rideLogs.ts';
import { SMALL_PHONE } from '../support/browser.ts';
import { button, choose, press, shown } from '../support/controls.ts';
import { expect, screenshot, test } from '../support/fixtures.ts';
import { chooseFile } from '../support/media.ts';
import { fieldsOnServer } from '../support/records.ts';

const LOG = [
  'My rides',
  'Date;Horse;Type;Duration;Notes;Weather;Feel',
  '01/02/2026;Juniper;Trail;1h 30m;=windy;dry',
  '03/02/2026;Juniper;Lesson;45;Spins;wet;great',
  'soon;Juniper;Show;;;',
].join('\r\n');

test('a ride log is previewed, imported once and exported', async ({ server, open }) => {
  const rider = await server.user('rider');
  const page = await open(rider, '/app/import');
  async function chooseLog(log = LOG) {
    const chooser = page.waitForEvent('filechooser');
    await press(page, 'Choose a file');
    await (
      await chooser
    ).setFiles({ name: 'rides.csv', mimeType: 'text/csv', buffer: Buffer.from(log) });
    await expect(page.getByText('Which date is 01/02/2026?')).toBeVisible();
    await screenshot(page, 'import-question');
    await press(page, /Day first/);
  }

  await screenshot(page, 'import-start');
  await chooseLog();
  await expect(page.getByText('Row 5 · "soon" is not a date.')).toBeVisible();
  await expect(page.getByText('Columns not imported: Weather')).toBeVisible();
  await expect(page.getByText('go into the note: Feel')).toBeVisible();
  await screenshot(page, 'import-preview');
  await press(page, 'Add 2 rides');
  await expect(page.getByText('2 rides added')).toBeVisible();

  await page.goto('/app/import');
  const download = page.waitForEvent('download');
  await press(page, 'Export rides');
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toMatch(/^\uFEFFDate,Horse,/);
  expect(csv).toContain("2026-02-01,Juniper,trail,,90,,,,,,'=windy");
  await chooseLog();
  await expect(page.getByText('2 rides are in your journal already')).toBeVisible();

  await page.goto('/app/import');
  await chooseLog(LOG.replace('Spins', 'Spins and stops'));
  await expect(page.getByText('1 row looks like a ride that you have')).toBeVisible();
  await page.getByRole('radio', { name: "Use the file's" }).click();
  await screenshot(page, 'import-similar');
  await press(page, 'Import 1 row');
  await expect
    .poll(async () => JSON.stringify(await fieldsOnServer(rider, 'ride')))
    .toContain('and stops');
});

test('a log in unknown words is matched by hand, sorted, imported and undone', async ({
  server,
  open,
}) => {
  const rider = await server.user('rider');
  const page = await open(rider, '/app/import', SMALL_PHONE);
  const log = [
    'Päivä;Hevonen;Laji;Kesto',
    '13.09.2026;Tähti;Trail;2700',
    ';Usva;Lesson;1800',
    '15.09.2026;Tähti;Rest;',
    '16.09.2026;Tähti;Farrier;',
    '01.03.2099;Tähti;Show;',
  ].join('\n');
  await chooseFile(page, 'Choose a file', {
    name: 'loki.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(log),
  });
  for (const [column, role] of [
    [/^Hevonen/, 'Horse'],
    [/^Laji/, 'Type'],
    [/^Kesto/, 'Seconds'],
  ] as const) {
    await press(page, column);
    if (role === 'Seconds') await screenshot(page, 'import-column');
    await choose(page, role);
  }
  await screenshot(page, 'import-matching');
  await press(page, 'Show the preview');
  await expect(
    shown(page, 'Sunday, September 13, 2026 (from the row above) · 30 min'),
  ).toBeVisible();
  await expect(shown(page, 'Row 4 · Rest · A rest day')).toBeVisible();
  await screenshot(page, 'import-sorted');
  await press(page, 'Import 4 rows');
  await expect(button(page, /^Usva/)).toBeVisible();

  await press(page, 'Import or export rides');
  await screenshot(page, 'import-past');
  await press(page, 'Undo · loki.csv');
  await press(page, 'Undo import');
  await expect(page.getByText('4 rows taken back')).toBeVisible();
  await press(page, 'Back');
  await expect(shown(page, 'Add your first horse')).toBeVisible();
});

test('too much text is refused by name, and a large journal is exported in parts @long', async ({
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
