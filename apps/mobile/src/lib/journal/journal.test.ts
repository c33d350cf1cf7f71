import { expect, test, vi } from 'vitest';
import { storeOfAccount } from '../keyValueStore';
import { JOURNAL_FORMAT } from './disk';
import type { Journal } from './journal';
import { NO_PEERS } from './peers';
import format1 from './testing/format-1.json' with { type: 'json' };
import format2 from './testing/format-2.json' with { type: 'json' };
import { MemoryServer, MemoryStorage, openJournal } from './testing/memory';
import { keptIn, Phone, syncAll, World } from './testing/world';
import type { JournalPeers, Problem, RideEntry } from './types';

const RIDE = { rideDate: '2027-01-05', note: 'Good stops' };

const onlyRide = (journal: Journal) => journal.list('ride')[0] as RideEntry;
const onlyProblem = (journal: Journal) => journal.status.problems[0] as Problem;

async function twoPhonesWithOneRide() {
  const server = new MemoryServer();
  const [first, second] = [await openJournal({ server }), await openJournal({ server })];
  const rideId = await first.create('ride', RIDE);
  await first.sync();
  await second.sync();
  return { server, first, second, rideId };
}

test('a ride logged with no signal survives a cold start and goes when signal returns', async () => {
  const [server, storage] = [new MemoryServer(), new MemoryStorage()];
  server.online = false;
  const id = await (await openJournal({ server, storage })).create('ride', RIDE);

  const timers: [() => void, number][] = [];
  const setTimer = (run: () => void, delay: number) => (timers.push([run, delay]), () => undefined);
  const journal = await openJournal({ server, storage, setTimer });
  for (let attempt = 0; attempt < 7; attempt++) await journal.sync();
  expect(journal.get('ride', id)).toMatchObject({ ...RIDE, version: 0 });
  expect(journal.status).toMatchObject({ waiting: 1, stalled: true, caughtUp: false });
  expect(timers.map(([, delay]) => delay / 1000)).toEqual([2, 4, 8, 16, 32, 60, 60]);

  server.online = true;
  timers.at(-1)?.[0]();
  await vi.waitUntil(() => !journal.status.stalled);
  expect(journal.get('ride', id)).toMatchObject({ version: 1, unsynced: [] });
});

test('a deletion names only the attachments that its phone has seen', async () => {
  const { server, first, second, rideId } = await twoPhonesWithOneRide();
  server.online = false;
  const own = await first.create('attachment', { format: 'pdf', rideId });
  await second.create('attachment', { format: 'pdf', rideId });
  await first.remove(onlyRide(first));
  server.online = true;
  const push = vi.spyOn(server, 'push');
  await first.sync();
  const sent = push.mock.calls.flatMap(([{ changes }]) => changes);
  expect(sent.find(({ deleted }) => deleted)?.attachmentIds).toEqual([own]);
});

test('a save that storage refuses fails, and shows nothing', async () => {
  const storage = new MemoryStorage();
  const journal = await openJournal({ server: new MemoryServer(), storage });
  storage.writesLeft = 0;
  await expect(journal.create('ride', RIDE)).rejects.toThrow('disk');
  expect(journal.list('ride')).toEqual([]);
});

test('a refused deletion brings the ride back, blocks nothing, and can be repeated', async () => {
  const { server, first, rideId } = await twoPhonesWithOneRide();
  server.inUse.add(rideId);
  server.online = false;
  await first.remove(onlyRide(first));
  const horseId = await first.create('horse', { name: 'Juniper' });
  server.online = true;
  await first.sync();
  expect(onlyRide(first).id).toBe(rideId);
  expect(onlyProblem(first).rejection.code).toBe('ride_in_use');
  expect(server.records.has(horseId)).toBe(true);

  server.inUse.clear();
  await first.retry(onlyProblem(first));
  await first.sync();
  expect(server.records.get(rideId)?.deleted).toBe(true);
  expect(first.status.problems).toEqual([]);
});

test('a refused deletion is no longer shown once another phone has deleted the ride', async () => {
  const { first, second } = await twoPhonesWithOneRide();
  const stale = onlyRide(first);
  await second.update(onlyRide(second), { feel: 5 });
  await second.sync();
  await first.remove(stale);
  await first.sync();
  expect(onlyProblem(first).rejection.code).toBe('ride_changed');

  await second.remove(onlyRide(second));
  await second.sync();
  await first.sync();
  expect(first.list('ride')).toEqual([]);
  expect(first.status.problems).toEqual([]);
});

