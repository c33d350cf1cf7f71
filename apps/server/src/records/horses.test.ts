import { randomUUID } from 'node:crypto';
import { recordsApi } from '@railside/domain/records';
import { expect, test } from 'vitest';
import { createRecord } from '../testing/records.ts';
import { startTestServer } from '../testing/server.ts';
import { recordsOf } from './read.ts';
import { writeRecords } from './write.ts';

const server = await startTestServer();

test('homework that was set while a phone was offline outlives the horse that it deleted', async () => {
  const rider = await server.user('rider');
  const horseId = await createRecord(rider, 'horse', { name: 'Juniper' });
  const providerId = randomUUID();
  const items = [
    { text: 'Own goal' },
    { text: 'Finished', providerId, done: true },
    { text: 'Open', providerId },
  ];
  await writeRecords(
    server.ctx,
    rider.id,
    items.map((item) => ({
      kind: 'checklist',
      recordId: randomUUID(),
      fields: { horseId, ...item },
    })),
  );
  const deletion = { kind: 'horse', recordId: horseId, baseVersion: 1, deleted: true } as const;
  await rider.call(recordsApi.push, { body: { changes: [{ id: randomUUID(), ...deletion }] } });
  expect(await recordsOf(server.ctx, rider.id, 'checklist')).toMatchObject([{ text: 'Open' }]);
});
