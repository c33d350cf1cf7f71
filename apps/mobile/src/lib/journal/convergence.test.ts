import { randomUUID } from 'node:crypto';
import {
  EXERCISES,
  isBlank,
  itemsOf,
  keptValue,
  RECORD_KINDS,
  RIDE_TYPES,
  type AnyFields,
  type RecordKind,
} from '@railside/domain/records';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { keptIn, Phone, SIGNALS, syncAll, World } from './testing/world';
import type { Entry } from './types';

const [HORSE, RIDE] = [randomUUID(), randomUUID()];
const ITEMS = Array.from({ length: 3 }, () => randomUUID());
const LISTS: Record<string, readonly string[]> = { exercises: EXERCISES, workedOn: ITEMS };
const day = (n: number): string => new Date(Date.UTC(2027, 0, n)).toISOString().slice(0, 10);

/** The nth value for a field of each type: text, number, date, id, choice, flag, object and list. */
const VALUES: Record<RecordKind, Record<string, (n: number) => unknown>> = {
  ride: {
    note: (n) => (n % 7 === 0 ? null : `note ${n}`),
    minutes: (n) => n,
    rideDate: day,
    horseId: () => randomUUID(),
    type: (n) => RIDE_TYPES[n % RIDE_TYPES.length],
    result: (n) => ({ discipline: 'reining', value: n / 2 }),
    exercises: (n) => EXERCISES[n % 3],
    workedOn: (n) => ITEMS[n % 3],
  },
  horse: { name: (n) => `Horse ${n}`, heightCm: (n) => 100 + n / 4, retired: (n) => n % 2 === 0 },
  care: { careDate: day, repeat: (n) => (n % 5 ? { count: n, unit: 'week' } : null) },
  checklist: { text: (n) => `item ${n}`, done: (n) => n % 2 === 0 },
  bookmark: { note: (n) => `note ${n}`, atSec: (n) => n / 2 },
  plan: { planDate: day, venue: (n) => `venue ${n}` },
  attachment: { name: (n) => `Coggins ${n}` },
};

const NEW: Record<RecordKind, AnyFields> = {
  ride: { rideDate: day(0), note: 'first', exercises: [EXERCISES[0]] },
  horse: { name: 'Juniper' },
  care: { horseId: HORSE, type: 'farrier', careDate: day(0) },
  checklist: { text: 'Halts' },
  bookmark: { rideId: RIDE, atSec: 0 },
  plan: { planDate: day(0) },
  attachment: { rideId: RIDE, format: 'pdf' },
};

const ACTIONS = [
  ...(['log', 'edit', 'edit', 'edit', 'edit', 'edit', 'edit', 'delete', 'dismiss', 'use'] as const),
  ...(['open form', 'sync', 'sync', 'sync', 'signal', 'crash', 'replay', 'sign out'] as const),
  ...(['back up', 'restore', 'forget marks', 'check and sign out'] as const),
];
type Action = (typeof ACTIONS)[number];

interface Step {
  phone: number;
  pick: number;
  action: Action;
}

/** One field of one record, or one item of a list. */
interface Saved {
  id: string;
  field: string;
  item?: string;
  value: unknown;
}

const keyOf = ({ id, field, item, value }: Saved): string =>
  JSON.stringify([id, field, item, isBlank(value) ? null : value]);

class Run {
  readonly world = new World();
  phones: Phone[] = [];
  /** Values whose save succeeded, less those that someone read and then replaced or let go. */
  readonly owed = new Map<string, Saved>();
  /** The last value given to each field or list item, by anyone. */
  readonly latest = new Map<string, Saved>();
  readonly deleted = new Set<string>();
  readonly created = new Set<string>();
  /** Each phone's record as it was when its form opened. */
  private readonly forms = new Map<Phone, Entry | undefined>();
  private readonly replaced = new Set<string>();
  private count = 0;

  /** The phones' clocks are a day apart, and each starts with the same ride and one other record. */
  async start(kind: RecordKind): Promise<void> {
    this.phones = await Promise.all([0, 24, -24].map((fast) => Phone.open(this.world, fast)));
    for (const each of ['ride', kind] as const) await this.log(this.phones[0] as Phone, each);
    await syncAll(...this.phones);
    this.world.backUp();
  }

