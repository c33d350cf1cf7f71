import { expect, test, vi } from 'vitest';
import { eraseSynced } from './disk';
import { NO_PEERS } from './peers';
import { MemoryServer, MemoryStorage, openJournal } from './testing/memory';
import { keptIn, Phone, World } from './testing/world';

const rideDate = '2027-01-05';

test('signing out erases what the server has, and unsent work goes on the next sign-in', async () => {
  const world = new World();
  const phone = await Phone.open(world);
  await phone.journal.create('horse', { name: 'Juniper' });
  const edited = await phone.journal.create('ride', { rideDate, minutes: 30 });
  await phone.sync();
  await phone.editRide(edited, { minutes: 45 });
  const logged = await phone.journal.create('ride', { rideDate, note: 'Unsent' });

  await phone.signOutAndIn();
  expect([...phone.storage.values.values()].join()).not.toContain('Juniper');
  expect(phone.journal.status).toMatchObject({ waiting: 2, caughtUp: false });

  await phone.sync();
  expect(phone.journal.list('horse')).toMatchObject([{ name: 'Juniper' }]);
  expect(phone.entry('ride', logged)).toMatchObject({ note: 'Unsent', unsynced: [] });
  const ride = phone.entry('ride', edited);
  expect([ride.minutes, keptIn(ride)]).toEqual([45, []]);
});

test('a journal left open over an erasure pulls its records again', async () => {
  const [server, storage] = [new MemoryServer(), new MemoryStorage()];
  const journal = await openJournal({ server, storage });
  await journal.create('horse', { name: 'Juniper' });
  await journal.sync();
  await eraseSynced(storage, 'next');
  await journal.create('ride', { rideDate });
  await journal.sync();
  expect((await openJournal({ server, storage })).list('horse')).toHaveLength(1);
});

test('closing ends the turn of a request that never answers', async () => {
  const server = new MemoryServer();
  const pull = vi.spyOn(server, 'pull').mockReturnValue(new Promise(() => undefined));
  let turn: Promise<void> | undefined;
  const exclusive = (work: () => Promise<void>) => (turn = work());
  const journal = await openJournal({ server, peers: { ...NO_PEERS, exclusive } });
  void journal.sync();
  await vi.waitUntil(() => pull.mock.calls.length);
  journal.close();
  await expect(turn).rejects.toThrow('closed');
});
