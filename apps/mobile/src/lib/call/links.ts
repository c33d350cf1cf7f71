import { SECOND } from '@railside/domain/core';
import { REJOIN_WINDOW_MS, type Seat } from '@railside/domain/lessons';
import { laterMute, muteOf, NEVER_MUTED, type Mute, type VoiceSeat } from '@railside/domain/rooms';
import { CoachLink } from './coachLink';
import { CameraGovernor, DETAIL } from './detail';
import { COACH_LADDER, Governor, NO_PICTURE, type Rung } from './ladder';
import type { Link, LinkHost } from './link';
import { ADMIT_DROP_AFTER_MS } from './policy';
import { RiderLink } from './riderLink';

/** The pocket phone must hold its link this long to take the voice, and lose it this long to yield. */
const VOICE_SWITCH_AFTER_MS = SECOND;
/** Someone who has signalled this lately is still in the room, whatever the media says. */
const STILL_THERE_MS = 30 * SECOND;

/** A seat's links, and what they add up to. A rider's phone has one; the coach has one to each. */
export class Links {
  readonly all: readonly Link[];
  /** The link that carries pictures, or the pocket phone's only one. */
  readonly main: Link;
  voiceSeat: VoiceSeat = 'camera';
  private readonly host: LinkHost;
  private readonly camera: CameraGovernor | undefined;

  constructor(host: LinkHost) {
    this.host = host;
    if (host.seat === 'coach') {
      this.main = new CoachLink(host, 'camera', new Governor(COACH_LADDER));
      this.all = [this.main, new CoachLink(host, 'pocket', new Governor([NO_PICTURE]))];
    } else {
      if (host.seat === 'camera') this.camera = new CameraGovernor();
      this.main = new RiderLink(host, 'coach', this.camera ?? new Governor([NO_PICTURE]));
      this.all = [this.main];
    }
  }

  to(seat: Seat): Link | undefined {
    return this.all.find((link) => link.to === seat);
  }

  /** The picture that this seat should send. The coach's is the first thing to go. */
  get rung(): Rung {
    if (this.camera?.givesDetail(this.host.timers.now())) return DETAIL;
    return this.yielding ? NO_PICTURE : this.main.governor.rung;
  }

  /** Brings the choices that rest on several links up to date. */
  review(): void {
    // A picture that is held back can't be judged: its estimate stands still, and every try would fail.
    if (this.yielding) this.main.governor.forget();
    if (this.main.status?.wantsDetail) this.camera?.ask(this.host.timers.now());
    this.chooseVoiceSeat();
  }

  get hasVoice(): boolean {
    return this.host.seat !== 'camera' || this.voiceSeat === 'camera';
  }

  /** The other side's mute, by the latest word from any of their devices. Null until one has said. */
  get otherMute(): Mute | null {
    const mutes = this.all.flatMap(({ status }) => (status ? [muteOf(status)] : []));
    return mutes.length > 0 ? mutes.reduce(laterMute, NEVER_MUTED) : null;
  }

  /** A phone call has the coach's microphone. A rider's own phone call does not stop the teaching. */
  get coachInterrupted(): boolean {
    return this.to('coach')?.status?.interrupted ?? false;
  }

  get flowing(): boolean {
    return this.all.some((link) => link.flowing);
  }

  /** The link works, or stopped so lately that it may be reconnected before anyone notices. */
  isUp(link: Link): boolean {
    return link.flowing || (link.met && this.age(link) < ADMIT_DROP_AFTER_MS);
  }

  /** Links to somebody who should be heard and is not. */
  get broken(): Link[] {
    return this.all.filter((link) => link.peerSession !== null && !link.flowing);
  }

  /** The coach chooses which phone has the voice, since only the coach can tell whether both phones are reached. */
  private chooseVoiceSeat(): void {
    const pocket = this.to('pocket');
    if (!pocket) {
      this.voiceSeat = this.main.routing.voiceSeat;
    } else if (pocket.peerSession === null) {
      this.voiceSeat = 'camera';
    } else if (pocket.flowing && !pocket.outboundStalled) {
      if (this.age(pocket) >= VOICE_SWITCH_AFTER_MS || !this.main.flowing)
        this.voiceSeat = 'pocket';
    } else if (this.age(pocket) >= VOICE_SWITCH_AFTER_MS) {
      this.voiceSeat = 'camera';
    }
  }

  /**
   * Gives up on links that have been down for the whole time allowed, and returns whether the call
   * goes with them. It does not if the other end is the one who vanished: we wait in the room, so
   * that their return needs nothing of us.
   */
  abandonDead(): boolean {
    const dead = this.broken.filter((link) => this.age(link) >= REJOIN_WINDOW_MS);
    const now = this.host.timers.now();
    const blocked = dead.some((link) => now - link.signalledAt < STILL_THERE_MS);
    if (dead.length > 0 && !this.flowing && (blocked || !this.host.canSignal())) return true;
    for (const link of dead) link.forgetPeer();
    return false;
  }

  private get yielding(): boolean {
    return this.host.seat === 'coach' && (this.main.status?.picture ?? 'full') !== 'full';
  }

  private age(link: Link): number {
    return this.host.timers.now() - link.changedAt;
  }
}
