import { expect, test } from 'vitest';
import format1 from './testing/format-1.json' with { type: 'json' };
import { MemoryStorage } from './testing/memory';
import { keptIn, Phone, syncAll, World } from './testing/world';
import type { Problem } from './types';

const RIDE = {
  rideDate: '2027-01-05',
  note: 'First',
  minutes: 30,
  exercises: ['circles' as const],
};

const notesOn = (phone: Phone) =>
  phone.journal
    .list('ride')
    .map(({ note }) => note)
    .sort();

async function logRides(phone: Phone, ...notes: string[]): Promise<void> {
  for (const note of notes) await phone.journal.create('ride', { ...RIDE, note });
  await phone.sync();
}

/** A phone and a tablet that share one ride, just after a backup. */
async function backedUp() {
  const world = new World();
  const [phone, tablet] = [await Phone.open(world), await Phone.open(world)];
  const id = await phone.journal.create('ride', RIDE);
  await syncAll(phone, tablet);
  world.backUp();
  return { world, phone, tablet, id };
}

test('3 rides that a restore lost and 5 saved since all reach both devices', async () => {
  const { world, phone, tablet } = await backedUp();
  const third = await Phone.open(world);
  await logRides(third, 'a', 'b', 'c');
  await tablet.sync();
  world.restore();
  await logRides(phone, 'd', 'e', 'f', 'g', 'h');
  await syncAll(tablet, phone);

  for (const device of [phone, tablet]) {
    expect(notesOn(device)).toEqual(['First', ...'abcdefgh']);
    expect(device.journal.status).toMatchObject({ waiting: 0, problems: [], clashes: [] });
  }
  expect(world.server.records.size).toBe(9);
});

test('lost edits come back from devices that saw different amounts, with no clash', async () => {
  const { world, phone, tablet, id } = await backedUp();
  await phone.editRide(id, { note: 'Second', exercises: ['poles'] });
  await syncAll(phone, tablet);
  await phone.editRide(id, { note: 'Third', minutes: null });
  await phone.sync();
  world.restore();
  await syncAll(tablet, phone);

  const ride = tablet.entry('ride', id);
  expect(ride).toMatchObject({ note: 'Third', minutes: null, exercises: ['poles'] });
  expect(keptIn(ride)).toEqual([]);
});

test('an edit made since the restore stands, and the lost value is kept beside it', async () => {
  const { world, phone, tablet, id } = await backedUp();
  await phone.editRide(id, { note: 'Lost', feel: 4, exercises: ['circles', 'poles'] });
  await phone.sync();
  world.restore();
  await tablet.editRide(id, { note: 'Since', minutes: 50, exercises: [] });
  await syncAll(tablet, phone);

  const ride = tablet.entry('ride', id);
  expect(ride).toMatchObject({ note: 'Since', feel: 4, minutes: 50, exercises: ['poles'] });
  expect(keptIn(ride)).toEqual([['note', 'Lost']]);
});

test('a form opened before the restore does not write over an edit made since', async () => {
  const { world, phone, tablet, id } = await backedUp();
  await phone.editRide(id, { feel: 4 });
  await phone.sync();
  const form = phone.entry('ride', id);
  world.restore();
  await tablet.editRide(id, { note: 'Since' });
  await syncAll(tablet, phone);
  world.tick();
  await phone.journal.update(form, { note: 'From the form' });
  await phone.sync();
  expect(keptIn(phone.entry('ride', id))).toEqual([['note', 'Since']]);
});

test('an unsent edit to a lost ride waits for the ride to go back', async () => {
  const { world, phone } = await backedUp();
  const id = await phone.journal.create('ride', RIDE);
  await phone.sync();
  await phone.editRide(id, { feel: 5 });
  world.restore();
  await phone.sync();
  expect(world.server.records.get(id)?.fields).toMatchObject({ ...RIDE, feel: 5 });
  expect(phone.journal.status).toMatchObject({ waiting: 0, problems: [], clashes: [] });
});

