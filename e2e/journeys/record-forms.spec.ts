import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { recordsApi } from '@railside/domain/records';
import { playableRide } from '../../apps/server/src/testing/media.ts';
import { createRecord } from '../../apps/server/src/testing/records.ts';
import { SMALL_PHONE } from '../support/browser.ts';
import { choose, press, write } from '../support/controls.ts';
import { reloadAfterTyping } from '../support/drafts.ts';
import { expect, screenshot, test } from '../support/fixtures.ts';
import { fieldsOnServer, stored } from '../support/records.ts';
import { doubleTap } from '../support/taps.ts';

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

test('new rides, horses and care come back after a restart, and hidden fields are not saved', async ({
  server,
  open,
}) => {
  const rider = await server.user('rider');
  const horseId = await createRecord(rider, 'horse', { name: 'Juniper' });
  const page = await open(rider, '/app/horses');

  await press(page, 'Log a ride');
  await choose(page, 'Show');
  await write(page, 'Class or test', 'Non Pro');
  await write(page, 'Note', 'Scratched, and went for a hack');
  await choose(page, 'Trail');
  await doubleTap(page.getByRole('button', { name: '5 minutes more' }));
  await reloadAfterTyping(page, '"minutes":55');
  await expect(field(page, 'Note')).toHaveValue('Scratched, and went for a hack');
  await choose(page, 'Yesterday');
  await press(page, 'Save ride');
  await expect(page.getByRole('alert')).toHaveText(
    /Ride saved\s*Juniper · (Yesterday|This week · 1 ride)/,
  );
  await expect
    .poll(() => fieldsOnServer(rider, 'ride'))
    .toMatchObject([{ type: 'trail', minutes: 55 }]);
  expect((await fieldsOnServer(rider, 'ride'))[0]).not.toHaveProperty('title');

  for (const [path, button, name] of [
    ['/app/horses', 'Add a horse', 'Cautions'],
    [`/app/horses/${horseId}?tab=care`, 'Add care', 'Note'],
  ] as const) {
    await page.goto(path);
    await press(page, button);
    const text = `${name}: kicks on the left`;
    await write(page, name, text);
    await reloadAfterTyping(page, text);
    await expect(field(page, name)).toHaveValue(text);
  }

  await page.goto('/app/horses');
  await press(page, 'Log a ride');
  await expect(field(page, 'Note')).toHaveValue('');
});

test("a new ride's draft names its horse and day when it opens from another horse", async ({
  server,
  open,
}) => {
  const rider = await server.user('rider');
  const juniper = await createRecord(rider, 'horse', { name: 'Juniper' });
  const atlas = await createRecord(rider, 'horse', { name: 'Atlas' });
  const page = await open(rider, `/app/horses/${juniper}`);
  await press(page, 'Log a ride');
  await choose(page, 'Yesterday');
  await expect.poll(() => stored(page)).toContain('form-drafts/');

  await page.goto(`/app/horses/${atlas}`);
  await press(page, 'Log a ride');
  await expect(page.getByRole('alert')).toHaveText(/Your draft is back\s*Juniper · Yesterday/);
  await screenshot(page, 'draft-other-horse');
});

test("a draft of an edit leaves another phone's changes alone, and keeps one that it clashes with", async ({
  server,
  open,
}) => {
  const rider = await server.user('rider');
  const recordId = await createRecord(rider, 'ride', {
    rideDate: '2027-01-05',
    minutes: 30,
    exercises: ['circles'],
  });
  const page = await open(rider, `/app/rides/${recordId}`);
  await press(page, 'Add a note');
  await write(page, 'Note', 'Stiff to the left');
  await page.getByRole('checkbox', { name: 'Poles' }).click();
  await expect.poll(() => stored(page)).toContain('poles');

  const fields = { minutes: 70, note: 'Call the farrier', exercises: ['circles', 'stretching'] };
  const change = { id: randomUUID(), kind: 'ride', recordId, baseVersion: 1, fields } as const;
  await rider.call(recordsApi.push, { body: { changes: [change] } });
  await page.goto(`/app/rides/${recordId}`);
  await expect(page.getByText('Call the farrier').filter({ visible: true })).toBeVisible();
  await press(page, 'Edit ride');
  await expect(field(page, 'Note')).toHaveValue('Stiff to the left');
  await expect(field(page, 'Minutes')).toHaveValue('70');
  await press(page, 'Save ride');

  await expect
    .poll(() => fieldsOnServer(rider, 'ride'))
    .toMatchObject([
      {
        minutes: 70,
        note: 'Stiff to the left',
        exercises: expect.arrayContaining(['circles', 'stretching', 'poles']),
      },
    ]);
  await expect(page.getByText('Call the farrier').filter({ visible: true })).toBeVisible();
});

test('homework for a deleted horse is on Home, can move to another, and asks before it goes', async ({
  server,
  open,
}) => {
  const rider = await server.user('rider');
  const atlas = await createRecord(rider, 'horse', { name: 'Atlas' });
  await createRecord(rider, 'checklist', { horseId: randomUUID(), text: 'Sit deeper' });
  const page = await open(rider, '/app/', SMALL_PHONE);
  await press(page, /Sit deeper.*Horse removed/);
  await press(page, /Sit deeper.*Horse removed/);
  await choose(page, 'Atlas');
  await screenshot(page, 'homework-move');
  await press(page, 'Save');
  await expect.poll(() => fieldsOnServer(rider, 'checklist')).toMatchObject([{ horseId: atlas }]);

  await press(page, /Sit deeper.*Atlas/);
  await doubleTap(page.getByRole('button', { name: 'Delete' }));
  await expect(page.getByText('Delete this item?')).toBeVisible();
  await screenshot(page, 'homework-delete');
  await press(page, 'Delete');
  await expect.poll(() => fieldsOnServer(rider, 'checklist')).toEqual([]);
});

test('a bookmark and checklist items keep drafts until they are saved', async ({
  server,
  open,
}) => {
  const rider = await server.user('rider');
  const { id: rideId } = await playableRide(server, rider);
  await createRecord(rider, 'bookmark', { rideId, atSec: 0 });
  await createRecord(rider, 'checklist', { text: 'Halts' });
  const page = await open(rider);
  const drafts = () => stored(page);

  for (const [path, opener, name, save] of [
    [`/app/rides/${rideId}/play`, /^Edit.*0:00/, 'Note', 'Done'],
    ['/app/checklist', /^Halts/, 'What to work on', 'Save'],
    ['/app/checklist', null, 'Add something to work on', 'Add'],
  ] as const) {
    await page.goto(path);
    if (opener) await press(page, opener);
    await write(page, name, 'Square and straight');
    await expect.poll(drafts).toContain('form-drafts/');
    await page.reload();
    if (opener) await press(page, opener);
    await expect(field(page, name)).toHaveValue('Square and straight');
    await press(page, save);
    await expect.poll(drafts).not.toContain('form-drafts/');
  }
  const text = 'Square and straight';
  await expect.poll(() => fieldsOnServer(rider, 'checklist')).toMatchObject([{ text }, { text }]);
  expect(await fieldsOnServer(rider, 'bookmark')).toMatchObject([{ note: text }]);
});
