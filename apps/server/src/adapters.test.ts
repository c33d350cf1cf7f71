import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { accountsApi } from '@railside/domain/accounts';
import { notificationsApi } from '@railside/domain/notifications';
import { statusApi } from '@railside/domain/status';
import { walletApi } from '@railside/domain/wallet';
import { afterAll, expect, inject, it } from 'vitest';
import { notify, worded } from './notifications/notify.ts';
import { railside } from './testing/cli.ts';
import { clientFor } from './testing/client.ts';
import { newDatabase, temporaryFolder } from './testing/cluster.ts';
import { startTestServer } from './testing/server.ts';

const cleanup = new AsyncDisposableStack();
afterAll(() => cleanup.disposeAsync());

async function moduleOf(source) {
  const file = join(await temporaryFolder(cleanup), 'adapters.mjs');
  await writeFile(file, source);
  return file;
}

const BOTH = `
  import { writeFileSync } from 'node:fs';
  export const pushSender = {
    file: import.meta.filename + '.pushed',
    send(...parts) { writeFileSync(this.file, JSON.stringify(parts)); },
  };
  export async function verifyReceipt(receipt, userId) {
    if (receipt === 'store down') throw new Error('no answer');
    if (receipt === 'nothing returned') return undefined;
    if (receipt === 'unknown pack') return { id: 'p2', packId: 'gold' };
    return receipt.startsWith(userId) ? { id: 'p1', packId: 'credits_100' } : null;
  }`;

const file = await moduleOf(BOTH);
const environment = { RAILSIDE_ADAPTERS: file, LOG_LEVEL: 'silent' };
const server = await startTestServer({ demo: false, environment });
const topUp = (rider, receipt) => rider.call(walletApi.topUp, { body: { receipt } });

it("hands the operator's sender each push, with the reader's devices", async () => {
  const rider = await server.user('rider');
  const device = { token: 'abc', platform: 'ios' };
  await rider.call(notificationsApi.registerDevice, { body: device });
  const text = worded('money.granted', { credits: 5 });
  await notify(server.ctx, rider.id, { data: { kind: 'wallet' }, text });
  await server.advance();
  const [{ id, title, body }] = (await rider.call(notificationsApi.list)).items;
  expect(JSON.parse(await readFile(`${file}.pushed`, 'utf8'))).toEqual([
    ...[rider.id, title, body],
    { kind: 'wallet', notificationId: id },
    [device],
  ]);
});

it('credits a purchase once, and refuses only a receipt that the verifier rejects', async () => {
  const rider = await server.user('rider');
  await topUp(rider, `${rider.id} first copy`);
  expect(await topUp(rider, `${rider.id} second copy`)).toMatchObject({ balance: 100 });
  await expect(topUp(rider, 'credits_100:made up')).rejects.toMatchObject({ code: 'bad_receipt' });
  for (const receipt of ['store down', 'nothing returned', 'unknown pack']) {
    await expect(topUp(rider, receipt)).rejects.toMatchObject({ status: 503 });
  }
});

it('is left out of the demo', async () => {
  expect((await startTestServer({ environment })).ctx.adapters).toEqual({});
});

async function serveWith(source) {
  return railside(['serve'], {
    RAILSIDE_ADAPTERS: await moduleOf(source),
    RAILSIDE_DATA: await temporaryFolder(cleanup),
    DATABASE_URL: await newDatabase(inject('postgresUrl')),
  });
}

it('loads into the bundled server, which stops although the module keeps a timer', async () => {
  const serving = await serveWith(`${BOTH}; setInterval(() => {}, 1000);`);
  cleanup.defer(async () => void (await serving.stop('SIGKILL')));
  const url = await serving.printed(/serving at ([^"]+)/);
  expect(await clientFor(url).call(statusApi.info)).toMatchObject({ billing: true });
  const { accessToken, user } = await clientFor(url).call(accountsApi.signUp, {
    body: { email: 'ada@example.com', password: 'long enough', displayName: 'Ada' },
  });
  const rider = clientFor(url, accessToken);
  await rider.call(accountsApi.chooseRole, { body: { role: 'rider' } });
  expect(await topUp(rider, user.id)).toMatchObject({ balance: 100 });
  expect((await serving.stop()).code).toBe(0);
});

it.each([
  ['import "./missing.mjs"', /could not be loaded.*missing\.mjs/s],
  ['export const pushSender = {}, verifyReciept = () => null', /verifyReciept.*send method/s],
])('stops the start for: %s', async (source, reason) => {
  const { code, output } = await (await serveWith(source)).ended;
  expect(output).toMatch(reason);
  expect(code).toBe(1);
});
