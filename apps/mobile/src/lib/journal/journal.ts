import { createListeners } from '@railside/client/state';
import {
  checkedFields,
  keptKey,
  type AnyFields,
  type Change,
  type KeptText,
  type RecordKind,
  type RiderFields,
} from '@railside/domain/records';
import pLimit from 'p-limit';
import { changedFields, changeTo, fieldsBefore, listsBefore } from './changes';
import { NewerFormatError, readJournal, readKeys, readProgress, writeUpdate } from './disk';
import { exchangeChanges } from './exchange';
import { JournalState, sameProgress, type Update } from './state';
import { SyncLoop } from './syncLoop';
import type { Entry, JournalDevices, JournalStatus, Problem } from './types';

/**
 * One account's records on one device. Reads come from memory. A write resolves once it is in
 * storage, and reaches the server whenever there is signal.
 */
export class Journal {
  private readonly state = new JournalState();
  private readonly listeners = createListeners();
  private readonly devices: JournalDevices;
  private readonly loop: SyncLoop;
  /** Storage is read and written one step at a time, so memory always mirrors it. */
  private readonly inTurn = pLimit(1);
  private phase: JournalStatus['phase'] = 'opening';
  private snapshot: JournalStatus;
  private stopListening: (() => void) | undefined;
  private closed = false;
  private abandonRequest: (() => void) | undefined;

  constructor(devices: JournalDevices) {
    this.devices = devices;
    this.loop = new SyncLoop(
      () => this.exchange(),
      devices.setTimer,
      () => this.publish(),
    );
    this.snapshot = this.describe();
  }

  async open(): Promise<void> {
    this.closed = false;
    this.stopListening ??= this.devices.peers.listen((keys) => void this.reload(keys));
    await this.inTurn(async () => {
      try {
        this.state.replace(await readJournal(this.devices.storage));
        this.phase = 'ready';
      } catch (error) {
        this.phase = error instanceof NewerFormatError ? 'newer_format' : 'unreadable';
      }
    });
    this.publish();
  }

  /** After this the journal sends nothing, so it cannot speak with the next account's token. */
  close(): void {
    this.closed = true;
    this.abandonRequest?.();
    // A last round sends nothing, and ends the retries of any that is still in flight.
    void this.sync();
    this.stopListening?.();
    this.stopListening = undefined;
  }

  readonly subscribe = this.listeners.add;

  get status(): JournalStatus {
    return this.snapshot;
  }

  get<K extends RecordKind>(kind: K, id: string): Entry<K> | undefined {
    return this.state.entry(kind, id);
  }

  /** In display order; `parentId` narrows to one horse's records, or one ride's bookmarks. */
  list<K extends RecordKind>(kind: K, parentId?: string): readonly Entry<K>[] {
    return this.state.lists.get(kind, parentId);
  }

  /**
   * Returns the new record's id. Two phones that give the same `recordId` make one record, and where
   * they differ the later `madeAt` wins.
   */
  async create<K extends RecordKind>(
    kind: K,
    fields: RiderFields<K>,
    recordId?: string,
    madeAt?: string,
  ): Promise<string> {
    const change = {
      ...this.creation(kind, fields),
      ...(recordId && { recordId }),
      ...(madeAt && { madeAt }),
    };
    await this.enqueue(change, null);
    return change.recordId;
  }

  /** `seen` is the entry as the rider saw it when they began; only what differs from it is sent. */
  async update<E extends Entry>(seen: E, fields: Partial<RiderFields<E['kind']>>): Promise<void> {
    const change = this.edit(seen, fields);
    if (Object.keys(change.fields).length > 0) await this.enqueue(change, fieldsBefore(seen));
  }

  /** Lets kept values go. `fields` holds whatever the rider chose to take from them. */
  async resolve(seen: Entry, kept: KeptText[], fields: AnyFields = {}): Promise<void> {
    const change = { ...this.edit(seen, fields), dismissed: kept.map(keptKey) };
    await this.enqueue(change, fieldsBefore(seen));
  }

  async remove(seen: Entry): Promise<void> {
    const attachmentIds = this.list('attachment', seen.id).map(({ id }) => id);
    const change = { ...changeTo(seen, this.devices), deleted: true, attachmentIds };
    await this.enqueue(change, fieldsBefore(seen));
  }

  /** Whether this phone has deleted the record, and the server has yet to hear of it. */
  isRemoving(id: string): boolean {
    return this.state.waiting.some(({ change }) => change.deleted && change.recordId === id);
  }

  /** Changes when the journal is pulled afresh, as it is after a restore. */
  get epoch(): string {
    return this.state.progress.epoch;
  }

  /** Whether the server has confirmed that the record is deleted. */
  isDeleted(id: string): boolean {
    return this.state.record(id)?.deleted ?? false;
  }

  /** Sends a rejected change again: a deletion as of now, and an orphaned edit as a whole record. */
  async retry(problem: Problem): Promise<void> {
    const { change, before, rejection } = problem;
    const current = this.get(change.kind, change.recordId);
    if (change.deleted) {
      if (current) await this.remove(current);
    } else if (current && rejection.code !== 'not_found') {
      await this.enqueue({ ...change, id: this.devices.newId() }, before);
    } else {
      return this.recreate(change);
    }
    await this.discard(problem);
  }

