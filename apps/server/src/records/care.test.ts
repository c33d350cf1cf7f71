import { recordsApi, type CareFields } from '@railside/domain/records';
import { expect, test } from 'vitest';
import { createRecord } from '../testing/records.ts';
import { startTestServer } from '../testing/server.ts';
import { recordsOf } from './read.ts';

test('Done from two phones at once logs one visit, and the second phone is told', async () => {
  const server = await startTestServer();
  const rider = await server.user('rider');
  const visit: CareFields = {
    horseId: await createRecord(rider, 'horse', { name: 'Juniper' }),
    type: 'worming',
    careDate: '2027-01-06',
    status: 'done',
    repeat: { count: 1, unit: 'week' },
  };
  await Promise.all([createRecord(rider, 'care', visit), createRecord(rider, 'care', visit)]);
  const { items } = await rider.call(recordsApi.pull, { query: {} });
  expect(items.filter(({ kind }) => kind === 'care').map(({ deleted }) => deleted)).toEqual([
    false,
    true,
  ]);

  await createRecord(rider, 'care', { ...visit, note: 'Spat half of it out' });
  expect(await recordsOf(server.ctx, rider.id, 'care')).toHaveLength(2);
});
