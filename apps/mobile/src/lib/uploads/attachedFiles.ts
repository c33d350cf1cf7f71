import { hasCode, isRefusedForGood } from '@railside/client/api';
import pLimit from 'p-limit';
import type { Journal } from '../journal/journal';
import type { KeyValueStore } from '../keyValueStore';
import type { LooseFile } from './intake';

/** Files that the server may lack. They outlast a sign-out. */
export const unsentFolder = (userId: string): string => `${userId}.attachments`;
/** Copies of what the server has, to open with no signal. */
export const seenFolder = (userId: string): string => `${userId}.seen`;
export const isSeenFile = (name: string): boolean => name.includes(`${seenFolder('')}/`);

const OFFERED_IN = 'attachments/epoch';

export interface AttachedFileDevices {
  storage: Pick<KeyValueStore, 'get' | 'set'>;
  files: {
    keep(file: LooseFile, name: string): Promise<void>;
    write(name: string, bytes: ArrayBuffer): Promise<void>;
    uri(name: string): Promise<string | null>;
    bytes(name: string): Promise<ArrayBuffer>;
    list(folder: string): Promise<string[]>;
    remove(name: string): Promise<void>;
  };
  server: {
    has(id: string): Promise<boolean>;
    freeBytes(): Promise<number>;
    send(id: string, bytes: ArrayBuffer): Promise<{ format: string }>;
    fetch(id: string): Promise<ArrayBuffer>;
  };
  signedIn(): boolean;
  onChange(): void;
}

export interface AttachedFile {
  name: string;
  uri: string;
  unsent: boolean;
  /** Why the server would not take it. */
  refusal?: Error;
}

const idOf = (name: string): string => name.slice(name.lastIndexOf('/') + 1);

/** The files of one rider's attachments on one device. Each is named by its record's id. */
export class AttachedFiles {
  private readonly devices: AttachedFileDevices;
  private readonly unsent: string;
  private readonly seen: string;
  private readonly refusals = new Map<string, Error>();
  private readonly inTurn = pLimit(1);

  constructor(userId: string, devices: AttachedFileDevices) {
    this.devices = devices;
    [this.unsent, this.seen] = [unsentFolder(userId), seenFolder(userId)];
  }

  add(id: string, file: LooseFile): Promise<void> {
    return this.devices.files.keep(file, `${this.unsent}/${id}`);
  }

  /** The file on this device. It is fetched and kept if it is not here yet. */
  async get(id: string): Promise<AttachedFile> {
    const file = (await this.find(id)) ?? (await this.download(id).then(() => this.find(id)));
    if (!file) throw new Error('The rider has signed out.');
    return file;
  }

  /** Drops the files of deleted attachments, and sends those that wait. A refused one stays, and blocks none. */
  sync(journal: Pick<Journal, 'isDeleted' | 'epoch'>): Promise<void> {
    const { files } = this.devices;
    return this.inTurn(async () => {
      await this.offerAgain(journal.epoch);
      for (const name of [...(await files.list(this.seen)), ...(await files.list(this.unsent))]) {
        if (journal.isDeleted(idOf(name))) await files.remove(name);
      }
      for (const id of (await files.list(this.unsent)).map(idOf)) {
        const refusal = this.refusals.get(id);
        if (refusal && !hasCode(refusal, 'storage_full')) continue;
        await this.send(id).catch((error: unknown) => {
          if (!isRefusedForGood(error)) throw error;
          this.refusals.set(id, error);
        });
        this.devices.onChange();
      }
    });
  }

  /** A new epoch follows a restore, after which this device's copy may be the only one. */
  private async offerAgain(epoch: string): Promise<void> {
    const { files, storage } = this.devices;
    if ((await storage.get(OFFERED_IN)) === epoch || !this.devices.signedIn()) return;
    for (const name of await files.list(this.seen)) {
      await files.write(`${this.unsent}/${idOf(name)}`, await files.bytes(name));
      await files.remove(name);
    }
    if (this.devices.signedIn()) await storage.set(OFFERED_IN, epoch);
  }

  private async find(id: string): Promise<AttachedFile | undefined> {
    for (const folder of [this.unsent, this.seen]) {
      const [name, unsent] = [`${folder}/${id}`, folder === this.unsent];
      const uri = await this.devices.files.uri(name);
      if (uri) return { name, uri, unsent, refusal: unsent ? this.refusals.get(id) : undefined };
    }
    return undefined;
  }

  private async download(id: string): Promise<void> {
    await this.keepCopy(id, await this.devices.server.fetch(id));
  }

  private async keepCopy(id: string, bytes: ArrayBuffer): Promise<void> {
    if (this.devices.signedIn()) await this.devices.files.write(`${this.seen}/${id}`, bytes);
  }

  private async send(id: string): Promise<void> {
    const { files, server } = this.devices;
    const name = `${this.unsent}/${id}`;
    // Asking first spares a weak signal a file whose answer was lost.
    const arrived = await server.has(id);
    const bytes = await files.bytes(name);
    const stillFull =
      !arrived && this.refusals.has(id) && (await server.freeBytes()) < bytes.byteLength;
    if (stillFull || !this.devices.signedIn()) return;
    const sent = arrived ? undefined : await server.send(id, bytes);
    await this.keepCopy(id, bytes);
    await files.remove(name);
    // The server's copy has no location in it, so that is the one to show and share.
    if (sent?.format === 'photo') await this.download(id).catch(console.warn);
  }
}
