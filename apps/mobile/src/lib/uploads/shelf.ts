import type { StoredUpload, UploadStorage } from './types.ts';

const QUEUE_PREFIX = 'uploads/queue/';

/** The files that any account on this device still has to send. */
export async function queuedFileNames(storage: UploadStorage): Promise<string[]> {
  return (await readUploads(storage, QUEUE_PREFIX)).map(({ video }) => video.fileName);
}

async function readUploads(storage: UploadStorage, prefix: string): Promise<StoredUpload[]> {
  const texts = await storage.getMany(await storage.keys(prefix));
  return texts.flatMap((text) => (text ? [JSON.parse(text) as StoredUpload] : []));
}

/** One account's upload state in the device's storage. Writes land in the order they were made. */
export class UploadShelf {
  private readonly storage: UploadStorage;
  private readonly queuePrefix: string;
  private readonly wifiOnlyKey: string;
  private readonly announced = new Set<string>();
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(storage: UploadStorage, accountId: string) {
    this.storage = storage;
    this.queuePrefix = `${QUEUE_PREFIX}${accountId}/`;
    this.wifiOnlyKey = `uploads/wifiOnly/${accountId}`;
  }

  async load(): Promise<{ uploads: StoredUpload[]; wifiOnly: boolean }> {
    const uploads = await readUploads(this.storage, this.queuePrefix);
    const [wifiOnly] = await this.storage.getMany([this.wifiOnlyKey]);
    return {
      uploads: uploads.sort((a, b) => a.addedAt - b.addedAt),
      wifiOnly: wifiOnly === 'true',
    };
  }

  save(upload: StoredUpload): Promise<void> {
    return this.put(this.queuePrefix + upload.rideId, JSON.stringify(upload));
  }

  remove(rideId: string): Promise<void> {
    return this.inTurn(() => this.storage.removeMany([this.queuePrefix + rideId]));
  }

  saveWifiOnly(wifiOnly: boolean): Promise<void> {
    return this.put(this.wifiOnlyKey, String(wifiOnly));
  }

  /** Runs `announce` the first time that a ride is named, and never again, restarts included. */
  async once(rideId: string, announce: () => Promise<void>): Promise<void> {
    if (this.announced.has(rideId)) return;
    this.announced.add(rideId);
    const key = `uploads/announced/${rideId}`;
    const [done] = await this.storage.getMany([key]);
    if (done) return;
    await announce();
    await this.put(key, 'true');
  }

  private put(key: string, value: string): Promise<void> {
    return this.inTurn(() => this.storage.setMany([[key, value]]));
  }

  private inTurn(write: () => Promise<void>): Promise<void> {
    const done = this.lastWrite.then(write);
    this.lastWrite = done.catch(() => undefined);
    return done;
  }
}
