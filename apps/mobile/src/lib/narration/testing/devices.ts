import type { Timers } from '@railside/client/player';
import { SILENT_DB, type DraftFiles, type RecorderStatus, type VoiceRecorder } from '../ports';

/** A draft's files, with each segment's voice as the seconds of it that have been written. */
export interface MemoryFiles extends DraftFiles {
  texts: Map<string, string>;
  voice: Map<string, number>;
}

export class FakeRecorder implements VoiceRecorder {
  allowed = true;
  /** Nothing more reaches the disk, and stopping fails, as when it is full. */
  broken = false;
  /** How far the disk is behind the microphone, until a segment is finished. */
  lagSec = 0;
  levelDb = -15;
  /** As on Android, where a reading sooner than this after the last finds no sound. */
  meterMs = 0;
  /** The length of every segment that it has finished. */
  finishedSec = 0;
  private readonly timers: Timers;
  private readonly files: MemoryFiles;
  private segmentId = '';
  private startedAt: number | null = null;
  private takenAt: number | null = null;
  private readAt = -Infinity;

  constructor(timers: Timers, files: MemoryFiles) {
    this.timers = timers;
    this.files = files;
  }

  async start(segmentId: string): Promise<boolean> {
    this.segmentId = segmentId;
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
    const elapsedSec = (until - (this.startedAt ?? until)) / 1000;
    if (this.startedAt !== null) this.write(Math.max(0, elapsedSec - this.lagSec));
    return {
      recording: this.startedAt !== null && this.takenAt === null,
      elapsedSec,
      levelDb: metered ? this.levelDb : SILENT_DB,
    };
  }

  async split(nextId: string): Promise<void> {
    await this.stop();
    await this.start(nextId);
  }

  async stop(): Promise<void> {
    const { elapsedSec } = this.status();
    this.write(elapsedSec);
    this.release();
    if (this.broken) throw new Error('No space left on device');
    this.finishedSec += elapsedSec;
  }

  release(): void {
    this.startedAt = null;
    this.takenAt = null;
  }

  private write(sec: number): void {
    if (!this.broken) this.files.voice.set(this.segmentId, sec);
  }
}

export function memoryFiles(): MemoryFiles {
  const [texts, voice] = [new Map<string, string>(), new Map<string, number>()];
  return {
    texts,
    voice,
    readText: async (name) => texts.get(name) ?? null,
    writeText: async (name, text) => void texts.set(name, text),
    voiceSec: async (id) => voice.get(id) ?? 0,
    voiceUri: async (id) => `voice:${id}`,
    voiceBytes: async () => new ArrayBuffer(1),
    removeVoice: async (id) => void voice.delete(id),
    async removeAll() {
      texts.clear();
      voice.clear();
    },
  };
}
