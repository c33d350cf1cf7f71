import { SECOND } from '@railside/domain/core';
import {
  MAX_HEARD_SPANS,
  MAX_REPORTED_SPANS,
  type AttendanceReport,
  type HeardSpan,
} from '@railside/domain/lessons';

const BRIDGE_MS = 2 * SECOND;
/** The most that a killed app can fail to have written down. */
const SAVE_EVERY_MS = SECOND;

export type Unreported = Omit<AttendanceReport, 'seat'>;

/** When this phone heard the other side, kept until the server says that it has been logged. */
export class VoiceLog {
  /** How many calls have written to it, and how many of those have ended. */
  stays = 0;
  private ended = 0;
  private readonly onChange: () => void;
  private spans: HeardSpan[];
  private endedAt: number | undefined;
  private savedAt = 0;

  constructor(kept: Unreported = { voice: [] }, onChange: () => void = () => undefined) {
    this.spans = kept.voice;
    this.endedAt = kept.endedAt;
    this.onChange = onChange;
  }

  get inUse(): boolean {
    return this.stays > this.ended;
  }

  /** Joining again takes an earlier End back. */
  open(): void {
    this.stays += 1;
    this.endedAt = undefined;
    this.onChange();
  }

  /** `endedAt` is when the person pressed End, if they did. */
  close(endedAt?: number): void {
    this.ended += 1;
    this.endedAt = endedAt;
    this.onChange();
  }

  hear(at: number, muted: boolean): void {
    const last = this.spans.at(-1);
    const unbroken = last && at - last.to <= BRIDGE_MS;
    if (unbroken && last.muted === muted) last.to = Math.max(last.to, at);
    else this.spans.push({ from: at, to: at, muted });
    if (Math.abs(at - this.savedAt) < SAVE_EVERY_MS) return;
    this.savedAt = at;
    this.onChange();
  }

  unlogged(most = MAX_HEARD_SPANS): HeardSpan[] {
    return this.spans.slice(0, most).map((span) => ({ ...span }));
  }

  unreported(): Unreported {
    return { voice: this.unlogged(MAX_REPORTED_SPANS), endedAt: this.endedAt };
  }

  confirm(until: number): void {
    this.spans = this.spans
      .filter(({ to }) => to > until)
      .map((span) => ({ ...span, from: Math.max(span.from, until) }));
  }
}