  async act({ phone: index, pick, action }: Step): Promise<void> {
    const { world } = this;
    const phone = this.phones[index] as Phone;
    const entries = RECORD_KINDS.flatMap((kind) => phone.journal.list(kind));
    const entry = this.forms.get(phone) ?? entries[pick % entries.length];
    if (['edit', 'delete', 'dismiss', 'use', 'crash'].includes(action)) this.forms.delete(phone);
    world.tick();

    if (action === 'log') await this.log(phone, RECORD_KINDS[pick % RECORD_KINDS.length] ?? 'ride');
    else if (action === 'edit' && entry) await this.edit(phone, entry, pick);
    else if (action === 'delete' && entry) await this.remove(phone, entry);
    else if ((action === 'dismiss' || action === 'use') && entry)
      await this.resolve(phone, entry, action);
    else if (action === 'open form') this.forms.set(phone, entry);
    else if (action === 'signal') phone.signal = SIGNALS[pick % SIGNALS.length] ?? 'good';
    else if (action === 'sync') await phone.sync();
    else if (action === 'crash') await phone.crashAfter(pick % 8);
    else if (action === 'sign out') await phone.signOutAndIn();
    else if (action === 'check and sign out') await this.signOutAfterCheck(phone);
    else if (action === 'forget marks') world.server.forgetEarlierMarks();
    else if (action === 'back up') world.backUp();
    else if (action === 'restore') world.restore();
    else if (action === 'replay') {
      await world.server
        .push(world.requests[pick % world.requests.length] ?? { changes: [] })
        .catch(() => undefined);
    }
    await phone.journal.sync();
  }

  /** As the app does with signal. The backup is because no later restore could draw on this phone. */
  private async signOutAfterCheck(phone: Phone): Promise<void> {
    await phone.sync();
    await phone.signOutAndIn();
    this.world.backUp();
  }

  private async log({ journal }: Phone, kind: RecordKind): Promise<void> {
    this.created.add(await journal.create(kind, NEW[kind] as never));
  }

  private async edit({ journal }: Phone, entry: Entry, pick: number): Promise<void> {
    const makers = Object.entries(VALUES[entry.kind]);
    const [field, make] = makers[Math.floor(pick / 3) % makers.length] as (typeof makers)[0];
    const [value, before] = [make(++this.count), (entry as AnyFields)[field]];
    if (field in LISTS) {
      const [item, items] = [value as string, itemsOf(before)];
      const ticked = !items.includes(item);
      const list = ticked ? [...items, item] : items.filter((each) => each !== item);
      await journal.update(entry, { [field]: list });
      this.wrote({ id: entry.id, field, item, value: ticked }, !ticked);
    } else {
      await journal.update(entry, { [field]: value });
      this.wrote({ id: entry.id, field, value }, before);
    }
  }

  private async remove({ journal }: Phone, entry: Entry): Promise<void> {
    await journal.remove(entry);
    this.deleted.add(entry.id);
    for (const [field, value] of [...Object.entries(entry), ...keptIn(entry)]) {
      this.owed.delete(keyOf({ id: entry.id, field, value }));
    }
  }

  private async resolve({ journal }: Phone, entry: Entry, action: Action): Promise<void> {
    const [kept] = entry.keptText ?? [];
    if (!kept) return;
    const saved = { id: entry.id, field: kept.field, value: keptValue(kept) };
    await journal.resolve(entry, [kept], action === 'use' ? { [kept.field]: saved.value } : {});
    this.owed.delete(keyOf(saved));
    if (action === 'use') this.wrote(saved, (entry as AnyFields)[kept.field]);
  }

  private wrote(saved: Saved, before: unknown): void {
    if (keyOf(saved) === keyOf({ ...saved, value: before })) return;
    const old = keyOf({ ...saved, value: before });
    this.owed.delete(old);
    this.replaced.add(old);
    // Equal values count as one, so whoever replaced this value before has read it.
    if (!saved.item && !this.replaced.has(keyOf(saved))) this.owed.set(keyOf(saved), saved);
    this.latest.set(keyOf({ ...saved, value: null }), saved);
  }

