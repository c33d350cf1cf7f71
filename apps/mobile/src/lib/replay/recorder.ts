import { Store } from '@railside/client/state';
import type { ReplayStatus } from '@railside/domain/rooms';
import type { Call } from '../call/call';
import type { RecordedPiece, StartTake, Take } from './ports';

export type RecorderState = ReplayStatus['recorder'];

/** An encoder can be lost, to sleep for instance. One that keeps failing is not going to work. */
const MOST_FAULTS_IN_A_ROW = 3;

export interface RecorderOptions {
  call: Pick<Call, 'view' | 'subscribe' | 'serverNow' | 'voices'>;
  /** The lesson's start, on the server's clock. */
  startAt: number;
  /** Null on a device that cannot record. */
  startTake: StartTake | null;
  keep(piece: RecordedPiece): Promise<void>;
  /** The rider has pressed Stop, and the server may not have heard. */
  onRiderStop(at: number): void;
  onFault(error: unknown): void;
}

/**
 * Decides when the coach's device records: while both have agreed, and a phone of the rider's that
 * can show it is in the call. A rider who is cut off cannot say stop, so a break ends the take.
 */
export class Recorder {
  readonly state = new Store<{ recorder: RecorderState }>({ recorder: 'idle' });
  private readonly options: RecorderOptions;
  private readonly unsubscribe: () => void;
  private agreedSince: number | null = null;
  private riderStoppedAt = 0;
  private faults = 0;
  private take: Take | null = null;
  private stopping: Promise<unknown> = Promise.resolve();

  constructor(options: RecorderOptions) {
    this.options = options;
    this.unsubscribe = options.call.subscribe(() => this.update());
  }

  /** Takes since when both have agreed, as far as this device knows, or null. */
  setAgreed(since: number | null): void {
    if (since !== this.agreedSince) this.faults = 0;
    this.agreedSince = since;
    this.update();
  }

  /** Resolves once the last piece has been kept. */
  async close(): Promise<void> {
    this.unsubscribe();
    this.setAgreed(null);
    await this.stopping;
  }

  private update(): void {
    const { call, startAt, startTake } = this.options;
    const { phase, camera, pocket } = call.view;
    const phones = [camera, pocket].filter((phone) => phone !== null);
    const stoppedAt = Math.max(0, ...phones.map(({ replay }) => replay?.stoppedAt ?? 0));
    const heardStop = stoppedAt > this.riderStoppedAt;
    if (heardStop) this.riderStoppedAt = stoppedAt;

    const since = this.agreedSince ?? Infinity;
    const agreed =
      since > this.riderStoppedAt &&
      (call.serverNow() ?? 0) >= Math.max(since, startAt) &&
      phones.every(({ replay }) => replay !== null);
    const able = startTake !== null && this.faults < MOST_FAULTS_IN_A_ROW;
    if (agreed && able && phase === 'live' && phones.length > 0)
      this.take ??= this.start(startTake);
    else this.stopTake();

    this.state.patch({ recorder: agreed ? (able ? 'recording' : 'unable') : 'idle' });
    if (heardStop && stoppedAt >= since) this.options.onRiderStop(stoppedAt);
  }

  private start(startTake: StartTake): Take {
    const { call, keep, onFault } = this.options;
    const take = startTake({
      sources: () => ({ picture: call.view.camera && call.view.remote, voices: call.voices() }),
      now: () => call.serverNow() ?? 0,
      onPiece: async (piece) => {
        // More will follow a break in the link.
        await keep({ ...piece, last: piece.last && call.view.phase !== 'reconnecting' });
        if (!piece.last) this.faults = 0;
      },
      onFault: (error) => {
        onFault(error);
        if (this.take !== take) return;
        this.faults += 1;
        this.stopTake();
        this.update();
      },
    });
    return take;
  }

  private stopTake(): void {
    const { take } = this;
    this.take = null;
    if (take) this.stopping = Promise.all([this.stopping, take.stop().catch(this.options.onFault)]);
  }
}
