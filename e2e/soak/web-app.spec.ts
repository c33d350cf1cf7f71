import { createDemoUser } from '../../apps/server/src/demo/people.ts';
import { bookedPair } from '../../apps/server/src/testing/rooms.ts';
import { signInTab, SMALL_PHONE } from '../support/browser.ts';
import { expectCoaching, openSeat, roomPath } from '../support/call.ts';
import { installCallProbe } from '../support/callProbe.ts';
import { button, press, shown, write } from '../support/controls.ts';
import { expect, screenshot, test } from '../support/fixtures.ts';
import { EARLIER, siteOfEarlierRelease } from '../support/releases.ts';
import { keptFiles, riderWithHorse, signIn, workerTakesOver } from '../support/webApp.ts';

test.use({ ownServer: {} });

test('an upgrade leaves an open form alone, and is taken up at a tap', async ({ server, open }) => {
  await using site = await siteOfEarlierRelease(server);
  const page = await open(null, '/app/sign-in?next=horse-form', {
    ...SMALL_PHONE,
    baseURL: site.url,
    serviceWorkers: 'allow',
  });
  const script = page.locator('script[src*="/index-"]');
  await signIn(page, await riderWithHorse(server, 'Juniper'));
  await write(page, 'Name', 'Half typed');
  await workerTakesOver(page);

  await site.upgrade();
  const other = await page.context().newPage();
  await other.goto('/app/');
  await expect(shown(other, 'A new version is ready.')).toBeVisible();
  await screenshot(other, 'web-app-update');
  await press(other, 'Update');
  await expect(other.locator(`script[src$="${EARLIER}"]`)).toHaveCount(0);
  await expect(other.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(button(other, 'Update')).toBeHidden();

  await expect(script).toHaveAttribute('src', new RegExp(EARLIER));
  await expect(button(page, 'Update')).toBeHidden();
  await page.reload();
  await expect(script).not.toHaveAttribute('src', new RegExp(EARLIER));
  await expect(page.getByRole('textbox', { name: 'Name', exact: true })).toHaveValue('Half typed');
});

test('an upgrade in mid-lesson downloads nothing until the lesson is left', async ({
  server,
  open,
}) => {
  await using site = await siteOfEarlierRelease(server);
  const booked = await bookedPair(server, { startsInMin: 0 });
  const coach = await open(booked.provider, roomPath(booked, 'coach'), {
    baseURL: site.url,
    serviceWorkers: 'allow',
    prepare: (page) => installCallProbe(page, { smallPicture: true }),
  });
  const rider = await openSeat(open, booked, 'camera');
  await expectCoaching(rider, coach);
  await workerTakesOver(coach);
  const worker = await (await fetch(`${site.url}/app/service-worker.js`)).text();
  const recorder = String(/[^"]*\/take-[^"]*/.exec(worker));

  await site.upgrade();
  // Opening a second tab makes the browser look for a new worker.
  const other = await coach.context().newPage();
  await signInTab(other, booked.provider.session);
  await other.goto('/app/');
  const state = (): Promise<object> =>
    other.evaluate(async () => {
      const { held = [] } = await navigator.locks.query();
      return {
        installing: !!(await navigator.serviceWorker.ready).installing,
        holding: held.filter(({ name }) => name === 'railside.network-in-use').length,
      };
    });
  await expect(other.getByRole('tab', { name: 'Queue' })).toBeVisible();
  await expect.poll(state).toEqual({ installing: true, holding: 1 });
  await expectCoaching(rider, coach);
  const scripts = site.requests.filter((path) => path.includes('/_expo/'));
  expect(scripts.filter((path) => !path.endsWith(EARLIER))).toEqual([]);
  expect(scripts).not.toContain(recorder);
  expect(await coach.evaluate(async (path) => (await fetch(path)).status, recorder)).toBe(200);

  await coach.close();
  await press(other, 'Update');
  await expect
    .poll(() => keptFiles(other).catch(() => []))
    .toContain(recorder.replace(EARLIER, '.js'));
  await expect.poll(async () => (await keptFiles(other)).join()).not.toContain(EARLIER);
});

test('the demo lets each tab be someone else', async ({ server, open }) => {
  await createDemoUser(server.ctx, 'rider', 'Demo Rider');
  await createDemoUser(server.ctx, 'provider', 'Demo Trainer');
  const first = await open(null);
  const [second, third] = [await first.context().newPage(), await first.context().newPage()];
  await press(first, 'Demo rider');
  await expect(shown(first, 'Demo Rider')).toBeVisible();
  await second.goto('/app/');
  await expect(button(second, 'Demo trainer')).toBeVisible();
  await third.goto('/app/sign-in');
  await signIn(third, await riderWithHorse(server, 'Juniper'));
  await expect(shown(third, 'Test rider')).toBeVisible();
  await press(second, 'Demo trainer');
  await expect(shown(second, 'Demo Trainer')).toBeVisible();

  const fourth = await first.context().newPage();
  await fourth.goto('/app/settings');
  await press(fourth, 'Demo: be someone else in this tab');
  await press(fourth, 'Demo trainer');
  await expect(shown(fourth, 'Demo Trainer')).toBeVisible();
  const people = [
    [first, 'Demo Rider'],
    [second, 'Demo Trainer'],
    [third, 'Test rider'],
    [fourth, 'Demo Trainer'],
  ] as const;
  for (const [tab, name] of people) {
    await tab.reload();
    await expect(shown(tab, name)).toBeVisible();
  }
});
