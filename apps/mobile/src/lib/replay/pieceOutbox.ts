import { hasCode, isRefusedForGood } from '@railside/client/api';
import type { Timers } from '@railside/client/player';
import { Store } from '@railside/client/state';
import { MINUTE, SECOND } from '@railside/domain/core';
import { PIECE_SEC } from '@railside/domain/replays';
import { pause } from '../call/ports';
import type { Phase } from '../call/view';
import type { KeptPiece, PieceStore } from './ports';

/** An uplink that needs longer than this for a piece has no room for both it and a call. */
const IN_CALL_WITHIN_MS = 0.75 * PIECE_SEC * SECOND;
const WITHIN_MS = 2 * MINUTE;
/** After a piece has failed in a call. It doubles each time. */
const HOLD_MS = { first: 10 * SECOND, longest: 2 * MINUTE };
const FULL_STORAGE_HOLD_MS = 10 * MINUTE;
const LOOK_EVERY_MS = SECOND / 2;
/** A tab with much to send lets go this often, in case another has entered a call. */
const TURN_MS = SECOND;

interface Ports {
  store: PieceStore;
  timers: Timers;
  /** Runs `work` while none of the account's other tabs does. */
  exclusive(work: () => Promise<void>): Promise<void>;
  /** Sends any stop that is waiting, and answers whether the server has them all. */
  sendStops(): Promise<boolean>;
  send(piece: KeptPiece, bytes: ArrayBuffer, timeoutMs: number): Promise<void>;
}

/** Keeps each piece of a recording on the device until the server has it. A call always comes first. */
export class PieceOutbox {
  readonly state = new Store<{ unsent: readonly KeptPiece[] }>({ unsent: [] });
  private readonly ports: Ports;
  /** Lessons whose rider has no room, and until when they wait. */
  private readonly full = new Map<string, number>();
  private call: { phase(): Phase; holdMs: number; heldUntil: number } | null = null;
  private running: Promise<void> | null = null;
  private again = false;

  constructor(ports: Ports) {
    this.ports = ports;
  }

  async add(piece: KeptPiece, bytes: ArrayBuffer): Promise<void> {
    await this.ports.store.put(piece, bytes);
    void this.flush();
  }

  /** Until the returned function is called, this tab alone sends, and only as the call allows. */
  yieldTo(phase: () => Phase): () => void {
    const call = { phase, holdMs: HOLD_MS.first, heldUntil: 0 };
    this.call = call;
    void this.flush();
    return () => {
      if (this.call === call) this.call = null;
      void this.flush();
    };
  }

  /** Sends what it can, the oldest first. What fails is left for the next flush. */
  flush(): Promise<void> {
    this.again = true;
    return (this.running ??= this.takeTurns()
      .catch(() => undefined)
      .finally(() => (this.running = null)));
  }

  private async takeTurns(): Promise<void> {
    while (this.again) await this.ports.exclusive(() => this.takeTurn());
  }

  /** In a call the turn lasts as long as the call, which keeps every other tab from sending. */
  private async takeTurn(): Promise<void> {
    do {
      const due = this.again || this.state.get().unsent.length > 0;
      this.again = false;
      if (due) await this.sendSome();
      if (this.call) await pause(this.ports.timers, LOOK_EVERY_MS);
    } while (this.call);
  }

  /** How long a piece may take now, or null if none may go. */
  private allowance(): number | null {
    const phase = this.call?.phase();
    if (phase === 'connecting' || phase === 'reconnecting') return null;
    if (!this.call || phase !== 'live') return WITHIN_MS;
    return this.ports.timers.now() < this.call.heldUntil ? null : IN_CALL_WITHIN_MS;
  }

  private async sendSome(): Promise<void> {
    const { store, timers, sendStops } = this.ports;
    let unsent = await store.list();
    this.show(unsent);
    const until = timers.now() + TURN_MS;
    for (const piece of unsent) {
      if (timers.now() < (this.full.get(piece.lessonId) ?? 0)) continue;
      if (timers.now() >= until) return void (this.again = true);
      // A stop goes first, so that the server never holds what was recorded after it.
      if (!(await sendStops())) return;
      const timeoutMs = this.allowance();
      if (timeoutMs === null) return;
      const rest = unsent.filter((other) => other !== piece);
      const last = piece.last && !rest.some(({ lessonId }) => lessonId === piece.lessonId);
      const outcome = await this.send({ ...piece, last }, piece, timeoutMs);
      if (outcome === 'failed') return;
      if (outcome === 'done') this.show((unsent = rest));
    }
  }

  private async send(
    sent: KeptPiece,
    kept: KeptPiece,
    timeoutMs: number,
  ): Promise<'done' | 'no_room' | 'failed'> {
    const { store, timers } = this.ports;
    const { call } = this;
    try {
      const bytes = await store.read(kept);
      const began = timers.now();
      if (bytes) await this.ports.send(sent, bytes, timeoutMs);
      // Back to back, pieces that have waited would keep the uplink's queue full, and the voice in it.
      const heldUntil = timers.now() + (timers.now() - began);
      if (call) Object.assign(call, { heldUntil, holdMs: HOLD_MS.first });
    } catch (error) {
      if (hasCode(error, 'storage_full')) {
        this.full.set(kept.lessonId, timers.now() + FULL_STORAGE_HOLD_MS);
        return 'no_room';
      }
      if (!isRefusedForGood(error)) {
        if (call) call.heldUntil = timers.now() + call.holdMs;
        if (call) call.holdMs = Math.min(2 * call.holdMs, HOLD_MS.longest);
        return 'failed';
      }
    }
    await store.remove(kept);
    return 'done';
  }

  private show(unsent: KeptPiece[]): void {
    if (unsent.length + this.state.get().unsent.length > 0) this.state.patch({ unsent });
  }
}