test('an edit to a ride deleted elsewhere is kept, and can be saved as a new ride', async () => {
  const { first, second } = await twoPhonesWithOneRide();
  await first.remove(onlyRide(first));
  await first.sync();
  await second.update(onlyRide(second), { feel: 5 });
  await second.sync();
  expect(second.list('ride')).toEqual([]);

  await second.retry(onlyProblem(second));
  await second.sync();
  await first.sync();
  expect(first.list('ride')).toMatchObject([{ ...RIDE, feel: 5 }]);
});

test('a push that is refused whole keeps each change with its own reason, and blocks nothing', async () => {
  const { server, first, rideId } = await twoPhonesWithOneRide();
  const heldId = await first.create('ride', RIDE);
  await first.sync();
  const storage = new MemoryStorage();
  const phone = await openJournal({ server, storage });
  await phone.sync();
  await first.remove(first.get('ride', rideId) as RideEntry);
  await first.sync();
  server.inUse.add(heldId);

  server.online = false;
  await phone.update(phone.get('ride', rideId) as RideEntry, { note: 'Typed offline' });
  await phone.remove(phone.get('ride', heldId) as RideEntry);
  await phone.sync();
  server.online = true;
  await phone.sync();

  const reopened = await openJournal({ server, storage });
  const horseId = await reopened.create('horse', { name: 'Juniper' });
  await reopened.sync();
  expect(server.records.has(horseId)).toBe(true);
  expect(reopened.status).toMatchObject({
    waiting: 0,
    stalled: false,
    problems: [
      { change: { fields: { note: 'Typed offline' } }, rejection: { code: 'record_deleted' } },
      { change: { deleted: true }, rejection: { code: 'ride_in_use' } },
    ],
  });
});

test('several edits to a ride deleted elsewhere are saved as one ride', async () => {
  const { server, first, second } = await twoPhonesWithOneRide();
  await first.remove(onlyRide(first));
  await first.sync();
  server.online = false;
  await second.update(onlyRide(second), { feel: 5 });
  await second.update(onlyRide(second), { note: 'Better' });
  server.online = true;
  await second.sync();

  await second.retry(onlyProblem(second));
  await second.sync();
  expect(second.list('ride')).toMatchObject([{ feel: 5, note: 'Better', version: 1 }]);
  expect(second.status.problems).toEqual([]);
});

test('a new horse that was rejected still has its rides once it is saved', async () => {
  const server = new MemoryServer();
  const journal = await openJournal({ server });
  vi.spyOn(server, 'push').mockResolvedValueOnce({
    refused: { code: 'invalid_record', message: 'An older server.' },
  });
  const horseId = await journal.create('horse', { name: 'Juniper' });
  await journal.sync();
  await journal.create('ride', { ...RIDE, horseId });

  await journal.retry(onlyProblem(journal));
  await journal.sync();
  expect(journal.get('horse', horseId)).toMatchObject({ name: 'Juniper', version: 1 });
});

test('an edit to a ride that the server lacks can be saved, whole', async () => {
  const { server, first, rideId } = await twoPhonesWithOneRide();
  server.records.clear();
  await first.update(onlyRide(first), { feel: 4 });
  await first.sync();

  await first.retry(onlyProblem(first));
  await first.sync();
  expect(server.records.get(rideId)?.fields).toMatchObject({ ...RIDE, feel: 4 });
  expect(first.status.problems).toEqual([]);
});

test("a form left open keeps the other phone's note and its other fields", async () => {
  const { first, second } = await twoPhonesWithOneRide();
  const form = onlyRide(second);
  await first.update(onlyRide(first), { note: 'Theirs', rideDate: '2027-01-04' });
  await first.sync();
  await second.sync();
  await second.update(form, { ...RIDE, note: 'Mine' });
  await second.sync();
  expect(onlyRide(second)).toMatchObject({
    rideDate: '2027-01-04',
    note: 'Mine',
    keptText: [{ text: 'Theirs' }],
  });
});

