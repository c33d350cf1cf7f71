import type { KeyValueStore } from '../keyValueStore';
import { Store } from '../store';
import type { LocalVideo } from './types';

const KEY = 'uploads/tray';

export interface HeldVideo {
  video: LocalVideo;
  /** It was filmed in the app, so this is its only copy. */
  recorded: boolean;
}

/** The one video that has no ride yet. It is in storage, so closing the app loses no recording. */
export class VideoTray {
  readonly state = new Store<{ held: HeldVideo | null }>({ held: null });
  private readonly storage: KeyValueStore;
  private readonly removeVideo: (video: LocalVideo) => Promise<void>;

  constructor(storage: KeyValueStore, removeVideo: (video: LocalVideo) => Promise<void>) {
    this.storage = storage;
    this.removeVideo = removeVideo;
  }

  async open(): Promise<void> {
    const saved = await this.storage.get(KEY);
    if (saved) this.state.patch({ held: JSON.parse(saved) as HeldVideo });
  }

  async put(held: HeldVideo): Promise<void> {
    await this.discard();
    await this.storage.set(KEY, JSON.stringify(held));
    this.state.patch({ held });
  }

  /** Empties the tray once `take` has made the video its own. */
  async give(take: (video: LocalVideo) => Promise<void>): Promise<void> {
    const { held } = this.state.get();
    if (!held) return;
    await take(held.video);
    this.state.patch({ held: null });
    await this.storage.remove(KEY);
  }

  discard(): Promise<void> {
    return this.give(this.removeVideo);
  }
}
