import type { Playhead } from '@railside/client/player';
import { Store } from '@railside/client/state';
import type { RidePlayer, RidePlayerState } from './ridePlayer';

/** Beyond this the two are visibly out of stride: about a third of a canter's. */
export const MAX_DRIFT_SEC = 0.2;

/** Two rides that play together, each from its own starting point. */
export class RidePair implements Playhead {
  readonly state = new Store<RidePlayerState>({
    status: 'loading',
    playing: false,
    positionSec: 0,
    rate: 1,
  });
  private readonly players: readonly RidePlayer[];
  private readonly starts = new Map<RidePlayer, number>();
  private readonly stops: (() => void)[];
  /** `liningUp` is playing to the rider, with both pictures held until both are ready. */
  private mode: 'paused' | 'liningUp' | 'running' = 'paused';
  private steering = false;

  constructor(players: readonly [RidePlayer, RidePlayer]) {
    this.players = players;
    this.stops = players.map((player) => player.state.subscribe(() => this.steer()));
    this.takeStarts();
  }

  /** From the starting points to the end of whichever ride ends first. */
  get durationSec(): number {
    return Math.min(...this.players.map((player) => player.durationSec - this.startOf(player)));
  }

  /** One ride's own playhead. Moving it makes where both now stand the starting points. */
  side(player: RidePlayer): Playhead & Pick<RidePlayer, 'step'> {
    const moving =
      (move: (amount: number) => void) =>
      (amount: number): void => {
        this.pause();
        move(amount);
        this.takeStarts();
      };
    return {
      durationSec: player.durationSec,
      state: player.state,
      play: () => this.play(),
      pause: () => this.pause(),
      retry: () => player.retry(),
      scrub: moving((sec) => player.scrub(sec)),
      seek: moving((sec) => player.seek(sec)),
      step: moving((frames) => player.step(frames)),
    };
  }

  play(): void {
    this.holdAt(this.durationSec - this.elapsed() < MAX_DRIFT_SEC ? 0 : this.elapsed(), 'liningUp');
  }

  pause(): void {
    if (this.mode !== 'paused') this.holdAt(this.elapsed(), 'paused');
  }

  seek(sec: number): void {
    this.holdAt(sec, this.mode === 'paused' ? 'paused' : 'liningUp');
  }

  scrub(sec: number): void {
    this.seek(sec);
  }

  /** By the first ride's frames, so that rides filmed at different rates stay in step. */
  step(frames: number): void {
    this.pause();
    const [leader] = this.players;
    if (!leader) return;
    leader.step(frames);
    this.holdAt(leader.position() - this.startOf(leader), 'paused');
  }

  setRate(rate: number): void {
    for (const player of this.players) player.setRate(rate);
    this.state.patch({ rate });
  }

  retry(): void {
    for (const player of this.players) player.retry();
  }

  release(): void {
    for (const stop of this.stops) stop();
  }

  private startOf(player: RidePlayer): number {
    return this.starts.get(player) ?? 0;
  }

  private takeStarts(): void {
    for (const player of this.players) this.starts.set(player, player.position());
    this.steer();
  }

  private progress(): number[] {
    return this.players.map((player) => player.position() - this.startOf(player));
  }

  private elapsed(): number {
    return Math.min(...this.progress());
  }

  private holdAt(sec: number, mode: 'paused' | 'liningUp'): void {
    this.mode = mode;
    this.unheard(() => {
      for (const player of this.players) {
        player.pause();
        player.seek(this.startOf(player) + sec);
      }
    });
    this.steer();
  }

  /** Players report each command as it is given, when only one of the two has had it. */
  private unheard(command: () => void): void {
    this.steering = true;
    command();
    this.steering = false;
  }

  private steer(): void {
    if (this.steering) return;
    const states = this.players.map((player) => player.state.get());
    const { status } = states.find((state) => state.status !== 'ready') ?? {
      status: 'ready' as const,
    };
    const drift = Math.max(...this.progress()) - this.elapsed();
    const stopped = this.mode === 'running' && states.some((state) => !state.playing);

    if (this.mode !== 'paused' && (stopped || states.some((state) => state.status === 'failed'))) {
      return this.pause();
    }
    if (this.mode === 'running' && drift > MAX_DRIFT_SEC) {
      return this.holdAt(this.elapsed(), 'liningUp');
    }
    if (this.mode === 'liningUp' && status === 'ready') {
      this.mode = 'running';
      this.unheard(() => this.players.forEach((player) => player.play()));
    }
    this.state.patch({ status, playing: this.mode !== 'paused', positionSec: this.elapsed() });
  }
}