  /** Syncs until nothing moves, and checks that every phone, in memory and on disk, equals the server. */
  async converge(): Promise<void> {
    await syncAll(...this.phones, ...this.phones);
    const expected = [...this.world.server.records.values()]
      .filter((record) => !record.deleted)
      .map(({ recordId: id, kind, version, fields }) => {
        return { ...fields, id, kind, version, seen: expect.any(Array), unsynced: [] };
      });
    for (const phone of this.phones) {
      const inMemory = RECORD_KINDS.flatMap((kind) => phone.journal.list(kind));
      expect(new Set(inMemory)).toEqual(new Set(expected));
      await phone.start();
      expect(RECORD_KINDS.flatMap((kind) => phone.journal.list(kind))).toEqual(inMemory);
      expect(phone.journal.status).toMatchObject({ waiting: 0, restoring: false });
    }
  }

  problems() {
    return this.phones.flatMap((phone) => phone.journal.status.problems);
  }

  /** The owed values that are not in a record, kept beside it, or on a phone's Sync screen. */
  lost(): Saved[] {
    const holders = [
      ...this.world.server.records.values(),
      ...this.problems().map((p) => p.change),
    ];
    const readable = new Set(
      holders.flatMap(({ recordId: id, fields = {} }) =>
        [...Object.entries(fields), ...keptIn(fields)].map(([field, value]) =>
          keyOf({ id, field, value }),
        ),
      ),
    );
    return [...this.owed.values()].filter((saved) => !readable.has(keyOf(saved)));
  }

  /** The fields and list items, of records that nobody deleted, where the last edit did not win. */
  overruled(): Saved[] {
    return [...this.latest.values()].filter((saved) => {
      const held = this.world.server.records.get(saved.id)?.fields[saved.field];
      const value = saved.item ? itemsOf(held).includes(saved.item) : held;
      return !this.deleted.has(saved.id) && keyOf({ ...saved, value }) !== keyOf(saved);
    });
  }

  /** The records that nobody deleted and are gone, or whose deletion is neither done nor shown. */
  misplaced(): string[] {
    const refused = new Set(this.problems().map(({ change }) => change.recordId));
    return [...this.created].filter((id) => {
      const gone = this.world.server.records.get(id)?.deleted ?? true;
      return gone ? !this.deleted.has(id) : this.deleted.has(id) && !refused.has(id);
    });
  }
}

/** Runs random steps without the actions in `omitted`, lets the phones converge, then checks. */
function everyRun(omitted: Action[], check: (run: Run) => void): Promise<void> {
  const action = fc.constantFrom(...ACTIONS.filter((each) => !omitted.includes(each)));
  const steps = fc.array(fc.record({ phone: fc.nat(2), pick: fc.nat(47), action }), {
    maxLength: 80,
    size: 'max',
  });
  const property = fc.asyncProperty(fc.constantFrom(...RECORD_KINDS), steps, async (kind, all) => {
    const run = new Run();
    await run.start(kind);
    for (const step of all) await run.act(step);
    await run.converge();
    expect(run.lost()).toEqual([]);
    expect(run.misplaced()).toEqual([]);
    check(run);
  });
  return fc.assert(property, {
    seed: Number(process.env.SEED ?? 20270106),
    numRuns: process.env.SOAK ? 7000 : 150,
  });
}

const TIME_LIMIT = 900_000;

// Signing out erases a phone's copy, which is all that a later restore could be mended from.
test(
  'phones that crash, replay and sign out converge, and lose no saved value',
  () => everyRun(['restore'], () => undefined),
  TIME_LIMIT,
);

test(
  'phones give back all that restores lose',
  () => everyRun(['sign out'], () => undefined),
  TIME_LIMIT,
);

// A request that is held up on its way makes its edits look as much later.
test(
  'the last edit to each field and list item wins, over wrong clocks and restores',
  () => everyRun(['sign out', 'replay'], (run) => expect(run.overruled()).toEqual([])),
  TIME_LIMIT,
);
