import { Refusal } from '@railside/domain/core';
import { MAX_VIDEO_BYTES, videoRefusal, type Span } from '@railside/domain/media';
import type { KeyValueStore } from '../keyValueStore';
import type { Watched } from '../videoFiles/types';
import { assertRoom, type VideoName } from './intake';
import { bytesToSend } from './lengths';
import type { LocalVideo } from './types';

const CHOICES = 'uploads/trim/choice/';
const CUTS = 'uploads/trim/cut/';

export interface TrimDevices {
  storage: KeyValueStore;
  /** Every video in the tray or the queue. */
  videos(): readonly LocalVideo[];
  /** Puts `next` wherever the video with this id is. Does nothing if that has gone. */
  replace(fileId: string, next: LocalVideo): Promise<void>;
  newName(): VideoName;
  /** Writes the span to a file of that name, and measures it. */
  cut(video: LocalVideo, span: Span, name: VideoName, watched: Watched): Promise<LocalVideo>;
  removeFile(fileName: string): Promise<void>;
  freeBytes(): number;
}

/**
 * Swaps a video for a part of it. A kill at any step leaves either the whole video, with the part
 * that was chosen, or the part alone.
 */
export class Trimmer {
  private readonly devices: TrimDevices;

  constructor(devices: TrimDevices) {
    this.devices = devices;
  }

  /** Clears up after the cuts that a kill interrupted, and the videos that have gone. */
  async open(): Promise<void> {
    const { storage } = this.devices;
    for (const [key, names] of await storage.entries(CUTS)) {
      await this.settle(key, JSON.parse(names) as string[]);
    }
    const live = new Set(this.devices.videos().map(({ fileId }) => CHOICES + fileId));
    for (const [key] of await storage.entries(CHOICES)) {
      if (!live.has(key)) await storage.remove(key);
    }
  }

  choose({ fileId }: LocalVideo, span: Span): Promise<void> {
    return this.devices.storage.set(CHOICES + fileId, JSON.stringify(span));
  }

  async chosen(fileId: string): Promise<Span | null> {
    return JSON.parse((await this.devices.storage.get(CHOICES + fileId)) ?? 'null') as Span | null;
  }

  async trim(video: LocalVideo, span: Span, watched: Watched): Promise<void> {
    const { devices } = this;
    const bytes = bytesToSend(video, span);
    if (bytes > MAX_VIDEO_BYTES) throw videoRefusal('video_too_large');
    if (!video.cuttable) return devices.replace(video.fileId, { ...video, span });
    assertRoom(devices.freeBytes() - bytes);

    const name = devices.newName();
    const [key, fileNames] = [CUTS + name.fileId, [video.fileName, name.fileName]];
    await devices.storage.set(key, JSON.stringify(fileNames));
    try {
      const part = await devices.cut(video, span, name, watched);
      const { pickId, filmedAt } = video;
      if (!watched.signal.aborted) {
        await devices.replace(video.fileId, { ...part, pickId, filmedAt, clipId: video.clipId });
      }
    } catch (error) {
      if (watched.signal.aborted || error instanceof Refusal) throw error;
      // The screen then offers to send the whole file instead, if the server would take it.
      if (video.sizeBytes <= MAX_VIDEO_BYTES) {
        await devices.replace(video.fileId, { ...video, cuttable: false });
      }
      throw new Refusal(422, 'not_trimmed', `The video could not be cut: ${String(error)}`);
    } finally {
      await this.settle(key, fileNames);
    }
  }

  /** Of a cut's two files, deletes whichever the tray and the queue don't hold. */
  private async settle(key: string, fileNames: string[]): Promise<void> {
    const held = new Set(this.devices.videos().map(({ fileName }) => fileName));
    for (const name of fileNames) if (!held.has(name)) await this.devices.removeFile(name);
    await this.devices.storage.remove(key);
  }
}
