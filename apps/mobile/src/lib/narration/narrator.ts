import { Ticker, type Timers } from '@railside/client/player';
import { Store } from '@railside/client/state';
import {
  MAX_NARRATION_SEC,
  MAX_VOICE_SEGMENTS,
  rideSecAt,
  roundSec,
  type Framing,
  type Stroke,
} from '@railside/domain/critiques';
import pLimit from 'p-limit';
import type { RidePlayer } from '../player/ridePlayer';
import { CHECKPOINT_SEC, type Draft } from './draft';
import { SILENT_DB, type RecorderStatus, type VoiceRecorder } from './ports';
import { SilenceDetector } from './silence';
import {
  addDrawing,
  closeSegment,
  framingOf,
  hasRoomToMove,
  observe,
  recordedSec,
  reframe,
  undoDrawing,
  type Loss,
  type Take,
} from './take';

/** A segment this long is closed at the next silence, so that it can be sent ahead. */
export const SEGMENT_SEC = 20;
/** A segment this long with no silence in it is taken to be in a loud place. */
const OVERDUE_SEC = 2 * SEGMENT_SEC;
/** A recorder's sound may fall this far short of its clock with nothing missing. */
const CLOCK_SLACK_SEC = 1;
const METER_INTERVAL = 50;
/** A pinch changes the zoom many times a second, so it is saved once it has rested this long. */
const ZOOM_REST = 250;

/** Why the voice is not recording, when the provider did not stop it. */
export type Halt = 'denied' | 'interrupted' | 'closed' | 'failed' | 'full';

export interface NarratorState {
  phase: 'paused' | 'starting' | 'recording' | 'stopping';
  halt: Halt | null;
  /** What the halt cost. */
  loss: Loss | null;
  take: Take;
  narrationSec: number;
  levelDb: number;
}

export interface NarratorSetup {
  draft: Draft;
  player: Pick<RidePlayer, 'state' | 'view' | 'pause' | 'seek'>;
  recorder: VoiceRecorder;
  timers: Timers;
  newId: () => string;
}

/**
 * Records a critique: the voice in segments, and what the picture did on the voice's clock. That
 * clock stands still whenever the voice does. Both reach the disk as they happen, so speech is never
 * cut for safety's sake.
 */
export class Narrator {
  readonly state: Store<NarratorState>;
  private readonly setup: NarratorSetup;
  private readonly ticker: Ticker;
  private readonly unwatch: () => void;
  private silence = new SilenceDetector();
  private readonly edition: number;
  private take: Take;
  /** Narration time at which the open segment began. */
  private openedAt: number;
  private openId = '';
  private openSec = 0;
  private savedSec = 0;
  private clockRuns = false;
  private loudestDb = SILENT_DB;
  private strokeBegan = 0;
  private cancelZoomSave: (() => void) | null = null;
  /** The recorder does one thing at a time. */
  private readonly inTurn = pLimit(1);

  constructor(setup: NarratorSetup) {
    this.setup = setup;
    const { take, loss, edition } = setup.draft.state.get();
    this.edition = edition;
    this.take = take;
    this.openedAt = recordedSec(this.take);
    this.state = new Store<NarratorState>({
      phase: 'paused',
      halt: loss && 'closed',
      loss,
      take: this.take,
      narrationSec: this.openedAt,
      levelDb: SILENT_DB,
    });
    this.ticker = new Ticker(setup.timers, () => this.listen(), METER_INTERVAL);
    setup.player.seek(rideSecAt(take.playback, this.openedAt));
    this.unwatch = setup.player.state.subscribe(() => this.watchPicture());
  }

  record(): Promise<void> {
    if (this.state.get().phase !== 'paused') return this.inTurn(() => undefined);
    if (this.isFull()) return this.pause('full');
    this.state.patch({ phase: 'starting', halt: null, loss: null });
    // A critique that is being added to is not ready to go.
    this.setup.draft.withdrawSend();
    return this.inTurn(async () => {
      this.openId = this.setup.newId();
      const halt = await this.setup.recorder.start(this.openId).then(
        (allowed) => (allowed ? null : 'denied'),
        () => 'failed' as const,
      );
      if (halt) return this.state.patch({ phase: 'paused', halt });
      this.watchPicture();
      this.silence = new SilenceDetector();
      this.clockRuns = true;
      this.state.patch({ phase: 'recording' });
      void this.save();
      this.ticker.wake();
    });
  }

  /** Stops the voice and the picture, and saves. Resolves once the draft is on disk. */
  pause(halt: Halt | null = null): Promise<void> {
    this.setup.player.pause();
    return this.inTurn(() => this.stop(halt));
  }

  /** The app has left the screen. Recording never starts again without a tap. */
  interrupt(): void {
    if (this.state.get().phase === 'recording') void this.pause('interrupted');
  }

  /** A drawing belongs to one frame, so touching the picture freezes it. */
  beginStroke(): void {
    this.setup.player.pause();
    this.watchPicture();
    this.strokeBegan = this.now();
  }

  endStroke(stroke: Stroke): void {
    this.edit(addDrawing(this.take, stroke, this.strokeBegan, this.now()));
  }

  undo(): void {
    this.edit(undoDrawing(this.take));
  }

