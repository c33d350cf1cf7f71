import { execFile } from 'node:child_process';
import { globSync } from 'node:fs';
import { realpath } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { expect, type Browser } from '@playwright/test';
import { accountsApi } from '@railside/domain/accounts';
import { critiquesApi } from '@railside/domain/critiques';
import { importsApi } from '@railside/domain/imports';
import { demoLessonsApi } from '@railside/domain/lessons';
import { mediaApi } from '@railside/domain/media';
import { walletApi } from '@railside/domain/wallet';
import { DEMO_EMAILS } from '../../apps/server/src/demo/people.ts';
import { railside } from '../../apps/server/src/testing/cli.ts';
import { clientFor } from '../../apps/server/src/testing/client.ts';
import { temporaryFolder } from '../../apps/server/src/testing/cluster.ts';
import { testCritique } from '../../apps/server/src/testing/critiques.ts';
import { portraitBytes } from '../../apps/server/src/testing/market.ts';
import { playableRide } from '../../apps/server/src/testing/media.ts';
import type { TestUser } from '../../apps/server/src/testing/people.ts';
import { description, knock } from '../../apps/server/src/testing/rooms.ts';
import { ROOT } from '../../scripts/lib/root.ts';

export async function npm(cwd: string, ...args: string[]): Promise<string> {
  return (await promisify(execFile)('npm', args, { cwd })).stdout;
}

/** Packs this checkout and installs it in a folder of its own. Returns the `railside` command. */
export async function installPacked(cleanup: AsyncDisposableStack): Promise<string> {
  const folder = await temporaryFolder(cleanup);
  const tarball = (await npm(ROOT, 'pack', '--silent', '--pack-destination', folder)).trim();
  const flags = ['--prefix', folder, '--prefer-offline', '--no-audit'];
  await npm(folder, 'install', ...flags, `./${tarball}`);
  return join(folder, 'node_modules/.bin/railside');
}

async function signIn(url: string, email: string, password: string): Promise<TestUser> {
  const session = await clientFor(url).call(accountsApi.signIn, { body: { email, password } });
  const token = session.accessToken;
  return { id: session.user.id, email, token, session, ...clientFor(url, token) };
}

async function expectLessonConnects(url: string, rider: TestUser, coach: TestUser): Promise<void> {
  const { roomName } = await rider.call(demoLessonsApi.start, { body: {} });
  const coaching = await knock(url, coach, { roomName, seat: 'coach', session: 'coach' });
  await coaching.next('joined');
  const riding = await knock(url, rider, { roomName, seat: 'camera', session: 'camera' });
  await riding.next('joined');
  riding.send(description('offer', 'camera', 'coach'));
  expect(await coaching.next('offer')).toMatchObject({ from: 'camera' });
}

/** Uses everything that the package has to bring along: native code, a thread, SQL and pages. */
export async function expectDemoWorks(command: string, browser: Browser): Promise<void> {
  await using cleanup = new AsyncDisposableStack();
  const settings = { RAILSIDE_DATA: await temporaryFolder(cleanup) };
  const demo = railside(['demo'], settings, { program: [command] });
  cleanup.defer(async () => void (await demo.stop()));
  const url = await demo.printed(/(http:\S+)\/app/);
  const password = await demo.printed(/Password +(\S+)\n/);

  const rider = await signIn(url, DEMO_EMAILS.rider, password);
  const provider = await signIn(url, DEMO_EMAILS.provider, password);
  await rider.call(walletApi.topUp, { body: { receipt: 'credits_50:installed' } });
  const ride = await playableRide({ advance: () => Promise.resolve() }, rider);
  const id = await testCritique({ rider, provider, rideId: ride.id }, 'delivered');
  expect(await rider.call(critiquesApi.get, { params: { id } })).toMatchObject({
    status: 'delivered',
  });
  await expectLessonConnects(url, rider, provider);
  await rider.call(mediaApi.addPhoto, { query: {}, file: new Uint8Array(await portraitBytes()) });
  const log = { query: {}, file: 'Date,Horse\n2026-05-04,Packed\n' };
  expect(await rider.call(importsApi.importRides, log)).toMatchObject({ newRides: 1 });

  const page = await cleanup.use(await browser.newContext({ baseURL: url })).newPage();
  await page.goto('/app');
  await page.getByRole('button', { name: 'Demo rider' }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await page.goto('/console');
  await expect(page.getByLabel('Password')).toBeVisible();

  // npm leaves some names out of a package without a word. The digests in names vary by build.
  const installed = join(dirname(await realpath(command)), '..');
  const builtFiles = (root: string): number =>
    globSync('apps/{mobile/dist/web,console/dist}/**', { cwd: root }).length;
  expect(builtFiles(installed)).toBe(builtFiles(ROOT));

  const audit = await railside(['audit'], settings, { program: [command] }).ended;
  expect(audit.output).toContain('The books balance');
  expect((await demo.stop('SIGINT')).code).toBe(0);
  expect(globSync('postgres/postmaster.pid', { cwd: settings.RAILSIDE_DATA })).toEqual([]);
}
