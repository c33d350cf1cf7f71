import { Store } from '@railside/client/state';
import type { KeyValueStore } from '../keyValueStore';
import type { LocalVideo } from './types';

const KEY = 'uploads/tray';

/**
 * The videos that have no ride yet, offered one at a time, oldest first. They are in storage, so
 * closing the app loses no recording.
 */
export class VideoTray {
  readonly state = new Store<{ held: LocalVideo | null }>({ held: null });
  private videos: LocalVideo[] = [];
  private readonly storage: KeyValueStore;
  private readonly removeVideo: (video: LocalVideo) => Promise<void>;

  constructor(storage: KeyValueStore, removeVideo: (video: LocalVideo) => Promise<void>) {
    this.storage = storage;
    this.removeVideo = removeVideo;
  }

  /** A kill can leave a video both here and in the queue. It is then the queue's. */
  async open(queued: readonly LocalVideo[]): Promise<void> {
    const saved = JSON.parse((await this.storage.get(KEY)) ?? '[]') as LocalVideo[];
    await this.hold(saved.filter(({ fileId }) => !queued.some((each) => each.fileId === fileId)));
  }

  put(video: LocalVideo): Promise<void> {
    return this.hold([...this.videos, video]);
  }

  /** Lets go of the video on offer once `take` has made it its own. */
  async give(take: (video: LocalVideo) => Promise<void>): Promise<void> {
    const [held] = this.videos;
    if (!held) return;
    await take(held);
    await this.hold(this.videos.filter((video) => video !== held));
  }

  discard(): Promise<void> {
    return this.give(this.removeVideo);
  }

  private hold(videos: LocalVideo[]): Promise<void> {
    this.videos = videos;
    this.state.patch({ held: videos[0] ?? null });
    return videos.length > 0
      ? this.storage.set(KEY, JSON.stringify(videos))
      : this.storage.remove(KEY);
  }
}