  discard(problem: Problem): Promise<void> {
    return this.discardAll([problem]);
  }

  /** Resolves when the attempt ends. `status` says how it went. */
  sync(): Promise<void> {
    return this.loop.request();
  }

  /** Saves one record from all its rejected edits. It keeps its id, which its rides and video name. */
  private async recreate({ kind, recordId }: Change): Promise<void> {
    const edits = this.state.problems.filter(
      ({ change }) => change.recordId === recordId && !change.deleted,
    );
    const [first] = edits;
    if (!first) return;
    const fields = edits.reduce((all, { change }) => ({ ...all, ...change.fields }), {
      ...first.before,
    });
    const creation = { ...this.creation(kind, fields), copy: first.change.copy };
    const idIsSpent = edits.some(({ rejection }) => rejection.code === 'record_deleted');
    await this.enqueue(idIsSpent ? creation : { ...creation, recordId }, null);
    await this.discardAll(edits);
  }

  private discardAll(problems: Problem[]): Promise<void> {
    return this.commit({ outbox: new Map(problems.map(({ change }) => [change.id, null])) });
  }

  private creation(kind: RecordKind, fields: AnyFields): Change {
    const { newId, now } = this.devices;
    const madeAt = now().toISOString();
    const whole = { createdAt: madeAt, ...changedFields(fields, {}) };
    const checked = checkedFields(kind, whole, true);
    return { id: newId(), kind, recordId: newId(), seen: [], madeAt, fields: checked };
  }

  private edit(seen: Entry, fields: AnyFields): Change & { fields: AnyFields } {
    const changed = changedFields(checkedFields(seen.kind, fields, false), seen);
    const lists = listsBefore(changed, seen);
    return { ...changeTo(seen, this.devices), fields: changed, listsBefore: lists };
  }

  private async enqueue(change: Change, before: AnyFields | null): Promise<void> {
    await this.storageIdle();
    const item = { order: this.state.nextOrder(), change, before };
    await this.commit({ outbox: new Map([[change.id, item]]) });
    void this.sync();
  }

  private async exchange(): Promise<void> {
    await this.storageIdle();
    if (this.closed || this.phase !== 'ready') return;
    const { server, peers, newId, now } = this.devices;
    await peers.exclusive(async () => {
      await this.catchUpWithStorage();
      await exchangeChanges({
        state: this.state,
        server: {
          push: (push) => this.ask(() => server.push(push)),
          pull: (from) => this.ask(() => server.pull(from)),
        },
        commit: (update) => this.commit(update),
        newId,
        now,
      });
      await this.dropOvertakenDeletions();
    });
  }

  /** A refused deletion leaves nothing to decide once its record has been deleted after all. */
  private async dropOvertakenDeletions(): Promise<void> {
    const overtaken = this.state.problems.filter(
      ({ change }) => change.deleted && this.state.record(change.recordId)?.deleted,
    );
    if (overtaken.length > 0) await this.discardAll(overtaken);
  }

  /** A sign-out may have erased the stored records, or another tab's news may still be on its way. */
  private catchUpWithStorage(): Promise<void> {
    const { storage } = this.devices;
    return this.inTurn(async () => {
      if (this.closed || sameProgress(await readProgress(storage), this.state.progress)) return;
      this.state.replace(await readJournal(storage));
      this.publish();
    });
  }

  /** Closing gives up on the answer, so that a request in a dead spot does not hold up a sign-out. */
  private ask<T>(request: () => Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      this.abandonRequest = () => reject(new Error('The journal was closed.'));
      this.whileOpen(request).then(resolve, reject);
    });
  }

  private commit(update: Update): Promise<void> {
    return this.inTurn(async () => {
      const keys = await this.whileOpen(() => writeUpdate(this.devices.storage, update));
      this.state.apply(update);
      this.publish();
      this.devices.peers.tell(keys);
    });
  }

  private reload(keys: string[]): Promise<void> {
    return this.inTurn(async () => {
      if (this.phase !== 'ready') return;
      this.state.apply(await readKeys(this.devices.storage, keys));
      this.publish();
      // The tab that made a change may close before it has signal.
      if (this.state.waiting.length > 0) void this.sync();
    });
  }

  private async whileOpen<T>(work: () => Promise<T>): Promise<T> {
    if (this.closed || this.phase !== 'ready') throw new Error('The journal is not open.');
    return work();
  }

  /** Resolves once the reads and writes asked for so far have ended. */
  private storageIdle(): Promise<void> {
    return this.inTurn(() => undefined);
  }

  private describe(): JournalStatus {
    return {
      phase: this.phase,
      syncing: this.loop.syncing,
      stalled: this.loop.failures > 0,
      caughtUp: this.state.progress.caughtUp,
      restoring: this.state.progress.restoring ?? false,
      waiting: this.state.waiting.length,
      problems: this.state.problems,
      clashes: this.state.clashes,
    };
  }

  private publish(): void {
    this.snapshot = this.describe();
    this.listeners.emit();
  }
}
