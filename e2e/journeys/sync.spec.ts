import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { accountsApi } from '@railside/domain/accounts';
import { recordsApi, type AnyFields, type RecordKind } from '@railside/domain/records';
import { clientFor } from '../../apps/server/src/testing/client.ts';
import { railside } from '../../apps/server/src/testing/cli.ts';
import { newDatabase, temporaryFolder } from '../../apps/server/src/testing/cluster.ts';
import { playableRide } from '../../apps/server/src/testing/media.ts';
import { createRecord } from '../../apps/server/src/testing/records.ts';
import { LAPTOP, signInTab, SMALL_PHONE } from '../support/browser.ts';
import { press, write } from '../support/controls.ts';
import {
  expect,
  screenshot,
  test,
  type ServerProcess,
  type TestUser,
} from '../support/fixtures.ts';
import { fieldsOnServer, isApi, loseSignal, stored } from '../support/records.ts';
import { doubleTap } from '../support/taps.ts';

const rideDate = '2027-01-05';

/** An edit made just now on another phone, which has seen the record as it stands. */
async function editElsewhere(
  rider: TestUser,
  kind: RecordKind,
  recordId: string,
  fields: AnyFields,
) {
  const { items } = await rider.call(recordsApi.pull, { query: {} });
  const baseVersion = items.find((item) => item.recordId === recordId)?.version;
  const changes = [{ id: randomUUID(), kind, recordId, baseVersion, fields }];
  await rider.call(recordsApi.push, { body: { changes } });
}

test('two phones: the later values stand, the earlier are kept, and exercises merge', async ({
  server,
  open,
}) => {
  const rider = await server.user('rider');
  const horseId = await createRecord(rider, 'horse', { name: 'Juniper', discipline: 'dressage' });
  const dressage = (value: number) => ({ discipline: 'dressage' as const, value });
  const ride = { horseId, rideDate, type: 'schooling' as const, minutes: 50, result: dressage(60) };
  const rideId = await createRecord(rider, 'ride', { ...ride, exercises: ['circles'] });
  const barn = await open(rider, `/app/rides/${rideId}`, SMALL_PHONE);
  await press(barn, 'Edit ride');
  const regainSignal = await loseSignal(barn);
  await press(barn, '5 minutes more');
  await write(barn, 'Percentage', '61');
  await barn.getByRole('checkbox', { name: 'Leg yield' }).click();
  await press(barn, 'Save ride');
  await expect(barn.getByText('Not synced yet').last()).toBeVisible();
  await editElsewhere(rider, 'ride', rideId, {
    minutes: 70,
    result: dressage(66.5),
    exercises: ['circles', 'poles'],
  });
  await regainSignal();

  const [minutes, result] = ['Minutes', 'Result'].map((field) =>
    barn.getByRole('group', { name: `${field}: another version` }),
  ) as [ReturnType<Page['locator']>, ReturnType<Page['locator']>];
  await expect(minutes).toContainText(/saved1.h 10.min.*another version55.min/);
  await expect(result).toContainText(/saved66\.5%.*another version61%/);
  await screenshot(barn, 'sync-clash');
  await barn.setViewportSize(LAPTOP.viewport);
  await screenshot(barn, 'sync-clash-wide');
  await minutes.getByRole('button', { name: 'Use this one' }).click();
  await result.getByRole('button', { name: 'Dismiss' }).click();
  await expect
    .poll(() => fieldsOnServer(rider, 'ride'))
    .toMatchObject([
      {
        minutes: 55,
        result: dressage(66.5),
        exercises: ['circles', 'leg_yield', 'poles'],
        keptText: [],
      },
    ]);
});

test('a bookmark note that syncs in under an open sheet is kept, and shown', async ({
  server,
  open,
}) => {
  const rider = await server.user('rider');
  const { id: rideId } = await playableRide(server, rider);
  const id = await createRecord(rider, 'bookmark', { rideId, atSec: 0, note: 'Halt' });
  const page = await open(rider, `/app/rides/${rideId}/play`);
  await press(page, /^Edit.*0:00/);
  await write(page, 'Note', 'Square halt');
  await editElsewhere(rider, 'bookmark', id, { note: 'Late behind' });
  await expect(page.getByText('Late behind')).toBeAttached();
  await press(page, 'Done');
  const kept = page.getByRole('group', { name: 'Note: another version' });
  await expect(kept).toContainText('Late behind');
  await kept.scrollIntoViewIfNeeded();
  await screenshot(page, 'sync-bookmark');

  await page.goto('/app/horses');
  await expect(page.getByText('1 record was changed on two devices')).toBeVisible();
  await press(page, 'Review');
  await expect(page.getByText(/^Bookmark · 0:00/)).toBeVisible();
  await screenshot(page, 'sync-clash-listed');
  for (const choice of ['Dismiss', 'Use this one']) {
    await doubleTap(page.getByRole('button', { name: choice }));
    await expect(page.getByRole('alert')).toHaveText(/^Delete (this|the saved) version/);
    await press(page, 'Cancel');
  }
  await press(page, 'Keep both');
  await expect
    .poll(() => fieldsOnServer(rider, 'bookmark'))
    .toMatchObject([{ note: 'Late behind\n\nSquare halt' }]);
});

