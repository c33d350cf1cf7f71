import pLimit from 'p-limit';
import type { KeyValueStore } from '../keyValueStore';
import type { StoredUpload } from './types';

const QUEUE = 'uploads/queue/';
const WIFI_ONLY = 'uploads/wifiOnly';
const ANNOUNCED = 'uploads/announced/';

/** The queue as it rests in storage. Writes land in the order they were made. */
export class UploadShelf {
  private readonly storage: KeyValueStore;
  private readonly inTurn = pLimit(1);
  /** Apart from the writes, so that an announcement never waits behind hundreds of chunks' notes. */
  private readonly announceInTurn = pLimit(1);

  constructor(storage: KeyValueStore) {
    this.storage = storage;
  }

  async load(): Promise<{ uploads: StoredUpload[]; wifiOnly: boolean }> {
    const uploads = (await this.storage.entries(QUEUE))
      .map(([, text]) => JSON.parse(text) as StoredUpload)
      .sort((a, b) => a.addedAt - b.addedAt);
    return { uploads, wifiOnly: (await this.storage.get(WIFI_ONLY)) === 'true' };
  }

  save(upload: StoredUpload): Promise<void> {
    return this.inTurn(() => this.storage.set(QUEUE + upload.rideId, JSON.stringify(upload)));
  }

  remove(rideId: string): Promise<void> {
    return this.inTurn(() => this.storage.remove(QUEUE + rideId));
  }

  saveWifiOnly(wifiOnly: boolean): Promise<void> {
    return this.inTurn(() => this.storage.set(WIFI_ONLY, String(wifiOnly)));
  }

  /** Runs `announce` for a ride until it has once succeeded, restarts included. */
  once(rideId: string, announce: () => Promise<void>): Promise<void> {
    return this.announceInTurn(async () => {
      if (await this.storage.get(ANNOUNCED + rideId)) return;
      await announce();
      await this.storage.set(ANNOUNCED + rideId, 'true');
    });
  }
}
