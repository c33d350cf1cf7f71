import { Store } from '@railside/client/state';
import type { CritiqueDetail, Delivery, WriteUp } from '@railside/domain/critiques';
import pLimit from 'p-limit';
import { notesSchema, type Draft, type DraftState } from './draft';
import { dropSegment, finishTake, recordedSec } from './take';

export type CritiqueStanding = Pick<
  CritiqueDetail,
  'status' | 'expiryCause' | 'deliveredAt' | 'summary' | 'riderName'
>;

/** The server's side of one critique. Every call is safe to repeat. */
export interface DeliveryLine {
  heldSegments(): Promise<string[]>;
  /** Resolves false if the server can find no sound in the bytes. */
  putSegment(id: string, bytes: ArrayBuffer): Promise<boolean>;
  deleteSegment(id: string): Promise<void>;
  deliver(delivery: Delivery): Promise<CritiqueStanding>;
}

export class VoiceDamaged extends Error {
  readonly lostSec: number;

  constructor(lostSec: number) {
    super(`${lostSec} seconds of voice could not be read`);
    this.lostSec = lostSec;
  }
}

/** Differs between two states of a draft if the rider would read or hear a difference. */
export function draftVersion({ notes, take }: DraftState): string {
  return JSON.stringify([notesSchema.safeParse(notes).data, take.segments.at(-1)?.id]);
}

export interface CourierState {
  /** `delivering` is past the point at which the critique can be changed. */
  phase: 'idle' | 'uploading' | 'delivering';
  sentSec: number;
}

/** Sends finished segments while the provider is still talking, so that little is left to submit. */
export class Courier {
  readonly state = new Store<CourierState>({ phase: 'idle', sentSec: 0 });
  private readonly draft: Draft;
  private readonly line: DeliveryLine;
  private readonly unreadable = new Set<string>();
  private readonly inTurn = pLimit(1);
  private aheadWaiting = false;
  private tried = false;

  constructor(draft: Draft, line: DeliveryLine) {
    this.draft = draft;
    this.line = line;
  }

  /** A failure here costs nothing: submitting sends whatever is still missing. */
  sendAhead(): void {
    // On a dead link each try runs to its timeout, and a submit must not queue behind a pile.
    if (this.aheadWaiting) return;
    this.aheadWaiting = true;
    this.inTurn(() => {
      this.aheadWaiting = false;
      return this.sendVoice();
    }).catch(() => undefined);
  }

  /**
   * Picks up wherever an earlier try stopped. A segment that can't be read is cut out of the draft
   * and reported. The write-up is asked for only once the voice is up, so that it has the latest
   * corrections; if there is none by then, nothing is delivered.
   */
  submit(writeUpNow: () => WriteUp | undefined): Promise<CritiqueStanding | undefined> {
    const upload = (): void => this.state.patch({ phase: 'uploading' });
    // A retry shows as sending only once it has reached the server.
    if (!this.tried) upload();
    this.tried = true;
    return this.inTurn(async () => {
      await this.sendVoice(upload);
      const writeUp = writeUpNow();
      if (!writeUp) return undefined;
      await this.cutUnreadable();
      return this.deliver(writeUp);
    }).finally(() => this.state.patch({ phase: 'idle' }));
  }

  private async deliver(writeUp: WriteUp): Promise<CritiqueStanding> {
    this.state.patch({ phase: 'delivering' });
    const state = this.draft.state.get();
    await this.draft.saveSend({
      offered: { summary: writeUp.summary, version: draftVersion(state) },
    });
    return this.line.deliver({
      ...writeUp,
      ...finishTake(state.take),
      videoKey: state.closeUp?.key,
    });
  }

  private async sendVoice(onConnected?: () => void): Promise<void> {
    const held = new Set(await this.line.heldSegments());
    onConnected?.();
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
    await this.draft.replaceTake(damaged.reduce((rest, { id }) => dropSegment(rest, id), take));
    throw new VoiceDamaged(recordedSec({ segments: damaged }));
  }
}