test('a value that lost a clash outlives an edit to the value that won', async () => {
  const world = new World();
  const [phone, other] = [await Phone.open(world), await Phone.open(world)];
  const id = await phone.journal.create('ride', RIDE);
  await syncAll(phone, other);
  await phone.editRide(id, { note: 'Mine' });
  await phone.editRide(id, { feel: 4 });
  await other.editRide(id, { note: 'Theirs' });
  await other.sync();
  // The mark and the record are stored, and only the first change leaves the outbox.
  await phone.crashAfter(3);
  expect(phone.entry('ride', id).note).toBe('Theirs');
  expect(phone.journal.status.waiting).toBe(1);

  await phone.editRide(id, { note: 'Theirs, corrected' });
  await phone.sync();
  expect(keptIn(phone.entry('ride', id))).toContainEqual(['note', 'Mine']);
});

test("accounts on one phone see and send nothing of each other's", async () => {
  const [server, storage] = [new MemoryServer(), new MemoryStorage()];
  server.online = false;
  const first = await openJournal({ server, storage: storeOfAccount(storage, 'first') });
  await first.create('ride', RIDE);
  await first.sync();
  first.close();

  server.online = true;
  const second = await openJournal({ server, storage: storeOfAccount(storage, 'second') });
  await Promise.all([first.sync(), second.sync()]);
  expect(second.list('ride')).toEqual([]);
  expect(server.records.size).toBe(0);
  expect(
    (await openJournal({ server, storage: storeOfAccount(storage, 'first') })).status.waiting,
  ).toBe(1);
});

test('a second tab shows what the first saved offline', async () => {
  const [server, storage] = [new MemoryServer(), new MemoryStorage()];
  server.online = false;
  let hear: (keys: string[]) => void = () => undefined;
  const listen: JournalPeers['listen'] = (onKeys) => ((hear = onKeys), () => undefined);
  const second = await openJournal({ server, storage, peers: { ...NO_PEERS, listen } });
  const first = await openJournal({ server, storage, peers: { ...NO_PEERS, tell: hear } });
  await first.create('ride', RIDE);
  await vi.waitFor(() => expect(second.list('ride')).toEqual(first.list('ride')));
});

test('a list keeps its identity until one of its own entries changes', async () => {
  const { first } = await twoPhonesWithOneRide();
  const horseId = await first.create('horse', { name: 'Juniper' });
  await first.create('ride', { ...RIDE, horseId });
  await first.sync();
  const junipers = first.list('ride', horseId);
  await first.create('ride', { rideDate: '2027-01-06' });
  await first.sync();
  expect(first.list('ride', horseId)).toBe(junipers);
  expect(first.list('ride').map((ride) => ride.rideDate.slice(-2))).toEqual(['06', '05', '05']);
});

test('a journal stored in format 1 opens', async () => {
  const storage = new MemoryStorage(Object.entries(format1));
  const journal = await openJournal({ server: new MemoryServer(), storage });
  expect(journal.list('horse')).toMatchObject([{ name: 'Juniper' }]);
  expect(journal.list('ride')).toMatchObject([{ minutes: 40, note: 'Not sent yet' }]);
  expect(journal.status).toMatchObject({ waiting: 1, problems: [{ change: { kind: 'ride' } }] });
});

test('a journal stored in format 2 opens', async () => {
  const storage = new MemoryStorage(Object.entries(format2));
  const journal = await openJournal({ server: new MemoryServer(), storage });
  expect(journal.list('horse')).toEqual([]);
  expect(journal.list('ride')).toMatchObject([
    { minutes: 70, note: 'Not sent yet', keptText: [{ field: 'minutes', value: 55 }] },
  ]);
  expect(journal.status).toMatchObject({ waiting: 1, caughtUp: true });
});

test('a newer format is refused and left untouched', async () => {
  const stored = { ...format1, 'journal/format': String(JOURNAL_FORMAT + 1) };
  const storage = new MemoryStorage(Object.entries(stored));
  const journal = await openJournal({ server: new MemoryServer(), storage });
  await journal.sync();
  await expect(journal.create('ride', RIDE)).rejects.toThrow('not open');
  expect(journal.status.phase).toBe('newer_format');
  expect(Object.fromEntries(storage.values)).toEqual(stored);
});
