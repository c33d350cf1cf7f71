import type { Timers } from '../../player/ticker';
import { SILENT_DB, type DraftFiles, type RecorderStatus, type VoiceRecorder } from '../ports';

export { FakeMedia, FakeTimers, type Habits } from '@railside/client/testing';

export class FakeRecorder implements VoiceRecorder {
  allowed = true;
  /** Stopping fails, as it does on a full disk. */
  broken = false;
  levelDb = -15;
  /** As on Android, where a reading sooner than this after the last finds no sound. */
  meterMs = 0;
  /** The length of every segment that it has finished. */
  finishedSec = 0;
  private readonly timers: Timers;
  private startedAt: number | null = null;
  private takenAt: number | null = null;
  private readAt = -Infinity;

  constructor(timers: Timers) {
    this.timers = timers;
  }

  async start(): Promise<boolean> {
    if (this.allowed) this.startedAt = this.timers.now();
    return this.allowed;
  }

  takeForCall(): void {
    this.takenAt = this.timers.now();
  }

  status(): RecorderStatus {
    const until = this.takenAt ?? this.timers.now();
    const metered = until - this.readAt >= this.meterMs;
    if (metered) this.readAt = until;
    return {
      recording: this.startedAt !== null && this.takenAt === null,
      elapsedSec: (until - (this.startedAt ?? until)) / 1000,
      levelDb: metered ? this.levelDb : SILENT_DB,
    };
  }

  async split(): Promise<string> {
    const uri = await this.stop();
    await this.start();
    return uri;
  }

  async stop(): Promise<string> {
    const { elapsedSec } = this.status();
    this.release();
    if (this.broken) throw new Error('No space left on device');
    this.finishedSec += elapsedSec;
    return `voice:${elapsedSec}`;
  }

  release(): void {
    this.startedAt = null;
    this.takenAt = null;
  }
}

export function memoryFiles(): DraftFiles {
  const files = new Map<string, string>();
  return {
    readText: async (name) => files.get(name) ?? null,
    writeText: async (name, text) => void files.set(name, text),
    keepVoice: async (id, uri) => void files.set(id, uri),
    voiceUri: async (id) => files.get(id) ?? '',
    voiceBytes: async () => new ArrayBuffer(1),
    removeAll: async () => files.clear(),
  };
}