test.each(['phone', 'tablet'] as const)(
  'lost deletions are made again, %s first',
  async (first) => {
    const devices = await backedUp();
    const { world, phone, tablet } = devices;
    await logRides(phone, 'Made and deleted after the backup');
    await tablet.sync();
    for (const ride of phone.journal.list('ride')) await phone.journal.remove(ride);
    await phone.sync();
    world.restore();
    await syncAll(devices[first], phone, tablet);

    for (const device of [phone, tablet]) {
      expect([notesOn(device), device.journal.status.problems]).toEqual([[], []]);
    }
  },
);

test('a lost deletion does not take a record that has been edited since', async () => {
  const { world, phone, tablet } = await backedUp();
  const id = await phone.journal.create('horse', { name: 'Juniper' });
  await syncAll(phone, tablet);
  world.backUp();
  await phone.journal.remove(phone.entry('horse', id));
  await phone.sync();
  world.restore();
  await tablet.journal.update(tablet.entry('horse', id), { notes: 'Back from loan' });
  await syncAll(tablet, phone);

  expect(phone.entry('horse', id).notes).toBe('Back from loan');
  expect(phone.journal.status.problems).toMatchObject([{ rejection: { code: 'record_changed' } }]);
});

test('a lost edit does not revive a ride deleted since, and can be saved as new', async () => {
  const { world, phone, tablet, id } = await backedUp();
  await phone.editRide(id, { note: 'Lost' });
  await phone.sync();
  world.restore();
  await tablet.journal.remove(tablet.entry('ride', id));
  await syncAll(tablet, phone);
  expect(notesOn(phone)).toEqual([]);

  await phone.journal.retry(phone.journal.status.problems[0] as Problem);
  await syncAll(phone, tablet);
  expect(notesOn(tablet)).toEqual(['Lost']);
});

test('a ride whose video was lost says so, and no longer claims to play', async () => {
  const { world, phone, id } = await backedUp();
  world.server.write(id, { videoKey: 'key', playable: true, uploadState: 'uploaded' });
  await phone.sync();
  world.restore();
  await phone.sync();
  const { videoLost, videoKey, playable, uploadState } = phone.entry('ride', id);
  expect({ videoLost, videoKey, playable, uploadState }).toEqual({ videoLost: true });
});

test.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10])(
  'a crash after %i writes of the check loses nothing',
  async (writes) => {
    const { world, phone, id } = await backedUp();
    await phone.editRide(id, { note: 'Edited' });
    await logRides(phone, 'New');
    world.restore();
    await phone.crashAfter(writes);
    await phone.sync();
    const fresh = await Phone.open(world);
    await fresh.sync();
    expect([notesOn(fresh), fresh.journal.status.clashes]).toEqual([['Edited', 'New'], []]);
  },
);

test('signing out during the check keeps what may be the only copy', async () => {
  const { world, phone } = await backedUp();
  await logRides(phone, 'Lost');
  world.restore();
  await phone.crashAfter(1);
  expect(phone.journal.status.restoring).toBe(true);
  await phone.signOutAndIn();
  await phone.sync();
  expect(world.server.records.size).toBe(2);
});

test('a format 1 journal gives back records that a restore lost, then sends its outbox', async () => {
  const world = new World();
  const [other, upgraded] = [await Phone.open(world), await Phone.open(world)];
  await logRides(other, 'a', 'b', 'c');
  upgraded.storage = new MemoryStorage(Object.entries(format1));
  await upgraded.start();
  await syncAll(upgraded, other);

  for (const phone of [other, upgraded]) {
    expect(notesOn(phone)).toEqual(['Not sent yet', 'a', 'b', 'c']);
    expect(phone.journal.list('horse')).toMatchObject([{ name: 'Juniper' }]);
  }
  expect(upgraded.journal.status.problems).toMatchObject([{ change: { fields: { feel: 4 } } }]);
});
