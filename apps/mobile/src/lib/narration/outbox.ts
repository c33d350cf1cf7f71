import { ApiError, isRefused, isRefusedForGood } from '@railside/client/api';
import type { Timers } from '@railside/client/player';
import { SECOND } from '@railside/domain/core';
import { isOpenCritique, type WriteUp } from '@railside/domain/critiques';
import { draftVersion, VoiceDamaged, type CritiqueStanding } from './courier';
import {
  notesSchema,
  notesText,
  SEND_OUTCOMES,
  type Draft,
  type DraftNotes,
  type Send,
} from './draft';
import type { DraftShelf, DraftSummary, HeldDraft } from './shelf';

const FIRST_RETRY = 3 * SECOND;
const SLOWEST_RETRY = 30 * SECOND;
/** A waiting send holds off for this long after a key, so that half a correction is not sent. */
export const TYPING_PAUSE = 10 * SECOND;

export interface OutboxSetup {
  shelf: DraftShelf;
  critique(id: string): Promise<CritiqueStanding>;
  timers: Timers;
  onSent(): void;
  /** The send has stopped, and its status says why. */
  onStopped(send: Send): void;
}

type SendStanding = Exclude<Send['status']['kind'], 'withdrawn'> | 'unsent' | 'unfinished';

export function isWaiting(draft: DraftSummary | undefined): boolean {
  return draft?.send?.status.kind === 'waiting';
}

/** A waiting send whose write-up has since been made invalid is `unfinished`, until it is put right. */
export function sendStanding({ send, notes }: DraftSummary): SendStanding {
  const kind = send?.status.kind ?? 'withdrawn';
  if (kind === 'withdrawn') return 'unsent';
  return kind === 'waiting' && !notesSchema.safeParse(notes).success ? 'unfinished' : kind;
}

/** Its critique has closed without it. It stays until the provider has read why. */
export function isLeftOver(draft: DraftSummary | undefined): boolean {
  return SEND_OUTCOMES.some((outcome) => outcome === draft?.send?.status.kind);
}

function isPassing(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  // Another device's draft of the same critique clears this one's voice, and the next try restores it.
  return error.code === 'voice_missing' || !isRefusedForGood(error);
}

/**
 * Whether a draft outlives its critique, until the provider has read why. It does if they meant it
 * to go, or had written in it, unless they closed the critique themselves.
 */
function outlives({ send, notes }: DraftSummary, critique: CritiqueStanding): boolean {
  if (critique.expiryCause === 'handed_back') return false;
  const sent = !!send && send.status.kind !== 'withdrawn';
  return sent || (!critique.deliveredAt && notesText(notes) !== '');
}

function statusAfter(error: unknown): Send['status'] {
  if (error instanceof VoiceDamaged) return { kind: 'damaged', lostSec: error.lostSec };
  if (!isRefused(error)) return { kind: 'refused', code: 'unexpected', message: '' };
  return { kind: 'refused', code: error.code, message: error.message, details: error.details };
}

/**
 * Delivers each draft whose provider has tapped Send, from any screen and after a restart. The tap
 * is saved in the draft, and what goes is the draft as it stands at that moment.
 */
export class Outbox {
  private readonly setup: OutboxSetup;
  private readonly sending = new Set<string>();
  private readonly typingUntil = new Map<string, number>();
  private readonly sleepers = new Set<() => void>();
  private running = false;

  constructor(setup: OutboxSetup) {
    this.setup = setup;
  }

  /** Returns a function that stops it. */
  start(): () => void {
    this.running = true;
    const unwatch = this.setup.shelf.state.subscribe(() => this.sendWaiting());
    this.sendWaiting();
    return () => {
      this.running = false;
      unwatch();
      this.wake();
    };
  }

  /** Tries now, without waiting for the next retry. */
  wake(): void {
    for (const wake of [...this.sleepers]) wake();
  }

  async send(id: string, draft: Draft, riderName: string): Promise<void> {
    const saved = draft.saveSend({ status: { kind: 'waiting' }, riderName });
    this.doneTyping(id);
    await saved;
  }

