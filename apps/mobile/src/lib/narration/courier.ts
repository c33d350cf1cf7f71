import type { Delivery, WriteUp } from '@railside/domain/critiques';
import { Store } from '../store';
import type { Draft } from './draft';
import { dropSegment, finishTake, recordedSec } from './take';

/** The server's side of one critique. Every call is safe to repeat. */
export interface DeliveryLine {
  heldSegments(): Promise<string[]>;
  /** Resolves false if the server can find no sound in the bytes. */
  putSegment(id: string, bytes: ArrayBuffer): Promise<boolean>;
  deleteSegment(id: string): Promise<void>;
  deliver(delivery: Delivery): Promise<void>;
}

export class VoiceDamaged extends Error {
  readonly lostSec: number;

  constructor(lostSec: number) {
    super(`${lostSec} seconds of voice could not be read`);
    this.lostSec = lostSec;
  }
}

/** Sends finished segments while the provider is still talking, so that little is left to submit. */
export class Courier {
  readonly state = new Store({ sentSec: 0 });
  private readonly draft: Draft;
  private readonly line: DeliveryLine;
  private readonly unreadable = new Set<string>();
  private turn: Promise<unknown> = Promise.resolve();
  private aheadWaiting = false;

  constructor(draft: Draft, line: DeliveryLine) {
    this.draft = draft;
    this.line = line;
  }

  /** A failure here costs nothing: submitting sends whatever is still missing. */
  sendAhead(): void {
    // On a dead link each try runs to its timeout, and a submit must not queue behind a pile.
    if (this.aheadWaiting) return;
    this.aheadWaiting = true;
    this.turn = this.turn
      .then(() => {
        this.aheadWaiting = false;
        return this.sendVoice();
      })
      .catch(() => undefined);
  }

  /**
   * Picks up wherever an earlier try stopped. A segment that can't be read is cut out of the draft
   * and reported, and the next try sends the rest.
   */
  submit(writeUp: WriteUp): Promise<void> {
    const submitted = this.turn.then(async () => {
      await this.sendVoice();
      await this.cutUnreadable();
      await this.line.deliver({ ...writeUp, ...finishTake(this.draft.state.get().take) });
    });
    this.turn = submitted.catch(() => undefined);
    return submitted;
  }

  private async sendVoice(): Promise<void> {
    const held = new Set(await this.line.heldSegments());
    const { segments } = this.draft.state.get().take;
    const wanted = new Set(segments.map(({ id }) => id));
    for (const id of held) if (!wanted.has(id)) await this.line.deleteSegment(id);

    let sentSec = 0;
    for (const { id, durationSec } of segments) {
      if (!held.has(id) && !this.unreadable.has(id)) {
        const read = await this.line.putSegment(id, await this.draft.files.voiceBytes(id));
        if (!read) this.unreadable.add(id);
      }
      sentSec += durationSec;
      this.state.patch({ sentSec });
    }
  }

  private async cutUnreadable(): Promise<void> {
    const { take } = this.draft.state.get();
    const damaged = take.segments.filter(({ id }) => this.unreadable.has(id));
    if (damaged.length === 0) return;
    await this.draft.saveTake(damaged.reduce((rest, { id }) => dropSegment(rest, id), take));
    throw new VoiceDamaged(recordedSec({ segments: damaged }));
  }
}
