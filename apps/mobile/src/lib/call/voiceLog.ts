import { SECOND } from '@railside/domain/core';
import type { Span } from '@railside/domain/lessons';
import { MAX_VOICE_SPANS } from '@railside/domain/rooms';

const BRIDGE_MS = 2 * SECOND;

/** When this phone heard the other side, kept until the server says that it has been logged. */
export class VoiceLog {
  private spans: Span[] = [];

  hear(at: number): void {
    const last = this.spans.at(-1);
    if (last && at - last.to <= BRIDGE_MS) last.to = Math.max(last.to, at);
    else this.spans.push({ from: at, to: at });
  }

  unlogged(): Span[] {
    return this.spans.slice(0, MAX_VOICE_SPANS).map((span) => ({ ...span }));
  }

  confirm(until: number): void {
    this.spans = this.spans
      .filter(({ to }) => to > until)
      .map(({ from, to }) => ({ from: Math.max(from, until), to }));
  }
}
