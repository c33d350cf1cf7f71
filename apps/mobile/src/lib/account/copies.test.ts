import { expect, test } from 'vitest';
import { MemoryServer, MemoryStorage, openJournal } from '../journal/testing/memory';
import { withCopiesIn } from './copies';

test('a shared computer’s disk holds only unsent work, which the next visit sends', async () => {
  const [server, disk] = [new MemoryServer(), new MemoryStorage()];
  const visit = () => openJournal({ server, storage: withCopiesIn(new Map(), disk) });
  const onDisk = () => [...disk.values.values()].join();

  const first = await visit();
  const horseId = await first.create('horse', { name: 'Juniper' });
  await first.sync();
  server.online = false;
  await first.create('ride', { horseId, rideDate: '2027-01-05', note: 'Not sent yet' });
  first.close();
  expect(onDisk()).not.toContain('Juniper');
  expect(onDisk()).toContain('Not sent yet');

  server.online = true;
  const second = await visit();
  await second.sync();
  expect(second.list('horse')).toMatchObject([{ name: 'Juniper' }]);
  expect(second.list('ride')).toMatchObject([{ note: 'Not sent yet' }]);
  expect(onDisk()).not.toMatch(/Juniper|Not sent yet/);
});