  type(id: string, draft: Draft, notes: DraftNotes): void {
    this.typingUntil.set(id, this.setup.timers.now() + TYPING_PAUSE);
    void draft.saveNotes(notes);
  }

  doneTyping(id: string): void {
    this.typingUntil.delete(id);
    this.wake();
  }

  /** Deals with the drafts of critiques that the server says are closed. In any doubt a draft stays. */
  async review(): Promise<void> {
    await this.setup.shelf.refresh();
    for (const [id, summary] of Object.entries(this.setup.shelf.state.get().drafts)) {
      if (isLeftOver(summary)) continue;
      const critique = await this.setup.critique(id).catch(() => null);
      if (!critique || isOpenCritique(critique.status)) continue;
      await this.holding(id, ({ draft }) => this.conclude(draft, critique));
    }
  }

  discard(id: string): Promise<void> {
    return this.holding(id, ({ draft }) => draft.remove());
  }

  private async holding(id: string, work: (held: HeldDraft) => Promise<void>): Promise<void> {
    const hold = this.setup.shelf.hold(id);
    try {
      await work(await hold.ready);
    } finally {
      hold.release();
    }
  }

  private waits(id: string): boolean {
    return this.running && isWaiting(this.setup.shelf.state.get().drafts[id]);
  }

  private sendWaiting(): void {
    for (const id of Object.keys(this.setup.shelf.state.get().drafts)) {
      if (this.waits(id) && !this.sending.has(id)) void this.keepTrying(id);
    }
  }

  private async keepTrying(id: string): Promise<void> {
    this.sending.add(id);
    for (let delay = FIRST_RETRY; this.waits(id); delay = Math.min(2 * delay, SLOWEST_RETRY)) {
      await this.holding(id, (held) => this.attempt(id, held)).catch(() => undefined);
      if (this.waits(id)) await this.sleep(this.typingLeft(id) || delay);
    }
    this.sending.delete(id);
  }

  private sleep(milliseconds: number): Promise<void> {
    return new Promise((resolve) => {
      const wake = (): void => {
        cancel();
        this.sleepers.delete(wake);
        resolve();
      };
      const cancel = this.setup.timers.after(milliseconds, wake);
      this.sleepers.add(wake);
    });
  }

  private typingLeft(id: string): number {
    return Math.max(0, (this.typingUntil.get(id) ?? 0) - this.setup.timers.now());
  }

  private writeUpDue(id: string, draft: Draft): WriteUp | undefined {
    if (!this.waits(id) || this.typingLeft(id) > 0) return undefined;
    return notesSchema.safeParse(draft.state.get().notes).data;
  }

  /** Rejects if it is worth trying again. */
  private async attempt(id: string, { draft, courier }: HeldDraft): Promise<void> {
    if (!this.waits(id)) return;
    try {
      const delivered = await courier.submit(() => this.writeUpDue(id, draft));
      if (delivered) await this.conclude(draft, delivered);
    } catch (error) {
      if (isPassing(error) || !this.waits(id)) throw error;
      // A refusal may mean that an earlier try was delivered, and only its answer was lost.
      const critique = await this.setup.critique(id).catch((failure: unknown) => {
        if (isPassing(failure)) throw failure;
      });
      if (critique && !isOpenCritique(critique.status)) await this.conclude(draft, critique);
      else await this.stop(draft, { status: statusAfter(error) });
    }
  }

  private async conclude(draft: Draft, critique: CritiqueStanding): Promise<void> {
    const state = draft.state.get();
    if (draft.removed || isLeftOver(state)) return;
    const offered = state.send?.offered;
    if (critique.deliveredAt && offered?.summary === critique.summary) {
      if (offered.version !== draftVersion(state))
        return this.stop(draft, { status: { kind: 'uncorrected' } });
      this.setup.onSent();
    } else if (outlives(state, critique)) {
      const kind = critique.deliveredAt ? 'deliveredElsewhere' : 'lapsed';
      return this.stop(draft, { status: { kind }, riderName: critique.riderName });
    }
    await draft.remove();
  }

  private async stop(draft: Draft, why: Partial<Send>): Promise<void> {
    await draft.saveSend(why);
    const { send } = draft.state.get();
    if (send) this.setup.onStopped(send);
  }
}