test('on the Sync screen a second tap deletes nothing, and deleting asks first', async ({
  server,
  open,
}) => {
  const rider = await server.user('rider');
  const horseId = await createRecord(rider, 'horse', { name: 'Juniper' });
  const ids = [
    await createRecord(rider, 'ride', { horseId, rideDate: '2027-01-03' }),
    await createRecord(rider, 'ride', { horseId, rideDate: '2027-01-04' }),
    (await playableRide(server, rider, { horseId })).id,
  ];
  const page = await open(rider, '/app/sync-problems', SMALL_PHONE);
  await expect(page.getByText('Everything is synced')).toBeVisible();
  const regainSignal = await loseSignal(page);
  for (const id of ids) {
    await page.goto(`/app/rides/${id}`);
    await press(page, 'Delete ride');
    await press(page, 'Delete');
    await expect(page.getByRole('dialog')).toBeHidden();
    await editElsewhere(rider, 'ride', id, { feel: 5 });
  }
  await page.goto('/app/sync-problems');
  await regainSignal();
  const cards = page.getByTestId('sync-problem');
  await expect(cards).toHaveCount(3);
  await screenshot(page, 'sync-problems');

  await doubleTap(cards.first().getByRole('button', { name: 'Keep it' }));
  await expect(cards).toHaveCount(2);
  await doubleTap(cards.first().getByRole('button', { name: 'Delete anyway' }));
  await expect(page.getByRole('dialog')).toContainText('Juniper · Mon, Jan 4');
  await doubleTap(page.getByRole('button', { name: 'Delete', exact: true }));
  await expect(cards).toHaveCount(1);
  await press(page, 'Delete anyway');
  await expect(page.getByRole('dialog')).toContainText('Its video and bookmarks go too.');
  await screenshot(page, 'sync-delete');
  await press(page, 'Cancel');
  await expect
    .poll(() => fieldsOnServer(rider, 'ride'))
    .toMatchObject([{ rideDate: '2027-01-03' }, { playable: true }]);
});