  /** Zooms or pans from what shows now. The picture plays on, and drawings stay. */
  zoom(move: (framing: Framing) => Framing): void {
    const take = reframe(this.take, this.now(), move(framingOf(this.take)));
    if (take === this.take) return;
    this.show(take);
    this.cancelZoomSave?.();
    this.cancelZoomSave = this.setup.timers.after(ZOOM_REST, () => void this.save());
  }

  /** Saves the open segment, then lets go of the microphone. */
  async close(): Promise<void> {
    this.unwatch();
    this.ticker.end();
    if (this.cancelZoomSave) void this.save();
    await this.inTurn(() => this.stop(null));
    this.setup.recorder.release();
  }

  private readRecorder(): RecorderStatus {
    const status = this.setup.recorder.status();
    // Android's meter starts afresh at every reading, so a peak is kept until it has been heard.
    this.loudestDb = Math.max(this.loudestDb, status.levelDb);
    // A clock that leaps, as when a laptop sleeps, must not leave a take too long to be sent.
    const elapsedSec = Math.min(status.elapsedSec, MAX_NARRATION_SEC - this.openedAt);
    this.openSec = Math.max(this.openSec, roundSec(elapsedSec));
    return status;
  }

  private now(): number {
    if (this.clockRuns) this.readRecorder();
    return roundSec(this.openedAt + this.openSec);
  }

  private show(take: Take): void {
    this.take = take;
    this.state.patch({ take });
  }

  private edit(take: Take): void {
    this.show(take);
    void this.save();
  }

  private save(): Promise<void> {
    this.cancelZoomSave?.();
    this.cancelZoomSave = null;
    // After Start over, this narrator's take must not come back.
    if (this.setup.draft.state.get().edition !== this.edition) return Promise.resolve();
    const { phase } = this.state.get();
    const open = phase === 'recording' || phase === 'stopping';
    this.savedSec = this.openSec;
    const recording = open ? { id: this.openId, durationSec: this.openSec } : null;
    return this.setup.draft.saveTake(this.take, recording);
  }

  private watchPicture(): void {
    this.show(observe(this.take, this.now(), this.setup.player.view()));
  }

  private isFull(): boolean {
    return (
      this.now() >= MAX_NARRATION_SEC ||
      this.take.segments.length >= MAX_VOICE_SEGMENTS ||
      !hasRoomToMove(this.take)
    );
  }

  private listen(): boolean {
    if (this.state.get().phase !== 'recording') return false;
    if (!this.clockRuns) return true;
    const { recording } = this.readRecorder();
    const narrationSec = this.now();
    const levelDb = this.loudestDb;
    this.loudestDb = SILENT_DB;
    const quiet = this.silence.hear(narrationSec, levelDb, this.openSec >= OVERDUE_SEC);
    const halt = !recording ? 'interrupted' : this.isFull() ? 'full' : null;
    this.watchPicture();
    this.state.patch({ narrationSec, levelDb });
    if (this.openSec - this.savedSec >= CHECKPOINT_SEC) void this.save();
    if (halt) void this.pause(halt);
    else if (quiet && this.openSec >= SEGMENT_SEC && this.hasRoomToSplit()) {
      void this.inTurn(() => this.split());
    }
    return true;
  }

  private hasRoomToSplit(): boolean {
    return this.take.segments.length < MAX_VOICE_SEGMENTS - 1;
  }

  private async split(): Promise<void> {
    if (!this.clockRuns || this.openSec < SEGMENT_SEC) return;
    const nextId = this.setup.newId();
    const loss = await this.finishSegment(() => this.setup.recorder.split(nextId));
    this.openId = nextId;
    this.clockRuns = true;
    await this.save();
    if (!loss) return;
    this.setup.player.pause();
    await this.stop('failed');
    this.state.patch({ loss });
  }

  private async stop(halt: Halt | null): Promise<void> {
    if (this.state.get().phase !== 'recording') {
      if (halt === 'full') this.state.patch({ halt });
      return;
    }
    this.state.patch({ phase: 'stopping' });
    const loss = await this.finishSegment(() => this.setup.recorder.stop());
    this.state.patch({
      phase: 'paused',
      halt: loss ? 'failed' : halt,
      loss,
      narrationSec: this.openedAt,
      levelDb: SILENT_DB,
    });
    await this.save();
  }

  /** Adds the open segment to the take, trusting only what is on the disk. Returns what is not. */
  private async finishSegment(finish: () => Promise<void>): Promise<Loss | null> {
    // A phone's recorder forgets its length when it stops.
    if (this.clockRuns) this.readRecorder();
    this.clockRuns = false;
    const { openId: id, openSec: spokenSec } = this;
    await finish().catch(() => undefined);
    const storedSec = await this.setup.draft.files.voiceSec(id).catch(() => 0);
    const short = spokenSec - storedSec > CLOCK_SLACK_SEC;
    const durationSec = short || storedSec === 0 ? storedSec : spokenSec;
    const { take, loss } = closeSegment(this.take, { id, durationSec }, spokenSec);
    this.openedAt = recordedSec(take);
    this.openSec = 0;
    this.show(take);
    return short ? loss : null;
  }
}
