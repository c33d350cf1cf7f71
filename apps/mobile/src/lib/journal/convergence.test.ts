import type { Change, KeptText } from '@railside/domain/records';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Journal } from './journal';
import { MemoryServer, MemoryStorage, openJournal } from './testing/memory';
import type { JournalServer, RideEntry } from './types';

const SIGNALS = ['good', 'none', 'answers lost', 'requests late'] as const;

const step = fc.record({
  phone: fc.nat(2),
  pick: fc.nat(5),
  action: fc.constantFrom(
    ...(['log', 'note', 'note', 'note', 'feel', 'delete', 'dismiss'] as const),
    ...(['open form', 'sync', 'sync', 'signal', 'crash', 'replay'] as const),
  ),
});
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

class World {
  readonly server = new MemoryServer();
  /** Every request ever made. Any of them may reach the server again, at any time. */
  readonly requests: Change[][] = [];
  /** Notes whose save succeeded, less those that someone read and then replaced or deleted. */
  readonly owed = new Set<string>();
  notes = 0;
}

class Phone {
  signal: (typeof SIGNALS)[number] = 'none';
  storage = new MemoryStorage();
  journal!: Journal;
  /** A ride as it was when its form opened. */
  form: RideEntry | undefined;
  readonly world: World;

  constructor(world: World) {
    this.world = world;
  }

  async start(): Promise<void> {
    const { server, requests } = this.world;
    const send = async <T>(request: () => Promise<T>): Promise<T> => {
      if (this.signal === 'none' || this.signal === 'requests late') throw new Error('No signal.');
      const answer = await request();
      if (this.signal === 'answers lost') throw new Error('Timed out.');
      return answer;
    };
    const link: JournalServer = {
      push: (changes) => {
        if (this.signal !== 'none') requests.push(changes);
        return send(() => server.push(changes));
      },
      pull: (cursor) => send(() => server.pull(cursor)),
    };
    this.storage = new MemoryStorage(this.storage.values);
    this.form = undefined;
    this.journal = await openJournal({ server: link, storage: this.storage });
  }

  async act({ action, pick }: Step): Promise<void> {
    const { world, journal } = this;
    const rides = journal.list('ride');
    const ride = this.form ?? rides[pick % rides.length];
    const note = `note ${++world.notes}`;
    const forget = (texts: (string | null | undefined)[]) =>
      texts.forEach((text) => world.owed.delete(text ?? ''));
    const kept = ride?.keptText?.map(({ text }) => text) ?? [];
    if (action !== 'sync' && action !== 'signal') this.form = undefined;

    if (action === 'log') {
      await journal.create('ride', { rideDate: `2027-01-0${pick + 1}`, note });
      world.owed.add(note);
    } else if (action === 'note' && ride) {
      await journal.update(ride, { note });
      forget([ride.note]);
      world.owed.add(note);
    } else if (action === 'feel' && ride) await journal.update(ride, { feel: (pick % 5) + 1 });
    else if (action === 'delete' && ride) {
      await journal.remove(ride);
      forget([ride.note, ...kept]);
    } else if (action === 'dismiss' && ride) {
      await journal.update(ride, { keptText: [] });
      forget(kept);
    } else if (action === 'open form') this.form = ride;
    else if (action === 'signal') this.signal = SIGNALS[pick % SIGNALS.length] ?? 'good';
    else if (action === 'sync') await this.syncWithSignal();
    else if (action === 'crash') {
      this.storage.writesLeft = pick;
      await this.syncWithSignal();
      journal.close();
      await this.start();
    } else if (action === 'replay') {
      await world.server.push(world.requests[(pick * 7) % world.requests.length] ?? []);
    }
  }

  async syncWithSignal(): Promise<void> {
    const { signal } = this;
    this.signal = 'good';
    await this.journal.sync();
    this.signal = signal;
  }
}

test('three phones edit offline, crash and replay: they converge and no saved note is lost', async () => {
  const run = async (steps: Step[]): Promise<void> => {
    const world = new World();
    const phones = [new Phone(world), new Phone(world), new Phone(world)];
    for (const phone of phones) await phone.start();
    for (const each of steps) await phones[each.phone]?.act(each);
    for (const phone of [...phones, ...phones]) await phone.syncWithSignal();

    const onServer = [...world.server.records.values()].filter((record) => !record.deleted);
    const expected = onServer.map(({ recordId: id, kind, version, fields }) => {
      return { ...fields, id, kind, version, unsynced: [] };
    });
    for (const phone of phones) {
      const inMemory = phone.journal.list('ride');
      expect(new Set(inMemory)).toEqual(new Set(expected));
      await phone.start();
      expect(phone.journal.list('ride')).toEqual(inMemory);
      expect(phone.journal.status.waiting).toBe(0);
    }

    const readable = new Set([
      ...onServer.map(({ fields }) => fields.note),
      ...onServer.flatMap(({ fields }) => (fields.keptText ?? []) as KeptText[]).map((k) => k.text),
      ...phones.flatMap((phone) => phone.journal.status.problems).map((p) => p.change.fields?.note),
    ]);
    expect([...world.owed].filter((note) => !readable.has(note))).toEqual([]);
  };

  await fc.assert(fc.asyncProperty(fc.array(step, { maxLength: 80, size: 'max' }), run), {
    seed: 20270106,
    numRuns: process.env.SOAK ? 20_000 : 300,
  });
}, 300_000);
