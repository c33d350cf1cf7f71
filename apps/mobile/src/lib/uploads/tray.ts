import { Store } from '@railside/client/state';
import type { KeyValueStore } from '../keyValueStore';
import type { LocalVideo } from './types';

export const TRAY = 'uploads/tray';

/** More runs than one horse makes in a day. */
export const MAX_CLIPS_TOGETHER = 12;

interface TrayState {
  /** The oldest video, and any that were picked with it, in the order filmed. */
  offered: readonly LocalVideo[];
  opened: boolean;
}

function offerOf(videos: readonly LocalVideo[]): LocalVideo[] {
  const pickId = videos[0]?.pickId;
  if (!pickId) return videos.slice(0, 1);
  const together = videos.filter((video) => video.pickId === pickId);
  // A messaging app strips the date. The order of picking is then the best guide.
  return together.every(({ filmedAt }) => filmedAt)
    ? together.sort((a, b) => Number(a.filmedAt) - Number(b.filmedAt))
    : together;
}

/**
 * The videos that have no ride yet, offered one pick at a time, oldest first. They are in storage,
 * so closing the app loses no recording.
 */
export class VideoTray {
  readonly state = new Store<TrayState>({ offered: [], opened: false });
  private videos: LocalVideo[] = [];
  private arriving: LocalVideo[] = [];
  private readonly storage: KeyValueStore;
  private readonly removeVideo: (video: LocalVideo) => Promise<void>;

  constructor(storage: KeyValueStore, removeVideo: (video: LocalVideo) => Promise<void>) {
    this.storage = storage;
    this.removeVideo = removeVideo;
  }

  /** A kill can leave a video both here and in the queue. It is then the queue's. */
  async open(queued: readonly LocalVideo[]): Promise<void> {
    const saved = JSON.parse((await this.storage.get(TRAY)) ?? '[]') as LocalVideo[];
    await this.hold(saved.filter(({ fileId }) => !queued.some((each) => each.fileId === fileId)));
  }

  /** Stores a video whose pick is still being copied. It is offered once `put`, or after a kill. */
  reserve(video: LocalVideo): Promise<void> {
    this.arriving.push(video);
    return this.save();
  }

  put(...videos: LocalVideo[]): Promise<void> {
    this.arriving = this.arriving.filter((video) => !videos.includes(video));
    return this.hold([...this.videos, ...videos]);
  }

  all(): readonly LocalVideo[] {
    return this.videos;
  }

  replace(fileId: string, next: LocalVideo): Promise<void> {
    return this.hold(this.videos.map((video) => (video.fileId === fileId ? next : video)));
  }

  /** Lets go of these videos once `take` has made each its own. */
  async give(
    videos: readonly LocalVideo[],
    take: (video: LocalVideo) => Promise<void>,
  ): Promise<void> {
    if (videos.length === 0) return;
    for (const video of videos) await take(video);
    const given = new Set(videos.map(({ fileId }) => fileId));
    await this.hold(this.videos.filter(({ fileId }) => !given.has(fileId)));
  }

  discard(videos: readonly LocalVideo[]): Promise<void> {
    return this.give(videos, this.removeVideo);
  }

  private hold(videos: LocalVideo[]): Promise<void> {
    this.videos = videos;
    this.state.patch({ offered: offerOf(videos), opened: true });
    return this.save();
  }

  private save(): Promise<void> {
    const videos = [...this.videos, ...this.arriving];
    return videos.length > 0
      ? this.storage.set(TRAY, JSON.stringify(videos))
      : this.storage.remove(TRAY);
  }
}
