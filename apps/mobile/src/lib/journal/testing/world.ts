// Phones that edit, lose signal, crash and sign out, around a server that is backed up and restored.
import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE } from '@railside/domain/core';
import { keptValue, type AnyFields, type Push, type RecordKind } from '@railside/domain/records';
import { eraseSynced } from '../disk';
import type { Journal } from '../journal';
import type { Entry, JournalServer } from '../types';
import { MemoryServer, MemoryStorage, openJournal } from './memory';

export const SIGNALS = ['good', 'none', 'answers lost', 'requests late'] as const;

const START = Date.UTC(2027, 0, 6);

export class World {
  readonly server = new MemoryServer();
  /** Every request since the last restore. Any of them may reach the server again. */
  requests: Push[] = [];
  private time = START;
  private restoreBackup: () => void;

  constructor() {
    this.server.now = () => this.now();
    this.restoreBackup = this.server.backUp();
  }

  now(): Date {
    return new Date(this.time);
  }

  tick(): void {
    this.time += MINUTE;
  }

  backUp(): void {
    this.restoreBackup = this.server.backUp();
  }

  restore(): void {
    this.restoreBackup();
    this.requests = [];
  }
}

export class Phone {
  signal: (typeof SIGNALS)[number] = 'none';
  storage = new MemoryStorage();
  journal!: Journal;
  private readonly world: World;
  private readonly clockError: number;

  private constructor(world: World, hoursFast: number) {
    this.world = world;
    this.clockError = hoursFast * HOUR;
  }

  /** It has no signal, except during `sync`. */
  static async open(world: World, hoursFast = 0): Promise<Phone> {
    const phone = new Phone(world, hoursFast);
    await phone.start();
    return phone;
  }

  async start(): Promise<void> {
    const { world } = this;
    const send = async <T>(request: () => Promise<T>): Promise<T> => {
      if (this.signal === 'none' || this.signal === 'requests late') throw new Error('No signal.');
      const answer = await request();
      if (this.signal === 'answers lost') throw new Error('Timed out.');
      return answer;
    };
    const server: JournalServer = {
      push: (push) => {
        if (this.signal !== 'none') world.requests.push(push);
        return send(() => world.server.push(push));
      },
      pull: (from) => send(() => world.server.pull(from)),
    };
    const now = () => new Date(world.now().getTime() + this.clockError);
    this.storage = new MemoryStorage(this.storage.values);
    this.journal = await openJournal({ server, storage: this.storage, now });
  }

  async sync(): Promise<void> {
    const { signal } = this;
    this.signal = 'good';
    await this.journal.sync();
    this.signal = signal;
  }

  /** Syncs until the disk has taken so many writes, then starts again. */
  async crashAfter(writes: number): Promise<void> {
    this.storage.writesLeft = writes;
    await this.sync();
    this.journal.close();
    await this.start();
  }

  async signOutAndIn(): Promise<void> {
    this.journal.close();
    await eraseSynced(this.storage, randomUUID());
    await this.start();
  }

  entry<K extends RecordKind>(kind: K, id: string): Entry<K> {
    const entry = this.journal.get(kind, id);
    if (!entry) throw new Error(`This phone has no such ${kind}.`);
    return entry;
  }

  /** Edits a ride, a minute after whatever happened last. */
  async editRide(id: string, fields: AnyFields): Promise<void> {
    this.world.tick();
    await this.journal.update(this.entry('ride', id), fields);
    await this.journal.sync();
  }
}

/** Syncs each phone twice, so that the first hears from the last. */
export async function syncAll(...phones: Phone[]): Promise<void> {
  for (const phone of [...phones, ...phones]) await phone.sync();
}

/** A record's kept values, as pairs of field and value. */
export function keptIn({ keptText = [] }: Pick<Entry, 'keptText'>): [string, unknown][] {
  return keptText.map((kept) => [kept.field, keptValue(kept)]);
}