test('signing out erases the copy in every tab, and unsent work goes on the next sign-in', async ({
  server,
  open,
}) => {
  const [email, password] = [`${randomUUID()}@example.com`, 'a long enough password'];
  const body = { email, password, displayName: 'Test rider', adult: true as const };
  const signedUp = await server.anonymous.call(accountsApi.signUp, { body });
  const client = clientFor(server.url, signedUp.accessToken);
  const user = await client.call(accountsApi.chooseRole, { body: { role: 'rider' } });
  const session = { ...signedUp, user };
  const rider = { ...client, id: user.id, email, token: session.accessToken, session };
  await createRecord(rider, 'horse', { name: 'Juniper' });
  const rideId = await createRecord(rider, 'ride', { rideDate });
  const page = await open(rider, `/app/rides/${rideId}`);
  await press(page, 'Add a note');
  const otherTab = await page.context().newPage();
  await signInTab(otherTab, session);
  await otherTab.goto('/app/');
  await expect.poll(() => stored(page)).toMatch(/Juniper.*available/);
  const signals = [await loseSignal(page), await loseSignal(otherTab)];
  await write(page, 'Note', 'Not sent yet');
  await press(page, 'Save ride');
  await expect(page.getByText('Not synced yet').last()).toBeVisible();

  await page.goto('/app/settings');
  await press(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText("The server can't be reached");
  await screenshot(page, 'sync-sign-out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(otherTab.getByRole('button', { name: 'Create account' })).toBeVisible();
  await expect.poll(() => stored(page)).not.toMatch(/Juniper|available/);

  for (const regain of signals) await regain();
  await press(page, 'Sign in');
  await write(page, 'Email', email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await press(page, 'Sign in');
  const again = await server.anonymous.call(accountsApi.signIn, { body: { email, password } });
  const onServer = () =>
    fieldsOnServer({ ...rider, ...clientFor(server.url, again.accessToken) }, 'ride');
  await expect.poll(onServer).toMatchObject([{ note: 'Not sent yet' }]);
  await expect.poll(() => stored(page)).toContain('Juniper');
});

test('a new phone with no signal does not say that the journal is empty', async ({
  server,
  open,
}) => {
  const rider = await server.user('rider');
  await createRecord(rider, 'horse', { name: 'Juniper' });
  let regainSignal = (): Promise<void> => Promise.resolve();
  const page = await open(rider, '/app/horses', {
    ...SMALL_PHONE,
    prepare: async (opening) => (regainSignal = await loseSignal(opening)),
  });
  await expect(page.getByText("Your journal hasn't loaded yet")).toBeVisible();
  await screenshot(page, 'sync-not-loaded');
  await regainSignal();
  await expect(page.getByText('Juniper')).toBeVisible();
});

test.describe('a restore', () => {
  test.use({ ownServer: { demo: false } });

  /** Returns a function that restores the backup, and starts the server on it. */
  async function backUp(server: ServerProcess, clusterUrl: string, scratch: string) {
    async function run(command: string): Promise<void> {
      const ended = railside([command, join(scratch, 'backup')], server.environment).ended;
      expect(await ended).toMatchObject({ code: 0 });
    }
    await run('backup');
    return async (): Promise<void> => {
      await server.kill('SIGTERM');
      server.environment.DATABASE_URL = await newDatabase(clusterUrl, { empty: true });
      server.environment.RAILSIDE_DATA = join(scratch, 'restored');
      await run('restore');
      await server.start();
    };
  }

  test('signing out first gives back what was lost, and a lost photo says so', async ({
    server,
    cluster,
    open,
  }) => {
    await using cleanup = new AsyncDisposableStack();
    const rider = await server.user('rider');
    const restore = await backUp(server, cluster.url, await temporaryFolder(cleanup));
    const horseId = await createRecord(rider, 'horse', { name: 'Atlas', photoKey: randomUUID() });
    const phone = await open(rider, '/app/settings', {
      ...SMALL_PHONE,
      // With no socket, nothing tells the app that the server is back.
      prepare: (page) => page.routeWebSocket(isApi, () => undefined),
    });
    await expect.poll(() => stored(phone)).toContain('Atlas');
    await restore();
    expect(await fieldsOnServer(rider, 'horse')).toEqual([]);

    await press(phone, 'Sign out');
    const question = phone.getByRole('dialog');
    await expect(question.getByRole('button', { name: 'Sign out' })).toBeEnabled();
    await expect(question).toContainText('Your data stays in your account');
    expect(await fieldsOnServer(rider, 'horse')).toMatchObject([{ name: 'Atlas' }]);

    await phone.goto(`/app/horses/${horseId}`);
    await expect(phone.getByText("The photo isn't on the server")).toBeVisible();
    await screenshot(phone, 'sync-photo-lost');
    await press(phone, 'Add it again');
    await expect(phone.getByRole('button', { name: 'Change photo' })).toBeVisible();
    await server.kill('SIGTERM');
  });

  test('a tablet gives back the rides that were lost, and gets those saved since', async ({
    server,
    cluster,
    open,
  }) => {
    await using cleanup = new AsyncDisposableStack();
    const rider = await server.user('rider');
    const horseId = await createRecord(rider, 'horse', { name: 'Juniper' });
    const log = (title: string) => createRecord(rider, 'ride', { horseId, rideDate, title });
    const restore = await backUp(server, cluster.url, await temporaryFolder(cleanup));
    for (const title of ['Lost 1', 'Lost 2']) await log(title);
    const filmed = await playableRide(server, rider, { horseId, title: 'Lost 3' });
    const tablet = await open(rider, `/app/rides/${filmed.id}`);
    await expect(tablet.getByRole('button', { name: /^Play/ })).toBeVisible();
    const regainSignal = await loseSignal(tablet);

    await restore();
    for (const count of [1, 2, 3, 4, 5]) await log(`Since ${count}`);
    await regainSignal();

    await expect(tablet.getByText(/video was lost when the server was restored/)).toBeVisible();
    await expect(tablet.getByRole('button', { name: /^Play|Request a critique/ })).toHaveCount(0);
    await screenshot(tablet, 'sync-video-lost');
    expect(await fieldsOnServer(rider, 'ride')).toHaveLength(8);
    await tablet.setViewportSize({ width: 390, height: 1600 });
    await tablet.goto(`/app/horses/${horseId}`);
    await expect(tablet.getByText(/^(Lost|Since) \d$/).filter({ visible: true })).toHaveCount(8);
    await server.kill('SIGTERM');
  });
});
