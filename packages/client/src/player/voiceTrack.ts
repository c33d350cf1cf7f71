import { LinkedMedia } from './linkedMedia.ts';
import type { MediaDevice, MediaLink, MediaStatus } from './ports.ts';

export interface VoicePart {
  durationSec: number;
  link: MediaLink;
}

/** A voice as one timeline: a delivered critique's single file, or a draft's segments. */
export class VoiceTrack {
  readonly durationSec: number;
  private readonly parts: (VoicePart & { startSec: number })[];
  private readonly media: LinkedMedia;
  private part: VoicePart & { startSec: number };

  constructor(device: MediaDevice, parts: VoicePart[], now: () => number) {
    let endSec = 0;
    this.parts = parts.map((part) => {
      const startSec = endSec;
      endSec += part.durationSec;
      return { ...part, startSec };
    });
    this.durationSec = endSec;
    const [first] = this.parts;
    if (!first) throw new Error('A voice needs at least one part');
    this.part = first;
    this.media = new LinkedMedia(device, first.link, now);
  }

  get status(): MediaStatus {
    return this.media.status;
  }

  get ended(): boolean {
    return this.part === this.parts.at(-1) && this.partIsOver();
  }

  position(): number {
    // A file may be a little shorter or longer than its part.
    return this.part.startSec + (this.partIsOver() ? this.part.durationSec : this.media.position());
  }

  setPlaying(playing: boolean): void {
    this.media.setPlaying(playing);
  }

  seek(sec: number): void {
    const part = this.parts.findLast(({ startSec }) => startSec <= sec) ?? this.part;
    if (part === this.part) return this.media.seek(sec - part.startSec);
    this.part = part;
    this.media.switchTo(part.link, sec - part.startSec);
  }

  poll(): void {
    this.media.poll();
    if (!this.partIsOver()) return;
    const next = this.parts[this.parts.indexOf(this.part) + 1];
    if (next) this.seek(next.startSec);
  }

  retry(): void {
    this.media.retry();
  }

  release(): void {
    this.media.release();
  }

  private partIsOver(): boolean {
    return this.media.ended || this.media.position() >= this.part.durationSec;
  }
}
