import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { accountsApi } from '@railside/domain/accounts';
import { later } from '@railside/domain/core';
import {
  changeFromCopy,
  recordsApi,
  serverLacks,
  stamped,
  type Change,
  type StampedRecord,
} from '@railside/domain/records';
import { afterAll, expect, inject, test } from 'vitest';
import { runClient } from '../backup/programs.ts';
import { backup, restore } from '../commands/backup.ts';
import { readConfig, type Config } from '../platform/config.ts';
import { startServer } from '../server.ts';
import { clientFor, type Client } from '../testing/client.ts';
import { newDatabase, temporaryFolder } from '../testing/cluster.ts';
import { FIXTURE_PASSWORD, startFromFormat } from '../testing/earlier-format.ts';
import { playableRide } from '../testing/media.ts';
import { createRecord } from '../testing/records.ts';
import { startTestServer } from '../testing/server.ts';
import { EARLIER_MARK_LIFE, forgetOldMarks } from './marks.ts';

const cleanup = new AsyncDisposableStack();
afterAll(() => cleanup.disposeAsync());

const rideDate = '2027-01-05';

async function pull(rider: Client, mark?: string) {
  const { items, ...page } = await rider.call(recordsApi.pull, { query: { mark } });
  return { ...page, records: new Map(items.map((item) => [item.recordId, stamped(item)])) };
}

const push = (rider: Client, changes: Change[], mark?: string) =>
  rider.call(recordsApi.push, { body: { changes, mark } });

const WAYS = {
  'railside restore': { backup, restore },
  "an operator's own pg_restore": {
    backup: ({ DATABASE_URL = '' }: Config, file: string) =>
      runClient('pg_dump', DATABASE_URL, ['--format=custom', `--file=${file}`], text),
    restore: ({ DATABASE_URL = '' }: Config, file: string) =>
      runClient('pg_restore', DATABASE_URL, ['--no-owner', file], text),
  },
};

test.each(Object.entries(WAYS))(
  'after %s, a phone is told and gives back what was lost',
  async (_, way) => {
    const server = await startTestServer();
    const rider = await server.user('rider');
    const [edited, deleted] = [
      await createRecord(rider, 'ride', { rideDate, note: 'Before' }),
      await createRecord(rider, 'ride', { rideDate }),
    ];
    const scratch = await temporaryFolder(cleanup);
    await way.backup(server.ctx.config, join(scratch, 'backup'));
    const atBackup = await pull(rider);
    const edit = { kind: 'ride', baseVersion: 1 } as const;
    await push(rider, [
      { ...edit, id: randomUUID(), recordId: edited, fields: { note: 'After' } },
      { ...edit, id: randomUUID(), recordId: deleted, deleted: true },
    ]);
    const filmed = await playableRide(server, rider);
    const phone = await pull(rider, atBackup.mark);

    const DATABASE_URL = await newDatabase(inject('postgresUrl'), { empty: true });
    const settings = { DATABASE_URL, RAILSIDE_DATA: join(scratch, 'data'), PORT: '0' };
    const config = readConfig({ ...settings, LOG_LEVEL: 'error' }, { demo: true });
    await way.restore(config, join(scratch, 'backup'));
    await using restored = await startServer(config, { sweep: false });
    const again = clientFor(restored.url, rider.token);
    // Enough to pass the phone's cursor, which then looks sound.
    for (let count = 0; count < Number(phone.nextCursor); count++) {
      await createRecord(again, 'ride', { rideDate });
    }

    const refusal = { status: 409, code: 'journal_restored' };
    await expect(pull(again, phone.mark)).rejects.toMatchObject(refusal);
    await expect(push(again, [], phone.mark)).rejects.toMatchObject(refusal);
    const { records, mark } = await pull(again, atBackup.mark);
    const lost = [...phone.records.values()].filter((copy) =>
      serverLacks(copy, records.get(copy.recordId)),
    );
    await push(
      again,
      lost.map((copy) => changeFromCopy(copy, randomUUID())),
      mark,
    );

    const after = (await pull(again, mark)).records;
    expect(after.get(edited)?.fields).toEqual(phone.records.get(edited)?.fields);
    expect(after.get(deleted)?.deleted).toBe(true);
    expect(await again.call(recordsApi.ride, { params: { id: filmed.id } })).toMatchObject({
      videoLost: true,
      videoKey: null,
      playable: false,
    });
  },
);

test('a mark is forgotten 90 days after it was replaced, and the latest never is', async () => {
  const server = await startTestServer();
  const rider = await server.user('rider');
  await createRecord(rider, 'ride', { rideDate });
  const away = await pull(rider);
  await createRecord(rider, 'ride', { rideDate });
  const latest = await pull(rider);
  const tidyAfter = (ms: number): Promise<void> => {
    const then = later(server.ctx.clock.now(), ms);
    return forgetOldMarks({ ...server.ctx, clock: { ...server.ctx.clock, now: () => then } });
  };

  await tidyAfter(EARLIER_MARK_LIFE);
  expect((await pull(rider, away.mark)).mark).toBe(latest.mark);
  await tidyAfter(EARLIER_MARK_LIFE + 1);
  await expect(pull(rider, away.mark)).rejects.toMatchObject({ code: 'journal_restored' });
  expect((await pull(rider, latest.mark)).records.size).toBe(2);
});

test('a record stored by release 0.1.0 keeps its other text, and merges by the new rules', async () => {
  const [recordId, changeId] = [randomUUID(), randomUUID()];
  const keptText = [{ field: 'note', text: 'Theirs', version: 3 }];
  const fields = { rideDate, note: 'Mine', minutes: 40, exercises: ['poles'], keptText };
  const stamps = {
    rideDate: [1],
    exercises: [2],
    minutes: [2],
    note: [3, changeId],
    keptText: [3, changeId],
  };
  const server = await startFromFormat(
    5,
    `with journal as (
      update journals set position = position + 1
      where owner_id = (select id from users where email = 'rider@example.com') returning *)
    insert into records (id, owner_id, kind, version, position, fields, stamps, deleted)
    select '${recordId}', owner_id, 'ride', 3, position, '${JSON.stringify(fields)}',
      '${JSON.stringify(stamps)}', false from journal`,
  );
  const body = { email: 'rider@example.com', password: FIXTURE_PASSWORD };
  const { accessToken } = await server.anonymous.call(accountsApi.signIn, { body });
  const rider = clientFor(server.url, accessToken);
  const { records, mark } = await pull(rider);
  expect(records.get(recordId)?.fields).toEqual(fields);

  // As it waited in the outbox of that release: with no time, and no list of what its sender saw.
  const unsent = { minutes: 55, exercises: ['spins'] };
  const answer = await push(
    rider,
    [{ id: randomUUID(), kind: 'ride', recordId, baseVersion: 1, fields: unsent }],
    mark,
  );
  expect((answer.records[0] as StampedRecord).fields).toMatchObject({
    minutes: 55,
    exercises: ['spins', 'poles'],
    keptText: [...keptText, { field: 'minutes', value: 40 }],
  });
});
